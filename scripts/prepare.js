// npm runs this after an install in the checkout, and before it packs it or installs it from git.
import { buildApps } from './lib/build.js';

// Our own scripts install with EQI_SKIP_BUILD, and then build only if they need the apps.
if (!process.env.EQI_SKIP_BUILD) await buildApps();
