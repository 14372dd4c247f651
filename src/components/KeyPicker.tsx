import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useIsWide } from '@/src/hooks/useIsWide';
import { KEY_MODES, KEY_ROOTS, scaleNoteNames, type Key, type KeyMode } from '@/src/music/key';

import { Field } from './Field';
import { PillGroup } from './PillGroup';

const MODE_LABELS: Record<KeyMode, string> = { major: 'Major', minor: 'Minor' };

interface KeyPickerProps {
  value: Key;
  onChange(key: Key): void;
}

export function KeyPicker({ value, onChange }: KeyPickerProps): ReactNode {
  const isWide = useIsWide();
  return (
    <Field label="Key">
      <PillGroup
        label="Key root"
        hideLabel
        options={KEY_ROOTS}
        labelOf={(root) => scaleNoteNames({ ...value, root })[0]}
        value={value.root}
        onChange={(root) => onChange({ ...value, root })}
        fillsLine
        pillStyle={[styles.unpadded, isWide ? styles.twelveToALine : styles.sixToALine]}
      />
      <PillGroup
        label="Key mode"
        hideLabel
        options={KEY_MODES}
        labelOf={(mode) => MODE_LABELS[mode]}
        value={value.mode}
        onChange={(mode) => onChange({ ...value, mode })}
        fillsLine
        pillStyle={[styles.unpadded, styles.twoToALine]}
      />
    </Field>
  );
}

const styles = StyleSheet.create({
  unpadded: { paddingHorizontal: 0 },
  twelveToALine: { flexBasis: '6%' },
  sixToALine: { flexBasis: '13.5%' },
  twoToALine: { flexBasis: '40%' },
});
