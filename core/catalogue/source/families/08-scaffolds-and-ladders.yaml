family: Scaffolds and ladders
shared:
  stiles!: Side rails (stiles) | Straight, with no splits, dents, corrosion or sharp edges | 1926.1053(b)(16); OSH 527
  rungs!: Rungs or treads | All present, tight and unbent; free of oil, mud and ice | 1926.1053(b)(16); 1926.1053(b)(2)
  ladder-feet!: Ladder feet | All present with grip left, standing on firm, level, non-slip ground | 1926.1053(b)(6)
  ladder-wires!: Live electrical parts nearby | None within reach, or the side rails are clean, dry and non-conductive | 1926.1053(b)(12)
  ladder-label: Duty label and ID tag | Readable, and the rating suits site work with tools
  ladder-material!: Rail material, close up | No cracks at rivets, bare glass fibre or rot; no paint hiding the surface
types:
  extension-ladder:
    name: Extension ladder
    category: material
    aliases: ladder, extending ladder, double ladder, triple ladder, rope-operated ladder, sliding ladder, hashigo
    pre_use:
      - stiles, rungs, ladder-feet
      - rung-locks!: Rung locks | Both hook fully over a rung and hold the upper section | 1926.1053(b)(16)
      - overlap!: Section overlap | At least the overlap marked by the maker; guide brackets hold both rails
      - lean!: Angle and tie | About 1 out for 4 up; tied or footed; reaches well above the landing | 1926.1053(b)(1); 1926.1053(b)(5)(i)
      - ladder-wires
    monthly:
      - ladder-label, ladder-material
      - rung-joints!: Rung joints | No rung turns or shifts when twisted by hand
      - halyard: Rope and pulley, if fitted | Rope unfrayed and tied off; pulley turns freely
      - slide: Sliding sections | Extend fully without binding; end stops prevent them parting
  stepladder:
    name: Stepladder
    category: material
    aliases: steps, step ladder, A-frame ladder, platform ladder, swingback steps, kyatatsu
    pre_use:
      - stiles, rungs, ladder-feet
      - spreaders!: Spreaders | Both open fully and lock, with no bent bars or loose rivets | 1926.1053(a)(8); OSH 528
      - top-cap: Top cap or platform | Uncracked, firmly fixed and lying flat when open
      - wobble!: Stance when open | All four feet touch the ground, with no rocking or sway
      - ladder-wires
    monthly:
      - ladder-label, ladder-material
      - hinges!: Top hinges | Open smoothly with no side play; every rivet and bolt is tight
      - braces: Rear and tread braces | Straight and fixed at both ends
