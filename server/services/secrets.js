import { hash, randomBytes, scrypt, timingSafeEqual } from 'node:crypto';
import { promisify } from 'node:util';
import pLimit from 'p-limit';

const KEY_BYTES = 32;
const MAX_SCRYPT_BYTES = 2 ** 26;

// Each takes 34 MB. A rush of sign-ins must leave memory, and Node's threads, for photos and downloads.
const inTurn = pLimit(1);

/** A token or a one-time code. Only its fingerprint is stored. */
export const newSecret = () => randomBytes(24).toString('base64url');

export const fingerprint = (content) => hash('sha256', content);

// Keyboards differ in how they compose the same letters.
const deriveKey = (password, salt, cost) =>
  inTurn(promisify(scrypt), password.normalize('NFKC'), salt, KEY_BYTES, {
    ...cost,
    maxmem: MAX_SCRYPT_BYTES,
  });

const prefixOf = ({ N, r, p }) => `scrypt$${N}$${r}$${p}$`;

export const hasCost = (passwordHash, cost) => passwordHash.startsWith(prefixOf(cost));

export async function hashPassword(password, cost) {
  const salt = newSecret();
  const key = await deriveKey(password, salt, cost);
  return `${prefixOf(cost)}${salt}$${key.toString('base64url')}`;
}

export async function verifyPassword(password, passwordHash) {
  const [, N, r, p, salt, key] = passwordHash.split('$');
  const given = await deriveKey(password, salt, { N: Number(N), r: Number(r), p: Number(p) });
  return timingSafeEqual(given, Buffer.from(key, 'base64url'));
}
