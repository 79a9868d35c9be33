import { useAnalysisList } from './useAnalysisList';

/** Returns "" for the account holder, or the latest label if every loaded throw has a label. */
export function useDefaultAthleteLabel(): string {
  const labels = useAnalysisList().data?.map(({ athleteLabel }) => athleteLabel) ?? [];
  return labels.includes(null) ? '' : (labels[0] ?? '');
}
