import type { StyleId } from '@/src/composer/styleNames';
import { HAT_LANE, KICK_LANE, SNARE_LANE } from '@/src/model/encoding/drumFrames';
import {
  decodeVelocity,
  isOnset,
  LANES,
  LATEST,
  STEPS_PER_TIMING,
  TOUCH_FIELD,
  VELOCITY_FIELD,
  type Frame,
} from '@/src/model/encoding/frame';
import type { ComposedRow } from '@/test/composing/composeRow';
import type { Example } from '@/training/example';

import { encodeClip, type SideBySide } from './clips';
import { earthMoversDistance } from './distance';
import type { Splits } from './splits';
import type { Row } from './table';

/** The styles that both our kits and the corpus's drummers play by hand. */
const PLAYED_STYLES: (StyleId | undefined)[] = ['funk', 'boom-bap', 'lo-fi'];

function distance(first: number[], second: number[]): string {
  return earthMoversDistance(first, second).toFixed(3);
}

function valuesOf(frames: Frame[], lane: number, field: number): number[] {
  return frames.filter((frame) => isOnset(frame[lane])).map((frame) => frame[field + lane]);
}

function velocities(frames: Frame[], lane: number): number[] {
  return valuesOf(frames, lane, VELOCITY_FIELD).map(decodeVelocity);
}

function timings(frames: Frame[]): number[] {
  return LANES.flatMap((lane) => valuesOf(frames, lane, TOUCH_FIELD))
    .filter((touch) => touch <= LATEST)
    .map((timing) => timing * STEPS_PER_TIMING);
}

function played(examples: Example[]): Frame[] {
  return examples
    .filter(({ setting }) => setting.origin === 'drummer' && PLAYED_STYLES.includes(setting.style))
    .flatMap(({ frames }) => frames);
}

function composed(rows: ComposedRow[]): Frame[] {
  return rows
    .filter(({ Drums }) => PLAYED_STYLES.includes(Drums.context.style))
    .flatMap(({ Drums }) => encodeClip(Drums).frames);
}

export function compareDrumFeel(rows: SideBySide<ComposedRow[]>, splits: Splits): Row[] {
  const drummers = played(splits.test);
  const compare = (Drums: string, frames: Frame[]): Row => ({
    Drums,
    'Kick velocity': distance(velocities(frames, KICK_LANE), velocities(drummers, KICK_LANE)),
    'Snare velocity': distance(velocities(frames, SNARE_LANE), velocities(drummers, SNARE_LANE)),
    'Hat velocity': distance(velocities(frames, HAT_LANE), velocities(drummers, HAT_LANE)),
    'Timing, in steps': distance(timings(frames), timings(drummers)),
  });
  return [
    compare('Model', composed(rows.model)),
    compare('Preview', composed(rows.preview)),
    compare('Training performances', played(splits.training)),
  ];
}
