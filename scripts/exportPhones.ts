import { runExpo } from './expo';

// Hermes's compiler is not built for Linux on Arm.
const isArmLinux = process.platform === 'linux' && process.arch !== 'x64';
const platforms = ['--platform', 'android', '--platform', 'ios'];
void runExpo([
  'export',
  ...platforms,
  '--output-dir',
  'dist/phones',
  ...(isArmLinux ? ['--no-bytecode'] : []),
]);
