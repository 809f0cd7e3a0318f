import { Command } from 'commander';
import { describeError } from './log';
import { addAccountCommands } from './manage/accountCommands';
import { afterRestore } from './manage/afterRestore';
import { withDatabase } from './manage/withDatabase';
import { readMediaDir } from './settings';

const program = new Command('manage').description('Looks after a Stockbed server.');

addAccountCommands(program);

program
  .command('after-restore')
  .description('ready a restored database, before the server starts on it')
  .action(async () => {
    const mediaDir = readMediaDir(process.env);
    const { adopted, unreadable } = await withDatabase((db) => afterRestore({ db, mediaDir }));
    console.log('Phones will sync afresh, and offer what the backup lacks for review.');
    console.log(`Photos newer than the backup: ${adopted} recovered, ${unreadable} unreadable.`);
  });

await program.parseAsync().catch((thrown: unknown) => {
  const { message, code } = describeError(thrown);
  program.error(`error: ${message || code}`);
});
