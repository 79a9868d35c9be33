import { useState } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { ActionSheet, IconButton } from '@/components/ui';
import { useTheme } from '@/contexts/ThemeContext';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useShareAnalysis } from '@/hooks/useShareAnalysis';
import type { CompletedAnalysis } from '@/lib/result/completedAnalysis';
import { MIN_TOUCH_TARGET } from '@/utils/theme';

export function ShareButton({ analysis }: { analysis: CompletedAnalysis }) {
  const { colors } = useTheme();
  const isOnline = useIsOnline();
  const { mutate: share, isPending } = useShareAnalysis(analysis);
  const [isMenuVisible, setIsMenuVisible] = useState(false);

  return (
    <>
      {isPending ? (
        <ActivityIndicator
          aria-label="Preparing to share"
          color={colors.onSurface}
          style={styles.indicator}
        />
      ) : (
        <IconButton icon="share-outline" label="Share" onPress={() => setIsMenuVisible(true)} />
      )}
      <ActionSheet
        isVisible={isMenuVisible}
        title="Send to a coach"
        onClose={() => setIsMenuVisible(false)}
        actions={[
          {
            label: 'Share score and fixes',
            detail: 'As text, with the measurements and drills',
            icon: 'document-text',
            onPress: () => share('text'),
          },
          {
            label: 'Share clip',
            detail: isOnline ? 'The trimmed video, without sound' : 'The video needs signal',
            icon: 'videocam',
            disabled: !isOnline,
            onPress: () => share('clip'),
          },
        ]}
      />
    </>
  );
}

const styles = StyleSheet.create({
  indicator: { width: MIN_TOUCH_TARGET },
});
