import { installPackages } from './lib/install.js';
import { findTests, requireSome, runNodeTests } from './lib/nodeTests.js';

const files = findTests(['e2e/package']);
requireSome(files);
installPackages();
runNodeTests(files, ['--test-concurrency=1']);
