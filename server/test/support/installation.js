// The eqi command in processes of its own, as an operator runs it.
import assert from 'node:assert/strict';
import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { createScratchDatabase } from './databases.js';

const EQI = [process.execPath, fileURLToPath(new URL('../../cli.js', import.meta.url))];

/** Starts a server process, and waits until its output matches `ready`. */
export async function startProcess([program, ...args], options, ready = /Data .*\n/) {
  const child = spawn(program, args, { ...options, stdio: ['ignore', 'pipe', 'pipe'] });
  const ended = once(child, 'close').then(([code]) => code);
  let output = '';
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (text) => (output += text));

  const printed = (pattern) =>
    new Promise((resolve, reject) => {
      const check = () => pattern.test(output) && resolve();
      child.stdout.on('data', check);
      ended.then(() => reject(new Error(`The server ended before it printed ${pattern}:\n${output}`)));
      check();
    });

  await printed(ready);
  return {
    url: `http://127.0.0.1:${output.match(/http:\/\/localhost:(\d+)/)[1]}`,
    setupCode: output.match(/\/setup\?code=(\S+)/)?.[1],
    pid: child.pid,
    output: () => output,
    printed,
    /** Gives the exit code. */
    stop(signal = 'SIGTERM') {
      child.kill(signal);
      return ended;
    },
  };
}

/**
 * A data folder and a database (beside DATABASE_URL, unless `sqlite`) that last until the test `t` ends.
 * A server that is started again comes back at the same address, unless it is given a PORT.
 */
export async function createInstallation(t, { sqlite = false, command = EQI } = {}) {
  const folder = await mkdtemp(path.join(tmpdir(), 'eqi-installation-'));
  const database = sqlite ? null : await createScratchDatabase();
  const dataDir = path.join(folder, 'data');
  const settings = {
    HOST: '',
    PUBLIC_URL: '',
    PORT: '0',
    DATA_DIR: dataDir,
    DATABASE_URL: database?.url ?? '',
  };
  const optionsWith = (env) => ({ cwd: folder, env: { ...process.env, ...settings, ...env } });
  const starts = [];
  // npm can't pass a SIGKILL on to the server that it started.
  const lastSignal = command === EQI ? 'SIGKILL' : 'SIGTERM';
  t.after(async () => {
    for (const { value: server } of await Promise.allSettled(starts)) await server?.stop(lastSignal);
    await database?.drop();
    await rm(folder, { recursive: true });
  });

  /** `through` is a program that sets the scene and then runs the rest of its arguments. */
  async function start({ env, through = [] } = {}) {
    starts.push(startProcess([...through, ...command, 'start'], optionsWith(env)));
    const server = await starts.at(-1);
    settings.PORT = new URL(server.url).port;
    return server;
  }

  /** Runs a command to its end, and gives `{code, stdout, stderr}`. */
  const run = (args, { env, input = '' } = {}) =>
    new Promise((resolve) => {
      const child = execFile(
        command[0],
        [...command.slice(1), ...args],
        optionsWith(env),
        (_, stdout, stderr) => resolve({ code: child.exitCode, stdout, stderr }),
      );
      child.stdin.end(input);
    });

  return { folder, dataDir, databaseUrl: database?.url, start, run };
}

/** The command failed with one line that names the cause, and no stack trace. */
export function assertRefused({ code, stderr }, reason) {
  assert.match(stderr, reason);
  assert.match(stderr, /^eqi: .*\n$/);
  assert.equal(code, 1);
}
