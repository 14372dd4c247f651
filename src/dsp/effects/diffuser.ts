/**
 * Four all-pass stages in a row. Their delays lie end to end on one tape, with a head between each
 * and the next: a head reads what one stage has delayed, and writes the next stage's input over it.
 */
import { BLOCK_FRAMES } from '@/src/dsp/frameBlocks';
import { isSilent } from '@/src/dsp/silence';
import { viewOf } from '@/src/dsp/viewOf';
import { total } from '@/src/music/statistics';

/** Primes, from 4 to 25 ms at the half rate, so that no two trains of echoes line up. */
const STAGE_FRAMES = [101, 173, 347, 593];
/** Each stage's head is as far ahead of the output's as the delays that are still to come. */
const HEAD_FRAMES = [...STAGE_FRAMES.map((_, stage) => total(STAGE_FRAMES.slice(stage))), 0];
const FEEDBACK = 0.68;

function runStages(input: Float32Array, heads: Float32Array[], gain: number): void {
  const [head0, head1, head2, head3, output] = heads;
  const feedback = FEEDBACK;
  const frames = input.length;
  for (let frame = 0; frame < frames; frame++) {
    const delayed1 = head1[frame];
    const delayed2 = head2[frame];
    const delayed3 = head3[frame];
    const delayed4 = output[frame];
    const fed1 = gain * input[frame] + feedback * delayed1;
    const fed2 = delayed1 + feedback * (delayed2 - fed1);
    const fed3 = delayed2 + feedback * (delayed3 - fed2);
    const fed4 = delayed3 + feedback * (delayed4 - fed3);
    head0[frame] = fed1;
    head1[frame] = fed2;
    head2[frame] = fed3;
    head3[frame] = fed4;
    output[frame] = delayed4 - feedback * fed4;
  }
}

/** Smears each click into a dense burst. The block that it gives is good until the next call. */
export function createDiffuser(gain: number): (block: Float32Array) => Float32Array {
  const [delayFrames] = HEAD_FRAMES;
  const tape = new Float32Array(delayFrames + BLOCK_FRAMES);
  const heads = HEAD_FRAMES.map((frame) => viewOf(tape, frame, frame + BLOCK_FRAMES));
  return (block) => {
    tape.copyWithin(0, BLOCK_FRAMES);
    if (isSilent(block) && isSilent(tape, 0, delayFrames)) tape.fill(0);
    else runStages(block, heads, gain);
    return heads[STAGE_FRAMES.length];
  };
}
