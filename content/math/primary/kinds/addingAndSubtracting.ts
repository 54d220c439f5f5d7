import { formula, listed, say } from '../../../kit';
import {
  calculate,
  fillTheBox,
  kind,
  lines,
  repeated,
  scaledKind,
  sceneFor,
  sentences,
  SHAPES,
  whole,
} from '../drafting';
import { addends, upTo } from '../numbers';
import {
  columnwise,
  digitsOf,
  explainDifference,
  explainSum,
  minus,
  plus,
  WORK_BACKWARDS,
} from '../working';

export const add = scaledKind('p-add', [1, 3], (dice, top, level) => {
  const [a, b, total] = addends(dice, top, level);
  const lostCarry = top > 20 ? columnwise(a, b, (x, y) => x + y) : 0;
  return {
    question: calculate(`${a} + ${b}`),
    ...whole(total, [lostCarry, Math.abs(a - b)]),
    explanation: explainSum(a, b),
  };
});

export const subtract = scaledKind('p-subtract', [1, 3], (dice, top, level) => {
  const [rest, taken, total] = addends(dice, top, level);
  const smallerFromLarger = columnwise(total, taken, (x, y) => Math.abs(x - y));
  return {
    question: calculate(`${total} - ${taken}`),
    ...whole(rest, [smallerFromLarger, total + taken]),
    explanation: explainDifference(total, taken),
  };
});

export const pictureSum = kind('p-picture-sum', [1, 2], (dice, level) => {
  const [a, b, total] = addends(dice, level === 1 ? 7 : 10, level);
  const shape = sceneFor(a + 2 * b, SHAPES);
  return {
    question: lines(
      say('Cəmi neçə fiqur var?', 'How many shapes are there in all?', 'Сколько всего фигур?'),
      `${repeated(shape, a)}  +  ${repeated(shape, b)}`,
    ),
    ...whole(total, [Math.max(a, b)]),
    explanation: explainSum(a, b),
  };
});

export const pictureDifference = kind('p-picture-difference', [1, 2], (dice, level) => {
  const [rest, taken, total] = addends(dice, level === 1 ? 7 : 10, level);
  return {
    question: lines(
      say(
        `${taken} fiquru barmağınla ört. Neçə fiqur qalır?`,
        `Cover ${taken} of the shapes. How many are left?`,
        `Закрой ${taken} из этих фигур. Сколько останется?`,
      ),
      repeated(sceneFor(total + taken, SHAPES), total),
    ),
    ...whole(rest, [total, taken]),
    explanation: explainDifference(total, taken),
  };
});

export const missingAddend = scaledKind('p-missing-addend', [2, 4], (dice, top, level) => {
  const [known, right, total] = addends(dice, top, level);
  const side = dice.chance() ? `${known} + □` : `□ + ${known}`;
  return {
    question: fillTheBox(level === 4 ? `${total} = ${side}` : `${side} = ${total}`),
    ...whole(right, [total + known, total]),
    explanation: sentences(
      say(
        'Cəmdən məlum toplananı çıx:',
        'Take the part you know from the total:',
        'Вычти из суммы известное слагаемое:',
      ),
      `${minus(total, known)}.`,
    ),
  };
});

export const missingInDifference = scaledKind(
  'p-missing-in-difference',
  [3, 4],
  (dice, top, level) => {
    const [rest, taken, total] = addends(dice, top, level);
    if (level === 3) {
      return {
        question: fillTheBox(`${total} - □ = ${rest}`),
        ...whole(taken, [total + rest, rest]),
        explanation: sentences(
          say(
            'Azalandan fərqi çıx:',
            'Take what is left from the starting number:',
            'Вычти разность из уменьшаемого:',
          ),
          `${minus(total, rest)}.`,
        ),
      };
    }
    return {
      question: fillTheBox(`□ - ${taken} = ${rest}`),
      ...whole(total, [Math.abs(rest - taken)]),
      explanation: sentences(
        say(
          'Çıxılanı geri əlavə et:',
          'Add back what was taken away:',
          'Прибавь обратно то, что вычли:',
        ),
        `${plus(rest, taken)}.`,
      ),
    };
  },
);

export const threeTerms = scaledKind('p-three-terms', [3, 5], (dice, top, level) => {
  const [start, middle, end] = [upTo(dice, top), upTo(dice, top), dice.int(1, top)];
  if (start === middle || middle === end || start === end) return null;
  const move = (from: number, to: number) => `${to > from ? '+' : '-'} ${Math.abs(to - from)}`;
  const step = (from: number, to: number) => formula(`${from} ${move(from, to)} = ${to}`);
  if (level === 5) {
    return {
      question: fillTheBox(`□ ${move(start, middle)} ${move(middle, end)} = ${end}`),
      ...whole(start, [2 * end - start, middle]),
      explanation: sentences(WORK_BACKWARDS, `${step(end, middle)}; ${step(middle, start)}.`),
    };
  }
  return {
    question: calculate(`${start} ${move(start, middle)} ${move(middle, end)}`),
    ...whole(end, [middle, 2 * middle - end]),
    explanation: sentences(
      say('Soldan sağa hesabla:', 'Work from left to right:', 'Считай слева направо:'),
      `${step(start, middle)}; ${step(middle, end)}.`,
    ),
  };
});

const whichEquals = (id: string, isSum: boolean) =>
  scaledKind(id, [2, 4], (dice, top, level) => {
    const [a, b, total] = addends(dice, top, level);
    const target = isSum ? total : a;
    const write = (value: number) => {
      const other = dice.int(1, Math.max(1, isSum ? value - 1 : top - value));
      return formula(isSum ? `${value - other} + ${other}` : `${value + other} - ${other}`);
    };
    const gaps = top > 30 ? [1, -1, 10, -10, 2, -2] : [1, -1, 2, -2, 3, -3];
    return {
      question: isSum
        ? say(
            `Hansı cəm ${target} edir?`,
            `Which sum makes ${target}?`,
            `Какая сумма равна ${target}?`,
          )
        : say(
            `Hansı fərq ${target} edir?`,
            `Which difference makes ${target}?`,
            `Какая разность равна ${target}?`,
          ),
      right: formula(isSum ? `${a} + ${b}` : `${total} - ${b}`),
      wrong: gaps
        .map((gap) => target + gap)
        .filter((value) => value > 1)
        .map(write),
      explanation: isSum ? explainSum(a, b) : explainDifference(total, b),
    };
  });

export const whichSum = whichEquals('p-which-sum', true);
export const whichDifference = whichEquals('p-which-difference', false);

export const missingSigns = scaledKind('p-missing-signs', [5, 5], (dice, top) => {
  const most = Math.floor(top / 2);
  const [a, b, c] = [upTo(dice, top), dice.int(1, most), dice.int(1, most)];
  const [first, second] = [dice.pick([1, -1]), dice.pick([1, -1])];
  const [middle, end] = [a + first * b, a + first * b + second * c];
  if (b === c || Math.min(middle, end) < 0 || Math.max(middle, end) > top) return null;
  const sign = (value: number) => (value > 0 ? '+' : '−');
  const pair = (x: number, y: number) => listed([sign(x), sign(y)]);
  return {
    question: lines(
      say(
        'Boş xanalara ardıcıl hansı işarələr yazılmalıdır?',
        'Which signs go in the boxes, in order?',
        'Какие знаки нужно вписать по порядку?',
      ),
      formula(`${a} \\, □ \\, ${b} \\, □ \\, ${c} = ${end}`),
    ),
    right: pair(first, second),
    wrong: [pair(-first, second), pair(first, -second), pair(-first, -second)],
    explanation: sentences(
      say('Soldan sağa yoxla:', 'Check from left to right:', 'Проверь слева направо:'),
      `${(first > 0 ? plus : minus)(a, b)}; ${(second > 0 ? plus : minus)(middle, c)}.`,
    ),
  };
});

export const hiddenDigit = scaledKind('p-hidden-digit', [4, 5], (dice, top, level) => {
  const [a, b, total] = addends(dice, top, level);
  if (a < 10) return null;
  const digits = digitsOf(a);
  const at = dice.int(0, digits.length - 1);
  const masked = digits.map((digit, place) => (place === at ? '□' : digit)).join('');
  const right = digits[at] ?? 0;
  return {
    question: lines(
      say('Hansı rəqəm gizlənib?', 'Which digit is hidden?', 'Какая цифра спрятана?'),
      formula(level === 4 ? `${masked} + ${b} = ${total}` : `${total} - ${masked} = ${b}`),
    ),
    right,
    wrong: [1, -1, 2, -2, 3, -3].map((gap) => (right + gap + 10) % 10),
    explanation: sentences(
      say('Əvvəlcə ədədin özünü tap:', 'First find the whole number:', 'Сначала найди всё число:'),
      `${minus(total, b)}.`,
      say(`Gizlənən rəqəm: ${right}.`, `The hidden digit is ${right}.`, `Спрятана цифра ${right}.`),
    ),
  };
});

export const changedDifference = scaledKind('p-changed-difference', [5, 5], (dice, top) => {
  const gap = upTo(dice, Math.floor(top * 0.8));
  const [up, down] = [dice.int(2, Math.ceil(top / 8)), dice.int(2, Math.ceil(top / 8))];
  const grows = dice.chance();
  const verb = grows
    ? say('artırdılar', 'goes up', 'увеличили')
    : say('azaltdılar', 'goes down', 'уменьшили');
  const right = gap + up + (grows ? -down : down);
  if (up === down) return null;
  return {
    question: say(
      `İki ədədin fərqi ${gap} idi. Azalanı ${up} vahid artırdılar, çıxılanı ${down} vahid ${verb.az}. Yeni fərqi tap.`,
      `One number minus another is ${gap}. The first goes up by ${up} and the second ${verb.en} by ${down}. What is the new difference?`,
      `Разность двух чисел равна ${gap}. Уменьшаемое увеличили на ${up}, а вычитаемое ${verb.ru} на ${down}. Найди новую разность.`,
    ),
    ...whole(right, [2 * (gap + up) - right, gap + up, 2 * gap - right]),
    explanation: sentences(
      grows
        ? say(
            'Çox çıxanda az qalır:',
            'Taking away more leaves less:',
            'Чем больше вычитаем, тем меньше остаётся:',
          )
        : say(
            'Az çıxanda çox qalır:',
            'Taking away less leaves more:',
            'Чем меньше вычитаем, тем больше остаётся:',
          ),
      `${plus(gap, up)}; ${(grows ? minus : plus)(gap + up, down)}.`,
    ),
  };
});
