import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { explain } from '@/src/notices/explain';
import { nameInput } from '@/src/project/inputs';
import { FADE } from '@/src/theme/motion';

import { Button } from './Button';
import { ButtonRow } from './ButtonRow';
import { Dialog } from './Dialog';
import { DiscardDialog } from './DiscardDialog';
import { FormTextField } from './FormTextField';

const renameForm = z.object({ name: nameInput });

interface RenameDialogProps {
  title: string;
  name: string;
  /** If it fails, the dialog stays open with the typed name and the reason. */
  onRename(name: string): void | Promise<void>;
  onClose(): void;
}

export function RenameDialog({ title, name, onRename, onClose }: RenameDialogProps): ReactNode {
  const { control, handleSubmit, setError, setFocus, formState } = useForm({
    resolver: zodResolver(renameForm),
    defaultValues: { name },
  });
  const { isDirty, isSubmitting } = formState;
  const [isAsking, setIsAsking] = useState(false);

  // Android opens no keyboard for a field that takes the focus before its dialog's window is up.
  useEffect(() => {
    if (isAsking) return;
    const timer = setTimeout(() => setFocus('name'), FADE.duration);
    return () => clearTimeout(timer);
  }, [isAsking, setFocus]);

  const save = handleSubmit(async (typed) => {
    try {
      if (typed.name !== name) await onRename(typed.name);
      onClose();
    } catch (error) {
      setError('name', { message: `The name could not be saved. ${explain(error)}` });
    }
  });

  if (isAsking) return <DiscardDialog onDiscard={onClose} onClose={() => setIsAsking(false)} />;

  return (
    <Dialog kind="form" title={title} onClose={isDirty ? () => setIsAsking(true) : onClose}>
      <FormTextField
        control={control}
        name="name"
        label="Name"
        hideLabel
        selectTextOnFocus
        returnKeyType="done"
        submitBehavior="submit"
        onSubmitEditing={() => save()}
      />
      <ButtonRow>
        <Button label="Cancel" onPress={onClose} />
        <Button label="Save" kind="primary" busy={isSubmitting} onPress={save} />
      </ButtonRow>
    </Dialog>
  );
}
