import { buildApps } from './lib/build.js';
import { installPackages } from './lib/install.js';
import { stopWithParent } from './lib/run.js';

stopWithParent();
installPackages();
await buildApps();
const { serveDemo } = await import('./demo/serveDemo.js');
await serveDemo().catch((error) => {
  console.error(`The demo could not run. ${error.message}`);
  process.exitCode = 1;
});
