import * as z from 'zod/mini';
import { LANGUAGES, SUBJECTS } from '../curriculum';
import type { FieldFault } from '../errors';
import { CLASS_LETTERS, LOGIN_ID_LENGTH, TEXT_LENGTHS } from '../limits';

export const fault = (error: FieldFault) => ({ error, abort: true });

/** Control characters, and halves of a surrogate pair, which a database cannot store. */
const UNPRINTABLE = /[\u0000-\u001f\u007f\ud800-\udfff]/u;

type Lengths = { min: number; max: number };

const ofLength = ({ min, max }: Lengths) => [
  z.minLength(Math.min(min, 1), fault('required')),
  z.refine<string>((text) => [...text].length >= min, fault('too_short')),
  z.refine<string>((text) => [...text].length <= max, fault('too_long')),
  z.refine<string>((text) => !UNPRINTABLE.test(text), fault('invalid')),
];

/** One line as people type it: the ends trimmed, and runs of spaces closed up. */
export const line = (lengths: Lengths) =>
  z.string(fault('required')).check(
    z.overwrite((text: string) => text.normalize('NFC').replace(/\s+/g, ' ').trim()),
    ...ofLength(lengths),
  );

const secret = (lengths: Lengths) =>
  z.string(fault('required')).check(z.normalize('NFC'), ...ofLength(lengths));

const withoutGaps = (text: string) => text.replace(/[\s\u200b-\u200f\u202a-\u202e-]/g, '');

export const uuid = z.uuid(fault('invalid')).check(z.toLowerCase());
export const instant = z.iso.datetime({ offset: true });
export const language = z.enum(LANGUAGES, fault('invalid'));
export const subject = z.enum(SUBJECTS, fault('invalid'));
export const personName = line(TEXT_LENGTHS.name);
export const parentPassword = secret(TEXT_LENGTHS.parentPassword);
export const childPassword = secret(TEXT_LENGTHS.childPassword);

/** A password being checked, not set: a short one is merely wrong. */
export const typedPassword = secret({ min: 1, max: TEXT_LENGTHS.parentPassword.max });

export const email = line(TEXT_LENGTHS.email).check(
  // An Azerbaijani keyboard capitalises i as İ.
  z.overwrite((text: string) => text.replaceAll('İ', 'i').toLowerCase()),
  z.regex(/^[^\s@,;]+@[^\s@.,;]+(\.[^\s@.,;]+)+$/, fault('invalid_email')),
);

export const loginId = z
  .string(fault('required'))
  .check(
    z.overwrite(withoutGaps),
    z.regex(new RegExp(`^\\d{${LOGIN_ID_LENGTH}}$`), fault('invalid_login_id')),
  );

/** A link or recovery code, read without case, spaces or hyphens. */
export const typedCode = z.string(fault('required')).check(
  z.overwrite((text: string) => withoutGaps(text).toUpperCase()),
  ...ofLength({ min: 1, max: 40 }),
);

export const grade = z
  .int(fault('required'))
  .check(z.gte(1, fault('invalid')), z.lte(11, fault('invalid')));

const KNOWN_LETTERS = new Set([...CLASS_LETTERS.azerbaijani, ...CLASS_LETTERS.cyrillic]);

export const classLetter = line({ min: 1, max: 1 }).check(
  z.overwrite((letter: string) => (letter === 'i' ? 'İ' : letter.toUpperCase())),
  z.refine((letter) => KNOWN_LETTERS.has(letter), fault('invalid')),
);

export const byId = z.object({ id: uuid });
export const nothing = z.object({});
