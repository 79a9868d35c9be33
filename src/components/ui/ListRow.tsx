import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { useTheme } from '@/contexts/ThemeContext';
import { spacing, type ColorToken } from '@/utils/theme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

export interface ListRowProps extends Omit<TouchableProps, 'children' | 'style'> {
  label: string;
  icon?: IconName;
  detail?: string;
  value?: string;
  trailingIcon?: IconName | null;
  trailingIconColor?: ColorToken;
  isDestructive?: boolean;
  isLoading?: boolean;
}

export function ListRow({
  label,
  icon,
  detail,
  value,
  trailingIcon = 'chevron-forward',
  trailingIconColor = 'onSurfaceVariant',
  isDestructive = false,
  isLoading = false,
  disabled,
  ...touchableProps
}: ListRowProps) {
  const { colors } = useTheme();
  return (
    <Touchable
      aria-label={value ? `${label}, ${value}` : label}
      accessibilityHint={detail}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      style={styles.row}
      {...touchableProps}
    >
      {icon && <Icon name={icon} color={isDestructive ? 'statusError' : 'onSurfaceVariant'} />}
      <View style={styles.text}>
        <View style={styles.labelLine}>
          <AppText color={isDestructive ? 'statusError' : 'onSurface'}>{label}</AppText>
          {!!value && <AppText color="onSurfaceVariant">{value}</AppText>}
        </View>
        {!!detail && (
          <AppText variant="detail" color="onSurfaceVariant">
            {detail}
          </AppText>
        )}
      </View>
      {isLoading && <ActivityIndicator color={colors.onSurfaceVariant} aria-hidden />}
      {!isLoading && trailingIcon && (
        <Icon name={trailingIcon} size={18} color={trailingIconColor} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 48,
    paddingVertical: spacing.sm,
  },
  text: { flex: 1 },
  labelLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
});
