import type { Page } from '@playwright/test';

import { LANGUAGES } from '../contract/curriculum';
import { PARENT_PASSWORD } from './support/api';
import { button, dialogButton, openApp, setTextScale, shown, wordsIn } from './support/app';
import { TOPICS } from './support/bank';
import {
  askToLink,
  childCard,
  decideLink,
  describeChild,
  field,
  fillIn,
  playDays,
  row,
  visible,
} from './support/parent';
import { expectCleanScreen } from './support/screenChecks';
import { expect, test } from './support/test';

const VIEWS = [
  ...LANGUAGES.map((language) => ({ language, scale: 1 })),
  { language: 'ru', scale: 2 } as const,
];

for (const { language, scale } of VIEWS) {
  const t = wordsIn(language);
  const check = (page: Page, name: string) =>
    expectCleanScreen(page, `${language}-${scale}-parent-${name}`);
  const back = (page: Page) => button(page, t('common.back')).click();

  /** Opens a screen by its row or button, checks it, and comes back. */
  async function visit(page: Page, label: string, name: string) {
    await row(page, label).click();
    await check(page, name);
    await back(page);
  }

  async function peek(page: Page, name: string, closeLabel = t('common.close')) {
    await expect(page.getByRole('dialog')).toBeVisible();
    await check(page, name);
    await dialogButton(page, closeLabel).click();
  }

  /** Which topic is weakest is left to chance, and its name must fit whichever it is. */
  function giveTopicsTheLongestName(page: Page) {
    const names = TOPICS.map((topic) => topic[language]).sort((a, b) => b.length - a.length);
    return page.route(/\/(family|dashboard|mistakes|result)$/, async (route) => {
      const response = await route.fetch();
      const json = JSON.parse(await response.text(), (key, value) =>
        key === 'name' && names.includes(value) ? names[0] : value,
      );
      await route.fulfill({ response, json });
    });
  }

  test.describe(`the parent's screens in ${language}, with text at ${scale * 100}%`, () => {
    test.beforeEach(({ page }) => setTextScale(page, scale));

    test('signed out', async ({ page, api }) => {
      await openApp(page, undefined, language);
      await row(page, t('entry.parent')).click();
      await expect(field(page, t('account.email'))).toBeVisible();
      await check(page, 'sign-in');
      await visit(page, t('account.forgot'), 'recovery');
      await button(page, t('account.register')).click();
      await visit(page, t('privacy.link'), 'privacy');
      await visible(page, 'country').click();
      await field(page, t('forms.search')).fill('+3');
      await peek(page, 'countries');
      await fillIn(page, {
        [t('account.name')]: 'Leyla',
        [t('account.email')]: (await api.newParent()).email,
        [t('account.phone')]: '502234567',
        [t('common.password')]: PARENT_PASSWORD,
      });
      await button(page, t('account.register')).click();
      await expect(button(page, t('account.signInInstead'))).toBeVisible();
      await check(page, 'registration');
      await back(page);
      await peek(page, 'discard', t('forms.keepEditing'));
    });

    test('settings and linking', async ({ page, api }) => {
      const pupil = await api.newPupil();
      await openApp(page, await api.newParent(undefined, language));
      await expect(shown(page, t('family.empty'))).toBeVisible();
      await check(page, 'empty-home');
      await button(page, t('common.settings')).click();
      await check(page, 'settings');
      await visit(page, 'Leyla', 'profile');
      await visit(page, t('account.changePassword'), 'password');
      await button(page, t('account.signOutEverywhere')).click();
      await peek(page, 'sign-out', t('common.cancel'));
      await button(page, t('account.delete')).click();
      await peek(page, 'delete-account', t('common.cancel'));
      await row(page, t('account.recoveryCode')).click();
      await field(page, t('account.yourPassword')).fill(PARENT_PASSWORD);
      await check(page, 'recovery-code-form');
      await button(page, t('account.makeCode')).click();
      await expect(visible(page, 'code')).toBeVisible();
      await check(page, 'recovery-code');
      await back(page);
      await back(page);

      const { code } = await api.call(pupil.parent, 'POST /children/:id/link-codes', {
        params: { id: pupil.id },
      });
      await button(page, t('links.linkChild')).click();
      await field(page, t('links.code')).fill(code);
      await check(page, 'link-child');
      await button(page, t('links.send')).click();
      await expect(shown(page, t('links.waiting'))).toBeVisible();
      await check(page, 'waiting');
      await button(page, t('common.done')).click();
      await check(page, 'home-waiting');
    });

    test('adding and editing a child', async ({ page, api }) => {
      const { parent } = await api.newPupil({ language });
      await api.setClock(Date.parse('2027-09-15T09:00:00+04:00'));
      const body = { email: parent.email, password: PARENT_PASSWORD };
      await openApp(page, { session: await api.call(null, 'POST /auth/parent/login', { body }) });
      await expect(shown(page, t('family.moveUpTitle'))).toBeVisible();
      await check(page, 'september');
      await button(page, t('family.addChild')).click();
      await expect(visible(page, 'school')).toBeVisible();
      await button(page, t('common.save')).click();
      await check(page, 'add-child');
      for (const sheet of ['cityId', 'class-letter', 'school']) {
        await visible(page, sheet).click();
        await peek(page, sheet);
      }
      await describeChild(page, 'Məhəmmədəli', 'secret-one', language);
      await button(page, t('common.save')).click();
      await expect(visible(page, 'code')).toBeVisible();
      await check(page, 'child-added');
      await button(page, t('common.done')).click();
      await childCard(page, 'Məhəmmədəli').click();
      await check(page, 'empty-dashboard');
      await visit(page, t('child.edit'), 'edit-child');
      await visit(page, t('child.resetPassword'), 'child-password');
      await button(page, t('child.delete')).click();
      await peek(page, 'delete-child', t('common.cancel'));
    });

    test('the dashboard', async ({ page, api }) => {
      const pupil = await api.newPupil({ language });
      await api.newPupil({ name: 'Murad', parent: pupil.parent, hasAccess: false });
      await playDays(api, pupil, [12, 25, 0, null, 15, 18, 16, 19]);
      await api.playRound(pupil, 9, 'english');
      await decideLink(
        api,
        pupil,
        await askToLink(api, await api.newParent('Rəşad Məmmədov'), pupil),
        'approve',
      );
      await askToLink(api, await api.newParent('Gülnarə Hacıbəyova'), pupil);
      await giveTopicsTheLongestName(page);
      await openApp(page, pupil.parent);
      await expect(childCard(page)).toBeVisible();
      await check(page, 'home');
      await childCard(page).click();
      await check(page, 'dashboard');
      await visible(page, 'weak-topics').getByRole('button').first().click();
      await check(page, 'mistakes');
      await back(page);
      await visible(page, 'days').getByRole('button').last().click();
      await check(page, 'day');
      await page
        .getByRole('dialog')
        .getByRole('button', { name: t('subjects.math') })
        .click();
      await check(page, 'result');
      await back(page);
      await visit(page, t('access.manage'), 'access');
      await button(page, t('links.title')).click();
      await check(page, 'linked-parents');
      await row(page, `${t('links.revoke')}: Rəşad`).click();
      await peek(page, 'revoke', t('common.cancel'));
      await button(page, t('links.share')).click();
      await button(page, t('account.makeCode')).click();
      await expect(visible(page, 'code')).toBeVisible();
      await check(page, 'share-code');
    });
  });
}
