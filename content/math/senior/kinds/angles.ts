import {
  anyFraction,
  cancelled,
  inDegrees,
  math,
  ofPi,
  piIn,
  positive,
  positiveFraction,
  ruForm,
  say,
  template,
  tex,
  UNITS,
  worked,
} from '../writing';

const toRadians = template('s-degrees-to-radians', [1, 2], (dice, level) => {
  const angle = level === 1 ? 15 * dice.int(2, 23) : dice.pick([9, 12, 20]) * dice.signed(2, 25);
  return {
    question: say(
      `${angle}° bucağı radianla ifadə et.`,
      `Express ${angle}° in radians.`,
      `Вырази угол ${angle}° в радианах.`,
    ),
    ...(angle > 0 ? positiveFraction : anyFraction)(
      [angle, 180],
      [[angle, 360], [angle, 90], angle > 0 ? [180, angle] : [-180, -angle]],
      ofPi,
    ),
    explanation: worked(
      tex`180° bucaq $\pi$ radiandır`,
      tex`180° is $\pi$ radians`,
      tex`180° — это $\pi$ радиан`,
      math`${angle} \cdot \frac{\pi}{180} = ${ofPi(angle, 180)}`,
    ),
  };
});

const toDegrees = template('s-radians-to-degrees', [1, 2], (dice, level) => {
  const parts = dice.pick(level === 1 ? [3, 4, 5, 6, 9, 10] : [12, 15, 18, 20]);
  const angle = (180 / parts) * dice.int(1, 2 * parts - 1);
  const shown = math`${ofPi(angle, 180)}`;
  return {
    question: say(
      `${shown} radian neçə dərəcədir?`,
      `How many degrees is ${shown} radians?`,
      `Вырази в градусах угол ${shown}.`,
    ),
    ...positive(angle, [2 * angle, angle / 2, angle + 180 / parts, angle - 180 / parts], inDegrees),
    explanation: worked(
      tex`$\pi$ əvəzinə 180° yazırıq`,
      tex`Replace $\pi$ by 180°`,
      tex`Заменяем $\pi$ на 180°`,
      math`${(angle * parts) / 180} \cdot \frac{180°}{${parts}} = ${angle}°`,
    ),
  };
});

const coterminal = template('s-coterminal-angle', [2, 3], (dice, level) => {
  const [angle, turns] = [5 * dice.int(2, 70), level === 2 ? dice.int(1, 4) : -dice.int(1, 4)];
  const given = angle + 360 * turns;
  return {
    question: say(
      `${given}° dönmə bucağı ilə son tərəfi üst-üstə düşən ən kiçik müsbət bucağı tap.`,
      `Find the smallest positive angle that ends in the same position as a rotation by ${given}°.`,
      `Найди наименьший положительный угол, поворот на который приводит в то же положение, что и поворот на ${given}°.`,
    ),
    ...positive(
      angle,
      [360 - angle, (angle + 180) % 360, Math.abs(180 - angle), (angle + 90) % 360],
      inDegrees,
    ),
    explanation: worked(
      'Tam dövrlər son tərəfin vəziyyətini dəyişmir',
      'Whole turns do not change the final position',
      'Полные обороты не меняют конечного положения',
      math`${given}° ${turns > 0 ? '-' : '+'} ${Math.abs(turns)} \cdot 360° = ${angle}°`,
    ),
  };
});

export const arcAndSector = template('s-arc-and-sector', [3, 4], (dice, level) => {
  const [r, angle] = [
    dice.int(3, 20),
    dice.pick([30, 36, 40, 45, 60, 72, 90, 120, 135, 150, 210, 240]),
  ];
  const [arc, area] = [(r * angle) / 180, (r * r * angle) / 360];
  if (!Number.isInteger(arc) || (level === 4 && !Number.isInteger(area))) return null;
  const length = math`${ofPi(arc)}`;
  return level === 3
    ? {
        question: say(
          `Radiusu ${r} sm olan çevrənin ${angle}° qövsünün uzunluğunu tap.`,
          `Find the length of an arc of ${angle}° in a circle of radius ${r} cm.`,
          `Найди длину дуги в ${angle}° окружности радиусом ${r} см.`,
        ),
        ...positive(arc, [arc / 2, area, 2 * arc, 2 * r], piIn(UNITS.cm)),
        explanation: worked(
          'Qövs çevrənin uyğun hissəsidir',
          'The arc is that share of the circumference',
          'Дуга составляет такую же часть окружности',
          math`\frac{${angle}}{360} \cdot 2\pi \cdot ${r} = ${ofPi(arc)}`,
        ),
      }
    : {
        question: say(
          `Sektorun mərkəzi bucağı ${angle}°, qövsünün uzunluğu ${length} sm-dir. Sektorun sahəsini tap.`,
          `A sector has an angle of ${angle}° and an arc of length ${length} cm. Find its area.`,
          `Угол сектора равен ${angle}°, а длина его дуги — ${length} см. Найди площадь сектора.`,
        ),
        ...positive(area, [2 * area, area / 2, r * r, 4 * area], piIn(UNITS.cm2)),
        explanation: worked(
          'Qövsün uzunluğundan radiusu, sonra sahəni tapırıq',
          'The arc gives the radius, and the radius gives the area',
          'По длине дуги находим радиус, затем площадь',
          math`\frac{${angle}}{360} \cdot 2\pi r = ${ofPi(arc)}`,
          math`r = ${r}`,
          math`\frac{${angle}}{360} \cdot \pi \cdot ${r}^{2} = ${ofPi(area)}`,
        ),
      };
});

const wheel = template('s-wheel-speed', [3, 4], (dice, level) => {
  const [turns, r] = [15 * dice.int(2, 20), 5 * dice.int(2, 8)];
  const [spin, speed] = [turns / 30, (turns * r) / 30];
  const ruTurns = `${turns} ${ruForm(turns, 'оборот', 'оборота', 'оборотов')}`;
  const omega = math`\omega = \frac{${turns} \cdot 2\pi}{60} = ${ofPi(turns, 30)}`;
  if (level === 4 && !Number.isInteger(speed)) return null;
  return level === 3
    ? {
        question: say(
          `Təkər dəqiqədə ${turns} dövr edir. O, bir saniyədə neçə radian dönür?`,
          `A wheel makes ${turns} turns a minute. Through how many radians does it turn in a second?`,
          `Колесо делает ${ruTurns} в минуту. На сколько радиан оно поворачивается за секунду?`,
        ),
        ...positiveFraction(
          [turns, 30],
          [
            [turns, 60],
            [turns, 15],
            [turns, 120],
            [turns, 10],
          ],
          ofPi,
        ),
        explanation: worked(
          tex`Bir dövr $2\pi$ radian, bir dəqiqə 60 saniyədir`,
          tex`A turn is $2\pi$ radians and a minute is 60 seconds`,
          tex`Один оборот — это $2\pi$ радиан, а в минуте 60 секунд`,
          omega,
        ),
      }
    : {
        question: say(
          `Radiusu ${r} sm olan təkər dəqiqədə ${turns} dövr edir. Onun kənarındakı nöqtə bir saniyədə nə qədər yol gedir?`,
          `A wheel of radius ${r} cm makes ${turns} turns a minute. How far does a point on its rim travel round the axle in a second?`,
          `Колесо радиусом ${r} см делает ${ruTurns} в минуту. Какой путь вокруг оси проходит за секунду точка его обода?`,
        ),
        ...positive(speed, [speed / 2, 2 * speed, spin], piIn(UNITS.cm)),
        explanation: worked(
          'Bir saniyədəki dönmə bucağını radiusa vururuq',
          'Multiply the angle turned in a second by the radius',
          'Умножаем угол поворота за секунду на радиус',
          omega,
          math`${ofPi(turns, 30)} \cdot ${r} = ${ofPi(speed)}`,
        ),
      };
});

const clockHands = template('s-clock-hands', [5, 5], (dice) => {
  const [hour, minute] = [dice.int(1, 11), 2 * dice.int(5, 29)];
  const between = (a: number, b: number) => Math.min(Math.abs(a - b), 360 - Math.abs(a - b));
  const [short, long] = [30 * hour + minute / 2, 6 * minute];
  const angle = between(short, long);
  const gap = `${Math.max(short, long)}° - ${Math.min(short, long)}°`;
  return {
    question: say(
      `Saat ${hour}:${minute} olduqda saat və dəqiqə əqrəbləri arasındakı kiçik bucaq neçə dərəcədir?`,
      `What is the smaller angle between the hands of a clock at ${hour}:${minute}?`,
      `Чему равен меньший угол между часовой и минутной стрелками в ${hour}:${minute}?`,
    ),
    ...positive(
      angle,
      [between(30 * hour, long), between(short - minute, long), between(short + minute / 2, long)],
      inDegrees,
    ),
    explanation: worked(
      `Dəqiqə əqrəbi dəqiqədə 6°, saat əqrəbi isə 0.5° dönür. Onlar yuxarıdan ${long}° və ${short}° dönüblər`,
      `The minute hand turns 6° a minute and the hour hand 0.5°. They stand ${long}° and ${short}° from the top`,
      `За минуту минутная стрелка проходит 6°, а часовая 0.5°. От верха они повернулись на ${long}° и ${short}°`,
      math`${Math.abs(short - long) > 180 ? `360° - (${gap})` : gap} = ${angle}°`,
    ),
  };
});

const sectorPerimeter = template('s-sector-perimeter', [5, 5], (dice) => {
  const [r, angle] = [dice.int(2, 14), dice.int(1, 5)];
  const [perimeter, area] = [r * (2 + angle), (r * r * angle) / 2];
  if (!Number.isInteger(area)) return null;
  return {
    question: say(
      `Sektorun perimetri ${perimeter}, mərkəzi bucağı isə ${angle} radiandır. Sektorun sahəsini tap.`,
      `A sector has perimeter ${perimeter} and an angle of ${angle} rad. Find its area.`,
      `Периметр сектора равен ${perimeter}, а его угол — ${angle} рад. Найди площадь сектора.`,
    ),
    ...positive(area, [2 * area, perimeter ** 2 / (2 * angle), r * angle, area / 2]),
    explanation: worked(
      'Perimetr iki radiusdan və qövsdən ibarətdir',
      'The perimeter is two radii and the arc',
      'Периметр состоит из двух радиусов и дуги',
      math`(2 + ${angle})r = ${perimeter}`,
      math`r = ${r}`,
      math`S = \frac{\alpha r^{2}}{2} = ${cancelled(2 * area, 2)}`,
    ),
  };
});

export const ANGLE_KINDS = [
  toRadians,
  toDegrees,
  coterminal,
  arcAndSector,
  wheel,
  clockHands,
  sectorPerimeter,
];
