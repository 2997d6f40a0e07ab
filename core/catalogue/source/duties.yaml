# Clauses that order an inspection before use, or every month. An entry covers its sub-paragraphs.
# Any other clause sets a state, a limit or another interval, so the generator marks it "(condition)".
pre_use:
  - 1910.178(q)(7); 1910.184(d); 1926.97(c)(2)(ii); 1926.106(b); 1926.251(a)(1); 1926.251(a)(6)
  - 1926.302(e)(2); 1926.350(f)(3); 1926.350(g)(2); 1926.404(b)(1)(iii)(C); 1926.451(d)(10)
  - 1926.451(d)(12)(iv); 1926.451(f)(3); 1926.453(b)(2)(i); 1926.502(d)(21); 1926.502(e)(9)
  - 1926.601(b)(14); 1926.651(k)(1); 1926.703(b)(1); 1926.703(b)(3); 1926.800(q)(1); 1926.800(r)(1)(i)
  - 1926.800(t)(3)(xix); 1926.1412(d); 1926.1413(a); 1926.1431(h); 1926.1436(p)(1); 1926.1437(h)(1)
  - OSH 118; OSH 151-25; OSH 151-34; OSH 151-57; OSH 151-63; OSH 151-75; OSH 151-82; OSH 170; OSH 194-27
  - OSH 232; OSH 244; OSH 352; OSH 539-9; OSH 567; OSH 568; OSH 575-8
  - Crane 36; Crane 78; Crane 121; Crane 193; Crane 220; Gondola 22; Anoxia 3
  - WAHR 13; CDM 22(4); CDM 23(2)
monthly:
  - 1910.157(e)(2); 1926.1412(e); 1926.1412(f)(6); 1926.1413(b); 1926.1435(f)(4); 1926.1437(h)(2)
  - OSH 151-22; OSH 151-32; OSH 151-54; OSH 168; OSH 171-4; OSH 194-24; OSH 230
  - Crane 35; Crane 77; Crane 120; Crane 155; Crane 192; Gondola 21
