import { expect, type Page } from '@playwright/test';

import type { Language } from '../../contract/curriculum';
import { DAY, PARENT_PASSWORD, START, type Api, type Parent, type Pupil } from './api';
import { button, dialogButton, wordsIn } from './app';

/** Screens lower in the stack stay in the document, hidden. */
export const field = (page: Page, label: string) =>
  page.getByLabel(label, { exact: true }).and(page.locator('input')).filter({ visible: true });

export const visible = (page: Page, testId: string) =>
  page.getByTestId(testId).filter({ visible: true });

/** A list row, whose name also holds its detail. */
export const row = (page: Page, title: string) => page.getByRole('button', { name: title });

export const childCard = (page: Page, name = 'Aysel') =>
  visible(page, 'child-card').filter({ hasText: name });

export const pick = (page: Page, name: string) =>
  page.getByRole('radio', { name, exact: true }).first().click();

export async function fillIn(page: Page, values: Record<string, string>) {
  for (const [label, value] of Object.entries(values)) await field(page, label).fill(value);
}

export async function openRegistration(page: Page, language: Language = 'en') {
  const t = wordsIn(language);
  await row(page, t('entry.parent')).click();
  await button(page, t('account.register')).click();
}

export async function signParentIn(page: Page, email: string, password = PARENT_PASSWORD) {
  await fillIn(page, { 'E-mail': email, Password: password });
  await button(page, 'Sign in').click();
}

export async function signParentOut(page: Page) {
  await button(page, 'Settings').click();
  await button(page, 'Sign out').click();
  await dialogButton(page, 'Sign out').click();
  await expect(row(page, 'I’m a parent')).toBeVisible();
}

/** All of Add child but the school and place. */
export async function describeChild(
  page: Page,
  name: string,
  password: string,
  language: Language = 'en',
) {
  const t = wordsIn(language);
  await field(page, t('child.firstName')).fill(name);
  await pick(page, '5');
  await visible(page, 'class-letter').click();
  await pick(page, 'Ə');
  await fillIn(page, { [t('child.password')]: password, [t('child.passwordAgain')]: password });
}

/** Takes the first place that the search finds. */
export async function searchPlace(page: Page, name: 'cityId' | 'districtId', typed: string) {
  await visible(page, name).click();
  await page.getByRole('dialog').getByRole('searchbox').fill(typed);
  await page.getByRole('dialog').getByRole('radio').first().click();
}

export async function typeSchool(page: Page, school: string) {
  await visible(page, 'school').click();
  await page.getByRole('dialog').getByRole('textbox').fill(school);
  await page.keyboard.press('Enter');
}

/** Another parent asks to be linked to the pupil. Gives the link's id. */
export async function askToLink(api: Api, second: Parent, pupil: Pupil) {
  const { code } = await api.call(pupil.parent, 'POST /children/:id/link-codes', {
    params: { id: pupil.id },
  });
  return (await api.call(second, 'POST /links/redeem', { body: { code } })).id;
}

export const decideLink = (
  api: Api,
  pupil: Pupil,
  id: string,
  action: 'approve' | 'decline' | 'revoke',
) => api.call(pupil.parent, 'PATCH /links/:id', { params: { id }, body: { action } });

/** One mathematics round a day from START with these scores, where null is a day off. */
export async function playDays(api: Api, pupil: Pupil, scores: (number | null)[]) {
  for (const [day, right] of scores.entries()) {
    await api.setClock(START + day * DAY);
    if (right !== null) await api.playRound(pupil, right);
  }
}
