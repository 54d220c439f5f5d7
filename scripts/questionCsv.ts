import { OPTIONAL_COLUMNS, REQUIRED_COLUMNS, type QuestionFileRow } from '../contract/questionFile';

const COLUMNS = [...REQUIRED_COLUMNS, ...OPTIONAL_COLUMNS];

export function questionCsv(rows: readonly QuestionFileRow[]): string {
  const lines = rows.map((row) =>
    COLUMNS.map((column) => `"${(row[column] ?? '').replaceAll('"', '""')}"`),
  );
  return [COLUMNS, ...lines].map((cells) => `${cells.join(',')}\n`).join('');
}
