import { counted, noun, ruForm, say, span, sum, type DrawnKind } from '../../kit';
import { kind, sentences, whole } from '../../math/primary/drafting';
import { divided, minus, plus, times } from '../../math/primary/working';

const FRIEND = noun('dost', ['friend', 'friends'], ['друг', 'друга', 'друзей']);
const PUPIL = noun('şagird', ['pupil', 'pupils'], ['ученик', 'ученика', 'учеников']);
const PAGE = noun('səhifə', ['page', 'pages'], ['страница', 'страницы', 'страниц']);

const sawnLog = kind('p-sawn-log', [1, 1], (dice) => {
  const [pieces, minutes] = [dice.int(4, 7), dice.int(2, 3)];
  const cuts = pieces - 1;
  return {
    question: say(
      `Bir kəsim ${minutes} dəqiqə çəkir. Şalbanı ${pieces} hissəyə bölmək neçə dəqiqə çəkər?`,
      `One cut takes ${minutes} minutes. How many minutes does it take to saw a log into ${pieces} pieces?`,
      `Один распил занимает ${minutes} минуты. За сколько минут бревно распилят на ${pieces} ${ruForm(pieces, 'часть', 'части', 'частей')}?`,
    ),
    ...whole(cuts * minutes, [pieces * minutes]),
    explanation: sentences(
      say(
        `Şalban əvvəlcə bir hissədir və hər kəsim bir hissə artırır. Kəsimlərin sayı: ${minus(pieces, 1)}. Vaxt:`,
        `The log starts as one piece, and each cut adds one more. That takes ${minus(pieces, 1)} cuts. The time is`,
        `Сначала кусок один, и каждый распил добавляет ещё один. Распилов нужно ${minus(pieces, 1)}. Время:`,
      ),
      `${times(cuts, minutes)}.`,
    ),
  };
});

const brothersAndSisters = kind('p-brothers-and-sisters', [1, 1], (dice) => {
  const [brothers, sisters] = [dice.int(2, 4), dice.int(2, 4)];
  return {
    question: say(
      `Ailədə ${brothers} oğlan var. Hər oğlanın ${sisters} bacısı var. Ailədə neçə uşaq var?`,
      `A family has ${brothers} boys. Each boy has ${sisters} sisters. How many children are in the family?`,
      `В семье ${brothers} мальчика. У каждого из них ${sisters} сестры. Сколько детей в семье?`,
    ),
    ...whole(brothers + sisters, [brothers * sisters + brothers, brothers * sisters]),
    explanation: sentences(
      say(
        'Bütün qardaşların bacıları eyni qızlardır, onları bir dəfə sayırıq:',
        'All the brothers share the same sisters, so the girls are counted once:',
        'Сёстры у всех братьев одни и те же, поэтому считаем их один раз:',
      ),
      `${plus(brothers, sisters)}.`,
    ),
  };
});

const handshakes = kind('p-handshakes', [2, 2], (dice) => {
  const count = dice.int(4, 7);
  const [friends, fresh] = [counted(count, FRIEND), span(1, count - 1).reverse()];
  return {
    question: say(
      `${friends.az} görüşdü və hər biri digərlərinin hər biri ilə bir dəfə əl sıxdı. Cəmi neçə dəfə əl sıxıldı?`,
      `${friends.en} meet, and each pair shakes hands once. How many handshakes are there?`,
      `Встретились ${friends.ru}, и каждый пожал руку каждому один раз. Сколько было рукопожатий?`,
    ),
    ...whole(sum(fresh), [count * (count - 1), count]),
    explanation: sentences(
      say(
        `Birinci dost ${count - 1} nəfərlə görüşür. Hər sonrakının yeni görüşləri bir vahid azdır:`,
        `The first friend greets ${count - 1} others. Each next friend has one new handshake fewer:`,
        `У первого друга рукопожатий ${count - 1}. У каждого следующего новых рукопожатий на одно меньше:`,
      ),
      `${plus(...fresh)}.`,
    ),
  };
});

const roundDance = kind('p-round-dance', [3, 3], (dice) => {
  const half = dice.int(5, 11);
  const first = dice.int(2, half - 1);
  const second = first + half;
  return {
    question: say(
      `Uşaqlar bərabər aralarla dairə boyu durub və sıra ilə nömrələnib. ${first} nömrəli uşaq ${second} nömrəli uşaqla düz üzbəüzdür. Dairədə neçə uşaq var?`,
      `Children stand evenly round a circle, numbered in order. Number ${first} is exactly opposite number ${second}. How many children are there?`,
      `Дети стоят по кругу на равных расстояниях и пронумерованы по порядку. Номер ${first} стоит точно напротив номера ${second}. Сколько всего детей?`,
    ),
    ...whole(2 * half, [2 * half - 2, 2 * half + 2, first + second]),
    explanation: say(
      `Üzbəüz uşağa qədər ${minus(second, first)} addım var. Bu, dairənin yarısıdır. Bütün dairədə ${plus(half, half)} addım, deməli, o qədər də uşaq var.`,
      `It is ${minus(second, first)} steps to the child opposite, and that is half of the circle. The whole circle has ${plus(half, half)} steps, and as many children.`,
      `Шагов до стоящего напротив — ${minus(second, first)}, и это половина круга. Во всём круге шагов ${plus(half, half)}, и детей столько же.`,
    ),
  };
});

const twoClubs = kind('p-two-clubs', [3, 3], (dice) => {
  const [both, onlyChess, onlyDance, neither] = [
    dice.int(4, 9),
    dice.int(5, 10),
    dice.int(5, 10),
    dice.int(2, 4),
  ];
  const [chess, dance, active] = [both + onlyChess, both + onlyDance, both + onlyChess + onlyDance];
  const pupils = counted(active + neither, PUPIL);
  return {
    question: say(
      `Sinifdə ${pupils.az} var. ${chess} nəfər şahmata, ${dance} nəfər rəqsə gedir, ${neither} nəfər heç birinə getmir. Neçə şagird hər ikisinə gedir?`,
      `A class has ${pupils.en}. Of them, ${chess} play chess, ${dance} dance and ${neither} do neither. How many do both?`,
      `В классе ${pupils.ru}. На шахматы ходят ${chess}, на танцы — ${dance}, никуда не ходят ${neither}. Сколько учеников ходят и туда и туда?`,
    ),
    ...whole(both, [both - neither, both + neither]),
    explanation: say(
      `Dərnəyə ${minus(active + neither, neither)} nəfər gedir. ${plus(chess, dance)} cəmində hər ikisinə gedənlər iki dəfə sayılıb. Onların sayı: ${minus(chess + dance, active)}.`,
      `${minus(active + neither, neither)} pupils do something. The sum ${plus(chess, dance)} counts those who do both twice. So there are ${minus(chess + dance, active)} of them.`,
      `В кружки ходят ${minus(active + neither, neither)}. В сумме ${plus(chess, dance)} те, кто ходит в оба, посчитаны дважды. Значит, их ${minus(chess + dance, active)}.`,
    ),
  };
});

const pageDigits = kind('p-page-digits', [4, 4], (dice) => {
  const count = dice.int(20, 60);
  const [pages, long] = [counted(count, PAGE), count - 9];
  return {
    question: say(
      `Kitabda ${pages.az} var. Birincidən başlayaraq bütün səhifələri nömrələmək üçün neçə rəqəm yazılıb?`,
      `A book has ${pages.en}, numbered from the first. How many digits are used to number them?`,
      `В книге ${pages.ru}, и все пронумерованы, начиная с первой. Сколько цифр для этого понадобилось?`,
    ),
    ...whole(9 + 2 * long, [2 * count, 7 + 2 * long], { step: 1 }),
    explanation: say(
      `İlk 9 səhifəyə 9 rəqəm gedir. Qalan ${minus(count, 9)} səhifənin hərəsinə iki rəqəm lazımdır: ${times(long, 2)}. Cəmi: ${plus(9, 2 * long)}.`,
      `The first 9 pages take 9 digits. The other ${minus(count, 9)} take two each: ${times(long, 2)}. In all, ${plus(9, 2 * long)}.`,
      `На первые 9 страниц уйдёт 9 цифр. Остальных страниц ${minus(count, 9)}, на каждую нужно две цифры: ${times(long, 2)}. Всего ${plus(9, 2 * long)}.`,
    ),
  };
});

const squaresInGrid = kind('p-squares-in-grid', [4, 4], (dice) => {
  const [rows, columns] = [3, dice.int(3, 6)];
  const bySize = span(0, rows - 1).map((shrink) => (rows - shrink) * (columns - shrink));
  const [small, middle, large] = bySize;
  return {
    question: say(
      `Damalı düzbucaqlının eni ${rows}, uzunluğu ${columns} damadır. Onun xətləri boyunca bütün ölçülərdə cəmi neçə kvadrat var?`,
      `A grid is ${rows} cells high and ${columns} cells long. How many squares of all sizes do its lines form?`,
      `Клетчатый прямоугольник имеет размер ${rows} на ${columns}. Сколько квадратов всех размеров образуют его линии?`,
    ),
    ...whole(sum(bySize), [rows * columns, rows * columns + 1]),
    explanation: sentences(
      say(
        `Ölçülərə görə say. Tərəfi 1 dama olanlar: ${small}, 2 dama: ${middle}, 3 dama: ${large}.`,
        `Count by size: ${small} with a side of 1, ${middle} with a side of 2 and ${large} with a side of 3.`,
        `Считай по размерам: со стороной 1 — ${small}, со стороной 2 — ${middle}, со стороной 3 — ${large}.`,
      ),
      `${plus(...bySize)}.`,
    ),
  };
});

const stairWays = kind('p-stair-ways', [5, 5], (dice) => {
  const steps = dice.int(5, 8);
  const ways = [1, 2];
  while (ways.length < steps) ways.push(sum(ways.slice(-2)));
  const right = ways.at(-1) ?? 0;
  return {
    question: say(
      `Dovşan hər dəfə 1 və ya 2 pillə yuxarı tullanır. O, ${steps} pilləli pilləkəni neçə müxtəlif üsulla qalxa bilər?`,
      `A rabbit hops up 1 or 2 stairs at a time. In how many different ways can it climb ${steps} stairs?`,
      `Заяц прыгает вверх на 1 или 2 ступеньки. Сколькими разными способами он может подняться на ${steps} ступенек?`,
    ),
    ...whole(right, [2 * steps, steps]),
    explanation: say(
      `Hər pilləyə ondan əvvəlki iki pillənin birindən gəlmək olar, ona görə onların üsulları toplanır. Pillə-pillə üsulların sayı: ${ways.join(', ')}.`,
      `Each stair is reached from one of the two below it, so their ways add up. Stair by stair, the ways are ${ways.join(', ')}.`,
      `На ступеньку можно попасть с одной из двух предыдущих, поэтому их способы складываются. Число способов по ступенькам: ${ways.join(', ')}.`,
    ),
  };
});

const sameColour = kind('p-same-colour', [3, 3], (dice) => {
  const [colours, wanted] = [dice.int(3, 4), dice.int(3, 5)];
  const worst = colours * (wanted - 1);
  return {
    question: say(
      `Qutuda ${colours} rəngdə çoxlu düymə var. Baxmadan ən azı neçə düymə götürmək lazımdır ki, eyni rəngli ${wanted} düymə mütləq olsun?`,
      `A box has many buttons in ${colours} colours. What is the fewest you must take, without looking, to be sure of ${wanted} of one colour?`,
      `В коробке много пуговиц ${colours} цветов. Какое наименьшее число пуговиц надо взять не глядя, чтобы среди них точно нашлись ${wanted} одного цвета?`,
    ),
    ...whole(worst + 1, [worst, colours * wanted, wanted + 1]),
    explanation: say(
      `Ən pis halda hər rəngdən ${wanted - 1} düymə çıxır: ${times(wanted - 1, colours)}. Növbəti düymə hansı rəngdə olsa, kifayət edir: ${plus(worst, 1)}.`,
      `At worst you get ${wanted - 1} of each colour: ${times(wanted - 1, colours)}. The next button completes a set, whatever its colour: ${plus(worst, 1)}.`,
      `В худшем случае попадётся по ${wanted - 1} каждого цвета: ${times(wanted - 1, colours)}. Следующая пуговица любого цвета даст нужный набор: ${plus(worst, 1)}.`,
    ),
  };
});

const pairedSum = kind('p-paired-sum', [2, 2], (dice) => {
  const last = 2 * dice.int(5, 10);
  const right = (last / 2) * (last + 1);
  return {
    question: say(
      `Cəmi tez tap:\n$1 + 2 + 3 + \\ldots + ${last}$`,
      `Find the sum quickly:\n$1 + 2 + 3 + \\ldots + ${last}$`,
      `Найди сумму быстро:\n$1 + 2 + 3 + \\ldots + ${last}$`,
    ),
    ...whole(right, [right - last, right + last / 2, (last * last) / 2]),
    explanation: sentences(
      say(
        `Ədədləri kənarlardan cütləşdir: ${plus(1, last)}, ${plus(2, last - 1)} və s. Cütlərin sayı: ${divided(last, 2)}.`,
        `Pair the numbers from the ends: ${plus(1, last)}, ${plus(2, last - 1)} and so on. There are ${divided(last, 2)} pairs.`,
        `Составь пары с краёв: ${plus(1, last)}, ${plus(2, last - 1)} и так далее. Таких пар ${divided(last, 2)}.`,
      ),
      `${times(last + 1, last / 2)}.`,
    ),
  };
});

export const COUNTING_PROBLEMS: DrawnKind[] = [
  sawnLog,
  brothersAndSisters,
  handshakes,
  pairedSum,
  roundDance,
  twoClubs,
  sameColour,
  pageDigits,
  squaresInGrid,
  stairWays,
];
