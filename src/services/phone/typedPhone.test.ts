import fc from 'fast-check';
import type { CountryCode } from 'libphonenumber-js';

import { toE164 } from '../../../contract/api/phone';
import { formatPhone, phoneValue, type TypedPhone } from './typedPhone';

const typeIn = (keys: string, country: CountryCode = 'AZ') =>
  [...keys].reduce<TypedPhone>((phone, key) => formatPhone({ ...phone, text: phone.text + key }), {
    country,
    text: '',
  });

test.each([
  ['AZ', '050 223 45 67', '+994502234567'],
  ['AZ', '(050) 223-45-67', '+994502234567'],
  ['AZ', '502234567', '+994502234567'],
  ['AZ', '994502234567', '+994502234567'],
  ['AZ', '+994 050 223 45 67', '+994502234567'],
  ['AZ', '00994502234567', '+994502234567'],
  ['AZ', '099 450 22 34', '+994994502234'],
  ['AZ', '+49 151 23456789', '+4915123456789'],
  ['AZ', '+1 (213) 373-4253', '+12133734253'],
  ['RU', '8 916 123-45-67', '+79161234567'],
  ['TR', '0532 123 45 67', '+905321234567'],
  ['DE', '0151 23456789', '+4915123456789'],
  ['IT', '02 1234 5678', '+390212345678'],
] as const)('in %s, "%s" is %s, typed or pasted', (country, text, expected) => {
  expect(phoneValue(typeIn(text, country))).toBe(expected);
  expect(phoneValue(formatPhone({ country, text }))).toBe(expected);
});

test('digits are grouped before the number is whole', () => {
  expect(typeIn('502234').text).toBe('50 223 4');
  expect(typeIn('0502234').text).toBe('050 223 4');
});

test('a number that is wrong for the picked country is not taken as an Azerbaijani one', () => {
  expect(toE164(phoneValue(typeIn('0502234567', 'US')))).toBeNull();
});

test('backspace always empties the field', () => {
  const keys = fc.string({ unit: fc.constantFrom(...'0123456789+ ()-'), maxLength: 16 });
  fc.assert(
    fc.property(
      keys,
      fc.constantFrom<CountryCode>('AZ', 'RU', 'US', 'GB', 'TR'),
      (typed, country) => {
        let phone = typeIn(typed, country);
        for (let presses = 0; presses < 20; presses += 1) {
          phone = formatPhone({ ...phone, text: phone.text.slice(0, -1) });
        }
        expect(phone.text).toBe('');
      },
    ),
    { seed: 1, numRuns: 200 },
  );
});
