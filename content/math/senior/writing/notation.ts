import { gcd, over, polynomial, reduced, span, terms, tex, tidy } from '../../../kit';

/** A template tag for a whole formula: keeps backslashes, tidies numbers and adds the $ signs. */
export const math = (parts: TemplateStringsArray, ...values: (string | number)[]): string =>
  `$${tex(parts, ...values.map((value) => (typeof value === 'number' ? tidy(value) : value)))}$`;

/** A term that follows another, with its own sign: " + 3x", " - x", or nothing for zero. */
export const plus = (coefficient: number, body = ''): string =>
  coefficient === 0 ? '' : ` ${coefficient < 0 ? '-' : '+'} ${times(Math.abs(coefficient), body)}`;

/** A leading term: 3x, -x. */
export const times = (coefficient: number, body: string): string => terms([[coefficient, body]]);

export const linear = (slope: number, constant: number, variable = 'x'): string =>
  polynomial([slope, constant], variable);

/** The factor that is zero at `root`: (x - 3), or plain x. */
export const factor = (root: number, variable = 'x'): string =>
  root === 0 ? variable : `(${variable}${plus(-root)})`;

export const power = (base: string | number, exponent: string | number): string =>
  exponent === 1 ? `${base}` : `${base}^{${exponent}}`;

export const radical = (index: number, radicand: string | number): string =>
  index === 2 ? tex`\sqrt{${radicand}}` : tex`\sqrt[${index}]{${radicand}}`;

export const logarithm = (base: string | number, argument: string | number): string =>
  base === 10 ? tex`\lg ${argument}` : tex`\log_{${base}} ${argument}`;

/** A square root with its square factors taken out: 12 gives 2√3. */
export function surd(radicand: number): string {
  const outside = span(1, Math.floor(Math.sqrt(radicand))).findLast((n) => radicand % n ** 2 === 0);
  if (!outside) return '0';
  const inside = radicand / outside ** 2;
  return inside === 1 ? `${outside}` : times(outside, radical(2, inside));
}

/** A multiple of π in lowest terms. */
export function ofPi(top: number, bottom = 1): string {
  const common = gcd(top, bottom);
  if (bottom === common) return times(top / common, tex`\pi`);
  return `${top < 0 ? '-' : ''}${over(times(Math.abs(top) / common, tex`\pi`), bottom / common)}`;
}

/** A fraction as it comes out, then in lowest terms where that differs. */
export function cancelled(top: number, bottom: number): string {
  const [raw, lowest] = [over(top, bottom), reduced(top, bottom)];
  const isLowestAlready = bottom > 1 && gcd(top, bottom) === 1;
  return isLowestAlready ? lowest : `${raw} = ${lowest}`;
}

export const tuple = (...values: readonly (string | number)[]): string =>
  `(${values.join(tex`\sep `)})`;

/** An interval. Infinite ends stay open. */
export function interval(from: number, to: number, hasFrom = false, hasTo = hasFrom): string {
  const start = from === -Infinity ? tex`(-\infty` : `${hasFrom ? '[' : '('}${from}`;
  const end = to === Infinity ? tex`+\infty)` : `${to}${hasTo ? ']' : ')'}`;
  return tex`${start}\sep ${end}`;
}

/** Everything below `from` and above `to`. */
export const outside = (from: number, to: number, hasFrom = false, hasTo = hasFrom): string =>
  tex`${interval(-Infinity, from, hasFrom)} \cup ${interval(to, Infinity, hasTo)}`;

/** The value of a polynomial whose coefficients run from the highest power down. */
export const valueAt = (coefficients: readonly number[], x: number): number =>
  coefficients.reduce((total, coefficient) => total * x + coefficient, 0);

export const differentiated = (coefficients: readonly number[]): number[] =>
  coefficients.slice(0, -1).map((value, place) => value * (coefficients.length - 1 - place));

/** The coefficients of lead·(x - r₁)(x - r₂)… */
export const withRoots = (roots: readonly number[], lead = 1): number[] =>
  roots.reduce(
    (product, root) => [...product, 0].map((value, at) => value - root * (product[at - 1] ?? 0)),
    [lead],
  );

/** A polynomial's terms at a point, as numbers still to be added: 8 - 12 + 5. */
export const termsAt = (coefficients: readonly number[], x: number): string =>
  terms(coefficients.map((value, place) => [value * x ** (coefficients.length - 1 - place), '']));
