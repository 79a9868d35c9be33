import { useNavigation } from '@react-navigation/native';

import type { AnalysisSummary } from '@/lib/api/types';

export function useResultNavigation({ id: analysisId, videoId, event }: AnalysisSummary) {
  const navigation = useNavigation();
  return {
    openEdit: () => navigation.navigate('EditAnalysis', { analysisId }),
    openComparePicker: () => navigation.navigate('ComparePicker', { analysisId, videoId, event }),
    openReanalysis: () => navigation.navigate('Setup', { analysisId }),
  };
}
