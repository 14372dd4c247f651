import { encodePart } from '@/src/model/encoding/part';

import { describeLine, sharesTunes } from './lines';

/** A bar of quarter notes in a minor key. */
function lead(root, pitches) {
  const notes = pitches.map((pitch, beat) => ({
    step: beat * 4,
    lengthSteps: 2,
    pitch,
    velocity: 1,
  }));
  return encodePart('Lead', notes, { root, mode: 'minor' }, 16);
}

const tune = lead('A', [69, 72, 76, 74]);
const drone = lead('A', [69, 69, 69, 69]);
const corpusLines = new Set([tune, drone].map(({ frames }) => describeLine(frames)));

test('a copied line is found in another key and octave', () => {
  expect(corpusLines).toContain(describeLine(lead('C', [48, 51, 55, 53]).frames));
});

test('a line with another ending is not found', () => {
  expect(corpusLines).not.toContain(describeLine(lead('A', [69, 72, 76, 71]).frames));
});

test('a piece that shares a tune is a version of the other', () => {
  expect(sharesTunes([tune], corpusLines)).toBe(true);
});

test('a piece that shares only a drone is not', () => {
  expect(sharesTunes([drone, lead('A', [76, 74, 72, 69])], corpusLines)).toBe(false);
});
