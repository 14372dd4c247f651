import { appendFileSync, mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { rhythmLanes } from '@/src/model/encoding/controls';
import { extendDraft, startDraft } from '@/src/model/encoding/draft';
import { FIELD_SIZES, isOnset, LANES } from '@/src/model/encoding/frame';
import { readMemory } from '@/src/model/encoding/memoryFeatures';
import { MOST_BAR_STEPS, readSetting } from '@/src/model/encoding/settingFeatures';
import { CLIP_LENGTHS_BARS } from '@/src/music/categories';

import type { Example } from './example';
import { LAYOUT } from './layout';

/** Marks a field with nothing to learn: the velocity of a rest, or a step past the end. */
const IGNORED = 255;
const FEATURE_COUNT = LAYOUT.featureCodes.length;
const STEP_BYTES = FEATURE_COUNT + FIELD_SIZES.length;

/** A byte for each feature and field of each step, padded to the longest meter's length. */
function toBytes({ setting, frames }: Example): Uint8Array {
  const steps = setting.bars * MOST_BAR_STEPS;
  const bytes = new Uint8Array(steps * STEP_BYTES);
  for (let step = frames.length; step < steps; step += 1) {
    bytes.fill(IGNORED, step * STEP_BYTES + FEATURE_COUNT, (step + 1) * STEP_BYTES);
  }
  const draft = startDraft(setting);
  const playedLanes = rhythmLanes(setting);
  frames.forEach((frame, step) => {
    const targets = frame.map((value, field) => {
      const lane = field % LANES.length;
      const isPlayed = isOnset(frame[lane]) && playedLanes.includes(lane);
      return field === lane || isPlayed ? value : IGNORED;
    });
    bytes.set(readSetting(setting, step).concat(readMemory(draft), targets), step * STEP_BYTES);
    extendDraft(draft, frame);
  });
  return bytes;
}

export interface ExampleWriter {
  add(example: Example): void;
  /** Lists the examples with the share of training that each group should get. Gives their counts. */
  finish(shareOf: (setting: Example['setting']) => number): Record<string, number>;
}

/** Writes a folder for train.py: one file of examples for each length, and an index. */
export function createExampleWriter(folder: string): ExampleWriter {
  const fileFor = (bars: number): string => join(folder, `${bars}.bin`);
  mkdirSync(folder, { recursive: true });
  for (const bars of CLIP_LENGTHS_BARS) writeFileSync(fileFor(bars), '');

  const written: { bars: number; group: string }[] = [];
  const groups: Record<string, { setting: Example['setting']; bars: number; count: number }> = {};
  return {
    add(example) {
      const { setting } = example;
      const group = `${setting.origin} ${setting.category}`;
      appendFileSync(fileFor(setting.bars), toBytes(example));
      written.push({ bars: setting.bars, group });
      groups[group] ??= { setting, bars: 0, count: 0 };
      groups[group].bars += setting.bars;
      groups[group].count += 1;
    },
    finish(shareOf) {
      const index = written.map(({ bars, group }) => {
        const weight = (shareOf(groups[group].setting) * bars) / groups[group].bars;
        return { bars, group, weight };
      });
      writeFileSync(join(folder, 'index.json'), JSON.stringify(index));
      return Object.fromEntries(Object.entries(groups).map(([name, { count }]) => [name, count]));
    },
  };
}
