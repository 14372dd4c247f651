import { buildContext } from '@/test/buildContext';

import { planClip } from './planClip';

const plan = (fields) => planClip(buildContext(fields), 1);
const darkAcidBass = { category: 'Bass', prompt: 'very dark acid', bars: 4, notes: [] };

describe("the row's prompts", () => {
  test('colour a plain tap', () => {
    const alone = plan({ category: 'Lead' }).sound.brightness;
    expect(plan({ category: 'Lead', rowParts: [darkAcidBass] }).sound.brightness).toBeLessThan(
      alone - 0.1,
    );
  });

  test('do not hand on their instruments', () => {
    expect(plan({ category: 'Lead', rowParts: [darkAcidBass] }).sound.voice).not.toBe('acidBass');
  });

  test("give way to the clip's own prompt", () => {
    const own = { category: 'Lead', prompt: 'flute' };
    expect(plan({ ...own, rowParts: [darkAcidBass] }).sound).toEqual(plan(own).sound);
  });
});

describe('the kit', () => {
  test("is the row's", () => {
    expect(plan({ style: 'boom-bap', kit: 'kitAcoustic' }).sound.voice).toBe('kitAcoustic');
  });

  test('follows a style that the prompt names', () => {
    expect(plan({ style: 'house', prompt: 'trap' }).sound.voice).toBe('kit808');
  });

  test('is never one that the prompt refuses', () => {
    expect(plan({ style: 'house', prompt: 'no 909' }).sound.voice).not.toBe('kit909');
  });
});

test("a style word keeps the row's chords and swing", () => {
  const { chords, swing } = buildContext({ style: 'house' });
  expect(plan({ style: 'house', prompt: 'trance' }).context).toMatchObject({
    style: 'trance',
    chords,
    swing,
  });
});

test("refusing a style's only voice borrows another style's", () => {
  expect(plan({ style: 'trap', category: 'Bass', prompt: 'no 808' }).sound.voice).not.toBe(
    'bass808',
  );
});

test('"no reverb" switches it off, however wet the style is', () => {
  expect(plan({ style: 'ambient', category: 'Pad', prompt: 'no reverb' }).sound.reverb).toBe(0);
});

test.each([
  ['house', 62, 0.5],
  ['house', 120, 1],
  ['house', 240, 2],
  ['drum-and-bass', 87, 0.5],
  ['drum-and-bass', 120, 1],
  ['lo-fi', 160, 2],
])('in %s at %d BPM a written sixteenth lasts %d', (style, bpm, steps) => {
  expect(plan({ style, bpm }).stepScale).toBe(steps);
});

test('"gliding" picks a voice that can slide', () => {
  expect(plan({ style: 'ambient', category: 'Lead', prompt: 'gliding' }).sound.voice).toBe('flute');
});

test('"octave up" moves the register by a whole octave', () => {
  const lowest = (prompt) => plan({ category: 'Bass', prompt }).register.low;
  expect(lowest('octave up') - lowest('')).toBe(12);
});

test('FX keeps its whole pattern where its style plays in half time', () => {
  expect(plan({ style: 'funk', category: 'FX', bpm: 200 }).stepScale).toBe(1);
});
