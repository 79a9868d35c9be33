import { act, screen, waitFor } from '@testing-library/react-native';
import { Image } from 'expo-image';

import {
  apiMock,
  createAnalysisDetail,
  createAnalysisResult,
  createErrorResponse,
  createResultFix,
  getRequestBodies,
  pressButton,
  renderScreen,
  setOnline,
} from '@/testing';
import { loadVideos, mockAnalysis, renderResultScreen } from '@/testing/resultScreen';

import { ResultScreen } from '../ResultScreen';

describe('before the analysis has loaded', () => {
  const options = { params: { analysisId: 'analysis-1' } };

  it('shows a skeleton', async () => {
    apiMock.onGet('/analyses/analysis-1').reply(() => new Promise(() => {}));

    renderScreen(ResultScreen, options);

    expect(await screen.findByLabelText('Loading')).toBeOnTheScreen();
  });

  it('recovers from an error on Retry', async () => {
    apiMock.onGet('/analyses/analysis-1').reply(500);
    renderScreen(ResultScreen, options);
    await screen.findByText('Retry');
    mockAnalysis(createAnalysisDetail());

    await pressButton('Retry');

    expect(await screen.findByText('Top three fixes')).toBeOnTheScreen();
  });

  it('says that the phone is offline', async () => {
    setOnline(false);

    renderScreen(ResultScreen, options);

    expect(await screen.findByText("You're offline")).toBeOnTheScreen();
  });
});

it('replaces a cached result that the server no longer has', async () => {
  const { queryClient } = await renderResultScreen();
  apiMock.onGet('/analyses/analysis-1').reply(404, createErrorResponse('not_found'));

  await act(() => queryClient.invalidateQueries());

  expect(await screen.findByText('Throw not found')).toBeOnTheScreen();
});

describe('summary', () => {
  it('shows the score with one decimal', async () => {
    await renderResultScreen({ score: 7 });

    expect(screen.getByText('7.0/10')).toBeOnTheScreen();
  });

  it('names the event, athlete and distance in the title', async () => {
    await renderResultScreen({}, { athleteLabel: 'Sam', distance: 44.8 });

    expect(screen.getByText('Discus · Sam · 44.80 m')).toBeOnTheScreen();
  });

  it.each([
    [{ cue: 'Hips first' }, '“Hips first”'],
    [{ strengths: ['A long arm'] }, 'A long arm'],
    [{ scoreChange: { difference: 0.6, isWithinNoise: false } }, '+0.6 on your last throw'],
    [{ scoreChange: { difference: -1, isWithinNoise: false } }, '−1.0 on your last throw'],
    [{ scoreChange: { difference: 0.2, isWithinNoise: true } }, 'About the same as last time'],
    [{ scoreChange: { difference: 1, hasSkippedThrows: true } }, '+1.0 on your last similar throw'],
    [
      { scoreChange: { isWithinNoise: true, hasSkippedThrows: true } },
      'About the same as your last similar throw',
    ],
    [{ throwType: 'partial' }, 'Partial throw'],
    [{ turnCount: 3 }, '3 turns'],
    [{ unmeasuredChecks: Array(4).fill({ phaseName: 'entry' }) }, '3 of 7 checks'],
  ])('shows %j as "%s"', async (resultOverrides, expectedText) => {
    await renderResultScreen(resultOverrides);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });
});

describe('fixes', () => {
  it('lists three in rank order', async () => {
    await renderResultScreen();

    expect(
      screen.getAllByLabelText(/^Fix \d/).map(({ props }) => props.accessibilityLabel),
    ).toEqual([
      'Fix 1: Firm up your block leg. Release · High impact',
      'Fix 2: Keep the discus back. Power position · High impact',
      'Fix 3: Sweep wider. Entry · Medium impact',
    ]);
  });

  it('words checks that did not fail as refinements', async () => {
    await renderResultScreen({ fixes: [createResultFix({ kind: 'refinement' })] });

    expect(screen.getByText('Three refinements')).toBeOnTheScreen();
    expect(screen.getByText('Release · Refinement')).toBeOnTheScreen();
  });

  it('expands to the value against its target', async () => {
    await renderResultScreen();

    await pressButton(/^Fix 1/);

    expect(screen.getByText('Block knee 141°')).toBeOnTheScreen();
    expect(screen.getByText('Aim for 160–180°')).toBeOnTheScreen();
  });

  it('expands to drills with their prescription and cues', async () => {
    await renderResultScreen();

    await pressButton(/^Fix 1/);

    expect(
      screen.getByLabelText('Drill: Stand throw, no reverse, 3 × 6. Heel down early'),
    ).toBeOnTheScreen();
  });

  it('expands a drill to its how-to, equipment and safety line', async () => {
    await renderResultScreen();
    await pressButton(/^Fix 1/);

    await pressButton(/^Drill/);

    expect(screen.getByText(/^Throw from the power position/)).toBeOnTheScreen();
    expect(screen.getByText('Equipment: Discus')).toBeOnTheScreen();
    expect(screen.getByText('Check that the sector is clear.')).toBeOnTheScreen();
  });

  it('seeks to the evidence on "Show me"', async () => {
    await renderResultScreen();
    const [player] = await loadVideos();
    await pressButton(/^Fix 2/);

    await pressButton('Show me');

    expect(player.currentTime).toBeCloseTo(3.5);
  });

  it('caches the key frames under a key without the signature', async () => {
    await renderResultScreen();

    await loadVideos();

    await waitFor(() =>
      expect(Image.loadAsync).toHaveBeenCalledWith(
        expect.objectContaining({ cacheKey: 'http://media.test/frame.jpg' }),
      ),
    );
  });
});

describe('tracking a fix', () => {
  async function markFirstFix() {
    await renderResultScreen({}, { athleteLabel: 'Sam' });
    const fixes = [createResultFix({ trackingStatus: 'active' })];
    mockAnalysis(createAnalysisDetail({ result: createAnalysisResult({ fixes }) }));
    await pressButton(/^Fix 1/);
    await pressButton('Mark fix as working on');
  }

  it("starts tracking for the throw's athlete", async () => {
    apiMock.onPut('/fix-tracking').reply(200, {});

    await markFirstFix();

    await screen.findByText(/^You're working on this/);
    expect(getRequestBodies('put', '/fix-tracking')).toEqual([
      { event: 'discus', fixKey: 'discus.soft_block', athleteLabel: 'Sam', status: 'active' },
    ]);
  });

  it('reports a failed save', async () => {
    apiMock.onPut('/fix-tracking').networkError();

    await markFirstFix();

    expect(await screen.findByText(/^Not saved/)).toBeOnTheScreen();
  });
});

describe('phases', () => {
  const unmeasuredChecks = [
    {
      fixKey: 'discus.heel',
      label: 'Heel line',
      phaseName: 'release',
      reason: 'Film from behind.',
    },
  ];

  it('lists each with its sub-score and comment', async () => {
    await renderResultScreen();

    expect(screen.getAllByLabelText(/ phase: \d\.\d\. Comment on/)).toHaveLength(5);
  });

  it('gives no score to a phase that was not measured', async () => {
    const [firstPhase, ...otherPhases] = createAnalysisResult().phases;

    await renderResultScreen({ phases: [{ ...firstPhase, subScore: null }, ...otherPhases] });

    expect(screen.getByLabelText(/^Wind-up phase: Not measured/)).toBeOnTheScreen();
  });

  it('opens to its own measured checks only', async () => {
    await renderResultScreen();

    await pressButton(/^Entry phase/);

    expect(screen.getByText('Sweep width')).toBeOnTheScreen();
    expect(screen.queryByText('Arm lag')).toBeNull();
  });

  it('says how to film a check that was not measured', async () => {
    await renderResultScreen({ unmeasuredChecks });

    await pressButton(/^Release phase/);

    expect(screen.getByText('Not measured. Film from behind.')).toBeOnTheScreen();
  });

  it('counts the measured checks', async () => {
    await renderResultScreen({ unmeasuredChecks });

    expect(screen.getByText(/^Filmed side-on: 3 of 4 checks measured/)).toBeOnTheScreen();
  });

  it('seeks to the key frame on "Show me"', async () => {
    await renderResultScreen();
    const [player] = await loadVideos();
    await pressButton(/^Flight phase/);

    await pressButton('Show me');

    expect(player.currentTime).toBeCloseTo(2.5);
  });
});

it('names a tracked fix that the throw resolved', async () => {
  await renderResultScreen({ resolvedFixTitles: ['Brace your left leg'] });

  expect(screen.getByText('This throw resolved “Brace your left leg”.')).toBeOnTheScreen();
});
