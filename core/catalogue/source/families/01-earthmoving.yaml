family: Earthmoving machines
shared:
  bucket!: Bucket and its pins | Seen from the ground, pins are retained and any coupler is locked, with its safety pin in; lugs uncracked
  digging-arm!: Boom and dipper arm | No cracks, dents or flaking paint at welds; pin keepers in place
  lock-lever!: Control lock lever | With the lever raised, no control moves the machine
  motions!: Boom, arm and slew motions | With everyone clear, each follows the control pattern shown, stops on release and does not drift
  bucket-wear: Bucket or blade wear | Teeth, edges and wear plates within limits; no cracks at the lugs or back | OSH 168
  arm-pins: Working gear pins and bushes | Every pin retained; play within the maker's limit; no cracks around the bosses | OSH 168
  lifting-point!: Lifting point, if used | Hook or eye uncracked, with a latch; rating shown; overload warning sounds | OSH 164
  boom-drift: Boom cylinder drift in 5 minutes | Loaded bucket just off the ground, engine off, nobody under it; rod travel within the maker's limit | = mm
  loader-arms!: Loader arms and linkage | No cracks; pins retained; pinch-point guards in place beside the seat | 1926.602(a)(10)
  arm-prop: Loader arm safety prop | On the machine, unbent and with its pin. Never go under raised arms without it
  door-interlock!: Seat bar and door interlock | Tried from the seat with the arms down, nothing moves with the bar up or the door open
  mount-plate!: Attachment plate pins | Both pins fully through the attachment; it stays on when pressed to the ground
  rear-exit!: Emergency exit window | Release tag or hammer in place; nothing blocks the way out
  cab-guard!: Cab structure and roof guard | No cracks or loose mounts; roof guard fitted where rock may fall | OSH 153
  side-screens!: Cab side screens | Both in place, so no limb can reach the moving arms | 1926.602(a)(10)
  loader-bucket!: Loader bucket and hitch | Both pins are retained, or show through a quick hitch; no cracks at the hinges
  lift-tilt!: Lift and tilt | With everyone clear, the arms and bucket follow the lever, and hold on release
  rollover:
    - rops | 1926.1000
  earthmover-cab:
    - view | 1926.600(a)(5)
    - seat-belt | 1926.602(a)(2)
  earthmover-signals:
    - lights | OSH 152
    - horn | 1926.602(a)(9)
  earthmover-on-wheels:
    - steering
    - brakes | OSH 170; 1926.602(a)(4)
types:
  excavator:
    name: Excavator
    category: machine
    aliases: digger, trackhoe, hydraulic excavator, crawler excavator, tracked excavator, 360, tracked digger, backhoe, yumbo, power shovel, drag shovel
    pre_use:
      - tracks, bucket, digging-arm, hydraulics, diesel
      - tail-swing!: Digging and slewing area | Buried services marked; overhead lines clear; room to slew without trapping anyone
      - steps, earthmover-cab, lock-lever, earthmover-signals, motions, plant-on-tracks
    monthly:
      - diesel-monthly, tracks-monthly, slew-ring, arm-pins, bucket-wear, lifting-point
      - counterweight!: Counterweight bolts | All present and tight, with no gap or movement at the frame
      - cab-guard, boom-drift, plant-monthly
  mini-excavator:
    name: Mini excavator
    category: machine
    aliases: mini digger, micro digger, micro excavator, compact excavator, midi excavator, mini ex, mini backhoe, mini shovel, mini yumbo
    pre_use:
      - tracks
      - track-width: Expanding track frame, if fitted | Widens fully, with both sides out equally, and stays out for digging
      - swing-post!: Boom swing post and arm | Kingpin and arm pins retained; no cracks or heavy play
      - bucket, hydraulics, power-unit, rops, earthmover-cab, lock-lever, earthmover-signals
      - dozer-blade: Dozer blade | Raises, lowers and holds, with its pins retained and no leak at the ram
      - motions, plant-on-tracks
    monthly:
      - diesel-monthly
      - rubber-tracks: Rubber track cords and lugs | No steel cords showing or drive lugs missing; sprocket teeth not hooked
      - slew-ring, arm-pins, bucket-wear, lifting-point
      - canopy!: Canopy or cab mountings | Bolts and folding pins tight; no cracks; roof guard fitted where rock may fall | OSH 153
      - plant-monthly
  wheeled-excavator:
    name: Wheeled excavator
    category: machine
    aliases: rubber duck, rubber-tire excavator, wheeled 360, wheeled digger, wheelie, wheel shovel, tire yumbo
    pre_use:
      - wheels, bucket, digging-arm, hydraulics, power-unit, earthmover-cab, lock-lever, earthmover-signals
      - axle-lock!: Oscillating axle lock | Locks for digging, so the machine does not rock over the side
      - stabilisers!: Stabilisers and blade | Lower, hold the machine without sinking, and stow fully
      - motions, earthmover-on-wheels
    monthly:
      - diesel-monthly, wheels-monthly, steering-monthly
      - travel-lock: Slew lock for road travel | Pin or lock engages fully and holds the upper body in line
      - prop-shafts: Axles and drive shafts | Joints tight; no oil leaks; nothing wedged between twin tyres
      - slew-ring, arm-pins, bucket-wear, lifting-point, cab-guard, boom-drift, plant-monthly
  backhoe-loader:
    name: Backhoe loader
    category: machine
    aliases: backhoe, tractor loader backhoe, TLB, JCB, 3CX, 180 excavator
    pre_use:
      - wheels, loader-bucket, loader-arms
      - backhoe!: Backhoe arm and bucket | Kingpost, pins and coupler secure; no cracks; transport lock holds the boom
      - hydraulics, power-unit, rollover, earthmover-cab, earthmover-signals
      - rear-legs!: Rear stabiliser legs | Both lift the machine, hold it and stay up for travel
      - pedal-latch: Brake pedal latch | Locks the two pedals together for travel
      - earthmover-on-wheels
    monthly:
      - diesel-monthly, wheels-monthly, steering-monthly, arm-pins, bucket-wear, arm-prop
      - side-shift: Side-shift clamps and extending dipper | Clamps hold the carriage still; dipper wear pads within limits
      - seat-swivel: Swivel seat | Locks facing both ways; any travel warning sounds when it faces the rear
      - lifting-point, cab-guard, plant-monthly
  bulldozer:
    name: Bulldozer
    category: machine
    aliases: dozer, crawler dozer, crawler tractor, track-type tractor, buru
    pre_use:
      - tracks
      - blade!: Blade and push arms | Trunnion caps and pins tight; no cracks in the arms or their mountings
      - ripper: Ripper or winch, if fitted | Shank pins and tips retained; winch rope unkinked and unbroken
      - hydraulics, diesel, steps, rollover, earthmover-cab, earthmover-signals
      - decelerator!: Decelerator and parking lock | Pedal slows the machine; with the lock set, the travel lever gives no drive
      - blade-lift!: Blade lift and tilt | Follows the lever, holds its height and lowers under control
      - plant-on-tracks
    monthly:
      - diesel-monthly, tracks-monthly
      - equaliser: Equaliser bar and pivot shaft | No cracks or knocking; oil at level; pads whole
      - belly-guards: Belly guards | Bolted tight, with no oily debris packed above them
      - winch-rope!: Winch rope, if fitted | No kinks, crushing or broken strands along its length; end secure | OSH 168
      - arm-pins, bucket-wear, cab-guard, plant-monthly
  wheel-loader:
    name: Wheel loader
    category: machine
    aliases: loader, loading shovel, front-end loader, FEL, payloader, tool carrier, tire shovel, tractor shovel, shovel loader
    pre_use:
      - wheels | OSH 151-34
      - loader-bucket, loader-arms, hydraulics | OSH 151-34
      - hinge!: Centre hinge and lock bar | Engine off. Pins and steering rams secure; hoses across the hinge unchafed; lock bar stowed
      - power-unit, steps, rollover, earthmover-cab
      - earthmover-signals | OSH 151-34
      - lift-tilt | OSH 151-34
      - earthmover-on-wheels | OSH 151-34
    monthly:
      - diesel-monthly, wheels-monthly
      - centre-bearings: Centre hinge bearings | Watched from outside the crush zone, no lift or knock as the bucket is pressed down
      - backup-steering!: Emergency steering, if fitted | Steers both ways in the maker's engine-off test
      - head-guard!: Cab roof guard | No cracks, dents or loose mounts | OSH 151-32; OSH 153
      - steering-monthly, arm-pins | OSH 151-32
      - bucket-wear
      - plant-monthly | OSH 151-32
  skid-steer-loader:
    name: Skid steer loader
    category: machine
    aliases: skid steer, skid loader, Bobcat
    pre_use:
      - wheels, mount-plate, loader-arms, side-screens
      - hydraulics, diesel, steps, rollover, earthmover-cab, door-interlock, earthmover-signals, plant-on-tracks
    monthly:
      - diesel-monthly, wheels-monthly
      - chain-case: Drive chain cases | Oil at level; chains tensioned, with little free play at each wheel | OSH 168
      - arm-prop, rear-exit, cab-guard, arm-pins, bucket-wear, plant-monthly
  compact-track-loader:
    name: Compact track loader
    category: machine
    aliases: CTL, tracked skid steer, multi-terrain loader, posi-track, tracked Bobcat
    pre_use:
      - rubber-tracks: Rubber tracks and rollers | Tensioned; no cords showing or lugs torn off; rollers clear of stones
      - mount-plate, loader-arms, side-screens
      - hydraulics, diesel, steps, rollover, earthmover-cab, door-interlock, earthmover-signals, plant-on-tracks
    monthly:
      - diesel-monthly, tracks-monthly
      - cab-tilt!: Tilting cab hold-downs | Bolts tight; the latch holds the raised cab
      - arm-prop, rear-exit, cab-guard, arm-pins, bucket-wear, plant-monthly
  crawler-loader:
    name: Crawler loader
    category: machine
    aliases: tracked loader, tracked loading shovel, Drott, traxcavator, dozer shovel
    pre_use:
      - tracks, loader-arms
      - clam!: Bucket and clam jaw | Bucket and jaw pins retained; no cracks at the hinges
      - hydraulics, diesel, steps, rollover, earthmover-cab, earthmover-signals
      - implement-lock!: Loader lock-out | With it set, the arms and bucket do not move
      - lift-tilt, plant-on-tracks
    monthly:
      - diesel-monthly, tracks-monthly
      - loader-tower!: Loader tower | No cracks where it joins the main frame or at the ram anchors
      - arm-prop, arm-pins, bucket-wear, cab-guard, plant-monthly
  mini-loader:
    name: Stand-on mini loader
    category: machine
    aliases: mini skid steer, compact utility loader, Dingo, Kanga
    pre_use:
      - running-gear, mount-plate
      - lift-arms!: Lift arms and pins | No cracks or bends; every pin retained
      - hydraulics, diesel
      - platform: Standing platform and grab bar | Firm, with a clean non-slip surface
      - presence!: Operator presence control | Tried at a standstill, drive and attachment go dead when it is released
      - aux-neutral!: Attachment drive lever | Returns to neutral, and the engine will not start with it engaged
      - plant-on-tracks
    monthly:
      - diesel-monthly, arm-prop, arm-pins, bucket-wear
      - ballast!: Rear counterweights | Bolted on and right for the heaviest attachment used
      - plant-monthly
  motor-grader:
    name: Motor grader
    category: machine
    aliases: grader, road grader, blade
    pre_use:
      - wheels
      - mouldboard: Mouldboard and cutting edges | Bolts all present; slide rails clean; edges not worn into the board
      - circle!: Circle and drawbar | Ball joint and lift ram sockets tight; saddle pin locked; the circle holds the blade's angle
      - hydraulics, diesel, steps, rollover, earthmover-cab, earthmover-signals
      - wheel-lean: Wheel lean and frame articulation | Both move fully, hold, and return to straight
      - earthmover-on-wheels
    monthly:
      - diesel-monthly, wheels-monthly, steering-monthly
      - circle-shoes: Circle shoes and wear strips | Clearance within the maker's limit; the blade does not chatter
      - tandems: Tandem drive cases | Oil at level; chains tensioned; no leaks | OSH 168
      - scarifier: Scarifier or ripper | Shanks and tips retained; beam uncracked
      - bucket-wear, plant-monthly
  scraper:
    name: Scraper
    category: machine
    aliases: motor scraper, wheel tractor-scraper, pan, box scraper, open-bowl scraper, scrape dozer
    pre_use:
      - wheels
      - gooseneck!: Gooseneck and hitch | No cracks; kingpins and steering links retained
      - bowl: Bowl, apron and ejector | Edges bolted tight; rollers in place; nothing jammed; apron lock pin on board
      - hydraulics, diesel, steps, rollover, earthmover-cab, earthmover-signals
      - retarder!: Retarder | Slows the machine when applied, with no overheat warning
      - earthmover-on-wheels
    monthly:
      - diesel-monthly, wheels-monthly, steering-monthly
      - cushion-hitch: Cushion hitch | Accumulator charged; locks down for loading
      - push-block: Push block and bail | Uncracked, with pins retained
      - elevator: Elevator chains or bowl ropes, if fitted | Tensioned, with no cracked links, bent flights or broken strands | OSH 168
      - bucket-wear, plant-monthly
  trencher:
    name: Trencher
    category: machine
    aliases: ditcher, chain trencher, trench digger, rock wheel, Ditch Witch
    pre_use:
      - services!: Buried services | Located and marked along the whole run
      - running-gear
      - chain: Digging chain or wheel | Seen with the engine off, it is tensioned, with teeth tight and none missing
      - boom-guard!: Boom guard bar and auger guard | Both fixed in place and unbent
      - hydraulics, diesel
      - ride-on!: Rollover frame and belt, if ride-on | Frame undamaged and locked upright; belt latches | 1926.602(a)(2)
      - signals: Lights and horn, if ride-on | Lamps work; the horn and any reversing alarm are heard above site noise | OSH 152; 1926.602(a)(9)
      - presence!: Operator presence cut-out | With the chain raised and everyone clear, it stops as you rise from the seat or release the handle
      - plant-on-tracks
    monthly:
      - diesel-monthly
      - headshaft: Headshaft and nose roller | No bearing play; sprocket teeth not hooked
      - chain-wear: Chain pins and side plates | No cracked plates or worn-through rollers; adjustment is left | OSH 168
      - frame, plant-monthly
  tractor:
    name: Tractor
    category: machine
    aliases: utility tractor, farm tractor, agricultural tractor
    pre_use:
      - wheels
      - pto!: Power take-off guards | Engine off. Master shield on; shaft guard whole, chained and free to turn; unused stub capped
      - hitch!: Drawbar and pick-up hitch | Locked, with the pin clipped; trailer brake and light lines connected
      - linkage: Three-point linkage | Lynch pins in; arms and top link unbent
      - hydraulics, diesel, rollover, earthmover-cab, lights, horn, steering, brakes
    monthly:
      - diesel-monthly, wheels-monthly, steering-monthly
      - hitch-wear!: Hitch hook and pin wear | Within the maker's limit; a towing eye cannot jump the keeper
      - pto-stop!: Power take-off clutch | Stops the shaft promptly; the engine will not start with it engaged
      - hydraulics-monthly, brakes-monthly
