import { SCOPE_FRAMES } from '@/src/audio/audioEngine';

import { bandsFor, barHeight, positionOfHz } from './spectrumBars';

const BAR_COUNT = 60;
const HZ_PER_BIN = 48_000 / SCOPE_FRAMES;

function heightsWithTone(bin) {
  const decibels = new Float32Array(SCOPE_FRAMES / 2).fill(-Infinity);
  if (bin !== null) decibels[bin] = -50;
  return bandsFor(BAR_COUNT).map((band) => barHeight(decibels, band));
}

test('every octave is equally wide', () => {
  expect(positionOfHz(120) - positionOfHz(60)).toBeCloseTo(positionOfHz(8000) - positionOfHz(4000));
});

test.each([5, 38, 85, 853])('a tone in bin %d is tallest over its own frequency', (bin) => {
  const heights = heightsWithTone(bin);

  expect(heights.indexOf(Math.max(...heights))).toBe(
    Math.floor(positionOfHz(bin * HZ_PER_BIN) * BAR_COUNT),
  );
});

test('silence has no height', () => {
  expect(new Set(heightsWithTone(null))).toEqual(new Set([0]));
});
