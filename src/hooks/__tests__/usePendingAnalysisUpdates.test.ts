import { act } from '@testing-library/react-native';
import { io } from 'socket.io-client';

import {
  apiMock,
  createAnalysisDetail,
  createAnalysisPage,
  createErrorResponse,
  renderHookWithProviders,
  setOnline,
} from '@/testing';

import { useAnalysisList } from '../useAnalysisList';
import { usePendingAnalysisUpdates } from '../usePendingAnalysisUpdates';

const ANALYSIS_PATH = '/analyses/analysis-1';

jest.useFakeTimers();

const advanceTime = (durationMs) => act(() => jest.advanceTimersByTimeAsync(durationMs));
const countPolls = () => apiMock.history.get.filter(({ url }) => url === ANALYSIS_PATH).length;
const getSocket = () => io.mock.results[0].value;

function mockServerStatus(status) {
  const analysis = createAnalysisDetail({ status });
  apiMock.onGet('/analyses').reply(200, createAnalysisPage([analysis]));
  apiMock.onGet(ANALYSIS_PATH).reply(200, analysis);
}

async function renderListedStatus(status) {
  mockServerStatus(status);
  const { result } = renderHookWithProviders(() => {
    usePendingAnalysisUpdates();
    return useAnalysisList().data?.[0].status;
  });
  await advanceTime(10);
  await advanceTime(10);
  return result;
}

it('opens no socket while nothing is pending', async () => {
  await renderListedStatus('complete');

  expect(io).not.toHaveBeenCalled();
});

it('connects with the token while an analysis is pending', async () => {
  await renderListedStatus('queued');

  expect(io).toHaveBeenCalledWith(
    'http://api.test',
    expect.objectContaining({ auth: { token: 'token' }, transports: ['websocket'] }),
  );
});

it('polls a pending analysis every 3 seconds', async () => {
  await renderListedStatus('analysing');
  apiMock.resetHistory();

  await advanceTime(9500);

  expect(countPolls()).toBe(3);
});

it('updates the list on a push, without waiting for the poll', async () => {
  const listedStatus = await renderListedStatus('analysing');
  const [, handlePush] = getSocket().on.mock.lastCall;
  mockServerStatus('complete');

  handlePush({ id: 'analysis-1', status: 'complete' });
  await advanceTime(10);

  expect(listedStatus.current).toBe('complete');
});

it('disconnects once the last pending analysis settles', async () => {
  await renderListedStatus('analysing');
  mockServerStatus('failed');

  await advanceTime(3100);

  expect(getSocket().disconnect).toHaveBeenCalled();
});

it('disconnects while offline', async () => {
  await renderListedStatus('analysing');

  setOnline(false);

  expect(getSocket().disconnect).toHaveBeenCalled();
});

it('stops polling an analysis that was deleted elsewhere', async () => {
  await renderListedStatus('analysing');
  apiMock.onGet(ANALYSIS_PATH).reply(404, createErrorResponse('not_found'));
  await advanceTime(3100);
  apiMock.resetHistory();

  await advanceTime(9000);

  expect(countPolls()).toBe(0);
});
