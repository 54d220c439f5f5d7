import { LANGUAGES } from '../../../contract/curriculum';
import { preferredLanguages } from './preferredLanguages';

/** The first of the device's preferred languages that the app speaks. */
export const deviceLanguage = () =>
  preferredLanguages()
    .map((code) => LANGUAGES.find((language) => language === code))
    .find((language) => language !== undefined);
