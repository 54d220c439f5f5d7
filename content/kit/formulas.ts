import { tex, tidy } from './wording';

export const gcd = (a: number, b: number): number => (b === 0 ? Math.abs(a) : gcd(b, a % b));
export const lcm = (a: number, b: number): number => Math.abs(a * b) / gcd(a, b);
export const sum = (values: readonly number[]): number => values.reduce((a, b) => a + b, 0);

/** The whole numbers from `low` to `high`, both included. */
export const span = (low: number, high: number): number[] =>
  Array.from({ length: Math.max(0, high - low + 1) }, (_, step) => low + step);

/** Wraps a formula in its $ signs. */
export const formula = (source: string | number): string => `$${source}$`;

/** A fraction exactly as given. */
export const over = (top: string | number, bottom: string | number): string =>
  tex`\frac{${top}}{${bottom}}`;

/** A fraction in lowest terms, with its sign in front; a whole number where it is one. */
export function reduced(top: number, bottom: number): string {
  const common = gcd(top, bottom);
  const [above, below] = [Math.abs(top) / common, Math.abs(bottom) / common];
  const sign = top * bottom < 0 ? '-' : '';
  return below === 1 ? `${sign}${above}` : `${sign}${over(above, below)}`;
}

/** A negative number in brackets, as it stands after an operator. */
export const bracketed = (value: number): string =>
  value < 0 ? `(${tidy(value)})` : `${tidy(value)}`;

/** A sum of terms without zeros or ones: [[1, 'x'], [-2, 'y'], [0, '']] gives x - 2y. */
export function terms(parts: readonly (readonly [coefficient: number, body: string])[]): string {
  const written = parts
    .filter(([coefficient]) => coefficient !== 0)
    .map(([coefficient, body], place) => {
      const size = Math.abs(coefficient) === 1 && body ? '' : tidy(Math.abs(coefficient));
      const [plus, minus] = place === 0 ? ['', '-'] : [' + ', ' - '];
      return `${coefficient < 0 ? minus : plus}${size}${body}`;
    });
  return written.join('') || '0';
}

/** A polynomial from its coefficients, highest power first. */
export function polynomial(coefficients: readonly number[], variable = 'x'): string {
  return terms(
    coefficients.map((coefficient, place) => {
      const power = coefficients.length - 1 - place;
      return [coefficient, power > 1 ? `${variable}^{${power}}` : variable.repeat(power)];
    }),
  );
}
