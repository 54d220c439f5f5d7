// Chromium and Hermes have no Azerbaijani in Intl. Node has, so its CLDR names ship as a file.
import { writeFileSync } from 'node:fs';

import { getCountries } from 'libphonenumber-js';

import { inEachLanguage } from '../contract/curriculum';

const sortedNames = inEachLanguage((language) => {
  const names = new Intl.DisplayNames(language, { type: 'region' });
  const named = getCountries().map((code) => [code, names.of(code) ?? code] as const);
  return Object.fromEntries(named.sort(([, a], [, b]) => a.localeCompare(b, language)));
});

writeFileSync('src/i18n/countryNames.json', `${JSON.stringify(sortedNames, null, 2)}\n`);
