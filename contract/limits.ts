export const ROUND_LENGTH = 25;
export const ROUND_MINUTES = 30;
export const PRACTICE_LENGTHS = [10, 20] as const;
export const PACK_SESSION_LENGTH = 15;
export const OPTION_COUNT = 4;

export const PERCENT_WINDOW_DAYS = 30;
export const HISTORY_DAYS = 14;
export const ROUNDS_TO_BE_RANKED = 3;
export const BOARD_SCOPES = ['class', 'school', 'district', 'city'] as const;
export type BoardScope = (typeof BOARD_SCOPES)[number];

export const LOGIN_ID_LENGTH = 8;
export const LINK_CODE_LENGTH = 6;
export const MOST_PARENTS = 4;
export const MOST_CHILDREN = 50;

/** In characters, not bytes or UTF-16 units. */
export const TEXT_LENGTHS = {
  name: { min: 1, max: 80 },
  school: { min: 1, max: 120 },
  email: { min: 1, max: 254 },
  parentPassword: { min: 8, max: 128 },
  childPassword: { min: 6, max: 32 },
} as const;

/** Some letters look alike across the two groups, and are different classes all the same. */
export const CLASS_LETTERS = {
  azerbaijani: [...'ABCÇDEƏFGĞHXIİJKQLMNOÖPRSŞTUÜVYZ'],
  cyrillic: [...'АБВГДЕЁЖЗИКЛМНОПРСТУФХЦЧШЩЭЮЯ'],
} as const;
