family: Concrete and reinforcement plant
shared:
  grate!: Hopper grate | Bolted down, or the agitator and valve will not run with it lifted. Never reach in
  pipeline!: Pipes and clamps | Every clamp pinned; the line is supported and tied; no dents or weeping joints | OSH 171-2; 1926.702(e)
  end-hose!: Delivery hose | No kinks, bulges or wire showing; held by its safety strap; no metal fitting on a hanging end | OSH 171-2
  catcher!: Ball catcher | At hand and undamaged, and locks on to the end of the line for cleaning out | OSH 171-2
  signals!: Signals with the hose crew | Agreed with one named signaller; any radio is clear both ways | OSH 171-2
  water-box!: Water box cover | Fixed shut over the pistons. Fill the box before starting, and never open it with the pump running
  blow-out!: Blow-out cap, if air is used | Its gauge and vent valve work; air hose joints are locked so that they cannot part | 1926.702(e)
  pipe-wall!: Thinnest pipe wall | Gauged at bends and reducers; above the maker's minimum for the pump's pressure | = mm
  wear-plate: Wear plate and cutting ring | Locked off, with the accumulator dumped. The gap is within the maker's limit
  accumulator!: Accumulator dump | Pressure falls to zero when the pump is stopped
  placing-boom!: Placing boom sections | No cracks; pins locked; pipe brackets tight
  boom-monthly!: Boom welds and pins | Cleaned and seen close up, no section is cracked; pin play is within the maker's limit
  boom-valves!: Boom holding valves | With nobody under it and the power off, no section of the raised boom sinks
  boom-examination!: Boom examination | The examination that the maker or local law requires is in date, with its defects put right
types:
  concrete-pump-truck:
    name: Concrete pump truck
    category: machine
    aliases: concrete pump, boom pump, pump truck, mobile concrete pump, pump car, ponpu-sha
    pre_use:
      - wheels | 1926.601(b)(14)
      - power-unit, hydraulics, placing-boom, pipeline, end-hose, catcher, grate, water-box
      - road-check!: Vehicle road check | Every brake, the clutch, steering, horn and seat belts work; lights and wipers work if today needs them | 1926.601(b)(14); OSH 170
      - power-lines, outriggers, remote
      - unfolding!: Boom movement on signal | On the signals agreed with the hose crew, each section and the slew move smoothly and hold on release | OSH 171-2
      - emergency-stop | 1926.601(b)(14)
    monthly:
      - diesel-monthly, wheels-monthly, suspension, steering-monthly, slew-ring
      - boom-monthly, boom-valves, wear-plate | OSH 168
      - pipe-wall, accumulator, blow-out
      - leg-boxes!: Outrigger beams and boxes | No cracks; locks engage; the jacks hold with the engine off
      - short-rigging!: Slew limiter for part-set outriggers, if fitted | Approached slowly with the boom folded, it stops the slew at the edge of the supported sector
      - plant-monthly, boom-examination
  trailer-concrete-pump:
    name: Trailer concrete pump
    category: machine
    aliases: concrete pump, line pump, static pump, stationary pump
    pre_use:
      - legs!: Support legs | Down and pinned, with the pump level and chocked
      - towing, diesel, hydraulics
      - thrust-block!: First bend and riser anchors | Fixed against the pumping thrust
      - pipeline, end-hose, catcher, grate, water-box, signals
      - reverse!: Reverse pumping | Draws back and relieves the line
      - remote, emergency-stop
    monthly:
      - diesel-monthly, pipe-wall, wear-plate, accumulator
      - outlet!: Outlet elbow and its lock | Opened with no pressure in the line, it is not worn thin; wedge and hinge are tight
      - blow-out, hydraulics-monthly
  concrete-placing-boom:
    name: Concrete placing boom
    category: machine
    aliases: placing boom, concrete distributor, spider boom, tower boom
    pre_use:
      - column!: Column and floor frames | Wedges and pins tight; any ballast is in place
      - wind!: Wind speed | Below the maker's limit for the boom, and forecast to stay so
      - cranes!: Clearance from cranes | Slewing zones are agreed with every crane that can reach the boom
      - power-lines, placing-boom, hydraulics, pipeline, end-hose, catcher, signals, earth-leakage, remote
      - slewing!: Slewing brake | Stops and holds the extended boom
      - emergency-stop
    monthly:
      - slew-ring, boom-monthly, boom-valves, pipe-wall, blow-out
      - climbing!: Climbing gear, if fitted | Pawls engage fully; rams and their pins are uncracked and dry
      - ladder!: Column ladder and platform | Fixed, with every rail in place
      - openings!: Slab around the column | No new cracks or crushing
      - hydraulics-monthly, wiring, boom-examination
  concrete-mixer-truck:
    name: Concrete mixer truck
    category: machine
    aliases: mixer truck, ready-mix truck, transit mixer, truck mixer, mixer wagon, cement truck, agitator, agitator truck, agi, namakon car
    pre_use:
      - truck-cold
      - chutes!: Chutes | Swing lock holds; extensions are clamped for travel, with no loose concrete to fall off
      - ladder!: Hopper ladder and guard | Firmly fixed; the drum mouth and rollers are guarded
      - water: Wash water tank | Filled, with a sound hose. Vent a pressurised tank before opening it or driving
      - truck-kit
      - drum!: Drum drive | Turns both ways and stops from each control, with no leaks | OSH 151-75
      - truck-running
    monthly:
      - rollers: Drum rollers and track | Seen with the drum locked off, they are greased, with no flats or cracks
      - build-up: Build-up and blades | Seen from outside with the drum locked off, no heavy set concrete or loose blades
      - pedestals!: Drum pedestals and gearbox | Bolts tight; no cracks; the drum lock works
      - hatch!: Drum hatch | Every bolt is in and tight
      - tank!: Water tank, if pressurised | No dents, deep rust or weld repairs; its relief valve is free
      - truck-monthly
  portable-mixer:
    name: Portable mixer
    category: machine
    aliases: cement mixer, concrete mixer, mortar mixer, site mixer, forced-action mixer, pan mixer, pot mixer, Belle mixer
    pre_use:
      - stand!: Stand or wheels | Level, locked and chocked
      - drum: Drum and paddles | Seen with the power off, they are tight on the shaft, with no splits or heavy build-up
      - guards, towing
      - tipping!: Tipping handle or wheel | Holds the drum in each position
      - cord, small-engine, earth-leakage
      - lid!: Grid on a pan or paddle mixer | Bolted down, or the paddles will not start with it lifted
      - engine-stop
    monthly:
      - ring-gear: Ring gear, belt or gearbox | Meshes quietly, with no missing teeth or oil leak
      - restart!: No-volt switch, if electric | It stays off when the power comes back
      - small-engine-service, frame, electrical-test
  batching-plant:
    name: Batching plant
    category: machine
    aliases: batch plant, concrete plant, batcher plant
    pre_use:
      - skip!: Loading skip, if fitted | Guardrails on both sides; rope unfrayed; locking pin and clearing device in place | 1926.702(b)
      - guards | OSH 151-82
      - walkways: Stairs and platforms | Railed, and clear of spilt aggregate
      - air: Compressed air system | Drained, at working pressure and not leaking
      - hatches!: Mixer hatch interlocks | Tried with the mixer stopped and nobody at it, it will not start with any hatch open
      - siren!: Start siren | Sounds before the belts or mixer move | 1926.555(a)(1)
      - belts!: Conveyor drives and anti-runback | Motors and pulleys run true; a stopped belt does not run back | OSH 151-82
      - emergency-stop | OSH 151-82; 1926.555(a)(3)
      - gates: Bin and discharge gates | Open and close fully, with no dust escaping
    monthly:
      - liners: Mixer blades and liners | With the mixer locked off, they are bolted tight and within wear limits
      - skip-rope!: Skip rope and brake, if fitted | With the skip pinned, the rope has no kinks or broken wires; in use, the brake holds a full skip
      - rails!: Platform rails and ladders | All in place and bolted tight, with no rusted-through gratings
      - scales: Weigh scales | Zero when empty; calibration in date
      - washout: Washout pit | Fenced and not overflowing
      - isolator, frame, wiring
  silo:
    name: Cement or mortar silo
    category: machine
    aliases: silo, cement silo, mortar silo, dry mix silo
    pre_use:
      - legs!: Silo legs and base | Plumb and bolted, with no settlement or vehicle damage
      - relief!: Pressure relief valve | Seen from the ground or a railed roof, it is not crusted over, and no powder has blown out round it
      - fill-pipe!: Fill pipe and coupling | Clamped, unworn and capped when idle
      - screw-guard!: Screw or mixer guard | Fixed, so that no hand can reach the screw
      - cord, earth-leakage
      - level-alarm!: High-level and pressure alarms | Sound on test before a delivery
      - engine-stop
    monthly:
      - filter!: Vent filter | Elements clean and whole; the cleaning pulse works
      - valve-lift!: Relief valve, lifted by hand | With no delivery under way and the silo vented, it moves freely and reseats
      - ladder!: Ladder and roof rails | Fixed tight and free of deep rust
      - hatches!: Entry hatches | Clamped and locked. Never go inside
      - frame, isolator
  concrete-bucket:
    name: Concrete bucket
    category: material
    aliases: concrete skip, concrete hopper, kibble, column skip
    pre_use:
      - rating | 1926.251(a)(4); LOLER 7
      - bail!: Bail arm and lifting eye | No cracks or bends; pivots retained | 1926.251(a)(1)
      - gate!: Discharge gate | Shuts fully, and latches so that it cannot open by accident | 1926.702(f)
      - tremie!: Hose or tremie, if fitted | Clamped, with a safety tie on each section | 1926.702(g)
      - loose!: Set concrete on the outside | None that could fall during a lift
    monthly:
      - bail-wear!: Wear at the lifting eye and pivots | Cleaned of concrete, the eye, pins and holes are within the maker's limit
      - springs!: Gate springs and linkage | Unbroken, and close the gate firmly
      - cone: Cone and base ring | Not worn through or crushed
      - frame, examination
  concrete-vibrator:
    name: Concrete vibrator
    category: machine
    aliases: poker, vibrating poker, stinger, internal vibrator, needle vibrator, vibe, baibu
    pre_use:
      - head: Poker head | Tight, with no cracks or worn-through tip
      - hose!: Flexible hose | No cuts, kinks or wire showing
      - coupling!: Drive coupling or switch box | Locked on and sealed against water
      - cord, small-engine, earth-leakage
      - running: Vibration | Starts promptly and runs evenly, with no squeal
      - engine-stop
    monthly:
      - diameter: Head diameter | At its most worn; above the maker's minimum | = mm
      - core: Drive core or converter | Core greased and unfrayed, or converter vents clear
      - small-engine-service, electrical-test
  power-trowel:
    name: Power trowel
    category: machine
    aliases: power float, helicopter, ride-on trowel, chopper, trowel machine, whirlybird, trowel
    pre_use:
      - blades!: Blades or pan | Seen with the power off, they are bolted or clipped on, and not worn to a razor edge
      - ring!: Guard ring | Complete and clear of the blades
      - handle!: Handle or seat | Locked in position, with no cracks
      - throttle!: Throttle and steering levers | Those fitted move freely, and go back to idle or neutral
      - guards, small-engine, cord, earth-leakage
      - dead-man!: Dead-man control | Tried at low speed with a firm hold, the blades stop once the lever or seat switch is released | 1926.702(c)
      - pitch: Blade pitch control | Adjusts smoothly and holds
    monthly:
      - spider: Spider and blade arms | Greased and straight; it runs without wobble
      - clutch!: Centrifugal clutch | With the handle held firmly, the blades stay still at idle
      - lifting-eye!: Lifting bail | Tight and uncracked
      - small-engine-service, electrical-test
  power-screed:
    name: Power screed
    category: machine
    aliases: vibrating screed, truss screed, roller screed, laser screed, razorback, engine screed
    pre_use:
      - beam: Screed beam | Straight and clean, with every section bolt tight
      - weights!: Eccentric weights and shaft, if fitted | Seen with the power off, they are tight on the shaft and covered
      - handles: Handles or winches | Secure; winch cables unfrayed
      - guards, small-engine, cord, earth-leakage
      - ride-on!: Drive and boom, if ride-on | Brakes hold; no hydraulic leaks; the seat switch stops it
      - engine-stop
    monthly:
      - camber: Camber by string line | Matches the slab's specification
      - mounts: Anti-vibration mounts | No splits, so that little vibration reaches the handles
      - bearings: Shaft bearings | Greased and quiet
      - small-engine-service, electrical-test
  shotcrete-machine:
    name: Shotcrete machine
    category: machine
    aliases: gunite machine, sprayed concrete rig, shotcrete rig, spraying robot, fukitsuke-ki
    pre_use:
      - grate
      - pipeline!: Pipes and clamps | Every clamp pinned; the line is supported and tied; no dents, bulges or weeping joints | 1926.702(e)
      - air-hose | 1926.702(e)
      - nozzle!: Nozzle and its ring | With the air off and no pressure in the line, it is clamped tight and its holes are clear
      - accelerator!: Accelerator line | No leaks or loose joints
      - eyewash: Eyewash | At hand and in date
      - bonding!: Hose earthing, if dry mix | Bonded to drain static
      - guards, small-engine, cord, earth-leakage
      - arm!: Spraying arm, if fitted | Pins secure; no leaks; holds its position
      - gauge!: Line pressure gauge | Reads zero at rest and moves with the flow, so that a blockage shows
      - remote, emergency-stop
    monthly:
      - rotor: Rotor discs or pump wear parts | Locked off. Wear is within the maker's limit, with no sign of dust or grout blowing past
      - hose-bore!: Inside the spray hose | Lining not worn to the braid
      - dosing: Dosing pump | Delivers the set rate on a timed test
      - pipe-wall, wiring
  rebar-cutter:
    name: Rebar cutter
    category: machine
    aliases: bar cropper, rod buster, reo cutter, rebar shear, tekkin cutter
    pre_use:
      - blades!: Cutter blocks | With the power disconnected, they are unchipped and their bolts are tight
      - shield!: Fragment shield | In place over the cut | 1926.300(b)
      - bar-stop!: Bar support | Set for the bar size, so that the bar cannot kick
      - oil: Cutter oil | At level, with no leaks
      - guards, cord-or-battery, earth-leakage
      - stroke!: Cutting stroke | Tried with no bar and hands clear, it cuts only when the switch is pressed, and returns fully
    monthly:
      - gap: Gap between the blocks | With the power disconnected, it is within the maker's figure
      - head!: Cutter head | No cracks at the throat
      - labels, electrical-test
  rebar-bender:
    name: Rebar bender
    category: machine
    aliases: bar bender, reo bender, bender, tekkin bender
    pre_use:
      - standing!: Bender position | Steady, with the bar's whole sweep clear of people
      - formers!: Formers and pins | Fully seated, uncracked and right for the bar
      - pedal!: Foot pedal | Shrouded, and springs back
      - guards, cord, earth-leakage
      - turntable!: Turntable | Tried with no bar and hands clear, it turns only on command, then stops and returns
      - emergency-stop
    monthly:
      - holes: Turntable pin holes | Round, and free of scale
      - gearbox: Bender gearbox and belts | Oil at level; belts tight
      - door!: Cabinet door switch, if fitted | The machine will not start with the door open
      - restart!: No-volt switch | It stays off when the power comes back
      - electrical-test
  stressing-jack:
    name: Stressing jack
    category: machine
    aliases: post-tensioning jack, PT jack, strand jack, tensioning jack
    pre_use:
      - pairing!: Jack and gauge pair | Numbers match the calibration sheet, which is in date
      - grippers!: Gripper wedges | Clean, sharp and uncracked
      - nose!: Jack nose | Undamaged, and seats squarely on the anchor
      - attachment-hoses, cord, earth-leakage
      - line-of-fire!: Line of the tendon | Barriered at both ends, so that nobody can stand behind the jack or the far anchor
      - tether!: Jack tether, if at height | Ties the jack and pump to the structure
      - cycle!: Unloaded stroke | Extends and returns fully; the gauge goes back to zero
    monthly:
      - relief!: Pump relief valve | Opens at the set pressure
      - master!: Gauge against the master gauge | Agrees within the specification's tolerance
      - hydraulics-monthly, electrical-test
