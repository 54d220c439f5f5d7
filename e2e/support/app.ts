import type { Page } from '@playwright/test';
import { createInstance } from 'i18next';

import { inEachLanguage, type Language } from '../../contract/curriculum';
import { messagesIn } from '../../src/i18n/catalogue';
import { messages } from '../../src/i18n/messages';
import type { Person } from './api';

const i18n = createInstance();
i18n.init({
  initAsync: false,
  resources: inEachLanguage((language) => ({ translation: messagesIn(language, messages) })),
  interpolation: { escapeValue: false },
});

/** The app's own words, for a test that runs in each language. */
export const wordsIn = (language: Language) => i18n.getFixedT(language);

/** Opens the app past the language picker, and signed in if a person is given. */
export async function openApp(page: Page, person?: Person, language?: Language) {
  const state = { language: language ?? person?.session.account.language ?? 'en' };
  await page.goto('/health');
  await page.evaluate(
    ([device, session]) => {
      localStorage.setItem('device', device);
      if (session) sessionStorage.setItem('session', session);
    },
    [JSON.stringify({ state, version: 1 }), person && JSON.stringify(person.session)] as const,
  );
  await page.goto('/');
}

export const button = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true });

export const dialogButton = (page: Page, name: string) =>
  page.getByRole('dialog').getByRole('button', { name, exact: true });

/** Screens lower in the stack stay in the document, hidden. */
export const shown = (page: Page, text: string | RegExp) =>
  page.getByText(text).filter({ visible: true });

/** As the browser's own font size setting does. Call it before the app is opened. */
export async function setTextScale(page: Page, scale: number) {
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('Page.enable');
  await devTools.send('Page.setFontSizes', { fontSizes: { standard: 16 * scale } });
}
