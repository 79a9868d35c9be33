import { openApp, pressButton } from '../support/app';
import { getSamplePath } from '../support/clips';
import { expect, test } from '../support/fixtures';
import { openResult } from '../support/results';

test('every edited detail reaches the server', async ({ page, account }) => {
  const { id } = await account.analyseClip(getSamplePath('discus'));
  await openApp(page, account);
  await openResult(page, /^Discus/);
  await pressButton(page, 'Add distance');
  await page.getByRole('radio', { name: 'Add athlete' }).click();

  const textsByField = {
    Distance: '44,8 m',
    Implement: '1750 g',
    Title: 'County final',
    Note: '=Felt <b>quick</b>',
    "Athlete's name": ' Sam ',
  };
  for (const [name, text] of Object.entries(textsByField)) {
    await page.getByRole('textbox', { name }).fill(text);
  }
  await pressButton(page, /^Date/);
  await page.getByLabel('Choose a date').fill('2025-05-10');
  await pressButton(page, /^Time/);
  await page.getByLabel('Choose a time').fill('16:42');
  await pressButton(page, 'Save');

  await expect(page.getByRole('heading', { name: 'County final · Sam · 44.80 m' })).toBeVisible();
  expect(await account.callApi('GET', `/analyses/${id}`)).toMatchObject({
    distance: 44.8,
    implementWeightKg: 1.75,
    note: '=Felt <b>quick</b>',
    thrownAt: expect.stringMatching(/^2025-05-10T16:42/),
  });
});

test('a deleted analysis leaves History', async ({ page, account }) => {
  await account.addScriptedThrow();
  await openApp(page, account);
  await openResult(page, /^Discus/);

  await pressButton(page, 'More actions');
  await pressButton(page, 'Delete analysis');
  await pressButton(page, 'Delete');

  await expect(page.getByText('No throws analysed yet')).toBeVisible();
});
