import { getLocales } from 'expo-localization';

import { LANGUAGES } from '../../../contract/curriculum';

/** The first of the device's preferred languages that the app speaks. */
export const deviceLanguage = () =>
  getLocales()
    .map(({ languageCode }) => LANGUAGES.find((language) => language === languageCode))
    .find((language) => language !== undefined);
