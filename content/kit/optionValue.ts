import { evaluate, isClose, NotAnExpression, type Variables } from './evaluate';

/** What an option's English text amounts to. */
export interface OptionValue {
  text: string;
  /** Set where the option is one number, bare or with a unit: 12 cm, 45°, $\frac{1}{2}$. */
  amount?: number;
  unit?: string;
  /** Set where the option is an expression in letters: its value at one unremarkable point. */
  sample?: number;
}

const BARE_NUMBER = /^([−-]?\d+(?:\.\d+)?)(\D*)$/;
const ONE_FORMULA = /^\$(?:[a-zA-Z] ?= ?)?([^$]+?)(\^\{?\\circ\}?|°|\\%)?\$([^$\d]*)$/;
const SAMPLE_POINT: Variables = Object.fromEntries(
  [...'abcdfghijklmnopqrstuvwxyzαβγφ'].map((letter, place) => [
    letter,
    1 + Math.sqrt(place + 2.1) / 7,
  ]),
);

function attempt(source: string, variables: Variables): number | undefined {
  try {
    const value = evaluate(source, variables);
    return Number.isFinite(value) ? value : undefined;
  } catch (error) {
    if (error instanceof NotAnExpression) return undefined;
    throw error;
  }
}

/** Plural and singular are one unit. */
const unitOf = (words: string) => words.trim().replace(/(?<=[a-z]{3})s$/, '');

export function readOptionValue(text: string): OptionValue {
  const [, digits, words = ''] = BARE_NUMBER.exec(text) ?? [];
  if (digits) return { text, amount: Number(digits.replace('−', '-')), unit: unitOf(words) };

  const [, source, sign = '', tail = ''] = ONE_FORMULA.exec(text) ?? [];
  if (!source) return { text };
  const unit = unitOf((sign && (sign.endsWith('%') ? '%' : '°')) + tail);
  const amount = attempt(source, {});
  return amount === undefined
    ? { text, unit, sample: attempt(source, SAMPLE_POINT) }
    : { text, unit, amount };
}

export function areEqualInValue(a: OptionValue, b: OptionValue): boolean {
  if (a.text === b.text) return true;
  const [first, second] = [a.amount ?? a.sample, b.amount ?? b.sample];
  return first !== undefined && second !== undefined && a.unit === b.unit && isClose(first, second);
}
