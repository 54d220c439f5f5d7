import { expect, type Page } from '@playwright/test';

import type { Language } from '../../contract/curriculum';
import { PUPIL_PASSWORD } from './api';
import { button, dialogButton, wordsIn } from './app';

export async function openPupilSignIn(page: Page, language: Language = 'en') {
  await page.getByRole('button', { name: wordsIn(language)('entry.pupil') }).click();
}

export async function typePassword(
  page: Page,
  password = PUPIL_PASSWORD,
  language: Language = 'en',
) {
  const t = wordsIn(language);
  await page.getByLabel(t('common.password'), { exact: true }).fill(password);
  await button(page, t('common.signIn')).click();
}

export async function typeLoginId(page: Page, loginId: string, language: Language = 'en') {
  await page.getByLabel(wordsIn(language)('entry.loginId')).fill(loginId);
}

/** From the pupil's home to Welcome. */
export async function signPupilOut(page: Page, language: Language = 'en') {
  const t = wordsIn(language);
  await button(page, t('common.settings')).click();
  await button(page, t('common.signOut')).click();
  await dialogButton(page, t('common.signOut')).click();
  await expect(page.getByText(t('entry.tagline'))).toBeVisible();
}
