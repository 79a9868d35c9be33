import { createAnalysisDetail, createAnalysisPage } from '@/testing/fixtures';

import { removeAnalysis, storeAnalysis, storeEditedAnalysis } from '../analysisCache';
import { createQueryClient } from '../queryClient';
import { queryKeys } from '../queryKeys';

const EMPTY_LIST = { pages: [createAnalysisPage()], pageParams: [undefined] };
const OTHER_ANALYSIS_KEY = queryKeys.analysis('analysis-2');

let queryClient;

beforeEach(() => {
  queryClient = createQueryClient();
  queryClient.setQueryData(OTHER_ANALYSIS_KEY, createAnalysisDetail({ id: 'analysis-2' }));
});

it('removes an unobserved filtered list, which would lack a new analysis offline', () => {
  const listKey = queryKeys.analysisList({ event: 'discus' });
  queryClient.setQueryData(listKey, EMPTY_LIST);

  storeAnalysis(queryClient, createAnalysisDetail());

  expect(queryClient.getQueryData(listKey)).toBeUndefined();
});

it('keeps the unfiltered list when an analysis is stored', () => {
  queryClient.setQueryData(queryKeys.analysisList({}), EMPTY_LIST);

  storeAnalysis(queryClient, createAnalysisDetail());

  expect(queryClient.getQueryData(queryKeys.analysisList({}))).toEqual(EMPTY_LIST);
});

it('invalidates the other results after an edit', () => {
  storeEditedAnalysis(queryClient, createAnalysisDetail());

  expect(queryClient.getQueryState(OTHER_ANALYSIS_KEY).isInvalidated).toBe(true);
});

it('invalidates the other results after a deletion', () => {
  removeAnalysis(queryClient, 'analysis-1');

  expect(queryClient.getQueryState(OTHER_ANALYSIS_KEY).isInvalidated).toBe(true);
});
