import { zodResolver } from '@hookform/resolvers/zod';
import { useRouter } from 'expo-router';
import { useRef, useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { Keyboard, type ScrollView } from 'react-native';

import { Button } from '@/src/components/Button';
import { ButtonRow } from '@/src/components/ButtonRow';
import { formatBpm, joinDetails } from '@/src/components/format';
import { Sheet } from '@/src/components/Sheet';
import { useGoBack } from '@/src/hooks/useGoBack';
import { useHaptics } from '@/src/hooks/useHaptics';
import { useIsWide } from '@/src/hooks/useIsWide';
import { useProject, useSession } from '@/src/hooks/useSession';
import { CATEGORIES } from '@/src/music/categories';
import { progressionName } from '@/src/music/chordNames';
import { keyName } from '@/src/music/key';
import { clipAt, keyOf, type LoadedClip, type Pad } from '@/src/project/queries';
import type { ProjectDocument } from '@/src/project/records';

import { generateForm, startingChoices, styleInForce } from './generateForm';
import { OptionFields } from './OptionFields';
import { PadStatusCard } from './PadStatusCard';
import { PromptField } from './PromptField';
import { useArrangementQuestion } from './useArrangementQuestion';
import { useVariations } from './useVariations';
import { VariationList } from './VariationList';

/** On a phone the chords get a line of their own, or it would break in the middle of them. */
function describeRow({ project, scenes }: ProjectDocument, row: number, isWide: boolean): string {
  const key = keyOf(project);
  const { name, chords } = scenes[row];
  const chordNames = progressionName(chords[key.mode], key);
  const setting = joinDetails(name, keyName(key), formatBpm(project.bpm));
  return isWide ? joinDetails(setting, chordNames) : `${setting}\n${chordNames}`;
}

export function GenerateSheet({ pad }: { pad: Pad }): ReactNode {
  const { project, generation } = useSession();
  const router = useRouter();
  const goBack = useGoBack();
  const haptics = useHaptics();
  const isWide = useIsWide();
  const scroller = useRef<ScrollView>(null);
  const subtitle = useProject((document) => describeRow(document, pad.row, isWide));
  const clip = useProject((document) => clipAt(document, pad));
  const variations = useVariations(pad);
  const [ask, question] = useArrangementQuestion();
  const [defaultValues] = useState(() => startingChoices(project.getState(), pad));
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(generateForm),
    defaultValues,
  });
  const category = CATEGORIES[pad.col];
  const hasTypedPrompt = formState.dirtyFields.prompt === true;
  const { chosen } = variations;

  function showResults(): void {
    scroller.current?.scrollToEnd();
  }

  function generate(): Promise<void> {
    return handleSubmit((choices) => {
      Keyboard.dismiss();
      const style = styleInForce(choices.prompt, choices.style, pad.col);
      variations.generate({ ...choices, style });
      showResults();
    })();
  }

  function putOnPad(variation: LoadedClip): void {
    function run(): void {
      generation.commitVariation(variation);
      haptics('success');
      goBack();
    }
    if (clip) ask({ clips: [clip], subject: clip.name, verb: 'Replace', run });
    else run();
  }

  function openEditor(id: string): void {
    const editor = { pathname: '/clip', params: { id } } as const;
    // A typed prompt waits under the editor. Otherwise the editor closes straight to the grid.
    if (hasTypedPrompt) router.push(editor);
    else router.replace(editor);
  }

  const hasResults = variations.clips.length > 0;
  const footer = hasResults ? (
    <ButtonRow>
      <Button label="Generate again" onPress={generate} />
      <Button
        label="Use on pad"
        kind="primary"
        disabled={!chosen}
        onPress={() => chosen && putOnPad(chosen)}
      />
    </ButtonRow>
  ) : (
    <Button label="Generate" icon="sparkles" kind="primary" onPress={generate} />
  );

  return (
    <Sheet
      title={`Generate ${category}`}
      subtitle={subtitle}
      footer={footer}
      hasUnsavedInput={hasTypedPrompt}
      scrollRef={scroller}
    >
      {clip && <PadStatusCard clip={clip} onEdit={() => openEditor(clip.id)} />}
      <PromptField control={control} col={pad.col} />
      <OptionFields control={control} col={pad.col} />
      {hasResults && <VariationList variations={variations} onAppear={showResults} />}
      {question}
    </Sheet>
  );
}
