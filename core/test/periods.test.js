import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { countDays, dayOf, fileTime, findTimeZone, formatWhen, periodOf, startOfDay } from '../periods.js';

test('T1: a month is the site’s, whatever the zone of the computer', () => {
  assert.equal(periodOf('monthly', '2027-01-31T14:50:00Z', 'Asia/Tokyo'), '2027-01');
  assert.equal(periodOf('monthly', '2027-01-31T22:30:00Z', 'Asia/Tokyo'), '2027-02');
  assert.equal(periodOf('pre_use', '2027-01-01T03:00:00Z', 'America/Los_Angeles'), '2026-12-31');
});

test('days agree with the runtime’s own zone data, and begin where startOfDay says', () => {
  const zones = [
    'Europe/London',
    'America/Santiago',
    'Australia/Lord_Howe',
    'Asia/Kathmandu',
    'Pacific/Apia',
  ];
  const times = fc.integer({ min: Date.UTC(2020, 0), max: Date.UTC(2024, 0) });
  const property = fc.property(times, fc.constantFrom(...zones), (time, timeZone) => {
    const day = dayOf(time, timeZone);
    assert.equal(day, new Date(time).toLocaleDateString('sv', { timeZone }));
    const start = Date.parse(startOfDay(day, timeZone));
    assert.equal(dayOf(start, timeZone), day);
    assert.notEqual(dayOf(start - 1, timeZone), day);
  });
  fc.assert(property, { seed: 1, numRuns: 500 });
});

test('T2: a time over ten minutes ahead is filed when it was received, and the claim is kept', () => {
  const received = '2027-01-06T07:00:00.000Z';
  assert.deepEqual(fileTime('2027-01-06T16:10:00+09:00', received), {
    time: '2027-01-06T07:10:00.000Z',
    claimed_at: null,
  });
  assert.deepEqual(fileTime('2027-01-06T07:10:01Z', received), {
    time: received,
    claimed_at: '2027-01-06T07:10:01.000Z',
  });
});

test('a zone is found however it is typed', () => {
  assert.equal(findTimeZone(' america/new york '), 'America/New_York');
  assert.equal(findTimeZone('Mars/Olympus'), null);
  assert.equal(findTimeZone('constructor'), null);
});

test('times are told by the site’s clock and calendar', () => {
  const time = '2027-01-05T22:12:00Z';
  assert.equal(formatWhen(time, 'Asia/Tokyo', '2027-01-06T03:00:00Z'), '07:12 today');
  assert.equal(formatWhen(time, 'UTC', '2027-01-06T03:00:00Z'), '5 Jan 2027, 22:12');
  assert.equal(countDays('2028-01-01', '2028-12-31'), 366);
});
