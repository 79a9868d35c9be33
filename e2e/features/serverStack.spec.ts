import { spawnSync } from 'node:child_process';

import { expect, test } from '@playwright/test';

// Expo has the terminal, so Ctrl-C reaches `npm run dev` as Expo's exit with status 0.
for (const expectedStatus of [0, 1]) {
  test(`the stack stops with status ${expectedStatus} when one process does`, () => {
    const commands = JSON.stringify(['sleep 120', `sleep 1 && exit ${expectedStatus}`]);
    const source = `require('./scripts/serverStack').runProcesses(${commands})`;

    const { status } = spawnSync('tsx', ['--eval', source], { timeout: 60_000 });

    expect(status).toBe(expectedStatus);
  });
}
