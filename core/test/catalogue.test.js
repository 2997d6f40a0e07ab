import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { compileCatalogue } from '../catalogue/compile.js';
import { outputsOf } from '../catalogue/outputs.js';
import { itemSchema } from '../schemas/machines.js';

const types = compileCatalogue();
const typeOf = (key) => types.find((type) => type.key === key);
const listOf = (type, kind) => type.items.filter((item) => item.kind === kind);
const textsOf = (type, kind) => listOf(type, kind).map((item) => item.text);
const items = types.flatMap((type) => type.items.map((item) => ({ ...item, type })));
const repeatsIn = (values) => values.filter((value, index) => values.indexOf(value) < index);
const isKey = (key) => /^[a-z]+(-[a-z]+)*$/.test(key);

// Failures name all that breaks the rule, so that one run lists everything to put right.
const assertNone = (names) => assert.deepEqual(names, []);
const everyType = (holds) => assertNone(types.filter((type) => !holds(type)).map((type) => type.key));
const everyList = (holds) =>
  everyType((type) => ['pre_use', 'monthly'].every((kind) => holds(listOf(type, kind))));
const everyItem = (holds) =>
  assertNone(items.filter((item) => !holds(item)).map((item) => `${item.type.key} ${item.kind} ${item.key}`));

test('the generated files are current (run `npm run catalogue`)', () => {
  const outputs = outputsOf(types);
  assertNone(
    outputs.filter(([file, content]) => readFileSync(file, 'utf8') !== content).map(([file]) => file.href),
  );
  assert.deepEqual(JSON.parse(readFileSync(new URL('../catalogue/catalogue.json', import.meta.url))), types);
});

test('there are at least 180 types in 17 families, with a general machine and material', () => {
  assert.ok(types.length >= 180);
  assert.equal(new Set(types.map((type) => type.family)).size, 17);
  assert.equal(typeOf('general-machine').category, 'machine');
  assert.equal(typeOf('general-material').category, 'material');
});

test('each type has its own key and name, a category and other names', () => {
  assertNone(repeatsIn(types.map((type) => type.key)));
  assertNone(repeatsIn(types.map((type) => type.name.toLowerCase())));
  everyType((type) => isKey(type.key) && ['machine', 'material'].includes(type.category));
  everyType((type) => type.aliases.every(Boolean) && repeatsIn([type.name, ...type.aliases]).length === 0);
});

test('pre-use has 5 to 15 items, or up to 20 for a crane, and monthly at least 4', () => {
  everyType((type) => listOf(type, 'pre_use').length >= 5);
  everyType((type) => listOf(type, 'pre_use').length <= (type.family === 'Cranes' ? 20 : 15));
  everyType((type) => listOf(type, 'monthly').length >= 4);
});

test('a list is numbered from 1, and repeats no key or text', () => {
  everyList((list) => list.every((item, index) => item.order === index + 1 && isKey(item.key)));
  everyList((list) => repeatsIn(list.flatMap((item) => [item.key, item.text])).length === 0);
});

test('text is at most 60 characters and no question, and a hint at most 120', () => {
  everyItem((item) => /^[A-Z][^?]{0,59}$/.test(item.text));
  everyItem((item) => /^[A-Z\d][^?]{0,119}$/.test(item.hint));
});

test("every item passes the Item Editor's rules", () => {
  everyItem((item) => itemSchema.safeParse({ ...item, id: '00000000-0000-4000-8000-000000000000' }).success);
});

test('no two types have the same pre-use list', () => {
  assertNone(repeatsIn(types.map((type) => textsOf(type, 'pre_use').sort().join('|'))));
});

test('at least 3 pre-use items and a monthly one are shared with no more than two other types', () => {
  const users = new Map(items.map((item) => [item.text, new Set()]));
  for (const item of items) users.get(item.text).add(item.type.key);
  const isOwn = (item) => users.get(item.text).size <= 3;
  everyType((type) => listOf(type, 'pre_use').filter(isOwn).length >= 3);
  everyType((type) => listOf(type, 'monthly').some(isOwn));
});

test('most of a monthly list is not on the pre-use list', () => {
  everyType((type) => {
    const monthly = textsOf(type, 'monthly');
    return repeatsIn([...textsOf(type, 'pre_use'), ...monthly]).length < monthly.length / 2;
  });
});

test('a reading has a unit, and a limit has its clause, and its country and figure in the hint', () => {
  everyItem((item) => (item.answer === 'number') === Boolean(item.unit));
  everyItem(({ min, max, hint, source }) => {
    if (min === undefined && max === undefined) return true;
    const country = /\b(US|Japan|GB)\b/.exec(hint)?.[1];
    const statesLimit = hint.includes(max ?? min) || hint.includes(`rejects at ${max + 1}`);
    return country && source?.includes(`${country} `) && statesLimit;
  });
});

test('only the gas detector asks for readings before use', () => {
  everyItem((item) => item.kind === 'monthly' || item.answer === 'okng' || item.type.key === 'gas-detector');
});

test('no monthly duty is claimed for a family that has none', () => {
  const withoutDuty = /^(Rigging|Scaffolds|Fall protection|Power and|Power, air|Welding|Temporary works)/;
  everyItem(
    (item) =>
      item.kind === 'pre_use' ||
      !withoutDuty.test(item.type.family) ||
      (item.source?.split('; ') ?? []).every((clause) => clause.endsWith(' (condition)')),
  );
});

for (const key of ['mobile-crane', 'rough-terrain-crane', 'tower-crane']) {
  test(`${key}: the pre-use list covers the US shift inspection`, () => {
    const sources = listOf(typeOf(key), 'pre_use').map((item) => item.source);
    const points = `i ii iii iv v vi vii viii x xi xii xiv ${key === 'tower-crane' ? 'xiii' : 'ix'}`.split(
      ' ',
    );
    assertNone(points.filter((point) => !sources.join().includes(`1926.1412(d)(1)(${point})`)));
  });
}

for (const [key, pattern] of [
  ['scissor-lift', /pothole guards/i],
  ['quick-coupler', /locking pin/i],
  ['webbing-sling', /stitching/i],
  ['mobile-crane', /anti two-block/i],
  ['extension-ladder', /rungs/i],
  ['safety-harness', /webbing/i],
]) {
  test(`${key}: "${pattern.source}" is checked before use, and stops use`, () => {
    assert.ok(listOf(typeOf(key), 'pre_use').some((item) => pattern.test(item.text) && item.critical));
  });
}

test('nothing without an engine is asked about one', () => {
  const electric = ['scissor-lift', 'tower-crane', 'overhead-crane', 'submersible-pump', 'demolition-robot'];
  const mayHaveEngine = (type) => type.category === 'machine' && !electric.includes(type.key);
  everyItem((item) => mayHaveEngine(item.type) || !/\b(engine|coolant)\b/i.test(item.text));
});
