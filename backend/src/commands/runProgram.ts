import type { Command } from 'commander';
import { OperatorError } from '../operatorError';

/** Runs a command line. A fault that the operator can put right is printed without a trace. */
export async function runProgram(program: Command): Promise<void> {
  try {
    await program.parseAsync();
  } catch (error) {
    const isSystemError = error instanceof Error && 'syscall' in error;
    if (!(error instanceof OperatorError) && !isSystemError) throw error;
    console.error(error.message);
    process.exitCode = 1;
  }
}
