import { waitFor } from '@testing-library/react-native';
import { Image } from 'expo-image';

import { queryKeys } from '@/lib/query/queryKeys';
import {
  apiMock,
  createAnalysisDetail,
  createAnalysisPage,
  createAnalysisSummary,
  renderHookWithProviders,
} from '@/testing';

import { useRecentResultsPrefetch } from '../useRecentResultsPrefetch';

const getLoadedSources = () => Image.loadAsync.mock.calls.map(([source]) => source);

beforeEach(() => {
  apiMock.onGet('/analyses').reply(200, createAnalysisPage([createAnalysisSummary()]));
  apiMock.onGet('/analyses/analysis-1').reply(200, createAnalysisDetail());
});

it('caches the thumbnail and key frames of a result that was never opened', async () => {
  renderHookWithProviders(useRecentResultsPrefetch);

  await waitFor(() =>
    expect(getLoadedSources()).toMatchObject([
      { cacheKey: 'http://media.test/thumbnail.jpg' },
      { cacheKey: 'http://media.test/frame.jpg' },
    ]),
  );
});

it('does not load an image that is already in the disk cache', async () => {
  Image.getCachePathAsync.mockResolvedValueOnce('/cache/thumbnail.jpg');

  renderHookWithProviders(useRecentResultsPrefetch);

  await waitFor(() =>
    expect(getLoadedSources()).toMatchObject([{ cacheKey: 'http://media.test/frame.jpg' }]),
  );
});

it('requests new signed URLs when the cached ones have expired', async () => {
  Image.loadAsync.mockRejectedValueOnce(new Error('Request failed with status=403'));
  const { queryClient } = renderHookWithProviders(useRecentResultsPrefetch);

  queryClient.setQueryData(
    queryKeys.analysis('analysis-1'),
    createAnalysisDetail({ thumbnailUrl: 'http://media.test/thumbnail.jpg?signature=expired' }),
  );

  await waitFor(() =>
    expect(getLoadedSources().map(({ uri }) => uri)).toContain(
      'http://media.test/thumbnail.jpg?signature=1',
    ),
  );
});
