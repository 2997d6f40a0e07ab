family: Cranes
shared:
  crane-ground!: Ground under the crane | Firm or matted, with no settlement or pooled water; outriggers out as the chart requires | 1926.1412(d)(1)(x)
  crane-level!: Crane level | Indicator works and shows level within the maker's tolerance; checked after each move | 1926.1412(d)(1)(xi); 1926.1415
  crane-tyres:
    - wheels | 1926.1412(d)(1)(ix)
  crane-lines!: Hydraulic and air lines | Dry and unchafed, above all where they flex; no bulges or hissing | 1926.1412(d)(1)(iii)
  crane-oil: Hydraulic oil level | At the mark with the cylinders in the position that the maker states | 1926.1412(d)(1)(iv)
  crane-drives: Winches and drive parts | No heavy wear or loose parts; brakes and linkages free of oil, water and dirt | 1926.1412(d)(1)(ii)
  crane-electrics: Electrical equipment | Works; cables and boxes are undamaged, clean and dry | 1926.1412(d)(1)(viii)
  crane-machinery: [crane-lines, crane-oil, crane-drives, crane-electrics]
  reeving!: Rope reeving and path | Reeved as the maker shows; seated in every sheave, spooled evenly and rubbing nowhere | 1926.1412(d)(1)(vi)
  crane-tackle:
    - wire-rope | 1926.1412(d)(1)(vii); 1926.1413(a)
    - hook | 1926.1412(d)(1)(v); 1926.1433(d)(4)
  crane-cab: Cab windows | Clean, with no cracks that spoil the view of the load; wipers work | 1926.1412(d)(1)(xii)
  crane-controls!: Crane controls | Each gives the marked motion smoothly and returns to neutral | 1926.1412(d)(1)(i)
  two-block!: Over-hoist (anti two-block) cut-out | Raising the hook slowly to the switch sounds the alarm or stops the hoist | 1926.1412(d)(1)(xiv); 1926.1416(d)
  load-indicator!: Load indicator and overload alarm | Set for this rig; load, radius and angle read true; alarm works; override is off | 1926.1412(d)(1)(xiv); 1926.1416(e)
  crane-brakes!: Crane brakes and clutches | Each motion stops and holds, tried with a light load just off the ground
  crane-horn!: Horn | Sounds clearly above site noise from the operating position | 1926.1412(d)(1)(xiv); 1926.1415
  mobile-running:
    - crane-horn
    - crane-controls, two-block, load-indicator, crane-brakes | Crane 78

  # Monthly: the points of the shift check again, looked at more closely.
  support-monthly!: Ground, supports and level | No settlement or pooled water; level indicator agrees with a spirit level | 1926.1412(e)
  tyres-monthly!: Tyre pressures and condition | Gauged cold at the chart's pressure; no cuts to the cords; nuts at torque | 1926.1412(e)
  lines-monthly!: Pressure lines and oil, if hydraulic | Oil clear and at the mark; no line weeps, bulges or chafes at full pressure | 1926.1412(e)
  drives-monthly!: Drums, gears and drive parts | Mountings tight; wear within limits; no oil, water or dirt on brakes or linkages | 1926.1412(e)
  rope-monthly!: Ropes along their working length | No distortion, rust, burns or broken strand; sound at ends, crossovers and sheaves | 1926.1413(b)
  broken-wires!: Most broken wires in one rope lay | Running rope. US limit is 5, and 2 in one strand; rotation-resistant rope allows fewer | = wires 0..5 | 1926.1413(a)(2)(ii)(A)(1)
  rope-thinning!: Rope diameter lost | Worst point against the nominal size; enter 0 if none. US limit is 5 % | = % 0..5 | 1926.1413(a)(2)(ii)(B)
  sheaves!: Sheaves and reeving | Reeved to the manual; sheaves turn freely, with smooth grooves and rope guards in place | 1926.1412(e)
  hook-monthly!: Hook block, close up | No cracks, twist or spread; nut locked; swivel free; latch closes the throat | 1926.1412(e)
  electrics-monthly: Wiring, switchboard and controller | Dry and clean inside; terminals tight; no burnt contacts or cracked insulation | 1926.1412(e)
  cab-monthly: Cab glass and extinguisher, if a cab is fitted | Glass gives a clear view all round; extinguisher charged and in date | 1926.1412(e); 1926.1433(d)(6)
  crane-controls-monthly!: Control adjustment | Every motion starts gently, reaches full speed and stops in neutral, with no slack | 1926.1412(e)
  devices-monthly!: Every limiter, indicator and alarm | Each tripped in turn and works; load display matches a known weight; horn sounds | 1926.1412(e)
  crane-brakes-monthly!: Brakes and clutches under load | Hold a known load with no slip; linings within limits; pedal locks and pawls engage | 1926.1412(e)
  watch-list: Points flagged at the last examination | Each has been looked at and is no worse | 1926.1412(f)(6)
  crane-papers:
    - watch-list
    - examination | 1926.1412(f)
  mobile-monthly:
    - support-monthly, lines-monthly, drives-monthly, sheaves
    - rope-monthly | Crane 77
    - broken-wires, rope-thinning
    - hook-monthly, electrics-monthly | Crane 77
    - cab-monthly
    - crane-controls-monthly, devices-monthly, crane-brakes-monthly | Crane 77
    - crane-papers
  telescopic-boom!: Telescopic boom and fly jib | No dents or cracks; jib pinned in its stowed or working position; jib stops in place | 1926.1415
  wear-pads: Boom sections and wear pads | Fully extended, the boom is straight, slides smoothly and shows no cracked welds
  holding-valves!: Outrigger holding valves | Jacks hold the crane level with the engine off, with no creep | 1926.1412(e); 1926.1415
types:
  mobile-crane:
    name: Mobile crane
    category: machine
    aliases: crane, truck crane, all-terrain crane, AT crane, hydraulic crane, city crane, slewing mobile crane, wrecker, rekkā, all-ter
    pre_use:
      - crane-ground | Crane 70-3; Crane 70-5
      - outrigger-beams!: Outrigger beams and jacks | Beams pinned, floats attached, tyres clear of the ground; jacks not creeping | 1926.1412(d)(1)(xiv); 1926.1415
      - crane-level, crane-tyres, diesel, crane-machinery
      - counterweight!: Counterweight slabs | Match the load chart in use and are locked on; tail swing is fenced off
      - telescopic-boom, reeving, crane-tackle, crane-cab, mobile-running
    monthly:
      - hours, tyres-monthly, slew-ring
      - carrier!: Carrier brakes and steering | Air builds and holds; brakes pull up straight; every steered axle follows
      - suspension-lock: Suspension locks | Axles lock for lifting and level again for travel, with no leaks
      - wear-pads, holding-valves, mobile-monthly
