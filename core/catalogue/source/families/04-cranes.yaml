family: Cranes
shared:
  crane-ground!: Ground under the crane | Firm or matted, with no settlement or pooled water; outriggers out as the chart requires | 1926.1412(d)(1)(x)
  crane-level!: Crane level | Indicator works and shows level within the maker's tolerance; checked after each move | 1926.1412(d)(1)(xi); 1926.1415
  crane-clearance:
    - power-lines | 1926.1408
  crane-tyres:
    - wheels | 1926.1412(d)(1)(ix)
  crane-lines!: Hydraulic oil and pressure lines | No drips, bulges, hissing or worn-through covers, above all where lines flex. Top up oil that is below the mark | 1926.1412(d)(1)(iii); 1926.1412(d)(1)(iv)
  crane-drives: Winches and drive parts | No heavy wear or loose parts; brakes and linkages free of oil, water and dirt | 1926.1412(d)(1)(ii)
  crane-electrics: Electrical equipment | Works; cables and boxes are undamaged, clean and dry | 1926.1412(d)(1)(viii)
  crane-machinery: [crane-lines, crane-drives, crane-electrics]
  reeving!: Rope reeving and path | Reeved as the maker shows; seated in every sheave, spooled evenly and rubbing nowhere | 1926.1412(d)(1)(vi)
  crane-tackle:
    - wire-rope | 1926.1412(d)(1)(vii); 1926.1413(a)
    - hook | 1926.1412(d)(1)(v); 1926.1433(d)(4)
  crane-cab: Operator's cab | Glass clean, with no cracks that spoil the view; wipers work; extinguisher on board | 1926.1412(d)(1)(xii); 1926.1433(d)(6)
  crane-controls!: Crane controls | Each gives the marked motion smoothly and returns to neutral | 1926.1412(d)(1)(i)
  two-block!: Over-hoist (anti two-block) cut-out | Inching the empty hook up to the switch sounds the alarm or stops the hoist. Never let the blocks touch | 1926.1412(d)(1)(xiv)
  load-indicator!: Load indicator and overload alarm | Set for this rig; load, radius and angle read true; alarm works; override is off | 1926.1412(d)(1)(xiv)
  crane-brakes!: Crane brakes and clutches | Each motion stops and holds a light load just off the ground; any pedal locks hold
  crane-horn!: Horn | Sounds clearly above site noise from the operating position | 1926.1412(d)(1)(xiv); 1926.1415
  mobile-running:
    - crane-horn
    - crane-controls | Crane 78
    - two-block | Crane 78; 1926.1416(d)
    - load-indicator | Crane 78; 1926.1416(e)
    - crane-brakes | Crane 78; 1926.1415

  # Monthly: the points of the shift check again, looked at more closely.
  support-monthly!: Ground, supports and level | No settlement or pooled water; level indicator agrees with a spirit level | 1926.1412(e)
  tyres-monthly!: Tyre pressures and condition | Gauged cold at the chart's pressure; no cuts to the cords; nuts at torque | 1926.1412(e)
  lines-monthly!: Pressure lines and oil, if hydraulic | No drips, bulges or worn-through covers at full pressure. Top up low oil. Never feel for leaks by hand | 1926.1412(e)
  drives-monthly!: Drums, gears and drive parts | Mountings tight; wear within limits; no oil, water or dirt on brakes or linkages | 1926.1412(e)
  rope-monthly!: Ropes along their working length | No distortion, deep rust, burns, broken strand or power-line contact; sound at ends, crossovers and sheaves | 1926.1413(b)
  broken-wires!: Most broken wires in one rope lay | Ordinary running rope. US limit is 5; N/A if every rope is rotation-resistant | = wires 0..5 | 1926.1413(a)(2)(ii)(A)(1)
  resistant-wires!: Most broken wires in 30 rope diameters | Rotation-resistant rope. US limit is 3; N/A if none is fitted | = wires 0..3 | 1926.1413(a)(2)(ii)(A)(2)
  clustered-wires!: Broken wires close together | Within the US limits of 2 in one strand in a lay, and 1 in 6 diameters of rotation-resistant rope | 1926.1413(a)(2)(ii)(A)(1); 1926.1413(a)(2)(ii)(A)(2)
  wire-counts: [broken-wires, resistant-wires, clustered-wires]
  rope-thinning!: Rope diameter lost | Worst point against the nominal size; enter 0 if none. US limit is 5 % | = % 0..5 | 1926.1413(a)(2)(ii)(B)
  dead-wraps!: Rope left on each drum | At least 2 wraps, the US minimum, at the lowest hook and boom positions; more if the maker says | 1926.1417(t)
  sheaves!: Sheaves and reeving | Reeved to the manual; sheaves turn freely, with smooth grooves and rope guards in place | 1926.1412(e)
  hook-monthly!: Hook block, close up | No cracks, twist or spread; nut locked; swivel free; latch closes the throat | 1926.1412(e)
  electrics-monthly: Wiring, switchboard and controller | Isolated before opening. Dry and clean inside; terminals tight; no burnt contacts or cracked insulation | 1926.1412(e)
  cab-monthly: Operator's cab, if fitted | Glass gives a clear view all round; extinguisher charged and in date | 1926.1412(e); 1926.1433(d)(6)
  crane-controls-monthly!: Control adjustment | Every motion starts gently and stops in neutral, with no sticking or creep | 1926.1412(e)
  devices-monthly!: Every limiter, indicator and alarm | Each passes the maker's test, never an overload; load display matches a known weight; horn sounds | 1926.1412(e)
  crane-brakes-monthly!: Brakes and clutches under load | Hold a known load just off the ground with no slip; linings within limits; pedal locks and pawls engage | 1926.1412(e)
  watch-list: Points flagged at the last examination | Each has been looked at and is no worse | 1926.1412(f)(6)
  crane-papers:
    - watch-list
    - examination | 1926.1412(f)
  mobile-monthly:
    - lines-monthly, drives-monthly, sheaves
    - rope-monthly | Crane 77
    - wire-counts, rope-thinning, dead-wraps
    - hook-monthly, electrics-monthly | Crane 77
    - cab-monthly
    - crane-controls-monthly, devices-monthly, crane-brakes-monthly | Crane 77
    - crane-papers
  telescopic-boom!: Telescopic boom and fly jib | No dents or cracks; jib pinned in its stowed or working position; jib stops in place | 1926.1415
  wear-pads!: Boom sections and wear pads | Fully extended, the boom is straight, with no cracked welds and no pad worn past the maker's limit
  holding-valves!: Outrigger holding valves | Jacks hold the crane level with the engine off, with no creep | 1926.1412(e); 1926.1415
  pedal-locks!: Slew lock and brake pedal locks | Those fitted engage, hold and release fully | 1926.1412(d)(1)(xiv); 1926.1415
  crane-rails!: Rails, stops and clamps, if rail-mounted | Track clear and well supported; end stops fixed; clamps grip | 1926.1412(d)(1)(xiii); Crane 36
  rails-monthly!: Rail track and bogies, if fitted | Gauge, level and fixings sound; stops and clamps hold; wheel flanges within limits | 1926.1412(e)
  fixed-tackle:
    - reeving | Crane 36
    - crane-tackle
  fixed-running:
    - crane-controls, two-block, crane-brakes | Crane 36
  fixed-monthly:
    - lines-monthly, drives-monthly, sheaves
    - rope-monthly | Crane 35
    - wire-counts, rope-thinning, dead-wraps
    - hook-monthly, electrics-monthly, crane-controls-monthly, devices-monthly, crane-brakes-monthly | Crane 35
    - crane-papers
  collectors: Collectors, slip rings and switches | Isolated first. Contacts clean and bearing evenly; covers on; trailing cable undamaged | Crane 35
  weather!: After a storm or earthquake | None since the last check, or the crane has been inspected since | Crane 37
  wind-gauge!: Wind gauge | Turns and reads; wind is below the limit for this crane and load | 1926.1412(d)(1)(xiv); 1926.1435(e)(6)
  tower-limits!: Trolley, luffing, slew and travel limits | Approached slowly, each one fitted stops its motion short of the end stop | 1926.1412(d)(1)(xiv); 1926.1435(e)(5)
  tower-stops!: Dead-man levers and emergency stop | Motion stops on letting go; the stop button applies every brake | 1926.1412(d)(1)(xiv); 1926.1435(d)(2)
  tower-horn!: Warning horn | Heard clearly where the loads are landed | 1926.1412(d)(1)(xiv)
  tower-devices!: End stops, check valves and fail-safe brakes | Jib and trolley stops sound; valves and pressure limiter hold; brakes set on power loss | 1926.1412(e); 1926.1435(d)(2)
  mast-bolts!: Mast and structural bolts or pins | All present, tight and locked, with no rust streaks or movement marks | 1926.1435(f)(4)
  boom-limits!: Boom stops and boom hoist limiter | Boom and jib stops undamaged; luffed up slowly, the boom cuts out before it reaches them | 1926.1412(d)(1)(xiv); 1926.1415; 1926.1416(d)
  lattice!: Lattice boom and pendants | No bent or cracked chords or lacings; pins locked; pendants sound and evenly loaded | 1926.1413(a)
  standing-wires!: Most broken wires in one lay of a standing rope | Pendants and guys, away from their end fittings. US limit is 2 | = wires 0..2 | 1926.1413(a)(2)(ii)(A)(3)
  end-wires!: Most broken wires at a standing rope's end fitting | In the one lay beside any socket or clip. US limit is 1 | = wires 0..1 | 1926.1413(a)(2)(ii)(A)(3)
  pendant-wires: [standing-wires, end-wires]
types:
  mobile-crane:
    name: Mobile crane
    category: machine
    aliases: crane, truck crane, all-terrain crane, AT crane, hydraulic crane, city crane, slewing mobile crane, wrecker, rekkā, all-ter
    pre_use:
      - crane-ground | Crane 70-3; Crane 70-5
      - outrigger-beams!: Outrigger beams and jacks | Beams pinned, floats attached, tyres clear of the ground; jacks not creeping | 1926.1412(d)(1)(xiv); 1926.1415
      - crane-level, crane-tyres, power-unit, crane-machinery
      - counterweight!: Counterweight slabs | Match the load chart in use and are locked on; tail swing is fenced off
      - crane-clearance
      - boom-rig!: Boom, extensions and jib | No dents or cracks; rigged as the chart in use shows; jib pins locked and stops in place | 1926.1415
      - reeving, crane-tackle, crane-cab, mobile-running
    monthly:
      - hours, support-monthly, tyres-monthly, slew-ring
      - carrier!: Carrier brakes | Air builds and holds; service brakes pull up straight; the parking brake holds
      - carrier-steering!: Carrier steering | Every steered axle follows the wheel, with no heavy slack
      - suspension-lock: Suspension locks | Axles lock for lifting and level again for travel, with no leaks
      - wear-pads, holding-valves, mobile-monthly
  rough-terrain-crane:
    name: Rough-terrain crane
    category: machine
    aliases: RT crane, roughie, rafter, rafter crane, wheel crane, cherry picker
    pre_use:
      - crane-ground | Crane 70-3; Crane 70-5
      - outrigger-span!: Outrigger span | Each beam pinned at the width shown on the display; jacks not creeping | 1926.1412(d)(1)(xiv); 1926.1415; 1926.1416(e)
      - crane-level, crane-clearance
      - tyres!: Tyres, for travel and lifting on rubber | At the load chart's pressure; no deep cuts or bulges; every nut present and tight | 1926.1412(d)(1)(ix)
      - power-unit, crane-machinery
      - swing-away!: Boom and swing-away jib | No dents or cracks; the jib is pinned to its stowage brackets or the boom head; stops in place | 1926.1415
      - reeving, crane-tackle, crane-cab, pedal-locks, mobile-running
    monthly:
      - hours, support-monthly, tyres-monthly, slew-ring
      - axle-lockout!: Rear axle lockout | Locks when the boom slews off centre, for lifting on tyres
      - steer-modes!: Steering modes | Each one engages; the rear wheels centre and lock for the road
      - brakes-monthly
      - aux-hook!: Auxiliary hook and single-line sheave | Wedge socket correctly made up; its own over-hoist switch works
      - wear-pads, holding-valves, mobile-monthly
  crawler-crane:
    name: Crawler crane
    category: machine
    aliases: lattice boom crawler, lattice crane, tracked crane, crawler, telescopic crawler crane
    pre_use:
      - platform!: Working platform under the tracks | Firm or matted along both tracks, back from edges, with no settlement or pooled water | 1926.1412(d)(1)(x); Crane 70-3
      - crane-level, crane-clearance
      - crawlers!: Set-up against the load chart | Side frames are extended and pinned, and counterweights are locked on, as the chart in use shows
      - power-unit, crane-machinery
      - boom!: Boom, pendants and luffing rope | No bent chords, lacings or sections; pins locked; ropes sound and evenly loaded | 1926.1413(a)
      - reeving, crane-tackle, crane-cab, pedal-locks, boom-limits, mobile-running
    monthly:
      - hours, support-monthly, tracks-monthly, slew-ring
      - gantry!: Gantry, bridle and boom foot pins | Pins locked; no cracks; bridle sheaves turn freely
      - pendant-wires
      - free-fall!: Free-fall lock-out and drum pawls | Tried with the hook grounded, free fall cannot be selected by accident; each pawl holds its drum | 1926.1412(e)
      - mobile-monthly
  tower-crane:
    name: Tower crane
    category: machine
    aliases: hammerhead crane, saddle jib crane, flat-top crane, luffer, luffing jib crane, climbing crane, jib crane
    pre_use:
      - weather, crane-clearance
      - base!: Base, ballast and mast | Drained, unsettled and plumb; ballast in place; no loose bolts seen on the climb | 1926.1412(d)(1)(x); 1926.1412(d)(1)(xi)
      - crane-rails, crane-machinery
      - trolley!: Trolley and jib track, or luffing gear | Track clear; wheels, ropes and end stops sound | Crane 36; 1926.1435(d)(2)
      - fixed-tackle, crane-cab, wind-gauge, tower-horn, tower-stops, fixed-running, tower-limits, load-indicator
    monthly:
      - support-monthly, rails-monthly, mast-bolts
      - ties!: Top tie, braces and floor supports | Collars, wedges and anchors are tight, with no cracks in the structure behind | 1926.1435(f)(4)
      - climb!: Ladders, rest platforms and jib lifeline | Fixed and complete; hatches close
      - slew-ring, collectors, cab-monthly
      - weathervane!: Free slew | With the slew brake released for parking, the jib turns with the wind
      - zoning!: Anti-collision zones, if set | Approached slowly, each one stops the crane
      - lamps: Aviation lamps, if fitted | Every one lights
      - signs!: Signs on the crane, if any | Fixed tight, and no larger than the maker allows for wind
      - tower-devices, fixed-monthly
  self-erecting-tower-crane:
    name: Self-erecting tower crane
    category: machine
    aliases: self-erector, pedestrian-operated tower crane, fast-erecting crane
    pre_use:
      - weather, crane-clearance, crane-ground
      - base-level!: Base level | Within the maker's tolerance, with every screw jack bearing and locked | 1926.1412(d)(1)(xi)
      - ballast!: Slewing ballast | Every block in place and tied; its swing is fenced off
      - unfolded!: Mast and jib locks | Fully unfolded and pinned; tie bars taut; trolley track clear | Crane 36
      - crane-machinery, fixed-tackle, wind-gauge, tower-horn, tower-stops, fixed-running, tower-limits, load-indicator
    monthly:
      - support-monthly, mast-bolts, slew-ring
      - erection-gear: Erection ropes and rams | Undamaged, anchored and left as the manual states for service
      - radio!: Radio control | Loss of signal stops the crane; the display matches the crane's own
      - collectors, tower-devices, fixed-monthly
  truck-loader-crane:
    name: Truck loader crane
    category: machine
    aliases: lorry loader, Hiab, boom truck, knuckle boom, articulating crane, vehicle loading crane, VLC, crane truck, Unic, cargo crane, grab lorry
    pre_use:
      - road-check!: Vehicle road check | Brakes, steering, horn, belts and any coupling work; glass is clear; lights and wipers work if today needs them | 1926.601(b)(14); OSH 151-75; 1926.1412(d)(1)(xii)
      - crane-ground | Crane 70-3; Crane 70-5
      - legs!: Stabiliser legs | Beams locked out, legs on pads and not creeping; the truck is braked | 1926.1412(d)(1)(xiv); 1926.1415
      - crane-level, crane-clearance, crane-tyres, crane-machinery
      - column!: Column and folding boom | No cracks; pins retained; manual extensions pinned
      - winch-rope!: Winch rope and cut-out, if fitted | No kinks, crushing, thinning or groups of broken wires; rightly reeved; the over-hoist switch works | 1926.1412(d)(1)(vi); 1926.1412(d)(1)(vii); 1926.1413(a); Crane 78
      - hook | 1926.1412(d)(1)(v); 1926.1433(d)(4)
      - crane-horn, remote, emergency-stop
      - crane-controls, load-indicator, crane-brakes | Crane 78
      - stowage!: Not-stowed warnings | The cab alarm shows until the boom and legs are locked for travel
    monthly:
      - support-monthly, tyres-monthly
      - subframe!: Crane mounting bolts and subframe | Bolts at torque; no cracks or movement on the chassis
      - pto: Power take-off and pump | Shaft guarded; no leaks; disengages for travel
      - wear-pads, holding-valves, mobile-monthly
  mini-crane:
    name: Mini crane
    category: machine
    aliases: spider crane, mini crawler crane, kani crane, crab crane
    pre_use:
      - crane-ground | Crane 70-3; Crane 70-5
      - spider-legs!: Spider legs | Each knee and swing pin is in; all four feet bear and hold; tracks just clear | 1926.1412(d)(1)(xiv); 1926.1415
      - crane-level, crane-clearance
      - floor!: Floor under each foot, if on a structure | Confirmed for the full outrigger load, with spreader mats in place
      - power-unit, crane-machinery, telescopic-boom, reeving, crane-tackle, remote
      - leg-interlock!: Outrigger interlock | The boom will not work until every leg is set
      - mobile-running
    monthly:
      - hours, support-monthly, tracks-monthly, slew-ring
      - knees!: Leg knees and locating holes | No cracks or oval holes; every pin is on its lanyard and trips its sensor
      - tilt-alarm!: Tilt alarm | Sounds on the maker's test, in both travel and crane modes. Never tilt the crane to try it
      - searcher!: Searcher hook, if fitted | Bolts tight; its own rating can be selected on the display
      - wear-pads, holding-valves, mobile-monthly
  pick-and-carry-crane:
    name: Pick-and-carry crane
    category: machine
    aliases: Franna, carry deck crane, industrial crane, yard crane, non-slewing crane
    pre_use:
      - route!: Travel route | Firm and free of holes and pooled water; side slope is within the chart | 1926.1412(d)(1)(x); Crane 70-3
      - crane-level, crane-clearance, crane-tyres
      - axle-locks!: Steering pivot and axle locks | Engine off. Pins and rams secure; any suspension lock or outrigger is set as the chart requires
      - power-unit, crane-machinery, telescopic-boom, reeving, crane-tackle, crane-cab, mobile-running
      - travel!: Travel brakes and steering | Stop and steer smoothly; the holding brake keeps the crane still
    monthly:
      - hours, support-monthly, tyres-monthly
      - pivot!: Steering pivot or axles | Pins and rams tight; play within the maker's limit
      - derating!: Side-slope and steering derating | With no load on the hook, the displayed capacity falls as the crane articulates, as the chart shows
      - wear-pads, mobile-monthly
  overhead-crane:
    name: Overhead crane
    category: machine
    aliases: bridge crane, EOT crane, overhead travelling crane, ceiling crane, shop crane
    pre_use:
      - weather
      - runway!: Runway and crab rails | Clear of people, ladders and loose objects; end stops in place | 1926.1412(d)(1)(xiii); Crane 36
      - rating | LOLER 7
      - crane-drives, crane-electrics, fixed-tackle, crane-cab
      - pendant!: Pendant or radio control | Case whole; arrows match the motions; the strain wire takes the weight
      - emergency-stop, fixed-running
      - travel-limits!: Travel limits and warning | Approached slowly, bridge and crab stop before the buffers; the alarm sounds | 1926.1412(d)(1)(xiv)
    monthly:
      - girders!: Girders and end carriages | No cracks or loose bolts; wheel flanges unworn; it runs without crabbing
      - runway-fixings!: Runway beams and rail clips | Tight and aligned; buffers whole | 1926.1412(e)
      - collectors, isolator, fixed-monthly
  gantry-crane:
    name: Gantry crane
    category: machine
    aliases: gantry, goliath crane, portal crane, bridge-type crane, shaft crane
    pre_use:
      - weather, crane-clearance
      - track-bed!: Track bed | Level, drained and unsettled, with clear space beside the legs | 1926.1412(d)(1)(x); 1926.1412(d)(1)(xi)
      - crane-rails | 1926.1415
      - storm-anchors!: Storm anchors | Released for work, and ready to be set again
      - reel: Cable reel | Winds evenly; the cable is uncut and lies clear of the wheels
      - crab-rails!: Crab rails | Clear of people and loose objects; end stops in place | Crane 36
      - crane-machinery, fixed-tackle, crane-cab, crane-horn, emergency-stop, fixed-running, load-indicator
    monthly:
      - support-monthly, rails-monthly
      - legs!: Legs and girder joints | Bolts tight; no cracks or impact damage
      - sweeps: Rail sweeps and travel alarm | Sweeps sit close to the rail; the alarm sounds whenever it travels
      - collectors, cab-monthly, fixed-monthly
  derrick:
    name: Derrick
    category: machine
    aliases: derrick crane, stiffleg derrick, Scotch derrick, guy derrick, gin pole
    pre_use:
      - weather!: After a storm or earthquake | None since the last check, or the derrick has been inspected since | Crane 122
      - crane-clearance
      - foot!: Mast foot and sills | Level and unsettled; holding-down bolts and ballast in place | 1926.1412(d)(1)(x); 1926.1412(d)(1)(xi)
      - guys!: Guys or stiff legs | Guys evenly tensioned and undamaged; leg connections tight | 1926.1436(p)(1)
      - lattice, crane-machinery
      - reeving | Crane 121
      - crane-tackle
      - aids!: Boom angle and load aids | Angle marks or indicator readable; limiters fitted work; the load's weight is known | 1926.1412(d)(1)(xiv)
      - crane-controls, two-block, crane-brakes | Crane 121
    monthly:
      - support-monthly
      - anchorages!: Guy anchorages | No movement or corrosion; clips tight and turnbuckles locked | Crane 120
      - winch-base!: Winch mounting | Bolted down, in line with the lead sheave, with no shifting | Crane 120
      - gudgeon!: Gudgeon pin and foot bearing | Retained and uncracked, with play inside the limit
      - lines-monthly, drives-monthly, sheaves
      - rope-monthly | Crane 120
      - wire-counts, pendant-wires, rope-thinning, dead-wraps
      - hook-monthly, electrics-monthly, crane-controls-monthly, devices-monthly, crane-brakes-monthly | Crane 120
      - crane-papers
  jib-crane:
    name: Jib crane
    category: machine
    aliases: swing jib, davit, davit crane, pillar crane, post crane, wall crane
    pre_use:
      - weather
      - post!: Post or wall bracket | Anchors tight; no lean or cracked concrete
      - rating | LOLER 7
      - arm!: Jib arm and trolley track | Straight and clear; end stops fixed; the arm stays where it is left | Crane 36
      - line!: Hoist rope or chain | Runs true, with no kinks, twists, broken wires or worn links | 1926.1413(a); Crane 36
      - hook, cord, fixed-running
    monthly:
      - pivot!: Jib pivot and slew stops | Bearings retained; no droop; stops unbroken
      - festoon: Festoon cable and switches | Slides freely; insulation whole; the isolator works | Crane 35
      - line-monthly!: Rope or chain, fully paid out | No wear, stretch or broken wires past the maker's limit; end secure | 1926.1413(b); Crane 35
      - wire-counts, rope-thinning
      - hook-monthly, electrics-monthly, crane-controls-monthly, devices-monthly, crane-brakes-monthly | Crane 35
      - examination
  cable-crane:
    name: Cable crane
    category: machine
    aliases: cableway, blondin, ropeway crane, skyline
    pre_use:
      - weather, crane-clearance
      - track-rope!: Track rope and carriage | Usual sag; no broken wires seen; every carriage wheel is on the rope | Crane 36; 1926.1413(a)
      - towers!: Towers and footings | Upright and unsettled; stays taut | 1926.1412(d)(1)(x); 1926.1412(d)(1)(xi)
      - crane-machinery, fixed-tackle, crane-cab
      - radio!: Signaller's radio | Clear both ways from every landing point
      - crane-horn, fixed-running, load-indicator
    monthly:
      - support-monthly
      - anchorages!: Track rope and stay anchorages | Sockets and clips show no slip, cracks or corrosion | Crane 35
      - winch-base!: Winch foundations | Bolts tight; no cracks or shifting | Crane 35
      - pendant-wires, collectors, cab-monthly, fixed-monthly
  barge-crane:
    name: Barge-mounted crane
    category: machine
    aliases: floating crane, crane barge, pontoon crane, derrick barge
    pre_use:
      - boarding!: Protection from drowning | Gangway or ladder secured; a life jacket for everyone; lifebuoy and line at hand
      - lashings!: Fastenings to the vessel | Tie-downs and stops are tight, with no wear, rust or cracked welds | 1926.1437(h)(1)
      - trim!: List and trim | Within the marine load chart; moorings or spuds hold; deck mats unshifted | 1926.1412(d)(1)(x); 1926.1412(d)(1)(xi)
      - crane-clearance, power-unit, crane-machinery, lattice, reeving, crane-tackle, crane-cab, pedal-locks, boom-limits, mobile-running
    monthly:
      - fastenings!: Tie-downs and their deck welds | Cleaned and seen close up, with no cracks, stretch or wasting | 1926.1437(h)(2)
      - bilges!: Hull compartments | Sounded from the deck and not taking on water | 1926.1437(h)(2)
      - deck-load!: Deck load | Secured and placed as the stability plan shows | 1926.1437(h)(2)
      - hatches: Hatches and lockers | Close watertight, with sound seals | 1926.1437(h)(2)
      - lifesaving!: Fire and lifesaving gear | Extinguishers, lifebuoys and jackets are in place and serviceable | 1926.1437(h)(2)
      - list-gauge!: List and trim indicators | Agree with a spirit level; mats and blocking under the crane are sound | 1926.1412(e)
      - slew-ring, pendant-wires, mobile-monthly
