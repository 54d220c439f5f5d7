import { span, type Dice } from '../../kit';
import { choice, cyclic, dealt, kind, nth, numeric, ordinal, tri } from '../drafting';
import { areDistinct, tally } from '../enumerate';

const SHAPES = ['●', '▲', '■', '★', '◆'];
const ARROWS = ['↑', '→', '↓', '←'];
const BLOCKS = [
  ['01'],
  ['012', '001'],
  ['011', '0011', '012'],
  ['0123', '0012'],
  ['0102', '01213'],
];

function repeating(dice: Dice, level: number) {
  const shapes = dealt(dice, SHAPES);
  const block = [...dice.pick(nth(BLOCKS, level - 1))].map((place) => nth(shapes, +place));
  const row = (length: number) => span(0, length - 1).map((place) => cyclic(block, place));
  return { shapes, block, row, group: block.join(' ') };
}

const hide = (row: readonly (string | number)[], gap: number, between: string) =>
  row.map((item, place) => (place === gap ? '?' : item)).join(between);

const shapeKind = (id: string, isLast: boolean) =>
  kind(id, (dice, level) => {
    const { shapes, block, row, group } = repeating(dice, level);
    const shown = row(Math.max(6, block.length * 2) + dice.int(1, 3));
    const gap = isLast ? shown.length - 1 : dice.int(block.length, shown.length - 2);
    const line = hide(shown, gap, ' ');
    const question = isLast
      ? tri`Növbəti fiqur hansıdır?\n${line}
        Which shape comes next?\n${line}
        Какая фигура следующая?\n${line}`
      : tri`Naxışda hansı fiqur buraxılıb?\n${line}
        Which shape is missing from the pattern?\n${line}
        Какая фигура пропущена в узоре?\n${line}`;
    return choice(
      question,
      nth(shown, gap),
      shapes.slice(0, 4),
      tri`Bu qrup təkrarlanır: ${group}. Sual işarəsinin yerində ${nth(shown, gap)} olmalıdır.
        This group repeats: ${group}. So ${nth(shown, gap)} goes in place of the question mark.
        Повторяется группа ${group}. Значит, вместо знака вопроса стоит ${nth(shown, gap)}.`,
    );
  });

export const shapeNext = shapeKind('shape-next', true);
export const shapeGap = shapeKind('shape-gap', false);

export const shapeFar = kind('shape-far', (dice, level, grade) => {
  const { shapes, block, row, group } = repeating(dice, level);
  const place = dice.int(12, 12 + grade * level * 3);
  const [line, right] = [row(block.length * 2).join(' '), cyclic(block, place - 1)];
  const whole = Math.floor((place - 1) / block.length) * block.length;
  return choice(
    tri`Naxış belə davam edir:\n${line} …\n${ordinal(place)} fiqur hansıdır?
      The pattern goes on:\n${line} …\nWhich shape is ${ordinal(place)}?
      Узор продолжается:\n${line} …\nКакая фигура стоит на ${place}-м месте?`,
    right,
    shapes.slice(0, 4),
    tri`${group} qrupu təkrarlanır və ${ordinal(whole)} fiqurda qrup bitir. Yeni qrupun ${ordinal(place - whole)} fiquru: ${right}.
      The group ${group} repeats, and a group ends at place ${whole}. The ${ordinal(place - whole)} shape of the next group is ${right}.
      Повторяется группа ${group}, и на ${whole}-м месте она заканчивается. В следующей группе ${place - whole}-я фигура — ${right}.`,
  );
});

export const shapeCount = kind('shape-count', (dice, level, grade) => {
  const { block, row } = repeating(dice, level);
  const [length, shape] = [dice.int(14, 14 + grade * level * 3), dice.pick(block)];
  const among = (count: number) => tally(row(count), (item) => item === shape);
  const [groups, each, rest] = [
    Math.floor(length / block.length),
    among(block.length),
    among(length % block.length),
  ];
  const [line, work] = [
    row(block.length * 2).join(' '),
    `${groups} × ${each} + ${rest} = ${among(length)}`,
  ];
  return numeric(
    tri`Naxış belə davam edir:\n${line} …\nİlk ${length} fiqur arasında neçə ${shape} var?
      The pattern goes on:\n${line} …\nHow many ${shape} are among the first ${length} shapes?
      Узор продолжается:\n${line} …\nСколько раз встретится ${shape} на местах с первого по ${length}-е?`,
    among(length),
    [groups, length - among(length)],
    tri`${groups} tam qrup var. Hər qrupda ${each} belə fiqur var, qalıqda isə ${rest}: ${work}.
      There are ${groups} whole groups with ${each} in each, and ${rest} more in what is left: ${work}.
      Полных групп — ${groups}, в каждой таких фигур ${each}, а в остатке — ${rest}: ${work}.`,
  );
});

export const arrowTurns = kind('arrow-turns', (dice, level) => {
  const [start, turn, copies] = [dice.int(0, 3), dice.pick([1, 3]), level > 3 ? 2 : 1];
  const row = span(0, dice.int(4, 6) + (copies - 1) * 4).map((i) =>
    cyclic(ARROWS, start + turn * Math.floor(i / copies)),
  );
  const gap = level === 1 || level === 4 ? row.length - 1 : dice.int(1, row.length - 2);
  const [line, order] = [
    hide(row, gap, ' '),
    span(0, 3)
      .map((i) => cyclic(ARROWS, start + turn * i).repeat(copies))
      .join(' '),
  ];
  return choice(
    tri`Sual işarəsinin yerində hansı ox olmalıdır?\n${line}
      Which arrow goes in place of the question mark?\n${line}
      Какая стрелка должна стоять вместо знака вопроса?\n${line}`,
    nth(row, gap),
    ARROWS,
    tri`Ox həmişə eyni tərəfə dönür: ${order}, sonra yenidən başlayır. Cavab: ${nth(row, gap)}.
      The arrow keeps turning the same way: ${order}, and then again. The answer is ${nth(row, gap)}.
      Стрелка поворачивается в одну сторону: ${order}, и снова так же. Ответ: ${nth(row, gap)}.`,
  );
});

export const shapeAnalogy = kind('shape-analogy', (dice, level) => {
  const places = span(0, level < 3 ? 2 : level < 5 ? 3 : 4);
  const order = level % 2 === 1 && level < 5 ? [...places].reverse() : dice.shuffle(places);
  const [from, to] = [dice.sample(SHAPES, places.length), dice.sample(SHAPES, places.length)];
  if (order.join() === places.join() || !areDistinct([from.join(), to.join()])) return null;
  const moved = (row: string[], by = order) => by.map((place) => nth(row, place)).join('');
  const [lines, moves] = [
    `${from.join('')} → ${moved(from)}\n${to.join('')} → ?`,
    order.map((place) => place + 1).join(', '),
  ];
  return choice(
    tri`Fiqurların yerini nümunədəki kimi dəyiş.\n${lines}
      Move the shapes to new places as in the example.\n${lines}
      Переставь фигуры по местам так же, как в образце.\n${lines}`,
    moved(to),
    span(1, 9).map(() => moved(to, dice.shuffle(places))),
    tri`Nümunədə fiqurlar bu yerlərdən götürülür: ${moves}. Eyni qayda ilə ${moved(to)} alınır.
      The example takes the shapes from places ${moves}, in that order. Doing the same gives ${moved(to)}.
      В образце фигуры берутся с мест ${moves} по порядку. Сделав так же, получим ${moved(to)}.`,
  );
});
