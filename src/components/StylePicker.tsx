import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { STYLE_IDS, STYLE_LABELS, type StyleId } from '@/src/composer/styleNames';

import { PillGroup } from './PillGroup';

interface StylePickerProps {
  label?: string;
  hint?: string;
  value: StyleId;
  onChange(style: StyleId): void;
}

export function StylePicker({ label = 'Style', ...props }: StylePickerProps): ReactNode {
  return (
    <PillGroup
      label={label}
      options={STYLE_IDS}
      labelOf={(style) => STYLE_LABELS[style]}
      pillStyle={styles.justified}
      {...props}
    />
  );
}

/** Narrow enough for three lines on a small phone. */
const styles = StyleSheet.create({ justified: { flexGrow: 1, paddingHorizontal: 9 } });
