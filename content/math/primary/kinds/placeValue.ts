import { counted, formula, listed, noun, say, span, sum } from '../../../kit';
import { kind, scaledKind, sentences, whole } from '../drafting';
import { upTo } from '../numbers';
import { inWords } from '../numberWords';
import { digitsOf, minus, placeParts, plus } from '../working';

const PLACES = [
  noun('təklik', ['one', 'ones'], ['единица', 'единицы', 'единиц']),
  noun('onluq', ['ten', 'tens'], ['десяток', 'десятка', 'десятков']),
  noun('yüzlük', ['hundred', 'hundreds'], ['сотня', 'сотни', 'сотен']),
  noun('minlik', ['thousand', 'thousands'], ['тысяча', 'тысячи', 'тысяч']),
  noun(
    'on minlik',
    ['ten thousand', 'ten thousands'],
    ['десяток тысяч', 'десятка тысяч', 'десятков тысяч'],
  ),
  noun(
    'yüz minlik',
    ['hundred thousand', 'hundred thousands'],
    ['сотня тысяч', 'сотни тысяч', 'сотен тысяч'],
  ),
] as const;
const placeName = (power: number) => PLACES[power] ?? PLACES[0];

/** `counts` runs from the highest place down to the ones. */
const inPlaces = (counts: number[]) =>
  listed(
    counts.flatMap((count, place) =>
      count ? counted(count, placeName(counts.length - 1 - place)) : [],
    ),
  );

/** The number with neighbouring digits swapped, or a zero lost or added. */
function misplaced(value: number): number[] {
  const text = String(value);
  const swaps = span(1, text.length - 1).map(
    (at) => text.slice(0, at - 1) + text.charAt(at) + text.charAt(at - 1) + text.slice(at + 1),
  );
  const zeroSlips =
    value > 20 ? [text.replace('0', ''), `${text.slice(0, -1)}0${text.slice(-1)}`] : [];
  return [...zeroSlips, ...swaps].map(Number);
}

export const numberInWords = scaledKind('p-number-in-words', [1, 3], (dice, top, level) => {
  const value = upTo(dice, top);
  if (top > 200 && level === 3 && !String(value).includes('0')) return null;
  const words = inWords(value);
  const parts = placeParts(value);
  return {
    question: say(
      `Rəqəmlərlə necə yazılır: ${words.az}?`,
      `How is this written in digits: ${words.en}?`,
      `Как записать цифрами: ${words.ru}?`,
    ),
    ...whole(value, misplaced(value)),
    explanation:
      parts.length > 1
        ? sentences(inPlaces(digitsOf(value)), `— ${plus(...parts)}.`)
        : say(
            `«${words.az}» belə yazılır: ${value}.`,
            `We write “${words.en}” as ${value}.`,
            `«${words.ru}» записывают так: ${value}.`,
          ),
  };
});

export const digitInPlace = scaledKind('p-digit-in-place', [1, 3], (dice, top) => {
  const value = upTo(dice, top);
  const digits = digitsOf(value);
  if (value < 10 || new Set(digits).size < digits.length) return null;
  const power = dice.int(0, digits.length - 1);
  const [place, right] = [placeName(power), digits.at(-1 - power) ?? 0];
  const fromRight = listed(
    span(0, Math.max(1, power)).map((at) => counted(digits.at(-1 - at) ?? 0, placeName(at))),
  );
  return {
    question: say(
      `${value} ədədinin ${place.az} mərtəbəsində hansı rəqəm var?`,
      `Which digit is in the ${place.en[1]} place of ${value}?`,
      `Какая цифра стоит в разряде ${place.ru[2]} числа ${value}?`,
    ),
    right,
    wrong: [...digits, ...dice.shuffle(span(0, 9))],
    explanation: say(
      `Mərtəbələri sağdan say: ${fromRight.az}.`,
      `Name the places from the right: ${fromRight.en}.`,
      `Назови разряды справа налево: ${fromRight.ru}.`,
    ),
  };
});

export const fromPlaces = scaledKind('p-from-places', [1, 5], (dice, top, level) => {
  const value = upTo(dice, Math.min(top, 9999));
  const counts = digitsOf(value);
  if (placeParts(value).length < 2) return null;
  if (level >= 4) {
    // One unit of a place is given as ten of the next.
    const at = level === 4 ? counts.length - 2 : dice.int(0, counts.length - 2);
    if ((counts[at] ?? 0) < 2) return null;
    counts.splice(at, 2, (counts[at] ?? 0) - 1, (counts[at + 1] ?? 0) + 10);
  }
  const places = inPlaces(counts);
  const parts = counts.map((count, at) => count * 10 ** (counts.length - 1 - at)).filter(Boolean);
  return {
    question: say(
      `${places.az} hansı ədədi əmələ gətirir?`,
      `Which number is made of ${places.en}?`,
      `Какое число составляют ${places.ru}?`,
    ),
    ...whole(value, [Number(counts.join('')), ...misplaced(value), sum(counts)]),
    explanation: sentences(
      say(
        'Mərtəbələrin qiymətlərini topla:',
        'Add what each place is worth:',
        'Сложи разрядные слагаемые:',
      ),
      `${plus(...parts)}.`,
    ),
  };
});

export const missingPlacePart = scaledKind('p-missing-place-part', [2, 4], (dice, top) => {
  const value = upTo(dice, top);
  const parts = placeParts(value);
  if (parts.length < 2 || parts.length > 4) return null;
  const right = dice.pick(parts);
  const digit = digitsOf(right)[0] ?? 1;
  const written = dice.shuffle(parts).map((part) => (part === right ? '□' : part));
  const shown = formula(`${value} = ${written.join(' + ')}`);
  return {
    question: say(
      `Hansı toplanan çatmır?\n${shown}`,
      `Which part is missing?\n${shown}`,
      `Какого слагаемого не хватает?\n${shown}`,
    ),
    ...whole(right, [right / 10, right * 10, digit], { step: right / digit }),
    explanation: sentences(
      say('Ədədi mərtəbələrə ayır:', 'Split the number into places:', 'Разложи число по разрядам:'),
      `${formula(`${value} = ${parts.join(' + ')}`)}.`,
    ),
  };
});

export const buildFromDigits = scaledKind('p-build-from-digits', [4, 5], (dice, top, level) => {
  const length = String(top - 1).length;
  const cards = dice
    .sample(span(level === 5 ? 0 : 1, 9), length === 2 ? 3 : length)
    .sort((a, b) => a - b);
  const isLargest = level === 4 && dice.chance(0.7);
  const order = isLargest ? [...cards].reverse() : [...cards];
  if (order[0] === 0) order.splice(0, 2, order[1] ?? 0, 0);
  const build = (digits: number[]) => Number(digits.slice(0, length).join(''));
  const right = build(order);
  const most = isLargest
    ? say('böyük', 'largest', 'наибольшее')
    : say('kiçik', 'smallest', 'наименьшее');
  const size = [
    say('iki', 'two', 'дву'),
    say('üç', 'three', 'трёх'),
    say('dörd', 'four', 'четырёх'),
    say('beş', 'five', 'пяти'),
    say('altı', 'six', 'шести'),
  ][length - 2];
  if (!size) return null;
  const given = cards.join(', ');
  // Repeating a digit, or starting with zero, passes the right answer on its other side.
  const repeats = [
    build(order.map(() => order[0] ?? 0)),
    build([order[0] ?? 0, ...order]),
    build(cards),
  ];
  return {
    question: say(
      `${given} rəqəmlərindən, onları təkrarlamadan, ən ${most.az} hansı ${size.az}rəqəmli ədədi düzəltmək olar?`,
      `What is the ${most.en} ${size.en}-digit number you can make from ${given}, with no digit repeated?`,
      `Какое ${most.ru} ${size.ru}значное число можно составить из цифр ${given}, не повторяя их?`,
    ),
    right,
    wrong: [
      ...repeats,
      ...misplaced(right).slice(2),
      ...span(1, 5).map(() => build(dice.shuffle(cards))),
    ],
    explanation: isLargest
      ? say(
          `Ən böyük rəqəmləri əvvələ yaz: ${right}.`,
          `Put the largest digits first: ${right}.`,
          `Поставь в начало самые большие цифры: ${right}.`,
        )
      : say(
          `Ən kiçik rəqəmləri əvvələ yaz, amma ədəd sıfırla başlamır: ${right}.`,
          `Put the smallest digits first, but never start with zero: ${right}.`,
          `Поставь в начало самые маленькие цифры, но не начинай с нуля: ${right}.`,
        ),
  };
});

export const digitRiddle = kind('p-digit-riddle', [5, 5], (dice) => {
  const [tens, ones] = [dice.int(1, 9), dice.int(1, 9)];
  if (tens === ones) return null;
  const [value, gap] = [10 * tens + ones, Math.abs(tens - ones)];
  const word = ones > tens ? say('böyükdür', 'more', 'больше') : say('kiçikdir', 'less', 'меньше');
  return {
    question: say(
      `İkirəqəmli ədəd ${ones} rəqəmi ilə bitir. Bu rəqəm onluq rəqəmindən ${gap} vahid ${word.az}. Ədədi tap.`,
      `A two-digit number ends in ${ones}. That is ${gap} ${word.en} than its tens digit. What is the number?`,
      `Двузначное число оканчивается цифрой ${ones}. Она на ${gap} ${word.ru} цифры десятков. Какое это число?`,
    ),
    ...whole(
      value,
      [10 * ones + tens, 10 * gap + ones, 10 * (2 * ones - tens) + ones].filter(
        (slip) => slip > 9 && slip < 100,
      ),
    ),
    explanation: say(
      `Onluq rəqəmi: ${(ones > tens ? minus : plus)(ones, gap)}. Ədəd: ${value}.`,
      `The tens digit is ${(ones > tens ? minus : plus)(ones, gap)}, so the number is ${value}.`,
      `Цифра десятков: ${(ones > tens ? minus : plus)(ones, gap)}. Это число ${value}.`,
    ),
  };
});

export const evenOrOdd = scaledKind('p-even-or-odd', [1, 3], (dice, top) => {
  const right = upTo(dice, top);
  const isEven = right % 2 === 0;
  const word = isEven ? say('cüt', 'even', 'чётное') : say('tək', 'odd', 'нечётное');
  const endings = isEven ? '0, 2, 4, 6, 8' : '1, 3, 5, 7, 9';
  return {
    question: say(
      `Hansı ${word.az} ədəddir?`,
      `Which number is ${word.en}?`,
      `Какое число ${word.ru}?`,
    ),
    right,
    wrong: dice
      .shuffle([-11, -9, -3, 1, 7, 9, -1])
      .map((gap) => right + gap)
      .filter((value) => value > 0),
    explanation: say(
      `Sonu ${endings} olan ədədlər ${word.az} ədədlərdir. ${right} ədədinin son rəqəmi: ${right % 10}.`,
      `A number is ${word.en} if it ends in one of ${endings}. ${right} ends in ${right % 10}.`,
      `Число ${word.ru}, если оканчивается одной из цифр ${endings}. Последняя цифра числа ${right} — ${right % 10}.`,
    ),
  };
});

export const roundNumber = scaledKind('p-round-number', [1, 5], (dice, top, level) => {
  const value = upTo(dice, top);
  const power = dice.int(1, Math.min(level, 3, String(value).length - 1));
  const [unit, place] = [10 ** power, placeName(power)];
  const rounded = Math.round(value / unit) * unit;
  if (value % unit === 0) return null;
  if (level === 5) {
    const [least, most] = [rounded - unit / 2, rounded + unit / 2 - 1];
    const isLargest = dice.chance();
    const word = isLargest
      ? say('böyük', 'largest', 'наибольшим')
      : say('kiçik', 'smallest', 'наименьшим');
    return {
      question: say(
        `Natural ədədi ${place.az} mərtəbəsinə qədər yuvarlaqlaşdırıb ${rounded} aldılar. Belə ədədlərin ən ${isLargest ? 'böyüyü' : 'kiçiyi'} hansıdır?`,
        `A whole number rounded to the nearest ${place.en[0]} gives ${rounded}. What is the ${word.en} it can be?`,
        `Натуральное число округлили до ${place.ru[2]} и получили ${rounded}. Каким ${word.ru} оно могло быть?`,
      ),
      ...whole(
        isLargest ? most : least,
        isLargest
          ? [most + 1, rounded + unit - 1, rounded - 1]
          : [least - 1, rounded - unit + 1, rounded - 1],
        { step: 1 },
      ),
      explanation: say(
        `Yuvarlaqlaşdırdıqda ${rounded} verən ədədlər: ${least}, …, ${most}.`,
        `The numbers that round to ${rounded} run from ${least} to ${most}.`,
        `При округлении ${rounded} дают числа от ${least} до ${most}.`,
      ),
    };
  }
  const next = Math.floor(value / (unit / 10)) % 10;
  const way = next >= 5 ? say('yuxarı', 'up', 'большую') : say('aşağı', 'down', 'меньшую');
  return {
    question: say(
      `${value} ədədini ${place.az} mərtəbəsinə qədər yuvarlaqlaşdır.`,
      `Round ${value} to the nearest ${place.en[0]}.`,
      `Округли число ${value} до ${place.ru[2]}.`,
    ),
    ...whole(
      rounded,
      [
        Math.round(value / unit / 10) * unit * 10,
        power > 1 ? Math.round((value * 10) / unit) * (unit / 10) : 0,
      ],
      { step: unit },
    ),
    explanation: say(
      `Bu mərtəbədən sağdakı rəqəm: ${next}. Deməli, ${way.az} yuvarlaqlaşdırırıq: ${rounded}.`,
      `The digit to the right of that place is ${next}, so round ${way.en} to ${rounded}.`,
      `Справа от этого разряда стоит цифра ${next}, поэтому округляем в ${way.ru} сторону: ${rounded}.`,
    ),
  };
});
