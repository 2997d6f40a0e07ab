import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { overridesFor, resolveChecklist, resolveItems } from '../checklist.js';

const template = (id, order, kind = 'pre_use') => ({ id, kind, order, text: id, hint: '', answer: 'okng' });
const TEMPLATE = [template('B', 2), template('A', 1), template('C', 3), template('M', 1, 'monthly')];
const ITEMS = resolveItems(TEMPLATE, [], 'pre_use');
const [A, B, C] = ITEMS;
const OWN = { ...A, id: 'D', text: 'D', built_in: false };

const texts = (templateItems, overrides, kind = 'pre_use') =>
  resolveChecklist(templateItems, overrides, kind).map((item) => item.text);

test('an unchanged list needs no overrides', () => {
  assert.deepEqual(texts(TEMPLATE, []), ['A', 'B', 'C']);
  assert.deepEqual(overridesFor(TEMPLATE, ITEMS, 'pre_use'), []);
});

test('overrides hide, move, reword and add, for one kind only', () => {
  const overrides = overridesFor(TEMPLATE, [OWN, { ...C, text: 'C2' }, A, { ...B, hidden: true }], 'pre_use');
  assert.deepEqual(texts(TEMPLATE, overrides), ['D', 'C2', 'A']);
  assert.deepEqual(texts(TEMPLATE, overrides, 'monthly'), ['M']);
});

test('a later catalogue rewords an item that was only moved, and can’t withdraw one that an admin reworded', () => {
  const overrides = overridesFor(TEMPLATE, [{ ...C, text: 'C2' }, A, B], 'pre_use');
  assert.deepEqual(texts([{ ...template('A', 1), text: 'A, reworded' }], overrides), ['C2', 'A, reworded']);
});

test('any edited list resolves to itself, with left-out items hidden', () => {
  const edits = fc.array(fc.record({ hidden: fc.boolean(), critical: fc.boolean() }), {
    minLength: 4,
    maxLength: 4,
  });
  const property = fc.property(fc.shuffledSubarray([...ITEMS, OWN]), edits, (chosen, changes) => {
    const items = chosen.map((item, index) => ({ ...item, ...changes[index] }));
    const resolved = resolveItems(TEMPLATE, overridesFor(TEMPLATE, items, 'pre_use'), 'pre_use');
    assert.deepEqual(resolved.slice(0, items.length), items);
    assert.ok(resolved.slice(items.length).every((item) => item.hidden));
  });
  fc.assert(property, { seed: 1 });
});
