import { formula, say, span, type Dice } from '../../../kit';
import { fillTheBox, lines, scaledKind, sentences, whichFits, whole } from '../drafting';
import { addends, upTo } from '../numbers';
import { children, has, howManyHas, thingFor } from '../storyCast';
import { BOTH_SIDES, digitsOf, minus, plus } from '../working';

/** Four numbers in ascending order. Long ones share their digits, so each place must be read. */
function fourAlike(dice: Dice, top: number): number[] | null {
  const digits = digitsOf(upTo(dice, top));
  const pool =
    top > 100
      ? span(1, 12)
          .map(() => Number(dice.shuffle(digits).join('')))
          .filter((value) => value <= top)
      : span(Math.ceil(top / 10), top);
  const four = dice.sample([...new Set(pool)], 4).sort((a, b) => a - b);
  return four.length === 4 ? four : null;
}

const inOrder = (ascending: number[]) =>
  sentences(
    say('Kiçikdən böyüyə doğru:', 'From smallest to largest:', 'От меньшего к большему:'),
    `${formula(ascending.join(' < '))}.`,
  );

export const extremeNumber = scaledKind('p-extreme-number', [1, 2], (dice, top) => {
  const four = fourAlike(dice, top);
  if (!four) return null;
  const isLargest = dice.chance();
  const row = dice.shuffle(four).join(', ');
  return {
    question: lines(
      isLargest
        ? say(
            'Ən böyük ədəd hansıdır?',
            'Which number is the largest?',
            'Какое число самое большое?',
          )
        : say(
            'Ən kiçik ədəd hansıdır?',
            'Which number is the smallest?',
            'Какое число самое маленькое?',
          ),
      row,
    ),
    right: isLargest ? Math.max(...four) : Math.min(...four),
    wrong: four,
    explanation: inOrder(four),
  };
});

export const orderNumbers = scaledKind('p-order-numbers', [2, 4], (dice, top, level) => {
  const four = fourAlike(dice, top);
  if (!four) return null;
  const ascending = top > 10_000 || level === 2 ? four.slice(1) : four;
  const isRising = level === 2 || dice.chance();
  const wanted = isRising ? ascending : [...ascending].reverse();
  return {
    question: isRising
      ? say(
          'Hansı sırada ədədlər kiçikdən böyüyə düzülüb?',
          'Which row goes from smallest to largest?',
          'В каком ряду числа идут от меньшего к большему?',
        )
      : say(
          'Hansı sırada ədədlər böyükdən kiçiyə düzülüb?',
          'Which row goes from largest to smallest?',
          'В каком ряду числа идут от большего к меньшему?',
        ),
    right: wanted.join(', '),
    wrong: [[...wanted].reverse(), ...span(1, 6).map(() => dice.shuffle(wanted))].map((row) =>
      row.join(', '),
    ),
    explanation: sentences(
      isRising
        ? say(
            'Hər ədəd əvvəlkindən böyükdür:',
            'Each number is larger than the one before:',
            'Каждое число больше предыдущего:',
          )
        : say(
            'Hər ədəd əvvəlkindən kiçikdir:',
            'Each number is smaller than the one before:',
            'Каждое число меньше предыдущего:',
          ),
      `${formula(wanted.join(isRising ? ' < ' : ' > '))}.`,
    ),
  };
});

export const trueComparison = scaledKind('p-true-comparison', [1, 3], (dice, top) => {
  const [a, b, c, d] = dice.shuffle(fourAlike(dice, top) ?? []);
  if (!a || !b || !c || !d) return null;
  const claim = (x: number, y: number, isTrue: boolean) =>
    formula(`${x} ${x < y === isTrue ? '<' : '>'} ${y}`);
  const [small, big] = [Math.min(a, b), Math.max(a, b)];
  return {
    question: say(
      'Hansı müqayisə doğrudur?',
      'Which comparison is true?',
      'Какое сравнение верно?',
    ),
    right: claim(a, b, true),
    wrong: [
      claim(c, d, false),
      claim(b, c, false),
      claim(d, a, false),
      claim(a, c, false),
      claim(d, b, false),
    ],
    explanation: sentences(
      say(
        `${big} ədədi ${small} ədədindən böyükdür. İşarənin açıq tərəfi böyük ədədə baxır:`,
        `${big} is larger than ${small}. The sign opens towards the larger number:`,
        `${big} больше, чем ${small}. Знак раскрывается в сторону большего числа:`,
      ),
      `${claim(a, b, true)}.`,
    ),
  };
});

export const numberInGap = scaledKind('p-number-in-gap', [2, 4], (dice, top, level) => {
  const right = upTo(dice, top - 1);
  const room = level === 2 ? 1 : Math.ceil(top / 30) + 1;
  const [low, high] = [right - dice.int(1, room), right + dice.int(1, room)];
  if (low < 1) return null;
  const chain = (middle: string | number) =>
    level === 4 ? `${high} > ${middle} > ${low}` : `${low} < ${middle} < ${high}`;
  return {
    question: whichFits(formula(chain('□'))),
    right,
    wrong: [low, high, low - 1, high + 1, low - room - 1, high + room + 1].filter(
      (value) => value >= 0,
    ),
    explanation: sentences(
      say(
        `Ədəd ${low} ədədindən böyük, ${high} ədədindən kiçik olmalıdır:`,
        `It must be more than ${low} and less than ${high}:`,
        `Число должно быть больше, чем ${low}, и меньше, чем ${high}:`,
      ),
      `${formula(chain(right))}.`,
    ),
  };
});

export const largestThatFits = scaledKind('p-largest-that-fits', [5, 5], (dice, top, level) => {
  const [a, gap, total] = addends(dice, top, level);
  if (gap < 3) return null;
  const isLargest = dice.chance();
  const right = gap + (isLargest ? -1 : 1);
  return {
    question: lines(
      isLargest
        ? say(
            'Boş xanaya ən böyük hansı ədədi yazmaq olar?',
            'What is the largest whole number that fits?',
            'Какое наибольшее число можно вписать?',
          )
        : say(
            'Boş xanaya ən kiçik hansı ədədi yazmaq olar?',
            'What is the smallest whole number that fits?',
            'Какое наименьшее число можно вписать?',
          ),
      formula(`${a} + □ ${isLargest ? '<' : '>'} ${total}`),
    ),
    ...whole(right, [gap, 2 * gap - right]),
    explanation: sentences(
      `${plus(a, gap)}.`,
      isLargest
        ? say(
            'Cəm bundan kiçik olmalıdır:',
            'The sum must be less than that:',
            'Сумма должна быть меньше:',
          )
        : say(
            'Cəm bundan böyük olmalıdır:',
            'The sum must be more than that:',
            'Сумма должна быть больше:',
          ),
      `${(isLargest ? minus : plus)(gap, 1)}.`,
    ),
  };
});

export const betweenFriends = scaledKind('p-between-friends', [4, 5], (dice, top) => {
  const [first, second, third] = children(dice);
  const right = upTo(dice, top - 1);
  const thing = thingFor(dice, right);
  const [low, high] = [right - 1, right + 1];
  return {
    question: sentences(
      has(first, high, thing),
      has(second, low, thing),
      say(
        `${third.azGenitive} ${thing.az} sayı ${second.azGenitive} ${thing.az} sayından çox, ${first.azGenitive} ${thing.az} sayından azdır.`,
        `${third.en} has more than ${second.en} but fewer than ${first.en}.`,
        `У ${third.ruGenitive} больше, чем у ${second.ruGenitive}, но меньше, чем у ${first.ruGenitive}.`,
      ),
      howManyHas(third, thing),
    ),
    ...whole(right, [low, high], { step: 1 }),
    explanation: sentences(
      say(
        'Bu ədədlərin arasında yalnız bir ədəd var:',
        'Only one number lies between them:',
        'Между этими числами только одно число:',
      ),
      `${formula(`${low} < ${right} < ${high}`)}.`,
    ),
  };
});

export const balanceSums = scaledKind('p-balance-sums', [5, 5], (dice, top, level) => {
  const [a, b, total] = addends(dice, top, level);
  const known = dice.int(1, total - 1);
  if (known === a || known === b) return null;
  return {
    question: fillTheBox(`${a} + ${b} = ${dice.chance() ? `□ + ${known}` : `${known} + □`}`),
    ...whole(total - known, [total, total + known]),
    explanation: sentences(BOTH_SIDES, `${plus(a, b)}; ${minus(total, known)}.`),
  };
});
