family: Rigging and lifting accessories
shared:
  tag!: Rating tag or stamp | Present and readable; covers the load as it will be rigged | 1926.251(a)(2); LOLER 7
  fittings!: Hooks, rings and end fittings | No cracks, bends or spread; latches close | 1926.251(a)(1); Crane 220; Crane 217
  knots!: Knots and twists | None; not shortened with knots, bolts or other makeshifts | 1926.251(c)(6); 1926.251(c)(7)
  burns!: Heat and chemical damage | No melted, charred, stiff, powdery or discoloured patches
  sling-ends:
    - fittings | 1926.251(a)(6); 1910.184(d)
    - knots
  register: Identity mark and register | The number matches the register; any colour code is the current one
  storage: Storage | Kept off the ground, dry and away from sun, sparks and chemicals
  sleeves: Edge protection | Sleeves or pads are at hand for every sharp corner
  records: [register, examination]
  hook-spread!: Hook throat opening over new | Enter 0 if none. US limit for sling hooks is 15 %; many makers allow less, so reject at theirs | = % 0..15
  proof!: Proof test record | Purpose-made gear has been proof-tested, and again after any repair | 1926.251(a)(4)
  lugs!: Lifting lugs | No cracked welds, bends or stretched holes | 1926.251(a)(1)
types:
  wire-rope-sling:
    name: Wire rope sling
    category: material
    aliases: sling, wire sling, choker, cable sling, bond, wire strop, FSWR sling, tamakake wire
    pre_use:
      - tag
      - wires!: Broken wires | No broken strand or group of broken wires along the length. Look; never slide a hand along it | 1926.251(a)(6); Crane 220
      - shape!: Rope shape | No kinks, crushing, birdcaging, thin spots or core showing | 1926.251(a)(6); 1910.184(f)(5); Crane 220; Crane 215
      - rust!: Rust and heat marks | No pitting, stiffness, blueing or arc strikes | 1910.184(f)(5); Crane 215
      - eyes!: Eyes, ferrules and splices | An eye or fitting at each end, not made with clips; no cracks, slip or bare wire ends | 1926.251(c)(2); 1926.251(c)(4); Crane 219
      - sling-ends
    monthly:
      - wire-count!: Broken wire count | Within the US limits of 9 in one lay, 4 in one strand of a lay, and 10 % in 8 diameters | 1910.184(f)(5)(i); 1926.251(c)(4)(iv)
      - broken-share!: Share of wires broken in one lay | Worst lay, without filler wires, in whole per cent rounded down. Japan rejects at 10 | = % 0..9 | Crane 215
      - thinning!: Sling diameter lost | Worst point against the nominal size; enter 0 if none. Japan's limit is 7 % | = % 0..7 | Crane 215
      - outer-wires!: Outer wire wear | Flats are less than a third of the wire's thickness, the US limit | 1910.184(f)(5)(ii)
      - hook-spread | 1910.184(f)(5)(vi)
      - thimbles!: Thimbles | Tight in the eye and not collapsed
      - storage, records
  chain-sling:
    name: Chain sling
    category: material
    aliases: sling, lifting chains, chains, alloy chain sling, chain bridle, brothers
    pre_use:
      - chain-tag!: Chain tag | Shows size, grade, rating and maker, and covers the load at this angle | 1926.251(b)(1)
      - master-link!: Master and coupling links | No cracks or distortion; pins retained; no bolts or home-made links | 1926.251(b)(3); 1910.184(e)(9)
      - links!: Chain links | Each hinges freely, with no cracks, bends, gouges, heat marks or wear where links bear | 1926.251(a)(6); Crane 220; Crane 216
      - legs!: Leg lengths | Matching legs hang level, with no sign of stretch
      - shorteners!: Shortening clutches, if fitted | Unspread, with the chain seated the right way
      - sling-ends
    monthly:
      - stretch!: Chain stretch | Against the length when made; enter 0 if none. Japan's limit is 5 % | = % 0..5 | Crane 216
      - link-wear!: Link diameter lost | At the most worn bearing point. Japan's limit is 10 % | = % 0..10 | Crane 216
      - hook-spread | 1910.184(e)(9)(ii)
      - yearly!: Recorded link-by-link inspection | Within the last 12 months, the US interval | 1926.251(b)(6)
      - records
  webbing-sling:
    name: Webbing sling
    category: material
    aliases: sling, web sling, soft sling, flat sling, lifting strap, nylon strap, strop, belt sling, nylon sling
    pre_use:
      - tag
      - webbing!: Webbing faces and edges | No cuts, holes, snags or tears; no warning yarn showing | 1926.251(a)(6); 1926.251(e)(8); Crane 220; Crane 218
      - stitching!: Stitching | No broken, pulled or worn threads at the laps | 1926.251(e)(8)
      - eyes!: Sewn eyes | Linings whole; not worn through or splitting
      - burns | 1926.251(e)(8)
      - sling-ends
      - sleeves
    monthly:
      - sun!: Sun damage | Not bleached or brittle; fibres do not flake when rubbed
      - grit!: Abrasion and grit | Weave still distinct; no ground-in grit or set cement
      - storage, records
  round-sling:
    name: Round sling
    category: material
    aliases: sling, endless sling, polyester round sling, soft sling
    pre_use:
      - tag
      - cover!: Outer sleeve | No cut or hole that shows the core yarns | 1926.251(a)(1); Crane 220; Crane 218
      - core!: Core, felt by hand | Even all the way round, with no lumps, thin spots or hard patches
      - seam!: Sleeve seam | Closed along its whole length
      - burns
      - untied!: Knots and joins | Not knotted, twisted, or tied to another sling
      - sleeves
    monthly:
      - length!: Length against the label | Matches within the maker's tolerance; any overload tell-tale is showing as new
      - bearing!: Bearing points | Not glazed or bunched from undersized hooks
      - storage, records
  fibre-rope:
    name: Fibre rope sling or tag line
    category: material
    aliases: rope, rope sling, tag line, hand line, manila rope, kaishaku rope
    pre_use:
      - tag!: Rating tag, if used to lift | Present and readable, and covers the load | 1926.251(a)(2)
      - surface!: Rope surface | No cut strands, broken fibres or heavy wear | 1926.251(a)(6); 1926.251(d)(6); Crane 220; Crane 218
      - inside!: Between the strands | Clean, with no powder, mould or rot | 1926.251(d)(6)
      - strands!: Strand size and lay | Even and round along the whole length | 1926.251(d)(6)
      - burns | 1926.251(d)(6)
      - sling-ends
    monthly:
      - splices!: Eye splices | Tucks tight and not drawing out
      - ends: Rope ends | Whipped or sealed
      - supple!: Feel of the rope | Supple; fibres do not snap when scratched
      - storage, records
  shackle:
    name: Shackle
    category: material
    aliases: bow shackle, dee shackle, D shackle, anchor shackle, clevis
    pre_use:
      - marking!: Rating on the bow | Readable and enough for the load | 1926.251(f)(1)
      - bow!: Bow | No cracks, gouges, twist or spread; the eyes line up | 1926.251(a)(1); Crane 220; Crane 217
      - pin!: Shackle pin | The maker's own, straight, and not replaced by a bolt | 1926.251(a)(1)
      - thread!: Pin seating | Screws fully home by hand; a bolt type has its nut and split pin
      - heat!: Weld and heat marks | None on the bow or pin
    monthly:
      - crown!: Bow thickness at the crown | Above the maker's discard size | = mm
      - pin-size!: Pin diameter at the worn point | Above the maker's discard size | = mm
      - threads!: Threads, cleaned | Full and unstripped, with no pitting
      - records
  lifting-hook:
    name: Lifting hook
    category: material
    aliases: hook, sling hook, safety hook, swivel hook, pipe hook, hacker
    pre_use:
      - tag
      - body!: Hook body | No cracks, gouges or weld marks | 1926.251(a)(1); Crane 220; Crane 217
      - tip!: Hook tip | In line with the body and not opened out | Crane 217
      - latch!: Latch or self-locking trigger, if fitted | Closes fully on the tip and stays shut
      - eye!: Eye or swivel | Round, free to turn and securely retained
    monthly:
      - hook-spread | 1910.184(e)(9)(ii); 1910.184(f)(5)(vi)
      - twist!: Hook twist | US limit for sling hooks is 10 degrees; many makers allow none | = degrees 0..10 | 1910.184(e)(9)(ii)
      - saddle!: Saddle wear | Within the maker's limit, with no groove
      - records
  eyebolt:
    name: Eyebolt or lifting point
    category: material
    aliases: eyebolt, lifting eye, lifting point, hoist ring, swivel eye, eye nut
    pre_use:
      - tag
      - ring!: Ring | Round, with no cracks, nicks or bends | 1926.251(a)(1); Crane 220; Crane 217
      - shank!: Shank and thread | Straight and clean; the same size and thread form as the hole
      - collar!: Collar seating | Tight and flat on the load, with no gap
      - direction!: Direction of pull | In the plane of the eye, or the ring swivels freely to meet it
    monthly:
      - root!: Shank under the collar | No cracks or necking
      - gauge!: Thread fit | A gauge or new nut runs on with no slop
      - bearing!: Swivel bearing, if fitted | Smooth, with play inside the maker's limit
      - records
  lifting-clutch:
    name: Precast lifting clutch
    category: material
    aliases: lifting clutch, ring clutch, Swift Lift, panel lifter, manhole lifting pin
    pre_use:
      - tag
      - match!: Match to the anchor | Same system and load group as the cast-in anchor
      - mouth!: Clutch mouth and bail | No cracks, spread or bends | 1926.251(a)(1); Crane 220
      - recess!: Anchor and recess | Clean, with the anchor unbent and the concrete uncracked
      - engaged!: Engagement | Turns fully home, with the tail flat on the concrete
    monthly:
      - gap!: Mouth gap | Passes the maker's wear gauge
      - bolt!: Locking bolt or lip | Not worn thin or burred
      - storage, records
  snatch-block:
    name: Snatch block
    category: material
    aliases: pulley block, sheave block, pulley, lead block, kassha
    pre_use:
      - tag
      - side-plate!: Opening side plate | Shut, with its pin or bolt locked
      - sheave!: Sheave | Turns freely, unchipped and the right size for the rope
      - anchor!: Block anchorage | Rated for the pull of both rope parts together
      - fittings
    monthly:
      - groove!: Sheave groove | Fits the gauge, with no rope imprint
      - centre-pin!: Centre pin and bearing | Locked, with no wobble
      - cheeks!: Cheek plates | Not spread; the rope cannot slip beside the sheave
      - records
  plate-clamp:
    name: Plate lifting clamp
    category: material
    aliases: lifting clamp, plate clamp, plate grab, plate dog, tsuri clamp
    pre_use:
      - range!: Rating and jaw range | Readable; the plate's weight and thickness are inside both limits | 1926.251(a)(4); Crane 219-2
      - teeth!: Cam and pad teeth | Sharp, unchipped and free of paint, grease and scale | 1926.251(a)(1)
      - body!: Clamp body and eye | No cracks; the jaw is not spread | 1926.251(a)(1)
      - lock!: Locking lever and spring | Snaps shut and holds the cam on the plate
      - bite!: Trial lift | With hands and feet clear, no slip with one plate fully home and just off the ground
    monthly:
      - flats!: Tooth wear | Flats are within the maker's limit
      - pins!: Cam pin and links | Straight and retained, with little play
      - proof, records
  beam-clamp:
    name: Beam clamp
    category: material
    aliases: girder clamp, lifting clamp, beam trolley, girder trolley
    pre_use:
      - tag | Crane 219-2
      - beam!: Host beam | Approved for the load, with a flange inside the clamp's range
      - jaws!: Jaws or trolley wheels | Uncracked, unbent and fully seated on both flange edges | 1926.251(a)(1)
      - screw!: Adjusting screw | Straight, tightened and locked
      - pull!: Line of pull | Within the angle that the maker allows; a trolley has end stops
    monthly:
      - bar!: Suspension bar | No groove, bend or crack
      - thread!: Screw thread and nuts | Run freely, with no stripped turns
      - pivots!: Side plates and pivots | Flat, with tight bolts and round holes
      - records
  block-grab:
    name: Block or kerb grab
    category: material
    aliases: brick grab, block grab, scissor grab, kerb lifter, barrier clamp, pipe grab, lifting tongs
    pre_use:
      - tag | 1926.251(a)(4)
      - pads!: Grip pads | Whole, clean and firmly fixed
      - arms!: Scissor arms and pivots | Straight and uncracked, with every pin retained | 1926.251(a)(1)
      - width!: Jaw setting | Pinned at a width that suits the load
      - net!: Safety net or cage, for packs | Untorn and fitted under the load
      - grip!: Trial grip | With hands and feet clear, the latch changes over and the load holds just off the ground
    monthly:
      - rubbers!: Pad thickness | Above the maker's limit, with no metal showing
      - changeover: Changeover latch | Clean, with unworn cam faces
      - lugs, proof, records
  lifting-beam:
    name: Lifting beam
    category: material
    aliases: spreader, spreader bar, spreader beam, lifting frame, balance beam, tenbin
    pre_use:
      - plate!: Rating and self-weight plate | Readable, and right for the span in use | 1926.251(a)(4)
      - beam!: Beam | Straight, with no dents, buckles or cracks | 1926.251(a)(1)
      - lugs
      - span-pins!: Span pins or flange bolts | All in, tight and locked
      - fittings
      - balance!: Balance | Hangs level, with top slings at the designed angle
    monthly:
      - straightness!: Straightness by string line | Bow is within the maker's limit in both planes
      - sections!: Inside telescopic sections | Drained, with no rust scale or oval holes
      - frame, proof, records
  lifting-magnet:
    name: Lifting magnet
    category: machine
    aliases: magnet, magnetic lifter, electromagnet, lifmag
    pre_use:
      - chart!: Rating chart | Covers this load's weight, thickness and surface | Crane 219-2
      - poles!: Pole faces | Flat, clean and free of burrs
      - lugs
      - lever!: On lever or supply cable | The lever locks on, or the cable and plug are undamaged
      - backup!: Backup battery and alarm, if electric | Charged; with no load on the magnet, the alarm sounds when the supply is cut
      - hold!: Trial hold | With hands and feet clear, the load stays flat and firm just off the ground
    monthly:
      - breakaway!: Breakaway test record | In date and at or above the maker's figure
      - case: Magnet case | Uncracked and dry, with no overheating marks
      - chains!: Suspension chains and pins | No wear past the limit; pins locked
      - records
  vacuum-lifter:
    name: Vacuum lifter
    category: machine
    aliases: vac lift, vacuum cups, kerb lifter, suction lifter, glass sucker, glazing robot, slab lifter
    pre_use:
      - tag | Crane 219-2
      - pads!: Suction pads | Clean and supple, with no nicks in the sealing lips
      - hoses!: Vacuum hoses | Unkinked and clicked home on every circuit
      - power: Battery or engine | Charged or fuelled for the whole job
      - lugs
      - warning!: Low-vacuum warning | Sounds or flashes until the gauge reaches the safe zone
      - leak!: Leak-down test | On a load resting on the ground, pump off, each gauge stays in the safe zone for the maker's time
    monthly:
      - filter: Vacuum filter and water trap | Clean and drained
      - release!: Release control | Needs two deliberate actions
      - tilt!: Tilt and rotation locks | Hold in every position
      - frame, records
  material-basket:
    name: Lifting skip or basket
    category: material
    aliases: material basket, skip pan, boat skip, crane skip, muck skip, stillage, brick cage, goods cage
    pre_use:
      - plate!: Load and tare plate | Readable; marked as not for people | 1926.251(a)(4); LOLER 7
      - lugs
      - floor!: Floor and sides | No holes or broken mesh that anything could fall through
      - catch!: Gate or tipping catch | Locks shut, with its safety pin in
      - fill!: Contents | Below the rim and unable to shift; nothing loose on the outside
    monthly:
      - bail!: Bail arm and trunnions, if fitted | Straight and retained, with little wear
      - underside!: Underside and fork pockets | Seen with it tipped or on stands, never hanging, there are no rust holes or cracked bearers
      - proof, records
  bulk-bag:
    name: Bulk bag
    category: material
    aliases: FIBC, super sack, tonne bag, ton bag, big bag, bulka bag, flecon, ton pack, mokko
    pre_use:
      - label!: Bag label | Shows a rating that covers the contents; a single-trip bag has not been used before
      - loops!: Lifting loops | Uncut and untwisted; every loop is used and hangs upright | 1926.251(a)(1); Crane 220
      - seams!: Seams and base | No split stitching, holes or spilling
      - fabric!: Bag fabric | Not faded, flaking or brittle from the sun
      - spout!: Discharge spout, if fitted | Tied shut
    monthly:
      - age!: Time outdoors | Within the maker's exposure limit
      - stack!: Stacked bags | Stepped back and upright, with no slumping
      - standing: Standing area | Drained and free of sharp objects
      - empties: Used single-trip bags | Loops cut or the bags removed, so none is lifted again
  crane-personnel-basket:
    name: Crane personnel basket
    category: material
    aliases: man basket, personnel platform, man rider, workbox, man cage, rescue basket, tōjō setsubi
    pre_use:
      - plate!: Basket plate | Shows weight, load and number of people; marked for lifting people | LOLER 7
      - bridle!: Bridle and master link | Kept for this basket only; undamaged; shackles bolted and pinned
      - rails!: Rails, mesh and grab rail | Complete and unbent; the floor is sound
      - gate!: Basket gate | Opens inwards and latches by itself
      - anchors!: Harness anchors | Marked and uncracked, with a harness for each rider
      - crane-ready!: Crane set for lifting people | Anti two-block stops the hoist; free fall is locked out; the hook latch is locked shut
      - wind!: Wind speed | Within the lift plan's limit for lifting people | 1926.1431(k)(8)(i)
      - signals!: Contact with the crane operator | The radio is clear both ways, or a signaller stays in view
      - trial!: Unmanned trial lift | Made this shift, with test weight, to every work position | 1926.1431(h)
      - after-trial!: Crane, ground and basket after the trial | No defect or settlement; ropes seated; test weight removed | 1926.1431(h)
    monthly:
      - proof-test!: Proof test on this site | Recorded at 125 % of the rating, the US figure, and after any repair | 1926.1431(j)(1)
      - roof!: Overhead guard, if fitted | Secure, and does not block the view up
      - lugs, frame, records
  load-restraints:
    name: Ratchet strap or load binder
    category: material
    aliases: ratchet strap, tie-down, lashing strap, load binder, chain binder, transport chain
    pre_use:
      - label!: Lashing capacity label | Readable and enough for the load; used for tying down, never for lifting
      - strap!: Strap or chain | No cuts, burns, knots or stretched links
      - ratchet!: Ratchet or binder | Locks shut and holds tension; handle unbent
      - hooks!: End hooks | Unspread and seated on proper anchor points
      - corners: Corner protectors | Fitted wherever it crosses a sharp edge
    monthly:
      - sewing!: Sewn ends | No broken threads
      - pawls: Pawls, teeth and threads | Unworn, clean and lightly oiled
      - spindle!: Ratchet spindle | Straight, with its bolt tight
      - storage
