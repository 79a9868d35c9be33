import type { Page } from '@playwright/test';

/** Delays requests that match `urlPattern` until the returned function is called. */
export async function holdRequests(page: Page, urlPattern: string | RegExp): Promise<() => void> {
  let releaseRequests = () => {};
  const requestsReleased = new Promise<void>((resolve) => (releaseRequests = resolve));
  await page.route(urlPattern, (route) => requestsReleased.then(() => route.fallback()));
  return releaseRequests;
}

export async function failNextRequest(
  page: Page,
  urlPattern: string | RegExp,
  status: number,
  errorCode: string,
): Promise<void> {
  await page.route(urlPattern, (route) => route.fulfill({ status, json: { errorCode } }), {
    times: 1,
  });
}
