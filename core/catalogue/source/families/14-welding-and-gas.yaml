family: Welding and gas
shared:
  fire-watch!: Hot work area | Cleared or covered against sparks, with an extinguisher at hand | 1926.352(d)
  leads!: Welding leads | No bare wire or loose joints; no repair within 10 ft of the holder, the US limit | 1926.351(b)
  holder!: Electrode holder | Insulation whole, with a tight, covered cable joint | 1926.351(a)(2); OSH 352
  return!: Return lead and clamp | Uncut and rated for the current; clamped to clean metal close to the work, never to a gas or fuel pipe | 1926.351(c)(1)
  earth!: Frame earth | The earth wire is unbroken and tight at both ends; N/A if the set is made to need none | 1926.351(c)(5); 1926.351(c)(6); OSH 352
  screens: Arc screens | Unholed, and placed so that nobody nearby can see the arc | 1926.351(e)
  fume: Fume control | Fume is drawn or blown away from the face, and cannot build up
  dry!: Working position | The set, its leads, your gloves and your footing are dry
  case!: Case of the set | Every panel is on, so that no live part can be touched
  vrd!: Voltage-reducing device, where required | Passes its test button or shows its safe lamp | OSH 352; OSH 332
  upright!: Cylinder restraint | Upright and chained, away from heat and sparks | 1926.350(a); 1926.350(b)(1)
  shell!: Cylinder shell | No dents, bulges, arc burns or deep rust | 1926.350(c)(3)
  regulators!: Regulators and gauges | Right for the gas, undamaged and free of oil; with the gas off and vented, any needles rest at zero | 1926.350(h); 1926.350(i)
  leak-test!: Leak test | With the gas on and nothing lit, leak spray shows no bubbles at valves, couplings or the torch | 1926.350(g)(2)
  terminals!: Output terminals | With the set isolated, they are tight and covered, with no heat marks
  vents: Cooling vents and fan | Clear of metal dust; the fan runs
  creep!: Regulator creep | With the torch shut, the outlet pressure does not climb; N/A if there is no gauge
  hose-flex!: Hoses, bent along their length | No cracks open up; no taped repairs or copper joiners
types:
  arc-welder:
    name: Arc welder
    category: machine
    aliases: welder, stick welder, MMA welder, welding set, welding machine, inverter welder
    pre_use:
      - fire-watch, dry, case
      - cord, earth, leads, holder, return, screens, fume, earth-leakage, vrd
      - current: Current control | Adjusts smoothly over its range
      - main-switch!: Main switch | Within reach, and cuts the output
    monthly:
      - terminals, vents
      - idle-voltage!: Voltage at the holder when idle | Measured by an electrician; within the figure on the set or its reducing device | = V
      - quiver: Electrode oven or quiver, if used | Its lead is undamaged, and it keeps the rods dry
      - electrical-test
  gas-shielded-welder:
    name: MIG or TIG welder
    category: machine
    aliases: MIG welder, TIG welder, MAG welder, wire feed welder, flux core welder, CO2 welder, semi-automatic welder
    pre_use:
      - fire-watch, dry, upright, shell
      - shield-gas!: Shielding gas line | Regulator and hose are undamaged and do not hiss; gas cannot collect in a pit or closed space | 1926.350(h)
      - case, cord, earth
      - torch!: Torch and its cable | With the set off, insulation is whole and the nozzle is clear of spatter | 1926.351(b); OSH 352
      - return, screens, fume, earth-leakage
      - trigger!: Torch trigger | With latching off, current and wire stop on release, and the gas soon after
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
      - fire-watch, dry
      - exhaust!: Welder's exhaust | In open air, away from the work, trenches and gas cylinders
      - diesel, guards, earth, leads, holder, return, screens, fume, vrd
      - auxiliary!: Auxiliary sockets | Undamaged; their earth-leakage breaker trips on test | OSH 352; 1926.404(b)(1)(iii)(C)
      - engine-stop
    monthly:
      - diesel-monthly, terminals
      - idler: Automatic idle | Picks up on striking an arc and drops back after
      - mounting!: Skid and lifting eye | Bolted down and uncracked
      - towing
      - electrical-test: Electrical test record | Insulation and socket earth tests are in date under the site's scheme
  gas-cutting-set:
    name: Gas cutting set
    category: machine
    aliases: oxy-acetylene torch, cutting torch, cutting rig, burning gear, oxy-propane set, oxy set, gas welding set, gas axe, gas cutter, sanso
    pre_use:
      - fire-watch
      - upright | OSH 263
      - shell
      - key!: Cylinder valves | Turn easily and are free of oil; the fuel valve keeps its key and opens at most 1.5 turns, the US limit | 1926.350(d)(2); OSH 263
      - regulators
      - arresters!: Flashback arresters | Fitted on both lines, the right way round, and not tripped
      - gas-hoses!: Gas hoses | Oxygen and fuel are easy to tell apart; no cracks or burns; ends crimped or clamped | 1926.350(f)(3); 1926.350(f)(1); OSH 262
      - torch!: Cutting torch and tip | Valves shut fully; the tip is clean and seated | 1926.350(g)(2)
      - leak-test | OSH 262
      - flame!: Flame | Purged and lit with a spark lighter, it burns steadily with no popping or backfire
    monthly:
      - creep, hose-flex
      - tape: Tape on paired hoses | Hides at most 4 in of every 12, the US limit | 1926.350(f)(2)
      - check-valves!: Non-return valves | Taken off and tested as the maker states, they pass no gas backwards
      - dates!: Arrester and regulator dates | Within the maker's test or replacement interval
      - trolley: Cylinder trolley | Wheels and chains are sound
  propane-torch:
    name: Propane torch
    category: machine
    aliases: roofing torch, gas torch, blowtorch, blowlamp, brazing torch, weed burner
    pre_use:
      - fire-watch, upright, shell, regulators
      - burst-valve!: Hose failure valve, where required | Fitted at the regulator, so that a cut hose shuts the gas off
      - gas-hoses!: Propane hose | Made for propane, with no cracks, burns or bitumen on it; ends crimped or clamped | 1926.350(f)(3)
      - stand!: Burner and stand | Burner tight; the stand keeps the flame off the surface
      - leak-test
      - pilot!: Torch lever and valve | Any lever drops the flame to pilot on release, and the valve puts it out
    monthly:
      - creep, hose-flex
      - jet: Burner jet | Clean, giving a steady blue flame
      - swivel!: Handle swivel | Turns without leaking
  plasma-cutter:
    name: Plasma cutter
    category: machine
    aliases: plasma, plasma torch
    pre_use:
      - fire-watch, dry, case, cord, earth
      - torch-lead!: Plasma torch and lead | No cracks, burns or bare wire | OSH 352
      - consumables: Electrode and nozzle | Seen with the power off, not deeply pitted; the cap is tight
      - air: Air supply | Dry, and at the maker's pressure
      - return, screens, fume, earth-leakage
      - trigger!: Trigger guard | Tried with the power off, it springs back and blocks the trigger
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
      - plate!: Heater plate or fusion leads | No bare wire or cracked handle; a hot plate has its insulated stand
      - coating: Heater plate coating, if fitted | Seen cold, it is clean and unscratched
      - trimmer!: Trimmer, if fitted | Blades tight; it runs only when locked in the frame
      - clamps: Pipe clamps | Hold the pipes in line, with no hydraulic leaks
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
      - shell
      - upright | OSH 263
      - valve!: Valve outlet | Undamaged and free of oil, with no hiss or smell | 1926.350(i); OSH 263
      - cap!: Valve cap or guard | Fitted and tight on every cylinder that is not connected for use | 1926.350(a)
      - cool!: Cylinder temperature | Cool and shaded; Japan's limit is 40 °C. If one is heating by itself, clear the area and raise the alarm | OSH 263
    monthly:
      - separation!: Stored oxygen and fuel gas | 20 ft apart or split by a 5 ft half-hour fire barrier, the US rule | 1926.350(a)(10)
      - empties: Empty cylinders | Marked, shut and kept apart from full ones | OSH 263
      - cage!: Cylinder store | Ventilated, and away from drains, cellars and flames
      - test-date: Cylinder test date | The date on the collar or shoulder has not passed
