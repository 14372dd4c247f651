import { runToEnd } from '@/src/work/work';
import { toneLoop } from '@/test/loops';
import { rmsDb } from '@/test/measure/level';

import { resampleLoop } from './resampleLoop';

/** A tenth of a second, so that any multiple of 10 Hz is seamless. */
const LOOP_FRAMES = 4800;

/** Everything that sets a resampled tone apart from the true one: level, delay, aliases and noise. */
function errorDb(hz, frames) {
  const { left } = runToEnd(resampleLoop(toneLoop(LOOP_FRAMES, hz), frames));
  const exact = toneLoop(frames, (hz * LOOP_FRAMES) / frames).left;
  return rmsDb(left.map((sample, frame) => sample - exact[frame])) - rmsDb(exact);
}

const seamlessHz = (hz) => Math.floor(hz / 10) * 10;

describe.each([4801, 5087, 9600, 19_201])('slowed to %i frames', (frames) => {
  it.each([30, 1000, 10_000, 19_000])('a %i Hz tone is true to −65 dB', (hz) => {
    expect(errorDb(hz, frames)).toBeLessThan(-65);
  });
});

describe.each([4531, 3200, 3199, 2399, 1201])('sped up to %i frames', (frames) => {
  const speed = LOOP_FRAMES / frames;

  it.each([120, 1000, 10_000, 16_000])('a tone that lands at %i Hz is true to −75 dB', (hz) => {
    expect(errorDb(seamlessHz(hz / speed), frames)).toBeLessThan(-75);
  });

  it('every tone that lands past 25.3 kHz is 68 dB down', () => {
    for (let hz = seamlessHz(25_340 / speed); hz < 24_000; hz += 250) {
      const tone = toneLoop(LOOP_FRAMES, hz);

      expect(rmsDb(runToEnd(resampleLoop(tone, frames))) - rmsDb(tone)).toBeLessThan(-68);
    }
  });
});

it.each([3200, 9600])('keeps the channels apart in %i frames', (frames) => {
  const rightOnly = { ...toneLoop(LOOP_FRAMES, 1000), left: new Float32Array(LOOP_FRAMES) };
  const { left, right } = runToEnd(resampleLoop(rightOnly, frames));

  expect([rmsDb(left), rmsDb(right)]).toEqual([-Infinity, expect.closeTo(rmsDb(rightOnly.right))]);
});
