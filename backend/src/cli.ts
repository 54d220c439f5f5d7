#!/usr/bin/env node
import { Command } from 'commander';
import manifest from '../../package.json';
import { grantAccessCommand, resetPasswordCommand } from './commands/accounts';
import { runProgram } from './commands/runProgram';

const program = new Command('olympiad-practice').version(manifest.version).showHelpAfterError();

program
  .command('serve')
  .description('Serve the API and the web app')
  .option('--test-billing', 'accept test purchases, which take no money')
  .action(async (options) => (await import('./commands/serve')).serve(options));

program
  .command('access')
  .description("Manage children's access")
  .command('grant <login-id>')
  .description("Extend a child's access")
  .requiredOption('--days <n>', 'how many days to add')
  .action(grantAccessCommand);

program
  .command('parent')
  .description("Manage parents' accounts")
  .command('reset-password <email>')
  .description('Give a parent a new password, and print it')
  .action(resetPasswordCommand);

await runProgram(program);
