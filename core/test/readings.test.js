import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { describeLimits, isWithinLimits, parseReading } from '../readings.js';

test('a reading as people type it gives the clean number', () => {
  const cases = [
    ['880', 880],
    [' 0,7 ', 0.7],
    [',5', 0.5],
    ['12.', 12],
    ['0,125', 0.125],
    ['1.265', 1.265],
    ['1234,567', 1234.567],
    ['１２．５', 12.5],
    ['０，７', 0.7],
    ['٣٫٥', 3.5],
    ['४२', 42],
    ['-3', -3],
    ['− 3,5', -3.5],
    ['ー５', -5],
    ['+4', 4],
    ['-0', 0],
    ['1 250', 1250],
    ['1\u00a0250,5', 1250.5],
    ['1,250.5', 1250.5],
    ['1.250,5', 1250.5],
    ['1,250,000', 1250000],
    ['  ', null],
  ];
  for (const [typed, value] of cases) assert.deepEqual(parseReading(typed), { value }, typed);
});

test('a reading that could be read two ways, or not at all, says so', () => {
  assert.equal(parseReading('1,250').error, '1,250 could be read two ways. Type 1250 or 1.250.');
  assert.match(parseReading('－１２，５００').error, /two ways/);
  for (const typed of [
    '1,2.3',
    '1.2.3',
    '-',
    '.',
    'abc',
    '1e3',
    '0x10',
    '10²',
    '1½',
    '12 5',
    '5-',
    '8 bar',
  ]) {
    assert.match(parseReading(typed).error, /is not a number/, typed);
  }
  assert.match(parseReading('9'.repeat(400)).error, /too large/);
});

test('any number to two decimals reads back the same with a point or a comma', () => {
  const property = fc.property(fc.integer({ min: -1e9, max: 1e9 }), (hundredths) => {
    const text = (hundredths / 100).toFixed(2);
    assert.equal(parseReading(text).value, hundredths / 100);
    assert.equal(parseReading(text.replace('.', ',')).value, hundredths / 100);
  });
  fc.assert(property, { seed: 1 });
});

test('limits are inclusive, may be zero, and may be one-sided', () => {
  const range = { min: 0, max: 0.8, unit: 'MPa' };
  assert.deepEqual(
    [-0.1, 0, 0.8, 0.81].map((value) => isWithinLimits(value, range)),
    [false, true, true, false],
  );
  assert.equal(describeLimits(range), '0 to 0.8 MPa');
  assert.equal(describeLimits({ min: 2, max: null, unit: 'mm' }), 'at least 2 mm');
  assert.equal(describeLimits({ min: null, max: 0, unit: null }), 'at most 0');
  assert.equal(describeLimits({ min: null, max: null, unit: 'mm' }), null);
});
