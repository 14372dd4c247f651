import { resampleLoop } from '@/src/dsp/resample/resampleLoop';
import type { StereoAudio } from '@/src/dsp/stereoAudio';
import { SEMITONES_PER_OCTAVE } from '@/src/music/key';
import type { Note } from '@/src/music/note';
import { barsToFrames, type Timing } from '@/src/music/time';
import { playedBars } from '@/src/project/queries';
import type { Clip } from '@/src/project/records';
import type { Work } from '@/src/work/work';

/** The fields of a clip that shape its buffer. Gain is not one: it is applied as the clip plays. */
export type ClipShape = Pick<
  Clip,
  'bars' | 'madeIn' | 'reversed' | 'stretch' | 'stretchMode' | 'pitchSemitones'
>;

/** How many times higher than its take a clip sounds. Tape pitch and pitch shift add. */
function pitchRatio({ stretch, stretchMode, pitchSemitones }: ClipShape): number {
  return (stretchMode === 'tape' ? stretch : 1) * 2 ** (pitchSemitones / SEMITONES_PER_OCTAVE);
}

export function bakedFrames(clip: ClipShape, timing: Timing): number {
  return barsToFrames(playedBars(clip), timing);
}

/** False when the take can be played just as it is stored. */
export function needsBaking(clip: ClipShape, timing: Timing): boolean {
  const takeFrames = barsToFrames(clip.bars, { ...timing, bpm: clip.madeIn.bpm });
  return clip.reversed || pitchRatio(clip) !== 1 || bakedFrames(clip, timing) !== takeFrames;
}

/** Clips with the same key bake to the same samples, so they can share a buffer. */
export function bakeKey(clip: ClipShape & Pick<Clip, 'audioPath'>, timing: Timing): string {
  return [clip.audioPath, bakedFrames(clip, timing), pitchRatio(clip), clip.reversed].join('|');
}

/** A take with its clip's edits, at the project's tempo: a seamless loop of `bakedFrames`. */
export function* bakeClip(
  original: StereoAudio,
  clip: ClipShape,
  _notes: readonly Note[],
  timing: Timing,
): Work<StereoAudio> {
  const { left, right } = yield* resampleLoop(original, bakedFrames(clip, timing));
  if (!clip.reversed) return { left, right };
  return { left: left.slice().reverse(), right: right.slice().reverse() };
}
