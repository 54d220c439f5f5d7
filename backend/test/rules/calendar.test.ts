import fc from 'fast-check';
import { expect, it } from 'vitest';
import {
  bakuDay,
  DEFAULT_TERM_STARTS,
  parseTermStarts,
  shiftDay,
  termOn,
} from '../../src/rules/calendar';
import { NO_STREAK, streakAfterRound, streakOn } from '../../src/rules/streak';

const SEEDED = { seed: 25, numRuns: 300 };

it("agrees with the time zone database on Baku's date", () => {
  const inBaku = new Intl.DateTimeFormat('sv', { timeZone: 'Asia/Baku' });
  const instant = fc.date({
    min: new Date('2017-01-01'),
    max: new Date('2060-01-01'),
    noInvalidDate: true,
  });
  fc.assert(
    fc.property(instant, (now) => void expect(bakuDay(now)).toBe(inBaku.format(now))),
    SEEDED,
  );
});

it.each([
  ['2026-09-14', 20254],
  ['2026-09-15', 20261],
  ['2026-11-20', 20261],
  ['2026-11-21', 20262],
  ['2027-01-31', 20262],
  ['2027-02-01', 20263],
  ['2027-03-31', 20263],
  ['2027-04-01', 20264],
])('puts %s in term %i', (day, key) => {
  expect(termOn(day, DEFAULT_TERM_STARTS).key).toBe(key);
});

it('takes term starts only as four real dates in order', () => {
  expect(parseTermStarts('09-01, 11-10,01-12,03-25')).toEqual(['09-01', '11-10', '01-12', '03-25']);
  const refused = [
    '',
    '09-15,11-21,02-01',
    '09-15,02-01,11-21,04-01',
    '09-15,11-31,02-01,04-01',
    '15-09,21-11,01-02,01-04',
  ];
  expect(refused.map(parseTermStarts)).toEqual(refused.map(() => null));
});

it('counts a streak as the days played would, also when a round ends after midnight', () => {
  const day = fc.record({ isPlayed: fc.boolean(), endsTomorrow: fc.boolean() });
  const dateOf = (number) => shiftDay('2026-12-20', number);
  const property = fc.property(
    fc.array(day, { minLength: 1, maxLength: 30, size: 'max' }),
    (days) => {
      const finishes = days
        .flatMap(({ isPlayed, endsTomorrow }, number) =>
          isPlayed ? { number, at: number + (endsTomorrow ? 1.5 : 0) } : [],
        )
        .sort((a, b) => a.at - b.at);
      const streak = finishes.reduce(
        (before, { number }) => streakAfterRound(before, dateOf(number)),
        NO_STREAK,
      );
      const runs = days
        .map(({ isPlayed }) => (isPlayed ? 'x' : ' '))
        .join('')
        .split(' ')
        .map(({ length }) => length);
      expect(streakOn(streak, dateOf(days.length))).toEqual({
        current: runs.at(-1),
        best: Math.max(...runs),
      });
    },
  );
  fc.assert(property, SEEDED);
});
