import writeExcelFile, { type Cell } from 'write-excel-file/node';
import type { QuestionColumn, QuestionFileRow } from '../../../../../contract/questionFile';
import { toWorkbookText } from '../../../rules/questionFile/cells';
import { ALL_COLUMNS } from '../../../rules/questionFile/sheetRows';

/** Styles are numbered as they are first used: the default, the header's, then plain text. */
const TEXT_STYLE = 2;
const EMPTY_ROWS = 500;

function textCell(text = '') {
  // The library keeps its strings in a plain object, and so mistakes a word like "constructor".
  // A NUL makes the key differ, and the library drops it as it writes.
  const value = text in {} ? `${text}\0` : toWorkbookText(text);
  return { type: String, format: '@', value } satisfies Cell;
}

function widthOf(column: QuestionColumn): number {
  if (/^(question|explanation)_/.test(column)) return 50;
  return /^(id|kind|topic|pack)/.test(column) ? 24 : 14;
}

/** A question file in which every cell is text, whole columns included, so typing stays as typed. */
export function questionWorkbook(rows: readonly QuestionFileRow[]): Promise<Buffer> {
  const emptyRow = ALL_COLUMNS.map(() => textCell());
  const cells = [
    ALL_COLUMNS.map((column): Cell => ({ ...textCell(column), fontWeight: 'bold' })),
    ...rows.map((row) => ALL_COLUMNS.map((column) => textCell(row[column]))),
    ...Array.from({ length: EMPTY_ROWS }, () => emptyRow),
  ];
  const textColumns = {
    transformElementAttributes: (element: string, attributes: Record<string, string | number>) =>
      element === 'col' ? { ...attributes, style: TEXT_STYLE } : attributes,
  };
  return writeExcelFile(
    cells,
    {
      sheet: 'Questions',
      columns: ALL_COLUMNS.map((column) => ({ width: widthOf(column) })),
      stickyRowsCount: 1,
    },
    { features: [{ files: { transform: { 'xl/worksheets/sheet{id}.xml': textColumns } } }] },
  ).toBuffer();
}
