import path from 'node:path';
import { buildApps } from './lib/build.js';
import { installPackages } from './lib/install.js';
import { findTests, requireSome, runNodeTests } from './lib/nodeTests.js';

const files = findTests(['e2e']).filter((file) => !file.startsWith(path.join('e2e', 'package')));
requireSome(files);
installPackages();
await buildApps();
// Each file runs a server and a Chromium of its own.
runNodeTests(files, ['--test-concurrency=2']);
