// Runs the seeded simulation: `npm run simulate -- --help`.
import { mkdirSync, mkdtempSync, readFileSync, rmSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { inRoot, installIfMissing, main, run } from './run.mjs';
import { startScratchPostgres } from './scratch-postgres.mjs';

/** One bundle: loaded file by file, the app (CommonJS) and the server (ESM) would each get their own domain/. */
async function bundle() {
  mkdirSync(inRoot('test-results'), { recursive: true });
  const folder = mkdtempSync(inRoot('test-results/simulation-'));
  process.once('exit', () => rmSync(folder, { recursive: true, force: true }));
  const { build } = await import('esbuild');
  const { dependencies } = JSON.parse(readFileSync(inRoot('package.json'), 'utf8'));
  const outfile = path.join(folder, 'main.mjs');
  await build({
    entryPoints: [inRoot('simulation/main.ts')],
    outfile,
    bundle: true,
    platform: 'node',
    format: 'esm',
    external: [...Object.keys(dependencies), 'axios'],
  });
  return outfile;
}

await main(async () => {
  await installIfMissing();
  const { values } = parseArgs({ options: { database: { type: 'string' } }, strict: false });
  // An SQLite run is no test suite, and needs no PostgreSQL in CI either.
  let env = { CI: '' };
  if (values.database === 'postgres') {
    env = { TEST_DATABASE_URL: process.env.TEST_DATABASE_URL || (await startScratchPostgres()) };
    if (!env.TEST_DATABASE_URL) throw new Error('Install PostgreSQL, or set TEST_DATABASE_URL.');
  }
  await run(process.execPath, ['--max-semi-space-size=64', await bundle(), ...process.argv.slice(2)], { env });
});
