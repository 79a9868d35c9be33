import { fireEvent, screen } from '@testing-library/react-native';

import { apiMock, createAnalysisPage, createAnalysisSummary, renderScreen } from '@/testing';

import { ComparePickerScreen } from '../ComparePickerScreen';

jest.useFakeTimers();

const [CURRENT, PREVIOUS, OTHER] = ['current', 'previous', 'other'].map((id) =>
  createAnalysisSummary({ id, videoId: `${id}-video`, title: `Throw ${id}` }),
);
const SUGGESTIONS = [{ reasons: ['previous', 'longest'], analysis: PREVIOUS }];

function renderPicker(suggestions, analyses) {
  apiMock.onGet('/analyses/current/comparison-suggestions').reply(200, { suggestions });
  apiMock.onGet('/analyses').reply(200, createAnalysisPage(analyses));
  return renderScreen(ComparePickerScreen, {
    params: { analysisId: CURRENT.id, videoId: CURRENT.videoId, event: 'discus' },
  });
}

it('lists the suggestions first, then every other throw once', async () => {
  renderPicker(SUGGESTIONS, [OTHER, CURRENT, PREVIOUS]);

  await screen.findByText('Other throws');

  expect(screen.getAllByText(/^Throw /).map(({ children }) => children[0])).toEqual([
    'Throw previous',
    'Throw other',
  ]);
});

it('says why a throw is suggested', async () => {
  renderPicker(SUGGESTIONS, []);

  expect(await screen.findByText('Previous · Longest')).toBeOnTheScreen();
});

it('requests only completed throws of the event', async () => {
  renderPicker([], [OTHER]);

  await screen.findByText('Other throws');

  expect(apiMock.history.get.find(({ url }) => url === '/analyses').params).toMatchObject({
    event: 'discus',
    status: 'complete',
  });
});

it('opens the comparison with the chosen throw', async () => {
  const { getCurrentRoute } = renderPicker([], [OTHER]);

  fireEvent.press(await screen.findByText('Throw other'));

  expect(getCurrentRoute()).toMatchObject({
    name: 'Compare',
    params: { analysisId: 'current', otherAnalysisId: 'other' },
  });
});

it('has nothing to compare when the only other analysis is of the same video', async () => {
  renderPicker([], [CURRENT, { ...CURRENT, id: 'reanalysis' }]);

  expect(await screen.findByText('Nothing to compare yet')).toBeOnTheScreen();
});
