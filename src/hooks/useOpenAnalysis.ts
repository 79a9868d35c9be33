import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

import type { AnalysisSummary } from '@/lib/api/types';

/** Returns a function that opens Result for a complete analysis, and Processing for any other. */
export function useOpenAnalysis(): (analysis: Pick<AnalysisSummary, 'id' | 'status'>) => void {
  const navigation = useNavigation();
  return useCallback(
    ({ id, status }) =>
      navigation.navigate(status === 'complete' ? 'Result' : 'Processing', { analysisId: id }),
    [navigation],
  );
}
