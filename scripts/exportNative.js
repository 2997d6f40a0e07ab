// Bundles the app for Android and iOS, which catches imports that only the browser accepts.
import { runExpo } from './lib/build.js';
import { installPackages } from './lib/install.js';

installPackages();
// Hermes's compiler has no build for Linux on Arm.
const bytecode = process.platform === 'linux' && process.arch !== 'x64' ? ['--no-bytecode'] : [];
runExpo([
  'export',
  '--platform',
  'android',
  '--platform',
  'ios',
  '--output-dir',
  '.expo/native',
  ...bytecode,
]);
