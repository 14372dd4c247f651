import { measureForm } from '@/src/model/encoding/form';
import { TOP_LANE, type Frame } from '@/src/model/encoding/frame';
import type { Setting } from '@/src/model/encoding/setting';
import { hearEnding } from '@/src/model/ending';
import { stepsPerBar } from '@/src/music/meter';
import { average, share } from '@/src/music/statistics';
import type { ComposedRow } from '@/test/composing/composeRow';

import { encodeClip, type SideBySide } from './clips';
import { countPitches } from './lines';
import type { Splits } from './splits';
import { percent, type Row } from './table';

const LEAST_RHYTHM_LIKENESS = 0.75;
const LEAST_NOTE_LIKENESS = 0.5;

interface Hook {
  setting: Pick<Setting, 'meter' | 'chords'>;
  frames: Frame[];
}

function repeatsABar({ setting, frames }: Hook, leastNotes: number): boolean {
  return measureForm(frames, stepsPerBar(setting.meter), [TOP_LANE])
    .flatMap(({ echoes }) => echoes)
    .some((echo) => echo && echo.rhythm >= LEAST_RHYTHM_LIKENESS && echo.notes >= leastNotes);
}

function describeHooks(Lines: string, hooks: Hook[]): Row {
  return {
    Lines,
    "Repeat a bar's rhythm": percent(share(hooks, (hook) => repeatsABar(hook, 0))),
    'And half its pitches': percent(share(hooks, (hook) => repeatsABar(hook, LEAST_NOTE_LIKENESS))),
    'End on the triad': percent(
      share(hooks, ({ setting, frames }) => hearEnding(setting, frames).isOnTriad),
    ),
    'Pitches used': average(hooks.map(({ frames }) => countPitches(frames))).toFixed(1),
  };
}

export function compareHooks(rows: SideBySide<ComposedRow[]>, { test }: Splits): Row[] {
  return (['Lead', 'Vocal'] as const).flatMap((category) => {
    const hooksOf = (composed: ComposedRow[]): Hook[] =>
      composed.map((row) => ({
        setting: row[category].context,
        frames: encodeClip(row[category]).frames,
      }));
    return [
      describeHooks(`${category}: model`, hooksOf(rows.model)),
      describeHooks(`${category}: preview`, hooksOf(rows.preview)),
      describeHooks(
        `${category}: people`,
        test.filter(({ setting }) => setting.category === category),
      ),
    ];
  });
}
