import { DIFFICULTIES, GRADES, SUBJECTS, TERMS } from '../../../../contract/curriculum';
import { ROUND_LENGTH } from '../../../../contract/limits';
import { countQuestions } from '../../rules/shelves';
import type { Catalog } from '../bank/catalog';

/** What daily rounds can draw on, so neither retired questions nor those of packs. */
export function coverageOf(catalog: Catalog) {
  return GRADES.flatMap((grade) =>
    SUBJECTS.flatMap((subject) =>
      TERMS.map((term) => {
        const shelves = catalog.shelves(subject, grade);
        const ofTerm = shelves.filter(({ topic }) => catalog.topic(topic).term === term);
        const taught = shelves.filter(({ topic }) => catalog.topic(topic).term <= term);
        return {
          grade,
          subject,
          term,
          byDifficulty: DIFFICULTIES.map(
            (level) => ofTerm.flatMap(({ levels }) => levels[level - 1] ?? []).flat().length,
          ),
          total: countQuestions(ofTerm),
          soFar: countQuestions(taught),
          fillsRound: catalog.roundShelves(subject, grade, term) !== null,
        };
      }),
    ),
  );
}

function aligned(rows: readonly (string | number)[][]): string[] {
  const width = (place: number) => Math.max(...rows.map((row) => String(row[place] ?? '').length));
  const widths = rows[0]?.map((_, place) => width(place)) ?? [];
  return rows.map((row) =>
    row
      .map((cell, place) =>
        typeof cell === 'number'
          ? String(cell).padStart(widths[place] ?? 0)
          : cell.padEnd(widths[place] ?? 0),
      )
      .join('  ')
      .trimEnd(),
  );
}

export function coverageReport(catalog: Catalog): string {
  const terms = coverageOf(catalog);
  const short = terms.filter(({ fillsRound }) => !fillsRound).length;
  const levels = DIFFICULTIES.map((level) => `Diff. ${level}`);
  return [
    ...aligned([
      ['Grade', 'Subject', 'Term', ...levels, 'In term', 'So far'],
      ...terms.map(({ grade, subject, term, byDifficulty, total, soFar, fillsRound }) => [
        ...[grade, subject, term, ...byDifficulty, total, soFar],
        fillsRound ? '' : `cannot fill a round: add ${ROUND_LENGTH - soFar}`,
      ]),
    ]),
    '',
    ...aligned([
      ['Pack', 'Subject', 'Grades', 'Questions'],
      ...catalog.packs.map(({ key, subject, gradeFrom, gradeTo, questions }) => [
        ...[key, subject, `${gradeFrom}–${gradeTo}`, questions.length],
      ]),
    ]),
    '',
    `A round draws ${ROUND_LENGTH} questions from the terms so far.`,
    short > 0
      ? `${short} of the ${terms.length} lines above fall short.`
      : 'Every grade and subject can fill one in every term.',
  ].join('\n');
}
