import { ClipEditor } from '@/components/trim/ClipEditor';
import { Button, EmptyState, Screen, StackHeader } from '@/components/ui';
import { getRejectionWording } from '@/lib/clips/rejectionWording';
import { getUneditedClip } from '@/lib/clips/trimRange';
import type { RootStackScreenProps } from '@/navigation/types';

export function TrimScreen({ navigation, route: { params } }: RootStackScreenProps<'Trim'>) {
  if ('rejection' in params) {
    return (
      <Screen
        header={<StackHeader />}
        footer={<Button label="Try another clip" onPress={navigation.goBack} />}
      >
        <EmptyState icon="film" tone="error" {...getRejectionWording(params.rejection)} />
      </Screen>
    );
  }

  // Setup opens this screen above itself, so that its form keeps what was typed.
  if ('trimRange' in params) {
    return (
      <ClipEditor
        initialValue={params}
        ownsDraft={false}
        onContinue={(editedClip) => navigation.popTo('Setup', { editedClip }, { merge: true })}
      />
    );
  }

  return (
    <ClipEditor
      initialValue={getUneditedClip(params.clip)}
      ownsDraft
      onContinue={(editedClip) => navigation.navigate('Setup', { editedClip })}
    />
  );
}
