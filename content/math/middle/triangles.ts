import { gcd, polynomial, say, span, UNITS } from '../../kit';
import { degrees } from './angles';
import { among, amount } from './answers';
import { ascending, differentRolls, kind, math, nth, worked } from './drafting';

const ANGLE_SUM = [
  'Üçbucağın bucaqlarının cəmi 180 dərəcədir',
  'The angles of a triangle add up to 180°',
  'Сумма углов треугольника равна 180°',
] as const;

export const triangleAngles = kind('triangle-angles', [1, 5], (dice, level) => {
  const [a, b] = differentRolls(dice, 24, 84);
  const c = 180 - a - b;
  if (level === 3) {
    const parts = ascending(differentRolls(dice, 1, 9).slice(1));
    const [all, most] = [parts.reduce((x, y) => x + y), nth(parts, 2)];
    if (180 % all !== 0 || parts.reduce(gcd) > 1) return null;
    const [ratio, unit] = [`$${parts.join(' : ')}$`, 180 / all];
    return {
      question: say(
        `Üçbucağın bucaqlarının nisbəti ${ratio} kimidir. Ən böyük bucağı tap.`,
        `The angles of a triangle are in the ratio ${ratio}. Find the largest.`,
        `Углы треугольника относятся как ${ratio}. Найди наибольший угол.`,
      ),
      ...degrees(most * unit, [nth(parts, 1) * unit, 180 - most * unit, (most + 1) * unit]),
      explanation: worked(...ANGLE_SUM, math`180° \div ${all} \times ${most} = ${most * unit}°`),
    };
  }
  if (level === 5) {
    const right = 90 + a;
    return {
      question: say(
        `$ABC$ üçbucağında $A$ və $B$ bucaqlarının tənbölənləri $O$ nöqtəsində kəsişir. $\\angle C = ${2 * a}°$ olarsa, $AOB$ bucağını tap.`,
        `In triangle $ABC$ the bisectors of angles $A$ and $B$ meet at $O$. If $\\angle C = ${2 * a}°$, find angle $AOB$.`,
        `В треугольнике $ABC$ биссектрисы углов $A$ и $B$ пересекаются в точке $O$. Найди угол $AOB$, если $\\angle C = ${2 * a}°$.`,
      ),
      ...degrees(right, [180 - 2 * a, 90 - a, 180 - a, 4 * a]),
      explanation: worked(
        `$A$ və $B$ bucaqlarının cəmi ${180 - 2 * a}°, onların yarılarının cəmi ${90 - a} dərəcədir`,
        `Angles $A$ and $B$ make ${180 - 2 * a}°, so their halves make ${90 - a}°`,
        `Сумма углов $A$ и $B$ равна ${180 - 2 * a}°, а их половин — ${90 - a}°`,
        math`180° - ${90 - a}° = ${right}°`,
      ),
    };
  }
  if (level === 4) {
    return {
      question: say(
        `Üçbucağın xarici bucağı ${a + b} dərəcədir. Ona qonşu olmayan daxili bucaqlardan biri digərindən ${Math.abs(a - b)}° böyükdür. Bu iki bucaqdan kiçiyini tap.`,
        `An exterior angle of a triangle is ${a + b}°. The two interior angles not next to it differ by ${Math.abs(a - b)}°. Find the smaller of them.`,
        `Внешний угол треугольника равен ${a + b}°. Два внутренних угла, не смежных с ним, отличаются на ${Math.abs(a - b)}°. Найди меньший из них.`,
      ),
      ...degrees(Math.min(a, b), [Math.max(a, b), c, 2 * Math.min(a, b)]),
      explanation: worked(
        'Xarici bucaq ona qonşu olmayan iki daxili bucağın cəminə bərabərdir',
        'An exterior angle equals the sum of the two interior angles not next to it',
        'Внешний угол равен сумме двух внутренних, не смежных с ним',
        math`(${a + b}° - ${Math.abs(a - b)}°) \div 2 = ${Math.min(a, b)}°`,
      ),
    };
  }
  const asked =
    level === 1
      ? say('Üçüncü bucağı', 'the third angle', 'третий угол')
      : say(
          'Üçüncü təpədəki xarici bucağı',
          'the exterior angle at the third vertex',
          'внешний угол при третьей вершине',
        );
  const right = level === 1 ? c : a + b;
  return {
    question: say(
      `Üçbucağın iki bucağı ${a}° və ${b} dərəcədir. ${asked.az} tap.`,
      `Two angles of a triangle are ${a}° and ${b}°. Find ${asked.en}.`,
      `Два угла треугольника равны ${a}° и ${b}°. Найди ${asked.ru}.`,
    ),
    ...degrees(right, [180 - right, 180 - a, right + 10, right - 10]),
    explanation: worked(
      ...ANGLE_SUM,
      math`180° - ${a}° - ${b}° = ${c}°`,
      ...(level === 2 ? [math`180° - ${c}° = ${right}°`] : []),
    ),
  };
});

export const isosceles = kind('isosceles', [1, 4], (dice, level) => {
  if (level <= 2) {
    const base = dice.int(20, 84);
    const apex = 180 - 2 * base;
    return {
      question:
        level === 1
          ? say(
              `Bərabəryanlı üçbucağın oturacağına bitişik bucağı ${base}° olarsa, təpə bucağını tap.`,
              `A base angle of an isosceles triangle is ${base}°. Find the apex angle.`,
              `Угол при основании равнобедренного треугольника равен ${base}°. Найди угол при вершине.`,
            )
          : say(
              `Bərabəryanlı üçbucağın təpə bucağı ${apex}° olarsa, oturacağına bitişik bucağı tap.`,
              `The apex angle of an isosceles triangle is ${apex}°. Find a base angle.`,
              `Угол при вершине равнобедренного треугольника равен ${apex}°. Найди угол при основании.`,
            ),
      ...(level === 1
        ? degrees(apex, [180 - base, base, 90 - base])
        : degrees(base, [2 * base, apex, apex / 2])),
      explanation: worked(
        'Oturacağa bitişik bucaqlar bərabərdir, üç bucağın cəmi isə 180 dərəcədir',
        'The base angles are equal, and all three make 180°',
        'Углы при основании равны, а сумма всех трёх равна 180°',
        math`${base}° + ${base}° + ${apex}° = 180°`,
      ),
    };
  }
  const short = dice.int(3, 14);
  const long = level === 3 ? short + dice.int(2, 9) : 2 * short + dice.int(1, 6);
  const around = 2 * long + short;
  if (level === 3) {
    return {
      question: say(
        `Bərabəryanlı üçbucağın perimetri ${around} sm, yan tərəfi oturacağından ${long - short} sm uzundur. Oturacağı tap.`,
        `An isosceles triangle has perimeter ${around} cm. Each equal side is ${long - short} cm longer than the base. Find the base.`,
        `Периметр равнобедренного треугольника ${around} см, боковая сторона на ${long - short} см длиннее основания. Найди основание.`,
      ),
      ...amount(short, [long, around / 3, (around - long + short) / 3], UNITS.cm),
      explanation: worked(
        'Oturacaq $x$ olsun',
        'Let the base be $x$',
        'Пусть основание равно $x$',
        math`x + 2(x + ${long - short}) = ${around}`,
        `$x = ${short}$`,
      ),
    };
  }
  return {
    question: say(
      `Bərabəryanlı üçbucağın iki tərəfi ${short} sm və ${long} sm olarsa, perimetrini tap.`,
      `Two sides of an isosceles triangle are ${short} cm and ${long} cm. Find its perimeter.`,
      `Две стороны равнобедренного треугольника равны ${short} см и ${long} см. Найди его периметр.`,
    ),
    ...amount(around, [2 * short + long, short + long, 2 * (short + long), 3 * long], UNITS.cm),
    explanation: worked(
      `$${short} + ${short} < ${long}$ olduğundan qısa tərəf yan tərəf ola bilməz`,
      `Since $${short} + ${short} < ${long}$, the short side cannot be the repeated one`,
      `Так как $${short} + ${short} < ${long}$, короткая сторона не может быть боковой`,
      math`${long} + ${long} + ${short} = ${around}`,
    ),
  };
});

export const thirdSide = kind('third-side', [3, 5], (dice, level) => {
  const a = dice.int(3, 12);
  const b = a + dice.int(4, 14);
  const [low, high] = [b - a, a + b];
  const sides = say(
    `Üçbucağın iki tərəfi ${a} sm və ${b} santimetrdir.`,
    `Two sides of a triangle are ${a} cm and ${b} cm.`,
    `Две стороны треугольника равны ${a} см и ${b} см.`,
  );
  const rule = [
    'Üçüncü tərəf digər ikisinin fərqindən böyük, cəmindən kiçikdir',
    'The third side is more than the difference of the others and less than their sum',
    'Третья сторона больше разности двух других и меньше их суммы',
  ] as const;
  if (level === 5) {
    return {
      question: say(
        `${sides.az} Üçüncü tərəf santimetrlə tam ədəddirsə, neçə müxtəlif qiymət ala bilər?`,
        `${sides.en} The third is a whole number of centimetres. How many lengths can it have?`,
        `${sides.ru} Длина третьей в сантиметрах — целое число. Сколько значений она может принимать?`,
      ),
      ...amount(2 * a - 1, [2 * a, 2 * a + 1, high - 1]),
      explanation: worked(
        ...rule,
        math`${low} < x < ${high}`,
        math`${high} - ${low} - 1 = ${2 * a - 1}`,
      ),
    };
  }
  return {
    question: say(
      `${sides.az} Üçüncü tərəf hansı ola bilər?`,
      `${sides.en} Which could be the third side?`,
      `${sides.ru} Какой может быть третья сторона?`,
    ),
    ...among(
      dice.pick(span(low + 1, high - 1)),
      [low, high, low - 1, high + 1, low - 3, high + 3],
      UNITS.cm,
    ),
    explanation: worked(...rule, math`${low} < x < ${high}`),
  };
});

export const parallelLines = kind('parallel-lines', [1, 5], (dice, level) => {
  const cut = say(
    'İki paralel düz xətt üçüncü düz xətlə kəsilib.',
    'Two parallel lines are cut by a third line.',
    'Две параллельные прямые пересечены секущей.',
  );
  const isEqual = level === 1 || level === 4;
  const pair = isEqual
    ? say('Daxili çarpaz bucaqlar', 'Alternate angles', 'Накрест лежащие углы')
    : say('Daxili birtərəfli bucaqlar', 'Co-interior angles', 'Односторонние углы');
  const rule: readonly [string, string, string] = isEqual
    ? ([
        'Daxili çarpaz bucaqlar bərabərdir',
        'Alternate angles are equal',
        'Накрест лежащие углы равны',
      ] as const)
    : ([
        'Daxili birtərəfli bucaqların cəmi 180 dərəcədir',
        'Co-interior angles add up to 180°',
        'Сумма односторонних углов равна 180°',
      ] as const);
  const angle = dice.int(25, 85);
  const ask = (az: string, en: string, ru: string) =>
    say(`${cut.az} ${az}`, `${cut.en} ${en}`, `${cut.ru} ${ru}`);
  if (level === 1) {
    return {
      question: ask(
        `İki daxili çarpaz bucağın cəmi ${2 * angle}° olarsa, onlardan birini tap.`,
        `Two alternate angles add up to ${2 * angle}°. Find one of them.`,
        `Сумма двух накрест лежащих углов равна ${2 * angle}°. Найди один из них.`,
      ),
      ...degrees(angle, [180 - 2 * angle, 180 - angle, 90 - angle]),
      explanation: worked(...rule, math`${2 * angle}° \div 2 = ${angle}°`),
    };
  }
  if (level <= 3) {
    return {
      question:
        level === 2
          ? ask(
              `Daxili birtərəfli bucaqlardan biri ${angle}° olarsa, digərini tap.`,
              `One of two co-interior angles is ${angle}°. Find the other.`,
              `Один из односторонних углов равен ${angle}°. Найди другой.`,
            )
          : ask(
              `Daxili birtərəfli bucaqların fərqi ${180 - 2 * angle}° olarsa, böyüyünü tap.`,
              `Two co-interior angles differ by ${180 - 2 * angle}°. Find the larger.`,
              `Разность односторонних углов равна ${180 - 2 * angle}°. Найди больший из них.`,
            ),
      ...degrees(180 - angle, [angle, 90 + angle, 2 * angle]),
      explanation: worked(
        ...rule,
        level === 2
          ? math`180° - ${angle}° = ${180 - angle}°`
          : math`(180° + ${180 - 2 * angle}°) \div 2 = ${180 - angle}°`,
      ),
    };
  }
  const [[k, n], x] = [differentRolls(dice, 2, 6), dice.int(10, 30)];
  const [p, q] = [angle - k * x, (isEqual ? angle : 180 - angle) - n * x];
  if (p * q === 0 || Math.max(Math.abs(p), Math.abs(q)) > 45) return null;
  const [first, second] = [polynomial([k, p]), polynomial([n, q])];
  return {
    question: ask(
      `${pair.az} $(${first})°$ və $(${second})°$ olarsa, birinci bucağı tap.`,
      `${pair.en} measure $(${first})°$ and $(${second})°$. Find the first angle.`,
      `${pair.ru} равны $(${first})°$ и $(${second})°$. Найди первый угол.`,
    ),
    ...degrees(angle, [x, 180 - angle, k * x]),
    explanation: worked(
      ...rule,
      isEqual ? math`${first} = ${second}` : math`${first} + ${second} = 180`,
      `$x = ${x}$`,
      math`${first} = ${angle}`,
    ),
  };
});
