import { getDateDaysAgo } from '../../src/testing/progressFixtures';
import { getButton, openApp, pressButton } from '../support/app';
import { captureOnText } from '../support/captureOnText';
import { getSamplePath } from '../support/clips';
import { captureFallbackStates } from '../support/fallbackStates';
import { test } from '../support/fixtures';
import { openResult, scrollToTop, waitForVideos } from '../support/results';
import { captureState } from '../support/screenshots';

test('a comparison', async ({ page, account }) => {
  await account.analyseClip(getSamplePath('discus-week-1'), {
    thrownAt: getDateDaysAgo(7),
    distance: 38.15,
  });
  await account.analyseClip(getSamplePath('discus-week-3'), { distance: 44.8 });
  await openApp(page, account);
  await openResult(page, /44\.80 m/);
  await pressButton(page, 'Compare');
  await pressButton(page, /38\.15 m/);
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

test('choosing a throw to compare', async ({ page, account }) => {
  await account.addScriptedThrow({}, { event: 'hammer', title: 'Only throw' });
  await account.addScriptedThrow({ score: 6.2, cameraView: 'rear' }, { title: 'From behind' });
  await account.addScriptedThrow({ score: 7.9 }, { distance: 43.1 });
  await account.addScriptedThrow({}, { title: 'From the side' });
  await openApp(page, account);
  await openResult(page, /Only throw/);
  await pressButton(page, 'Compare');
  await captureOnText(page, 'Nothing to compare yet', 'compare-picker-empty');

  await pressButton(page, 'Analyse a throw');
  await openResult(page, /From the side/);
  await captureFallbackStates(page, 'compare-picker', /comparison-suggestions/, () =>
    pressButton(page, 'Compare'),
  );
  await captureOnText(page, 'Other throws', 'compare-picker-list');

  await captureFallbackStates(page, 'compare', /comparisons/, () =>
    pressButton(page, /From behind/),
  );
  await waitForVideos(page);
  await captureState(page, 'compare-unlike');
});

test('throws of different model versions', async ({ page, account }) => {
  await account.addScriptedThrow({ modelVersion: 'fake-0' }, { title: 'Last season' });
  await account.addScriptedThrow({}, { title: 'This season' });
  await openApp(page, account);
  await openResult(page, /This season/);
  await pressButton(page, 'Compare');
  await pressButton(page, /Last season/);
  await waitForVideos(page);
  await scrollToTop(page.getByText('What changed'));
  await captureState(page, 'compare-other-version');
});
