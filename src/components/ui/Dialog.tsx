import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { useThemedStyles } from '@/hooks/useThemedStyles';
import { radii, spacing, type Theme } from '@/utils/theme';

import { AppText } from './AppText';
import { Button } from './Button';
import { ModalOverlay } from './ModalOverlay';

interface DialogProps {
  isVisible: boolean;
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm: () => void;
  onClose: () => void;
  isDestructive?: boolean;
  isConfirming?: boolean;
  children?: ReactNode;
}

export function Dialog({
  isVisible,
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  onConfirm,
  onClose,
  isDestructive = false,
  isConfirming = false,
  children,
}: DialogProps) {
  const styles = useThemedStyles(createStyles);

  function closeIfIdle() {
    if (!isConfirming) onClose();
  }

  return (
    <ModalOverlay isVisible={isVisible} onClose={closeIfIdle} justifyContent="center">
      <View style={styles.dialog}>
        <ScrollView
          alwaysBounceVertical={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
        >
          <AppText role="heading" variant="heading">
            {title}
          </AppText>
          {!!message && <AppText color="onSurfaceVariant">{message}</AppText>}
          {children}
          <View style={styles.actions}>
            <Button
              label={confirmLabel}
              variant={isDestructive ? 'danger' : 'primary'}
              isLoading={isConfirming}
              onPress={() => onConfirm()}
            />
            <Button
              label={cancelLabel}
              variant="secondary"
              disabled={isConfirming}
              onPress={onClose}
            />
          </View>
        </ScrollView>
      </View>
    </ModalOverlay>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    dialog: {
      flexShrink: 1,
      alignSelf: 'center',
      width: '90%',
      maxWidth: 400,
      marginBottom: spacing.md,
      borderRadius: radii.sheet,
      borderWidth: 1,
      borderColor: colors.divider,
      backgroundColor: colors.surface,
    },
    content: { gap: spacing.md, padding: spacing.xl },
    actions: { gap: spacing.sm, marginTop: spacing.sm },
  });
