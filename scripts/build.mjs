// Builds dist/fieldops.js and dist/web. Name `server` or `web` to build one; `--force` builds an up-to-date part too.
import {
  chmodSync,
  cpSync,
  existsSync,
  mkdirSync,
  mkdtempSync,
  readdirSync,
  readFileSync,
  renameSync,
  rmSync,
  statSync,
  utimesSync,
  writeFileSync,
} from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { gzipSync } from 'node:zlib';
import { inRoot, installIfMissing, main, run } from './run.mjs';

const SHARED_SOURCES = ['domain', 'package.json', 'package-lock.json', 'scripts/build.mjs'];
const NOT_A_SOURCE = /^(node_modules|\.expo|android|ios|testing|public)$|\.test\.tsx?$/;
const COMPRESSIBLE = /\.(js|css|html|json|svg|ttf|wasm)$/;

const PARTS = {
  server: { sources: ['server'], output: 'dist/fieldops.js', build: buildServer },
  web: { sources: ['mobile'], output: 'dist/web/index.html', build: buildWeb },
};

async function buildServer(outfile) {
  const { build } = await import('esbuild');
  const { dependencies } = JSON.parse(readFileSync(inRoot('package.json'), 'utf8'));
  await build({
    // A thread starts from a file of its own, beside the one that starts it.
    entryPoints: {
      [path.parse(outfile).name]: inRoot('server/cli/main.ts'),
      'workbook-thread': inRoot('server/files/workbook-thread.js'),
    },
    outdir: path.dirname(outfile),
    bundle: true,
    platform: 'node',
    format: 'esm',
    target: 'node20',
    external: Object.keys(dependencies),
    banner: { js: '#!/usr/bin/env node' },
  });
  chmodSync(outfile, 0o755);
}

async function buildWeb(indexFile) {
  copyBarcodeDecoder();
  // Export beside the last build, so that a failed export leaves that one in place.
  const staging = mkdtempSync(inRoot('dist/web-'));
  try {
    await run('expo', ['export', '--platform', 'web', '--output-dir', path.relative(inRoot('mobile'), staging)], {
      cwd: inRoot('mobile'),
      env: { EXPO_OFFLINE: '1' },
    });
    for (const name of readdirSync(staging, { recursive: true }).filter((entry) => COMPRESSIBLE.test(entry))) {
      const file = path.join(staging, name);
      writeFileSync(`${file}.gz`, gzipSync(readFileSync(file), { level: 9 }));
    }
    chmodSync(staging, 0o755);
    rmSync(path.dirname(indexFile), { recursive: true, force: true });
    renameSync(staging, path.dirname(indexFile));
  } finally {
    rmSync(staging, { recursive: true, force: true });
  }
}

/** The browser's decoder would otherwise come from a CDN. Take the very version that barcode-detector uses. */
function copyBarcodeDecoder() {
  const detector = createRequire(inRoot('mobile/package.json')).resolve('barcode-detector/ponyfill');
  cpSync(
    createRequire(detector).resolve('zxing-wasm/reader/zxing_reader.wasm'),
    inRoot('mobile/public/zxing_reader.wasm'),
  );
}

function lastChange(file) {
  const stats = statSync(file);
  if (!stats.isDirectory()) return stats.mtimeMs;
  const children = readdirSync(file).filter((name) => !NOT_A_SOURCE.test(name));
  return Math.max(stats.mtimeMs, ...children.map((name) => lastChange(path.join(file, name))));
}

function isUpToDate({ sources, output }) {
  if (!existsSync(inRoot(output))) return false;
  return [...sources, ...SHARED_SOURCES].every((source) => lastChange(inRoot(source)) < lastChange(inRoot(output)));
}

await main(async () => {
  const { values, positionals } = parseArgs({ options: { force: { type: 'boolean' } }, allowPositionals: true });
  await installIfMissing();
  // Made during a build, the last two would date the mobile folder after its start.
  for (const folder of ['dist', 'mobile/public', 'mobile/.expo']) mkdirSync(inRoot(folder), { recursive: true });
  for (const name of positionals.length > 0 ? positionals : Object.keys(PARTS)) {
    const part = PARTS[name];
    if (!part) throw new Error(`There is no part named "${name}". Choose server or web.`);
    if (!values.force && isUpToDate(part)) continue;
    console.log(`Building the ${name} part…`);
    const startedAt = new Date();
    await part.build(inRoot(part.output));
    // Dated from its start, so that a file saved during the build makes it stale.
    utimesSync(inRoot(part.output), startedAt, startedAt);
  }
});
