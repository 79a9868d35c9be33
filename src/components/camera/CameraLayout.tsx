import type { ReactNode, Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { EmptyState, ScreenStatusBar } from '@/components/ui';
import { useServices } from '@/contexts/ServicesContext';
import { DarkTheme } from '@/contexts/ThemeContext';
import type { CameraPreviewState } from '@/hooks/useCameraPreview';
import { useIsLandscape } from '@/hooks/useIsLandscape';
import { useKeepAwake } from '@/hooks/useKeepAwake';
import { useThemedStyles } from '@/hooks/useThemedStyles';
import type { CameraRecorder } from '@/services/types';
import { MIN_TOUCH_TARGET, spacing, type Theme } from '@/utils/theme';

interface CameraLayoutProps {
  preview: CameraPreviewState;
  recorderRef: Ref<CameraRecorder>;
  headerLeft: ReactNode;
  headerCentre: ReactNode;
  headerRight?: ReactNode;
  /** Below the picture in portrait, and beside it in landscape. */
  controls: ReactNode;
  /** Fills the space that the header and controls leave. */
  children: ReactNode;
}

/** A full-screen camera preview under a header and controls. */
export function CameraLayout({
  preview,
  recorderRef,
  headerLeft,
  headerCentre,
  headerRight,
  controls,
  children,
}: CameraLayoutProps) {
  const styles = useThemedStyles(createStyles);
  const { Preview } = useServices().camera;
  const isLandscape = useIsLandscape();
  const isUnavailable = preview.status === 'unavailable';
  useKeepAwake();

  return (
    <DarkTheme>
      <View style={styles.screen}>
        <ScreenStatusBar />
        {preview.isMounted && (
          <Preview
            ref={recorderRef}
            style={StyleSheet.absoluteFill}
            onReady={() => preview.setStatus('ready')}
            onError={() => preview.setStatus('unavailable')}
          />
        )}
        <SafeAreaView style={[styles.overlay, isLandscape && styles.landscapeOverlay]}>
          <View style={styles.viewfinder}>
            <View style={styles.header}>
              <View style={styles.headerSide}>{headerLeft}</View>
              <View style={styles.headerCentre}>{!isUnavailable && headerCentre}</View>
              <View style={styles.headerSide}>{headerRight}</View>
            </View>
            {isUnavailable ? (
              <EmptyState
                icon="videocam-off"
                title="The camera didn't start"
                message="Another app may be using it. Close that app, then try again."
                actionLabel="Try again"
                onAction={preview.restartPreview}
              />
            ) : (
              children
            )}
          </View>
          {!isUnavailable && controls}
        </SafeAreaView>
      </View>
    </DarkTheme>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    screen: { flex: 1, backgroundColor: colors.videoBackground },
    overlay: { flex: 1, gap: spacing.lg, padding: spacing.lg },
    landscapeOverlay: { flexDirection: 'row' },
    viewfinder: { flex: 1, minHeight: MIN_TOUCH_TARGET, gap: spacing.md },
    header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
    headerSide: { width: MIN_TOUCH_TARGET, height: MIN_TOUCH_TARGET },
    headerCentre: { flex: 1, alignItems: 'center' },
  });
