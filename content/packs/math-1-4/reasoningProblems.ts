import { counted, DAY, noun, ruForm, say, span, sum, type DrawnKind } from '../../kit';
import { kind, whole } from '../../math/primary/drafting';
import { divided, minus, plus, times } from '../../math/primary/working';

const YEAR = noun('yaş', ['year', 'years'], ['год', 'года', 'лет']);
const HEAD = noun('baş', ['head', 'heads'], ['голова', 'головы', 'голов']);
const LEG = noun('ayaq', ['leg', 'legs'], ['нога', 'ноги', 'ног']);
const NUT = noun('qoz', ['walnut', 'walnuts'], ['орех', 'ореха', 'орехов']);

const lilyPond = kind('p-lily-pond', [1, 1], (dice) => {
  const day = 2 * dice.int(5, 10);
  const days = counted(day, DAY);
  return {
    question: say(
      `Su zanbaqları hər gün iki dəfə çoxalır və gölü ${day} günə tam örtür. Gölün yarısı neçə günə örtülür?`,
      `Water lilies double every day and cover a pond in ${days.en}. In how many days do they cover half of it?`,
      `Кувшинок каждый день становится вдвое больше, и они покрывают пруд за ${days.ru}. За сколько дней они покроют половину пруда?`,
    ),
    ...whole(day - 1, [day / 2]),
    explanation: say(
      `Sondan düşün: yarım göl bir gündə iki dəfə artıb tam göl olur. Deməli, yarısı bir gün əvvəl örtülmüşdü: ${minus(day, 1)}.`,
      `Think from the end: half a pond doubles into a whole pond in one day. So half was covered a day earlier: ${minus(day, 1)}.`,
      `Рассуждай с конца: половина пруда за один день превращается в целый. Значит, половина была покрыта на день раньше: ${minus(day, 1)}.`,
    ),
  };
});

const fruitScales = kind('p-fruit-scales', [1, 1], (dice) => {
  const [apples, plums] = [dice.int(2, 4), dice.int(2, 4)];
  const swapped = plus(...Array<number>(apples).fill(plums));
  return {
    question: say(
      `Bir heyva ${apples} alma qədər, bir alma isə ${plums} gavalı qədər ağırdır. Bir heyva neçə gavalı qədər ağırdır?`,
      `A quince weighs the same as ${apples} apples, and an apple the same as ${plums} plums. How many plums weigh the same as a quince?`,
      `Айва весит столько же, сколько ${apples} яблока, а яблоко — сколько ${plums} сливы. Сколько слив уравновесят айву?`,
    ),
    ...whole(apples * plums, [apples + plums]),
    explanation: say(
      `Tərəzidə hər almanı ${plums} gavalı ilə əvəz et. Tarazlıq pozulmur: ${swapped}.`,
      `On the scales, swap each apple for ${plums} plums. The balance holds: ${swapped}.`,
      `Замени на весах каждое яблоко на ${plums} сливы. Равновесие сохранится: ${swapped}.`,
    ),
  };
});

const snail = kind('p-snail', [2, 2], (dice) => {
  const [up, gain, nights] = [dice.int(4, 6), dice.int(1, 2), dice.int(4, 7)];
  const height = gain * nights + up;
  return {
    question: say(
      `İlbiz ${height} metrlik ağaca dırmaşır. Gündüz ${up} m qalxır, gecə ${up - gain} m sürüşür. O, neçənci gün zirvəyə çatar?`,
      `A snail climbs a tree ${height} m tall. It goes up ${up} m each day and slips ${up - gain} m each night. On which day does it reach the top?`,
      `Улитка ползёт на дерево высотой ${height} м. Днём она поднимается на ${up} м, а ночью сползает на ${up - gain} м. На какой день она доберётся до вершины?`,
    ),
    ...whole(nights + 1, [Math.ceil(height / gain), nights]),
    explanation: say(
      `Son gün o, ${up} m qalxır və daha sürüşmür. Ondan əvvəl ${minus(height, up)} m qalxmalıdır, sutkada ${gain} m: ${divided(height - up, gain)} sutka. Son günlə birlikdə: ${plus(nights, 1)}.`,
      `On the last day it climbs ${up} m and does not slip. Before that it needs ${minus(height, up)} m, at ${gain} m a day: ${divided(height - up, gain)} days. With the last day, ${plus(nights, 1)}.`,
      `В последний день она поднимется на ${up} м и уже не сползёт. До этого нужно пройти ${minus(height, up)} м, по ${gain} м в сутки: ${divided(height - up, gain)}. Вместе с последним днём: ${plus(nights, 1)}.`,
    ),
  };
});

const chocolateBreaks = kind('p-chocolate-breaks', [2, 2], (dice) => {
  const [rows, columns] = [dice.int(3, 4), dice.int(4, 6)];
  const pieces = rows * columns;
  return {
    question: say(
      `Şokolad ${rows} cərgədən ibarətdir, hər cərgədə ${columns} dilim var. Hər dəfə bir parçanı xətt boyunca ikiyə bölürlər. Bütün dilimləri ayırmaq üçün neçə dəfə bölmək lazımdır?`,
      `A chocolate bar is ${rows} squares by ${columns}. Each snap breaks one piece in two along a line. How many snaps separate all the squares?`,
      `Плитка шоколада разделена на дольки: ${rows} на ${columns}. За один раз один кусок ломают на два по линии. Сколько разломов нужно, чтобы разделить все дольки?`,
    ),
    ...whole(pieces - 1, [pieces, rows + columns - 2]),
    explanation: say(
      `Necə bölsən də, hər dəfə parçaların sayı 1 vahid artır. Əvvəl 1 parça var, sonda ${times(rows, columns)}. Bölmələrin sayı: ${minus(pieces, 1)}.`,
      `However you snap, each snap adds exactly 1 piece. You start with 1 and end with ${times(rows, columns)}, so it takes ${minus(pieces, 1)} snaps.`,
      `Как ни ломай, каждый разлом добавляет ровно 1 кусок. Сначала кусок 1, в конце их ${times(rows, columns)}. Разломов: ${minus(pieces, 1)}.`,
    ),
  };
});

const headsAndLegs = kind('p-heads-and-legs', [3, 3], (dice) => {
  const [geese, goats] = [dice.int(4, 10), dice.int(4, 9)];
  const [count, extra] = [geese + goats, 2 * goats];
  const [heads, legs] = [counted(count, HEAD), counted(2 * count + extra, LEG)];
  return {
    question: say(
      `Çəməndə qazlar və keçilər var: cəmi ${heads.az} və ${legs.az}. Neçə keçi var?`,
      `Geese and goats in a field have ${heads.en} and ${legs.en}. How many goats are there?`,
      `На лугу гуси и козы. У них ${heads.ru} и ${legs.ru}. Сколько коз?`,
    ),
    ...whole(goats, [geese, extra]),
    explanation: say(
      `Hamısı qaz olsaydı, ${times(count, 2)} ayaq olardı. Artıq qalan ${minus(2 * count + extra, 2 * count)} ayaq keçilərindir, hərəsinə 2 ayaq: ${divided(extra, 2)}.`,
      `If all were geese, there would be ${times(count, 2)} legs. The other ${minus(2 * count + extra, 2 * count)} belong to the goats, 2 extra each: ${divided(extra, 2)}.`,
      `Если бы все были гусями, ног было бы ${times(count, 2)}. Лишние ${minus(2 * count + extra, 2 * count)} принадлежат козам, по 2 каждой: ${divided(extra, 2)}.`,
    ),
  };
});

const squirrelStore = kind('p-squirrel-store', [4, 4], (dice) => {
  const [more, left] = [dice.int(1, 3), dice.int(2, 5)];
  const middle = 2 * (left + more);
  const right = 2 * (middle + more);
  const [extra, rest] = [counted(more, NUT), counted(left, NUT)];
  const undo = (after: number) => `${plus(after, more)}; ${times(after + more, 2)}`;
  return {
    question: say(
      `Dələ qozlarının yarısını və daha ${extra.az} yedi. Ertəsi gün qalanların yarısını və daha ${extra.az} yedi. ${rest.az} qaldı. Əvvəl neçə qoz var idi?`,
      `A squirrel ate half of its walnuts and ${more} more. Next day it ate half of the rest and ${more} more, leaving ${left}. How many did it have at first?`,
      `Белка съела половину орехов и ещё ${more}. На другой день — половину остатка и ещё ${more}. Осталось ${rest.ru}. Сколько орехов было сначала?`,
    ),
    ...whole(right, [4 * left + 3 * more, 4 * left + 2 * more], { step: 2 }),
    explanation: say(
      `Sondan başla: əlavə yeyiləni qaytar, sonra iki dəfə artır. İkinci gündən əvvəl: ${undo(left)}. Birinci gündən əvvəl: ${undo(middle)}.`,
      `Work backwards: put back the extra, then double. Before the second day: ${undo(left)}. Before the first: ${undo(middle)}.`,
      `Иди с конца: верни съеденное сверх половины и удвой. Перед вторым днём: ${undo(left)}. Перед первым: ${undo(middle)}.`,
    ),
  };
});

const fatherAndSon = kind('p-father-and-son', [4, 4], (dice) => {
  const [then, wait] = [dice.int(11, 16), dice.int(4, 8)];
  const [father, son] = [3 * then - wait, then - wait];
  return {
    question: say(
      `Atanın ${father}, oğlunun ${son} yaşı var. Neçə ildən sonra ata oğlundan üç dəfə böyük olacaq?`,
      `A father is ${father} and his son is ${son}. In how many years will the father be three times as old as the son?`,
      `Отцу ${counted(father, YEAR).ru}, а сыну ${counted(son, YEAR).ru}. Через сколько лет отец будет втрое старше сына?`,
    ),
    ...whole(wait, [then, 2 * wait]),
    explanation: say(
      `Yaş fərqi dəyişmir: ${minus(father, son)}. Ata üç dəfə böyük olanda bu fərq oğlun yaşının iki mislidir, yəni oğlun ${divided(2 * then, 2)} yaşı olacaq. ${minus(then, son)}.`,
      `The gap in age never changes: ${minus(father, son)}. When the father is three times as old, the gap is twice the son’s age, so the son is ${divided(2 * then, 2)}. That is in ${minus(then, son)} years.`,
      `Разница в возрасте не меняется: ${minus(father, son)}. Когда отец втрое старше, она равна двум возрастам сына, то есть сыну будет ${divided(2 * then, 2)}. Число лет до этого: ${minus(then, son)}.`,
    ),
  };
});

const weighedInPairs = kind('p-weighed-in-pairs', [5, 5], (dice) => {
  const [cat, dog, lamb] = [dice.int(4, 6), dice.int(8, 13), dice.int(15, 22)];
  const [a, b, c, all] = [cat + dog, cat + lamb, dog + lamb, cat + dog + lamb];
  return {
    question: say(
      `Pişiklə it birlikdə ${a} kq, pişiklə quzu ${b} kq, itlə quzu ${c} kq gəlir. İt neçə kiloqramdır?`,
      `A cat and a dog weigh ${a} kg, the cat and a lamb ${b} kg, and the dog and the lamb ${c} kg. How many kilograms is the dog?`,
      `Кот и пёс вместе весят ${a} кг, кот и ягнёнок — ${b} кг, пёс и ягнёнок — ${c} кг. Сколько килограммов весит пёс?`,
    ),
    ...whole(dog, [cat, lamb]),
    explanation: say(
      `${plus(a, b, c)} cəmində hər heyvan iki dəfə sayılıb. Üçü birlikdə: ${divided(2 * all, 2)}. Pişiklə quzunu çıx: ${minus(all, b)}.`,
      `The sum ${plus(a, b, c)} counts each animal twice, so all three weigh ${divided(2 * all, 2)}. Take away the cat and the lamb: ${minus(all, b)}.`,
      `В сумме ${plus(a, b, c)} каждое животное посчитано дважды. Все трое весят ${divided(2 * all, 2)}. Вычти кота и ягнёнка: ${minus(all, b)}.`,
    ),
  };
});

const grasshopper = kind('p-grasshopper', [5, 5], (dice) => {
  const [jumps, back] = [dice.int(11, 19), dice.int(2, 4)];
  const right = jumps - 2 * back;
  const word = jumps % 2 === 0 ? say('cüt', 'even', 'чётное') : say('tək', 'odd', 'нечётное');
  return {
    question: say(
      `Çəyirtkə düz xətt üzrə hər dəfə 1 m sağa və ya sola tullanır. ${jumps} tullanışdan sonra o, başlanğıcdan neçə metr aralı ola bilər?`,
      `A grasshopper jumps 1 m left or right along a line. How many metres from the start could it be after ${jumps} jumps?`,
      `Кузнечик прыгает по прямой на 1 м влево или вправо. На сколько метров от старта он может оказаться после ${jumps} прыжков?`,
    ),
    right,
    wrong: [-1, 1, -3, 3, -5, 7, -7].map((gap) => right + gap).filter((value) => value >= 0),
    explanation: say(
      `Hər tullanış məsafəni cütdən təkə və ya təkdən cütə çevirir. ${jumps} tullanışdan sonra məsafə ${word.az} ədəd olur. Məsələn, ${jumps - back} dəfə sağa, ${back} dəfə sola: ${minus(jumps - back, back)}.`,
      `Each jump turns the distance from even to odd or back, so after ${jumps} jumps it is ${word.en}. For example, ${jumps - back} jumps right and ${back} left give ${minus(jumps - back, back)}.`,
      `Каждый прыжок меняет чётность расстояния, поэтому после ${jumps} прыжков оно ${word.ru}. Например, ${jumps - back} вправо и ${back} влево: ${minus(jumps - back, back)}.`,
    ),
  };
});

const unequalShares = kind('p-unequal-shares', [5, 5], (dice) => {
  const right = dice.int(5, 9);
  const least = sum(span(1, right));
  const count = least + dice.int(1, right);
  return {
    question: say(
      `${count} konfeti uşaqlara elə payladılar ki, hər kəsə konfet düşdü və hamının konfet sayı fərqli oldu. Ən çoxu neçə uşaq ola bilər?`,
      `${count} sweets are handed out so that every child gets some and no two get the same number. What is the most children there can be?`,
      `${count} ${ruForm(count, 'конфету', 'конфеты', 'конфет')} раздали так, что каждому что-то досталось и у всех разное число конфет. Какое наибольшее число детей могло быть?`,
    ),
    ...whole(right, [Math.floor(count / 2)]),
    explanation: say(
      `Payları ən kiçik götür: ${plus(...span(1, right))}. Artıq qalanı sonuncu uşağa ver. ${right + 1} uşaq üçün ən azı ${plus(least, right + 1)} konfet lazım olardı, bu qədər isə yoxdur.`,
      `Make the shares as small as possible: ${plus(...span(1, right))}, and give the rest to the last child. For ${right + 1} children you would need at least ${plus(least, right + 1)} sweets, which is too many.`,
      `Возьми самые маленькие доли: ${plus(...span(1, right))}, а остаток отдай последнему. Для ${right + 1} детей понадобилось бы хотя бы ${plus(least, right + 1)}, а столько конфет нет.`,
    ),
  };
});

export const REASONING_PROBLEMS: DrawnKind[] = [
  lilyPond,
  fruitScales,
  snail,
  chocolateBreaks,
  headsAndLegs,
  squirrelStore,
  fatherAndSon,
  weighedInPairs,
  grasshopper,
  unequalShares,
];
