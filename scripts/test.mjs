// Runs every check, or those named: `npm test -- lint unit`. With `--no-skips`, a skipped test is a failure.
import { existsSync, mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { findOnPath, inRoot, installIfMissing, main, run } from './run.mjs';
import { startScratchPostgres } from './scratch-postgres.mjs';

/** Each takes a file for its runner's report. Those that run tests answer with how many they skipped. */
const CHECKS = {
  lint: () => run('eslint', ['.']),

  async types() {
    await run('tsc', ['-p', '.']);
    await run('tsc', ['-p', 'mobile']);
  },

  async unit(report) {
    const url = process.env.TEST_DATABASE_URL || (await startScratchPostgres());
    if (!url) console.log('PostgreSQL is not installed, so the API tests run on SQLite only.');
    await run('vitest', ['run', '--reporter=default', '--reporter=json', `--outputFile.json=${report}`], {
      env: { TEST_DATABASE_URL: url },
    });
    return skippedIn(report) + (url ? 0 : 1);
  },

  async native(report) {
    await run('jest', ['--json', `--outputFile=${report}`], { cwd: inRoot('mobile') });
    return skippedIn(report);
  },

  async browser(report) {
    await run(process.execPath, [inRoot('scripts/build.mjs')]);
    await ensureChromium();
    await run('playwright', ['test', '--reporter=list,json'], { env: { PLAYWRIGHT_JSON_OUTPUT_FILE: report } });
    return readJson(report).stats.skipped;
  },
};

const readJson = (file) => JSON.parse(readFileSync(file, 'utf8'));

/** Vitest and Jest write the same report. */
function skippedIn(report) {
  const { numTotalTests, numPassedTests } = readJson(report);
  return numTotalTests - numPassedTests;
}

async function ensureChromium() {
  if (process.env.CHROMIUM_PATH || findOnPath('chromium')) return;
  const { chromium } = await import('@playwright/test');
  if (!existsSync(chromium.executablePath())) await run('playwright', ['install', 'chromium']);
}

await main(async () => {
  const { values, positionals } = parseArgs({ options: { 'no-skips': { type: 'boolean' } }, allowPositionals: true });
  const unknown = positionals.find((name) => !Object.hasOwn(CHECKS, name));
  if (unknown) throw new Error(`There is no check named "${unknown}". Choose from ${Object.keys(CHECKS).join(', ')}.`);
  await installIfMissing();

  const reports = mkdtempSync(path.join(tmpdir(), 'fieldops-reports-'));
  process.once('exit', () => rmSync(reports, { recursive: true, force: true }));
  for (const name of positionals.length > 0 ? positionals : Object.keys(CHECKS)) {
    console.log(`\n== ${name}`);
    const skipped = await CHECKS[name](path.join(reports, `${name}.json`));
    if (skipped && values['no-skips']) throw new Error(`The ${name} check skipped some of its tests.`);
  }
  console.log('\nAll checks passed.');
});
