import { counted, DAY, lcm, MANAT, ruForm, say, span, sum, UNITS } from '../../kit';
import { among, amount } from '../../math/middle/answers';
import { differentRolls, kind, math, worked } from '../../math/middle/drafting';

const snail = kind('snail', [1, 1], (dice) => {
  const [slip, gain, days] = [dice.int(3, 6), dice.int(1, 2), dice.int(6, 12)];
  const climb = slip + gain;
  const height = climb + gain * (days - 1);
  return {
    question: say(
      `İlbiz hündürlüyü ${height} m olan ağaca dırmaşır. O, gündüz ${climb} m qalxır, gecə ${slip} m aşağı sürüşür. Ağacın başına neçənci gün çatacaq?`,
      `A snail climbs a tree ${height} m tall. It goes up ${climb} m each day and slips back ${slip} m each night. On which day does it reach the top?`,
      `Улитка ползёт на дерево высотой ${height} м. Днём она поднимается на ${climb} м, а ночью сползает на ${slip} м. На какой день она достигнет вершины?`,
    ),
    ...amount(days, [Math.ceil(height / gain), days - 1]),
    explanation: worked(
      `Son gün ilbiz ${climb} m qalxır və daha sürüşmür. Ondan əvvəlki ${height - climb} m yolu isə sutkada ${gain} m olmaqla gedir`,
      `On the last day it climbs ${climb} m and does not slip back. The ${height - climb} m before that go at ${gain} m a day`,
      `В последний день она проползёт ${climb} м и уже не сползёт. Предыдущие ${height - climb} м она проходит по ${gain} м за сутки`,
      math`${height - climb} \div ${gain} + 1 = ${days}`,
    ),
  };
});

const lilies = kind('lilies', [1, 1], (dice) => {
  const days = 8 * dice.int(2, 6);
  const time = counted(days, DAY);
  return {
    question: say(
      `Göldə su zanbaqlarının tutduğu sahə hər gün iki dəfə artır. Onlar bütün gölü ${days} günə örtür. Gölün dörddə birini neçə günə örtürlər?`,
      `A patch of water lilies doubles in area every day and covers a lake in ${time.en}. After how many days does it cover a quarter of the lake?`,
      `Заросли кувшинок каждый день увеличиваются вдвое и покрывают всё озеро за ${time.ru}. За сколько дней они покрывают четверть озера?`,
    ),
    ...among(days - 2, [days / 4, days / 2, days - 4, days - 1, days - 3]),
    explanation: worked(
      'Sondan geriyə get. Bir gün əvvəl gölün yarısı, iki gün əvvəl isə dörddə biri örtülmüşdü',
      'Work backwards. One day earlier half the lake was covered, and two days earlier a quarter',
      'Иди с конца. За день до этого была покрыта половина озера, а за два дня — четверть',
      math`${days} - 2 = ${days - 2}`,
    ),
  };
});

const sawnLogs = kind('sawn-logs', [2, 2], (dice) => {
  const [logs, cuts] = [dice.int(7, 19), dice.int(31, 60)];
  const pieces = logs + cuts;
  return {
    question: say(
      `Bir neçə şalbanı bir-bir mişarladılar. Cəmi ${cuts} kəsim etdilər və ${pieces} parça alındı. Əvvəlcə neçə şalban var idi?`,
      `Some logs were sawn up, one at a time. In all, ${cuts} cuts gave ${pieces} pieces. How many logs were there?`,
      `Несколько брёвен распилили по одному. Сделали ${cuts} ${ruForm(cuts, 'распил', 'распила', 'распилов')} и получили ${pieces} ${ruForm(pieces, 'кусок', 'куска', 'кусков')}. Сколько было брёвен?`,
    ),
    ...amount(logs, [logs - 1, logs + 1, 2 * logs]),
    explanation: worked(
      'Harada kəsilməsindən asılı olmayaraq, hər kəsim parçaların sayını düz bir vahid artırır',
      'Wherever it is made, each cut adds exactly one piece',
      'Где бы ни пилили, каждый распил добавляет ровно один кусок',
      math`${pieces} - ${cuts} = ${logs}`,
    ),
  };
});

const magicBridge = kind('magic-bridge', [2, 2], (dice) => {
  const toll = 8 * dice.int(2, 9);
  const [fee, last, middle] = [counted(toll, MANAT), toll / 2, (3 * toll) / 4];
  const start = (middle + toll) / 2;
  return {
    question: say(
      `Tacir sehrli körpüdən hər dəfə keçəndə pulu iki dəfə artır, sonra o, gözətçiyə ${fee.az} ödəyir. Üç keçiddən sonra tacirin heç pulu qalmadı. Əvvəlcə nə qədər pulu var idi?`,
      `Each time a merchant crosses a magic bridge his money doubles, and then he pays the keeper ${fee.en}. After three crossings he has nothing. How much had he at first?`,
      `При каждом переходе волшебного моста деньги купца удваиваются, после чего он платит сторожу ${fee.ru}. После трёх переходов денег не осталось. Сколько их было сначала?`,
    ),
    ...amount(start, [middle, last, toll, (3 * toll) / 2], MANAT),
    explanation: worked(
      'Sondan başla: hər dəfə ödənişi geri qaytar və yarıya böl',
      'Work backwards, each time giving back the toll and halving',
      'Иди с конца, каждый раз возвращая плату и деля пополам',
      math`${toll} \div 2 = ${last}`,
      math`(${last} + ${toll}) \div 2 = ${middle}`,
      math`(${middle} + ${toll}) \div 2 = ${start}`,
    ),
  };
});

const weighedInPairs = kind('weighed-in-pairs', [2, 2], (dice) => {
  const [a, b, c] = differentRolls(dice, 5, 14);
  const [all, most] = [a + b + c, Math.max(a, b, c)];
  return {
    question: say(
      `Üç qarpızı iki-iki çəkdilər və ${a + b} kq, ${b + c} kq, ${a + c} kq aldılar. Ən ağır qarpızın kütləsini tap.`,
      `Three watermelons are weighed in pairs, giving ${a + b} kg, ${b + c} kg and ${a + c} kg. How heavy is the heaviest?`,
      `Три арбуза взвесили попарно и получили ${a + b} кг, ${b + c} кг и ${a + c} кг. Какова масса самого тяжёлого?`,
    ),
    ...amount(most, [Math.min(a, b, c), all], UNITS.kg),
    explanation: worked(
      'Üç nəticənin cəminə hər qarpız iki dəfə daxildir. Ümumi kütlədən ən yüngül cütü çıxsaq, ən ağır qarpız qalır',
      'The three results together count each melon twice. Taking the lightest pair from the total leaves the heaviest melon',
      'В сумму трёх результатов каждый арбуз входит дважды. Если из общей массы вычесть самую лёгкую пару, останется самый тяжёлый',
      math`${2 * all} \div 2 = ${all}`,
      math`${all} - ${all - most} = ${most}`,
    ),
  };
});

const tornPaper = kind('torn-paper', [3, 3], (dice) => {
  const [parts, tears] = [dice.int(5, 9), dice.int(12, 25)];
  const right = 1 + tears * (parts - 1);
  return {
    question: say(
      `Vərəqi ${parts} hissəyə cırdılar. Sonra bəzi parçaları yenə ${parts} hissəyə cırdılar və bunu bir neçə dəfə təkrarladılar. Sonda neçə parça alına bilərdi?`,
      `A sheet is torn into ${parts} pieces. Some pieces are again torn into ${parts}, and so on. Which could be the number of pieces at the end?`,
      `Лист разорвали на ${parts} частей. Некоторые куски снова разорвали на ${parts} частей, и так далее. Сколько кусков могло получиться?`,
    ),
    ...among(
      right,
      dice
        .shuffle([-7, -5, -2, -1, 1, 2, 5, 7, 9])
        .filter((step) => step % (parts - 1) !== 0)
        .map((step) => right + step),
    ),
    explanation: worked(
      `Hər cırmada parçaların sayı ${parts - 1} vahid artır. Başlanğıcda bir parça olduğundan say ${parts - 1} ədədinə bölündükdə qalıq həmişə bir olur`,
      `Each tearing adds ${parts - 1} pieces. There was one at first, so dividing the count by ${parts - 1} always leaves one`,
      `Каждый раз число кусков растёт на ${parts - 1}. Сначала кусок был один, поэтому при делении их числа на ${parts - 1} остаток всегда равен единице`,
      math`${right} = ${parts - 1} \times ${tears} + 1`,
    ),
  };
});

const plusOrMinus = kind('plus-or-minus', [3, 3], (dice) => {
  const n = dice.int(9, 14);
  const [total, flipped] = [sum(span(1, n)), dice.int(n - 3, n)];
  const right = total - 2 * flipped;
  return {
    question: say(
      `Lövhədə 1, 2, 3, …, ${n} ədədləri yazılıb. Hər iki qonşu ədədin arasına üstəgəl və ya çıx işarəsi qoyulur. Hansı nəticə alına bilər?`,
      `The numbers 1, 2, 3, …, ${n} stand in a row. A plus or a minus is put in every gap. Which result is possible?`,
      `В ряд записаны числа 1, 2, 3, …, ${n}. В каждый промежуток ставят плюс или минус. Какой результат может получиться?`,
    ),
    ...among(
      right,
      dice.shuffle([-9, -7, -1, 1, 7, 9, -11, 11]).map((step) => right + step),
    ),
    explanation: worked(
      `Yalnız üstəgəllərlə cəm ${total} olur. İşarəni dəyişmək nəticəni cüt ədəd qədər dəyişir, ona görə nəticə həmişə ${total % 2 ? 'təkdir' : 'cütdür'}. Məsələn, yalnız ${flipped} ədədinin qarşısına çıx qoyaq`,
      `With pluses alone the sum is ${total}. Changing a sign changes it by an even number, so the result is always ${total % 2 ? 'odd' : 'even'}. For example, put a minus only before ${flipped}`,
      `С одними плюсами сумма равна ${total}. Смена знака меняет её на чётное число, поэтому результат всегда ${total % 2 ? 'нечётный' : 'чётный'}. Например, поставим минус только перед числом ${flipped}`,
      math`${total} - 2 \times ${flipped} = ${right}`,
    ),
  };
});

const oneShort = kind('one-short', [3, 3], (dice) => {
  const [a, b, c] = dice.pick([
    [3, 4, 5],
    [4, 5, 6],
    [4, 6, 7],
    [5, 6, 8],
    [4, 6, 9],
    [3, 5, 7],
  ] as const);
  const full = lcm(lcm(a, b), c);
  return {
    question: say(
      `Rəqqaslar hər cərgədə ${a} nəfər düzüləndə ${a - 1} nəfər artıq qalır. Cərgədə ${b} nəfər olanda ${b - 1} nəfər, ${c} nəfər olanda isə ${c - 1} nəfər artıq qalır. Ən azı neçə rəqqas var?`,
      `Dancers in rows of ${a} leave ${a - 1} over, in rows of ${b} leave ${b - 1}, and in rows of ${c} leave ${c - 1}. What is the least possible number of dancers?`,
      `Если танцоры встают в ряды по ${a}, остаётся ${a - 1}, если по ${b} — остаётся ${b - 1}, если по ${c} — остаётся ${c - 1}. Какое наименьшее число танцоров возможно?`,
    ),
    ...among(full - 1, [
      full + 1,
      2 * full - 1,
      lcm(a, b) - 1,
      lcm(a, c) - 1,
      full + c - 1,
      full - c - 1,
    ]),
    explanation: worked(
      `Daha bir rəqqas olsaydı, hər üç halda cərgələr tam dolardı. Bu üç ədədin ən kiçik ortaq bölünəni ${full} olur`,
      `With one more dancer, the rows would be full in all three cases. The least common multiple of the row sizes is ${full}`,
      `Будь танцоров на одного больше, ряды заполнились бы во всех трёх случаях. Наименьшее общее кратное равно ${full}`,
      math`${full} - 1 = ${full - 1}`,
    ),
  };
});

const erasedNumbers = kind('erased-numbers', [5, 5], (dice) => {
  const [n, less] = [dice.int(15, 30), dice.int(1, 2)];
  const total = sum(span(1, n));
  const right = total - less * (n - 1);
  return {
    question: say(
      `Lövhədə 1, 2, 3, …, ${n} ədədləri yazılıb. Hər gedişdə istənilən iki $a$ və $b$ ədədi silinir, yerinə $a + b - ${less}$ yazılır. Sonda hansı ədəd qalacaq?`,
      `The numbers 1, 2, 3, …, ${n} are on a board. A move erases any two, $a$ and $b$, and writes $a + b - ${less}$. Which number is left at the end?`,
      `На доске записаны числа 1, 2, 3, …, ${n}. За ход стирают любые два числа $a$ и $b$ и пишут $a + b - ${less}$. Какое число останется в конце?`,
    ),
    ...amount(right, [right - less, total, total - less, right + less]),
    explanation: worked(
      `Əvvəlcə bütün ədədlərin cəmi ${total} olur. Hər gediş cəmi ${less} vahid, ədədlərin sayını bir vahid azaldır, deməli, ${n - 1} gediş edilir`,
      `At first the numbers add up to ${total}. Each move lowers the sum by ${less} and leaves one number fewer, so there are ${n - 1} moves`,
      `Сначала сумма всех чисел равна ${total}. Каждый ход уменьшает её на ${less}, а чисел становится на одно меньше, поэтому ходов будет ${n - 1}`,
      math`${total} - ${n - 1} \times ${less} = ${right}`,
    ),
  };
});

const lastStone = kind('last-stone', [5, 5], (dice) => {
  const most = dice.int(6, 8);
  const [take, rounds] = [dice.int(1, most), dice.int(4, 9)];
  const stones = rounds * (most + 1) + take;
  return {
    question: say(
      `Qalaqda ${stones} daş var. İki oyunçu növbə ilə ən azı bir, ən çoxu ${most} daş götürür. Son daşı götürən udur. Mütləq udmaq üçün birinci oyunçu ilk gedişdə neçə daş götürməlidir?`,
      `A pile has ${stones} stones. Two players take turns to remove from one to ${most} stones, and whoever takes the last wins. How many must the first player take to be sure of winning?`,
      `В куче ${stones} ${ruForm(stones, 'камень', 'камня', 'камней')}. Двое по очереди берут от одного до ${most} камней, и взявший последний выигрывает. Сколько камней должен взять первый, чтобы наверняка выиграть?`,
    ),
    ...among(take, dice.shuffle(span(1, most))),
    explanation: worked(
      `Rəqibə ${most + 1} ədədinə bölünən sayda daş saxla. Sonra onun hər gedişini ${most + 1} daşa tamamla, son daş sənin olacaq. İlk gedişdə qalığı götür`,
      `Leave your opponent a multiple of ${most + 1}. Then top each of their moves up to ${most + 1}, and the last stone is yours. So first take the remainder`,
      `Оставь сопернику число камней, кратное ${most + 1}. Затем дополняй каждый его ход до ${most + 1}, и последний камень твой. Первым ходом возьми остаток`,
      math`${stones} - ${most + 1} \times ${rounds} = ${take}`,
    ),
  };
});

const lightCoin = kind('light-coin', [5, 5], (dice) => {
  const weighings = dice.int(4, 5);
  const [fewer, enough] = [3 ** (weighings - 1), 3 ** weighings];
  const coins = 10 * dice.int(Math.ceil((2 * fewer) / 10), Math.floor(enough / 10));
  return {
    question: say(
      `Eyni görünən ${coins} sikkədən biri saxtadır və digərlərindən yüngüldür. İkigözlü tərəzidə çəki daşları olmadan onu mütləq tapmaq üçün ən azı neçə çəkmə lazımdır?`,
      `One of ${coins} coins that look alike is fake and lighter. What is the least number of weighings on a balance without weights that is sure to find it?`,
      `Среди ${coins} одинаковых на вид монет одна фальшивая, она легче. За какое наименьшее число взвешиваний на чашечных весах без гирь её наверняка можно найти?`,
    ),
    ...amount(weighings, [Math.ceil(Math.log2(coins))]),
    explanation: worked(
      `Sikkələri təxminən bərabər üç qrupa böl və sayı eyni olan ikisini müqayisə et: şübhəlilər üç dəfə azalır. Çəkmənin cəmi üç nəticəsi olduğundan daha tez mümkün deyil. Deməli, ${weighings} çəkmə lazımdır`,
      `Split the coins into three near-equal groups and compare two of the same size, which cuts the suspects to a third. A weighing has only three outcomes, so nothing is faster. It takes ${weighings} weighings`,
      `Раздели монеты на три почти равные группы и сравни две одинаковые: подозрительных станет втрое меньше. У взвешивания лишь три исхода, поэтому быстрее нельзя. Взвешиваний нужно ${weighings}`,
      math`3^${weighings - 1} < ${coins} \le 3^${weighings}`,
    ),
  };
});

export const PROCESS_PROBLEMS = [
  snail,
  lilies,
  sawnLogs,
  magicBridge,
  weighedInPairs,
  tornPaper,
  plusOrMinus,
  oneShort,
  erasedNumbers,
  lastStone,
  lightCoin,
];
