import type { Difficulty, Localized } from '../../../contract/curriculum';
import type { ListedKind } from '../../kit';
import { capitalised, joined, readEntries, readItems, readLine, sentence } from './table';

const PLACES = readItems(
  readLine(
    'birinci; ikinci; üçüncü; sonuncu | first; second; third; last | первом; втором; третьем; последнем',
  ),
);

/** Four steps are all shown as options, so the pupil can be asked for any place among them. */
const askPlaces = (title: Localized, steps: Localized[]) =>
  PLACES.map((place, index) => ({
    question: sentence(
      '{0}. Sırala: hansı {1} olacaq? | {0}. Put these in order: which comes {1}? | {0}. Расставь по порядку: что на {1} месте?',
      title,
      place,
    ),
    right: steps[index],
    wrong: steps,
  }));

const askNext = (title: Localized, steps: Localized[]) =>
  steps.slice(0, -1).map((step, index) => ({
    question: sentence(
      '{0}: … {1} → ? Növbəti hansıdır? | {0}: … {1} → ? Which comes next? | {0}: … {1} → ? Что идёт следующим?'.replaceAll(
        '… ',
        index === 0 ? '' : '… → ',
      ),
      title,
      step,
    ),
    right: steps[index + 1],
    wrong: steps.filter((other) => other !== step),
  }));

/** Each entry is a title, four or more steps in order, and the reason for that order. */
export const sequences = (id: string, level: Difficulty, table: string): ListedKind[] => [
  {
    id,
    list: (dice) =>
      readEntries(table).flatMap(([title, list, reason]) => {
        const steps = readItems(list);
        const ask = steps.length === PLACES.length ? askPlaces : askNext;
        return ask(title, steps).map(({ question, right, wrong }) => ({
          difficulty: level,
          question,
          right: capitalised(right as Localized),
          wrong: dice.shuffle(wrong).map(capitalised),
          explanation: sentence('{0}. {1}', joined(steps, ' → '), reason),
        }));
      }),
  },
];
