import './pluralRules';

import { createInstance } from 'i18next';
import { create } from 'zustand';

import { inEachLanguage, type Language, type Localized } from '../../contract/curriculum';
import { messagesIn } from './catalogue';
import { messages } from './messages';

type Messages = typeof messages;

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: {
      translation: {
        [Group in keyof Messages]: {
          [Name in keyof Messages[Group]]: Messages[Group][Name] extends { az: infer Text }
            ? Text
            : never;
        };
      };
    };
  }
}

export const i18n = createInstance();

i18n.init({
  lng: 'az',
  fallbackLng: false,
  initAsync: false,
  resources: inEachLanguage((language) => ({ translation: messagesIn(language, messages) })),
  interpolation: { escapeValue: false },
});

/** Each language under its own name, whichever language the app is in. */
export const LANGUAGE_NAMES: Localized = { az: 'Azərbaycanca', en: 'English', ru: 'Русский' };

const speaking = (language: string) => ({
  language: language as Language,
  t: i18n.getFixedT(language),
});

/** One translator for all. react-i18next makes one for each component, which slows every screen. */
export const useTranslation = create(() => speaking(i18n.language));
i18n.on('languageChanged', (language) => useTranslation.setState(speaking(language)));

export const useLanguage = () => useTranslation().language;
