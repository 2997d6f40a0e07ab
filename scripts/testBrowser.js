import { buildApps } from './lib/build.js';
import { installPackages } from './lib/install.js';
import { findTests, requireSome, runNodeTests } from './lib/nodeTests.js';

const files = findTests(['e2e']);
requireSome(files);
installPackages();
await buildApps();
// Each file runs a server and a Chromium of its own.
runNodeTests(files, ['--test-concurrency=2']);
