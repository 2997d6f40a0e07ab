family: Piling, drilling and tunnelling
shared:
  platform!: Working platform | Level, drained and signed off for this rig, with no soft spots or open bores
  services!: Buried and overhead services | Located, marked and at the planned distance from the work
  rig-ropes!: Winch ropes and sheaves | No joins, kinks, heavy rust or broken strands; seated in the sheaves, with their guards on | OSH 174; OSH 192
  mast!: Mast or leader and its stays | Straight and uncracked; every joint bolt and stay pin is locked | OSH 192
  winches!: Winch brakes, clutches and pawls | Each holds a light load just off the ground; approached slowly, any over-hoist switch stops the winch | OSH 170; OSH 192
  whip-checks!: Pressure hoses and whip checks | No bulges or worn covers; every joint is locked and restrained
  rig-monthly:
    - diesel-monthly, tracks-monthly
    - winch-mounts!: Winch mountings and brake linings | Bolts tight; linings dry and within the maker's limit | OSH 168; OSH 192
    - rope-length!: Ropes and any feed chains, end to end | No crushing, kinks, cracked links or wear past the maker's limit; ends secure | OSH 168
  rope-thinning!: Winch rope diameter lost | Worst point against the nominal size; enter 0 if none. Japan's limit is 7 % | = % 0..7 | OSH 174
  broken-wires!: Broken wires in a winch rope | Under 10 % of the wires in any one lay, Japan's limit, not counting filler wires | OSH 174
  dead-wraps!: Rope left on each drum | At least 2 wraps, Japan's minimum, with the tool at its lowest; more if the maker says | OSH 176
  rope-limits: [rope-thinning, broken-wires, dead-wraps]
  rotation-guard!: Rotation guard or trip wires | Tried at the slowest speed from outside the guard, opening it or pulling a wire stops the rods at once
  comms!: Communication | Radio or telephone is clear both ways between the operator and the crew
  # Japan's rules for self-propelled construction machines don't name tunnelling plant, so this cites none.
  tunnel-plant-monthly:
    - dash, hydraulics-monthly, controls-monthly, clutch, brakes-monthly
    - annual-inspection: Yearly service | The maker's yearly inspection or service is recorded and in date
types:
  pile-driver:
    name: Pile driver
    category: machine
    aliases: driven piling rig, piling rig, piling hammer, impact hammer, diesel hammer, drop hammer, kuiuchi-ki, three-point pile driver
    pre_use:
      - platform | 1926.603(a)(12)
      - services, tracks, power-unit, hydraulics, mast
      - rig-ropes | 1926.603(a)(6)
      - hammer!: Hammer and its guides | With the hammer landed or blocked, bolts are tight, guides hold the leader and nothing is cracked
      - helmet: Drive cap and cushion | Fits the pile and is tied to the hammer; the cushion is not burnt or crushed
      - blocking!: Hammer stop and blocking device | Top stop in place; the block holds the hammer while anyone is below | 1926.603(a)(4); 1926.603(a)(5)
      - whip-checks | 1926.603(a)(9); 1926.603(a)(10)
      - horn, winches, plant-on-tracks
      - trip!: Hammer stop control | On a pitched pile with everyone clear, the hammer stops at once from the operator's position
    monthly:
      - rig-monthly, rope-limits, slew-ring
      - leader-rails!: Leader rails | Wear within limits; joints flush | OSH 168
      - pitching!: Pile pitching chains and gate | Unstretched and uncracked; the gate latches | OSH 168
      - overhead!: Operator's overhead cover | In place and undamaged, without blocking the view | 1926.603(a)(3)
      - plant-cab
      - lights | OSH 152
      - plant-monthly, examination
  vibratory-hammer:
    name: Vibratory pile hammer
    category: machine
    aliases: vibro, vibro hammer, vibratory hammer, sheet pile driver, side grip piler, Movax
    pre_use:
      - services
      - capacity!: Crane or carrier capacity | Its chart covers the hammer, the pile and any extraction pull at today's radius
      - hanger!: Suspension eye or carrier mount | Uncracked; slings, shackles and pins are locked
      - elastomers!: Suppressor rubbers | No splits or peeling; travel stops in place
      - jaws!: Clamp jaws | Teeth sharp; bolts all present and tight
      - gear-oil: Exciter oil | At the sight glass, and not milky
      - attachment-hoses
      - cable!: Power cable, if electric | Uncut, earthed and hung so that its plug and gland take no weight | OSH 352
      - safety-chain!: Pile safety chain | Rated, undamaged and attached for pitching
      - clamp!: Clamp pressure | Reaches the maker's figure and holds before vibration starts
      - running: Vibration | On a clamped pile with everyone clear, it runs evenly and the crane's boom does not shake
      - emergency-stop
    monthly:
      - exciter!: Exciter case and bearings | No cracks; bolts at torque; bearings run no hotter than the maker allows
      - check-valve!: Clamp check valve | With the hammer landed and the power off, the jaws keep their pressure
      - pack: Power pack, if separate | Filters, cooler and fluids are serviced; no leaks
      - hydraulics-monthly, examination
  press-in-piler:
    name: Press-in piler
    category: machine
    aliases: Silent Piler, pile press, sheet pile press, Giken
    pre_use:
      - services
      - reaction!: Reaction piles or stand | Firm and not lifting; the stand carries its full ballast
      - clamps!: Reaction clamps | Each grips its pile fully
      - chuck!: Chuck jaws | Teeth are sharp enough to grip the pile; bolts tight
      - attachment-hoses, diesel, remote
      - interlock!: Clamp and chuck interlock | In the maker's test, the clamps and the chuck cannot both be opened at once
      - emergency-stop
    monthly:
      - diesel-monthly
      - slides: Mast slides and saddle | Greased, with play inside the maker's limit
      - chuck-ring: Chuck rotation gear | Teeth whole; turns and locks smoothly
      - holding!: Clamp holding valves | With the piler seated on its piles and the engine off, every clamp keeps its grip
      - eyes!: Piler lifting eyes | Uncracked and unstretched
      - hydraulics-monthly, frame
  rotary-piling-rig:
    name: Rotary piling rig
    category: machine
    aliases: piling rig, CFA rig, auger rig, bored piling rig, bored pier rig, caisson drill, drilled shaft rig, earth drill, earth auger, all-casing machine
    pre_use:
      - platform, services, tracks, power-unit, hydraulics, mast, rig-ropes
      - kelly!: Kelly bar or auger string | Swivel turns; joint and tool pins are locked; no cracks
      - gates!: Auger guard and cleaner, if fitted | Gates close round the auger; the cleaner is secure, with no spoil left on the flights above head height
      - concrete-line!: Concrete line, if fitted | Clamps pinned; the drop hose is sound and restrained
      - plant-signals, emergency-stop, winches, plant-on-tracks
    monthly:
      - rig-monthly, rope-limits, slew-ring
      - rotary-head!: Rotary head | Bolts tight; drive keys and slide pads within the maker's limits. Top up low gear oil | OSH 168
      - inclinometer!: Mast inclinometer | Agrees with a level; the tilt alarm sounds
      - kelly-wear!: Kelly bar or auger couplings | Cleaned and seen close up, drive keys, stops and the rope swivel are uncracked and within limits | OSH 168
      - plant-cab
      - plant-monthly, examination
  drill-rig:
    name: Drill rig
    category: machine
    aliases: drilling rig, rock drill rig, air track, geotechnical rig, borehole rig, anchor rig, mini piling rig, blast hole rig, boring machine, crawler drill
    pre_use:
      - platform, services, running-gear, power-unit, hydraulics
      - mast | 1926.800(q)(1)
      - feed!: Feed chain and any winch rope | Tensioned and anchored, with no cracked links or broken wires | OSH 192; OSH 174; 1926.800(q)(1)
      - rods!: Rods and rod clamps | Threads sound; jaws grip; the rack holds spare rods securely | 1926.800(q)(1)
      - whip-checks
      - levelling!: Levelling jacks and mast foot | Down on firm ground or pads, with the rig level
      - remote, rotation-guard, emergency-stop, plant-on-tracks
      - dust!: Dust collector or water flush | Works as drilling starts, with no dust cloud at the hole | 1926.1153
    monthly:
      - rig-monthly, rope-limits
      - drifter: Drill head and swivel | Mounting bolts tight; slides within limits; no leaks | OSH 168
      - slow-mode!: Restricted mode, if fitted | With the guard open and everyone clear, rotation is slow and only while the control is held
      - jacks!: Jack holding valves | With the engine off, the jacks hold the rig without creeping
      - plant-monthly
  cable-percussion-rig:
    name: Cable percussion rig
    category: machine
    aliases: shell and auger rig, tripod rig, cable tool rig, Dando
    pre_use:
      - services
      - ground!: Ground at the borehole | Firm and level under every leg; the working area is fenced and any open hole is covered
      - legs!: Derrick legs and stays | Straight, bolted and bearing on timbers; spreader bars fitted | OSH 192
      - rig-ropes
      - tools!: Sinker bar and tool joints | Tight and pinned; the swivel turns
      - guards, diesel
      - clutch!: Winch clutch and brake | Release cleanly and hold the tools; the brake locks on | OSH 192
      - engine-stop
    monthly:
      - crown!: Crown sheave and bolt | Groove smooth; the bolt is unworn and locked
      - linings!: Clutch and brake linings | Dry and within limits
      - winch-mounts!: Winch mounting | Bolted tight to the frame, and in line with the crown sheave | OSH 192
      - rope-limits, engine-bay, frame, towing, examination
  directional-drill:
    name: Directional drill
    category: machine
    aliases: HDD, HDD rig, horizontal directional drill, directional drilling rig, boring machine, underborer
    pre_use:
      - crossings!: Services along the bore | Located, and exposed wherever the bore crosses them
      - power-lines
      - tracks, power-unit, hydraulics
      - pipe-loader!: Pipe loader and vices | Guards in place; jaws grip; pipe threads undamaged
      - whip-checks
      - track-drive
      - stakes!: Anchor stakes | Driven fully, at points known to be clear of services
      - strike-alert!: Electrical strike alert | Earth stake in; the alarm sounds on test
      - locator: Locator and sonde | Calibrated, with fresh batteries
      - lockout!: Remote lock-out | Set from the exit pit, it blocks thrust and rotation until it is released there
      - seat-switch!: Seat switch | With the pipe clear of everyone, thrust and rotation stop as you rise from the seat
      - comms, emergency-stop
    monthly:
      - diesel-monthly, tracks-monthly
      - carriage: Carriage rack and rollers | Teeth whole; play within limits
      - saver-sub: Saver sub and pull swivel | Threads within the gauge; the swivel turns freely
      - mud-pump!: Mud pump relief valve | Opens at the set pressure
      - bonding!: Strike protection | Earth stake, leads and any mats are unbroken; insulating boots and gloves are sound
      - hydraulics-monthly, controls-monthly
  impact-mole:
    name: Impact mole
    category: machine
    aliases: mole, piercing tool, soil displacement hammer, Grundomat
    pre_use:
      - services
      - pits!: Launch and reception pits | Supported or battered, with no cracks, slips or standing water; fenced | 1926.651(k)(1); CDM 22(4)
      - body!: Mole body and head | With the air off, no cracks show and the tail is screwed tight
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
      - air!: Air in the tunnel | Fresh air reaches the face; monitors show safe oxygen, toxic and flammable gas readings | Anoxia 3
      - escape!: Escape route and refuge | Walkway clear and lit; self-rescuers and refuge ready
      - fire!: Fire suppression | Charged and armed, with no fault lamps
      - seals!: Tail and main bearing seals | Grease pressure normal; no inflow of water or soil
      - hydraulics
      - guards | OSH 151-82
      - cable!: Supply cable and switchgear | Seen without touching, the cable is uncut and hung clear; panels are shut and dry | OSH 352
      - comms
      - head-lock!: Cutterhead lock-out | The head cannot turn with the access key removed
      - erector!: Segment erector and hoist | Grip or vacuum holds a segment just clear, with nobody under it; motion stops on release; the warning sounds
      - conveyor!: Conveyor warning and pull cords | The siren sounds before start; each cord stops the belt | 1926.800(r)(1)(i); 1926.555(a)(1); OSH 151-82
      - belt-drive!: Conveyor drive and anti-runback | Watched from outside the guards, motor and pulleys run true; a stopped belt does not run back | OSH 151-82
      - emergency-stop | OSH 151-82
    monthly:
      - hours
      - cutters: Cutter wear | Latest readings are within the maker's limits
      - screw-gate!: Screw gate or slurry valves | Close by themselves on power loss
      - airlock!: Air lock, if fitted | Door seals, gauges and valves are sound and certified
      - gas-trip!: Gas trip | Test gas at each sensor sounds the alarm and cuts the power
      - emergency-lights!: Emergency lighting | Stays lit along the whole escape route with the supply off
      - gantries!: Back-up gantries | Tow links pinned and uncracked; every wheel is on its track
      - hydraulics-monthly, wiring, examination
  pipe-jacking-machine:
    name: Pipe jacking machine
    category: machine
    aliases: microtunneller, microtunnelling machine, jacking rig, auger boring machine, thrust borer
    pre_use:
      - shaft-air!: Air in the shaft | Tested safe for oxygen, toxic and flammable gas before entry, with ventilation running | Anoxia 3; 1926.651(k)(1)
      - shaft!: Shaft support | No movement, damage or inflow of soil or water | 1926.651(k)(1); CDM 22(4)
      - way-out!: Way out of the shaft | Ladder or stair is fixed and clear; rescue gear is at the top | 1926.651(c)(2)
      - thrust-wall!: Thrust wall | No cracks or movement
      - jacking-frame!: Jacking frame and thrust ring | Anchored, in line, and bearing evenly on the pipe
      - eye-seal!: Launch seal | No soil or water is coming past it
      - hydraulics, whip-checks, guards, earth-leakage, comms, emergency-stop
    monthly:
      - force-limit!: Jacking force limit | The relief is set no higher than the pipes allow
      - frame
      - guidance: Guidance laser | Agrees with a survey check
      - slurry: Slurry lines or augers | Wear within limits; the bypass valve works
      - hydraulics-monthly, wiring
  drill-jumbo:
    name: Drill jumbo
    category: machine
    aliases: jumbo, tunnel drill rig, face drill, rock bolter
    pre_use:
      - air!: Air at the face | Ventilation is running; oxygen, toxic and flammable gas readings are safe | Anoxia 3
      - roof!: Roof and face | Seen from under supported ground, both are scaled, with no loose rock or misfires
      - wheels, power-unit, hydraulics
      - reel!: Trailing cable and reel | Uncut, hung clear of the roadway and reeling evenly
      - booms!: Booms, feeds and rock drills | Pins and bolts tight; feed ropes taut; steels straight | 1926.800(q)(1)
      - canopy!: Protective canopy | Undamaged, and locked at working height
      - cab-extinguisher, lights, horn
      - flushing!: Flushing water | Flows at every bit, so that no hole is drilled dry
      - emergency-stop, steering, brakes
    monthly:
      - diesel-monthly, wheels-monthly, steering-monthly, seat-belt
      - basket!: Charging basket, if fitted | Rails, controls and emergency lowering all work
      - boom-zone!: Boom area cut-out, if fitted | Tried with a pole and nobody near the booms, breaking the beam stops them
      - suppression!: Fire suppression system | Charged, with nozzles capped and aimed
      - wiring, tunnel-plant-monthly
  roadheader:
    name: Roadheader
    category: machine
    aliases: boom header, tunnel excavator, continuous miner
    pre_use:
      - gas!: Gas monitor | Working, and showing safe oxygen, toxic and flammable gas readings at the face | Anoxia 3
      - roof!: Roof and face | Seen from under supported ground, both are scaled, with support up to the machine
      - picks: Cutter picks | Locked off and at rest, all present, retained and free to turn
      - apron: Loading apron and chain conveyor | Locked off, it is clear, with the chain tensioned and no broken flights | 1926.800(r)(1)(i)
      - tracks, hydraulics, guards
      - cable!: Machine cable | Uncut, anchored and clear of the tracks | OSH 352
      - earth-leakage, lights
      - pre-start!: Pre-start warning | Sounds before the head or conveyor moves
      - sprays!: Head sprays and dust extraction | Run whenever the head turns
      - emergency-stop, track-drive
    monthly:
      - hours, tracks-monthly
      - pick-boxes: Pick holders | Locked off and at rest, the bores are unworn and the welds uncracked
      - turret: Boom turret | Bolts tight; play within the maker's limit; gear oil at level
      - boom-hold!: Boom holding valves | With the power off and nobody under it, the raised boom does not sink
      - isolator, wiring, tunnel-plant-monthly
  grout-pump:
    name: Grout pump and mixer
    category: machine
    aliases: grout pump, grout plant, grout pan, grout mixer, mud pump, screed pump, mortar pump, plaster pump
    pre_use:
      - grille!: Mixing tank grille | Bolted down, or the paddles will not start with it lifted
      - whip-checks
      - line-clear!: Grout line | Flushed through, with no set plugs. Release the pressure before opening any joint
      - guards, small-engine, cord
      - eyewash: Eyewash | At hand and in date
      - earth-leakage
      - gauge!: Grout pressure gauge | Reads zero at rest and moves with the pump
      - dump-valve!: Pressure release valve | Opens freely and drops the line to zero
      - emergency-stop
    monthly:
      - cut-out!: Over-pressure cut-out | Acts below the rating of the weakest hose
      - packings: Pistons or stator | Hold pressure, with no grout past the seals
      - paddles: Paddles and shaft seals | With the power locked off, they are tight and not worn thin
      - small-engine-service, frame, electrical-test
