family: Powered access
shared:
  ground!: Conditions where it will work | Firm and within the slope limit; no holes, drop-offs or trapping points overhead; wind below the plate's limit
  wind!: Wind | Below the maker's limit, with no storm forecast
  platform!: Platform rails and gate | Rails pinned and unbent; the gate latches; floor sound; people and load within the plate
  basket!: Basket and harness anchors | Rails, gate and mounting sound; a harness clips to a sound anchor for each person; load within the plate | 1926.453(b)(2)(v); 1926.453(b)(2)(vi)
  boom!: Boom, pins and cable track | No cracks or dents; pin keepers in; hoses and cables run freely | OSH 194-27
  lower-controls!: Ground controls | Tried with the platform empty, they work each motion as labelled, override it and stop on the button | OSH 194-27
  upper-controls!: Platform controls | Labelled; work only with the enable switch held, and stop on release or the button | OSH 194-27
  boom-controls:
    - lower-controls, upper-controls | 1926.453(b)(2)(i); 1926.453(b)(2)(ix)
  lowering!: Emergency lowering | Brings the empty platform down without main power; someone on the ground knows how | LOLER 5(1)
  drive!: Drive, steering and brakes | On clear, level ground it stops promptly and holds; raised a little, it only creeps | OSH 194-27
  tilt-alarm!: Tilt alarm | Sounds on the maker's test with the platform down; no sign of being bypassed
  leg-interlock!: Outrigger interlock | Tried from the ground controls, the platform will not rise until every leg is set and bearing
  access-monthly:
    - hydraulics-monthly, controls-monthly | OSH 194-24
    - overload!: Overload, tilt and limit cut-outs | Each one fitted trips on the maker's test, with nobody on the platform | OSH 194-24
    - drift!: Holding valves | Raised with a test load, nobody on or under it, the platform does not sink with the power off | OSH 194-24
    - labels
    - examination | OSH 194-23
  travel-monthly:
    - wheels-monthly
    - clutch, brakes-monthly | OSH 194-24
  boom-wear!: Boom pads, ropes and chains | Wear and tension within limits; sections extend in step | OSH 194-24
  levelling!: Basket levelling and rotator | The basket stays level through the full lift; rotator bolts tight | OSH 194-24
types:
  scissor-lift:
    name: Scissor lift
    category: machine
    aliases: MEWP, scissors, slab scissor, EWP, electric scissor lift, scissor MEWP, scissor EWP, Genie lift, Skyjack, flying carpet, table lift, vertical kōsho sagyōsha
    pre_use:
      - ground, power-lines
      - solid-tyres!: Solid tyres and wheel fixings | No chunks missing; nuts and split pins in place
      - traction-battery, hydraulics
      - stack!: Scissor arms and pins | No cracks or bends; pin keepers in; slides clear. Never reach into the arms unless they are propped | OSH 194-27
      - platform
      - deck!: Extension deck | Slides freely and locks in and out
      - lower-controls, lowering
      - pothole-guards!: Pothole guards | Drop fully on both sides as the platform rises
      - upper-controls, tilt-alarm
      - descent-alarm!: Warning sounders | The descent alarm and horn both sound; any pause before the arms close works
      - drive
    monthly:
      - hours, battery-bank
      - prop: Scissor maintenance prop | Present, unbent and seats correctly
      - sliders: Slide blocks and pivot bushes | With the arms propped, wear and play are within the maker's limits | OSH 194-24
      - trays!: Battery and pump trays | Latch shut; batteries are the specified weight, as they act as ballast
      - travel-monthly, access-monthly
  rough-terrain-scissor-lift:
    name: Rough-terrain scissor lift
    category: machine
    aliases: diesel scissor lift, RT scissor, 4x4 scissor, MEWP, EWP
    pre_use:
      - ground, power-lines, wheels, power-unit, hydraulics
      - stack!: Scissor stack and guards | No cracks; pin keepers and guards in; slides clear. Never reach into the arms unless they are propped | OSH 194-27
      - platform
      - decks!: Roll-out decks | Lock at each position; no sheeting adds wind load
      - lower-controls, lowering
      - jacks!: Levelling jacks, if fitted | All four bear on pads and level the chassis, with no sinking
      - upper-controls, tilt-alarm, horn, drive
    monthly:
      - hours
      - axle!: Oscillating axle | Locks on the maker's test, with the platform empty | OSH 194-24
      - arm-bushes: Scissor bushes and safety prop | The prop seats and holds the stack; play is within limits | OSH 194-24
      - tyre-fill!: Tyre type | All four are the maker's size and filling, on which stability depends
      - travel-monthly, access-monthly
  boom-lift:
    name: Boom lift
    category: machine
    aliases: cherry picker, MEWP, EWP, aerial lift, aerial work platform, manlift, articulating boom, telescopic boom, stick boom, boom MEWP, knuckle boom, Genie lift, JLG, kōsho sagyōsha, high-place work vehicle
    pre_use:
      - ground, power-lines, wheels, power-unit, hydraulics, boom, basket, boom-controls, lowering
      - foot-switch!: Foot switch | Guarded and not wedged; lifting your foot stops every motion
      - crush-guard!: Anti-crush bar or sensor, if fitted | Pressed by hand near the ground, it stops the boom and sounds the alarm | LOLER 5(1)
      - tilt-alarm, horn, drive
    monthly:
      - hours, slew-ring, boom-wear, levelling
      - axles!: Oscillating or extending axles | Lock or extend before the boom can leave its stowed range | OSH 194-24
      - envelope!: Outreach limiter | Run from the ground controls with the basket empty, it stops the boom at the charted outreach | OSH 194-24
      - travel-monthly, access-monthly
  spider-lift:
    name: Spider lift
    category: machine
    aliases: tracked boom lift, tracked cherry picker, spider MEWP, MEWP, EWP
    pre_use:
      - ground, power-lines, tracks, power-unit, hydraulics
      - spider-legs!: Leg joints and feet | Pinned in a permitted position, on pads; the bubble is centred; tracks clear | 1926.453(b)(2)(vii)
      - boom, basket
      - basket-pins!: Removable basket pins | Both in, with their caps or clips on
      - leg-interlock, boom-controls, lowering
      - tracking!: Tracking with the boom stowed | Steers, stops and holds; the tracks widen fully | OSH 194-27
    monthly:
      - hours, tracks-monthly, slew-ring, boom-wear, levelling
      - leg-switches!: Leg load switches | With the boom stowed, lifting any one foot raises the alarm or blocks the boom | OSH 194-24
      - track-brakes!: Track brakes on a slope | Hold the stowed machine on its rated gradient | OSH 194-24
      - access-monthly
  trailer-boom-lift:
    name: Trailer-mounted boom lift
    category: machine
    aliases: towable boom lift, towable cherry picker, trailer mount, Niftylift, MEWP, EWP
    pre_use:
      - ground, power-lines
      - drawbar!: Drawbar and handbrake | Handbrake on and holding; unhitched if the maker requires; coupling and breakaway cable sound | OSH 194-27
      - wheels
      - power-unit, hydraulics
      - jacks!: Four jacks | On pads, with the wheels off the ground and the chassis level | 1926.453(b)(2)(vii)
      - clamp!: Boom travel clamp | Released for work, and locks the boom down for towing | 1926.453(b)(2)(xii)
      - boom, basket, leg-interlock, boom-controls, lowering
    monthly:
      - wheels-monthly, slew-ring, boom-wear, levelling
      - overrun!: Overrun brake and drawbar | Brakes apply evenly; the handbrake holds; the drawbar is straight | OSH 194-24
      - jack-lock!: Jack lock-out | With the empty basket just off its rest, the jacks cannot be moved | OSH 194-24
      - access-monthly
  truck-mounted-platform:
    name: Truck-mounted platform
    category: machine
    aliases: bucket truck, aerial device, van mount, lorry-mounted platform, truck-mounted cherry picker, travel tower, Sky Master, bucket car, MEWP, EWP
    pre_use:
      - ground, power-lines, wheels, hydraulics
      - road-check!: Vehicle road check | Brakes, steering, horn and seat belts work; no fuel leak; lights and wipers work if today needs them | 1926.601(b)(14); OSH 194-27
      - parked!: Parking brake and chocks | Brake on; wheels chocked on a slope; traffic kept from under the boom | 1926.453(b)(2)(vii)
      - outriggers | 1926.453(b)(2)(vii)
      - boom, basket
      - insulation!: Insulated boom and liner, if fitted | Clean, dry and undrilled, with no cracks or added metal | 1926.453(b)(2)(xi)
      - leg-interlock, boom-controls, lowering
      - cradle!: Boom cradle and stow warning | Boom seats and legs stow; the cab warning shows until they do | 1926.453(b)(2)(xii)
    monthly:
      - pedestal!: Pedestal and subframe | Bolts at torque; no cracks or movement on the chassis
      - dielectric!: Insulation test, if insulated | Certificate is in date for the voltage worked on
      - slew-ring, boom-wear, levelling, travel-monthly, access-monthly
  vertical-mast-lift:
    name: Vertical mast lift
    category: machine
    aliases: mast lift, one-man lift, personnel lift, push-around vertical, PAV, vertical man lift, personal lift, Peco lift, MEWP, EWP
    pre_use:
      - ground, power-lines
      - base!: Base and any outriggers | Level, with every leg locked in or the pothole bars down
      - power: Battery or hand drive | Charged with sound leads, or the handle turns smoothly; no oil leaks
      - mast!: Mast sections | Undented; chains or belts are taut and the sections rise in order | OSH 194-27
      - platform, lower-controls, upper-controls, lowering
      - wheel-brakes!: Wheel brakes | Hold the base still as soon as the platform rises | OSH 194-27
    monthly:
      - battery-bank
      - chains!: Mast chains or belts | Evenly tensioned, with no stiff links, fraying or loose anchors | OSH 194-24
      - guides: Mast rollers and slides | Side play is within the maker's limit
      - castors!: Wheels and their brakes | Treads whole; brakes hold against a firm push | OSH 194-24
      - access-monthly
  mast-climber:
    name: Mast climber
    category: machine
    aliases: mast climbing work platform, MCWP, lift climber
    pre_use:
      - base!: Base frame and jacks | On firm packing, level and fenced off | 1926.451(f)(3); 1926.451(c)
      - mast!: Mast, rack and ties | Bolts all in; rack teeth whole; ties straight; the top stop is fitted | 1926.451(f)(3)
      - path!: Travel path | No open windows, pipes or materials project into it
      - power-lines | 1926.451(f)(6)
      - wind
      - platform | 1926.451(g)(4)
      - extensions!: Deck extensions and mast guards | Extensions locked and boarded; mesh guards surround the mast
      - loading!: Load spread | Within the load chart, with no materials on the extensions | 1926.451(f)(1)
      - supply!: Supply cable or engine | Cable hangs freely and is uncut, or the engine has no leaks | 1926.404(b)(1)(iii)(C); OSH 352
      - emergency-stop
      - travel!: Trial climb | On a short climb the warning sounds and brakes hold; limit and gate switches stop it
      - lowering
    monthly:
      - pinions!: Pinions and guide rollers | Wear and mesh are within the maker's gauge
      - anchors!: Wall anchors | At torque, and spaced as the design shows
      - overspeed!: Overspeed brake | In date, with its drop test recorded
      - twin-level!: Twin-mast levelling, if fitted | Keeps the deck level, and stops it if one drive lags
      - wiring, frame, examination
  suspended-platform:
    name: Suspended platform
    category: machine
    aliases: swing stage, swinging stage, suspension scaffold, suspended scaffold, cradle, gondola, BMU
    pre_use:
      - roof-rig!: Roof beams and counterweights | The designed number of purpose-made weights, locked on; tiebacks taut | 1926.451(f)(3); 1926.451(d)(3)
      - ropes!: Suspension and safety ropes | No kinks, broken or worn wires, or burns; replaced if the overspeed brake has ever caught a fall | 1926.451(d)(10); Gondola 22
      - clips!: Rope ends and clips | At least 3 on a clipped end (US), retightened this shift; thimbles and shackles secure | 1926.451(d)(12)(iv); 1926.451(d)(12)(i); Gondola 22
      - rope-path!: Rope path and length | Plumb, clear of edges and obstacles; reaching the ground, or leaving 4 wraps (US) on a drum | Gondola 22; 1926.451(d)(6)
      - lifelines!: Separate lifelines | One for each person, on its own anchor and padded at edges | 1926.451(g)(3); Gondola 22
      - cradle!: Cradle rails, deck and stirrups | All pinned and undamaged; load within the plate | 1926.451(f)(3); Gondola 22
      - cord, earth-leakage
      - power-lines | 1926.451(f)(6)
      - wind
      - hoists!: Hoist controls, brakes and pawls | Tried just off the ground, each hoist stops and holds level | Gondola 22
      - secondary!: Secondary brakes | Each grips its rope on the maker's test, with the cradle just off the ground | 1926.451(d)(16); Gondola 22
      - limits!: Top limits, alarm and stop button | Each stops the hoists or sounds, as it should | Gondola 22
    monthly:
      - structure!: Outrigger beams, arms and deck | No cracks, bends or corrosion; joints tight | Gondola 21
      - wires!: Most broken wires in one suspension rope lay | All strands together. US limit is 5 | = wires 0..5 | 1926.451(d)(10)(iii)
      - strand-wires!: Most broken wires in one strand | Within one lay. US limit is 2 | = wires 0..2 | 1926.451(d)(10)(iii)
      - rope-diameter
      - hoist-units!: Hoist units | No leaks, noise or rope slip; within their service interval | Gondola 21
      - wiring | Gondola 21
      - devices!: Safety devices and brakes under load | Just off the ground, overload, tilt and slack-rope devices trip; brakes hold; controls centre | Gondola 21
      - descent!: No-power descent | Tried just off the ground, it lowers under control with the supply off
      - examination
