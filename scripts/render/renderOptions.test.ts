import { readRenderOptions } from './renderOptions';

test('with no flags it renders House in A minor with the preview engine', () => {
  expect(readRenderOptions([])).toMatchObject({
    style: 'house',
    key: { root: 'A', mode: 'minor' },
    engine: 'preview',
  });
});

test.each([
  ['A minor', 'A', 'minor'],
  ['am', 'A', 'minor'],
  ['AM', 'A', 'major'],
  [' f# MAJ ', 'F#', 'major'],
  ['E♭', 'D#', 'major'],
  ['bbm', 'A#', 'minor'],
  ['B flat Minor', 'A#', 'minor'],
  ['c-sharp-minor', 'C#', 'minor'],
  ['Cb', 'B', 'major'],
])('the key "%s" is %s %s', (typed, root, mode) => {
  expect(readRenderOptions(['--key', typed]).key).toEqual({ root, mode });
});

test.each([
  ['House', 'house'],
  ['UK Garage', 'uk-garage'],
  ['lofi', 'lo-fi'],
  ['Drum & Bass', 'drum-and-bass'],
  ['dnb', 'drum-and-bass'],
])('the style "%s" is %s', (typed, style) => {
  expect(readRenderOptions(['--style', typed]).style).toBe(style);
});

test('words without quotes belong to the flag before them', () => {
  const options = readRenderOptions('--key D minor --prompt very dark --bpm 128,5'.split(' '));
  expect(options).toMatchObject({
    key: { root: 'D', mode: 'minor' },
    prompt: 'very dark',
    bpm: 128.5,
  });
});

test.each([0, -7])('%d is a seed', (seed) => {
  expect(readRenderOptions(['--seed', String(seed)]).seed).toBe(seed);
});

test.each([
  ['--style polka', '--style: Choose from: house, techno'],
  ['--key H minor', '--key: Give a key such as'],
  ['--bpm 300', '--bpm: Enter a tempo from 40 to 240.'],
  ['--meter 5/4', '--meter: Choose from: 3/4, 4/4, 6/8, 7/8.'],
  ['--seed 1.5', '--seed: Enter a whole number'],
  ['--engine cloud', '--engine: Choose from: preview, model.'],
  ['--bpm --seed 1', '--bpm needs a value.'],
  ['--out', '--out needs a value.'],
  ['--tempo 120', 'There is no --tempo.'],
  ['house', '"house" follows no option.'],
])('"%s" is refused with a reason', (line, message) => {
  expect(() => readRenderOptions(line.split(' '))).toThrow(message);
});
