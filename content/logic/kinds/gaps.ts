import { kind, nth, numeric, ordinal, phrases, tri } from '../drafting';
import { someCount } from './queues';

export const ribbonCuts = kind('ribbon-cuts', (dice, level, grade) => {
  const [ribbons, cuts] = [
    level < 3 ? 1 : dice.int(2, level - 1),
    someCount(dice, level, grade) + dice.int(0, 3),
  ];
  return numeric(
    tri`${ribbons} lent var idi. Lentləri qatlamadan, bir-bir kəsərək cəmi ${cuts} kəsik etdilər. Neçə parça alındı?
      ${ribbons} {ribbon is|ribbons are} cut ${cuts} times in all, one layer at a time. How many pieces are there?
      ${ribbons} {ленту|ленты|лент} разрезали, не складывая, всего ${cuts} {раз|раза|раз}. Сколько получилось кусков?`,
    ribbons + cuts,
    [cuts, cuts + 1],
    tri`Hər kəsik bir parça artırır: ${ribbons} + ${cuts} = ${ribbons + cuts}.
      Each cut adds one piece: ${ribbons} + ${cuts} = ${ribbons + cuts}.
      Каждый разрез добавляет один кусок: ${ribbons} + ${cuts} = ${ribbons + cuts}.`,
  );
});

export const flowersBetween = kind('flowers-between', (dice, level, grade) => {
  const [trees, each] = [dice.int(3, 7 + grade), level < 3 ? 1 : dice.int(2, grade + 1)];
  const [flowers, withTrees] = [(trees - 1) * each, level === 2 || level === 5];
  const right = flowers + (withTrees ? trees : 0);
  const work = withTrees ? `${flowers} + ${trees} = ${right}` : right;
  return numeric(
    tri`Cərgədə ${trees} ağac var, hər iki qonşu ağacın arasında ${each} gül bitir. Cəmi neçə ${withTrees ? 'ağac və gül' : 'gül'} var?
      A row has ${trees} trees, with ${each} {flower|flowers} in every gap. How many ${withTrees ? 'trees and flowers' : 'flowers'} are there?
      В ряду ${trees} {дерево|дерева|деревьев}, в каждом промежутке ${each} {цветок|цветка|цветков}. Сколько всего ${withTrees ? 'деревьев и цветков' : 'цветков'}?`,
    right,
    [right + each],
    tri`Aralıqlar ağaclardan bir azdır: ${trees - 1}. Onlarda ${flowers} gül var. Cavab: ${work}.
      There is one gap fewer than trees: ${trees - 1}. They hold ${flowers} flowers. Answer: ${work}.
      Промежутков на один меньше, чем деревьев: ${trees - 1}. Цветков в них ${flowers}. Ответ: ${work}.`,
  );
});

export const lampPosts = kind('lamp-posts', (dice, level, grade) => {
  const [gaps, step, sides] = [
    someCount(dice, level, grade),
    dice.int(2, 3 + grade),
    level > 3 ? 2 : 1,
  ];
  const right = (gaps + 1) * sides;
  return numeric(
    tri`${gaps * step} m uzunluğunda yolun ${sides > 1 ? 'hər iki' : 'bir'} tərəfində, uclar da daxil, hər ${step} metrdən bir fənər var. Neçə fənər var?
      Lamps stand every ${step} m along ${sides > 1 ? 'both sides' : 'one side'} of a ${gaps * step} m path, ends included. How many lamps are there?
      Вдоль дорожки длиной ${gaps * step} м ${sides > 1 ? 'с обеих сторон' : 'с одной стороны'} через каждые ${step} м стоят фонари, в том числе на концах. Сколько фонарей?`,
    right,
    [gaps * sides, gaps + 1],
    tri`Aralıqların sayı: ${gaps * step} ÷ ${step} = ${gaps}. Bir tərəfdə fənərlər bundan bir çoxdur. Cəmi: ${right}.
      There are ${gaps * step} ÷ ${step} = ${gaps} gaps, and a side has one more lamp than gaps. In all: ${right}.
      Промежутков ${gaps * step} ÷ ${step} = ${gaps}, а фонарей на одной стороне на один больше. Всего: ${right}.`,
  );
});

export const stairFlights = kind('stair-flights', (dice, level, grade) => {
  const [known, each] = [level < 3 ? 2 : dice.int(3, 4), dice.int(5, 8 + grade * 2)];
  const asked = known + dice.int(1, level + 1);
  const [given, right] = [(known - 1) * each, (asked - 1) * each];
  return numeric(
    tri`Birinci mərtəbədən ${ordinal(known)} mərtəbəyə qədər ${given} pillə var. Birinci mərtəbədən ${ordinal(asked)} mərtəbəyə qədər neçə pillə var?
      There are ${given} steps from the first floor to the ${ordinal(known)}. How many are there from the first floor to the ${ordinal(asked)}?
      С первого этажа на ${known}-й ведёт лестница в ${given} {ступеньку|ступеньки|ступенек}. Сколько ступенек с первого этажа на ${asked}-й?`,
    right,
    [(given * asked) / known, right + each, right - each],
    tri`Qonşu mərtəbələr arasında ${each} pillə var. ${asked - 1} mərtəbə qalxmaq lazımdır: ${asked - 1} × ${each} = ${right}.
      One floor up takes ${each} steps, and there are ${asked - 1} floors to climb: ${asked - 1} × ${each} = ${right}.
      Между соседними этажами ступенек ${each}, а подъёмов нужно ${asked - 1}: ${asked - 1} × ${each} = ${right}.`,
  );
});

export const fencePosts = kind('fence-posts', (dice, level, grade) => {
  const [long, short] = [someCount(dice, level, grade) + 3, dice.int(3, level + 3)];
  const [right, work] = [2 * (long + short) - 4, `2 × (${long} + ${short}) − 4`];
  if (long <= short) return null;
  return numeric(
    tri`Düzbucaqlı bağın hər uzun tərəfində ${long}, hər qısa tərəfində ${short} dirək var (künclərdəkilər daxil). Cəmi neçə dirək var?
      A rectangular garden has ${long} posts on each long side and ${short} on each short side, counting the corner posts. How many posts are there?
      На каждой длинной стороне прямоугольного сада ${long} {столб|столба|столбов}, на каждой короткой — ${short}, считая угловые. Сколько всего столбов?`,
    right,
    [right + 4, right - 4],
    tri`Künc dirəkləri iki dəfə sayılır: ${work} = ${right}.
      Each corner post gets counted twice: ${work} = ${right}.
      Угловые столбы попадают в счёт дважды: ${work} = ${right}.`,
  );
});

export const tornPaper = kind('torn-paper', (dice, level, grade) => {
  const [parts, tears] = [dice.int(3, level + 4), someCount(dice, level, grade)];
  const pieces = 1 + tears * (parts - 1);
  return numeric(
    tri`Bir vərəq var idi. Hər gedişdə bir parçanı ${parts} hissəyə bölürlər. Neçə gedişdən sonra ${pieces} parça olar?
      There is one sheet of paper. Each move tears one piece into ${parts}. After how many moves are there ${pieces} pieces?
      Был один лист. За ход один кусок рвут на ${parts} {часть|части|частей}. Через сколько ходов кусков станет ${pieces}?`,
    tears,
    [Math.round(pieces / parts)],
    tri`Hər gediş ${parts - 1} parça artırır: (${pieces} − 1) ÷ ${parts - 1} = ${tears}.
      Each move adds ${parts - 1} pieces: (${pieces} − 1) ÷ ${parts - 1} = ${tears}.
      Каждый ход увеличивает число кусков на ${parts - 1}: (${pieces} − 1) ÷ ${parts - 1} = ${tears}.`,
  );
});

const PAINTED = phrases(
  'heç bir üzü boyanmayıb/no painted face/без окрашенных граней',
  'düz bir üzü boyanıb/exactly one painted face/ровно с одной окрашенной гранью',
  'düz iki üzü boyanıb/exactly two painted faces/ровно с двумя окрашенными гранями',
);
const PAINTED_PLACES = phrases(
  'içəridədir/inside/внутри',
  'üzlərin ortasındadır/in the middles of the faces/в серединах граней',
  'tillərin üstündədir, təpələrdən başqa/along the edges, corners aside/на рёбрах, кроме углов',
);

export const paintedBlock = kind('painted-block', (dice, level) => {
  const a = dice.int(2, 4 + level);
  const [b, c] = level < 3 ? [a, a] : [dice.int(1, 4), dice.int(2, 5)];
  const faces = level < 3 ? dice.int(0, 2) : nth([0, 2, 1], level - 3);
  const counts = [a * b * c, 2 * (a * b + b * c + a * c), 4 * (a + b + c)];
  const work = nth(
    [`${a} × ${b} × ${c}`, `2 × (${a * b} + ${b * c} + ${a * c})`, `4 × (${a} + ${b} + ${c})`],
    faces,
  );
  const [size, right] = [`${a + 2}×${b + 2}×${c + 2}`, nth(counts, faces)];
  return numeric(
    tri`${size} ölçülü taxta bloku boyayıb vahid kublara doğradılar. Neçə kubun ${nth(PAINTED, faces)}?
      A block of size ${size} is painted and cut into unit cubes. How many have ${nth(PAINTED, faces)}?
      Брусок ${size} покрасили и распилили на единичные кубики. Сколько кубиков ${nth(PAINTED, faces)}?`,
    right,
    [...counts, right + 8, right - 8, right + 4, right - 4],
    tri`Belə kublar ${nth(PAINTED_PLACES, faces)}. Hər ölçüdən 2 çıxırıq: ${work} = ${right}.
      Such cubes lie ${nth(PAINTED_PLACES, faces)}. Take 2 off each length: ${work} = ${right}.
      Такие кубики лежат ${nth(PAINTED_PLACES, faces)}. Вычтем 2 из каждого размера: ${work} = ${right}.`,
  );
});
