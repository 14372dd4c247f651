/**
 * Four all-pass stages in a row. Their delays lie end to end on one tape, with a head between each
 * and the next: a head reads what one stage has delayed, and writes the next stage's input over it.
 */
import { BLOCK_FRAMES, inFrameBlocks } from '@/src/dsp/frameBlocks';
import { isSilent } from '@/src/dsp/silence';
import { viewOf } from '@/src/dsp/viewOf';
import { total } from '@/src/music/statistics';
import type { Work } from '@/src/work/work';

/** Primes, from 4 to 25 ms at the half rate, so that no two trains of echoes line up. */
const STAGE_FRAMES = [101, 173, 347, 593];
/** Each stage's head is as far ahead of the output's as the delays that are still to come. */
const HEAD_FRAMES = [...STAGE_FRAMES.map((_, stage) => total(STAGE_FRAMES.slice(stage))), 0];
const FEEDBACK = 0.68;

function runStages(heads: Float32Array[], start: number, end: number, gain: number): void {
  const [input, head1, head2, head3, output] = heads;
  const feedback = FEEDBACK;
  for (let frame = start; frame < end; frame++) {
    const delayed1 = head1[frame];
    const delayed2 = head2[frame];
    const delayed3 = head3[frame];
    const delayed4 = output[frame];
    const fed1 = gain * input[frame] + feedback * delayed1;
    const fed2 = delayed1 + feedback * (delayed2 - fed1);
    const fed3 = delayed2 + feedback * (delayed3 - fed2);
    const fed4 = delayed3 + feedback * (delayed4 - fed3);
    input[frame] = fed1;
    head1[frame] = fed2;
    head2[frame] = fed3;
    head3[frame] = fed4;
    output[frame] = delayed4 - feedback * fed4;
  }
}

/** A copy of the samples in which each click is smeared into a dense burst. */
export function* diffuse(samples: Float32Array, gain: number): Work<Float32Array> {
  const [leadFrames] = HEAD_FRAMES;
  const tape = new Float32Array(leadFrames + samples.length);
  tape.set(samples, leadFrames);
  const heads = HEAD_FRAMES.map((frame) => viewOf(tape, frame));
  yield* inFrameBlocks(samples.length, BLOCK_FRAMES, (start, end) => {
    if (!isSilent(tape, start, end + leadFrames)) runStages(heads, start, end, gain);
  });
  return viewOf(tape, 0, samples.length);
}
