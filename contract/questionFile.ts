import { LANGUAGES, type Language } from './curriculum';

export const OPTION_LETTERS = ['a', 'b', 'c', 'd'] as const;

const perLanguage = <Name extends string>(name: Name) =>
  LANGUAGES.map((language): `${Name}_${Language}` => `${name}_${language}`);

export const REQUIRED_COLUMNS = [
  'id',
  'subject',
  'grade',
  'term',
  'difficulty',
  'topic',
  ...perLanguage('topic'),
  ...LANGUAGES.flatMap((language) =>
    (['question', ...OPTION_LETTERS, 'explanation'] as const).map(
      (name) => `${name}_${language}` as const,
    ),
  ),
  'answer',
] as const;

export const OPTIONAL_COLUMNS = [
  'kind',
  'keep_order',
  'retired',
  'pack',
  ...perLanguage('pack'),
  'pack_grade_from',
  'pack_grade_to',
] as const;

export type RequiredColumn = (typeof REQUIRED_COLUMNS)[number];
export type OptionalColumn = (typeof OPTIONAL_COLUMNS)[number];
export type QuestionColumn = RequiredColumn | OptionalColumn;

/** One row of the question file, every cell as text. */
export type QuestionFileRow = Record<RequiredColumn, string> &
  Partial<Record<OptionalColumn, string>>;
