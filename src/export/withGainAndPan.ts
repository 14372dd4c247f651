import { panGains } from '@/src/audio/mixRules';
import { inFrameBlocks } from '@/src/dsp/frameBlocks';
import { createSilence, type StereoAudio } from '@/src/dsp/stereoAudio';
import type { Work } from '@/src/work/work';

const BLOCK_FRAMES = 8192;

/** What reaches one output channel from its own side, and what the pan moves across to it. */
interface Feed {
  own: Float32Array;
  ownGain: number;
  other: Float32Array;
  otherGain: number;
}

function fill(output: Float32Array, feed: Feed, start: number, end: number): void {
  const { own, ownGain, other, otherGain } = feed;
  if (otherGain === 0) {
    for (let frame = start; frame < end; frame += 1) output[frame] = own[frame] * ownGain;
    return;
  }
  for (let frame = start; frame < end; frame += 1) {
    output[frame] = own[frame] * ownGain + other[frame] * otherGain;
  }
}

export function* withGainAndPan(audio: StereoAudio, gain: number, pan: number): Work<StereoAudio> {
  if (gain === 1 && pan === 0) return audio;
  const { left, right } = audio;
  const { leftToLeft, rightToLeft, leftToRight, rightToRight } = panGains(pan);
  const toLeft = {
    own: left,
    ownGain: gain * leftToLeft,
    other: right,
    otherGain: gain * rightToLeft,
  };
  const toRight = {
    own: right,
    ownGain: gain * rightToRight,
    other: left,
    otherGain: gain * leftToRight,
  };
  const output = createSilence(left.length);
  yield* inFrameBlocks(left.length, BLOCK_FRAMES, (start, end) => {
    fill(output.left, toLeft, start, end);
    fill(output.right, toRight, start, end);
  });
  return output;
}
