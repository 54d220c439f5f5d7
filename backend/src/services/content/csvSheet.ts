import { isUtf8 } from 'node:buffer';
import { CsvError, parse, type Options } from 'csv-parse/sync';
import { QuestionFileError } from '../../rules/questionFile/faults';
import { HEADER_WITHIN_ROWS, isHeader } from '../../rules/questionFile/sheetRows';

const SEPARATORS = [',', ';', '\t'];
const DIALECT: Options = {
  bom: true,
  relax_column_count: true,
  relax_quotes: true,
  record_delimiter: ['\r\n', '\n', '\r'],
};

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

export function readCsvSheet(bytes: Buffer): string[][] {
  if (!isUtf8(bytes) || bytes.subarray(0, 64).includes(0))
    throw new QuestionFileError([{ message: NOT_UTF8 }]);
  const delimiter = separatorOf(bytes);
  try {
    return delimiter ? parse(bytes, { ...DIALECT, delimiter }) : [];
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    const message = 'a quotation mark opens a cell and nothing closes it.';
    throw new QuestionFileError([{ row: Number(error.records) + 1, message }]);
  }
}
