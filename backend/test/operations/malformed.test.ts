import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { Dice } from '../../../content/kit/dice';
import { API_ERRORS } from '../../../contract/errors';
import { scratchFolder, startServerProcess } from '../support/cli';
import { childForm, PARENT_PASSWORD } from '../support/client';
import { contentsOf, inDatabase, newInstallation, NO_LIMITS, withApi } from './installation';
import { MALFORMED_PATHS, malformedRequests } from './malformedRequests';

test('malformed requests made from the OpenAPI document are refused, and change nothing', async () => {
  const WEB_DIR = scratchFolder();
  writeFileSync(join(WEB_DIR, 'index.html'), '<!doctype html>');
  const settings = { ...(await newInstallation()), ...NO_LIMITS, WEB_DIR };
  const { child, round, linkId } = await withApi(settings, async (api) => {
    const pupil = await api.newChild();
    return { ...(await api.secondParent(pupil)), child: pupil, round: await pupil.start() };
  });
  const known = {
    ...childForm({ password: PARENT_PASSWORD }),
    ...{ childId: child.id, loginId: child.loginId, questionId: round.questions[0].id },
    ...{ email: child.parent.email, phone: '+994502234567', transactionId: 'local-new' },
    ...{ refreshToken: child.session.refreshToken, expiresAt: round.deadline },
  };
  const ids = { attempts: round.id, links: linkId };
  const before = await inDatabase(settings, contentsOf);
  const server = await startServerProcess(settings);
  const dice = new Dice(process.env.SEED ?? 'malformed');
  const pick = (choices) => choices[Math.floor(dice.fraction() * choices.length)];

  let sent = 0;
  async function expectStatus(statuses, url, request = {}) {
    const reply = await fetch(server.url + url, request);
    const { code } = await reply.json();
    const about = `${request.method} ${url.slice(0, 120)} ${request.body?.slice(0, 300)}`;
    expect.soft(statuses, about).toContain(reply.status);
    if (!reply.ok) expect.soft(API_ERRORS[code]?.[0], about).toBe(reply.status);
    sent += 1;
  }

  for (const [path, operations] of Object.entries((await server.ok('GET /openapi.json')).paths)) {
    const real = { ...known, id: ids[path.split('/')[1]] ?? child.id };
    for (const [method, operation] of Object.entries(operations)) {
      const { session } = operation.description.includes('parent') ? child.parent : child;
      const authorization = `Bearer ${session.accessToken}`;
      for (const { url, body, type, statuses } of malformedRequests(path, operation, real, pick)) {
        const headers = { authorization, 'content-type': type ?? 'application/json' };
        await expectStatus(statuses, url, { method: method.toUpperCase(), headers, body });
      }
    }
  }
  for (const path of MALFORMED_PATHS) await expectStatus([400, 404], path);
  for (const text of ['', 'Bearer', 'Bearer a.b.c', 'ÿ;q=x,,*', `Bearer ${'e'.repeat(8000)}`]) {
    await expectStatus([401], '/me', { headers: { authorization: text } });
    await expectStatus([200], '/regions', { headers: { 'accept-language': text } });
  }

  expect(sent).toBeGreaterThan(1000);
  expect((await server.stop()).stdout).not.toContain('"level"');
  expect(await inDatabase(settings, contentsOf)).toEqual(before);
});
