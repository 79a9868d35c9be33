import { StyleSheet, View, type ViewProps } from 'react-native';

import { useThemedStyles } from '@/hooks/useThemedStyles';
import { radii, spacing, type Theme } from '@/utils/theme';

import { Touchable } from './Touchable';

interface CardProps extends ViewProps {
  /** Makes the whole card a button. */
  onPress?: () => void;
  label?: string;
}

export function Card({ onPress, label, style, ...viewProps }: CardProps) {
  const styles = useThemedStyles(createStyles);
  const cardProps = { 'aria-label': label, style: [styles.card, style], ...viewProps };
  return onPress ? <Touchable onPress={onPress} {...cardProps} /> : <View {...cardProps} />;
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    card: {
      padding: spacing.lg,
      borderRadius: radii.card,
      borderWidth: 1,
      borderColor: colors.divider,
      backgroundColor: colors.surface,
    },
  });
