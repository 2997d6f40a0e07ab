import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { deviceTimeZone } from '@eqi/core/periods';
import { DAY_MS } from '../../server/clock.js';
import { localUrl, readConfig } from '../../server/config.js';
import { serve, stopSignal } from '../../server/serve.js';
import { createSetupLink } from '../../server/services/organizations.js';
import { addHistory } from './history.js';
import { createSampleSite } from './site.js';

async function fillSite(db, config, clock, port) {
  clock.set(Date.now() - 32 * DAY_MS);
  const setupCode = new URL(await createSetupLink({ db, config, clock })).searchParams.get('code');
  const sample = await createSampleSite(localUrl(config.host, port), setupCode, deviceTimeZone());
  await addHistory(sample, clock);
  clock.set(null);
  return sample;
}

async function saveLabels({ site, people }, folder) {
  const file = path.join(folder, 'labels.pdf');
  const options = { responseType: 'arraybuffer' };
  await writeFile(file, await people.admin.get(`/sites/${site.id}/forms/qr-codes.pdf`, undefined, options));
  return file;
}

/** Serves a sample site from a temporary folder until stopped. It never touches DATA_DIR or DATABASE_URL. */
export async function serveDemo() {
  const signalled = stopSignal();
  const folder = await mkdtemp(path.join(tmpdir(), 'eqi-demo-'));
  let time = null;
  const clock = { now: () => time ?? Date.now(), set: (ms) => (time = ms) };
  let server;
  try {
    const config = readConfig({ ...process.env, DATA_DIR: folder, DATABASE_URL: '' });
    server = await serve(config, clock);
    console.log('Making a month of history…');
    const sample = await fillSite(server.db, config, clock, server.port);
    const signIns = Object.values(sample.people).map(
      ({ member }) => `  ${member.email.padEnd(24)}${member.roles.join(', ')}`,
    );
    console.log(`
The sample site is running.
  Web app    ${config.publicUrl}/
  Phone app  ${config.publicUrl}/app/

Sign in with the password ${sample.password}
${signIns.join('\n')}

Labels to scan: ${await saveLabels(sample, folder)}
They are also in the web app, under Forms.

Ctrl+C stops the demo and deletes its data.`);
    await signalled;
  } finally {
    await server?.stop();
    await rm(folder, { recursive: true });
  }
}
