import type { Localized } from '../../../contract/curriculum';
import { counted, formula, gcd, measured, over, reduced, tidy } from '../../kit';
import type { Draft, Noun, Wording } from '../../kit';

type Answer = Pick<Draft, 'right' | 'wrong'>;
type Unit = Localized | Noun | '°' | '%';
export type Ratio = readonly [top: number, bottom: number];

const MOST_MISTAKES = 4;
const WANTED_ON_EACH_SIDE = 3;

export const decimalPlaces = (value: number): number =>
  String(tidy(value)).split('.')[1]?.length ?? 0;

function withUnit(value: number, unit: Unit | undefined): Wording {
  if (!unit) return value;
  if (typeof unit === 'string') return `${tidy(value)}${unit}`;
  return typeof unit.en === 'string'
    ? measured(value, unit as Localized)
    : counted(value, unit as Noun);
}

/** A slip is as round as the right answer, so that neither stands out by its form. */
function slipSize(value: number): number {
  if (!Number.isInteger(value)) return 10 ** -decimalPlaces(value);
  const size = Math.abs(value);
  return [10000, 1000, 100, 10, 5].find((step) => size % step === 0 && size >= 4 * step) ?? 1;
}

/** The misconceptions that look like answers, then slips of arithmetic on whichever side is short. */
function wrongNumbers(exact: number, mistakes: number[], fits: (value: number) => boolean) {
  const right = tidy(exact);
  const mostPlaces = Number.isInteger(right) ? 0 : decimalPlaces(right) + 1;
  const wrong = [...new Set(mistakes.filter(Number.isFinite).map(tidy))]
    .filter((value) => value !== right && fits(value) && decimalPlaces(value) <= mostPlaces)
    .slice(0, MOST_MISTAKES);
  // In a long number, the usual slip is a lost carry.
  const isLong = Math.abs(right) >= 30 * slipSize(right);
  for (const steps of isLong ? [10, -10, 2, -2, 12, -12] : [1, -1, 2, -2, 3, -3]) {
    const slip = tidy(right + steps * slipSize(right));
    const onThatSide = wrong.filter((value) => (value - right) * steps > 0).length;
    if (onThatSide < WANTED_ON_EACH_SIDE && fits(slip) && !wrong.includes(slip)) wrong.push(slip);
  }
  return wrong;
}

/** An answer that can only be positive: a count, a length, a price, a part in per cent. */
export function amount(right: number, mistakes: number[], unit?: Unit, below = Infinity): Answer {
  const limit = unit === '%' ? 100 : below;
  return among(
    right,
    wrongNumbers(right, mistakes, (value) => value > 0 && value < limit),
    unit,
  );
}

export const signedAmount = (right: number, mistakes: number[]): Answer => ({
  right: tidy(right),
  wrong: wrongNumbers(right, mistakes, () => true),
});

/** For answers whose every wrong option is named by the template. */
export const among = (right: number, wrong: number[], unit?: Unit): Answer => ({
  right: withUnit(right, unit),
  wrong: wrong.map((value) => withUnit(value, unit)),
});

export const formulas = (right: string, wrong: string[]): Answer => ({
  right: formula(right),
  wrong: wrong.map(formula),
});

/** Lowest terms, with the whole part taken out. */
export function mixed(top: number, bottom: number): string {
  const whole = Math.floor(top / bottom);
  return whole > 0 && top % bottom !== 0
    ? `${whole}${reduced(top % bottom, bottom)}`
    : reduced(top, bottom);
}

/** A fraction as it first comes out, then in its final form where that differs. */
export function tidied(top: number, bottom: number, write = mixed): string {
  const [raw, final] = [over(top, bottom), write(top, bottom)];
  return raw === final ? raw : `${raw} = ${final}`;
}

function fractionAnswer(fits: (value: number) => boolean, write: typeof mixed) {
  return ([top, bottom]: Ratio, mistakes: Ratio[]): Answer => {
    const [above, below] = [top / gcd(top, bottom), bottom / gcd(top, bottom)];
    const slips = [-1, 1, -2, 2].map((step): Ratio => [above + step, below]);
    const wrong = [...mistakes, ...slips, [above, below + 1] as const]
      .filter(([a, b]) => a !== 0 && b !== 0 && fits(a / b))
      .map(([a, b]) => write(a, b));
    return formulas(write(top, bottom), wrong);
  };
}

export const fraction = fractionAnswer((value) => value > 0, mixed);
export const signedFraction = fractionAnswer(() => true, reduced);
/** A part of a whole, or a probability. */
export const share = fractionAnswer((value) => value > 0 && value < 1, reduced);
