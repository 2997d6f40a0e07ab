import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { createTypeSearch } from '../catalogue/search.js';

const types = JSON.parse(readFileSync(new URL('../catalogue/catalogue.json', import.meta.url)));
const search = createTypeSearch(types);
const keysFor = (query) => search(query).map((type) => type.key);

/** The "query = key" entries, between semicolons or lines, whose type is not within the first `places`. */
const missesIn = (table, places) =>
  table
    .trim()
    .split(/\s*[;\n]\s*/)
    .map((row) => row.split(' = '))
    .filter(([query, key]) => !keysFor(query).slice(0, places).includes(key));

const assertFirst = (table) => assert.deepEqual(missesIn(table, 1), []);

test('other names, plurals and an extra word find the right type first', () => {
  assertFirst('cherry picker = boom-lift; diggers = excavator; yumbo = excavator; 20t excavator = excavator');
});

test('word order, spelling, hyphens, spacing and accents make no difference', () => {
  assertFirst(`
    crane, tower = tower-crane; LIFT SCISSOR = scissor-lift; sling chain = chain-sling; harnesses = safety-harness
    pulverizer = pulveriser; miter saw = mitre-saw; soil stabilizer = soil-stabiliser; tyre roller = pneumatic-roller
    fiber rope = fibre-rope; tele-handler = telehandler; skidsteer = skid-steer-loader; fork lift = forklift
    cherrypicker = boom-lift; jack hammer = jackhammer; shokaki = fire-extinguisher; ｙｕｍｂｏ = excavator
    lorries = flatbed-truck; winches = winch; trench boxes = trench-box; builders hoist = material-hoist`);
});

test('a small typo or an unfinished word still finds the type', () => {
  assertFirst(`
    excavtor = excavator; exacvator = excavator; scisor lift = scissor-lift; genrator = generator
    tower crnae = tower-crane; telehander = telehandler; compresser = air-compressor; buldozer = bulldozer
    shakle = shackle; fire extingisher = fire-extinguisher; teleh = telehandler; tower cr = tower-crane`);
});

test('lines from a plant list find the right type first', () => {
  assertFirst(`
    13 tonne tracked excavator = excavator; Komatsu PC200 excavator = excavator; CAT 320 digger = excavator
    1.5t mini digger = mini-excavator; Kubota U17 mini excavator = mini-excavator; D6 dozer = bulldozer
    6t swivel skip dumper = site-dumper; 8 wheel tipper = dump-truck; Volvo A30 ADT = off-highway-dump-truck
    JCB 3CX = backhoe-loader; JCB 540-170 telehandler = telehandler; 2.5t diesel forklift = forklift
    forklift truck = forklift; 50t mobile crane = mobile-crane; Liebherr luffing tower crane = tower-crane
    100 ton crawler crane = crawler-crane; 25t rafter = rough-terrain-crane; 4t Unic truck = truck-loader-crane
    19ft electric scissor = scissor-lift; Genie Z-45 boom lift = boom-lift; 45' articulated boom = boom-lift
    60kVA super silent generator = generator; 2-tool compressor = air-compressor; 10kVA transformer = site-transformer
    2" submersible pump = submersible-pump; LED lighting tower = light-tower; 1000L fuel bowser = fuel-tank
    Bomag 120 roller = road-roller; reversible plate compactor = plate-compactor; 9 inch grinder = angle-grinder
    petrol disc cutter = cut-off-saw; 110v SDS drill = rotary-hammer; cordless circular saw = circular-saw
    4 leg chain sling = chain-sling; 2t x 3m web sling = webbing-sling; 4.75t bow shackle = shackle
    1t chain block = chain-hoist; 600mm digging bucket = excavator-bucket; excavator breaker = hydraulic-breaker
    aluminium scaffold tower = mobile-scaffold-tower; 6 tread fibreglass step ladder = stepladder
    2 point harness = safety-harness; No. 3 Acrow props = shoring-props; Heras fencing panels = site-fence
    9kg powder extinguisher = fire-extinguisher; 20ft storage container = storage-container
    32ft welfare cabin = site-cabin; oxy acetylene set = gas-cutting-set; 300A diesel welder = engine-welder
    36m boom pump = concrete-pump-truck; petrol poker = concrete-vibrator; Leica total station = total-station
    13t excavator c/w quick hitch = excavator; bucket for 8t digger = excavator-bucket
    Toyota Hilux ute = pickup-or-van; 25m extension leads = extension-cord; 47kg propane bottle = gas-cylinder`);
});

// Add no alias to suit these lines: they show how search does on wording that it was not fitted to.
test('unseen plant-list lines are in the first three, and nearly all first', () => {
  const table = `
    Hitachi ZX135 zero tail swing excavator = excavator; 3 ton digger = excavator
    Takeuchi micro excavator 0.8t = mini-excavator; wheeled excavator 14t = wheeled-excavator
    Volvo L120 loading shovel = wheel-loader; front loader = wheel-loader; CAT 140 grader = motor-grader
    Thwaites 9t dumper = site-dumper; hi-tip dumper = site-dumper; 10 wheeler dump truck = dump-truck
    water bowser 10000L = water-truck; low-loader trailer = low-loader; Transit van = pickup-or-van
    Tadano 70t rough terrain = rough-terrain-crane; Maeda spider crane = mini-crane
    10t overhead travelling crane = overhead-crane; 17m telescopic handler = telehandler
    electric pallet stacker = powered-stacker; passenger/goods hoist = personnel-hoist
    lever hoist 1.5t = lever-hoist; bottle jacks 20t = jack; wire rope slings 16mm = wire-rope-sling
    eye bolts M20 = eyebolt; spreader beam 6m = lifting-beam; man-riding basket = crane-personnel-basket
    diesel scissors = rough-terrain-scissor-lift; Haulotte articulating boom lift = boom-lift
    mast climbers = mast-climber; triple extension ladder = extension-ladder
    podium step = low-work-platform; Kwikstage scaffolding = system-scaffold
    inertia reels = self-retracting-lifeline; safety helmets = hard-hat; CFA piling rig = rotary-piling-rig
    concrete skip 1m3 = concrete-bucket; cement mixer 110v = portable-mixer
    ride on power float = power-trowel; twin drum roller 1200 = road-roller; wacker plates = plate-compactor
    tower lights = light-tower; diesel jet washer = pressure-washer; MIG welding set = gas-shielded-welder
    Hilti TE 1000 breaker = jackhammer; Makita impact driver 18V = drill; Stihl chain saw = chainsaw
    diamond core drill rig = core-drill; Paslode nail gun = nail-gun; steel road plates = road-plate
    outrigger mats = crane-mat; 8 yard skip = waste-skip; first-aid kits = first-aid-kit
    4 gas detector = gas-detector; rotating laser = laser-level; 2 way traffic lights = traffic-signals
    air compressor 185 cfm = air-compressor; light plant = light-tower; trench shoring = hydraulic-shoring
    concrete breaker = jackhammer; crane 25t = mobile-crane; generator set = generator`;
  assert.deepEqual(missesIn(table, 3), []);
  assert.ok(missesIn(table, 1).length <= 4, missesIn(table, 1).join('\n'));
});

test('every type is first under its own name, and among the results for each other name', () => {
  for (const type of types) {
    assert.equal(keysFor(type.name)[0], type.key);
    for (const alias of type.aliases) assert.ok(keysFor(alias).includes(type.key), alias);
  }
});

test('a name that means different things in different places shows each at the top', () => {
  for (const [query, ...keys] of [
    ['backhoe', 'excavator', 'backhoe-loader'],
    ['boring machine', 'drill-rig', 'directional-drill'],
    ['chipper', 'wood-chipper', 'jackhammer'],
    ['jib crane', 'tower-crane', 'jib-crane'],
    ['pump truck', 'pallet-truck', 'concrete-pump-truck'],
    ['sander', 'sander', 'angle-grinder'],
    ['knuckle boom', 'truck-loader-crane', 'boom-lift'],
    ['cherry picker', 'boom-lift', 'rough-terrain-crane'],
    ['Genie lift', 'material-lift', 'scissor-lift', 'boom-lift'],
  ]) {
    const top = keysFor(query).slice(0, keys.length + 2);
    for (const key of keys) assert.ok(top.includes(key), `${query}: ${key} is not in ${top}`);
  }
});

test('a family name finds its types', () => {
  assert.ok(keysFor('earthmoving').includes('bulldozer'));
});

test('nonsense finds nothing, and a blank query finds everything', () => {
  const nonsense = [
    'xyzzy',
    'asdfgh',
    'qwerty uiop',
    'banana',
    'purple unicorn',
    'hello world',
    '12345',
    '?!',
    'the',
  ];
  for (const query of [...nonsense, '__proto__', 'z'.repeat(100_000)]) {
    assert.deepEqual(keysFor(query), [], query.slice(0, 20));
  }
  assert.equal(search('  ').length, types.length);
});

test("an organisation's own types are found, in any script and without other names", () => {
  const own = [
    { id: 1, name: 'ユンボ', family: null, aliases: null },
    { id: 2, name: 'Máy xúc' },
  ];
  const searchOwn = createTypeSearch(own);
  assert.deepEqual(searchOwn('ﾕﾝﾎﾞ'), [own[0]]);
  assert.deepEqual(searchOwn('may xuc'), [own[1]]);
});
