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
    hint: 'One file for each column, with its fader, pan and ducking. Mute, solo and the master are ignored.',
  },
};
const RANGE_LABELS = { song: 'Whole arrangement', loop: 'Loop region' };

interface ExportOptionsProps {
  choices: ExportChoices;
  onChange(choices: ExportChoices): void;
}

export function ExportOptions({ choices, onChange }: ExportOptionsProps): ReactNode {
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
      />
      <PillGroup
        label="Range"
        options={['song', 'loop'] as const}
        labelOf={(range) => RANGE_LABELS[range]}
        isDisabled={(range) => range === 'loop' && !hasLoop}
        hint={hasLoop ? undefined : 'Set a loop in the arrangement to export part of the song.'}
        value={choices.range}
        onChange={(range) => onChange({ ...choices, range })}
      />
      <View style={styles.format}>
        <PillGroup
          label="Sample rate"
          options={SAMPLE_RATES_HZ}
          labelOf={formatSampleRate}
          value={choices.sampleRateHz}
          onChange={(sampleRateHz) => onChange({ ...choices, sampleRateHz })}
        />
        <PillGroup
          label="Bit depth"
          options={BIT_DEPTHS}
          labelOf={formatBitDepth}
          value={choices.bitDepth}
          onChange={(bitDepth) => onChange({ ...choices, bitDepth })}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  format: { flexDirection: 'row', flexWrap: 'wrap', rowGap: 16, columnGap: 20 },
});
