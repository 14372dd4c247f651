import type { ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import { ScrollView, View } from 'react-native';

import { Pill } from '@/src/components/Pill';
import { TextField } from '@/src/components/TextField';
import { readPrompt } from '@/src/composer/prompt/readPrompt';
import { suggestionsFor } from '@/src/composer/prompt/suggestions';
import { CATEGORIES } from '@/src/music/categories';
import { MAX_PROMPT_CHARACTERS } from '@/src/project/limits';
import { GUTTER } from '@/src/theme/sizes';
import { themedStyles } from '@/src/theme/themedStyles';

import { usablePrompt, type Choices, type TypedChoices } from './generateForm';
import { UnderstoodWords } from './UnderstoodWords';

const VOCAL_HINT = 'Vocals are wordless singing or chops.';

interface PromptFieldProps {
  control: Control<TypedChoices, unknown, Choices>;
  col: number;
}

function withWords(prompt: string, words: string): string {
  const start = prompt.trimEnd().replace(/,$/, '');
  return start === '' ? words : `${start}, ${words}`;
}

export function PromptField({ control, col }: PromptFieldProps): ReactNode {
  const styles = useStyles();
  const category = CATEGORIES[col];
  const {
    field: { ref, value: prompt, onChange, onBlur },
    fieldState,
  } = useController({ control, name: 'prompt' });
  const usable = usablePrompt(prompt);

  return (
    <View style={styles.field}>
      <TextField
        ref={ref}
        label="Prompt"
        hideLabel
        placeholder="Describe the sound (optional)"
        value={prompt}
        onChangeText={onChange}
        onBlur={onBlur}
        error={fieldState.error?.message}
        hint={category === 'Vocal' ? VOCAL_HINT : undefined}
        characterLimit={MAX_PROMPT_CHARACTERS}
        multiline
        autoCapitalize="none"
        returnKeyType="done"
        submitBehavior="blurAndSubmit"
      />
      {usable !== '' && (
        <UnderstoodWords words={readPrompt(usable, category).understood} col={col} />
      )}
      <ScrollView
        horizontal
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        style={styles.edgeToEdge}
        contentContainerStyle={styles.suggestions}
      >
        {suggestionsFor(usable, category).map((words) => (
          <Pill
            key={words}
            label={`+ ${words}`}
            accessibilityLabel={`Add ${words}`}
            onPress={() => onChange(withWords(prompt, words))}
            style={styles.suggestion}
          />
        ))}
      </ScrollView>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  field: { gap: 8 },
  edgeToEdge: { marginHorizontal: -GUTTER, marginVertical: -4 },
  suggestions: { gap: 6, paddingHorizontal: GUTTER, paddingVertical: 4 },
  suggestion: {
    paddingHorizontal: 12,
    borderRadius: 18,
    borderWidth: 1,
    borderColor: palette.track,
    backgroundColor: 'transparent',
  },
}));
