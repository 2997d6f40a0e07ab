// Everything in scripts/lib that runs before the install imports only Node's own modules.
import { spawnSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

const ROOT = fileURLToPath(new URL('../..', import.meta.url));

export const fromRoot = (...parts) => path.resolve(ROOT, ...parts);

/** Runs a script with this Node, showing its output. If it fails, so does this process. */
export function runNode(args, { cwd = '.', env } = {}) {
  const { status, error } = spawnSync(process.execPath, args, {
    cwd: fromRoot(cwd),
    env: { ...process.env, ...env },
    stdio: 'inherit',
  });
  if (error) throw error;
  if (status !== 0) process.exit(status ?? 1);
}

/** Runs the npm that started this script. Going through Node needs no shell on any system. */
export function runNpm(args, options) {
  if (!process.env.npm_execpath) throw new Error('Start this script through npm, as in "npm start".');
  runNode([process.env.npm_execpath, ...args], options);
}

/** Runs the command of a package that a workspace depends on, in that workspace. */
export function runTool(workspace, name, args, env) {
  const manifest = createRequire(fromRoot(workspace, 'package.json')).resolve(`${name}/package.json`);
  const { bin } = JSON.parse(readFileSync(manifest, 'utf8'));
  runNode([path.join(path.dirname(manifest), bin[name] ?? bin), ...args], { cwd: workspace, env });
}

/** npm passes a SIGTERM only to the shell between it and us. Some shells just end, leaving a server behind. */
export function stopWithParent() {
  const parent = process.ppid;
  setInterval(() => process.ppid !== parent && process.kill(process.pid, 'SIGTERM'), 100).unref();
}
