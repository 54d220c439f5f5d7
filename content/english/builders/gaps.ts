import { inEachLanguage, type Localized } from '../../../contract/curriculum';
import { say, type ListedDraft, type ListedKind } from '../../kit';
import { englishKind, readChoice, readLines, type Line } from './lines';

/**
 * A rule and the items that practise it, one a line:
 *
 *     2 [Yesterday] we {went/go/goes/going} home.
 *
 * The right option comes first, brackets mark the cue, and " // " starts a new line. An item with
 * only its right option takes the wrong ones from the rule's shared options. An item that ends in
 * "|az|en|ru" explains its bracketed phrase with that meaning.
 */
export interface Rule {
  text: Localized;
  items: string;
  sharedOptions: readonly string[];
}

export const rule = (az: string, en: string, ru: string, items: string, shared?: string): Rule => ({
  text: say(az, en, ru),
  items,
  sharedOptions: shared?.split('/') ?? [],
});

const FILL_THE_GAP = say('Boşluğu doldur.', 'Fill the gap.', 'Заполни пропуск.');
const CUE = say('İpucu', 'The cue', 'Подсказка');
const SENTENCE_START = /(?:^|[.!?–] |\/\/ )\[?$/;

const capitalised = (text: string) => text.charAt(0).toUpperCase() + text.slice(1);
const displayed = (text: string) => text.replace(/[[\]]/g, '').replaceAll(' // ', '\n');

function pointerTo(cues: string[], [az, en, ru]: string[]): Localized {
  const quoted = [...new Set(cues)].map((cue) => `“${cue}”`).join(', ');
  if (az && en && ru)
    return say(` ${quoted} — ${az}.`, ` ${quoted}: ${en}.`, ` ${quoted} — ${ru}.`);
  return inEachLanguage((language) => quoted && ` ${CUE[language]}: ${quoted}.`);
}

function gapDraft(instruction: Localized, taught: Rule, line: Line): ListedDraft {
  const [sentence = '', ...meaning] = line.fields;
  const { before, right, wrong, after } = readChoice(sentence);
  const cased = (option: string) => (SENTENCE_START.test(before) ? capitalised(option) : option);
  const completed = before + cased(right) + after;
  const pointer = pointerTo(completed.match(/(?<=\[)[^\]]+/g) ?? [], meaning);
  const others = wrong.length > 0 ? wrong : taught.sharedOptions.filter((one) => one !== right);
  return {
    difficulty: line.difficulty,
    question: inEachLanguage(
      (language) => `${instruction[language]}\n${displayed(`${before}___${after}`)}`,
    ),
    right: cased(right),
    wrong: others.map(cased),
    explanation: inEachLanguage(
      (language) => `${taught.text[language]}${pointer[language]}\n${displayed(completed)}`,
    ),
  };
}

/** Gap items under an instruction of their own. */
export const instructed = (id: string, instruction: Localized, ...rules: Rule[]): ListedKind =>
  englishKind(id, () =>
    rules.flatMap((taught) =>
      readLines(taught.items).map((line) => gapDraft(instruction, taught, line)),
    ),
  );

export const gaps = (id: string, ...rules: Rule[]): ListedKind =>
  instructed(id, FILL_THE_GAP, ...rules);

export const dialogues = (id: string, items: string): ListedKind =>
  instructed(
    id,
    say('Dialoqu tamamla.', 'Complete the dialogue.', 'Дополни диалог.'),
    rule('Bu, danışıq ifadəsidir.', 'This is an everyday phrase.', 'Это разговорная фраза.', items),
  );

export const opposites = (id: string, items: string): ListedKind =>
  instructed(
    id,
    say(
      'Əks mənalı sözü seç.',
      'Choose the opposite.',
      'Выбери слово с противоположным значением.',
    ),
    rule(
      'Bu sözlər əks mənalıdır.',
      'These words are opposites.',
      'Эти слова противоположны по смыслу.',
      items,
    ),
  );

export const phrasalVerbs = (id: string, items: string): ListedKind =>
  gaps(
    id,
    rule(
      'Frazeoloji feilin mənasını onun hissələri birlikdə yaradır.',
      'The parts of a phrasal verb make one meaning together.',
      'Части фразового глагола вместе дают одно значение.',
      items,
    ),
  );

export const setPhrases = (id: string, items: string): ListedKind =>
  gaps(
    id,
    rule(
      'Bu, sabit birləşmədir, onu bütöv yadda saxla.',
      'This is a set phrase, so learn it whole.',
      'Это устойчивое сочетание, запомни его целиком.',
      items,
    ),
  );

/** The second sentence of each item must say what the first one does. */
export const rewordings = (id: string, ...rules: Rule[]): ListedKind =>
  instructed(
    id,
    say(
      'İkinci cümləni elə tamamla ki, məna dəyişməsin.',
      'Complete the second sentence so that the meaning stays the same.',
      'Дополни второе предложение так, чтобы смысл не изменился.',
    ),
    ...rules,
  );
