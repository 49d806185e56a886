import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { version } from '../../package.json';
import { emptyDatabase, fieldops, inDatabase, openWarehouse, scratchFolder, serve } from '../testing/command';
import { readSettings } from './settings';

const ONE_PLAIN_LINE = /^fieldops: .+\n$/;

test('--version and --help', async () => {
  expect(await fieldops(['--version'])).toEqual({ code: 0, stdout: `${version}\n`, stderr: '' });
  const { code, stdout } = await fieldops(['--help']);
  expect(code).toBe(0);
  for (const word of ['serve', 'demo', 'check', 'backup <dir>', 'DATA_DIR', 'DATABASE_URL', 'CODE_WEBHOOK_URL'])
    expect(stdout).toContain(word);
});

test('a mistyped command is refused, with the one that was meant', async () => {
  expect(await fieldops(['sevre'])).toMatchObject({ code: 1, stderr: expect.stringContaining('Did you mean serve?') });
});

test.each([
  ['PORT', '70000'],
  ['ADMIN_PHONE', '555'],
  ['PHONE_COUNTRY', 'XX'],
  ['DATABASE_URL', 'mysql://localhost/stock'],
  ['CODE_WEBHOOK_URL', 'sms gateway'],
  ['CODE_WEBHOOK_URL', 'https://user:secret@localhost/codes'],
  ['TRUST_PROXY', 'true'],
  ['TRUST_PROXY', '0.0.0.0/0'],
  ['LOG_LEVEL', 'loud'],
])('%s=%s is refused by name', (name, value) => {
  expect(() => readSettings({ [name]: value })).toThrow(new RegExp(`^${name}: `));
});

test('a bad setting ends the command with one plain line', async () => {
  expect(await fieldops(['serve'], { PORT: 'eighty' })).toEqual({
    code: 1,
    stdout: '',
    stderr: 'fieldops: PORT: Use a port number from 0 to 65535\n',
  });
});

test('so does a port in use', async () => {
  const { port } = new URL((await serve({})).url);
  expect(await fieldops(['serve'], { PORT: port })).toMatchObject({
    code: 1,
    stderr: `fieldops: Port ${port} is in use. Stop the other program, or set PORT.\n`,
  });
});

test('so does a database that cannot be opened, and its password is not shown', async () => {
  const damaged = scratchFolder();
  writeFileSync(join(damaged, 'fieldops.sqlite'), 'a spreadsheet, saved under the wrong name');
  const gone = await serve({});
  await gone.stop();
  for (const env of [
    { DATA_DIR: damaged },
    { DATABASE_URL: `postgres://ops:secret@${new URL(gone.url).host}/stock` },
  ]) {
    const { code, stderr } = await fieldops(['serve'], env);
    expect([code, stderr]).toEqual([1, expect.stringMatching(ONE_PLAIN_LINE)]);
    expect(stderr).toContain('Cannot open the database');
    expect(stderr).not.toContain('secret');
  }
});

test('a database that a newer version has migrated is refused, and not called corrupt', async () => {
  const env = await emptyDatabase();
  await inDatabase(env, ({ db }) => sql`insert into kysely_migration values ('999-later', '2999')`.execute(db));
  expect(await fieldops(['serve'], env)).toMatchObject({ code: 1, stderr: expect.stringContaining('a newer version') });
});

test('check fails for a missing database, passes a sound one, and names a level that has drifted', async () => {
  const env = await emptyDatabase();
  expect((await fieldops(['check'], env)).stderr).toContain('There is no database');
  const w = await openWarehouse(env);
  expect((await fieldops(['check'], env)).code).toBe(0);
  await inDatabase(env, ({ db }) =>
    db.updateTable('stockLevels').set({ qty: 7 }).where('locationId', '=', w.a.id).execute(),
  );
  expect(await fieldops(['check'], env)).toMatchObject({
    code: 1,
    stdout: `${w.site.name}, A, ${w.item.sku}: the level is 7 but its ledger sums to 50000\n`,
  });
});
