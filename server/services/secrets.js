import { hash, randomBytes, scrypt, timingSafeEqual } from 'node:crypto';
import { promisify } from 'node:util';

const KEY_BYTES = 32;

/** A token or a one-time code. Only its fingerprint is stored. */
export const newSecret = () => randomBytes(24).toString('base64url');

export const fingerprint = (content) => hash('sha256', content);

// Keyboards differ in how they compose the same letters.
const deriveKey = (password, salt, cost) =>
  promisify(scrypt)(password.normalize('NFKC'), salt, KEY_BYTES, cost);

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
