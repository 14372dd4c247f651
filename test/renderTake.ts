import type { ClipShape } from '@/src/audio/bakeClip';
import type { ClipContext } from '@/src/composer/clipContext';
import { composeByRules } from '@/src/composer/composeByRules';
import type { StereoAudio } from '@/src/dsp/stereoAudio';
import type { Note } from '@/src/music/note';
import { renderScore } from '@/src/synth/renderScore';
import { runToEnd } from '@/src/work/work';

import { buildContext } from './buildContext';

export interface RenderedTake {
  audio: StereoAudio;
  notes: Note[];
  swing: number;
  /** With no edits. */
  clip: ClipShape;
}

/** A take as the preview engine makes it, with all that baking it needs. */
export function renderTake(fields: Partial<ClipContext>, seed = 1): RenderedTake {
  const context = buildContext(fields);
  const { category, bars, bpm, key, swing } = context;
  const { notes, sound } = composeByRules(context, seed);
  return {
    audio: runToEnd(renderScore({ ...context, notes, sound, seed })),
    notes,
    swing,
    clip: {
      category,
      bars,
      madeIn: { keyRoot: key.root, keyMode: key.mode, bpm },
      reversed: false,
      stretch: 1,
      stretchMode: 'pitchKept',
      pitchSemitones: 0,
    },
  };
}
