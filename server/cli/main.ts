import { program } from 'commander';
import { description, version } from '../../package.json';
import { backup } from './backup';
import { check } from './check';
import { Failure } from './failure';
import { demo, serve } from './serve';
import { readSettings } from './settings';

const SETTINGS_HELP = `
Settings, from the environment:
  PORT, HOST         Where to listen (8080, 127.0.0.1)
  DATA_DIR           Where everything is stored (your user's data folder)
  DATABASE_URL       A PostgreSQL address, in place of SQLite
  ADMIN_PHONE        This number becomes the first admin when it signs in
  CODE_WEBHOOK_URL   Gets POST {phone, code}; without it, codes are printed here
  PHONE_COUNTRY      Lets people leave out this country's dialling code, e.g. US
  TRUST_PROXY        Addresses of your reverse proxies, separated by commas
  LOG_LEVEL          info, error or silent (info); the log goes to standard error`;

program
  .name('fieldops')
  .description(description)
  .version(version)
  .addHelpText('after', SETTINGS_HELP)
  .showHelpAfterError();
program
  .command('serve')
  .description('serve the API, the socket and the web app')
  .action(() => serve(readSettings(process.env)));
program
  .command('demo')
  .description('serve a sample warehouse, in a data folder of its own')
  .action(() => demo(readSettings(process.env)));
program
  .command('check')
  .description('compare every stock level with the sum of its ledger')
  .action(() => check(readSettings(process.env)));
program
  .command('backup')
  .argument('<dir>', 'a folder that holds no backup yet; it then works as DATA_DIR')
  .description('copy the database, photos included, also while serving')
  .action((folder: string) => backup(readSettings(process.env), folder));

// What is stored names people and customers, so it is for this user alone.
process.umask(0o077);
await program.parseAsync().catch((error: unknown) => {
  if (!(error instanceof Failure)) throw error;
  console.error(`fieldops: ${error.message}`);
  process.exitCode = 1;
});
