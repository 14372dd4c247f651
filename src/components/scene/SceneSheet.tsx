import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { z } from 'zod';
import { useShallow } from 'zustand/react/shallow';

import { regenerateRowInItsStyle } from '@/src/actions/regenerateRow';
import { Button } from '@/src/components/Button';
import { ButtonRow } from '@/src/components/ButtonRow';
import { formatCount, joinDetails } from '@/src/components/format';
import { FormTextField } from '@/src/components/FormTextField';
import { useArrangementQuestion } from '@/src/components/generate/useArrangementQuestion';
import { Sheet } from '@/src/components/Sheet';
import { StylePicker } from '@/src/components/StylePicker';
import { STYLE_IDS, STYLE_LABELS, type StyleId } from '@/src/composer/styleNames';
import { STYLES } from '@/src/composer/styles/styles';
import { useGoBack } from '@/src/hooks/useGoBack';
import { useProject, useSession } from '@/src/hooks/useSession';
import { changeScene } from '@/src/project/edits';
import { changeSceneStyle, inOrder } from '@/src/project/gridEdits';
import { nameInput } from '@/src/project/inputs';
import { loadedClipsInRow } from '@/src/project/queries';

import { RowChords } from './RowChords';

const sceneForm = z.object({ name: nameInput, style: z.enum(STYLE_IDS) });

function explainStyle(style: StyleId, clipCount: number): string {
  const label = STYLE_LABELS[style];
  if (clipCount === 0) {
    return `Clips in this row will be ${label}, which is usually near ${STYLES[style].usualBpm} BPM.`;
  }
  const clips = formatCount(clipCount, 'clip');
  return `New clips will be ${label}. Regenerate row also remakes the ${clips} already here, keeping prompts and seeds.`;
}

export function SceneSheet({ row }: { row: number }): ReactNode {
  const session = useSession();
  const goBack = useGoBack();
  const scene = useProject(({ scenes }) => scenes[row]);
  const clips = useProject(useShallow((document) => loadedClipsInRow(document, row)));
  const [ask, question] = useArrangementQuestion();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(sceneForm),
    defaultValues: { name: scene.name, style: scene.style },
  });
  const { field: style } = useController({ control, name: 'style' });

  function save(chosen: z.output<typeof sceneForm>): void {
    const rename = changeScene(row, { name: chosen.name });
    session.project.edit(inOrder(rename, changeSceneStyle(row, chosen.style)));
    session.generation.noteUse({ row });
    goBack();
  }

  function saveAndRegenerate(chosen: z.output<typeof sceneForm>): void {
    function run(): void {
      save(chosen);
      void regenerateRowInItsStyle(session, row);
    }
    ask({ clips, subject: chosen.name, verb: 'Regenerate', run });
  }

  return (
    <Sheet
      title="Edit scene"
      subtitle={joinDetails(`Row ${row + 1}`, formatCount(clips.length, 'clip'))}
      hasUnsavedInput={formState.isDirty}
      footer={
        <ButtonRow>
          {clips.length > 0 && (
            <Button label="Regenerate row" onPress={handleSubmit(saveAndRegenerate)} />
          )}
          <Button label="Save" kind="primary" onPress={handleSubmit(save)} />
        </ButtonRow>
      }
    >
      <FormTextField
        control={control}
        name="name"
        label="Name"
        selectTextOnFocus
        returnKeyType="done"
      />
      <StylePicker
        value={style.value}
        onChange={style.onChange}
        hint={explainStyle(style.value, clips.length)}
      />
      <RowChords row={row} style={style.value} />
      {question}
    </Sheet>
  );
}
