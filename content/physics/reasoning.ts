import { inEachLanguage, type Difficulty, type Localized } from '../../contract/curriculum';
import { CHARACTERS, localize, measured, say, span } from '../kit';
import type { DrawnKind, ListedKind } from '../kit';

/** Reads one item a line, each written as "az | en | ru". */
export const phrases = (lines: string): Localized[] =>
  lines
    .trim()
    .split('\n')
    .map((line) => {
      const [az = '', en = '', ru = ''] = line.split('|').map((part) => part.trim());
      return say(az, en, ru);
    });

interface Side {
  ask: Localized;
  why: Localized;
  items: readonly Localized[];
}

/** Asks for the one thing of a class among three of the opposite class, both ways round. */
export function sorting(id: string, level: Difficulty, has: Side, lacks: Side): ListedKind {
  return {
    id,
    list: (dice) =>
      [has, lacks].flatMap((side) =>
        side.items.map((item) => ({
          difficulty: Math.min(5, side === has ? level : level + 1) as Difficulty,
          question: side.ask,
          right: item,
          wrong: dice.shuffle((side === has ? lacks : has).items),
          explanation: inEachLanguage((language) => `${item[language]}. ${side.why[language]}`),
        })),
      ),
  };
}

/** Asks for each clue's partner. The explanation sets another pair beside it, for contrast. */
export function matching(
  id: string,
  difficulty: Difficulty,
  ask: (clue: Localized) => Localized,
  clues: readonly Localized[],
  partners: readonly Localized[],
): ListedKind {
  const pairAt = (place: number) =>
    inEachLanguage((language) => `${clues[place]?.[language]} — ${partners[place]?.[language]}`);
  return {
    id,
    list: (dice) =>
      clues.map((clue, place) => {
        const [pair, other] = [pairAt(place), pairAt((place + 1) % clues.length)];
        return {
          difficulty,
          question: ask(clue),
          right: partners[place] ?? '',
          wrong: dice.shuffle(partners),
          explanation: say(
            `Yadda saxla: ${pair.az}. Müqayisə et: ${other.az}.`,
            `Remember: ${pair.en}. Compare: ${other.en}.`,
            `Запомни: ${pair.ru}. Сравни: ${other.ru}.`,
          ),
        };
      }),
  };
}

interface Contest {
  unit: Localized | null;
  range: readonly [low: number, high: number];
  setting: Localized;
  /** The questions that the smallest and the largest result answer. */
  least: Localized;
  most: Localized;
  why: Localized;
}

/** Four children's results, where the pupil decides whether more or less wins. */
export function contest(id: string, difficulties: Difficulty[], plan: Contest): DrawnKind {
  return {
    id,
    difficulties,
    draw(dice) {
      const results = dice.sample(span(...plan.range), 4);
      const children = dice.sample(CHARACTERS, 4);
      const wantsLeast = dice.chance();
      const winner = results.indexOf(wantsLeast ? Math.min(...results) : Math.max(...results));
      const lines = results.map((result, place) => {
        const amount = plan.unit ? measured(result, plan.unit) : localize(result);
        return inEachLanguage((language) => `${children[place]?.[language]}: ${amount[language]}`);
      });
      const ask = wantsLeast ? plan.least : plan.most;
      return {
        question: inEachLanguage((language) =>
          [plan.setting, ...lines, ask].map((part) => part[language]).join('\n'),
        ),
        right: children[winner] ?? '',
        wrong: children,
        explanation: inEachLanguage(
          (language) => `${plan.why[language]} ${lines[winner]?.[language]}.`,
        ),
      };
    },
  };
}
