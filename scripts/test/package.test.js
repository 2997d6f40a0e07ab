import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { fromRoot } from '../lib/run.js';

const read = (file) => JSON.parse(readFileSync(fromRoot(file), 'utf8'));

test("the server's dependencies are in the root manifest, where an install finds them", () => {
  assert.equal(read('server/package.json').dependencies, undefined);
});

test('our QR decoder is the copy that expo-camera loads, so pointing it at our wasm has an effect', () => {
  const installed = Object.keys(read('package-lock.json').packages);
  assert.deepEqual(
    installed.filter((folder) => /\/(barcode-detector|zxing-wasm)$/.test(folder)),
    ['node_modules/barcode-detector', 'node_modules/zxing-wasm'],
  );
});
