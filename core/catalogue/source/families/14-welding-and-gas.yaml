family: Welding and gas
shared:
  fire-watch!: Hot work area | Cleared or covered against sparks, with an extinguisher at hand | 1926.352(d)
  leads!: Welding leads | No bare wire or loose joints; no repairs near the holder | 1926.351(b)
  holder!: Electrode holder | Insulation whole, with a tight, covered cable joint | 1926.351(a)(2); OSH 352
  return!: Return lead and clamp | As heavy as the welding lead; clamped to clean metal close to the work | 1926.351(c)(1)
  earth!: Frame earth | Connected and tight | 1926.351(c)(5); 1926.351(c)(6); OSH 352
  screens: Screens and fume control | Screens shield others from the arc; fume is drawn or blown away | 1926.351(e)
  vrd!: Voltage-reducing device, where required | Passes its test button or shows its safe lamp | OSH 352; OSH 332
  upright!: Cylinder restraint | Upright and chained, away from heat and sparks | 1926.350(a); 1926.350(b)(1); OSH 263
  regulators!: Regulators and gauges | Right for the gas and undamaged; needles rest at zero; no oil or grease | 1926.350(h); 1926.350(i)
  gas-hoses!: Gas hoses | Easy to tell apart; no cracks or burns; ends crimped or clamped | 1926.350(f)(3); 1926.350(f)(1); OSH 262
  leak-test!: Leak test | Leak spray shows no bubbles at valves, couplings or the torch | 1926.350(g)(2); OSH 262
  terminals!: Output terminals | With the set isolated, they are tight and covered, with no heat marks
  vents: Cooling vents and fan | Clear of metal dust; the fan runs
  creep!: Regulator creep | Outlet pressure holds steady with the torch shut
  hose-flex!: Hoses, bent along their length | No cracks open up; no taped repairs or copper joiners
types:
  arc-welder:
    name: Arc welder
    category: machine
    aliases: welder, stick welder, MMA welder, welding set, welding machine, inverter welder
    pre_use:
      - fire-watch
      - dry!: Welding position | The set and the welder's footing are dry
      - cord, earth, leads, holder, return, screens, earth-leakage, vrd
      - current: Current control | Adjusts smoothly; the main switch cuts the output
    monthly:
      - terminals, vents
      - idle-voltage!: Voltage at the holder when idle | Measured by an electrician; within the figure on the set or its reducing device | = V
      - quiver: Electrode oven or quiver | Lead sound; keeps rods dry
      - electrical-test
  gas-shielded-welder:
    name: MIG or TIG welder
    category: machine
    aliases: MIG welder, TIG welder, MAG welder, wire feed welder, flux core welder, CO2 welder, semi-automatic welder
    pre_use:
      - fire-watch, upright
      - shield-gas!: Shielding gas line | No leaks; gas cannot collect in a pit or closed space
      - cord, earth
      - torch!: Torch and its cable | With the set off, insulation is whole and the nozzle is clear of spatter | 1926.351(b); OSH 352
      - return, screens, earth-leakage
      - trigger!: Torch trigger | Current, wire and gas stop on release
    monthly:
      - terminals, vents
      - feed: Wire feed rolls and liner | Feed evenly; the spool is retained and covered
      - coolant: Torch coolant, if fitted | At level, with no leaks
      - electrical-test
  engine-welder:
    name: Engine-driven welder
    category: machine
    aliases: welder generator, diesel welder, engine welder, mobile welder
    pre_use:
      - fire-watch
      - exhaust!: Welder's exhaust | In open air, away from the work, trenches and gas cylinders
      - diesel, earth, leads, holder, return, screens, vrd
      - auxiliary!: Auxiliary sockets | Undamaged; their earth-leakage breaker trips on test | OSH 352
      - engine-stop
    monthly:
      - diesel-monthly, terminals
      - idler: Automatic idle | Picks up on striking an arc and drops back after
      - mounting!: Skid and lifting eye | Bolted down and uncracked
      - electrical-test
  gas-cutting-set:
    name: Gas cutting set
    category: machine
    aliases: oxy-acetylene torch, cutting torch, cutting rig, burning gear, oxy-propane set, oxy set, gas welding set, gas axe, gas cutter, sanso
    pre_use:
      - fire-watch, upright
      - key!: Cylinder valves | Open and shut easily; the key stays on the fuel cylinder | 1926.350(d)(2)
      - regulators
      - arresters!: Flashback arresters | Fitted on both lines, the right way round, and not tripped
      - gas-hoses
      - torch!: Cutting torch and tip | Valves shut fully; the tip is clean and seated | 1926.350(g)(2)
      - leak-test
    monthly:
      - creep, hose-flex
      - check-valves!: Non-return valves | Pass no gas backwards
      - dates!: Arrester and regulator dates | Within the maker's test or replacement interval
      - trolley: Cylinder trolley | Wheels and chains are sound
  propane-torch:
    name: Propane torch
    category: machine
    aliases: roofing torch, gas torch, blowtorch, blowlamp, brazing torch, weed burner
    pre_use:
      - fire-watch, upright, regulators
      - burst-valve!: Hose failure valve | Fitted at the regulator
      - gas-hoses
      - stand!: Burner and stand | Burner tight; the stand keeps the flame off the surface
      - leak-test
      - pilot!: Torch lever | The flame drops to pilot on release, and the valve puts it out
    monthly:
      - creep, hose-flex
      - jet: Burner jet | Clean, giving a steady blue flame
      - swivel!: Handle swivel | Turns without leaking
  plasma-cutter:
    name: Plasma cutter
    category: machine
    aliases: plasma, plasma torch
    pre_use:
      - fire-watch, cord, earth
      - torch-lead!: Plasma torch and lead | No cracks, burns or bare wire | OSH 352
      - consumables: Electrode and nozzle | Seen with the power off, not deeply pitted; the cap is tight
      - air: Air supply | Dry, and at the maker's pressure
      - return, screens, earth-leakage
      - trigger!: Trigger guard | Stops the torch firing by accident
    monthly:
      - cap-switch!: Cap sensor | Cap loosened with the power off, the set then shows a fault. Switch off again to refit it
      - filter: Air filter bowl | Drained and clean
      - vents, electrical-test
  pipe-fusion-welder:
    name: Pipe fusion welder
    category: machine
    aliases: butt fusion machine, electrofusion box, poly welder, HDPE welder
    pre_use:
      - cord
      - plate!: Heater plate or fusion leads | Coating clean and unscratched; leads whole; the hot plate has its stand
      - trimmer!: Trimmer | Blades tight; it runs only when locked in the frame
      - clamps!: Pipe clamps | Hold the pipes in line, with no hydraulic leaks
      - shelter: Shelter | Keeps the joint and the electrics dry
      - earth-leakage
    monthly:
      - temperature: Heater plate temperature | By surface probe; within the welding procedure's range | = °C
      - rods: Guide rods | Clean and straight; the carriage slides freely
      - calibration: Controller calibration | In date
      - electrical-test
  gas-cylinder:
    name: Gas cylinder
    category: material
    aliases: gas bottle, propane tank, LPG bottle, oxygen cylinder, acetylene cylinder, gas cage, bombe, bonbe
    pre_use:
      - label!: Gas label | Readable, and names the gas expected
      - shell!: Cylinder shell | No dents, bulges, arc burns or deep rust | 1926.350(c)(3)
      - upright
      - valve!: Valve outlet | Undamaged and free of oil, with no hiss or smell | 1926.350(i); OSH 263
      - cap!: Valve cap or guard | On whenever it is moved or stored | 1926.350(a)
      - cool!: Cylinder temperature | Cool and shaded; Japan's limit is 40 °C. If one is heating by itself, clear the area and raise the alarm | OSH 263
    monthly:
      - separation!: Stored oxygen and fuel gas | 20 ft apart or split by a 5 ft half-hour fire barrier, the US rule | 1926.350(a)(10)
      - empties: Empty cylinders | Marked, shut and kept apart from full ones | OSH 263
      - cage!: Cylinder store | Ventilated, locked and signed, away from drains and cellars
      - test-date: Cylinder test date | Not overdue
