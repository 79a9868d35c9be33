import { StyleSheet, View } from 'react-native';

import { AppText, Icon, ProgressRing } from '@/components/ui';
import { RECORDING_ANNOUNCEMENT } from '@/constants/filming';
import { useIsLandscape } from '@/hooks/useIsLandscape';
import { useProfile } from '@/hooks/useProfile';
import type { PauseReason, PracticePhase } from '@/lib/practice/types';
import { describeUsedQuota } from '@/lib/processing/quotaWording';
import { getCurrentQuota } from '@/utils/quota';
import type { ColorToken } from '@/utils/theme';

const PAUSE_MESSAGES: Record<PauseReason, string> = {
  user: 'Paused. Resume when you are ready.',
  background: 'Paused when you left the app.',
  cameraError: 'Paused, because the camera stopped recording.',
  storageError: "Paused. That clip couldn't be saved, so free up some space.",
};

export function PhaseStatus({ phase }: { phase: PracticePhase }) {
  const { quota } = useProfile();
  switch (phase.name) {
    case 'framing':
      return (
        <Message text="Prop the phone side-on, with the whole throw in frame. Volume up, silent mode off." />
      );
    case 'resting':
      return (
        <Countdown
          text="Recording starts in"
          remainingSec={phase.remainingSec}
          color="actionFill"
        />
      );
    case 'recording':
      return (
        <Countdown
          text={RECORDING_ANNOUNCEMENT}
          remainingSec={phase.remainingSec}
          color="statusError"
        />
      );
    case 'analysing':
      return <ProgressRing label="Analysing" size={56} strokeWidth={6} />;
    case 'announcing':
      return <Icon name="volume-high" size={40} color="actionFill" />;
    case 'setComplete':
      return <Message text="Set complete. Fetch your implements once nobody is throwing." />;
    case 'paused':
      return <Message text={PAUSE_MESSAGES[phase.reason]} />;
    case 'quotaReached':
      return (
        <Message text={`Practice has stopped. ${describeUsedQuota(getCurrentQuota(quota))}`} />
      );
  }
}

function Message({ text }: { text: string }) {
  return (
    <AppText color="onOverlayVariant" align="center">
      {text}
    </AppText>
  );
}

interface CountdownProps {
  text: string;
  remainingSec: number;
  color: ColorToken;
}

function Countdown({ text, remainingSec, color }: CountdownProps) {
  const isLandscape = useIsLandscape();
  return (
    <View accessible role="timer">
      <Message text={text} />
      <AppText
        variant="display"
        color={color}
        align="center"
        allowFontScaling={false}
        style={!isLandscape && styles.largeDigits}
      >
        {remainingSec}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  largeDigits: { fontSize: 96, lineHeight: 104 },
});
