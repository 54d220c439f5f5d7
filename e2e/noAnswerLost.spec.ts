import type { Page } from '@playwright/test';

import { HOUR, MINUTE, type Api, type Pupil } from './support/api';
import { button, dialogButton, openApp, shown } from './support/app';
import {
  cutOffServer,
  dropNextReply,
  settableClock,
  setVisible,
  storedText,
} from './support/device';
import {
  answer,
  choose,
  finishEarly,
  minutesShown,
  options,
  position,
  questionText,
  score,
  startRound,
  tile,
} from './support/player';
import { openPupilSignIn, signPupilOut, typeLoginId, typePassword } from './support/signIn';
import { expect, test } from './support/test';

let pupil: Pupil;
test.beforeEach(async ({ api }) => {
  pupil = await api.newPupil();
});

async function beginRound(page: Page) {
  await openApp(page, pupil);
  await startRound(page);
}

const expectSaved = (api: Api, count: number) =>
  expect.poll(async () => (await api.startRound(pupil)).answers.length).toBe(count);

/** The countdown agrees with the server to within half a minute. */
async function expectTrueCountdown(page: Page, api: Api) {
  await expect(async () => {
    const { deadline, serverTime } = await api.startRound(pupil);
    const minutesLeft = (Date.parse(deadline!) - Date.parse(serverTime)) / MINUTE;
    expect(Math.abs((await minutesShown(page)) - minutesLeft)).toBeLessThan(0.5);
  }).toPass({ timeout: 30_000 });
}

test('a reload returns to the same question, even with the server out of reach', async ({
  page,
  api,
}) => {
  await beginRound(page);
  await answer(page, 3);
  await expect.poll(() => storedText(page)).toContain('GET /attempts/:id');
  const reconnect = await cutOffServer(page);
  await answer(page, 2);
  const question = await choose(page);

  await page.reload();
  await expect(position(page)).toHaveText('6/25');
  expect(await questionText(page)).toBe(question);
  await expect(options(page).and(page.getByRole('radio', { checked: true }))).toHaveCount(1);
  await expectTrueCountdown(page, api);

  await reconnect();
  await expectSaved(api, 6);
  await finishEarly(page);
  await expect(score(page)).toHaveText('6/25');
});

test('ten minutes asleep in the background come off the countdown', async ({ page, api }) => {
  const setClockError = await settableClock(page);
  await beginRound(page);
  await answer(page, 2);
  await page.context().setOffline(true);
  await setVisible(page, false);
  // A sleeping phone's steady clock stands still: only its date and time move.
  await setClockError(10 * MINUTE);
  await api.advanceClock(10 * MINUTE);
  await setVisible(page, true);
  await expectTrueCountdown(page, api);

  await page.context().setOffline(false);
  await answer(page, 1);
  await finishEarly(page);
  await expect(score(page)).toHaveText('3/25');
});

for (const [direction, error] of [
  ['ahead', 2 * HOUR],
  ['behind', -2 * HOUR],
] as const) {
  test(`a device clock two hours ${direction} leaves the countdown true`, async ({ page, api }) => {
    const setClockError = await settableClock(page);
    await api.setClock(Date.now());
    pupil = await api.newPupil();
    await openApp(page, pupil);
    await setClockError(error);
    await page.reload();
    await startRound(page);
    await expectTrueCountdown(page, api);
  });

  test(`setting the clock two hours ${direction} mid-round changes nothing`, async ({
    page,
    api,
  }) => {
    const setClockError = await settableClock(page);
    await beginRound(page);
    await expect.poll(() => storedText(page)).toContain('GET /attempts/:id');
    const reconnect = await cutOffServer(page);
    await setClockError(error);
    await answer(page, 2);
    await expectTrueCountdown(page, api);

    await page.reload();
    await expect(position(page)).toHaveText('3/25');
    await expectTrueCountdown(page, api);
    await reconnect();
    await finishEarly(page);
    await expect(score(page)).toHaveText('2/25');
  });
}

test('a clock put forward in the background does not end the round', async ({ page, api }) => {
  const setClockError = await settableClock(page);
  await beginRound(page);
  await answer(page, 1);
  await setVisible(page, false);
  await setClockError(2 * HOUR);
  await setVisible(page, true);
  await expectTrueCountdown(page, api);
  await answer(page, 1);
  await expectSaved(api, 2);
});

async function loseNetworkAfter20(page: Page, api: Api) {
  await beginRound(page);
  await answer(page, 20);
  await expectSaved(api, 20);
  await page.context().setOffline(true);
  await answer(page, 5);
}

test('the network cut after 20 answers, and back before the deadline', async ({ page, api }) => {
  await loseNetworkAfter20(page, api);
  await button(page, 'Finish').click();
  await expect(shown(page, 'Your answers are waiting to be sent')).toBeVisible();
  await button(page, 'Back to home').click();
  await expect(tile(page)).toContainText('Waiting to be sent');

  await page.context().setOffline(false);
  await expect(tile(page)).toContainText('Done · 25/25');
});

test('the network cut after 20 answers, and back after the deadline', async ({ page, api }) => {
  await page.clock.install();
  await loseNetworkAfter20(page, api);
  await api.advanceClock(31 * MINUTE);
  await page.clock.fastForward(31 * MINUTE);
  await expect(shown(page, 'Time is up')).toBeVisible();

  await page.context().setOffline(false);
  await expect(score(page)).toHaveText('20/25');
  await expect(shown(page, '5 answers reached the server too late')).toBeVisible();
});

test('Finish right after the last tap carries the answers whose saves hang', async ({ page }) => {
  await beginRound(page);
  await answer(page, 23);
  await page.route('**/answers', () => {});
  await answer(page, 2);
  await button(page, 'Finish').click();
  await expect(score(page)).toHaveText('25/25');
  await expect(shown(page, 'too late')).toHaveCount(0);
});

test('a dropped reply to start gives the same round on Retry', async ({ page, api }) => {
  await openApp(page, pupil);
  const { dropped } = await dropNextReply(page, '/rounds/daily');
  await tile(page).click();
  await dialogButton(page, 'Start').click();
  await dropped;
  const started = await api.startRound(pupil);
  await dialogButton(page, 'Retry').click();
  await answer(page, 1);
  await finishEarly(page);
  await expect(score(page)).toHaveText('1/25');
  const result = await api.call(pupil, 'GET /attempts/:id/result', { params: { id: started.id } });
  expect(result.correct).toBe(1);
});

test('a dropped reply to a save does not bring back a changed answer', async ({ page }) => {
  await beginRound(page);
  const { dropped } = await dropNextReply(page, '/answers');
  await choose(page, 'wrong');
  await dropped;
  await choose(page, 'right');
  await finishEarly(page);
  await expect(score(page)).toHaveText('1/25');
});

test('a dropped reply to submit is asked for again', async ({ page }) => {
  await beginRound(page);
  await answer(page, 2);
  const { dropped } = await dropNextReply(page, '/submit');
  await finishEarly(page);
  await dropped;
  await expect(score(page)).toHaveText('2/25');
  await expect(shown(page, 'too late')).toHaveCount(0);
});

test('a token that expires mid-round is renewed once', async ({ page, api }) => {
  await beginRound(page);
  const refreshes: string[] = [];
  page.on(
    'request',
    (request) => request.url().endsWith('/auth/refresh') && refreshes.push(request.url()),
  );
  await api.advanceClock(16 * MINUTE);
  await answer(page, 4);
  await finishEarly(page);
  await expect(score(page)).toHaveText('4/25');
  expect(refreshes).toHaveLength(1);
});

test('a dropped reply to refresh signs nobody out', async ({ page, api }) => {
  await beginRound(page);
  const { dropped } = await dropNextReply(page, '/auth/refresh');
  await api.advanceClock(16 * MINUTE);
  await answer(page, 1);
  await dropped;
  await answer(page, 1);
  await finishEarly(page);
  await expect(score(page)).toHaveText('2/25');
});

test('a round goes on on a second device, and the latest tap wins', async ({
  page,
  api,
  newDevice,
}) => {
  await beginRound(page);
  await answer(page, 3, 'wrong');
  await expectSaved(api, 3);

  const second = await newDevice();
  await openApp(second, pupil);
  await tile(second).click();
  await expect(position(second)).toHaveText('4/25');
  await expectTrueCountdown(second, api);
  await button(second, 'Previous question').click();
  await answer(second, 1);
  await answer(second, 3, 'wrong');
  await expectSaved(api, 6);

  // The first device has not seen any of that, and its answer to question 4 is the later one.
  await api.advanceClock(MINUTE);
  await answer(page, 1, 'wrong');
  await button(page, 'Previous question').click();
  await expect.poll(() => minutesShown(page)).toBeLessThan(29);
  const saved = page.waitForResponse('**/answers');
  await choose(page, 'right');
  await saved;
  await finishEarly(second);
  await expect(score(second)).toHaveText('2/25');

  await setVisible(page, false);
  await setVisible(page, true);
  await expect(score(page)).toHaveText('2/25');
});

test('unsent answers wait through a sibling’s turn for their owner', async ({ page, api }) => {
  const brother = await api.newPupil({ name: 'Murad', parent: pupil.parent });
  await beginRound(page);
  const reconnect = await cutOffServer(page);
  await answer(page, 3);
  await button(page, 'Leave').click();
  await dialogButton(page, 'Leave').click();
  await signPupilOut(page);
  await reconnect();

  await openPupilSignIn(page);
  await typeLoginId(page, brother.loginId);
  await typePassword(page);
  await expect(tile(page)).toContainText('Not started');
  await signPupilOut(page);
  await expectSaved(api, 0);

  await openPupilSignIn(page);
  await button(page, 'Another pupil').click();
  await typeLoginId(page, pupil.loginId);
  await typePassword(page);
  await expectSaved(api, 3);
});
