family: Compaction and paving
shared:
  drum-mounts: Drum rubber mounts | No deep splits; bolts tight
  exciter-oil: Exciter oil | At level and clean; bearings quiet
  seat-switch!: Seat switch and neutral start | Drive stops when the seat is left; it starts only in neutral
  handle-mounts: Handle and its rubber mounts | Tight and unsplit, so that vibration is damped
  lifting-eye!: Lifting eye | Tight and uncracked
  lpg!: Gas bottles, hoses and burners, if fitted | Bottles upright and secured; no leaks; flame-failure valves shut off the gas
  sprinklers: Water sprinklers | Tank filled; every nozzle sprays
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
      - vibration: Vibration | Starts and stops on the switch, without knocking
      - plant-on-wheels
    monthly:
      - diesel-monthly, drum-mounts, exciter-oil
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
    monthly:
      - diesel-monthly, drum-mounts, exciter-oil, wheels-monthly
      - ballast!: Tyre ballast | Equal on both sides, as the maker specifies
      - yoke!: Drum yoke | No cracks; bolts tight
      - plant-monthly
  pneumatic-roller:
    name: Pneumatic-tyred roller
    category: machine
    aliases: roller, pneumatic roller, multi-tyre roller, PTR, tire roller, rubber-tyred roller
    pre_use:
      - tyres!: Roller tyres | All at the same pressure, with no cuts or stuck asphalt; nuts tight
      - mats: Tyre mats and heat skirts | In place and bearing evenly
      - release-agent: Tyre release spray | Reaches every tyre, with an approved agent and never diesel
      - hydraulics, diesel, steps
      - rops
      - plant-cab, plant-signals, sprinklers, plant-on-wheels
    monthly:
      - diesel-monthly, tyre-pressure, wheels-monthly
      - ballast!: Ballast boxes | Evenly filled and within the plated weight; covers and plugs tight
      - oscillation: Wheel oscillation pivots | Greased and free
      - steering-monthly, plant-monthly
  walk-behind-roller:
    name: Walk-behind roller
    category: machine
    aliases: pedestrian roller, hand guide roller
    pre_use:
      - drums: Drum scrapers | Set close, with the drums clean
      - tiller!: Tiller | Locked in its working position
      - guards, diesel, sprinklers
      - hold-to-run!: Hold-to-run lever | The roller stops as soon as it is released
      - crush-stop!: Reversing crush stop | Pushed by hand from one side, in a clear area, the pad stops reverse travel
      - park!: Parking brake | Holds on a slope
    monthly:
      - small-engine-service, exciter-oil, handle-mounts
      - drive: Drive chain or belt | Tensioned and unworn; no creep in neutral
      - lifting-eye
  trench-roller:
    name: Trench roller
    category: machine
    aliases: remote control roller, trench compactor, Rammax
    pre_use:
      - drums: Padfoot drums and extensions | Bolts tight; scrapers clear
      - hoods: Hoods and signal eyes | Latched, with the receivers clean
      - hydraulics, diesel, remote
      - near-stop!: Close-range stop | With the roller standing still, drive is blocked while the remote is inside the maker's safety zone
      - signal-stop!: Out-of-range stop | It halts when the signal is blocked or lost
    monthly:
      - diesel-monthly, exciter-oil
      - tip-switch!: Tip-over switch | Stops the engine in the maker's test
      - joint!: Steering joint and lock bar | Pins tight; the bar fits for lifting
      - lifting-eye, hydraulics-monthly
  plate-compactor:
    name: Plate compactor
    category: machine
    aliases: vibratory plate, vibrating plate, wacker plate, whacker, wacker, plate
    pre_use:
      - base: Base plate | No cracks; clean underneath; any paving mat is fixed
      - belt-guard!: Belt guard | Bolted on and unbroken
      - handle-mounts, small-engine
      - idle!: Idle | The plate stays still until the throttle is opened
      - direction!: Reverse lever, if fitted | Changes direction promptly
      - engine-stop
    monthly:
      - belt: Drive belt | Tensioned and uncracked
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
      - stroke: Ramming action | Even, and stops at idle
      - engine-stop
    monthly:
      - springs: Spring cylinder | No rattle or loss of jump
      - clutch: Rammer clutch | Engages without slip
      - small-engine-service, lifting-eye
  asphalt-paver:
    name: Asphalt paver
    category: machine
    aliases: paver, paving machine, tarmac paver, asphalt finisher
    pre_use:
      - power-lines
      - running-gear
      - hopper: Hopper wings and push rollers | Clear of cold asphalt; wing locks work; rollers turn
      - augers!: Auger and conveyor guards | In place, with no tools left in the auger box
      - screed-lock!: Screed locks | Hold the raised screed on both sides
      - walkway: Screed walkway | Firm, with a non-slip surface
      - lpg, hydraulics, diesel, cab-extinguisher, lights, horn, emergency-stop
      - travel!: Paver steering and brakes | Steers both ways; stops and holds
    monthly:
      - diesel-monthly
      - plates: Screed plates and tamper bars | Flat, and within wear limits
      - chains: Conveyor chains and auger flights | Tensioned, with none broken
      - heating!: Screed heating | Heats evenly; the insulation monitor or gas shut-off trips on test
      - hydraulics-monthly, brakes-monthly
  slipform-paver:
    name: Slipform paver
    category: machine
    aliases: concrete paver, curb machine, kerb machine, kerb extruder
    pre_use:
      - tracks
      - legs!: Leg columns | Pinned, with track guards on; they hold their height
      - mould: Mould and vibrators | Clean and bolted tight; each vibrator runs
      - trimmer!: Trimmer and feed auger guards | All fixed in place
      - sensors: Line and level sensors | Secure, and move the machine the right way
      - hydraulics, diesel, steps, horn, emergency-stop, track-drive
    monthly:
      - diesel-monthly, tracks-monthly
      - teeth: Trimmer teeth | All present and within wear limits
      - feed: Feed belt or auger | Runs true, with its scraper working
      - frame, hydraulics-monthly
  milling-machine:
    name: Road milling machine
    category: machine
    aliases: milling machine, cold planer, road planer, planer, profiler, road cutter
    pre_use:
      - tracks
      - picks: Milling picks | Locked off and at rest, all present and free to turn
      - drum-doors!: Side plates and scraper door | Close the drum in, and their switches are not bypassed. Never open them with the drum turning
      - conveyor!: Loading conveyor | Belt whole; safety ropes and folding locks secure
      - hydraulics, power-unit, steps, view, lights, horn
      - dust!: Drum sprays and dust extraction | Work whenever the drum turns | 1926.1153
      - emergency-stop, track-drive
    monthly:
      - diesel-monthly, tracks-monthly
      - holders: Pick holders and drum drive | Holders unworn; belts tight; gear oil at level
      - columns!: Lifting columns and props | No sinking; service props fit
      - reverse-cut!: Reverse cut-out | The drum stops or lifts when the machine backs up
      - hydraulics-monthly
  soil-stabiliser:
    name: Soil stabiliser
    category: machine
    aliases: stabiliser, reclaimer, road recycler, lime spreader, soil mixer
    pre_use:
      - wheels
      - rotor: Rotor teeth | Locked off and at rest, all present and tight
      - hood!: Mixing hood and flaps | Whole, and low enough to stop thrown stones
      - binder!: Binder hoses and hatches | Sealed, with no lime or cement escaping; eyewash on board
      - hydraulics, power-unit, rops, view, seat-belt, lights, horn, emergency-stop, steering, brakes
    monthly:
      - diesel-monthly, wheels-monthly
      - cab-filter: Cab air filter and seals | Keep binder dust out
      - spray-bar: Spray bar and metering | Nozzles clear; delivers the set rate
      - hydraulics-monthly, brakes-monthly
  bitumen-sprayer:
    name: Bitumen sprayer
    category: machine
    aliases: tack truck, tack coat sprayer, asphalt distributor, distributor, emulsion sprayer, engine sprayer
    pre_use:
      - carrier!: Carrying vehicle or trailer | Tyres, brakes, steering, lights, horn and belts are all in order | 1926.601(b)(14)
      - tank!: Binder tank | No leaks or water inside; lid latched; heating tubes covered
      - lance!: Spray bar, lance and hoses | No cracks or leaks; nozzles clear
      - lpg, cab-extinguisher, small-engine
      - temperature!: Binder thermometer | Works, and reads within the product's spraying range
      - cut-off!: Spray valve | Shuts off at once, with no dribble
    monthly:
      - relief!: Pump relief valve | Opens at the set pressure
      - vent!: Tank vent and overflow | Clear of set bitumen
      - strainer: Strainer | Clean and unholed
      - frame
  bitumen-boiler:
    name: Bitumen boiler
    category: machine
    aliases: tar kettle, tar pot, tar boiler, roofing kettle, hot box, thermoplastic preheater
    pre_use:
      - siting!: Boiler position | Level, in a spill tray, and clear of anything that burns
      - pot!: Pot | No water inside, no leaks, and not overfilled
      - lid!: Lid | Closes fully, to smother a fire
      - tap!: Draw-off tap | Shuts tight and cannot be knocked open
      - lpg
      - extinguisher!: Extinguisher for hot bitumen | Powder or foam, charged and within reach
      - thermostat!: Thermostat or thermometer | Holds the heat below the product's safe limit
    monthly:
      - carbon: Carbon build-up | Scraped from the pot and flue
      - gas-hose!: Gas hose and regulator | In date, unscorched and tight under leak spray
      - buckets: Carrying buckets | Lidded, with sound handles and seams
      - frame, towing
  road-sweeper:
    name: Road sweeper
    category: machine
    aliases: sweeper, street sweeper, power broom, road brush
    pre_use:
      - truck-cold
      - brushes: Brushes and suction nozzle | Free of wire and banding; they lift and stay up for travel
      - suction-hose: Suction trunk and wander hose | Unsplit, clear and clamped for travel
      - hopper!: Hopper door and prop | Door locks shut; the prop holds the raised body | 1926.601(b)(10)
      - hydraulics, sprinklers, truck-kit, truck-running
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
      - blade!: Diamond blade | No cracks or lost segments; rated for the shaft speed; nut tight
      - blade-guard!: Blade guard | Down and latched; the spare shaft end is covered | 1926.300(b)
      - guards, small-engine, cord
      - water!: Water feed | Reaches both sides of the blade | 1926.1153
      - depth!: Depth control and parking brake | The blade lifts clear and stays up; the saw does not roll
      - engine-stop
    monthly:
      - shaft!: Blade shaft and flanges | No play; flanges flat and equal; drive pin sound
      - belts: Drive belts and wheels | Belts tight; it tracks straight
      - small-engine-service, lifting-eye
  line-marker:
    name: Line marking machine
    category: machine
    aliases: line marker, line striper, road marking machine, white liner
    pre_use:
      - pot!: Paint or thermoplastic pot | Secured and lidded, with no leaks
      - hoses!: Paint hoses | No kinks or bulges; joints tight
      - lpg, small-engine
      - beads: Bead dispenser | Feeds evenly; spilt beads are swept up
      - shoe!: Gun or shoe | Shuts off when released
      - brake!: Wheel brake | Holds the machine still
    monthly:
      - relief!: Pressure release | Drops the system to zero
      - tracking: Wheels and pointer | Run straight
      - strainers: Paint strainers | Clean
      - small-engine-service
