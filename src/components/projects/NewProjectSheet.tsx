import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactNode } from 'react';
import { Controller, useForm, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/src/components/Button';
import { formatBpm, joinDetails } from '@/src/components/format';
import { FormTextField } from '@/src/components/FormTextField';
import { KeyPicker } from '@/src/components/KeyPicker';
import { Pill } from '@/src/components/Pill';
import { PillGroup } from '@/src/components/PillGroup';
import { ProblemText } from '@/src/components/ProblemText';
import { Sheet } from '@/src/components/Sheet';
import { StylePicker } from '@/src/components/StylePicker';
import { STYLE_LABELS } from '@/src/composer/styleNames';
import { STYLES } from '@/src/composer/styles/styles';
import { useCore } from '@/src/hooks/useCore';
import { keyName } from '@/src/music/key';
import { METERS } from '@/src/music/meter';
import { explain } from '@/src/notices/explain';
import { bpmInput } from '@/src/project/inputs';
import { TOUCH_TARGET } from '@/src/theme/sizes';

import { newProjectForm, startingValues } from './newProjectForm';
import { useSwitchToProject } from './useSwitchToProject';

export function NewProjectSheet(): ReactNode {
  const { workspace } = useCore();
  const switchToProject = useSwitchToProject();
  const [defaultValues] = useState(() => startingValues(workspace.projects.getState()));
  const { control, handleSubmit, setValue, setError, formState } = useForm({
    resolver: zodResolver(newProjectForm),
    mode: 'onTouched',
    defaultValues,
  });
  const [style, typedBpm, key, meter] = useWatch({
    control,
    name: ['defaultStyle', 'bpm', 'key', 'meter'],
  });
  const { usualBpm } = STYLES[style];

  const create = handleSubmit(async (choices) => {
    try {
      switchToProject(await workspace.create(choices));
    } catch (error) {
      setError('root', { message: `The project could not be created. ${explain(error)}` });
    }
  });

  const usualBpmOffer = bpmInput.safeParse(typedBpm).data !== usualBpm && (
    <Pill
      label={`Use ${usualBpm}`}
      onPress={() => setValue('bpm', String(usualBpm), { shouldDirty: true, shouldValidate: true })}
      style={styles.asTallAsField}
    />
  );

  return (
    <Sheet
      title="New project"
      subtitle={joinDetails(STYLE_LABELS[style], keyName(key), meter)}
      hasUnsavedInput={formState.isDirty}
      footer={
        <>
          <ProblemText message={formState.errors.root?.message} />
          <Button
            kind="primary"
            label="Create"
            busy={formState.isSubmitting || formState.isSubmitSuccessful}
            onPress={create}
          />
        </>
      }
    >
      <FormTextField
        control={control}
        name="name"
        label="Name"
        selectTextOnFocus
        returnKeyType="done"
      />
      <Controller
        control={control}
        name="defaultStyle"
        render={({ field }) => (
          <StylePicker label="Default style" value={field.value} onChange={field.onChange} />
        )}
      />
      <View style={styles.pair}>
        <FormTextField
          control={control}
          name="bpm"
          label="BPM"
          hint={`${STYLE_LABELS[style]} is usually ${formatBpm(usualBpm)}.`}
          inputMode="decimal"
          returnKeyType="done"
          selectTextOnFocus
          accessory={usualBpmOffer}
          style={styles.half}
        />
        <Controller
          control={control}
          name="meter"
          render={({ field }) => (
            <PillGroup
              label="Time signature"
              hint="This cannot be changed later."
              options={METERS}
              value={field.value}
              onChange={field.onChange}
              style={styles.half}
              fillsLine
              pillStyle={styles.asTallAsField}
            />
          )}
        />
      </View>
      <Controller
        control={control}
        name="key"
        render={({ field }) => <KeyPicker value={field.value} onChange={field.onChange} />}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  pair: { flexDirection: 'row', flexWrap: 'wrap', gap: 16 },
  half: { flexGrow: 1, flexBasis: 240 },
  asTallAsField: { minHeight: TOUCH_TARGET },
});
