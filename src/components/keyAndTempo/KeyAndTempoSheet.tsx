import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { Keyboard } from 'react-native';
import type { z } from 'zod';

import { changeBpm } from '@/src/actions/changeBpm';
import { changeKey } from '@/src/actions/changeKey';
import { Button } from '@/src/components/Button';
import { formatBpm, joinDetails } from '@/src/components/format';
import { FormTextField } from '@/src/components/FormTextField';
import { HeaderButton } from '@/src/components/HeaderButton';
import { KeyPicker } from '@/src/components/KeyPicker';
import { Sheet } from '@/src/components/Sheet';
import { useGoBack } from '@/src/hooks/useGoBack';
import { useProject, useSession } from '@/src/hooks/useSession';
import { keyName } from '@/src/music/key';
import { clamp } from '@/src/music/numbers';
import { MAX_BPM, MIN_BPM } from '@/src/music/time';
import { bpmInput } from '@/src/project/inputs';
import { mismatchedRows } from '@/src/project/mismatch';
import { keyOf, meterOf } from '@/src/project/queries';

import { keyAndTempoForm } from './keyAndTempoForm';
import { MismatchedRows } from './MismatchedRows';

/** Nothing changes until Apply, so that a half-typed tempo is never heard in the middle of a set. */
export function KeyAndTempoSheet(): ReactNode {
  const session = useSession();
  const goBack = useGoBack();
  const project = useProject((document) => document.project);
  const { control, handleSubmit, formState, getValues, setValue, reset } = useForm({
    resolver: zodResolver(keyAndTempoForm),
    defaultValues: { bpm: String(project.bpm), key: keyOf(project) },
  });
  const { field: key } = useController({ control, name: 'key' });

  function nudgeTempo(step: 1 | -1): void {
    const typedBpm = bpmInput.safeParse(getValues('bpm')).data ?? project.bpm;
    const nextWholeBpm = step > 0 ? Math.floor(typedBpm) + 1 : Math.ceil(typedBpm) - 1;
    const bpm = String(clamp(nextWholeBpm, MIN_BPM, MAX_BPM));
    setValue('bpm', bpm, { shouldDirty: true, shouldValidate: true });
  }

  function apply(chosen: z.output<typeof keyAndTempoForm>): void {
    Keyboard.dismiss();
    changeKey(session, chosen.key);
    changeBpm(session, chosen.bpm);
    reset({ ...chosen, bpm: String(chosen.bpm) });
    if (mismatchedRows(session.project.getState()).length === 0) goBack();
  }

  return (
    <Sheet
      title="Key and tempo"
      subtitle={joinDetails(keyName(keyOf(project)), formatBpm(project.bpm), meterOf(project))}
      hasUnsavedInput={formState.isDirty}
      footer={
        formState.isDirty ? (
          <Button label="Apply" kind="primary" onPress={handleSubmit(apply)} />
        ) : (
          <Button label="Done" onPress={goBack} />
        )
      }
    >
      <FormTextField
        control={control}
        name="bpm"
        label="BPM"
        inputMode="decimal"
        returnKeyType="done"
        selectTextOnFocus
        accessory={
          <>
            <HeaderButton icon="minus" label="Slower" onPress={() => nudgeTempo(-1)} />
            <HeaderButton icon="add" label="Faster" onPress={() => nudgeTempo(1)} />
          </>
        }
      />
      <KeyPicker value={key.value} onChange={key.onChange} />
      <MismatchedRows />
    </Sheet>
  );
}
