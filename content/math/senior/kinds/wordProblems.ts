import {
  counted,
  inPercent,
  inUnit,
  MANAT,
  math,
  positive,
  say,
  template,
  UNITS,
  worked,
} from '../writing';

const inManat = (amount: number) => counted(amount, MANAT);

const priceChange = template('s-price-change', [1, 3], (dice, level) => {
  const [price, rise, cut] = [20 * dice.int(2, 30), 5 * dice.int(2, 8), 5 * dice.int(1, 8)];
  const reduced = (price * (100 - cut)) / 100;
  const final = (reduced * (100 + rise)) / 100;
  const [before, after, kept] = [inManat(price), inManat(reduced), 1 - cut / 100];
  if (level === 1) {
    return {
      question: say(
        `Gödəkçənin qiyməti ${before.az} idi və ${cut}% ucuzlaşdı. Yeni qiyməti tap.`,
        `A jacket cost ${before.en}, and its price fell by ${cut}%. Find the new price.`,
        `Куртка стоила ${before.ru} и подешевела на ${cut}%. Найди новую цену.`,
      ),
      ...positive(reduced, [price - cut, price - reduced, 2 * price - reduced], inManat),
      explanation: worked(
        `Qiymətin ${100 - cut} faizi qalır`,
        `${100 - cut}% of the price remains`,
        `Остаётся ${100 - cut}% цены`,
        math`${price} \cdot ${kept} = ${reduced}`,
      ),
    };
  }
  if (level === 2) {
    return {
      question: say(
        `${cut}% endirimdən sonra velosipedin qiyməti ${after.az} oldu. Əvvəlki qiyməti tap.`,
        `After a ${cut}% discount a bicycle costs ${after.en}. Find its earlier price.`,
        `После скидки ${cut}% велосипед стоит ${after.ru}. Найди его прежнюю цену.`,
      ),
      ...positive(price, [(reduced * (100 + cut)) / 100, reduced + cut, reduced * kept], inManat),
      explanation: worked(
        `Yeni qiymət əvvəlkinin ${100 - cut} faizidir`,
        `The new price is ${100 - cut}% of the old one`,
        `Новая цена составляет ${100 - cut}% прежней`,
        math`${reduced} \div ${kept} = ${price}`,
      ),
    };
  }
  if (!Number.isInteger(final)) return null;
  return {
    question: say(
      `Xalçanın qiyməti ${before.az} idi. O, əvvəlcə ${rise}% bahalaşdı, sonra ${cut}% ucuzlaşdı. Son qiyməti tap.`,
      `A carpet cost ${before.en}. Its price rose by ${rise}% and then fell by ${cut}%. Find the final price.`,
      `Ковёр стоил ${before.ru}. Сначала он подорожал на ${rise}%, а затем подешевел на ${cut}%. Найди итоговую цену.`,
    ),
    ...positive(final, [(price * (100 + rise - cut)) / 100, reduced, price + rise - cut], inManat),
    explanation: worked(
      'İkinci faiz artıq dəyişmiş qiymətdən hesablanır',
      'The second percentage is taken of the changed price',
      'Второй процент берётся от уже изменённой цены',
      math`${price} \cdot ${1 + rise / 100} \cdot ${kept} = ${final}`,
    ),
  };
});

const deposit = template('s-bank-deposit', [2, 4], (dice, level) => {
  const [start, rate] = [500 * dice.int(1, 16), dice.pick([4, 5, 6, 8, 10, 12, 20])];
  const [growth, simple] = [1 + rate / 100, (start * rate) / 50];
  const end = (start * (100 + rate) ** 2) / 10000;
  if (!Number.isInteger(end)) return null;
  const [put, got] = [inManat(start), inManat(end)];
  if (level === 4) {
    return {
      question: say(
        `İllik mürəkkəb faizlə qoyulmuş ${put.az} iki ildən sonra ${got.az} oldu. İllik faiz dərəcəsini tap.`,
        `With interest compounded yearly, ${put.en} grew to ${got.en} in two years. Find the yearly rate.`,
        `Вклад ${put.ru} под сложные годовые проценты через два года составил ${got.ru}. Найди годовую ставку.`,
      ),
      ...positive(rate, [2 * rate, rate + 1, rate / 2], inPercent),
      explanation: worked(
        'Məbləğ iki dəfə eyni ədədə vurulub',
        'The sum was multiplied twice by the same factor',
        'Сумма дважды умножилась на одно и то же число',
        math`k^{2} = \frac{${end}}{${start}} = ${growth ** 2}`,
        math`k = ${growth}`,
        math`${rate}\%`,
      ),
    };
  }
  const isProfit = level === 3;
  const less = isProfit ? start : 0;
  return {
    question: say(
      `Banka illik ${rate}% mürəkkəb faizlə ${put.az} qoyulub. İki ildən sonra ${isProfit ? 'gəlir' : 'hesabdakı məbləğ'} nə qədər olar?`,
      `${put.en} are deposited at ${rate}% a year, compounded yearly. What is the ${isProfit ? 'interest earned' : 'balance'} after two years?`,
      `В банк положили ${put.ru} под ${rate}% годовых (сложные проценты). ${isProfit ? 'Каким будет доход' : 'Сколько будет на счёте'} через два года?`,
    ),
    ...positive(
      end - less,
      [
        start + simple - less,
        start + simple / 2 - less,
        2 * end - start - simple - less,
        end + simple / 2 - less,
      ],
      inManat,
    ),
    explanation: worked(
      'İkinci ilin faizi artmış məbləğdən hesablanır',
      "The second year's interest is paid on the grown sum",
      'Проценты за второй год начисляются на выросшую сумму',
      math`${start} \cdot ${growth}^{2}${isProfit ? ` - ${start}` : ''} = ${end - less}`,
    ),
  };
});

const mixture = template('s-mixture', [1, 4], (dice, level) => {
  const [a, b, weak, strong] = [
    50 * dice.int(2, 10),
    50 * dice.int(1, 10),
    dice.int(2, 9),
    dice.pick([12, 15, 16, 18, 20, 24, 25]),
  ];
  const salt = (a * strong) / 100;
  const other = level === 3 ? weak : 0;
  const share = (a * strong + b * other) / (a + b);
  if (!Number.isInteger(salt) || (level > 1 && !Number.isInteger(share))) return null;
  const sameSalt = (...steps: string[]) =>
    worked(
      'Duzun kütləsini məhlulun bütün kütləsi ilə müqayisə edirik',
      'Compare the mass of salt with the mass of the whole solution',
      'Сравниваем массу соли с массой всего раствора',
      ...steps,
    );
  if (level === 1) {
    return {
      question: say(
        `${a} q məhlulda ${salt} q duz var. Məhlulun neçə faizi duzdur?`,
        `${a} g of a solution contains ${salt} g of salt. What percentage of it is salt?`,
        `В ${a} г раствора содержится ${salt} г соли. Сколько процентов соли в растворе?`,
      ),
      ...positive(strong, [100 - strong, a / salt, salt / 10], inPercent),
      explanation: sameSalt(math`\frac{${salt}}{${a}} \cdot 100\% = ${strong}\%`),
    };
  }
  if (level === 4) {
    return {
      question: say(
        `${a} q məhlulda ${strong}% duz var. Duzun payının ${share}% olması üçün neçə qram su əlavə etmək lazımdır?`,
        `${a} g of a solution is ${strong}% salt. How much water must be added to make it ${share}% salt?`,
        `В ${a} г раствора ${strong}% соли. Сколько воды нужно добавить, чтобы соли стало ${share}%?`,
      ),
      ...positive(
        b,
        [a + b, (a * (strong - share)) / 100, (a * (strong - share)) / strong],
        inUnit(UNITS.g),
      ),
      explanation: worked(
        `Duzun kütləsi (${salt} q) dəyişmir`,
        `The ${salt} g of salt stays the same`,
        `Масса соли (${salt} г) не меняется`,
        math`${salt} \div ${share / 100} = ${a + b}`,
        math`${a + b} - ${a} = ${b}`,
      ),
    };
  }
  return {
    question: say(
      `Tərkibində ${strong}% duz olan ${a} q məhlula ${other ? `tərkibində ${other}% duz olan ${b} q məhlul` : `${b} q su`} əlavə edildi. Qarışığın neçə faizi duzdur?`,
      `${a} g of a ${strong}% salt solution is mixed with ${b} g of ${other ? `a ${other}% solution` : 'water'}. What percentage of the mixture is salt?`,
      `К ${a} г раствора, содержащего ${strong}% соли, добавили ${b} г ${other ? `раствора, содержащего ${other}% соли` : 'воды'}. Сколько процентов соли в смеси?`,
    ),
    ...positive(
      share,
      [(strong + other) / 2, (b * strong + a * other) / (a + b), strong + other],
      inPercent,
    ),
    explanation: sameSalt(
      math`\frac{${salt}${other ? ` + ${(b * other) / 100}` : ''}}{${a} + ${b}} \cdot 100\% = ${share}\%`,
    ),
  };
});

const driedFruit = template('s-dried-fruit', [5, 5], (dice) => {
  const [fresh, dry, mass] = [
    dice.pick([75, 76, 80, 82, 84, 85, 88]),
    dice.pick([10, 12, 15, 16, 20, 25]),
    dice.int(3, 40),
  ];
  const needed = (mass * (100 - dry)) / (100 - fresh);
  if (!Number.isInteger(needed)) return null;
  return {
    question: say(
      `Təzə ərikdə ${fresh}%, qurudulmuş ərikdə isə ${dry}% su var. ${mass} kq quru ərik almaq üçün nə qədər təzə ərik lazımdır?`,
      `Fresh apricots are ${fresh}% water, and dried ones ${dry}%. What mass of fresh apricots gives ${mass} kg of dried ones?`,
      `В свежих абрикосах ${fresh}% воды, а в сушёных — ${dry}%. Сколько свежих абрикосов нужно, чтобы получить ${mass} кг сушёных?`,
    ),
    ...positive(
      needed,
      [(mass * fresh) / dry, (mass * 100) / (100 - fresh), needed - mass, needed + mass],
      inUnit(UNITS.kg),
    ),
    explanation: worked(
      'Quru maddənin kütləsi dəyişmir',
      'The mass of dry matter stays the same',
      'Масса сухого вещества не меняется',
      math`${mass} \cdot ${1 - dry / 100} = ${mass * (1 - dry / 100)}`,
      math`${mass * (1 - dry / 100)} \div ${1 - fresh / 100} = ${needed}`,
    ),
  };
});

const twoPumps = template('s-two-pumps', [3, 5], (dice, level) => {
  const together = dice.int(2, 24);
  const extra = dice.int(1, together - 1);
  const [fast, slow] = [together + extra, together + (together * together) / extra];
  if (!Number.isInteger(slow) || slow > 90) return null;
  const hours = inUnit(UNITS.hour);
  const rates = (...steps: string[]) =>
    worked(
      'Bir saatda dolan hissələr toplanır',
      'The shares filled in one hour add up',
      'Части, наполняемые за час, складываются',
      ...steps,
    );
  if (level === 3) {
    return {
      question: say(
        `Bir nasos hovuzu ${fast} saata, digəri ${slow} saata doldurur. Birlikdə neçə saata doldurarlar?`,
        `One pump fills a pool in ${fast} hours, and another in ${slow} hours. How long do they take together?`,
        `Один насос наполняет бассейн за ${fast} ч, другой — за ${slow} ч. За какое время они наполнят его вместе?`,
      ),
      ...positive(together, [(fast + slow) / 2, slow - fast, fast / 2, (fast + slow) / 4], hours),
      explanation: rates(math`\frac{1}{${fast}} + \frac{1}{${slow}} = \frac{1}{${together}}`),
    };
  }
  const [az, en, ru] = [
    `İki nasos birlikdə hovuzu ${together} saata doldurur.`,
    `Two pumps together fill a pool in ${together} hours.`,
    `Два насоса вместе наполняют бассейн за ${together} ч.`,
  ];
  return level === 4
    ? {
        question: say(
          `${az} Biri təklikdə ${fast} saata doldurur. Digəri təklikdə neçə saata doldurar?`,
          `${en} One alone takes ${fast} hours. How long does the other take alone?`,
          `${ru} Один из них наполняет его за ${fast} ч. За какое время наполнит бассейн другой?`,
        ),
        ...positive(slow, [extra, fast + together, 2 * together, 2 * fast], hours),
        explanation: rates(math`\frac{1}{${together}} - \frac{1}{${fast}} = \frac{1}{${slow}}`),
      }
    : {
        question: say(
          `${az} Təklikdə birinci nasos ikincidən ${slow - fast} saat tez doldurur. Birinci nasos hovuzu neçə saata doldurar?`,
          `${en} Alone, the first is ${slow - fast} hours quicker than the second. How long does the first take?`,
          `${ru} В одиночку первый справляется на ${slow - fast} ч быстрее второго. За какое время наполнит бассейн первый?`,
        ),
        ...positive(fast, [slow, 2 * together, together + slow - fast], hours),
        explanation: rates(
          math`\frac{1}{x} + \frac{1}{x + ${slow - fast}} = \frac{1}{${together}}`,
          math`x = ${fast}`,
        ),
      };
});

const roundTrip = template('s-round-trip', [4, 5], (dice, level) => {
  const speed = inUnit(UNITS.kmPerH);
  if (level === 4) {
    const [there, back] = [2 * dice.int(15, 45), 5 * dice.int(8, 22)];
    const mean = (2 * there * back) / (there + back);
    if (!Number.isInteger(mean) || there === back) return null;
    return {
      question: say(
        `Avtomobil Bakıdan Gəncəyə ${there} km/saat sürətlə getdi, həmin yolla ${back} km/saat sürətlə qayıtdı. Bütün yolda orta sürəti tap.`,
        `A car drove from Baku to Ganja at ${there} km/h and back along the same road at ${back} km/h. Find its average speed for the whole trip.`,
        `Автомобиль ехал из Баку в Гянджу со скоростью ${there} км/ч, а обратно той же дорогой — ${back} км/ч. Найди среднюю скорость на всём пути.`,
      ),
      ...positive(mean, [(there + back) / 2, Math.abs(there - back)], speed),
      explanation: worked(
        'Bütün yolu bütün vaxta bölürük',
        'Divide the whole distance by the whole time',
        'Делим весь путь на всё время',
        math`2s \div (\frac{s}{${there}} + \frac{s}{${back}}) = ${mean}`,
      ),
    };
  }
  const [boat, river, length] = [dice.int(8, 24), dice.int(1, 5), dice.int(12, 96)];
  const time = (2 * length * boat) / (boat * boat - river * river);
  if (!Number.isInteger(time) || time > 14) return null;
  return {
    question: say(
      `Qayıq çayda ${length} km gedib geri qayıtdı və bütün yola ${time} saat sərf etdi. Axının sürəti ${river} km/saatdır. Qayığın durğun suda sürətini tap.`,
      `A boat went ${length} km along a river and back, taking ${time} hours in all. The current is ${river} km/h. Find the boat's speed in still water.`,
      `Лодка прошла по реке ${length} км и вернулась обратно, затратив всего ${time} ч. Скорость течения равна ${river} км/ч. Найди собственную скорость лодки.`,
    ),
    ...positive(boat, [boat + river, boat - river, (2 * length) / time], speed),
    explanation: worked(
      'Axınla və axına qarşı sərf olunan vaxtları toplayırıq',
      'Add the times with and against the current',
      'Складываем время по течению и против течения',
      math`\frac{${length}}{v + ${river}} + \frac{${length}}{v - ${river}} = ${time}`,
      math`v = ${boat}`,
    ),
  };
});

export const WORD_PROBLEM_KINDS = [priceChange, deposit, mixture, driedFruit, twoPumps, roundTrip];
