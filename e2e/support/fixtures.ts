import { test as base, expect } from '@playwright/test';

import { Account } from './account';
import { emulatePhone, STANDARD_PHONE } from './phone';

export { expect };

export const test = base.extend<{ account: Account }>({
  /** Fails any test in which the app throws an uncaught error or contacts an outside host. */
  page: async ({ page }, provide) => {
    const problems: string[] = [];
    page.on('pageerror', (error) => problems.push(`uncaught error: ${error.message}`));
    page.on('request', (request) => {
      if (!['', '127.0.0.1'].includes(new URL(request.url()).hostname)) {
        problems.push(`outside request: ${request.url()}`);
      }
    });
    await emulatePhone(page, STANDARD_PHONE);
    await provide(page);
    expect(problems).toEqual([]);
  },

  account: async ({ request }, provide) => {
    await provide(await Account.create(request));
  },
});
