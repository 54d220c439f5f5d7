export const LANGUAGES = ['az', 'en', 'ru'] as const;
export type Language = (typeof LANGUAGES)[number];
export type Localized<Value = string> = Record<Language, Value>;

export const SUBJECTS = ['math', 'science', 'physics', 'cs', 'logic', 'english'] as const;
export type Subject = (typeof SUBJECTS)[number];

/** The subject whose daily round and practice need no access. */
export const FREE_SUBJECT: Subject = 'math';

export const GRADES = [1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11] as const;
export const TERMS = [1, 2, 3, 4] as const;
export const DIFFICULTIES = [1, 2, 3, 4, 5] as const;
export type Grade = (typeof GRADES)[number];
export type Term = (typeof TERMS)[number];
export type Difficulty = (typeof DIFFICULTIES)[number];

export function inEachLanguage<Value>(make: (language: Language) => Value): Localized<Value> {
  return { az: make('az'), en: make('en'), ru: make('ru') };
}
