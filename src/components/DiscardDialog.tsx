import type { ReactNode } from 'react';

import { ConfirmDialog } from './ConfirmDialog';

interface DiscardDialogProps {
  onDiscard(): void;
  onClose(): void;
}

/** Asks before typed text is lost. */
export function DiscardDialog({ onDiscard, onClose }: DiscardDialogProps): ReactNode {
  return (
    <ConfirmDialog
      title="Discard what you typed?"
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      destructive
      onConfirm={onDiscard}
      onClose={onClose}
    />
  );
}
