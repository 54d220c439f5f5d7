import { OperatorError } from '../../operatorError';

export interface FileFault {
  /** As a spreadsheet numbers it. Absent for a fault of the whole file. */
  row?: number;
  column?: string;
  message: string;
}

/** Checking stops here: an editor has enough to put right, and one cause often repeats. */
export const MOST_FAULTS = 200;

function describe({ row, column, message }: FileFault): string {
  if (row === undefined) return message;
  return column ? `Row ${row}, column ${column}: ${message}` : `Row ${row}: ${message}`;
}

/** Its message lists the faults for the editor. */
export class QuestionFileError extends OperatorError {
  constructor(readonly faults: readonly FileFault[]) {
    const ending = faults.length >= MOST_FAULTS ? ['Later rows were not checked.'] : [];
    super([...faults.map(describe), ...ending].join('\n'));
  }

  static ofFile(message: string): QuestionFileError {
    return new QuestionFileError([{ message }]);
  }
}
