import { DAY, MINUTE } from './support/api';
import { button, dialogButton, openApp, shown } from './support/app';
import {
  answer,
  choose,
  finishEarly,
  options,
  position,
  score,
  startRound,
  tile,
} from './support/player';
import { expect, test } from './support/test';

test('Acceptance check 4: a round of 25 ends in an explained result and a done tile', async ({
  page,
  api,
}) => {
  await openApp(page, await api.newPupil());
  await expect(tile(page)).toContainText('Not started');
  await startRound(page);
  const asked = [...(await answer(page, 20)), ...(await answer(page, 5, 'wrong'))];
  expect(new Set(asked).size).toBe(25);
  await button(page, 'Finish').click();

  await expect(score(page)).toHaveText('20/25');
  await expect(page.getByTestId('percent')).toHaveText('80%');
  await expect(page.getByRole('heading', { name: 'By topic' })).toBeVisible();
  await expect(page.getByTestId('verdict')).toHaveText([
    ...Array(20).fill('Right'),
    ...Array(5).fill('Wrong'),
  ]);
  await expect(page.getByTestId('explanation')).toHaveText(Array(25).fill(/\d+\s\+\s\d+\s=\s\d+/));

  await page.getByRole('radio', { name: 'Mistakes (5)' }).click();
  await expect(page.getByTestId('review-card')).toHaveText(
    [21, 22, 23, 24, 25].map(
      (number) => new RegExp(`^Question ${number}.*Chosen answer.*Right answer`),
    ),
  );

  await button(page, 'Done').click();
  await expect(tile(page)).toContainText('Done · 20/25');
  await expect(page.getByTestId('streak')).toHaveText('1-day streak');
});

test('Acceptance check 5: a finished round opens only as its result', async ({
  page,
  api,
  newDevice,
}) => {
  const pupil = await api.newPupil();
  const stale = await newDevice();
  await openApp(stale, pupil);
  await tile(stale).click();
  await api.playRound(pupil, 17);

  await openApp(page, pupil);
  await tile(page).click();
  await expect(score(page)).toHaveText('17/25');
  await expect(page.getByTestId('player')).toHaveCount(0);

  await dialogButton(stale, 'Start').click();
  await expect(score(stale)).toHaveText('17/25');
});

test('Acceptance check 6: after 30 minutes the round submits itself, with blanks wrong', async ({
  page,
  api,
}) => {
  const pupil = await api.newPupil();
  await page.clock.install();
  await openApp(page, pupil);
  await startRound(page);
  await answer(page, 3);
  await expect.poll(async () => (await api.startRound(pupil)).answers.length).toBe(3);

  await api.advanceClock(30 * MINUTE);
  await page.clock.fastForward(30 * MINUTE);
  await expect(score(page)).toHaveText('3/25');
  await expect(shown(page, 'Time ran out')).toBeVisible();
  await expect(page.getByTestId('verdict').filter({ hasText: 'Unanswered' })).toHaveCount(22);
});

test('the overview shows blanks and jumps, and Finish asks about them', async ({ page, api }) => {
  await openApp(page, await api.newPupil());
  await startRound(page);
  await answer(page, 2, 'wrong');
  await button(page, 'Previous question').click();
  await choose(page, 'right');

  await page.getByTestId('overview').click();
  await expect(button(page, /\. Answered$/)).toHaveCount(2);
  await button(page, 'Question 25. Unanswered').click();
  await expect(position(page)).toHaveText('25/25');
  await button(page, 'Finish').click();
  await expect(shown(page, '23 questions have no answer')).toBeVisible();
  await dialogButton(page, 'Go back').click();
  await expect(position(page)).toHaveText('3/25');

  await button(page, 'Leave').click();
  await dialogButton(page, 'Leave').click();
  await expect(tile(page)).toContainText(/In progress · \d+:\d\d/);
  await tile(page).click();
  await expect(position(page)).toHaveText('3/25');
  await finishEarly(page);
  await expect(score(page)).toHaveText('1/25');
});

test('choosing an answer moves nothing', async ({ page, api }) => {
  await openApp(page, await api.newPupil());
  await startRound(page);
  const places = () => Promise.all([0, 3].map((index) => options(page).nth(index).boundingBox()));
  const before = await places();
  await page.context().setOffline(true);
  await choose(page);
  await expect(shown(page, 'Offline: answers kept here')).toBeVisible();
  expect(await places()).toEqual(before);
});

test('a round can be played with the keyboard alone', async ({ page, api }) => {
  await openApp(page, await api.newPupil());
  async function tabTo(target: ReturnType<typeof tile>) {
    await expect(target).toBeVisible();
    for (let presses = 0; presses < 40; presses += 1) {
      if (await target.evaluate((element) => element === document.activeElement)) return;
      await page.keyboard.press('Tab');
    }
    throw new Error(`Tab never reached ${target}`);
  }
  async function activate(target: ReturnType<typeof tile>, key = 'Enter') {
    await tabTo(target);
    await page.keyboard.press(key);
  }

  await activate(tile(page));
  await activate(dialogButton(page, 'Start'));
  await activate(options(page).nth(1), 'Space');
  await expect(options(page).nth(1)).toBeChecked();
  await page.keyboard.press('ArrowRight');
  await expect(position(page)).toHaveText('2/25');
  await page.keyboard.press('4');
  await expect(options(page).nth(3)).toBeChecked();
  await page.keyboard.press('ArrowLeft');
  await expect(options(page).nth(1)).toBeChecked();

  await activate(page.getByTestId('overview'));
  await page.keyboard.press('Escape');
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await activate(page.getByTestId('overview'));
  await activate(dialogButton(page, 'Finish'));
  await expect(shown(page, '23 questions have no answer')).toBeVisible();
  await activate(dialogButton(page, 'Finish'));
  await expect(score(page)).toHaveText(/^[012]\/25$/);
});

test('the home screen turns to a new day at midnight', async ({ page, api }) => {
  const pupil = await api.newPupil();
  await api.playRound(pupil, 10);
  await page.clock.install();
  await openApp(page, pupil);
  await expect(tile(page)).toContainText('Done');
  await api.advanceClock(DAY);
  await page.clock.fastForward(DAY);
  await expect(tile(page)).toContainText('Not started');
});

test('tiles say what is locked and what has no questions', async ({ page, api, newDevice }) => {
  await openApp(page, await api.newPupil({ hasAccess: false }));
  await expect(tile(page, 'math')).toContainText('Not started');
  await expect(tile(page, 'logic')).toContainText('Ask your parent to activate access');

  const other = await newDevice();
  await openApp(other, await api.newPupil());
  await expect(tile(other, 'cs')).toContainText('No questions yet');
});

test('a round and its result need no code that is not on the device at its start', async ({
  page,
  api,
}) => {
  await openApp(page, await api.newPupil());
  await expect(tile(page)).toBeVisible();
  await page.route('**/_expo/**', (route) => route.abort());
  await startRound(page);
  await answer(page, 2);
  await finishEarly(page);
  await expect(score(page)).toHaveText('2/25');
});
