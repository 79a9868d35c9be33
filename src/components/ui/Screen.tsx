import { useState, type ReactNode, type Ref } from 'react';
import {
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useLayoutSize } from '@/hooks/useLayoutSize';
import { useThemedStyles } from '@/hooks/useThemedStyles';
import { spacing, type Theme } from '@/utils/theme';

import { ScreenStatusBar } from './ScreenStatusBar';

interface ScreenProps {
  header?: ReactNode;
  /** Stays below the content and above the keyboard. */
  footer?: ReactNode;
  /** Fills the screen behind the content and the system bars. */
  backdrop?: ReactNode;
  isScrollable?: boolean;
  isPadded?: boolean;
  /** The tab bar already covers the bottom safe area. */
  isTab?: boolean;
  scrollRef?: Ref<ScrollView>;
  contentStyle?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

export function Screen({
  header,
  footer,
  backdrop,
  isScrollable = true,
  isPadded = true,
  isTab = false,
  scrollRef,
  contentStyle,
  children,
}: ScreenProps) {
  const styles = useThemedStyles(createStyles);
  const insets = useSafeAreaInsets();
  const bottomInset = isTab ? 0 : insets.bottom;
  // Without a footer, the content scrolls under the home indicator and ends clear of it.
  const scrollInset = isScrollable && !footer ? bottomInset : 0;
  const safeAreaStyle = {
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
    paddingBottom: bottomInset - scrollInset,
  };
  const contentStyles = [isPadded && styles.paddedContent, contentStyle];
  const [viewport, onLayout] = useLayoutSize();
  const [contentHeight, setContentHeight] = useState(0);
  const isContentUnderFooter = contentHeight > viewport.height + spacing.xl;

  return (
    <View style={[styles.screen, safeAreaStyle]}>
      <ScreenStatusBar />
      {backdrop && <View style={StyleSheet.absoluteFill}>{backdrop}</View>}
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        {header}
        {isScrollable ? (
          <ScrollView
            ref={scrollRef}
            onLayout={onLayout}
            onContentSizeChange={(_width, height) => setContentHeight(height)}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[
              styles.scrollContent,
              { paddingBottom: spacing.xl + scrollInset },
              contentStyles,
            ]}
          >
            {children}
          </ScrollView>
        ) : (
          <View style={[styles.fill, contentStyles]}>{children}</View>
        )}
        {footer && (
          <View style={[styles.footer, isContentUnderFooter && styles.dividedFooter]}>
            {footer}
          </View>
        )}
      </KeyboardAvoidingView>
    </View>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    screen: { flex: 1, backgroundColor: colors.screenBackground },
    fill: { flex: 1 },
    scrollContent: { flexGrow: 1 },
    paddedContent: { gap: spacing.md, paddingHorizontal: spacing.xl },
    footer: {
      gap: spacing.md,
      paddingHorizontal: spacing.xl,
      paddingVertical: spacing.md,
      borderTopWidth: 1,
      borderTopColor: colors.transparent,
    },
    dividedFooter: { borderTopColor: colors.divider },
  });
