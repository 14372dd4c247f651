import { readProgression } from '@/src/composer/harmony/romanNumerals';
import { KIT_PIECES } from '@/src/music/drumPieces';
import { buildContext } from '@/test/buildContext';
import { hitsOn, onsetsOf } from '@/test/composing/noteMeasures';

import { finishClip } from './finishClip';
import { planClip } from './planClip';

const [A1, E5, A5] = [33, 76, 81];

const note = (step, lengthSteps, pitch) => ({ step, lengthSteps, pitch, velocity: 0.8 });
const finish = (fields, notes) => finishClip(planClip(buildContext(fields), 1), notes);

test("a beat gets its style's defining hits, whatever was written", () => {
  expect(onsetsOf(hitsOn(finish({ bars: 1 }, []), 'kick'))).toEqual([0, 4, 8, 12]);
});

test('a closed hat gives way to an open one on the same step', () => {
  expect(hitsOn(finish({}, [note(2, 1, KIT_PIECES.closedHat)]), 'closedHat')).toEqual([]);
});

describe('a note that reaches a change from Am to F', () => {
  const lengthOf = (pitch) =>
    finish({ category: 'Lead', chords: readProgression('i VI') }, [note(12, 8, pitch)]).notes[0]
      .lengthSteps;

  test('rings on if both chords have it', () => {
    expect(lengthOf(A5)).toBe(8);
  });

  test('stops at the bar line if they do not', () => {
    expect(lengthOf(E5)).toBe(4);
  });
});

describe('the name', () => {
  const offbeats = [2, 6, 10, 14].map((step) => note(step, 2, A1));

  test('says what the notes do, and on what', () => {
    expect(finish({ category: 'Bass', prompt: 'organ' }, offbeats).name).toBe('Offbeat organ');
  });

  test("takes the prompt's describing word", () => {
    expect(finish({ category: 'Bass', prompt: 'very dark acid' }, offbeats).name).toBe('Dark acid');
  });

  test('does not promise a kick that was left out', () => {
    expect(finish({ prompt: 'no kick' }, []).name).toBe('Top loop');
  });
});
