import { useNavigation } from '@react-navigation/native';

import { Dialog, ErrorBanner } from '@/components/ui';
import { useDeleteAnalysis } from '@/hooks/useDeleteAnalysis';

interface DeleteAnalysisDialogProps {
  analysisId: string;
  isVisible: boolean;
  onClose: () => void;
}

export function DeleteAnalysisDialog({
  analysisId,
  isVisible,
  onClose,
}: DeleteAnalysisDialogProps) {
  const navigation = useNavigation();
  const deletion = useDeleteAnalysis(analysisId, () => {
    onClose();
    navigation.goBack();
  });

  return (
    <Dialog
      isVisible={isVisible}
      title="Delete this analysis?"
      message="Its score, fixes and drills go for good. So does its clip, unless another analysis uses it."
      confirmLabel="Delete"
      isDestructive
      isConfirming={deletion.isPending}
      onConfirm={deletion.mutate}
      onClose={() => {
        deletion.reset();
        onClose();
      }}
    >
      <ErrorBanner error={deletion.error} />
    </Dialog>
  );
}
