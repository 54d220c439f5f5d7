// Installs the package in an empty folder, serves it and plays a round. It installs from
// `npm pack`'s tarball, or with --git from this repository's last commit.
import assert from 'node:assert/strict';
import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdirSync, mkdtempSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import type { Readable } from 'node:stream';
import { pathToFileURL } from 'node:url';
import { parseArgs } from 'node:util';
import { ROUTES, type RouteInput, type RouteName, type RouteReply } from '../contract/api/routes';
import { ROUND_LENGTH } from '../contract/limits';

const npm = (cwd: string, ...commandLine: string[]) =>
  execFileSync('npm', commandLine, { cwd, stdio: ['ignore', 2, 2] });

function packInto(folder: string): string {
  mkdirSync(folder);
  npm('.', 'pack', '--loglevel=warn', '--pack-destination', folder);
  return join(folder, String(readdirSync(folder)[0]));
}

async function addressPrintedOn(input: Readable): Promise<string> {
  for await (const line of createInterface({ input })) {
    const address = /ready at (\S+)$/.exec(line)?.[1];
    if (address) return address;
  }
  throw new Error('The installed server ended before it was ready.');
}

async function checkWebApp(origin: string) {
  const page = await (await fetch(origin)).text();
  const scripts = Array.from(page.matchAll(/<script[^>]* src="([^"]+)"/g), ([, path = '']) => path);
  assert.ok(scripts.length > 0, 'The page at / loads no script.');
  for (const path of scripts) {
    const reply = await fetch(new URL(path, origin));
    assert.match(reply.headers.get('content-type') ?? '', /javascript/, path);
    assert.notEqual(await reply.text(), '', path);
  }
}

async function playRound(origin: string) {
  let token = '';
  async function call<Name extends RouteName>(name: Name, input: RouteInput<Name>) {
    const { params, body }: { params?: { id?: string }; body?: unknown } = input as object;
    const [method, path = ''] = name.replace(':id', params?.id ?? '').split(' ');
    const reply = await fetch(origin + path, {
      method,
      headers: { authorization: `Bearer ${token}`, 'content-type': 'application/json' },
      body: JSON.stringify(body),
    });
    const json: unknown = await reply.json();
    assert.equal(reply.status, 200, `${name}: ${JSON.stringify(json)}`);
    return ROUTES[name].reply.parse(json) as RouteReply<Name>;
  }

  const password = 'package check';
  const contact = { name: 'Leyla', email: 'leyla@example.com', phone: '+994502234567' };
  const parent = await call('POST /auth/parent/register', {
    body: { ...contact, password, language: 'en' },
  });
  token = parent.accessToken;
  const [city] = await call('GET /regions', {});
  assert.ok(city);
  const place = { cityId: city.id, districtId: city.districts[0]?.id, school: '1' };
  const { loginId = '' } = await call('POST /children', {
    body: { ...place, firstName: 'Aysel', grade: 5, classLetter: 'A', password },
  });
  token = (await call('POST /auth/child/login', { body: { loginId, password } })).accessToken;

  const { id, questions } = await call('POST /rounds/daily', { body: { subject: 'math' } });
  for (const [seq, question] of questions.entries()) {
    const answers = [{ questionId: question.id, chosenIndex: 0, seq }];
    await call('PUT /attempts/:id/answers', { params: { id }, body: { answers } });
  }
  const result = await call('POST /attempts/:id/submit', { params: { id }, body: {} });
  assert.equal(
    result.questions.filter(({ chosenIndex }) => chosenIndex === 0).length,
    ROUND_LENGTH,
  );
}

async function checkInstalled(folder: string, dataDir: string) {
  const server = spawn(join(folder, 'node_modules/.bin/olympiad-practice'), ['serve'], {
    cwd: folder,
    env: { ...process.env, DATA_DIR: dataDir, DATABASE_URL: '', HOST: '', PORT: '0', WEB_DIR: '' },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const ended = once(server, 'exit');
  try {
    const origin = await addressPrintedOn(server.stdout);
    await checkWebApp(origin);
    await playRound(origin);
  } finally {
    server.kill();
    await ended;
  }
  assert.equal(server.exitCode, 0, 'The server did not stop cleanly.');
}

async function main() {
  const { git } = parseArgs({ options: { git: { type: 'boolean' } } }).values;
  const scratch = mkdtempSync(join(tmpdir(), 'olympiad-package-'));
  try {
    const source = git ? `git+${pathToFileURL('.').href}` : packInto(join(scratch, 'packed'));
    const folder = join(scratch, 'installed');
    mkdirSync(folder);
    // Without it, npm would install into any project that it finds above this folder.
    writeFileSync(join(folder, 'package.json'), '{}');
    npm(folder, 'install', '--no-audit', '--no-fund', source);
    await checkInstalled(folder, join(scratch, 'data'));
    console.log(
      `Installed from ${git ? 'git' : 'the tarball'}: the app is served and a round plays.`,
    );
  } finally {
    rmSync(scratch, { recursive: true, force: true });
  }
}

void main();
