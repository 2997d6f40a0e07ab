family: Scaffolds and ladders
shared:
  stiles!: Side rails (stiles) | Straight, with no splits, dents, corrosion or sharp edges | 1926.1053(b)(16); 1926.1053(a)(11)
  rungs!: Rungs or treads | All present, tight and unbent; free of oil, mud and ice | 1926.1053(b)(16); 1926.1053(b)(2)
  ladder-feet!: Ladder feet | All present with grip left, standing on firm, level, non-slip ground | 1926.1053(b)(6)
  ladder-wires!: Live electrical parts nearby | No overhead line within reach, even when carried; near other live parts, rails are dry and non-conductive | 1926.1053(b)(12)
  ladder-label: Duty label and ID tag | Readable, and the rating suits site work with tools
  ladder-material!: Rail material, close up | No cracks at rivets, bare glass fibre or rot; no paint hiding the surface | 1926.1053(b)(15); 1926.1053(a)(12)
  scaffold-tag!: Scaffold tag | Shows it as complete, inspected within 7 days (the GB interval) and since any storm or change | WAHR 12(4)
  footing!: Base plates and sole boards | Under every leg, on firm ground, with no sinking, sliding or digging nearby | 1926.451(f)(3); 1926.451(c)
  ties!: Ties and bracing | All in place and tight; none taken out by other trades | 1926.451(f)(3); 1926.451(c)
  access!: Way up | Ladder or stair is fixed and clear; gates and hatches close | 1926.451(e)(1)
  decking!: Working deck | Fully boarded and held down, with no splits, traps or wide gaps | 1926.451(f)(3); 1926.451(b); WAHR 13
  guardrails!: Top and middle rails | Fixed along every open side and end | 1926.451(f)(3); 1926.451(g)(4); OSH 567; WAHR 13
  toeboards!: Toeboards and brick guards | Fixed wherever something could fall on people below | 1926.451(h)(4)
  loading!: Load on the deck | Within the posted class, with no ice, snow or build-up of debris | 1926.451(f)(1); 1926.451(f)(8); 1926.451(f)(13)
  clearance:
    - power-lines | 1926.451(f)(6)
  working-lift: [ties, access, decking, guardrails, toeboards, loading, clearance]
  design!: Match to the design | Height, bays, ties and any sheeting are as drawn or as the maker's guide shows
  rail-height!: Top rail height, by tape | At its lowest, at least 950 mm in GB, 38 in in the US, or 85 cm on a non-frame scaffold in Japan | OSH 563; WAHR Sch. 2 para 3(a); 1926.451(g)(4)(ii)
  gaps!: Gaps between rails and between boards | Rails at most 470 mm apart in GB; boards at most 1 in apart in the US, or 3 cm in Japan | WAHR Sch. 2 para 3(c); 1926.451(b)(1); OSH 563
  reports: Inspection reports | A named inspector recorded a full check after each storm, earthquake or change, and weekly in GB | OSH 567; WAHR 12(7)
  anchors!: Tie anchors | Tight in sound masonry, with pull tests recorded
  sheeting: Netting and sheeting, if fitted | Tied at every point, untorn and not holding debris
  corrosion!: Corrosion | No deep pitting, flaking metal or holes, above all at the feet and welds
  scaffold-monthly: [design, anchors, corrosion, sheeting, rail-height, gaps, reports]
types:
  extension-ladder:
    name: Extension ladder
    category: material
    aliases: ladder, extending ladder, double ladder, triple ladder, rope-operated ladder, sliding ladder, hashigo
    pre_use:
      - stiles | OSH 527
      - rungs, ladder-feet
      - rung-locks!: Rung locks | Both hook fully over a rung and hold the upper section | 1926.1053(b)(16)
      - overlap!: Section overlap | At least the overlap marked by the maker; guide brackets hold both rails
      - lean!: Angle and tie | About 1 out for 4 up; tied or footed; for access, 3 ft (US) above the landing or beside a handhold | 1926.1053(b)(1); 1926.1053(b)(5)(i)
      - ladder-wires
    monthly:
      - ladder-label, ladder-material
      - rung-joints!: Rung joints | No rung turns or shifts when twisted by hand
      - halyard: Rope and pulley, if fitted | Rope unfrayed and tied off; pulley turns freely
      - slide!: Sliding sections | Extend fully without binding; end stops prevent them parting
  stepladder:
    name: Stepladder
    category: material
    aliases: steps, step ladder, A-frame ladder, platform ladder, swingback steps, kyatatsu
    pre_use:
      - stiles, rungs, ladder-feet
      - spreaders!: Spreaders | Both open fully and lock, with no bent bars or loose rivets | 1926.1053(a)(8)
      - top-cap!: Top cap or platform | Uncracked, firmly fixed and lying flat when open
      - wobble!: Stance when open | All four feet touch the ground, with no rocking or sway
      - ladder-wires
    monthly:
      - ladder-label, ladder-material
      - hinges!: Top hinges | No side play; every rivet and bolt is tight
      - braces!: Rear and tread braces | Straight and fixed at both ends
  straight-ladder:
    name: Straight ladder
    category: material
    aliases: ladder, single ladder, pole ladder, leaning ladder, access ladder, job-made ladder, hashigo
    pre_use:
      - stiles | OSH 527
      - rungs, ladder-feet
      - lashing!: Top lashing | Both rails are tied to something solid, at about 1 out for 4 up | 1926.1053(b)(5)(i); OSH 527
      - handhold!: Handhold at the landing | Rails reach 3 ft (US) or 60 cm (Japan) above it, or there is a fixed grab rail | 1926.1053(b)(1); OSH 556
      - approach: Top and bottom landings | Clear of materials, and barriered from doors and traffic | 1926.1053(b)(8); 1926.1053(b)(9)
      - ladder-wires
    monthly:
      - ladder-label, ladder-material
      - tie-rods!: Tie rods or rung fixings | Tight under every rung that has one; no pulled nails
      - bow!: Bow and twist | Sighted along the rails, it is straight
      - lashing-wear!: Lashings and clamps | Not chafed, rotten or rusted
  combination-ladder:
    name: Combination or telescopic ladder
    category: material
    aliases: ladder, combination ladder, telescopic ladder, folding ladder, multi-purpose ladder, articulated ladder
    pre_use:
      - stiles | OSH 527
      - rungs, ladder-feet
      - locks!: Hinge and section locks | Every one shows fully locked on both sides | 1926.1053(b)(16)
      - stabiliser!: Stabiliser bar | Fitted and tight
      - shape!: Set-up shape | One that the maker's label shows, with any restraint straps taut
      - ladder-wires
    monthly:
      - ladder-label, ladder-material
      - lock-pins!: Lock pins and springs | Snap home unaided; not worn, bent or gritty
      - collars!: Rung collars and sliding tubes | Uncracked and undented
  roof-ladder:
    name: Roof ladder
    category: material
    aliases: cat ladder, crawling board, chicken ladder, crawl board
    pre_use:
      - stiles, rungs
      - ridge-hook!: Ridge hook | Bolted tight and bearing on the far slope, not on the ridge tiles
      - bearers!: Bearers | All present and resting on sound roofing
      - reach!: Reach to the eaves | Long enough to step on from a tied ladder or scaffold
      - fall-guard!: Protection from a fall | Eaves are guarded or a harness is anchored; rooflights and fragile sheets are covered
      - ladder-wires
    monthly:
      - ladder-label, ladder-material
      - hook-shape!: Hook shape and welds | Not opened out or cracked
      - wheels: Running wheels | Turn freely and are retained
  frame-scaffold:
    name: Frame scaffold
    category: material
    aliases: scaffold, scaffolding, walk-through frame, mason frame, H-frame scaffold, A-frame scaffold, biti, wakugumi ashiba
    pre_use:
      - scaffold-tag, footing
      - frames!: End frames | Plumb, with no bent legs or cracked welds | 1926.451(f)(3)
      - stack-pins!: Stacking pins and arm locks | Each joint is fully seated and locked against lifting | 1926.451(f)(3)
      - cross-braces!: Cross braces | On both faces of each bay, with every gravity lock closed | OSH 567
      - working-lift
    monthly:
      - plank-hooks!: Deck panel hooks | Uncracked, with wind latches working
      - jacks!: Screw jack extension | Within the maker's limit, with nuts bearing fully
      - lower-rail!: Rail or board under the cross braces | Closes the gap; in Japan a rail at 15 to 40 cm, or a board at least 15 cm high | OSH 563
      - scaffold-monthly
  tube-and-coupler-scaffold:
    name: Tube and coupler scaffold
    category: material
    aliases: scaffold, scaffolding, tube and fitting, tube and clamp, tube and clip, independent scaffold, putlog scaffold, tankan ashiba
    pre_use:
      - scaffold-tag, footing
      - standards!: Standards | Plumb and undented, with joints staggered | 1926.451(f)(3)
      - ledgers!: Ledgers and transoms | Level and all present, supporting each board end | 1926.451(f)(3)
      - couplers!: Couplers | Closed and tight, with no slip marks on the tube | 1926.451(f)(3)
      - working-lift
    monthly:
      - torque!: Coupler tightness, sampled | A sample on each lift is at the maker's torque
      - coupler-types!: Coupler types | Ledgers, ties and braces are on load-bearing couplers, not putlog clips
      - tube-ends: Projecting tube ends | Capped where people pass
      - scaffold-monthly
  system-scaffold:
    name: System scaffold
    category: material
    aliases: scaffold, scaffolding, modular scaffold, ringlock, cuplock, Cuplok, Kwikstage, quick stage, Layher, kusabi ashiba, Bike ashiba
    pre_use:
      - scaffold-tag, footing
      - spigots!: Standards and spigots | Plumb and fully seated, pinned where uplift is possible | 1926.451(f)(3)
      - wedges!: Wedges or cups | Driven tight at every ledger and transom end | 1926.451(f)(3)
      - hop-ups!: Hop-up brackets | Locked on, tied together and fully boarded
      - working-lift
    monthly:
      - nodes!: Rosettes, cups or pockets | No cracked welds or distortion
      - mixing!: Mixed makes | All parts are of one system, or the mix is approved in writing
      - lift-off!: Deck lift-off locks | Fitted on every bay
      - scaffold-monthly
  mobile-scaffold-tower:
    name: Mobile scaffold tower
    category: material
    aliases: scaffold tower, alloy tower, access tower, BoSS tower, mobile scaffold, rolling scaffold, baker scaffold, rolling tower
    pre_use:
      - scaffold-tag
      - castors!: Castors | All locked, pinned into the legs and on firm, level ground | 1926.451(f)(3); 1926.452(w)(2); 1926.452(w)(9)
      - stabilisers!: Tower stabilisers | Fitted as the guide shows for this height; feet down and clamps tight
      - braces!: Brace pattern | Complete, with every claw latched; the tower is plumb and square | 1926.452(w)(1)
      - clips!: Frame interlock clips | Engaged at every joint
      - trapdoor!: Platforms and trapdoors | Seated, with wind locks on; climbed from the inside | 1926.451(f)(3); WAHR 13
      - guardrails, toeboards, loading, clearance
    monthly:
      - design
      - welds!: Frame tubes and welds | No dents, cracks or crushed rungs
      - legs: Adjustable legs | Threads clean, holding, and used only for levelling
      - triggers!: Brace claws | Triggers spring shut by themselves
      - rail-height, gaps, reports
  hanging-scaffold:
    name: Hanging scaffold
    category: material
    aliases: slung scaffold, hung scaffold, underdeck platform, tsuri ashiba
    pre_use:
      - scaffold-tag
      - top-fixings!: Beam clamps and top fixings | Tight and unmoved, on the members that the design names | 1926.451(f)(3); OSH 568
      - hangers!: Hanging chains, ropes or tubes | Evenly loaded and undamaged; hooks closed; any pawls engaged | OSH 568
      - joints!: Bearer joints and check couplers | Tight and unrusted, with no slip | OSH 568
      - sway!: Sway bracing | All in place; the deck does not swing | OSH 568
      - access
      - decking, guardrails, toeboards | OSH 568
      - loading, clearance
      - under-net!: Net or sheet below | Closed at every edge and free of debris
    monthly:
      - design, corrosion
      - chain-stretch!: Hanger chain stretch | Against the length when made; N/A if there are no chains. Japan's limit is 5 % | = % 0..5 | OSH 574
      - hanger-wear!: Hanger wear | In Japan, links have lost at most 10 % of their diameter, and ropes 7 %, with under 10 % of wires broken | OSH 574
      - rail-height, gaps, reports
  bracket-scaffold:
    name: Bracket or pump jack scaffold
    category: material
    aliases: pump jack, bracket scaffold, ladder jack, form scaffold, wall bracket platform, roof jack
    pre_use:
      - scaffold-tag
      - brackets!: Brackets | Unbent and fully hooked or bolted to a sound support | 1926.451(f)(3)
      - poles!: Poles and their braces, if used | Plumb, on sills, and braced to the structure at top and bottom
      - grips!: Pump jack grips, if used | Both grips on each jack bite and hold
      - access, decking, guardrails, toeboards, loading, clearance
    monthly:
      - design, corrosion
      - fixings!: Bracket bolts and bearing points | Tight, with no crushing or pull-through
      - pole-faces!: Pole faces and splices | Not worn smooth, split or loose
      - rail-height, gaps, reports
  scaffold-boards:
    name: Scaffold boards
    category: material
    aliases: planks, scaffold planks, boards, battens, steel deck, staging board, ashiba-ita, anchi
    pre_use:
      - splits!: Splits and knots | No long splits, large loose knots or cracks across the grain | 1926.451(f)(3)
      - cuts!: Cuts and holes | No saw cuts, notches, burns or drilled holes
      - ends!: End bands or hooks | Fixed tight, with no cracks or sharp edges
      - flat: Flatness | Lies without rocking; metal decks are not creased
      - surface: Walking face | Free of nails, oil, mortar and paint that hides defects
    monthly:
      - rot!: Rot | Timber is firm when probed, with no fungus or peeling layers
      - grade: Grade mark | Readable, and shows the support spacing
      - stack: Board stacks | On bearers, with air between the layers
      - rejects: Rejected boards | Marked and kept apart from good stock
  scaffold-fittings:
    name: Scaffold tubes and fittings
    category: material
    aliases: scaffold tube, scaffold pole, scaffold couplers, scaffold clamps, scaffold clips, couplers, base plates, tankan pipe, clamp, clips
    pre_use:
      - tubes!: Tubes | Straight and undented, with square, unsplit ends | 1926.451(f)(3)
      - bodies!: Coupler bodies and flaps | Uncracked and undistorted; hinge rivets tight
      - bolts: Coupler bolts and nuts | Threads whole; nuts run freely
      - plates!: Base plates and jacks | Flat, with straight stems and working nut stops
      - heat!: Flame cuts and welds | None on any tube or fitting
    monthly:
      - corrosion
      - oiling: Thread condition in stock | Cleaned and lightly oiled
      - sorting: Tube sizes | Steel and alloy, and different diameters, are stored apart
      - stillages: Racks and bins | Stable, drained and not overfilled
  low-work-platform:
    name: Low work platform
    category: material
    aliases: podium, podium steps, hop-up, work stand, portable work stand, tachiuma
    pre_use:
      - leg-locks!: Folding leg locks | Each clicks fully home; telescopic legs are set level | 1926.451(f)(3)
      - feet!: Feet or castors | All present and on a firm floor; castors locked
      - top!: Standing surface | Latched, uncracked and not slippery | WAHR 13
      - gate!: Cage and gate, if fitted | Rails locked; the gate latches | OSH 567
      - rungs
    monthly:
      - ladder-label
      - pivots!: Leg pivots and rivets | Tight, with no oval holes
      - stabilisers!: Stabilisers, if supplied | Present, and clamp tightly
      - frame
  trestle:
    name: Trestle scaffold
    category: material
    aliases: trestle, builder's trestle, bandstand, sawhorse scaffold, horse scaffold
    pre_use:
      - standing!: Trestle feet | Flat on a firm floor, not on blocks or bricks | 1926.451(f)(3)
      - pins!: Height pins | The maker's pins, at the same height on every trestle
      - spacing!: Trestle spacing | Within the boards' span, with no long overhang to tip
      - access, decking
      - rails!: Handrail kit | Fitted wherever a fall could injure | WAHR 13; 1926.451(f)(3); OSH 567
      - loading, clearance
    monthly:
      - holes!: Pin holes | Round and untorn
      - inner: Inner frames | Slide freely and are straight
      - corrosion, frame
  temporary-stair:
    name: Temporary stair
    category: material
    aliases: stair tower, scaffold stair, site stairs, Haki stair, stretcher stair, kasetsu kaidan
    pre_use:
      - scaffold-tag, footing, ties
      - flights!: Stair flights | Hooked and locked at both ends; treads level, even and not slippery
      - handrails!: Stair handrails | Continuous and firm on each open side | OSH 552
      - landings!: Landings | Railed and clear, with no gap to the floor served
      - lighting: Stair lighting | Every flight is lit
    monthly:
      - design, anchors, corrosion
      - stringers!: Stringers and tread welds | No cracks or bends
      - nosings: Tread nosings | Still grip, and stand out clearly
  gangway:
    name: Gangway or ramp
    category: material
    aliases: gangway, ramp, walkway, trench crossing, footbridge, sanbashi
    pre_use:
      - bearings!: End bearings | Well onto firm support and fixed against sliding
      - walkway!: Walking surface | Whole, clear and not slippery, with no trip at either end | WAHR 13
      - cleats!: Cleats, if steep | All present and firmly fixed | OSH 552
      - side-rails!: Side rails | Top and middle rails are firm along each open side | OSH 552; WAHR 13
      - edge-boards!: Edge boards | Fixed wherever something could fall on people below
    monthly:
      - slope!: Slope | N/A if stepped. Japan allows up to 30 degrees, and needs cleats above 15 | = degrees 0..30 | OSH 552
      - sag!: Main beams | No sag, cracks or rot
      - corrosion
      - rail-height!: Side rail height, by tape | At its lowest, at least 950 mm in GB, 39 in in the US, or 85 cm in Japan | OSH 552; WAHR Sch. 2 para 3(a); 1926.502(b)(1)
  loading-platform:
    name: Loading platform
    category: material
    aliases: loading bay, outrigger platform, landing deck, crane loading deck, work gantry, kōdai, niuke stage
    pre_use:
      - scaffold-tag
      - props!: Props, anchors or legs | Tight, plumb and locked, with no movement at the slab | 1926.451(f)(3)
      - load-sign!: Load sign | Readable, and what stands on the deck is within it
      - guardrails | OSH 575-8
      - gate!: Loading gate | Protects the edge both when open and when shut
      - decking, toeboards, clearance
      - rolling-lock!: Rolling deck lock, if retractable | Pinned in the in or out position
    monthly:
      - design
      - beams!: Main beams and bolts | No impact damage, sag or loose bolts
      - slab!: Supporting slab or ground | No new cracks or settlement
      - corrosion, rail-height
