import { composeByRules } from '@/src/composer/composeByRules';
import { readProgression } from '@/src/composer/harmony/romanNumerals';
import { share } from '@/src/music/statistics';
import { buildContext } from '@/test/buildContext';
import { isSounding, onsetsOf } from '@/test/composing/noteMeasures';
import { seedsUpTo } from '@/test/composing/sampleRows';

const A = 9;

function hooksOver(symbols, rowParts = []) {
  const context = buildContext({ category: 'Lead', chords: readProgression(symbols), rowParts });
  return seedsUpTo(30).map((seed) => composeByRules(context, seed).notes);
}

function bar(notes, index) {
  return notes
    .filter(({ step }) => Math.floor(step / 16) === index)
    .map(({ step, pitch }) => ({ step: step % 16, pitch }));
}

const hooks = hooksOver('i VI III iv');

test('the third bar repeats the rhythm of the first', () => {
  for (const hook of hooks) expect(onsetsOf(bar(hook, 2))).toEqual(onsetsOf(bar(hook, 0)));
});

test('over the same chord, it repeats the pitches too', () => {
  for (const hook of hooksOver('i7 iv7')) expect(bar(hook, 2)).toEqual(bar(hook, 0));
});

test('the answer ends on another note than the question', () => {
  const endsAnew = (hook) => bar(hook, 1).at(-1).pitch !== bar(hook, 3).at(-1).pitch;
  expect(share(hooksOver('i7 iv7'), endsAnew)).toBeGreaterThan(0.8);
});

test('most answers come home to the tonic', () => {
  expect(share(hooks, (hook) => hook.at(-1).pitch % 12 === A)).toBeGreaterThan(0.6);
});

test('no phrase leaps as far as an octave', () => {
  const phrases = hooks.flatMap((hook) => [0, 1, 2, 3].map((index) => bar(hook, index)));
  const leaps = phrases.flatMap((notes) =>
    notes.slice(1).map(({ pitch }, index) => Math.abs(pitch - notes[index].pitch)),
  );
  expect(Math.max(...leaps)).toBeLessThan(12);
});

test('the last beat of every second bar is a rest', () => {
  const intrudes = (note) => [28, 30, 60, 62].some((step) => isSounding(note, step));
  expect(hooks.flat().filter(intrudes)).toEqual([]);
});

test('a hook moves its rests to where the Vocal already sings', () => {
  const vocal = {
    category: 'Vocal',
    prompt: '',
    bars: 2,
    notes: [{ step: 10, lengthSteps: 6, pitch: 69, velocity: 1 }],
  };
  const interruptions = hooksOver('i VI III iv', [vocal])
    .flat()
    .filter(({ step }) => isSounding(vocal.notes[0], step % 32));
  expect(interruptions).toEqual([]);
});
