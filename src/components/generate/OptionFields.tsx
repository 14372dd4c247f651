import type { ReactNode } from 'react';
import { useController, useWatch, type Control } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { FormTextField } from '@/src/components/FormTextField';
import { PillGroup } from '@/src/components/PillGroup';
import { StylePicker } from '@/src/components/StylePicker';
import { readPrompt } from '@/src/composer/prompt/readPrompt';
import { VARIATION_COUNTS } from '@/src/generation/variations';
import { useIsWide } from '@/src/hooks/useIsWide';
import { CATEGORIES, CLIP_LENGTHS_BARS } from '@/src/music/categories';
import { TOUCH_TARGET } from '@/src/theme/sizes';

import { usablePrompt, type Choices, type TypedChoices } from './generateForm';

const PROMPT_NAMES_STYLE = 'The prompt names this style. Remove that word to pick another.';

interface OptionFieldsProps {
  control: Control<TypedChoices, unknown, Choices>;
  col: number;
}

export function OptionFields({ control, col }: OptionFieldsProps): ReactNode {
  const isWide = useIsWide();
  const { field: style } = useController({ control, name: 'style' });
  const { field: bars } = useController({ control, name: 'bars' });
  const { field: count } = useController({ control, name: 'count' });
  const prompt = useWatch({ control, name: 'prompt' });
  const promptStyle = readPrompt(usablePrompt(prompt), CATEGORIES[col]).controls.style;

  return (
    <>
      <StylePicker
        value={promptStyle ?? style.value}
        onChange={style.onChange}
        hint={promptStyle && promptStyle !== style.value ? PROMPT_NAMES_STYLE : undefined}
      />
      <View style={[styles.line, isWide && styles.wideLine]}>
        <PillGroup
          label="Bars"
          options={CLIP_LENGTHS_BARS}
          value={bars.value}
          onChange={bars.onChange}
          pillStyle={styles.pill}
        />
        <PillGroup
          label="Variations"
          options={VARIATION_COUNTS}
          value={count.value}
          onChange={count.onChange}
          pillStyle={styles.pill}
        />
        <FormTextField
          control={control}
          name="seed"
          label="Seed"
          placeholder="Random"
          keyboardType="number-pad"
          returnKeyType="done"
          style={styles.seed}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', gap: 16 },
  wideLine: { columnGap: 48 },
  pill: { minHeight: TOUCH_TARGET },
  seed: { flexGrow: 1, flexBasis: 150 },
});
