import type { ReactNode } from 'react';

import { ConfirmDialog } from './ConfirmDialog';

interface DiscardDialogProps {
  onDiscard(): void;
  onClose(): void;
}

/** Asks before something typed or picked is lost. */
export function DiscardDialog({ onDiscard, onClose }: DiscardDialogProps): ReactNode {
  return (
    <ConfirmDialog
      title="Discard your changes?"
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      destructive
      onConfirm={onDiscard}
      onClose={onClose}
    />
  );
}
