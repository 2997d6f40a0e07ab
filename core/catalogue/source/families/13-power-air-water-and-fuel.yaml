family: Power, air, water and fuel
types:
  generator:
    name: Generator
    category: machine
    aliases: genset, genny, diesel generator, generating set, towable generator, hatsudenki, engine generator
    pre_use:
      - exhaust!: Exhaust position | In open air, away from doors, cabins, trenches and anything that burns
      - diesel
      - earth!: Earth connection | Wire unbroken and tight at the frame and at the electrode | OSH 352
      - terminals!: Output terminals and sockets | Covers shut; cables tight and undamaged; dry, with no scorching
      - guards
      - output: Voltage and frequency | Steady at the plate values, with no warning lamps
      - breaker!: Output earth-leakage breaker | Trips at once on the test button, then resets | OSH 352
      - emergency-stop
    monthly:
      - diesel-monthly
      - bund: Base tank and bund | Bund empty of fuel and rainwater; drain plug in
      - alternator: Alternator vents and mounts | Vents clear; rubber mounts whole; no smell of burnt insulation
      - earth-resistance: Earth electrode resistance | Measured by an electrician; within the figure in the site's electrical design | = Ω
      - voltage: Output voltage under load | Within the maker's tolerance of the plate value | = V
