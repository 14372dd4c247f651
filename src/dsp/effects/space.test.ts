import { createNoiseSource } from '@/src/dsp/sources/noise';
import { lowPass } from '@/src/dsp/shaping/filter';
import { addModes } from '@/src/dsp/sources/modes';
import { createRandom } from '@/src/music/random';
import { SAMPLE_RATE_HZ } from '@/src/music/time';
import { runToEnd } from '@/src/work/work';
import { onsetFrames } from '@/test/measure/envelope';
import { peak, rms, rmsDb } from '@/test/measure/level';
import { during } from '@/test/rendering/renderNotes';

import { limitToStereo } from './limiter';
import { addSpace } from './space';

const OFF = { seconds: 1, gain: 0, feedback: 0.5 };

/** A three-second loop with one short blip in it. */
function blipThrough(echo, reverb, atSeconds = 0) {
  const loop = { mid: new Float32Array(3 * SAMPLE_RATE_HZ) };
  const blip = { hz: 800, level: 0.5, decaySeconds: 0.008 };
  runToEnd(addModes(loop.mid.subarray(atSeconds * SAMPLE_RATE_HZ), [blip]));
  runToEnd(addSpace(loop, echo, reverb));
  return runToEnd(limitToStereo(loop, 1, 1));
}

/** A one-second loop of dull noise, with reverb as loud as itself. */
function noiseInRoom(seconds) {
  const loop = { mid: runToEnd(createNoiseSource(createRandom(1))(SAMPLE_RATE_HZ)) };
  runToEnd(lowPass(loop.mid, 1200));
  runToEnd(addSpace(loop, OFF, { seconds, gain: 1 }));
  return loop;
}

describe('the delay', () => {
  const echo = { seconds: 0.375, gain: 0.6, feedback: 0.5 };
  const timesMs = (audio) => onsetFrames(audio).map((frame) => Math.round(frame / 48));

  test('repeats on time', () => {
    expect(timesMs(blipThrough(echo, OFF))).toEqual([0, 375, 750, 1125]);
  });

  test('bounces from left to right', () => {
    const audio = blipThrough(echo, OFF);
    const [first, second] = [during(audio, 0.3, 0.5), during(audio, 0.7, 0.9)];

    expect(rms(first.left)).toBeGreaterThan(3 * rms(first.right));
    expect(rms(second.right)).toBeGreaterThan(3 * rms(second.left));
  });

  test('carries its repeats round the loop', () => {
    expect(timesMs(blipThrough(echo, OFF, 2.5))).toEqual([250, 625, 2500, 2875]);
  });
});

describe('the reverb', () => {
  test.each([0.8, 2, 4])('takes about %d s to fall 60 dB when set to', (seconds) => {
    const audio = blipThrough(OFF, { seconds, gain: 1 });
    const levelDb = (share) => rmsDb(during(audio, seconds * share, seconds * (share + 0.1)));
    const measuredSeconds = (60 * 0.3 * seconds) / (levelDb(0.15) - levelDb(0.45));

    expect(Math.abs(measuredSeconds / seconds - 1)).toBeLessThan(0.2);
  });

  test('turns a blip into a dense wash with no separate echoes', () => {
    const tail = during(blipThrough(OFF, { seconds: 2, gain: 1 }), 0.3, 0.4);

    expect(peak(tail) / rms(tail)).toBeLessThan(5);
  });

  test('carries its tail round the loop', () => {
    const [early, late] = [0.3, 2.8].map((atSeconds) =>
      blipThrough(OFF, { seconds: 2, gain: 1 }, atSeconds),
    );

    expect(Math.abs(rmsDb(during(late, 0, 0.3)) - rmsDb(during(early, 0.5, 0.8)))).toBeLessThan(2);
  });

  test('is about as loud whatever its length', () => {
    const [room, cathedral] = [0.6, 10].map((seconds) => rmsDb(noiseInRoom(seconds).side));

    expect(Math.abs(room - cathedral)).toBeLessThan(3);
  });

  test.each([0.2, 0.8, 2, 8])('leans to neither speaker when it rings for %d s', (seconds) => {
    const { left, right } = runToEnd(limitToStereo(noiseInRoom(seconds), 1, Infinity));

    expect(Math.abs(rmsDb(left) - rmsDb(right))).toBeLessThan(0.5);
  });
});
