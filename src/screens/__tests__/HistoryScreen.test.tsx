import { focusManager } from '@tanstack/react-query';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { startOfTomorrow } from 'date-fns';
import { RefreshControl } from 'react-native';

import { saveQueueState } from '@/lib/uploadQueue/persistence';
import {
  apiMock,
  createAnalysisPage,
  createAnalysisSummary,
  createAthlete,
  createErrorResponse,
  createProfile,
  renderScreen,
  setOnline,
} from '@/testing';
import { createQueueItem } from '@/testing/queueFixtures';

import { HistoryScreen } from '../HistoryScreen';

jest.useFakeTimers();

const discus = createAnalysisSummary({ id: 'discus-1' });
const javelin = createAnalysisSummary({
  id: 'javelin-1',
  event: 'javelin',
  athleteLabel: 'Sam',
  distance: 44.8,
  thrownAt: '2026-05-06T16:05:00Z',
});

const findRow = (name) => screen.findByRole('button', { name });
const queryRow = (name) => screen.queryByRole('button', { name });
const getLastListQuery = () =>
  apiMock.history.get.findLast(({ url }) => url === '/analyses').params;
const selectOption = async (name) =>
  act(async () => fireEvent.press(screen.getByRole('radio', { name })));

function mockAnalyses(analyses) {
  apiMock
    .onGet('/analyses')
    .reply(({ params }) => [
      200,
      createAnalysisPage(analyses.filter(({ event }) => !params.event || params.event === event)),
    ]);
}

function renderHistory(analyses, options = {}) {
  mockAnalyses(analyses);
  return renderScreen(HistoryScreen, options);
}

function storeQueueItem(state) {
  return saveQueueState('user-1', {
    drafts: [],
    items: [createQueueItem({ id: 'queued-1', state })],
  });
}

beforeEach(() => {
  apiMock
    .onGet('/athlete-labels')
    .reply(200, { athletes: [createAthlete(), createAthlete({ label: 'Sam' })] });
});

describe('rows', () => {
  it('show a chosen focus, which tells a re-analysis from its original', async () => {
    renderHistory([{ ...discus, focusAreas: ['entry', 'power_position'] }]);

    expect(await findRow(/Focus: entry, power position/)).toBeOnTheScreen();
  });

  it('show a throw that was cached without focusAreas', async () => {
    renderHistory([{ ...discus, focusAreas: undefined }]);

    expect(await findRow(/^Discus/)).toBeOnTheScreen();
  });

  it('show event, time, athlete, distance and score', async () => {
    renderHistory([javelin]);

    expect(await findRow('Javelin, 17:05, Sam, 44.80 m, score 7.4 out of 10')).toBeOnTheScreen();
  });

  it("show the distance in the profile's units", async () => {
    renderHistory([javelin], { profile: createProfile({ units: 'ft' }) });

    expect(await findRow(/146-11\.75/)).toBeOnTheScreen();
  });

  it('are grouped under their day, newest first', async () => {
    renderHistory([discus, javelin]);

    const [firstHeading, secondHeading] = await screen.findAllByRole('heading', { name: /May/ });

    expect(firstHeading).toHaveTextContent(/Sunday 10 May/);
    expect(secondHeading).toHaveTextContent(/Wednesday 6 May/);
  });

  it('move from Today to Yesterday when the app returns the next morning', async () => {
    renderHistory([createAnalysisSummary({ thrownAt: new Date().toISOString() })]);
    await screen.findByRole('heading', { name: 'Today' });
    jest.setSystemTime(startOfTomorrow());

    await act(async () => focusManager.setFocused(true));

    expect(screen.getByRole('heading', { name: 'Yesterday' })).toBeOnTheScreen();
  });

  it('cache the thumbnail under a key without the signature', async () => {
    renderHistory([discus]);

    const image = await screen.findByTestId('image', { includeHiddenElements: true });

    expect(image.props.source.cacheKey).toBe('http://media.test/thumbnail.jpg');
  });

  it('are virtualised for 1,000 throws', async () => {
    renderHistory(
      Array.from({ length: 1000 }, (_, index) => createAnalysisSummary({ id: `${index}` })),
    );

    const renderedScores = await screen.findAllByText('7.4');

    expect(renderedScores.length).toBeLessThan(30);
  });

  it.each([
    ['complete', null, /score 7.4/, 'Result'],
    ['queued', null, /Pending, In the queue/, 'Processing'],
    ['analysing', null, /Pending, Analysing/, 'Processing'],
    ['failed', 'no_throw_detected', /Failed, No throw detected/, 'Processing'],
  ])(
    'with status=%s and errorCode=%s read %s and open %s',
    async (status, errorCode, name, routeName) => {
      const { getCurrentRoute } = renderHistory([createAnalysisSummary({ status, errorCode })]);

      fireEvent.press(await findRow(name));

      expect(getCurrentRoute()).toMatchObject({
        name: routeName,
        params: { analysisId: 'analysis-1' },
      });
    },
  );

  it('name a wrong hand as the reason for a refusal', async () => {
    const noThrow = { reason: 'wrong_handedness' };

    renderHistory([
      createAnalysisSummary({ status: 'failed', errorCode: 'no_throw_detected', noThrow }),
    ]);

    expect(await findRow(/Failed, Wrong hand\?/)).toBeOnTheScreen();
  });

  it.each([
    [{ status: 'waiting' }, /Pending, Waiting for signal/],
    [{ status: 'failed', errorCode: 'video_corrupt' }, /Failed, Video is damaged/],
    [{ status: 'cancelled' }, /Cancelled/],
  ])('of the upload queue with state=%j read %s and open Processing', async (state, name) => {
    await storeQueueItem(state);
    setOnline(false);
    const { getCurrentRoute } = renderHistory([]);

    fireEvent.press(await findRow(name));

    expect(getCurrentRoute()).toMatchObject({
      name: 'Processing',
      params: { analysisId: 'queued-1' },
    });
  });
});

describe('filters', () => {
  it('narrow the list to one event', async () => {
    renderHistory([discus, javelin]);
    await findRow(/^Discus/);

    await selectOption('Javelin');

    expect(await findRow(/^Javelin/)).toBeOnTheScreen();
    expect(queryRow(/^Discus/)).toBeNull();
  });

  it.each([
    ['Sam', 'Sam'],
    ['Me', ''],
  ])('request the athlete %s with label=%j', async (optionName, expectedLabel) => {
    renderHistory([discus, javelin]);
    fireEvent.press(await screen.findByRole('button', { name: 'Athlete, All athletes' }));

    await selectOption(optionName);

    expect(getLastListQuery().label).toBe(expectedLabel);
  });

  it('apply to the loaded throws while offline', async () => {
    renderHistory([discus, javelin]);
    await findRow(/^Discus/);
    setOnline(false);

    await selectOption('Javelin');

    expect(queryRow(/^Javelin/)).toBeOnTheScreen();
    expect(queryRow(/^Discus/)).toBeNull();
  });

  it('can be cleared when nothing matches', async () => {
    renderHistory([discus]);
    await findRow(/^Discus/);
    await selectOption('Hammer');

    fireEvent.press(await screen.findByRole('button', { name: 'Show all throws' }));

    expect(await findRow(/^Discus/)).toBeOnTheScreen();
  });
});

describe('loading', () => {
  it('shows a skeleton until the first page arrives', async () => {
    apiMock.onGet('/analyses').reply(() => new Promise(() => {}));

    renderScreen(HistoryScreen);

    expect(await screen.findByLabelText('Loading')).toBeOnTheScreen();
  });

  it('leads an account without throws to Analyse', async () => {
    const { getCurrentRoute } = renderHistory([]);
    await screen.findByText('No throws analysed yet');

    fireEvent.press(screen.getByRole('button', { name: 'Analyse a throw' }));

    expect(getCurrentRoute()).toMatchObject({ name: 'Tabs', params: { screen: 'Analyse' } });
  });

  it('recovers from a server error on Retry', async () => {
    apiMock.onGet('/analyses').replyOnce(500, createErrorResponse('internal_error'));
    renderHistory([discus]);

    fireEvent.press(await screen.findByRole('button', { name: 'Retry' }));

    expect(await findRow(/^Discus/)).toBeOnTheScreen();
  });

  it("appends the cursor's page at the end of the list", async () => {
    apiMock.onGet('/analyses').replyOnce(200, createAnalysisPage([discus], 'cursor-2'));
    renderHistory([javelin]);
    await findRow(/^Discus/);

    fireEvent(screen.getByTestId('history-list'), 'endReached');

    expect(await findRow(/^Javelin/)).toBeOnTheScreen();
    expect(getLastListQuery().cursor).toBe('cursor-2');
  });

  it('offers Retry when the next page fails', async () => {
    apiMock.onGet('/analyses').replyOnce(200, createAnalysisPage([discus], 'cursor-2'));
    apiMock.onGet('/analyses').networkErrorOnce();
    renderHistory([javelin]);
    await findRow(/^Discus/);
    fireEvent(screen.getByTestId('history-list'), 'endReached');

    fireEvent.press(await screen.findByRole('button', { name: 'Retry' }));

    expect(await findRow(/^Javelin/)).toBeOnTheScreen();
  });

  it('loads new throws on pull to refresh', async () => {
    renderHistory([javelin]);
    await findRow(/^Javelin/);
    mockAnalyses([discus, javelin]);

    fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh');

    expect(await findRow(/^Discus/)).toBeOnTheScreen();
  });

  it('says that it shows saved results while offline', async () => {
    renderHistory([discus]);
    await findRow(/^Discus/);

    setOnline(false);

    expect(screen.getByText("You're offline. Showing saved results.")).toBeOnTheScreen();
  });

  it('does not claim that there are no throws when it is offline without a cache', async () => {
    setOnline(false);

    renderHistory([discus]);

    expect(await screen.findByText("You're offline")).toBeOnTheScreen();
  });
});
