import { useNavigation } from '@react-navigation/native';

import { FilmingTips } from '@/components/capture/FilmingTips';
import { PermissionDialog } from '@/components/capture/PermissionDialog';
import { Banner, Button, Card } from '@/components/ui';
import { useOpenCamera } from '@/hooks/useOpenCamera';
import { useProfile } from '@/hooks/useProfile';
import { useSubmitThrow } from '@/hooks/useSubmitThrow';
import type { AnalysisDetail, NoThrowDetails } from '@/lib/api/types';
import { isDistanceInRange } from '@/lib/forms/throwFields';
import { getNoThrowTip, getNoThrowTitle, isSetupMismatch } from '@/lib/processing/noThrowWording';
import { describeRefund } from '@/lib/processing/quotaWording';
import { applyDetectedSetup, describeDetectedSetup } from '@/lib/setup/detectedSetup';
import { buildSubmission } from '@/lib/setup/submission';
import type { QueueItem } from '@/lib/uploadQueue/types';

import { StoppedStatus } from './StoppedStatus';

interface Action {
  label: string;
  isLoading?: boolean;
  onPress: () => void;
}

interface NoThrowStatusProps {
  analysis: AnalysisDetail;
  noThrow: NoThrowDetails;
  item: QueueItem | undefined;
}

export function NoThrowStatus({ analysis, noThrow, item }: NoThrowStatusProps) {
  const { id, event, distance } = analysis;
  const navigation = useNavigation();
  const { quota } = useProfile();
  const { cameraGate, openCamera } = useOpenCamera();
  const submitMutation = useSubmitThrow();
  const detectedSetup = applyDetectedSetup(analysis, noThrow);

  /** Returns the primary action, the secondary one and the tip's, if it has one. */
  function getActions(): [Action, Action, Action?] {
    const filmAction = { label: 'Film again', onPress: openCamera };
    const setupAction = {
      label: event === 'shot' ? 'Change event, hand or style' : 'Change event or hand',
      onPress: () => navigation.navigate('Setup', { analysisId: id }),
    };
    const detectedName = describeDetectedSetup(noThrow);
    const isDistanceValid = distance === null || isDistanceInRange(distance, detectedSetup.event);
    if (detectedName && isDistanceValid) {
      const submitAction = {
        label: `Analyse as ${detectedName}`,
        isLoading: submitMutation.isPending || submitMutation.isSuccess,
        onPress: () => submitMutation.mutate(buildSubmission(detectedSetup, { analysis, item })),
      };
      return [submitAction, setupAction, filmAction];
    }
    if (isSetupMismatch(noThrow.reason)) return [setupAction, filmAction];

    // The throw may be in a part of the phone's file that was trimmed off, or need rotating.
    const editedClip = item?.editedClip;
    if (!editedClip) return [filmAction, setupAction];
    const openTrimAboveSetup = () => {
      setupAction.onPress();
      navigation.navigate('Trim', editedClip);
    };
    return [filmAction, setupAction, { label: 'Edit clip', onPress: openTrimAboveSetup }];
  }

  const [primaryAction, secondaryAction, tipAction] = getActions();
  return (
    <StoppedStatus
      analysisId={id}
      details={analysis}
      icon="scan"
      tone="action"
      title={getNoThrowTitle(noThrow.reason)}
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
        actionLabel={tipAction?.label}
        onAction={tipAction?.onPress}
      />
      <Card>
        <FilmingTips event={detectedSetup.event} handedness={detectedSetup.handedness} />
      </Card>
      <PermissionDialog gate={cameraGate} />
    </StoppedStatus>
  );
}
