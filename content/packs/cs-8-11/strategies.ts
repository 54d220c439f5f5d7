import {
  ascending,
  at,
  chain,
  counting,
  differentNumbers,
  kind,
  many,
  trail,
} from '../../cs/drafting';
import { ruForm, say, sum } from '../../kit';

const backwardsDoubling = kind(
  'backwards-doubling',
  (dice) => {
    const values = [dice.int(45, 250)];
    for (let value = at(values, 0); value > 1; values.push(value))
      value = value % 2 ? value - 1 : value / 2;
    const [goal, steps] = [at(values, 0), values.length - 1];
    return {
      question: say(
        `İcraçı ədədə 1 əlavə edə və ya onu 2 dəfə artıra bilir. 1 ədədindən ${goal} almaq üçün ən azı neçə komanda lazımdır?`,
        `A machine can add 1 or multiply by 2. What is the smallest number of commands that turn 1 into ${goal}?`,
        `Исполнитель умеет прибавлять 1 и умножать на 2. Какое наименьшее число команд превратит 1 в ${goal}?`,
      ),
      ...counting(steps),
      explanation: say(
        `Sondan get: tək ədəd yalnız toplama ilə alınır, cüt ədədi isə yarıya bölmək ən sərfəlisidir. ${chain(values)}. Komandaların sayı: ${steps}.`,
        `Work backwards: an odd number can only come from adding, and an even one is best halved. ${chain(values)}. That is ${steps} commands.`,
        `Иди с конца: нечётное число получается только прибавлением, а чётное выгоднее делить пополам. ${chain(values)}. Всего команд: ${steps}.`,
      ),
    };
  },
  [2],
);

const lightCoin = kind(
  'light-coin',
  (dice) => {
    const weighings = dice.int(4, 6);
    const [fewer, enough] = [3 ** (weighings - 1), 3 ** weighings];
    const coins = dice.int(fewer + 1, enough - 1);
    return {
      question: say(
        `${coins} sikkədən biri qalanlardan yüngüldür. Çəki daşı olmayan ikigözlü tərəzidə onu mütləq tapmaq üçün ən azı neçə çəkmə lazımdır?`,
        `One of ${coins} coins is lighter than the rest. What is the smallest number of weighings on a two-pan balance that is sure to find it?`,
        `Монет ${coins}, и одна из них легче остальных. Какого наименьшего числа взвешиваний на чашечных весах наверняка хватит, чтобы её найти?`,
      ),
      ...counting(weighings, Math.ceil(Math.log2(coins))),
      explanation: say(
        `Hər çəkmənin üç nəticəsi var, ona görə $k$ çəkmə ən çoxu $3^k$ sikkəni ayırd edir; üç yaxın hissəyə bölməklə buna nail olunur. ${fewer} < ${coins} < ${enough}, deməli, ${weighings} çəkmə.`,
        `A weighing has three outcomes, so $k$ weighings tell at most $3^k$ coins apart, and splitting into near-equal thirds achieves that. ${fewer} < ${coins} < ${enough}, so it takes ${weighings}.`,
        `У взвешивания три исхода, поэтому $k$ взвешиваний различают не больше $3^k$ монет; деление на три почти равные части этого достигает. ${fewer} < ${coins} < ${enough}, ответ: ${weighings}.`,
      ),
    };
  },
  [2],
);

const bestStretch = kind(
  'best-stretch',
  (dice) => {
    const values = many(
      10,
      (place) => dice.int(1, 9) * (place % 3 === 1 || dice.chance(0.2) ? -1 : 1),
    );
    const ending = trail(0, values, (best, value) => Math.max(best, 0) + value).slice(1);
    const right = Math.max(...ending);
    if (right < Math.max(...values) + 5 || Math.min(...ending) >= 0 || right === at(ending, -1))
      return null;
    const [row, sums] = [values, ending].map((numbers) => numbers.join(', ').replaceAll('-', '−'));
    return {
      question: say(
        `Bu massivdə ardıcıl gələn elementlərin cəmi ən çoxu neçə ola bilər?\n${row}`,
        `What is the largest sum of a stretch of neighbouring items in this array?\n${row}`,
        `Какова наибольшая сумма идущих подряд элементов этого массива?\n${row}`,
      ),
      ...counting(right, sum(values.filter((value) => value > 0))),
      explanation: say(
        `Soldan sağa topla, cəm mənfi olanda növbəti elementdən yenidən başla: ${sums}. Ən böyüyü: ${right}.`,
        `Add from left to right, and start afresh whenever the sum has gone negative: ${sums}. The largest is ${right}.`,
        `Складывай слева направо и начинай заново, как только сумма стала отрицательной: ${sums}. Наибольшая: ${right}.`,
      ),
    };
  },
  [2],
);

const takeAwayGame = kind(
  'take-away-game',
  (dice) => {
    const most = dice.int(5, 8);
    const [right, rounds] = [dice.int(1, most), dice.int(4, 9)];
    const [left, stones] = [rounds * (most + 1), rounds * (most + 1) + right];
    return {
      question: say(
        `Topada ${stones} daş var. Sən və kompüter növbə ilə ən azı 1, ən çoxu ${most} daş götürürsünüz; son daşı götürən udur. Mütləq udmaq üçün ilk gedişdə neçə daş götürməlisən?`,
        `A pile has ${stones} stones. You and a computer take turns to remove from 1 to ${most}, and whoever takes the last stone wins. You go first. How many must you take to be sure of winning?`,
        `В куче ${stones} ${ruForm(stones, 'камень', 'камня', 'камней')}. Вы с компьютером по очереди берёте от 1 до ${most} камней; взявший последний выигрывает. Первый ход твой. Сколько нужно взять, чтобы наверняка выиграть?`,
      ),
      right,
      wrong: dice.shuffle(many(most, (place) => place + 1)),
      explanation: say(
        `Rəqibə ${most + 1} ədədinə bölünən sayda daş saxla: ${stones} − ${right} = ${left}. Sonra o, k daş götürəndə sən ${most + 1} − k götür; son daş sənə düşəcək.`,
        `Leave a multiple of ${most + 1}: ${stones} − ${right} = ${left}. Then answer each k stones with ${most + 1} − k, and the last stone is yours.`,
        `Оставь число, кратное ${most + 1}: ${stones} − ${right} = ${left}. Затем на каждые k камней отвечай ходом ${most + 1} − k, и последний камень твой.`,
      ),
    };
  },
  [3],
);

const mergeFiles = kind(
  'merge-files',
  (dice) => {
    const sizes = differentNumbers(dice, 5, 2, 14);
    const costs: number[] = [];
    for (
      let left = ascending(sizes);
      left.length > 1;
      left = ascending([at(costs, -1), ...left.slice(2)])
    )
      costs.push(sum(left.slice(0, 2)));
    const [right, working] = [sum(costs), `${costs.join(' + ')} = ${sum(costs)}`];
    const oneByOne = sum(trail(0, ascending(sizes), (a, b) => a + b).slice(2));
    if (oneByOne === right) return null;
    return {
      question: say(
        `Ölçüləri a və b olan iki faylı birləşdirmək a + b saniyə çəkir və ölçüsü a + b olan fayl verir. Birləşdirmələr bir-bir aparılır. Bu faylları ən azı neçə saniyəyə bir fayl etmək olar?\n${sizes.join(', ')}`,
        `Merging files of sizes a and b takes a + b seconds and gives a file of size a + b. One merge runs at a time. How few seconds can it take to merge these into one?\n${sizes.join(', ')}`,
        `Слияние файлов размеров a и b длится a + b секунд и даёт файл размера a + b. Слияния идут по одному. За какое наименьшее число секунд можно слить эти файлы в один?\n${sizes.join(', ')}`,
      ),
      ...counting(right, oneByOne, sum(sizes)),
      explanation: say(
        `Tez birləşdirilən fayl daha çox dəfə hesaba düşür, ona görə həmişə mövcud ən kiçik iki faylı birləşdir: ${working}.`,
        `A file merged early is paid for more often, so always merge the two smallest files there are: ${working}.`,
        `За рано слитый файл платят больше раз, поэтому всегда сливай два самых маленьких из имеющихся: ${working}.`,
      ),
    };
  },
  [3],
);

const stackOutput = kind(
  'stack-output',
  (dice) => {
    const orders = many(40, () => dice.shuffle([1, 2, 3, 4, 5, 6]));
    const blockage = (order: number[]) =>
      order.flatMap((high, i) =>
        order.slice(i + 1).flatMap((low, j) =>
          order
            .slice(i + j + 2)
            .filter((middle) => low < middle && middle < high)
            .map((middle) => [high, low, middle]),
        ),
      );
    const right = orders.find((order) => blockage(order).length === 1);
    if (!right) return null;
    const [high, low, middle] = at(blockage(right), 0);
    const count = right.length;
    return {
      question: say(
        `1, …, ${count} ədədləri bu sıra ilə stekə qoyulur. İstənilən an üstdəki ədədi çıxarıb çap etmək olar. Hansı çap sırası mümkün deyil?`,
        `The numbers 1, …, ${count} are pushed onto a stack in that order. At any moment the top number may be popped and printed. Which printed order is impossible?`,
        `Числа 1, …, ${count} по порядку кладут в стек. В любой момент верхнее число можно вынуть и напечатать. Какой порядок печати невозможен?`,
      ),
      right: right.join(' '),
      wrong: orders.filter((order) => blockage(order).length === 0).map((order) => order.join(' ')),
      explanation: say(
        `${high} çap olunanda ${low} və ${middle} hələ stekdədir və ${middle} daha üstdədir. Deməli, ${low} ondan əvvəl çıxa bilməz.`,
        `When ${high} is printed, ${low} and ${middle} are still in the stack, with ${middle} nearer the top. So ${low} cannot come out before it.`,
        `Когда печатают ${high}, числа ${low} и ${middle} ещё в стеке, причём ${middle} лежит выше. Значит, ${low} не может выйти раньше.`,
      ),
    };
  },
  [3],
);

const flipExactly = kind(
  'flip-exactly',
  (dice) => {
    const group = dice.pick([3, 5, 7]);
    const size = dice.int(group * 3, group * 7);
    const least = Math.ceil(size / group);
    if ((least * group - size) % 2 === 0) return null;
    const [right, spare] = [least + 1, ((least + 1) * group - size) / 2];
    return {
      question: say(
        `Registrdə ${size} bit var, hamısı sıfırdır. Bir əməliyyat istənilən düz ${group} biti əksinə çevirir. Hamısını vahid etmək üçün ən azı neçə əməliyyat lazımdır?`,
        `A register has ${size} bits, all zero. One operation flips any ${group} bits, exactly that many. What is the smallest number of operations that make them all ones?`,
        `В регистре ${size} ${ruForm(size, 'бит', 'бита', 'бит')}, все нулевые. Одна операция переключает ровно ${group} ${ruForm(group, 'любой бит', 'любых бита', 'любых бит')}. Какое наименьшее число операций сделает все биты единицами?`,
      ),
      ...counting(right, least),
      explanation: say(
        `Hər bit tək sayda çevrilməlidir, ona görə çevrilmələrin ümumi sayı ən azı ${size} olmalı və ondan cüt ədəd qədər fərqlənməlidir. ${least} × ${group} = ${least * group} uyğun deyil. ${right} × ${group} = ${right * group} uyğundur: ${spare} bit üç dəfə, qalanları bir dəfə çevrilir.`,
        `Each bit must flip an odd number of times, so the total of flips is ${size} plus an even number. ${least} × ${group} = ${least * group} fails. ${right} × ${group} = ${right * group} works: flip ${spare} of the bits three times and the rest once.`,
        `Каждый бит переключается нечётное число раз, поэтому всего переключений ${size} плюс чётное число. ${least} × ${group} = ${least * group} не подходит. ${right} × ${group} = ${right * group} подходит: ${spare} из битов переключим трижды, остальные по разу.`,
      ),
    };
  },
  [5],
);

const twoChips = kind(
  'two-chips',
  (dice) => {
    const tests = dice.int(7, 14);
    const [fewer, enough] = [(tests * (tests - 1)) / 2, (tests * (tests + 1)) / 2];
    const levels = dice.int(fewer + 2, enough);
    return {
      question: say(
        `Çip 1, …, ${levels} gərginlik səviyyələrində sınanır. Hansısa səviyyədən başlayaraq o yanır, bəlkə də heç yanmır. İki eyni çipin var. Bu həddi mütləq tapmaq üçün ən azı neçə sınaq lazımdır?`,
        `A chip is tested at voltage levels 1, …, ${levels}. From some level upwards it burns out, or perhaps at none. You have two identical chips. What is the smallest number of tests that is sure to find that level?`,
        `Чип испытывают на уровнях напряжения 1, …, ${levels}. Начиная с какого-то уровня он сгорает, а может, не сгорает вовсе. Есть два одинаковых чипа. Какого наименьшего числа испытаний наверняка хватит, чтобы найти этот уровень?`,
      ),
      ...counting(tests, Math.ceil(Math.log2(levels + 1))),
      explanation: say(
        `Birinci çip yanandan sonra səviyyələri bir-bir yoxlamaq qalır. Ona görə k sınaqla birinci çip k, k − 1, …, 1 addımları ilə qalxır və k(k + 1)/2 səviyyəni əhatə edir. k = ${tests - 1} yalnız ${fewer}, k = ${tests} isə ${enough} verir.`,
        `Once the first chip burns, levels must be tried one by one. So with k tests the first chip climbs in steps of k, k − 1, …, 1, and covers k(k + 1)/2 levels. k = ${tests - 1} covers only ${fewer}, and k = ${tests} covers ${enough}.`,
        `Когда первый чип сгорел, уровни приходится перебирать по одному. Поэтому при k испытаниях первый чип идёт шагами k, k − 1, …, 1 и покрывает k(k + 1)/2 уровней. k = ${tests - 1} даёт только ${fewer}, а k = ${tests} даёт ${enough}.`,
      ),
    };
  },
  [5],
);

const tunnelCrossing = kind(
  'tunnel-crossing',
  (dice) => {
    const [a = 0, b = 0] = ascending(differentNumbers(dice, 2, 1, 4));
    const [c = 0, d = 0] = ascending(differentNumbers(dice, 2, 8, 15));
    const [right, escorted, times] = [a + 3 * b + d, 2 * a + b + c + d, [a, b, c, d].join(', ')];
    const working = `${b} + ${a} + ${d} + ${b} + ${b} = ${right}`;
    return {
      question: say(
        `Dörd robot tuneli uyğun olaraq ${times} dəqiqəyə keçir. Tunelə ən çoxu iki robot və yalnız yeganə fənərlə girə bilər; cüt yavaş robotun sürəti ilə gedir. Hamısı ən azı neçə dəqiqəyə keçər?`,
        `Four robots cross a tunnel in ${times} minutes respectively. At most two go at once, only with their single torch, and a pair moves at the slower one's pace. What is the shortest time, in minutes, for all to cross?`,
        `Четыре робота проходят туннель за ${times} минут соответственно. Идти можно не больше чем вдвоём и только с единственным фонарём; пара идёт со скоростью медленного. За какое наименьшее число минут пройдут все?`,
      ),
      ...counting(right, escorted),
      explanation: say(
        `İki yavaş robot birlikdə getməlidir. İki cəld robot keçir, ən cəldi qayıdır, yavaşlar keçir, ikinci cəld qayıdır, cəldlər yenə keçir: ${working}. Ən cəldi hamını ötürsəydi, ${escorted} dəqiqə çəkərdi.`,
        `The two slow robots should go together. The fast pair crosses, the fastest returns, the slow pair crosses, the second fastest returns, and the fast pair crosses again: ${working}. Having the fastest escort everyone takes ${escorted}.`,
        `Два медленных робота должны идти вместе. Проходят быстрые, самый быстрый возвращается, проходят медленные, второй быстрый возвращается, и быстрые проходят снова: ${working}. Если всех провожает самый быстрый, выйдет ${escorted}.`,
      ),
    };
  },
  [5],
);

export const STRATEGY_PROBLEMS = [
  backwardsDoubling,
  lightCoin,
  bestStretch,
  takeAwayGame,
  mergeFiles,
  stackOutput,
  flipExactly,
  twoChips,
  tunnelCrossing,
];
