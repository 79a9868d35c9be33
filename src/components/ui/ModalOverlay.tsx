import type { ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  Modal,
  Pressable,
  StyleSheet,
  View,
  type ViewStyle,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useThemedStyles } from '@/hooks/useThemedStyles';
import { spacing, type Theme } from '@/utils/theme';

export interface ModalOverlayProps {
  isVisible: boolean;
  /** Called on a press outside the content, and on the system's back or escape gesture. */
  onClose: () => void;
  /** Called once the overlay has left the screen. Android never calls it. */
  onDismiss?: () => void;
  justifyContent: ViewStyle['justifyContent'];
  children: ReactNode;
}

/** The dimmed layer under dialogs and sheets. */
export function ModalOverlay({
  isVisible,
  onClose,
  onDismiss,
  justifyContent,
  children,
}: ModalOverlayProps) {
  const styles = useThemedStyles(createStyles);
  const insets = useSafeAreaInsets();
  return (
    <Modal
      visible={isVisible}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onClose}
      onDismiss={onDismiss}
    >
      <Pressable aria-hidden tabIndex={-1} style={styles.scrim} onPress={onClose} />
      <KeyboardAvoidingView behavior="padding" style={styles.container}>
        <View
          onAccessibilityEscape={onClose}
          style={[styles.container, { justifyContent, paddingTop: insets.top + spacing.md }]}
        >
          {children}
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    scrim: { position: 'absolute', inset: 0, backgroundColor: colors.scrim },
    container: { flex: 1, pointerEvents: 'box-none' },
  });
