import { planClip } from '@/src/composer/plan/planClip';
import { buildContext } from '@/test/buildContext';

import { writeBrief } from './brief';
import { measureControls } from './encoding/controls';
import { encodePitched } from './encoding/pitchedFrames';
import { judge } from './judge';

/** Scores two bars of quarter notes over A minor, against a sketch of the `wanted` ones. */
function judgeAgainst(category, wanted) {
  const chords = [{ degree: 0, shape: 'triad' }];
  const key = { root: 'A', mode: 'minor' };
  const brief = writeBrief(planClip(buildContext({ category, bars: 2, chords, key }), 1));
  const toFrames = (beats) => {
    const notes = beats.flatMap((pitches, beat) =>
      [pitches].flat().map((pitch) => ({ step: beat * 4, lengthSteps: 2, pitch, velocity: 0.8 })),
    );
    return encodePitched(notes, category, 32, brief.sketch.ladder);
  };
  brief.sketch.frames = toFrames(wanted);
  brief.setting.controls = measureControls(brief.sketch, '4/4', chords);
  return (beats) => judge(brief, toFrames(beats));
}

describe('of two hooks', () => {
  const motif = [76, 74, 72, 69];
  const score = judgeAgainst('Lead', [...motif, ...motif]);
  const other = [72, 76, 74, 69];
  const repeated = score([...other, ...other]);

  test('the one that repeats where the form does is kept', () => {
    expect(repeated).toBeGreaterThan(score([...other, 74, 72, 76, 69]));
  });

  test('the one that ends on the chord is kept', () => {
    expect(repeated).toBeGreaterThan(score([72, 76, 69, 74, 72, 76, 69, 74]));
  });

  test('the one with as many notes as were asked for is kept', () => {
    expect(repeated).toBeGreaterThan(score([72, 76, [], 69, 72, 76, [], 69]));
  });
});

test('of two voicings, the one without a low cluster is kept', () => {
  const score = judgeAgainst('Melody', [[57, 60, 64, 67]]);
  expect(score([[57, 60, 67, 76]])).toBeGreaterThan(score([[55, 57, 60, 76]]));
});
