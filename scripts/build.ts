// Builds what has changed since the last build: tsx scripts/build.ts [server] [bank] [web]
import { createHash } from 'node:crypto';
import {
  existsSync,
  mkdirSync,
  readdirSync,
  readFileSync,
  rmSync,
  statSync,
  writeFileSync,
} from 'node:fs';
import { join } from 'node:path';

const SHARED = ['contract', 'scripts/targets', 'package.json', 'package-lock.json'];

const TARGETS = {
  server: { inputs: ['backend/src'], builder: () => import('./targets/server') },
  bank: { inputs: ['content'], builder: () => import('./targets/bank') },
  web: {
    inputs: [
      'src',
      'assets',
      'public',
      ...readdirSync('.').filter((name) => /^(App|index|app|babel|metro)\./.test(name)),
    ],
    builder: () => import('./targets/web'),
  },
};

const filesUnder = (path: string): string[] =>
  statSync(path).isDirectory()
    ? readdirSync(path)
        .sort()
        .flatMap((name) => filesUnder(join(path, name)))
    : [path];

function digestOf(inputs: string[]): string {
  const hash = createHash('sha256');
  for (const file of inputs.flatMap(filesUnder)) hash.update(file).update(readFileSync(file));
  return hash.digest('hex');
}

async function buildIfChanged(
  name: string,
  { inputs, builder }: (typeof TARGETS)[keyof typeof TARGETS],
) {
  const [folder, stamp] = [join('dist', name), join('dist', `${name}.stamp`)];
  const digest = digestOf([...inputs, ...SHARED]);
  if (existsSync(folder) && existsSync(stamp) && readFileSync(stamp, 'utf8') === digest) return;

  console.error(`Building ${folder}…`);
  for (const path of [stamp, folder]) rmSync(path, { recursive: true, force: true });
  mkdirSync(folder, { recursive: true });
  await (await builder()).build(folder);
  writeFileSync(stamp, digest);
}

const wanted = process.argv.slice(2);
void Promise.all(
  Object.entries(TARGETS)
    .filter(([name]) => wanted.length === 0 || wanted.includes(name))
    .map(([name, target]) => buildIfChanged(name, target)),
);
