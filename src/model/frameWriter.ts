import type { Random } from '@/src/music/random';

import { extendDraft, startDraft, type Draft } from './encoding/draft';
import { CHOICE_COUNT, FIELD_SIZES } from './encoding/frame';
import { MEMORY_FEATURES, readMemory } from './encoding/memoryFeatures';
import type { Setting } from './encoding/setting';
import { readSetting, SETTING_FEATURES } from './encoding/settingFeatures';
import type { Network, Tensor } from './inference';
import type { Bias } from './limits/bias';

const FEATURE_COUNT = SETTING_FEATURES.length + MEMORY_FEATURES.length;
const FIELD_COUNT = FIELD_SIZES.length;

/** At 1 the network draws with the chances it learnt. Lower keeps nearer to its first choice. */
export type Temperatures = readonly [events: number, velocities: number, touches: number];

/** Writes several parts side by side, with one run of the network for each step of them all. */
export interface FrameWriter {
  drafts: readonly Draft[];
  /** How unlikely the network finds each draft's events so far, in nats. */
  losses: readonly number[];
  writeStep(biases: readonly Bias[]): Promise<void>;
}

export function createFrameWriter(
  network: Network,
  settings: readonly Setting[],
  temperatures: Temperatures,
  random: Random,
): FrameWriter {
  const parts = settings.length;
  const drafts = settings.map(startDraft);
  const losses = settings.map(() => 0);
  const features = new Int32Array(parts * FEATURE_COUNT);
  const bias = new Float32Array(parts * CHOICE_COUNT);
  const chances = new Float32Array(parts * FIELD_COUNT);
  const inputs = {
    features: { data: features, dims: [parts, FEATURE_COUNT] },
    bias: { data: bias, dims: [parts, CHOICE_COUNT] },
    chances: { data: chances, dims: [parts, FIELD_COUNT] },
    temperatures: { data: Float32Array.from(temperatures), dims: [temperatures.length] },
  };
  // The network widens a single zero into its starting state.
  let state: Tensor = { data: new Float32Array(1), dims: [1, 1, 1] };

  function fillInputs(biases: readonly Bias[]): void {
    let told: number[] = [];
    drafts.forEach((draft, part) => {
      // Candidates for one clip share a setting, which is read once for them all.
      if (settings[part] !== settings[part - 1]) {
        told = readSetting(settings[part], draft.frames.length);
      }
      features.set(told.concat(readMemory(draft)), part * FEATURE_COUNT);
      bias.set(biases[part], part * CHOICE_COUNT);
    });
    for (let index = 0; index < chances.length; index += 1) chances[index] = random.next();
  }

  return {
    drafts,
    losses,
    async writeStep(biases) {
      fillInputs(biases);
      const outputs = await network.run({ ...inputs, state });
      state = outputs.nextState;
      const fields = Array.from(outputs.frames.data);
      drafts.forEach((draft, part) => {
        extendDraft(draft, fields.slice(part * FIELD_COUNT, (part + 1) * FIELD_COUNT));
        losses[part] += outputs.losses.data[part];
      });
    },
  };
}
