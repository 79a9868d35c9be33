import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '@/hooks/useAnnouncement';
import { spacing } from '@/utils/theme';

import { AppText } from './AppText';
import { Icon } from './Icon';

export function FieldError({ message }: { message: string }) {
  useAnnouncement(message);
  return (
    <View style={styles.row}>
      <Icon name="alert-circle" size={17} color="statusError" />
      <AppText role="alert" variant="detail" color="statusError" style={styles.message}>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.xs },
  message: { flex: 1 },
});
