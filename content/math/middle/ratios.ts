import { counted, DAY, gcd, MANAT, over, ruForm, say, sum, UNITS } from '../../kit';
import { amount, formulas } from './answers';
import { differentRolls, kind, math, part, solveEquation, worked } from './drafting';

export const simplifyRatio = kind('simplify-ratio', [1, 3], (dice, level) => {
  const [a, b] = differentRolls(dice, 1, 5 + 2 * level);
  if (gcd(a, b) > 1) return null;
  const common = level === 3 ? dice.int(2, 9) / 10 : dice.int(2 * level, 6 * level);
  const source = math`${a * common} : ${b * common}`;
  const others = [
    [b, a],
    [a, a + b],
    [a + 1, b],
    [a, b + 1],
    [b, a + b],
    [a + 1, b + 1],
  ];
  return {
    question: say(
      `${source} nisbətini sadələşdir.`,
      `Simplify the ratio ${source}.`,
      `Упрости отношение ${source}.`,
    ),
    ...formulas(
      `${a} : ${b}`,
      others.filter(([p = 1, q = 1]) => gcd(p, q) === 1).map((pair) => pair.join(' : ')),
    ),
    explanation: worked(
      part`Nisbətin hər iki həddini ${common} ədədinə böl`,
      part`Divide both terms by ${common}`,
      part`Раздели оба члена отношения на ${common}`,
      math`${a * common} : ${b * common} = ${a} : ${b}`,
    ),
  };
});

export const shareInRatio = kind('share-in-ratio', [2, 5], (dice, level) => {
  const [a, b, c] = differentRolls(dice, 2, 9);
  const parts = level === 2 || level === 4 ? [a, b] : [a, b, c];
  if (parts.reduce(gcd) > 1) return null;
  const [unit, most, least] = [dice.int(3, 24), Math.max(...parts), Math.min(...parts)];
  const [ratio, total, gap] = [`$${parts.join(' : ')}$`, sum(parts) * unit, (most - least) * unit];
  const onePart = [
    'Əvvəlcə bir payı tap',
    'First find one part',
    'Сначала найди одну часть',
  ] as const;
  if (level <= 3) {
    const money = counted(total, MANAT);
    return {
      question: say(
        `${money.az} mükafat qaliblər arasında ${ratio} nisbətində bölündü. Ən böyük məbləğ nə qədərdir?`,
        `A prize of ${money.en} is shared in the ratio ${ratio}. What is the largest share?`,
        `Приз в ${money.ru} разделили в отношении ${ratio}. Чему равна наибольшая доля?`,
      ),
      ...amount(most * unit, [least * unit, unit, (most + 1) * unit, total / parts.length], MANAT),
      explanation: worked(
        ...onePart,
        math`${total} \div (${parts.join(' + ')}) = ${unit}`,
        math`${most} \times ${unit} = ${most * unit}`,
      ),
    };
  }
  return {
    question: say(
      `İpi ${ratio} nisbətində hissələrə kəsdilər. Ən uzun hissə ən qısa hissədən ${gap} sm uzundur. İpin uzunluğu nə qədər idi?`,
      `A rope is cut in the ratio ${ratio}. The longest piece is ${gap} cm longer than the shortest. How long was the rope?`,
      `Верёвку разрезали в отношении ${ratio}. Самый длинный кусок на ${gap} см длиннее самого короткого. Какой длины была верёвка?`,
    ),
    ...amount(total, [most * unit, sum(parts) * gap, total + unit, total - unit], UNITS.cm),
    explanation: worked(
      ...onePart,
      math`${gap} \div (${most} - ${least}) = ${unit}`,
      math`(${parts.join(' + ')}) \times ${unit} = ${total}`,
    ),
  };
});

export const proportion = kind('proportion', [1, 5], (dice, level) => {
  const [a, b, k, n] = differentRolls(dice, 2, 9);
  const scale = level === 3 ? 0.1 : 1;
  const [top, bottom] = level === 1 ? [a, b] : [a * n, b * n];
  const [shift, value, under] = [level >= 4 ? dice.int(2, 9) : 0, a * k * scale, b * k * scale];
  const times = level === 5 ? dice.int(2, 4) : 1;
  const x = (value + shift) / times;
  if (level === 5 && !Number.isInteger(x)) return null;
  const unknown = shift ? `${times > 1 ? times : ''}x - ${shift}` : 'x';
  return {
    question: solveEquation(`${over(unknown, part`${under}`)} = ${over(top, bottom)}`),
    ...amount(x, [
      shift ? value : under + (top - bottom),
      (value - shift) / times,
      (under * b) / a,
      x + a * scale,
    ]),
    explanation: worked(
      'Tənasübün kənar hədlərinin hasili orta hədlərinin hasilinə bərabərdir',
      'In a proportion the cross products are equal',
      'Произведение крайних членов пропорции равно произведению средних',
      math`${unknown} = \frac{${under} \times ${top}}{${bottom}} = ${value}`,
      ...(shift ? [`$x = ${x}$`] : []),
    ),
  };
});

export const recipe = kind('recipe', [1, 3], (dice, level) => {
  const [people, each] = [dice.int(2, 8), 5 * dice.int(8, 19)];
  const guests = level === 1 ? people * dice.int(2, 3) : dice.int(5, 7 * level);
  if (level > 1 && guests % people === 0) return null;
  return {
    question: say(
      `${people} nəfərlik plov üçün ${people * each} q düyü lazımdır. ${guests} nəfərlik plov üçün nə qədər düyü lazımdır?`,
      `Plov for ${people} people takes ${people * each} g of rice. How much rice is needed for ${guests} people?`,
      `На ${people} ${ruForm(people, 'порцию', 'порции', 'порций')} плова нужно ${people * each} г риса. Сколько риса нужно на ${guests} ${ruForm(guests, 'порцию', 'порции', 'порций')}?`,
    ),
    ...amount(
      guests * each,
      [
        (guests - people) * each,
        (guests + people) * each,
        (guests + 1) * each,
        (guests - 1) * each,
      ],
      UNITS.g,
    ),
    explanation: worked(
      'Bir nəfərə düşən düyünü tap və vur',
      'Find the rice for one person, then multiply',
      'Найди, сколько риса идёт на одну порцию, и умножь',
      math`${people * each} \div ${people} \times ${guests} = ${guests * each}`,
    ),
  };
});

export const workersAndDays = kind('workers-and-days', [3, 5], (dice, level) => {
  const [crew, days] = [dice.int(2, 12), dice.int(6, 30)];
  const [bigger, done] = [crew + dice.int(1, 9), level === 5 ? dice.int(2, 5) : 0];
  const right = (crew * (days - done)) / bigger;
  if (!Number.isInteger(right) || right < 2 || right === crew) return null;
  const [time, first] = [counted(days, DAY), counted(done, DAY)];
  const job = say(
    `${crew} fəhlə məhsulu ${days} günə yığır.`,
    `${crew} workers can pick a harvest in ${time.en}.`,
    `Бригада из ${crew} человек собирает урожай за ${time.ru}.`,
  );
  const ask = done
    ? say(
        `${first.az} sonra onlara daha ${bigger - crew} nəfər qoşuldu. İş daha neçə gün çəkəcək?`,
        `After ${first.en} the team grows by ${bigger - crew}. How much longer will the work take?`,
        `Через ${first.ru} бригада выросла на ${bigger - crew} ${ruForm(bigger - crew, 'человека', 'человека', 'человек')}. Сколько ещё продлится работа?`,
      )
    : say(
        `Eyni sürətlə işləyən ${bigger} fəhlə onu neçə günə yığar?`,
        `How long would ${bigger} workers take at the same pace?`,
        `За сколько дней его соберёт бригада из ${bigger} человек, работая так же?`,
      );
  return {
    question: say(`${job.az} ${ask.az}`, `${job.en} ${ask.en}`, `${job.ru} ${ask.ru}`),
    ...amount(
      right,
      [
        done ? right + done : (days * bigger) / crew,
        days - done - bigger + crew,
        (crew * days) / bigger,
      ],
      DAY,
    ),
    explanation: worked(
      'İşçilər neçə dəfə çoxdursa, vaxt o qədər dəfə azdır',
      'The time is inversely proportional to the size of the team',
      'Во сколько раз больше работников, во столько раз меньше времени',
      math`${crew} \times ${done ? `(${days} - ${done})` : days} \div ${bigger} = ${right}`,
    ),
  };
});

export const mapScale = kind('map-scale', [2, 5], (dice, level) => {
  const [kmPerCm, otherKmPerCm] = dice.sample([1, 2, 3, 4, 5, 10, 20, 25], 2) as [number, number];
  const onMap = level === 2 ? dice.int(2, 12) : dice.int(5, 29) / 2;
  const [real, scale] = [onMap * kmPerCm, `$1 : ${kmPerCm * 100000}$`];
  const rule = [
    `Xəritədəki 1 sm həqiqətdə ${kmPerCm} km deməkdir`,
    `On this map 1 cm stands for ${kmPerCm} km`,
    `На этой карте 1 см соответствует ${kmPerCm} км`,
  ] as const;
  if (level === 4) {
    return {
      question: say(
        `İki kənd arasındakı məsafə ${real} km olarsa, ${scale} miqyaslı xəritədə bu məsafə nə qədərdir?`,
        `Two villages are ${real} km apart. How far apart are they on a map of scale ${scale}?`,
        `Между двумя сёлами ${real} км. Каково это расстояние на карте масштаба ${scale}?`,
      ),
      ...amount(onMap, [onMap * 10, onMap / 10, real * kmPerCm], UNITS.cm),
      explanation: worked(...rule, math`${real} \div ${kmPerCm} = ${onMap}`),
    };
  }
  const road = say(
    `${scale} miqyaslı xəritədə yolun uzunluğu ${onMap} santimetrdir.`,
    `A road is ${onMap} cm long on a map of scale ${scale}.`,
    `На карте масштаба ${scale} длина дороги ${onMap} см.`,
  );
  const realLine = math`${onMap} \times ${kmPerCm} = ${real}`;
  if (level <= 3) {
    return {
      question: say(
        `${road.az} Yolun həqiqi uzunluğunu tap.`,
        `${road.en} What is its real length?`,
        `${road.ru} Какова её настоящая длина?`,
      ),
      ...amount(real, [real * 10, real / 10, real * 100, onMap + kmPerCm], UNITS.km),
      explanation: worked(...rule, realLine),
    };
  }
  const [other, right] = [`$1 : ${otherKmPerCm * 100000}$`, real / otherKmPerCm];
  if (!Number.isInteger(right * 2) || right > 40) return null;
  return {
    question: say(
      `${road.az} ${other} miqyaslı xəritədə onun uzunluğu nə qədərdir?`,
      `${road.en} How long is it on a map of scale ${other}?`,
      `${road.ru} Какова её длина на карте масштаба ${other}?`,
    ),
    ...amount(right, [(onMap * otherKmPerCm) / kmPerCm, real, right * 10], UNITS.cm),
    explanation: worked(
      `1 sm birinci xəritədə ${kmPerCm} km, ikincidə ${otherKmPerCm} km deməkdir`,
      `1 cm stands for ${kmPerCm} km on the first map and ${otherKmPerCm} km on the second`,
      `1 см на первой карте — это ${kmPerCm} км, а на второй — ${otherKmPerCm} км`,
      realLine,
      math`${real} \div ${otherKmPerCm} = ${right}`,
    ),
  };
});

export const bankDeposit = kind('bank-deposit', [1, 5], (dice, level) => {
  const rate = level >= 4 ? dice.pick([5, 10, 20]) : dice.int(3, 12);
  const [start, years] = [
    (level >= 4 ? 400 : 100) * dice.int(2, 20),
    level === 1 ? 1 : dice.int(2, 4),
  ];
  const [money, yearly] = [counted(start, MANAT), (start * rate) / 100];
  if (level <= 3) {
    const right = yearly * years + (level === 3 ? start : 0);
    const ask =
      level === 3
        ? say('hesabda nə qədər pul olacaq', 'is in the account', 'денег будет на счёте')
        : say('nə qədər gəlir əldə ediləcək', 'interest is earned', 'составит доход');
    return {
      question: say(
        `Banka illik ${rate}% sadə faiz artımı ilə ${money.az} qoyuldu. ${years} ildən sonra ${ask.az}?`,
        `${money.en} is deposited at ${rate}% simple interest a year. How much ${ask.en} after ${years} ${years > 1 ? 'years' : 'year'}?`,
        `В банк положили ${money.ru} под ${rate}% годовых (простые проценты). Сколько ${ask.ru} через ${years} ${years > 1 ? 'года' : 'год'}?`,
      ),
      ...amount(
        right,
        [
          right - yearly,
          right + yearly,
          level === 3 ? right - start : right + start,
          right - yearly * years + rate * years,
        ],
        MANAT,
      ),
      explanation: worked(
        'Sadə faiz hər il ilkin məbləğdən hesablanır',
        'Simple interest is taken of the starting sum each year',
        'Простые проценты каждый год начисляют на начальную сумму',
        math`${level === 3 ? `${start} + ` : ''}${start} \times ${rate / 100} \times ${years} = ${right}`,
      ),
    };
  }
  const growth = 1 + rate / 100;
  const end = Math.round(start * growth ** 2);
  const rule = [
    'İkinci il faiz artmış məbləğdən hesablanır',
    "The second year's interest is taken of the grown sum",
    'Во второй год проценты начисляют на выросшую сумму',
  ] as const;
  if (level === 4) {
    return {
      question: say(
        `Banka illik ${rate}% mürəkkəb faiz artımı ilə ${money.az} qoyuldu. İki ildən sonra hesabda nə qədər pul olacaq?`,
        `${money.en} is deposited at ${rate}% compound interest a year. How much is in the account after two years?`,
        `В банк положили ${money.ru} под ${rate}% годовых (сложные проценты). Сколько будет на счёте через два года?`,
      ),
      ...amount(end, [start + 2 * yearly, start + yearly, end + yearly, start + 3 * yearly], MANAT),
      explanation: worked(...rule, math`${start} \times ${growth}^2 = ${end}`),
    };
  }
  const grown = counted(end, MANAT);
  return {
    question: say(
      `İllik ${rate}% mürəkkəb faiz artımı ilə qoyulan əmanət iki ildən sonra ${grown.az} oldu. İlkin məbləği tap.`,
      `At ${rate}% compound interest a year, a deposit grew to ${grown.en} in two years. What was deposited?`,
      `Вклад под ${rate}% годовых (сложные проценты) через два года составил ${grown.ru}. Какой была начальная сумма?`,
    ),
    ...amount(
      start,
      [start + yearly, start - yearly, start + yearly / 2, start - yearly / 2],
      MANAT,
    ),
    explanation: worked(...rule, math`${end} \div ${growth}^2 = ${start}`),
  };
});
