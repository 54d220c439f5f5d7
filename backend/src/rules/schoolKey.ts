import { searchKey } from '../../../contract/searchKey';

/** Words that any school's name may or may not have, as `searchKey` folds them. */
const FILLER = new Set(
  `mekteb mektebi orta tam umumi umumtehsil nomreli nomre sayli nli li lu ci cu n no nr
   seher seheri rayon rayonu school secondary number num the of city th st nd rd shkola skola
   школа школы средняя полная общеобразовательная сош номер я ая г город города район района`.split(
    /\s+/,
  ),
);

const SAME_WORD: Record<string, string> = {
  liseyi: 'lisey',
  lyceum: 'lisey',
  лицей: 'lisey',
  gimnaziyasi: 'gimnaziya',
  gymnasium: 'gimnaziya',
  гимназия: 'gimnaziya',
};

const wordsOf = (text: string) => searchKey(text).match(/\p{L}+|\d+/gu) ?? [];

/** The words that tell a school from others in its city. */
export function tellingWords(typed: string, cityNames: readonly string[]): string[] {
  const cityWords = new Set(cityNames.flatMap(wordsOf));
  return wordsOf(typed)
    .filter((word) => !FILLER.has(word) && !cityWords.has(word))
    .map(
      (word) =>
        (Object.hasOwn(SAME_WORD, word) && SAME_WORD[word]) || word.replace(/^0+(?=\d)/, ''),
    );
}

/** `151`, `151 nömrəli məktəb` and `Школа №151` have one key. */
export function schoolKey(typed: string, cityNames: readonly string[]): string {
  return tellingWords(typed, cityNames).sort().join(' ') || searchKey(typed);
}
