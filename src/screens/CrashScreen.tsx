import type { FallbackProps } from 'react-error-boundary';
import { StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { EmptyState } from '@/components/ui';
import { useThemedStyles } from '@/hooks/useThemedStyles';
import { spacing, type Theme } from '@/utils/theme';

/** Replaces the app after a render error. Restart mounts the app again from its stored state. */
export function CrashScreen({ resetErrorBoundary }: FallbackProps) {
  const styles = useThemedStyles(createStyles);
  return (
    <SafeAreaView style={styles.screen}>
      <EmptyState
        icon="warning"
        tone="warning"
        title="Something went wrong"
        message="Restart to carry on. Your throws and any waiting clips are safe."
        actionLabel="Restart"
        onAction={resetErrorBoundary}
      />
    </SafeAreaView>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    screen: { flex: 1, padding: spacing.xl, backgroundColor: colors.screenBackground },
  });
