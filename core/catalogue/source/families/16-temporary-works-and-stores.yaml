family: Temporary works and stored materials
shared:
  drawings!: Design drawings | On site, and the work matches them | 1926.703(a)(2)
  pour-watch!: Movement, on a pour day | Watched from outside the fall zone before, during and after the pour, nothing settles, bulges or loosens
  shoring-drawings:
    - drawings | 1926.703(b)(1)
  shoring-watch:
    - pour-watch | 1926.703(b)(3); OSH 244
  sills!: Sills and base plates | Sound, and bearing fully on a base that cannot sink or slide | 1926.703(b)(5); 1926.703(b)(6); OSH 242; OSH 244
  ground!: Ground around the dig | No cracks, slumping or bulging, above all after rain or frost | 1926.651(k)(1); CDM 22(4)
  spoil!: Spoil and plant | Kept back from the edge or retained; at least 2 ft in the US | 1926.651(j)(2)
  water!: Water in the dig | None building up; no soil washing in | 1926.651(k)(1); 1926.651(h)
  way-out!: Way out | A tied ladder or ramp is close by; within 25 ft in a US trench | 1926.651(c)(2)
  air!: Air, where it could be bad | Tested from outside before entry, with no alarm; in the US, oxygen is 19.5 % or more and gas at most 20 % LEL | 1926.651(k)(1); 1926.651(g)(1); Anoxia 3
  edge!: Edge barriers | Keep people and vehicles from falling in
  services!: Exposed services | Every pipe and cable in the dig is supported, marked and undamaged
  dig: [ground, spoil, edge, services, water, air, way-out]
  weekly: Weekly inspection of supports | Made within 7 days, Japan's interval, and after any earthquake or heavy rain | OSH 373
  dig-design!: Depth and ground against the design | Still within what the support was chosen for
  under-dig!: Dig below the support | Enter 0 if none. US limit is 2 ft, and only if designed for it | = ft 0..2
  aisles: Aisles | Clear and wide enough for people and plant | 1926.250(a)
  floor-load!: Load on the floor or ground | Within its limit and back from edges; 6 ft from a floor opening or hoistway, the US rule | 1926.250(a); 1926.250(b)(1)
  bearers!: Bearers and ground beneath | Level and uncrushed, with no sinking
types:
  formwork:
    name: Wall and column formwork
    category: material
    aliases: formwork, forms, gang form, shuttering, shutters, formply, katawaku, konpane
    pre_use:
      - drawings
      - panels!: Panels and walers | No cracked frames, rot or split faces
      - ties!: Form ties and clamps | Every one is in and tight; no rod is bent or welded
      - push-pulls!: Push-pull props | Pinned and anchored at both ends; the form is plumb
      - stop-ends!: Stop ends and kickers | Braced against the pressure and against uplift
      - platform!: Pouring platform | Fully boarded and railed, with a fixed ladder | 1926.451(f)(3); WAHR 13
      - rebar!: Projecting bars and ties | Capped or guarded | 1926.701(b)
      - pour-watch
    monthly:
      - lifting!: Panel lifting hooks and points | Rated, uncracked and locking
      - threads!: Tie rod threads and wing nuts | No stripped, stretched or cracked threads; nuts run on by hand
      - faces: Form faces | Clean, with nails drawn
      - stored: Stored panels | Laid flat or racked against the wind
  slab-formwork:
    name: Slab or table formwork
    category: material
    aliases: table form, flying form, deck formwork, soffit formwork, formwork
    pre_use:
      - shoring-drawings, sills
      - legs!: Legs and drop heads | Plumb, pinned and locked up | 1926.703(b)(6); OSH 244
      - bracing!: Bracing between the legs | Fitted and tight in both directions, as drawn | 1926.703(b)(8); OSH 242; OSH 244
      - beams!: Primary and secondary beams | Undamaged, centred in the heads and lapped as drawn | 1926.703(b)(2); 1926.703(b)(7); OSH 237; OSH 244
      - deck!: Deck sheets | Fixed down, with no gaps or unsupported ends
      - leading-edge!: Deck edges | Railed, with openings covered | WAHR 13
      - stacks!: Materials on the deck | Spread out, and within the design load
      - shoring-watch
    monthly:
      - timber!: Timber beams | No split flanges, saw cuts or rot
      - table-bolts!: Table connections and lifting points | Tight and uncracked
      - back-props!: Back-propping | Stays until the engineer permits striking
      - trolley: Shifting trolley, if used | Its brakes hold, and it lowers a table under control
  climbing-formwork:
    name: Climbing formwork
    category: material
    aliases: jump form, self-climbing form, slipform, climbing screen
    pre_use:
      - drawings
      - strength!: Concrete strength at the anchors | Confirmed as enough before loading or climbing
      - shoes!: Anchors and climbing shoes | Bolts fully home; every safety pin is in
      - wind!: Wind speed | Below the maker's limit for today's operation
      - wind-ties!: Wind ties | Every one is fitted and tight
      - decks!: Decks, flaps and screens | Closed to the wall and railed, with nothing loose | 1926.451(f)(3); WAHR 13
      - rams!: Climbing rams, if fitted | No leaks; pawls engage; on a climb, all move together
      - escape!: Ladders and hatches | Give a clear way off every level
      - pour-watch
    monthly:
      - cones!: Reusable cones and bolts | Threads unworn; no cracks or bends
      - rails!: Climbing rails | Straight, with unworn lugs
      - carriages!: Form carriages | Roll back and lock
      - frame
  shoring-props:
    name: Shoring props
    category: material
    aliases: prop, Acrow, Acrow prop, post shore, adjustable prop, back prop, strongboy, pipe support
    pre_use:
      - shoring-drawings
      - tubes!: Prop tubes | Straight, with no dents, creases or deep rust | 1926.703(b)(2); OSH 237; OSH 244
      - pins!: Prop pins | The maker's own, fully through; no nails or rebar | OSH 242
      - sills
      - plumb!: Plumb and centring | Upright and tight, with the load central on the head | 1926.703(b)(6); 1926.703(b)(7)
      - lacing!: Lacing and stacked props | Laced both ways as drawn; any tiers are in line, spliced and braced | 1926.703(b)(8); OSH 242; OSH 244
      - shoring-watch
    monthly:
      - collars!: Collars and threads | Uncracked, with no stripped threads
      - plates!: End plates | Flat, with sound welds
      - extension!: Extension against the load table | Each prop's length still allows its load
      - joined!: Joined and tall props | In Japan, at most 2 are joined, by 4 bolts or a fitting; above 3.5 m they are laced both ways every 2 m | OSH 242
      - disturbed!: Props left in place | None has been removed, knocked or left slack
  falsework:
    name: Falsework tower
    category: material
    aliases: falsework, shoring tower, shoring frames, support scaffold, bent, shihokō
    pre_use:
      - shoring-drawings, sills
      - frames!: Tower legs and frames | Plumb and undamaged, with joints pinned or clamped | 1926.703(b)(2); OSH 237; OSH 242; OSH 244
      - bracing!: Diagonal and plan bracing | Complete and tight in both directions | 1926.703(b)(8); OSH 244
      - jacks!: Head and base jacks | Tight, and extended no further than drawn | 1926.703(b)(6)
      - forkheads!: Beams in the forkheads | Centred and wedged | 1926.703(b)(7)
      - permit!: Permit to load | Signed before any load goes on
      - shoring-watch
    monthly:
      - settlement!: Greatest settlement | By level against the first survey; within the designer's figure | = mm
      - scour!: Ground at the bases | Drained, with no scour or digging nearby
      - impact!: Vehicle protection | Barriers in place; no strike marks
      - frame
  trench-box:
    name: Trench box
    category: material
    aliases: trench shield, drag box, manhole box, shoring box, tatekomi dodome
    pre_use:
      - dig
      - panels!: Box panels | Seen from above before entry, no holes, buckles or cracked welds | 1926.651(k)(1); 1926.652(d)(1); CDM 22(4)
      - spreaders!: Spreaders and pins | Straight, with every pin and clip in; nothing hangs on them | 1926.651(k)(1); 1926.652(e)(1)(i); CDM 22(4)
      - seating!: Fit in the trench | Reaches above the soil and is packed so that it cannot shift; the dig goes no deeper than designed | 1926.652(g)(1)(ii); 1926.652(g)(2)
      - ends!: Open ends | Closed off or battered back, so that no soil can run in
    monthly:
      - weekly, dig-design
      - under-dig | 1926.652(g)(2)
      - eyes!: Lifting and pulling eyes | Uncracked and unstretched
      - stacking!: Connectors between stacked boxes | Every one is in, pinned and clipped; N/A for a single box
  sheet-piling:
    name: Sheet piling and struts
    category: material
    aliases: sheet piles, trench sheets, walers, cofferdam, soldier piles, earth retaining wall, yaita, kiribari
    pre_use:
      - dig
      - sheets!: Sheets or lagging | In line and interlocked, with no bulge or soil running through | 1926.651(k)(1); 1926.652(d)(1); CDM 22(4); CDM 23(2); OSH 373
      - walings!: Walings | Straight, on their hangers, and packed to the sheets | 1926.651(k)(1); 1926.652(e)(1)(i); CDM 22(4); CDM 23(2); OSH 373
      - struts!: Struts and their joints | All present, tight and unbowed; nothing is stored on them | 1926.651(k)(1); CDM 22(4); CDM 23(2); OSH 373
      - base!: Base of the dig | Not heaving up, and no water or sand is bubbling through | 1926.651(k)(1)
    monthly:
      - weekly, dig-design
      - under-dig | 1926.652(e)(2)(i)
      - movement!: Wall movement since installation | By survey; below the designer's trigger level | = mm
      - connections!: Bolts, welds and anchors | Tight, with no cracks or heavy rust | OSH 373
      - neighbours!: Nearby roads and buildings | No new cracks or settlement
  hydraulic-shoring:
    name: Hydraulic shoring
    category: material
    aliases: speed shore, bracing frame, hydraulic waler, manhole brace, trench jack, trench strut
    pre_use:
      - dig
      - cylinders!: Shoring cylinders | Seen from above before entry, all are tight, with no leaks or bent rods | 1926.651(k)(1); 1926.652(d)(1); CDM 22(4); OSH 373
      - lock-offs!: Lock-off valves and pins | Valves shut; every pin clipped | 1926.651(k)(1); 1926.652(e)(1)(i); CDM 22(4)
      - chains!: Hanging chains or rails | Hold each frame level, at the designed spacing
      - face!: Soil face between the shores | Bears on the rails or sheets, with no voids and no soil running out | 1926.651(k)(1); CDM 22(4)
    monthly:
      - weekly, dig-design
      - under-dig | 1926.652(e)(2)(i)
      - pressure!: Lowest cylinder pressure | By the pump's gauge; within the supplier's range | = bar
      - members!: Rails, walers and their joints | No bends, cracked welds, heavy rust or worn pin holes | OSH 373
      - pump: Hand pump and release tool | Work from outside the trench; the fluid suits the season
  open-excavation:
    name: Sloped or benched excavation
    category: material
    aliases: excavation, open cut, trench, battered excavation, pit
    pre_use:
      - dig
      - batter!: Slopes and benches | Cut to the planned angle, with no undercut | 1926.651(k)(1)
      - undermining!: Nearby walls, poles and trees | None is undermined, leaning or newly cracked | 1926.651(k)(1)
      - loose!: Loose rock and lumps | None on the faces above the work | 1926.651(k)(1)
    monthly:
      - angle!: Steepest slope | No steeper than the design for this soil | = degrees
      - erosion!: Face protection | Sheeting and cut-off drains are intact, with no gullies
      - soil!: Soil type | Still as the design assumed
      - stop-blocks!: Vehicle stop blocks | Fixed at every tipping point
  road-plate:
    name: Road plate
    category: material
    aliases: trench plate, steel plate, trench cover, shiki-teppan
    pre_use:
      - bearing!: Bearing on each side | Overlaps firm ground by the designed width; the trench edge is sound
      - fixing!: Plate fixing | Pinned or recessed, and not rocking or creeping
      - ramps: Edge ramps | Smooth, with no lip or gap to catch a wheel or foot
      - grip: Skid resistance | Clean, with its coating intact
      - signs: Warning signs | In place on each approach
    monthly:
      - flat!: Plate flatness | No permanent bow or cracks
      - thickness!: Thickness for the span | Still right for the trench width and the traffic
      - holes!: Lifting holes or sockets | Unworn and untorn
      - welds: Joining straps or welds | Unbroken
  crane-mat:
    name: Crane mat or outrigger pad
    category: material
    aliases: crane mat, outrigger pad, bog mat, spreader mat, timber mat, ground protection mat, cribbing
    pre_use:
      - size!: Mat size | At least the area that the lift plan gives for this ground | Crane 70-3
      - sound!: Mat body | No splits, crushing or permanent dishing
      - bedding!: Bedding | Flat on level ground, bridging no void or drain
      - centred!: Load position | The foot or track sits in the middle
      - surface: Top face | Free of mud, ice and oil
    monthly:
      - rot!: Timbers or core | Firm when probed, with no rot or peeling layers
      - bolts: Through bolts | Tight and recessed
      - handles!: Lifting points or handles | Unfrayed and secure
      - underside!: Underside | No hidden cracks or gouges
  debris-chute:
    name: Debris chute
    category: material
    aliases: trash chute, rubble chute, rubbish chute, dust chute
    pre_use:
      - top-frame!: Top frame and ties | Fixed to sound structure, and tied back at the maker's spacing
      - chains!: Section chains | Both hooked on at every section
      - hopper!: Loading opening | Guarded against falls, with a wheel stop for barrows
      - blockage!: Inside the chute | Clear from top to bottom. Never look up it from below or lean into it
      - discharge!: Discharge area | Fenced off, over a sheeted skip
    monthly:
      - wear!: Section walls | No holes or splits, above all at bends
      - hangers!: Hanger brackets | Not stretched or pulling through
      - length!: Hanging length | Within what the top fixing is rated for
      - side-entries!: Side entry covers | Close when not in use
  waste-skip:
    name: Waste skip
    category: material
    aliases: skip, dumpster, skip bin, roll-off, waste container, bakkan
    pre_use:
      - standing: Skip position | On firm, level ground, clear of exits and away from buildings that could catch fire
      - level: Fill level | No higher than the sides
      - waste: Waste type | No gas bottles, batteries, liquids or hot ash
      - door!: Drop door | Latched and pinned
      - cover: Net or lid | Holds light waste in
    monthly:
      - lugs!: Skip lugs | Unworn and uncracked; it is never craned unless rated for that
      - floor: Skip floor | No holes or leaks
      - markings: Reflectors and lamps, on a road | Clean and working
      - signs: Waste signs | Say what goes in
  stored-steel:
    name: Stored steel and rebar
    category: material
    aliases: rebar, rebar bundles, reinforcement, mesh, structural steel, steelwork, steel beams, reo, tekkin, tekkotsu
    pre_use:
      - stable!: Steel stacks | Low and level, on timbers; nothing can slide or roll over | 1926.250(a); 1926.250(b)
      - ends!: Projecting bar ends | Capped, bent over or fenced wherever someone could fall on them | 1926.701(b)
      - ties!: Bundle ties | Intact, and not used for lifting
      - sling-gap: Sling space | Timbers leave room to pass slings without reaching under
      - floor-load, aisles
    monthly:
      - bearers
      - racks!: Rack posts | Upright, unbent and within their rating
      - rust: Rust and contamination | No flaking, pitting, oil or mud
      - tags: Mill and bar tags | Still attached and readable
  stored-pipe:
    name: Stored pipe and cable drums
    category: material
    aliases: pipe, pipe stack, culvert, manhole rings, cable drum, duct, coiled pipe
    pre_use:
      - chocks!: Chocks | Fixed on both sides of every bottom pipe and drum | 1926.250(b)
      - tiers!: Pipe tiers | Nested or battened, and no higher than the supplier allows | 1926.250(a)
      - roll-path!: Downhill side | No trench, road or workplace lies where one could roll
      - coils!: Coil straps | Tight, so that no end can spring out
      - floor-load, aisles
    monthly:
      - bearers
      - sockets: Pipe ends | Uncracked and capped
      - flanges!: Drum flanges | Upright, with no rot or loose bolts
      - sun: Plastic pipe and seals | Shaded, and not flattened
  stacked-timber:
    name: Stacked timber and sheets
    category: material
    aliases: timber, lumber, plywood, plasterboard, drywall, sheet materials, roof trusses, zaimoku
    pre_use:
      - stack!: Timber stacks | Level and self-supporting, on solid sills | 1926.250(b)
      - sheets!: Sheet materials | Laid flat or held in a rack, not leaning loose on a wall | 1926.250(a)
      - nails: Nails in used timber | Drawn before stacking | 1926.250(b)
      - wind!: Wind restraint | Light sheets are strapped or weighted
      - floor-load, aisles
    monthly:
      - height!: Timber stack height | At most 16 ft where it is handled by hand, or 20 ft by machine, the US limits | 1926.250(b)(8)(iv)
      - bearers
      - damp: Covers and airing | Dry, with no mould or rot
      - fire: Fire separation | Away from hot work, fuel and buildings
  stacked-masonry:
    name: Stacked brick and bagged goods
    category: material
    aliases: bricks, blocks, brick packs, CMU, pallets, cement bags, bagged cement, pavers, tiles
    pre_use:
      - lean!: Packs and stacks | Upright, and stepped back as they rise | 1926.250(a); 1926.250(b)
      - bands: Bands and wrapping | Intact; opened packs are taken down from the top
      - pallets!: Pallets | No broken boards or crushed blocks
      - bags: Bags | Cross-keyed, dry and unsplit | 1926.250(b)
      - floor-load, aisles
    monthly:
      - height!: Tallest brick stack | US limit is 7 ft | = ft 0..7 | 1926.250(b)(6)
      - bearers
      - rotation: Cement dates | In date, with the oldest used first
      - covers: Weather covers | Tied down and untorn
  stored-panels:
    name: Stored precast and glass panels
    category: material
    aliases: precast, precast panels, tilt-up panels, glass, glazing, cladding panels, stone slabs, A-frame rack
    pre_use:
      - rack!: Panel rack | On firm, level ground, and loaded as its maker states | 1926.250(a)
      - restraint!: Panel restraint | Each is strapped, pinned or braced on its own
      - dunnage!: Dunnage in flat stacks | In line from top to bottom
      - cracks!: Panel damage | No cracks, above all near lifting points
      - fall-zone!: Toppling zone | Fenced, with nobody working in it
      - floor-load
    monthly:
      - bearers
      - rack-rating!: Rack rating | Marked, and above the weight now on it
      - braces!: Temporary braces and anchors | Tight, and rechecked after high wind
      - inserts: Lifting inserts | Capped, and free of water and rust
  stockpile:
    name: Soil or aggregate stockpile
    category: material
    aliases: stockpile, spoil heap, sand, gravel, aggregate, topsoil
    pre_use:
      - face!: Loading face | At its natural slope, with no overhang or undercut
      - slips!: Cracks and slips | None on the top or sides
      - toe!: Toe of the heap | Clear of trenches, fences and walls not built to hold it
      - bund!: Ramp edge bunds | Continuous wherever vehicles drive up
      - power-lines
      - dust: Dust | Damped, sealed or sheeted
    monthly:
      - height: Heap height | Within the site's plan and the loader's reach | = m
      - run-off: Silt fence and drains | Intact, and not full
      - bays!: Bay walls | Not leaning or pushed out
      - signs: Material signs | Keep clean and contaminated soil apart
  chemical-store:
    name: Chemical or flammables store
    category: material
    aliases: chemical store, flammable cabinet, COSHH store, paint store, dangerous goods cabinet, hazmat store, kikenbutsu store
    pre_use:
      - containers!: Containers | Closed, labelled and not leaking; flammables are in approved ones | 1926.152(a)(1)
      - segregation!: Segregation | Products that react together are kept apart | 1926.250(b)
      - sump: Spill sump | Empty and unholed
      - vents!: Ventilation | Vents clear, with no build-up of fumes
      - ignition!: Ignition sources | No smoking, hot work, heater or rubbish in or near the store
      - extinguisher!: Extinguisher for the store | Close by outside the door, charged and right for what is kept
      - door: Store door | Closes and locks
      - signs: Hazard signs | Readable from outside, and match what is kept
    monthly:
      - inventory: Inventory and safety data sheets | Match what is inside
      - quantity: Quantity held | Within the store's rating and any permit
      - expiry: Expired products | None kept
      - shelves: Shelves | Firm and uncorroded, with liquids stored low
  storage-container:
    name: Storage container or racking
    category: material
    aliases: shipping container, conex, tool store, site box, job box, racking, shelving
    pre_use:
      - level!: Container or rack footing | Every corner or upright bears on firm, level ground
      - doors: Doors or lid | Open without force and can be held against wind or falling
      - shelves!: Racks | Fixed upright and within their rating, with heavy items low | 1926.250(a)
      - contents!: Fuel and gas | None inside unless the store is made for it
      - aisles
    monthly:
      - roof: Roof and floor | No leaks or soft patches
      - uprights!: Rack uprights and beam locks | Undented, with every lock in
      - castings!: Corner castings and stacking locks | Uncracked and engaged
      - electrical-test
  general-material:
    name: Other material or equipment
    category: material
    aliases: general material, other material, miscellaneous material
    pre_use:
      - identity: Identity and rating | Its label is readable, and it suits the job
      - damage!: Visible damage | No cracks, bends, cuts, rot or heavy rust | 1926.20(b)(2)
      - complete!: Parts and fixings | All present and tight, with no makeshift repairs
      - stable!: Stability | Set or stored so that it cannot fall, slide or roll | 1926.250(a)
      - surroundings: Surroundings | It blocks no walkway, exit or fire point
    monthly:
      - hidden!: Hidden faces and joints | Cleaned and turned over, it shows no decay | PUWER 6(2)
      - life: Service life or expiry date | Not passed
      - protection: Protection from weather | Stored as the supplier advises
      - instructions: Supplier's instructions | On site, with any checks that they call for done
