import type { CDPSession, Page } from '@playwright/test';

export interface Phone {
  viewport: { width: number; height: number };
  insets: { top: number; right: number; bottom: number; left: number };
}

export const STANDARD_PHONE: Phone = {
  viewport: { width: 390, height: 844 },
  insets: { top: 47, right: 0, bottom: 34, left: 0 },
};

export const SMALL_PHONE: Phone = {
  viewport: { width: 320, height: 568 },
  insets: { top: 20, right: 0, bottom: 0, left: 0 },
};

export const LANDSCAPE_PHONE: Phone = {
  viewport: { width: 844, height: 390 },
  insets: { top: 0, right: 47, bottom: 21, left: 47 },
};

const sessionsByPage = new WeakMap<Page, CDPSession>();

export async function emulatePhone(page: Page, phone: Phone): Promise<void> {
  const session = sessionsByPage.get(page) ?? (await page.context().newCDPSession(page));
  sessionsByPage.set(page, session);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets: phone.insets });
  await page.setViewportSize(phone.viewport);
}
