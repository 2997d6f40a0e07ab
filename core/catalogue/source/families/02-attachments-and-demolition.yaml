family: Attachments, demolition and processing
shared:
  mounting!: Mounting to the carrier | Both pins retained or the coupler locked; bracket bolts tight; no cracks
  carrier-match!: Match to the carrier | Weight, oil flow and pressure are within the carrier's chart | OSH 166-3
  screen-guard!: Carrier's front screen guard | Fitted and undamaged, to stop flying fragments
  bracket!: Head bracket and pin bores | Cleaned and free of cracks; bores not oval; bolts at torque | OSH 168
  rotator!: Rotator, if fitted | Bolts tight; play within the maker's limit; it stops on release, with no oil dripping | OSH 168
  attachment-monthly:
    - bracket
    - hydraulics-monthly | OSH 168
  belts: Conveyor belts | Seen while isolated, belts are untorn and central, with no build-up at drums or rollers | OSH 151-82
  runback!: Conveyor anti-runback | A loaded, inclined belt stays still when stopped | OSH 151-82
  start-warning!: Start-up siren | Sounds before anything moves, and is heard all round | 1926.555(a)(1)
  pull-cords!: Emergency stops and pull cords | Each halts the whole plant until it is reset | OSH 151-82; 1926.555(a)(3)
  sprays: Dust sprays | Water on; every nozzle sprays
  walkways: Walkways and ladders | Rails and gratings bolted tight; clear of spilt stone
types:
  quick-coupler:
    name: Quick coupler
    category: machine
    aliases: quick hitch, hitch, quick attach, one-touch coupler
    pre_use:
      - body!: Coupler body and hooks | No cracks or spread jaws; mechanism free of packed soil
      - attachment-hoses
      - locking-pin!: Locking pin or lock indicator | Seen from the ground, the safety pin is in and clipped, or the lock shows fully home
      - both-pins!: Both attachment pins | Each sits fully in its jaw, and they are the right size for this coupler
      - release!: Release switch and buzzer, if powered | Switch is guarded; the buzzer sounds whenever it is set to release
      - shake!: Shake and ground test | Held low with everyone clear, the bucket stays tight when shaken and pushed against the ground
    monthly:
      - jaw-wear!: Jaw and wedge wear | Within the maker's limit; the bucket does not rattle
      - springs!: Latch springs and check valve | Springs unbroken; with the bucket on the ground and the engine off, the lock stays home
      - eye!: Lifting eye | Rating readable; no cracks, stretch or deep wear | OSH 164
      - attachment-monthly
  tiltrotator:
    name: Tiltrotator
    category: machine
    aliases: tilt hitch, tilt coupler, rototilt, Engcon
    pre_use:
      - mounting, carrier-match, attachment-hoses
      - signal-cable: Control cable | Plugged in, unpinched and clear through full tilt
      - lower-lock!: Lower coupler lock | Indicator shows locked; the tool stays on when pressed to the ground
      - tilt-rotate!: Tilt and rotation | With everyone clear, both follow the joystick labels and stop when released
    monthly:
      - worm-gear: Worm gear backlash | Within the maker's limit; gearbox lubricated
      - tilt-pins!: Tilt rams and their pins | Pins locked; the tool holds its angle without drift
      - lock-wedges!: Locking wedges | Extend fully, with wear inside the maker's limit
      - attachment-monthly
  excavator-bucket:
    name: Excavator bucket
    category: machine
    aliases: bucket, digging bucket, grading bucket, ditching bucket, mud bucket, riddle bucket
    pre_use:
      - mounting, carrier-match
      - lugs!: Hanger lugs | No cracks in the lugs or where they join the bucket
      - teeth: Teeth and side cutters | All present, with their keepers driven home
      - shell: Shell and cutting edge | No splits, holes or lifting wear strips
    monthly:
      - pin-wear: Bucket pins | No steps, grooves or bends; retaining bolts locked | OSH 168
      - adapters: Tooth adapters | Noses not worn round; welds uncracked | OSH 168
      - heel: Heel and floor thickness | Wear plates not worn through to the shell | OSH 168
      - welded-hook!: Welded hook, if fitted | Rated, uncracked and closed by a working latch | OSH 164
  hydraulic-breaker:
    name: Hydraulic breaker
    category: machine
    aliases: breaker, pecker, hoe ram, hammer attachment, hydraulic hammer, rock breaker, rock hammer, giant breaker, aion
    pre_use:
      - mounting, carrier-match, attachment-hoses
      - tool!: Tool and retaining pins | Tool uncracked and not mushroomed; retainers and their plugs in place
      - grease: Tool grease | Shank is wet with chisel paste; any auto-greaser has a supply
      - housing!: Housing and side bolts | No cracks; no loose or broken bolts
      - screen-guard
      - blows: Blow rate | Pressed on the work with everyone clear, it strikes evenly and the hoses do not jump violently
    monthly:
      - bush: Gap between tool and lower bush | Within the maker's wear limit | = mm
      - gas: Nitrogen charge | At the maker's figure for today's temperature. Charge with nitrogen only | = bar
      - tie-rods!: Tie rods and buffers | Rods tight and unbroken; buffers not collapsed
      - attachment-monthly
  demolition-shear:
    name: Demolition shear
    category: machine
    aliases: shear, steel shear, scrap shear, nibbler
    pre_use:
      - mounting, carrier-match, attachment-hoses
      - blades!: Shear blades and piercing tip | Carrier off, hands out of the jaws. No cracks or large chips; every blade bolt in place
      - pivot!: Main jaw pivot | Pin retained, with no cracks or visible side play
      - screen-guard
      - cut: Jaw closing | With everyone clear, the blades pass each other without clashing
    monthly:
      - blade-gap: Blade gap | Carrier off and pressure released; by feeler gauge, within the maker's range | = mm
      - guide: Guide blade and wear pucks | Shimmed to the maker's clearance; seats undamaged
      - rotator, attachment-monthly
  pulveriser:
    name: Concrete pulveriser
    category: machine
    aliases: pulveriser, muncher, cracker, concrete processor, crusher attachment
    pre_use:
      - mounting, carrier-match, attachment-hoses
      - teeth: Crushing teeth | Carrier off, hands out of the jaws. Teeth secure and uncracked; no rebar wound in
      - rod-guard: Cylinder rod guard | In place and clear of the rod
      - screen-guard
      - jaws!: Jaw movement | With everyone clear, they follow the control and hold when it is released
    monthly:
      - facing: Hard facing | Not worn through to the parent metal
      - cutters: Rebar cutters | Edges unchipped; bolts tight; gap within limits
      - jaw-pins: Jaw and cylinder pins | Locked, and within the play limit
      - rotator, attachment-monthly
  grapple:
    name: Grapple
    category: machine
    aliases: grab, selector grab, sorting grab, rock grab, thumb, fork grapple
    pre_use:
      - mounting, carrier-match, attachment-hoses
      - tines!: Tines or shells | Uncracked, and meeting evenly when closed
      - links!: Link rods and stay arm | Straight, with every pin retained
      - screen-guard
      - grip!: Grip | Holds a load just off the ground without easing open
    monthly:
      - edges: Gripping edges | Wear within limits; bolts all tight
      - hold-valve!: Load-holding valve | With the engine off and everyone clear, the jaws stay shut on a load just off the ground
      - rotator, attachment-monthly
  clamshell:
    name: Clamshell bucket
    category: machine
    aliases: clamshell, clamshell grab, hammer grab, dredging grab
    pre_use:
      - carrier-match
      - suspension!: Suspension link | Pins and shackles locked; no cracks or deep wear
      - shells: Shell lips and teeth | Close tightly; no loose teeth or cracked welds
      - closing!: Closing ropes or rams | Ropes unkinked and unbroken, or no drips from rams and hoses
      - stays-shut!: Loaded hold | A full grab stays shut just above the ground
    monthly:
      - hinge: Centre hinge and arms | Bushes within the play limit; arms straight and uncracked | OSH 168
      - sheaves: Closing sheaves, if rope-worked | Turn freely, with smooth grooves and guards on | OSH 168
      - tagline: Tagline or anti-spin stop | Keeps the grab from spinning
      - frame
  auger-attachment:
    name: Auger attachment
    category: machine
    aliases: auger, auger drive, post hole borer, post hole digger, earth borer
    pre_use:
      - services!: Buried services at each hole | Located, marked and clear of the bore
      - mounting, carrier-match, attachment-hoses
      - drive-pin!: Auger drive pin | The maker's pin, clipped, with nothing sticking out to catch clothing
      - flights: Flights, pilot and teeth | Seen with the engine off, they are uncracked, tight and free of wound wire
      - rotation!: Auger rotation | With everyone clear, it runs true both ways and stops on release
    monthly:
      - gearbox: Drive gearbox | Oil at level; output seal dry; no shaft play
      - swing-link: Swinging link | Pins and bushes within limits; stops unbroken
      - attachment-monthly
  demolition-excavator:
    name: Demolition excavator
    category: machine
    aliases: high reach, high-reach excavator, long reach excavator, long front, kaitai-ki
    pre_use:
      - ground!: Working platform | Level and compacted, with no cellars or voids beneath; tracks fully widened
      - tracks
      - boom-joints!: Boom section joints | Every joint pin locked; no cracks; hoses clamped along the boom
      - tool!: Tool weight and mounting | Within the chart for this boom; pins retained or the coupler locked | OSH 166-3
      - hydraulics, power-unit
      - cab-guards!: Cab roof and front guards | Bolted on and undamaged; a tilting cab holds its angle | OSH 153
      - plant-cab, plant-signals
      - motions!: Lock lever, boom and slew | Nothing moves with the lever raised; in use, each motion stops on release and does not drift
      - radius-alarm!: Working radius alarm | Set for this boom and tool; warns before the limit
      - sprays, plant-on-tracks
    monthly:
      - diesel-monthly, tracks-monthly, slew-ring
      - boom-welds!: Boom welds and pins, boom lowered | No cracks or dents along any section; play within limits | OSH 168
      - check-valves!: Boom check valves | With the boom low, the area clear and the engine off, every section holds its position | OSH 168; OSH 171-4
      - alarms!: Angle sensors and alarms | Display matches the measured radius; each alarm sounds | OSH 168; OSH 171-4
      - bracket, plant-monthly
  demolition-robot:
    name: Demolition robot
    category: machine
    aliases: Brokk, remote demolition machine, robotic breaker
    pre_use:
      - floor!: Floor capacity | Confirmed for the robot and its debris; the operator can stand clear of the fall zone
      - supply!: Trailing supply cable | Uncut, strain-relieved and led away from the tracks and falling debris | 1926.404(b)(1)(iii)(C); OSH 352
      - tracks
      - arm-tool!: Arm and tool mounting | No cracks; every pin retained; the tool is one that the maker allows
      - hydraulics, earth-leakage, emergency-stop
      - control-box!: Control box | Paired to this robot only; levers centre; its stop button halts everything
      - legs!: Outrigger legs | All four lower and hold the machine level
      - plant-on-tracks
    monthly:
      - hours, tracks-monthly, slew-ring, wiring
      - three-part-arm!: Three-part arm | Expander pins tight; no cracks; cylinder guards on | OSH 168
      - signal-loss!: Loss of signal | Switching off the control box stops every motion
      - bracket
      - hydraulics-monthly, controls-monthly, clutch, brakes-monthly | OSH 168
      - annual-inspection
  mobile-crusher:
    name: Mobile crusher
    category: machine
    aliases: crusher, rock crusher, jaw crusher, concrete crusher, impact crusher, crushing plant, self-propelled crusher, garapagos
    pre_use:
      - chamber!: Crushing chamber | Locked off and seen from the walkway, it is empty, with no loose plates or blow bars. Never climb in
      - hopper!: Hopper sides | Raised and wedged or pinned; nothing hung up in the feeder
      - guards | OSH 151-82
      - belts, walkways, hydraulics, diesel, start-warning, pull-cords, remote, runback
      - magnet: Overband magnet | Seen from a distance, it hangs securely and throws steel clear; its pacemaker warning is readable
      - sprays
    monthly:
      - diesel-monthly, tracks-monthly
      - liners: Jaw plates and cheek liners | Locked off. Wear within limits; wedge bolts tight
      - toggle: Toggle and tension rod | Locked off. Plate uncracked; spring or ram set as the maker states
      - flywheel!: Flywheels and drive belts | Locked off. No cracks; keys and bolts tight
      - frame, isolator
  screening-plant:
    name: Screening plant
    category: machine
    aliases: screener, trommel, riddle, mobile screen, vibrating screen, scalper
    pre_use:
      - legs!: Jack legs | Down and pinned on firm ground, with the plant level
      - folding!: Folding conveyors | Every one is pinned in its working position
      - mesh: Screen meshes or drum | Seen while isolated, they are tensioned, with no holes or blinding
      - grid!: Tipping grid | Hinges pinned; nobody can stand where oversize falls
      - guards | OSH 151-82
      - belts, walkways, hydraulics, diesel, start-warning, pull-cords, remote, runback
    monthly:
      - diesel-monthly
      - springs: Screen box springs | Unbroken and at equal height
      - exciter!: Vibrator shaft and weights | Locked off. Weights and bolts tight; no play in the bearings
      - skirts: Belt scrapers and skirts | Seen while isolated, they touch the belt evenly without cutting it
      - frame, isolator
  wood-chipper:
    name: Wood chipper
    category: machine
    aliases: chipper, brush chipper, shredder, mulcher, tub grinder
    pre_use:
      - towing
      - infeed!: Infeed hopper | Engine off; look, never reach in. Empty, latched and at the maker's height; curtain in place
      - hood!: Cutter hood | Bolted or pinned shut; its safety switch is undamaged and not bypassed
      - chute: Discharge chute | Clamped and aimed away from people and roads
      - guards, hydraulics, diesel
      - stop-bar!: Feed stop bar | Pushed from the side with nothing being fed, it stops or reverses the rollers at once
      - emergency-stop
    monthly:
      - diesel-monthly
      - knives!: Knives and anvil | Key out and rotor locked. No cracks; bolts at torque; knives clear the anvil
      - rotor!: Rotor and bearings | Key out and rotor stopped. No cracks, loose parts or bearing play
      - rollers: Feed rollers and springs | Key out. Springs unbroken; slides clear; teeth still sharp
