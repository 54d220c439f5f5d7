import { holds, type Solver } from '../../testing/solver';

/**
 * Substitutes each option, as x, into a law of physics. The letters a to h are the question's
 * numbers in the order shown.
 */
export const law =
  (equation: string): Solver =>
  ({ numbers }) =>
  ({ amount }) =>
    holds(equation, {
      ...Object.fromEntries(numbers.slice(0, 8).map((value, place) => ['abcdefgh'[place], value])),
      x: amount,
    });

/** Ranks the "Name: result" lines; `smallestWins` is the wording that the least result answers. */
export const ranked =
  (smallestWins: RegExp): Solver =>
  ({ text }) => {
    const rows = [...text.matchAll(/^(\w+): (\d+)/gm)].sort((a, b) => Number(a[2]) - Number(b[2]));
    return rows.at(smallestWins.test(text) ? 0 : -1)?.[1] ?? '';
  };

/** Judges each option by a property; `negated` is the wording that asks for the opposite. */
export const classified =
  (property: RegExp, negated: RegExp): Solver =>
  (question) =>
  (option) =>
    property.test(option.text) !== negated.test(question.text);

/** Facts cannot be computed: this is a second record of them, from answer to key word. */
export const recalled =
  (facts: Record<string, RegExp>): Solver =>
  (question) =>
  (option) =>
    facts[option.text]?.test(question.text) ?? false;
