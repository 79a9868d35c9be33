import { getButton, getVisibleText, openApp, pressButton } from '../support/app';
import { expect, test } from '../support/fixtures';
import { readLog } from '../support/standIns';

async function startSetOfOneThrow(page) {
  await pressButton(page, 'Hands-free practice');
  await page.getByRole('radio', { name: '1', exact: true }).click();
  await pressButton(page, 'Check sound and framing');
  await pressButton(page, 'Start');
}

test.beforeEach(({ page, account }) => openApp(page, account, { 'dev.recordingDurationSec': '1' }));

test("hands-free practice speaks the real engine's score and cue", async ({ page, account }) => {
  await startSetOfOneThrow(page);

  await expect(getButton(page, 'Next set')).toBeVisible({ timeout: 120_000 });

  const { items } = await account.callApi('GET', '/analyses');
  const { result } = await account.waitForAnalysis(items[0].id);
  expect(await readLog(page, 'spokenTexts')).toEqual([
    'Recording starts in 15 seconds.',
    'Recording. Throw when the sector is clear.',
    `You scored ${result.score.toFixed(1)}. Next throw, think: ${result.cue}`,
    'Set complete. Tap Next set when you are ready.',
  ]);
});

test('a throw from an offline practice is analysed after reconnecting', async ({
  page,
  context,
  account,
}) => {
  await account.setEngineResponses({ kind: 'result', score: 6.8 });
  await context.setOffline(true);
  await startSetOfOneThrow(page);
  await pressButton(page, 'Finish');
  await expect(getVisibleText(page, 'Waiting for signal').last()).toBeVisible();

  await context.setOffline(false);

  await expect(getButton(page, /score 6\.8/)).toBeVisible({ timeout: 60_000 });
});
