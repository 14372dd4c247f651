import type { ReactNode } from 'react';
import { useController, useWatch, type Control } from 'react-hook-form';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import { FormTextField } from '@/src/components/FormTextField';
import { PillGroup } from '@/src/components/PillGroup';
import { StylePicker } from '@/src/components/StylePicker';
import { VARIATION_COUNTS } from '@/src/generation/variations';
import { CLIP_LENGTHS_BARS } from '@/src/music/categories';
import { TOUCH_TARGET } from '@/src/theme/sizes';

import { styleInForce, type Choices, type TypedChoices } from './generateForm';

const PROMPT_NAMES_STYLE = 'The prompt names this style. Remove that word to pick another.';
const NARROWEST_PILL = 36;

/** Sizes a group by its pills, so that those of both groups come out equally wide. */
function shareOfLine(pillCount: number): ViewStyle {
  return { flexGrow: pillCount, flexBasis: (pillCount - 1) * TOUCH_TARGET + NARROWEST_PILL };
}

interface OptionFieldsProps {
  control: Control<TypedChoices, unknown, Choices>;
  col: number;
}

export function OptionFields({ control, col }: OptionFieldsProps): ReactNode {
  const { field: style } = useController({ control, name: 'style' });
  const { field: bars } = useController({ control, name: 'bars' });
  const { field: count } = useController({ control, name: 'count' });
  const prompt = useWatch({ control, name: 'prompt' });
  const shownStyle = styleInForce(prompt, style.value, col);

  return (
    <>
      <StylePicker
        value={shownStyle}
        onChange={style.onChange}
        hint={shownStyle === style.value ? undefined : PROMPT_NAMES_STYLE}
      />
      <View style={styles.line}>
        <PillGroup
          label="Bars"
          options={CLIP_LENGTHS_BARS}
          value={bars.value}
          onChange={bars.onChange}
          style={shareOfLine(CLIP_LENGTHS_BARS.length)}
          pillStyle={styles.pill}
        />
        <PillGroup
          label="Variations"
          options={VARIATION_COUNTS}
          value={count.value}
          onChange={count.onChange}
          style={shareOfLine(VARIATION_COUNTS.length)}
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
  line: { flexDirection: 'row', flexWrap: 'wrap', rowGap: 16, columnGap: 24 },
  pill: { flexGrow: 1, minWidth: NARROWEST_PILL, minHeight: TOUCH_TARGET, paddingHorizontal: 8 },
  seed: { flexGrow: 1, flexBasis: 150 },
});
