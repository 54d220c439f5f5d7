import { QuestionFileError } from './faults';

export const MEGABYTE = 1024 * 1024;
export const MOST_ROWS = 150_000;
export const MOST_COLUMNS = 200;
export const MOST_FILE_BYTES = 250 * MEGABYTE;
export const MOST_UNPACKED_BYTES = 500 * MEGABYTE;
/** How far down a title and notes may push the header. */
export const HEADER_WITHIN_ROWS = 50;
/** Nothing below this row of a sheet can be within the limit. */
export const LAST_ROW = MOST_ROWS + HEADER_WITHIN_ROWS;

export const tooManyRows = (evidence = '') =>
  QuestionFileError.ofFile(
    `The file has more than ${MOST_ROWS.toLocaleString('en')} rows${evidence}. Split it into several.`,
  );
