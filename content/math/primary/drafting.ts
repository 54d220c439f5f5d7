import { inEachLanguage, type Difficulty, type Localized } from '../../../contract/curriculum';
import {
  counted,
  formula,
  measured,
  say,
  type Dice,
  type Draft,
  type DrawnKind,
  type Noun,
  type Wording,
} from '../../kit';

export type PerLevel<Item> = readonly [Item, Item, Item, Item, Item];

export const atLevel = <Item>(level: Difficulty, items: PerLevel<Item>): Item =>
  items[level - 1] as Item;

/** A kind that serves the difficulties from `easiest` to `hardest`. */
export function kind(
  id: string,
  [easiest, hardest]: readonly [Difficulty, Difficulty],
  draw: DrawnKind['draw'],
): DrawnKind {
  const difficulties = ([1, 2, 3, 4, 5] as const).filter(
    (level) => level >= easiest && level <= hardest,
  );
  return { id, difficulties, draw };
}

/** A kind whose numbers grow with the topic: `reach` gives their size at each difficulty. */
export const scaledKind =
  <Size = number>(
    id: string,
    levels: readonly [Difficulty, Difficulty],
    draw: (dice: Dice, size: Size, level: Difficulty) => Draft | null,
  ) =>
  (reach: PerLevel<Size>): DrawnKind =>
    kind(id, levels, (dice, level) => draw(dice, atLevel(level, reach), level));

interface AnswerForm {
  unit?: Localized | Noun;
  /** The gap between neighbouring options, where only its multiples are plausible. */
  step?: number;
}

function slipSizes(right: number, step: number | undefined): number[] {
  if (step) return [step, 2 * step, 3 * step];
  if (right < 30) return [1, 2, 3];
  return right < 300 ? [10, 1, 11] : [10, 100, 110];
}

const isCount = (value: number | undefined): value is number =>
  value !== undefined && Number.isInteger(value) && value > 0;
const isNoun = (unit: Localized | Noun): unit is Noun => typeof unit.en !== 'string';

/**
 * A whole-number answer. Its wrong options are the misconceptions, filled up on both sides with
 * miscounts and lost carries, so that its size gives nothing away.
 */
export function whole(
  right: number,
  misconceptions: readonly number[] = [],
  { unit, step }: AnswerForm = {},
): Pick<Draft, 'right' | 'wrong'> {
  const [slip = 1, ...widerSlips] = slipSizes(right, step);
  const side = (sign: number) => {
    const [likeliest, next] = misconceptions.filter(
      (value) => isCount(value) && (value - right) * sign > 0,
    );
    // A misconception gets a close neighbour too, or it would always stand out as the odd one.
    const companion = next ?? (likeliest && likeliest + sign * slip);
    const values = [
      likeliest,
      right + sign * slip,
      companion,
      ...widerSlips.map((size) => right + sign * size),
    ];
    return [...new Set(values)].filter(isCount);
  };
  const [below, above] = [side(-1), side(1)];
  const wrong = [0, 1, 2, 3].flatMap((rank) => [below[rank] ?? [], above[rank] ?? []].flat());
  const write = (value: number): Wording => {
    if (!unit) return value;
    return isNoun(unit) ? counted(value, unit) : measured(value, unit);
  };
  return { right: write(right), wrong: wrong.map(write) };
}

/** Sentences, or lines, put together in each language. */
const joinedBy =
  (gap: string) =>
  (...parts: readonly (Localized | string)[]): Localized =>
    inEachLanguage((language) =>
      parts
        .map((part) => (typeof part === 'string' ? part : part[language]))
        .filter(Boolean)
        .join(gap),
    );

export const sentences = joinedBy(' ');
export const lines = joinedBy('\n');

export const calculate = (source: string): Localized =>
  lines(say('Hesabla:', 'Work it out:', 'Вычисли:'), formula(source));

export const fillTheBox = (source: string): Localized =>
  lines(
    say(
      'Boş xanaya hansı ədəd yazılmalıdır?',
      'Which number goes in the box?',
      'Какое число нужно вписать в окошко?',
    ),
    formula(source),
  );

export const whichFits = (shown: string): Localized =>
  lines(
    say(
      'Boş xanaya bu ədədlərdən hansını yazmaq olar?',
      'Which of these numbers fits in the box?',
      'Какое из чисел можно вписать в окошко?',
    ),
    shown,
  );

/** Three different items, typed so that they can be named. */
export const threeOf = <Item>(dice: Dice, items: readonly Item[]) =>
  dice.sample(items, 3) as [Item, Item, Item];

/** The numbers choose the scene, so the same sum is never told twice in other words. */
export const sceneFor = <Scene>(seed: number, scenes: readonly Scene[]): Scene =>
  scenes[seed % scenes.length] as Scene;

export const SHAPES = ['●', '▲', '■', '★', '◆'];
export const repeated = (shape: string, count: number): string =>
  Array<string>(count).fill(shape).join(' ');
