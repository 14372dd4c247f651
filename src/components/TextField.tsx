import { useState, type ReactNode, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { countGraphemes } from 'unicode-segmenter/grapheme';

import { RADIUS, TOUCH_TARGET } from '@/src/theme/sizes';
import { themedStyles } from '@/src/theme/themedStyles';
import { TYPE } from '@/src/theme/typography';
import { usePalette } from '@/src/theme/usePalette';

import { Field, type FieldProps } from './Field';
import { Text } from './Text';

const BORDER_WIDTH = 1.5;

export interface TextFieldProps extends FieldProps, Omit<TextInputProps, 'style'> {
  value: string;
  /** Shows a count against this limit. Typing past it is never cut short; the form refuses it. */
  characterLimit?: number;
  /** A control beside the box. */
  accessory?: ReactNode;
  ref?: Ref<TextInput>;
}

function CharacterCount({ text, limit }: { text: string; limit: number }): ReactNode {
  const styles = useStyles();
  const count = countGraphemes(text.trim());
  return (
    <Text variant="value" tone={count > limit ? 'danger' : 'secondary'} style={styles.count}>
      {`${count} / ${limit}`}
    </Text>
  );
}

export function TextField({
  label,
  hideLabel,
  hint,
  error,
  style,
  characterLimit,
  accessory,
  ...input
}: TextFieldProps): ReactNode {
  const styles = useStyles();
  const palette = usePalette();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <Field label={label} hideLabel={hideLabel} hint={hint} error={error} style={style}>
      <View style={styles.line}>
        <View
          style={[styles.box, isFocused && styles.focused, error !== undefined && styles.wrong]}
        >
          <TextInput
            aria-label={label}
            keyboardAppearance={palette.scheme}
            placeholderTextColor={palette.secondaryText}
            cursorColor={palette.accent}
            style={[TYPE.input, styles.input, input.multiline && styles.multiline]}
            {...input}
            onFocus={(event) => {
              setIsFocused(true);
              input.onFocus?.(event);
            }}
            onBlur={(event) => {
              setIsFocused(false);
              input.onBlur?.(event);
            }}
          />
          {characterLimit !== undefined && (
            <CharacterCount text={input.value} limit={characterLimit} />
          )}
        </View>
        {accessory}
      </View>
    </Field>
  );
}

const useStyles = themedStyles((palette) => ({
  line: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  box: {
    flex: 1,
    minHeight: TOUCH_TARGET,
    borderRadius: RADIUS.control,
    borderWidth: BORDER_WIDTH,
    borderColor: palette.control,
    backgroundColor: palette.control,
  },
  focused: { borderColor: palette.accent },
  wrong: { borderColor: palette.danger },
  input: {
    minHeight: TOUCH_TARGET - 2 * BORDER_WIDTH,
    paddingHorizontal: 11,
    paddingVertical: 9,
    color: palette.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 58, textAlignVertical: 'top' },
  count: { alignSelf: 'flex-end', paddingHorizontal: 11, paddingBottom: 7 },
}));
