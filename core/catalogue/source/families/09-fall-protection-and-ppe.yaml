family: Fall protection and personal protective equipment
shared:
  no-fall!: Signs of a fall | No indicator has tripped, and it has not held a fall since it was last cleared | 1926.502(d)(19)
  connectors!: Hooks and karabiners | Smooth and unrusted; gates close and lock by themselves | 1926.502(d)(21); 1926.502(d)(2); 1926.502(d)(5)
  label!: Label and service life | Serial number readable; within the maker's life
  detailed: Detailed inspection record | Made by a competent person, and in date under the site's scheme
  storage: Storage between uses | Clean, dry and out of the sun, away from chemicals and sharp tools
  records: [label, detailed, storage]
  fibres!: Fibres, flexed in good light | No fading, stiffness, glazing or powder anywhere along the length
  anchor!: Anchor point | Made or approved for fall arrest; never a guardrail or the platform's own support | 1926.502(d)(15); 1926.502(d)(23); OSH 521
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
      - fit!: Fit | Snug and untwisted, with the back ring between the shoulder blades
    monthly:
      - fibres
      - hidden!: Webbing under buckles and pads | Slid aside, it shows no wear or rust stains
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
      - legs!: Lanyard legs | No cuts, knots, burns or fraying; end stitching whole | 1926.502(d)(21); OSH 521
      - connectors, anchor
      - clearance!: Clear drop below | More than the distance on the label, from this anchor, with nothing to swing into
    monthly:
      - fibres
      - length!: Overall length | As on the label, with no stretch
      - loops!: End loops and thimbles | Not worn where the hooks bear
      - records
  positioning-lanyard:
    name: Restraint or positioning lanyard
    category: material
    aliases: restraint lanyard, positioning lanyard, work positioning belt, pole strap, dōzuna
    pre_use:
      - no-fall
      - line!: Rope or strap | No cuts, glazing or soft spots; the end stop is in place | 1926.502(e)(9)
      - adjuster!: Length adjuster | Slides when released and grips when loaded | 1926.502(e)(9)
      - connectors | 1926.502(e)(9)
      - reach!: Set length | Too short to reach the edge; for work positioning, a fall is held within 2 ft, the US limit | 1926.502(e)(1)
      - anchor!: Restraint or positioning anchor | Approved for this use and firmly fixed; never a guardrail
    monthly:
      - fibres
      - cam!: Adjuster cam | Clean, with no groove or side play
      - sleeve: Wear sleeve | Not worn through
      - records
  self-retracting-lifeline:
    name: Self-retracting lifeline
    category: material
    aliases: SRL, yo-yo, retractable, fall arrest block, inertia reel, fall limiter, safety block, anzen block
    pre_use:
      - no-fall
      - housing!: Housing and top eye | Uncracked, with every screw in | 1926.502(d)(21)
      - line!: Line, pulled right out | No kinks, broken wires, cuts or burns | 1926.502(d)(21); OSH 521
      - connectors, anchor
      - retraction!: Retraction | Draws the whole line back in with no slack
      - lock!: Lock-up | A sharp tug locks it at once
      - edge!: Position | Overhead or rated for the edge it would cross, with the labelled clear drop below | 1926.502(d)(11)
    monthly:
      - termination!: Line end under the buffer | Ferrule or stitching sound; the swivel turns
      - lock-range!: Lock-up along the line | Locks at short, middle and full length
      - service: Maker's service | In date, with seals unbroken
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
      - users!: Users and clear drop | No more people than the tag allows; enough room below for the sag
    monthly:
      - swages!: Swages, clips and in-line absorber | No slip, rust or extension
      - brackets!: Intermediate brackets and travellers | Tight and unbent; travellers pass without coming off
      - label, detailed
  vertical-lifeline:
    name: Vertical lifeline and rope grab
    category: material
    aliases: lifeline, rope grab, guided fall arrester, ladder safety line, lorip
    pre_use:
      - no-fall, anchor
      - rope!: Lifeline rope | Uncut and unknotted, padded at edges, and reaching the ground or an end stop | 1926.502(d)(21); 1926.502(d)(11)
      - direction!: Grab direction and size | Arrow points up, on the rope diameter marked on it
      - grab!: Grab action | Follows upwards and locks on a sharp pull down | 1926.502(d)(21)
      - connectors
    monthly:
      - fibres
      - cam!: Grab cam and spring | Teeth clean and sharp; the spring is strong; the gate locks
      - top-eye!: Top termination | Splice or stitching whole, with its thimble
      - records
  fall-arrest-anchor:
    name: Fall arrest anchor
    category: material
    aliases: anchor, anchor point, tie-off point, roof anchor, beam anchor, anchor strap, deadweight anchor
    pre_use:
      - no-fall
      - marking!: Anchor marking | Shows that it is for fall arrest, and for how many people | 1926.502(d)(15)
      - eye!: Eye or strap | No cracks, bends, cuts or rust | 1926.502(d)(21); OSH 521
      - fixings!: Fixings, clamp or weights | All present and tight, as the maker's drawing shows
      - structure!: Structure around it | Sound, with no cracks, rot or loose sheets
    monthly:
      - torque!: Fixing torque | At the maker's figure
      - pull-test!: Pull test, if drilled in | Recorded and in date
      - position!: Position for the present work | Still overhead or behind the work, with no swing fall
      - label, detailed
  safety-net:
    name: Safety net
    category: material
    aliases: personnel net, fall arrest net, catch net, debris net, suihei net, raschel net
    pre_use:
      - weekly!: Net inspection tag | Inspected within a week, the US interval, and since anything fell in | 1926.502(c)(5)
      - mesh!: Mesh | No cut, burnt or worn cords
      - border!: Border rope and ties | Fixed to sound structure at every point, with no gaps at edges or joins
      - debris!: Debris in the net | None | 1926.502(c)(6)
      - below!: Space under the net | Clear for the full depth that it would stretch
    monthly:
      - drop!: Distance below the work | As close as possible. US limit is 30 ft | = ft 0..30 | 1926.502(c)(1)
      - test-mesh!: Ageing test | The test cord result is in date for this net
      - drop-test: Drop test or certificate | Within 6 months for a net left in place, the US interval | 1926.502(c)(4)(i)
      - repairs!: Net repairs | Tagged, and made with the maker's cord
      - label
  guardrail:
    name: Guardrail
    category: material
    aliases: edge protection, perimeter protection, handrail, roof rail, tesuri, stanchion
    pre_use:
      - posts!: Posts and their fixings | Clamps, sockets or weights are all in place and tight. Never lean on a rail to test it | WAHR 13
      - top-rail!: Top rail | Unbroken along the whole edge, with nothing to snag or cut | 1926.502(b); WAHR 13
      - mid-rail!: Middle rail or mesh | In every bay, with no gap that a person could pass through | 1926.502(b)
      - toeboard: Toeboard | Tight to the floor wherever people pass below
      - openings!: Hoist and access openings | Gated or chained when not in use | 1926.502(b)
    monthly:
      - height!: Rail height, by tape | At its lowest, at least 950 mm in GB or 39 in in the US | WAHR Sch. 2 para 3(a); 1926.502(b)(1)
      - gap!: Widest gap between rails | GB limit is 470 mm, a little under the US limit of 19 in | = mm 0..470 | WAHR Sch. 2 para 3(c); 1926.502(b)(2)
      - spacing!: Post spacing | Within the maker's figure
      - decay!: Rail condition | No rot, deep rust or cracks; any wire rail is taut and flagged
  hole-cover:
    name: Hole cover
    category: material
    aliases: floor opening cover, void cover, penetration cover, skylight cover, kaikōbu cover
    pre_use:
      - overlap!: Coverage | Closes the whole opening and bears on every side
      - fixed!: Cover fixings | It cannot slide or be kicked off | 1926.502(i)
      - marked: Warning mark | Clearly marked as covering a hole | 1926.502(i)
      - sound!: Cover panel | No cracks, sag or soft patches
      - traffic!: Loads on the cover | Nothing is stored on it; plant is kept off unless it is rated for that
    monthly:
      - strength!: Strength for present traffic | Rated for at least twice the heaviest load, the US figure | 1926.502(i)(2)
      - swelling!: Water damage | No swelling, peeling layers or rust
      - edge!: Edge of the opening | Not spalled or enlarged
      - trip: Trip edge | Bevelled or highlighted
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
      - records
  hard-hat:
    name: Hard hat
    category: material
    aliases: safety helmet, helmet, hogobō
    pre_use:
      - shell!: Helmet shell | No cracks, dents, gouges or drilled holes | 1926.95(a)
      - impact!: Past impact | It has not taken a heavy blow
      - cradle!: Cradle | Clipped in at every point, with untorn straps and nothing stored above it
      - headband: Headband | Adjusts and holds the helmet on when you bend
      - chin-strap: Chin strap, if fitted | Unfrayed, and its buckle holds
    monthly:
      - date!: Moulded date | Within the maker's life
      - brittle!: Sun ageing | Not chalky or faded; springs back when squeezed
      - solvents: Paint and stickers | None that the maker forbids or that hide damage
      - sweatband: Sweatband and liner | Clean and uncrushed
  eye-and-ear-protection:
    name: Eye, face and hearing protection
    category: material
    aliases: PPE, safety glasses, goggles, face shield, visor, ear defenders, earmuffs, welding helmet, welding mask
    pre_use:
      - grade!: Protection grade | Marked for the job's impact, splash, arc or noise level
      - lens!: Lens or visor | Clean, with no cracks or scratches that blur the view | 1926.95(a)
      - strap: Arms, strap or headband | Holds it closely in place
      - cushions: Ear cushions | Soft and unsplit, sealing all round the ear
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
      - facepiece!: Facepiece | Clean and supple, with no splits or distortion | 1926.95(a)
      - valves!: Breathing valves | Present, flat and clean
      - filters!: Filters | The right type for the hazard, in date and firmly fitted
      - straps!: Head straps | Still elastic, and hold their setting
      - airflow!: Airflow, if powered | Battery charged; passes the flow indicator test
      - seal!: Seal check | A tight-fitting mask passes the maker's seal check on a clean-shaven face
    monthly:
      - fit-test!: Wearer's fit test | In date for this make and size, if tight-fitting
      - filter-log: Filter changes | Recorded, and made on schedule
      - seats!: Valve seats and gaskets | Stripped and washed, with no nicks
      - storage
  breathing-apparatus:
    name: Breathing apparatus
    category: material
    aliases: SCBA, BA set, escape set, self-rescuer, air-line mask, air-fed mask
    pre_use:
      - supply!: Air supply | The cylinder reads full, or the air line draws clean air at the right pressure
      - mask!: Mask or hood | Visor clear; seal and straps undamaged; an escape set's seal is unbroken | 1926.95(a)
      - hoses!: Breathing hoses | No cracks or kinks; couplings locked
      - leak!: Leak test | The gauge holds steady with the valve shut. Open it fully again before use
      - whistle!: Low-pressure warning | Sounds as the air is bled down
      - demand!: Demand valve | Gives air freely and keeps pressure in the mask
    monthly:
      - pressure!: Cylinder pressure | At or above the maker's minimum for use | = bar
      - cylinder!: Cylinder and its test date | No gouges or heat marks; the test is in date
      - air-quality!: Air quality certificate | In date for the compressor used
      - backplate: Backplate and straps | Uncracked and unfrayed
      - records
  life-jacket:
    name: Life jacket
    category: material
    aliases: PFD, life vest, work vest, buoyancy aid
    pre_use:
      - cover!: Cover and buoyancy | No tears; foam is not crushed or waterlogged | 1926.106(b)
      - straps!: Waist and crotch straps | Unfrayed, with buckles that lock | 1926.106(b)
      - cylinder!: Gas cylinder, if inflatable | Unfired, unrusted and screwed in tight | 1926.106(b)
      - firing!: Firing head, if inflatable | Indicators show green; the toggle hangs free
      - whistle: Whistle, light and reflective tape | Present and working
    monthly:
      - bladder!: Bladder, if inflatable | Inflated through the oral tube, it stays firm for the maker's time; repacked afterwards
      - capsule!: Automatic capsule date | Not expired
      - buoyancy!: Buoyancy rating | Enough for the wearer with work clothes and tools
      - records
  insulating-gloves:
    name: Insulating gloves
    category: material
    aliases: rubber gloves, hot gloves, electrical gloves, LV gloves, insulating sleeves, zetsuen tebukuro
    pre_use:
      - class!: Voltage class | Marked at or above the voltage to be worked on
      - rubber!: Rubber, inside and out | No holes, cuts, cracks, swelling or sticky patches | 1926.97(c)(2)(ii); OSH 352
      - air-test!: Air test | Rolled up to trap air, each glove holds it | 1926.97(c)(2)(ii)
      - dry!: Dryness | Dry and free of oil | OSH 352
      - protectors: Leather protectors | Whole and clean, with no wire or grit inside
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
      - embedded!: Embedded objects | No swarf, wire ends or grit
      - dry!: Surface | Dry and free of oil | OSH 352
      - coverage!: Coverage of live parts | Overlaps fully, and is held with insulated pegs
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
      - anchors!: Two separate anchors | Working and safety ropes are each tied to their own sound anchor
      - ropes!: Both ropes, run through the hand | No cuts, glazing or soft spots; long enough, with stopper knots | OSH 539-9
      - edges!: Rope protectors | Fixed at every edge
      - harness!: Sit harness and seat | Webbing, stitching and buckles undamaged | OSH 539-9
      - connectors | OSH 539-9
      - helmet!: Climbing helmet | Uncracked, with its chin strap fastened | OSH 539-9
      - descender!: Descender and ascenders | Threaded correctly, and hold body weight when tried at floor level, away from the edge | OSH 539-9
      - backup!: Back-up device | Locks on a sharp pull
      - rescue!: Rescue kit | Rigged or at hand, with a second trained person
    monthly:
      - fibres
      - cams!: Cams and bobbins | Wear is short of the indicators; springs strong
      - cows-tails!: Cow's tails and foot loops | Knots re-dressed, with no wear inside them
      - records
