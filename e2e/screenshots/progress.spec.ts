import type { Page } from '@playwright/test';
import { subMinutes } from 'date-fns';

import {
  createDistancePoint,
  createMetricTrend,
  createPlateau,
  createProgress,
  createTrackedFix,
  createTrendPoint,
  getDateDaysAgo,
} from '../../src/testing/progressFixtures';
import { getButton, openApp, openTab, pressButton } from '../support/app';
import { captureOnText } from '../support/captureOnText';
import { captureFallbackStates } from '../support/fallbackStates';
import { expect, test } from '../support/fixtures';
import { scrollToTop } from '../support/results';
import { captureState } from '../support/screenshots';

const MINUTES_PER_DAY = 1440;

/** Throws that improve unevenly, `intervalMin` apart, the last of them `ageMin` ago. */
function createSeason(throwCount: number, intervalMin: number, ageMin = 60) {
  const scorePoints = Array.from({ length: throwCount }, (_, index) =>
    createTrendPoint({
      analysisId: `analysis-${index}`,
      thrownAt: subMinutes(
        new Date(),
        ageMin + (throwCount - 1 - index) * intervalMin,
      ).toISOString(),
      score: Number((5.6 + (2 * index) / throwCount + 0.4 * Math.sin(index ** 2)).toFixed(1)),
    }),
  );
  const distancePoints = scorePoints.map(({ analysisId, thrownAt, score }, index) =>
    createDistancePoint({ analysisId, thrownAt, distance: 22 + 3 * score + Math.cos(index) }),
  );
  const personalBests = distancePoints
    .toSorted((first, second) => second.distance - first.distance)
    .slice(0, 1);
  return createProgress({ scorePoints, distancePoints, personalBests });
}

const TRACKED_FIXES = [
  createTrackedFix(),
  createTrackedFix({
    fixKey: 'resolved',
    title: 'Stay low across the circle',
    status: 'resolved',
    resolvedAt: getDateDaysAgo(2),
    resolutionReason: 'absent_from_top_three',
    metric: createMetricTrend({ label: 'Entry knee', latestValue: 112, isFailing: false }),
  }),
  createTrackedFix({
    fixKey: 'failing',
    title: 'Finish with a long arm',
    status: 'resolved',
    resolvedAt: getDateDaysAgo(2),
    resolutionReason: 'phase_score_rose',
    metric: createMetricTrend({ label: 'Throwing elbow' }),
  }),
  createTrackedFix({
    fixKey: 'returned',
    title: 'Keep the discus back',
    status: 'resolved',
    resolvedAt: getDateDaysAgo(2),
    resolutionReason: 'manual',
    metric: createMetricTrend({
      label: 'Arm lag',
      unit: 'percent',
      startValue: 22,
      latestValue: 25,
    }),
    hasReturned: true,
  }),
];

/** A history of months exceeds the daily quota, so these responses replace the server's. */
async function serveProgress(page: Page, progressByEvent: Record<string, object>) {
  await page.route(/\/progress\?/, (route) => {
    const event = new URL(route.request().url()).searchParams.get('event');
    return route.fulfill({ json: progressByEvent[event] });
  });
}

async function selectOption(page: Page, name: string) {
  await page.getByRole('radio', { name, exact: true }).click();
}

test('a season of throws', async ({ page, account }) => {
  const season = createSeason(10, 3 * MINUTES_PER_DAY);
  season.scorePoints[3].cameraView = 'rear';
  season.personalBests.push(createDistancePoint({ distance: 51.2, implementWeightKg: 1.5 }));
  await serveProgress(page, {
    discus: { ...season, trackedFixes: TRACKED_FIXES, plateau: createPlateau({ throwCount: 10 }) },
    shot: { ...createSeason(6, 7), plateau: createPlateau({ throwCount: 6, findings: [] }) },
    hammer: {
      ...createSeason(1200, 700, 40 * MINUTES_PER_DAY),
      plateau: createPlateau({ throwCount: 1200, findings: [] }),
    },
    javelin: {
      ...createSeason(1, 0),
      trackedFixes: [
        createTrackedFix({
          absentCount: 0,
          phaseScoreGain: null,
          metric: createMetricTrend({ latestValue: null }),
        }),
      ],
    },
  });
  await account.addScriptedThrow({}, { athleteLabel: 'Sam Okafor' });
  await openApp(page, account);
  await openTab(page, 'Progress');
  await expect(getButton(page, /throw 10 of 10$/).first()).toBeVisible();
  await captureState(page, 'progress-trend');

  await pressButton(page, /^Score .* throw 4 of 10$/);
  await captureState(page, 'progress-point-selected');

  await scrollToTop(page.getByText('Fix tracker'));
  await captureState(page, 'progress-tracker');
  await scrollToTop(page.getByTestId('tracked-fix').nth(2));
  await captureState(page, 'progress-tracker-returned');

  await scrollToTop(page.getByRole('heading', { name: 'Distance' }));
  await captureState(page, 'progress-plateau-findings');

  await pressButton(page, 'Options for Firm up your block leg');
  await captureState(page, 'progress-tracker-menu');
  await pressButton(page, 'Close');

  await selectOption(page, 'Shot put');
  await captureOnText(page, 'No fixes tracked yet', 'progress-tracker-empty');
  await scrollToTop(page.getByText('Not enough throws yet'));
  await captureState(page, 'progress-plateau-too-few');

  await selectOption(page, 'Hammer');
  await captureOnText(page, 'No throws in the last 30 days', 'progress-none-in-range');
  await pressButton(page, 'Show all throws');
  await captureState(page, 'progress-many-throws');
  await scrollToTop(page.getByText('Nothing we measure'));
  await captureState(page, 'progress-plateau-none');

  await selectOption(page, 'Javelin');
  await captureOnText(page, 'one more javelin throw', 'progress-one-analysis');
});

test('progress without data', async ({ page, account }) => {
  await openApp(page, account);
  await captureFallbackStates(page, 'progress', /\/progress\?/, () => openTab(page, 'Progress'));

  await captureOnText(page, 'No trend yet', 'progress-empty');
});

test('a fix that has just been tracked', async ({ page, account }) => {
  const fixKey = 'discus.early_arm';
  await account.addScriptedThrow({ fixKeys: [fixKey] });
  await account.addScriptedThrow({ fixKeys: [fixKey] });
  await account.callApi('PUT', '/fix-tracking', { event: 'discus', fixKey, status: 'active' });
  await openApp(page, account);
  await openTab(page, 'Progress');
  await page.getByText('Too few throws').scrollIntoViewIfNeeded();
  await captureOnText(page, 'Too few throws', 'progress-tracker-new');
});
