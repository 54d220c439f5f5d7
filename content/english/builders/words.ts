import { say, type ListedKind } from '../../kit';
import { englishKind, readLines, shifted } from './lines';

const VOWELS = [...'aeiou'];

/** A line is "word|az|ru|clue". The clue stands in for a translation where the app is in English. */
const readWords = (list: string) =>
  readLines(list).map(({ difficulty, fields: [word, az, ru, clue] }) => {
    if (!word || !az || !ru || !clue) throw new Error(`${word} needs two translations and a clue`);
    return { difficulty, word, az, ru, clue };
  });

/** The wrong options come from the same list, so no clue or translation may fit two of its words. */
export const meanings = (id: string, list: string): ListedKind =>
  englishKind(id, (dice) =>
    readWords(list).map(({ difficulty, word, az, ru, clue }, place, words) => {
      const others = dice.sample(
        words.filter((_, otherPlace) => otherPlace !== place),
        3,
      );
      const glossary = (language: 'az' | 'ru') =>
        others.map((other) => `${other.word} — ${other[language]}`).join(', ');
      return {
        difficulty,
        question: say(
          `“${az}” ingiliscə necə deyilir?`,
          `Find the word.\n${clue}`,
          `Как по-английски «${ru}»?`,
        ),
        right: word,
        wrong: others.map((other) => other.word),
        explanation: say(
          `İngilis dilində “${word}” sözü “${az}” deməkdir. Digər sözlər: ${glossary('az')}.`,
          `The word is “${word}”. ${clue}`,
          `По-английски «${ru}» — “${word}”. Остальные слова: ${glossary('ru')}.`,
        ),
      };
    }),
  );

const missingVowels = (id: string, list: string): ListedKind =>
  englishKind(id, (dice) =>
    readWords(list).map(({ difficulty, word, az, ru, clue }) => {
      const letters = [...word];
      const gap = dice.pick(letters.flatMap((one, place) => (VOWELS.includes(one) ? place : [])));
      const gapped = letters.map((one, place) => (place === gap ? '_' : one)).join('');
      const right = word.charAt(gap);
      const spelled = letters.join('-');
      return {
        difficulty: shifted(difficulty, 1),
        question: say(
          `Hansı hərf buraxılıb?\n${gapped} (${az})`,
          `Which letter is missing?\n${gapped} (${clue})`,
          `Какая буква пропущена?\n${gapped} (${ru})`,
        ),
        right,
        wrong: dice.shuffle(VOWELS.filter((vowel) => vowel !== right)),
        explanation: say(
          `“${word}” (${az}) sözü belə yazılır: ${spelled}. Buraxılmış hərf: ${right}.`,
          `We spell “${word}” like this: ${spelled}. The missing letter is “${right}”.`,
          `Слово “${word}” (${ru}) пишется так: ${spelled}. Пропущена буква ${right}.`,
        ),
      };
    }),
  );

/** Young pupils learn both what each word means and how it is written. */
export const meaningsAndSpelling = (theme: string, list: string): ListedKind[] => [
  meanings(`${theme}-words`, list),
  missingVowels(`${theme}-spelling`, list),
];
