import { say, sum, tex, type Dice } from '../../kit';
import { at, bits, byLevel, counting, differentNumbers, kind, lines, tally } from '../drafting';

const digitsIn = (value: number, base: number) => value.toString(base).toUpperCase();
const numeral = (value: number, base: number) => tex`\text{${digitsIn(value, base)}}_{${base}}`;
const mirrored = (value: number, base: number) =>
  parseInt([...value.toString(base)].reverse().join(''), base);
const placeValues = (value: number, base: number) =>
  [...value.toString(base)]
    .map((digit, place, all) => [parseInt(digit, base), base ** (all.length - 1 - place)] as const)
    .filter(([digit]) => digit > 0);
const expansion = (value: number, base: number) =>
  placeValues(value, base)
    .map(([digit, weight]) => (base === 2 ? `${weight}` : `${digit} × ${weight}`))
    .join(' + ');
const writtenIn = (base: number, right: number, ...slips: number[]) => ({
  right: digitsIn(right, base),
  wrong: [...slips, right + 1, right - 1, right + base, right - base, right - 2, right + 2]
    .filter((value) => value > 0)
    .map((value) => digitsIn(value, base)),
});

function numberToConvert(dice: Dice, level: number, grade: number) {
  const base =
    grade < 8 || level < 3 ? 2 : dice.pick(byLevel(level - 2, [2, 8, 5], [8, 16, 3], [16]));
  const width = level + (grade < 8 ? 2 : 3);
  const value = dice.int(2 ** (width - 1) + 1, 2 ** width + (level === 1 ? 7 : -1));
  return placeValues(value, base).length > 1 ? { base, value } : null;
}

export const fromBase = kind('from-base', (dice, level, grade) => {
  const drawn = numberToConvert(dice, level, grade);
  if (!drawn) return null;
  const { base, value } = drawn;
  const working = `${expansion(value, base)} = ${value}`;
  return {
    question: say(
      `$${numeral(value, base)}$ ədədini onluq say sistemində yaz.`,
      `Write $${numeral(value, base)}$ in decimal.`,
      `Запиши $${numeral(value, base)}$ в десятичной системе.`,
    ),
    ...counting(value, mirrored(value, base), value + base, value - base),
    explanation: say(
      `Mərtəbə qiymətləri sağdan sola 1, ${base}, ${base ** 2}, … olur: ${working}.`,
      `From the right, the places are worth 1, ${base}, ${base ** 2}, …: ${working}.`,
      `Веса разрядов справа налево — 1, ${base}, ${base ** 2}, …: ${working}.`,
    ),
  };
});

export const toBase = kind('to-base', (dice, level, grade) => {
  const drawn = numberToConvert(dice, level, grade);
  if (!drawn) return null;
  const { base, value } = drawn;
  const working = `${value} = ${expansion(value, base)}`;
  return {
    question: say(
      `Onluq ${value} ədədi əsası ${base} olan say sistemində necə yazılır?`,
      `How is the decimal number ${value} written in base ${base}?`,
      `Как записать десятичное число ${value} в системе с основанием ${base}?`,
    ),
    ...writtenIn(base, value, mirrored(value, base)),
    explanation: say(
      `Ədədi ${base} ədədinin qüvvətlərinə ayır: ${working}. Deməli, $${numeral(value, base)}$.`,
      `Split it into powers of ${base}: ${working}. So it is $${numeral(value, base)}$.`,
      `Разложи число по степеням числа ${base}: ${working}. Получается $${numeral(value, base)}$.`,
    ),
  };
});

export const binaryArithmetic = kind('binary-arithmetic', (dice, level) => {
  const a = dice.int(2 ** (level + 1), 2 ** (Math.min(level, 4) + 2) + 3);
  const b = level === 5 ? dice.pick([3, 5, 6]) : dice.int(2, a - 2);
  const [first, sign, shownSign, right] =
    level === 5
      ? ([a >> 2, tex`\cdot`, '×', (a >> 2) * b] as const)
      : level === 4
        ? ([a, '-', '−', a - b] as const)
        : ([a, '+', '+', a + b] as const);
  const [task, working] = [
    `$${numeral(first, 2)} ${sign} ${numeral(b, 2)}$`,
    `${first} ${shownSign} ${b} = ${right}`,
  ];
  return {
    question: lines(
      say(
        'Hesabla və cavabı ikilik say sistemində ver:',
        'Work it out, and answer in binary:',
        'Вычисли и дай ответ в двоичной системе:',
      ),
      task,
    ),
    // Forgetting to carry or borrow leaves the exclusive or.
    ...writtenIn(2, right, first ^ b),
    explanation: say(
      `Onluq sistemdə ${working}, ikilik sistemdə isə bu, ${bits(right)} olur.`,
      `In decimal this is ${working}, which is ${bits(right)} in binary.`,
      `В десятичной системе ${working}, а в двоичной это ${bits(right)}.`,
    ),
  };
});

export const bitGroups = kind(
  'bit-groups',
  (dice, level) => {
    const [base, width] = level % 2 === 0 ? [8, 3] : [16, 4];
    const value = dice.int(2 ** (level + 3), 2 ** (level + 5));
    const groups = [...value.toString(base)]
      .map((digit) => bits(parseInt(digit, base), width))
      .join(' ');
    const fromTheLeft = parseInt(bits(value).padEnd(groups.replaceAll(' ', '').length, '0'), 2);
    return {
      question: say(
        `$${numeral(value, 2)}$ ədədini əsası ${base} olan say sistemində yaz.`,
        `Write $${numeral(value, 2)}$ in base ${base}.`,
        `Запиши $${numeral(value, 2)}$ в системе с основанием ${base}.`,
      ),
      ...writtenIn(base, value, fromTheLeft, mirrored(value, base)),
      explanation: say(
        `Bitləri sağdan başlayaraq hər birində ${width} bit olan qruplara ayır: ${groups}. Hər qrup bir rəqəmdir: ${digitsIn(value, base)}.`,
        `Group the bits in ${width}s from the right: ${groups}. Each group is one digit: ${digitsIn(value, base)}.`,
        `Раздели биты справа налево на группы по ${width}: ${groups}. Каждая группа — одна цифра: ${digitsIn(value, base)}.`,
      ),
    };
  },
  [2, 3, 4, 5],
);

export const unknownBase = kind(
  'unknown-base',
  (dice, level) => {
    const base = dice.int(3, 9);
    const value =
      level === 3
        ? dice.int(base + 1, base ** 2 - 1)
        : dice.int(base ** 2 + 1, base ** 2 * (level - 2));
    const shown = digitsIn(value, base);
    const equation = [...shown]
      .flatMap((digit, place) => {
        const power = at(['', 'x', 'x^2'], shown.length - 1 - place);
        return digit === '0' ? [] : `${digit === '1' && power ? '' : digit}${power}`;
      })
      .join(' + ');
    const check = `${expansion(value, base)} = ${value}`;
    return {
      question: say(
        `$${shown}_{x} = ${value}_{10}$ olarsa, $x$ əsasını tap.`,
        `Find the base $x$ if $${shown}_{x} = ${value}_{10}$.`,
        `Найди основание $x$, если $${shown}_{x} = ${value}_{10}$.`,
      ),
      right: base,
      wrong: counting(base).wrong.filter((other) => other > 1),
      explanation: say(
        `$${equation} = ${value}$ tənliyindən $x = ${base}$. Yoxlama: ${check}.`,
        `$${equation} = ${value}$ gives $x = ${base}$. Check: ${check}.`,
        `Из $${equation} = ${value}$ получаем $x = ${base}$. Проверка: ${check}.`,
      ),
    };
  },
  [3, 4, 5],
);

export const onesInBinary = kind('ones-in-binary', (dice, level) => {
  const ask = (number: string) =>
    say(
      `$${number}$ ədədinin ikilik yazılışında neçə vahid var?`,
      `How many ones are in the binary form of $${number}$?`,
      `Сколько единиц в двоичной записи числа $${number}$?`,
    );
  if (level < 4) {
    const value = dice.int(2 ** (level + 2), 2 ** (level * 2 + 3));
    const ones = tally([...bits(value)], '1');
    if (ones < 2) return null;
    const working = `${value} = ${expansion(value, 2)}`;
    return {
      question: ask(`${value}`),
      ...counting(ones, bits(value).length - ones),
      explanation: say(
        `${working}. İkinin hər qüvvəti bir vahid verir: ${bits(value)}.`,
        `${working}. Each power of two gives a single one: ${bits(value)}.`,
        `${working}. Каждая степень двойки даёт одну единицу: ${bits(value)}.`,
      ),
    };
  }
  const [low = 0, high = 0] = differentNumbers(dice, 2, 2, 30).sort((a, b) => a - b);
  if (high - low < 4) return null;
  const top = Math.ceil(high / 2) + dice.int(1, 6);
  const difference = `2^{${high}} - 2^{${low}}`;
  const ones = sum([high - low, level - 4]);
  const more =
    level === 5
      ? say(
          ` $4^{${top}} = 2^{${top * 2}}$ daha bir vahid verir.`,
          ` $4^{${top}} = 2^{${top * 2}}$ adds one more.`,
          ` $4^{${top}} = 2^{${top * 2}}$ добавляет ещё одну.`,
        )
      : say('', '', '');
  const run = `${high} − ${low} = ${high - low}`;
  return {
    question: ask(level === 5 ? `4^{${top}} + ${difference}` : difference),
    ...counting(ones, high, low),
    explanation: say(
      `$${difference}$ fərqi ardıcıl vahidlər və sonra sıfırlarla yazılır; vahidlərin sayı ${run}.${more.az}`,
      `$${difference}$ is a run of ${run} ones and then zeros.${more.en}`,
      `$${difference}$ — это единицы подряд, а за ними нули; единиц ${run}.${more.ru}`,
    ),
  };
});
