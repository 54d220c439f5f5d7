import type { Command } from 'commander';
import { failureCode } from '../db/database';
import { describeFailure, isDatabaseUnreachable } from '../middleware/errorReplies';
import { OperatorError } from '../operatorError';

const SQLSTATE = /^[0-9A-Z]{5}$/;

function messageFor(error: unknown): string | undefined {
  if (error instanceof OperatorError || (error instanceof Error && 'syscall' in error))
    return error.message;
  if (isDatabaseUnreachable(error)) return 'The connection to the database was lost. Try again.';
  // A failed query's own message quotes its values.
  if (SQLSTATE.test(failureCode(error) ?? ''))
    return `The database refused a statement: ${JSON.stringify(describeFailure(error))}`;
  return undefined;
}

/** Runs a command line. A fault that the operator can put right is printed on one line. */
export async function runProgram(program: Command): Promise<void> {
  try {
    await program.parseAsync();
  } catch (error) {
    const message = messageFor(error);
    if (message === undefined) throw error;
    console.error(message);
    process.exitCode = 1;
  }
}
