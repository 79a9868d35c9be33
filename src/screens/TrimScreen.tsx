import { ClipEditor } from '@/components/trim/ClipEditor';
import { DraftGuard } from '@/components/trim/DraftGuard';
import { UnusableClip } from '@/components/trim/UnusableClip';
import { getRejectionWording } from '@/lib/clips/rejectionWording';
import { getUneditedClip, hasSameEdits } from '@/lib/clips/trimRange';
import type { RootStackScreenProps } from '@/navigation/types';

export function TrimScreen({ navigation, route: { params } }: RootStackScreenProps<'Trim'>) {
  if ('rejection' in params) return <UnusableClip {...getRejectionWording(params.rejection)} />;

  // Setup opens this screen above itself, so that its form keeps what was typed. It uploads any
  // editedClip that it receives, so an unchanged one is not passed back.
  if ('trimRange' in params) {
    return (
      <ClipEditor
        initialValue={params}
        onContinue={(editedClip) =>
          hasSameEdits(editedClip, params)
            ? navigation.goBack()
            : navigation.popTo('Setup', { editedClip }, { merge: true })
        }
      />
    );
  }

  return (
    <>
      <ClipEditor
        initialValue={getUneditedClip(params.clip)}
        onContinue={(editedClip) => navigation.navigate('Setup', { editedClip })}
      />
      <DraftGuard clip={params.clip} />
    </>
  );
}
