import { screen } from '@testing-library/react-native';

import {
  apiMock,
  createAnalysisDetail,
  createAnalysisResult,
  createMeasurement,
  pressButton,
  renderScreen,
  setOnline,
} from '@/testing';
import { loadVideos, mockAnalysis } from '@/testing/resultScreen';

import { CompareScreen } from '../CompareScreen';

const OPTIONS = { params: { analysisId: 'later', otherAnalysisId: 'earlier' } };

const EARLIER_RESULT = createAnalysisResult({
  releaseSec: 2,
  measurements: [
    createMeasurement({ value: 126, timeSec: 2 }),
    createMeasurement({ fixKey: 'discus.early_arm', timeSec: 1.7 }),
  ],
});

const CHANGES = [
  {
    fixKey: 'discus.soft_block',
    label: 'Block knee',
    unit: 'degrees',
    earlierValue: 126,
    laterValue: 141,
    direction: 'better',
  },
  {
    fixKey: 'discus.early_arm',
    label: 'Arm lag',
    unit: 'percent',
    earlierValue: 40,
    laterValue: 42,
    direction: 'same',
  },
];

async function renderComparison(overrides = {}) {
  mockAnalysis(createAnalysisDetail({ id: 'earlier', result: EARLIER_RESULT }));
  mockAnalysis(createAnalysisDetail({ id: 'later' }));
  apiMock.onGet('/analyses/later/comparisons/earlier').reply(200, {
    earlierAnalysisId: 'earlier',
    laterAnalysisId: 'later',
    isLikeForLike: true,
    changes: CHANGES,
    ...overrides,
  });
  renderScreen(CompareScreen, OPTIONS);
  await screen.findByText('What changed');
  return loadVideos();
}

function getPositionsSec(players) {
  return players.map(({ currentTime }) => Number(currentTime.toFixed(2)));
}

it('opens both throws at their release, the earlier one first', async () => {
  const players = await renderComparison();

  expect(getPositionsSec(players)).toEqual([2, 4.5]);
});

it("highlights each throw's value of a fix that is measured at the release", async () => {
  await renderComparison();

  expect(screen.getByLabelText('Block knee 126°')).toBeOnTheScreen();
  expect(screen.getByLabelText('Block knee 141°')).toBeOnTheScreen();
});

it('moves both throws with one scrubber', async () => {
  const players = await renderComparison();

  await pressButton('Go to power position');

  expect(getPositionsSec(players)).toEqual([1, 3.5]);
});

it('plays both throws with one button', async () => {
  const players = await renderComparison();

  await pressButton('Play');

  expect(players).toMatchObject([{ playing: true }, { playing: true }]);
});

it('lists each metric with its values and direction', async () => {
  await renderComparison();

  expect(screen.getByLabelText('Block knee, from 126° to 141°, better')).toBeOnTheScreen();
  expect(screen.getByLabelText('Arm lag, from 40% to 42%, same')).toBeOnTheScreen();
});

it("shows each throw's own frame of a selected metric", async () => {
  const players = await renderComparison();

  await pressButton(/^Arm lag/);

  expect(getPositionsSec(players)).toEqual([1.7, 3.5]);
});

it('warns about throws that are not alike', async () => {
  await renderComparison({ isLikeForLike: false });

  expect(screen.getByText('Not like for like')).toBeOnTheScreen();
});

it('explains an empty list of changes', async () => {
  await renderComparison({ changes: [] });

  expect(screen.getByText(/^No check was measured the same way in both/)).toBeOnTheScreen();
});

it('offers Retry after an error', async () => {
  apiMock.onGet().reply(500);

  renderScreen(CompareScreen, OPTIONS);

  expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
});

it('says that the phone is offline', async () => {
  setOnline(false);

  renderScreen(CompareScreen, OPTIONS);

  expect(await screen.findByText("You're offline")).toBeOnTheScreen();
});
