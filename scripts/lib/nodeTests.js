import { readdirSync } from 'node:fs';
import path from 'node:path';
import { fromRoot, runNode } from './run.js';

/** The test files under these folders; only those whose path holds a word of the command line, if it has any. */
export function findTests(folders) {
  const words = process.argv.slice(2).map(path.normalize);
  return folders
    .flatMap((folder) =>
      readdirSync(fromRoot(folder), { recursive: true }).map((name) => path.join(folder, name)),
    )
    .filter((file) => file.endsWith('.test.js'))
    .filter((file) => words.length === 0 || words.some((word) => file.includes(word)));
}

export const runNodeTests = (files, options = []) =>
  runNode(['--test', '--test-reporter=spec', ...options, ...files]);

export function requireSome(files) {
  if (files.length > 0) return;
  console.error(`No test file matches "${process.argv.slice(2).join(' ')}".`);
  process.exit(1);
}
