family: Trucks and site transport
shared:
  body-prop: Body prop | On the vehicle, unbent and with its lock. Never go under a raised body without it
  coupling!: Trailer coupling, if used | Locked and pinned; safety chains, lights and any air lines connected | 1926.601(b)(14)
  carrier-monthly:
    - hydraulics-monthly, clutch, brakes-monthly | OSH 151-54
    - inspection: Two-yearly inspection | The periodic inspection or service is recorded and in date | OSH 151-53
  tank-mounts!: Tank mountings | Bolts and springs tight; no cracks at the saddles
types:
  dump-truck:
    name: Dump truck
    category: machine
    aliases: tipper, tipper lorry, tipper truck, tip truck, end dump, tandem dump, truck and dog, muck wagon, dump car, danpu
    pre_use:
      - truck-cold
      - tailgate!: Tailgate and load sheet | Latches lock shut; hinge pins retained; any sheet and its arms are secured
      - body-prop | 1926.601(b)(10)
      - coupling, truck-kit
      - tipping!: Tipping gear | On level ground with nothing overhead, it raises and lowers with no leaks; lever latches; body-up warning works | 1926.601(b)(11); OSH 151-75
      - truck-running
    monthly:
      - body-hinges!: Body hinges and ram mounts | With the body propped, pins are retained and the subframe is uncracked
      - cab-shield: Cab shield | Covers the cab, with no holes or cracked supports | 1926.601(b)(6)
      - hydraulics-monthly, truck-monthly
  off-highway-dump-truck:
    name: Off-highway dump truck
    category: machine
    aliases: ADT, articulated dump truck, articulated hauler, artic dumper, rigid dump truck, rock truck, haul truck, Moxy, heavy dump, off-road dump
    pre_use:
      - wheels, hydraulics | OSH 151-57
      - hitch!: Hitch and steering rams | Engine off. Pins retained; no cracks; any lock bar is stowed
      - power-unit, steps, rops, view
      - seat-belt | 1926.602(a)(2)
      - lights | OSH 151-57
      - horn | OSH 151-57; 1926.602(a)(9)
      - hoist!: Body hoist and body-up warning | On level ground with nothing overhead, the body rises and seats; the warning shows until it is down | OSH 151-57
      - steering | OSH 151-57
      - brakes | OSH 151-57; 1926.602(a)(4)
      - retarder!: Retarder and secondary brake | Tried on level ground before the first descent, each slows the truck on its own
    monthly:
      - diesel-monthly, wheels-monthly
      - struts: Suspension struts | Ride height even; no oil leaks; links and pads sound
      - body-prop
      - backup-steering!: Secondary steering | Turns the truck both ways in the maker's engine-off test | OSH 151-54
      - body-pivots!: Body pivots and pads | With the body propped, pins are retained, pads whole and welds uncracked | OSH 151-54
      - carrier-monthly
  site-dumper:
    name: Site dumper
    category: machine
    aliases: dumper, forward tipping dumper, swivel dumper, high-tip dumper, wheel dumper, wheel carrier
    pre_use:
      - wheels, hydraulics | OSH 151-57
      - articulation, diesel, steps, rops, seat-belt
      - forward-view!: View over the skip | From the seat you can see a person in front, over the load or on the camera
      - lights, horn | OSH 151-57
      - skip!: Skip tip and swivel | On level ground, it tips and returns under control; a swivel skip locks straight ahead | OSH 151-57
      - steering, brakes | OSH 151-57
    monthly:
      - diesel-monthly, wheels-monthly
      - skip-pivots!: Skip pivots, turntable and prop | With the skip propped, pins are retained and bolts tight; the prop is unbent | OSH 151-54
      - belt-beacon: Seat belt beacon and interlock, if fitted | Beacon shows only when buckled; the interlock is not bypassed
      - steering-monthly | OSH 151-54
      - carrier-monthly
  tracked-carrier:
    name: Tracked carrier
    category: machine
    aliases: tracked dumper, track dumper, crawler carrier, Morooka, carrier dump, crawler dump, rough-terrain carrier
    pre_use:
      - tracks, hydraulics | OSH 151-57
      - bogies: Bogie rollers | All pivot freely, with the track guides running between them
      - diesel, rops, plant-cab
      - lights, horn | OSH 151-57
      - bed!: Dump bed | Raises, holds and lowers under control; side gates latch. Never go under it without its prop | OSH 151-57
      - facing: Travel direction indicator, if it slews | Shows which way the tracks will drive
      - track-drive | OSH 151-57
    monthly:
      - diesel-monthly, tracks-monthly
      - bed-hinges!: Bed hinges and turntable | With the bed propped, pins are retained, bolts tight and welds uncracked | OSH 151-54
      - levers!: Steering levers | Spring to neutral; the carrier runs straight | OSH 151-54
      - carrier-monthly
  flatbed-truck:
    name: Flatbed truck
    category: machine
    aliases: truck, lorry, flatbed, flatbed lorry, stake truck, dropside, tray truck, hira-body, flat body
    pre_use:
      - truck-cold
      - sides!: Headboard and drop sides | Sound, with every latch and stake locked | OSH 151-75
      - lashings!: Load and lashings | Load within the rating, against the headboard, under tight, uncut straps or chains
      - tail-lift!: Tail lift, if fitted | Holds its load without leaks and locks shut for travel | OSH 151-75
      - coupling, truck-kit, truck-running
    monthly:
      - deck: Load deck | No rot, holes or lifted boards; bolted tight to the chassis
      - rings: Lashing rings | Uncracked, unstretched and firmly fixed
      - truck-monthly
  pickup-or-van:
    name: Pickup or van
    category: machine
    aliases: pickup, pickup truck, van, site van, crew truck, crew cab, 4x4, crew bus, service truck, car, ute, light vehicle, LV, kei truck, light van
    pre_use:
      - truck-cold
      - cargo: Tools and cargo | Tied down or behind a bulkhead; nothing loose among the seats
      - rack!: Roof rack, if fitted | Bolted tight, with ladders and pipes clamped to it
      - doors: Doors and tailgate | Each latches shut
      - whip: Site beacon and whip flag, if required | Fixed high enough for a plant operator to see; the beacon flashes
      - coupling, truck-kit, truck-running
    monthly:
      - passenger-belts: Passenger seats and belts | Every seat is fixed and has a belt that latches and retracts
      - spare: Spare wheel and roadside kit | Spare inflated; jack, warning triangle and first aid kit on board
      - truck-monthly
  water-truck:
    name: Water truck
    category: machine
    aliases: water bowser, water tanker, water cart, water tender, water wagon, sprinkler truck, sansui-sha
    pre_use:
      - truck-cold
      - tank: Water tank and hatch | No leaks; hatch shut; vent clear; fill hose disconnected
      - pump-guard!: Pump drive guard | Covers the whole shaft and coupling
      - coupling, truck-kit
      - spray: Spray heads | Each turns on and off from the cab, with no dribble | OSH 151-75
      - truck-running
    monthly:
      - tank-mounts
      - baffles: Tank baffles | Seen from the hatch without entering, none is cracked or loose
      - ladder: Tank ladder and top rail | Firm, with non-slip rungs
      - truck-monthly
  vacuum-excavator:
    name: Vacuum excavator
    category: machine
    aliases: suction excavator, vac-ex, hydrovac, vac truck, vacuum tanker, sucker truck, NDD truck, vacuum car
    pre_use:
      - truck-cold
      - suction!: Suction hose and boom | Clamps locked; no holes or hydraulic leaks; the boom stows and locks | OSH 151-75
      - door!: Spoil tank door | Seals and locks shut. Never go under the open door without its prop
      - lance!: Air or water lance | Hose and insulated shaft undamaged; aimed at the ground, its flow stops on release
      - coupling, truck-kit
      - vacuum-break!: Vacuum relief and stop | Kills the suction at once from the remote and from the truck
      - truck-running
    monthly:
      - filters: Filters and separator | Unholed and clean; no dust at the exhaust
      - fan: Fan or blower | Runs without vibration; drive guard fixed
      - bonding!: Earthing lead | Unbroken, with a clean clamp
      - tank-mounts, hydraulics-monthly, truck-monthly
  fuel-truck:
    name: Fuel and service truck
    category: machine
    aliases: fuel truck, fuel tanker, lube truck, refueller, tank lorry
    pre_use:
      - truck-cold
      - compartments!: Product tanks and valves | Lids locked; valves shut and dry; hazard placards match the load
      - nozzle!: Delivery hose and nozzle | No cracks or drips; the nozzle shuts off by itself | 1926.152(g)(4); OSH 151-75
      - static!: Static bonding reel | Cable unbroken; clamp bites on bare metal
      - spill-kit!: Emergency kit | Extinguishers are charged and within reach. Restock used absorbents before leaving | 1926.152(g)(11)
      - coupling, truck-kit, truck-running
    monthly:
      - shut-off!: Emergency fuel shut-off | Stops the pump and closes the foot valves
      - vents!: Tank vents and overfill cut-off | Seen from outside the tank, vents are clear and lid seals whole; the cut-off passes its test
      - tank-mounts, truck-monthly
  equipment-trailer:
    name: Equipment trailer
    category: machine
    aliases: trailer, plant trailer, tag trailer, utility trailer, box trailer
    pre_use:
      - hitch!: Hitch and breakaway cable | Coupling locked on; cable or chains fixed to the towing vehicle | 1926.601(b)(14)
      - jockey: Jockey wheel and prop stands | Fully raised and clamped for travel
      - wheels | 1926.601(b)(14)
      - ramp!: Tail ramp | Hinges sound; pinned upright for travel
      - load!: Load position and lashings | Within the plated weight, slightly nose-heavy and tied down at four points
      - lights | 1926.601(b)(14)
      - trailer-brakes!: Trailer brakes | Apply with the towing vehicle's; the handbrake holds | 1926.601(b)(14)
    monthly:
      - eye!: Towing eye or ball socket | Wear within the indicator or limit; bolts tight; damper resists
      - bearings!: Wheel bearings | With the trailer chocked and the axle on a stand, no wheel has play or rumble
      - floor: Floor and tie-down points | No rot or cracks; rings firmly fixed
      - tread, wheels-monthly, suspension, frame
  low-loader:
    name: Low loader
    category: machine
    aliases: lowboy, float, low-bed trailer, plant transporter, beavertail, self loader
    pre_use:
      - truck-cold
      - fifth-wheel!: Fifth wheel and neck, if articulated | Jaw locked and clipped; neck pins in; air and light lines connected | 1926.601(b)(14)
      - ramps!: Loading ramps and deck | No leaks or broken boards; ramps chained up for travel | OSH 151-75
      - chains!: Chains and binders | Rated for the load, unstretched and tight
      - truck-kit, truck-running
    monthly:
      - kingpin!: Kingpin and rubbing plate, if fitted | Wear within the gauge; no cracks
      - winch!: Loading winch, if fitted | Rope unkinked and unbroken; the brake holds
      - frame, hydraulics-monthly, truck-monthly
  utility-vehicle:
    name: Utility vehicle
    category: machine
    aliases: UTV, side-by-side, Gator, buggy, site buggy
    pre_use:
      - wheels | 1926.601(b)(14); OSH 151-63
      - power-unit, rops, view
      - seat-belt | 1926.601(b)(14)
      - nets!: Doors or side nets | Latch shut on both sides
      - box: Cargo box | Latched down, with the load tied and within its rating | OSH 151-63
      - coupling
      - pedal!: Accelerator pedal | With the power off, it springs back; nothing is loose in the footwell | 1926.601(b)(14)
      - lights, horn, steering, brakes | 1926.601(b)(14); OSH 151-63
    monthly:
      - hours
      - boots: Drive shaft boots and wishbones | Boots unsplit; arms straight; bushes tight
      - limiter: Speed limiter | Holds the vehicle to the site setting
      - wheels-monthly, steering-monthly, brakes-monthly
  quad-bike:
    name: Quad bike
    category: machine
    aliases: ATV, quad, all-terrain vehicle, four-wheeler
    pre_use:
      - soft-tyres!: Low-pressure tyres | Equal side to side on a low-pressure gauge; no cuts; nuts tight | 1926.601(b)(14)
      - diesel
      - racks: Racks and footwells | Loads tied and within the rack limits; footwells unbroken
      - coupling
      - helmet!: Rider's helmet | At hand, uncracked and with a working strap
      - throttle!: Thumb throttle | With the engine off, it snaps shut at full lock either way | 1926.601(b)(14)
      - engine-stop
      - lights, horn, steering, brakes | 1926.601(b)(14)
    monthly:
      - final-drive: Drive chain or shaft | Adjusted, lubricated and guarded
      - crush-bar!: Crush protection bar, if fitted | Unbent and bolted tight
      - wheels-monthly, steering-monthly, brakes-monthly
  site-locomotive:
    name: Site locomotive
    category: machine
    aliases: loco, tunnel locomotive, battery loco, muck train, rail car
    pre_use:
      - power-unit
      - couplings!: Couplings and safety chains | Pins locked and chains on between every car | OSH 232; 1926.800(r)(1)(i)
      - running-gear!: Rail wheels | Every one is on the rail, with its flange whole
      - track!: Track ahead | Clear of people and objects, with the points set
      - collector: Current collector, if fitted | Seen from a safe distance, it bears evenly on the wire, with sound insulation | OSH 232
      - air!: Air pipes | Pressure builds and holds, with no hiss | OSH 232
      - signals!: Headlamps and warning bell | Lamps lit at both ends; the bell or horn is loud | OSH 232
      - controller!: Controller and dead-man device | Each notch and safety device works; power cuts and the brake applies on release | OSH 232
      - train-brakes!: Train brakes and sanders | Stop the train from walking pace and hold it on the grade | OSH 232; 1926.800(r)(1)(i)
    monthly:
      - flanges!: Wheel flanges and axle boxes | No sharp flanges, flats or hot bearings
      - rigging!: Brake blocks and linkage | Blocks within limits; pins retained; stroke in range | OSH 230
      - drawgear!: Drawgear | No cracks or elongated holes; buffers sound | OSH 230
      - circuits!: Traction circuits, if electric | With the supply isolated, insulation is sound, fuses correct and contacts unburnt | OSH 230
