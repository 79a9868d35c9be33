import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { AppText } from '@/components/ui';
import { useTheme } from '@/contexts/ThemeContext';
import { useThemedStyles } from '@/hooks/useThemedStyles';
import { INPUT_LIMITS } from '@/lib/api/limits';
import { extractSignInCode } from '@/lib/forms/accountForms';
import { radii, spacing, type Theme } from '@/utils/theme';

interface CodeInputProps {
  code: string;
  isInvalid: boolean;
  onChange: (code: string) => void;
}

/** One invisible input over a box for each digit, so that paste and autofill work as usual. */
export function CodeInput({ code, isInvalid, onChange }: CodeInputProps) {
  const { isDark } = useTheme();
  const styles = useThemedStyles(createStyles);
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View>
      <View style={styles.boxes} aria-hidden>
        {Array.from({ length: INPUT_LIMITS.signInCodeLength }, (_, index) => (
          <View
            key={index}
            style={[
              styles.box,
              isInvalid && styles.invalidBox,
              isFocused && index === code.length && styles.activeBox,
            ]}
          >
            <AppText variant="heading">{code[index]}</AppText>
          </View>
        ))}
      </View>
      <TextInput
        aria-label="Six-digit code"
        value={code}
        onChangeText={(text) => onChange(extractSignInCode(text))}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        autoFocus
        caretHidden
        autoComplete="one-time-code"
        keyboardType="number-pad"
        keyboardAppearance={isDark ? 'dark' : 'light'}
        style={[StyleSheet.absoluteFill, styles.input]}
      />
    </View>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    boxes: { flexDirection: 'row', gap: spacing.sm },
    box: {
      flex: 1,
      alignItems: 'center',
      justifyContent: 'center',
      minHeight: 62,
      borderRadius: radii.control,
      borderWidth: 1,
      borderColor: colors.controlBorder,
      backgroundColor: colors.surface,
    },
    invalidBox: { borderColor: colors.statusError },
    activeBox: { borderColor: colors.actionText, backgroundColor: colors.actionTint },
    // iOS sends no touches to a view whose opacity is under 0.01.
    input: { opacity: 0.02, color: colors.transparent },
  });
