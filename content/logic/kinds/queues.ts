import { span, type Dice } from '../../kit';
import {
  children,
  choice,
  clueLines,
  joined,
  kind,
  nth,
  numeric,
  ordinal,
  pinDown,
  tri,
} from '../drafting';
import type { Child, Clue } from '../drafting';
import { bothWays, orderings, tally } from '../enumerate';

/** A count that grows with the level and stays small in grade 1. */
export const someCount = (dice: Dice, level: number, grade: number) =>
  dice.int(level + 1, level + 2 + grade * 2);

export const queueLength = kind(
  'queue-length',
  (dice, level, grade) => {
    const [[who], ahead, behind] = [
      children(dice),
      someCount(dice, level, grade),
      someCount(dice, level, grade),
    ];
    const work = `${ahead} + 1 + ${behind} = ${ahead + behind + 1}`;
    return numeric(
      tri`Növbədə ${who.than} qabaqda ${ahead}, arxada ${behind} uşaq var. Növbədə cəmi neçə uşaq var?
      In a queue, ${ahead} children are ahead of ${who} and ${behind} are behind. How many children are in the queue?
      В очереди впереди ${who.of} ${ahead} {ребёнок|ребёнка|детей}, а позади — ${behind}. Сколько всего детей в очереди?`,
      ahead + behind + 1,
      [ahead + behind],
      tri`${who} özü də növbədədir: ${work}.
      ${who} is in the queue too: ${work}.
      ${who} тоже стоит в очереди: ${work}.`,
    );
  },
  [1, 2, 3],
);

export const queueBothEnds = kind(
  'queue-both-ends',
  (dice, level, grade) => {
    const [[who], front, back] = [
      children(dice),
      someCount(dice, level - 1, grade),
      someCount(dice, level - 1, grade),
    ];
    const work = `${front} + ${back} − 1 = ${front + back - 1}`;
    return numeric(
      tri`${who} sırada əvvəldən ${ordinal(front)}, axırdan ${ordinal(back)} yerdədir. Sırada neçə uşaq var?
      ${who} is ${ordinal(front)} from the front of a line and ${ordinal(back)} from the back. How many children are in the line?
      ${who} стоит в ряду на ${front}-м месте с начала и на ${back}-м с конца. Сколько детей в ряду?`,
      front + back - 1,
      [front + back, front + back + 1],
      tri`${who} iki dəfə sayılıb, ona görə 1 çıxırıq: ${work}.
      ${who} is counted twice, so take 1 away: ${work}.
      Одного ребёнка посчитали дважды, поэтому вычитаем 1: ${work}.`,
    );
  },
  [3, 4, 5],
);

export const queueFromBack = kind(
  'queue-from-back',
  (dice, level, grade) => {
    const [[who], place, behind] = [
      children(dice),
      someCount(dice, level - 1, grade),
      someCount(dice, level - 1, grade),
    ];
    const [total, work] = [place + behind, `${place + behind} − ${place} = ${behind}`];
    return numeric(
      tri`Sırada ${total} uşaq var, ${who} əvvəldən ${ordinal(place)} yerdədir. O, axırdan neçəncidir?
      ${who} is ${ordinal(place)} in a line of ${total} children. Which place is that from the back?
      В ряду ${total} {ребёнок|ребёнка|детей}, ${who} на ${place}-м месте с начала. Какое это место с конца?`,
      behind + 1,
      [behind, place],
      tri`Arxada ${work} uşaq var. Deməli, ${who} axırdan ${ordinal(behind + 1)} yerdədir.
      There are ${work} children behind. So ${who} is ${ordinal(behind + 1)} from the back.
      Позади ${work} {ребёнок|ребёнка|детей}. Значит, ${who} на ${behind + 1}-м месте с конца.`,
    );
  },
  [2, 3, 4, 5],
);

export const queueBetween = kind('queue-between', (dice, level, grade) => {
  const [[a, b], first, between] = [
    children(dice),
    dice.int(1, level + 3),
    someCount(dice, level, grade),
  ];
  const second = first + between + 1;
  const work = `${second} − ${first} − 1 = ${between}`;
  return numeric(
    tri`Növbədə ${a} ${ordinal(first)}, ${b} isə ${ordinal(second)} yerdədir. Onların arasında neçə uşaq var?
      In a queue, ${a} is ${ordinal(first)} and ${b} is ${ordinal(second)}. How many children are between them?
      В очереди ${a} на ${first}-м месте, а ${b} — на ${second}-м. Сколько детей между ними?`,
    between,
    [between + 1, between + 2],
    tri`Onların özlərini saymırıq: ${work}.
      Neither of the two is counted: ${work}.
      Их самих не считаем: ${work}.`,
  );
});

export const overtaking = kind('overtaking', (dice, level, grade) => {
  const [[who], passed, lost] = [
    children(dice),
    dice.int(2, level + grade + 1),
    dice.int(2, level + grade + 1),
  ];
  const start = passed + dice.int(1, 6);
  const [end, work] = [
    start - passed + lost,
    `${start} − ${passed} + ${lost} = ${start - passed + lost}`,
  ];
  return numeric(
    tri`${who} qaçışda ${ordinal(start)} idi. O, ${passed} nəfəri ötdü, sonra ${lost} nəfər onu ötdü. İndi o neçəncidir?
      ${who} was ${ordinal(start)} in a race, passed ${passed} runners and was then passed by ${lost}. What is ${who.of} place now?
      ${who} занимает в забеге ${start}-е место, обгоняет ${passed} {бегуна|бегунов|бегунов}, а потом пропускает вперёд ${lost}. Какое теперь место у ${who.of}?`,
    end,
    [start + passed - lost],
    tri`Ötəndə yerin nömrəsi azalır, geri qalanda artır: ${work}.
      Passing makes the place number smaller, and being passed makes it larger: ${work}.
      При обгоне номер места уменьшается, а когда обгоняют тебя — растёт: ${work}.`,
  );
});

export const roundTable = kind('round-table', (dice, level, grade) => {
  const half = someCount(dice, level, grade) + 1;
  const seat = dice.int(1, half);
  return numeric(
    tri`Dəyirmi masa ətrafındakı stullar bərabər aralıqla düzülüb və ardıcıl nömrələnib. ${seat} və ${seat + half} nömrəli stullar üzbəüzdür. Neçə stul var?
      Chairs stand evenly round a table, numbered in order from one. Chair ${seat} is opposite chair ${seat + half}. How many chairs are there?
      Стулья стоят вокруг круглого стола через равные промежутки и пронумерованы подряд с единицы. Стул ${seat} стоит напротив стула ${seat + half}. Сколько всего стульев?`,
    2 * half,
    [2 * half - 2, 2 * half + 2, 2 * (seat + half)],
    tri`Yarım dövrə ${seat + half} − ${seat} = ${half} stuldur. Tam dövrə: ${half} × 2 = ${2 * half}.
      Half the circle is ${seat + half} − ${seat} = ${half} chairs. The whole circle is ${half} × 2 = ${2 * half}.
      Половина круга — это ${seat + half} − ${seat} = ${half}. Весь круг: ${half} × 2 = ${2 * half}.`,
  );
});

const taller = (a: Child, b: Child) => tri`${a} ${b.than} hündürdür.
  ${a} is taller than ${b}.
  ${a} выше ${b.than}.`;
const shorter = (a: Child, b: Child) => tri`${a} ${b.than} qısadır.
  ${a} is shorter than ${b}.
  ${a} ниже ${b.than}.`;

function heightChain(dice: Dice, level: number, count: number) {
  const order = children(dice).slice(0, count);
  const links = order
    .slice(1)
    .map((low, i) =>
      level > 1 && dice.chance() ? shorter(low, nth(order, i)) : taller(nth(order, i), low),
    );
  const why = tri`Hündürdən qısaya doğru sıra: ${joined(order)}.
    From tallest to shortest they are: ${joined(order)}.
    От самого высокого к самому низкому: ${joined(order)}.`;
  return { order, why, facts: joined(level > 2 ? dice.shuffle(links) : links, '\n') };
}

export const tallestChild = kind('tallest-child', (dice, level, grade) => {
  const { order, facts, why } = heightChain(dice, level, level > 3 && grade > 2 ? 5 : 4);
  const isTop = dice.chance();
  const asked = isTop
    ? tri`Ən hündür kimdir?
      Who is the tallest?
      Кто выше всех?`
    : tri`Ən qısa kimdir?
      Who is the shortest?
      Кто ниже всех?`;
  return choice(joined([facts, asked], '\n'), nth(order, isTop ? 0 : -1), order, why);
});

export const heightPlace = kind('height-place', (dice, level) => {
  const { order, facts, why } = heightChain(dice, level, level > 3 ? 5 : 4);
  const place = dice.int(2, order.length - 1);
  return choice(
    tri`${facts}\nHündürdən qısaya doğru düzülsələr, ${ordinal(place)} kim olar?
      ${facts}\nThey line up from tallest to shortest. Who is ${ordinal(place)}?
      ${facts}\nОни встали по росту, начиная с самого высокого. Кто на ${place}-м месте?`,
    nth(order, place - 1),
    order,
    why,
  );
});

export const moreAndFewer = kind('more-and-fewer', (dice, level, grade) => {
  const [cast, start] = [children(dice), dice.int(4, 8 + grade * 3)];
  const steps = span(1, level < 2 ? 1 : level < 5 || grade < 3 ? 2 : 3).map(() =>
    dice.signed(1, 2 + grade),
  );
  const counts = steps.reduce((all, step) => [...all, nth(all, -1) + step], [start]);
  if (Math.min(...counts) < 1) return null;
  const facts = steps.map((step, i) => {
    // From level 4 the known child is named first, so "more" calls for taking away.
    const [a, b, lead] =
      level > 3 ? [nth(cast, i), nth(cast, i + 1), -step] : [nth(cast, i + 1), nth(cast, i), step];
    return tri`${a.of} qozları ${b.of} qozlarından ${Math.abs(lead)} dənə ${lead > 0 ? 'çoxdur' : 'azdır'}.
      ${a} has ${Math.abs(lead)} ${lead > 0 ? 'more' : 'fewer'} than ${b}.
      У ${a.of} на ${Math.abs(lead)} ${lead > 0 ? 'больше' : 'меньше'}, чем у ${b.of}.`;
  });
  const [last, right] = [nth(cast, steps.length), nth(counts, -1)];
  const work = joined(
    steps.map((step, i) =>
      joined(
        [
          nth(cast, i + 1),
          `${nth(counts, i)} ${step > 0 ? '+' : '−'} ${Math.abs(step)} = ${nth(counts, i + 1)}`,
        ],
        ': ',
      ),
    ),
    '; ',
  );
  return numeric(
    tri`${cast[0].of} ${start} qozu var. ${joined(facts, ' ')} ${last.of} neçə qozu var?
      ${cast[0]} has ${start} walnuts. ${joined(facts, ' ')} How many does ${last} have?
      У ${cast[0].of} ${start} {орех|ореха|орехов}. ${joined(facts, ' ')} Сколько орехов у ${last.of}?`,
    right,
    [2 * start - right, right - 2 * nth(steps, -1)],
    tri`Kimdə çox olduğuna baxıb sayırıq. ${work}.
      See who has more, then count. ${work}.
      Смотрим, у кого больше, и считаем. ${work}.`,
  );
});

function lineClues(cast: Child[], level: number): Clue<Child[]>[] {
  const gap = (line: Child[], a: Child, b: Child) => line.indexOf(b) - line.indexOf(a);
  const relations = bothWays(cast).flatMap(([a, b]): Clue<Child[]>[] =>
    [
      {
        fits: (line: Child[]) => gap(line, a, b) > 0,
        text: tri`${a} ${b.than} qabaqdadır.
      ${a} is somewhere ahead of ${b}.
      ${a} где-то впереди ${b.of}.`,
      },
      {
        fits: (line: Child[]) => Math.abs(gap(line, a, b)) === 1,
        text: tri`${a} və ${b} yanaşıdır.
      ${a} and ${b} are neighbours.
      ${a} и ${b} — соседи.`,
      },
      {
        fits: (line: Child[]) => Math.abs(gap(line, a, b)) > 1,
        text: tri`${a} və ${b} yanaşı deyil.
      ${a} and ${b} are not neighbours.
      ${a} и ${b} — не соседи.`,
      },
    ].slice(0, level % 2 === 1 && level > 1 ? 3 : 2),
  );
  const inside = cast.map((who): Clue<Child[]> => ({
    fits: (line) => line.slice(1, -1).includes(who),
    text: tri`${who} nə birinci, nə də sonuncudur.
      ${who} is neither first nor last.
      ${who} стоит не с краю.`,
  }));
  return level > 1 ? [...relations, ...inside] : relations;
}

export const lineUp = kind('line-up', (dice, level, grade) => {
  const cast = children(dice).slice(0, level + grade > 9 ? 5 : 4);
  const [truth, place] = [dice.shuffle(cast), dice.int(1, cast.length)];
  const clues = pinDown(dice, orderings(cast), truth, lineClues(cast, level));
  if (!clues || clues.length > 5) return null;
  return choice(
    tri`Növbədə bu uşaqlar durub: ${joined(cast)}.\n${clueLines(clues)}\n${ordinal(place)} kimdir?
      These children are in a queue: ${joined(cast)}.\n${clueLines(clues)}\nWho is ${ordinal(place)}?
      В очереди стоят: ${joined(cast)}.\n${clueLines(clues)}\nКто на ${place}-м месте?`,
    nth(truth, place - 1),
    cast,
    tri`Əvvəlcə kimin birinci ola biləcəyini yoxla, sonra qalanları yerləşdir. Bütün şərtlərə yalnız bu sıra uyğundur: ${joined(truth)}.
      First see who can be at the front, then place the others. Only this order meets every clue: ${joined(truth)}.
      Сначала проверь, кто может быть первым, затем расставь остальных. Всем условиям отвечает только порядок: ${joined(truth)}.`,
  );
});

export const possibleQueues = kind('possible-queues', (dice, level, grade) => {
  const cast = children(dice).slice(0, level + grade > 12 ? 5 : 4);
  const clues = dice.sample(lineClues(cast, level), level < 2 ? 1 : level < 5 ? 2 : 3);
  const fitting = (some: Clue<Child[]>[]) =>
    orderings(cast).filter((line) => some.every((clue) => clue.fits(line)));
  const lines = fitting(clues);
  if (
    lines.length < 3 ||
    clues.some((clue) => fitting(clues.filter((other) => other !== clue)).length === lines.length)
  )
    return null;
  const cases = joined(
    cast.map((who) => joined([who, tally(lines, (line) => line[0] === who)], ' — ')),
  );
  return numeric(
    tri`Bu uşaqlar növbəyə durur: ${joined(cast)}.\n${clueLines(clues)}\nNeçə fərqli növbə mümkündür?
      These children are in a queue: ${joined(cast)}.\n${clueLines(clues)}\nHow many different queues are possible?
      В очередь встают: ${joined(cast)}.\n${clueLines(clues)}\nСколько разных очередей возможно?`,
    lines.length,
    [lines.length * 2, lines.length / 2, lines.length + 2, lines.length - 2],
    tri`Birinci duran uşağa görə sayırıq: ${cases}. Cəmi: ${lines.length}.
      Count by who stands first: ${cases}. That makes ${lines.length}.
      Считаем по тому, кто стоит первым: ${cases}. Всего ${lines.length}.`,
  );
});
