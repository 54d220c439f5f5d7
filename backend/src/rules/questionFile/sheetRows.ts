import {
  OPTIONAL_COLUMNS,
  REQUIRED_COLUMNS,
  type QuestionColumn,
} from '../../../../contract/questionFile';
import { columnLetters, isBlank, type Cell, type Sheet } from './cells';
import { QuestionFileError, type FileFault } from './faults';
import { HEADER_WITHIN_ROWS, MOST_ROWS, tooManyRows } from './limits';
import { cleanCell, type NumberedRow } from './rowReader';

export const ALL_COLUMNS: readonly QuestionColumn[] = [...REQUIRED_COLUMNS, ...OPTIONAL_COLUMNS];

type Cells = readonly (Cell | undefined)[];
type Columns = readonly (QuestionColumn | undefined)[];

const KNOWN_NAMES_IN_HEADER = 4;
const MOST_CELLS_IN_A_NOTE = 4;
const NOTE_ROW =
  'it is nearly empty. Fill in the whole question, or delete the row if it is a note.';
const FLAG_COLUMNS: readonly QuestionColumn[] = ['keep_order', 'retired'];
const SEPARATOR_NAMES: Record<string, string> = { ',': 'comma', ';': 'semicolon', '\t': 'tab' };

function columnNamed(cell: Cell | undefined): QuestionColumn | undefined {
  if (typeof cell !== 'string') return undefined;
  const name = cleanCell(cell)
    .replace(/[İı]/g, 'i')
    .toLowerCase()
    .replace(/[\s-]+/g, '_');
  return ALL_COLUMNS.find((column) => column === name);
}

export const isHeader = (cells: Cells = []): boolean =>
  cells.filter((cell) => columnNamed(cell)).length >= KNOWN_NAMES_IN_HEADER;

/** From 0, or -1 where the sheet has no header. */
export const headerPlaceIn = ({ rows }: Sheet): number =>
  rows.slice(0, HEADER_WITHIN_ROWS).findIndex((cells) => isHeader(cells));

function readHeader(cells: Cells, row: number): Columns {
  const columns = Array.from(cells, columnNamed);
  const missing = REQUIRED_COLUMNS.filter((column) => !columns.includes(column));
  const doubled = ALL_COLUMNS.filter((name) => columns.indexOf(name) !== columns.lastIndexOf(name));
  const faults: FileFault[] = [
    ...missing.map((column) => ({ row, column, message: 'the header lacks this column.' })),
    ...doubled.map((column) => ({ row, column, message: 'the header has this column twice.' })),
  ];
  if (faults.length > 0) throw new QuestionFileError(faults);
  return columns;
}

function namedCells(columns: Columns, cells: Cells, row: number): NumberedRow {
  const named: NumberedRow['cells'] = {};
  const unreadable: FileFault[] = [];
  columns.forEach((column, place) => {
    if (!column) return;
    const cell = cells[place] ?? '';
    if (typeof cell === 'string') named[column] = cell;
    else if (cell.asFlag && FLAG_COLUMNS.includes(column)) named[column] = cell.asFlag;
    else {
      const message =
        `cell ${columnLetters(place)}${row} holds ${cell.holds}, not the text that was typed. ` +
        'Format the cell as Text (Format Cells → Text), and type it again.';
      unreadable.push({ row, column, message });
    }
  });
  const isNote = cells.filter((cell) => !isBlank(cell)).length <= MOST_CELLS_IN_A_NOTE;
  return { row, cells: named, unreadable: isNote ? [{ row, message: NOTE_ROW }] : unreadable };
}

function overflowing(row: number, cellCount: number, columnCount: number, separator: string) {
  const message =
    `it has ${cellCount} cells and the header has ${columnCount}. ` +
    `Put quotation marks around any cell whose text has a ${SEPARATOR_NAMES[separator]}.`;
  return { row, cells: {}, unreadable: [{ row, message }] };
}

function namesOfIgnored(header: Cells, columns: Columns, body: readonly { cells: Cells }[]) {
  const width = body.reduce((most, { cells }) => Math.max(most, cells.length), header.length);
  return Array.from({ length: width }, (_, place) => {
    const name = header[place];
    if (columns[place]) return [];
    if (typeof name === 'string' && !isBlank(name)) return [name.trim()];
    const isUsed = body.some(({ cells }) => !isBlank(cells[place]));
    return isUsed ? [`${columnLetters(place)} (it has no name)`] : [];
  }).flat();
}

/**
 * The rows under a sheet's header, by column name. Empty rows and repeats of the header are passed
 * over, and so are columns with other names, which editors keep for notes.
 */
export function rowsUnderHeader(sheet: Sheet): { rows: NumberedRow[]; ignoredColumns: string[] } {
  const headerPlace = headerPlaceIn(sheet);
  const header = sheet.rows[headerPlace];
  if (!header) {
    throw QuestionFileError.ofFile(
      'No header row was found. It names the columns id, subject, grade and the rest: "content template" writes one.',
    );
  }
  const columns = readHeader(header, headerPlace + 1);
  const idPlace = columns.indexOf('id');
  const isQuestion = (cells: Cells) =>
    !cells.every(isBlank) && !(columnNamed(cells[idPlace]) === 'id' && isHeader(cells));
  const body = sheet.rows.flatMap((cells = [], place) =>
    place > headerPlace && isQuestion(cells) ? { row: place + 1, cells } : [],
  );
  if (body.length > MOST_ROWS) throw tooManyRows();

  // A separator in unquoted text shifts the cells after it, even where only an empty one falls off
  // the end. A separator that ends every row shifts nothing.
  const shortest = body.reduce((least, { cells }) => Math.min(least, cells.length), Infinity);
  const overflows = (cells: Cells) =>
    cells.length > header.length &&
    (cells.length > shortest || !cells.slice(header.length).every(isBlank));
  return {
    rows: body.map(({ row, cells }) =>
      sheet.separator && overflows(cells)
        ? overflowing(row, cells.length, header.length, sheet.separator)
        : namedCells(columns, cells, row),
    ),
    ignoredColumns: namesOfIgnored(header, columns, body),
  };
}
