import { hash, randomBytes, scrypt, timingSafeEqual } from 'node:crypto';
import { promisify } from 'node:util';
import pLimit from 'p-limit';

const KEY_BYTES = 32;
const MAX_SCRYPT_BYTES = 2 ** 26;

// A rush of sign-ins must leave memory, and Node's four threads, for photos and downloads.
const inTurn = pLimit(2);

/** A token or a one-time code. Only its fingerprint is stored. */
export const newSecret = () => randomBytes(24).toString('base64url');

export const fingerprint = (content) => hash('sha256', content);

// Keyboards differ in how they compose the same letters.
const deriveKey = (password, salt, cost) =>
  inTurn(promisify(scrypt), password.normalize('NFKC'), salt, KEY_BYTES, {
    ...cost,
    maxmem: MAX_SCRYPT_BYTES,
  });

export async function hashPassword(password, { N, r, p }) {
  const salt = newSecret();
  const key = await deriveKey(password, salt, { N, r, p });
  return ['scrypt', N, r, p, salt, key.toString('base64url')].join('$');
}

export async function verifyPassword(password, passwordHash) {
  const [, N, r, p, salt, key] = passwordHash.split('$');
  const given = await deriveKey(password, salt, { N: Number(N), r: Number(r), p: Number(p) });
  return timingSafeEqual(given, Buffer.from(key, 'base64url'));
}
