import { StyleSheet, View } from 'react-native';

import { AppText, Icon, type IconName } from '@/components/ui';
import { spacing } from '@/utils/theme';

export function TipRow({ icon, text }: { icon: IconName; text: string }) {
  return (
    <View style={styles.row}>
      <Icon name={icon} color="actionText" />
      <AppText style={styles.text}>{text}</AppText>
    </View>
  );
}

export function SafetyNote({ text }: { text: string }) {
  return (
    <View style={styles.row}>
      <Icon name="shield-checkmark" color="statusInfo" />
      <AppText variant="detail" color="onSurfaceVariant" style={styles.text}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md },
  text: { flex: 1 },
});
