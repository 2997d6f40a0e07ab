family: Hoists and material handling
shared:
  forks!: Forks and carriage | No cracks at the heels; tips level; locking pins in; backrest secure | OSH 151-25
  capacity-plate!: Capacity plate or load chart | Readable and right for the attachment fitted; no unapproved changes | 1926.602(c)(1)(i); 1926.602(c)(1)(ii)
  mast!: Mast and lift chains | Seen with the forks down, chains are even and anchored, with no cracked links; rollers in place | OSH 151-25
  overhead-guard!: Overhead guard | Bolted on, with no bent legs or cracked bars | 1926.602(c)(1)(v)
  truck-controls:
    - lights, horn, steering, brakes | 1910.178(q)(7); OSH 151-25
  lift-truck-monthly:
    - hours, wheels-monthly
    - fork-heel!: Fork thickness at the heel | Thinner fork, by calliper; above the maker's discard figure | = mm | OSH 151-22
    - guard-backrest!: Head guard and load backrest | No cracks, distortion or loose bolts | OSH 151-22
    - cleanliness: Engine or motor compartment | Free of built-up oil, grease and fluff | 1910.178(q)(10)
    - fire-risk!: Exhaust and running temperature | No sparks or flames from an exhaust, and no part overheating | 1910.178(q)(8); 1910.178(q)(9)
    - hydraulics-monthly, steering-monthly, clutch, brakes-monthly | OSH 151-22
    - examination | OSH 151-21
  chain-stretch!: Lift chain stretch | By chain gauge at the most worn part; within the maker's limit | = % | OSH 151-22
  landing-gates!: Landing gates | Shut and latched at every level; none opens unless the car is there
  hoistway!: Base enclosure and hoistway | Fenced all round; nothing projects into the car's path
  lay-wires!: Most broken wires in one rope lay | All strands together. US limit for hoist rope is 5; N/A if there is no rope | = wires 0..5 | 1926.552(a)(3)(i)
  strand-wires!: Most broken wires in one strand | Within one lay. US limit for hoist rope is 2; N/A if there is no rope | = wires 0..2 | 1926.552(a)(3)(i)
  hoist-wires: [lay-wires, strand-wires]
  weather!: After a storm or earthquake | None since the last check, or the hoist has been inspected since
  drop-zone!: Area under the hoist | Fenced off; whoever lands the load is behind a guardrail
  load-mark: Load rating | Marked or known, and enough for the load
  support!: Supporting point | Beam, clamp or anchor is sound and rated for at least the hoist's load | 1926.554(a)(2)
  load-chain!: Load chain | Untwisted, with no nicked, stretched, worn or pitted links; end stop fitted
  both-hooks!: Top and bottom hooks | Not opened, cracked or twisted; both swivel, and both latches close
  chain-length!: Load chain gauge length | Over the maker's number of links, at the most worn part; below the discard length | = mm
  hoist-rating:
    - rating | 1926.554(a)(1)
types:
  forklift:
    name: Forklift
    category: machine
    aliases: forklift truck, lift truck, fork truck, FLT, counterbalance, powered industrial truck, reach truck, fork, lift
    pre_use:
      - wheels | OSH 151-25
      - forks, mast
      - hydraulics | OSH 151-25
      - energy!: Fuel, gas bottle or battery | Secured, with no leak, gas smell or damaged cable. Top up low fluids before starting | 1910.178(p)(4)
      - overhead-guard, capacity-plate, seat-belt
      - seat-switch!: Seat switch, if fitted | With the parking brake on and forks down, drive and mast go dead as you rise from the seat
      - lift-tilt!: Lift, tilt and side shift | With nothing overhead, each is smooth through full travel; raised forks do not sink | OSH 151-25
      - truck-controls
    monthly:
      - chain-stretch
      - counterweight!: Counterweight bolts | Tight, with no extra weight added
      - tilt-rams!: Tilt ram ends and mast pivots | Locked and even on both sides, with little play | OSH 151-22
      - lift-truck-monthly
  rough-terrain-forklift:
    name: Rough-terrain forklift
    category: machine
    aliases: masted forklift, all-terrain forklift, truck-mounted forklift, Moffett, fork loader
    pre_use:
      - wheels | OSH 151-25
      - forks, mast
      - hydraulics | OSH 151-25
      - fuel-leaks | 1910.178(p)(4)
      - engine-fluids
      - channels: Mast channels and axles | With the forks down and engine off, they are free of packed mud, stones and wound banding
      - overhead-guard, capacity-plate, seat-belt
      - mast-travel!: Mast travel on level ground | Rises and tilts fully without snatching, and holds | OSH 151-25
      - truck-controls
    monthly:
      - chain-stretch
      - steer-axle!: Steer axle pivot | Pin and stops sound; play within the maker's limit
      - diff-lock: Four-wheel drive and differential lock | Engage and release fully
      - lift-truck-monthly
  telehandler:
    name: Telehandler
    category: machine
    aliases: telescopic handler, telescopic forklift, reach forklift, teleporter, Loadall, Lull, zoom boom, Manitou, roto
    pre_use:
      - wheels | OSH 151-25
      - forks
      - headstock!: Boom and headstock | No cracks or dents; the attachment's locking pin is fully home | OSH 151-25
      - hydraulics | OSH 151-25
      - power-unit | 1910.178(p)(4)
      - side-window!: Cab windows | The boom-side one is unbroken, so nobody can lean under the boom. Clean glass and mirrors before driving
      - rops | 1926.602(c)(1)(v)
      - capacity-plate, seat-belt
      - moment!: Load moment indicator | Passes its test; the override is off; boom angle and length marks are readable
      - motions!: Boom, frame levelling and stabilisers | Boom lifts, extends and holds; with it lowered, levelling and legs move and hold; gauge reads true | OSH 151-25
      - truck-controls
    monthly:
      - boom-pads!: Boom wear pads and chains | Pads within limits and bolted tight; chains tensioned and anchored | OSH 151-22
      - burst-valves!: Boom holding valves | With the engine off and everyone clear, a load just off the ground stays put | OSH 151-22
      - cut-out!: Load moment cut-out | Passes the maker's test with a known weight just off the ground
      - lift-truck-monthly
  pallet-truck:
    name: Hand pallet truck
    category: machine
    aliases: pallet truck, pallet jack, pump truck, hand lift, hand pallet
    pre_use:
      - load-mark
      - forks!: Fork blades | Neither is cracked or bent
      - rollers: Steer wheels and load rollers | Turn freely, with no flats or wound wrapping
      - handle: Handle | Springs upright; pivot pin retained
      - pump: Pump and release lever | Lifts, holds in neutral and lowers gently
    monthly:
      - push-rods: Push rods under the forks | Straight, with every pin clipped
      - ram: Pump ram | Unscored and dry; reaches full height
      - axles: Roller axles | Greased and retained, with little play
      - frame
  powered-stacker:
    name: Powered pallet truck or stacker
    category: machine
    aliases: stacker, walkie, electric pallet truck, electric pallet jack, pedestrian stacker
    pre_use:
      - traction-battery, capacity-plate, forks
      - wheels!: Drive wheel and foot guard | The tyre is not breaking up; the skirt keeps feet away from the wheel | OSH 151-25
      - mast-screen!: Mast screen, if fitted | Fixed and unbroken, so that no hand can reach into the mast
      - chains!: Lift chains, if fitted | Even and anchored, with no cracked links | OSH 151-25
      - tiller!: Tiller brake | Stops the truck with the tiller fully up or fully down; steering is free | 1910.178(q)(7); OSH 151-25
      - belly!: Belly button | Pressed by hand from the side at creep speed, it stops or reverses the truck | 1910.178(q)(7)
      - horn!: Horn | Heard above site noise | 1910.178(q)(7); OSH 151-25
      - lift!: Lift and lower | Smooth, with no leak or sinking | OSH 151-25
    monthly:
      - battery-bank, frame
      - mast-wear!: Forks, lift chains and guards | No cracks; fork heels and any chains are within the wear limits; guards bolted tight | OSH 151-22
      - disconnect!: Battery disconnect | Cuts all power and applies the brake
      - tiller-pivot!: Tiller pivot and spring | Returns upright unaided, with little play | OSH 151-22
      - hydraulics-monthly, clutch, brakes-monthly | OSH 151-22
      - examination | OSH 151-21
  material-hoist:
    name: Material hoist
    category: machine
    aliases: hoist, goods hoist, goods lift, material elevator, builder's hoist, barrow hoist, construction lift, niage-ki
    pre_use:
      - weather | Crane 194
      - notices: Load and no-riders notices | Readable on the car and at each landing | 1926.552(a)(2); 1926.552(b)(1)
      - hoistway | 1926.552(b)(5)
      - landing-gates | 1926.552(b)(2)
      - platform!: Platform and overhead covers | Floor and sides sound; covers over the car and operator are in place | 1926.552(b)(3); 1926.552(b)(4)
      - drive!: Rope path or rack | Rope seated in each sheave, with no kinks, burns or groups of broken wires; or the rack has no broken teeth | Crane 193; 1926.552(a)(3)
      - cord, earth-leakage, emergency-stop
      - brake!: Hoist brake and clutch | Stop the empty platform near the base and hold it without slip | Crane 193
      - limits!: Top and bottom limits | Stop the empty platform at each end of a trial run | 1926.800(t)(3)(xix)
    monthly:
      - guides!: Mast and guide rails | Plumb; joints bolted; rollers run true | Crane 192
      - ties!: Ties and guy anchorages | Tight at both ends, with no movement | Crane 192
      - winch!: Winch or drive mounting | Bolts tight; no cracks or shifting | Crane 192
      - rope!: Hoist rope over its full travel | No wear, thinning, rust or heat damage past the limits; ends secure | Crane 192
      - hoist-wires
      - wiring, controls-monthly | Crane 192
      - linings!: Brake and clutch under rated load | Hold with no slip; linings within limits | Crane 192
      - arrester!: Car arrester | Clean and free to act; its drop test is in date | 1926.552(b)(6)
      - examination
  personnel-hoist:
    name: Personnel hoist
    category: machine
    aliases: passenger hoist, passenger and goods hoist, buck hoist, construction elevator, Alimak, man and materials hoist, long-span elevator, transport platform
    pre_use:
      - weather | Crane 156
      - hoistway
      - mast-ties!: Mast and ties, seen from the car | No loose bolts, bent ties or damaged rack | 1926.552(c)(3)
      - cable!: Trailing cable | Uncut, running in its guides and coiling without snags | OSH 352
      - car: Car and data plate | Floor, roof and light sound; load and passenger limits readable | 1926.552(c)(10)
      - landing-gates | 1926.552(c)(4)
      - interlocks!: Car door and hatch interlocks | Tried at the base, the car will not move with any door or the hatch open | 1926.552(c)(8)
      - emergency-stop | 1926.552(c)(13)
      - trial!: Empty trial run | Brakes stop it level at landings; top and bottom limits work | 1926.552(c)(12); 1926.800(t)(3)(xix)
      - alarm: Alarm and intercom | Heard and answered at the base
    monthly:
      - pinion!: Rack, pinions and guide rollers | Wear and mesh within the maker's gauge; guide rails bolted tight | Crane 155
      - anchors!: Tie and guy anchorages | Bolts at torque; no cracks in the structure behind | Crane 155
      - ropes!: Suspension or counterweight ropes | Those fitted are evenly tensioned and sound, with secure ends | Crane 155
      - hoist-wires
      - final-limits!: Final limit switches | Each cuts all power on the maker's test | Crane 155; 1926.552(c)(12)
      - safety-gear!: Overspeed safety gear | Sealed, within its service life and free to act | Crane 155; 1926.552(c)(9)
      - motor-brakes!: Motor brakes and controls | Each brake holds the loaded car; manual lowering and overload cut-out work | Crane 155
      - drop-test!: Drop test record | Recorded within the last 3 months, the US interval | 1926.552(c)(15)
      - examination
  scaffold-hoist:
    name: Scaffold hoist
    category: machine
    aliases: wire rope hoist, builder's winch, baby hoist, gantry hoist, mini hoist
    pre_use:
      - bracket!: Swing arm and clamps | Clamped to a tied, braced standard; pivot pins clipped | 1926.554(a)(2)
      - hoist-rating, cord, wire-rope, hook
      - drop-zone, earth-leakage
      - top-limit!: Top limit lever | Inching the empty hook up to the lever stops the hoist
      - brake!: Motor brake | Holds a load just off the ground when the button is released
    monthly:
      - drum!: Drum and rope anchor | Flanges unbent; the maker's dead turns remain with the hook at the ground
      - hoist-wires, frame, electrical-test, examination
  ladder-hoist:
    name: Ladder hoist
    category: machine
    aliases: inclined hoist, roofer's hoist, tile hoist, ladder lift, furniture lift, bumpa
    pre_use:
      - power-lines, drop-zone
      - track!: Track sections | Straight and locked together, at an angle shown on the load plate
      - support!: Foot and head supports | Foot cannot slide; head tied; props fitted on long runs
      - carriage!: Carriage | Rollers captive on the track; load sides in place. Nobody rides on it, and a sign says so | 1926.552(b)(1)
      - wire-rope | Crane 193
      - cord, earth-leakage, small-engine
      - brake!: Winch brake and end stop | Carriage holds on release and stops at the top | Crane 193
    monthly:
      - catch!: Broken-rope catch | Tried empty near the foot of the track, it grips when the rope goes slack
      - knee!: Knee joint and track welds | No cracks, dents or worn holes | Crane 192
      - head-pulley!: Head pulley and winch mounting | Pulley turns freely with its keeper on; the winch is locked to the track | Crane 192
      - brake-wear!: Winch brake under rated load | Holds the carriage near the foot of the track with no slip | Crane 192
      - hoist-wires, wiring, controls-monthly | Crane 192
      - examination
  gin-wheel:
    name: Gin wheel
    category: machine
    aliases: ginny wheel, well wheel, rope and pulley, scaffold pulley
    pre_use:
      - rating
      - tube!: Support tube | Fixed to two standards, with a short overhang and a fitting each side of the ring
      - wheel!: Wheel and ring | Turns freely; ring and pin sound; the rope cannot jump off
      - rope!: Hauling rope | The right size for the wheel, with no cuts, glazing or rot
      - end!: Rope end and hook | Splice or knot secure; the hook closes
      - drop-zone
      - brake!: Automatic brake, if fitted | Holds a light load just off the ground when the rope is eased
    monthly:
      - groove: Wheel groove | Smooth, with no chipped rim
      - axle!: Axle and its retainer | Tight, with no wobble
      - lay!: Inside of the rope | No powder or broken yarns when the lay is opened
      - examination
  chain-hoist:
    name: Manual chain hoist
    category: machine
    aliases: chain hoist, chain block, chain fall, block and tackle
    pre_use:
      - hoist-rating | Crane 219-2
      - support, both-hooks, load-chain
      - hand-chain: Hand chain | Runs through its guide without snagging
      - bottom-block!: Bottom block | Not flipped through the chain falls
      - brake!: Load brake | Clicks when hoisting and holds a load just off the ground
    monthly:
      - chain-length, hook-throat
      - load-wheel!: Load wheel and stripper | Pockets not worn or packed with dirt; the chain does not jump
      - casing: Gear casing | Undented, with every nut on; no oil near the brake
      - examination
  powered-chain-hoist:
    name: Electric or air chain hoist
    category: machine
    aliases: electric chain hoist, air hoist, powered chain block, motor hoist
    pre_use:
      - hoist-rating, support, both-hooks, load-chain
      - chain-bag!: Chain bag | Securely hung, untorn and not overfull
      - supply!: Supply cable or air hose | Undamaged and strain-relieved; an air hose is locked on | 1926.554(a)(5); 1926.404(b)(1)(iii)(C); OSH 352
      - pendant!: Pendant buttons | Up is up; each springs off; the stop button works | Crane 36
      - limits!: Upper and lower limits | Stop the hook at each end, tried slowly with no load | Crane 36
      - brake!: Hoist brake | Stops a load promptly with no drift | Crane 36
    monthly:
      - chain-length, hook-throat | Crane 35
      - trolley!: Beam trolley, if fitted | Set to the flange width; wheels sound; end stops on the beam
      - slip-clutch!: Overload clutch and brake gap | Lifts and holds the rated load; gap within the maker's limit | Crane 35
      - limits-monthly!: Limits and pendant, close up | Each limit stops the hook with chain to spare; no button sticks; the strain wire is sound | Crane 35
      - wiring | Crane 35
      - examination
  lever-hoist:
    name: Lever hoist
    category: machine
    aliases: come-along, cumalong, ratchet hoist, pull lift, lever block, gacha
    pre_use:
      - hoist-rating | Crane 219-2
      - support, both-hooks, load-chain
      - lever!: Lever | Straight, with its grip on and no extension pipe
      - selector!: Selector and free-chain knob | Clicks into each position; the chain cannot run free under load
      - ratchet!: Ratchet and brake | Clicks evenly and holds a light load in both directions
    monthly:
      - chain-length, hook-throat
      - yokes!: Hook yokes and chain pin | Rivets and nuts tight; the pin is unbent
      - guide-rollers: Chain guide rollers | Turn freely and keep the chain in the wheel
      - examination
  wire-rope-puller:
    name: Wire rope puller
    category: machine
    aliases: Tirfor, griphoist, creeper winch, chiruhōru
    pre_use:
      - hoist-rating, support, wire-rope, hook
      - rope-match!: Rope type | The maker's own rope and diameter, with its tapered tip intact
      - shear-pins!: Shear pins | The maker's pins, unsheared; no bolts or nails in their place
      - jaws!: Jaw grip | The release is locked shut; the rope feeds both ways without slipping
    monthly:
      - rope-diameter
      - anchor-pin!: Anchor pin | Straight, with its clip
      - mechanism: Jaw mechanism | Flushed of grit and lubricated as the maker states; casing undented
      - examination
  winch:
    name: Winch
    category: machine
    aliases: tugger, tugger winch, drum hoist, powered winch, capstan, cable puller
    pre_use:
      - anchorage!: Winch anchorage | Bolts or ties tight; the base has not shifted
      - rating, wire-rope, hook
      - spooling!: Spooling and lead | Even layers, with the maker's dead turns left; nobody stands in the bight
      - guards | 1926.553(a)(1)
      - supply!: Power supply | Cable, hose or fuel line is undamaged and secured | 1926.404(b)(1)(iii)(C); OSH 352
      - brake!: Drum brake and pawl | Hold a load just off the ground, or a light pull, when the control is released
      - emergency-stop
    monthly:
      - restart!: No-restart protection, if electric | After a power cut it stays stopped until the control is set to off | 1926.553(a)(3)
      - gearbox!: Drum clutch and gears | The clutch locks fully in; no gear jumps or grinds. Top up low gear oil
      - fairleads!: Fairleads and lead blocks | Firmly anchored, with no seized roller or groove that could cut the rope
      - rope-diameter, frame, examination
  material-lift:
    name: Material lift
    category: machine
    aliases: Genie lift, duct lift, duct lifter, drywall lift, board lifter, plasterboard lift, upper, appā
    pre_use:
      - rating
      - overhead!: Space overhead | No live wires, lights or beams in the path of the mast
      - legs!: Legs and stabilisers | Locked out, on a level floor; castors roll and brake
      - cradle!: Forks or cradle | Unbent and pinned in
      - cable!: Lifting cable | On its pulleys, with no kinks or broken wires
      - winch!: Hand winch | Clicks going up; with the load just raised, it holds when your grip is eased
      - mast!: Mast sections | Rise and fall in order without sticking
    monthly:
      - pulleys!: Pulleys and cable anchor | Pulleys unchipped and guarded; the anchor is tight
      - discs!: Winch gears and friction discs | Teeth whole; discs dry and within limits
      - frame, examination
  jack:
    name: Jack
    category: machine
    aliases: bottle jack, hydraulic jack, toe jack, trolley jack, screw jack, porta power, journal jack, oil jack
    pre_use:
      - rating | 1926.305(a)
      - base!: Base and footing | Uncracked and flat on firm, level packing | 1926.305(c)
      - saddle!: Saddle or toe | Undamaged and square to the load, with packing to prevent slip
      - ram!: Ram or screw | Straight and unscored; no oil leak or stripped thread
      - blocking!: Blocks or stands | At hand to follow the load up
      - hold!: Holding test | With the load just raised and nobody under it, it holds and lowers under control
    monthly:
      - travel-stop!: Travel stop | Prevents the ram or screw being run out | 1926.305(a)
      - oil: Oil and lubrication | Oil clean and at level; screw, rack and pivots greased | 1926.305(d)(1)
      - pump-hose!: Pump hose and gauge, if separate | No kinks or bulges; the gauge returns to zero
      - inspection: Thorough inspection | Within the last 6 months, the US interval for a jack kept at one site | 1926.305(d)(1)(iv)
  belt-conveyor:
    name: Belt conveyor
    category: machine
    aliases: conveyor, portable conveyor, muck conveyor, berukon
    pre_use:
      - supports!: Conveyor supports | Firm and tied; anyone passing below is shielded from spillage
      - nip-guards!: Nip guards | Fixed at the head, tail and drive, so no hand can reach a drum | OSH 151-82
      - cord, earth-leakage
      - warning!: Start-up warning | Heard along the whole run before the belt moves | 1926.555(a)(1)
      - drive: Motor, drums and belt | Run quietly; the belt is untorn and tracks centrally | OSH 151-82
      - emergency-stop | OSH 151-82; 1926.555(a)(3)
      - runback!: Anti-runback device | A loaded, inclined belt stays still when stopped | OSH 151-82
    monthly:
      - splice: Belt joint | Seen while locked off, fasteners are all present, with no lifting edges
      - idlers: Idlers and scrapers | Locked off, every roller turns by hand and scrapers touch evenly
      - linked-stop!: Linked sections | Stopping one also stops those that feed it
      - isolator, electrical-test
  power-barrow:
    name: Power barrow
    category: machine
    aliases: power buggy, concrete buggy, Georgia buggy, muck truck, mini dumper, motorised wheelbarrow
    pre_use:
      - running-gear, power-unit
      - tub!: Tub and tipping latch | Tub uncracked; latch or ram holds it down
      - step: Fold-down step, if fitted | Locks in place, with a non-slip surface
      - dead-man!: Dead-man lever | Drive stops and the brake holds as soon as it is released
      - reverse!: Reverse speed | Tried in the open, it is no faster than a slow walk; pressing any anti-crush bar by hand stops it
    monthly:
      - small-engine-service, frame
      - cables!: Control cables | Unfrayed, adjusted and returning freely
      - tip-pivot: Tipping pivots | Pins retained; any ram is dry
      - brakes-monthly
  wheelbarrow:
    name: Wheelbarrow
    category: material
    aliases: barrow, neko, ichirinsha
    pre_use:
      - handles: Handles and grips | Uncracked; grips do not slide off
      - tray: Tray | No splits, sharp edges or set concrete
      - wheel: Wheel | Tyre firm; spins true
      - legs: Legs and nose bar | Stands level without rocking
      - run: Barrow run | Boards are wide, fixed and not slippery
    monthly:
      - axle: Axle and brackets | Bolts tight; bearing greased
      - tray-bolts: Tray bolts | All present and not pulling through
      - tubes: Frame tubes | No kinks or rust holes
      - tyre: Tyre casing | Not perished or worn to the canvas
  trolley:
    name: Trolley or hand truck
    category: material
    aliases: trolley, hand truck, cart, dolly, sack truck, platform truck, board trolley, machine skates, daisha
    pre_use:
      - load-mark
      - deck: Deck or toe plate | Flat and uncracked, with no sharp edges
      - handle: Push handle and uprights | Locked in place and unbent
      - castors: Wheels and castors | Roll and swivel freely; none loose
      - brake: Foot brake, if fitted | Holds the loaded trolley still
      - restraint!: Load restraint | Straps or bars stop boards and tall loads toppling
    monthly:
      - plates: Castor plates and axle clips | Every bolt and clip is tight
      - treads: Wheel treads | No flats, splits or embedded screws
      - folding: Folding joints | Latch firmly, with little play
      - frame
