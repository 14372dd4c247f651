import { farChannelShares } from '@/src/audio/mixRules';
import { inFrameBlocks } from '@/src/dsp/frameBlocks';
import { createSilence, type StereoAudio } from '@/src/dsp/stereoAudio';
import type { Work } from '@/src/work/work';

const BLOCK_FRAMES = 8192;

export function* withGainAndPan(audio: StereoAudio, gain: number, pan: number): Work<StereoAudio> {
  if (gain === 1 && pan === 0) return audio;
  const output = createSilence(audio.left.length);
  const nearThenFar = ({ left, right }: StereoAudio): Float32Array[] =>
    pan < 0 ? [left, right] : [right, left];
  const { kept, moved } = farChannelShares(pan);

  yield* inFrameBlocks(output.left.length, BLOCK_FRAMES, (start, end) => {
    const [near, far] = nearThenFar(audio);
    const [nearOut, farOut] = nearThenFar(output);
    const nearGain = gain;
    const keptGain = gain * kept;
    const movedGain = gain * moved;
    for (let frame = start; frame < end; frame++) {
      const farSample = far[frame];
      nearOut[frame] = nearGain * near[frame] + movedGain * farSample;
      farOut[frame] = keptGain * farSample;
    }
  });
  return output;
}
