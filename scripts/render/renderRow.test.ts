import { decodeClipWav } from '@/src/dsp/wav';
import { runToEnd } from '@/src/work/work';
import { peakDb } from '@/test/measure/level';

import { readRenderOptions } from './renderOptions';
import { renderRow } from './renderRow';

/** At 240 BPM a bar of 4/4 lasts one second. */
const options = readRenderOptions(['--bpm', '240']);
let files;

beforeAll(async () => {
  const rendered = await renderRow(options);
  files = rendered.map(({ fileName, wav }) => ({ fileName, audio: runToEnd(decodeClipWav(wav)) }));
});

test('a row is eight clips of their categories’ lengths, and a mix as long as the longest', () => {
  const seconds = files.map(({ fileName, audio }) => [fileName, audio.left.length / 48_000]);
  expect(Object.fromEntries(seconds)).toEqual({
    'Drums.wav': 2,
    'Bass.wav': 4,
    'Lead.wav': 4,
    'Melody.wav': 4,
    'Pad.wav': 8,
    'FX.wav': 2,
    'Vocal.wav': 8,
    'Perc.wav': 2,
    'Row.wav': 8,
  });
});

test('the mix peaks between −9 and −3 dBFS', () => {
  const mixPeakDb = peakDb(files.at(-1).audio);
  expect(mixPeakDb).toBeGreaterThan(-9);
  expect(mixPeakDb).toBeLessThan(-3);
});
