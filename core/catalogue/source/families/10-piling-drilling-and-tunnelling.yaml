family: Piling, drilling and tunnelling
shared:
  platform!: Working platform | Level, drained and signed off for this rig, with no soft spots or open bores
  services!: Buried and overhead services | Located, marked and at the planned distance from the work
  rig-ropes!: Winch ropes and sheaves | No splices, kinks, heavy rust or broken strands; seated, with sheave guards on | OSH 174; OSH 192
  mast!: Mast or leader and its stays | Straight and uncracked; every joint bolt and stay pin is locked | OSH 192
  winches!: Winch brakes, clutches and pawls | Each holds its load; the over-hoist switch stops the winch | OSH 170; OSH 192
  whip-checks!: Pressure hoses and whip checks | No bulges or worn covers; every joint is locked and restrained
  rig-monthly:
    - diesel-monthly, tracks-monthly
    - winch-mounts!: Winch mountings and linings | Bolts tight; brake linings within limits | OSH 168; OSH 192
    - rope-length!: Ropes and feed chains, end to end | No distortion or wear past limits; ends secure | OSH 168
  rope-thinning!: Winch rope diameter lost | Worst point against the nominal size; enter 0 if none. Japan's limit is 7 % | = % 0..7 | OSH 174
  rotation-guard!: Rotation guard or trip wires | Opening the guard or touching a wire stops the rods at once
  comms!: Communication | Radio or telephone is clear both ways between the operator and the crew
types:
  pile-driver:
    name: Pile driver
    category: machine
    aliases: piling rig, driven piling rig, piling hammer, impact hammer, diesel hammer, drop hammer, kuiuchi-ki, three-point pile driver
    pre_use:
      - platform | 1926.603(a)(12)
      - services, tracks, power-unit, hydraulics, mast
      - rig-ropes | 1926.603(a)(6)
      - hammer!: Hammer and its guides | With the hammer landed or blocked, bolts are tight, guides hold the leader and nothing is cracked
      - helmet!: Drive cap and cushion | Fits the pile; the cushion is not burnt or crushed
      - blocking!: Hammer stop and blocking device | Top stop in place; the block holds the hammer while anyone is below | 1926.603(a)(4); 1926.603(a)(5)
      - whip-checks | 1926.603(a)(9); 1926.603(a)(10)
      - overhead!: Operator's overhead cover | In place and undamaged, without blocking the view | 1926.603(a)(3)
      - horn, winches, plant-on-tracks
    monthly:
      - rig-monthly, rope-thinning, slew-ring
      - leader-rails!: Leader rails | Wear within limits; joints flush | OSH 168
      - pitching!: Pile pitching chains and gate | Unstretched and uncracked; the gate latches | OSH 168
      - plant-monthly
  vibratory-hammer:
    name: Vibratory pile hammer
    category: machine
    aliases: vibro, vibro hammer, vibratory hammer, sheet pile driver, side grip piler, Movax
    pre_use:
      - hanger!: Suspension eye or carrier mount | Uncracked; slings, shackles and pins are locked
      - elastomers!: Suppressor rubbers | No splits or peeling; travel stops in place
      - jaws!: Clamp jaws | Teeth sharp; bolts all present and tight
      - gear-oil: Exciter oil | At the sight glass, and not milky
      - attachment-hoses
      - safety-chain!: Pile safety chain | Rated, undamaged and attached for pitching
      - clamp!: Clamp pressure | Reaches the maker's figure and holds before vibration starts
      - emergency-stop
    monthly:
      - exciter!: Exciter case and bearings | No cracks; bolts at torque; runs without overheating
      - check-valve!: Clamp check valve | Jaws stay shut with the power off
      - pack: Power pack, if separate | Filters, cooler and fluids are serviced; no leaks
      - hydraulics-monthly, examination
  press-in-piler:
    name: Press-in piler
    category: machine
    aliases: Silent Piler, pile press, sheet pile press, Giken
    pre_use:
      - reaction!: Reaction piles or stand | Firm and not lifting; the stand carries its full ballast
      - clamps!: Reaction clamps | Each grips its pile fully
      - chuck!: Chuck jaws | Teeth clean and sharp; bolts tight
      - attachment-hoses, diesel, remote
      - interlock!: Clamp and chuck interlock | They cannot both be opened at once
      - emergency-stop
    monthly:
      - hours
      - slides: Mast slides and saddle | Greased, with play inside the maker's limit
      - chuck-ring!: Chuck rotation gear | Teeth whole; turns and locks smoothly
      - eyes!: Piler lifting eyes | Uncracked and unstretched
      - hydraulics-monthly, frame
  rotary-piling-rig:
    name: Rotary piling rig
    category: machine
    aliases: piling rig, CFA rig, auger rig, bored piling rig, bored pier rig, caisson drill, drilled shaft rig, earth drill, earth auger, all-casing machine
    pre_use:
      - platform, services, tracks, power-unit, hydraulics, mast, rig-ropes
      - kelly!: Kelly bar or auger string | Swivel turns; joint and tool pins are locked; no cracks
      - gates!: Auger guard and cleaner | Gates close; the cleaner leaves no spoil to fall from height
      - concrete-line!: Concrete line, if fitted | Clamps pinned; the drop hose is sound and restrained
      - plant-signals, emergency-stop, winches, plant-on-tracks
    monthly:
      - rig-monthly, rope-thinning, slew-ring
      - rotary-head!: Rotary head | Oil at level; drive keys and slide pads within limits; bolts tight | OSH 168
      - inclinometer!: Mast inclinometer | Agrees with a level; the tilt alarm sounds
      - plant-monthly
  drill-rig:
    name: Drill rig
    category: machine
    aliases: drilling rig, rock drill rig, air track, geotechnical rig, borehole rig, anchor rig, mini piling rig, blast hole rig, boring machine, crawler drill
    pre_use:
      - platform, services, running-gear, power-unit, hydraulics
      - mast | 1926.800(q)(1)
      - feed!: Feed chain and any winch rope | Tensioned and anchored, with no cracked links or broken wires | OSH 192
      - rods!: Rods and rod clamps | Threads sound; jaws grip; the rack holds spare rods securely
      - whip-checks
      - dust: Dust collector or water flush | Works, with no dust cloud at the hole
      - rotation-guard, emergency-stop, plant-on-tracks
    monthly:
      - rig-monthly
      - drifter!: Drill head and swivel | Mounting bolts tight; slides within limits; no leaks | OSH 168
      - slow-mode!: Restricted mode | With the guard open, rotation is slow and only while the control is held
      - jacks!: Levelling jacks | Hold the rig without creeping
      - plant-monthly
  cable-percussion-rig:
    name: Cable percussion rig
    category: machine
    aliases: shell and auger rig, tripod rig, cable tool rig, Dando
    pre_use:
      - services
      - legs!: Derrick legs and stays | Straight, bolted and bearing on timbers; spreader bars fitted | OSH 192
      - rig-ropes
      - tools!: Sinker bar and tool joints | Tight and pinned; the swivel turns
      - guards, diesel
      - clutch!: Winch clutch and brake | Release cleanly and hold the tools; the brake locks on | OSH 192
      - engine-stop
    monthly:
      - crown!: Crown sheave and bolt | Groove smooth; the bolt is unworn and locked
      - linings!: Clutch and brake linings | Dry and within limits
      - rope-thinning, frame, towing, examination
  directional-drill:
    name: Directional drill
    category: machine
    aliases: HDD, HDD rig, horizontal directional drill, directional drilling rig, boring machine, underborer
    pre_use:
      - crossings!: Services along the bore | Located, and exposed wherever the bore crosses them
      - stakes!: Anchor stakes | Driven fully, clear of services; the rig does not shift under thrust
      - tracks, power-unit, hydraulics
      - pipe-loader!: Pipe loader and vices | Guards in place; jaws grip; pipe threads undamaged
      - whip-checks
      - strike-alert!: Electrical strike alert | Earth stake in; the alarm sounds on test
      - locator: Locator and sonde | Calibrated, with fresh batteries
      - lockout!: Remote lock-out | Stops thrust and rotation from the exit pit
      - comms, emergency-stop
    monthly:
      - diesel-monthly, tracks-monthly
      - carriage!: Carriage rack and rollers | Teeth whole; play within limits
      - saver-sub: Saver sub and pull swivel | Threads within the gauge; the swivel turns freely
      - mud-pump!: Mud pump | No leaks; its relief valve opens at the set pressure
      - seat-switch!: Seat switch | Drilling stops when the seat is left
      - hydraulics-monthly
  impact-mole:
    name: Impact mole
    category: machine
    aliases: mole, piercing tool, soil displacement hammer, Grundomat
    pre_use:
      - services
      - pits!: Launch and reception pits | Supported or battered, and fenced
      - body!: Mole body and head | No cracks; the tail is screwed tight
      - air-hose
      - oiler: In-line oiler | Filled, and feeding
      - valve!: Control valve | Shuts off the air fully; reverse engages
    monthly:
      - head-wear: Head wear | Steps and diameter are within the maker's limit
      - piston: Piston | Slides freely when the mole is tipped
      - whip-hose!: Tail hose | Unchafed where it enters the body; any insulating length is intact
      - cradle: Launch cradle and sight | Straight, with working clamps
  tunnel-boring-machine:
    name: Tunnel boring machine
    category: machine
    aliases: TBM, tunnelling machine, shield machine, EPB machine
    pre_use:
      - air!: Gas monitors and ventilation | Readings are safe; fresh air reaches the face
      - escape!: Escape route and refuge | Walkway clear and lit; self-rescuers and refuge ready
      - fire!: Fire suppression | Charged and armed, with no fault lamps
      - seals!: Tail and main bearing seals | Grease pressure normal; no inflow of water or soil
      - hydraulics, guards, comms
      - head-lock!: Cutterhead lock-out | The head cannot turn with the access key removed
      - erector!: Segment erector and hoist | Grip or vacuum holds; the warning sounds; motion stops on release
      - conveyor!: Conveyor warning and pull cords | The siren sounds before start; each cord stops the belt | 1926.800(r)(1)(i); 1926.555(a)(1); OSH 151-82
      - emergency-stop
    monthly:
      - hours
      - cutters: Cutter wear | Latest readings are within the maker's limits
      - screw-gate!: Screw gate or slurry valves | Close by themselves on power loss
      - airlock!: Air lock, if fitted | Door seals, gauges and valves are sound and certified
      - gas-trip!: Gas trip and emergency lighting | Test gas cuts the power; emergency lamps stay lit
      - gantries!: Back-up gantries | Tow links and wheels are secure
      - hydraulics-monthly, wiring
  pipe-jacking-machine:
    name: Pipe jacking machine
    category: machine
    aliases: microtunneller, microtunnelling machine, jacking rig, auger boring machine, thrust borer
    pre_use:
      - shaft-air!: Air in the shaft | Tested safe before entry, with ventilation running | Anoxia 3
      - thrust-wall!: Thrust wall | No cracks or movement
      - jacking-frame!: Jacking frame and thrust ring | Anchored, in line, and bearing evenly on the pipe
      - eye-seal!: Launch seal | No soil or water is coming past it
      - hydraulics, whip-checks, earth-leakage, comms, emergency-stop
    monthly:
      - force-limit!: Jacking force limit | The relief is set no higher than the pipes allow
      - guidance: Guidance laser | Agrees with a survey check
      - slurry: Slurry lines or augers | Wear within limits; the bypass valve works
      - hydraulics-monthly, wiring
  drill-jumbo:
    name: Drill jumbo
    category: machine
    aliases: jumbo, tunnel drill rig, face drill, rock bolter
    pre_use:
      - roof!: Roof and face | Scaled and supported, with no misfires
      - air!: Air at the face | Ventilation is running, and gas readings are safe
      - wheels, power-unit, hydraulics
      - reel!: Trailing cable and reel | Uncut, hung clear of the roadway and reeling evenly
      - booms!: Booms, feeds and rock drills | Pins and bolts tight; feed ropes taut; steels straight | 1926.800(q)(1)
      - canopy!: Protective canopy | Undamaged, and locked at working height
      - cab-extinguisher, plant-signals
      - flushing: Flushing water | Flows at every bit
      - emergency-stop, plant-on-wheels
    monthly:
      - hours, wheels-monthly
      - basket!: Charging basket, if fitted | Rails, controls and emergency lowering all work
      - boom-zone!: Boom area cut-out, if fitted | Booms stop when someone walks past the sensor
      - suppression!: Fire suppression system | Charged, with nozzles capped and aimed
      - wiring, plant-monthly
  roadheader:
    name: Roadheader
    category: machine
    aliases: boom header, tunnel excavator, continuous miner
    pre_use:
      - roof!: Roof and face | Scaled and supported up to the machine
      - picks: Cutter picks | Locked off and at rest, all present, retained and free to turn
      - apron: Loading apron and chain conveyor | Locked off, it is clear, with the chain tensioned and no broken flights | 1926.800(r)(1)(i)
      - tracks, hydraulics, guards
      - cable!: Machine cable | Uncut, anchored and clear of the tracks
      - gas!: Gas monitor | Working, and reading safe at the face
      - sprays!: Head sprays and dust extraction | Run whenever the head turns
      - pre-start!: Pre-start warning | Sounds before the head or conveyor moves
      - emergency-stop, plant-on-tracks
    monthly:
      - hours, tracks-monthly
      - pick-boxes: Pick holders | Bores unworn; welds uncracked | OSH 168
      - turret!: Boom turret | Bolts tight; play within limits; gear oil at level | OSH 168
      - wiring, plant-monthly
  grout-pump:
    name: Grout pump and mixer
    category: machine
    aliases: grout pump, grout plant, grout pan, grout mixer, mud pump, screed pump, mortar pump, plaster pump
    pre_use:
      - grille!: Mixing tank grille | Fixed, or stops the paddles when lifted
      - whip-checks
      - line-clear!: Grout line | Flushed through, with no set plugs. Release the pressure before opening any joint
      - guards, small-engine, cord
      - eyewash: Eyewash | At hand and in date
      - gauge!: Grout pressure gauge | Reads zero at rest and moves with the pump
      - dump-valve!: Pressure release valve | Opens freely and drops the line to zero
      - emergency-stop
    monthly:
      - cut-out!: Over-pressure cut-out | Acts below the rating of the weakest hose
      - packings: Pistons or stator | Hold pressure, with no grout past the seals
      - paddles: Paddles and shaft seals | Tight and not worn thin
      - frame, electrical-test
