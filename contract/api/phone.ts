import { parsePhoneNumberFromString, type CountryCode } from 'libphonenumber-js';
import * as z from 'zod/mini';
import { fault, line } from './fields';

export const HOME_COUNTRY: CountryCode = 'AZ';

/** A number in any usual spelling, as E.164; null if it is no valid number. */
export function toE164(typed: string, country: CountryCode = HOME_COUNTRY): string | null {
  const number = parsePhoneNumberFromString(typed, country);
  return number?.isValid() ? number.number : null;
}

export const phone = line({ min: 1, max: 40 }).check(
  z.refine((typed) => toE164(typed) !== null, fault('invalid_phone')),
  z.overwrite((typed: string) => toE164(typed) ?? typed),
);
