import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { existsSync } from 'node:fs';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import { labelPayload } from '@eqi/core/labels';
import { createInstallation } from '../../server/test/support/installation.js';
import { createWorld } from '../../server/test/support/world.js';
import { startBrowser } from '../support/browser.js';
import { answerAllOk, shown, tap } from '../support/checklist.js';

export const npm = (args, cwd) =>
  promisify(execFile)(process.execPath, [process.env.npm_execpath, ...args], { cwd, maxBuffer: Infinity });

/** An empty project outside the checkout. */
export async function createProject(t) {
  const folder = await mkdtemp(path.join(tmpdir(), 'eqi-package-'));
  t.after(() => rm(folder, { recursive: true }));
  await writeFile(path.join(folder, 'package.json'), '{}');
  return folder;
}

/** Installs the package from `source`, and does the main job with it. */
export async function assertInstalls(t, project, source) {
  await npm(['install', '--engine-strict', '--prefer-offline', source], project);
  const installed = (...parts) => path.join(project, 'node_modules', ...parts);
  for (const tool of ['expo', 'react-native', 'metro', 'vite']) assert.ok(!existsSync(installed(tool)), tool);
  assert.match((await npm(['exec', '--no', '--', 'eqi', '--help'], project)).stdout, /^Usage: eqi /);

  const command = [process.execPath, installed('eqi', 'server', 'cli.js')];
  const eqi = await createInstallation(t, { command });
  const server = await eqi.start();
  const world = await createWorld(server);
  const crane = await world.addMachine({ type: 'Mobile crane', mgmt_no: 'MC-003' });

  const { openPhone, openDesktop } = await startBrowser(t, server.url, {
    filmedLabel: labelPayload(crane.qr_code),
  });
  const { page } = await openPhone({ as: world.inspector });
  await tap(page, 'Scan QR');
  const itemCount = await answerAllOk(page);
  await tap(page, 'Submit');
  await shown(page, /MC-003 sent/).waitFor();

  await server.stop();
  await eqi.start();
  const [{ id }] = (await world.admin.get(`/sites/${world.site.id}/inspections`)).items;
  assert.equal((await world.admin.get(`/inspections/${id}`)).answers.length, itemCount);
  const office = await openDesktop({ as: world.admin });
  await shown(office.page, 'MC-003').first().waitFor();
  assert.match(await world.admin.get(`/sites/${world.site.id}/forms/qr-codes.pdf`), /^%PDF/);
}
