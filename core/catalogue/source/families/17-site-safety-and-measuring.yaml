family: Site safety and measuring
shared:
  in-place: Position and access | At its marked place, in plain view, with nothing in the way
  calibration: Calibration certificate | In date, with no drop or repair since
  tripod: Tripod or mount | Clamps tight, on firm ground out of the way of plant
  battery: Battery charge | Enough for the shift, with clean contacts
  carry-case: Carrying case | Dry inside, with working catches
types:
  fire-extinguisher:
    name: Fire extinguisher
    category: material
    aliases: extinguisher, ABC extinguisher, CO2 extinguisher, foam extinguisher, powder extinguisher, water extinguisher, fire point, shōkaki
    pre_use:
      - in-place | 1910.157(c)(1)
      - class!: Extinguisher type | Suits the fire risks here, with a readable label
      - shell!: Extinguisher body | No dents, deep rust or leaks
      - pin!: Pin and seal | Pin in; tamper seal unbroken
      - gauge!: Charge gauge, if fitted | Needle in the green | 1910.157(c)(4)
      - hose!: Hose or horn | Uncracked and unblocked
    monthly:
      - in-place | 1910.157(e)(2); 1910.157(c)(1)
      - charge!: Charge, by gauge or weight | In the green, or at the weight on the label; seal unbroken | 1910.157(e)(2); 1910.157(c)(4)
      - body!: Body, base and handle | No dents, deep rust, leaks or bent lever; nozzle clear | 1910.157(e)(2); 1926.150(c)(1)(viii)
      - frost!: Frost protection | A water or foam type is kept from freezing | 1926.150(c)(1)(v)
      - distance: Walk to an extinguisher | Within 100 ft of any work, and 50 ft of more than 5 gal of flammable liquid, the US limits | 1926.150(c)(1)(i); 1926.150(c)(1)(vi)
      - service: Service label | Maintained within a year, the US interval; the pressure test is in date | 1910.157(e)(3); 1910.157(f)(2); CDM 32(3)
  fire-alarm:
    name: Site fire alarm
    category: machine
    aliases: fire alarm, evacuation alarm, call point, smoke detector, site siren, air horn
    pre_use:
      - call-points: Call points | In place on each escape route, and easy to reach
      - panel!: Base station | Shows no fault or lost unit
      - detectors: Detector heads | Uncovered, unless a permit is open
      - power: Alarm batteries | No unit shows or sounds a low-battery warning
      - notice: Fire action notice | Shows the present routes and assembly point
    monthly:
      - sounding!: Sounding test | One call point sets off every sounder
      - audibility: Audibility | Heard in each work area over the noise
      - coverage: Coverage | Extended to every new floor and area
      - log: Test log | Shows each routine test, with a different call point used in turn
  first-aid-kit:
    name: First aid kit
    category: material
    aliases: first aid box, medical kit, trauma kit, kyūkyūbako
    pre_use:
      - in-place
      - box: First aid box | Weatherproof, clean and closing properly | 1926.50(d)(2)
      - contents: Kit contents | Match the list, with used items replaced | 1926.50(d)(2)
      - wrappers: Sterile wrappers | Each is sealed and dry | 1926.50(d)(2)
      - contacts: First aider and emergency numbers | Posted, and right for today's shift
    monthly:
      - expiry: Expiry dates | None falls before the next check
      - size: Kit size | Enough for the people and hazards now on site
      - weekly: Weekly checks | Made every week, the US interval | 1926.50(d)(2)
      - stretcher: Stretcher and blanket, if held | Clean, with sound straps
  defibrillator:
    name: Defibrillator
    category: machine
    aliases: AED, defib
    pre_use:
      - in-place
      - ready!: Ready indicator | Shows ready, with no chirping
      - pads!: Electrode pads | Sealed, and plugged in or packed as the maker states
      - case: Unit and cabinet | Undamaged and dry; opens without a search for a key
      - kit: Rescue pack | Shears, razor, gloves and face shield are present
    monthly:
      - pad-date: Pad expiry date | Later than the next check, spares too
      - battery-date!: Battery date | Within its life
      - self-test!: Self-test | Passes, with clear voice prompts
      - temperature: Cabinet temperature | Within the maker's range; any heater works
  eyewash-station:
    name: Eyewash station
    category: material
    aliases: eyewash, eye bath, safety shower, emergency shower
    pre_use:
      - in-place
      - fluid!: Wash fluid | Bottles sealed and full, or the supply is on
      - caps: Nozzle caps or eye cups | In place and clean
      - temperature!: Fluid temperature | Neither frozen nor hot
      - flow!: Flow, if plumbed or tank-fed | Starts in one movement, runs clear and stays on
    monthly:
      - expiry!: Fluid date | In date, or the tank was changed on schedule
      - distance: Distance from the hazard | Still only a few seconds' walk, on the same level
      - bowl: Bowl and strainers | Free of scale and slime
      - sign: Eyewash sign | Visible from the work
  spill-kit:
    name: Spill kit
    category: material
    aliases: spill response kit, absorbent pads, drip tray, plant nappy
    pre_use:
      - in-place: Position and access | At its marked place, close to the fuel or chemicals, with nothing in the way
      - absorbents: Pads, socks and granules | Dry, unused and as listed
      - kind: Absorbent type | Suits the oil or chemical kept here
      - gloves: Gloves and goggles | In the kit and unused
      - bags: Waste bags and ties | In the kit
    monthly:
      - capacity: Kit capacity | Enough for the largest container nearby
      - drain-covers: Drain covers | Supple, and fit the nearest drains
      - bin: Kit bin | Keeps the rain out, and holds no rubbish
      - card: Spill instructions | Readable, with current phone numbers
  lifebuoy:
    name: Lifebuoy
    category: material
    aliases: life ring, ring buoy, throw line, lifebelt, ukiwa
    pre_use:
      - in-place
      - ring!: Buoy body | Uncracked and not waterlogged
      - line!: Throwing line | Tied to the buoy, and coiled to run without tangling
      - bracket!: Bracket | Lets the buoy lift straight off
      - grab-line: Grab line and reflective tape | Fixed all round
    monthly:
      - length: Line length | US minimum is 90 ft | = ft 90.. | 1926.106(c)
      - spacing: Distance to the next buoy | US limit is 200 ft; N/A if one covers the site | = ft 0..200 | 1926.106(c)
      - rot!: Line strength | Not faded, brittle or chafed
      - light: Buoy light, if fitted | Lights when tested, and its battery is in date
  work-boat:
    name: Work or rescue boat
    category: machine
    aliases: safety boat, rescue boat, skiff, work boat, dinghy, pontoon
    pre_use:
      - hull!: Hull and bung | No holes or soft tubes; bung in; no water is coming aboard
      - fuel-leaks
      - fuel: Fuel level | Enough for the shift, with a reserve
      - outboard!: Outboard and propeller | Seen with the engine off, it is clamped tight and the blades are whole
      - gear!: Boat equipment | Oars, throw line, bailer and anchor are aboard and stowed
      - jackets!: Life jackets | One for each person aboard, with no tears or broken buckles | 1926.106(b)
      - load!: People and load | Within the boat's plate, and spread so that it floats level
      - radio!: Boat radio | Heard clearly ashore
      - cooling!: Cooling water | Flows as soon as the engine starts
      - helm!: Helm and gears | Full lock both ways; ahead and astern engage
      - kill-cord!: Kill cord | Stops the engine when pulled
    monthly:
      - transom!: Transom and cleats | Firm and uncracked
      - moorings: Mooring lines | Unchafed, and quick to cast off
      - recovery!: Recovery ladder or cradle | Deploys, and holds a person's weight
      - small-engine-service
  gas-detector:
    name: Gas detector
    category: machine
    aliases: gas monitor, four-gas monitor, multi-gas meter, gas meter, sniffer, oxygen meter, gas kenchiki
    pre_use:
      - inlets!: Sensor inlets | Clean, dry and uncovered; the case is uncracked
      - battery!: Battery charge | Enough for the whole entry or shift, with no low warning
      - due!: Calibration due date | Not passed
      - zero!: Fresh-air reading | In clean air, oxygen reads normal and other gases read zero
      - bump!: Bump test | Test gas sets off the sound, light and vibration for every sensor
      - pump!: Sample pump, if fitted | Alarms when the tube is blocked
      - oxygen!: Oxygen in the space, before entry | Sample from outside. US range for confined spaces is 19.5 to 23.5 %; N/A if no entry is planned | = % 19.5..23.5 | Anoxia 3; 1926.1202
      - flammable!: Flammable gas in the space | Sample from outside. US confined space limit is 10 % of the lower explosive limit; N/A if no entry is planned | = % LEL 0..10 | 1926.1202
      - sulphide!: Hydrogen sulphide in the space | Sample from outside. Japan's limit is 10 ppm; N/A where it cannot occur | = ppm 0..10 | Anoxia 3; Anoxia 5
      - monoxide!: Carbon monoxide in the space | Sampled from outside, it is below the site's entry limit, with no alarm; N/A if no entry is planned
    monthly:
      - set-points!: Alarm set points | Match the site's entry procedure
      - sensor-life!: Sensor life | Every sensor is within its life
      - test-gas: Test gas bottle | The right mix, in date and not empty
      - log: Stored alarms | Downloaded and looked into
      - calibration!: Calibration certificate | In date, with no drop, soaking or repair since
  rescue-tripod:
    name: Rescue tripod and winch
    category: material
    aliases: rescue tripod, confined space tripod, retrieval system, davit arm, man-riding winch
    pre_use:
      - legs!: Tripod legs or davit base | Straight and pinned, on firm ground; the leg chain is fitted
      - head!: Head, pulleys and eyes | Uncracked and centred over the opening
      - bracket!: Winch bracket | Clamped and pinned
      - cable!: Winch cable | No kinks or broken wires; reaches the bottom | 1926.502(d)(21)
      - hook!: Swivel hook | Locks by itself; its fall indicator has not tripped | 1926.502(d)(21); 1926.502(d)(19)
      - winch!: Raise, lower and hold | Winds both ways and holds when the handle is let go
    monthly:
      - retrieval!: Retrieval mode | Engages and lifts a test weight
      - full-cable!: Winch cable, wound right out | No rust, crushing or broken wires down to the drum; it rewinds evenly
      - feet!: Tripod feet | Pivot freely, with grip left
      - marking!: Marking for people | Readable, with the rated load | LOLER 7
      - examination
  site-fence:
    name: Site fence or hoarding
    category: material
    aliases: fence, fencing, temporary fence, fence panels, hoarding, Heras, ATF, site gate, karigakoi
    pre_use:
      - gaps: Fence line | Unbroken, with no gap that a child could get through
      - couplers: Panel couplers or fixings | All in place and tight
      - stays!: Feet, stays and ballast | In place and upright; no added sheeting beyond the design
      - public: Public side | No sharp ends or feet to trip on
      - gates!: Gates | Swing under control, hold open and lock
    monthly:
      - posts!: Posts at ground level | No rot or deep rust, and no movement when pushed
      - climbing: Climbing aids | Nothing is stacked against either side
      - signs: Signs and lamps | Readable and working
      - wind!: Wind design | Still right for the height and exposure
  traffic-barrier:
    name: Traffic or pedestrian barrier
    category: material
    aliases: barrier, Jersey barrier, water-filled barrier, crowd barrier, crash barrier, barricade
    pre_use:
      - line!: Barrier line | Follows the traffic plan, with no gaps
      - links!: Links between units | Every pin or hook is engaged
      - ballast!: Water or ballast | Filled to the mark, with no leaks
      - behind!: Space behind | Kept clear for the barrier to deflect
      - reflectors: Reflectors and lamps | Clean and working
    monthly:
      - ends!: End treatments | Ramped or cushioned, and anchored
      - strikes!: Impact damage | No cracked units or exposed steel
      - anchors!: Ground anchors, if used | Every one is in and tight, in unbroken pavement
      - drainage: Drain slots | Clear, with no ponding on the road
  traffic-signs:
    name: Traffic signs and cones
    category: material
    aliases: road signs, cones, traffic cones, witches hats, color cone, delineators, safety signs
    pre_use:
      - layout!: Sign layout | In the order and at the distances on the traffic plan
      - faces: Sign faces | Clean, upright and not hidden by plant or branches
      - sandbags: Sign ballast | Sandbags are on every frame
      - taper!: Cone taper | Complete and evenly spaced
      - footway!: Pedestrian route | Signed, continuous and free of trips
    monthly:
      - night!: Night visibility | Signs and sleeves shine in headlights
      - frames: Sign frames | Unbent, with every clip
      - stale: Signs no longer needed | Removed or covered
      - plan: Traffic plan | Still matches the work
  traffic-signals:
    name: Portable traffic signals
    category: machine
    aliases: temporary traffic lights, traffic lights, arrow board, message board, VMS board, kōji signal
    pre_use:
      - stable!: Signal stand or trailer | Level and ballasted, with the mast locked
      - sight!: Sight line | Drivers can see it from the planned distance
      - battery
      - lamps!: Lamps or display | Every aspect lights, showing the right arrow or message
      - sequence!: Sequence and timing, for traffic lights | Opposing greens never show together; all-red clears the works
    monthly:
      - fail-safe!: Loss of link between heads | Tested with traffic held, every head goes to its safe state
      - detectors: Vehicle detectors | Respond on each approach
      - solar: Solar panel and charger | Clean, and charging
      - towing
  laser-level:
    name: Laser level
    category: machine
    aliases: rotary laser, line laser, pipe laser, laser
    pre_use:
      - tripod, battery
      - window: Laser window | Clean and uncracked
      - beam: Beam path | Not at eye level; the class label and any warning sign are shown
      - levelling: Self-levelling | Settles, and warns when knocked
      - benchmark: Benchmark check | The receiver agrees with a known level
    monthly:
      - error: Level error at 30 m | Turned through 180 degrees; within the maker's figure | = mm
      - receiver: Receiver and staff clamp | Sounds on grade, and clamps without slipping
      - carry-case, calibration
  total-station:
    name: Total station
    category: machine
    aliases: theodolite, EDM, transit, survey instrument, kōha
    pre_use:
      - tripod, battery
      - tribrach: Tribrach | Locked, with no play in the foot screws
      - plummet: Bubble and plummet | Stay centred as the instrument turns
      - prism: Prism and pole | Pole straight; height and prism constant are set correctly
      - backsight: Check on a known point | Agrees within the job's tolerance
    monthly:
      - collimation: Two-face angle difference | Within the maker's figure | = arcsec
      - baseline: Distance on a known baseline | Agrees within the maker's figure
      - carry-case, calibration
  gnss-receiver:
    name: GNSS receiver
    category: machine
    aliases: GPS rover, GNSS rover, GPS base station, RTK rover
    pre_use:
      - antenna: Antenna and controller | Uncracked and clamped tight, with their port covers shut
      - pole: Survey pole | Straight, with its tip tight; its height matches the one entered
      - battery
      - overhead!: Overhead lines | None within reach of the pole at full length, even when it is carried
      - fix: Satellite fix | Corrections are arriving, and the precision shown suits the job
      - control: Check on a control point | Position and height agree within the job's tolerance
    monthly:
      - bubble: Pole bubble | Stays centred as the pole is turned in a stand
      - base: Base station mount, if used | Has not moved against the site's control points
      - site-files: Site grid and design files | The current issue is loaded
      - carry-case
  optical-level:
    name: Optical level
    category: machine
    aliases: dumpy level, dumpy, automatic level, builder's level, level
    pre_use:
      - tripod
      - bubble: Circular bubble | Stays centred through a full turn
      - focus: Lens and cross hairs | Clean and sharp
      - compensator: Compensator | The reading returns after a light tap
      - staff: Levelling staff | Each section clicks home, so that readings are true
      - overhead!: Overhead lines | None within reach of the staff at full length, even when it is carried
    monthly:
      - two-peg: Two-peg test error | Within the job's tolerance | = mm
      - staff-foot: Staff foot and markings | Unworn and readable
      - carry-case, calibration
  cable-locator:
    name: Cable locator
    category: machine
    aliases: CAT scanner, CAT and Genny, cable avoidance tool, utility locator, pipe locator, cable detector
    pre_use:
      - body: Locator body | Uncracked, with a readable display and a working speaker
      - battery
      - due!: Service due date | Not passed
      - modes!: Each search mode | Responds over a known live cable or the transmitter
      - transmitter!: Transmitter and leads | Gives a signal; clamp, leads and earth stake are undamaged
      - plans!: Service drawings | On hand and current for this area
    monthly:
      - depth: Depth reading | Agrees with a service of known depth
      - range!: Detection range | Picks up the transmitter at the maker's test distance
      - carry-case, calibration
  two-way-radio:
    name: Two-way radio
    category: machine
    aliases: radio, walkie-talkie, transceiver, crane radio
    pre_use:
      - aerial: Aerial and case | Tight and uncracked
      - battery
      - channel!: Channel | Set and locked to the agreed one, with no other crew on it
      - talk!: Talk button | Springs back without sticking
      - call!: Radio check | Clear both ways from where you will work
    monthly:
      - dead-spots: Dead spots | None in new basements, shafts or floors
      - headset: Headset and clip | Lead unfrayed; the clip holds
      - endurance: Battery endurance | Still lasts a full shift
      - emergency!: Emergency button, if fitted | Raises the alarm
  site-cabin:
    name: Site cabin
    category: material
    aliases: site office, job trailer, welfare unit, Portakabin, site shed, site hut, donga, prefab, unit house
    pre_use:
      - steps: Cabin steps and handrails | Firm, lit and not slippery
      - exits!: Exits | Clear, and open from inside without a key
      - heaters!: Heaters and cookers | Nothing is draped on or stored against them; no smell of gas
      - sockets!: Sockets and chargers | Not overloaded or scorched
      - fire-point: Cabin extinguisher | In place and charged
      - welfare: Drinking water and washing | Running, with clean surfaces and emptied bins
    monthly:
      - supports!: Jack legs and tie-downs | Level and tight; stacked units are locked together
      - alarms!: Smoke and carbon monoxide alarms | Sound on test
      - shell: Roof, floor and underside | No leaks, soft spots or stored rubbish
      - earth-leakage, electrical-test
  portable-toilet:
    name: Portable toilet
    category: material
    aliases: toilet, porta potty, Portaloo, chemical toilet, kasetsu toire
    pre_use:
      - upright!: Toilet position | Level, anchored and away from plant routes
      - door: Toilet door | Closes and locks
      - tank: Waste tank | Not full or leaking
      - supplies: Paper, water and soap | All stocked
      - clean: Seat and floor | Clean and dry
    monthly:
      - service: Emptying record | Serviced as often as its use needs
      - vent: Vent pipe | Fixed and unblocked, so that the cubicle airs
      - light: Toilet light, if fitted | Works for use after dark
      - skids: Skids and lifting points | Uncracked
      - number: Number of toilets | Enough for the people now on site
  general-machine:
    name: Other machine
    category: machine
    aliases: general machine, miscellaneous machine, other plant
    pre_use:
      - stable!: Stability | Stands firm or is fixed down, with room to work around it | PUWER 20
      - damage!: Damage and loose parts | No cracks, missing bolts or makeshift repairs | 1926.20(b)(2)
      - supply!: Power supply | Cables, hoses and any fuel lines are undamaged, with no leaks | 1926.404(b)(1)(iii)(C); OSH 352
      - levels: Fluid levels | Any oil, coolant or other fluid is between its marks
      - guards | PUWER 11(3); 1926.300(b)
      - controls!: Controls | Clearly marked, and each does what it says | PUWER 17(1)
      - stop!: Stop controls | Within reach; the stop and any emergency stop work at once | PUWER 15; PUWER 16
      - trial: Trial run | No unusual noise, vibration, smoke or smell
    monthly:
      - frame | PUWER 6(2)
      - wear!: Wearing parts | Belts, chains, bearings and brakes are within the maker's limits
      - interlocks!: Interlocks and safety devices | Each works, and none is bypassed | PUWER 11(3)
      - isolator | PUWER 19
      - service: Maker's service schedule | Up to date, with any statutory examination in date
      - labels
