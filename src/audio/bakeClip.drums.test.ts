import { noteStartFrame } from '@/src/synth/noteTiming';
import { runToEnd } from '@/src/work/work';
import { hitStrayFrames, suddenRiseFrames } from '@/test/measure/hits';
import { seamJumpRatio } from '@/test/measure/seam';
import { renderTake } from '@/test/renderTake';

import { bakeClip } from './bakeClip';

const THREE_MS_FRAMES = 144;
/** A rise is timed to 5 ms, and a clap's bursts go on for 30. */
const isPartOfHit = (riseFrame, hitFrame) =>
  riseFrame > hitFrame - 480 && riseFrame < hitFrame + 1500;

describe.each(['house', 'boom-bap', 'trap', 'uk-garage'])('generated %s drums', (style) => {
  const take = renderTake({ style, category: 'Drums' });
  const hitFrames = take.notes.map((note) => noteStartFrame(note, { bpm: 120, swing: take.swing }));

  describe.each([
    [0.5, 120],
    [1.5, 120],
    [2, 120],
    [1, 128],
  ])('at %f× and %i BPM', (stretch, bpm) => {
    const baked = runToEnd(
      bakeClip(take.audio, { ...take.clip, stretch }, take, { bpm, meter: '4/4' }),
    );
    const placeOf = (frame) => Math.round((frame * 120) / bpm / stretch);

    it('keep every hit within 3 ms of its place', () => {
      const strays = hitFrames.map((frame) =>
        hitStrayFrames(take.audio, frame, baked, placeOf(frame)),
      );

      expect(Math.max(...strays)).toBeLessThan(THREE_MS_FRAMES);
    });

    it('gain no hit that they did not have', () => {
      const known = [...hitFrames, ...suddenRiseFrames(take.audio)];
      const isNew = (rise) => !known.some((frame) => isPartOfHit(rise, placeOf(frame)));

      expect(suddenRiseFrames(baked).filter(isNew)).toEqual([]);
    });

    it('have no click at the seam', () => {
      expect(seamJumpRatio(baked)).toBeLessThan(1);
    });
  });
});
