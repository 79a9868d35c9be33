import { StyleSheet, View } from 'react-native';

import { spacing, type ColorToken } from '@/utils/theme';

import { AppText, type AppTextProps } from './AppText';
import { Icon, type IconName } from './Icon';

interface IconTextProps extends AppTextProps {
  icon: IconName;
  iconColor?: ColorToken;
}

export function IconText({ icon, iconColor = 'onSurfaceVariant', ...textProps }: IconTextProps) {
  return (
    <View style={styles.row}>
      <Icon name={icon} size={19} color={iconColor} />
      <AppText variant="detail" color="onSurfaceVariant" style={styles.text} {...textProps} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md },
  text: { flex: 1 },
});
