import { readFile } from 'node:fs/promises';
import { expect, type Page } from '@playwright/test';
import { press, shown } from './gestures';

/** In the import sheet. */
export async function chooseFile(page: Page, name: string, content: string | Buffer): Promise<void> {
  const button = page.getByRole('button', { name: /^Choose (a|another) file$/ });
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), button.click()]);
  await chooser.setFiles({ name, mimeType: 'application/octet-stream', buffer: Buffer.from(content) });
}

export async function confirmImport(page: Page, rows: string): Promise<void> {
  await press(page, `Import ${rows}`);
  await expect(shown(page, /^Imported$/)).toBeVisible();
  await press(page, 'Done');
}

export async function download(page: Page, button: string): Promise<{ name: string; text: string }> {
  const pressed = page.getByRole('dialog').getByRole('button', { name: button, exact: true }).click();
  const [file] = await Promise.all([page.waitForEvent('download'), pressed]);
  return { name: file.suggestedFilename(), text: await readFile(await file.path(), 'utf8') };
}
