import { createInterface } from 'node:readline';
import { LANGUAGES, ROLES } from '@stockbed/domain';
import { Option, type Command } from 'commander';
import {
  createAccount,
  disableAccount,
  enableAccount,
  inviteAccount,
  listAccounts,
  type NewAccount,
} from '../accounts/provisioning';
import { withDatabase } from './withDatabase';

const MAILED_BY_SERVER = 'The server mails the invitation as soon as it is running.';

const CHANGES = {
  invite: {
    description: 'mail a new code with which to set a password',
    change: inviteAccount,
    report: (email: string) => `Invited ${email}. ${MAILED_BY_SERVER}`,
  },
  disable: {
    description: "end an account's sessions and keep it from signing in",
    change: disableAccount,
    report: (email: string) => `Disabled ${email}.`,
  },
  enable: {
    description: 'let a disabled account sign in again',
    change: enableAccount,
    report: (email: string) => `Enabled ${email}.`,
  },
};

async function readFirstLine(): Promise<string> {
  const lines = createInterface({ input: process.stdin });
  const first = await lines[Symbol.asyncIterator]().next();
  lines.close();
  return first.value ?? '';
}

async function create({ passwordStdin, ...details }: NewAccount & { passwordStdin?: true }) {
  const password = passwordStdin && (await readFirstLine());
  const { role, email } = await withDatabase((db) => createAccount(db, { ...details, password }));
  const created = `Created the ${role} account ${email}.`;
  console.log(password ? created : `${created} ${MAILED_BY_SERVER}`);
}

async function list() {
  for (const { email, role, status, name, nursery } of await withDatabase(listAccounts)) {
    console.log([email, role, status, name, nursery].join('\t'));
  }
}

export function addAccountCommands(program: Command) {
  const account = program.command('account').description('create and look after accounts');
  account
    .command('create')
    .description('create an account, and invite it by mail')
    .requiredOption('--email <address>', 'the address to sign in with')
    .requiredOption('--name <name>', "the person's name")
    .addOption(new Option('--role <role>').choices(ROLES).makeOptionMandatory())
    .option('--nursery <name>', "a supplier's new nursery")
    .option('--currency <code>', "the new nursery's currency, such as USD")
    .option('--organization <name>', "the new nursery's organization (default: its own name)")
    .option('--join <address>', "add a supplier to this colleague's nursery")
    .addOption(new Option('--language <code>', 'the language of its mail').choices(LANGUAGES))
    .option('--password-stdin', 'read a password from standard input, and send no invitation')
    .action(create);

  account
    .command('list')
    .description('list address, role, status, name and nursery, separated by tabs')
    .action(list);

  for (const [name, { description, change, report }] of Object.entries(CHANGES)) {
    account
      .command(name)
      .description(description)
      .requiredOption('--email <address>', "the account's address")
      .action(async ({ email }: { email: string }) => {
        await withDatabase((db) => change(db, email));
        console.log(report(email));
      });
  }
}
