import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { tapeSemitones } from '@/src/audio/bakeClip';
import { formatBars, formatDecibels, formatSigned, joinDetails } from '@/src/components/format';
import { PillGroup } from '@/src/components/PillGroup';
import { useIsShort } from '@/src/hooks/useIsShort';
import { useIsWide } from '@/src/hooks/useIsWide';
import { CLIP_GAIN_DB, PITCH_SEMITONES, STRETCHES } from '@/src/project/limits';
import { playedBars } from '@/src/project/queries';
import type { Clip } from '@/src/project/records';

import { SliderRow } from './SliderRow';

const MODES = ['pitchKept', 'tape'] as const;
const MODE_NAMES: Record<Clip['stretchMode'], string> = { pitchKept: 'Pitch kept', tape: 'Tape' };
const GAIN_STEP_DB = 0.5;

interface ClipControlsProps {
  clip: Clip;
  onChange(changes: Partial<Clip>): void;
}

function formatSemitones(semitones: number): string {
  return `${formatSigned(semitones)} st`;
}

function Choices({ clip, onChange }: ClipControlsProps): ReactNode {
  const isWide = useIsWide();
  const isShort = useIsShort();

  function describeStretch(stretch: Clip['stretch']): string {
    const parts = [`${stretch}×`, formatBars(playedBars({ ...clip, stretch }))];
    return isShort ? parts.join('\n') : joinDetails(...parts);
  }

  return (
    <>
      <PillGroup
        label="Stretch"
        options={STRETCHES}
        value={clip.stretch}
        labelOf={describeStretch}
        onChange={(stretch) => onChange({ stretch })}
        pillStyle={isWide || isShort ? styles.fourToALine : [styles.twoToALine, styles.even]}
      />
      <View style={styles.sideBySide}>
        <PillGroup
          label="Mode"
          options={MODES}
          value={clip.stretchMode}
          labelOf={(mode) => MODE_NAMES[mode]}
          onChange={(stretchMode) => onChange({ stretchMode })}
          style={styles.half}
          pillStyle={styles.twoToALine}
        />
        <PillGroup
          label="Direction"
          options={[false, true]}
          value={clip.reversed}
          labelOf={(reversed) => (reversed ? 'Reverse' : 'Forward')}
          onChange={(reversed) => onChange({ reversed })}
          style={styles.half}
          pillStyle={styles.twoToALine}
        />
      </View>
    </>
  );
}

export function ClipControls({ clip, onChange }: ClipControlsProps): ReactNode {
  const fromTape = tapeSemitones(clip);
  return (
    <>
      <Choices clip={clip} onChange={onChange} />
      <View style={styles.sliders}>
        <SliderRow
          label="Pitch"
          value={clip.pitchSemitones}
          range={PITCH_SEMITONES}
          step={1}
          format={formatSemitones}
          footnote={fromTape === 0 ? undefined : `${formatSigned(fromTape)} by tape`}
          onChange={(pitchSemitones) => onChange({ pitchSemitones })}
        />
        <SliderRow
          label="Gain"
          value={clip.gainDb}
          range={CLIP_GAIN_DB}
          step={GAIN_STEP_DB}
          format={formatDecibels}
          onChange={(gainDb) => onChange({ gainDb })}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  fourToALine: { flexGrow: 1, flexBasis: '20%', paddingHorizontal: 6 },
  twoToALine: { flexGrow: 1, minWidth: '47%', paddingHorizontal: 4 },
  even: { flexBasis: 0 },
  sideBySide: { flexDirection: 'row', gap: 20 },
  half: { flex: 1 },
  sliders: { gap: 4, marginBottom: -4 },
});
