import { expect, type Locator, type Page } from '@playwright/test';

import { getButton, openTab } from './app';

/** Opens the History row whose name matches, and waits for its video. */
export async function openResult(page: Page, rowName: RegExp): Promise<void> {
  await openTab(page, 'History');
  await getButton(page, rowName).first().click();
  await waitForVideos(page);
}

/** Waits until each video on the screen shows the frame that it was last sent to. */
export async function waitForVideos(page: Page): Promise<void> {
  await expect(getButton(page, 'Next frame')).toBeEnabled();
  await expect(page.getByText('Loading video…')).toHaveCount(0);
  await page.waitForFunction(() =>
    [...document.querySelectorAll('video')].every((video) => !video.seeking),
  );
}

export function getVideoPositionsSec(page: Page): Promise<number[]> {
  return page
    .locator('video:visible')
    .evaluateAll((videos: HTMLVideoElement[]) => videos.map((video) => video.currentTime));
}

export async function scrollToTop(locator: Locator): Promise<void> {
  await locator.evaluate((element) => element.scrollIntoView({ block: 'start' }));
}
