import {
  AsYouType,
  getCountryCallingCode,
  parsePhoneNumberFromString,
  type CountryCode,
} from 'libphonenumber-js';

import { toE164 } from '../../../contract/api/phone';

/** A phone field's two halves: the picked country, and the text after its calling code. */
export interface TypedPhone {
  country: CountryCode;
  text: string;
}

export const callingCode = (country: CountryCode) => `+${getCountryCallingCode(country)}`;

const digitsOf = (text: string) => text.replace(/\D/g, '');

const afterCode = (international: string, country: CountryCode) =>
  international.slice(callingCode(country).length).trim();

/** Groups the digits. A whole number loses its prefixes, and names its own country. */
export function formatPhone({ country, text }: TypedPhone): TypedPhone {
  const digits = digitsOf(text);
  const isInternational = /^\D*\+/.test(text);
  const whole = parsePhoneNumberFromString(isInternational ? `+${digits}` : digits, country);
  if (whole?.isValid() && whole.country) {
    return { country: whole.country, text: afterCode(whole.formatInternational(), whole.country) };
  }
  if (isInternational) return { country, text: new AsYouType().input(`+${digits}`) };
  const grouped = digits.startsWith('0')
    ? new AsYouType(country).input(digits)
    : afterCode(new AsYouType().input(callingCode(country) + digits), country);
  // Backspace could never get past a closing bracket that is put back each time.
  return { country, text: grouped.replace(/\D+/g, ' ').trim() };
}

/** What the form checks and sends. It carries the country, so that no other is assumed. */
export function phoneValue({ country, text }: TypedPhone): string {
  if (!text || text.startsWith('+')) return text;
  return toE164(text, country) ?? callingCode(country) + text;
}

export const readablePhone = (e164: string) => new AsYouType().input(e164);
