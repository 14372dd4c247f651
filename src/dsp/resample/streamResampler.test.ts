import * as fc from 'fast-check';

import { total } from '@/src/music/statistics';
import { runToEnd } from '@/src/work/work';
import { hitLoop, toneLoop } from '@/test/loops';
import { rmsDb } from '@/test/measure/level';
import { artefactsDb } from '@/test/measure/purity';
import { largestDifference } from '@/test/playback/signals';

import { loopSlice } from '../loopSlice';
import { createStreamResampler, framesAtRate } from './streamResampler';

/** The left channel at 44.1 kHz, fed in blocks of the given sizes. */
function convert(audio, blockSizes = [audio.left.length]) {
  const resampler = createStreamResampler();
  let frame = 0;
  const blocks = blockSizes.map((size) =>
    runToEnd(resampler.push(loopSlice(audio, frame, (frame += size)))),
  );
  return Float32Array.from(
    [...blocks, runToEnd(resampler.finish())].flatMap(({ left }) => [...left]),
  );
}

const anyBlockSizes = fc.array(fc.oneof(fc.nat(20), fc.nat(600)), { maxLength: 12 });

function gainDbAt(hz) {
  const tone = toneLoop(9600, hz);
  return rmsDb(convert(tone).subarray(100, -100)) - rmsDb(tone);
}

it('gives the same tone at the new rate, with no delay', () => {
  const converted = convert(toneLoop(4800, 1000));
  const exact = converted.map((_, frame) => 0.5 * Math.sin((2 * Math.PI * 1000 * frame) / 44_100));

  expect(largestDifference(converted.subarray(50, -50), exact.subarray(50))).toBeLessThan(0.0005);
});

it.each([1000, 10_000, 18_000])('keeps artefacts of a %i Hz tone under −60 dB', (hz) => {
  expect(artefactsDb(convert(toneLoop(24_000, hz)), hz, 44_100)).toBeLessThan(-60);
});

it.each([30, 5000, 17_000])('passes %i Hz within 0.1 dB', (hz) => {
  expect(Math.abs(gainDbAt(hz))).toBeLessThan(0.1);
});

it.each([22_500, 23_500])('removes %i Hz, which the new rate cannot carry', (hz) => {
  expect(gainDbAt(hz)).toBeLessThan(-60);
});

it('ends at exactly the length that framesAtRate gives', () => {
  fc.assert(
    fc.property(anyBlockSizes, (sizes) => {
      expect(convert(toneLoop(480, 1000), sizes)).toHaveLength(framesAtRate(total(sizes), 44_100));
    }),
    { seed: 1 },
  );
});

it('keeps all of a sound that lies between long silences', () => {
  const hit = hitLoop(32_000, [15_360], 200);

  expect(largestDifference(convert(hit), convert(hit, [15_000, 1000, 16_000]))).toBeLessThan(1e-6);
});

it('gives the same samples however the audio is cut into blocks', () => {
  const noise = hitLoop(4000, [0], 4000);
  fc.assert(
    fc.property(anyBlockSizes, (sizes) => {
      expect(largestDifference(convert(noise, sizes), convert(noise, [total(sizes)]))).toBeLessThan(
        1e-6,
      );
    }),
    { seed: 1 },
  );
});
