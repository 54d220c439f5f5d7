import { over, tex } from '../../../kit';

export type Ratio = 'sin' | 'cos' | 'tan';

const [ROOT_2, ROOT_3] = [tex`\sqrt{2}`, tex`\sqrt{3}`];
const SINES: Record<number, string> = {
  0: '0',
  30: over(1, 2),
  45: over(ROOT_2, 2),
  60: over(ROOT_3, 2),
  90: '1',
};
const TANGENTS: Record<number, string> = { 0: '0', 30: over(ROOT_3, 3), 45: '1', 60: ROOT_3 };

export const ACUTE_ANGLES = [30, 45, 60] as const;

/** The acute angle between a direction and the x-axis. */
export function referenceAngle(degrees: number): number {
  const half = ((degrees % 180) + 180) % 180;
  return Math.min(half, 180 - half);
}

export const isNegativeAt = (ratio: Ratio, degrees: number): boolean =>
  Math[ratio]((degrees * Math.PI) / 180) < -1e-9;

/** The exact value at a multiple of 30° or 45°. */
export function exactValue(ratio: Ratio, degrees: number): string {
  const acute = referenceAngle(degrees);
  const size = ratio === 'tan' ? TANGENTS[acute] : SINES[ratio === 'sin' ? acute : 90 - acute];
  if (!size) throw new RangeError(`${ratio} ${degrees}° is not in the table`);
  return `${isNegativeAt(ratio, degrees) ? '-' : ''}${size}`;
}
