import './pluralRules';

import { createInstance } from 'i18next';
import { initReactI18next, useTranslation } from 'react-i18next';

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

i18n.use(initReactI18next).init({
  lng: 'az',
  fallbackLng: false,
  initAsync: false,
  resources: inEachLanguage((language) => ({ translation: messagesIn(language, messages) })),
  interpolation: { escapeValue: false },
});

/** Each language under its own name, whichever language the app is in. */
export const LANGUAGE_NAMES: Localized = { az: 'Azərbaycanca', en: 'English', ru: 'Русский' };

export const useLanguage = () => useTranslation().i18n.language as Language;
