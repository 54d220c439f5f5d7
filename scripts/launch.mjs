// Installs and builds what is out of date, then runs a built command in this same process, so
// that it gets the signals: node scripts/launch.mjs start | cli ARGUMENTS | standIn ARGUMENTS
import './install.mjs';
import { execFileSync } from 'node:child_process';

const [node = 'node', script = '', command, ...rest] = process.argv;
const needsWebApp = command !== 'cli' || rest[0] === 'serve';
const targets = needsWebApp ? [] : ['server', 'bank'];
execFileSync(node, ['--import', 'tsx', 'scripts/build.ts', ...targets], {
  stdio: ['ignore', 2, 2],
});

// Test billing gives access away, so it is on only where no other machine can connect.
const isLocalOnly = (process.env.HOST?.trim() || '127.0.0.1') === '127.0.0.1';
const serve = ['serve', ...(isLocalOnly ? ['--test-billing'] : [])];
process.argv = [node, script, ...(command === 'start' ? serve : []), ...rest];

// npm runs scripts in the package's folder, and file names are meant from where it was called.
process.chdir(process.env.INIT_CWD ?? '.');
await import(`../dist/server/${command === 'start' ? 'cli' : command}.mjs`);
