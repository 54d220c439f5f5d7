/** A cell in which a spreadsheet replaced what was typed, such as 1/2 with a date. */
export interface ChangedCell {
  holds: string;
  /** Given for TRUE and FALSE, which are clear enough in a yes-or-no column. */
  asFlag?: 'yes' | 'no';
}

export type Cell = string | ChangedCell;

export interface Sheet {
  /** From row 1 and column A. Empty rows and cells may be holes. */
  rows: readonly (readonly (Cell | undefined)[] | undefined)[];
  /** What divides the cells of a CSV. */
  separator?: string;
}

export const isBlank = (cell: Cell | undefined): boolean =>
  cell === undefined || (typeof cell === 'string' && cell.trim() === '');

/** 0 is A, and 26 is AA. */
export const columnLetters = (place: number): string =>
  (place >= 26 ? columnLetters(Math.floor(place / 26) - 1) : '') +
  String.fromCharCode(65 + (place % 26));

/** The place of an address's column: 0 for A7, and 26 for AA7. */
export function columnPlace(address: string): number {
  let number = 0;
  for (let at = 0; address.charCodeAt(at) >= 65; at += 1)
    number = number * 26 + address.charCodeAt(at) - 64;
  return number - 1;
}

/** A cell as a workbook stores it. */
export interface StoredCell {
  type: string;
  value: string;
  formula: string | undefined;
  /** Such as General, 0% or dd.mm.yyyy. */
  format: string;
}

/** Spreadsheets keep 15 digits. */
const FIRST_ROUNDED_NUMBER = 1e15;
const PLAIN_FORMAT = /^(general|@|#|[#,]*0(\.0+)?)(;.*)?$/i;
/** Colours, locales, padding and quoted words, which say nothing about a format's kind. */
const DECORATION = /\[[^\]]*\]|[_*\\].|"[^"]*"/g;
/** A unit or currency that the format adds, and that may have been typed with the number. */
const ADDED_TEXT = /"|\[\$[^-]|\\[^ ()-]/;

function numberCell(value: number, fullFormat: string): Cell {
  const format = fullFormat.replace(DECORATION, '');
  const isPlain = PLAIN_FORMAT.test(format);
  if (!isPlain && /[dmyhs]/i.test(format)) return { holds: 'a date or a time' };
  if (format.includes('%')) return { holds: 'a percentage' };
  if (Math.abs(value) >= FIRST_ROUNDED_NUMBER) return { holds: 'a number of over 15 digits' };
  if (!Number.isInteger(value)) return { holds: 'a fractional number' };
  if (!isPlain || ADDED_TEXT.test(fullFormat)) return { holds: 'a number in a special format' };
  return String(value);
}

/** What the editor typed, where that can still be told. */
export function typedInto({ type, value, formula, format }: StoredCell): Cell {
  if (type === 'e') return { holds: `the error ${value}` };
  if (type === 'd') return { holds: 'a date or a time' };
  // A formula that names no cell or function is text such as -2+3, which the spreadsheet worked out.
  if (formula && !/[a-z]/i.test(formula)) return { holds: `the formula =${formula}` };
  if (formula !== undefined && value === '' && type !== 'str')
    return { holds: 'a formula with no result' };
  if (value === '') return '';
  if (type === 'b')
    return value === '1'
      ? { holds: 'the logical value TRUE', asFlag: 'yes' }
      : { holds: 'the logical value FALSE', asFlag: 'no' };
  return type === 'n' ? numberCell(Number(value), format) : value;
}

/** A workbook writes a carriage return as _x000D_, and the underscore of such text as _x005F_. */
export const fromWorkbookText = (text: string): string =>
  text.replace(/_x([\dA-Fa-f]{4})_/g, (_, code: string) => String.fromCharCode(parseInt(code, 16)));

/** LibreOffice also reads codes of fewer than four digits. */
export const toWorkbookText = (text: string): string =>
  text.replace(/_(?=x[\dA-Fa-f]{1,4}_)/g, '_x005F_');
