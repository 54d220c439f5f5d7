import { span, sum, type Dice } from '../../kit';
import { choice, cyclic, joined, kind, nth, numeric, ordinal, phrases, tri } from '../drafting';

const ARROWS = ['↑', '→', '↓', '←'];
const COMPASS = phrases(
  'şimal/north/север',
  'şərq/east/восток',
  'cənub/south/юг',
  'qərb/west/запад',
);
const TURNS = phrases('sağa/right/направо', 'geriyə/around/кругом', 'sola/left/налево');

function turning(dice: Dice, level: number, grade: number) {
  const quarters = span(1, Math.ceil((level + Math.min(grade, 4)) / 2)).map(() => dice.int(1, 3));
  const start = dice.int(0, 3);
  const sides = grade < 3 ? ARROWS : COMPASS;
  const faces = span(0, quarters.length).map((done) =>
    cyclic<(typeof sides)[number]>(sides, start + sum(quarters.slice(0, done))),
  );
  const why = tri`Hər dönüşdən sonra istiqaməti izlə: ${joined(faces)}.
    Follow the direction turn by turn: ${joined(faces)}.
    Проследи направление после каждого поворота: ${joined(faces)}.`;
  return {
    sides,
    why,
    first: nth(faces, 0),
    last: nth(faces, -1),
    turns: joined(quarters.map((q) => nth(TURNS, q - 1))),
  };
}

export const facingAfter = kind('facing-after', (dice, level, grade) => {
  const { sides, why, first, last, turns } = turning(dice, level, grade);
  return choice(
    tri`Robot ${first} istiqamətinə baxır və dönür: ${turns}. İndi hara baxır?
      A robot faces ${first} and turns ${turns}. Which way does it face now?
      Робот смотрит в направлении «${first}» и поворачивается: ${turns}. Куда он смотрит теперь?`,
    last,
    sides,
    why,
  );
});

export const facingBefore = kind(
  'facing-before',
  (dice, level, grade) => {
    const { sides, why, first, last, turns } = turning(dice, level - 1, grade);
    return choice(
      tri`Robot döndü: ${turns}. İndi ${last} istiqamətinə baxır. Əvvəl hara baxırdı?
      A robot turned ${turns} and now faces ${last}. Which way did it face at first?
      Робот повернулся: ${turns}. Теперь он смотрит в направлении «${last}». Куда он смотрел сначала?`,
      first,
      sides,
      why,
    );
  },
  [3, 4, 5],
);

export const wayHome = kind('way-home', (dice, level, grade) => {
  const moves = span(1, 3 + level + Math.min(grade, 4)).map(() =>
    dice.pick(level < 3 ? ['→', '→', '←'] : ARROWS),
  );
  const net = (a: string, b: string) =>
    Math.abs(sum(moves.map((move) => +(move === a) - +(move === b))));
  const [across, up, line] = [net('→', '←'), net('↑', '↓'), moves.join(' ')];
  if (across + up < 2) return null;
  return numeric(
    tri`Böcək damalarla belə getdi: ${line}. Belə addımlarla başlanğıca ən azı neçə addıma qayıdar?
      A beetle walked on squares: ${line}. How many such steps is its shortest way back?
      Жук прошёл по клеткам: ${line}. За какое наименьшее число таких шагов он вернётся к началу?`,
    across + up,
    [moves.length],
    tri`Əks addımlar bir-birini silir. Üfüqi ${across}, şaquli ${up} addım qalır: cəmi ${across + up}.
      Opposite steps cancel out. That leaves ${across} sideways and ${up} up or down: ${across + up} in all.
      Противоположные шаги сокращаются. Остаётся ${across} по горизонтали и ${up} по вертикали: всего ${across + up}.`,
  );
});

export const liftRide = kind('lift-ride', (dice, level, grade) => {
  const [up, down] = [dice.int(2, 3 + level + grade), dice.int(2, 3 + level + grade)];
  const start = dice.int(2, 9);
  const [end, isReverse] = [start + up - down, level > 3];
  if (end < 1 || up === down) return null;
  const work = isReverse
    ? `${end} + ${down} − ${up} = ${start}`
    : `${start} + ${up} − ${down} = ${end}`;
  const question = isReverse
    ? tri`Lift ${up} mərtəbə qalxdı, ${down} mərtəbə düşdü və ${ordinal(end)} mərtəbədə dayandı. O, hansı mərtəbədən başlamışdı?
      A lift went up ${up} floors and down ${down}, and stopped at floor ${end}. Where did it start?
      Лифт поднялся на ${up} {этаж|этажа|этажей}, спустился на ${down} и оказался на ${end}-м. С какого этажа он начал?`
    : tri`Lift ${ordinal(start)} mərtəbədən ${up} mərtəbə qalxdı, sonra ${down} mərtəbə düşdü. İndi hansı mərtəbədədir?
      From floor ${start} a lift went up ${up} floors and down ${down}. Where is it now?
      С ${start}-го этажа лифт поднялся на ${up} {этаж|этажа|этажей} и спустился на ${down}. На каком он этаже?`;
  return numeric(
    question,
    isReverse ? start : end,
    [isReverse ? end + up - down : start - up + down],
    tri`Liftin yolunu ${isReverse ? 'sondan geriyə' : 'addım-addım'} izləyirik: ${work}.
      Follow the ride ${isReverse ? 'backwards' : 'step by step'}: ${work}.
      Проследим путь лифта ${isReverse ? 'с конца' : 'по шагам'}: ${work}.`,
  );
});
