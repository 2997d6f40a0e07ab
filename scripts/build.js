import { buildApps } from './lib/build.js';
import { installPackages } from './lib/install.js';

installPackages();
await buildApps();
