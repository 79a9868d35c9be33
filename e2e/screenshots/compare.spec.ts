import { getDateDaysAgo } from '../../src/testing/progressFixtures';
import { getButton, openApp, pressButton } from '../support/app';
import { getSamplePath } from '../support/clips';
import { captureFallbackStates } from '../support/fallbackStates';
import { expect, test } from '../support/fixtures';
import { openResult, scrollToTop, waitForVideos } from '../support/results';
import { captureState } from '../support/screenshots';

test('a comparison', async ({ page, account }) => {
  await account.analyseClip(getSamplePath('discus-week-1'), {
    thrownAt: getDateDaysAgo(21),
    distance: 38.15,
  });
  await account.analyseClip(getSamplePath('discus-week-2'), {
    thrownAt: getDateDaysAgo(7),
    distance: 41.3,
  });
  await account.analyseClip(getSamplePath('discus-week-3'), { distance: 44.8 });
  await openApp(page, account);
  await openResult(page, /44\.80 m/);

  await captureFallbackStates(page, 'compare-picker', /comparison-suggestions/, () =>
    pressButton(page, 'Compare'),
  );
  await expect(getButton(page, /38\.15 m/)).toBeVisible();
  await captureState(page, 'compare-picker-list');

  await captureFallbackStates(page, 'compare', /comparisons/, () => pressButton(page, /38\.15 m/));
  await waitForVideos(page);
  await captureState(page, 'compare-release');

  await scrollToTop(page.getByText('What changed'));
  await captureState(page, 'compare-changes');

  await getButton(page, /, (better|worse|same)$/)
    .last()
    .click();
  await waitForVideos(page);
  await captureState(page, 'compare-check-selected');
});

test('nothing to compare, and throws that are not alike', async ({ page, account }) => {
  await account.addScriptedThrow({}, { event: 'hammer', title: 'Only throw' });
  await account.addScriptedThrow({ cameraView: 'rear' }, { title: 'From behind' });
  await account.addScriptedThrow({}, { title: 'From the side' });
  await openApp(page, account);
  await openResult(page, /Only throw/);
  await pressButton(page, 'Compare');
  await expect(page.getByText('Nothing to compare yet')).toBeVisible();
  await captureState(page, 'compare-picker-empty');

  await pressButton(page, 'Analyse a throw');
  await openResult(page, /From the side/);
  await pressButton(page, 'Compare');
  await pressButton(page, /From behind/);
  await waitForVideos(page);
  await captureState(page, 'compare-unlike');
});
