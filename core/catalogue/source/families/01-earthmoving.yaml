family: Earthmoving machines
shared:
  bucket!: Bucket and its pins | Pins retained and coupler locked; no cracks or loose teeth
  digging-arm!: Boom and dipper arm | No cracks, dents or flaking paint at welds; pin keepers in place
  lock-lever!: Control lock lever | With the lever raised, no control moves the machine
  slew-brake!: Slew and slew brake | Turns smoothly, stops when released and does not drift round
  bucket-wear: Bucket or blade wear | Teeth, edges and wear plates within limits; no cracks at the lugs or back | OSH 168
  arm-pins!: Working gear pins and bushes | Greased; play within the maker's limit; no cracks around the bosses | OSH 168
  lifting-point!: Lifting point, if used | Hook or eye uncracked, with a latch; rating shown; overload warning sounds | OSH 164
  boom-drift: Boom cylinder drift in 5 minutes | Loaded bucket just off the ground, engine off; rod travel within the maker's limit | = mm
types:
  excavator:
    name: Excavator
    category: machine
    aliases: digger, trackhoe, hydraulic excavator, crawler excavator, tracked excavator, 360, tracked digger, backhoe, yumbo, power shovel, drag shovel
    pre_use:
      - tracks, bucket, digging-arm, hydraulics, diesel
      - tail-swing: Counterweight and tail swing | Counterweight secure; room to slew without trapping anyone against a wall or vehicle
      - steps, plant-cab, lock-lever, plant-signals, slew-brake, plant-on-tracks
    monthly:
      - diesel-monthly, tracks-monthly, slew-ring, arm-pins, bucket-wear, lifting-point
      - cab-guard!: Cab structure and roof guard | No cracks or loose mounts; roof guard fitted where rock may fall | OSH 153
      - boom-drift, plant-monthly
