import {
  anyNumber,
  math,
  positive,
  say,
  span,
  sum,
  template,
  worked,
} from '../../math/senior/writing';

const trailingZeros = template('s-pack-trailing-zeros', [2, 2], (dice) => {
  const n = dice.int(50, 124);
  const [fives, extra] = [Math.floor(n / 5), Math.floor(n / 25)];
  return {
    question: say(
      `$${n}!$ ədədi neçə sıfırla qurtarır?`,
      `How many zeros does $${n}!$ end in?`,
      `Сколькими нулями оканчивается число $${n}!$?`,
    ),
    right: fives + extra,
    // Each slip misses some of the fives.
    wrong: [fives, Math.floor(n / 10), fives + 1],
    explanation: worked(
      'Hər sıfır bir cüt 2 və 5 vuruğundan yaranır, ikilər isə artıqlaması ilə var. Beşin hər misli bir, iyirmi beşin hər misli daha bir 5 verir',
      'Each zero needs a factor 2 and a factor 5, and twos are plentiful. Each multiple of 5 gives a five, and each multiple of 25 one more',
      'Каждый нуль даёт пара множителей 2 и 5, а двоек в избытке. Каждое кратное 5 даёт одну пятёрку, а кратное 25 — ещё одну',
      math`${fives} + ${extra} = ${fives + extra}`,
    ),
  };
});

const lockers = template('s-pack-lockers', [3, 3], (dice) => {
  const n = 10 * dice.int(6, 40);
  const open = Math.floor(Math.sqrt(n));
  return {
    question: say(
      `Bağlı şkaflar nömrələnib: 1, 2, …, ${n}. Hər $k$ nömrəsi üçün növbə ilə nömrəsi $k$ ədədinə bölünən bütün şkafların vəziyyəti dəyişdirilir: bağlı açılır, açıq bağlanır. Sonda neçə şkaf açıq qalır?`,
      `Closed lockers are numbered 1, 2, …, ${n}. For each number $k$ in turn, every locker whose number is divisible by $k$ is switched: opened if closed, closed if open. How many end up open?`,
      `Закрытые шкафчики пронумерованы: 1, 2, …, ${n}. Для каждого номера $k$ по очереди переключают все шкафчики с номерами, кратными $k$: закрытые открывают, открытые закрывают. Сколько в итоге останется открытых?`,
    ),
    ...positive(open, [open + 1, 2 * open, open - 1]),
    explanation: worked(
      'Şkaf nömrəsinin bölənləri qədər dəyişdirilir. Bölənlər cütlərə ayrılır, yalnız tam kvadratlarda onların sayı təkdir',
      'A locker is switched once for each divisor of its number. Divisors pair up, so only perfect squares have an odd number of them',
      'Шкафчик переключают столько раз, сколько делителей у его номера. Делители разбиваются на пары, и нечётно их число только у квадратов',
      math`${open}^{2} \le ${n} < ${open + 1}^{2}`,
    ),
  };
});

const telescope = template('s-pack-telescope', [2, 2], (dice) => {
  const top = dice.int(7, 20);
  const last = top * top;
  const shown = math`\frac{1}{\sqrt{k} + \sqrt{k + 1}}`;
  return {
    question: say(
      `$k$ = 1, 2, …, ${last - 1} üçün bütün ${shown} kəsrlərinin cəmini tap.`,
      `Add up the fractions ${shown} for $k$ = 1, 2, …, ${last - 1}.`,
      `Найди сумму дробей ${shown} для $k$ = 1, 2, …, ${last - 1}.`,
    ),
    right: top - 1,
    // The first root is forgotten or added, or nothing cancels.
    wrong: [top, top + 1, 2 * top - 2],
    explanation: worked(
      'Qoşmaya vurduqda hər kəsr $\\sqrt{k + 1} - \\sqrt{k}$ olur. Cəmdə kənardakılardan başqa bütün köklər islah olunur',
      'Multiplying by the conjugate turns each fraction into $\\sqrt{k + 1} - \\sqrt{k}$. In the sum all roots cancel but the outer two',
      'После умножения на сопряжённое каждая дробь равна $\\sqrt{k + 1} - \\sqrt{k}$. В сумме уничтожаются все корни, кроме крайних',
      math`\sqrt{${last}} - 1 = ${top - 1}`,
    ),
  };
});

const board = template('s-pack-board', [1, 1], (dice) => {
  const n = dice.int(10, 30);
  const all = sum(span(1, n));
  return {
    question: say(
      `Lövhədə 1, 2, …, ${n} ədədləri yazılıb. Hər gedişdə iki $a$ və $b$ ədədi silinir, yerinə $a + b - 1$ yazılır. Sonda hansı ədəd qalacaq?`,
      `The numbers 1, 2, …, ${n} are on a board. A move replaces two numbers $a$ and $b$ by $a + b - 1$. Which number is left at the end?`,
      `На доске написаны числа 1, 2, …, ${n}. За ход два числа $a$ и $b$ заменяют числом $a + b - 1$. Какое число останется в конце?`,
    ),
    ...positive(all - n + 1, [all - n, all, all - 1]),
    explanation: worked(
      `Hansı ədədlərin seçilməsindən asılı olmayaraq, hər gediş cəmi 1 vahid azaldır. Başlanğıc cəm ${all}, gedişlərin sayı ${n - 1} olur`,
      `Whichever numbers are chosen, a move lowers the total by 1. The total starts at ${all}, and there are ${n - 1} moves`,
      `Какие бы числа ни выбрать, ход уменьшает сумму на 1. Вначале сумма равна ${all}, а число ходов равно ${n - 1}`,
      math`${all} - ${n - 1} = ${all - n + 1}`,
    ),
  };
});

const unitFractions = template('s-pack-unit-fractions', [5, 5], (dice) => {
  const [[p, q], a, b] = [
    dice.pick([
      [2, 3],
      [2, 5],
      [3, 5],
    ] as const),
    dice.int(1, 3),
    dice.int(1, 2),
  ];
  const [n, count] = [p ** a * q ** b, (2 * a + 1) * (2 * b + 1)];
  if (n > 100) return null;
  const equation = math`\frac{1}{x} + \frac{1}{y} = \frac{1}{${n}}`;
  return {
    question: say(
      `Neçə nizamlı $(x\\sep y)$ natural ədədlər cütü ${equation} tənliyini ödəyir?`,
      `How many ordered pairs $(x\\sep y)$ of positive integers satisfy ${equation}?`,
      `Сколько упорядоченных пар натуральных чисел $(x\\sep y)$ удовлетворяют уравнению ${equation}?`,
    ),
    ...positive(count, [(a + 1) * (b + 1), (count + 1) / 2, 2 * count]),
    explanation: worked(
      `Tənlik $(x - ${n})(y - ${n}) = ${n}^{2}$ şəklinə gəlir və hər iki vuruq müsbətdir. $${p}^{${2 * a}} \\cdot ${q}^{${2 * b}}$ ədədinin hər böləni bir cüt verir`,
      `The equation becomes $(x - ${n})(y - ${n}) = ${n}^{2}$, with both factors positive. Each divisor of $${p}^{${2 * a}} \\cdot ${q}^{${2 * b}}$ gives one pair`,
      `Уравнение приводится к виду $(x - ${n})(y - ${n}) = ${n}^{2}$, где оба множителя положительны. Каждый делитель числа $${p}^{${2 * a}} \\cdot ${q}^{${2 * b}}$ даёт одну пару`,
      math`${2 * a + 1} \cdot ${2 * b + 1} = ${count}`,
    ),
  };
});

const stamps = template('s-pack-stamps', [4, 4], (dice) => {
  const [a, b] = [dice.pick([5, 7]), dice.pick([8, 9, 11, 12, 13])];
  const most = (a - 1) * b - a;
  return {
    question: say(
      `Yalnız ${a} və ${b} qəpiklik markalar var, hərəsindən istənilən qədər. Onlarla dəqiq ödənilə bilməyən ən böyük məbləğ neçə qəpikdir?`,
      `There are plenty of stamps worth ${a} and ${b} qapiks. What is the largest sum, in qapiks, that they cannot make exactly?`,
      `Есть сколько угодно марок по ${a} и ${b} гяпиков. Какую наибольшую сумму в гяпиках нельзя набрать ими точно?`,
    ),
    ...positive(most, [a * b - 1, most + a, most - a, most + 1]),
    explanation: worked(
      `Baha markalardan 0, 1, …, ${a - 1} dənə götürməklə ${a} ədədinə bölmədə bütün qalıqlar alınır, sonra ucuz markalar əlavə olunur. Sonuncu qalıq ilk dəfə ${(a - 1) * b} məbləğində alınır, həmin qalıqlı əvvəlki məbləğ isə alınmır`,
      `Taking 0, 1, …, ${a - 1} dear stamps gives every remainder on division by ${a}, and cheap stamps do the rest. The last remainder first appears at ${(a - 1) * b}, so the sum before it with that remainder is out of reach`,
      `Взяв 0, 1, …, ${a - 1} дорогих марок, получим все остатки от деления на ${a}, а дальше добавляем дешёвые. Последний остаток впервые даёт сумма ${(a - 1) * b}, а предыдущую сумму с тем же остатком набрать нельзя`,
      math`${(a - 1) * b} - ${a} = ${most}`,
    ),
  };
});

const divisibleShift = template('s-pack-divisible-shift', [4, 4], (dice) => {
  const [k, c] = [dice.int(3, 9), dice.int(10, 60)];
  const rest = k * k + c;
  return {
    question: say(
      `$n^{2} + ${c}$ ədədinin $n + ${k}$ ədədinə bölündüyü ən böyük natural $n$ ədədini tap.`,
      `Find the largest natural $n$ for which $n^{2} + ${c}$ is divisible by $n + ${k}$.`,
      `Найди наибольшее натуральное $n$, при котором $n^{2} + ${c}$ делится на $n + ${k}$.`,
    ),
    ...positive(rest - k, [rest, rest + k, c - k, c]),
    explanation: worked(
      `$n^{2} + ${c} = (n - ${k})(n + ${k}) + ${rest}$ olduğundan $n + ${k}$ cəmi ${rest} ədədinin böləni olmalıdır. Ən böyük bölən ədədin özüdür`,
      `As $n^{2} + ${c} = (n - ${k})(n + ${k}) + ${rest}$, the number $n + ${k}$ must divide ${rest}. The largest divisor is that number itself`,
      `Так как $n^{2} + ${c} = (n - ${k})(n + ${k}) + ${rest}$, число $n + ${k}$ должно быть делителем числа ${rest}. Наибольший делитель — само это число`,
      math`n = ${rest} - ${k} = ${rest - k}`,
    ),
  };
});

const distancesSum = template('s-pack-distances-sum', [3, 3], (dice) => {
  const half = dice.int(5, 15);
  const shown = math`|x - 1| + |x - 2| + \ldots + |x - ${2 * half + 1}|`;
  return {
    question: say(
      `${shown} cəminin ən kiçik qiymətini tap.`,
      `Find the least value of ${shown}.`,
      `Найди наименьшее значение суммы ${shown}.`,
    ),
    ...anyNumber(half * (half + 1), [
      half * half,
      half * (2 * half + 1),
      (half * (half + 1)) / 2,
      (half + 1) ** 2,
    ]),
    explanation: worked(
      `Kənarlardan başlayaraq toplananları cütləşdiririk: iki nöqtəyə qədər məsafələrin cəmi onların arasındakı məsafədən az deyil. $x = ${half + 1}$ olduqda bütün cütlər üçün bərabərlik alınır`,
      `Pair the terms from the outside in. The distances to two points add up to at least the gap between them, and $x = ${half + 1}$ achieves that for every pair`,
      `Разбиваем слагаемые на пары с краёв. Сумма расстояний до двух точек не меньше расстояния между ними, и при $x = ${half + 1}$ равенство достигается во всех парах`,
      math`${2 * half} + ${2 * half - 2} + \ldots + 2 = ${half * (half + 1)}`,
    ),
  };
});

export const NUMBER_PROBLEMS = [
  board,
  trailingZeros,
  telescope,
  lockers,
  distancesSum,
  stamps,
  divisibleShift,
  unitFractions,
];
