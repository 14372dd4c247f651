import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { PillGroup } from '@/src/components/PillGroup';
import { BIT_DEPTHS, SAMPLE_RATES_HZ, type ExportChoices } from '@/src/export/exportPlan';
import { useProject } from '@/src/hooks/useSession';

import { formatBitDepth, formatSampleRate } from './describePlan';

const MODES = {
  mix: { label: 'Mixdown', hint: 'One stereo file of the song as you hear it.' },
  stems: {
    label: 'Stems',
    hint: 'A file for each column, with its fader, pan and ducking, but no mute, solo or master.',
  },
};
const RANGE_LABELS = { song: 'Whole arrangement', loop: 'Loop region' };

interface ExportOptionsProps {
  choices: ExportChoices;
  onChange(choices: ExportChoices): void;
  /** Shown under Mode, where a small phone has it in view without scrolling. */
  note: ReactNode;
}

export function ExportOptions({ choices, onChange, note }: ExportOptionsProps): ReactNode {
  const hasLoop = useProject((document) => document.project.loopRegion !== null);
  return (
    <>
      <PillGroup
        label="Mode"
        options={['mix', 'stems'] as const}
        labelOf={(mode) => MODES[mode].label}
        hint={MODES[choices.mode].hint}
        value={choices.mode}
        onChange={(mode) => onChange({ ...choices, mode })}
        pillStyle={styles.pill}
      />
      {note}
      <PillGroup
        label="Range"
        options={['song', 'loop'] as const}
        labelOf={(range) => RANGE_LABELS[range]}
        isDisabled={(range) => range === 'loop' && !hasLoop}
        hint={hasLoop ? undefined : 'Set a loop in Arrange to export just that part.'}
        value={choices.range}
        onChange={(range) => onChange({ ...choices, range })}
        pillStyle={styles.pill}
      />
      <View style={styles.format}>
        <PillGroup
          label="Sample rate"
          options={SAMPLE_RATES_HZ}
          labelOf={formatSampleRate}
          value={choices.sampleRateHz}
          onChange={(sampleRateHz) => onChange({ ...choices, sampleRateHz })}
          style={styles.half}
          pillStyle={styles.pill}
        />
        <PillGroup
          label="Bit depth"
          options={BIT_DEPTHS}
          labelOf={formatBitDepth}
          value={choices.bitDepth}
          onChange={(bitDepth) => onChange({ ...choices, bitDepth })}
          style={styles.half}
          pillStyle={styles.pill}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  format: { flexDirection: 'row', gap: 20 },
  half: { flex: 1 },
  pill: { flexGrow: 1, minWidth: '47%', paddingHorizontal: 4 },
});
