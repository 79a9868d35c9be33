import { StyleSheet, View, type ViewProps } from 'react-native';

import { spacing } from '@/utils/theme';

import { AppText, type AppTextProps } from './AppText';

export function SectionLabel(textProps: AppTextProps) {
  return <AppText role="heading" variant="label" color="onSurfaceVariant" {...textProps} />;
}

interface SectionProps extends ViewProps {
  label: string;
}

/** Content under a small capital label. */
export function Section({ label, style, children, ...viewProps }: SectionProps) {
  return (
    <View style={[styles.section, style]} {...viewProps}>
      <SectionLabel>{label}</SectionLabel>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm, marginTop: spacing.sm },
});
