import { inFrameBlocks } from '@/src/dsp/frameBlocks';
import { resampleLoop } from '@/src/dsp/resample/resampleLoop';
import { createSilence, type StereoAudio } from '@/src/dsp/stereoAudio';
import type { Rhythm } from '@/src/dsp/stretch/anchors';
import { stretchLoop } from '@/src/dsp/stretch/stretchLoop';
import { isPitched } from '@/src/music/categories';
import { SEMITONES_PER_OCTAVE } from '@/src/music/key';
import { barsToFrames, type Timing } from '@/src/music/time';
import { playedBars } from '@/src/project/queries';
import type { Clip } from '@/src/project/records';
import type { TakeDetails } from '@/src/storage/takes';
import { noteStartFrame } from '@/src/synth/noteTiming';
import type { Work } from '@/src/work/work';

/** The fields of a clip that shape its buffer. Gain is not one: it is applied as the clip plays. */
export type ClipShape = Pick<
  Clip,
  'category' | 'bars' | 'madeIn' | 'reversed' | 'stretch' | 'stretchMode' | 'pitchSemitones'
>;

type TakeNotes = Pick<TakeDetails, 'notes' | 'swing'>;

const STRAIGHT_SWING = 0.5;
/** Lengths are whole frames, so two that are the same in bars can be this far apart. */
const ROUNDING_FRAMES = 2;
const REVERSE_BLOCK_FRAMES = 32_768;

/** How far the stretch alone moves a clip's pitch. */
export function tapeSemitones({ stretch, stretchMode }: ClipShape): number {
  return stretchMode === 'tape' ? SEMITONES_PER_OCTAVE * Math.log2(stretch) : 0;
}

/** How many times higher than its take a clip sounds. */
function pitchRatio(clip: ClipShape): number {
  return 2 ** ((tapeSemitones(clip) + clip.pitchSemitones) / SEMITONES_PER_OCTAVE);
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

function rhythmOf(clip: ClipShape, { notes, swing }: TakeNotes, takeFrames: number): Rhythm {
  const groove = { bpm: clip.madeIn.bpm, swing: swing ?? STRAIGHT_SWING };
  return {
    noteStarts: notes.map((note) => noteStartFrame(note, groove) / takeFrames),
    isPitched: isPitched(clip.category),
  };
}

/** Resampling sets the pitch, and stretching makes up the length. */
function* fit(loop: StereoAudio, frames: number, pitch: number, rhythm: Rhythm): Work<StereoAudio> {
  const loopFrames = loop.left.length;
  const framesBeforeResampling = Math.round(frames * pitch);
  const isOnlyTape = Math.abs(framesBeforeResampling - loopFrames) <= ROUNDING_FRAMES;
  if (isOnlyTape) return yield* resampleLoop(loop, frames);

  // Resampling is the slow step, so it goes first where it then has less to read. It never goes
  // first to lower the pitch, which would make bass cycles too long for the stretch to match.
  if (pitch > 1 && framesBeforeResampling > loopFrames) {
    const raised = yield* resampleLoop(loop, Math.round(loopFrames / pitch));
    return yield* stretchLoop(raised, frames, rhythm);
  }
  const stretched = yield* stretchLoop(loop, framesBeforeResampling, rhythm);
  return yield* resampleLoop(stretched, frames);
}

function* reverse({ left, right }: StereoAudio): Work<StereoAudio> {
  const frames = left.length;
  const reversed = createSilence(frames);
  yield* inFrameBlocks(frames, REVERSE_BLOCK_FRAMES, (start, end) => {
    reversed.left.set(left.slice(start, end).reverse(), frames - end);
    reversed.right.set(right.slice(start, end).reverse(), frames - end);
  });
  return reversed;
}

/**
 * A take with its clip's edits, at the project's tempo: a seamless loop of exactly `bakedFrames`.
 * `original` is never changed, and is itself returned when there is nothing to do.
 */
export function* bakeClip(
  original: StereoAudio,
  clip: ClipShape,
  take: TakeNotes,
  timing: Timing,
): Work<StereoAudio> {
  const rhythm = rhythmOf(clip, take, original.left.length);
  const fitted = yield* fit(original, bakedFrames(clip, timing), pitchRatio(clip), rhythm);
  // Last, since the stretch looks for attacks at the front of each note.
  return clip.reversed ? yield* reverse(fitted) : fitted;
}
