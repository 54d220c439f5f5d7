import type { Term } from '../../../contract/curriculum';

/** A calendar date, as YYYY-MM-DD. */
export type Day = string;

/** The first day of each term, as MM-DD. The first of them starts the school year. */
export type TermStarts = readonly [string, string, string, string];

export const DEFAULT_TERM_STARTS: TermStarts = ['09-15', '11-21', '02-01', '04-01'];

export const MINUTE_MS = 60_000;
export const DAY_MS = 24 * 60 * MINUTE_MS;
/** Azerbaijan keeps UTC+4 all year. */
const BAKU_OFFSET_MS = 4 * 60 * MINUTE_MS;

const dayAt = (utcMs: number): Day => new Date(utcMs).toISOString().slice(0, 10);

export const after = (instant: Date, ms: number): Date => new Date(instant.getTime() + ms);
export const bakuDay = (instant: Date): Day => dayAt(instant.getTime() + BAKU_OFFSET_MS);
export const dayNumber = (day: Day): number => Date.parse(day) / DAY_MS;
export const shiftDay = (day: Day, days: number): Day => dayAt(Date.parse(day) + days * DAY_MS);
export const bakuMidnight = (day: Day): Date => new Date(Date.parse(day) - BAKU_OFFSET_MS);

export interface SchoolTerm {
  /** The calendar year in which the school year began. */
  schoolYear: number;
  term: Term;
  /** 20262 is the second term of 2026/27. */
  key: number;
}

/** Sorts a month and day by its place in the school year. */
const inYearOrder = (monthDay: string, [yearStart]: TermStarts) =>
  `${monthDay < yearStart ? 1 : 0}${monthDay}`;

export function termOn(day: Day, starts: TermStarts): SchoolTerm {
  const monthDay = day.slice(5);
  const schoolYear = Number(day.slice(0, 4)) - (monthDay < starts[0] ? 1 : 0);
  const reached = inYearOrder(monthDay, starts);
  const term = starts.filter((start) => inYearOrder(start, starts) <= reached).length as Term;
  return { schoolYear, term, key: schoolYear * 10 + term };
}

/** Reads "09-15,11-21,02-01,04-01". Null unless it is four real dates in school-year order. */
export function parseTermStarts(text: string): TermStarts | null {
  const [first, second, third, fourth, ...extra] = text.split(',').map((part) => part.trim());
  if (!first || !second || !third || !fourth || extra.length > 0) return null;
  const starts = [first, second, third, fourth] as const;
  const isReal = (start: string) =>
    /^(0[1-9]|1[0-2])-(0[1-9]|[12]\d|3[01])$/.test(start) &&
    shiftDay(`2001-${start}`, 0).endsWith(start);
  const order = starts.map((start) => inYearOrder(start, starts));
  const ascends = order.every((start, place) => place === 0 || start > (order[place - 1] ?? ''));
  return starts.every(isReal) && ascends ? starts : null;
}
