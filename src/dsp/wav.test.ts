import * as fc from 'fast-check';
import { WaveFile } from 'wavefile';

import { ExplainedError } from '@/src/notices/explain';
import { runToEnd } from '@/src/work/work';
import { toneLoop } from '@/test/loops';

import { clipWavBytes, decodeClipWav, encodeClipWav } from './wav';

const HALF_STEP = 0.5001 / 32_767;

const stereo = (left, right) => ({
  left: Float32Array.from(left),
  right: Float32Array.from(right),
});
const encode = (audio) => runToEnd(encodeClipWav(audio));
const decode = (bytes) => runToEnd(decodeClipWav(bytes));

describe('a clip’s file', () => {
  it('opens in another reader as 16-bit stereo at 48 kHz', () => {
    const file = new WaveFile(encode(stereo([0], [0])));

    expect(file.fmt).toMatchObject({ numChannels: 2, sampleRate: 48_000, bitsPerSample: 16 });
  });

  it('gives another reader its samples', () => {
    const file = new WaveFile(encode(stereo([1, 0], [-1, 0.25])));

    expect([...file.getSamples(true)]).toEqual([32_767, -32_767, 0, 8192]);
  });

  it('is as long as clipWavBytes says', () => {
    expect(encode(toneLoop(20_001, 440))).toHaveLength(clipWavBytes(20_001));
  });

  it('gives back every sample to within half a step', () => {
    const samples = fc.array(fc.float({ min: -1, max: 1, noNaN: true }), { minLength: 1 });
    fc.assert(
      fc.property(samples, (left) => {
        const decoded = decode(
          encode(
            stereo(
              left,
              left.map((sample) => -sample),
            ),
          ),
        );
        left.forEach((sample, frame) => {
          expect(Math.abs(decoded.left[frame] - sample)).toBeLessThan(HALF_STEP);
          expect(Math.abs(decoded.right[frame] + sample)).toBeLessThan(HALF_STEP);
        });
      }),
      { seed: 1 },
    );
  });

  it('clips samples past full scale instead of wrapping them', () => {
    expect(decode(encode(stereo([1.5, -3], [-1.01, 2])))).toEqual(stereo([1, -1], [-1, 1]));
  });

  it('is read from anywhere in a larger buffer', () => {
    const bytes = encode(stereo([1], [-1]));

    expect(decode(Uint8Array.from([0, ...bytes]).subarray(1))).toEqual(stereo([1], [-1]));
  });

  it.each([
    ['empty', () => new Uint8Array(0)],
    ['cut short by a frame', (bytes) => bytes.subarray(0, -4)],
    ['cut short by a byte', (bytes) => bytes.subarray(0, -1)],
    ['not a WAV', (bytes) => bytes.fill(0, 0, 4)],
  ])('is refused as damaged when it is %s', (_, damage) => {
    expect(() => decode(damage(encode(toneLoop(100, 480))))).toThrow(ExplainedError);
  });
});
