import { expect, type Locator, type Page } from '@playwright/test';

import type { Account } from './account';

type TabName = 'Analyse' | 'History' | 'Progress' | 'Profile';

/** Opens the app signed in. `switches` are the localStorage keys of dev/browser/controls.ts. */
export async function openApp(
  page: Page,
  account: Account,
  switches: Record<string, string> = {},
): Promise<void> {
  const entries = {
    'dev.sessionToken': account.token,
    'session:profile': JSON.stringify(await account.callApi('GET', '/me')),
    ...switches,
  };
  // An init script would sign in again on every reload, so fill the storage from a blank page.
  await page.route('/blank', (route) => route.fulfill({ contentType: 'text/html' }), { times: 1 });
  await page.goto('/blank');
  await page.evaluate((items) => Object.assign(localStorage, items), entries);
  await page.goto('/');
  await expect(getTab(page, 'Analyse')).toBeVisible();
}

export function getTab(page: Page, name: TabName): Locator {
  return page.getByRole('tab', { name });
}

export async function openTab(page: Page, name: TabName): Promise<void> {
  await getTab(page, name).click();
}

export function getButton(page: Page, name: string | RegExp): Locator {
  return page.getByRole('button', { name, exact: true });
}

export async function pressButton(page: Page, name: string | RegExp): Promise<void> {
  await getButton(page, name).click();
}

/** Screens lower in the stack stay in the document, so plain text needs this filter. */
export function getVisibleText(page: Page, text: string | RegExp): Locator {
  return page.getByText(text).filter({ visible: true });
}

export function getScoreRing(page: Page): Locator {
  return page.getByRole('progressbar', { name: /^Technique score \d+\.\d out of 10$/ });
}

/** Goes from Analyse to Trim. */
export async function chooseClip(page: Page, clipPath: string): Promise<void> {
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, 'Choose from gallery');
  await (await fileChooser).setFiles(clipPath);
}

/** Goes from Analyse to Processing with the default trim range and set-up. */
export async function submitClip(page: Page, clipPath: string): Promise<void> {
  await chooseClip(page, clipPath);
  await pressButton(page, 'Continue');
  await pressButton(page, 'Submit');
}
