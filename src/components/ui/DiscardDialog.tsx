import type { DiscardGuard } from '@/hooks/useDiscardGuard';

import { Dialog } from './Dialog';

interface DiscardDialogProps extends DiscardGuard {
  title?: string;
  message?: string;
  cancelLabel?: string;
}

export function DiscardDialog({
  isConfirmationVisible,
  confirmDiscard,
  cancelDiscard,
  title = 'Discard your changes?',
  message = "They haven't been saved.",
  cancelLabel = 'Keep editing',
}: DiscardDialogProps) {
  return (
    <Dialog
      isVisible={isConfirmationVisible}
      title={title}
      message={message}
      confirmLabel="Discard"
      cancelLabel={cancelLabel}
      isDestructive
      onConfirm={confirmDiscard}
      onClose={cancelDiscard}
    />
  );
}
