import { StyleSheet, View } from 'react-native';

import { KeyFrameView, type KeyFrameViewProps } from '@/components/player/KeyFrameView';
import { OverlayButton } from '@/components/player/OverlayButton';
import { useLayoutSize } from '@/hooks/useLayoutSize';
import { radii, spacing } from '@/utils/theme';

const FRAME_HEIGHT = 200;

interface EvidenceFrameProps extends Omit<KeyFrameViewProps, 'viewport'> {
  /** Undefined while there is no video to show the frame in. */
  onShow: (() => void) | undefined;
}

export function EvidenceFrame({ onShow, ...keyFrameProps }: EvidenceFrameProps) {
  const [{ width }, onLayout] = useLayoutSize();
  return (
    <View onLayout={onLayout} style={styles.frame}>
      <KeyFrameView {...keyFrameProps} viewport={{ width, height: FRAME_HEIGHT }} />
      {onShow && (
        <View style={styles.button}>
          <OverlayButton icon="play" label="Show me" onPress={onShow} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { height: FRAME_HEIGHT, borderRadius: radii.control, overflow: 'hidden' },
  button: { position: 'absolute', left: spacing.sm, top: spacing.xs },
});
