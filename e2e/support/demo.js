import { fromRoot } from '../../scripts/lib/run.js';
import { startProcess } from '../../server/test/support/installation.js';

/** `npm run demo` on a free port, with the password that it printed. It stops when the test `t` ends. */
export async function startDemo(t) {
  const env = { ...process.env, PORT: '0', HOST: '', PUBLIC_URL: '' };
  const demo = await startProcess([process.execPath, fromRoot('scripts/demo.js')], { env }, /Ctrl\+C/);
  t.after(() => demo.stop());
  return { ...demo, password: demo.output().match(/with the password (\S+)/)[1] };
}
