import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { ProblemText } from './ProblemText';
import { Text } from './Text';

export interface FieldProps {
  label: string;
  /** For a control whose purpose is plain to see. A screen reader still hears the label. */
  hideLabel?: boolean;
  hint?: string;
  /** Shown in place of the hint. */
  error?: string;
  style?: StyleProp<ViewStyle>;
}

/** A control with its heading above, and its hint or error below. */
export function Field({
  label,
  hideLabel = false,
  hint,
  error,
  style,
  children,
}: FieldProps & { children: ReactNode }): ReactNode {
  return (
    <View style={[styles.field, style]}>
      {!hideLabel && (
        <Text variant="heading" tone="secondary">
          {label}
        </Text>
      )}
      {children}
      <ProblemText message={error} />
      {error === undefined && hint !== undefined && (
        <Text variant="caption" tone="secondary">
          {hint}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: 8 } });
