import type { DiscardGuard } from '@/hooks/useDiscardGuard';

import { Dialog } from './Dialog';

interface DiscardDialogProps extends DiscardGuard {
  title?: string;
  message?: string;
}

export function DiscardDialog({
  isConfirmationVisible,
  confirmDiscard,
  cancelDiscard,
  title = 'Discard your changes?',
  message = "They haven't been saved.",
}: DiscardDialogProps) {
  return (
    <Dialog
      isVisible={isConfirmationVisible}
      title={title}
      message={message}
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      isDestructive
      onConfirm={confirmDiscard}
      onClose={cancelDiscard}
    />
  );
}
