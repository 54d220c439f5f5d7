import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { BAKU, childForm, cityNamed, PARENT_PASSWORD } from '../support/client';
import { serverForTests } from '../support/server';

const api = serverForTests();
const GANJA = cityNamed('Ganja');

describe('places', () => {
  it("lists 75 places in the language's own order, with districts for Baku only", async () => {
    const regions = await api.ok('GET /regions', { headers: { 'accept-language': 'az' } });
    const names = regions.map(({ name }) => name);
    expect(names).toHaveLength(75);
    expect(names.indexOf('Xaçmaz')).toBeLessThan(names.indexOf('İmişli'));
    expect(regions.filter(({ districts }) => districts.length > 0)).toMatchObject([
      { name: 'Bakı', districts: { length: 12 } },
    ]);
  });

  it('asks for a district in Baku, and nowhere else', async () => {
    const parent = await api.newParent();
    const add = (details) => parent.call('POST /children', { body: childForm(details) });
    expect((await add({ districtId: undefined })).body.fields).toEqual({ districtId: 'required' });
    expect((await add({ cityId: GANJA.id })).body.fields).toEqual({ districtId: 'invalid' });
    expect((await add({ cityId: randomUUID() })).body.fields).toEqual({ cityId: 'invalid' });
    for (const districtId of [undefined, null, GANJA.id]) {
      expect((await add({ cityId: GANJA.id, districtId })).body.districtId).toBe(GANJA.id);
    }
  });

  it("suggests a city's schools once each, and takes what is typed as text", async () => {
    const parent = await api.newParent();
    const cityId = cityNamed('Absheron').id;
    for (const school of [
      'Saray 2 nömrəli',
      '2 nömrəli Saray məktəbi',
      'Xırdalan 2 nömrəli',
      '23',
    ]) {
      await parent.ok('POST /children', { body: childForm({ cityId, districtId: null, school }) });
    }
    const suggested = async (q, city = cityId) =>
      (await parent.ok('GET /schools', { query: { cityId: city, q } })).map(({ name }) => name);
    expect(await suggested('2')).toEqual(['23', 'Saray 2 nömrəli', 'Xırdalan 2 nömrəli']);
    expect(await suggested('XIRD')).toEqual(['Xırdalan 2 nömrəli']);
    expect(await suggested("%' or x")).toEqual([]);
    expect(await suggested('saray', BAKU.id)).toEqual([]);
  });
});

describe('adding a child', () => {
  it('names every bad field', async () => {
    const body = childForm({
      firstName: '',
      grade: 12,
      school: 'a\0b',
      classLetter: '7',
      password: 'x'.repeat(33),
    });
    expect((await (await api.newParent()).call('POST /children', { body })).body.fields).toEqual({
      firstName: 'required',
      grade: 'invalid',
      school: 'invalid',
      classLetter: 'invalid',
      password: 'too_long',
    });
  });

  it('makes no twin when a save is retried, and keeps a correction', async () => {
    const parent = await api.newParent();
    const body = childForm({ requestId: randomUUID() });
    const [first, second] = await Promise.all(
      [1, 2].map(() => parent.ok('POST /children', { body })),
    );
    expect(second).toEqual(first);
    await parent.ok('POST /children', {
      body: { ...body, firstName: 'Aysu', password: 'changed' },
    });
    expect(await parent.ok('GET /children')).toMatchObject([
      { id: first.id, loginId: first.loginId, firstName: 'Aysu' },
    ]);
    expect((await api.signInChild(first.loginId, 'changed')).id).toBe(first.id);
  });

  it('stops at 50 children', async () => {
    const parent = await api.newParent();
    const replies = await Promise.all(
      Array.from({ length: 52 }, () => parent.call('POST /children', { body: childForm() })),
    );
    expect(replies.filter(({ body }) => body.code === 'too_many_children')).toHaveLength(2);
  });
});

describe('editing a child', () => {
  it('keeps the history', async () => {
    const child = await api.newChild();
    await child.play(15);
    const { child: _card, ...before } = await child.dashboard();
    const change = { firstName: 'Aysu', grade: 6, cityId: GANJA.id, school: '4', classLetter: 'б' };
    await child.parent.ok('PATCH /children/:id', { id: child.id, body: change });
    expect(await child.dashboard()).toMatchObject({
      ...before,
      child: { ...change, districtId: GANJA.id, classLetter: 'Б' },
    });
  });

  it('asks about the grade from 15 September, and moves up only once and only when told', async () => {
    api.clock.set('2027-09-14T23:00:00+04:00');
    const parent = await api.newParent();
    const [mover, stayer] = await Promise.all(
      [5, 5, 11].map((grade, n) => api.newChild({ parent, grade, firstName: `Child ${n}` })),
    );
    const cards = async () =>
      (await parent.ok('GET /children')).map(({ grade, askToMoveUp }) => [grade, askToMoveUp]);
    const answer = ({ id }, moveUp) =>
      parent.ok('POST /children/:id/school-year', { id, body: { moveUp } });
    expect(await cards()).toEqual([
      [5, false],
      [5, false],
      [11, false],
    ]);
    api.clock.set('2027-09-15T00:00:00+04:00');
    expect(await cards()).toEqual([
      [5, true],
      [5, true],
      [11, false],
    ]);
    await Promise.all([answer(mover, true), answer(mover, true), answer(stayer, false)]);
    expect(await cards()).toEqual([
      [6, false],
      [5, false],
      [11, false],
    ]);
  });

  it("deletes a child only with the parent's password", async () => {
    const { id, parent } = await api.newChild();
    const remove = (password) =>
      parent.call('POST /children/:id/delete', { id, body: { password } });
    expect((await remove('wrong')).status).toBe(400);
    expect(await parent.ok('GET /children')).toHaveLength(1);
    expect((await remove(PARENT_PASSWORD)).status).toBe(200);
    expect(await parent.ok('GET /children')).toEqual([]);
  });
});
