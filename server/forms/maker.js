// Each form is made by a process of its own. Its queries and drawing then never hold up a phone's
// Submit, all its memory goes back to the system, and one that runs out of memory ends only itself.
import { fork } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { open, unlink } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import pLimit from 'p-limit';
import { ApiError } from '../errors.js';

const PROGRAM = new URL('./process.js', import.meta.url);
const MEMORY_LIMITS = ['--max-old-space-size=256', '--max-semi-space-size=8'];
// On Linux a lowered priority holds for the main thread alone, and V8's four others would take every core.
const ONE_BACKGROUND_THREAD = '--v8-pool-size=1';
// Two large forms at once take the server and its processes past 500 MB.
const MAX_AT_ONCE = 1;
const MAX_WAITING = 10;
const MAX_RUNNING_MS = 15 * 60 * 1000;

async function runProcess(job, output, signal) {
  signal.throwIfAborted();
  const child = fork(PROGRAM, {
    execArgv: [...MEMORY_LIMITS, ONE_BACKGROUND_THREAD],
    stdio: ['ignore', output.fd, 'pipe', 'ipc'],
    timeout: MAX_RUNNING_MS,
    signal,
  });
  let complaint = '';
  child.stderr.on('data', (text) => (complaint += text));
  child.send(job);
  const [code, endedBy] = await once(child, 'close');
  if (code !== 0) throw new Error(`The form's process ended with ${endedBy ?? code}.\n${complaint}`);
}

/** A file with no name left on disk, so that nothing stays behind however the server stops. */
async function openScratchFile() {
  const name = path.join(tmpdir(), `eqi-form-${randomUUID()}`);
  const file = await open(name, 'wx+', 0o600);
  await unlink(name);
  return file;
}

/** Gives `makeForm(request, signal)`, which resolves with the whole file's `{stream, size}`. */
export function createFormMaker({ databaseUrl, databaseFile }) {
  const inTurn = pLimit(MAX_AT_ONCE);

  async function make(request, signal) {
    const output = await openScratchFile();
    try {
      await runProcess({ database: { databaseUrl, databaseFile }, request }, output, signal);
      return { size: (await output.stat()).size, stream: output.createReadStream({ start: 0 }) };
    } catch (error) {
      await output.close();
      throw signal.aborted ? signal.reason : error;
    }
  }

  return function makeForm(request, signal) {
    if (inTurn.pendingCount >= MAX_WAITING) {
      throw new ApiError('too_fast', 'Many forms are being made. Try again in a minute.', {
        retry_after: 60,
      });
    }
    return inTurn(make, request, signal);
  };
}
