import { useState, type ReactNode } from 'react';

import { ActionMenu, type MenuAction } from '@/src/components/ActionMenu';
import { ConfirmDialog } from '@/src/components/ConfirmDialog';
import { RenameDialog } from '@/src/components/RenameDialog';
import { useCore } from '@/src/hooks/useCore';
import { explain } from '@/src/notices/explain';

interface ProjectMenuProps {
  projectId: string;
  name: string;
  /** A project that cannot be read can only be deleted. */
  isUnreadable?: boolean;
  /** Listed above the project's own actions. */
  otherActions?: readonly MenuAction[];
  onClose(): void;
}

/** Rename, duplicate and delete, with the dialogs that they lead to. */
export function ProjectMenu({
  projectId,
  name,
  isUnreadable = false,
  otherActions = [],
  onClose,
}: ProjectMenuProps): ReactNode {
  const { workspace, notices } = useCore();
  const [step, setStep] = useState<'menu' | 'rename' | 'delete'>('menu');

  function reportFailure(verb: string, error: unknown): void {
    notices.show({ tone: 'problem', message: `“${name}” could not be ${verb}. ${explain(error)}` });
  }

  async function duplicate(): Promise<void> {
    try {
      await workspace.duplicate(projectId);
      notices.show({ tone: 'info', message: `A copy of “${name}” is in your projects.` });
    } catch (error) {
      reportFailure('duplicated', error);
    }
  }

  if (step === 'rename') {
    return (
      <RenameDialog
        title="Rename project"
        name={name}
        onRename={(newName) => workspace.rename(projectId, newName)}
        onClose={onClose}
      />
    );
  }

  if (step === 'delete') {
    return (
      <ConfirmDialog
        title={`Delete “${name}”?`}
        message="Its clips and its arrangement are removed from this device. This cannot be undone."
        confirmLabel="Delete"
        destructive
        onConfirm={() =>
          workspace.remove(projectId).catch((error) => reportFailure('deleted', error))
        }
        onClose={onClose}
      />
    );
  }

  const startsGroup = otherActions.length > 0;
  const actions: MenuAction[] = [
    ...otherActions,
    {
      label: 'Rename',
      icon: 'edit',
      disabled: isUnreadable,
      startsGroup,
      staysOpen: true,
      run: () => setStep('rename'),
    },
    { label: 'Duplicate', icon: 'duplicate', disabled: isUnreadable, run: duplicate },
    {
      label: 'Delete',
      icon: 'delete',
      destructive: true,
      staysOpen: true,
      run: () => setStep('delete'),
    },
  ];
  return <ActionMenu title={name} actions={actions} onClose={onClose} />;
}
