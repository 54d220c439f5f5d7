import {
  DIFFICULTIES,
  inEachLanguage,
  type Difficulty,
  type Localized,
} from '../../contract/curriculum';
import { CHARACTERS, azOrdinal, enOrdinal, localize, ruForm, say } from '../kit';
import type { Character, Dice, Draft, DrawnKind, Wording } from '../kit';

const COUNTED_FORMS = /(\d+)([^\d{]*)\{([^}]+)\}/g;

function agreeWithNumbers(text: string): string {
  return text.replace(COUNTED_FORMS, (_, digits: string, between: string, forms: string) => {
    const [one = '', few = '', many] = forms.split('|');
    const english = digits === '1' ? one : few;
    return digits + between + (many === undefined ? english : ruForm(+digits, one, few, many));
  });
}

/**
 * A text of three lines: Azerbaijani, English, Russian. Each inserted value takes its line's
 * language, and {day|days} or {день|дня|дней} agrees with the number before it.
 */
export function tri(parts: TemplateStringsArray, ...values: Wording[]): Localized {
  const lines = parts.raw.reduce((all, part, i) => `${all}«${i - 1}»${part}`).split(/\n\s*/);
  if (lines.length !== 3) throw new Error(`Three lines are needed: ${lines[0]}`);
  const byLanguage = say(...(lines as [string, string, string]));
  return inEachLanguage((language) => {
    const filled = byLanguage[language]
      .replaceAll('\\n', '\n')
      .replace(/«(\d+)»/g, (_, place) => localize(nth(values, +place))[language]);
    const text = agreeWithNumbers(filled);
    return language === 'en' ? text : text.replaceAll(' × ', ' · ').replaceAll('÷', ':');
  });
}

export function nth<Item>(items: readonly Item[], place: number): Item {
  const item = items.at(place);
  if (item === undefined) throw new RangeError(`The list has no item ${place}`);
  return item;
}

/** The item at a place of an endlessly repeated list. */
export const cyclic = <Item>(items: readonly Item[], place: number): Item =>
  nth(items, place % items.length);

export const joined = (items: readonly Wording[], gap = ', '): Localized =>
  inEachLanguage((language) => items.map((item) => localize(item)[language]).join(gap));

export const capitalized = (text: Localized): Localized =>
  inEachLanguage((language) => text[language].replace(/^./, (c) => c.toLocaleUpperCase(language)));

/** Short phrases, each written as "az/en/ru". */
export const phrases = (...entries: string[]): Localized[] => entries.map(phrase);
export const phrase = (entry: string): Localized =>
  say(...(entry.split('/') as [string, string, string]));

/** In Russian the ending is left to the sentence: 3-м, 3-го. */
export const ordinal = (place: number): Localized =>
  say(azOrdinal(place), enOrdinal(place), `${place}`);

export interface Child extends Character {
  /** Leylanın, Leyla's, Лейлы. */
  of: Localized;
  /** Leyladan, (than) Leyla, (выше) Лейлы. */
  than: Localized;
  /** Leylada, Leyla (has), (у) Лейлы. */
  at: Localized;
  /** Лейле (пять лет). */
  ruDative: string;
}

const CHILDREN: readonly Child[] = CHARACTERS.map((who) => {
  const vowel = who.azGenitive.endsWith('in') ? 'ə' : 'a';
  return {
    ...who,
    ruDative: who.ruGenitive.replace(/а$/, 'у').replace(/ы$/, 'е'),
    of: say(who.azGenitive, `${who.en}'s`, who.ruGenitive),
    than: say(`${who.az}d${vowel}n`, who.en, who.ruGenitive),
    at: say(`${who.az}d${vowel}`, who.en, who.ruGenitive),
  };
});

type Five<Item> = [Item, Item, Item, Item, Item, ...Item[]];

/** A list of five or more, shuffled, to take the first few from. */
export const dealt = <Item>(dice: Dice, items: readonly Item[]) =>
  dice.shuffle(items) as Five<Item>;
export const children = (dice: Dice) => dealt(dice, CHILDREN);

export const kind = (
  id: string,
  draw: DrawnKind['draw'],
  difficulties: DrawnKind['difficulties'] = DIFFICULTIES,
): DrawnKind => ({ id, difficulties, draw });

export const choice = (
  question: Localized,
  right: Wording,
  wrong: readonly Wording[],
  explanation: Localized,
): Draft => ({ question, right, wrong, explanation });

/** A whole-number answer. `slips` are the misconceptions; miscounts on both sides follow them. */
export function numeric(
  question: Localized,
  right: number,
  slips: readonly number[],
  explanation: Localized,
): Draft {
  const miscounts = [1, -1, 2, -2, 3, -3, 4].map(
    (step) => right + step * (right % 2 === 0 ? 1 : -1),
  );
  const wrong = [...slips, ...miscounts].filter((value) => Number.isInteger(value) && value > 0);
  return choice(question, right, wrong, explanation);
}

/** Drops the wrong options that exceed what the question allows. */
export const atMost = (most: number, draft: Draft): Draft => ({
  ...draft,
  wrong: draft.wrong.filter((option) => Number(option) <= most),
});

export interface Clue<World> {
  text: Localized;
  fits(world: World): boolean;
}

/** True clues that leave `truth` as the only world, none of them spare; null if they cannot. */
export function pinDown<World>(
  dice: Dice,
  worlds: readonly World[],
  truth: World,
  clues: readonly Clue<World>[],
): Clue<World>[] | null {
  const isSettled = (some: Clue<World>[]) =>
    worlds.filter((world) => some.every((clue) => clue.fits(world))).length === 1;
  const offered = dice.shuffle(clues.filter((clue) => clue.fits(truth)));
  if (!isSettled(offered)) return null;
  return offered.reduce((kept, clue) => {
    const without = kept.filter((other) => other !== clue);
    return isSettled(without) ? without : kept;
  }, offered);
}

export const clueLines = (clues: readonly { text: Localized }[]): Localized =>
  joined(
    clues.map(({ text }) => text),
    '\n',
  );

/** An olympiad problem: one idea, at one difficulty. */
export const problem = (id: string, difficulty: Difficulty, draw: (dice: Dice) => Draft | null) =>
  kind(id, draw, [difficulty]);
