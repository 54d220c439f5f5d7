import { OperatorError } from '../../operatorError';

export interface FileFault {
  /** As a spreadsheet numbers it. Absent for a fault of the whole file. */
  row?: number;
  column?: string;
  message: string;
}

const FAULTS_LISTED = 50;

function describe({ row, column, message }: FileFault): string {
  if (row === undefined) return message;
  return column ? `Row ${row}, column ${column}: ${message}` : `Row ${row}: ${message}`;
}

/** Its message lists the faults for the editor. */
export class QuestionFileError extends OperatorError {
  constructor(readonly faults: readonly FileFault[]) {
    const unlisted = faults.length - FAULTS_LISTED;
    const lines = faults.slice(0, FAULTS_LISTED).map(describe);
    super([...lines, ...(unlisted > 0 ? [`…and ${unlisted} more.`] : [])].join('\n'));
  }
}
