import * as fc from 'fast-check';

import { bakedFrames } from '@/src/audio/bakeClip';
import { barsToFrames } from '@/src/music/time';
import { songVoices } from '@/src/playback/songVoices';
import { runToEnd } from '@/src/work/work';
import { buildClip, buildProject } from '@/test/builders';
import { buildBlock } from '@/test/buildSong';
import { largestDifference, ramp } from '@/test/playback/signals';

import { mixVoices } from './mixVoices';
import { cutIntoPieces } from './pieces';

/** Bars are not whole frames at this tempo. */
const TIMING = { bpm: 233, meter: '3/4' };
const BARS = 8;
const SONG_FRAMES = barsToFrames(BARS, TIMING);
const CLIPS = { a: { bars: 1 }, b: { bars: 2 }, c: { bars: 1, stretch: 1.5 } };

/** Each lane is written a bar at a time: a letter for one of its clips, a dash for a rest. */
function piecesOf(...lanes) {
  const document = buildProject(TIMING);
  const clips = [];
  const blocks = [];
  lanes.forEach((lane, col) => {
    Object.entries(CLIPS).forEach(([letter, fields], row) => {
      const clip = buildClip(document, { row, col, ...fields });
      clips.push(clip);
      for (const run of lane.matchAll(`${letter}+`)) {
        blocks.push(buildBlock(clip, run.index, run[0].length));
      }
    });
  });
  const voices = songVoices({ ...document, clips, blocks }, 0, BARS);
  return runToEnd(cutIntoPieces(voices, SONG_FRAMES, TIMING));
}

/** Every clip is a ramp of its own height. */
function mixOfRamps(piece) {
  const voices = piece.voices.map(({ clip, ...span }) => ({
    ...span,
    audio: ramp(1 + clip.row + 10 * clip.col)(bakedFrames(clip, TIMING)),
    duckAmount: 0,
  }));
  return runToEnd(mixVoices(voices, piece)).left;
}

function barsToMix(pieces) {
  const distinct = new Map(
    pieces.map((piece) => [piece.soundKey, piece.endFrame - piece.startFrame]),
  );
  return (BARS * [...distinct.values()].reduce((sum, frames) => sum + frames)) / SONG_FRAMES;
}

const anyLane = fc.string({
  unit: fc.constantFrom(...'aaabbc-'),
  minLength: BARS,
  maxLength: BARS,
});

it('covers any song from its first frame to its last, with no gap', () => {
  fc.assert(
    fc.property(anyLane, anyLane, (first, second) => {
      const pieces = piecesOf(first, second);

      expect([...pieces.map((piece) => piece.startFrame), SONG_FRAMES]).toEqual([
        0,
        ...pieces.map((piece) => piece.endFrame),
      ]);
    }),
    { seed: 1 },
  );
});

it('gives two pieces the same key only if they mix to the same samples', () => {
  fc.assert(
    fc.property(anyLane, anyLane, (first, second) => {
      const pieces = piecesOf(first, second);
      for (const piece of pieces) {
        const earliest = pieces.find(({ soundKey }) => soundKey === piece.soundKey);
        if (earliest === piece) continue;
        expect(largestDifference(mixOfRamps(piece), mixOfRamps(earliest))).toBeLessThan(1e-5);
      }
    }),
    { seed: 1, numRuns: 10, examples: [['aaaa-aaa', '--------']] },
  );
});

it('finds little new to mix in a section that comes back', () => {
  expect(barsToMix(piecesOf('bba-bba-', 'bb--bb--'))).toBeLessThan(4.5);
});

it('finds little new to mix after the second pass of a long block', () => {
  expect(barsToMix(piecesOf('aaaaaaaa'))).toBeLessThan(2.5);
});
