import { getButton, openApp, openTab, pressButton } from '../support/app';
import { captureOnText } from '../support/captureOnText';
import { getSamplePath } from '../support/clips';
import { expect, test } from '../support/fixtures';
import { emulatePhone, LANDSCAPE_PHONE, STANDARD_PHONE } from '../support/phone';
import { captureFallbackStates } from '../support/fallbackStates';
import { openResult, scrollToTop, waitForVideos } from '../support/results';
import { captureScreen, captureState } from '../support/screenshots';

test('a full result', async ({ page, account }) => {
  const earlierDate = new Date(Date.now() - 3_600_000).toISOString();
  await account.analyseClip(getSamplePath('discus-week-1'), { thrownAt: earlierDate });
  await account.analyseClip(getSamplePath('discus-week-2'), {
    distance: 44.8,
    implementWeightKg: 2,
    note: 'Felt quick through the middle.',
  });
  await openApp(page, account);
  await openResult(page, /44\.80 m/);
  await captureState(page, 'result-full');

  await pressButton(page, 'Full screen');
  await waitForVideos(page);
  await captureState(page, 'result-full-screen');
  await emulatePhone(page, LANDSCAPE_PHONE);
  await captureScreen(page, 'landscape', 'result-full-screen');
  await emulatePhone(page, STANDARD_PHONE);
  await pressButton(page, 'Exit full screen');
  await waitForVideos(page);

  await pressButton(page, /^Fix 1/);
  await scrollToTop(getButton(page, /^Fix 1/));
  await captureState(page, 'result-fix-expanded');

  await getButton(page, /^Drill/)
    .first()
    .click();
  await pressButton(page, 'Mark fix as working on');
  await expect(getButton(page, 'Mark as resolved')).toBeVisible();
  await scrollToTop(getButton(page, /^Drill/).first());
  await captureState(page, 'result-fix-tracked');

  await scrollToTop(page.getByText('What you did well'));
  await captureState(page, 'result-phases');

  await pressButton(page, /^Power position phase/);
  await scrollToTop(getButton(page, /^Power position phase/));
  await captureState(page, 'result-phase-expanded');

  await scrollToTop(page.getByText('This throw', { exact: true }));
  await captureState(page, 'result-details');
});

test('the actions of a result', async ({ page, account }) => {
  await account.analyseClip(getSamplePath('hammer'), {
    event: 'hammer',
    athleteLabel: 'Sam Okafor',
  });
  await openApp(page, account);
  await openResult(page, /Sam Okafor/);
  await captureState(page, 'result-turn-count');

  await pressButton(page, 'Share');
  await captureState(page, 'result-share');
  await pressButton(page, 'Close');

  await pressButton(page, 'More actions');
  await captureState(page, 'result-menu');

  await pressButton(page, 'Delete analysis');
  await captureState(page, 'result-delete');
  await pressButton(page, 'Cancel');

  await pressButton(page, 'Add distance');
  await captureState(page, 'edit-form');

  await page.getByRole('textbox', { name: 'Distance' }).fill('540');
  await pressButton(page, 'Save');
  await captureOnText(page, /distances run from/, 'edit-invalid');

  await page.getByRole('textbox', { name: 'Distance' }).fill('54');
  await page.context().setOffline(true);
  await pressButton(page, 'Save');
  await captureOnText(page, 'Not saved', 'edit-failed');

  await pressButton(page, 'Back');
  await captureState(page, 'edit-discard');
});

test('a partial throw and a throw without faults', async ({ page, account }) => {
  await account.addScriptedThrow(
    { throwType: 'partial', unmeasuredPhases: ['wind-up', 'entry', 'flight'] },
    { title: 'Standing throw' },
  );
  await account.addScriptedThrow({ score: 8.9, fixKeys: [] }, { title: 'County final' });
  await openApp(page, account);
  await openResult(page, /Standing throw/);
  await captureState(page, 'result-partial');

  await pressButton(page, /^Wind-up phase/);
  await scrollToTop(page.getByText('Phase by phase'));
  await captureState(page, 'result-phase-not-measured');

  await pressButton(page, 'Back');
  await openResult(page, /County final/);
  await captureState(page, 'result-refinements');
});

test('a throw that resolves a tracked fix', async ({ page, account }) => {
  const fixKey = 'discus.early_arm';
  const athleteLabel = 'Samantha Okafor';
  await account.addScriptedThrow({ fixKeys: [fixKey] }, { athleteLabel });
  await account.callApi('PUT', '/fix-tracking', {
    event: 'discus',
    fixKey,
    athleteLabel,
    status: 'active',
  });
  await account.addScriptedThrow({ fixKeys: [] }, { athleteLabel });
  await account.addScriptedThrow({ fixKeys: [] }, { athleteLabel, distance: 44.8 });
  await openApp(page, account);
  await openResult(page, /44\.80 m/);
  await captureOnText(page, 'This throw resolved', 'result-fix-resolved');
});

test('a result that cannot load', async ({ page, account }) => {
  const { id, result } = await account.analyseClip(getSamplePath('javelin'), {
    event: 'javelin',
    distance: 52.4,
  });
  await page.route(`${result.clip.url.split('?')[0]}*`, (route) => route.abort());
  await captureFallbackStates(page, 'result', `**/analyses/${id}`, async () => {
    await openApp(page, account);
    await openTab(page, 'History');
    await pressButton(page, /52\.40 m/);
  });

  await expect(getButton(page, "Video didn't load. Retry")).toBeVisible();
  await captureState(page, 'result-video-failed');

  await page.context().setOffline(true);
  await captureOnText(page, 'Video needs signal', 'result-video-offline');
});
