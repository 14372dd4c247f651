import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { DRUMS_COL, isAudible } from '@/src/audio/mixRules';
import { useProject, useSession } from '@/src/hooks/useSession';
import { changeColumn } from '@/src/project/edits';
import { DUCK_DB, PAN } from '@/src/project/limits';
import { DEFAULT_DUCK_DB } from '@/src/project/newProject';
import type { Column } from '@/src/project/records';
import { usePalette } from '@/src/theme/usePalette';

import { Pill } from '../Pill';

import { Fader } from './Fader';
import { MuteAndSolo } from './MuteAndSolo';
import { Strip } from './Strip';
import { StripSlider } from './StripSlider';

function formatPan(pan: number): string {
  if (pan === 0) return 'C';
  return `${pan < 0 ? 'L' : 'R'}${Math.abs(pan)}`;
}

export function ColumnStrip({ col, width }: { col: number; width: number }): ReactNode {
  const { project, playback } = useSession();
  const palette = usePalette();
  const column = useProject(({ columns }) => columns[col]);
  const { category, gainDb, pan, sidechainOn, duckDb } = column;
  const isHeard = useProject(({ columns }) => isAudible(columns[col], columns));
  const change = (changes: Partial<Column>): void => project.edit(changeColumn(col, changes));
  const color = isHeard ? palette.columns[col].fill : palette.faint;
  const isTrigger = col === DRUMS_COL;

  return (
    <Strip name={category} width={width} nameColor={palette.columns[col].text}>
      <StripSlider
        caption="Pan"
        label={`${category} pan`}
        value={pan}
        range={PAN}
        step={2}
        nudge={10}
        resetValue={0}
        fillFrom={0}
        format={formatPan}
        onChange={(moved) => change({ pan: moved })}
        color={color}
      />
      <Fader
        name={category}
        gainDb={gainDb}
        color={color}
        onChange={(moved) => change({ gainDb: moved })}
        readPeak={() => playback.meters.columnPeak(col)}
      />
      <MuteAndSolo column={column} stripWidth={width} onChange={change} />
      <Pill
        role="switch"
        label={isTrigger ? 'Trigger' : 'Sidechain'}
        accessibilityLabel={isTrigger ? 'Drums trigger the sidechain' : `${category} sidechain`}
        selected={sidechainOn}
        disabled={isTrigger}
        onPress={() => change({ sidechainOn: !sidechainOn })}
        fitted
        live
        style={styles.sidechain}
      />
      <StripSlider
        caption="Duck"
        label={`${category} duck depth`}
        value={duckDb}
        range={DUCK_DB}
        step={1}
        resetValue={DEFAULT_DUCK_DB}
        format={(decibels) => `${decibels} dB`}
        disabled={!sidechainOn}
        onChange={(moved) => change({ duckDb: moved })}
      />
    </Strip>
  );
}

const styles = StyleSheet.create({ sidechain: { marginVertical: 6, paddingHorizontal: 0 } });
