import { runToEnd } from '@/src/work/work';
import { buildLoop, hitLoop, sineAt } from '@/test/loops';

import { measurePeaks, PEAK_COUNT } from './peaks';
import { createSilence } from './stereoAudio';

const FRAMES = 192_000;

const peaksOf = (audio) => runToEnd(measurePeaks(audio));

it('scales a quiet clip so that its loudest part is 1', () => {
  const peaks = peaksOf(
    buildLoop(FRAMES, (frame) => sineAt(frame, 440) * (frame < FRAMES / 2 ? 0.02 : 0.005)),
  );

  expect(new Set(peaks)).toEqual(new Set([1, 0.25]));
});

it('shows each hit where it is', () => {
  const peaks = peaksOf(hitLoop(FRAMES, [0, 48_000, 120_000]));

  expect(peaks.flatMap((peak, index) => (peak > 0.5 ? [index] : []))).toEqual([0, 48, 120]);
});

it('shows a sound that is only on the right', () => {
  const audio = { ...hitLoop(FRAMES, [0]), left: new Float32Array(FRAMES) };

  expect(peaksOf(audio)[0]).toBe(1);
});

it('draws silence as a flat line', () => {
  expect(peaksOf(createSilence(FRAMES))).toEqual(new Array(PEAK_COUNT).fill(0));
});

it('takes under a kilobyte as JSON', () => {
  const swell = buildLoop(FRAMES, (frame) => (sineAt(frame, 440) * frame) / FRAMES);

  expect(JSON.stringify(peaksOf(swell)).length).toBeLessThan(1000);
});
