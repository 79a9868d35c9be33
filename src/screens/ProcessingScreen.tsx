import { StyleSheet, View } from 'react-native';

import { AnalysisStatus } from '@/components/processing/AnalysisStatus';
import { UnsentItemStatus } from '@/components/processing/UnsentItemStatus';
import { QueryFallback, Screen, Skeleton, SkeletonGroup, StackHeader } from '@/components/ui';
import { useSubmittedThrow } from '@/hooks/useSubmittedThrow';
import { hasErrorCode } from '@/lib/api/ApiError';
import type { RootStackScreenProps } from '@/navigation/types';
import { radii, spacing } from '@/utils/theme';

export function ProcessingScreen({ route }: RootStackScreenProps<'Processing'>) {
  const { item, unsentItem, analysisQuery } = useSubmittedThrow(route.params.analysisId);

  if (unsentItem) return <UnsentItemStatus item={unsentItem} />;
  if (analysisQuery.data && !hasErrorCode(analysisQuery.error, 'not_found')) {
    return <AnalysisStatus analysis={analysisQuery.data} item={item} />;
  }
  return (
    <Screen header={<StackHeader />} contentStyle={styles.content}>
      <QueryFallback
        query={analysisQuery}
        skeleton={
          <SkeletonGroup>
            <View style={styles.skeleton}>
              <Skeleton width={160} height={160} radius={radii.pill} />
              <Skeleton width="70%" height={36} />
              <Skeleton width="100%" height={124} radius={radii.card} />
            </View>
          </SkeletonGroup>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { justifyContent: 'center' },
  skeleton: { alignItems: 'center', gap: spacing.xxl },
});
