import { useNavigation } from '@react-navigation/native';

import { FilmingTips } from '@/components/capture/FilmingTips';
import { PermissionDialog } from '@/components/capture/PermissionDialog';
import { Banner, Button, Card } from '@/components/ui';
import { useOpenCamera } from '@/hooks/useOpenCamera';
import { useProfile } from '@/hooks/useProfile';
import { ERROR_WORDING } from '@/lib/api/errorWording';
import type { AnalysisDetail, NoThrowDetails } from '@/lib/api/types';
import type { EditedClip } from '@/lib/clips/types';
import { getNoThrowTip, isSetupMismatch } from '@/lib/processing/noThrowWording';
import { describeRefund } from '@/lib/processing/quotaWording';

import { StoppedStatus } from './StoppedStatus';

interface NoThrowStatusProps {
  analysis: AnalysisDetail;
  noThrow: NoThrowDetails;
  /** The phone's own file: the throw may be in a part that was trimmed off, or need rotating. */
  editedClip: EditedClip | null | undefined;
}

export function NoThrowStatus({ analysis, noThrow, editedClip }: NoThrowStatusProps) {
  const { id, event, handedness } = analysis;
  const navigation = useNavigation();
  const { quota } = useProfile();
  const { cameraGate, openCamera } = useOpenCamera();

  const filmAction = { label: 'Film again', onPress: openCamera };
  const setupAction = {
    label: event === 'shot' ? 'Change event, hand or style' : 'Change event or hand',
    onPress: () => navigation.navigate('Setup', { analysisId: id }),
  };
  const isClipUsable = isSetupMismatch(noThrow.reason);
  const [primaryAction, secondaryAction] = isClipUsable
    ? [setupAction, filmAction]
    : [filmAction, setupAction];

  function openTrimAboveSetup() {
    setupAction.onPress();
    if (editedClip) navigation.navigate('Trim', editedClip);
  }

  return (
    <StoppedStatus
      analysisId={id}
      details={analysis}
      icon="scan"
      tone="action"
      title={ERROR_WORDING.no_throw_detected.title}
      message={describeRefund(quota)}
      footer={
        <>
          <Button {...primaryAction} />
          <Button {...secondaryAction} variant="secondary" />
        </>
      }
    >
      <Banner
        tone="action"
        icon="bulb"
        message={getNoThrowTip(noThrow)}
        actionLabel={editedClip && !isClipUsable ? 'Edit clip' : undefined}
        onAction={openTrimAboveSetup}
      />
      <Card>
        <FilmingTips
          event={noThrow.detectedEvent ?? event}
          handedness={noThrow.detectedHandedness ?? handedness}
        />
      </Card>
      <PermissionDialog gate={cameraGate} />
    </StoppedStatus>
  );
}
