import type { Draft } from '@/src/model/encoding/draft';
import { CHOICE_COUNT, FIELD_SIZES, FIELD_STARTS } from '@/src/model/encoding/frame';

/** What is added to the network's score for each value of each field of a frame. */
export type Bias = Float32Array;

/** Gives the bias for a draft's next frame. */
export type Limits = (draft: Draft) => Bias;

/** Far enough under any score that the value is never drawn. */
const NEVER = -1e4;
/** Drawn only when every other value is ruled out. */
export const LAST_RESORT = -100;

export function createBias(): Bias {
  return new Float32Array(CHOICE_COUNT);
}

export function allowOnly(bias: Bias, field: number, values: readonly number[]): void {
  // The same penalty on every value would rule none of them out.
  if (values.length === 0) throw new Error('The model was left nothing to choose from.');
  const start = FIELD_STARTS[field];
  bias.fill(NEVER, start, start + FIELD_SIZES[field]);
  for (const value of values) bias[start + value] = 0;
}

/** Allows the values from `least` to `most`, both included. */
export function allowBetween(bias: Bias, field: number, least: number, most: number): void {
  allowOnly(bias, field, [least]);
  bias.fill(0, FIELD_STARTS[field] + least, FIELD_STARTS[field] + most + 1);
}

export function nudge(bias: Bias, field: number, values: readonly number[], nats: number): void {
  for (const value of values) bias[FIELD_STARTS[field] + value] += nats;
}
