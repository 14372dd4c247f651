import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { FADER_DB } from '@/src/project/limits';

import { Slider } from '../Slider';
import { Text } from '../Text';

import { FADER_TAPER, formatFader } from './faderScale';
import { LevelMeter } from './LevelMeter';

interface FaderProps {
  name: string;
  gainDb: number;
  color: string;
  onChange(gainDb: number): void;
  readPeak(): number;
}

/** A fader with its meter beside it and its value under it. */
export function Fader({ name, gainDb, color, onChange, readPeak }: FaderProps): ReactNode {
  return (
    <View style={styles.fader}>
      <View style={styles.travel}>
        <Slider
          label={`${name} volume`}
          value={gainDb}
          range={FADER_DB}
          step={0.1}
          nudge={1}
          resetValue={0}
          taper={FADER_TAPER}
          format={formatFader}
          onChange={onChange}
          color={color}
          vertical
        />
        <LevelMeter readPeak={readPeak} color={color} />
      </View>
      <Text aria-hidden variant="value" fitted adjustsFontSizeToFit>
        {formatFader(gainDb)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  // It reaches into the strip's padding, so that a slim strip has room for any value.
  fader: { flex: 1, alignItems: 'center', gap: 10, marginHorizontal: -4, paddingBottom: 6 },
  travel: { flex: 1, flexDirection: 'row', gap: 2, paddingRight: 8 },
});
