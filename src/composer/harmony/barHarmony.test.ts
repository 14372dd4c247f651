import { KEY_ROOTS } from '@/src/music/key';
import { buildContext } from '@/test/buildContext';

import { harmonizeBars } from './barHarmony';
import { readProgression } from './romanNumerals';

const inAMinor = (symbols, bars) =>
  harmonizeBars(buildContext({ chords: readProgression(symbols), bars }), { low: 28, high: 96 });
const toneNames = ({ tones }) => tones.map((tone) => KEY_ROOTS[tone]).join(' ');

test('a clip as long as the progression has one chord a bar', () => {
  expect(inAMinor('i VI III VII', 4).map(toneNames)).toEqual(['A C E', 'F A C', 'C E G', 'G B D']);
});

test('a shorter clip keeps to the tones that its chords share', () => {
  expect(inAMinor('i7 VImaj7', 1).map(toneNames)).toEqual(['A C E']);
});

test('where they share none, it keeps to tones a semitone from none of them', () => {
  expect(inAMinor('i VI III VII', 1).map(toneNames)).toEqual(['A G D']);
});

test('each bar of a shorter clip minds only the chords that it meets', () => {
  expect(inAMinor('i VI i VII', 2).map(toneNames)).toEqual(['A C E', 'F A G']);
});

test('the root of a major seventh chord always lies below its seventh', () => {
  const [{ chordPitches }] = inAMinor('VImaj7', 1);
  const every = (name) => chordPitches.filter((pitch) => KEY_ROOTS[pitch % 12] === name);
  expect(Math.max(...every('F'))).toBeLessThan(Math.min(...every('E')));
});

test('no passing note lies a semitone above a chord tone', () => {
  const [{ passingPitches }] = inAMinor('i', 1);
  expect(passingPitches.map((pitch) => KEY_ROOTS[pitch % 12])).not.toContain('F');
});
