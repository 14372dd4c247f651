import { drawRowFeel } from '@/src/composer/rowFeel';
import { buildClip, buildProject } from '@/test/builders';

import { buildClipContext } from './buildClipContext';

const NOTE = { step: 4, lengthSteps: 2, pitch: 45, velocity: 1 };
const LEAD_REQUEST = {
  row: 0,
  col: 2,
  category: 'Lead',
  prompt: 'bright',
  style: 'house',
  bars: 2,
  seed: 1,
};

function contextBeside(others, request = {}) {
  const document = buildProject();
  const clips = others.map((fields) => buildClip(document, { row: 0, bars: 1, ...fields }));
  const details = Object.fromEntries(clips.map(({ audioPath }) => [audioPath, { notes: [NOTE] }]));
  return buildClipContext({ ...document, clips }, details, { ...LEAD_REQUEST, ...request });
}

test('it carries the project’s key and timing, the row’s feel and the request', () => {
  const { chords, swing, kit } = drawRowFeel('house', 1);
  expect(contextBeside([])).toMatchObject({
    key: { root: 'A', mode: 'minor' },
    bpm: 120,
    meter: '4/4',
    chords: chords.minor,
    swing,
    kit,
    category: 'Lead',
    prompt: 'bright',
    bars: 2,
  });
});

test('the summary names the categories and prompts of the row’s other clips', () => {
  const others = [{ col: 1, prompt: 'dark\nacid' }, { col: 0 }, { col: 2 }, { row: 1, col: 4 }];
  expect(contextBeside(others).rowSummary).toBe('Drums\nBass: dark acid');
});

test('another style brings its own kit and keeps the row’s chords', () => {
  expect(contextBeside([], { style: 'trap' })).toMatchObject({
    kit: drawRowFeel('trap', 1).kit,
    chords: drawRowFeel('house', 1).chords.minor,
  });
});

test('another style still swings as the row’s does', () => {
  expect(contextBeside([], { style: 'lo-fi' }).rowStyle).toBe('house');
});

test.each([
  ['pitch-shifted', { pitchSemitones: 3 }, 1, [{ step: 4, pitch: 48 }]],
  ['reversed', { reversed: true }, 1, [{ step: 10 }]],
  ['at half speed', { stretch: 0.5 }, 2, [{ step: 8, lengthSteps: 4, pitch: 45 }]],
  ['at half speed on tape', { stretch: 0.5, stretchMode: 'tape' }, 2, [{ pitch: 33 }]],
  ['at double speed', { stretch: 2 }, 1, [{ step: 2 }, { step: 10 }]],
  ['looping freely at 1.5×', { stretch: 1.5 }, 1, []],
])('a Bass that is %s is read as it is heard', (_edit, edits, bars, notes) => {
  expect(contextBeside([{ col: 1, ...edits }]).rowParts).toMatchObject([{ bars, notes }]);
});

test('pitch-shifted drums keep their pieces', () => {
  expect(contextBeside([{ col: 0, pitchSemitones: 3 }]).rowParts[0].notes).toEqual([NOTE]);
});
