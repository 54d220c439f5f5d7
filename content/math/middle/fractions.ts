import {
  CHARACTERS,
  formula,
  gcd,
  lcm,
  localize,
  over,
  reduced,
  ruDid,
  ruForm,
  say,
  UNITS,
  type Dice,
} from '../../kit';
import { amount, formulas, fraction, mixed, share, tidied, type Ratio } from './answers';
import {
  calculate,
  differentRolls,
  kind,
  math,
  nth,
  part,
  solveEquation,
  whichIsExtreme,
  worked,
} from './drafting';

/** A proper fraction in lowest terms. */
export function properFraction(dice: Dice, lowest: number, highest: number): Ratio {
  const bottom = dice.int(lowest, highest);
  const top = dice.int(1, bottom - 1);
  return gcd(top, bottom) === 1 ? [top, bottom] : properFraction(dice, lowest, highest);
}

export const equivalentFraction = kind('equivalent-fraction', [1, 4], (dice, level) => {
  const [a, b] = properFraction(dice, 3, 5 + 2 * level);
  const [from, to] = [level === 4 ? dice.int(2, 5) : 1, dice.int(2, 4 + 2 * level)];
  if (from > 1 && to % from === 0) return null;
  const hidesTop = level === 1 || dice.chance();
  const [asked, told] = hidesTop ? [a, b] : [b, a];
  const source = `${over(a * from, b * from)} = ${hidesTop ? over('x', b * to) : over(a * to, 'x')}`;
  return {
    question: say(
      `$${source}$ olarsa, $x$ neçədir?`,
      `If $${source}$, what is $x$?`,
      `Чему равен $x$, если $${source}$?`,
    ),
    // The first mistake adds the same number above and below.
    ...amount(asked * to, [
      asked * from + told * (to - from),
      to,
      asked * (to + 1),
      asked * (to - 1),
    ]),
    explanation: worked(
      'Surəti və məxrəci eyni ədədə vurduqda və ya böldükdə kəsrin qiyməti dəyişmir',
      'A fraction keeps its value when its top and bottom are multiplied or divided by the same number',
      'Дробь не меняется, если числитель и знаменатель умножить или разделить на одно и то же число',
      math`${tidied(a * from, b * from)} = \frac{${a} \times ${to}}{${b} \times ${to}} = ${over(a * to, b * to)}`,
    ),
  };
});

export const simplifyFraction = kind('simplify-fraction', [1, 3], (dice, level) => {
  const [a, b] = properFraction(dice, 3, 6 + 3 * level);
  const common = dice.int(2 * level, 5 * level);
  const source = formula(over(a * common, b * common));
  return {
    question: say(
      `${source} kəsrini ixtisar et.`,
      `Write ${source} in lowest terms.`,
      `Сократи дробь ${source}.`,
    ),
    ...share(
      [a, b],
      [
        [a, b - 1],
        [a + 1, b + 1],
        [a, 2 * b],
      ],
    ),
    explanation: worked(
      `Həm surət, həm də məxrəc ${common} ədədinə bölünür`,
      `The top and the bottom both divide by ${common}`,
      `Числитель и знаменатель делятся на ${common}`,
      math`\frac{${a * common} \div ${common}}{${b * common} \div ${common}} = ${over(a, b)}`,
    ),
  };
});

export const compareFractions = kind('compare-fractions', [3, 5], (dice, level) => {
  const common = dice.pick(level === 3 ? [12, 18, 20] : level === 4 ? [24, 30, 36] : [48, 60, 72]);
  const low = dice.int(2, common - 9);
  const tops = differentRolls(dice, low, low + 8);
  const wantsGreatest = dice.chance();
  const top = wantsGreatest ? Math.max(...tops) : Math.min(...tops);
  if (new Set(tops.map((n) => gcd(n, common))).size < 3) return null;
  const shown = tops.map((n) => formula(reduced(n, common))).join(', ');
  return {
    question: whichIsExtreme(wantsGreatest, localize(shown)),
    ...formulas(
      reduced(top, common),
      tops.map((n) => reduced(n, common)),
    ),
    explanation: worked(
      'Ortaq məxrəcə gətir və surətləri müqayisə et',
      'Use a common denominator and compare the numerators',
      'Приведи к общему знаменателю и сравни числители',
      ...tops.map((n) => formula([...new Set([reduced(n, common), over(n, common)])].join(' = '))),
    ),
  };
});

export const mixedNumber = kind('mixed-number', [1, 2], (dice, level) => {
  const [[a, b], whole] = [properFraction(dice, 3, 4 + 4 * level), dice.int(2, 4 + 2 * level)];
  const [top, source] = [whole * b + a, `${whole}${over(a, b)}`];
  const tops = [whole * a + b, whole + a, whole * b - a, top + b, whole * b, top + 1, top + 2];
  return {
    question: say(
      `$${source}$ ədədini düzgün olmayan kəsr şəklində yaz.`,
      `Write $${source}$ as an improper fraction.`,
      `Запиши $${source}$ в виде неправильной дроби.`,
    ),
    ...formulas(
      over(top, b),
      tops.map((n) => over(n, b)),
    ),
    explanation: worked(
      'Tam hissəni məxrəcə vur və surəti əlavə et',
      'Multiply the whole part by the denominator and add the numerator',
      'Умножь целую часть на знаменатель и прибавь числитель',
      math`\frac{${whole} \times ${b} + ${a}}{${b}} = ${over(top, b)}`,
    ),
  };
});

export const fractionOfBook = kind('fraction-of-book', [1, 5], (dice, level) => {
  const who = dice.pick(CHARACTERS);
  const [[a, b], [c, d]] = [
    properFraction(dice, 3, level === 5 ? 6 : 9),
    properFraction(dice, 2, 5),
  ];
  const unit = level === 5 ? d * dice.int(3, 12) : dice.int(6, 10 + 8 * level);
  const [pages, read, left] = [b * unit, a * unit, (b - a) * unit];
  const [piece, did] = [formula(over(a, b)), ruDid(who, 'прочитал')];
  const wholeFrom = (known: number, parts: number, of: number) =>
    math`${known}${parts > 1 ? part` \div ${parts}` : ''} \times ${of} = ${(known / parts) * of}`;
  const ruPages = (n: number) => `${n} ${ruForm(n, 'страница', 'страницы', 'страниц')}`;
  if (level <= 2) {
    const [right, parts] = level === 1 ? [read, a] : [left, b - a];
    return {
      question: say(
        `Kitabda ${pages} səhifə var. ${who.az} kitabın ${piece} hissəsini oxudu. ${level === 1 ? 'O, neçə səhifə oxudu?' : 'Neçə səhifə oxunmamış qaldı?'}`,
        `A book has ${pages} pages. ${who.en} has read ${piece} of it. How many pages ${level === 1 ? 'is that' : 'are left'}?`,
        `В книге ${ruPages(pages)}. ${who.ru} ${did} ${piece} книги. Сколько страниц ${level === 1 ? 'прочитано' : 'осталось'}?`,
      ),
      ...amount(right, [pages - right, unit, right + unit, pages - a]),
      explanation: worked(
        `Kitabı ${b} bərabər hissəyə böl və ${parts} hissəni götür`,
        `Split the book into ${b} equal parts and take ${parts} of them`,
        `Раздели книгу на равные части (их ${b}) и возьми ${parts} из них`,
        math`${pages} \div ${b} \times ${parts} = ${right}`,
      ),
    };
  }
  const unread = (left / d) * (d - c);
  const lastStep =
    level === 5
      ? say(
          `Oxunmamış səhifələr qalanın $${over(d - c, d)}$ hissəsidir. `,
          `The unread pages are $${over(d - c, d)}$ of the rest. `,
          `Непрочитанные страницы составляют $${over(d - c, d)}$ остатка. `,
        )
      : say('', '', '');
  const [told, known, parts] = nth(
    [
      [
        say(
          `oxudu. Bu, ${read} səhifədir.`,
          `of a book, which is ${read} pages.`,
          `книги, и это ${ruPages(read)}.`,
        ),
        read,
        a,
      ],
      [
        say(
          `oxudu və ${left} səhifə qaldı.`,
          `of a book, and ${left} pages are left.`,
          `книги. Непрочитанная часть — ${ruPages(left)}.`,
        ),
        left,
        b - a,
      ],
      [
        say(
          `, sonra qalanın $${over(c, d)}$ hissəsini oxudu və ${unread} səhifə qaldı.`,
          `of a book, then $${over(c, d)}$ of the rest, and ${unread} pages are left.`,
          `книги, затем $${over(c, d)}$ остатка. Непрочитанная часть — ${ruPages(unread)}.`,
        ),
        left,
        b - a,
      ],
    ] as const,
    level - 3,
  );
  return {
    question: say(
      `${who.az} kitabın ${piece} hissəsini${level === 5 ? '' : ' '}${told.az} Kitabda neçə səhifə var?`,
      `${who.en} has read ${piece} ${told.en} How many pages has the book?`,
      `${who.ru} ${did} ${piece} ${told.ru} Сколько страниц в книге?`,
    ),
    ...amount(pages, [
      (known * b) / (b - parts),
      known * b,
      pages - known,
      pages - unit,
      pages + unit,
    ]),
    explanation: worked(
      `${lastStep.az}Kitabın $${over(parts, b)}$ hissəsi ${known} səhifədir`,
      `${lastStep.en}$${over(parts, b)}$ of the book is ${known} pages`,
      `${lastStep.ru}$${over(parts, b)}$ книги — это ${ruPages(known)}`,
      ...(level === 5 ? [wholeFrom(unread, d - c, d)] : []),
      wholeFrom(known, parts, b),
    ),
  };
});

export const addFractions = kind('add-fractions', [1, 5], (dice, level) => {
  const [a, b] = properFraction(dice, level === 1 ? 5 : 2, level === 1 ? 15 : 10);
  const bottom = level === 1 ? b : level === 2 ? b * dice.int(2, 3) : dice.int(3, 12);
  const [c, d] = properFraction(dice, bottom, bottom);
  if (level > 2 && (d % b === 0 || b % d === 0)) return null;
  const [first, second] = level >= 4 ? [dice.int(3, 7), dice.int(1, 2)] : [0, 0];
  const sign = level === 5 ? -1 : level === 4 ? 1 : dice.pick([1, -1]);
  // The hardest subtraction has to borrow from the whole part.
  if (level === 5 && a * d >= c * b) return null;
  const common = lcm(b, d);
  const [left, right] = [(a * common) / b, (c * common) / d];
  const whole = first + sign * second;
  const top = whole * common + left + sign * right;
  if (top <= 0) return null;
  const op = sign > 0 ? '+' : '-';
  const start =
    level === 5
      ? `${first - 1}${over(left + common, common)}`
      : `${first || ''}${over(left, common)}`;
  const method =
    level === 1
      ? say(
          'Məxrəclər eyni olduqda əməli surətlər üzərində aparırıq',
          'The denominators are the same, so work with the numerators',
          'Когда знаменатели одинаковы, действие выполняют с числителями',
        )
      : say(
          `Kəsrləri ${common} ortaq məxrəcinə gətir${level === 5 ? ' və azalanın bir tamını kəsrə çevir' : ''}`,
          `Use the common denominator ${common}${level === 5 ? ', and borrow one from the whole part' : ''}`,
          `Приведи дроби к общему знаменателю ${common}${level === 5 ? ' и займи единицу у целой части' : ''}`,
        );
  return {
    question: calculate(`${first || ''}${over(a, b)} ${op} ${second || ''}${over(c, d)}`),
    ...fraction(
      [top, common],
      [
        [whole * (b + d) + a + sign * c, b + d],
        [whole * common + a + sign * c, common],
        [whole * common + (level === 5 ? right - left : left - sign * right), common],
      ],
    ),
    explanation: worked(
      method.az,
      method.en,
      method.ru,
      math`${start} ${op} ${second || ''}${over(right, common)} = ${level >= 4 ? mixed(top, common) : tidied(top, common)}`,
    ),
  };
});

export const gardenLeft = kind('garden-left', [1, 4], (dice, level) => {
  const [a, b] = properFraction(dice, level === 1 ? 7 : 3, level === 1 ? 17 : 10);
  const [c, d] = level === 1 ? properFraction(dice, b, b) : properFraction(dice, 2, 6 + 2 * level);
  const common = lcm(b, d);
  const [x, y] = [(a * common) / b, (c * common) / d];
  if (x + y >= common || (level === 2) !== (b !== d && common === Math.max(b, d))) return null;
  return {
    question: say(
      `Bostanın $${over(a, b)}$ hissəsində pomidor, $${over(c, d)}$ hissəsində xiyar, qalanında isə göyərti əkilib. Göyərti bostanın hansı hissəsini tutur?`,
      `Tomatoes take up $${over(a, b)}$ of a garden and cucumbers $${over(c, d)}$. Herbs grow on the rest. What part of the garden is that?`,
      `Помидоры занимают $${over(a, b)}$ огорода, огурцы — $${over(c, d)}$, а остальное занято зеленью. Какую часть огорода занимает зелень?`,
    ),
    ...share(
      [common - x - y, common],
      [
        [x + y, common],
        [b + d - a - c, b + d],
        [b - a, b],
      ],
    ),
    explanation: worked(
      'Bütöv bostandan hər iki hissəni çıx',
      'Take both parts from the whole garden',
      'Вычти обе части из целого огорода',
      math`1 - ${over(x, common)} - ${over(y, common)} = ${tidied(common - x - y, common)}`,
    ),
  };
});

export const fractionEquation = kind('fraction-equation', [3, 5], (dice, level) => {
  const [[a, b], [c, d]] = [properFraction(dice, 2, 9), properFraction(dice, 3, 10)];
  const [known, x] = [over(a, b), over(c, d)];
  const total = mixed(a * d + c * b, b * d);
  if (b === d) return null;
  const whole = dice.int(3, 6);
  const rest = mixed(whole * b * d - a * d - c * b, b * d);
  const [source, ...steps] = nth(
    [
      [`x + ${known} = ${total}`, `x = ${total} - ${known} = ${x}`],
      [`${total} - x = ${known}`, `x = ${total} - ${known} = ${x}`],
      [
        `${whole} - (x + ${known}) = ${rest}`,
        `x + ${known} = ${total}`,
        `x = ${total} - ${known} = ${x}`,
      ],
    ] as const,
    level - 3,
  );
  return {
    question: solveEquation(source),
    ...fraction(
      [c, d],
      [
        [2 * a * d + c * b, b * d],
        [a * d + c * b, b * d],
        [c, lcm(b, d)],
        [c, 2 * d],
      ],
    ),
    explanation: worked(
      'Məchulu çıxma ilə, ortaq məxrəcə gətirərək tap',
      'Find the unknown by subtracting, with a common denominator',
      'Найди неизвестное вычитанием, приведя дроби к общему знаменателю',
      ...steps.map(formula),
    ),
  };
});

export const multiplyFractions = kind('multiply-fractions', [1, 5], (dice, level) => {
  const [[p, b], [q, bottom]] = [properFraction(dice, 2, 9), properFraction(dice, 2, 9)];
  const a = level >= 4 ? p + b * dice.int(1, 3) : p;
  const [c, d] =
    level === 1 ? [dice.int(2, 9), 1] : [level === 5 ? q + bottom * dice.int(1, 2) : q, bottom];
  const divides = level === 3 || level === 5;
  const [e, f] = divides ? [d, c] : [c, d];
  if (a * e === b * f || (level >= 4 && gcd(a * e, b * f) === 1)) return null;
  const product =
    level === 1 ? part`\frac{${a} \times ${c}}{${b}}` : part`${over(a, b)} \times ${over(e, f)}`;
  const rule = divides
    ? say(
        'Bölmək üçün bölənin tərsinə vururuq',
        'To divide, multiply by the reciprocal of the divisor',
        'Чтобы разделить, умножаем на дробь, обратную делителю',
      )
    : say(
        'Surətləri öz aralarında, məxrəcləri öz aralarında vururuq',
        'Multiply the numerators together and the denominators together',
        'Перемножаем числители и перемножаем знаменатели',
      );
  return {
    question: calculate(`${mixed(a, b)} ${divides ? '\\div' : '\\times'} ${mixed(c, d)}`),
    ...fraction(
      [a * e, b * f],
      [
        [a * f, b * e],
        [b * f, a * e],
        [a + e, b + f],
        [a * f + b * e, b * f],
      ],
    ),
    explanation: worked(rule.az, rule.en, rule.ru, math`${product} = ${tidied(a * e, b * f)}`),
  };
});

export const juiceGlasses = kind('juice-glasses', [2, 4], (dice, level) => {
  const [[a, b], count] = [properFraction(dice, 3, 10), dice.int(5, 36)];
  // No bottle holds sevenths or ninths of a litre.
  if (b === 7 || b === 9) return null;
  if ((count % b === 0) !== level < 4 || (level === 2) !== (a === 1)) return null;
  const litres = mixed(a * count, b);
  return {
    question: say(
      `$${litres}$ l nar şirəsini hər biri $${over(a, b)}$ l tutan şüşələrə doldurdular. Neçə şüşə doldu?`,
      `$${litres}$ L of pomegranate juice is poured into bottles that hold $${over(a, b)}$ L each. How many bottles are filled?`,
      `$${litres}$ л гранатового сока разлили в бутылки по $${over(a, b)}$ л. Сколько бутылок наполнили?`,
    ),
    ...amount(count, [a * count, (a * a * count) / (b * b), count / b, count + b]),
    explanation: worked(
      'Ümumi həcmi bir şüşənin həcminə böl',
      'Divide the whole volume by that of one bottle',
      'Раздели весь объём на объём одной бутылки',
      math`${litres} \div ${over(a, b)} = ${reduced(a * count, b)} \times ${reduced(b, a)} = ${count}`,
    ),
  };
});

export const twoPipes = kind('two-pipes', [4, 5], (dice, level) => {
  const both = dice.int(2, 30);
  const fast = both + dice.int(1, both);
  const slow = (both * fast) / (fast - both);
  if (!Number.isInteger(slow) || slow > 120 || slow === fast) return null;
  if (level === 4) {
    return {
      question: say(
        `Bir boru çəni ${fast} dəqiqəyə, digəri ${slow} dəqiqəyə doldurur. İkisi birlikdə çəni nə qədər vaxta doldurar?`,
        `One pipe fills a tank in ${fast} minutes, and another in ${slow} minutes. How long do they take together?`,
        `Одна труба наполняет бак за ${fast} мин, другая — за ${slow} мин. За какое время они наполнят его вместе?`,
      ),
      ...amount(both, [(fast + slow) / 2, fast + slow, slow - fast], UNITS.minute),
      explanation: worked(
        'Bir dəqiqədə dolan hissələri topla',
        'Add the parts of the tank filled in one minute',
        'Сложи части бака, наполняемые за минуту',
        math`${over(1, fast)} + ${over(1, slow)} = ${over(1, both)}`,
        math`1 \div ${over(1, both)} = ${both}`,
      ),
    };
  }
  return {
    question: say(
      `İki boru birlikdə çəni ${both} dəqiqəyə, birinci boru isə təklikdə ${slow} dəqiqəyə doldurur. İkinci boru çəni təklikdə nə qədər vaxta doldurar?`,
      `Two pipes together fill a tank in ${both} minutes. The first alone takes ${slow} minutes. How long does the second take alone?`,
      `Две трубы вместе наполняют бак за ${both} мин, а первая труба отдельно — за ${slow} мин. За какое время наполнит его вторая труба отдельно?`,
    ),
    ...amount(fast, [slow - both, 2 * both, slow + both], UNITS.minute),
    explanation: worked(
      'Bir dəqiqədə birlikdə dolan hissədən birinci borunun payını çıx',
      "Take the first pipe's part from what both fill in one minute",
      'Из части, наполняемой за минуту вместе, вычти долю первой трубы',
      math`${over(1, both)} - ${over(1, slow)} = ${over(1, fast)}`,
      math`1 \div ${over(1, fast)} = ${fast}`,
    ),
  };
});
