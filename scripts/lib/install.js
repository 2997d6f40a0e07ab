import { runNpm } from './run.js';
import { digestOf, readStamp, writeStamp } from './stamps.js';

const LOCKFILE_STAMP = 'node_modules/.eqi-lockfile';
const RUNTIME_STAMP = 'node_modules/.eqi-runtime';

/** Installs the packages unless they already match the lockfile and this Node. */
export function installPackages() {
  const lockfile = digestOf(['package-lock.json']);
  const runtime = `${process.platform} ${process.arch} ${process.versions.modules}`;
  const builtFor = readStamp(RUNTIME_STAMP) ?? runtime;
  if (readStamp(LOCKFILE_STAMP) === lockfile && builtFor === runtime) return;

  // npm writes this file last, so without it an earlier install may have stopped half way.
  const reusable = readStamp('node_modules/.package-lock.json') !== null && builtFor === runtime;
  console.log(reusable ? 'Updating packages…' : 'Installing packages. This takes a few minutes, once…');
  // Scripts run in the foreground, so that compiling the SQLite driver doesn't look like a hang.
  const options = ['--include=dev', '--foreground-scripts', '--no-audit', '--no-fund'];
  runNpm([...(reusable ? ['install', '--no-save'] : ['ci']), ...options], { env: { EQI_SKIP_BUILD: '1' } });
  writeStamp(RUNTIME_STAMP, runtime);
  writeStamp(LOCKFILE_STAMP, lockfile);
}
