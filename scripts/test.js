import path from 'node:path';
import { installPackages } from './lib/install.js';
import { findTests, requireSome, runNodeTests } from './lib/nodeTests.js';
import { fromRoot, runTool } from './lib/run.js';

const files = findTests(['core', 'server/test', 'mobile/test', 'scripts']);
requireSome(files);
installPackages();

const screenTests = files.filter((file) => file.startsWith(path.join('mobile', 'test', 'screens')));
const nodeTests = files.filter((file) => !screenTests.includes(file));
if (nodeTests.length > 0) runNodeTests(nodeTests);
if (screenTests.length > 0) {
  runTool('mobile', 'jest', ['--runTestsByPath', ...screenTests.map((file) => fromRoot(file))]);
}
