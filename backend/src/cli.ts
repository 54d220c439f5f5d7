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

const content = program.command('content').description('Manage questions, topics and packs');
const contentCommands = () => import('./commands/content');

content
  .command('template <file.xlsx>')
  .description('Write an empty question file with one example row')
  .option('--overwrite', 'replace the file if it exists')
  .action(async (file, options) => (await contentCommands()).templateCommand(file, options));
content
  .command('import <file>')
  .description('Add and revise questions from an .xlsx or .csv file, all or nothing')
  .option('--dry-run', 'check the file and report what would change')
  .action(async (file, options) => (await contentCommands()).importCommand(file, options));
content
  .command('export <file.xlsx>')
  .description('Write every question to a question file')
  .option('--overwrite', 'replace the file if it exists')
  .action(async (file, options) => (await contentCommands()).exportCommand(file, options));
content
  .command('coverage')
  .description('Count questions by grade, subject, term and difficulty')
  .action(async () => (await contentCommands()).coverageCommand());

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

const backupCommands = () => import('./commands/backup');

program
  .command('backup <file>')
  .description('Write everything in the database to a new file')
  .action(async (file) => (await backupCommands()).backupCommand(file));
program
  .command('restore <file>')
  .description('Load a backup into a database that has no accounts, all or nothing')
  .action(async (file) => (await backupCommands()).restoreCommand(file));

await runProgram(program);
