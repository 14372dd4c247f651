import { noteStartFrame } from '@/src/synth/noteTiming';
import { buildContext } from '@/test/buildContext';

import { finishClip } from './finishClip';
import { planClip } from './planClip';

const noteAt = (step) => ({ step, lengthSteps: 1, pitch: 33, velocity: 0.8 });
const swungDrums = { category: 'Drums', prompt: 'swung hats', bars: 2, notes: [], swingTurns: 1 };

function frameHeard(step, context) {
  const [played] = finishClip(planClip(context, 1), [noteAt(step)]).notes;
  return noteStartFrame(played, context);
}

/** How far into its eighth a Bass plays the second sixteenth, which is so many steps long. */
function swingHeard(fields, sixteenthSteps = 1) {
  const context = buildContext({ category: 'Bass', ...fields });
  return frameHeard(sixteenthSteps, context) / frameHeard(sixteenthSteps * 2, context);
}

test.each([
  ['', 0.56, 0.56],
  ['swing', 0.5, 0.625],
  ['swung', 0.56, 0.64],
  ['very swung', 0.56, 0.667],
  ['shuffle', 0.5, 0.667],
  ['less swing', 0.62, 0.56],
  ['no swing', 0.62, 0.5],
  ['very straight', 0.62, 0.5],
])('"%s" in a row that swings %d is heard as %d', (prompt, swing, heard) => {
  expect(swingHeard({ prompt, swing })).toBeCloseTo(heard, 2);
});

test('a later clip takes the swing that the row asked for, even with a prompt of its own', () => {
  expect(swingHeard({ prompt: 'acid', swing: 0.5, rowParts: [swungDrums] })).toBeCloseTo(0.625, 2);
});

test("a clip's own word on swing beats the row's", () => {
  expect(swingHeard({ prompt: 'straight', rowParts: [swungDrums] })).toBeCloseTo(0.5, 2);
});

test.each([
  ['half time', 240, 2],
  ['double time', 60, 0.5],
])('%s swings exactly as the tempo that it stands for', (_, bpm, step) => {
  const context = buildContext({ category: 'Bass', bpm, swing: 0.58 });
  const atUsualTempo = noteStartFrame(noteAt(1), { bpm: 120, swing: 0.58 });
  expect(frameHeard(step, context)).toBe(atUsualTempo);
});

test('in half time a prompt swings the sixteenths that are felt', () => {
  expect(swingHeard({ prompt: 'shuffle', bpm: 240 }, 2)).toBeCloseTo(0.667, 2);
});
