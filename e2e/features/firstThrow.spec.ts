import {
  chooseClip,
  getButton,
  getScoreRing,
  openApp,
  openTab,
  pressButton,
  submitClip,
} from '../support/app';
import { getSamplePath } from '../support/clips';
import { expect, test } from '../support/fixtures';
import { createEmailAddress, readSignInCode } from '../support/mail';

const RESULT_TIMEOUT_MS = 90_000;

test("a new user's first throw is in History after a restart, and plays", async ({ page }) => {
  const email = createEmailAddress();
  await page.goto('/');
  await page.getByRole('textbox', { name: 'E-mail' }).fill(email);
  await pressButton(page, 'Send code');
  await page.getByLabel('Six-digit code').fill(await readSignInCode(email));
  await page.getByRole('textbox', { name: 'Display name' }).fill('Sam');
  await pressButton(page, 'Start analysing');
  await submitClip(page, getSamplePath('discus'));
  await expect(getScoreRing(page)).toBeVisible({ timeout: RESULT_TIMEOUT_MS });

  await page.reload();
  await openTab(page, 'History');
  await pressButton(page, /^Discus,.*score/);
  await pressButton(page, 'Play');

  const video = page.locator('video');
  await expect
    .poll(() => video.evaluate((element: HTMLVideoElement) => element.played.length))
    .toBeGreaterThan(0);
});

for (const { sampleName, choices, phaseCount } of [
  { sampleName: 'shot-glide', choices: ['Shot put', 'Glide'], phaseCount: 5 },
  { sampleName: 'shot-rotational', choices: ['Shot put', 'Rotational'], phaseCount: 5 },
  { sampleName: 'hammer', choices: ['Hammer'], phaseCount: 4 },
  { sampleName: 'javelin', choices: ['Javelin'], phaseCount: 4 },
]) {
  test(`the real engine analyses the ${sampleName} sample`, async ({ page, account }) => {
    await openApp(page, account);
    await chooseClip(page, getSamplePath(sampleName));
    await pressButton(page, 'Continue');
    for (const name of choices) {
      await page.getByRole('radio', { name }).click();
    }

    await pressButton(page, 'Submit');

    await expect(getScoreRing(page)).toBeVisible({ timeout: RESULT_TIMEOUT_MS });
    await expect(getButton(page, /^[\w -]+ phase:/)).toHaveCount(phaseCount);
  });
}
