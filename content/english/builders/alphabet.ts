import { say } from '../../kit';
import { englishKind, readChoice, readLines } from './lines';

const ALPHABET = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ';

/** A line holds a small letter and three that children mistake for it. */
export const smallLetters = (id: string, list: string) =>
  englishKind(id, () =>
    readLines(list).map(({ difficulty, fields: [item = ''] }) => {
      const { right, wrong } = readChoice(item);
      const capital = right.toUpperCase();
      return {
        difficulty,
        question: say(
          `İngilis əlifbasında böyük ${capital} hərfinin kiçiyi hansıdır?`,
          `Find the small letter for big ${capital}.`,
          `Найди маленькую пару для большой английской буквы ${capital}.`,
        ),
        right,
        wrong,
        explanation: say(
          `İngilis dilində böyük ${capital} və kiçik ${right} eyni hərfdir: ${capital}${right}.`,
          `Big ${capital} and small ${right} are the same letter: ${capital}${right}.`,
          `Большая ${capital} и маленькая ${right} — одна и та же буква: ${capital}${right}.`,
        ),
      };
    }),
  );

/** A line holds a run of the alphabet with one letter in braces. */
export const letterOrder = (id: string, list: string) =>
  englishKind(id, (dice) =>
    readLines(list).map(({ difficulty, fields: [item = ''] }) => {
      const { before, right, after } = readChoice(item);
      const [gapped, run] = [`${before}___${after}`, before + right + after];
      const nearby = [...ALPHABET].filter(
        (letter, place) => Math.abs(place - ALPHABET.indexOf(right)) <= 5 && !run.includes(letter),
      );
      return {
        difficulty,
        question: say(
          `İngilis əlifbasının hansı hərfi buraxılıb?\n${gapped}`,
          `Which letter of the alphabet is missing?\n${gapped}`,
          `Какая буква английского алфавита пропущена?\n${gapped}`,
        ),
        right,
        wrong: dice.sample(nearby, 3),
        explanation: say(
          `İngilis əlifbasında bu hərflər belə düzülür: ${run}.`,
          `In the alphabet these letters go like this: ${run}.`,
          `В английском алфавите эти буквы идут так: ${run}.`,
        ),
      };
    }),
  );
