import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { spacing } from '@/utils/theme';

interface StatusHeadingProps {
  title: string;
  message: string;
  /** The graphic above the title. */
  children: ReactNode;
}

export function StatusHeading({ title, message, children }: StatusHeadingProps) {
  useAnnouncement(title);
  return (
    <View style={styles.heading}>
      {children}
      <View style={styles.text}>
        <AppText role="heading" variant="title" align="center">
          {title}
        </AppText>
        <AppText color="onSurfaceVariant" align="center">
          {message}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { alignItems: 'center', gap: spacing.md },
  text: { gap: spacing.xs, maxWidth: 330 },
});
