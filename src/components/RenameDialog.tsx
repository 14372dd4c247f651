import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { explain } from '@/src/notices/explain';
import { nameInput } from '@/src/project/inputs';

import { Button } from './Button';
import { ButtonRow } from './ButtonRow';
import { Dialog } from './Dialog';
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
  const { control, handleSubmit, setError, formState } = useForm({
    resolver: zodResolver(renameForm),
    defaultValues: { name },
  });

  const save = handleSubmit(async (typed) => {
    try {
      if (typed.name !== name) await onRename(typed.name);
      onClose();
    } catch (error) {
      setError('name', { message: `The name could not be saved. ${explain(error)}` });
    }
  });

  return (
    <Dialog title={title} onClose={onClose}>
      <FormTextField
        control={control}
        name="name"
        label="Name"
        hideLabel
        autoFocus
        selectTextOnFocus
        returnKeyType="done"
        submitBehavior="submit"
        onSubmitEditing={() => save()}
      />
      <ButtonRow>
        <Button label="Cancel" onPress={onClose} />
        <Button label="Save" kind="primary" busy={formState.isSubmitting} onPress={save} />
      </ButtonRow>
    </Dialog>
  );
}
