import { OfflineAudioContext } from 'node-web-audio-api';

import { encodeClipWav } from '@/src/dsp/wav';
import { runToEnd } from '@/src/work/work';
import { FakeWebAudio } from '@/test/fakes/fakeWebAudio';
import { largestDifference, ramp, tone } from '@/test/playback/signals';

import { decodeTake } from './decodeTake';

const FRAMES = 4801;
const TAKE = { left: tone(440)(FRAMES).left, right: ramp(-1)(FRAMES).right };
const WAV = runToEnd(encodeClipWav(TAKE));
const TWO_16_BIT_STEPS = 2 ** -14;

describe('decoding a take', () => {
  it.each(['left', 'right'])('gives back its %s channel, frame for frame', async (channel) => {
    const decoded = await decodeTake(new OfflineAudioContext(2, 1, 48_000), WAV);

    expect(decoded[channel]).toHaveLength(FRAMES);
    expect(largestDifference(decoded[channel], TAKE[channel])).toBeLessThan(TWO_16_BIT_STEPS);
  });

  it('refuses a cut file, which the decoder would play short', async () => {
    await expect(decodeTake(new FakeWebAudio(), WAV.subarray(0, 1000))).rejects.toThrow('damaged');
  });
});
