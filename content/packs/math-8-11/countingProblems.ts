import {
  binomial,
  gcd,
  math,
  positive,
  say,
  span,
  template,
  worked,
} from '../../math/senior/writing';

const pigeonhole = template('s-pack-pigeonhole', [1, 1], (dice) => {
  const half = dice.int(6, 15);
  const n = 2 * half;
  return {
    question: say(
      `1, 2, …, ${n} ədədlərindən ən azı neçəsini götürmək lazımdır ki, onların arasında cəmi ${n + 1} olan iki ədəd mütləq olsun?`,
      `How many of the numbers 1, 2, …, ${n} must be taken, at the least, to be sure that two of them add up to ${n + 1}?`,
      `Какое наименьшее количество чисел из 1, 2, …, ${n} нужно взять, чтобы среди них наверняка нашлись два с суммой ${n + 1}?`,
    ),
    ...positive(half + 1, [half, half + 2, n - 1]),
    explanation: worked(
      `Ədədlər cəmi ${n + 1} olan ${half} cütə ayrılır. Hər cütdən birini götürmək kifayət etmir, daha bir ədəd isə hansısa cütü tamamlayır`,
      `The numbers form ${half} pairs with sum ${n + 1}. One from each pair is not enough, but one more must complete a pair`,
      `Числа разбиваются на ${half} пар с суммой ${n + 1}. По одному из каждой пары недостаточно, а ещё одно число обязательно дополнит какую-то пару`,
      math`${half} + 1 = ${half + 1}`,
    ),
  };
});

const stairs = template('s-pack-stairs', [2, 2], (dice) => {
  const n = dice.int(7, 12);
  const ways = span(3, n).reduce((row) => [...row, (row.at(-1) ?? 0) + (row.at(-2) ?? 0)], [1, 2]);
  const [twoBack = 0, oneBack = 0, count = 0] = ways.slice(-3);
  return {
    question: say(
      `Pilləkənin ${n} pilləsi var. Hər addımda bir və ya iki pillə qalxmaqla ona neçə üsulla çıxmaq olar?`,
      `A staircase has ${n} steps. In how many ways can you climb it, going up one or two steps at a time?`,
      `У лестницы ${n} ступенек. Сколькими способами можно по ней подняться, шагая на одну или на две ступеньки?`,
    ),
    ...positive(count, [oneBack, count + oneBack, 2 * oneBack, 2 * twoBack]),
    explanation: worked(
      'Hər pilləyə bir və ya iki pillə aşağıdan gəlinir, ona görə hər say əvvəlki ikisinin cəmidir',
      'Each step is reached from one or two steps below, so each count is the sum of the two before it',
      'На каждую ступеньку попадают с одной из двух предыдущих, поэтому каждое число способов равно сумме двух предыдущих',
      ways.join(', '),
    ),
  };
});

const stoneGame = template('s-pack-stone-game', [3, 3], (dice) => {
  const [n, most] = [dice.int(30, 90), dice.int(6, 9)];
  const move = n % (most + 1);
  if (move === 0) return null;
  return {
    question: say(
      `Topada ${n} daş var. İki oyunçu növbə ilə ən azı 1, ən çoxu ${most} daş götürür. Sonuncu daşı götürən udur. Birinci oyunçu mütləq udmaq üçün ilk gedişdə neçə daş götürməlidir?`,
      `A pile has ${n} stones. Two players in turn take from 1 to ${most} stones, and whoever takes the last one wins. How many must the first player take at first to be sure of winning?`,
      `Число камней в куче равно ${n}. Двое по очереди берут от 1 до ${most} камней, выигрывает взявший последний. Сколько камней должен взять первый игрок первым ходом, чтобы наверняка выиграть?`,
    ),
    right: move,
    wrong: dice.sample(
      span(1, most).filter((other) => other !== move),
      3,
    ),
    explanation: worked(
      `Rəqibə ${most + 1} ədədinə bölünən sayda daş saxlamaq, sonra onun hər gedişini ${most + 1} daşa tamamlamaq lazımdır. Deməli, qalıq qədər götürülür`,
      `Leave a multiple of ${most + 1}, then top each move of the other player up to ${most + 1}. So take the remainder`,
      `Нужно оставить сопернику число, кратное ${most + 1}, и затем дополнять каждый его ход до ${most + 1}. Значит, берём остаток`,
      math`${n} = ${most + 1} \cdot ${(n - move) / (most + 1)} + ${move}`,
    ),
  };
});

const gridDiagonal = template('s-pack-grid-diagonal', [4, 4], (dice) => {
  const [k, a, b] = [dice.int(3, 8), dice.int(2, 5), dice.int(6, 9)];
  if (gcd(a, b) > 1) return null;
  const [m, n] = [k * a, k * b];
  const size = `${m} × ${n}`;
  return {
    question: say(
      `Damalı ${size} düzbucaqlısının diaqonalı neçə damanın daxilindən keçir?`,
      `Through the inside of how many cells does a diagonal of a ${size} grid pass?`,
      `Через внутренности скольких клеток проходит диагональ клетчатого прямоугольника со сторонами ${m} и ${n}?`,
    ),
    ...positive(m + n - k, [m + n - 1, m + n, n, m + n - 2 * k]),
    explanation: worked(
      `Düyünlər diaqonalı ${k} bərabər hissəyə bölür, çünki tərəflərin ƏBOB-u budur. Hər hissə bir damada başlayır, ${a - 1} və ${b - 1} xətti kəsərək hər dəfə yeni damaya keçir`,
      `Grid points cut the diagonal into ${k} equal parts, the greatest common divisor of the sides. Each part starts in one cell and enters a new one at each of the ${a - 1} + ${b - 1} lines it crosses`,
      `Узлы делят диагональ на равные части, их число равно НОД сторон, то есть ${k}. Каждая часть начинается в одной клетке и входит в новую на каждой из ${a - 1} + ${b - 1} линий`,
      math`${k} \cdot ${a + b - 1} = ${m + n - k}`,
    ),
  };
});

const noNeighbours = template('s-pack-no-neighbours', [4, 4], (dice) => {
  const [n, k] = [dice.int(10, 15), dice.int(3, 4)];
  const count = binomial(n - k + 1, k);
  return {
    question: say(
      `Rəfdə ${n} kitab düzülüb. Heç ikisi yanaşı olmayan ${k} kitabı neçə üsulla seçmək olar?`,
      `${n} books stand on a shelf. In how many ways can ${k} be chosen so that no two are neighbours?`,
      `На полке стоят ${n} книг. Сколькими способами можно выбрать ${k} книги так, чтобы никакие две не стояли рядом?`,
    ),
    ...positive(count, [
      binomial(n - k, k),
      binomial(n - k + 2, k),
      binomial(n, k),
      binomial(n - k + 1, k - 1),
    ]),
    explanation: worked(
      `Qalan ${n - k} kitabın arasında və kənarlarında ${n - k + 1} yer var. Seçilən kitablar bu yerlərdən müxtəlif olanlarını tutur`,
      `The ${n - k} books left have ${n - k + 1} gaps between and beside them, and the chosen books stand in different gaps`,
      `Между оставшимися книгами и по краям есть ${n - k + 1} промежутков, и выбранные книги занимают разные промежутки`,
      math`C_{${n - k + 1}}^{${k}} = ${count}`,
    ),
  };
});

const countingOut = template('s-pack-counting-out', [5, 5], (dice) => {
  const n = dice.int(20, 120);
  const extra = n - 2 ** Math.floor(Math.log2(n));
  if (extra < 4) return null;
  const last = 2 * extra + 1;
  return {
    question: say(
      `Çevrə boyunca 1, 2, …, ${n} ədədləri yazılıb. Dövrə vuraraq qalan ədədlərdən hər ikincisi silinir: 2, 4, 6 və s. Sonda hansı ədəd qalır?`,
      `The numbers 1, 2, …, ${n} stand in a circle. Going round and round, every second remaining number is crossed out: 2, 4, 6 and so on. Which is left last?`,
      `По кругу стоят числа 1, 2, …, ${n}. Идя по кругу, вычёркивают каждое второе из оставшихся: 2, 4, 6 и так далее. Какое число останется последним?`,
    ),
    right: last,
    wrong: dice.sample(
      [last - 2, last + 2, last - 4, last + 4, last - 8, last + 8].filter((place) => place <= n),
      3,
    ),
    explanation: worked(
      `Ədədlərin sayı ikinin qüvvəti olduqda sayın başlandığı ədəd qalır. ${extra} ədəd silindikdən sonra ${n - extra} ədəd qalır və say növbəti ədəddən başlanır`,
      `When the count is a power of two, the number that starts the round survives. After ${extra} are crossed out, ${n - extra} remain, and the next number starts`,
      `Если количество чисел — степень двойки, остаётся то, с которого начат счёт. После ${extra} вычёркиваний их станет ${n - extra}, и счёт начнётся со следующего числа`,
      math`2 \cdot ${extra} + 1 = ${last}`,
    ),
  };
});

const shortestPath = template('s-pack-shortest-path', [5, 5], (dice) => {
  const [rise, run, length] = dice.pick([
    [5, 12, 13],
    [8, 15, 17],
    [9, 12, 15],
    [12, 16, 20],
    [7, 24, 25],
  ] as const);
  const a = dice.int(2, rise - 2);
  const b = rise - a;
  const shown = math`\sqrt{x^{2} + ${a * a}} + \sqrt{(${run} - x)^{2} + ${b * b}}`;
  return {
    question: say(
      `${shown} ifadəsinin ən kiçik qiymətini tap.`,
      `Find the least value of ${shown}.`,
      `Найди наименьшее значение выражения ${shown}.`,
    ),
    ...positive(length, [run, run + rise, length + 1, length - 1]),
    explanation: worked(
      `Bu, $(0\\sep ${a})$ nöqtəsindən $(x\\sep 0)$ nöqtəsinə, oradan $(${run}\\sep ${-b})$ nöqtəsinə gedən yolun uzunluğudur. Ən qısa yol düz xətt parçasıdır`,
      `This is the length of a path from $(0\\sep ${a})$ through $(x\\sep 0)$ to $(${run}\\sep ${-b})$. The shortest such path is straight`,
      `Это длина пути из точки $(0\\sep ${a})$ через $(x\\sep 0)$ в точку $(${run}\\sep ${-b})$. Кратчайший такой путь — отрезок`,
      math`\sqrt{${run}^{2} + ${rise}^{2}} = ${length}`,
    ),
  };
});

const fewestMoves = template('s-pack-fewest-moves', [1, 1], (dice) => {
  const target = dice.int(40, 200);
  const back = (n: number): number[] => (n === 1 ? [1] : [n, ...back(n % 2 === 0 ? n / 2 : n - 1)]);
  const path = back(target);
  return {
    question: say(
      `Kalkulyator ədədi yalnız ikiyə vura və ya bir vahid artıra bilir. Ekranda 1 yazılıb. ${target} almaq üçün ən azı neçə əməl lazımdır?`,
      `A calculator can only double a number or add one to it. It shows 1. What is the least number of operations needed to reach ${target}?`,
      `Калькулятор умеет только удваивать число или прибавлять единицу. На экране 1. За какое наименьшее число операций можно получить ${target}?`,
    ),
    ...positive(path.length - 1, [path.length, path.length - 2]),
    explanation: worked(
      `Sondan gedirik. Tək ədəddən yalnız vahid çıxmaq olar, cüt ədədi isə dərhal yarıya bölmək sərfəlidir. ${path.length - 1} addım alınır`,
      `Work backwards. An odd number can only lose one, and an even one is best halved at once. That takes ${path.length - 1} steps`,
      `Идём с конца. Из нечётного числа можно только вычесть единицу, а чётное выгоднее сразу разделить пополам. Число шагов равно ${path.length - 1}`,
      path.join(' → '),
    ),
  };
});

export const COUNTING_PROBLEMS = [
  pigeonhole,
  fewestMoves,
  stairs,
  stoneGame,
  gridDiagonal,
  noNeighbours,
  countingOut,
  shortestPath,
];
