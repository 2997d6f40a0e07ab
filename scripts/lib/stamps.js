import { createHash } from 'node:crypto';
import { existsSync, readFileSync, readdirSync, statSync, writeFileSync } from 'node:fs';
import { fromRoot } from './run.js';

const NOT_SOURCE = /^(\..*|node_modules|dist|test|android|ios)$/;

function sourceFiles(entry) {
  if (!statSync(fromRoot(entry)).isDirectory()) return [entry];
  return readdirSync(fromRoot(entry))
    .filter((name) => !NOT_SOURCE.test(name))
    .sort()
    .flatMap((name) => sourceFiles(`${entry}/${name}`));
}

/** A digest of the names and contents of these files and folders. Dates play no part, as git resets them. */
export function digestOf(entries) {
  const hash = createHash('sha256');
  for (const file of entries.flatMap(sourceFiles))
    hash.update(`${file}\0`).update(readFileSync(fromRoot(file)));
  return hash.digest('hex');
}

export const readStamp = (file) => (existsSync(fromRoot(file)) ? readFileSync(fromRoot(file), 'utf8') : null);

export const writeStamp = (file, value) => writeFileSync(fromRoot(file), value);
