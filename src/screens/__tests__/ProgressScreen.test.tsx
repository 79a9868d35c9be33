import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import {
  apiMock,
  createAnalysisPage,
  createAnalysisSummary,
  createAthlete,
  getRequestBodies,
  pressButton,
  renderScreen,
  setOnline,
} from '@/testing';
import {
  createDistancePoint,
  createPlateau,
  createProgress,
  createTrackedFix,
  createTrendPoint,
  getDateDaysAgo,
} from '@/testing/progressFixtures';

import { ProgressScreen } from '../ProgressScreen';

async function renderProgress(overrides) {
  apiMock.onGet('/progress').reply(200, createProgress(overrides));
  const view = renderScreen(ProgressScreen);
  await screen.findByText(/^(Technique score|No trend yet)$/);
  return view;
}

function createScorePoints(pointCount) {
  return Array.from({ length: pointCount }, (_, index) =>
    createTrendPoint({ analysisId: `analysis-${index}` }),
  );
}

function getChartedScores() {
  return screen
    .getAllByLabelText(/^Score \d/)
    .map(({ props }) => props.accessibilityLabel.match(/\d+\.\d/)[0]);
}

function getLastProgressQuery() {
  return apiMock.history.get.findLast(({ url }) => url === '/progress').params;
}

describe('states', () => {
  it.each([0, 1])('leads to Analyse with %d analyses', async (pointCount) => {
    const { getCurrentRoute } = await renderProgress({
      scorePoints: createScorePoints(pointCount),
    });

    await pressButton('Analyse a throw');

    expect(getCurrentRoute().params).toEqual({ screen: 'Analyse' });
  });

  it('offers Retry after an error', async () => {
    apiMock.onGet('/progress').reply(500);

    renderScreen(ProgressScreen);

    expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  });

  it('says that the chart is saved data after a failed refetch', async () => {
    const { queryClient } = await renderProgress();
    apiMock.onGet('/progress').reply(500);

    await act(() => queryClient.invalidateQueries());

    expect(await screen.findByText("Couldn't update. Showing saved results.")).toBeOnTheScreen();
  });

  it('keeps the chart offline and says that it is saved data', async () => {
    await renderProgress();

    setOnline(false);

    expect(screen.getByText("You're offline. Showing saved results.")).toBeOnTheScreen();
    expect(getChartedScores()).toHaveLength(3);
  });
});

describe('filters', () => {
  it('loads the selected event', async () => {
    await renderProgress();

    fireEvent.press(screen.getByRole('radio', { name: 'Javelin' }));

    await waitFor(() => expect(getLastProgressQuery()).toEqual({ event: 'javelin', label: '' }));
  });

  it.each([
    [['Sam', 'Jo'], 'Sam'],
    [['Sam', null], 'Me'],
  ])('with throws by %j, selects %s by default', async (athleteLabels, expectedLabel) => {
    const analyses = athleteLabels.map((athleteLabel) => createAnalysisSummary({ athleteLabel }));
    apiMock.onGet('/analyses').reply(200, createAnalysisPage(analyses));
    apiMock.onGet('/athlete-labels').reply(200, { athletes: [createAthlete({ label: 'Sam' })] });

    await renderProgress();

    expect(await screen.findByLabelText(`Athlete, ${expectedLabel}`)).toBeOnTheScreen();
  });

  it("selects the athlete's latest event if they have no throw in the main event", async () => {
    const analysis = createAnalysisSummary({ athleteLabel: 'Sam', event: 'hammer' });
    apiMock.onGet('/analyses').reply(200, createAnalysisPage([analysis]));

    await renderProgress();

    await waitFor(() => expect(getLastProgressQuery()).toEqual({ event: 'hammer', label: 'Sam' }));
  });

  it('loads the selected athlete', async () => {
    apiMock
      .onGet('/athlete-labels')
      .reply(200, { athletes: [createAthlete(), createAthlete({ label: 'Sam' })] });
    await renderProgress();
    fireEvent.press(await screen.findByLabelText('Athlete, Me'));

    fireEvent.press(screen.getByText('Sam'));

    await waitFor(() => expect(getLastProgressQuery()).toEqual({ event: 'discus', label: 'Sam' }));
  });
});

describe('score chart', () => {
  const oldPoints = [50, 40].map((dayCount) =>
    createTrendPoint({ analysisId: `old-${dayCount}`, thrownAt: getDateDaysAgo(dayCount) }),
  );

  it('has one point for each analysis, in date order', async () => {
    await renderProgress();

    expect(getChartedScores()).toEqual(['5.6', '6.2', '7.4']);
  });

  it('opens the throw of a selected point', async () => {
    const { getCurrentRoute } = await renderProgress();
    await pressButton(/^Score 6\.2/);

    await pressButton(/^Open throw/);

    expect(getCurrentRoute()).toMatchObject({
      name: 'Result',
      params: { analysisId: 'analysis-2' },
    });
  });

  it('steps to the earlier throw', async () => {
    await renderProgress();

    await pressButton('Earlier throw');

    expect(screen.getByLabelText(/^Open throw, 6\.2/)).toBeOnTheScreen();
  });

  it.each([
    [0.3, /^\+1\.8 since /],
    [1.8, /^About the same since /],
  ])('with a score noise of %d, words the gain as "%s"', async (scoreNoise, expectedText) => {
    await renderProgress({ scoreNoise });

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('says that no throw is in the range', async () => {
    await renderProgress({ scorePoints: oldPoints });

    expect(screen.getByText('No throws in the last 30 days.')).toBeOnTheScreen();
  });

  it('shows older throws in a longer range', async () => {
    await renderProgress({ scorePoints: oldPoints });

    fireEvent.press(screen.getByRole('radio', { name: '90d' }));

    expect(getChartedScores()).toHaveLength(2);
  });

  it('says how a selected throw is unlike the others', async () => {
    await renderProgress({
      scorePoints: [
        ...createScorePoints(2),
        createTrendPoint({ analysisId: 'rear', cameraView: 'rear' }),
      ],
    });

    expect(screen.getByText('A full throw filmed from behind')).toBeOnTheScreen();
  });

  it('draws 5,000 throws with as many views as 50', async () => {
    const countViews = async (pointCount) => {
      await renderProgress({ scorePoints: createScorePoints(pointCount) });
      return screen.root.findAll(({ type }) => typeof type === 'string').length;
    };

    expect(await countViews(5000)).toBe(await countViews(50));
  });

  it('selects the nearest of 1,000 throws on a tap', async () => {
    await renderProgress({ scorePoints: createScorePoints(1000) });

    act(() => fireGestureHandler(getByGestureTestId('tap-Score'), [{ x: 0, y: 0 }]));

    expect(screen.getByRole('adjustable')).toHaveAccessibilityValue({ text: /throw 1 of 1000$/ });
  });
});

describe('distance', () => {
  const heavyBest = createDistancePoint({
    analysisId: 'heavy',
    distance: 41.2,
    implementWeightKg: 2,
  });
  const lightBest = createDistancePoint({
    analysisId: 'light',
    distance: 52,
    implementWeightKg: 1.5,
  });
  const distances = {
    distancePoints: [lightBest, heavyBest],
    personalBests: [lightBest, heavyBest],
  };

  it("shows the personal best with the latest throw's weight", async () => {
    await renderProgress(distances);

    expect(screen.getByText('41.20 m')).toBeOnTheScreen();
  });

  it('shows the personal best with a selected weight', async () => {
    await renderProgress(distances);

    fireEvent.press(screen.getByRole('radio', { name: '1.5 kg' }));

    expect(screen.getByText('52.00 m')).toBeOnTheScreen();
  });

  it('says how to add distances when there are none', async () => {
    await renderProgress();

    expect(screen.getByText(/^Add distances/)).toBeOnTheScreen();
  });

  it('lists what goes with the longest throws', async () => {
    await renderProgress({ ...distances, plateau: createPlateau() });

    expect(screen.getByText('162° on your longest')).toBeOnTheScreen();
    expect(screen.getByText('138° on your shortest')).toBeOnTheScreen();
  });
});

describe('fix tracker', () => {
  const resolvedFix = createTrackedFix({
    status: 'resolved',
    resolutionReason: 'absent_from_top_three',
  });

  it('says how to track a fix when it is empty', async () => {
    await renderProgress();

    expect(screen.getByText(/^No fixes tracked yet/)).toBeOnTheScreen();
  });

  it('shows a tracked fix with only one analysis', async () => {
    await renderProgress({ scorePoints: createScorePoints(1), trackedFixes: [createTrackedFix()] });

    expect(screen.getByText('Firm up your block leg')).toBeOnTheScreen();
  });

  it('shows the progress toward both rules', async () => {
    await renderProgress({ trackedFixes: [createTrackedFix()] });

    expect(screen.getByLabelText('Keep it out of your top three')).toHaveAccessibilityValue({
      now: 50,
    });
    expect(screen.getByLabelText('Or raise your release score')).toHaveAccessibilityValue({
      now: 70,
    });
  });

  it.each([
    ["the metric's trend", createTrackedFix(), 'Block knee has gone from 126° to 141°.'],
    ['why a fix resolved', resolvedFix, /^It stayed out of your top three/],
    ['that a resolved check still fails', resolvedFix, 'Block knee is still off target at 141°.'],
    ['that a resolved fault has returned', { ...resolvedFix, hasReturned: true }, 'Returned'],
  ])('shows %s', async (_description, fix, expectedText) => {
    await renderProgress({ trackedFixes: [fix] });

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it.each([
    ['Mark as resolved', 'active', 'resolved'],
    ['Reopen', 'resolved', 'active'],
  ])('saves "%s" by hand', async (actionName, status, expectedStatus) => {
    apiMock.onPut('/fix-tracking').reply(200, {});
    await renderProgress({ trackedFixes: [createTrackedFix({ status, metric: null })] });
    await pressButton(/^Options for/);

    await pressButton(actionName);

    await waitFor(() =>
      expect(getRequestBodies('put', '/fix-tracking')).toMatchObject([
        { fixKey: 'discus.soft_block', status: expectedStatus },
      ]),
    );
  });
});
