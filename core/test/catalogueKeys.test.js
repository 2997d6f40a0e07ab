import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import { test } from 'node:test';
import { compileCatalogue } from '../catalogue/compile.js';

// Machines' overrides may still hang on these, so they are never used again.
const WITHDRAWN = [
  'pile-driver pre_use overhead',
  'directional-drill monthly seat-switch',
  'light-tower monthly small-engine-service',
];

const types = compileCatalogue();
const units = new Map(
  types.flatMap((type) => type.items.map((item) => [`${type.key} ${item.kind} ${item.key}`, item.unit])),
);

/** A line of the file is a type, a list and its items' keys. A reading is written as `key=unit`. */
const releasedIn = (file) =>
  readFileSync(file, 'utf8')
    .trim()
    .split('\n')
    .map((line) => line.split(','))
    .flatMap(([type, kind, ...items]) =>
      items.map((item) => item.split('=')).map(([key, unit]) => ({ path: `${type} ${kind} ${key}`, unit })),
    );

const fixtures = new URL('fixtures/catalogueKeys/', import.meta.url);

for (const name of readdirSync(fixtures)) {
  test(`every key in ${name} still names an item with the same unit, or is listed as withdrawn`, () => {
    const broken = releasedIn(new URL(name, fixtures))
      .filter(({ path }) => !WITHDRAWN.includes(path))
      .filter(({ path, unit }) => !units.has(path) || units.get(path) !== unit);
    assert.deepEqual(broken, []);
  });
}

test('no withdrawn key is used again', () => {
  assert.deepEqual(
    WITHDRAWN.filter((path) => units.has(path)),
    [],
  );
});
