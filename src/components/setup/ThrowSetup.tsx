import { useNavigation } from '@react-navigation/native';
import { useRef } from 'react';
import type { ScrollView } from 'react-native';

import { ClipCard } from '@/components/capture/ClipCard';
import { QuotaBanner } from '@/components/capture/QuotaBanner';
import { Banner, Button, DiscardDialog, OfflineBanner, Screen, StackHeader } from '@/components/ui';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useProfile } from '@/hooks/useProfile';
import { useSetupForm } from '@/hooks/useSetupForm';
import { useSubmitThrow } from '@/hooks/useSubmitThrow';
import type { AnalysisDetail } from '@/lib/api/types';
import { getNoThrowTip, isSetupMismatch } from '@/lib/processing/noThrowWording';
import { getResubmissionValues, type SetupOutput } from '@/lib/setup/setupForm';
import { buildSubmission, type SetupSource } from '@/lib/setup/submission';
import { formatMegabytes } from '@/utils/clipFormat';

import { DetailFields } from './DetailFields';
import { SetupFields } from './SetupFields';

function getReanalysisMessage({ noThrow }: AnalysisDetail): string {
  return noThrow && isSetupMismatch(noThrow.reason)
    ? `${getNoThrowTip(noThrow)} Check the details below, then submit.`
    : "Change the focus or the details, then submit. It counts as one of today's analyses.";
}

export function ThrowSetup(source: SetupSource) {
  const { analysis, item } = source;
  const navigation = useNavigation();
  const { units } = useProfile();
  const scrollRef = useRef<ScrollView>(null);
  const earlierDetails = analysis ?? item?.details;
  const setupForm = useSetupForm(
    earlierDetails && getResubmissionValues(earlierDetails, analysis?.noThrow, units),
  );
  const { formState } = setupForm.form;
  const { dirtyFields } = formState;
  const guard = useDiscardGuard(!!(dirtyFields.distance || dirtyFields.note));
  const submitMutation = useSubmitThrow(guard.allowLeaving);
  const editedClip = source.editedClip ?? item?.editedClip;

  function submitThrow(output: SetupOutput) {
    // Feet are rounded for display, so an untouched field keeps the stored value.
    const distance =
      earlierDetails && !dirtyFields.distance ? earlierDetails.distance : output.distance;
    submitMutation.mutate(buildSubmission({ ...output, distance }, source));
  }

  return (
    <Screen
      scrollRef={scrollRef}
      header={<StackHeader title={analysis ? 'Re-analyse' : 'Set up analysis'} />}
      footer={
        <Button
          label="Submit"
          isLoading={formState.isSubmitting || submitMutation.isPending || submitMutation.isSuccess}
          onPress={() => setupForm.submitForm(submitThrow, scrollRef.current)}
        />
      }
    >
      {editedClip && (
        <ClipCard
          editedClip={editedClip}
          detail={`${formatMegabytes(editedClip.clip.sizeBytes)} MB`}
          actionLabel="Edit"
          onPress={() => navigation.navigate('Trim', editedClip)}
        />
      )}
      {analysis && !source.editedClip && (
        <Banner
          tone="info"
          icon="cloud-done"
          title="Same clip, no new upload"
          message={getReanalysisMessage(analysis)}
        />
      )}
      <OfflineBanner message="You're offline. Submit now and it will send when you have signal." />
      <QuotaBanner advice="Submit now and it will be sent then." />
      <SetupFields {...setupForm} />
      <DetailFields form={setupForm.form} />
      <DiscardDialog
        {...guard}
        title="Discard these details?"
        message="What you typed won't be kept."
      />
    </Screen>
  );
}
