import type { Page } from '@playwright/test';

import { DAY, newSchool } from './support/api';
import { button, openApp, shown } from './support/app';
import {
  answer,
  choose,
  finishEarly,
  options,
  position,
  score,
  startRound,
} from './support/player';
import { expect, test } from './support/test';

const LOCK_MESSAGE = 'Ask your parent to activate access';

async function startPractice(page: Page, length: number) {
  await button(page, 'Practice').click();
  await page.getByRole('radio', { name: '1', exact: true }).click();
  await button(page, 'Common fractions').click();
  await button(page, `${length} questions`).click();
  await expect(position(page)).toHaveText(`1/${length}`);
}

test('Acceptance check 7: failed practice changes no score or rank, and marks a weak topic', async ({
  page,
  api,
  newDevice,
}) => {
  const school = newSchool();
  const [pupil, rival] = [await api.newPupil({ school }), await api.newPupil({ school })];
  for (const subject of ['math', 'science', 'logic'] as const) {
    await api.playRound(pupil, 15, subject);
    await api.playRound(rival, 14, subject);
  }
  async function expectStanding() {
    const loaded = Promise.all([
      page.waitForResponse('**/progress'),
      page.waitForResponse('**/leaderboard?*'),
    ]);
    await button(page, 'Progress').click();
    const [progress, board] = await Promise.all((await loaded).map((reply) => reply.json()));
    expect([progress.percent, board.place]).toEqual([60, 1]);
    await expect(page.getByTestId('percent')).toHaveText('60%');
    await expect(page.getByTestId('own-place')).toHaveText('1 of 2');
    await button(page, 'Back').click();
  }

  await openApp(page, pupil);
  await expectStanding();
  await startPractice(page, 20);
  await answer(page, 20, 'wrong');
  await button(page, 'Finish').click();
  await expect(score(page)).toHaveText('0/20');
  await button(page, 'Done').click();
  await button(page, 'Back').click();
  await expectStanding();

  const parentsPhone = await newDevice();
  await openApp(parentsPhone, pupil.parent);
  await parentsPhone.getByRole('button', { name: 'Aysel' }).first().click();
  const weakest = parentsPhone.getByRole('button', { name: /\d+ of \d+ right/ }).first();
  await expect(weakest).toHaveAccessibleName(/^Common fractions \d of 2\d right/);
});

test('practice has no timer, and each answer is explained at once and final', async ({
  page,
  api,
}) => {
  await openApp(page, await api.newPupil({ hasAccess: false }));
  await startPractice(page, 10);
  await expect(page.getByRole('timer')).toHaveCount(0);
  await choose(page, 'wrong');
  await expect(page.getByTestId('verdict')).toHaveText('Wrong');
  await expect(page.getByTestId('explanation')).toContainText('=');
  await expect(page.getByRole('radio', { name: /\. Right$/ })).toBeDisabled();

  await button(page, 'Next').click();
  await page.context().setOffline(true);
  await choose(page, 'right');
  await expect(shown(page, 'It will be checked when you are back online')).toBeVisible();
  await expect(options(page).first()).toBeDisabled();
  await page.context().setOffline(false);
  await expect(page.getByTestId('verdict')).toHaveText('Right');

  await button(page, 'Leave').click();
  await page.getByRole('radio', { name: 'Logic' }).click();
  await expect(shown(page, LOCK_MESSAGE)).toBeVisible();
});

test('yesterday’s round can be taken again, with the same questions', async ({ page, api }) => {
  const pupil = await api.newPupil();
  const { questions } = await api.playRound(pupil, 12);
  await api.advanceClock(DAY);
  await openApp(page, pupil);
  await button(page, 'Practice').click();
  await button(page, 'Retake yesterday’s round').click();
  await button(page, 'Mathematics 12 of 25 right').click();
  const asked = await answer(page, 25);
  const digits = (texts: string[]) => texts.map((text) => text.replace(/\D/g, '')).sort();
  expect(digits(asked)).toEqual(digits(questions.map(({ text }) => text)));
  await button(page, 'Finish').click();
  await expect(score(page)).toHaveText('25/25');
});

test('Acceptance check 8: a pack of 30 repeats nothing in two sessions, then starts a new cycle', async ({
  page,
  api,
}) => {
  await openApp(page, await api.newPupil());
  await button(page, 'Packs').click();
  const pack = page.getByTestId('pack');
  await expect(pack).toContainText('Mathematics · Grades 5–6');

  const asked: string[] = [];
  for (const used of [0, 15]) {
    await expect(pack).toContainText(`${used}/30`);
    await pack.click();
    await expect(position(page)).toHaveText('1/15');
    asked.push(...(await answer(page, 15)));
    await button(page, 'Finish').click();
    await expect(score(page)).toHaveText('15/15');
    await expect(shown(page, 'Pack completed!')).toHaveCount(used === 15 ? 1 : 0);
    await button(page, 'Done').click();
  }
  expect(new Set(asked).size).toBe(30);

  await expect(pack).toContainText('Completed');
  await pack.click();
  await expect(shown(page, 'Cycle 2')).toBeVisible();
  expect(asked).toContain((await answer(page, 1))[0]);

  await button(page, 'Leave').click();
  await expect(pack).toContainText('Continue');
  await pack.click();
  await expect(position(page)).toHaveText('2/15');
});

test('Acceptance check 10: without access, Packs shows the lock and serves no questions', async ({
  page,
  api,
}) => {
  const pupil = await api.newPupil({ hasAccess: false });
  await openApp(page, pupil);
  await button(page, 'Packs').click();
  await expect(page.getByRole('status').filter({ hasText: LOCK_MESSAGE })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Mathematics olympiad' })).toHaveCount(0);

  const [pack] = await api.call(pupil, 'GET /packs');
  const refusal = await api
    .call(pupil, 'POST /packs/:id/sessions', { params: { id: pack!.id } })
    .catch(String);
  expect(refusal).toContain('403');
  expect(refusal).not.toContain('questions');

  await button(page, 'Back').click();
  await button(page, 'Progress').click();
  await expect(page.getByTestId('leaderboard')).toContainText(LOCK_MESSAGE);
});

test('Acceptance check 11: no leaderboard reply names another pupil', async ({ page, api }) => {
  const school = newSchool();
  const pupils = [];
  for (const [place, name] of ['Zərifə', 'Aysel', 'Toğrul'].entries()) {
    const pupil = await api.newPupil({ name, school });
    for (const subject of ['math', 'science', 'logic'] as const)
      await api.playRound(pupil, 20 - place, subject);
    pupils.push(pupil);
  }
  await openApp(page, pupils[1]);

  for (const scope of ['class', 'school', 'district', 'city']) {
    const reply = page.waitForResponse(`**/leaderboard?scope=${scope}`);
    if (scope === 'class') await button(page, 'Progress').click();
    else await page.getByRole('radio', { name: scope }).click();
    const text = await (await reply).text();
    for (const { name, id, loginId } of pupils)
      expect(text).not.toMatch(new RegExp(`${name}|${id}|${loginId}`));
    for (const row of JSON.parse(text).rows)
      expect(Object.keys(row).sort()).toEqual(['isMe', 'label', 'place']);
  }
  await page.getByRole('radio', { name: 'Class' }).click();
  await expect(page.getByTestId('own-place')).toHaveText('2 of 3');
  await expect(page.getByTestId('board-row')).toHaveText([
    /^1Pupil ••\d\d$/,
    '2You',
    /^3Pupil ••\d\d$/,
  ]);
});

test('Progress leads a new pupil to a round, and counts down to a place', async ({ page, api }) => {
  await openApp(page, await api.newPupil());
  await button(page, 'Progress').click();
  await expect(shown(page, 'Play 3 more rounds to get a place.')).toBeVisible();
  await button(page, 'Play today’s round').click();
  await startRound(page);
  await answer(page, 1);
  await finishEarly(page);
  await button(page, 'Done').click();
  await button(page, 'Progress').click();
  await expect(page.getByTestId('percent')).toHaveText('4%');
  await expect(shown(page, 'Play 2 more rounds to get a place.')).toBeVisible();
});

test('changing the language in Settings also changes a result’s questions', async ({
  page,
  api,
}) => {
  const pupil = await api.newPupil();
  await api.playRound(pupil, 12);
  await openApp(page, pupil);
  await page.getByTestId('tile-math').click();
  await expect(page.getByTestId('review-card').first()).toContainText('Work out');
  await button(page, 'Done').click();
  await button(page, 'Settings').click();
  await page.getByRole('radio', { name: 'Azərbaycanca' }).click();
  await button(page, 'Geri').click();
  await page.getByTestId('tile-math').click();
  await expect(page.getByTestId('review-card').first()).toContainText('Hesabla');
});
