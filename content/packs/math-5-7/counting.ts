import { over, ruForm, say, span, sum } from '../../kit';
import { amount, share, tidied } from '../../math/middle/answers';
import { differentRolls, kind, math, worked } from '../../math/middle/drafting';

const knockout = kind('knockout', [1, 1], (dice) => {
  const players = dice.int(37, 95);
  return {
    question: say(
      `Güləş yarışında ${players} idmançı iştirak edir. Uduzan yarışdan çıxır, heç-heçə olmur. Çempionu müəyyən etmək üçün neçə görüş keçirilməlidir?`,
      `A wrestling contest has ${players} entrants. Whoever loses a bout is out, and there are no draws. How many bouts decide the champion?`,
      `В турнире ${players} ${ruForm(players, 'борец', 'борца', 'борцов')}. Проигравший выбывает, ничьих нет. Сколько схваток нужно, чтобы определить чемпиона?`,
    ),
    ...amount(players - 1, [players, Math.floor(players / 2), 2 * players - 1, players - 2]),
    explanation: worked(
      'Mərhələləri saymağa ehtiyac yoxdur. Hər görüşdə düz bir nəfər çıxır, çempiondan başqa isə hamı çıxmalıdır',
      'There is no need to count rounds. Each bout removes exactly one wrestler, and everyone but the champion must go',
      'Считать круги не нужно. В каждой схватке выбывает ровно один, а выбыть должны все, кроме чемпиона',
      math`${players} - 1 = ${players - 1}`,
    ),
  };
});

const socks = kind('socks', [1, 1], (dice) => {
  const [[black, white, grey], wanted] = [differentRolls(dice, 8, 15), dice.int(4, 7)];
  const unlucky = 3 * (wanted - 1);
  return {
    question: say(
      `Siyirmədə ${black} qara, ${white} ağ və ${grey} boz corab var. Baxmadan ən azı neçə corab götürmək lazımdır ki, onların arasında mütləq eyni rəngli ${wanted} corab olsun?`,
      `A drawer holds ${black} black, ${white} white and ${grey} grey socks. What is the least number to take without looking to be sure of ${wanted} of one colour?`,
      `В ящике лежат носки: чёрных — ${black}, белых — ${white}, серых — ${grey}. Какое наименьшее число носков надо взять не глядя, чтобы наверняка было ${wanted} одного цвета?`,
    ),
    ...amount(unlucky + 1, [unlucky, 3 * wanted, 3 * wanted + 1, wanted + 1]),
    explanation: worked(
      `Ən pis halda hər rəngdən ${wanted - 1} corab çıxır və bu, hələ kifayət etmir. Növbəti corab hansı rəngdə olsa da, dəsti tamamlayır`,
      `At worst you get ${wanted - 1} of each colour, which is still not enough. The next sock completes a set, whatever its colour`,
      `В худшем случае попадётся по ${wanted - 1} каждого цвета, и этого ещё мало. Следующий носок любого цвета завершит набор`,
      math`3 \times ${wanted - 1} + 1 = ${unlucky + 1}`,
    ),
  };
});

const differentShares = kind('different-shares', [2, 2], (dice) => {
  const most = dice.int(8, 14);
  const least = sum(span(1, most));
  const nuts = least + dice.int(2, most - 1);
  return {
    question: say(
      `${nuts} qozun hamısını uşaqlara payladılar. Hər kəs ən azı bir qoz aldı və heç iki uşağın qozlarının sayı eyni olmadı. Ən çoxu neçə uşaq ola bilərdi?`,
      `All of ${nuts} walnuts were handed out. Every child got at least one, and no two got the same number. What is the greatest possible number of children?`,
      `Детям раздали ${nuts} ${ruForm(nuts, 'орех', 'ореха', 'орехов')}. Каждый получил хотя бы один, и у всех оказалось разное количество. Какое наибольшее число детей могло быть?`,
    ),
    ...amount(most, [most + 1, most - 1]),
    explanation: say(
      `Mümkün qədər az payla: $1 + 2 + \\ldots + ${most} = ${least}$, artıq qozları isə sonuncuya ver. Daha bir uşaq üçün ən azı ${least + most + 1} qoz lazım olardı. Cavab: ${most}.`,
      `Give as few as possible: $1 + 2 + \\ldots + ${most} = ${least}$, and the spare ones go to the last child. One more child would need at least ${least + most + 1} walnuts. So the answer is ${most}.`,
      `Раздаём как можно меньше: $1 + 2 + \\ldots + ${most} = ${least}$, а лишние отдаём последнему. Для ещё одного ребёнка орехов нужно не меньше ${least + most + 1}. Ответ: ${most}.`,
    ),
  };
});

const luckyDigit = kind('lucky-digit', [3, 3], (dice) => {
  const [digit, hundreds] = [dice.int(2, 4), dice.int(5, 9)];
  const right = 100 + 19 * (hundreds - 1);
  return {
    question: say(
      `Küçədəki evlər ardıcıl nömrələnib: ilk nömrə 1, son nömrə ${100 * hundreds - 1}. Neçə evin nömrəsində ${digit} rəqəmi var?`,
      `The houses of a street are numbered from 1 to ${100 * hundreds - 1}. How many of the numbers contain the digit ${digit}?`,
      `Дома на улице пронумерованы от 1 до ${100 * hundreds - 1}. В скольких номерах есть цифра ${digit}?`,
    ),
    ...amount(right, [100 + 20 * hundreds, 19 * hundreds, 100 + 19 * hundreds, 80 + 20 * hundreds]),
    explanation: worked(
      `${digit} ilə başlayan üçrəqəmli 100 nömrənin hamısı uyğundur. Qalan hər yüzlükdə bu rəqəm 10 dəfə təklikdə, 10 dəfə onluqda olur, bir nömrə isə iki dəfə sayılır, yəni 19 nömrə var`,
      `All 100 three-digit numbers that begin with ${digit} count. In each other hundred it is the last digit 10 times and the tens digit 10 times, with one number counted twice, which gives 19`,
      `Подходят все 100 трёхзначных номеров с первой цифрой ${digit}. В каждой другой сотне она 10 раз стоит в единицах и 10 раз в десятках, причём один номер учтён дважды, то есть номеров 19`,
      math`100 + ${hundreds - 1} \times 19 = ${right}`,
    ),
  };
});

const paintedBlock = kind('painted-block', [3, 3], (dice) => {
  const [a, b, c] = differentRolls(dice, 4, 9);
  const right = 4 * (a + b + c - 6);
  return {
    question: say(
      `Ölçüləri ${a} sm, ${b} sm və ${c} sm olan taxta tiri hər tərəfdən boyayıb tili bir santimetr olan kublara doğradılar. Neçə kubun düz iki üzü boyalıdır?`,
      `A wooden block ${a} cm by ${b} cm by ${c} cm is painted all over and cut into centimetre cubes. How many cubes have exactly two painted faces?`,
      `Брусок размером ${a} см на ${b} см на ${c} см окрасили со всех сторон и распилили на кубики с ребром один сантиметр. У скольких кубиков окрашены ровно две грани?`,
    ),
    ...amount(right, [right + 24, right + 8, right / 2, right - 8]),
    explanation: worked(
      'Belə kublar tillər boyunca yerləşir, lakin hər tilin iki ucundakı kubun üç üzü boyalıdır. Hər uzunluqda dörd til var',
      'Such cubes lie along the edges, but the two corner cubes of each edge have three painted faces. There are four edges of each length',
      'Такие кубики лежат вдоль рёбер, но у двух угловых на каждом ребре окрашены три грани. Рёбер каждой длины по четыре',
      math`4 \times (${a - 2} + ${b - 2} + ${c - 2}) = ${right}`,
    ),
  };
});

const streetRoutes = kind('street-routes', [4, 4], (dice) => {
  const [east, north] = [dice.int(4, 6), dice.int(2, 4)];
  const rows = span(1, north).reduce(
    (above) => [
      ...above,
      span(0, east).map((place) => sum(above.at(-1)?.slice(0, place + 1) ?? [])),
    ],
    [span(0, east).map(() => 1)],
  );
  const right = rows.at(-1)?.at(-1) ?? 0;
  return {
    question: say(
      `Şəhərin küçələri kvadrat tor əmələ gətirir. Məktəb evdən ${east} məhəllə şərqdə və ${north} məhəllə şimaldadır. Yalnız şərqə və şimala getməklə məktəbə neçə müxtəlif yolla çatmaq olar?`,
      `A town's streets form a square grid. The school is ${east} blocks east and ${north} blocks north of home. How many routes lead there, going only east and north?`,
      `Улицы города образуют квадратную сетку. Школа на ${east} ${ruForm(east, 'квартал', 'квартала', 'кварталов')} восточнее и на ${north} квартала севернее дома. Сколько маршрутов ведёт к ней, если идти только на восток и на север?`,
    ),
    ...amount(right, [east * north, (east + 1) * (north + 1), 2 * right, 2 ** (east + north)]),
    explanation: worked(
      'Hər yolayrıcına ya qərbdən, ya da cənubdan gəlmək olar, ona görə bu iki yolayrıcındakı yolların sayı toplanır. Küçə-küçə yazsaq, son ədəd cavabdır',
      'Each crossing is reached from the west or from the south, so add the route counts of those two. Street by street, the last number is the answer',
      'На каждый перекрёсток приходят с запада или с юга, поэтому числа маршрутов складываются. Запишем их улица за улицей, последнее число и есть ответ',
      ...rows.map((row) => row.join(', ')),
    ),
  };
});

const rectanglesInGrid = kind('rectangles-in-grid', [4, 4], (dice) => {
  const [long, wide] = [dice.int(4, 7), dice.int(2, 3)];
  const [across, down] = [sum(span(1, long)), sum(span(1, wide))];
  return {
    question: say(
      `Dama-dama vərəqdə uzunluğu ${long}, eni ${wide} dama olan düzbucaqlı çəkilib. Orada tərəfləri dama xətləri üzərində olan neçə düzbucaqlı var? Kvadratlar və fiqurun özü də sayılır.`,
      `A grid is ${long} cells long and ${wide} cells wide. How many rectangles can be traced along its lines? Squares and the whole grid count too.`,
      `Клетчатый прямоугольник имеет размер ${long} на ${wide} клетки. Сколько прямоугольников можно обвести в нём по линиям сетки? Квадраты и он сам тоже считаются.`,
    ),
    ...amount(across * down, [
      long * wide + 1,
      across * wide,
      2 * across * down,
      (across + long + 1) * down,
    ]),
    explanation: worked(
      `Düzbucaqlını iki şaquli və iki üfüqi xətt müəyyən edir. ${long + 1} xətdən ikisini ${across} üsulla, ${wide + 1} xətdən ikisini ${down} üsulla seçmək olar`,
      `A rectangle is fixed by two lines in each direction. Two of ${long + 1} lines can be chosen in ${across} ways, and two of ${wide + 1} in ${down} ways`,
      `Прямоугольник задают две вертикальные и две горизонтальные линии. Число пар из ${long + 1} линий равно ${across}, а из ${wide + 1} линий равно ${down}`,
      math`${across} \times ${down} = ${across * down}`,
    ),
  };
});

const trailingZeros = kind('trailing-zeros', [4, 4], (dice) => {
  const n = dice.int(51, 120);
  const [fives, doubles] = [Math.floor(n / 5), Math.floor(n / 25)];
  const product = math`1 \times 2 \times 3 \times \ldots \times ${n}`;
  return {
    question: say(
      `${product} hasili neçə sıfırla qurtarır?`,
      `How many zeros does the product ${product} end with?`,
      `Сколькими нулями оканчивается произведение ${product}?`,
    ),
    ...amount(fives + doubles, [fives, Math.floor(n / 10), fives + Math.floor(n / 10)]),
    explanation: worked(
      `Hər sıfır $2 \\times 5$ cütündən yaranır. İkilər çoxdur, ona görə beşləri sayırıq: ${fives} vuruq beşə bölünür, onlardan ${doubles} dənəsi 25 ədədinə bölünür və daha bir beş verir`,
      `Each zero comes from a pair $2 \\times 5$. Twos are plentiful, so count the fives. There are ${fives} multiples of 5, and the ${doubles} multiples of 25 each give one more`,
      `Каждый ноль даёт пара $2 \\times 5$. Двоек хватает, поэтому считаем пятёрки. Множителей, кратных 5, всего ${fives}, а ${doubles} из них кратны 25 и дают ещё по одной`,
      math`${fives} + ${doubles} = ${fives + doubles}`,
    ),
  };
});

const telescope = kind('telescope', [4, 4], (dice) => {
  const [first, last] = [dice.int(2, 4), dice.pick([12, 20, 24, 36, 60])];
  const term = (n: number) => over(1, `${n} \\times ${n + 1}`);
  const total = math`${term(first)} + ${term(first + 1)} + \ldots + ${term(last - 1)}`;
  return {
    question: say(`Cəmi tap: ${total}`, `Find the sum: ${total}`, `Найди сумму: ${total}`),
    ...share(
      [last - first, first * last],
      [
        [last - 1, last],
        [1, first],
        [last + first, first * last],
        [1, last],
      ],
    ),
    explanation: worked(
      'Hər kəsr iki kəsrin fərqidir. Topladıqda ilk və son hədlərdən başqa hamısı islah olunur',
      'Each fraction is a difference of two. When they are added, all but the first and last terms cancel',
      'Каждая дробь равна разности двух дробей. При сложении сокращается всё, кроме первого и последнего членов',
      math`${term(first)} = ${over(1, first)} - ${over(1, first + 1)}`,
      math`${over(1, first)} - ${over(1, last)} = ${tidied(last - first, first * last)}`,
    ),
  };
});

const lockers = kind('lockers', [5, 5], (dice) => {
  const count = 10 * dice.int(5, 30);
  const root = Math.floor(Math.sqrt(count));
  return {
    question: say(
      `${count} bağlı şkaf ardıcıl nömrələnib. Birinci şagird hamısını açır. İkinci şagird hər ikinci, üçüncü şagird hər üçüncü şkafın vəziyyətini dəyişir və s. Şagirdlərin sayı şkafların sayı qədərdir. Sonda neçə şkaf açıq qalır?`,
      `${count} closed lockers stand in a row. The first pupil opens them all. The second opens or shuts every second one, the third every third one, and so on, with as many pupils as lockers. How many end up open?`,
      `В ряд стоят ${count} закрытых шкафчиков. Первый ученик открывает все. Второй открывает или закрывает каждый второй, третий — каждый третий и так далее. Учеников столько же, сколько шкафчиков. Сколько шкафчиков останутся открытыми?`,
    ),
    ...amount(root, [root + 1, count / 2, 2 * root]),
    explanation: say(
      `Şkafa nömrəsinin bölənlərinin sayı qədər toxunurlar. Bölənlər cüt-cüt olur, yalnız tam kvadratlarda bir bölən cütsüz qalır. Deməli, $1^2$, $2^2$, …, $${root}^2$ nömrəli şkaflar açıqdır. Cavab: ${root}.`,
      `A locker is touched once for each divisor of its number. Divisors come in pairs, except in a perfect square. So the open lockers are $1^2$, $2^2$, …, $${root}^2$, which makes ${root}.`,
      `Шкафчик трогают столько раз, сколько делителей у его номера. Делители разбиваются на пары у всех чисел, кроме точных квадратов. Значит, открыты номера $1^2$, $2^2$, …, $${root}^2$. Ответ: ${root}.`,
    ),
  };
});

export const COUNTING_PROBLEMS = [
  knockout,
  socks,
  differentShares,
  luckyDigit,
  paintedBlock,
  streetRoutes,
  rectanglesInGrid,
  trailingZeros,
  telescope,
  lockers,
];
