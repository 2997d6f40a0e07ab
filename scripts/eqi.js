// Runs the eqi command from a checkout, installing and building first whatever it needs.
import { buildApps } from './lib/build.js';
import { installPackages } from './lib/install.js';
import { stopWithParent } from './lib/run.js';

stopWithParent();
installPackages();
if (process.argv[2] === 'start') await buildApps();
// In this process, so that a signal reaches the server itself.
await import('../server/cli.js');
