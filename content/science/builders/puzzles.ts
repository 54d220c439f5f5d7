import type { Difficulty, Localized } from '../../../contract/curriculum';
import type { ListedKind } from '../../kit';
import { capitalised, readEntries, readItems } from './table';

/** Questions that need reasoning. Each entry is one, its options (right first) and the reason. */
export const puzzles = (id: string, level: Difficulty, table: string): ListedKind[] => [
  {
    id,
    list: () =>
      readEntries(table).map(([question, options, explanation]) => {
        const [right, ...wrong] = readItems(options).map(capitalised);
        return { difficulty: level, question, right: right as Localized, wrong, explanation };
      }),
  },
];
