import { say, UNITS } from '../../kit';
import { among, amount } from './answers';
import { kind, math, nth, worked } from './drafting';

const LINEAR_UNITS = [
  [UNITS.m, UNITS.cm, 100],
  [UNITS.km, UNITS.m, 1000],
  [UNITS.kg, UNITS.g, 1000],
  [UNITS.tonne, UNITS.kg, 1000],
  [UNITS.litre, UNITS.ml, 1000],
] as const;
const TIME_UNITS = [
  [UNITS.hour, UNITS.minute, 60],
  [UNITS.minute, UNITS.second, 60],
] as const;
const SPACE_UNITS = [
  [UNITS.m2, UNITS.dm2, 100],
  [UNITS.dm2, UNITS.cm2, 100],
  [UNITS.m2, UNITS.cm2, 10000],
  [UNITS.dm3, UNITS.cm3, 1000],
] as const;

export const convertUnits = kind('convert-units', [1, 4], (dice, level) => {
  const choices = level <= 2 ? LINEAR_UNITS : level === 3 ? TIME_UNITS : SPACE_UNITS;
  const [big, small, factor] = dice.pick<(typeof choices)[number]>(choices);
  const [whole, rest] = [dice.int(2, level === 1 ? 9 : 19), dice.int(level === 1 ? 11 : 2, 58)];
  const right = whole * factor + rest;
  const wrongFactors = [10, 100, 1000, 10000].map((by) => whole * by + rest);
  return {
    question: say(
      `${whole} ${big.az} ${rest} ${small.az} = ? ${small.az}`,
      `${whole} ${big.en} ${rest} ${small.en} = ? ${small.en}`,
      `${whole} ${big.ru} ${rest} ${small.ru} = ? ${small.ru}`,
    ),
    ...amount(right, [...wrongFactors, whole * factor + 10 * rest], small),
    explanation: worked(
      `1 ${big.az} = ${factor} ${small.az}, deməli`,
      `1 ${big.en} = ${factor} ${small.en}, so`,
      `1 ${big.ru} = ${factor} ${small.ru}, поэтому`,
      math`${whole} \times ${factor} + ${rest} = ${right}`,
    ),
  };
});

const clock = (minutes: number) =>
  `${Math.floor(minutes / 60)}:${String(minutes % 60).padStart(2, '0')}`;

export const timetable = kind('timetable', [1, 5], (dice, level) => {
  const start = 5 * dice.int(96, level <= 2 ? 220 : 168);
  if (level <= 2) {
    const length = level === 1 ? 5 * dice.int(5, 11) : dice.int(72, 138);
    const end = start + length;
    const hours = Math.floor(end / 60) - Math.floor(start / 60);
    if (hours === 0 || start % 60 === 0) return null;
    const toHour = 60 - (start % 60);
    return {
      question: say(
        `Tamaşanın başlama vaxtı ${clock(start)}, bitmə vaxtı ${clock(end)} olub. Tamaşa neçə dəqiqə davam edib?`,
        `A show began at ${clock(start)} and ended at ${clock(end)}. How many minutes did it last?`,
        `Представление началось в ${clock(start)} и закончилось в ${clock(end)}. Сколько минут оно длилось?`,
      ),
      // The first mistake counts 100 minutes to the hour.
      ...amount(length, [length + 40 * hours, length - 10, length + 10], UNITS.minute),
      explanation: worked(
        `Növbəti tam saata ${toHour} dəqiqə qalır, sonra daha ${length - toHour} dəqiqə keçir`,
        `It is ${toHour} min to the next full hour, and then ${length - toHour} min more`,
        `До ближайшего целого часа ${toHour} мин, затем ещё ${length - toHour} мин`,
        math`${toHour} + ${length - toHour} = ${length}`,
      ),
    };
  }
  const [games, length, pause] = [
    dice.int(level - 1, level + 1),
    5 * dice.int(4, 9),
    5 * dice.int(1, 3),
  ];
  const total = games * length + (games - 1) * pause;
  const isBackwards = level === 5;
  const [known, right, way] = isBackwards ? [start + total, start, -1] : [start, start + total, 1];
  const ask = isBackwards
    ? say(
        `Son oyunun bitmə vaxtı: ${clock(known)}. İlk oyun nə vaxt başlayıb?`,
        `The last ends at ${clock(known)}. When does the first begin?`,
        `Последняя заканчивается в ${clock(known)}. Когда начинается первая?`,
      )
    : say(
        `İlk oyunun başlama vaxtı: ${clock(known)}. Son oyun nə vaxt bitir?`,
        `The first begins at ${clock(known)}. When does the last end?`,
        `Первая начинается в ${clock(known)}. Когда заканчивается последняя?`,
      );
  const slips = [pause, -(games - 1) * pause, -length, length, -pause, 2 * pause];
  return {
    question: say(
      `Turnirdə hər biri ${length} dəqiqə olan ${games} oyun keçirilir, oyunlar arasında ${pause} dəqiqə fasilə verilir. ${ask.az}`,
      `A tournament has ${games} games of ${length} minutes, with ${pause} minutes between games. ${ask.en}`,
      `В турнире ${games} ${games < 5 ? 'игры' : 'игр'} по ${length} минут с перерывами по ${pause} минут. ${ask.ru}`,
    ),
    right: clock(right),
    wrong: dice.shuffle(slips).map((slip) => clock(right + way * slip)),
    explanation: worked(
      'Fasilələrin sayı oyunların sayından bir vahid azdır. Turnirin neçə dəqiqə çəkdiyini tap',
      'There is one break fewer than games. Find how many minutes it all takes',
      'Перерывов на один меньше, чем игр. Найди, сколько минут длится турнир',
      math`${games} \times ${length} + ${games - 1} \times ${pause} = ${total}`,
      `${clock(start)} → ${clock(start + total)}`,
    ),
  };
});

export const ribbon = kind('ribbon', [2, 4], (dice, level) => {
  const [metres, piece, count] = [dice.int(3, 9), dice.int(12, 65), dice.int(3, 9)];
  const left = level === 4 ? (metres * 100) % piece : metres * 100 - piece * count;
  const cut = (metres * 100 - left) / piece;
  if (left <= 0) return null;
  const how =
    level === 4
      ? say('mümkün qədər çox', 'as many as possible', 'как можно больше кусков')
      : say(`${count}`, `${count}`, `${count} ${count < 5 ? 'куска' : 'кусков'}`);
  return {
    question: say(
      `Uzunluğu ${metres} m olan lentdən hər biri ${piece} sm olan ${how.az} parça kəsdilər. Nə qədər lent qaldı?`,
      `Pieces of ${piece} cm are cut from a ribbon ${metres} m long. How much ribbon is left once ${how.en} have been cut?`,
      `От ленты длиной ${metres} м отрезали ${how.ru} по ${piece} см. Сколько ленты осталось?`,
    ),
    ...amount(
      left,
      level === 4 ? [cut, piece - left] : [piece * count, left + piece, left - piece],
      UNITS.cm,
    ),
    explanation: worked(
      `${metres} m = ${metres * 100} sm, kəsilən parçaların sayı: ${cut}. Qalan hissə`,
      `${metres} m = ${metres * 100} cm, and ${cut} pieces are cut. That leaves`,
      `${metres} м = ${metres * 100} см, число отрезанных кусков равно ${cut}. Остаётся`,
      math`${metres * 100} - ${cut} \times ${piece} = ${left}`,
    ),
  };
});

export const treesInRow = kind('trees-in-row', [4, 5], (dice, level) => {
  const [gap, gaps] = [dice.int(3, 9), dice.int(8, 40)];
  const sides = level - 3;
  const where = nth(
    [
      say('bir tərəfində', 'one side', 'одной стороне'),
      say('hər iki tərəfində', 'both sides', 'обеим сторонам'),
    ],
    sides - 1,
  );
  const right = sides * (gaps + 1);
  return {
    question: say(
      `Uzunluğu ${gap * gaps} m olan xiyabanın ${where.az} əvvəldən axıradək hər ${gap} metrdən bir çinar əkilib. Uclarda da ağac var. Cəmi neçə çinar əkilib?`,
      `Plane trees stand every ${gap} m along ${where.en} of an avenue ${gap * gaps} m long, including at its ends. How many trees are there?`,
      `По ${where.ru} аллеи длиной ${gap * gaps} м через каждые ${gap} м посажены платаны, в том числе на её концах. Сколько всего платанов?`,
    ),
    ...among(right, [
      sides * gaps,
      right + sides,
      sides * (gaps - 1),
      right - 1,
      right + 2 * sides,
      right + 3 * sides,
      (3 - sides) * (gaps + 1),
    ]),
    explanation: worked(
      'Bir cərgədə ağacların sayı aralıqların sayından bir vahid çoxdur',
      'A row has one more tree than it has gaps',
      'В ряду деревьев на одно больше, чем промежутков',
      math`${gap * gaps} \div ${gap} + 1 = ${gaps + 1}`,
      ...(sides === 2 ? [math`2 \times ${gaps + 1} = ${right}`] : []),
    ),
  };
});
