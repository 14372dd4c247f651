import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { Field, type FieldProps } from './Field';
import { Pill } from './Pill';

interface PillGroupProps<Value> extends FieldProps {
  options: readonly Value[];
  value: Value;
  onChange(value: Value): void;
  labelOf?(value: Value): string;
  isDisabled?(value: Value): boolean;
  /** Shares the line out between the pills. */
  fillsLine?: boolean;
  pillStyle?: StyleProp<ViewStyle>;
}

/** One choice out of a few, all in view. */
export function PillGroup<Value extends string | number | boolean | null>({
  options,
  value,
  onChange,
  labelOf = String,
  isDisabled,
  fillsLine = false,
  pillStyle,
  ...field
}: PillGroupProps<Value>): ReactNode {
  return (
    <Field {...field}>
      <View accessibilityRole="radiogroup" aria-label={field.label} style={styles.pills}>
        {options.map((option) => (
          <Pill
            key={String(option)}
            role="radio"
            label={labelOf(option)}
            selected={option === value}
            disabled={isDisabled?.(option)}
            onPress={() => onChange(option)}
            style={[fillsLine && styles.filling, pillStyle]}
          />
        ))}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  pills: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  filling: { flexGrow: 1 },
});
