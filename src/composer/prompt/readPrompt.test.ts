import * as fc from 'fast-check';

import { CATEGORIES } from '@/src/music/categories';

import { readPrompt } from './readPrompt';

const understood = (prompt, category = 'Drums') => readPrompt(prompt, category).understood;
const dials = (prompt) => readPrompt(prompt, 'Lead').controls.dials;

describe('the words understood', () => {
  test('are shown in the order they were typed', () => {
    expect(understood('dark rolling acid, not too busy', 'Bass')).toEqual([
      'dark',
      'rolling',
      'acid',
      'less busy',
    ]);
  });

  test.each([
    'no hi-hats',
    'NO HI HAT!',
    '  No   Hi-Hats. ',
    'without any hi hats',
    'I’d like no hi‑hat',
  ])('include the hats in "%s"', (prompt) => {
    expect(understood(prompt)).toEqual(['no hi-hats']);
  });

  test.each(['Drum & Bass', 'drum and bass', "drum 'n' bass", 'DnB', 'D&B'])(
    'include the style in "%s"',
    (prompt) => {
      expect(readPrompt(prompt, 'Drums').controls.style).toBe('drum-and-bass');
    },
  );

  test('include a word typed with its accent', () => {
    expect(understood('Reggaetón')).toEqual(['reggaeton']);
  });

  test.each([
    ['agressive', 'aggressive'],
    ['tecno', 'techno'],
    ['drak', 'dark'],
    ['no hihatts', 'no hihats'],
    ['four on the flooor', 'four on the floor'],
  ])('put right the slip in "%s"', (prompt, expected) => {
    expect(understood(prompt)).toEqual([expected]);
  });

  test('leave out real words that are a letter away from known ones', () => {
    expect(understood('strong sample, eight bars, right, night, key', 'Melody')).toEqual([]);
  });

  test('include full-width letters', () => {
    expect(understood('ｎｏ，ｄａｒｋ')).toEqual(['dark']);
  });

  test.each([
    ['R&B keys', 'Melody', 'electricPiano'],
    ['synth brass', 'Lead', 'brass'],
    ['white noise riser', 'FX', 'riser'],
  ])('pick the most particular instrument in "%s"', (prompt, category, voice) => {
    expect(readPrompt(prompt, category).controls.voice).toBe(voice);
  });

  test('leave out what belongs to another column', () => {
    expect(understood('dark piano with high hats and a riser', 'Bass')).toEqual(['dark']);
  });

  test('leave out keys and tempos', () => {
    expect(understood('F# major at 90 bpm')).toEqual([]);
  });

  test('leave out a word inside a longer one', () => {
    expect(understood('darkness that follows')).toEqual([]);
  });

  test('leave out a second instrument, which the clip cannot also play', () => {
    expect(understood('piano and organ', 'Melody')).toEqual(['piano']);
  });

  test('prefer a phrase to the words in it', () => {
    expect(readPrompt('electric piano', 'Melody').controls.voice).toBe('electricPiano');
  });

  test('mean what they mean in that column', () => {
    const voices = ['Drums', 'Bass'].map((category) => readPrompt('808s', category).controls.voice);
    expect(voices).toEqual(['kit808', 'bass808']);
  });
});

describe('modifiers', () => {
  test('grade a word from "not" up to "very"', () => {
    const graded = ['not', 'less', 'a bit', '', 'more', 'very'].map(
      (modifier) => dials(`${modifier} bright`).brightness,
    );
    expect(graded).toEqual([-1, -0.5, 0.5, 1, 1.4, 1.7]);
  });

  test.each([
    ['no hats dark', ['no hats', 'dark']],
    ['no, dark', ['dark']],
    ['no vocals dark', ['dark']],
    ['no вокал dark', ['dark']],
    ['no hats, dark or warm', ['no hats', 'dark', 'warm']],
    ['no hats and dark', ['no hats', 'dark']],
  ])('reach only the next word in "%s"', (prompt, expected) => {
    expect(understood(prompt)).toEqual(expected);
  });

  test.each([
    ['no reverb or delay', ['no reverb', 'no delay']],
    ['without kick and snare', ['no kick', 'no snare']],
    ['kick and hats only', ['only kick', 'only hats']],
    ['kick only, dark or warm', ['only kick', 'dark', 'warm']],
    ['no kick, snare or hats', ['no kick', 'no snare', 'no hats']],
    ['no reverb, delay, or echo', ['no reverb', 'no delay', 'no echo']],
    ['no hats/claps', ['no hats', 'no claps']],
    ['no vocals or hats', ['no hats']],
    ['ride with kick and hats off', ['ride', 'no kick', 'no hats']],
  ])('cover a whole list in "%s"', (prompt, expected) => {
    expect(understood(prompt)).toEqual(expected);
  });

  test.each([
    ['too busy', 'less busy'],
    ['too much reverb', 'less reverb'],
    ['not enough hats', 'more hats'],
    ['get rid of the kick', 'no kick'],
    ['w/o kick', 'no kick'],
    ['hats off', 'no hats'],
    ['turn off the kick', 'no kick'],
    ['take the claps out', 'no claps'],
    ['reverb down', 'less reverb'],
    ['not a lot of hats', 'less hats'],
    ['without hi-hat rolls', 'no hi-hat rolls'],
  ])('read "%s" as "%s"', (prompt, expected) => {
    expect(understood(prompt)).toEqual([expected]);
  });

  test.each([
    ['washed out', ['washed']],
    ['hats off the beat', ['hats', 'off the beat']],
    ['hats off the grid', ['hats', 'off the grid']],
    ['snare off-kilter', ['snare', 'off-kilter']],
    ['snare out front', ['snare', 'out front']],
    ['kick and down-tempo hats', ['kick', 'down-tempo', 'hats']],
    ['kick and out of time snare', ['kick', 'snare']],
  ])('are not found in "%s"', (prompt, expected) => {
    expect(understood(prompt)).toEqual(expected);
  });

  test('stay negative when they pile up', () => {
    expect(understood('no more hats, not too much reverb')).toEqual(['no hats', 'less reverb']);
  });
});

test('repeating a word cannot turn a dial past its end', () => {
  expect(dials('very dark '.repeat(30)).brightness).toBe(-2);
});

test('any text at all leaves every dial a number', () => {
  fc.assert(
    fc.property(
      fc.string({ unit: 'binary', maxLength: 300 }),
      fc.constantFrom(...CATEGORIES),
      (prompt, category) =>
        Object.values(readPrompt(prompt, category).controls.dials).every(Number.isFinite),
    ),
    { seed: 1, examples: [['constructor __proto__ toString', 'Drums']] },
  );
});
