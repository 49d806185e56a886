import { existsSync, readdirSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from 'vitest';

// Metro takes x.ts before x.web.tsx, and says nothing.
test('each .web file has the extension of the file that it stands in for', () => {
  const webFiles = ['components', 'hooks', 'screens', 'services', 'stores']
    .map((name) => join(import.meta.dirname, name))
    .flatMap((folder) => readdirSync(folder, { recursive: true }).map((file) => join(folder, String(file))))
    .filter((file) => file.includes('.web.'));
  expect(webFiles).not.toEqual([]);
  expect(webFiles.filter((file) => !existsSync(file.replace('.web.', '.')))).toEqual([]);
});
