// Runs the usual checks, or those named: `npm test -- lint unit`. With `--no-skips`, a skipped test is a failure.
import { existsSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { checkPackage } from './check-package.mjs';
import { checkPhones } from './check-phones.mjs';
import { findOnPath, inRoot, installIfMissing, main, readJson, run, scratchFolder } from './run.mjs';
import { startScratchPostgres } from './scratch-postgres.mjs';

/** Each takes a file for its runner's report. Those that run tests answer with how many they skipped. */
const CHECKS = {
  lint: () => run('eslint', ['.']),

  async types() {
    await run('tsc', ['-p', '.']);
    await run('tsc', ['-p', 'mobile']);
  },

  unit: (report) => vitest(report),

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

  package: checkPackage,

  phones: checkPhones,

  faults: (report) => vitest(report, ['faults.test', 'fuzz.test'], { FAULTS: 'full' }),
};

/** The others need the registry, or take minutes. */
const USUAL_CHECKS = ['lint', 'types', 'unit', 'native', 'browser'];

async function vitest(report, files = [], env = {}) {
  const url = process.env.TEST_DATABASE_URL || (await startScratchPostgres());
  if (!url) console.log('PostgreSQL is not installed, so the API tests run on SQLite only.');
  const reporters = [`--reporter=${files.length > 0 ? 'verbose' : 'default'}`, '--reporter=json'];
  await run('vitest', ['run', ...files, ...reporters, `--outputFile.json=${report}`], {
    env: { ...env, TEST_DATABASE_URL: url },
  });
  return skippedIn(report) + (url ? 0 : 1);
}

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

  const reports = scratchFolder('reports');
  for (const name of positionals.length > 0 ? positionals : USUAL_CHECKS) {
    console.log(`\n== ${name}`);
    const skipped = await CHECKS[name](path.join(reports, `${name}.json`));
    if (skipped && values['no-skips']) throw new Error(`The ${name} check skipped some of its tests.`);
  }
  console.log('\nAll checks passed.');
});
