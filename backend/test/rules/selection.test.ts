import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { Dice } from '../../../content/kit/dice';
import { masteryAfter, NO_MASTERY } from '../../src/rules/mastery';
import { SeenQuestions } from '../../src/rules/seenQuestions';
import { selectDailyRound } from '../../src/rules/selection';
import { groupBy, shelve } from '../../src/rules/shelves';
import { weakestFirst } from '../../src/rules/weakness';

const SEEDED = { seed: 25, numRuns: 150 };
const range = (count) => [...Array(count).keys()];

function bankOf(topics, perLevel, kinds = 3) {
  let question = 0;
  return range(topics).flatMap((topic) =>
    range(5 * perLevel).map((n) => ({
      question: (question += 1),
      topic,
      difficulty: (n % 5) + 1,
      kind: `${topic} ${n % kinds}`,
    })),
  );
}

function select(bank, { mastery = new Map(), seen = [], day = 0, seed = 0 } = {}) {
  const dice = new Dice(String(seed));
  const history = { mastery, seen: new SeenQuestions(seen) };
  return selectDailyRound(shelve(bank), history, day, () => dice.fraction());
}

const sizes = (round, keyOf) => [...groupBy(round, keyOf).values()].map(({ length }) => length);

it('knows exactly which questions were seen, and in which attempt last', () => {
  const number = fc.oneof(fc.nat(100), fc.nat(1_000_000));
  const property = fc.property(fc.array(fc.array(number)), fc.array(number), (attempts, others) => {
    const seen = new SeenQuestions(attempts);
    for (const question of [...others, ...attempts.flat().flatMap((n) => [n, n + 1, n + 32])]) {
      const last = attempts.findLastIndex((questions) => questions.includes(question));
      expect([seen.has(question), seen.recencyOf(question)]).toEqual([last >= 0, last]);
    }
  });
  fc.assert(property, SEEDED);
});

describe('a daily round', () => {
  it('has 25 different questions, and no seen one while an unseen one is left, on any bank', () => {
    const question = fc.record({
      topic: fc.nat(24),
      difficulty: fc.integer({ min: 1, max: 5 }),
      kind: fc.constantFrom('', 'a', 'b'),
      isSeen: fc.boolean(),
    });
    const property = fc.property(
      fc.array(question, { minLength: 25, maxLength: 120, size: 'max' }),
      fc.nat(),
      (drawn, seed) => {
        const bank = drawn.map((traits, number) => ({ ...traits, question: number }));
        const seen = bank.filter(({ isSeen }) => isSeen).map(({ question }) => [question]);
        const round = select(bank, { seen, seed });
        expect(new Set(round).size).toBe(25);
        expect(round.filter(({ isSeen }) => !isSeen)).toHaveLength(
          Math.min(25, bank.length - seen.length),
        );
      },
    );
    fc.assert(property, SEEDED);
  });

  it('gives every topic one to six questions at its daily level, spread over kinds', () => {
    const topic = fc.record({
      dailyLevel: fc.double({ min: 1, max: 5, noNaN: true }),
      dailyTrail: fc.stringMatching(/^[a-eA-E]{0,40}$/),
    });
    const property = fc.property(
      fc.array(topic, { minLength: 8, maxLength: 20 }),
      fc.nat(),
      (topics, seed) => {
        const mastery = new Map(
          topics.map((state, number) => [number, { ...NO_MASTERY, ...state }]),
        );
        const round = select(bankOf(topics.length, 9), { mastery, seed });
        expect(sizes(round, ({ topic }) => topic)).toHaveLength(topics.length);
        expect(Math.max(...sizes(round, ({ topic }) => topic))).toBeLessThanOrEqual(6);
        expect(Math.max(...sizes(round, ({ kind }) => kind))).toBeLessThanOrEqual(2);
        expect(
          round.filter(
            ({ topic, difficulty }) => difficulty !== Math.round(topics[topic].dailyLevel),
          ),
        ).toEqual([]);
      },
    );
    fc.assert(property, SEEDED);
  });

  it('reaches all of 40 topics in two days', () => {
    const topics = [7, 8].flatMap((day) =>
      select(bankOf(40, 3), { day }).map(({ topic }) => topic),
    );
    expect(new Set(topics).size).toBe(40);
  });

  it('goes one level off before it goes further, or repeats', () => {
    const bank = bankOf(1, 30);
    const seen = bank
      .filter(({ difficulty }) => difficulty === 2)
      .map(({ question }) => [question]);
    expect(new Set(select(bank, { seen }).map(({ difficulty }) => difficulty))).toEqual(
      new Set([1, 3]),
    );
  });

  it('repeats the least recently seen near the target once all are seen', () => {
    const bank = bankOf(1, 30);
    const round = select(bank, { seen: bank.map(({ question }) => [question]) });
    expect(new Set(round)).toEqual(
      new Set(bank.filter(({ difficulty }) => difficulty <= 3).slice(0, 25)),
    );
  });
});

describe('a level', () => {
  it("follows the spec's formula over the last ten answers, once an attempt", () => {
    const attempt = fc.record({
      results: fc.array(fc.boolean(), { minLength: 1, maxLength: 20 }),
      isDaily: fc.boolean(),
    });
    const levelFrom = (attempts) =>
      attempts.reduce((level, _, done) => {
        const lastTen = attempts
          .slice(0, done + 1)
          .flatMap(({ results }) => results)
          .slice(-10);
        return Math.min(
          5,
          Math.max(1, level + 0.5 * (lastTen.filter(Boolean).length / lastTen.length - 0.6) * 2),
        );
      }, 2);
    const property = fc.property(fc.array(attempt, { maxLength: 30 }), (attempts) => {
      const mastery = attempts.reduce(
        (before, { results, isDaily }) =>
          masteryAfter(
            before,
            results.map((isCorrect) => ({ isCorrect, difficulty: 3 })),
            isDaily,
          ),
        NO_MASTERY,
      );
      expect(mastery.level).toBeCloseTo(levelFrom(attempts), 4);
      expect(mastery.dailyLevel).toBeCloseTo(
        levelFrom(attempts.filter(({ isDaily }) => isDaily)),
        4,
      );
    });
    fc.assert(property, SEEDED);
  });
});

describe('weak topics', () => {
  const order = (trails) =>
    weakestFirst(Object.entries(trails).map(([name, trail]) => ({ name, trail }))).map(
      ({ name }) => name,
    );

  it('weigh difficulty, doubt thin evidence, and leave out the flawless', () => {
    const trails = {
      hard: 'DDDdd'.repeat(8),
      easy: 'AAAaa'.repeat(8),
      oneSlip: 'b',
      flawless: 'AAAA',
    };
    expect(order(trails)).toEqual(['easy', 'oneSlip', 'hard']);
  });

  it('start with ten wrong answers in a row', () => {
    expect(order({ easy: 'Aaaaa'.repeat(8), failing: 'E'.repeat(30) + 'e'.repeat(10) })).toEqual([
      'failing',
      'easy',
    ]);
  });
});
