import { StyleSheet, View } from 'react-native';

import { KeyFrameView, type KeyFrameViewProps } from '@/components/player/KeyFrameView';
import { OverlayButton } from '@/components/player/OverlayButton';
import { useLayoutSize } from '@/hooks/useLayoutSize';
import { radii, spacing } from '@/utils/theme';

const FRAME_ASPECT_RATIO = 1.6;

/** The space for the button at the athlete's left, as a fraction of the athlete's height. */
const BUTTON_MARGIN_FRACTION = 0.35;

interface EvidenceFrameProps extends Omit<KeyFrameViewProps, 'viewport'> {
  /** Undefined while there is no video to show the frame in. */
  onShow: (() => void) | undefined;
}

export function EvidenceFrame({ keyFrame, clip, evidence, onShow }: EvidenceFrameProps) {
  const [{ width }, onLayout] = useLayoutSize();
  const { athleteBox } = keyFrame;
  const margin = (athleteBox.height * BUTTON_MARGIN_FRACTION * clip.heightPx) / clip.widthPx;
  const framedBox = { ...athleteBox, x: athleteBox.x - margin, width: athleteBox.width + margin };

  return (
    <View onLayout={onLayout} style={styles.frame}>
      <KeyFrameView
        keyFrame={{ ...keyFrame, athleteBox: framedBox }}
        clip={clip}
        evidence={evidence}
        viewport={{ width, height: width / FRAME_ASPECT_RATIO }}
      />
      {onShow && (
        <View style={styles.button}>
          <OverlayButton icon="play" label="Show me" onPress={onShow} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    width: '100%',
    aspectRatio: FRAME_ASPECT_RATIO,
    borderRadius: radii.control,
    overflow: 'hidden',
  },
  button: { position: 'absolute', left: spacing.sm, top: spacing.xs },
});
