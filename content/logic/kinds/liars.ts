import { listed, span, type Dice } from '../../kit';
import {
  children,
  choice,
  clueLines,
  joined,
  kind,
  nth,
  numeric,
  tri,
  type Child,
  type Clue,
} from '../drafting';
import { pairsOf, tally, truthTables } from '../enumerate';

export const ISLAND = tri`Cəngavərlər həmişə düz, yalançılar həmişə yalan danışır.
  Knights always tell the truth and liars always lie.
  Рыцари всегда говорят правду, лжецы всегда лгут.`;

function claims(cast: Child[], speaker: number, level: number): Clue<boolean[]>[] {
  const others = span(0, cast.length - 1).filter((place) => place !== speaker);
  const single = others.flatMap((i): Clue<boolean[]>[] => [
    {
      fits: (knights) => !knights[i],
      text: tri`${nth(cast, i)} yalançıdır.
      ${nth(cast, i)} is a liar.
      ${nth(cast, i)} — лжец.`,
    },
    {
      fits: (knights) => !!knights[i],
      text: tri`${nth(cast, i)} cəngavərdir.
      ${nth(cast, i)} is a knight.
      ${nth(cast, i)} — рыцарь.`,
    },
  ]);
  const counts = span(1, cast.length).map((count): Clue<boolean[]> => ({
    fits: (knights) => tally(knights, (isKnight) => !isKnight) === count,
    text: tri`Aramızda düz ${count} yalançı var.
      Exactly ${count} of us {is a liar|are liars}.
      Среди нас ровно ${count} {лжец|лжеца|лжецов}.`,
  }));
  const pairs = pairsOf(others).map(([i, j]): Clue<boolean[]> => ({
    fits: (knights) => !knights[i] || !knights[j],
    text: tri`${nth(cast, i)} və ${nth(cast, j)} — ən azı biri yalançıdır.
      ${nth(cast, i)} or ${nth(cast, j)} is a liar, or both.
      ${nth(cast, i)} или ${nth(cast, j)} — лжец, а может, и оба.`,
  }));
  return [...single, ...counts, ...(level > 2 ? pairs : [])];
}

const spoken = <World>(cast: Child[], said: Clue<World>[]) =>
  clueLines(said.map(({ text }, i) => ({ text: joined([nth(cast, i), text], ': ') })));

function islanders(dice: Dice, level: number, size: number) {
  const cast = children(dice).slice(0, size);
  const said = cast.map((_, speaker) => dice.pick(claims(cast, speaker, level)));
  const [truth, ...more] = truthTables(size).filter((knights) =>
    said.every(({ fits }, i) => fits(knights) === knights[i]),
  );
  if (!truth?.includes(true) || more.length > 0) return null;
  const knights = cast.filter((_, i) => truth[i]);
  const why = tri`${nth(cast, 0)} ${truth[0] ? 'yalançı' : 'cəngavər'} olsa, sözlər bir-birinə zidd çıxır. Deməli, o, ${truth[0] ? 'cəngavərdir' : 'yalançıdır'}. Qalan sözləri yoxlasaq, cəngavərlər: ${joined(knights)}.
    If ${nth(cast, 0)} were a ${truth[0] ? 'liar' : 'knight'}, the statements would clash. Checking the rest from there leaves these knights: ${joined(knights)}.
    Если ${nth(cast, 0)} — ${truth[0] ? 'лжец' : 'рыцарь'}, высказывания противоречат друг другу. Проверив остальных, находим рыцарей: ${joined(knights)}.`;
  return { cast, knights, why, story: joined([ISLAND, spoken(cast, said)], '\n') };
}

export const whoAreKnights = kind('who-are-knights', (dice, level) => {
  const puzzle = islanders(dice, level, level < 4 ? 3 : 4);
  if (!puzzle) return null;
  const { cast, knights, story, why } = puzzle;
  const groups = truthTables(cast.length)
    .map((row) => cast.filter((_, i) => row[i]))
    .filter((group) => group.length > 0);
  return choice(
    tri`${story}\nCəngavərlərin tam siyahısı hansıdır?
      ${story}\nWhich is the full list of knights?
      ${story}\nКаков полный список рыцарей?`,
    listed(knights),
    dice.shuffle(groups).map(listed),
    why,
  );
});

export const countKnights = kind(
  'count-knights',
  (dice, level) => {
    const puzzle = islanders(dice, level, level < 4 ? 4 : 5);
    return (
      puzzle &&
      choice(
        tri`${puzzle.story}\nOnlardan neçəsi cəngavərdir?
      ${puzzle.story}\nHow many of them are knights?
      ${puzzle.story}\nСколько среди них рыцарей?`,
        puzzle.knights.length,
        span(0, puzzle.cast.length),
        puzzle.why,
      )
    );
  },
  [2, 3, 4, 5],
);

export const whoAteIt = kind('who-ate-it', (dice, level) => {
  const cast = children(dice).slice(0, level > 3 ? 5 : 4);
  const said = cast.map((speaker): Clue<Child> => {
    const [named, isDenial] = [dice.pick(cast), dice.chance()];
    const isSelf = named === speaker;
    return {
      fits: (eater) => (eater === named) !== (isDenial || isSelf),
      text: isSelf
        ? tri`Mən yeməmişəm.
          It was not me.
          Это не я.`
        : tri`${named} ${isDenial ? 'yeməyib' : 'yeyib'}.
          It was ${isDenial ? 'not ' : ''}${named}.
          Это ${isDenial ? 'не ' : ''}${named}.`,
    };
  });
  const truths = cast.map((eater) => tally(said, ({ fits }) => fits(eater)));
  const place = dice.int(0, cast.length - 1);
  const count = nth(truths, place);
  if (count === 0 || tally(truths, (other) => other === count) > 1 || level < 3 !== (count === 1))
    return null;
  const cases = joined(cast.map((who, i) => joined([who, nth(truths, i)], ' — ')));
  return choice(
    tri`Bu uşaqlardan biri paxlavanı yeyib.\n${spoken(cast, said)}\nYalnız ${count} nəfər düz deyir. Kim yeyib?
      One of these children ate the pakhlava.\n${spoken(cast, said)}\nExactly ${count} of them told the truth. Who ate it?
      Кто-то из этих детей съел пахлаву.\n${spoken(cast, said)}\nПравдивых ответов ровно ${count}. Кто съел?`,
    nth(cast, place),
    cast,
    tri`Hər uşağı növbə ilə yeyən sayıb düz cavabları sayırıq: ${cases}. Yalnız ${nth(cast, place)} uyğundur.
      Suppose each child ate it in turn, and count the true answers: ${cases}. Only ${nth(cast, place)} fits.
      По очереди предположим, что съел каждый, и сосчитаем правдивые ответы: ${cases}. Подходит только ${nth(cast, place)}.`,
  );
});

export const liarsInLine = kind(
  'liars-in-line',
  (dice, level, grade) => {
    const [size, least] = [
      dice.int(8 + level, 14 + grade * level),
      level < 3 ? 1 : dice.int(2, level + 1),
    ];
    const right = size - least;
    return numeric(
      tri`${ISLAND} Sırada ${size} nəfər var. Hər biri deyir: «Məndən qabaqda ən azı ${least} yalançı var». Neçə cəngavər var?
      ${ISLAND} Each of ${size} people in a line says: "At least ${least} {liar is|liars are} ahead of me." How many are knights?
      ${ISLAND} В очереди ${size} {человек|человека|человек}. Каждый говорит: «Впереди меня хотя бы ${least} {лжец|лжеца|лжецов}». Сколько рыцарей?`,
      right,
      [Math.floor(size / 2), least],
      tri`İlk ${least} nəfər yalan deyir: onlardan qabaqda o qədər adam yoxdur. Qalanların hamısı düz deyir: ${size} − ${least} = ${right}.
      The first ${least} must lie, with too few people ahead. Everyone after that is right: ${size} − ${least} = ${right}.
      В начале очереди ${least} {лжец|лжеца|лжецов}: впереди просто нет столько людей. Все следующие правы: ${size} − ${least} = ${right}.`,
    );
  },
  [1, 3],
);
