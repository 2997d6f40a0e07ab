family: Power, air, water and fuel
shared:
  earth-resistance!: Earth electrode resistance | Measured by an electrician; within the figure in the site's electrical design | = Ω
  vessel!: Pressure vessel examination | In date where local law requires one
  # These make or share out their own power, so the common items "if mains powered" would be answered N/A.
  source-breaker:
    - earth-leakage!: Outlet breaker (RCD or GFCI) | With the outlets live, each trips at once on its test button, then resets | OSH 352
  source-test:
    - electrical-test: Electrical test record | Earth and insulation tests are recorded and in date under the site's scheme
types:
  generator:
    name: Generator
    category: machine
    aliases: genset, genny, diesel generator, generating set, towable generator, hatsudenki, engine generator
    pre_use:
      - exhaust!: Exhaust position | In open air, away from doors, cabins, trenches and anything that burns
      - towing, diesel
      - earth!: Earth connection | Wire unbroken and tight at the frame and at the electrode | OSH 352
      - terminals!: Output terminals and sockets | Seen with the set stopped, covers are shut and cables tight, undamaged and dry, with no scorching | 1926.404(b)(1)(iii)(C); OSH 352
      - guards
      - output: Voltage and frequency | Steady at the plate values, with no warning lamps
      - breaker!: Output earth-leakage breaker | Trips at once on the test button, then resets | OSH 352
      - emergency-stop
    monthly:
      - diesel-monthly
      - bund: Base tank and bund | Bund empty of fuel and rainwater; drain plug in
      - alternator: Alternator vents and mounts | Vents clear; rubber mounts whole; no smell of burnt insulation
      - earth-resistance
      - voltage: Output voltage under load | Read from the panel; within the maker's tolerance of the plate value | = V
      - source-test
  portable-generator:
    name: Portable generator
    category: machine
    aliases: petrol generator, gas generator, inverter generator, suitcase generator, genny
    pre_use:
      - fumes!: Exhaust position | Outdoors and well away from doors, vents and trenches, as its fumes can kill unnoticed
      - dry!: Standing place | Level, and out of rain and puddles; spare fuel is kept away
      - fuel-leaks
      - oil: Engine oil | At the mark
      - outlets!: Outlets | Uncracked and unscorched, and grip a plug firmly | 1926.404(b)(1)(iii)(C); OSH 352
      - earth!: Earth lead, if the maker requires one | Unbroken, and tight at the frame and at the electrode | OSH 352
      - protection!: Outlet breaker (RCD or GFCI) | Built in or plugged in, it trips on the test button | OSH 352
      - engine-stop
    monthly:
      - small-engine-service
      - arrester: Spark arrester, if fitted | Seen cold, it is clean and unholed
      - cradle: Carrying frame and feet | Uncracked, with rubber mounts whole
      - no-load: Voltage with no load | Within the maker's range | = V
      - source-test
  battery-storage-unit:
    name: Battery storage unit
    category: machine
    aliases: BESS, battery generator, hybrid power unit, portable power station, battery charging station
    pre_use:
      - casing!: Battery enclosure | Doors locked; no impact damage, swelling, leaks, hissing or solvent smell. If there is any, keep away
      - spacing!: Space around the unit | Vents clear; away from exits and anything that burns
      - cables!: Input and output cables | Undamaged, with connectors locked and unscorched | 1926.404(b)(1)(iii)(C); OSH 352
      - earth!: Earth lead, if the maker requires one | Unbroken, and tight at the unit and at the electrode | OSH 352
      - display!: Battery display | No fault or temperature alarms
      - source-breaker, emergency-stop
    monthly:
      - cooling: Cooling fans and filters | Clean and running
      - log!: Fault log | No repeated cell or insulation warnings
      - detection!: Fire detection, if fitted | Passes its test
      - isolator, source-test
  air-compressor:
    name: Air compressor
    category: machine
    aliases: compressor, tow-behind compressor, towable compressor, screw compressor, engine compressor
    pre_use:
      - exhaust!: Compressor position | In open air, with its fumes kept away from trenches, shafts and any breathing-air intake
      - towing, diesel
      - oil: Compressor oil | At the mark, checked with no pressure in the system
      - guards
      - taps: Outlet taps | Close tightly; unused ones are shut
      - air-hose
      - flow-valve!: Hose failure valve | Fitted at the supply to any hose over 1/2 in bore, the US limit, to cut the air if it bursts | 1926.302(b)(7)
      - safety-valve!: Safety valve | Undamaged and sealed, with no tap between it and the receiver | 1926.306(b)(3)
      - gauge!: Pressure gauge | Readable; the compressor unloads at its rated pressure | 1926.306(b)(3)
      - blow-down!: Stop and blow-down | Stops on the switch, and pressure falls to zero
    monthly:
      - diesel-monthly
      - valve-test!: Safety valve test | Lifts and reseats when tried as the maker states | 1926.306(b)(3)
      - separator: Separator vessel | With the pressure at zero, water is drained off; no oil carries over into the air | 1926.306(b)(2)
      - cooler: Oil cooler | Fins clean; no oil leaks
      - vessel
  piston-compressor:
    name: Portable compressor or air receiver
    category: machine
    aliases: air receiver, air tank, pancake compressor, workshop compressor, piston compressor, electric compressor, baby con
    pre_use:
      - tank!: Air tank | No dents, rust blisters or weld repairs
      - drain: Tank drain | With the pressure let down, opened until the water is out, then shut | 1926.306(b)(2)
      - guards, cord, small-engine, air-hose, earth-leakage
      - ring!: Safety valve ring | Pulled with your face turned away, it blows and reseats; no tap isolates it | 1926.306(b)(3)
      - cut-out!: Pressure switch and gauge | The pump stops below the tank's marked pressure | 1926.306(b)(3)
    monthly:
      - cut-out-pressure!: Cut-out pressure | Below the working pressure on the tank's plate | = bar
      - pump: Pump oil, filter and belt | Oil at level; filter clean; belt tight
      - leak-down: Leak-down | Switched off with the outlet shut, the tank holds its pressure
      - small-engine-service, electrical-test, vessel
  distribution-board:
    name: Temporary distribution board
    category: machine
    aliases: distribution board, spider box, splitter box, temporary panel, GFCI, RCD unit, builder's board, temporary switchboard, bundenban, cubicle
    pre_use:
      - enclosure!: Enclosure | Upright, dry and locked, with no holes or missing blanks
      - access: Way to the main switch | Clear, so that it can be reached at once
      - sockets!: Socket outlets | Uncracked and unscorched, with lids that close | 1926.404(b)(1)(iii)(C); OSH 352
      - cables!: Cables in and out | Gripped at the glands, undamaged and protected from traffic | OSH 352; 1926.405(a)(2)(ii)(I)
      - earth!: Earth wire and electrode | Unbroken and tight | OSH 352
      - rcds!: Each earth-leakage breaker (RCD or GFCI) | Trips at once on its test button, then resets | OSH 352; 1926.404(b)(1)(ii)
    monthly:
      - trip-time!: Slowest breaker trip time | Measured by an electrician; within the figure for that breaker | = ms
      - earth-resistance
      - heat!: Signs of overheating | Under load with covers on, no buzzing, burning smell or scorch marks. Only an electrician opens it
      - schedule: Circuit labels | Match what is connected; the warning sign is readable
      - isolator, source-test
  site-transformer:
    name: Site transformer
    category: machine
    aliases: transformer, 110 V transformer, tool transformer, step-down transformer, tranny
    pre_use:
      - case!: Transformer case | Uncracked and dry, with its lid screwed down
      - cord
      - outlets!: Low-voltage outlets | Tight and unscorched, with spring lids | 1926.404(b)(1)(iii)(C); OSH 352
      - load: Connected load | Within the continuous rating on the plate
      - earth-leakage
      - hum!: Noise and heat under load | No burning smell, loud buzz or hot case
    monthly:
      - cut-out!: Thermal cut-out | Not taped, jammed or bypassed
      - output: Secondary voltage | Close to the plate value | = V
      - handle: Carrying handle | Firmly fixed
      - electrical-test
  extension-cord:
    name: Extension cord
    category: material
    aliases: extension lead, cable reel, cord reel, cord set, power cable, lead, denkō drum
    pre_use:
      - sheath!: Sheath, end to end | Unplugged, it shows no cuts, crushing, taped joints or inner wires | 1926.404(b)(1)(iii)(C); 1926.416(e); 1926.405(g)(2)(iii); OSH 352
      - plug!: Plug | Pins straight and all present, the earth too; no scorching | 1926.404(b)(1)(iii)(C)
      - socket!: Socket end | Uncracked, dry and gripping the plug firmly | 1926.404(b)(1)(iii)(C); OSH 352
      - grips!: Cord grips | Clamp the outer sheath at both ends | 1926.405(g)(2)(iv)
      - route: Cable route | Clear of water, edges and walkways, or protected; not on nails or staples | 1926.416(e); OSH 338
      - unwound: Cable on the reel, if it has one | Fully unwound for heavy loads, so that it cannot overheat
      - earth-leakage
    monthly:
      - grade!: Cable grade | Heavy-duty and earthed, sized for its length and load | 1926.405(a)(2)(ii)(J)
      - continuity!: Earth continuity test | Within 3 months where a US assured grounding programme applies, or the site's interval | 1926.404(b)(1)(iii)(E)
      - lumps!: Cable, run through the hand unplugged | No lumps, twists or soft spots
      - drum!: Drum and thermal cut-out, if on a reel | Drum unbroken, with no live part exposed; the cut-out is not bypassed
  light-tower:
    name: Light tower
    category: machine
    aliases: lighting tower, tower light, light plant, day maker, balloon light, tōkōki
    pre_use:
      - wind!: Wind speed | Below the limit on the plate, and forecast to stay so while the mast is up
      - power-lines, outriggers, towing, power-unit, guards
      - exhaust!: Exhaust position, if it has an engine | In open air, away from cabins, trenches and anything that burns
      - mast-rope!: Mast ropes or ram | Seen with the mast down, ropes are unfrayed and on their pulleys, or the ram is dry
      - lamp-heads!: Lamp heads | Clamped tight, with whole lenses and a free-running coiled cable
      - earth!: Earth lead, if the maker requires one | Unbroken, and tight at the frame and at the electrode | OSH 352
      - mast-lock!: Mast winch and lock | With nobody under the lamps, they hold the mast at any height
      - source-breaker
      - aim: Aim of the lamps | All lit, without dazzling drivers
      - engine-stop
    monthly:
      - diesel-monthly
      - sections: Mast sections | Straight, and slide down under their own weight
      - pulleys!: Mast ropes and pulleys, end to end | No kinks, rust or broken wires; ends secure; pulleys turn freely
      - auto-lower!: Mast-up warning, if fitted | Sounds or lowers the mast when the handbrake is released
      - wiring, frame, source-test
  work-light:
    name: Work light
    category: material
    aliases: task light, floodlight, string lights, festoon, temporary lighting, hand lamp, tripod light
    pre_use:
      - cord-or-battery
      - cages!: Lamp guards and lenses | All in place, with no broken lamps or empty holders
      - hanging!: Stand or hangers | Stable; not hung by the cord unless made for it | 1926.405(a)(2)(ii)(F)
      - heat!: Heat clearance | Hot lamps are well away from sheeting and timber
      - wet!: Wet or confined places | The lamp is on an earth-leakage breaker, or runs at 12 V or less, the US limit | 1926.405(a)(2)(ii)(G)
      - earth-leakage
    monthly:
      - seals: Lamp seals | No water or dust inside
      - coverage: Light on routes and stairs | Reaches all of today's routes, with no dark patches or failed lamps
      - emergency: Emergency lamps, if fitted | Stay lit with the supply off
      - electrical-test
  water-pump:
    name: Engine-driven water pump
    category: machine
    aliases: water pump, pump, trash pump, dewatering pump, wellpoint pump, diaphragm pump, flex-drive pump, engine pump
    pre_use:
      - siting!: Pump position | Level, back from the edge, with fumes kept out of the excavation
      - towing, diesel, guards
      - suction: Suction hose and strainer | Airtight and uncollapsed; the strainer is clear and under water
      - discharge: Discharge hose | Clamped and tied, running to the permitted outfall
      - prime: Priming | Picks up promptly, with no rattle or leak at the seal
      - engine-stop
    monthly:
      - impeller: Impeller and wear plate | With the engine locked off, it is clear of debris and within the maker's gap
      - flap: Non-return flap | Seals and holds the prime
      - hoses: Hoses and couplings, end to end | No soft spots, splits or worn seals; ramps protect them where traffic crosses
      - drip-tray: Drip tray | Empty and unholed
      - small-engine-service
  submersible-pump:
    name: Submersible pump
    category: machine
    aliases: sump pump, puddle pump, sub pump, electric water pump, pump, suichū pump
    pre_use:
      - cable!: Submersible cable | Unplugged, it is uncut and sealed at the pump, with no joint in the water | 1926.404(b)(1)(iii)(C); 1926.416(e); OSH 352
      - plug!: Plug and earth | Pins straight and all present, or the earth wire is connected; the socket is dry and above flood level | 1926.404(b)(1)(iii)(C); OSH 352
      - rope: Lowering rope | Tied to the handle, so that the cable takes no weight
      - strainer: Base strainer | Fitted and clear of silt
      - hose: Lay-flat hose | Clamped and unkinked, running to the permitted outfall
      - earth-leakage
      - float: Float switch, if fitted | Lifted with a dry pole and nobody in the water, it starts and stops the pump
    monthly:
      - insulation!: Insulation resistance | Measured by an electrician; above the maker's minimum | = MΩ
      - seal-oil: Seal oil | Clear, not milky
      - vanes: Impeller vanes | Seen while unplugged, unworn and free
      - electrical-test
  pressure-washer:
    name: Pressure washer
    category: machine
    aliases: power washer, jet wash, water blaster, steam cleaner, Gerni, Kärcher, high washer
    pre_use:
      - hose!: High-pressure hose | No blisters, kinks or braid showing; couplings locked
      - lance!: Lance and nozzle | With the pressure released, the lance is straight and tight, and the nozzle is clear and locked in
      - supply: Water supply | On, with a clean inlet filter
      - cord, small-engine, earth-leakage
      - trigger!: Trigger | Aimed at the ground, it shuts off on release and is not tied back; its safety catch works
      - engine-stop
    monthly:
      - unloader!: Unloader valve | Pressure drops when the trigger is released, with no hunting
      - pump-oil: Pump oil | At level and not milky
      - boiler!: Burner, if hot-water | No fuel leaks or soot; it goes out when the flow stops
      - small-engine-service, electrical-test
  dust-suppression-unit:
    name: Dust suppression unit
    category: machine
    aliases: dust cannon, mist cannon, fog cannon, towable water bowser, wheel wash
    pre_use:
      - towing
      - water!: Water in the tank | Fresh and clear, not left standing warm
      - fan-guard!: Fan and pump guards | Fixed, with no broken mesh
      - cord, small-engine, earth-leakage
      - mist: Spray pattern | Every nozzle works, aimed away from power lines and roads
      - engine-stop
    monthly:
      - disinfection!: Cleaning and disinfection | Done and recorded as the site's legionella plan requires
      - filters: Water filters | Opened with the pump off, they are clean and unholed
      - sweep: Oscillation and tilt | Move smoothly and lock
      - small-engine-service, frame, electrical-test
  space-heater:
    name: Fuel-burning space heater
    category: machine
    aliases: space heater, heater, salamander, torpedo heater, site heater, propane heater, diesel heater, blow heater, jet heater
    pre_use:
      - floor!: Floor beneath | Level, and non-combustible or insulated from the heat | 1926.154(b)(3)
      - clearance!: Clearance from things that burn | As the maker states, and at least 10 ft from tarpaulins in the US | 1926.154(b)(4)
      - air!: Fresh air or flue | Openings are clear; any flue is joined and leads outside
      - fuel!: Fuel hose or tank | No leaks or gas smell; bottles stand upright, away from the heat
      - guard!: Casing and outlet guard | Fixed and whole, with nothing lying or drying on them
      - extinguisher: Extinguisher nearby | Charged, and can be reached without passing the heater
      - cord, earth-leakage
      - flame!: Flame | Lights promptly and burns steadily, with no soot or smell
      - flame-failure!: Flame-failure device | In the maker's test, the fuel shuts off when the flame dies; it is not taped down. Never blow the flame out
    monthly:
      - co!: Carbon monoxide in the heated space | Measured while running; below the site's action level | = ppm
      - chamber!: Combustion chamber | Seen cold, it has no holes, cracks or heavy soot
      - gas-hose!: Gas hose and regulator, if gas-fired | In date, unscorched and tight under leak spray. Never test with a flame
      - overheat!: Overheat and tip-over cut-outs | Those fitted work and are not bypassed
      - electrical-test
  electric-heater:
    name: Electric heater or dehumidifier
    category: machine
    aliases: electric heater, heater, dehumidifier, building dryer, fan heater, infrared heater
    pre_use:
      - cord
      - grilles!: Element guard and grilles | Whole and uncovered, with nothing drying on them
      - position!: Where it stands | Upright on a dry floor, clear of anything that burns
      - drain: Condensate tank or hose, if fitted | Emptied, or draining away from cables
      - earth-leakage
      - fan: Fan and thermostat | Runs quietly and cycles, with no burning smell
    monthly:
      - dust: Filter, coils and elements | Seen cold and unplugged, they are free of dust
      - tilt!: Tip-over switch, if fitted | Cuts the power when tilted
      - plug-heat!: Plug after an hour's running | Cool and not discoloured
      - electrical-test
  ventilation-fan:
    name: Ventilation fan
    category: machine
    aliases: fan, blower, air mover, exhaust fan, extractor fan, tunnel fan, sōfūki
    pre_use:
      - mesh!: Fan guards | Fixed on both sides, with no opening over 1/2 in, the US limit for a fan less than 7 ft up | 1926.300(b)(5)
      - intake!: Air intake | Draws clean air, away from engine exhausts
      - ducting!: Ducting | Joined, untorn and unkinked, reaching the place of work
      - zone!: Rating for flammable air | Explosion-protected and bonded, if gas or vapour is possible
      - cord, earth-leakage
      - flow!: Airflow | Strong, and in the right direction at the duct's end
    monthly:
      - speed!: Air speed at the duct's end | At or above the ventilation plan's figure | = m/s
      - blades: Fan blades | Unplugged and at rest, they are clean, tight and uncracked
      - hangers!: Fan and duct hangers | Tight and unrusted
      - electrical-test
  dust-extractor:
    name: Dust extractor
    category: machine
    aliases: HEPA vacuum, M-class vacuum, H-class vacuum, extraction unit, vacuum cleaner, shop vac, air scrubber, dust collector
    pre_use:
      - class!: Dust class | The label suits the dust, such as M, H or HEPA for silica
      - bag: Collection bag | Fitted, untorn and not full
      - filter!: Main filter | Fitted and clamped in; once running, no dust shows at the exhaust | 1926.1153
      - hose: Suction hose | Unsplit, and a tight fit on the tool
      - cord, earth-leakage
      - alarm: Low-flow warning, if fitted | Shows or sounds when the hose is covered
    monthly:
      - cleaning: Filter cleaning pulse | Works, and restores the suction
      - gaskets: Lid gasket and latches | Seal all round
      - test: Filter test certificate | In date where the dust or local law requires one
      - electrical-test
  fuel-tank:
    name: Fuel tank
    category: material
    aliases: fuel bowser, diesel bowser, diesel tank, bunded tank, fuel cube, fuel pod
    pre_use:
      - shell!: Tank and pipework | Of an approved kind, with no dents, drips or stains | 1926.152(a)(1)
      - bund: Bund | Empty of fuel and rainwater
      - nozzle!: Hose and nozzle | Uncracked; the nozzle closes by itself and stows inside the bund | 1926.152(g)(4)
      - ignition!: Ignition sources | No smoking, flame or hot work nearby
      - extinguisher!: Fire extinguisher | Rated for fuel fires, charged and close by | 1926.152(g)(11)
      - spill-kit: Spill kit | Close by, with unused absorbents and a drain cover
      - towing
    monthly:
      - vent!: Tank vent | Clear and unbent, so that the tank can breathe
      - gauge: Contents gauge | Agrees with a dip or the delivery record
      - labels: Contents and hazard labels | Name the fuel inside, and are readable
      - barriers: Protection from vehicles | Barriers in place; sited away from drains and water
      - locks: Locks | Lid, cabinet and nozzle can all be locked
      - shut-off!: Shut-off valve | Closes fully and stops the flow at the nozzle
      - pump!: Pump and its wiring | No leaks or damaged cable; the earth bond is tight
  fuel-can:
    name: Fuel can or drum
    category: material
    aliases: fuel can, jerry can, safety can, gas can, petrol can, oil drum, keikōkan, drum can
    pre_use:
      - approved!: Container type | Made and approved for fuel | 1926.152(a)(1)
      - body!: Can body | No bulges, splits, rust or wet seams
      - cap!: Cap and seal | Closes tight, with no smell
      - contents!: Contents label | Names the fuel that is inside
      - place: Where it stands | Upright on a drip tray, in shade, away from sparks and hot engines
    monthly:
      - arrester!: Spout and flame arrester | Spout unsplit; any gauze is whole
      - age: Age of a plastic can | Within the maker's life, and not chalky
      - quantity: Amount at the workplace | No more than the day needs
      - handle: Handle or drum rims | Sound enough to lift by
      - extinguisher: Extinguisher nearby | Within 50 ft, the US limit, wherever more than 5 gal of flammable liquid is in use | 1926.150(c)(1)(vi)
  voltage-tester:
    name: Voltage tester
    category: machine
    aliases: voltage detector, multimeter, test lamp, proving unit, kendenki
    pre_use:
      - category!: Voltage and category rating | At or above the circuit to be tested
      - body!: Tester body | Uncracked, clean and dry
      - leads!: Leads and probes | Insulation whole; finger guards and tip shrouds in place
      - battery!: Tester battery, if fitted | No low warning. A flat battery can show a live circuit as dead
      - prove!: Proving test | Shows live on a known source or proving unit. Prove it again after finding a circuit dead | OSH 352
    monthly:
      - flex!: Leads, flexed on a continuity test | Away from live parts, the reading does not flicker
      - fuses!: Fuses | The maker's type and rating
      - compartment: Battery compartment | No corrosion; its cover is screwed shut
      - calibration: Calibration | The label or certificate is in date
