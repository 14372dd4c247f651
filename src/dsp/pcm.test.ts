import { runToEnd } from '@/src/work/work';
import { buildLoop, toneLoop } from '@/test/loops';
import { rms } from '@/test/measure/level';

import { loopSlice } from './loopSlice';
import { createPcmEncoder } from './pcm';

const STEP_16 = 1 / 32_767;

const encode16 = (audio) => new Int16Array(runToEnd(createPcmEncoder(16)(audio)).buffer);
const encode24 = (audio) => Buffer.from(runToEnd(createPcmEncoder(24)(audio)));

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
    const encode = createPcmEncoder(16);
    const pieces = [loopSlice(audio, 0, 777), loopSlice(audio, 777, 10_000)].map((block) =>
      runToEnd(encode(block)),
    );

    expect(Buffer.concat(pieces).equals(runToEnd(createPcmEncoder(16)(audio)))).toBe(true);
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
