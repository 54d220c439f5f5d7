import type { Localized } from '../../../contract/curriculum';
import { formula, say, span, sum, tex, tidy } from '../../kit';
import { sentences } from './drafting';

export const TIMES = tex`\times`;
export const DIVIDED = tex`\div`;

export const BOTH_SIDES = say(
  'Hər iki tərəf bərabər olmalıdır:',
  'Both sides must be equal:',
  'Обе части должны быть равны:',
);
export const WORK_BACKWARDS = say(
  'Sondan başla və əks əməlləri et:',
  'Start at the end and undo each step:',
  'Иди с конца и выполняй обратные действия:',
);

// Each of these writes one finished step of a solution, such as 3 + 4 = 7.
export const plus = (...terms: number[]): string =>
  formula(`${terms.join(' + ')} = ${tidy(sum(terms))}`);
export const minus = (from: number, ...taken: number[]): string =>
  formula(`${[from, ...taken].join(' - ')} = ${tidy(from - sum(taken))}`);
export const times = (a: number, b: number): string => formula(`${a} ${TIMES} ${b} = ${a * b}`);
export const divided = (a: number, b: number): string => formula(`${a} ${DIVIDED} ${b} = ${a / b}`);

export const digitsOf = (value: number): number[] => [...String(value)].map(Number);

/** 305 gives 300 and 5. */
export const placeParts = (value: number): number[] =>
  digitsOf(value)
    .map((digit, place, all) => digit * 10 ** (all.length - 1 - place))
    .filter(Boolean);

/** Combines two numbers column by column, with nothing carried or borrowed. */
export const columnwise = (
  a: number,
  b: number,
  combine: (x: number, y: number) => number,
): number =>
  a + b === 0
    ? 0
    : (combine(a % 10, b % 10) % 10) +
      10 * columnwise(Math.floor(a / 10), Math.floor(b / 10), combine);

function inParts(start: number, parts: number[], sign: 1 | -1): string {
  const step = sign > 0 ? plus : minus;
  return `${parts.map((part, done) => step(start + sign * sum(parts.slice(0, done)), part)).join('; ')}.`;
}

export function explainSum(a: number, b: number): Localized {
  const [big, small] = [Math.max(a, b), Math.min(a, b)];
  const toTen = 10 - (big % 10);
  if (small < 10 && small > toTen) {
    return sentences(
      say('Əvvəlcə onluğa tamamla:', 'First make a full ten:', 'Сначала дополни до десятка:'),
      inParts(big, [toTen, small - toTen], 1),
    );
  }
  if (small < 10) {
    const counts = span(big + 1, big + small).join(', ');
    return sentences(
      say(`${big} ədədindən irəli say:`, `Count on from ${big}:`, `Считай дальше от числа ${big}:`),
      `${counts}. ${plus(a, b)}.`,
    );
  }
  const parts = placeParts(small);
  return sentences(
    parts.length > 1
      ? say('Hissə-hissə əlavə et:', 'Add in parts:', 'Прибавляй по частям:')
      : say('Eyni mərtəbələri topla:', 'Add matching places:', 'Складывай одинаковые разряды:'),
    inParts(big, parts, 1),
  );
}

export function explainDifference(from: number, taken: number): Localized {
  const ones = from % 10;
  if (taken < 10 && from > 10 && ones > 0 && taken > ones) {
    return sentences(
      say(
        'Əvvəlcə tam onluğa qədər çıx:',
        'First go down to a full ten:',
        'Сначала вычти до круглого числа:',
      ),
      inParts(from, [ones, taken - ones], -1),
    );
  }
  if (taken < 10) {
    const counts = span(from - taken, from - 1)
      .reverse()
      .join(', ');
    return sentences(
      say(
        `${from} ədədindən geri say:`,
        `Count back from ${from}:`,
        `Считай назад от числа ${from}:`,
      ),
      `${counts}. ${minus(from, taken)}.`,
    );
  }
  const parts = placeParts(taken);
  if (parts.length > 1) {
    return sentences(
      say('Hissə-hissə çıx:', 'Subtract in parts:', 'Вычитай по частям:'),
      inParts(from, parts, -1),
    );
  }
  const [step, check] = [minus(from, taken), plus(from - taken, taken)];
  return say(
    `${step}, çünki ${check}.`,
    `${step}, because ${check}.`,
    `${step}, потому что ${check}.`,
  );
}

export function explainProduct(a: number, b: number): Localized {
  const [big, small] = [Math.max(a, b), Math.min(a, b)];
  const [split, kept] = placeParts(small).length > 1 ? [small, big] : [big, small];
  const parts = placeParts(split);
  if (parts.length > 1) {
    const steps = parts.map((part) => times(part, kept));
    return sentences(
      say('Hissə-hissə vur və topla:', 'Multiply in parts, then add:', 'Умножь по частям и сложи:'),
      `${steps.join('; ')}; ${plus(...parts.map((part) => part * kept))}.`,
    );
  }
  if (small <= 4) {
    return sentences(
      say(
        'Vurma eyni ədədlərin toplanmasıdır:',
        'Multiplying is adding equal numbers:',
        'Умножение — это сложение одинаковых чисел:',
      ),
      `${plus(...Array<number>(small).fill(big))}.`,
    );
  }
  return sentences(
    say(
      'Əvvəlki hasildən istifadə et:',
      'Build on the product before it:',
      'Используй предыдущее произведение:',
    ),
    `${times(big, small - 1)}; ${plus(big * (small - 1), big)}.`,
  );
}

export function explainQuotient(dividend: number, divisor: number): Localized {
  const parts = placeParts(dividend / divisor);
  if (parts.length > 1) {
    const steps = parts.map((part) => divided(part * divisor, divisor));
    return sentences(
      say(
        'Bölünəni əlverişli hissələrə ayır:',
        'Split the number into handy parts:',
        'Разбей делимое на удобные части:',
      ),
      `${steps.join('; ')}; ${plus(...parts)}.`,
    );
  }
  const [step, check] = [divided(dividend, divisor), times(dividend / divisor, divisor)];
  return say(
    `${step}, çünki ${check}.`,
    `${step}, because ${check}.`,
    `${step}, потому что ${check}.`,
  );
}
