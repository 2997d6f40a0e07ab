family: Compaction and paving
shared:
  drum-mounts: Drum rubber mounts | No deep splits; bolts tight
  exciter-oil: Exciter oil | At the level plug or glass, and not milky or gritty
  seat-switch!: Seat switch and neutral start | Tried at a standstill with the brake on, it will not drive with the seat empty, and starts only in neutral
  handle-mounts: Handle and its rubber mounts | Tight and unsplit, so that vibration is damped
  lifting-eye!: Lifting eye | Tight and uncracked
  lpg!: Gas bottles, hoses and burners, if fitted | Bottles upright and secured; no leaks; flame-failure valves shut off the gas
  gas-hose!: Gas hose and regulator, if fitted | In date, unscorched and tight under leak spray. Never test with a flame
  sprinklers: Water sprinklers | Tank filled; every nozzle sprays
  rops-mounts!: Rollover frame mountings | Bolts at the maker's torque; folding pins and their holes unworn; no cracks or rust at the feet
  walk-behind-monthly:
    - controls-monthly, brakes-monthly | OSH 168
    - annual-inspection
types:
  road-roller:
    name: Road roller
    category: machine
    aliases: roller, ride-on roller, tandem roller, twin drum roller, drum roller, smooth drum, asphalt roller, steamroller, macadam roller, combined roller
    pre_use:
      - drums: Drums and scrapers | Drums smooth and clean; scrapers bear evenly
      - articulation, hydraulics, diesel
      - rops
      - plant-cab, plant-signals, seat-switch, sprinklers
      - plant-on-wheels
      - vibration: Vibration | On soil or asphalt, never on concrete, it starts and stops on the switch without knocking
    monthly:
      - diesel-monthly, rops-mounts
      - drum-mounts, exciter-oil | OSH 168
      - edge-cutter: Edge cutter, if fitted | Wheel secure; it stays raised for travel
      - spray-filters: Sprinkler filters | Clean; the system is drained in frost
      - steering-monthly, plant-monthly
  soil-compactor:
    name: Soil compactor
    category: machine
    aliases: roller, single drum roller, padfoot, sheepsfoot roller, earthworks roller, vibratory roller
    pre_use:
      - edges!: Fill edges and slopes | Firm, marked and within the roller's slope limit
      - pads: Drum, pads and cleaner bars | Not packed with soil; any shell kit is bolted tight
      - wheels, articulation, hydraulics, power-unit
      - rops
      - plant-cab, plant-signals, seat-switch, plant-on-wheels
      - vibration: Vibration | Clear of trenches and buildings, it starts and stops on the switch without knocking
    monthly:
      - diesel-monthly, wheels-monthly, rops-mounts
      - drum-mounts, exciter-oil | OSH 168
      - ballast!: Tyre ballast, if used | Equal on both sides, as the maker specifies
      - yoke!: Drum yoke | No cracks at the side plates or the centre hinge; bolts tight | OSH 168
      - steering-monthly, plant-monthly
  pneumatic-roller:
    name: Pneumatic-tyred roller
    category: machine
    aliases: roller, pneumatic roller, multi-tyre roller, PTR, tire roller, rubber-tyred roller
    pre_use:
      - tyres!: Roller tyres | None is soft, deeply cut or bulging, the inner ones too; every nut present and tight
      - mats: Tyre mats and heat skirts | In place and bearing evenly
      - hydraulics, diesel, steps
      - rops
      - plant-cab, plant-signals, plant-on-wheels, sprinklers
      - release-agent: Tyre release spray | Reaches every tyre, with an approved agent and never diesel
    monthly:
      - diesel-monthly, tyre-pressure, wheels-monthly, rops-mounts
      - ballast: Ballast boxes | Evenly filled and within the plated weight; covers and plugs tight
      - oscillation: Wheel oscillation pivots | Greased and free, so that every tyre bears on the ground | OSH 168
      - seat-switch, steering-monthly, plant-monthly
  walk-behind-roller:
    name: Walk-behind roller
    category: machine
    aliases: pedestrian roller, hand guide roller
    pre_use:
      - drums: Drum scrapers | Set close, with the drums clean
      - tiller!: Tiller | Locked in its working position
      - guards, diesel, sprinklers
      - hold-to-run!: Hold-to-run lever | The drive takes up smoothly, and the roller stops as soon as the lever is released | OSH 170
      - crush-stop!: Reversing crush stop | Pushed by hand from one side, in a clear area, the pad stops reverse travel
      - park!: Parking brake | Holds the roller still on a gentle slope, with nobody below it | OSH 170
      - engine-stop
    monthly:
      - small-engine-service, handle-mounts
      - exciter-oil | OSH 168
      - drive: Drive belt, chain or hydraulic drive | Tensioned and unworn, or free of leaks; no creep in neutral | OSH 168
      - lifting-eye, walk-behind-monthly
  trench-roller:
    name: Trench roller
    category: machine
    aliases: remote control roller, trench compactor, Rammax
    pre_use:
      - trench!: Trench sides | Supported or battered, with no cracks or slips; the operator can stand back from the edge | 1926.651(k)(1); CDM 22(4)
      - drums: Padfoot drums and extensions | Bolts tight; scrapers clear
      - hoods: Hoods and signal eyes | Latched, with the receivers clean
      - hydraulics, diesel, remote
      - near-stop!: Close-range stop | With the roller standing still, drive is blocked while the remote is inside the maker's safety zone
      - plant-on-tracks
      - signal-stop!: Out-of-range stop | It halts when the signal is blocked or lost
    monthly:
      - diesel-monthly
      - exciter-oil, hydraulics-monthly, clutch | OSH 168
      - tip-switch!: Tip-over switch | Stops the engine in the maker's test. Never tip the roller to try it
      - joint!: Steering joint and lock bar | Pins tight; the bar fits for lifting
      - lifting-eye, walk-behind-monthly
  plate-compactor:
    name: Plate compactor
    category: machine
    aliases: vibratory plate, vibrating plate, wacker plate, whacker, wacker, plate
    pre_use:
      - base: Base plate | No cracks; clean underneath; any paving mat is fixed
      - belt-guard!: Belt guard | Bolted on and unbroken
      - handle-mounts, small-engine
      - idle: Plate at idle | With the handle held, it stays still until the throttle is opened
      - direction!: Reverse lever, if fitted | In a clear area, it changes direction promptly and does not stick in reverse
      - engine-stop
    monthly:
      - belt: Drive belt | Seen with the engine off, it is tensioned and uncracked; the guard is refitted
      - deck-mounts: Engine deck mounts | Unsplit, with bolts tight
      - exciter-oil, small-engine-service, lifting-eye
  rammer:
    name: Rammer
    category: machine
    aliases: jumping jack, tamper, trench rammer, wacker packer, wacker
    pre_use:
      - shoe!: Ramming shoe | Uncracked, with every bolt tight
      - bellows: Bellows | No splits or oil leaks; clamps tight
      - leg-oil: Leg oil | Shows in the sight glass
      - handle-mounts, small-engine
      - stroke: Ramming action | On soil, with both hands on and feet clear, it jumps evenly and stops at idle
      - engine-stop
    monthly:
      - springs: Spring cylinder | No rattle or loss of jump. Never unbolt its cover, as the springs are loaded
      - clutch: Rammer clutch | Engages without slip, and lets go at idle
      - small-engine-service, lifting-eye
  asphalt-paver:
    name: Asphalt paver
    category: machine
    aliases: paver, paving machine, tarmac paver, asphalt finisher
    pre_use:
      - power-lines
      - running-gear
      - hopper: Hopper wings and push rollers | Seen with the engine off, they are clear of cold asphalt; wing locks work; rollers turn
      - augers!: Auger and conveyor guards | Seen with the engine off, all are in place, with no tools left in the auger box
      - screed-lock!: Screed locks | Engage on both sides to hold the raised screed. Never go under it without them
      - walkway: Screed walkway | Firm, with a non-slip surface
      - lpg, hydraulics, diesel, cab-extinguisher, lights, horn, emergency-stop
      - travel!: Paver steering and brakes | Steers both ways; stops and holds
    monthly:
      - diesel-monthly
      - plates: Screed plates and tamper bars | Seen cold with the screed locked up, they are flat and within wear limits
      - chains: Conveyor chains and auger flights | Seen with the key out, chains are tensioned and no flight is broken
      - heating!: Screed heating cut-out | The insulation monitor or gas shut-off trips on the maker's test
      - gas-hose, hydraulics-monthly, controls-monthly, brakes-monthly
  slipform-paver:
    name: Slipform paver
    category: machine
    aliases: concrete paver, curb machine, kerb machine, kerb extruder
    pre_use:
      - tracks
      - legs!: Leg columns | Pinned, with track guards on; they hold their height
      - mould: Mould and vibrators | Seen with the engine off, they are clean and bolted tight, with unchafed hoses
      - trimmer!: Trimmer and feed auger guards | All fixed in place
      - hydraulics, diesel, steps, lights, horn, emergency-stop, track-drive
      - sensors: Line and level sensors | Secure; nudged with everyone clear of the tracks, each moves the machine the right way
    monthly:
      - diesel-monthly, tracks-monthly
      - teeth: Trimmer teeth | Locked off and at rest, all are present and within wear limits
      - feed: Feed belt or auger | Runs true, with its scraper working
      - frame, hydraulics-monthly, controls-monthly, brakes-monthly
  milling-machine:
    name: Road milling machine
    category: machine
    aliases: milling machine, cold planer, road planer, planer, profiler, road cutter
    pre_use:
      - services!: Ironwork and services in the cut | Covers, rails and shallow services are located and marked
      - power-lines, tracks
      - picks: Milling picks | Locked off and at rest, all present and free to turn
      - drum-doors!: Side plates and scraper door | Close the drum in, and their switches are not bypassed. Never open them with the drum turning
      - conveyor!: Loading conveyor | Belt whole; safety ropes and folding locks secure
      - hydraulics, power-unit, steps, view, lights, horn
      - dust!: Drum sprays and dust extraction | Work whenever the drum turns | 1926.1153
      - emergency-stop, track-drive
    monthly:
      - diesel-monthly, tracks-monthly
      - holders: Pick holders | Locked off and at rest, the bores are unworn and the welds uncracked
      - drum-drive: Drum drive | Locked off. Belts tight and uncracked; gear oil at level
      - columns!: Lifting columns and props | No sinking; service props fit
      - reverse-cut!: Reverse cut-out, if fitted | In the maker's test, the raised drum stops if it nears the ground while reversing
      - hydraulics-monthly, controls-monthly, brakes-monthly
  soil-stabiliser:
    name: Soil stabiliser
    category: machine
    aliases: stabiliser, reclaimer, road recycler, lime spreader, soil mixer
    pre_use:
      - services!: Buried services | Located and marked, and deeper than the rotor will reach
      - wheels
      - rotor: Rotor teeth | Locked off and at rest, all present and tight
      - hood!: Mixing hood and flaps | Whole, and low enough to stop thrown stones
      - binder!: Binder hoses and hatches | Sealed, with no lime or cement escaping. Keep eyewash on board
      - hydraulics, power-unit, rops, view, seat-belt, lights, horn, emergency-stop, steering, brakes
    monthly:
      - diesel-monthly, wheels-monthly, rops-mounts
      - rotor-drive: Rotor drive and tooth holders | Locked off and propped. Belts tight; gear oil at level; holders uncracked
      - cab-filter: Cab air filter and seals | Keep binder dust out
      - spray-bar: Spray bar and metering | Nozzles clear; delivers the set rate
      - hydraulics-monthly, steering-monthly, controls-monthly, brakes-monthly
  bitumen-sprayer:
    name: Bitumen sprayer
    category: machine
    aliases: tack truck, tack coat sprayer, asphalt distributor, distributor, emulsion sprayer, engine sprayer
    pre_use:
      - wheels, towing | 1926.601(b)(14)
      - tank!: Binder tank | No leaks, and no water in hot binder; lid latched; the binder covers the heating tubes before a burner is lit
      - lance!: Spray bar, lance and hoses | Seen cold and with no pressure, they have no cracks, bulges or loose joints
      - lpg, cab-extinguisher, small-engine
      - cab!: Cab, if truck-mounted | Seat belts latch; controls work; glass and mirrors give a clear view; wipers work if today needs them | 1926.601(b)(14)
      - signals!: Lights and horn, if on a vehicle | The horn and any reversing alarm are heard above site noise; lamps work if today needs them | 1926.601(b)(14); OSH 151-75
      - carrier!: Brakes and steering, if on a vehicle | At walking pace it steers and stops straight; parking and emergency brakes hold | 1926.601(b)(14); OSH 151-75
      - temperature!: Binder thermometer | Works, and reads within the product's spraying range
      - cut-off!: Spray valve | Aimed into a tray with everyone clear, it shuts off at once
    monthly:
      - relief!: Pump relief valve | Opens at the set pressure
      - vent!: Tank vent and overflow | Clear of set bitumen
      - strainer: Binder strainer | Opened cool and with no pressure, it is clean and unholed
      - gas-hose, small-engine-service, frame, brakes-monthly
  bitumen-boiler:
    name: Bitumen boiler
    category: machine
    aliases: tar kettle, tar pot, tar boiler, roofing kettle, hot box, thermoplastic preheater
    pre_use:
      - siting!: Boiler position | Level, in a spill tray, and clear of anything that burns
      - pot!: Melting pot | Seen before lighting, it has no water inside and no leaks, and is not overfilled
      - lid!: Boiler lid | Closes fully, to smother a fire
      - tap!: Draw-off tap | Shuts tight and cannot be knocked open
      - lpg
      - extinguisher!: Extinguisher for hot bitumen | Powder or foam, charged and within reach. Never use water
      - thermostat!: Thermostat or thermometer | Holds the heat below the product's safe limit
    monthly:
      - carbon: Carbon build-up | Seen cold, the pot and flue are scraped clean
      - buckets: Carrying buckets | Lidded, with sound handles and seams
      - gas-hose, frame, towing
  road-sweeper:
    name: Road sweeper
    category: machine
    aliases: sweeper, street sweeper, power broom, road brush
    pre_use:
      - truck-cold
      - brushes: Brushes and suction nozzle | Free of wire and banding; they lift and stay up for travel
      - suction-hose: Suction trunk and wander hose | Unsplit, clear and clamped for travel
      - hopper!: Hopper door | Door locks shut. Never go under a raised body without its prop locked in | 1926.601(b)(10)
      - hydraulics | OSH 151-75
      - truck-kit, truck-running, sprinklers
    monthly:
      - fan!: Suction fan | Locked off and at rest, the blades are uncracked; with covers on, it runs without vibration
      - screens: Hopper screens and seals | Clear and whole
      - hydraulics-monthly, truck-monthly
  floor-saw:
    name: Floor saw
    category: machine
    aliases: road saw, walk-behind saw, slab saw, concrete cutter, concrete saw
    pre_use:
      - services!: Services under the cut | Scanned and marked
      - blade!: Diamond blade | Power off. No cracks or lost segments; rated for the shaft speed; arrow matches the rotation; nut tight
      - blade-guard!: Blade guard | Down and latched; the spare shaft end is covered | 1926.300(b)
      - guards, small-engine, cord, earth-leakage
      - depth!: Depth control | The blade lifts clear of the slab and stays up
      - brake: Parking brake, if fitted | The saw does not roll when it is left
      - water!: Water feed | Reaches both sides of the blade | 1926.1153
      - engine-stop
    monthly:
      - shaft!: Blade shaft and flanges | No play; flanges flat and equal; drive pin sound
      - belts: Drive belts | Seen with the power off, they are tight and uncracked
      - tracking: Wheels and pointer | No flats or play, so that the saw runs straight and the blade does not bind
      - small-engine-service, lifting-eye, electrical-test
  line-marker:
    name: Line marking machine
    category: machine
    aliases: line marker, line striper, road marking machine, white liner
    pre_use:
      - pot!: Paint or thermoplastic pot | Secured and lidded, with no leaks
      - hoses!: Paint hoses | No kinks or bulges; joints tight
      - lpg, small-engine
      - extinguisher!: Extinguisher, if heated or solvent-based | Powder or foam, charged and within reach
      - beads: Bead dispenser | Feeds evenly; spilt beads are swept up
      - shoe!: Gun or shoe | Aimed at the ground, it shuts off when released; an airless gun has its tip guard and trigger lock | 1926.302(b)
      - brake: Wheel brake | Holds the machine still
      - engine-stop
    monthly:
      - relief!: Pressure release | Drops the system to zero
      - tracking: Wheels and pointer | Pushed along a string line, the machine runs straight
      - strainers: Paint strainers | Opened with the pressure released, they are clean and unholed
      - gas-hose, small-engine-service
