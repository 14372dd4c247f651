import type { ReactNode } from 'react';

import { Button } from './Button';
import { ButtonRow } from './ButtonRow';
import { Dialog } from './Dialog';

interface ConfirmDialogProps {
  title: string;
  message?: string;
  /** The verb, such as "Delete". */
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
  onConfirm(): void;
  /** Called on either answer, before `onConfirm`. */
  onClose(): void;
}

export function ConfirmDialog({
  confirmLabel,
  cancelLabel = 'Cancel',
  destructive = false,
  onConfirm,
  onClose,
  ...wording
}: ConfirmDialogProps): ReactNode {
  return (
    <Dialog {...wording} onClose={onClose}>
      <ButtonRow>
        <Button label={cancelLabel} onPress={onClose} />
        <Button
          label={confirmLabel}
          kind={destructive ? 'danger' : 'primary'}
          onPress={() => {
            onClose();
            onConfirm();
          }}
        />
      </ButtonRow>
    </Dialog>
  );
}
