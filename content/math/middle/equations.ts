import {
  bracketed,
  CHARACTERS,
  counted,
  gcd,
  MANAT,
  over,
  polynomial,
  ruForm,
  say,
  terms,
} from '../../kit';
import { amount, formulas, signedAmount } from './answers';
import {
  differentRolls,
  kind,
  math,
  nth,
  point,
  signedRolls,
  simplify,
  solveEquation,
  worked,
} from './drafting';

const line = (k: number, b: number) => polynomial([k, b]);

export const likeTerms = kind('like-terms', [1, 4], (dice, level) => {
  const [a, c] = differentRolls(dice, 2, 9);
  const [b, d] = signedRolls(dice, 1, 9);
  const [source, opened] = nth<[string, [number, number, number, number]]>(
    [
      [
        terms([
          [a, 'x'],
          [b, ''],
          [c, 'x'],
          [d, ''],
        ]),
        [a, b, c, d],
      ],
      [`${line(a, b)} - (${line(c, d)})`, [a, b, -c, -d]],
      [`${a}(${line(1, b)}) + ${c}(${line(1, d)})`, [a, a * b, c, c * d]],
      [`${a}(${line(2, b)}) - ${c}(${line(1, d)})`, [2 * a, a * b, -c, -c * d]],
    ],
    level - 1,
  );
  const [p, q, r, s] = opened;
  const right = line(p + r, q + s);
  return {
    question: simplify(source),
    ...formulas(right, [
      line(p + r, q - s),
      line(p - r, q + s),
      line(p - r, q - s),
      line(p + r, b + d),
      line(p + r, -q - s),
      line(p - r, b + d),
    ]),
    explanation: worked(
      level === 1
        ? 'Oxşar hədləri islah et'
        : 'İşarələrə diqqət edərək mötərizələri aç və oxşar hədləri islah et',
      level === 1
        ? 'Collect like terms'
        : 'Open the brackets, minding the signs, and collect like terms',
      level === 1
        ? 'Приведи подобные слагаемые'
        : 'Раскрой скобки, следя за знаками, и приведи подобные',
      math`${terms([
        [p, 'x'],
        [r, 'x'],
        [q, ''],
        [s, ''],
      ])} = ${right}`,
    ),
  };
});

export const linearEquation = kind('linear-equation', [1, 5], (dice, level) => {
  const [a, c] = differentRolls(dice, 2, 9);
  const [x, b, d] = signedRolls(dice, 2, 12);
  if (level === 5) {
    const [m, n] = signedRolls(dice, 1, 5);
    const [p, q] = [a * m - x, c * n - x];
    if (gcd(a, c) > 1 || p === 0 || q === 0 || Math.max(Math.abs(p), Math.abs(q)) > 15) return null;
    return {
      question: solveEquation(`${over(line(1, p), a)} - ${over(line(1, q), c)} = ${m - n}`),
      ...signedAmount(x, [-x, x - (2 * a * q) / (c - a), (c - a) * x]),
      explanation: worked(
        `Hər iki tərəfi ${a * c} ədədinə vur`,
        `Multiply both sides by ${a * c}`,
        `Умножь обе части на ${a * c}`,
        math`${c}(${line(1, p)}) - ${a}(${line(1, q)}) = ${a * c * (m - n)}`,
        math`${line(c - a, 0)} = ${(c - a) * x}`,
        `$x = ${x}$`,
      ),
    };
  }
  const [source, slope, moved] = nth<[string, number, number]>(
    [
      [`${line(a, b)} = ${a * x + b}`, a, b],
      [`${line(a, b)} = ${line(c, (a - c) * x + b)}`, a - c, b],
      [`${a}(${line(1, b)}) = ${line(c, (a - c) * x + a * b)}`, a - c, a * b],
      [`${a}(${line(1, b)}) - ${c}(${line(1, d)}) = ${a * (x + b) - c * (x + d)}`, a - c, -c * d],
    ],
    level - 1,
  );
  return {
    question: solveEquation(source),
    // The second mistake moves a term across without changing its sign.
    ...signedAmount(x, [-x, x + (2 * moved) / slope, slope * x]),
    explanation: worked(
      'İşarələri dəyişərək məchullu hədləri bir tərəfə, ədədləri digər tərəfə keçir',
      'Gather the $x$ terms on one side and the numbers on the other, changing signs as they cross',
      'Перенеси слагаемые с $x$ в одну часть, а числа в другую, меняя знаки',
      ...(slope === 1 ? [] : [math`${line(slope, 0)} = ${slope * x}`]),
      `$x = ${x}$`,
    ),
  };
});

export const ages = kind('ages', [4, 5], (dice, level) => {
  const who = dice.pick(CHARACTERS);
  const [child, times] = [dice.int(5, 16), dice.int(2, 4)];
  const years = dice.int(2, 14);
  const father = times * (child + years) - years;
  const ruYears = (n: number) => `${n} ${ruForm(n, 'год', 'года', 'лет')}`;
  if (father - child < 22 || father - child > 42) return null;
  if (level === 4) {
    return {
      question: say(
        `${who.azGenitive} ${child}, atasının isə ${father} yaşı var. Neçə ildən sonra atası ondan ${times} dəfə böyük olacaq?`,
        `${who.en} is ${child}, and ${who.isGirl ? 'her' : 'his'} father is ${father}. In how many years will the father be ${times} times as old?`,
        `Возраст ${who.ruGenitive} — ${ruYears(child)}, а отца — ${ruYears(father)}. Через сколько лет отец будет в ${times} раза старше?`,
      ),
      ...amount(years, [child + years, father - times * child]),
      explanation: worked(
        '$x$ ildən sonra hər ikisinin yaşı $x$ qədər artır',
        'In $x$ years both will be $x$ years older',
        'Через $x$ лет оба станут старше на $x$ лет',
        math`${father} + x = ${times}(${child} + x)`,
        `$x = ${years}$`,
      ),
    };
  }
  return {
    question: say(
      `Ata və oğlun yaşlarının cəmi ${father + child} ildir. ${years} ildən sonra ata oğlundan ${times} dəfə böyük olacaq. İndi oğlun neçə yaşı var?`,
      `The ages of a father and his son add up to ${father + child}. In ${years} years the father will be ${times} times as old as the son. How old is the son now?`,
      `Отцу и сыну вместе ${ruYears(father + child)}. Через ${ruYears(years)} отец будет в ${times} раза старше сына. Сколько лет сыну сейчас?`,
    ),
    ...amount(child, [child + years, (father + child) / (times + 1), child - years]),
    explanation: worked(
      `Oğlun $x$ yaşı varsa, atanın $${father + child} - x$ yaşı var`,
      `If the son is $x$, the father is $${father + child} - x$`,
      `Если сыну $x$ лет, то отцу $${father + child} - x$`,
      math`${father + child} - x + ${years} = ${times}(x + ${years})`,
      `$x = ${child}$`,
    ),
  };
});

export const linearSystem = kind('linear-system', [1, 5], (dice, level) => {
  const [x, y] = level === 1 ? differentRolls(dice, 1, 12) : signedRolls(dice, 1, 8);
  const [p, q, r, s] = differentRolls(dice, 2, 7);
  const [a, b, c, d] = nth<[number, number, number, number]>(
    [
      [1, 1, 1, -1],
      [p, 1, q, -1],
      [p, q, 1, -r],
      [p, q, r, -s],
      [p, -q, r, -s],
    ],
    level - 1,
  );
  const [e, f, det] = [a * x + b * y, c * x + d * y, b * c - a * d];
  if (det === 0 || x === y) return null;
  const system = `\n$${terms([
    [a, 'x'],
    [b, 'y'],
  ])} = ${e}$\n$${terms([
    [c, 'x'],
    [d, 'y'],
  ])} = ${f}$`;
  const how =
    level <= 2
      ? say('Tənlikləri tərəf-tərəfə topla', 'Add the two equations', 'Сложи уравнения')
      : say(
          `Birinci tənliyi ${-d}, ikincini ${b} ədədinə vurub topla`,
          `Multiply the first equation by ${-d} and the second by ${b}, then add`,
          `Умножь первое уравнение на ${-d}, второе на ${b} и сложи их`,
        );
  const steps = [math`${line(det, 0)} = ${det * x}`, `$x = ${x}$, $y = ${y}$`];
  if (level === 5) {
    return {
      question: say(
        `Sistemi həll et və $xy$ hasilini tap:${system}`,
        `Solve the system and find $xy$:${system}`,
        `Реши систему и найди $xy$:${system}`,
      ),
      ...signedAmount(x * y, [-x * y, x + y, x * y + x, x * y - y]),
      explanation: worked(how.az, how.en, how.ru, ...steps, `$xy = ${x * y}$`),
    };
  }
  // The last pairs fit only one of the two equations.
  const others = [
    [y, x],
    [x, -y],
    [x + b, y - a],
    [x + d, y - c],
    [x - b, y + a],
    [-x, y],
  ] as const;
  return {
    question: say(
      `Hansı $(x\\sep y)$ cütü sistemin həllidir?${system}`,
      `Which pair $(x\\sep y)$ solves the system?${system}`,
      `Какая пара $(x\\sep y)$ является решением системы?${system}`,
    ),
    ...formulas(
      point(x, y),
      others.map(([m, n]) => point(m, n)),
    ),
    explanation: worked(how.az, how.en, how.ru, ...steps),
  };
});

export const museumTickets = kind('museum-tickets', [3, 5], (dice, level) => {
  const [child, gap] = [dice.int(2, 7), dice.int(2, 8)];
  const adult = child + gap;
  if (level <= 4) {
    const [adults, children] = differentRolls(dice, 3, 8 * level - 10);
    const [all, total] = [adults + children, adults * adult + children * child];
    const [a, c, paid] = [counted(adult, MANAT), counted(child, MANAT), counted(total, MANAT)];
    return {
      question: say(
        `Muzeyə böyük bileti ${a.az}, uşaq bileti ${c.az}dır. ${all} bilet üçün ${paid.az} ödənildi. Neçə uşaq bileti alınıb?`,
        `A museum ticket costs ${a.en} for an adult and ${c.en} for a child. ${all} tickets cost ${paid.en}. How many were for children?`,
        `Взрослый билет в музей стоит ${a.ru}, детский — ${c.ru}. За ${all} ${ruForm(all, 'билет', 'билета', 'билетов')} заплатили ${paid.ru}. Сколько было детских билетов?`,
      ),
      ...amount(children, [adults, all / 2]),
      explanation: worked(
        'Uşaq biletlərinin sayı $x$ olsun',
        'Let $x$ tickets be for children',
        'Пусть детских билетов $x$',
        math`${child}x + ${adult}(${all} - x) = ${total}`,
        math`${gap}x = ${gap * children}`,
        `$x = ${children}$`,
      ),
    };
  }
  const [m, n] = differentRolls(dice, 2, 5);
  const [first, second] = [m * adult + n * child, n * adult + m * child];
  const [one, two] = [counted(first, MANAT), counted(second, MANAT)];
  return {
    question: say(
      `${m} böyük və ${n} uşaq bileti ${one.az}, ${n} böyük və ${m} uşaq bileti isə ${two.az}dır. Bir böyük bileti neçəyədir?`,
      `${m} adult and ${n} child tickets cost ${one.en}, while ${n} adult and ${m} child tickets cost ${two.en}. What does an adult ticket cost?`,
      `Билеты для ${m} взрослых и ${n} детей стоят ${one.ru}, а для ${n} взрослых и ${m} детей — ${two.ru}. Сколько стоит взрослый билет?`,
    ),
    ...amount(adult, [child, adult + child, gap], MANAT),
    explanation: worked(
      `$${m}x + ${n}y = ${first}$ və $${n}x + ${m}y = ${second}$ tənliklərini topla və çıx`,
      `Add and subtract the equations $${m}x + ${n}y = ${first}$ and $${n}x + ${m}y = ${second}$`,
      `Сложи и вычти уравнения $${m}x + ${n}y = ${first}$ и $${n}x + ${m}y = ${second}$`,
      `$x + y = ${adult + child}$`,
      `$x - y = ${gap}$`,
      `$x = ${adult}$`,
    ),
  };
});

export const hensAndSheep = kind('hens-and-sheep', [2, 4], (dice, level) => {
  const [hens, sheep] = differentRolls(dice, 3, 6 * level);
  const [heads, legs] = [hens + sheep, 2 * hens + 4 * sheep];
  return {
    question: say(
      `Həyətdə toyuqlar və qoyunlar var. Onların cəmi ${heads} başı və ${legs} ayağı var. Həyətdə neçə qoyun var?`,
      `Hens and sheep in a yard have ${heads} heads and ${legs} legs in all. How many sheep are there?`,
      `Во дворе куры и овцы. Всего у них ${heads} ${ruForm(heads, 'голова', 'головы', 'голов')} и ${legs} ${ruForm(legs, 'нога', 'ноги', 'ног')}. Сколько во дворе овец?`,
    ),
    ...amount(sheep, [hens, 2 * sheep, legs / 4]),
    explanation: worked(
      'Qoyunların sayı $x$ olsun',
      'Let there be $x$ sheep',
      'Пусть овец $x$',
      math`4x + 2(${heads} - x) = ${legs}`,
      `$2x = ${2 * sheep}$`,
      `$x = ${sheep}$`,
    ),
  };
});

const FLIPPED = { '<': '>', '>': '<', '\\le': '\\ge', '\\ge': '\\le' } as const;

export const linearInequality = kind('linear-inequality', [1, 4], (dice, level) => {
  const sign = dice.pick(['<', '>', '\\le', '\\ge'] as const);
  const [edge, b] = signedRolls(dice, 1, 9);
  const [size, c] = [dice.int(2, 7), level === 4 ? dice.int(2, 9) : 0];
  const slope = level <= 2 ? size : -size;
  const shift = level === 1 ? 0 : b;
  const source = `${line(slope + c, shift)} ${sign} ${line(c, slope * edge + shift)}`;
  const collect =
    level === 1
      ? say('', '', '')
      : say(
          'Məchullu hədləri sola, ədədləri sağa keçir. ',
          'Collect the unknown on the left and the numbers on the right. ',
          'Перенеси неизвестное влево, а числа вправо. ',
        );
  const dividing =
    slope > 0
      ? say(
          'Müsbət ədədə böldükdə bərabərsizlik işarəsi dəyişmir',
          'Dividing by a positive number keeps the inequality sign',
          'При делении на положительное число знак неравенства сохраняется',
        )
      : say(
          'Mənfi ədədə böldükdə bərabərsizlik işarəsi əksinə dəyişir',
          'Dividing by a negative number reverses the inequality sign',
          'При делении на отрицательное число знак неравенства меняется',
        );
  const [right, wrong] = slope > 0 ? [sign, FLIPPED[sign]] : [FLIPPED[sign], sign];
  return {
    question: say(
      `Bərabərsizliyi həll et: $${source}$`,
      `Solve the inequality: $${source}$`,
      `Реши неравенство: $${source}$`,
    ),
    ...formulas(`x ${right} ${edge}`, [
      `x ${wrong} ${edge}`,
      `x ${right} ${-edge}`,
      `x ${wrong} ${-edge}`,
    ]),
    explanation: worked(
      collect.az + dividing.az,
      collect.en + dividing.en,
      collect.ru + dividing.ru,
      math`${slope}x ${sign} ${slope * edge}`,
      `$x ${right} ${edge}$`,
    ),
  };
});

export const integerSolutions = kind('integer-solutions', [3, 5], (dice, level) => {
  const [low, count, k, b] = [dice.int(-7, 2), dice.int(4, 11), dice.int(2, 5), dice.signed(1, 9)];
  const high = low + count;
  const source =
    level === 5
      ? `|${line(1, b)}| < ${count}`
      : level === 4
        ? `${b - k * high} \\le ${terms([
            [b, ''],
            [-k, 'x'],
          ])} < ${b - k * low}`
        : `${k * low + b} < ${line(k, b)} \\le ${k * high + b}`;
  const [range, first, last] =
    level === 5
      ? [`${-count - b} < x < ${count - b}`, 1 - count - b, count - b - 1]
      : [`${low} < x \\le ${high}`, low + 1, high];
  const right = last - first + 1;
  return {
    question: say(
      `$${source}$ bərabərsizliyinin neçə tam həlli var?`,
      `How many integers satisfy $${source}$?`,
      `Сколько целых решений имеет неравенство $${source}$?`,
    ),
    ...amount(right, [right + 1, right - 1, count - 1, right + 2]),
    explanation: worked(
      `Həll $${range}$ olur. Ən kiçik tam həll ${first}, ən böyük ${last}`,
      `It gives $${range}$, so the integers run from ${first} to ${last}`,
      `Получаем $${range}$, то есть целые числа от ${first} до ${last}`,
      math`${last} - ${bracketed(first)} + 1 = ${right}`,
    ),
  };
});

export const liftLoad = kind('lift-load', [2, 5], (dice, level) => {
  if (level === 5) {
    const [card, cheap, gap] = [dice.int(15, 60), dice.int(2, 6), dice.int(2, 6)];
    const right = Math.floor(card / gap) + 1;
    const [fee, low, full] = [
      counted(card, MANAT),
      counted(cheap, MANAT),
      counted(cheap + gap, MANAT),
    ];
    return {
      question: say(
        `Hovuza giriş ${full.az}dır. Qiyməti ${fee.az} olan klub kartı ilə giriş ${low.az} olur. Ən azı neçə girişdə kart almaq daha ucuz başa gəlir?`,
        `A swim costs ${full.en}. With a club card for ${fee.en}, it costs ${low.en}. What is the least number of swims for which the card works out cheaper?`,
        `Посещение бассейна стоит ${full.ru}. С клубной картой за ${fee.ru} оно стоит ${low.ru}. При каком наименьшем числе посещений с картой выйдет дешевле?`,
      ),
      ...amount(right, [right - 1, Math.ceil(card / (cheap + gap)), Math.ceil(card / cheap)]),
      explanation: worked(
        'Bərabərsizliyin ən kiçik tam həllini tap',
        'Find the least whole solution of the inequality',
        'Найди наименьшее целое решение неравенства',
        math`${card} + ${cheap}x < ${cheap + gap}x`,
        math`${gap}x > ${card}`,
        `$x = ${right}$`,
      ),
    };
  }
  const [limit, porter, box] = [
    50 * dice.int(6, 4 * level + 2),
    dice.int(65, 95),
    5 * dice.int(4, 11),
  ];
  const right = Math.floor((limit - porter) / box);
  return {
    question: say(
      `Lift ən çoxu ${limit} kq yük qaldırır. Kütləsi ${porter} kq olan fəhlə özü ilə hər biri ${box} kq olan ən çoxu neçə qutu götürə bilər?`,
      `A lift carries at most ${limit} kg. A porter weighs ${porter} kg. What is the greatest number of ${box} kg boxes he can take with him?`,
      `Лифт поднимает не более ${limit} кг. Какое наибольшее число коробок по ${box} кг может взять с собой грузчик массой ${porter} кг?`,
    ),
    ...amount(right, [right + 1, Math.floor(limit / box)]),
    explanation: worked(
      'Bərabərsizliyin ən böyük tam həllini tap',
      'Find the greatest whole solution of the inequality',
      'Найди наибольшее целое решение неравенства',
      math`${porter} + ${box}x \le ${limit}`,
      math`${box}x \le ${limit - porter}`,
      `$x = ${right}$`,
    ),
  };
});
