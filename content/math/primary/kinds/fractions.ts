import { formula, over, ruDid, say, span, tidy, UNITS, type Dice } from '../../../kit';
import {
  atLevel,
  calculate,
  fillTheBox,
  kind,
  lines,
  sentences,
  whichFits,
  whole,
} from '../drafting';
import { children } from '../storyCast';
import { divided, minus, plus, times } from '../working';

const fraction = (top: number, bottom: number) => formula(over(top, bottom));

/** A fraction answer, with its parts miscounted or taken from the wrong place. */
function fractionOptions(top: number, bottom: number, slips: [number, number][]) {
  const miscounts: [number, number][] = [
    [top + 1, bottom],
    [top - 1, bottom],
    [top, bottom + 1],
    [top, bottom - 1],
    [top + 2, bottom],
  ];
  return {
    right: fraction(top, bottom),
    wrong: [...slips, ...miscounts]
      .filter(([a, b]) => a > 0 && b > 1 && a <= b)
      .map(([a, b]) => fraction(a, b)),
  };
}

export const shadedPart = kind('p-shaded-part', [1, 2], (dice, level) => {
  const all = dice.int(3, level === 1 ? 8 : 10);
  const dark = dice.int(1, all - 1);
  const row = span(1, all).map((place) => (place <= dark ? '■' : '□'));
  const shape = level === 1 || dice.chance() ? '■' : '□';
  const count = shape === '■' ? dark : all - dark;
  return {
    question: lines(
      say(
        `Kvadratların hansı hissəsi ${shape} şəklindədir?`,
        `What fraction of the squares look like ${shape}?`,
        `Какую часть всех квадратов составляют ${shape}?`,
      ),
      (level === 1 ? row : dice.shuffle(row)).join(' '),
    ),
    ...fractionOptions(count, all, [
      [all - count, all],
      [count, all - count],
    ]),
    explanation: say(
      `Cəmi ${all} kvadrat var, onlardan ${count} kvadrat ${shape} şəklindədir: ${fraction(count, all)}.`,
      `Of ${all} squares, we count ${count}: ${fraction(count, all)}.`,
      `Всего квадратов ${all}, из них таких — ${count}: ${fraction(count, all)}.`,
    ),
  };
});

/** A whole, cut into `bottom` shares of `share`, of which `top` are taken. */
function portion(dice: Dice, isUnit: boolean, largestShare: number) {
  const bottom = dice.int(isUnit ? 2 : 3, 10);
  const [top, share] = [isUnit ? 1 : dice.int(2, bottom - 1), dice.int(2, largestShare)];
  return {
    top,
    bottom,
    share,
    all: share * bottom,
    part: share * top,
    shown: fraction(top, bottom),
  };
}

export const fractionOfNumber = kind('p-fraction-of-number', [1, 3], (dice, level, grade) => {
  const { top, bottom, share, all, part, shown } = portion(
    dice,
    level < (grade === 3 ? 3 : 2),
    level * 3 + 4,
  );
  return {
    question: say(
      `${all} ədədinin ${shown} hissəsini tap.`,
      `What is ${shown} of ${all}?`,
      `Найди ${shown} от числа ${all}.`,
    ),
    ...whole(part, [share, all - part, all - bottom]),
    explanation:
      top === 1
        ? sentences(
            say(
              `Ədədi ${bottom} bərabər hissəyə böl:`,
              `Split it into ${bottom} equal parts:`,
              'Раздели число на знаменатель:',
            ),
            `${divided(all, bottom)}.`,
          )
        : sentences(
            say(
              'Məxrəcə böl, surətə vur:',
              'Divide by the denominator, then multiply by the numerator:',
              'Раздели на знаменатель и умножь на числитель:',
            ),
            `${divided(all, bottom)}; ${times(share, top)}.`,
          ),
  };
});

export const wholeFromPart = kind('p-whole-from-part', [4, 5], (dice, level, grade) => {
  const { top, bottom, share, all, part, shown } = portion(
    dice,
    level === 4 && grade === 3,
    grade === 3 ? 10 : 25,
  );
  return {
    question: say(
      `Ədədin ${shown} hissəsi ${part} edir. Bu ədədi tap.`,
      `${shown} of a number is ${part}. What is the number?`,
      `Найди число, если ${shown} этого числа — это ${part}.`,
    ),
    ...whole(all, [(part / bottom) * top, part * bottom, all - part], { step: share }),
    explanation: sentences(
      say(
        `Bütöv ədəd ${bottom} bərabər paydan ibarətdir:`,
        `The whole is ${bottom} equal shares:`,
        `Всё число состоит из ${bottom} равных долей:`,
      ),
      `${top > 1 ? `${divided(part, top)}; ` : ''}${times(share, bottom)}.`,
    ),
  };
});

export const compareFractions = kind('p-compare-fractions', [2, 4], (dice, level) => {
  const fixed = level === 2 ? dice.int(6, 12) : level === 3 ? 1 : dice.int(2, 5);
  const varied = dice
    .sample(level === 2 ? span(1, fixed - 1) : span(fixed + 1, 12), 4)
    .sort((a, b) => a - b);
  const ascending =
    level === 2
      ? varied.map((top) => over(top, fixed))
      : varied.reverse().map((bottom) => over(fixed, bottom));
  const isLargest = dice.chance();
  return {
    question: lines(
      isLargest
        ? say(
            'Ən böyük kəsr hansıdır?',
            'Which fraction is the largest?',
            'Какая дробь самая большая?',
          )
        : say(
            'Ən kiçik kəsr hansıdır?',
            'Which fraction is the smallest?',
            'Какая дробь самая маленькая?',
          ),
      dice.shuffle(ascending).map(formula).join(', '),
    ),
    right: formula(ascending.at(isLargest ? -1 : 0) ?? ''),
    wrong: ascending.map(formula),
    explanation: sentences(
      level === 2
        ? say(
            'Paylar eynidir, çox pay daha böyükdür:',
            'The parts are the same size, so more parts make more:',
            'Доли одинаковые: чем их больше, тем больше дробь:',
          )
        : say(
            'Tam nə qədər çox hissəyə bölünsə, hər pay o qədər kiçik olar:',
            'The more parts a whole is cut into, the smaller each is:',
            'Чем больше частей в целом, тем меньше каждая:',
          ),
      `${formula(ascending.join(' < '))}.`,
    ),
  };
});

export const likeFractions = kind('p-like-fractions', [1, 3], (dice, level) => {
  const bottom = dice.int(5, atLevel(level, [9, 12, 15, 15, 15]));
  const total = dice.int(3, bottom - 1);
  const a = dice.int(1, total - 1);
  const isSum = level === 1 || dice.chance(0.3);
  const [first, sign, right] = isSum ? [total - a, '+', total] : [total, '-', total - a];
  const source = `${over(first, bottom)} ${sign} ${over(a, bottom)}`;
  return {
    question: calculate(source),
    ...fractionOptions(right, bottom, [
      [right, 2 * bottom],
      [isSum ? Math.abs(first - a) : first + a, bottom],
    ]),
    explanation: sentences(
      say(
        'Məxrəc dəyişmir, yalnız surətlərlə işlə:',
        'Keep the denominator and work with the numerators:',
        'Знаменатель не меняется, действие выполняют с числителями:',
      ),
      `${formula(`${source} = ${over(right, bottom)}`)}.`,
    ),
  };
});

export const cakeLeft = kind('p-cake-left', [2, 4], (dice, level) => {
  const [first, second] = children(dice);
  const all = dice.int(6, 16);
  const [a, b] = [dice.int(1, 4), level === 2 ? 0 : dice.int(1, 4)];
  const left = all - a - b;
  if (left < 1) return null;
  const also = b
    ? say(`, ${second.az} isə ${b}`, ` and ${second.en} eats ${b}`, `, а ${second.ru} — ${b}`)
    : say('', '', '');
  return {
    question: say(
      `Tortu ${all} bərabər dilimə böldülər. ${first.az} ${a}${also.az} dilim yedi. Tortun hansı hissəsi qaldı?`,
      `A cake is cut into ${all} equal slices. ${first.en} eats ${a}${also.en}. What fraction of the cake is left?`,
      `Торт разрезали на ${all} равных кусков. ${first.ru} ${ruDid(first, 'съел')} ${a}${also.ru}. Какая часть торта осталась?`,
    ),
    ...fractionOptions(left, all, [
      [a + b, all],
      [a + b, left],
    ]),
    explanation: say(
      `${b ? minus(all, a, b) : minus(all, a)} dilim qaldı. Bu, tortun ${fraction(left, all)} hissəsidir.`,
      `Slices left: ${b ? minus(all, a, b) : minus(all, a)}. That is ${fraction(left, all)} of the cake.`,
      `Осталось кусков: ${b ? minus(all, a, b) : minus(all, a)}. Это ${fraction(left, all)} торта.`,
    ),
  };
});

export const routeLeft = kind('p-route-left', [4, 5], (dice, level, grade) => {
  const { top, bottom, share, all, part, shown } = portion(
    dice,
    grade === 3 && level === 4,
    grade === 3 ? 9 : 20,
  );
  const left = all - part;
  if (level === 4) {
    return {
      question: say(
        `Velosipedçi ${all} km yolun ${shown} hissəsini getdi. Nə qədər yol qaldı?`,
        `A route is ${all} km long. A cyclist has ridden ${shown} of it. How far is left?`,
        `Длина маршрута ${all} км. Велосипедист проехал ${shown} пути. Сколько осталось?`,
      ),
      ...whole(left, [part, share], { unit: UNITS.km }),
      explanation: sentences(
        say(
          'Əvvəlcə gedilən yolu tap:',
          'First find the distance ridden:',
          'Сначала найди, сколько он проехал:',
        ),
        `${divided(all, bottom)}; ${top > 1 ? `${times(share, top)}; ` : ''}${minus(all, part)}.`,
      ),
    };
  }
  return {
    question: say(
      `Velosipedçi yolun ${shown} hissəsini getdi və ${left} km qaldı. Bütün yolun uzunluğunu tap.`,
      `A cyclist has ridden ${shown} of a route, and ${left} km is left. How long is the route?`,
      `Велосипедист проехал ${shown} маршрута, и осталось ${left} км. Какова длина маршрута?`,
    ),
    ...whole(all, [(left / top) * bottom, part], { unit: UNITS.km, step: share }),
    explanation: sentences(
      say(
        `Yolun ${fraction(bottom - top, bottom)} hissəsi qalıb:`,
        `What is left is ${fraction(bottom - top, bottom)} of the route:`,
        `Осталось ${fraction(bottom - top, bottom)} маршрута:`,
      ),
      `${bottom - top > 1 ? `${divided(left, bottom - top)}; ` : ''}${times(share, bottom)}.`,
    ),
  };
});

export const equalFractions = kind('p-equal-fractions', [3, 5], (dice, level) => {
  const [bottom, factor] = [dice.int(2, 9), dice.int(2, 6)];
  const top = dice.int(1, bottom - 1);
  const [bigTop, bigBottom] = [top * factor, bottom * factor];
  const [source, right, byAdding] =
    level === 5
      ? [`${over(bigTop, bigBottom)} = ${over(top, '□')}`, bottom, bigBottom - bigTop + top]
      : [`${over(top, bottom)} = ${over('□', bigBottom)}`, bigTop, top + bigBottom - bottom];
  return {
    question: fillTheBox(source),
    ...whole(right, [byAdding, factor]),
    explanation: sentences(
      say(
        `Surət və məxrəc eyni dəfə dəyişir:`,
        'The numerator and denominator change by the same factor:',
        'Числитель и знаменатель меняются в одно и то же число раз:',
      ),
      level === 5
        ? `${divided(bigTop, factor)}; ${divided(bigBottom, factor)}.`
        : `${times(bottom, factor)}; ${times(top, factor)}.`,
    ),
  };
});

const positive = (values: number[]) => values.map(tidy).filter((value) => value > 0);

export const decimalFromFraction = kind('p-decimal-from-fraction', [1, 3], (dice, level) => {
  const bottom = level === 1 ? 10 : 100;
  const [units, top] = [dice.int(0, 9), dice.int(1, level === 2 ? 99 : 9)];
  if (top % 10 === 0) return null;
  const [right, source] = [tidy(units + top / bottom), `${units || ''}${over(top, bottom)}`];
  return {
    question: say(
      `${formula(source)} onluq kəsrlə necə yazılır?`,
      `How is ${formula(source)} written as a decimal?`,
      `Как записать ${formula(source)} десятичной дробью?`,
    ),
    right,
    wrong: positive([
      units + (top * 10) / bottom,
      units + top / bottom / 10,
      right * 10,
      right / 10,
      top + units / 10,
      right / 100,
    ]),
    explanation: sentences(
      bottom === 10
        ? say(
            'Onda birlər vergüldən sonra bir yer tutur:',
            'Tenths take one place after the point:',
            'Десятые занимают один знак после запятой:',
          )
        : say(
            'Yüzdə birlər vergüldən sonra iki yer tutur:',
            'Hundredths take two places after the point:',
            'Сотые занимают два знака после запятой:',
          ),
      `${formula(`${source} = ${right}`)}.`,
    ),
  };
});

export const decimalSum = kind('p-decimal-sum', [2, 5], (dice, level) => {
  const [a, b] = [
    dice.int(11, 89) / 10,
    level < 4 ? dice.int(1, 49) / 10 : dice.int(11, 299) / 100,
  ];
  if (Number.isInteger(a) || Number.isInteger(tidy(level < 4 ? b : 10 * b))) return null;
  const total = tidy(a + b);
  const isSum = level % 2 === 0;
  const right = isSum ? total : a;
  return {
    question:
      level === 5
        ? fillTheBox(`${total} - □ = ${b}`)
        : calculate(isSum ? `${a} + ${b}` : `${total} - ${b}`),
    right,
    wrong: positive([
      right - 1,
      right + 1,
      right - 0.1,
      right + 0.1,
      right - 0.9,
      right + 1.1,
      isSum ? a + b / 10 : total + b,
    ]),
    explanation: sentences(
      say(
        'Vergülü vergülün altına yaz və mərtəbə-mərtəbə hesabla:',
        'Line up the points and work place by place:',
        'Запиши запятую под запятой и считай по разрядам:',
      ),
      `${isSum ? plus(a, b) : minus(total, b)}.`,
    ),
  };
});

export const decimalBetween = kind('p-decimal-between', [4, 5], (dice, level) => {
  const low = dice.int(1, 98) / 10;
  const [high, hundredths] = [tidy(low + 0.1), dice.int(1, 9) / 100];
  const right = tidy(low + hundredths);
  const chain = (middle: string | number) =>
    formula(level === 4 ? `${low} < ${middle} < ${high}` : `${high} > ${middle} > ${low}`);
  return {
    question: whichFits(chain('□')),
    right,
    wrong: positive([
      low - hundredths,
      high + hundredths,
      high + 0.1,
      low - 0.11,
      right + 1,
      right - 1,
    ]),
    explanation: sentences(
      say(
        'Sona sıfır yazıb müqayisə et:',
        'Add a zero at the end to compare:',
        'Припиши ноль и сравни:',
      ),
      `${formula(`${low.toFixed(2)} < ${right} < ${high.toFixed(2)}`)}.`,
    ),
  };
});
