import { counted, formula, noun, ruForm, say, UNITS } from '../../../kit';
import { kind, scaledKind, sceneFor, sentences, whole } from '../drafting';
import { factors, type Factors } from '../numbers';
import { azOwned, children, has, howManyHas, thingFor } from '../storyCast';
import { divided, minus, plus, times, TIMES } from '../working';

const BOX = noun('qutu', ['box', 'boxes'], ['коробка', 'коробки', 'коробок']);
const PENCIL = noun('karandaş', ['pencil', 'pencils'], ['карандаш', 'карандаша', 'карандашей']);
const ROW = noun('cərgə', ['row', 'rows'], ['ряд', 'ряда', 'рядов']);
const TREE = noun('ağac', ['tree', 'trees'], ['дерево', 'дерева', 'деревьев']);
const SEAT = noun('yer', ['seat', 'seats'], ['место', 'места', 'мест']);
const CRATE = noun('yeşik', ['crate', 'crates'], ['ящик', 'ящика', 'ящиков']);
const TOURIST = noun('turist', ['tourist', 'tourists'], ['турист', 'туриста', 'туристов']);
const HEN = noun('toyuq', ['hen', 'hens'], ['курица', 'курицы', 'кур']);
const SHEEP = noun('qoyun', ['sheep', 'sheep'], ['овца', 'овцы', 'овец']);
const ruTimes = (count: number) => `${count} ${ruForm(count, 'раз', 'раза', 'раз')}`;

export const equalGroups = scaledKind<Factors>('p-equal-groups', [1, 3], (dice, size) => {
  const [each, groups, total] = factors(dice, size);
  const [boxes, pencils, rows, trees] = [
    counted(groups, BOX),
    counted(each, PENCIL),
    counted(groups, ROW),
    counted(each, TREE),
  ];
  const scenes = [
    say(
      `Bağda ${rows.az}, hər cərgədə ${trees.az} var. Bağda neçə ağac var?`,
      `An orchard has ${rows.en} with ${trees.en} in each. How many trees is that?`,
      `В саду ${rows.ru}, и в каждом ${trees.ru}. Сколько всего деревьев?`,
    ),
    say(
      `${boxes.az} var, hər birində ${pencils.az}. Cəmi neçə karandaş var?`,
      `There are ${boxes.en} with ${pencils.en} in each. How many pencils is that?`,
      `Есть ${boxes.ru}, и в каждой ${pencils.ru}. Сколько всего карандашей?`,
    ),
    say(
      `Çörəkxana gündə ${each} kq un işlədir. ${groups} gündə neçə kiloqram un işlədilər?`,
      `A bakery uses ${each} kg of flour a day. How many kilograms does it use in ${groups} days?`,
      `Пекарня расходует ${each} кг муки в день. Сколько килограммов уйдёт за ${groups} ${ruForm(groups, 'день', 'дня', 'дней')}?`,
    ),
  ];
  return {
    question: sceneFor(each + groups, each > 50 ? scenes.slice(2) : scenes),
    ...whole(total, [each + groups, total + each, total - each]),
    explanation: sentences(
      say(
        `${each} ədədi ${groups} dəfə təkrarlanır:`,
        `${each} is repeated ${groups} times:`,
        `По ${each} взяли ${ruTimes(groups)}:`,
      ),
      `${times(each, groups)}.`,
    ),
  };
});

export const shareEqually = scaledKind<Factors>('p-share-equally', [1, 3], (dice, size) => {
  const [each, sharers, total] = factors(dice, size);
  const things = counted(total, thingFor(dice, total));
  return {
    question:
      total > 100
        ? say(
            `${total} kq pambığı ${sharers} arabaya bərabər yüklədilər. Hər arabada neçə kiloqram pambıq var?`,
            `${total} kg of cotton is loaded equally onto ${sharers} carts. How many kilograms are on each?`,
            `${total} кг хлопка погрузили поровну на ${sharers} ${ruForm(sharers, 'тележку', 'тележки', 'тележек')}. Сколько килограммов на каждой?`,
          )
        : say(
            `${things.az} ${sharers} uşaq arasında bərabər bölündü. Hər uşağa neçəsi düşdü?`,
            `${things.en} are shared equally among ${sharers} children. How many does each get?`,
            `${things.ru} разделили поровну между ${sharers} детьми. Сколько получил каждый?`,
          ),
    ...whole(each, [total - sharers]),
    explanation: sentences(
      say(
        'Bərabər paylamaq bölmək deməkdir:',
        'Sharing equally is dividing:',
        'Разложить поровну — значит разделить:',
      ),
      `${divided(total, sharers)}.`,
    ),
  };
});

export const packInto = scaledKind<Factors>('p-pack-into', [2, 3], (dice, size) => {
  const [count, each, total] = factors(dice, size);
  return {
    question: sceneFor(count, [
      say(
        `${total} kq xurmanı hər birində ${each} kq olmaqla yeşiklərə yığdılar. Neçə yeşik lazım oldu?`,
        `${total} kg of persimmons is packed into crates of ${each} kg. How many crates are filled?`,
        `${total} кг хурмы разложили в ящики по ${each} кг. Сколько получилось ящиков?`,
      ),
      say(
        `${total} sm uzunluğunda lenti hər biri ${each} sm olan hissələrə kəsdilər. Neçə hissə alındı?`,
        `A ribbon ${total} cm long is cut into pieces of ${each} cm. How many pieces are there?`,
        `Ленту длиной ${total} см разрезали на части по ${each} см. Сколько получилось частей?`,
      ),
    ]),
    ...whole(count, [total - each]),
    explanation: sentences(
      say(
        `${total} ədədində ${each} neçə dəfə var?`,
        `How many times does ${each} fit into ${total}?`,
        `Сколько раз по ${each} содержится в числе ${total}?`,
      ),
      `${divided(total, each)}.`,
    ),
  };
});

export const timesAsMany = scaledKind<Factors>('p-times-as-many', [2, 5], (dice, size, level) => {
  const [fewer, ratio, more] = factors(dice, size);
  const [first, second] = children(dice);
  const thing = thingFor(dice, more);
  if (level === 5) {
    return {
      question: sentences(
        has(first, more, thing),
        say(
          `Bu, ${second.azGenitive} ${thing.az} sayından ${ratio} dəfə çoxdur.`,
          `That is ${ratio} times as many as ${second.en} has.`,
          `Это в ${ruTimes(ratio)} больше, чем у ${second.ruGenitive}.`,
        ),
        howManyHas(second, thing),
      ),
      ...whole(fewer, [more * ratio, more - ratio]),
      explanation: sentences(
        say(
          `Deməli, ${second.azGenitive} ${ratio} dəfə az ${azOwned(thing)} var:`,
          `So ${second.en} has the smaller share:`,
          `Значит, у ${second.ruGenitive} в ${ruTimes(ratio)} меньше:`,
        ),
        `${divided(more, ratio)}.`,
      ),
    };
  }
  const told = sentences(
    has(first, fewer, thing),
    say(
      `${second.azGenitive} ondan ${ratio} dəfə çox ${azOwned(thing)} var.`,
      `${second.en} has ${ratio} times as many.`,
      `У ${second.ruGenitive} в ${ruTimes(ratio)} больше.`,
    ),
  );
  const working = sentences(
    say(
      `${ratio} dəfə çox — vurmaq deməkdir:`,
      `For ${ratio} times as many, multiply:`,
      `В ${ruTimes(ratio)} больше — значит умножить:`,
    ),
    `${times(fewer, ratio)}.`,
  );
  if (level < 4)
    return {
      question: sentences(told, howManyHas(second, thing)),
      ...whole(more, [fewer + ratio, more + fewer]),
      explanation: working,
    };
  return {
    question: sentences(
      told,
      say(
        `İkisinin birlikdə neçə ${azOwned(thing)} var?`,
        'How many do they have together?',
        'Сколько у них вместе?',
      ),
    ),
    ...whole(more + fewer, [more, 2 * fewer + ratio, more + 2 * fewer]),
    explanation: sentences(
      working,
      say('Birlikdə:', 'Together:', 'Вместе:'),
      `${plus(fewer, more)}.`,
    ),
  };
});

export const howManyTimes = scaledKind<Factors>('p-how-many-times', [3, 4], (dice, size) => {
  const [short, ratio, long] = factors(dice, size);
  return {
    question: say(
      `Qırmızı ipin uzunluğu ${long} sm, mavi ipin uzunluğu ${short} santimetrdir. Qırmızı ip neçə dəfə uzundur?`,
      `A red rope is ${long} cm long and a blue one is ${short} cm. How many times as long is the red rope?`,
      `Длина красной верёвки ${long} см, а синей — ${short} см. Во сколько раз красная длиннее?`,
    ),
    ...whole(ratio, [long - short]),
    explanation: sentences(
      say(
        '«Neçə dəfə» sualında bölmək lazımdır:',
        '“How many times” asks you to divide:',
        'На вопрос «во сколько раз» отвечают делением:',
      ),
      `${divided(long, short)}.`,
    ),
  };
});

export const farmLegs = kind('p-farm-legs', [3, 5], (dice, level, grade) => {
  const most = grade === 2 ? 9 : 20;
  const [hens, sheep] = [dice.int(2, most), dice.int(2, most)];
  const legs = 2 * hens + 4 * sheep;
  const [someHens, someSheep] = [counted(hens, HEN), counted(sheep, SHEEP)];
  if (level < 5) {
    return {
      question: say(
        `Həyətdə ${someHens.az} və ${someSheep.az} var. Onların cəmi neçə ayağı var?`,
        `A farm has ${someHens.en} and ${someSheep.en}. How many legs do they have in all?`,
        `Во дворе ${someHens.ru} и ${someSheep.ru}. Сколько у них всего ног?`,
      ),
      ...whole(legs, [2 * (hens + sheep), 4 * (hens + sheep), 4 * hens + 2 * sheep], { step: 2 }),
      explanation: sentences(
        say(
          'Toyuğun 2, qoyunun 4 ayağı var:',
          'A hen has 2 legs and a sheep has 4:',
          'У курицы 2 ноги, у овцы — 4:',
        ),
        `${formula(`${hens} ${TIMES} 2 + ${sheep} ${TIMES} 4 = ${legs}`)}.`,
      ),
    };
  }
  return {
    question: say(
      `Həyətdə ${someHens.az} və bir neçə qoyun var. Onların cəmi ${legs} ayağı var. Neçə qoyun var?`,
      `A farm has ${someHens.en} and some sheep, with ${legs} legs in all. How many sheep are there?`,
      `Во дворе ${someHens.ru} и несколько овец. Всего у них ${legs} ${ruForm(legs, 'нога', 'ноги', 'ног')}. Сколько овец?`,
    ),
    ...whole(sheep, [2 * sheep, 4 * sheep]),
    explanation: sentences(
      say(
        'Toyuqların ayaqlarını çıx, qalanı dörd-dörd ayır:',
        'Take away the hens’ legs and split the rest into fours:',
        'Вычти ноги кур, а остальные раздели по четыре:',
      ),
      `${times(hens, 2)}; ${minus(legs, 2 * hens)}; ${divided(4 * sheep, 4)}.`,
    ),
  };
});

export const freeSeats = scaledKind<Factors>('p-free-seats', [4, 4], (dice, size) => {
  const [each, rows, total] = factors(dice, size);
  if (each > 50) return null;
  const taken = dice.int(Math.ceil(total / 3), total - 1);
  const [someRows, seats] = [counted(rows, ROW), counted(each, SEAT)];
  return {
    question: say(
      `Teatrda ${someRows.az}, hər cərgədə ${seats.az} var. ${taken} yer tutulub. Neçə yer boşdur?`,
      `A theatre has ${someRows.en} of ${seats.en}, and ${taken} are taken. How many are free?`,
      `В театре ${someRows.ru}, в каждом ${seats.ru}. Зрители заняли ${counted(taken, SEAT).ru}. Сколько мест свободно?`,
    ),
    ...whole(total - taken, [total, total - taken - each]),
    explanation: sentences(
      say(
        'Əvvəlcə bütün yerlərin sayını tap:',
        'First find all the seats:',
        'Сначала узнай, сколько всего мест:',
      ),
      `${times(each, rows)}; ${minus(total, taken)}.`,
    ),
  };
});

export const boatsNeeded = scaledKind<Factors>('p-boats-needed', [4, 5], (dice, size, level) => {
  const [full, each, seated] = factors(dice, size);
  const left = dice.int(1, each - 1);
  const tourists = counted(seated + left, TOURIST);
  const told = say(
    `${tourists.az} Xəzərdə gəzintiyə çıxır. Bir qayıq ${each} turist tutur.`,
    `${tourists.en} want a trip on the Caspian. A boat takes ${each} of them.`,
    `На берегу Каспия ${tourists.ru}. В каждой лодке для них ${counted(each, SEAT).ru}.`,
  );
  const split = `${formula(`${seated + left} = ${full} ${TIMES} ${each} + ${left}`)}.`;
  if (level === 4) {
    return {
      question: sentences(
        told,
        say(
          'Ən azı neçə qayıq lazımdır?',
          'What is the fewest boats they need?',
          'Какое наименьшее число лодок нужно?',
        ),
      ),
      ...whole(full + 1, [full, full + left], { step: 1 }),
      explanation: sentences(
        split,
        say(
          'Qalanlar üçün daha bir qayıq lazımdır:',
          'Those left over need one more boat:',
          'Для оставшихся нужна ещё одна лодка:',
        ),
        `${plus(full, 1)}.`,
      ),
    };
  }
  return {
    question: sentences(
      told,
      say(
        'Qayıqlar növbə ilə tam dolur. Sonuncu qayıqda neçə boş yer qalar?',
        'They fill the boats one by one. How many seats stay empty in the last boat?',
        'Лодки заполняют по очереди. Сколько мест останется свободными в последней?',
      ),
    ),
    ...whole(each - left, [left]),
    explanation: sentences(
      split,
      say(
        `Sonuncu qayığa ${left} nəfər minir:`,
        `The last boat carries ${left}:`,
        `В последней лодке туристов — ${left}:`,
      ),
      `${minus(each, left)}.`,
    ),
  };
});

export const unitRate = scaledKind<Factors>('p-unit-rate', [4, 5], (dice, size, level) => {
  const [each, count, total] = factors(dice, size);
  const other = dice.int(2, 9);
  if (other === count || each > 60) return null;
  const crates = counted(count, CRATE);
  const told = say(
    `${count} eyni yeşikdə ${total} kq üzüm var.`,
    `${crates.en} of the same size hold ${total} kg of grapes.`,
    `В ${count} ${ruForm(count, 'одинаковом ящике', 'одинаковых ящиках', 'одинаковых ящиках')} ${total} кг винограда.`,
  );
  const one = say(
    `Bir yeşikdə ${divided(total, count)} kq var.`,
    `One crate holds ${divided(total, count)} kg.`,
    `В одном ящике ${divided(total, count)} кг.`,
  );
  if (level === 4) {
    return {
      question: sentences(
        told,
        say(
          `${other} belə yeşikdə nə qədər üzüm var?`,
          `How much do ${other} such crates hold?`,
          `Сколько винограда в ${other} таких ящиках?`,
        ),
      ),
      ...whole(each * other, [each, total + other - count], { unit: UNITS.kg, step: each }),
      explanation: sentences(one, `${times(each, other)}.`),
    };
  }
  return {
    question: sentences(
      told,
      say(
        `${each * other} kq üzüm üçün neçə belə yeşik lazımdır?`,
        `How many such crates are needed for ${each * other} kg?`,
        `Сколько таких ящиков нужно для ${each * other} кг?`,
      ),
    ),
    ...whole(other, [each]),
    explanation: sentences(one, `${divided(each * other, each)}.`),
  };
});

export const sumAndRatio = scaledKind<Factors>('p-sum-and-ratio', [5, 5], (dice, size) => {
  const [short, parts, total] = factors(dice, size);
  const ratio = parts - 1;
  if (ratio < 2 || ratio > 9) return null;
  return {
    question: say(
      `${total} sm uzunluğunda ipi iki yerə kəsdilər. Bir hissə o birindən ${ratio} dəfə uzundur. Qısa hissənin uzunluğunu tap.`,
      `A string ${total} cm long is cut in two. One piece is ${ratio} times as long as the other. How long is the short piece?`,
      `Шнур длиной ${total} см разрезали на две части. Одна в ${ruTimes(ratio)} длиннее другой. Найди длину короткой части.`,
    ),
    ...whole(short, [total / ratio, short * ratio], { unit: UNITS.cm }),
    explanation: sentences(
      say(
        `Qısa hissə 1 pay, uzun hissə ${ratio} paydır:`,
        `The short piece is 1 share and the long one is ${ratio} shares:`,
        `Короткая часть — 1 доля, длинная — ${ratio}:`,
      ),
      `${plus(1, ratio)}; ${divided(total, parts)}.`,
    ),
  };
});

export const treeGaps = kind('p-tree-gaps', [5, 5], (dice, _level, grade) => {
  const [count, gap] = [dice.int(4, grade === 2 ? 10 : 30), dice.int(2, grade === 2 ? 5 : 9)];
  const trees = counted(count, TREE);
  return {
    question: say(
      `Bir cərgədə ${trees.az} əkilib. Qonşu ağacların arası ${gap} metrdir. Birinci ağacdan sonuncuya qədər məsafəni tap.`,
      `${trees.en} stand in a row, ${gap} m apart. How far is it from the first tree to the last?`,
      `В ряд посадили ${trees.ru}, между соседними ${gap} м. Каково расстояние от первого дерева до последнего?`,
    ),
    ...whole((count - 1) * gap, [count * gap], { unit: UNITS.m, step: gap }),
    explanation: sentences(
      say(
        'Araların sayı ağacların sayından 1 vahid azdır:',
        'There is 1 gap fewer than there are trees:',
        'Промежутков на 1 меньше, чем деревьев:',
      ),
      `${minus(count, 1)}; ${times(count - 1, gap)}.`,
    ),
  };
});
