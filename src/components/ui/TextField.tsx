import { useState, type Ref } from 'react';
import {
  StyleSheet,
  TextInput,
  View,
  type StyleProp,
  type TextInputProps,
  type ViewStyle,
} from 'react-native';

import { useTheme } from '@/contexts/ThemeContext';
import { useThemedStyles } from '@/hooks/useThemedStyles';
import {
  CONTROL_HEIGHT,
  fontFamilies,
  MAX_FONT_SCALE,
  radii,
  spacing,
  type Theme,
} from '@/utils/theme';

import { AppText } from './AppText';
import { FieldError } from './FieldError';

export interface TextFieldProps extends TextInputProps {
  label: string;
  /** Leaves the label to screen readers, where a nearby heading already shows it. */
  isLabelHidden?: boolean;
  suffix?: string;
  error?: string;
  /** Only outlines the field, where its parent shows the message of `error`. */
  isErrorMessageHidden?: boolean;
  containerStyle?: StyleProp<ViewStyle>;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  isLabelHidden = false,
  suffix,
  error,
  isErrorMessageHidden = false,
  containerStyle,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const { colors, isDark } = useTheme();
  const styles = useThemedStyles(createStyles);
  const [isFocused, setIsFocused] = useState(false);

  return (
    <View style={[styles.container, containerStyle]}>
      {!isLabelHidden && (
        <AppText variant="label" color="onSurfaceVariant" aria-hidden>
          {label}
        </AppText>
      )}
      <View style={[styles.box, isFocused && styles.focusedBox, !!error && styles.invalidBox]}>
        <TextInput
          aria-label={label}
          keyboardAppearance={isDark ? 'dark' : 'light'}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          placeholderTextColor={colors.onSurfaceVariant}
          // iOS scrolls a multiline input clear of the keyboard only if it does not scroll itself.
          scrollEnabled={!inputProps.multiline}
          selectionColor={colors.actionFill}
          style={[styles.input, inputProps.multiline && styles.multilineInput, style]}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          {...inputProps}
        />
        {!!suffix && (
          <AppText color="onSurfaceVariant" style={styles.suffix}>
            {suffix}
          </AppText>
        )}
      </View>
      {!!error && !isErrorMessageHidden && <FieldError message={error} />}
    </View>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    container: { gap: spacing.sm },
    box: {
      flexDirection: 'row',
      alignItems: 'center',
      borderRadius: radii.control,
      borderWidth: 1,
      borderColor: colors.controlBorder,
      backgroundColor: colors.surface,
    },
    focusedBox: { borderColor: colors.actionText },
    invalidBox: { borderColor: colors.statusError },
    input: {
      flex: 1,
      minWidth: 0,
      minHeight: CONTROL_HEIGHT - 2,
      paddingHorizontal: 14,
      fontFamily: fontFamilies.regular,
      fontSize: 16,
      color: colors.onSurface,
      // The box's border shows the focus.
      outlineStyle: 'solid',
      outlineWidth: 0,
    },
    multilineInput: { minHeight: 88, paddingTop: 14, paddingBottom: 14, textAlignVertical: 'top' },
    suffix: { paddingRight: 14 },
  });
