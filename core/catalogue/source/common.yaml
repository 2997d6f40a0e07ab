# Items and groups that more than one family uses. docs/catalogue-editing.md explains the format.

# Engines, batteries and air
engine-fluids: Engine oil and coolant levels | Both between the marks, checked cold on level ground. Never open a hot radiator
fuel-leaks!: Fuel tank and lines | Cap on; no drips, wet joints or smell of fuel
diesel: [engine-fluids, fuel-leaks]
small-engine!: Engine, if fitted | No fuel leak; cap tight; exhaust guard on; sited in open air. Top up low oil before starting
engine-stop!: Stop switch | Stops the engine or motor at once
power-unit!: Engine or battery | No fuel or battery leak, and no bare cable. Top up oil and coolant cold, or charge the battery, before starting
traction-battery: Battery and charging lead | Charged and held down; no leaks or bare wires; charger unplugged and stowed
air-hose!: Air hose and couplings | No cuts or bulges; couplings pinned or clipped, with whip checks fitted | 1926.302(b)
dash: Gauges and warning lamps | Lamps light at key-on and go out once running; gauges read normal
hours: Hour meter | Enter the reading; no service is overdue at these hours | = h
odometer: Odometer | Enter the reading in km; no service is overdue at this distance | = km
engine-bay: Engine bay | Belts tight and uncracked; radiator and air filter clear; no oily rubbish near the exhaust
starter-battery: Starter battery and wiring | Battery clamped, terminals covered, no chafed looms; isolator cuts the power
diesel-monthly: [hours, engine-bay, starter-battery]
small-engine-service: Engine upkeep, if fitted | Air filter clean; starter cord unfrayed; fuel hose uncracked; mounts and silencer tight
battery-bank: Drive batteries, if fitted | No swelling or corrosion; wet cells topped up; charger cuts off when full

# Hydraulics, structure and running gear
hydraulics!: Hydraulic system | No drips, bulging hoses or wire showing. Top up low oil before starting. Never feel for leaks by hand
attachment-hoses!: Hydraulic hoses and couplers | Fully connected and clear of pinch points; no drips, bulges or wire showing
hydraulics-monthly: Hydraulics under full pressure | No weeping hoses, valves or seals; rods unscored; oil clear. Never feel for leaks by hand
frame!: Frame and welds | Cleaned and seen in good light, with no cracks, bends, deep rust or missing bolts
tracks: Tracks and undercarriage | Even tension; no loose shoes, deep cuts or leaking rollers; not packed with spoil
tracks-monthly: Sprockets, idlers and final drives | Wear and track sag within the maker's limits; bolts tight; drives not leaking
wheels!: Tyres and wheels | No tyre is soft, deeply cut or bulging; every nut is present and tight
running-gear: Tracks or wheels | Tracks tensioned or tyres inflated; no deep cuts, loose shoes or missing nuts
wheels-monthly!: Wheel nuts and rims | Nuts at the maker's torque; no cracked rims, rust streaks or leaking hubs
tyre-pressure: Lowest tyre pressure | Measured cold; matches the maker's figure for that axle | = kPa
tread!: Shallowest tyre tread | Measured on the most worn tyre; above the road limit where you work | = mm
towing!: Tow hitch, if towed | Coupling locks; breakaway cable and tyres sound; chocked or braked when parked. Repair any lamp before road use
slew-ring!: Slew ring | Bolts all present and tight; no cracks, knocking or rocking past the maker's limit
articulation!: Centre pivot | Seen with the engine off, pins and steering rams are secure; the lock bar is stowed for work
outriggers!: Outriggers or stabilisers | Set as the chart requires, on pads and firm ground; pinned or locked; not sinking

# Driving position
steps: Steps and handholds | Firm, unbent and free of mud, oil and ice
view: Windows, mirrors and cameras | Those fitted are clean, unbroken and set to show all round; wipers work
rops!: Rollover frame or cab | Upright and locked; no cracks, bends, drilled holes or missing bolts
seat-belt!: Seat belt | Webbing uncut; buckle latches and holds a sharp tug; seat locks in place
lights: Lights and beacon | Every lamp and indicator fitted is clean and works
horn!: Horn and reversing alarm | Heard above site noise; with no alarm and a blocked rear view, a signaller guides reversing
brakes!: Brakes and drive | At walking pace in a clear area, the drive takes up smoothly and brakes stop it straight; parking brake holds
steering!: Steering | Turns fully both ways, with no heavy slack, sticking or knocking
track-drive!: Travel drive and brakes | Drives and steers both ways; stops and holds when the levers are released
brakes-monthly!: Brake holding test | Every brake fitted passes the maker's test; no leaks or worn-out linings
clutch!: Clutch or travel drive | Takes up both ways without snatching or losing drive; does not creep in neutral
steering-monthly!: Steering linkage | Joints, rams and pins tight and secured; free play within the maker's limit
controls-monthly!: Control response | Each control gives the marked motion and returns to neutral without sticking
cab-extinguisher: Fire extinguisher on board | In its bracket, charged, pinned and in date

# Guards and controls
guards!: Guards over moving parts | All fixed in place; no belt, chain, gear or shaft can be touched
emergency-stop!: Emergency stop | Each button stops all motion, and nothing restarts until it is reset
remote!: Remote control, if fitted | Case unbroken; motions match the labels and stop on release; its stop button halts everything
isolator!: Isolator | Cuts all power and can be padlocked off
labels: Plates and warning labels | Rating plate, control markings and warnings are all present and readable
power-lines!: Overhead lines | None within reach, or confirmed dead, or kept at the planned distance by barriers

# Electrical
cord!: Power cord and plug, if fitted | No cuts, tape or scorching; pins straight; sheath gripped at both ends | 1926.404(b)(1)(iii)(C); 1926.416(e); OSH 352
cord-or-battery!: Cord or battery pack | Cord uncut with a sound plug, or pack uncracked, not swollen and latched in | 1926.404(b)(1)(iii)(C); 1926.416(e); OSH 352
earth-leakage!: Earth-leakage breaker (RCD or GFCI) | If mains powered, the supply trips at once on the test button, then resets | OSH 352
electrical-test: Electrical test tag, if mains powered | Earth and insulation tests are recorded and in date under the site's scheme
wiring!: Wiring and control box | No bare or scorched wire; the box keeps out water and fingers; the earth wire is tight

# Lifting
examination!: Statutory examination | The report or certificate that local law requires is in date, with its defects put right | LOLER 9(3)
rating!: Load rating mark | Working load limit is readable and covers the planned load
hook!: Hook and latch | No cracks, spreading, twist, heavy wear, heat or chemical marks; latch springs shut
wire-rope!: Wire rope | No kinks, crushing, birdcaging, thinning, bare core, groups of broken wires, deep rust or burns; ends secure
rope-diameter!: Rope diameter at its most worn point | Measured across the crowns; above the discard size for this rope | = mm
hook-throat!: Hook throat opening | Measured between the marks; within the maker's limit over the size when new | = mm

# Self-propelled construction machines, which Japan's OSH Ordinance treats alike
plant-cab:
  - view | 1926.600(a)(5)
  - seat-belt
plant-signals:
  - lights | OSH 152
  - horn
plant-on-tracks:
  - track-drive | OSH 170
plant-on-wheels:
  - steering
  - brakes | OSH 170
annual-inspection: Yearly inspection | The yearly inspection or service is recorded and in date | OSH 167
plant-monthly:
  - dash
  - hydraulics-monthly, controls-monthly, clutch, brakes-monthly | OSH 168
  - annual-inspection

# Road trucks
truck-cold:
  - wheels | 1926.601(b)(14); OSH 151-75
  - diesel
  - view | 1926.601(b)(14); 1926.601(b)(5)
  - seat-belt | 1926.601(b)(14)
truck-running:
  - lights | 1926.601(b)(14); 1926.601(b)(2); OSH 151-75
  - horn | 1926.601(b)(14); 1926.601(b)(4); OSH 151-75
  - steering | 1926.601(b)(14); OSH 151-75
  - truck-brakes!: Service, parking and emergency brakes | Pedal firm, or air builds with no leaks; each brake holds; trailer brakes work if coupled | 1926.601(b)(14); OSH 151-75
truck-kit:
  - cab-kit!: Cab controls and safety devices | Pedals and switches work, with no red warning lamp; demister and extinguisher are ready if today needs them | 1926.601(b)(14)
suspension!: Springs and axle mountings | No broken leaves, leaking air bags or loose U-bolts
truck-monthly: [odometer, engine-bay, tread, wheels-monthly, suspension, steering-monthly, brakes-monthly]
