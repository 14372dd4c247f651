import { WaveFile } from 'wavefile';

import { loopSlice } from '@/src/dsp/loopSlice';
import { wavBytes, wavHeader } from '@/src/dsp/wav';
import { runToEnd } from '@/src/work/work';
import { buildLoop, toneLoop } from '@/test/loops';
import { rms } from '@/test/measure/level';

import { createPcmEncoder } from './pcmEncoder';

const STEP_16 = 1 / 32_767;
const NO_LIMITER = { threshold: 1, limit: (sample) => sample };

const stereo = (left, right) => ({
  left: Float32Array.from(left),
  right: Float32Array.from(right),
});
const encoder = (bitDepth, limiter = NO_LIMITER) =>
  createPcmEncoder({ bitDepth, limiter, ditherSeed: 0 });
const encode16 = (audio) => new Int16Array(runToEnd(encoder(16)(audio)).buffer);
const encode24 = (audio) => Buffer.from(runToEnd(encoder(24)(audio)));

describe('16-bit encoding', () => {
  it('keeps a level that is smaller than one step, on average', () => {
    const levels = encode16(buildLoop(20_000, () => 0.3 * STEP_16));

    expect(levels.reduce((sum, level) => sum + level, 0) / levels.length).toBeCloseTo(0.3, 1);
  });

  it.each([0, 0.5])('adds the same hiss of half a step to a level of %f steps', (steps) => {
    const levels = encode16(buildLoop(20_000, () => steps * STEP_16));

    expect(rms(Float32Array.from(levels, (level) => level - steps))).toBeCloseTo(0.5, 1);
  });

  it('never lets dither wrap a full-scale sample round', () => {
    expect(Math.min(...encode16(buildLoop(1000, () => 1)))).toBeGreaterThan(32_760);
  });

  it('writes the same bytes however the audio is cut into blocks', () => {
    const audio = toneLoop(10_000, 480);
    const encode = encoder(16);
    const pieces = [loopSlice(audio, 0, 777), loopSlice(audio, 777, 10_000)].map((block) =>
      runToEnd(encode(block)),
    );

    expect(Buffer.concat(pieces).equals(runToEnd(encoder(16)(audio)))).toBe(true);
  });
});

describe('24-bit encoding', () => {
  it.each([
    [0, 0],
    [1.6 / 8_388_607, 2],
    [-1.6 / 8_388_607, -2],
    [2, 8_388_607],
    [-2, -8_388_607],
  ])('writes %d as the nearest level, %i', (sample, level) => {
    expect(encode24(buildLoop(1, () => sample)).readIntLE(0, 3)).toBe(level);
  });
});

it.each([16, 24])('writes what the limiter makes of loud samples in %i bits', (bitDepth) => {
  const limiter = { threshold: 0.5, limit: (sample) => sample / 2 };
  const limited = encoder(bitDepth, limiter)(stereo([0.25, 1.5, -0.75], [-1.5, 0.5, 0.75]));
  const expected = encoder(bitDepth)(stereo([0.25, 0.75, -0.375], [-0.75, 0.5, 0.375]));

  expect(runToEnd(limited)).toEqual(runToEnd(expected));
});

describe.each([
  [44_100, 16],
  [44_100, 24],
  [48_000, 16],
  [48_000, 24],
])('an export at %i Hz and %i bits', (sampleRateHz, bitDepth) => {
  const audio = stereo([0.5, -0.5, 0], [0.25, 0, -0.75]);
  const bytes = Uint8Array.from([
    ...wavHeader(3, { sampleRateHz, bitDepth }),
    ...runToEnd(encoder(bitDepth)(audio)),
  ]);

  it('tells another reader its format', () => {
    expect(new WaveFile(bytes).fmt).toMatchObject({
      numChannels: 2,
      sampleRate: sampleRateHz,
      bitsPerSample: bitDepth,
      byteRate: (sampleRateHz * bitDepth) / 4,
    });
  });

  it('gives another reader its samples', () => {
    const samples = [...new WaveFile(bytes).getSamples(true)].map(
      (level) => level / 2 ** (bitDepth - 1),
    );

    expect(samples).toEqual(
      [0.5, 0.25, -0.5, 0, 0, -0.75].map((sample) => expect.closeTo(sample, 3)),
    );
  });

  it('is as long as wavBytes says', () => {
    expect(bytes).toHaveLength(wavBytes(3, bitDepth));
  });
});
