import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a Pressable with a role, a pressed state and a disabled state. */
export function Touchable({ style, role = 'button', ...pressableProps }: TouchableProps) {
  const isDimmed = pressableProps.disabled && !pressableProps['aria-busy'];
  return (
    <Pressable
      role={role}
      style={({ pressed }) => [style, pressed && styles.pressed, isDimmed && styles.disabled]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.5 },
});
