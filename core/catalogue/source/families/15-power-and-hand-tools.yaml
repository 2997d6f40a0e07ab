family: Power and hand tools
shared:
  casing!: Tool casing | No crack or hole that opens the inside; dry; if mains powered, earthed or marked as double-insulated | 1926.300(a); 1926.302(a)(1)
  electric: [casing, cord-or-battery]
  trigger!: Trigger | Moves freely and is not taped on; the tool stops on release, or at one touch if it has a lock-on | 1926.300(d)
  bench-saw-switch:
    - trigger!: Saw trigger | Moves freely and is not taped on; the motor cuts out on release
  side-handle!: Side handle | Fitted and tight
  wheel!: Abrasive wheel or disc | With the power off, no cracks, chips or damp; in date; a stone wheel rang clear before mounting | 1926.303(c)(7)
  wheel-speed!: Wheel speed mark | At or above the spindle speed on the machine | 1910.215(d)(1); OSH 119
  flanges!: Flanges and nut | Matched, flat and tight; the wheel fits the spindle without force | 1926.303(c)(8); 1910.215(c)(4); 1910.215(c)(9)
  test-run!: Test run | Guard on and everyone out of line, it runs true for 1 minute, or 3 on a new wheel (Japan's rule) | OSH 118
  dust!: Water feed or dust extraction | Connected and working for any work on stone, brick or concrete | 1926.1153
  saw-blade!: Saw blade | With the power disconnected, it is sharp and tight, facing the right way, with no cracks or lost teeth
  motor: Motor and bearings | No heavy sparking, burning smell or rumble
  tool-monthly: [motor, labels, electrical-test]
  spindle!: Spindle | Threads sound, with no play or wobble
  no-volt!: No-volt release | It stays off when the power is cut and restored
  av-mounts: Anti-vibration mounts, if fitted | Unsplit and firm; the handles do not flop or knock
  throttle!: Throttle lock-out | The throttle works only with the lock-out held, and snaps back to idle | 1926.300(d)
  power-head!: Engine or battery pack | No fuel leak, cap and silencer tight, and run in open air; or the pack is uncracked and latched
  drive!: Power lead, battery or air hose | No cuts, bulges or cracks; firmly connected; an air hose is locked on | 1926.404(b)(1)(iii)(C); 1926.302(b); OSH 352
  hose-valve!: Hose failure valve, if air powered | Fitted at the supply to any hose over 1/2 in bore, the US rule | 1926.302(b)(7)
types:
  angle-grinder:
    name: Angle grinder
    category: machine
    aliases: grinder, disc grinder, side grinder, sander, baby sander
    pre_use:
      - electric
      - guard!: Disc guard | Clamped tight between you and the disc, covering at least half of it | 1926.303(b); 1926.303(c)(5)
      - disc-type!: Disc type | The right size for the guard, and made for this cutting or grinding job
      - wheel, wheel-speed, flanges, side-handle
      - switch!: Grinder switch | Turns off at a touch, and is not taped or tied on | 1926.300(d)
      - test-run
    monthly:
      - spindle
      - spindle-lock: Spindle lock | Holds for disc changes and springs out again
      - restart!: Restart protection and brake, if fitted | With the disc removed, it stays off when plugged in with the switch on; any brake stops it promptly
      - tool-monthly
  bench-grinder:
    name: Bench grinder
    category: machine
    aliases: pedestal grinder, off-hand grinder, ryōtō grinder
    pre_use:
      - bolted!: Bench fixing | Bolted down, with no rocking | 1926.300(b)
      - casing, cord, wheel, wheel-speed, flanges
      - hoods!: Wheel hoods and eye shields | Side covers on and in line with the wheel; shields clear | 1926.303(b); 1926.303(c)(1)
      - rest!: Work rest | Tight, and within 1/8 in (3 mm) of the wheel, the US limit | 1926.303(c)(2)
      - tongue!: Tongue guard | Within 1/4 in (6 mm) of the wheel, the US limit | 1926.300(b)(7)
      - test-run, engine-stop
    monthly:
      - rest-gap!: Widest work rest gap | US limit is 1/8 in, which is 3.175 mm | = mm 0..3.175 | 1926.303(c)(2); 1910.215(a)(4)
      - tongue-gap!: Widest tongue guard gap | US limit is 1/4 in, which is 6.35 mm | = mm 0..6.35 | 1926.300(b)(7); 1910.215(b)(9)
      - dressing: Wheel faces | Dressed flat, with no grooves or clogging
      - spindle, no-volt, tool-monthly
  cut-off-saw:
    name: Cut-off saw
    category: machine
    aliases: disc cutter, Stihl saw, quickie saw, quick cut, demo saw, consaw, power cutter, concrete saw, engine cutter
    pre_use:
      - power-head
      - blade!: Cutting wheel | No cracks, lost segments or blueing; right for the material | 1926.303(c)(7)
      - wheel-speed, flanges
      - guard!: Adjustable wheel guard | Uncracked, and holds where it is set | 1926.303(b)
      - dust, throttle
      - idle!: Wheel at idle | Comes to rest and stays still with the throttle released
      - test-run, engine-stop
    monthly:
      - belt: Drive belt and cutting arm | Belt tensioned and covered; arm bolts tight
      - spindle, av-mounts, small-engine-service
  chop-saw:
    name: Metal chop saw
    category: machine
    aliases: chop saw, abrasive saw, cold saw, metal cut-off machine, high-speed cutter
    pre_use:
      - electric
      - wheel!: Abrasive wheel or toothed blade | With the power off, no cracks, chips or lost teeth; a wheel is dry and in date | 1926.303(c)(7)
      - wheel-speed, flanges
      - vice!: Vice and fence | Clamp the work tightly
      - sparks!: Spark path | Deflector on; nothing that burns is behind it
      - guard!: Swinging guard | Covers the wheel as the arm springs back up | 1926.300(b)
      - bench-saw-switch, test-run
    monthly:
      - depth-stop: Depth stop | Keeps the wheel off the bench
      - pivot: Arm pivot and spring | No side play; lifts the head fully
      - spindle, tool-monthly
  circular-saw:
    name: Circular saw
    category: machine
    aliases: Skilsaw, rip saw, power saw, track saw, plunge saw, marunoko
    pre_use:
      - electric, saw-blade
      - lower-guard!: Lower guard | With the power disconnected, it springs shut at once from any position; not wedged back | 1926.304(d)
      - shoe!: Base plate locks | Depth and bevel hold, with the blade just through the work
      - knife!: Riving knife, if fitted | Tight and in line with the blade
      - trigger!: Saw trigger | The motor cuts out on release; the trigger cannot be locked on and is not taped | 1926.300(d)
    monthly:
      - spring!: Guard spring and pivot | The spring is strong, and no resin or dust slows the guard
      - brake!: Blade brake, if fitted | Stops the blade in the maker's time
      - spindle, tool-monthly
  table-saw:
    name: Table saw
    category: machine
    aliases: saw bench, bench saw, site saw, marunoko-ban
    pre_use:
      - stand!: Saw stand | Level and steady, with clear space to feed and take off | 1926.300(b)
      - casing, cord, saw-blade
      - hood!: Crown guard | Covers the blade and sits close to the work | 1926.304(h); 1926.304(i); OSH 123
      - knife!: Riving knife and anti-kickback pawls | Knife tight, in line and close behind the blade; any pawls bite | 1926.304(i)
      - fence!: Rip fence | Locks parallel to the blade
      - push-stick!: Push stick | Kept at the saw, with its notch unbroken
      - engine-stop
    monthly:
      - insert!: Table insert | Flush, with a narrow, unbroken slot
      - run-down!: Blade run-down time | From pressing stop; within the maker's figure | = s
      - extraction: Sawdust outlet | Clear, with no build-up around the motor
      - no-volt, tool-monthly
  mitre-saw:
    name: Mitre saw
    category: machine
    aliases: drop saw, chop saw, compound saw, sliding mitre saw, radial arm saw, slide marunoko
    pre_use:
      - supports!: Bench and work supports | Saw fixed down; long timber is supported level
      - electric, saw-blade
      - guard!: Self-closing guard | Covers the teeth fully as the head rises | 1926.300(b); OSH 123
      - head!: Head return | Springs to the top by itself
      - locks!: Fence, mitre and bevel locks | All tight; the blade clears the fence
      - bench-saw-switch
    monthly:
      - slides: Slide rails | Smooth, with no side play
      - kerf: Kerf plate | Screwed down flush, with no gap that could trap an offcut
      - brake!: Electric brake, if fitted | Stops the blade in the maker's time
      - tool-monthly
  masonry-saw:
    name: Masonry saw
    category: machine
    aliases: brick saw, block saw, tile saw, wet saw, Clipper
    pre_use:
      - legs!: Saw legs | Locked open and steady on level ground
      - tray: Water tray | Seated, with clean water covering the pump
      - casing, cord, small-engine
      - blade!: Segmented blade | With the power off, no cracks or lost segments; tight, and rated for this speed
      - hood!: Blade hood | Encloses the top half of the blade | 1926.702(i)
      - carriage: Sliding table | Rolls freely and cannot leave its rails
      - earth-leakage, dust, engine-stop
    monthly:
      - slurry: Pump and water jets | Cleared of slurry
      - head-lock!: Cutting head lock | Holds its height
      - spindle, no-volt, electrical-test
  wall-saw:
    name: Wall or wire saw
    category: machine
    aliases: wall saw, wire saw, diamond wire saw, track-mounted saw
    pre_use:
      - services!: Services in the cut | Scanned for, and any found are confirmed dead
      - piece!: Piece being cut | Propped or slung, and fenced off on both sides
      - track!: Track or pulley anchors | Tight in sound concrete; end stops fitted
      - cutter!: Blade or diamond wire | No cracks, lost segments, broken strands or worn joints
      - guards!: Blade hood or wire guards | Fixed over the whole run, with nobody in line with the cut | 1926.300(b)
      - drive!: Power cables or hydraulic hoses | No cuts, bulges or leaks; connectors locked, out of the water and clear of the cut | 1926.404(b)(1)(iii)(C); OSH 352
      - earth-leakage, dust, remote, emergency-stop
    monthly:
      - rollers!: Carriage rollers | Hold the track with no play
      - pulleys: Pulley linings or blade flange | Within the maker's wear limit
      - cooling: Cooling water path | Flows freely, with no leak into the motor
      - tool-monthly
  wall-chaser:
    name: Wall chaser
    category: machine
    aliases: chaser, chasing machine, tuckpointer, mortar raker
    pre_use:
      - services!: Hidden cables and pipes | Scanned and marked along the chase
      - electric
      - discs!: Paired discs and spacers | With the power disconnected, they are matched, uncracked and tight | 1926.303(c)(7)
      - wheel-speed
      - shroud!: Shroud | Encloses the discs and sits flat on the wall | 1926.300(b)
      - dust, trigger, test-run
    monthly:
      - plunge!: Plunge spring and depth lock | Discs withdraw fully; the depth holds
      - rollers: Guide rollers and brush seal | Roll freely and seal the dust in
      - spindle, tool-monthly
  reciprocating-saw:
    name: Reciprocating saw or jigsaw
    category: machine
    aliases: reciprocating saw, recip saw, Sawzall, sabre saw, jigsaw, multi-tool, oscillating tool
    pre_use:
      - electric
      - blade: Straight blade | Unbent, sharp and right for the material
      - clamp!: Blade clamp | With the power disconnected and gloves on, it holds the blade against a firm pull
      - shoe: Shoe | Locked and uncracked
      - boot!: Insulated front grip | Unsplit, with no metal showing
      - trigger
    monthly:
      - shaft: Reciprocating shaft | No side play or grease leak
      - release: Blade release | Clean, and springs shut
      - tool-monthly
  band-saw:
    name: Portable band saw
    category: machine
    aliases: band saw, portaband, metal band saw
    pre_use:
      - electric
      - band!: Saw band | With the power disconnected, no cracks, kinks or stripped teeth
      - tension: Band tension | Lever locked; the band sits in both guides
      - covers!: Pulley covers | In place, leaving only the throat open | 1926.300(b)
      - stop: Work stop | Tight, so that the work bears on it and cannot be dragged in
      - trigger
    monthly:
      - tyres: Pulley tyres | Unworn and free of swarf
      - guides: Guide rollers | Turn freely
      - tool-monthly
  chainsaw:
    name: Chainsaw
    category: machine
    aliases: chain saw, pole saw, power pruner
    pre_use:
      - power-head
      - chain!: Saw chain | With the saw off and gloves on, it is sharp and snug to the bar, with no cracked links
      - catcher!: Chain catcher and hand guards | Present and unbroken
      - clothing!: Chainsaw clothing | Leg protection, boots, gloves and visor are at hand and uncut
      - throttle
      - brake!: Chain brake | Stops the chain instantly when the front guard is pushed
      - idle!: Chain at idle | With the brake off and the throttle released, it does not creep round
      - oiler: Chain oiler | Throws a line of oil from the tip
      - engine-stop
    monthly:
      - bar: Guide bar | Straight, with even rails and a free nose sprocket
      - band!: Brake band and drive sprocket | Within the maker's wear limits, with no oil on the band
      - av-mounts, small-engine-service
  brush-cutter:
    name: Brush cutter
    category: machine
    aliases: strimmer, string trimmer, weed whacker, whipper snipper, clearing saw, kusakari-ki
    pre_use:
      - power-head
      - head!: Blade or line head | Uncracked, with its lock nut tight; no chain flails
      - deflector!: Debris deflector | The right one for the head, and unbroken | 1926.300(b)
      - harness!: Harness and handles | Adjusted and tight; the quick release works
      - throttle
      - idle!: Head at idle | Comes to rest and stays still with the throttle released
      - engine-stop
    monthly:
      - gearhead: Gear head | Greased, with no play
      - shaft: Drive tube | Straight and clamped tight
      - av-mounts, small-engine-service
  drill:
    name: Drill or impact driver
    category: machine
    aliases: drill, power drill, cordless drill, combi drill, impact driver, screw gun, paddle mixer, impact
    pre_use:
      - electric
      - chuck: Chuck or bit holder | Grips firmly, with any key removed
      - bit: Drill or driver bit | Straight, sharp and uncracked
      - side-handle!: Side handle, if supplied | Fitted and tight for large bits and for mixing
      - torque: Torque and direction selectors | Click into each setting
      - trigger
    monthly:
      - run-out: Chuck run-out | A straight bit turns without wobble
      - charger: Charger and spare packs | Lead sound; contacts clean; no swollen packs
      - tool-monthly
  rotary-hammer:
    name: Rotary hammer
    category: machine
    aliases: SDS drill, hammer drill, masonry drill
    pre_use:
      - services!: Services behind the surface | Cables and pipes are scanned for and marked, clear of every hole
      - electric
      - shank!: Bit shank | Locked in, so that a firm pull does not free it
      - side-handle
      - mode: Mode selector | Locks in drill, hammer and chisel
      - dust, trigger
    monthly:
      - clutch!: Safety clutch | Slips or cuts out when checked as the maker states
      - dust-cap: Chuck dust cap | Unsplit
      - av-mounts, tool-monthly
  impact-wrench:
    name: Impact wrench
    category: machine
    aliases: rattle gun, nut runner, impact gun, shear wrench, torque wrench, TC gun
    pre_use:
      - casing, drive
      - socket!: Socket | Impact grade, with no cracks or rounded corners
      - retainer!: Socket retainer | Pin and ring, or detent, holds the socket on | 1926.302(b)
      - reaction!: Reaction arm, if fitted | Locked on and uncracked
      - tether!: Tool tether, at height | Uncut and clipped to a rated point
      - trigger
    monthly:
      - anvil!: Square drive | Not twisted or cracked
      - calibration: Torque calibration | In date, if it is used to set final torque
      - tool-monthly
  core-drill:
    name: Core drill
    category: machine
    aliases: coring rig, diamond drill, core driller, core cutter
    pre_use:
      - services!: Services in the wall or slab | Cables, pipes and tendons are scanned for and marked, clear of every hole
      - far-side!: Far side of the hole | Fenced off or covered, so that the core cannot fall on anyone
      - electric
      - stand!: Drill stand | Anchored tight, or the vacuum gauge is in its safe zone
      - barrel!: Core barrel | Round and tight, with every segment
      - carriage!: Carriage lock | Holds the motor up
      - earth-leakage, dust, engine-stop
    monthly:
      - clutch!: Slip clutch | Releases at the maker's setting
      - swivel!: Water swivel | No leak towards the motor
      - column: Column rack and guides | Teeth whole; no play
      - tool-monthly
  magnetic-drill:
    name: Magnetic drill
    category: machine
    aliases: mag drill, mag base drill, Rotabroach, atora
    pre_use:
      - electric
      - base!: Magnet base | Flat and clean, on steel thick enough to hold it
      - strap!: Safety strap | Fitted and tight, to catch the drill if the power fails
      - cutter: Annular cutter and pilot | Sharp, with grub screws tight
      - swarf-guard!: Swarf guard | Fixed around the cutter, so that a hand or sleeve cannot reach it | 1926.300(b)
      - hold!: Magnet hold | It cannot be rocked; the motor runs only with the magnet on
      - engine-stop
    monthly:
      - slide: Slide adjustment | The motor stays up by itself, with no side play
      - coolant: Coolant feed | Flows without wetting the electrics
      - no-volt, tool-monthly
  jackhammer:
    name: Jackhammer
    category: machine
    aliases: pavement breaker, road breaker, hand breaker, breaker, pneumatic drill, demolition hammer, chipping hammer, Kango, rock drill, jack pick, pick, chipper, hatsuri-ki
    pre_use:
      - services!: Services in the ground or slab | Located and marked
      - casing, drive, hose-valve
      - steel!: Point or chisel | No cracks, chips or mushroomed shank | 1926.800(q)(1)
      - retainer!: Tool retainer | Latches, so that the steel cannot fly out | 1926.302(b)
      - handles: Sprung handles | Tight, with their grips on; they move freely on their springs
      - silencer: Silencer, if fitted | Whole and clamped on
      - dust, trigger
    monthly:
      - bushing: Chuck bushing | Within the wear gauge
      - bolts!: Side rods and body bolts | Tight, with no cracks in the body
      - lubrication: Oiler or grease | Filled, and feeding
      - av-mounts, electrical-test
  nail-gun:
    name: Nail gun
    category: machine
    aliases: nailer, stapler, staple gun, first-fix nailer, framing gun, Paslode, teppō, tacker
    pre_use:
      - body!: Nailer body | Uncracked, with every screw tight
      - tip!: Contact tip | With the tool disconnected, it slides freely and springs out | 1926.302(b)
      - supply!: Air line, fuel cell or battery | Locked on and not leaking; air is within the tool's marked pressure | 1926.302(b)
      - sequence!: Firing safety | Emptied of nails and aimed at scrap timber, it will not cycle on the trigger alone or the tip alone
      - magazine: Magazine | Loaded with the tool disconnected, it latches and holds the right nails
    monthly:
      - driver: Driver blade and bumper | Unchipped; nails drive fully
      - mode!: Firing mode | Single-shot is set where the site requires it; no springs removed
      - cleaning: Cleaning and oiling | Done at the maker's interval
      - labels
  powder-actuated-tool:
    name: Powder-actuated tool
    category: machine
    aliases: cartridge tool, Hilti gun, Ramset, stud gun, shot fire gun, explosive power tool, byōuchi-jū
    pre_use:
      - empty!: Chamber | Opened while pointing away from everyone, it is unloaded with a clear barrel. Never look down the muzzle
      - piston!: Piston and buffer | Straight, unchipped and uncrushed
      - shield!: Splinter guard | Fitted and undamaged
      - safety!: Safety test, unloaded | It will not fire unless pressed hard and square on the surface. Never press it with a hand | 1926.302(e)(2)
      - loads!: Cartridges and pins | The maker's, at the right strength for the base material
      - behind!: Behind the work | Nobody is there, and the base cannot be shot through
    monthly:
      - carbon: Carbon build-up | The tool has been stripped and cleaned within the maker's count of shots
      - count: Cartridge store | Locked and dry; the count matches; misfires are kept apart
      - operators: Operator training | Current for everyone who draws the tool
      - labels
  floor-grinder:
    name: Floor grinder
    category: machine
    aliases: concrete grinder, scarifier, scabbler, floor planer, floor polisher
    pre_use:
      - floor: Floor surface | Free of bolts and nails that could catch the head
      - casing, cord, small-engine
      - tooling!: Grinding segments or cutters | With the power off, they are locked in and uncracked
      - skirt!: Shroud and skirt | Whole, and touching the floor all round | 1926.300(b)
      - handle: Handle lock | Holds firmly
      - earth-leakage, dust, engine-stop
    monthly:
      - head: Head couplings or drum shafts | Unworn and tight
      - belt: Head drive belt | Tensioned and covered
      - no-volt, tool-monthly
  sander:
    name: Sander
    category: machine
    aliases: belt sander, orbital sander, drywall sander, floor sander
    pre_use:
      - electric
      - abrasive: Belt or sheet | Untorn and firmly fixed; a belt tracks centrally
      - pad!: Backing pad or drum | Uncracked and tight
      - bag: Dust bag or hose | Fitted, and emptied so that dust cannot catch fire
      - switch!: Sander switch | Turns off at a touch, and any lock-on releases | 1926.300(d)
    monthly:
      - rollers: Rollers or pad brake | Run smoothly and slow promptly
      - ducts: Dust passages | Not clogged, from the pad through to the outlet
      - tool-monthly
  router-or-planer:
    name: Router or power planer
    category: machine
    aliases: router, wood planer, electric planer, trimmer, thicknesser
    pre_use:
      - electric
      - cutter!: Cutter or knives | With the power disconnected, they are sharp, uncracked and tight; rated for the speed
      - depth: Depth lock and fence | Hold their settings
      - chip-guard!: Chip guard and parking foot | Those fitted are whole and spring into place | 1926.300(b)
      - outlet: Chip outlet | Clear, and connected to extraction
      - engine-stop | 1926.300(d)
    monthly:
      - collet!: Collet or knife clamps | Clean, with no scoring or stripped screws
      - sole: Sole plate | Flat and tight
      - tool-monthly
  paint-sprayer:
    name: Paint sprayer
    category: machine
    aliases: airless sprayer, airless, spray gun, spray pump
    pre_use:
      - area!: Spraying area | Ventilated, with no flames or sparks near solvent
      - hose!: Airless hose | With pressure released, no kinks, blisters or repairs; rated for the pump. Never feel for leaks by hand
      - tip-guard!: Tip guard and trigger lock | Guard fitted; the lock stops the trigger | 1926.302(b)
      - bonding!: Static earthing | Pump and metal pails are earthed
      - cord, small-engine
      - relief!: Prime valve | Drops the pressure to zero when opened
    monthly:
      - packings: Pump packings | Oiled, with no paint leaking past
      - filters: Gun and manifold filters | Clean and unholed
      - control!: Pressure control | Stops the pump at the set pressure
      - electrical-test
  abrasive-blaster:
    name: Abrasive blaster
    category: machine
    aliases: sandblaster, blast pot, shot blaster, grit blaster, sandblast
    pre_use:
      - pot!: Blast pot | No dents or deep rust; the hatch and pop-up valve seal
      - air-hose, hose-valve
      - blast-hose!: Blast hose and nozzle | No soft spots or cracks; couplings pinned; bonded against static
      - helmet!: Air-fed helmet | Visor and cape whole; clean air flows; the monitor shows no alarm
      - enclosure!: Blasting area | Sheeted and signed, with others kept out
      - dead-man!: Dead-man handle | Blasting stops on release; it is not tied down | 1926.302(b)
    monthly:
      - bore: Nozzle bore | Within the maker's wear limit | = mm
      - valves!: Metering and exhaust valves | Not worn through; the pot vents fully
      - breathing-filter!: Breathing air filter | Changed on schedule; the air test is in date
      - vessel!: Pot examination | In date where local law requires one
  pipe-threader:
    name: Pipe threader
    category: machine
    aliases: threader, threading machine, pipe cutter, roll groover, pipe machine, nejikiri-ki
    pre_use:
      - stands!: Machine and pipe stands | Steady, with the turning pipe fenced off
      - electric
      - jaws: Chuck jaws | Clean, and grip without slipping
      - dies: Dies and cutter wheel | Sharp, unchipped and locked in
      - oil: Cutting oil | Flows to the dies, with none on the floor
      - foot-switch!: Foot switch | Shrouded; the machine stops when it is released
    monthly:
      - carriage: Carriage rails | Clean and oiled; the carriage slides freely
      - sump: Oil sump and strainer | Cleared of swarf
      - tool-monthly
  hydraulic-hand-tool:
    name: Hydraulic crimper or press tool
    category: machine
    aliases: crimper, press tool, pipe press, cable cutter, hydraulic punch, pipe bender
    pre_use:
      - drive
      - head!: Tool head and jaws | No cracks, above all around the pivots
      - pin!: Head locking pin | Pushed fully home and latched, so that the head cannot open under load
      - dies!: Dies | A matched pair for the fitting, clean and seated
      - release!: Ram release | Stops and returns the ram at any point; no oil leaks
    monthly:
      - closure: Jaw closure | Closes fully; a test piece passes the gauge
      - cycles: Service counter | Not past the maker's cycles or date
      - rollers: Ram and rollers | Clean and unscored
      - labels
  heat-gun:
    name: Heat gun
    category: machine
    aliases: hot air gun, hot air welder, membrane welder, Leister
    pre_use:
      - electric
      - nozzle: Nozzle and heat shield | Tight and unblocked
      - rest!: Resting place | A stand or surface that will not burn; an extinguisher is close by
      - fan!: Blower | Runs whenever the heat is on
      - setting: Heat control | Changes the temperature and switches off fully
    monthly:
      - intake: Intake filter | Clear of dust and fluff
      - element!: Element | Heats evenly, with no sparks or broken ceramic
      - tool-monthly
  hand-tools:
    name: Hand tools
    category: material
    aliases: hammer, sledgehammer, wrench, spanner, shovel, chisel, crowbar, knife, toolbox, shifter, tekōgu, scoop
    pre_use:
      - handles!: Tool handles | No cracks or splinters; heads are wedged tight | 1926.301
      - struck!: Struck ends | Not mushroomed or chipped | 1926.301
      - jaws!: Spanner and wrench jaws | Not sprung or rounded | 1926.301
      - edges: Cutting edges | Sharp, and sheathed or retracted when carried
      - insulated!: Insulated tools | Coating whole, with no metal showing through
      - tethers!: Tethers, at height | Uncut, and rated for the tool's weight
    monthly:
      - home-made!: Home-made or altered tools | None in the kit
      - ratchets: Ratchets and adjusters | Hold without slipping
      - rust: Rust and grease | Tools are clean, with dry grips
      - box: Toolbox | Handles and catches hold its weight
