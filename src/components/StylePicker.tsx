import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { STYLE_IDS, STYLE_LABELS, type StyleId } from '@/src/composer/styleNames';
import { useIsWide } from '@/src/hooks/useIsWide';

import { PillGroup } from './PillGroup';

interface StylePickerProps {
  label?: string;
  hint?: string;
  value: StyleId;
  onChange(style: StyleId): void;
}

export function StylePicker({ label = 'Style', ...props }: StylePickerProps): ReactNode {
  const isWide = useIsWide();
  return (
    <PillGroup
      label={label}
      options={STYLE_IDS}
      labelOf={(style) => STYLE_LABELS[style]}
      fillsLine
      pillStyle={isWide ? styles.sixToALine : styles.justified}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  sixToALine: { minWidth: '15.5%', paddingHorizontal: 4 },
  // Narrow enough for three lines on a small phone.
  justified: { paddingHorizontal: 9 },
});
