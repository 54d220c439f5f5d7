import {
  OPTIONAL_COLUMNS,
  REQUIRED_COLUMNS,
  type QuestionColumn,
} from '../../../../contract/questionFile';
import { QuestionFileError, type FileFault } from './faults';
import { cleanCell, type NumberedRow } from './rowReader';

export const MOST_ROWS = 150_000;
/** How far down a title and notes may push the header. */
export const HEADER_WITHIN_ROWS = 50;
export const ALL_COLUMNS: readonly QuestionColumn[] = [...REQUIRED_COLUMNS, ...OPTIONAL_COLUMNS];

/** Text, or what a spreadsheet made of it: a date, a fraction. */
export type Cell = string | { lost: string };

const KNOWN_NAMES_IN_HEADER = 4;

function columnNamed(cell: Cell): QuestionColumn | undefined {
  if (typeof cell !== 'string') return undefined;
  const name = cleanCell(cell)
    .replace(/[İı]/g, 'i')
    .toLowerCase()
    .replace(/[\s-]+/g, '_');
  return ALL_COLUMNS.find((column) => column === name);
}

export const isHeader = (cells: readonly Cell[]): boolean =>
  cells.filter((cell) => columnNamed(cell)).length >= KNOWN_NAMES_IN_HEADER;

const isBlank = (cell: Cell) => typeof cell === 'string' && cell.trim() === '';

/** 0 is A, and 26 is AA. */
export const columnLetters = (place: number): string =>
  (place >= 26 ? columnLetters(Math.floor(place / 26) - 1) : '') +
  String.fromCharCode(65 + (place % 26));

function readHeader(cells: readonly Cell[], row: number) {
  const columns = cells.map(columnNamed);
  const faults: FileFault[] = [
    ...REQUIRED_COLUMNS.filter((column) => !columns.includes(column)).map((column) => ({
      row,
      column,
      message: 'the header lacks this column.',
    })),
    ...ALL_COLUMNS.filter((column) => columns.indexOf(column) !== columns.lastIndexOf(column)).map(
      (column) => ({
        row,
        column,
        message: 'the header has this column twice.',
      }),
    ),
  ];
  if (faults.length > 0) throw new QuestionFileError(faults);
  return columns;
}

function namedCells(
  columns: (QuestionColumn | undefined)[],
  cells: readonly Cell[],
  row: number,
): NumberedRow {
  const named: NumberedRow['cells'] = {};
  const unreadable: FileFault[] = [];
  cells.forEach((cell, place) => {
    const column = columns[place];
    if (!column) return;
    if (typeof cell === 'string') named[column] = cell;
    else {
      const message =
        `cell ${columnLetters(place)}${row} holds ${cell.lost}, so what was typed is lost. ` +
        'Format the cell as Text (Format Cells → Text), and type it again.';
      unreadable.push({ row, column, message });
    }
  });
  return { row, cells: named, unreadable };
}

export const tooManyRows = () =>
  new QuestionFileError([
    {
      message: `The file has more than ${MOST_ROWS.toLocaleString('en')} rows. Split it into several.`,
    },
  ]);

/**
 * The rows under a sheet's header, by column name. Empty rows and repeats of the header are passed
 * over, and so are columns with other names, which editors keep for notes.
 */
export function rowsUnderHeader(sheet: readonly (readonly Cell[])[]): {
  rows: NumberedRow[];
  ignoredColumns: string[];
} {
  const headerPlace = sheet.slice(0, HEADER_WITHIN_ROWS).findIndex(isHeader);
  const header = sheet[headerPlace];
  if (!header) {
    const message =
      'No header row was found. It names the columns id, subject, grade and the rest: "content template" writes one.';
    throw new QuestionFileError([{ message }]);
  }
  const columns = readHeader(header, headerPlace + 1);
  const idPlace = columns.indexOf('id');
  const isQuestion = (cells: readonly Cell[]) =>
    !cells.every(isBlank) && !(columnNamed(cells[idPlace] ?? '') === 'id' && isHeader(cells));

  const rows = sheet.flatMap((cells, place) =>
    place > headerPlace && isQuestion(cells) ? namedCells(columns, cells, place + 1) : [],
  );
  if (rows.length > MOST_ROWS) throw tooManyRows();
  const ignoredColumns = header.flatMap((cell, place) =>
    columns[place] || typeof cell !== 'string' || isBlank(cell) ? [] : cell.trim(),
  );
  return { rows, ignoredColumns };
}
