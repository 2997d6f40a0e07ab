import assert from 'node:assert/strict';
import { test } from 'node:test';
import { normalizeTagId, readLabelPayload } from '../labels.js';
import { loginSchema } from '../schemas/accounts.js';
import { comment } from '../schemas/fields.js';
import { comparable, naturalSortKey, searchable, sortedBy } from '../text.js';

test('numbers and emails compare without case, width or outer spaces', () => {
  assert.equal(comparable(' ＭＣ-003\u3000'), comparable('mc-003'));
  assert.equal(loginSchema.parse({ email: ' Demo@Example.COM ', password: 'x' }).email, 'demo@example.com');
});

test('a search ignores punctuation and accents', () => {
  assert.equal(searchable('mc 003'), searchable('ＭＣ－００３'));
  assert.equal(searchable('Nguyễn'), 'nguyen');
});

test('management numbers sort as people read them', () => {
  assert.deepEqual(sortedBy(['EX-10', 'ex-2', 'CR-11'], naturalSortKey), ['CR-11', 'ex-2', 'EX-10']);
});

test('a comment is 500 code points, and spaces alone are none', () => {
  assert.equal(comment.parse('🔧'.repeat(500)).length, 1000);
  assert.equal(comment.safeParse('a'.repeat(501)).success, false);
  assert.equal(comment.parse(' \n\u3000'), '');
});

test('only EQI: with a code is an inspection code', () => {
  assert.equal(readLabelPayload(' eqi:ab12\n'), 'AB12');
  for (const payload of ['hello', 'EQI:', 'EQI: ', 'https://example.com/EQI:AB12', '']) {
    assert.equal(readLabelPayload(payload), null);
  }
});

test('S3: tag ids compare without case or colons, and an empty one is none', () => {
  assert.equal(normalizeTagId('04:a2:2b'), '04A22B');
  assert.equal(normalizeTagId(' : '), null);
  assert.equal(normalizeTagId(undefined), null);
});
