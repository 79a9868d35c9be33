import type { Plateau } from '@/lib/api/types';
import { describeThrowKind } from '@/lib/result/resultWording';
import { formatImplementWeight } from '@/utils/implementWeight';

/** The wording states an association and never a cause, which these throws cannot show. */
export function describePlateau(plateau: Plateau): string {
  const { throwCount, requiredThrowCount, implementWeightKg, findings } = plateau;
  const weight =
    implementWeightKg === null ? '' : ` with ${formatImplementWeight(implementWeightKg)}`;
  const group = `${describeThrowKind(plateau, 'throws')}${weight}`;

  if (throwCount < requiredThrowCount) {
    return `Not enough throws yet: ${throwCount} of ${requiredThrowCount}. We count ${group} that have a distance.`;
  }
  if (findings.length === 0) {
    return `Nothing we measure sets your longest throws apart from your shortest, across ${throwCount} ${group}.`;
  }
  return `The longest third against the shortest third of ${throwCount} ${group}. Each difference goes with more distance, so it is worth testing in practice.`;
}
