import { secondsToFrames } from '@/src/dsp/curve';
import type { StereoAudio } from '@/src/dsp/stereoAudio';
import type { Note } from '@/src/music/note';
import { renderScore } from '@/src/synth/renderScore';
import { PLAIN_SOUND, type Score, type Sound } from '@/src/synth/score';
import { runToEnd } from '@/src/work/work';

export function note(
  step: number,
  lengthSteps: number,
  pitch: number,
  fields?: Partial<Note>,
): Note {
  return { step, lengthSteps, pitch, velocity: 0.8, ...fields };
}

/** One straight bar of Lead with no effects. At 150 BPM a step is 0.1 s and the bar 1.6 s. */
export function renderNotes(
  sound: Partial<Sound> & Pick<Sound, 'voice'>,
  notes: Note[],
  fields?: Partial<Score>,
): StereoAudio {
  const bar = { category: 'Lead', bars: 1, bpm: 150, meter: '4/4', swing: 0.5, seed: 1 } as const;
  return runToEnd(renderScore({ ...bar, ...fields, notes, sound: { ...PLAIN_SOUND, ...sound } }));
}

export function during(
  { left, right }: StereoAudio,
  fromSeconds: number,
  toSeconds: number,
): StereoAudio {
  const [start, end] = [fromSeconds, toSeconds].map(secondsToFrames);
  return { left: left.subarray(start, end), right: right.subarray(start, end) };
}
