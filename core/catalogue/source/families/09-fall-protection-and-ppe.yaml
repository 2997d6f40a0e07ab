family: Fall protection and personal protective equipment
shared:
  no-fall!: Signs of a fall | No indicator has tripped, and it has held no fall since a competent person last cleared it | 1926.502(d)(19)
  connectors!: Hooks and karabiners | Smooth, with no cracks, bends or rust; gates close and lock by themselves | 1926.502(d)(21); 1926.502(d)(2); 1926.502(d)(5)
  label!: Label and service life | The label or serial number is readable, and shows that it is within the maker's life
  detailed!: Detailed inspection record | Made by a competent person, and in date under the site's scheme
  storage: Storage between uses | Clean, dry and out of the sun, away from chemicals and sharp tools
  records: [label, detailed, storage]
  fibres!: Fibres, flexed in good light | No fading, stiffness, glazing or powder anywhere along the length
  anchor!: Anchor point | Made or approved for fall arrest; never a guardrail, or an anchor that holds up a hanging platform | 1926.502(d)(15); 1926.502(d)(23); OSH 521
types:
  safety-harness:
    name: Safety harness
    category: material
    aliases: harness, full-body harness, fall arrest harness, height safety harness, PFAS, full harness, anzentai
    pre_use:
      - no-fall
      - webbing!: Harness webbing | No cuts, fraying, burns, paint or chemical stains on any strap | 1926.502(d)(21); OSH 521
      - stitching!: Load-bearing stitching | Every pattern is whole, with no pulled or cut threads | 1926.502(d)(21)
      - d-rings!: D-rings | No cracks, bends, rust or sharp edges | 1926.502(d)(21); 1926.502(d)(2)
      - buckles!: Buckles and adjusters | Lock fully and do not slip when pulled | 1926.502(d)(21)
      - fit!: Fit on the wearer | Snug and untwisted, with leg straps fastened and the back ring between the shoulder blades
    monthly:
      - fibres
      - hidden!: Webbing under buckles and pads | Slid aside, it shows no wear or rust stains
      - metal!: Rings and buckles, cleaned | No pitting, hairline cracks or wear where hooks bear; every spring snaps back
      - keepers: Back plate and strap keepers | Uncracked and all present
      - trauma: Suspension relief straps, if fitted | Packed and attached
      - records
  lanyard:
    name: Lanyard
    category: material
    aliases: shock-absorbing lanyard, energy-absorbing lanyard, fall arrest lanyard, twin lanyard
    pre_use:
      - no-fall
      - absorber!: Energy absorber pack | Cover closed, with no webbing pulled out | 1926.502(d)(21)
      - legs!: Lanyard legs | No cuts, knots, burns or fraying; end stitching whole; kept off sharp edges | 1926.502(d)(21); 1926.502(d)(11); OSH 521
      - connectors
      - user-weight!: Rated user weight | The label covers the wearer with clothes and tools
      - anchor
      - free-fall!: Free fall from this anchor | As short as possible, and within the label's figure. The US limit is 6 ft | 1926.502(d)(16)(iii)
      - clearance!: Clear drop below | More than the distance on the label, from this anchor, with nothing to swing into
      - spare-leg!: Spare leg, if twin | Clipped to an anchor or a breakaway keeper, never to a load-bearing part of the harness
    monthly:
      - fibres
      - length!: Overall length | Measured with a tape, it is no longer than the label states
      - loops!: End loops and thimbles | Not worn where the hooks bear
      - records
  positioning-lanyard:
    name: Restraint or positioning lanyard
    category: material
    aliases: restraint lanyard, positioning lanyard, work positioning belt, pole strap, dōzuna
    pre_use:
      - no-fall!: Signs of a fall | It has held no fall. It has no energy absorber, so it is never used to arrest one
      - line!: Rope or strap | No cuts, glazing or soft spots; the end stop is in place | 1926.502(e)(9); OSH 521
      - adjuster!: Length adjuster | Slides when released and grips when loaded | 1926.502(e)(9)
      - connectors!: Hooks and karabiners | Smooth, with no cracks, bends or rust; gates close and lock by themselves | 1926.502(e)(9)
      - reach!: Set length | Too short to reach the edge; for work positioning, a fall is held within 2 ft, the US limit | 1926.502(e)(1)
      - anchor!: Restraint or positioning anchor | Approved for this use and firmly fixed; never a guardrail | OSH 521
    monthly:
      - fibres
      - cam!: Adjuster cam | Clean, with no groove or side play
      - sleeve: Wear sleeve, if fitted | Not worn through, and slides aside to show the rope beneath
      - records
  self-retracting-lifeline:
    name: Self-retracting lifeline
    category: material
    aliases: SRL, yo-yo, retractable, fall arrest block, inertia reel, fall limiter, safety block, anzen block
    pre_use:
      - no-fall
      - housing!: Housing and top eye | Uncracked, with every screw in | 1926.502(d)(21)
      - line!: Line, pulled right out | Run through a gloved hand, it has no kinks, broken wires, cuts or burns | 1926.502(d)(21); OSH 521
      - connectors
      - retraction!: Retraction | Guided by hand and never let go, the whole line draws back in with no slack | 1926.502(d)(21)
      - lock!: Lock-up | A sharp tug locks it at once, and it frees when eased | 1926.502(d)(21)
      - anchor
      - edge!: Block position | Above the work with no swing fall, or rated for the edge that the line would cross | 1926.502(d)(11)
      - clearance!: Clear drop below | More than the distance on the label, from the level of the work
    monthly:
      - termination!: Line end under the buffer | Ferrule or stitching sound; the swivel turns
      - lock-range!: Lock-up along the line | Locks at short, middle and full length
      - service!: Maker's service | In date, with seals unbroken
      - records
  horizontal-lifeline:
    name: Horizontal lifeline
    category: material
    aliases: lifeline, running line, static line, mansafe, safety line, oyazuna
    pre_use:
      - no-fall
      - ends!: End anchors and posts | Tight and upright, on the structure that the design names | 1926.502(d)(21); 1926.502(d)(15); OSH 521
      - line!: Line along each span | No cuts, kinks or broken wires; shielded from sharp edges | 1926.502(d)(21); 1926.502(d)(11)
      - tension!: Line tension | The indicator or sag is as the maker states; the tensioner is locked
      - connectors
      - users!: Number of users | No more people on the line, or in one span, than its tag allows
      - clearance!: Clear drop below | More than the design's figure, which adds the line's sag to the lanyard's clear drop
    monthly:
      - wear!: Line at brackets and ends | Seen close up while clipped on, it has no flats, rust, glazing or broken strands
      - swages!: Swages, clips and in-line absorber | No slip, rust or extension
      - brackets!: Intermediate brackets and travellers | Tight and unbent; travellers pass without coming off
      - torque!: End anchor fixings | At the maker's torque, with no cracks in the structure around them
      - label, detailed
  vertical-lifeline:
    name: Vertical lifeline and rope grab
    category: material
    aliases: lifeline, rope grab, guided fall arrester, ladder safety line, lorip
    pre_use:
      - no-fall, anchor
      - rope!: Lifeline rope or cable | No cuts, kinks or knots along it; padded at edges; reaches the ground or an end stop | 1926.502(d)(21); 1926.502(d)(11)
      - direction!: Grab direction and size | Arrow points up, on the rope diameter marked on it
      - grab!: Grab action | Follows upwards and locks on a sharp pull down | 1926.502(d)(21)
      - connectors
      - users!: Number of users | One person to a rope; on a fixed ladder system, no more than its tag allows
    monthly:
      - fibres!: Line along its whole length | Rope has no fading, stiffness, glazing or powder; steel cable has no rust or broken wires
      - cam!: Grab cam and spring | Teeth clean and sharp; the spring is strong; the gate locks
      - top-eye!: Top termination | Splice, swage or stitching whole, with its thimble
      - records
  fall-arrest-anchor:
    name: Fall arrest anchor
    category: material
    aliases: anchor, anchor point, tie-off point, roof anchor, beam anchor, anchor strap, deadweight anchor
    pre_use:
      - no-fall
      - marking!: Anchor marking | Shows that it is for fall arrest, and for how many people
      - eye!: Eye or strap | No cracks, bends, cuts or rust | 1926.502(d)(21); OSH 521
      - fixings!: Fixings, clamp or weights | All present and tight, as the maker's drawing shows
      - structure!: Structure around it | Sound, with no cracks, rot or loose sheets
      - sole-use!: Other loads on the anchor | None. It holds up no platform and is not used for lifting | 1926.502(d)(15)
    monthly:
      - strength!: Rated strength | Papers show 5,000 lb a person, or an engineered design with a safety factor of 2, as the US requires | 1926.502(d)(15)
      - torque!: Fixing torque | Tried with a torque wrench, each bolt or clamp is at the maker's figure
      - pull-test!: Pull test, if drilled in | Recorded and in date
      - position!: Position for the present work | Still overhead or behind the work, with no swing fall
      - label, detailed
  safety-net:
    name: Safety net
    category: material
    aliases: personnel net, fall arrest net, catch net, debris net, suihei net, raschel net
    pre_use:
      - weekly!: Net inspection tag | Inspected within a week, the US interval, and since anything fell in | 1926.502(c)(5)
      - purpose!: Kind of net | Where a person could fall, its label rates it for people. Debris netting will not hold them
      - mesh!: Mesh | Seen from a safe place, it has no cut, burnt or worn cords
      - border!: Border rope and ties | Fixed to sound structure at every point, with no gaps at edges or joins
      - extent!: Area netted | Runs under all of today's work, and out past every open edge
      - debris!: Debris in the net | None is left from the last shift, and nothing lies there that a person could land on | 1926.502(c)(6)
      - below!: Space under the net | Clear for the full depth that it would stretch
    monthly:
      - drop!: Distance below the work | As close as possible. US limit is 30 ft | = ft 0..30 | 1926.502(c)(1)
      - mesh-size!: Longest side of a mesh opening | Measured where it is most stretched. US limit is 6 in | = in 0..6 | 1926.502(c)(7)
      - test-mesh!: Ageing test | The test cord result is in date for this net
      - drop-test!: Drop test or certificate | Within 6 months for a net left in place, the US interval | 1926.502(c)(4)(i)
      - repairs!: Net repairs | Tagged, and made with the maker's cord
      - label
  guardrail:
    name: Guardrail
    category: material
    aliases: edge protection, perimeter protection, handrail, roof rail, tesuri, stanchion
    pre_use:
      - posts!: Posts and their fixings | Clamps, sockets or weights are all in place and tight. Never lean on a rail to test it | WAHR 13
      - top-rail!: Top rail | Unbroken along the whole edge, with nothing to snag or cut | 1926.502(b); WAHR 13
      - mid-rail!: Middle rail or mesh | In every bay, with no gap that a person could pass through | 1926.502(b); WAHR 13
      - toeboard!: Toeboard | Fixed tight to the floor wherever people pass below, with nothing stacked above it | 1926.502(j)(3); WAHR 13
      - openings!: Hoist and access openings | Gated or chained when not in use | 1926.502(b)
    monthly:
      - height!: Top rail height, by tape | At its lowest, at least 950 mm in GB or 39 in in the US | WAHR Sch. 2 para 3(a); 1926.502(b)(1)
      - gap!: Widest gap between rails | GB limit is 470 mm, a little under the US limit of 19 in | = mm 0..470 | WAHR Sch. 2 para 3(c); 1926.502(b)(2)
      - spacing!: Post spacing | Within the maker's figure
      - fixings!: Clamps, anchors and counterweights | Bolts at the maker's torque; no cracks in the slab or beam; every weight locked on
      - strength!: Rated strength | The maker's data or the design shows 200 lb on the top rail and 150 lb on the middle one, the US figures | 1926.502(b)(3); 1926.502(b)(5)
      - decay!: Rail condition | No rot, deep rust or cracks; any wire rail is taut and flagged
  hole-cover:
    name: Hole cover
    category: material
    aliases: floor opening cover, void cover, penetration cover, skylight cover, kaikōbu cover
    pre_use:
      - overlap!: Fit over the opening | Closes the whole opening and bears on every side
      - fixed!: Cover fixings | It cannot slide or be kicked off | 1926.502(i)
      - marked!: Warning mark | Clearly marked as covering a hole | 1926.502(i)
      - sound!: Cover panel | Seen without standing on it, it has no cracks, sag or soft patches | WAHR 13
      - traffic!: Loads on the cover | Nothing is stored on it; plant is kept off unless it is rated for that
    monthly:
      - strength!: Strength for present traffic | Rated for at least twice the heaviest load, the US figure | 1926.502(i)(2)
      - swelling!: Water damage | None that softens or thins it, such as peeling layers or deep rust
      - edge!: Edge of the opening | Not spalled or enlarged. Lift the cover only inside a guardrail or while clipped on
      - trip: Trip edge | Bevelled, or marked in a bright colour
  soft-landing-system:
    name: Soft landing system
    category: material
    aliases: fall arrest bags, air bags, bean bags, crash bags, air mat
    pre_use:
      - cover!: Area covered | Extends under all of the work, with no gaps at walls
      - clips!: Clips between bags | All fastened
      - firmness!: Fill or inflation | Every bag is full and springy; any fan runs with its alarm on
      - objects!: Objects on or under the bags | None, and nothing projects above them
      - height!: Fall height | Within the maker's figure for this number of layers
    monthly:
      - skins!: Bag skins and seams | No tears or escaping fill
      - depth!: Bag depth | Not crushed below the maker's figure
      - fan!: Fan and alarm, if air-filled | With nobody working above, the alarm sounds when the fan's power is cut
      - records
  hard-hat:
    name: Hard hat
    category: material
    aliases: safety helmet, helmet, hogobō
    pre_use:
      - shell!: Helmet shell | No cracks, dents, gouges or drilled holes | 1926.95(a)
      - impact!: Past impact | It has not taken a heavy blow
      - liner!: Foam liner, if fitted | In place, with no cracks or crushed patches
      - cradle!: Cradle | Clipped in at every point, with untorn straps and nothing stored above it
      - headband!: Headband | Adjusts and holds the helmet on when you bend
      - chin-strap!: Chin strap, if fitted | Unfrayed, and its buckle holds
    monthly:
      - class!: Class marking | Suits the wearer's present work, such as near live parts or at height
      - date!: Moulded date | Within the maker's life
      - brittle!: Sun ageing | Not chalky or faded; springs back when squeezed
      - solvents: Paint and stickers | None that the maker forbids or that hide damage
      - sweatband: Sweatband | Clean, unsplit and attached
  eye-and-ear-protection:
    name: Eye, face and hearing protection
    category: material
    aliases: PPE, safety glasses, goggles, face shield, visor, ear defenders, earmuffs, welding helmet, welding mask
    pre_use:
      - grade!: Protection grade | Marked for the job's impact, splash, arc or noise level
      - lens!: Lens or visor, if fitted | No cracks, pitting or scratches that blur the view once it is clean | 1926.95(a)
      - body!: Frame, shell or ear cups | Uncracked, with any side shields on; a welding shell lets no light through | 1926.95(a)
      - strap: Arms, strap or headband | Holds it closely in place
      - cushions: Ear cushions, if fitted | Soft and unsplit, sealing all round the ear
      - darkening!: Welding filter, if fitted | The right shade; an automatic one darkens on test
    monthly:
      - hygiene: Foam inserts and seals | Clean, and replaced at the maker's interval
      - mounts: Helmet mounts and pivots | Uncracked, and hold their position
      - spares: Spare lenses and plugs | In stock
      - storage
  respirator:
    name: Respirator
    category: material
    aliases: half mask, full face mask, dust mask, RPE, PAPR, P2 mask, P3 mask, bōjin mask
    pre_use:
      - oxygen!: Air where it will be worn | Known to hold enough oxygen. A filter gives none, so an untested tank or shaft needs supplied air
      - facepiece!: Facepiece | Clean and supple, with no splits or distortion | 1926.95(a)
      - valves!: Breathing valves, if fitted | Present, flat and clean | 1926.95(a)
      - filters!: Filters | The right type for the hazard, in date and firmly fitted
      - straps!: Head straps | Still elastic, and hold their setting
      - airflow!: Airflow, if powered | Battery charged; passes the flow indicator test
      - seal!: Seal check | A tight-fitting mask passes the maker's seal check on a clean-shaven face
    monthly:
      - fit-test!: Wearer's fit test | In date for this make and size, if tight-fitting
      - filter-log: Filter changes | Recorded, and made on schedule
      - seats!: Valve seats and gaskets | Stripped and washed, with no nicks
      - blower: Blower and battery, if powered | A full charge lasts the shift; the hose is unsplit; the low-flow alarm sounds
      - storage
  breathing-apparatus:
    name: Breathing apparatus
    category: material
    aliases: SCBA, BA set, escape set, self-rescuer, air-line mask, air-fed mask
    pre_use:
      - supply!: Air supply | The cylinder reads full, or the air line draws clean air at the right pressure
      - sealed!: Seal on an escape set | Unbroken, with its indicator normal. Never open or start one to test it; the items below are N/A for it
      - mask!: Mask or hood | Visor clear; face seal and straps undamaged | 1926.95(a)
      - hoses!: Breathing hoses | No cracks or kinks; couplings locked
      - demand!: Demand or flow valve | Gives air freely and keeps pressure in the mask
      - face-seal!: Seal on the face | With breath held, no air is heard escaping round a tight-fitting mask
      - leak!: Leak test, if it has a cylinder | Before entry, with the valve opened and then shut, the gauge holds steady
      - whistle!: Low-pressure warning | Sounds as the air is bled down
      - air-on!: Air on after the tests | The cylinder or supply valve is fully open again, and the gauge reads full
    monthly:
      - pressure!: Cylinder pressure | At or above the maker's minimum for use | = bar
      - cylinder!: Cylinder and its test date | No gouges or heat marks; the test is in date
      - air-quality!: Air quality certificate | In date for the compressor used
      - backplate!: Backplate and straps | Uncracked and unfrayed
      - fit-test!: Wearer's fit test | In date for this make and size, if tight-fitting
      - records
  life-jacket:
    name: Life jacket
    category: material
    aliases: PFD, life vest, work vest, buoyancy aid
    pre_use:
      - cover!: Cover and buoyancy | No tears; foam is not crushed or waterlogged | 1926.106(b)
      - straps!: Waist and crotch straps | Unfrayed, with buckles that lock | 1926.106(b)
      - cylinder!: Gas cylinder, if inflatable | Unfired, unrusted and screwed in tight | 1926.106(b)
      - firing!: Firing head, if inflatable | Indicators show green; the toggle hangs free | 1926.106(b)
      - whistle: Whistle, light and reflective tape | Present and working
      - fit!: Fit on the wearer | Worn over all other clothing, and too snug to ride up over the head
    monthly:
      - bladder!: Bladder, if inflatable | Inflated through the oral tube, it stays firm for the maker's time; repacked afterwards
      - weight!: Gas cylinder weight, if inflatable | Unscrewed and weighed, it is at least the figure stamped on it; refitted tight
      - capsule!: Automatic capsule date | Not expired
      - buoyancy!: Buoyancy rating | Enough for the wearer with work clothes and tools
      - records
  insulating-gloves:
    name: Insulating gloves
    category: material
    aliases: rubber gloves, hot gloves, electrical gloves, LV gloves, insulating sleeves, zetsuen tebukuro
    pre_use:
      - class!: Voltage class | Marked at or above the voltage to be worked on
      - stamp!: Test stamp | Readable, and in date today
      - rubber!: Rubber, inside and out | No holes, cuts, cracks, swelling or sticky patches | 1926.97(c)(2)(ii); OSH 352
      - air-test!: Air test | Rolled up to trap air, each glove holds it | 1926.97(c)(2)(ii)
      - dry!: Glove surfaces | Dry and free of oil, inside and out | OSH 352
      - protectors!: Leather protectors, if worn | Whole and dry, with no wire or grit inside; shorter than the rubber cuff
    monthly:
      - test-date!: Electrical test date | Within 6 months, the interval in the US and Japan | 1926.97; OSH 351
      - ozone!: Fine cracking when stretched | None between the fingers or at the cuff
      - bag: Glove bag | Gloves lie unfolded and right side out
      - storage
  insulating-mat:
    name: Insulating mat or blanket
    category: material
    aliases: insulating blanket, rubber mat, electrical matting, line hose, line cover, zetsuen sheet
    pre_use:
      - class!: Class marking | Readable, and at or above the voltage present
      - faces!: Both faces, rolled to open any cuts | No holes, tears or cracks | 1926.97(c)(2)(ii); OSH 352
      - embedded!: Embedded objects | No swarf, wire ends or grit in either face | 1926.97(c)(2)(ii)
      - dry!: Damp and oil | Both faces are dry and clean | OSH 352
      - coverage!: Position in use | A mat lies flat under the whole standing area; covers overlap on live parts, held by insulated pegs
    monthly:
      - test-stamp!: Electrical test stamp | In date for this kind of item
      - texture!: Rubber texture | Not hard, soft, sticky or swollen
      - creases: Creases | None; it is stored flat or rolled
      - storage
  rope-access-kit:
    name: Rope access kit
    category: material
    aliases: rope descent system, abseil kit, bosun chair, boatswain chair, twin rope system, buranko
    pre_use:
      - no-fall
      - anchors!: Two separate anchors | Working and safety ropes are each tied to their own sound anchor
      - ropes!: Both ropes, run through the hand | No cuts, glazing or soft spots; long enough, with stopper knots | OSH 539-9
      - edges!: Rope protectors | Fixed at every edge
      - harness!: Sit harness and seat | Webbing, stitching and buckles undamaged | OSH 539-9
      - connectors | OSH 539-9
      - helmet!: Climbing helmet | Uncracked, with its chin strap fastened | OSH 539-9
      - descender!: Descender and ascenders | Threaded correctly, and hold body weight when tried at floor level, away from the edge | OSH 539-9
      - backup!: Back-up device | On the safety rope, the right way up, and locks on a sharp pull | OSH 539-9; 1926.502(d)(21)
      - tethers!: Tool tethers | Every tool is tied on
      - drop-zone!: Ground below the ropes | Fenced off, so that nobody can walk under the work
      - rescue!: Rescue kit | Rigged or at hand, with a second trained person
    monthly:
      - fibres
      - cams!: Cams and bobbins | Wear is short of the indicators; springs strong
      - slings!: Anchor slings and strops | No cuts or pulled stitches; wire strops have no kinks or broken wires
      - cows-tails!: Cow's tails and foot loops | Knots re-dressed, with no wear inside them
      - records
