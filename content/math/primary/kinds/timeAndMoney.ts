import { inEachLanguage, type Language } from '../../../../contract/curriculum';
import {
  counted,
  listed,
  MANAT,
  noun,
  QEPIK,
  ruDid,
  say,
  span,
  sum,
  UNITS,
  DAY,
} from '../../../kit';
import { atLevel, kind, scaledKind, sceneFor, sentences, whole } from '../drafting';
import { addends, factors, type Factors } from '../numbers';
import { children } from '../storyCast';
import { divided, minus, plus, times } from '../working';

const clock = (minutes: number) =>
  `${Math.floor(minutes / 60)}:${String(minutes % 60).padStart(2, '0')}`;
const clockOptions = (right: number, shifts: number[]) => ({
  right: clock(right),
  wrong: shifts.map((shift) => clock(right + shift)),
});

export const clockHands = kind('p-clock-hands', [1, 3], (dice, level, grade) => {
  const hour = dice.int(1, 11);
  const mark = level === 1 ? 12 : grade === 1 ? 6 : dice.int(1, 11);
  const minutes = (mark % 12) * 5;
  const shortHand = minutes
    ? say(
        `${hour} ilə ${hour + 1} arasındadır`,
        `is between ${hour} and ${hour + 1}`,
        `между ${hour} и ${hour + 1}`,
      )
    : say(`${hour} ədədini göstərir`, `points to ${hour}`, `указывает на ${hour}`);
  const right = 60 * hour + minutes;
  const byFives = grade > 1 && minutes > 0 ? times(5, mark) : minutes;
  // The hands swapped, the mark read as minutes, and the wrong hour.
  const slips = [
    60 * mark + 5 * hour,
    60 * hour + mark,
    right + 60,
    right + 30,
    60 * mark + hour,
    right - 60,
  ];
  return {
    question: say(
      `Saatın qısa əqrəbi ${shortHand.az}, uzun əqrəbi ${mark} ədədini göstərir. Saat neçədir?`,
      `The short hand ${shortHand.en} and the long hand points to ${mark}. What time is it?`,
      `Короткая стрелка ${shortHand.ru}, а длинная указывает на ${mark}. Который час?`,
    ),
    right: clock(right),
    wrong: slips.filter((slip) => slip >= 60).map(clock),
    explanation: say(
      `Qısa əqrəb saatı göstərir: ${hour}. Uzun əqrəb dəqiqəni göstərir: ${byFives}.`,
      `The short hand gives the hour: ${hour}. The long hand gives the minutes: ${byFives}.`,
      `Короткая стрелка показывает часы: ${hour}. Длинная — минуты: ${byFives}.`,
    ),
  };
});

const HOUR = noun('saat', ['hour', 'hours'], ['час', 'часа', 'часов']);

export const wholeHours = kind('p-whole-hours', [1, 5], (dice, level) => {
  const hours = dice.int(level === 1 ? 1 : 2, 5);
  const start = dice.int(7, level < 3 ? 14 : 15);
  const end = start + hours;
  const [from, to] = [clock(60 * start), clock(60 * end)];
  const period = counted(hours, HOUR);
  const shifts = [60, -60, 120, -120, 180, -180];
  if (level <= 2) {
    return {
      question: say(
        `İndi saat ${from}. ${hours} saatdan sonra saat neçə olacaq?`,
        `It is ${from} now. What time will it be in ${period.en}?`,
        `Сейчас ${from}. Который час будет через ${period.ru}?`,
      ),
      ...clockOptions(60 * end, shifts),
      explanation: sentences(
        say('Saatları əlavə et:', 'Add the hours:', 'Прибавь часы:'),
        `${plus(start, hours)}.`,
      ),
    };
  }
  if (level <= 4) {
    return {
      question: say(
        `Gəzintinin başlanğıcı: ${from}, sonu: ${to}. Gəzinti nə qədər çəkdi?`,
        `An outing began at ${from} and ended at ${to}. How long did it last?`,
        `Прогулка началась в ${from}, а закончилась в ${to}. Сколько она длилась?`,
      ),
      ...whole(hours, [hours + 1], { unit: HOUR }),
      explanation: sentences(
        say(
          'Son saatdan başlanğıc saatı çıx:',
          'Take the start from the end:',
          'Вычти время начала из времени конца:',
        ),
        `${minus(end, start)}.`,
      ),
    };
  }
  const ago = dice.int(1, 3);
  return {
    question: say(
      `${hours} saatdan sonra saat ${to} olacaq. ${ago} saat əvvəl saat neçə idi?`,
      `In ${period.en} it will be ${to}. What time was it ${counted(ago, HOUR).en} ago?`,
      `Через ${period.ru} будет ${to}. Который час был ${counted(ago, HOUR).ru} назад?`,
    ),
    ...clockOptions(60 * (start - ago), [60 * ago, ...shifts]),
    explanation: sentences(
      say(
        'Əvvəlcə indi saatın neçə olduğunu tap:',
        'First find the time now:',
        'Сначала узнай, который час сейчас:',
      ),
      `${minus(end, hours)}; ${minus(start, ago)}.`,
    ),
  };
});

export const filmTimes = kind('p-film-times', [1, 5], (dice, level, grade) => {
  const start = dice.int(10, 19) * 60 + dice.int(0, 11) * 5;
  const length = dice.int(3, level < 3 || grade === 2 ? 11 : 22) * 5;
  const toHour = 60 - (start % 60);
  if (length > toHour !== level > 1 || length === toHour) return null;
  const end = start + length;
  const [from, to, hour] = [clock(start), clock(end), clock(start + toHour)];
  const path = say(
    `${from} → ${hour}: ${toHour} dəq. ${hour} → ${to}: ${length - toHour} dəq.`,
    `From ${from} to ${hour} is ${toHour} min, and from ${hour} to ${to} is ${length - toHour} min.`,
    `От ${from} до ${hour} — ${toHour} мин, от ${hour} до ${to} — ${length - toHour} мин.`,
  );
  const explanation =
    level === 1
      ? sentences(
          say(
            'Saat dəyişmir, dəqiqələri topla:',
            'The hour stays the same, so add the minutes:',
            'Час тот же, сложи минуты:',
          ),
          `${plus(start % 60, length)}.`,
        )
      : sentences(path, `${plus(toHour, length - toHour)}.`);
  const shifts = [10, -10, 60, -60, 5, -5, 40];
  if (level <= 3) {
    return {
      question: say(
        `Cizgi filmi başlayanda saat ${from} idi. Film ${length} dəqiqə çəkdi. Bitəndə saat neçə idi?`,
        `A cartoon starts at ${from} and lasts ${length} min. When does it end?`,
        `Мультфильм начался в ${from} и шёл ${length} мин. Когда он закончился?`,
      ),
      ...clockOptions(end, shifts),
      explanation,
    };
  }
  if (level === 4) {
    return {
      question: say(
        `Avtobus yola düşəndə saat ${from}, çatanda ${to} idi. O, yolda nə qədər oldu?`,
        `A bus leaves at ${from} and arrives at ${to}. How long is the ride?`,
        `Автобус выехал в ${from} и прибыл в ${to}. Сколько он был в пути?`,
      ),
      ...whole(length, [length + 40], { unit: UNITS.minute, step: 5 }),
      explanation,
    };
  }
  return {
    question: say(
      `Məşq ${length} dəqiqə çəkdi. Bitəndə saat ${to} idi. Məşq başlayanda saat neçə idi?`,
      `Football practice lasted ${length} min and ended at ${to}. When did it start?`,
      `Тренировка длилась ${length} мин и закончилась в ${to}. Когда она началась?`,
    ),
    ...clockOptions(start, [2 * length, ...shifts]),
    explanation,
  };
});

const WEEKDAYS = [
  say('bazar ertəsi', 'Monday', 'понедельник'),
  say('çərşənbə axşamı', 'Tuesday', 'вторник'),
  say('çərşənbə', 'Wednesday', 'среда'),
  say('cümə axşamı', 'Thursday', 'четверг'),
  say('cümə', 'Friday', 'пятница'),
  say('şənbə', 'Saturday', 'суббота'),
  say('bazar', 'Sunday', 'воскресенье'),
];
const weekday = (day: number) => sceneFor(day + 70, WEEKDAYS);

export const dayOfWeek = kind('p-day-of-week', [1, 5], (dice, level, grade) => {
  const today = dice.int(0, 6);
  const days = dice.int(2, atLevel(level, [3, 6, 6, grade === 1 ? 10 : 30, grade === 1 ? 6 : 20]));
  const sign = level === 3 ? -1 : 1;
  const [period, right] = [counted(days, DAY), today + sign * days];
  const named = weekday(level === 5 ? today - 1 : today);
  const ruWas = named.ru.endsWith('а') ? 'была' : named.ru.endsWith('е') ? 'было' : 'был';
  const todayIs = (day: typeof named) =>
    say(`Bu gün ${day.az} günüdür.`, `Today is ${day.en}.`, `Сегодня ${day.ru}.`);
  const told =
    level === 5
      ? say(`Dünən ${named.az} idi.`, `Yesterday was ${named.en}.`, `Вчера ${ruWas} ${named.ru}.`)
      : todayIs(named);
  const asked =
    sign > 0
      ? say(
          `Bu gündən ${period.az} sonra həftənin hansı günü olacaq?`,
          `What day will it be ${period.en} from today?`,
          `Какой день недели будет через ${period.ru}?`,
        )
      : say(
          `${period.az} əvvəl həftənin hansı günü idi?`,
          `What day was it ${period.en} ago?`,
          `Какой день недели был ${period.ru} назад?`,
        );
  const path = span(0, days % 7).map((step) => weekday(today + sign * step));
  const chain = (language: Language) => `${path.map((day) => day[language]).join(' → ')}.`;
  return {
    question: sentences(told, asked),
    right: weekday(right),
    wrong: [1, -1, 2, -2, 3, -3].map((slip) => weekday(right + slip)),
    explanation: sentences(
      ...(level === 5 ? [todayIs(weekday(today))] : []),
      days >= 7
        ? say(
            `Günlər hər 7 gündən bir təkrarlanır. Tam həftələrdən sonra ${days % 7} gün qalır:`,
            `The days repeat every 7. Days left after the whole weeks: ${days % 7}. So:`,
            `Дни недели повторяются каждые 7 дней. После полных недель остаётся ${counted(days % 7, DAY).ru}:`,
          )
        : say('Bu gündən başlayaraq say:', 'Count from today:', 'Считай от сегодняшнего дня:'),
      inEachLanguage(chain),
    ),
  };
});

export const countCoins = kind('p-count-coins', [1, 4], (dice, level, grade) => {
  const values = grade === 1 ? [1, 3, 5, 10] : [1, 3, 5, 10, 20, 50];
  const coins = span(0, Math.min(level, 3))
    .map(() => dice.pick(values))
    .sort((a, b) => b - a);
  const total = sum(coins);
  if (total > (grade === 1 ? 20 : 99)) return null;
  const shown = listed(coins.map((coin) => counted(coin, QEPIK)));
  const told = say(
    `Cibdə bu sikkələr var: ${shown.az}.`,
    `A pocket holds these coins: ${shown.en}.`,
    `В кармане такие монеты: ${shown.ru}.`,
  );
  if (level < 4) {
    return {
      question: sentences(
        told,
        say('Cəmi nə qədər pul var?', 'How much money is that?', 'Сколько всего денег?'),
      ),
      ...whole(total, [total - (coins.at(-1) ?? 0)], { unit: QEPIK }),
      explanation: sentences(
        say('Sikkələrin dəyərini topla:', 'Add the values of the coins:', 'Сложи стоимость монет:'),
        `${plus(...coins)}.`,
      ),
    };
  }
  const goal = grade === 1 ? 20 : 100;
  if (total === goal) return null;
  return {
    question: sentences(
      told,
      grade === 1
        ? say(
            '20 qəpik olması üçün nə qədər çatmır?',
            'How much more is needed to make 20 qapiks?',
            'Сколько не хватает до 20 гяпиков?',
          )
        : say(
            '1 manat olması üçün nə qədər çatmır?',
            'How much more is needed to make 1 manat?',
            'Сколько не хватает до 1 маната?',
          ),
    ),
    ...whole(goal - total, [total], { unit: QEPIK }),
    explanation: sentences(
      grade === 1
        ? ''
        : say('1 manat = 100 qəpik.', '1 manat = 100 qapiks.', '1 манат = 100 гяпиков.'),
      `${plus(...coins)}; ${minus(goal, total)}.`,
    ),
  };
});

const NOTES = [5, 10, 20, 50, 100, 200];

export const change = scaledKind('p-change', [1, 4], (dice, top, level) => {
  const [who] = children(dice);
  const [a, b, total] = addends(dice, Math.min(top, 190), level);
  const note = NOTES.find((value) => value > total) ?? 200;
  if (note > Math.max(20, top + 1) && top <= 20) return null;
  const [first, second, paid] = [
    counted(level < 3 ? total : a, MANAT),
    counted(b, MANAT),
    counted(note, MANAT),
  ];
  const bought =
    level < 3
      ? say(`${total} manata oyuncaq aldı`, `buys a toy for ${first.en}`, `игрушку за ${first.ru}`)
      : say(
          `${a} manata oyuncaq, ${b} manata çanta aldı`,
          `buys a toy for ${first.en} and a bag for ${second.en}`,
          `игрушку за ${first.ru} и сумку за ${second.ru}`,
        );
  return {
    question: say(
      `${who.az} ${bought.az} və ${paid.az} verdi. Ona nə qədər pul qaytarılmalıdır?`,
      `${who.en} ${bought.en}, and pays ${paid.en}. What is the change?`,
      `${who.ru} ${ruDid(who, 'купил')} ${bought.ru} и ${ruDid(who, 'дал')} ${paid.ru}. Какой будет сдача?`,
    ),
    ...whole(note - total, [total, note - a], { unit: MANAT }),
    explanation: sentences(
      say(
        'Verilən puldan xərci çıx:',
        'Take the cost from the money paid:',
        'Вычти стоимость покупки из отданных денег:',
      ),
      `${level < 3 ? '' : `${plus(a, b)}; `}${minus(note, total)}.`,
    ),
  };
});

export const shortOfMoney = scaledKind('p-short-of-money', [5, 5], (dice, top) => {
  const [who] = children(dice);
  const price = dice.int(3, Math.floor(top / 2));
  const short = dice.int(1, price - 1);
  const [cost, lack] = [counted(price, MANAT), counted(short, MANAT)];
  return {
    question: say(
      `Bir bilet ${price} manatdır. İki bilet almaq üçün ${who.azGenitive} ${short} manatı çatmır. Onun nə qədər pulu var?`,
      `A ticket costs ${cost.en}. ${who.en} is ${lack.en} short of buying two. How much does ${who.en} have?`,
      `Билет стоит ${cost.ru}. Чтобы купить два, ${who.ru} ${ruDid(who, 'должен', 'должна')} добавить ещё ${lack.ru}. Сколько денег у ${who.ruGenitive}?`,
    ),
    ...whole(2 * price - short, [price - short, 2 * price + short, price + short], { unit: MANAT }),
    explanation: sentences(
      say(
        'İki biletin qiymətindən çatmayan pulu çıx:',
        'Take what is missing from the cost of two tickets:',
        'Вычти недостающие деньги из стоимости двух билетов:',
      ),
      `${plus(price, price)}; ${minus(2 * price, short)}.`,
    ),
  };
});

const TICKET = noun('bilet', ['ticket', 'tickets'], ['билет', 'билета', 'билетов']);

export const ticketCost = scaledKind<Factors>('p-ticket-cost', [1, 5], (dice, size, level) => {
  const [price, count, cost] = factors(dice, size);
  const extra = dice.int(2, 9);
  const [one, tickets, fare, all] = [
    counted(price, MANAT),
    counted(count, TICKET),
    counted(extra, MANAT),
    counted(cost + extra, MANAT),
  ];
  const told = say(
    `Bir konsert bileti ${price} manatdır.`,
    `A concert ticket costs ${one.en}.`,
    `Билет на концерт стоит ${one.ru}.`,
  );
  if (level <= 2) {
    return {
      question: sentences(
        told,
        say(
          `${tickets.az} neçəyədir?`,
          `How much do ${tickets.en} cost?`,
          `Сколько нужно заплатить за ${tickets.ru}?`,
        ),
      ),
      ...whole(cost, [price + count, cost + price, cost - price], { unit: MANAT }),
      explanation: sentences(
        say(
          'Qiyməti biletlərin sayına vur:',
          'Multiply the price by the number of tickets:',
          'Умножь цену на количество:',
        ),
        `${times(price, count)}.`,
      ),
    };
  }
  if (level <= 4) {
    return {
      question: sentences(
        told,
        say(
          `Dostlar ${tickets.az} aldı, taksiyə də ${fare.az} verdi. Cəmi nə qədər xərclədilər?`,
          `Friends buy ${tickets.en} and pay ${fare.en} for a taxi. How much do they spend?`,
          `Друзья купили ${tickets.ru} и заплатили ${fare.ru} за такси. Сколько они потратили?`,
        ),
      ),
      ...whole(cost + extra, [cost, (price + extra) * count, price + extra], { unit: MANAT }),
      explanation: sentences(
        say(
          'Əvvəlcə biletlərin dəyərini tap:',
          'First find the cost of the tickets:',
          'Сначала найди стоимость билетов:',
        ),
        `${times(price, count)}; ${plus(cost, extra)}.`,
      ),
    };
  }
  return {
    question: say(
      `Dostlar ${count} eyni biletə və taksiyə cəmi ${all.az} xərclədi. Taksi ${fare.az} idi. Bir bilet neçəyədir?`,
      `Friends spend ${all.en} on ${count} equal tickets and a taxi. The taxi costs ${fare.en}. How much is one ticket?`,
      `За такси и ${tickets.ru} по одной цене друзья заплатили ${all.ru}. Такси стоило ${fare.ru}. Сколько стоит один билет?`,
    ),
    ...whole(price, [cost, price + extra], { unit: MANAT }),
    explanation: sentences(
      say(
        'Taksinin pulunu çıx, qalanı böl:',
        'Take away the taxi, then divide:',
        'Вычти плату за такси и раздели:',
      ),
      `${minus(cost + extra, extra)}; ${divided(cost, count)}.`,
    ),
  };
});
