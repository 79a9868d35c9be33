import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { Pill } from '@/components/ui';
import { useClipSource } from '@/hooks/useClipSource';
import { useIsOnline } from '@/hooks/useIsOnline';
import { usePoseTrack } from '@/hooks/usePoseTrack';
import type { PlaybackController } from '@/lib/playback/PlaybackController';
import type { CompletedAnalysis } from '@/lib/result/completedAnalysis';
import type { Size } from '@/utils/geometry';
import { spacing } from '@/utils/theme';

import { ClipVideo } from './ClipVideo';
import { FrameBackdrop } from './FrameBackdrop';
import { KeyFrameView } from './KeyFrameView';
import { OverlayButton } from './OverlayButton';

interface ClipPlayerProps {
  analysis: CompletedAnalysis;
  controller: PlaybackController;
  viewport: Size;
  /** False for a clip that follows the one for which `controller` was created. */
  isPrimary?: boolean;
  /** Absolutely positioned controls and captions. */
  children?: ReactNode;
}

/** A clip with its skeleton. The first fix's key frame stands in until the video is available. */
export function ClipPlayer({
  analysis,
  controller,
  viewport,
  isPrimary = true,
  children,
}: ClipPlayerProps) {
  const { result } = analysis;
  const [firstFix] = result.fixes;
  const isOnline = useIsOnline();
  const source = useClipSource(analysis);
  const poseQuery = usePoseTrack(analysis.id);
  const isVideoVisible = source.status === 'ready' && !poseQuery.isLoading;

  function renderNotice() {
    if (!isOnline && !isVideoVisible) {
      return <Pill tone="overlay" icon="cloud-offline" label="Video needs signal" />;
    }
    if (source.status === 'failed' && !source.isRefreshingUrl) {
      return (
        <OverlayButton icon="refresh" label="Video didn't load. Retry" onPress={source.retry} />
      );
    }
    if (!isVideoVisible) return <Pill tone="overlay" label="Loading video…" />;
    if (poseQuery.isError) {
      return (
        <OverlayButton
          icon="refresh"
          label="Skeleton didn't load. Retry"
          onPress={() => poseQuery.refetch()}
        />
      );
    }
    return null;
  }

  return (
    <View testID="clip-player" style={[styles.viewport, { height: viewport.height }]}>
      {firstFix && <FrameBackdrop imageUrl={firstFix.keyFrame.imageUrl} />}
      {source.status !== 'failed' && (
        <ClipVideo
          key={source.attemptNumber}
          source={source}
          controller={controller}
          result={result}
          track={isVideoVisible ? poseQuery.data : undefined}
          isPrimary={isPrimary}
          viewport={viewport}
        />
      )}
      {isVideoVisible && (
        <Pressable
          aria-hidden
          tabIndex={-1}
          style={StyleSheet.absoluteFill}
          onPress={controller.togglePlayback}
        />
      )}
      {!isVideoVisible && firstFix && (
        <KeyFrameView
          keyFrame={firstFix.keyFrame}
          evidence={firstFix.evidence}
          clip={result.clip}
          viewport={viewport}
        />
      )}
      <View style={styles.notice}>{renderNotice()}</View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  viewport: { overflow: 'hidden' },
  notice: { position: 'absolute', left: spacing.md, bottom: spacing.sm },
});
