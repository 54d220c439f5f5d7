import { evaluate, holds, type Shown, type Solver } from '../../../testing/solver';

/** A test of a candidate answer against the question's numbers, in the order shown. */
type Condition = (answer: number, ...shown: number[]) => boolean;

/** Accepts the option that makes the story true when it is put back in. */
export const fits =
  (condition: Condition): Solver =>
  ({ numbers }) =>
  ({ amount }) =>
    condition(amount, ...numbers);

/** For a kind with several wordings: the first solver whose phrase is in the text. */
export const byPhrase =
  (solvers: Record<string, Solver>, otherwise: Solver): Solver =>
  (question, options) =>
    (Object.entries(solvers).find(([phrase]) => question.text.includes(phrase))?.[1] ?? otherwise)(
      question,
      options,
    );

export const computed: Solver = (question) => evaluate(question.formula(-1));

/** Puts each option in place of the box or of x. */
export const substituted: Solver =
  (question) =>
  ({ amount }) =>
    Number.isFinite(amount) && holds(question.formula(-1), { '□': amount, x: amount });

export const computedOrSubstituted = byPhrase({ '□': substituted }, computed);

export const optionEqualsNumber: Solver = (question) => (option) =>
  evaluate(option.formula(0)) === question.number(0);

/** The largest or the smallest option, as the question says. */
export const extremeOption: Solver = ({ text }, options) =>
  (text.includes('largest') ? Math.max : Math.min)(...options.map(({ amount }) => amount));

export const range = (low: number, high: number): number[] =>
  Array.from({ length: high - low + 1 }, (_, step) => low + step);
export const total = (values: readonly number[]): number =>
  values.reduce((sum, value) => sum + value, 0);

/** The shapes drawn on one line; the last line unless told. */
export const shapesOn = ({ text }: Shown, line = -1): string[] =>
  text
    .split('\n')
    .at(line)
    ?.match(/[●▲■★◆□]/g) ?? [];

/** The first group that the pattern captures, which must be there. */
export function captured(text: string, pattern: RegExp): string {
  const found = pattern.exec(text)?.[1];
  if (found === undefined) throw new Error(`${pattern} is not in the text`);
  return found;
}
