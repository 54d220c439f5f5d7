import type { Page } from '@playwright/test';

import { LANGUAGES } from '../contract/curriculum';
import { DAY, newSchool, PUPIL_PASSWORD } from './support/api';
import { button, dialogButton, openApp, setTextScale, shown, wordsIn } from './support/app';
import { cutOffServer } from './support/device';
import {
  choose,
  finishEarly,
  options,
  position,
  questionText,
  score,
  startRound,
  tile,
} from './support/player';
import { expectCleanScreen } from './support/screenChecks';
import { openPupilSignIn, signPupilOut, typeLoginId, typePassword } from './support/signIn';
import { expect, test } from './support/test';

/** Stops at one question of each kind that the bank's Physics holds. */
async function forEachHardQuestion(page: Page, visit: (kind: string) => Promise<void>) {
  const seen = new Set<string>();
  for (let number = 1; seen.size < 3; number += 1) {
    await expect(position(page)).toHaveText(`${number}/25`);
    const text = await questionText(page);
    const kind = text.includes('print') ? 'program' : text.length > 100 ? 'story' : 'formula';
    if (!seen.has(kind)) {
      await options(page).first().click();
      await visit(kind);
    }
    seen.add(kind);
    await page.getByTestId('advance').click();
  }
}

for (const language of LANGUAGES) {
  const t = wordsIn(language);
  const check = (page: Page, name: string) => expectCleanScreen(page, `${language}-${name}`);

  test.describe(`in ${language}, at 360 px`, () => {
    test.use({ locale: language });

    test('the entry screens are accessible and unclipped', async ({ page, api }) => {
      const pupil = await api.newPupil({ name: 'Məhəmmədhüseyn', language, hasAccess: false });
      await page.goto('/');
      await expect(shown(page, t('entry.suggested'))).toBeVisible();
      await check(page, 'language');
      await shown(page, t('entry.suggested')).click();
      await check(page, 'welcome');
      await openPupilSignIn(page, language);
      await button(page, t('common.signIn')).click();
      await check(page, 'sign-in');

      await typeLoginId(page, pupil.loginId, language);
      await typePassword(page, PUPIL_PASSWORD, language);
      await expect(tile(page)).toBeVisible();
      await check(page, 'home-locked');
      await button(page, t('progress.title')).click();
      await expect(page.getByTestId('leaderboard')).toContainText(t('common.askForAccess'));
      await check(page, 'progress-locked');
      await button(page, t('common.back')).click();
      await button(page, t('packs.title')).click();
      await check(page, 'packs-locked');
      await button(page, t('common.back')).click();

      await signPupilOut(page, language);
      await openPupilSignIn(page, language);
      await check(page, 'siblings');
      await button(page, pupil.name).click();
      await check(page, 'password-only');
      const body = { loginId: pupil.loginId, password: 'wrong' };
      for (let tries = 0; tries < 5; tries += 1) {
        await expect(api.call(null, 'POST /auth/child/login', { body })).rejects.toThrow();
      }
      await typePassword(page, 'wrong', language);
      await expect(page.getByRole('timer')).toBeVisible();
      await check(page, 'lock');
    });

    test('the round’s screens are accessible and unclipped', async ({ page, api }) => {
      const pupil = await api.newPupil({ language });
      await api.playRound(pupil, 18);
      await api.startRound(pupil, 'logic');
      await openApp(page, pupil);
      await expect(tile(page)).toBeVisible();
      await check(page, 'home');
      await tile(page, 'physics').click();
      await check(page, 'start');
      await dialogButton(page, t('home.start')).click();
      await forEachHardQuestion(page, (kind) => check(page, `player-${kind}`));
      await page.getByTestId('overview').click();
      await check(page, 'overview');
      await dialogButton(page, t('player.finish')).click();
      await check(page, 'blanks');

      const reconnect = await cutOffServer(page);
      await dialogButton(page, t('player.finish')).click();
      await expect(shown(page, t('player.queuedTitle'))).toBeVisible();
      await check(page, 'queued');
      await reconnect();
      await expect(score(page)).toBeVisible();
      await check(page, 'result');
    });

    test('practice, packs, progress and settings are accessible and unclipped', async ({
      page,
      api,
    }) => {
      const school = newSchool();
      const [pupil, rival] = [
        await api.newPupil({ language, school }),
        await api.newPupil({ school }),
      ];
      for (const [more, subject] of (['math', 'science', 'english'] as const).entries()) {
        await api.playRound(pupil, 14 + 3 * more, subject);
        await api.playRound(rival, 20, subject);
      }
      await api.advanceClock(DAY);
      await openApp(page, pupil);

      for (const screen of ['progress.title', 'packs.title', 'common.settings'] as const) {
        await button(page, t(screen)).click();
        await check(page, screen);
        await button(page, t('common.back')).click();
      }
      await button(page, t('practice.title')).click();
      await expect(page.getByTestId('retakes')).toBeVisible();
      await check(page, 'practice');
      await page.getByTestId('topics').getByRole('button').last().click();
      await check(page, 'practice-length');
      await button(page, t('practice.questions', { count: 10 })).click();
      await choose(page, 'wrong');
      await expect(page.getByTestId('explanation')).toBeVisible();
      await check(page, 'practice-feedback');

      await cutOffServer(page);
      await button(page, t('player.leave')).click();
      await button(page, t('common.back')).click();
      await expect(page.getByTestId('offline-banner')).toBeVisible();
      await check(page, 'home-offline');
    });

    test('a round is whole with text at 200%', async ({ page, api }) => {
      await setTextScale(page, 2);
      await openApp(page, await api.newPupil({ language }));
      await expect(tile(page)).toBeVisible();
      await check(page, 'large-home');
      await startRound(page, 'physics', language);
      await expect(position(page)).toHaveCSS('font-size', '32px');
      await forEachHardQuestion(page, (kind) => check(page, `large-${kind}`));
      await page.getByTestId('overview').click();
      await check(page, 'large-overview');
      await button(page, t('common.close')).click();
      await finishEarly(page, language);
      await expect(score(page)).toBeVisible();
      await check(page, 'large-result');
    });
  });
}
