import { span, sum } from '../../kit';
import { choice, numeric, problem, tri } from '../../logic/drafting';

export const PROBLEMS = [
  problem('o-even-shares', 1, (dice) => {
    const gift = dice.int(3, 7);
    return numeric(
      tri`Birinci boşqabda ikincidəkindən ${2 * gift} qoz çoxdur. Bərabər olması üçün neçə qozu ikinciyə keçirmək lazımdır?
        One plate has ${2 * gift} more walnuts than another. How many must be moved over to make them equal?
        На одной тарелке на ${2 * gift} орехов больше, чем на другой. Сколько орехов переложить, чтобы стало поровну?`,
      gift,
      [2 * gift],
      tri`Artıq qozları iki boşqab arasında yarı bölürük: ${gift} + ${gift} = ${2 * gift}.
        Share the extra walnuts between the two plates: ${gift} + ${gift} = ${2 * gift}.
        Лишние орехи делим между двумя тарелками пополам: ${gift} + ${gift} = ${2 * gift}.`,
    );
  }),
  problem('o-cats-and-fish', 1, (dice) => {
    const [cats, minutes, more] = [dice.int(2, 3), dice.int(4, 7), dice.int(8, 12)];
    return numeric(
      tri`${cats} pişik ${cats} balığı ${minutes} dəqiqəyə yeyir. ${more} pişik ${more} balığı neçə dəqiqəyə yeyər?
        ${cats} cats eat ${cats} fish in ${minutes} minutes. How many minutes do ${more} cats take to eat ${more} fish?
        ${cats} кошки съедают ${cats} рыбки за ${minutes} мин. За сколько минут ${more} кошек съедят ${more} рыбок?`,
      minutes,
      [more, cats],
      tri`Hər pişik öz balığını ${minutes} dəqiqəyə yeyir və hamısı eyni vaxtda yeyir.
        Each cat eats its own fish in ${minutes} minutes, and they all eat at once.
        Каждая кошка ест свою рыбку ${minutes} мин, и все едят одновременно.`,
    );
  }),
  problem('o-nested-boxes', 1, (dice) => {
    const [middle, small] = [dice.int(2, 4), dice.int(2, 4)];
    const right = 1 + middle + middle * small;
    return numeric(
      tri`Böyük qutuda ${middle} orta qutu, onların hər birində ${small} kiçik qutu var. Cəmi neçə qutu var?
        A big box holds ${middle} middle boxes, and each of those holds ${small} small ones. How many boxes are there?
        В большой коробке ${middle} средние, а в каждой средней — ${small} маленькие. Сколько всего коробок?`,
      right,
      [middle * small],
      tri`Böyük, orta və kiçik qutuları sayırıq: 1 + ${middle} + ${middle * small} = ${right}.
        Count the big, the middle and the small: 1 + ${middle} + ${middle * small} = ${right}.
        Считаем большую, средние и маленькие: 1 + ${middle} + ${middle * small} = ${right}.`,
    );
  }),
  problem('o-stick-squares', 2, (dice) => {
    const squares = dice.int(5, 10);
    return numeric(
      tri`Çöplərdən bir cərgədə ${squares} kvadrat düzdülər. Hər tərəf bir çöpdür, qonşu kvadratların bir çöpü ortaqdır. Neçə çöp işləndi?
        Sticks make a row of ${squares} squares. Each side is one stick, and neighbours share a stick. How many sticks are used?
        Из палочек выложили в ряд ${squares} квадратов. Сторона — одна палочка, у соседних квадратов она общая. Сколько палочек ушло?`,
      3 * squares + 1,
      [4 * squares, 3 * squares],
      tri`İlk çöpdən sonra hər kvadrat 3 çöp istəyir: 1 + ${squares} × 3 = ${3 * squares + 1}.
        After the first stick, each square needs 3 more: 1 + ${squares} × 3 = ${3 * squares + 1}.
        После первой палочки на каждый квадрат нужно ещё 3: 1 + ${squares} × 3 = ${3 * squares + 1}.`,
    );
  }),
  problem('o-joined-tables', 2, (dice) => {
    const tables = dice.int(4, 9);
    return numeric(
      tri`Kvadrat masanın hər tərəfində bir nəfər oturur. ${2 * tables + 2} qonaq üçün ən azı neçə masanı bir cərgədə birləşdirmək lazımdır?
        A square table seats one on each side. What is the least number of tables, pushed together in one row, to seat ${2 * tables + 2} guests?
        С каждой стороны квадратного стола садится один гость. Какое наименьшее число столов сдвинуть в один ряд, чтобы сели ${2 * tables + 2} гостей?`,
      tables,
      [tables + 1],
      tri`Uclarda 2 nəfər, hər masanın yanlarında daha 2 nəfər oturur: (${2 * tables + 2} − 2) ÷ 2 = ${tables}.
        The ends seat 2, and each table seats 2 more at its sides: (${2 * tables + 2} − 2) ÷ 2 = ${tables}.
        На концах сидят 2 гостя, и по бокам каждого стола ещё 2: (${2 * tables + 2} − 2) ÷ 2 = ${tables}.`,
    );
  }),
  problem('o-lost-leaves', 2, (dice) => {
    const [before, leaves] = [dice.int(4, 12) * 2, dice.int(4, 9)];
    const after = before + 2 * leaves + 1;
    return numeric(
      tri`Kitabdan vərəqlər düşüb: ${before} nömrəli səhifədən sonra ${after} gəlir. Neçə vərəq düşüb?
        Some leaves fell out of a book: page ${before} is now followed by page ${after}. How many leaves fell out?
        Из книги выпали листы: после страницы ${before} сразу идёт ${after}. Сколько листов выпало?`,
      leaves,
      [2 * leaves],
      tri`${after} − ${before} − 1 = ${2 * leaves} səhifə çatmır. Hər vərəqdə iki səhifə var: ${leaves} vərəq.
        ${after} − ${before} − 1 = ${2 * leaves} pages are missing. A leaf has two pages, so that is ${leaves} leaves.
        Не хватает ${after} − ${before} − 1 = ${2 * leaves} страниц. У листа две страницы, значит, листов ${leaves}.`,
    );
  }),
  problem('o-dice-tower', 3, (dice) => {
    const [count, top] = [dice.int(2, 4), dice.int(1, 6)];
    const right = 7 * count - top;
    return numeric(
      tri`Zərin qarşı üzlərində cəmi 7 xal var. Masada ${count} zər üst-üstə qoyulub, ən üstdə ${top} görünür. Gizli qalan üzlərdə cəmi neçə xal var?
        Opposite faces of a die add up to 7. A tower of ${count} dice on a table shows ${top} on top. What do the hidden faces add up to?
        На противоположных гранях кубика в сумме 7 точек. На столе башня из ${count} кубиков, сверху видно ${top}. Сколько точек на скрытых гранях?`,
      right,
      [7 * count],
      tri`Hər zərin alt və üst üzləri 7 edir, yalnız ən üstdəki görünür: ${count} × 7 − ${top} = ${right}.
        Each die's top and bottom make 7, and only the very top shows: ${count} × 7 − ${top} = ${right}.
        Верх и низ каждого кубика дают 7, а виден лишь самый верх: ${count} × 7 − ${top} = ${right}.`,
    );
  }),
  problem('o-largest-left', 3, (dice) => {
    const [a = 9, b = 8, c = 7, d = 3, e = 2] = dice.sample(span(1, 9), 5).sort().reverse();
    return choice(
      tri`${[e, b, d, a, c].join('')} ədədindən iki rəqəmi sil, qalanların sırasını dəyişmə. Ən böyük hansı ədəd alına bilər?
        Cross out two digits of ${[e, b, d, a, c].join('')}, keeping the order of the rest. What is the largest number you can get?
        Вычеркни из числа ${[e, b, d, a, c].join('')} две цифры, не меняя порядок остальных. Какое наибольшее число может получиться?`,
      [b, a, c].join(''),
      [
        [a, b, c],
        [b, d, a],
        [a, c, b],
        [b, d, c],
        [a, c, d],
        [d, a, c],
      ].map((digits) => digits.join('')),
      tri`Birinci rəqəm ilk üç rəqəmdən seçilir, ən böyüyü: ${b}. Ondan sonra ən yaxşısı ${a} və ${c} olur.
        The first digit must be one of the first three, and the best is ${b}. After it, the best are ${a} and ${c}.
        Первую цифру выбираем из первых трёх, лучшая — ${b}. После неё лучше всего взять ${a} и ${c}.`,
    );
  }),
  problem('o-bottle-swap', 3, (dice) => {
    const [price, swaps] = [dice.int(3, 4), dice.int(4, 8)];
    const bottles = swaps * (price - 1) + 1;
    return numeric(
      tri`${price} boş butulkaya bir dolu butulka ayran verirlər. ${bottles} boş butulka ilə ən çoxu neçə butulka ayran içmək olar?
        A shop gives one full bottle of ayran for ${price} empty ones. How many bottles can you drink at most, starting with ${bottles} empty ones?
        За ${price} пустые бутылки дают одну с айраном. Пустых бутылок ${bottles}. Какое наибольшее число бутылок айрана можно выпить?`,
      swaps,
      [Math.floor(bottles / price)],
      tri`İçilən butulka da boşalır, ona görə hər dəyişmə ${price - 1} butulka aparır. Sonda biri qalır: (${bottles} − 1) ÷ ${price - 1} = ${swaps}.
        Each bottle you drink becomes an empty one, so each swap really costs ${price - 1}. One is left at the end: (${bottles} − 1) ÷ ${price - 1} = ${swaps}.
        Выпитая бутылка тоже пустая, поэтому обмен отнимает только ${price - 1}. Одна остаётся в конце: (${bottles} − 1) ÷ ${price - 1} = ${swaps}.`,
    );
  }),
  problem('o-mirror-mileage', 3, (dice) => {
    const hundreds = dice.int(1, 8);
    const [now, ahead] = [hundreds * 101 + 90 + dice.int(1, 6), (hundreds + 1) * 101];
    return numeric(
      tri`Sayğac ${now} km göstərir. Ən azı neçə kilometrdən sonra ədəd soldan və sağdan eyni oxunacaq?
        A counter shows ${now} km. After how many kilometres will it first read the same from both ends?
        На счётчике ${now} км. Через какое наименьшее число километров число будет одинаково читаться с обоих концов?`,
      ahead - now,
      [ahead - now + 10],
      tri`Belə ədədin ilk və son rəqəmləri eynidir. Ən yaxını ${ahead} olur: ${ahead} − ${now} = ${ahead - now}.
        Its first and last digits must match. The nearest is ${ahead}: ${ahead} − ${now} = ${ahead - now}.
        Первая и последняя цифры должны совпасть. Ближайшее такое число — ${ahead}: ${ahead} − ${now} = ${ahead - now}.`,
    );
  }),
  problem('o-keys-and-locks', 4, (dice) => {
    const locks = dice.int(4, 7);
    const tries = span(1, locks - 1).reverse();
    return numeric(
      tri`${locks} qıfılın ${locks} açarı qarışıb. Açarları bir-bir yoxlayırıq. Hansının hansına düşdüyünü bilmək üçün ən pis halda neçə yoxlama lazımdır?
        The ${locks} keys of ${locks} locks are mixed up. We try keys one by one. At worst, how many tries does it take to know which fits which?
        Перепутались ключи от ${locks} замков, по одному от каждого. Пробуем их по очереди. Сколько проб нужно в худшем случае, чтобы узнать, какой от какого?`,
      sum(tries),
      [sum(tries) + locks],
      tri`Hər qıfıl üçün sonuncu açarı yoxlamağa ehtiyac yoxdur: ${tries.join(' + ')} = ${sum(tries)}.
        For each lock, the last key left needs no try: ${tries.join(' + ')} = ${sum(tries)}.
        Для каждого замка последний оставшийся ключ пробовать не нужно: ${tries.join(' + ')} = ${sum(tries)}.`,
    );
  }),
  problem('o-gloves-in-dark', 4, (dice) => {
    const [red, blue] = [dice.int(3, 6), dice.int(2, 6)];
    return numeric(
      tri`Qutuda ${red} cüt qırmızı və ${blue} cüt mavi əlcək var. Eyni rəngli sağ və sol əlcəyin mütləq çıxması üçün baxmadan ən azı neçə əlcək götürmək lazımdır?
        A box holds ${red} pairs of red gloves and ${blue} pairs of blue. What is the least number of gloves to take without looking, to be sure of a left and a right of one colour?
        В коробке ${red} {пара|пары|пар} красных перчаток и ${blue} {пара|пары|пар} синих. Какое наименьшее число перчаток взять не глядя, чтобы точно нашлись левая и правая одного цвета?`,
      red + blue + 1,
      [3, red + blue],
      tri`Ən pis halda bütün sol əlcəklər çıxır. Növbəti əlcək cüt yaradır: ${red} + ${blue} + 1 = ${red + blue + 1}.
        At worst all the left gloves come first. The next one makes a pair: ${red} + ${blue} + 1 = ${red + blue + 1}.
        В худшем случае сначала попадутся все левые. Следующая даст пару: ${red} + ${blue} + 1 = ${red + blue + 1}.`,
    );
  }),
  problem('o-qutab-pan', 4, (dice) => {
    const [count, minutes] = [dice.pick([3, 5, 7]), dice.int(2, 3)];
    return numeric(
      tri`Saca iki qutab sığır. Hər üz ${minutes} dəqiqəyə bişir. ${count} qutabın hər iki üzünü ən tez neçə dəqiqəyə bişirmək olar?
        A pan holds two qutabs, and each side takes ${minutes} minutes. What is the least number of minutes to cook ${count} qutabs on both sides?
        На сковороде помещаются два кутаба, каждая сторона жарится ${minutes} минуты. За какое наименьшее число минут можно обжарить ${count} {кутаб|кутаба|кутабов} с обеих сторон?`,
      count * minutes,
      [(count + 1) * minutes, (count - 1) * minutes],
      tri`Cəmi ${2 * count} üz var. Yarıbişmiş qutabı kənara qoymaqla sacı həmişə dolu saxlamaq olar: ${count} × ${minutes} = ${count * minutes}.
        There are ${2 * count} sides. Setting a half-cooked qutab aside keeps the pan always full: ${count} × ${minutes} = ${count * minutes}.
        Сторон ${2 * count}. Если откладывать наполовину готовый кутаб, сковорода всегда будет полной: ${count} × ${minutes} = ${count * minutes}.`,
    );
  }),
  problem('o-no-lonely-seat', 5, (dice) => {
    const chairs = dice.int(9, 15);
    const right = Math.ceil(chairs / 3);
    return numeric(
      tri`Cərgədə ${chairs} stul var. Ən azı neçə uşaq oturmalıdır ki, yeni gələn mütləq kiminsə yanına düşsün?
        There are ${chairs} chairs in a row. What is the least number of children to seat so that a newcomer has to sit next to someone?
        В ряду ${chairs} стульев. Какое наименьшее число детей посадить, чтобы новенькому пришлось сесть рядом с кем-то?`,
      right,
      [Math.ceil(chairs / 2)],
      tri`Bir uşaq ən çoxu 3 stulu, özününkünü və iki qonşunu «tutur». ${right - 1} uşaq yalnız ${3 * right - 3} stula çatır, ${right} uşaq isə bəs edir.
        One child covers at most 3 chairs: their own and two beside it. ${right - 1} children cover only ${3 * right - 3}, and ${right} are enough.
        Один ребёнок «закрывает» не больше 3 стульев: свой и два соседних. ${right - 1} закроют только ${3 * right - 3}, а ${right} — все.`,
    );
  }),
  problem('o-small-boat', 5, (dice) => {
    const adults = dice.int(2, 5);
    return numeric(
      tri`${adults} böyük və iki uşaq çayı keçməlidir. Qayıq bir böyüyü və ya ən çoxu iki uşağı götürür. Qayıq çayı ən azı neçə dəfə keçməlidir?
        ${adults} adults and two children must cross a river. The boat takes one adult or up to two children. What is the least number of crossings?
        Через реку переправляются ${adults} взрослых и двое детей. Лодка вмещает одного взрослого или не больше двоих детей. Какое наименьшее число раз она пересечёт реку?`,
      4 * adults + 1,
      [4 * adults, 4 * adults + 3, 4 * adults - 1],
      tri`Hər böyük üçün 4 keçid lazımdır: uşaqlar keçir, biri qayıdır, böyük keçir, digər uşaq qayıdır. Sonda uşaqlar keçir: ${adults} × 4 + 1 = ${4 * adults + 1}.
        Each adult takes 4 crossings: both children go, one returns, the adult goes, the other returns. Last, the children cross: ${adults} × 4 + 1 = ${4 * adults + 1}.
        На взрослого нужно 4 рейса: дети плывут, один возвращается, плывёт взрослый, возвращается второй. В конце плывут дети: ${adults} × 4 + 1 = ${4 * adults + 1}.`,
    );
  }),
  problem('o-any-handful', 5, (dice) => {
    const [red, blue] = [dice.int(4, 9), dice.int(4, 9)];
    if (red === blue) return null;
    return numeric(
      tri`Qutuda ${red + blue} qırmızı və mavi top var. İstənilən ${blue + 1} topdan ən azı biri qırmızı, istənilən ${red + 1} topdan ən azı biri mavidir. Neçə qırmızı top var?
        A box has ${red + blue} balls, red or blue. Any ${blue + 1} of them include a red, and any ${red + 1} include a blue. How many are red?
        В коробке ${red + blue} шаров, красных и синих. Среди любых ${blue + 1} есть красный, а среди любых ${red + 1} — синий. Сколько красных?`,
      red,
      [blue, red + 1],
      tri`Mavilər ən çoxu ${blue}, qırmızılar ən çoxu ${red} ola bilər. Cəmi ${red + blue} olduğu üçün düz ${red} qırmızı var.
        There are at most ${blue} blue and at most ${red} red. To make ${red + blue}, exactly ${red} must be red.
        Синих не больше ${blue}, красных не больше ${red}. Всего их ${red + blue}, значит, красных ровно ${red}.`,
    );
  }),
];
