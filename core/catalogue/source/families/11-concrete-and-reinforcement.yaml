family: Concrete and reinforcement plant
shared:
  grate!: Hopper grate | Bolted down, or stops the agitator and valve when lifted
  pipeline!: Pipes and clamps | Every clamp pinned; the line is supported and tied; no dents or weeping joints | OSH 171-2; 1926.702(e)
  end-hose!: Delivery hose | No kinks, bulges or wire showing; secured by its safety strap | OSH 171-2
  catcher!: Ball catcher and signals | The catcher is on hand for cleaning out; signals are agreed with the hose crew | OSH 171-2
  pipe-wall!: Thinnest pipe wall | Gauged at bends and reducers; above the maker's minimum for the pump's pressure | = mm
  wear-plate: Wear plate and cutting ring | Gap within the maker's limit; no grout in the water box
  accumulator!: Accumulator dump | Pressure falls to zero when the pump is stopped
  placing-boom!: Placing boom sections | No cracks; pins locked; pipe brackets tight
  boom-monthly!: Boom welds and holding valves | No cracks on a cleaned boom; no section sinks with the power off
  dead-man!: Dead-man control | The blades stop as soon as the handle or seat is released | 1926.702(c)
types:
  concrete-pump-truck:
    name: Concrete pump truck
    category: machine
    aliases: concrete pump, boom pump, pump truck, mobile concrete pump, pump car, ponpu-sha
    pre_use:
      - wheels | 1926.601(b)(14)
      - road-check!: Vehicle road check | Brakes, clutch, steering, lights, horn, wipers and seat belts all work | 1926.601(b)(14); OSH 170
      - power-lines, outriggers, hydraulics, placing-boom, pipeline, end-hose, catcher, grate
      - water-box: Water box | Filled, with its cover fixed
      - remote
      - unfolding!: Boom movement | Each section and the slew move smoothly and hold when released
      - emergency-stop
    monthly:
      - hours, wheels-monthly, slew-ring
      - boom-monthly, wear-plate | OSH 168
      - pipe-wall, accumulator
      - short-rigging!: Slew limiter for part-set outriggers | Keeps the boom within the supported sector
      - plant-monthly
  trailer-concrete-pump:
    name: Trailer concrete pump
    category: machine
    aliases: concrete pump, line pump, static pump, stationary pump
    pre_use:
      - legs!: Support legs | Down and pinned, with the pump level and chocked
      - towing, diesel, hydraulics
      - thrust-block!: First bend and riser anchors | Fixed against the pumping thrust
      - pipeline, end-hose, catcher, grate
      - reverse!: Reverse pumping | Draws back and relieves the line
      - remote, emergency-stop
    monthly:
      - diesel-monthly, pipe-wall, wear-plate, accumulator
      - outlet!: Outlet elbow and its lock | Not worn thin; wedge and hinge are tight
      - blow-out!: Blow-out cap | Its gauge and vent valve work
      - hydraulics-monthly
  concrete-placing-boom:
    name: Concrete placing boom
    category: machine
    aliases: placing boom, concrete distributor, spider boom, tower boom
    pre_use:
      - column!: Column and floor frames | Wedges and pins tight; any ballast is in place
      - wind!: Wind and crane clearance | Wind is below the maker's limit; slewing zones are agreed with the cranes
      - placing-boom, hydraulics, pipeline, end-hose, catcher, remote
      - slewing!: Slewing brake | Stops and holds the extended boom
      - emergency-stop
    monthly:
      - slew-ring, boom-monthly, pipe-wall
      - climbing!: Climbing gear and ladder | Pawls, rams and platform rails are sound
      - openings!: Slab around the column | No new cracks or crushing
      - hydraulics-monthly, wiring
  concrete-mixer-truck:
    name: Concrete mixer truck
    category: machine
    aliases: mixer truck, ready-mix truck, transit mixer, truck mixer, mixer wagon, cement truck, agitator, agitator truck, agi, namakon car
    pre_use:
      - truck-cold
      - chutes!: Chutes | Swing lock holds; extensions are clean and clamped for travel
      - ladder!: Hopper ladder and guard | Firm and clean; the drum mouth and rollers are guarded
      - water: Wash water tank | Filled, with a sound hose; vented before opening
      - truck-kit
      - drum!: Drum drive | Turns both ways and stops from each control, with no leaks | OSH 151-75
      - truck-running
    monthly:
      - rollers!: Drum rollers and track | Greased and turning, with no flats or cracks
      - build-up: Build-up and blades | Seen from outside with the drum locked off, no heavy set concrete or loose blades
      - pedestals!: Drum pedestals and gearbox | Bolts tight; no cracks; the drum lock works
      - truck-monthly
  portable-mixer:
    name: Portable mixer
    category: machine
    aliases: cement mixer, concrete mixer, mortar mixer, site mixer, forced-action mixer, pan mixer, pot mixer, Belle mixer
    pre_use:
      - stand!: Stand or wheels | Level, locked and chocked
      - drum: Drum and paddles | Tight on the shaft, with no splits or heavy build-up
      - guards
      - lid!: Grid on a pan or paddle mixer | Paddles stop when it is lifted
      - tipping!: Tipping handle or wheel | Holds the drum in each position
      - cord, small-engine, earth-leakage, engine-stop
    monthly:
      - ring-gear: Ring gear, belt or gearbox | Meshes quietly, with no missing teeth or oil leak
      - restart!: No-volt switch, if electric | It stays off when the power comes back
      - small-engine-service, frame, electrical-test
  batching-plant:
    name: Batching plant
    category: machine
    aliases: batch plant, concrete plant, batcher plant
    pre_use:
      - skip!: Loading skip | Guardrails both sides; rope, locking pin and clearing device sound | 1926.702(b)
      - guards | OSH 151-82
      - walkways: Stairs and platforms | Railed, and clear of spilt aggregate
      - air: Air system | Drained, at pressure and not leaking
      - hatches!: Mixer hatch interlocks | The mixer cannot run with any hatch open
      - siren!: Start siren | Sounds before the belts or mixer move | 1926.555(a)(1)
      - belts!: Conveyor drives and anti-runback | Motors and pulleys run true; a stopped belt does not run back | OSH 151-82
      - emergency-stop | OSH 151-82
      - gates: Bin and discharge gates | Open and close fully, with no dust escaping
    monthly:
      - liners: Mixer blades and liners | With the mixer locked off, they are bolted tight and within wear limits
      - scales: Weigh scales | Zero when empty; calibration in date
      - washout: Washout pit | Fenced and not overflowing
      - isolator, frame, wiring
  silo:
    name: Cement or mortar silo
    category: machine
    aliases: silo, cement silo, mortar silo, dry mix silo
    pre_use:
      - legs!: Silo legs and base | Plumb and bolted, with no settlement or vehicle damage
      - relief!: Pressure relief valve | No powder around it; not tied down or crusted over
      - fill-pipe!: Fill pipe and coupling | Clamped, unworn and capped when idle
      - screw-guard!: Screw or mixer guard | Fixed, so that no hand can reach the screw
      - cord
      - level-alarm!: High-level and pressure alarms | Sound on test before a delivery
    monthly:
      - filter: Vent filter | Elements clean and whole; the cleaning pulse works
      - valve-lift!: Relief valve, lifted by hand | With no delivery under way and the silo vented, it moves freely and reseats
      - ladder!: Ladder and roof rails | Fixed and unrusted; entry hatches are locked
      - frame, isolator
  concrete-bucket:
    name: Concrete bucket
    category: material
    aliases: concrete skip, concrete hopper, kibble, column skip
    pre_use:
      - rating | 1926.251(a)(4)
      - bail!: Bail arm and lifting eye | No cracks or bends; pivots retained | 1926.251(a)(1)
      - gate!: Discharge gate | Shuts fully, and latches so that it cannot open by accident | 1926.702(f)
      - tremie!: Hose or tremie, if fitted | Clamped, with a safety tie on each section | 1926.702(g)
      - loose!: Set concrete on the outside | None that could fall during a lift
    monthly:
      - springs: Gate springs and linkage | Greased, unbroken and closing firmly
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
    monthly:
      - diameter: Head diameter | At its most worn; above the maker's minimum | = mm
      - core: Drive core or converter | Core greased and unfrayed, or converter vents clear
      - small-engine-service, electrical-test
  power-trowel:
    name: Power trowel
    category: machine
    aliases: power float, helicopter, ride-on trowel, chopper, trowel machine, whirlybird, trowel
    pre_use:
      - blades!: Blades or pan | Bolted or clipped on, and not worn to a razor edge
      - ring!: Guard ring | Complete and clear of the blades
      - handle!: Handle or seat | Locked in position, with the throttle returning to idle
      - guards, small-engine, cord
      - pitch: Blade pitch control | Adjusts smoothly and holds
      - dead-man
    monthly:
      - spider: Spider and blade arms | Greased and straight; it runs without wobble
      - clutch!: Centrifugal clutch | With the handle held firmly, the blades stay still at idle
      - lifting-eye!: Lifting bail | Tight and uncracked
      - small-engine-service
  power-screed:
    name: Power screed
    category: machine
    aliases: vibrating screed, truss screed, roller screed, laser screed, razorback, engine screed
    pre_use:
      - beam: Screed beam | Straight and clean, with every section bolt tight
      - weights!: Eccentric weights and shaft | Tight and covered
      - handles: Handles or winches | Secure; winch cables unfrayed
      - guards, small-engine
      - ride-on!: Drive and boom, if ride-on | Brakes hold; no hydraulic leaks; the seat switch stops it
      - engine-stop
    monthly:
      - camber: Camber by string line | Matches the slab's specification
      - mounts: Anti-vibration mounts | Unsplit
      - bearings: Shaft bearings | Greased and quiet
      - small-engine-service
  shotcrete-machine:
    name: Shotcrete machine
    category: machine
    aliases: gunite machine, sprayed concrete rig, shotcrete rig, spraying robot, fukitsuke-ki
    pre_use:
      - grate, pipeline
      - air-hose | 1926.702(e)
      - nozzle!: Nozzle and its ring | Clamped tight; air and water holes clear
      - accelerator!: Accelerator line | No leaks; eyewash is at hand
      - bonding!: Hose earthing, if dry mix | Bonded to drain static
      - guards
      - arm!: Spraying arm, if fitted | Pins secure; no leaks; holds its position
      - remote, emergency-stop
    monthly:
      - rotor: Rotor discs or pump wear parts | Seal without blowing dust or grout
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
      - cord-or-battery, earth-leakage
      - stroke!: Cutting stroke | Runs only while the switch is pressed, and returns fully
    monthly:
      - gap: Gap between the blocks | Within the maker's figure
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
      - turntable!: Turntable | Stops at the set angle and returns
      - emergency-stop
    monthly:
      - holes: Turntable pin holes | Round, and free of scale
      - gearbox: Bender gearbox and belts | Oil at level; belts tight
      - door!: Cabinet door switch | The machine stops when the door opens
      - electrical-test
  stressing-jack:
    name: Stressing jack
    category: machine
    aliases: post-tensioning jack, PT jack, strand jack, tensioning jack
    pre_use:
      - pairing!: Jack and gauge pair | Numbers match the calibration sheet, which is in date
      - grippers!: Gripper wedges | Clean, sharp and uncracked
      - nose!: Jack nose | Undamaged, and seats squarely on the anchor
      - attachment-hoses, cord
      - line-of-fire!: Line of the tendon | Barriered at both ends; the jack is tethered at height
      - cycle!: Unloaded stroke | Extends and returns fully; the gauge goes back to zero
    monthly:
      - relief!: Pump relief valve | Opens at the set pressure
      - master: Gauge against the master gauge | Agrees within the specification's tolerance
      - hydraulics-monthly, electrical-test
