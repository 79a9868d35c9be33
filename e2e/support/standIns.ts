import type { Page } from '@playwright/test';

/** Sets a switch of dev/browser/controls.ts; the empty string turns it off. */
export async function setSwitch(page: Page, name: string, value: string): Promise<void> {
  await page.evaluate((entry) => localStorage.setItem(`dev.${entry.name}`, entry.value), {
    name,
    value,
  });
}

export function readLog(page: Page, name: 'spokenTexts' | 'shares' | 'deviceEvents') {
  return page.evaluate((key) => JSON.parse(localStorage.getItem(key) ?? '[]'), `dev.${name}`);
}

export function countStoredClips(page: Page): Promise<number> {
  return page.evaluate(async () => (await (await caches.open('clips')).keys()).length);
}

/** Makes AppState report that the app has left the foreground and returned. */
export async function switchAwayFromApp(page: Page): Promise<void> {
  await page.evaluate(() => {
    for (const value of ['hidden', 'visible']) {
      Object.defineProperty(document, 'visibilityState', { value, configurable: true });
      document.dispatchEvent(new Event('visibilitychange'));
    }
  });
}
