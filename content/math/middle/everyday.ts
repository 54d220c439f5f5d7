import { CHARACTERS, counted, DAY, MANAT, over, ruDid, ruForm, say, UNITS } from '../../kit';
import { amount, fraction, mixed, share, tidied } from './answers';
import { differentRolls, kind, math, nth, worked } from './drafting';
import { properFraction } from './fractions';

const WEEKDAYS = [
  say('bazar ertəsi', 'Monday', 'понедельник'),
  say('çərşənbə axşamı', 'Tuesday', 'вторник'),
  say('çərşənbə', 'Wednesday', 'среда'),
  say('cümə axşamı', 'Thursday', 'четверг'),
  say('cümə', 'Friday', 'пятница'),
  say('şənbə', 'Saturday', 'суббота'),
  say('bazar', 'Sunday', 'воскресенье'),
];

export const weekday = kind('weekday', [3, 5], (dice, level) => {
  const [today, days] = [
    dice.int(0, 6),
    dice.int(
      ...nth<[number, number]>(
        [
          [15, 40],
          [41, 120],
          [30, 200],
        ],
        level - 3,
      ),
    ),
  ];
  const [isPast, left] = [level === 5, days % 7];
  if (left === 0) return null;
  const [now, then, time] = [
    nth(WEEKDAYS, today),
    nth(WEEKDAYS, (today + (isPast ? 7 - left : left)) % 7),
    counted(days, DAY),
  ];
  const weeks = math`${days} = 7 \times ${(days - left) / 7} + ${left}`;
  return {
    question: say(
      `Bu gün ${now.az} günüdür. ${time.az} ${isPast ? 'əvvəl həftənin hansı günü idi' : 'sonra həftənin hansı günü olacaq'}?`,
      `Today is ${now.en}. What day of the week ${isPast ? `was it ${time.en} ago` : `will it be in ${time.en}`}?`,
      `Сегодня ${now.ru}. Какой день недели ${isPast ? `был ${time.ru} назад` : `будет через ${time.ru}`}?`,
    ),
    right: then,
    wrong: dice.shuffle(WEEKDAYS),
    explanation: say(
      `Tam həftələr həftənin gününü dəyişmir: ${weeks}. ${left} gün ${isPast ? 'geri' : 'irəli'} saysaq, ${then.az} alınır.`,
      `Whole weeks change nothing, and ${weeks}. Counting ${isPast ? 'back' : 'on'} ${left} gives ${then.en}.`,
      `Полные недели ничего не меняют, а ${weeks}. Отсчитай ${counted(left, DAY).ru} ${isPast ? 'назад' : 'вперёд'}, и получится ${then.ru}.`,
    ),
  };
});

export const savings = kind('savings', [1, 4], (dice, level) => {
  const who = dice.pick(CHARACTERS);
  const [saved, weekly, weeks] = [dice.int(12, 60), dice.int(3, 9), dice.int(4, 14)];
  const [has, adds] = [counted(saved, MANAT), counted(weekly, MANAT)];
  const start = say(
    `${who.azGenitive} daxılında ${has.az} var. O, hər həftə oraya ${adds.az} atır.`,
    `${who.en} has ${has.en} in a money box and adds ${adds.en} each week.`,
    `В копилке у ${who.ruGenitive} ${has.ru}, и каждую неделю добавляется ещё ${adds.ru}.`,
  );
  const total = saved + weekly * weeks;
  if (level <= 2) {
    if ((level === 1) !== weeks < 10) return null;
    return {
      question: say(
        `${start.az} ${weeks} həftədən sonra daxılda nə qədər pul olacaq?`,
        `${start.en} How much will there be after ${weeks} weeks?`,
        `${start.ru} Сколько там будет через ${weeks} ${ruForm(weeks, 'неделю', 'недели', 'недель')}?`,
      ),
      ...amount(
        total,
        [total - saved, saved + weekly + weeks, total + weekly, total - weekly],
        MANAT,
      ),
      explanation: worked(
        'Əvvəlki pulun üzərinə yığılan pulu gəl',
        'Add what is saved to what was there',
        'К тому, что было, прибавь накопленное',
        math`${saved} + ${weekly} \times ${weeks} = ${total}`,
      ),
    };
  }
  const price = total - (level === 4 ? dice.int(1, weekly - 1) : 0);
  const cost = counted(price, MANAT);
  return {
    question: say(
      `${start.az} Qiyməti ${cost.az} olan teleskopu ən tezi neçə həftədən sonra ala bilər?`,
      `${start.en} After how many weeks is there first enough for a telescope that costs ${cost.en}?`,
      `${start.ru} Через сколько недель впервые хватит на телескоп за ${cost.ru}?`,
    ),
    ...amount(weeks, [weeks - 1, Math.ceil(price / weekly)]),
    explanation: worked(
      `Daha ${price - saved} manat lazımdır. ${weeks - 1} həftə azdır, ${weeks} həftə isə kifayətdir`,
      `Another ${price - saved} manats are needed. ${weeks - 1} weeks are too few, and ${weeks} are enough`,
      `Нужно ещё ${counted(price - saved, MANAT).ru}. За ${weeks - 1} ${ruForm(weeks - 1, 'неделю', 'недели', 'недель')} столько не накопится, а за ${weeks} — накопится`,
      math`${weekly} \times ${weeks - 1} < ${price - saved} \le ${weekly} \times ${weeks}`,
    ),
  };
});

export const twoReceipts = kind('two-receipts', [4, 5], (dice, level) => {
  const [[teas, cakes, more], tea, cake] = [
    differentRolls(dice, 2, 4 + level),
    dice.int(1, 4),
    dice.int(2, 7),
  ];
  const [first, second] = [teas * tea + cakes * cake, teas * tea + (cakes + more) * cake];
  const order = (count: number) =>
    say(
      `${teas} stəkan çay və ${count} qutab`,
      `${teas} teas and ${count} qutabs`,
      `${teas} ${ruForm(teas, 'стакан', 'стакана', 'стаканов')} чая и ${count} ${ruForm(count, 'кутаб', 'кутаба', 'кутабов')}`,
    );
  const [small, large, one, two] = [
    order(cakes),
    order(cakes + more),
    counted(first, MANAT),
    counted(second, MANAT),
  ];
  const asked =
    level === 4 ? say('qutab', 'qutab', 'кутаб') : say('stəkan çay', 'tea', 'стакан чая');
  return {
    question: say(
      `${small.az} ${one.az}, ${large.az} isə ${two.az}dır. Bir ${asked.az} neçəyədir?`,
      `${small.en} cost ${one.en}, while ${large.en} cost ${two.en}. What does one ${asked.en} cost?`,
      `${small.ru} стоят ${one.ru}, а ${large.ru} — ${two.ru}. Сколько стоит один ${asked.ru}?`,
    ),
    ...amount(level === 4 ? cake : tea, [tea, cake, second - first, teas * tea], MANAT),
    explanation: worked(
      'Çayların sayı eynidir, deməli, fərq yalnız əlavə qutabların qiymətidir',
      'The teas are the same, so the difference pays only for the extra qutabs',
      'Чая поровну, значит, разница приходится только на лишние кутабы',
      math`(${second} - ${first}) \div ${more} = ${cake}`,
      ...(level === 5 ? [math`(${first} - ${cakes} \times ${cake}) \div ${teas} = ${tea}`] : []),
    ),
  };
});

export const trainAndBridge = kind('train-and-bridge', [5, 5], (dice) => {
  const [speed, own, crossing] = [5 * dice.int(2, 5), 2 * dice.int(4, 10), 2 * dice.int(6, 20)];
  const [train, bridge] = [speed * own, speed * crossing];
  return {
    question: say(
      `Uzunluğu ${train} m olan qatar saniyədə ${speed} m gedir. O, ${bridge} m uzunluğunda körpüyə daxil olduğu andan oradan tam çıxanadək nə qədər vaxt keçər?`,
      `A train ${train} m long moves ${speed} m each second. How long does it take to cross a bridge of ${bridge} m, from first entering to fully leaving?`,
      `Поезд длиной ${train} м проходит ${speed} м в секунду. Сколько времени пройдёт от его въезда на мост длиной ${bridge} м до полного съезда с моста?`,
    ),
    ...amount(
      own + crossing,
      [crossing, crossing + 2 * own, crossing - own, 2 * crossing + own],
      UNITS.second,
    ),
    explanation: worked(
      'Son vaqonun körpüdən çıxması üçün qatar körpünün və özünün uzunluğu qədər yol getməlidir',
      'For the last carriage to leave, the train must cover the bridge and its own length',
      'Чтобы съехал последний вагон, поезд должен пройти длину моста и свою собственную',
      math`(${bridge} + ${train}) \div ${speed} = ${own + crossing}`,
    ),
  };
});

const WHOLE_UNITS = [
  [UNITS.hour, UNITS.minute, 60],
  [UNITS.m, UNITS.cm, 100],
  [UNITS.kg, UNITS.g, 1000],
] as const;

export const fractionOfUnit = kind('fraction-of-unit', [1, 3], (dice, level) => {
  const [[big, small, size], [a, b]] = [
    dice.pick(WHOLE_UNITS),
    properFraction(dice, 2, level === 1 ? 10 : 25),
  ];
  if (size % b !== 0) return null;
  const top = a + (level === 3 ? b * dice.int(1, 3) : 0);
  const [shown, right] = [`$${mixed(top, b)}$`, (size / b) * top];
  return {
    question: say(
      `${shown} ${big.az} = ? ${small.az}`,
      `${shown} ${big.en} = ? ${small.en}`,
      `${shown} ${big.ru} = ? ${small.ru}`,
    ),
    ...amount(
      right,
      [size / b, (top * (size === 100 ? 1000 : 100)) / b, size - right, right + size / b],
      small,
    ),
    explanation: worked(
      `1 ${big.az} = ${size} ${small.az}. Məxrəcə böl və surətə vur`,
      `1 ${big.en} = ${size} ${small.en}. Divide by the denominator and multiply by the numerator`,
      `1 ${big.ru} = ${size} ${small.ru}. Раздели на знаменатель и умножь на числитель`,
      ...(level === 3 ? [math`${mixed(top, b)} = ${over(top, b)}`] : []),
      math`${size} \div ${b} \times ${top} = ${right}`,
    ),
  };
});

export const hike = kind('hike', [2, 5], (dice, level) => {
  const [p, b] = properFraction(dice, 3, level === 2 ? 9 : 6);
  const [c, d] = level === 2 ? properFraction(dice, b, b) : properFraction(dice, 2, 5);
  const a = p + b * dice.int(2, 7);
  if (level > 2 && b === d) return null;
  const sign = level === 3 || level === 5 ? -1 : 1;
  const [first, gap, under] = [mixed(a, b), over(c, d), b * d];
  const second = a * d + sign * c * b;
  const asksTotal = level >= 4;
  const top = second + (asksTotal ? a * d : 0);
  const ask = asksTotal
    ? say(
        'Onlar cəmi neçə kilometr getdi?',
        'How many kilometres did they walk in all?',
        'Сколько всего километров они прошли?',
      )
    : say(
        'Onlar günortadan sonra neçə kilometr getdi?',
        'How many kilometres did they walk in the afternoon?',
        'Сколько километров они прошли после полудня?',
      );
  return {
    question: say(
      `Turistlər Göygöl ətrafında səhər $${first}$ km, günortadan sonra isə bundan $${gap}$ km ${sign > 0 ? 'çox' : 'az'} yol getdi. ${ask.az}`,
      `Hikers near Goygol walked $${first}$ km in the morning and $${gap}$ km ${sign > 0 ? 'more' : 'less'} than that in the afternoon. ${ask.en}`,
      `Утром туристы прошли у Гёйгёля $${first}$ км, а после полудня — на $${gap}$ км ${sign > 0 ? 'больше' : 'меньше'}. ${ask.ru}`,
    ),
    ...fraction(
      [top, under],
      [
        [asksTotal ? second : second + a * d, under],
        [top - 2 * sign * c * b, under],
        [top - under, under],
        [top + under, under],
      ],
    ),
    explanation: worked(
      asksTotal
        ? 'Əvvəlcə günortadan sonrakı yolu tap, sonra iki yolu topla'
        : `Günortadan sonrakı yol ${sign > 0 ? 'uzundur, ona görə topla' : 'qısadır, ona görə çıx'}`,
      asksTotal
        ? 'Find the afternoon distance first, then add the two'
        : `The afternoon walk was ${sign > 0 ? 'longer, so add' : 'shorter, so subtract'}`,
      asksTotal
        ? 'Сначала найди путь после полудня, затем сложи оба'
        : `После полудня путь ${sign > 0 ? 'длиннее, поэтому складываем' : 'короче, поэтому вычитаем'}`,
      math`${first} ${sign > 0 ? '+' : '-'} ${gap} = ${mixed(second, under)}`,
      ...(asksTotal ? [math`${first} + ${mixed(second, under)} = ${mixed(top, under)}`] : []),
    ),
  };
});

export const partOfPart = kind('part-of-part', [2, 5], (dice, level) => {
  const who = dice.pick(CHARACTERS);
  const [[a, b], [c, d]] = [properFraction(dice, 3, 8), properFraction(dice, 2, 5)];
  const [left, eaten] = [level <= 3 ? a : b - a, level === 3 || level === 5 ? d - c : c];
  const told =
    level <= 3
      ? say(
          `Piroqun $${over(a, b)}$ hissəsi qalmışdı.`,
          `There was $${over(a, b)}$ of a pie left.`,
          `На столе оставалось $${over(a, b)}$ пирога.`,
        )
      : say(
          `Qonaqlar piroqun $${over(a, b)}$ hissəsini yedi.`,
          `Guests ate $${over(a, b)}$ of a pie.`,
          `Гости съели $${over(a, b)}$ пирога.`,
        );
  const ask =
    level % 2
      ? say(
          'İndi bütöv piroqun hansı hissəsi qalıb?',
          'What part of the whole pie remains now?',
          'Какая часть целого пирога осталась теперь?',
        )
      : say(
          'Bu, bütöv piroqun hansı hissəsidir?',
          'What part of the whole pie is that?',
          'Какая это часть целого пирога?',
        );
  const rest = (top: number, bottom: number, isRest: boolean) =>
    isRest ? `(1 - ${over(top, bottom)})` : over(top, bottom);
  return {
    question: say(
      `${told.az} ${who.az} qalanın $${over(c, d)}$ hissəsini qonşuya apardı. ${ask.az}`,
      `${told.en} ${who.en} took $${over(c, d)}$ of what was left to a neighbour. ${ask.en}`,
      `${told.ru} ${who.ru} ${ruDid(who, 'отнёс', 'отнесла')} соседям $${over(c, d)}$ остатка. ${ask.ru}`,
    ),
    ...share(
      [left * eaten, b * d],
      [
        [left * (d - eaten), b * d],
        [(b - left) * eaten, b * d],
        [left * d - c * b, b * d],
        [left + eaten, b + d],
      ],
    ),
    explanation: worked(
      'Hissənin hissəsi vurma ilə tapılır',
      'A part of a part is found by multiplying',
      'Часть от части находят умножением',
      math`${rest(a, b, level >= 4)} \times ${rest(c, d, level % 2 === 1)} = ${tidied(left * eaten, b * d)}`,
    ),
  };
});
