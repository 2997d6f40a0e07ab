import { startStandIn } from '../../server/test/support/standIn.js';
import { createWorld } from '../../server/test/support/world.js';
import { webApps } from '../../server/webApps.js';
import { startBrowser } from './browser.js';

/** The stand-in server with both built apps and no organisation yet. It stops when the test `t` ends. */
export async function startServer(t, options = {}) {
  const standIn = await startStandIn({ ...options, extend: (app) => app.register(webApps) });
  t.after(() => standIn.close());
  return standIn;
}

/**
 * What most browser tests start from: a server, a site with one person in each role, and Chromium.
 *
 *   const { world, openPhone } = await startProduct(t);
 *   const crane = await world.addMachine({ type: 'Mobile crane' });
 *   const { page, showLabel } = await openPhone({ as: world.inspector });
 *   await showLabel(labelPayload(crane.qr_code));
 */
export async function startProduct(t, standInOptions) {
  const standIn = await startServer(t, standInOptions);
  const [world, browser] = await Promise.all([createWorld(standIn), startBrowser(t, standIn.url)]);
  return { standIn, world, ...browser };
}
