import assert from 'node:assert/strict';
import { test } from 'node:test';
import { compileFamily } from '../catalogue/compile.js';

const common = { 'hook!': 'Hook | Latch shuts | Crane 217', tackle: ['hook', { rope: 'Rope | No kinks' }] };
const duties = { pre_use: ['Crane 78; 1926.1412(d)'], monthly: ['Crane 77'] };

function itemsOf(lists) {
  const hoist = { name: 'Hoist', category: 'machine', aliases: 'lift', pre_use: [], monthly: [], ...lists };
  return compileFamily({ family: 'Cranes', types: { hoist } }, common, duties)[0].items;
}

test('a group expands in order, and its clauses are added to each item', () => {
  const shared = { kind: 'pre_use', answer: 'okng' };
  const source = 'US 29 CFR 1926.1412(d)(1)';
  assert.deepEqual(itemsOf({ pre_use: ['tackle | 1926.1412(d)(1)'] }), [
    {
      ...shared,
      key: 'hook',
      order: 1,
      text: 'Hook',
      hint: 'Latch shuts',
      critical: true,
      source: `Japan Crane Ordinance art. 217 (condition); ${source}`,
    },
    { ...shared, key: 'rope', order: 2, text: 'Rope', hint: 'No kinks', source },
  ]);
});

test('a clause counts as a duty only in the list that it orders', () => {
  const list = [{ brake: 'Brake | Holds | Crane 78' }];
  assert.deepEqual(
    itemsOf({ pre_use: list, monthly: list }).map((item) => item.source),
    ['Japan Crane Ordinance art. 78', 'Japan Crane Ordinance art. 78 (condition)'],
  );
});

test('a reading has a unit and either, both or neither limit', () => {
  const readings = ['mm', '% LEL 0..10', 'ft 90..', 'mm ..3.175'];
  const items = itemsOf({ monthly: readings.map((reading, at) => ({ [at]: `Gap | Small | = ${reading}` })) });
  assert.deepEqual(
    items.map(({ unit, min, max }) => [unit, min, max]),
    [
      ['mm', undefined, undefined],
      ['% LEL', 0, 10],
      ['ft', 90, undefined],
      ['mm', undefined, 3.175],
    ],
  );
});

test('a mistake in the source is refused, with its type and list', () => {
  for (const [entry, message] of [
    ['hok', 'no shared item or group is called "hok".'],
    ['hook, tackle', '"hook" is listed twice.'],
    [{ brake: 'Brake' }, '"brake" needs a text and a hint, with | between them.'],
    ['hook | ASME B30', '"ASME B30" is not a clause of a known law.'],
    [{ gap: 'Gap | Small | = mm 0-5' }, '"= mm 0-5" is not a reading such as "= mm" or "= mm 0..5".'],
  ]) {
    assert.throws(() => itemsOf({ monthly: [entry] }), { message: `hoist, monthly: ${message}` });
  }
});
