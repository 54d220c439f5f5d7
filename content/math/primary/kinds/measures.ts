import type { Grade, Localized } from '../../../../contract/curriculum';
import { measured, say, span, UNITS, type Dice } from '../../../kit';
import { kind, scaledKind, sentences, whole } from '../drafting';
import { addends, upTo } from '../numbers';
import { divided, minus, plus, times } from '../working';

interface UnitPair {
  big: Localized;
  small: Localized;
  ratio: number;
  fromGrade: Grade;
}

const pair = (big: Localized, small: Localized, ratio: number, fromGrade: Grade): UnitPair => ({
  big,
  small,
  ratio,
  fromGrade,
});
const MEASURES = [
  pair(UNITS.dm, UNITS.cm, 10, 1),
  pair(UNITS.m, UNITS.dm, 10, 2),
  pair(UNITS.cm, UNITS.mm, 10, 2),
  pair(UNITS.m, UNITS.cm, 100, 3),
  pair(UNITS.km, UNITS.m, 1000, 4),
  pair(UNITS.kg, UNITS.g, 1000, 4),
  pair(UNITS.tonne, UNITS.kg, 1000, 4),
  pair(UNITS.litre, UNITS.ml, 1000, 4),
];
const TIMES_OF_DAY = [
  pair(UNITS.hour, UNITS.minute, 60, 2),
  pair(UNITS.minute, UNITS.second, 60, 3),
];

const pairFor = (dice: Dice, pairs: UnitPair[], grade: Grade) =>
  dice.pick(pairs.filter(({ fromGrade }) => fromGrade <= grade));
const rule = ({ big, small, ratio }: UnitPair) =>
  sentences(measured(1, big), '=', measured(ratio, small));
const ended = (text: Localized) => say(`${text.az}.`, `${text.en}.`, `${text.ru}.`);

/** 125 cm as 1 m 25 cm. */
function mixed(amount: number, { big, small, ratio }: UnitPair): Localized {
  const [bigs, smalls] = [Math.floor(amount / ratio), amount % ratio];
  return sentences(bigs ? measured(bigs, big) : '', smalls ? measured(smalls, small) : '');
}

const conversion = (id: string, pairs: UnitPair[]) =>
  kind(id, [1, 4], (dice, level, grade) => {
    const units = pairFor(dice, pairs, grade);
    const { big, small, ratio } = units;
    const bigs = dice.int(level < 3 ? 2 : 1, ratio === 60 && grade < 4 ? grade : 9);
    const smalls = level < 3 ? 0 : dice.int(1, level === 4 ? Math.min(ratio - 1, 99) : ratio - 1);
    const amount = bigs * ratio + smalls;
    const express = (given: Localized, unit: Localized) =>
      say(
        `Çevir: ${given.az} = □ ${unit.az}`,
        `Convert: ${given.en} = □ ${unit.en}`,
        `Переведи: ${given.ru} = □ ${unit.ru}`,
      );
    if (level === 2) {
      return {
        question: express(measured(amount, small), big),
        ...whole(bigs, [amount / 10, bigs * 10]),
        explanation: sentences(
          ended(rule(units)),
          ended(sentences(measured(amount, small), '=', measured(bigs, big))),
        ),
      };
    }
    const otherRatios = [10, 100, 1000].filter(
      (other) => other <= Math.max(100, ratio) && (grade > 1 || other === 10),
    );
    return {
      question: express(mixed(amount, units), small),
      ...whole(
        amount,
        [...otherRatios.reverse().map((other) => bigs * other + smalls), bigs + smalls],
        { step: smalls ? undefined : ratio },
      ),
      explanation: sentences(
        ended(rule(units)),
        bigs > 1 ? ended(sentences(measured(bigs, big), '=', measured(bigs * ratio, small))) : '',
        smalls ? `${plus(bigs * ratio, smalls)}.` : '',
      ),
    };
  });

export const convertMeasure = conversion('p-convert-measure', MEASURES);
export const convertTime = conversion('p-convert-time', TIMES_OF_DAY);

export const largestMeasure = kind('p-largest-measure', [3, 5], (dice, level, grade) => {
  const units = pairFor(dice, MEASURES, grade);
  const grain = units.ratio / (units.ratio > 10 ? 20 : 10);
  const base = dice.int(1, 7) * units.ratio;
  const amounts = dice
    .sample(span(0, 20), 4)
    .map((steps) => base + steps * grain)
    .sort((a, b) => a - b);
  const isMixed = dice.shuffle([true, true, false, false]);
  const written = amounts.map((amount, place) =>
    isMixed[place] ? mixed(amount, units) : measured(amount, units.small),
  );
  const isLargest = level === 3 || dice.chance();
  const place = isLargest ? 3 : 0;
  const row = measured(amounts.join(' < '), units.small);
  return {
    question: isLargest
      ? say('Hansı ən böyükdür?', 'Which is the greatest?', 'Какая величина самая большая?')
      : say('Hansı ən kiçikdir?', 'Which is the least?', 'Какая величина самая маленькая?'),
    right: written[place] ?? '',
    wrong: written,
    explanation: sentences(
      ended(rule(units)),
      say(
        'Hamısını eyni vahidlə yaz:',
        'Write them all in one unit:',
        'Вырази всё в одних единицах:',
      ),
      ended(row),
    ),
  };
});

export const measureLeft = kind('p-measure-left', [4, 5], (dice, level, grade) => {
  const units = pairFor(dice, MEASURES, grade);
  const { small, ratio } = units;
  const grain = ratio > 10 ? ratio / 20 : 1;
  const amount =
    dice.int(1, grade === 1 ? 2 : 6) * ratio + (level === 5 ? dice.int(1, 8) * grain : 0);
  const taken = dice.int(2, ratio / grain - 1) * grain;
  if (grade === 1 && amount > 20) return null;
  const [all, used] = [mixed(amount, units), measured(taken, small)];
  const stories = new Map([
    [
      UNITS.km,
      say(
        `Cığırın uzunluğu: ${all.az}. Turistlər ${used.az} getdilər.`,
        `A trail is ${all.en} long. Hikers have walked ${used.en}.`,
        `Длина тропы ${all.ru}. Туристы прошли ${used.ru}.`,
      ),
    ],
    [
      UNITS.kg,
      say(
        `Kisədə ${all.az} düyü var idi. Plov üçün ${used.az} götürdülər.`,
        `A bag held ${all.en} of rice, and ${used.en} went into a pilaf.`,
        `В пакете было ${all.ru} риса. На плов взяли ${used.ru}.`,
      ),
    ],
    [
      UNITS.tonne,
      say(
        `Anbarda ${all.az} buğda var idi. Dəyirmana ${used.az} apardılar.`,
        `A barn held ${all.en} of wheat, and ${used.en} went to the mill.`,
        `В амбаре было ${all.ru} пшеницы. На мельницу увезли ${used.ru}.`,
      ),
    ],
    [
      UNITS.litre,
      say(
        `Samovarda ${all.az} su var idi. Çaynikə ${used.az} süzdülər.`,
        `A samovar held ${all.en} of water, and ${used.en} was poured out.`,
        `В самоваре было ${all.ru} воды. В чайник налили ${used.ru}.`,
      ),
    ],
  ]);
  const ribbon = say(
    `Lentin uzunluğu: ${all.az}. Ondan ${used.az} kəsdilər.`,
    `A ribbon is ${all.en} long, and ${used.en} is cut off.`,
    `Длина ленты ${all.ru}. От неё отрезали ${used.ru}.`,
  );
  return {
    question: sentences(
      stories.get(units.big) ?? ribbon,
      say('Nə qədər qaldı?', 'How much is left?', 'Сколько осталось?'),
    ),
    ...whole(amount - taken, [amount + taken, ratio - taken], {
      unit: small,
      step: ratio > 10 ? 2 * grain : 1,
    }),
    explanation: sentences(
      ended(sentences(all, '=', measured(amount, small))),
      `${minus(amount, taken)}.`,
    ),
  };
});

export const rulerReading = kind('p-ruler-reading', [1, 3], (dice, level) => {
  const start = dice.int(1, 3 * level);
  const length = dice.int(2, 5 + 2 * level);
  const end = start + length;
  return {
    question: say(
      `Karandaş xətkeşdə ${start} sm bölgüsündən ${end} sm bölgüsünə qədər uzanır. Onun uzunluğunu tap.`,
      `A pencil lies on a ruler from the ${start} cm mark to the ${end} cm mark. How long is it?`,
      `Карандаш лежит на линейке от отметки ${start} см до отметки ${end} см. Какова его длина?`,
    ),
    ...whole(length, [end, length + 1], { unit: UNITS.cm }),
    explanation: sentences(
      say(
        'Son bölgüdən ilk bölgünü çıx:',
        'Take the first mark from the last:',
        'Вычти из конечной отметки начальную:',
      ),
      `${minus(end, start)}.`,
    ),
  };
});

export const fillBarrel = scaledKind('p-fill-barrel', [1, 3], (dice, top, level) => {
  const [inside, room, capacity] = addends(dice, top, level);
  const vessel =
    capacity <= 15
      ? say('Vedrə', 'bucket', 'Ведро')
      : capacity <= 300
        ? say('Çəllək', 'barrel', 'Бочка')
        : say('Çən', 'tank', 'Бак');
  return {
    question: say(
      `${vessel.az} ${capacity} l su tutur. İçində ${inside} l var. Daha nə qədər su tökmək olar?`,
      `A ${vessel.en} holds ${capacity} L. It has ${inside} L in it. How much more will fit?`,
      `${vessel.ru} вмещает ${capacity} л. Налили ${inside} л воды. Сколько ещё поместится?`,
    ),
    ...whole(room, [capacity + inside, inside], { unit: UNITS.litre }),
    explanation: sentences(
      say(
        'Tutumdan içindəki suyu çıx:',
        'Take the water inside from what it holds:',
        'Вычти из вместимости то, что уже налито:',
      ),
      `${minus(capacity, inside)}.`,
    ),
  };
});

export const balanceScales = kind('p-balance-scales', [2, 5], (dice, level, grade) => {
  const [melon, small] = [dice.int(2, 9), dice.int(1, 5)];
  const count = level === 5 ? (grade === 1 ? 2 : dice.int(2, 4)) : 1;
  const total = count * melon + small;
  if (grade === 1 && total > 20) return null;
  const melons =
    count === 1
      ? say('Qarpız', 'A watermelon', 'Арбуз')
      : say(`${count} eyni qarpız`, `${count} equal watermelons`, `${count} одинаковых арбуза`);
  const halved = grade === 1 ? plus(melon, melon) : divided(total - small, count);
  return {
    question: say(
      `${melons.az} və ${small} kiloqramlıq çəki daşı birlikdə ${total} kq gəlir. Bir qarpızın kütləsini tap.`,
      `${melons.en} and a weight of ${small} kg balance ${total} kg. How heavy is one watermelon?`,
      `${melons.ru} и гиря в ${small} кг вместе весят ${total} кг. Сколько весит один арбуз?`,
    ),
    ...whole(melon, [total + small, total - small], { unit: UNITS.kg }),
    explanation: sentences(
      say('Çəki daşını çıx:', 'Take the weight away:', 'Убери гирю:'),
      `${minus(total, small)}${count > 1 ? `; ${halved}` : ''}.`,
    ),
  };
});

export const halfFullJar = scaledKind('p-half-full-jar', [5, 5], (dice, top) => {
  const [half, jar] = [upTo(dice, Math.floor(top / 30)) * 10, dice.int(10, 40) * 10];
  return {
    question: say(
      `Balla dolu banka ${jar + 2 * half} q, yarıya qədər dolu banka ${jar + half} q gəlir. Boş bankanın kütləsini tap.`,
      `A jar weighs ${jar + 2 * half} g when full of honey and ${jar + half} g when half full. How heavy is the empty jar?`,
      `Полная банка мёда весит ${jar + 2 * half} г, а наполненная наполовину — ${jar + half} г. Сколько весит пустая банка?`,
    ),
    ...whole(jar, [half, jar / 2, 2 * half], { unit: UNITS.g, step: 50 }),
    explanation: sentences(
      say(
        'Fərq balın yarısıdır:',
        'The difference is half of the honey:',
        'Разница — это половина мёда:',
      ),
      `${minus(jar + 2 * half, jar + half)}; ${minus(jar + half, half)}.`,
    ),
  };
});

export const steadyJourney = kind('p-steady-journey', [1, 3], (dice, level) => {
  const [speed, hours] = [dice.int(8, 18) * 5, dice.int(2, 8)];
  const distance = speed * hours;
  if (level === 1) {
    return {
      question: say(
        `Avtobus ${speed} km/saat sürətlə ${hours} saat getdi. O, nə qədər yol getdi?`,
        `A bus travels at ${speed} km/h for ${hours} h. How far does it go?`,
        `Автобус ехал ${hours} ч со скоростью ${speed} км/ч. Какой путь он проехал?`,
      ),
      ...whole(distance, [speed + hours, distance + speed, distance - speed], {
        unit: UNITS.km,
        step: 10,
      }),
      explanation: sentences(
        say('Sürəti zamana vur:', 'Multiply the speed by the time:', 'Умножь скорость на время:'),
        `${times(speed, hours)}.`,
      ),
    };
  }
  if (level === 2) {
    return {
      question: say(
        `Qatar ${hours} saatda ${distance} km getdi. Onun sürətini tap.`,
        `A train covers ${distance} km in ${hours} h at a steady speed. What is its speed?`,
        `Поезд прошёл ${distance} км за ${hours} ч. Найди его скорость.`,
      ),
      ...whole(speed, [], { unit: UNITS.kmPerH, step: 5 }),
      explanation: sentences(
        say('Yolu zamana böl:', 'Divide the distance by the time:', 'Раздели путь на время:'),
        `${divided(distance, hours)}.`,
      ),
    };
  }
  return {
    question: say(
      `Avtomobil ${speed} km/saat sürətlə ${distance} km yolu neçə saata gedər?`,
      `How long does a car at ${speed} km/h take to cover ${distance} km?`,
      `За какое время автомобиль проедет ${distance} км со скоростью ${speed} км/ч?`,
    ),
    ...whole(hours, [], { unit: UNITS.hour }),
    explanation: sentences(
      say('Yolu sürətə böl:', 'Divide the distance by the speed:', 'Раздели путь на скорость:'),
      `${divided(distance, speed)}.`,
    ),
  };
});

export const twoLegJourney = kind('p-two-leg-journey', [2, 4], (dice) => {
  const [bus, busHours, walk, walkHours] = [
    dice.int(8, 14) * 5,
    dice.int(2, 4),
    dice.int(3, 5),
    dice.int(2, 5),
  ];
  const [ridden, walked] = [bus * busHours, walk * walkHours];
  return {
    question: say(
      `Turistlər ${busHours} saat avtobusla ${bus} km/saat, sonra ${walkHours} saat piyada ${walk} km/saat sürətlə getdilər. Bütün yolu tap.`,
      `Hikers ride a bus for ${busHours} h at ${bus} km/h, then walk for ${walkHours} h at ${walk} km/h. How far do they go?`,
      `Туристы ${busHours} ч ехали на автобусе со скоростью ${bus} км/ч, а потом ${walkHours} ч шли со скоростью ${walk} км/ч. Найди весь путь.`,
    ),
    ...whole(ridden + walked, [ridden, (bus + walk) * (busHours + walkHours), ridden + walk], {
      unit: UNITS.km,
    }),
    explanation: sentences(
      say(
        'Hər hissəni ayrıca tap və topla:',
        'Find each part, then add:',
        'Найди каждую часть пути и сложи:',
      ),
      `${times(bus, busHours)}; ${times(walk, walkHours)}; ${plus(ridden, walked)}.`,
    ),
  };
});

export const twoRiders = kind('p-two-riders', [4, 5], (dice, level) => {
  const [slow, lead, hours] = [dice.int(8, 15), dice.int(2, 7), dice.int(2, 6)];
  const fast = slow + lead;
  const isMeeting = level === 4;
  const closing = isMeeting ? fast + slow : lead;
  const gap = closing * hours;
  const way = isMeeting
    ? say(
        'bir-birinə doğru gedirlər. Neçə saatdan sonra görüşərlər?',
        'towards each other. How long until they meet?',
        'навстречу друг другу. Через какое время они встретятся?',
      )
    : say(
        'eyni istiqamətdə gedirlər, sürətli olan arxadadır. O, neçə saatdan sonra o birinə çatar?',
        'the same way, the faster one behind. How long until they are level?',
        'в одну сторону, быстрый — позади. Через какое время он догонит другого?',
      );
  return {
    question: say(
      `İki velosipedçi arasında ${gap} km var. Onlar ${fast} km/saat və ${slow} km/saat sürətlə ${way.az}`,
      `Two cyclists are ${gap} km apart. They ride at ${fast} km/h and ${slow} km/h ${way.en}`,
      `Между двумя велосипедистами ${gap} км. Они едут со скоростями ${fast} км/ч и ${slow} км/ч ${way.ru}`,
    ),
    ...whole(hours, [gap / fast, gap / slow], { unit: UNITS.hour }),
    explanation: say(
      `Ara hər saat ${(isMeeting ? plus : minus)(fast, slow)} km azalır. ${divided(gap, closing)}.`,
      `Each hour the gap shrinks by ${(isMeeting ? plus : minus)(fast, slow)} km. ${divided(gap, closing)}.`,
      `Каждый час расстояние сокращается на ${(isMeeting ? plus : minus)(fast, slow)} км. ${divided(gap, closing)}.`,
    ),
  };
});

export const returnTrip = kind('p-return-trip', [5, 5], (dice) => {
  const [there, back, unit] = [dice.int(2, 6), dice.int(2, 6), dice.int(3, 15)];
  const [speed, right] = [back * unit, there * unit];
  if (there === back || Math.min(speed, right) < 12 || Math.max(speed, right) > 60) return null;
  return {
    question: say(
      `Gəmi adaya ${speed} km/saat sürətlə ${there} saata getdi, geriyə isə ${back} saata qayıtdı. Qayıdanda sürəti nə qədər idi?`,
      `A ship reached an island in ${there} h at ${speed} km/h and came back in ${back} h. What was its speed on the way back?`,
      `Катер дошёл до острова за ${there} ч со скоростью ${speed} км/ч, а вернулся за ${back} ч. С какой скоростью он возвращался?`,
    ),
    ...whole(right, [(speed * back) / there, speed], { unit: UNITS.kmPerH }),
    explanation: sentences(
      say(
        'Yol hər iki tərəfə eynidir:',
        'The distance is the same both ways:',
        'Путь в обе стороны одинаковый:',
      ),
      `${times(speed, there)}; ${divided(speed * there, back)}.`,
    ),
  };
});
