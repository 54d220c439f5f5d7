import { say, UNITS } from '../../kit';
import { amount } from './answers';
import { kind, math, nth, worked } from './drafting';

/** An angle between lines or inside a convex figure, so less than a straight one. */
export const degrees = (right: number, mistakes: number[]) => amount(right, mistakes, '°', 180);

export const angleParts = kind('angle-parts', [1, 4], (dice, level) => {
  const [a, b] = [2 * dice.int(8, 40), 2 * dice.int(6, 40)];
  const inside = say(
    '$OC$ şüası $AOB$ bucağının daxilindədir.',
    'Ray $OC$ lies inside angle $AOB$.',
    'Луч $OC$ проходит внутри угла $AOB$.',
  );
  const [aoc, cob, aob] = [
    math`\angle AOC = ${a}°`,
    math`\angle COB = ${b}°`,
    math`\angle AOB = ${a + b}°`,
  ];
  const [given, asked, right, working, mistakes] = nth<[string, string, number, string, number[]]>(
    [
      [`${aoc}, ${cob}`, 'AOB', a + b, `${a}° + ${b}°`, [Math.abs(a - b), 180 - a - b, a + b + 10]],
      [`${aob}, ${aoc}`, 'COB', b, `${a + b}° - ${a}°`, [2 * a + b, 180 - a, (a + b) / 2]],
      [
        `${aoc}, ${cob}`,
        'MOB',
        a / 2 + b,
        `${a}° \\div 2 + ${b}°`,
        [(a + b) / 2, a + b / 2, a + b, a / 2],
      ],
      [
        `${aob}, ${cob}`,
        'MOB',
        a / 2 + b,
        `(${a + b}° - ${b}°) \\div 2 + ${b}°`,
        [(a + b) / 2, a / 2, a + b / 2, a],
      ],
    ],
    level - 1,
  );
  const bisector =
    level >= 3
      ? say(
          ' $OM$ şüası $AOC$ bucağının tənbölənidir.',
          ' Ray $OM$ bisects angle $AOC$.',
          ' Луч $OM$ — биссектриса угла $AOC$.',
        )
      : say('', '', '');
  return {
    question: say(
      `${inside.az}${bisector.az} ${given}. $${asked}$ bucağını tap.`,
      `${inside.en}${bisector.en} ${given}. Find angle $${asked}$.`,
      `${inside.ru}${bisector.ru} ${given}. Найди угол $${asked}$.`,
    ),
    ...degrees(right, mistakes),
    explanation: worked(
      `Bucaq öz hissələrinin cəminə bərabərdir${level >= 3 ? ', tənbölən isə bucağı yarıya bölür' : ''}`,
      `An angle is the sum of its parts${level >= 3 ? ', and a bisector halves an angle' : ''}`,
      `Угол равен сумме своих частей${level >= 3 ? ', а биссектриса делит угол пополам' : ''}`,
      math`${working} = ${right}°`,
    ),
  };
});

export const adjacentAngles = kind('adjacent-angles', [1, 5], (dice, level) => {
  const small = dice.int(12, 84);
  const large = 180 - small;
  const rule = [
    'Qonşu bucaqların cəmi 180 dərəcədir',
    'Angles on a straight line add up to 180°',
    'Сумма смежных углов равна 180°',
  ] as const;
  if (level <= 2) {
    const known = level === 1 ? large : small;
    return {
      question: say(
        `Qonşu bucaqlardan biri ${known}° olarsa, digərini tap.`,
        `Two angles make a straight line. One is ${known}°. Find the other.`,
        `Один из смежных углов равен ${known}°. Найди другой.`,
      ),
      ...degrees(180 - known, [Math.abs(90 - known), known, 190 - known, 170 - known]),
      explanation: worked(...rule, math`180° - ${known}° = ${180 - known}°`),
    };
  }
  if (level <= 4) {
    const [right, sign, which] =
      level === 3
        ? [small, '-', say('Kiçik', 'smaller', 'меньший')]
        : [large, '+', say('Böyük', 'larger', 'больший')];
    const gap = large - small;
    return {
      question: say(
        `Qonşu bucaqlardan biri digərindən ${gap}° böyükdür. ${which.az} bucağı tap.`,
        `Two angles make a straight line. One is ${gap}° more than the other. Find the ${which.en} angle.`,
        `Один из смежных углов на ${gap}° больше другого. Найди ${which.ru} угол.`,
      ),
      ...degrees(right, [180 - right, 180 - gap, 90 + gap, gap / 2]),
      explanation: worked(
        `${rule[0]}. ${level === 3 ? 'Cəmdən fərqi çıxsaq, kiçik' : 'Cəmə fərqi əlavə etsək, böyük'} bucağın iki misli alınar`,
        `${rule[1]}. ${level === 3 ? 'Taking away' : 'Adding'} the difference gives twice the ${which.en} angle`,
        `${rule[2]}. Если ${level === 3 ? 'вычесть' : 'прибавить'} разность, получится удвоенный ${which.ru} угол`,
        math`(180° ${sign} ${gap}°) \div 2 = ${right}°`,
      ),
    };
  }
  const fourth = dice.pick([small, large]);
  return {
    question: say(
      `İki düz xəttin kəsişməsindən alınan dörd bucaqdan üçünün cəmi ${360 - fourth} dərəcədir. Dördüncü bucağa qonşu olan bucağı tap.`,
      `Two lines cross, and three of the four angles add up to ${360 - fourth}°. Find an angle next to the fourth one.`,
      `Сумма трёх из четырёх углов при пересечении двух прямых равна ${360 - fourth}°. Найди угол, смежный с четвёртым.`,
    ),
    ...degrees(180 - fourth, [fourth, (360 - fourth) / 3, (360 - fourth) / 2]),
    explanation: worked(
      'Dörd bucağın cəmi 360°, qonşu bucaqların cəmi isə 180 dərəcədir',
      'All four angles make 360°, and two neighbours make 180°',
      'Сумма всех четырёх углов равна 360°, а смежных — 180°',
      math`360° - ${360 - fourth}° = ${fourth}°`,
      math`180° - ${fourth}° = ${180 - fourth}°`,
    ),
  };
});

export const clockHands = kind('clock-hands', [2, 5], (dice, level) => {
  if (level <= 3) {
    const minutes = dice.int(4, 29);
    return {
      question: say(
        `Saatın dəqiqə əqrəbi ${minutes} dəqiqədə neçə dərəcə dönür?`,
        `Through what angle does a clock's minute hand turn in ${minutes} minutes?`,
        `На какой угол поворачивается минутная стрелка за ${minutes} мин?`,
      ),
      ...degrees(6 * minutes, [minutes, 5 * minutes, 6 * minutes + 6, 10 * minutes]),
      explanation: worked(
        'Əqrəb 60 dəqiqədə 360°, bir dəqiqədə isə 6° dönür',
        'The hand turns 360° in 60 minutes, so 6° each minute',
        'За 60 минут стрелка проходит 360°, то есть 6° в минуту',
        math`6° \times ${minutes} = ${6 * minutes}°`,
      ),
    };
  }
  const [hour, minutes] = [dice.int(1, 11), level === 4 ? 30 : dice.pick([10, 20, 40, 50])];
  const [short, long] = [30 * hour + minutes / 2, 6 * minutes];
  const right = Math.abs(short - long);
  if (right > 165) return null;
  return {
    question: say(
      `Saat ${hour}:${minutes} olduqda saat və dəqiqə əqrəbləri arasındakı kiçik bucaq neçə dərəcədir?`,
      `What is the smaller angle between a clock's hands at ${hour}:${minutes}?`,
      `Чему равен меньший угол между часовой и минутной стрелками в ${hour}:${minutes}?`,
    ),
    // The first mistake leaves the hour hand on its numeral.
    ...degrees(right, [
      Math.abs(30 * hour - long),
      Math.abs(30 * hour - minutes / 2 - long),
      right + 30,
      right - 30,
    ]),
    explanation: worked(
      `Saat əqrəbi hər saatda 30°, hər dəqiqədə yarım dərəcə dönür. Yuxarıdan saydıqda o, ${short}°, dəqiqə əqrəbi isə ${long}° dönüb`,
      `The hour hand moves 30° an hour and half a degree a minute. From the top it has turned ${short}°, and the minute hand ${long}°`,
      `Часовая стрелка проходит 30° в час и полградуса в минуту. От верхней отметки она повернулась на ${short}°, а минутная на ${long}°`,
      math`${Math.max(short, long)}° - ${Math.min(short, long)}° = ${right}°`,
    ),
  };
});

export const segmentParts = kind('segment-parts', [1, 5], (dice, level) => {
  const [a, b] = [2 * dice.int(2, 19), 2 * dice.int(2, 19)];
  if (a === b) return null;
  const [ac, cb, ab] = [`$AC = ${a}$`, `$CB = ${b}$`, `$AB = ${a + b}$`];
  const [first, second, asked, right, working] = nth<[string, string, string, number, string]>(
    [
      [ac, cb, 'AB', a + b, `${a} + ${b}`],
      [ab, ac, 'CB', b, `${a + b} - ${a}`],
      [ac, cb, 'MB', a / 2 + b, `${a} \\div 2 + ${b}`],
      [ab, cb, 'MB', a / 2 + b, `(${a + b} - ${b}) \\div 2 + ${b}`],
      [`$MB = ${a / 2 + b}$`, cb, 'AB', a + b, `(${a / 2 + b} - ${b}) \\times 2 + ${b}`],
    ],
    level - 1,
  );
  const middle =
    level >= 3
      ? say(
          ', $M$ isə $AC$ parçasının orta nöqtəsidir',
          ', and $M$ is the midpoint of $AC$',
          ', а $M$ — середина $AC$',
        )
      : say('', '', '');
  return {
    question: say(
      `$C$ nöqtəsi $AB$ parçasının üzərindədir${middle.az}. ${first} sm, ${second} sm. $${asked}$ parçasının uzunluğunu tap.`,
      `Point $C$ lies on segment $AB$${middle.en}. ${first} cm and ${second} cm. Find $${asked}$.`,
      `Точка $C$ лежит на отрезке $AB$${middle.ru}. ${first} см, ${second} см. Найди $${asked}$.`,
    ),
    ...amount(right, [(a + b) / 2, a + 2 * b, Math.abs(a - b), a + b / 2], UNITS.cm),
    explanation: worked(
      'Parçanın uzunluğu hissələrinin uzunluqları cəminə bərabərdir',
      'A segment is as long as its parts together',
      'Длина отрезка равна сумме длин его частей',
      math`${asked} = ${working} = ${right}`,
    ),
  };
});
