import { gcd, span, sum } from '../../kit';
import { numeric, ordinal, problem, tri } from '../../logic/drafting';
import { ISLAND } from '../../logic/kinds/liars';

export const PROBLEMS = [
  problem('l-most-sundays', 1, (dice) => {
    const [weeks, rest] = [dice.int(5, 13), dice.int(1, 6)];
    return numeric(
      tri`Ardıcıl ${7 * weeks + rest} gündə ən çoxu neçə bazar günü ola bilər?
        At most how many Sundays can ${7 * weeks + rest} days in a row include?
        Какое наибольшее число воскресений может быть среди ${7 * weeks + rest} {дня|дней|дней} подряд?`,
      weeks + 1,
      [weeks],
      tri`${weeks} tam həftənin hərəsində bir bazar var. Qalan ${rest} günə daha biri düşə bilər: ${weeks + 1}.
        Each of the ${weeks} whole weeks has one, and the remainder of ${rest} can hold one more: ${weeks + 1}.
        В каждой из ${weeks} полных недель одно воскресенье, и ещё одно может попасть в остаток: ${weeks + 1}.`,
    );
  }),
  problem('l-birthday-month', 1, (dice) => {
    const [each, rest] = [dice.int(3, 8), dice.int(1, 11)];
    return numeric(
      tri`Dərnəkdə ${12 * each + rest} şagird var. Ad günü ən çox olan aya ən azı neçə ad günü düşür?
        A club has ${12 * each + rest} pupils. What is the least possible number of birthdays in its busiest month?
        В кружке ${12 * each + rest} {ученик|ученика|учеников}. Каково наименьшее возможное число дней рождения в месяце, где их больше всего?`,
      each + 1,
      [each],
      tri`Hər aya ən çoxu ${each} düşsəydi, şagird sayı ən çoxu ${12 * each} olardı. Bərabərə yaxın bölgüdə isə ${each + 1} bəs edir.
        With at most ${each} a month there could be only ${12 * each} pupils. An even spread manages with ${each + 1}.
        Будь в каждом месяце не больше ${each}, учеников было бы не больше ${12 * each}. При равномерном распределении хватает ${each + 1}.`,
    );
  }),
  problem('l-three-neighbours', 2, (dice) => {
    const [a, b, c, place] = [
      dice.int(2, 9),
      dice.int(10, 14),
      dice.int(4, 9),
      3 * dice.int(3, 7) + 2,
    ];
    return numeric(
      tri`Sırada istənilən üç qonşu ədədin cəmi ${a + b + c} edir. Birinci ədəd ${a}, ${ordinal(place)} ədəd ${b} olarsa, üçüncünü tap.
        In a row of numbers, any three neighbours add up to ${a + b + c}. The first is ${a} and the ${ordinal(place)} is ${b}. Find the third.
        В ряду сумма любых трёх соседних чисел равна ${a + b + c}. Первое число — ${a}, ${place}-е — ${b}. Найди третье.`,
      c,
      [a, b],
      tri`Ədədlər hər üç yerdən bir təkrarlanır, deməli, ikinci ədəd ${b} olur: ${a + b + c} − ${a} − ${b} = ${c}.
        The numbers repeat every three places, so the second is ${b}: ${a + b + c} − ${a} − ${b} = ${c}.
        Числа повторяются с периодом три, значит, второе равно ${b}: ${a + b + c} − ${a} − ${b} = ${c}.`,
    );
  }),
  problem('l-friends-both-ways', 2, (dice) => {
    const [girls = 2, boys = 3] = dice.sample([2, 3, 4, 5], 2);
    const groups = dice.int(3, 5);
    return numeric(
      tri`${groups * (girls + boys)} şagirdlik sinifdə hər oğlan ${girls} qızla, hər qız ${boys} oğlanla dostdur. Neçə oğlan var?
        In a class of ${groups * (girls + boys)}, each boy is friends with ${girls} girls and each girl with ${boys} boys. How many boys are there?
        В классе ${groups * (girls + boys)} {ученик|ученика|учеников}. Каждый мальчик дружит с ${girls} девочками, а каждая девочка — с ${boys} мальчиками. Сколько мальчиков?`,
      groups * boys,
      [groups * girls],
      tri`Dostluqları iki tərəfdən sayırıq: oğlanlar × ${girls} = qızlar × ${boys}. Deməli, hər ${girls + boys} şagirddən ${boys} nəfəri oğlandır: ${groups * boys}.
        Count friendships both ways: boys × ${girls} = girls × ${boys}. So ${boys} of every ${girls + boys} pupils are boys: ${groups * boys}.
        Посчитаем дружбы с двух сторон: мальчики × ${girls} = девочки × ${boys}. Значит, мальчиков ${boys} из каждых ${girls + boys}: ${groups * boys}.`,
    );
  }),
  problem('l-peaceful-kings', 2, (dice) => {
    const [a, b] = [dice.pick([3, 5]), dice.int(5, 9)];
    const [rows, columns] = [Math.ceil(a / 2), Math.ceil(b / 2)];
    return numeric(
      tri`${a}×${b} lövhəsində ən çoxu neçə xananı boyamaq olar ki, onlar künclə də toxunmasın?
        At most how many squares of a ${a}×${b} board can be shaded so that no two touch, even at a corner?
        Какое наибольшее число клеток доски ${a}×${b} можно закрасить, чтобы они не касались даже углами?`,
      rows * columns,
      [Math.ceil((a * b) / 2)],
      tri`Lövhəni 2×2 və kənarlarda daha kiçik bloklara böl: ${rows} × ${columns} = ${rows * columns} blok. Hərəsində ən çoxu bir xana olar; sol yuxarı xanalar uyğundur.
        Cut the board into 2×2 blocks, smaller at the edges: ${rows} × ${columns} = ${rows * columns}. Each holds at most one, and their top left squares work.
        Разрежем доску на блоки 2×2 (у краёв меньше): ${rows} × ${columns} = ${rows * columns}. В каждом не больше одной клетки, и левые верхние подходят.`,
    );
  }),
  problem('l-shared-bread', 3, (dice) => {
    const [more, fewer] = [dice.int(5, 9), dice.int(3, 6)];
    if (more <= fewer || more >= 2 * fewer) return null;
    return numeric(
      tri`Bir yolçunun ${more}, digərinin ${fewer} çörəyi var idi. Üçüncü yolçu ilə hamısını bərabər yedilər; o, payı üçün ${more + fewer} manat verdi. Birinciyə neçə manat düşür?
        One traveller had ${more} loaves and another ${fewer}. They shared them equally with a third, who paid ${more + fewer} manats for his share. How many manats are due to the first?
        У одного путника ${more} лепёшек, у другого ${fewer}. Их съели поровну с третьим, и тот заплатил за свою долю ${more + fewer} манатов. Сколько причитается первому?`,
      2 * more - fewer,
      [more],
      tri`Hər çörəyi üç tikəyə bölək: hərə ${more + fewer} tikə yeyib, tikə bir manatdır. Birinci ${3 * more} − ${more + fewer} = ${2 * more - fewer} tikə verib.
        Cut each loaf in three: each ate ${more + fewer} pieces, so a piece costs one manat. The first gave away ${3 * more} − ${more + fewer} = ${2 * more - fewer}.
        Разделим лепёшки на трети: каждый съел ${more + fewer} кусков, кусок стоит манат. Первый отдал ${3 * more} − ${more + fewer} = ${2 * more - fewer}.`,
    );
  }),
  problem('l-reverse-the-shelf', 3, (dice) => {
    const books = dice.int(4, 6);
    const swaps = span(1, books - 1);
    return numeric(
      tri`Rəfdə ${books} cild tərs sıra ilə düzülüb. Bir gedişdə iki qonşu cildin yerini dəyişmək olar. Düz sıra üçün ən azı neçə gediş lazımdır?
        ${books} volumes stand in reverse order. A move swaps two neighbours. What is the least number of moves to put them in order?
        На полке ${books} {том|тома|томов} в обратном порядке. За ход меняют местами два соседних. Какое наименьшее число ходов нужно, чтобы расставить их по порядку?`,
      sum(swaps),
      [books - 1, 2 * sum(swaps)],
      tri`Hər iki cild bir-birini keçməlidir, bir gediş isə yalnız bir cütü düzəldir: ${swaps.join(' + ')} = ${sum(swaps)}.
        Every two volumes must pass each other, and a move mends just one pair: ${swaps.join(' + ')} = ${sum(swaps)}.
        Каждые два тома должны поменяться местами, а ход исправляет лишь одну пару: ${swaps.join(' + ')} = ${sum(swaps)}.`,
    );
  }),
  problem('l-forbidden-sum', 3, (dice) => {
    const half = dice.int(5, 7);
    const top = 2 * half + dice.int(0, 1);
    return numeric(
      tri`1–${top} tam ədədlərindən ən çoxu neçəsini seçmək olar ki, heç ikisinin cəmi ${2 * half} olmasın?
        At most how many of the whole numbers 1–${top} can be chosen so that no two add up to ${2 * half}?
        Какое наибольшее количество целых чисел от 1 до ${top} можно выбрать, чтобы никакие два не давали в сумме ${2 * half}?`,
      top - half + 1,
      [],
      tri`Cəmi ${2 * half} olan ${half - 1} cüt var. Hər cütdən birini atmaq lazımdır və bu bəsdir: ${top} − ${half - 1} = ${top - half + 1}.
        There are ${half - 1} pairs that make ${2 * half}. One of each must go, and that is enough: ${top} − ${half - 1} = ${top - half + 1}.
        Пар с суммой ${2 * half} всего ${half - 1}. Из каждой надо убрать одно число, и этого хватит: ${top} − ${half - 1} = ${top - half + 1}.`,
    );
  }),
  problem('l-ring-tower', 3, (dice) => {
    const rings = dice.int(3, 6);
    const moves = span(1, rings)
      .map((n) => 2 ** n - 1)
      .join(', ');
    return numeric(
      tri`Üç çubuqdan birində ${rings} halqalı piramida var. Halqaları bir-bir köçürürlər, böyüyü kiçiyin üstünə qoymaq olmaz. Piramidanı başqa çubuğa ən azı neçə gedişə köçürmək olar?
        One of three pegs holds a tower of ${rings} rings. Rings move one at a time, never a larger onto a smaller. What is the least number of moves to take the tower to another peg?
        На одном из трёх стержней пирамидка из ${rings} колец. Их переносят по одному, большее на меньшее класть нельзя. За какое наименьшее число ходов можно перенести её на другой стержень?`,
      2 ** rings - 1,
      [2 ** rings, 2 * rings - 1],
      tri`Üst halqaları kənara, ən böyüyü yerinə, sonra qalanları onun üstünə köçürürük. Hər yeni halqa sayı iki dəfə artırıb bir əlavə edir: ${moves}.
        Move the upper rings aside, move the largest, then bring them back on top. Each new ring doubles the count and adds one: ${moves}.
        Убираем верхние кольца, переносим самое большое и возвращаем их сверху. Каждое новое кольцо удваивает число ходов и добавляет один: ${moves}.`,
    );
  }),
  problem('l-ring-of-accusers', 4, (dice) => {
    const size = dice.int(9, 14);
    const right = Math.ceil(size / 3);
    return numeric(
      tri`${ISLAND} Dairədə duran ${size} nəfərin hər biri deyir: «Hər iki qonşum yalançıdır». Ən azı neçə cəngavər ola bilər?
        ${ISLAND} Each of ${size} people in a circle says: "Both my neighbours are liars." What is the least possible number of knights?
        ${ISLAND} Каждый из ${size} человек в кругу говорит: «Оба моих соседа — лжецы». Каково наименьшее возможное число рыцарей?`,
      right,
      [Math.floor(size / 2)],
      tri`Üç yalançı yanaşı dura bilməz: ortadakı düz demiş olar. Deməli, ən azı üçdə biri cəngavərdir. ${right} cəngavərin arasına bir-iki yalançı qoymaq olar.
        Three liars cannot stand together, or the middle one would be right. So at least a third are knights, and ${right} with one or two liars between them works.
        Три лжеца подряд стоять не могут: средний сказал бы правду. Значит, рыцарей не меньше трети. Пример: их ${right}, а между ними по одному или по два лжеца.`,
    );
  }),
  problem('l-false-sentences', 4, (dice) => {
    const half = dice.int(4, 20);
    return numeric(
      tri`Vərəqdə ${2 * half} cümlə var: «Burada ən azı 1 cümlə yalandır», «Ən azı 2 cümlə yalandır», …, «Ən azı ${2 * half} cümlə yalandır». Neçəsi doğrudur?
        A page has ${2 * half} sentences: "At least 1 here is false", "At least 2 are false", …, "At least ${2 * half} are false". How many are true?
        На листе ${2 * half} {фраза|фразы|фраз}: «Здесь ложных фраз не меньше 1», «Не меньше 2», …, «Не меньше ${2 * half}». Сколько из них истинны?`,
      half,
      [2 * half - 1, 1],
      tri`k cümlə yalandırsa, düz ilk k cümlə doğrudur. Deməli, doğru və yalan cümlələr bərabərdir: hərəsindən ${half}.
        If k are false, exactly the first k are true. So true and false are equally many: ${half} each.
        Если ложных k, то истинны ровно первые k. Значит, истинных и ложных поровну: по ${half}.`,
    );
  }),
  problem('l-doubling-gifts', 4, (dice) => {
    const unit = dice.int(2, 6);
    return numeric(
      tri`Üç dost növbə ilə digər ikisinə onlarda olan qədər qoz verdi. Sonda hərədə ${8 * unit} qoz oldu. İlk verəndə əvvəl neçə qoz var idi?
        Three friends in turn each gave the other two as many walnuts as those already had. All ended with ${8 * unit}. How many did the first giver start with?
        Трое друзей по очереди дали двум другим столько орехов, сколько у тех уже было. В итоге у каждого стало ${8 * unit}. Сколько было вначале у того, кто давал первым?`,
      13 * unit,
      [7, 16, 12, 14, 8, 15].map((share) => share * unit),
      tri`Sondan gedirik: birincinin qozları iki dəfə ikiqat artıb, deməli, verəndən sonra onda ${2 * unit}, digərlərində ${22 * unit} olub. Bunun yarısını o verib: ${2 * unit} + ${11 * unit} = ${13 * unit}.
        Work backwards: the first pile was doubled twice, so after giving it was ${2 * unit}, and the others had ${22 * unit}. Half of that was the gift: ${2 * unit} + ${11 * unit} = ${13 * unit}.
        Идём с конца: запас первого дважды удвоили, значит, после раздачи у него было ${2 * unit}, а у других ${22 * unit}. Половину этого дал он: ${2 * unit} + ${11 * unit} = ${13 * unit}.`,
    );
  }),
  problem('l-triangle-corners', 4, (dice) => {
    const [low, extra] = [dice.int(1, 4), dice.int(0, 3)];
    const [total, side] = [6 * low + 15, 3 * low + 6 + extra];
    return numeric(
      tri`${low}–${low + 5} tam ədədlərini üçbucağın təpələrinə və tərəflərinin ortalarına bir-bir yazdılar. Hər tərəfdə cəm ${side} oldu. Təpələrdəki cəmi tap.
        The whole numbers ${low}–${low + 5} are placed, one each, at a triangle's corners and the middles of its sides. Each side adds up to ${side}. What do the corners add up to?
        Целые числа от ${low} до ${low + 5} расставили по одному в вершинах и серединах сторон треугольника. Сумма на каждой стороне — ${side}. Найди сумму в вершинах.`,
      3 * side - total,
      [side],
      tri`Bütün ədədlərin cəmi ${total} edir. Üç tərəfi toplayanda təpələr iki dəfə sayılır: 3 × ${side} − ${total} = ${3 * side - total}.
        All six add up to ${total}. Adding the three sides counts the corners twice: 3 × ${side} − ${total} = ${3 * side - total}.
        Сумма всех чисел — ${total}. При сложении трёх сторон вершины считаются дважды: 3 × ${side} − ${total} = ${3 * side - total}.`,
    );
  }),
  problem('l-diagonal-squares', 5, (dice) => {
    const [a, b] = [dice.int(2, 5) * 2, dice.int(6, 9) * 2];
    const right = a + b - gcd(a, b);
    return numeric(
      tri`Damalı ${a}×${b} düzbucaqlısının diaqonalı neçə damanın içindən keçir?
        Through the inside of how many squares does the diagonal of a ${a}×${b} grid pass?
        Через сколько клеток (по их внутренней части) проходит диагональ прямоугольника ${a}×${b}?`,
      right,
      [a + b - 1],
      tri`Diaqonal ${a - 1} + ${b - 1} xətti kəsir və hər dəfə yeni damaya girir. ${gcd(a, b) - 1} düyündə iki xətt birdən kəsilir: 1 + ${a + b - 2} − ${gcd(a, b) - 1} = ${right}.
        It crosses ${a - 1} + ${b - 1} lines, entering a new square each time. At ${gcd(a, b) - 1} grid {point|points} it crosses two at once: 1 + ${a + b - 2} − ${gcd(a, b) - 1} = ${right}.
        Она пересекает ${a - 1} + ${b - 1} линий, каждый раз входя в новую клетку. В ${gcd(a, b) - 1} {узле|узлах|узлах} — две линии сразу: 1 + ${a + b - 2} − ${gcd(a, b) - 1} = ${right}.`,
    );
  }),
  problem('l-join-the-chain', 5, (dice) => {
    const [links, used] = [dice.int(3, 5), dice.int(1, 2)];
    const pieces = used * (links + 1) + 1;
    return numeric(
      tri`Hər biri ${links} halqalı ${pieces} zəncir parçası var. Hamısını ucları açıq bir zəncirə birləşdirmək üçün ən azı neçə halqanı açıb bağlamaq lazımdır?
        There are ${pieces} pieces of chain with ${links} links each. What is the least number of links to open and close to join them all into one straight chain?
        Есть ${pieces} обрывков цепи по ${links} {звену|звена|звеньев}. Какое наименьшее число звеньев надо раскрыть и закрыть, чтобы соединить всё в одну незамкнутую цепь?`,
      used * links,
      [pieces - 1],
      tri`${used} parçanı tam sökürük: ${used * links} açıq halqa qalan ${pieces - used} parçanı birləşdirir. Daha az halqa açsaq, birləşmə yerləri halqalardan çox olar.
        Take ${used} {piece|pieces} fully apart: the ${used * links} open links join the other ${pieces - used} pieces. With fewer, there are more joins than open links.
        Разберём целиком ${used} {обрывок|обрывка|обрывков}: открытых звеньев ${used * links}, и они соединят остальные ${pieces - used}. При меньшем числе стыков будет больше, чем звеньев.`,
    );
  }),
  problem('l-clock-meetings', 5, (dice) => {
    const [from, hours] = [dice.int(2, 7), dice.int(9, 14)];
    if (from + hours < 14) return null;
    return numeric(
      tri`Eyni gün saat ${from}:00 ilə ${from + hours}:00 arasında saat və dəqiqə əqrəbləri neçə dəfə üst-üstə düşür?
        How many times do the hour and minute hands meet between ${from}:00 and ${from + hours}:00 on one day?
        Сколько раз часовая и минутная стрелки совпадут с ${from}:00 до ${from + hours}:00 одного дня?`,
      hours - 1,
      [hours],
      tri`Əqrəblər hər saatda bir dəfə görüşür, amma 11:00 ilə 13:00 arasında cəmi bir dəfə, günorta: ${hours} − 1 = ${hours - 1}.
        They meet once in each hour, but only once from 11:00 to 13:00, at noon: ${hours} − 1 = ${hours - 1}.
        Стрелки встречаются раз в час, но с 11:00 до 13:00 лишь однажды, в полдень: ${hours} − 1 = ${hours - 1}.`,
    );
  }),
];
