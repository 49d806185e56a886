import { expect, type Locator, type Page } from '@playwright/test';

declare global {
  interface Window {
    vibrations: VibratePattern[];
  }
}

/** Runs in the page. */
export function recordVibrations(): void {
  window.vibrations = [];
  navigator.vibrate = (pattern): boolean => window.vibrations.push(pattern as VibratePattern) > 0;
}

/** Screens underneath stay mounted, so only what is on show counts. */
export function shown(page: Page, text: string | RegExp): Locator {
  return page.getByText(text).filter({ visible: true }).first();
}

export async function press(page: Page, name: string): Promise<void> {
  await page.getByRole('button', { name, exact: true }).click();
}

export async function openTab(page: Page, name: string): Promise<void> {
  await page.getByRole('tab', { name }).click();
}

export async function openTask(page: Page, title: string): Promise<void> {
  await page.getByRole('button', { name: title }).click();
}

/** What a hardware scanner does, once the screen asks for it. */
export async function scanWhenAsked(page: Page, prompt: string, code: string): Promise<void> {
  await expect(shown(page, prompt)).toBeVisible();
  await page.keyboard.type(code);
  await page.keyboard.press('Enter');
}
