import { isUtf8 } from 'node:buffer';
import { CsvError, parse, type Options } from 'csv-parse/sync';
import type { Sheet } from '../../rules/questionFile/cells';
import { QuestionFileError } from '../../rules/questionFile/faults';
import { HEADER_WITHIN_ROWS, LAST_ROW, tooManyRows } from '../../rules/questionFile/limits';
import { isHeader } from '../../rules/questionFile/sheetRows';

const SEPARATORS = [',', ';', '\t'];
/** Excel may save empty rows down to its last. */
const ROWS_IN_EXCEL = 1_048_576;
const DIALECT: Options = {
  bom: true,
  relax_column_count: true,
  relax_quotes: true,
  record_delimiter: ['\r\n', '\n', '\r'],
  to: ROWS_IN_EXCEL + 1,
};
const [QUOTE, LINE_FEED, RETURN, SPACE] = [0x22, 0x0a, 0x0d, 0x20];

const NOT_UTF8 =
  "This CSV is not saved as UTF-8, and Excel's other encodings lose the letter ə. In Excel, choose " +
  'Save As → "CSV UTF-8", or import the .xlsx itself.';

/** The one that splits some early line into our column names. */
function separatorOf(bytes: Buffer): string | undefined {
  const lines = bytes
    .toString('utf8', 0, 256 * 1024)
    .replaceAll('"', '')
    .split(/\r\n?|\n/, HEADER_WITHIN_ROWS);
  return SEPARATORS.find((separator) => lines.some((line) => isHeader(line.split(separator))));
}

/** Many times quicker than parsing, so that an oversized file is refused at once. */
function countFilledRows(bytes: Buffer, separator: number): number {
  let [rows, isQuoted, isFilled] = [0, false, false];
  for (let at = 0; at < bytes.length; at += 1) {
    const byte = bytes[at];
    if (byte === QUOTE) isQuoted = !isQuoted;
    else if (byte === LINE_FEED || byte === RETURN) isFilled &&= isQuoted;
    else if (!isFilled && byte !== separator && byte !== SPACE) [isFilled, rows] = [true, rows + 1];
  }
  return rows;
}

export function readCsvSheet(bytes: Buffer): Sheet {
  if (!isUtf8(bytes) || bytes.subarray(0, 64).includes(0)) throw QuestionFileError.ofFile(NOT_UTF8);
  const separator = separatorOf(bytes);
  if (!separator) return { rows: [] };
  if (countFilledRows(bytes, separator.charCodeAt(0)) > LAST_ROW) throw tooManyRows();
  try {
    const rows = parse(bytes, { ...DIALECT, delimiter: separator });
    if (rows.length > ROWS_IN_EXCEL) throw tooManyRows();
    return { rows, separator };
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    const message = 'a quotation mark opens a cell and nothing closes it.';
    throw new QuestionFileError([{ row: Number(error.records) + 1, message }]);
  }
}
