import {
  CHARACTERS,
  counted,
  noun,
  say,
  THINGS,
  type Character,
  type Dice,
  type Noun,
} from '../../kit';
import { threeOf } from './drafting';

export const BOOK = noun('kitab', ['book', 'books'], ['книга', 'книги', 'книг']);

export const children = (dice: Dice) => threeOf(dice, CHARACTERS);

const COLLECTABLES = THINGS.filter(({ az }) => ['qoz', 'stiker'].includes(az));

/** Something that a child could well have `count` of. */
export const thingFor = (dice: Dice, count: number): Noun =>
  dice.pick(count > 20 ? COLLECTABLES : THINGS);

const AZ_OWNED_VOWEL: Record<string, string> = {
  a: 'ı',
  ı: 'ı',
  e: 'i',
  ə: 'i',
  i: 'i',
  o: 'u',
  u: 'u',
  ö: 'ü',
  ü: 'ü',
};

/** The form that follows an owner: alması, stikeri, topu. */
export function azOwned({ az }: Noun): string {
  const vowel = [...az].filter((letter) => letter in AZ_OWNED_VOWEL).pop() ?? 'a';
  return `${az}${az.endsWith(vowel) ? 's' : ''}${AZ_OWNED_VOWEL[vowel]}`;
}

export function has(who: Character, count: number, thing: Noun) {
  const some = counted(count, thing);
  return say(
    `${who.azGenitive} ${count} ${azOwned(thing)} var.`,
    `${who.en} has ${some.en}.`,
    `У ${who.ruGenitive} ${some.ru}.`,
  );
}

export const howManyHas = (who: Character, thing: Noun) =>
  say(
    `${who.azGenitive} neçə ${azOwned(thing)} var?`,
    `How many does ${who.en} have?`,
    `Сколько ${thing.ru[2]} у ${who.ruGenitive}?`,
  );
