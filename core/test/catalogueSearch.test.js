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

const plantList = (name) => readFileSync(new URL(`fixtures/plantLists/${name}.txt`, import.meta.url), 'utf8');

test('lines from a plant list find the right type first', () => assertFirst(plantList('fitted')));

// Add no alias to suit these lines: they show how search does on wording that it was not fitted to.
test('unseen plant-list lines are nearly all first', (t) => {
  const [notFirst, notInThree] = [1, 3].map((places) => missesIn(plantList('unseen'), places));
  t.diagnostic(`${notFirst.length} are not first, and ${notInThree.length} not in the first three`);
  assert.ok(notFirst.length <= 8, notFirst.join('\n'));
  assert.ok(notInThree.length <= 1, notInThree.join('\n'));
});

test('word order decides only between names that have the same words', () => {
  assertFirst(
    'crane truck = truck-loader-crane; truck crane = mobile-crane; 8t crane truck = truck-loader-crane',
  );
});

test('what a machine comes with is listed straight after it', () => {
  for (const joiner of ['with', 'c/w', 'w/']) {
    assert.deepEqual(keysFor(`13t excavator ${joiner} quick hitch`).slice(0, 2), [
      'excavator',
      'quick-coupler',
    ]);
  }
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
    ['breaker', 'hydraulic-breaker', 'jackhammer'],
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
