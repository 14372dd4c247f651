import { CATEGORIES, DEFAULT_BARS } from '@/src/music/categories';
import { SAMPLE_RATE_HZ } from '@/src/music/time';

import { newId } from './identifiers';
import type { Pad } from './queries';
import type { Clip, ProjectDocument } from './records';

/** What a plain tap on an empty pad asks for, before it has a take. */
export function newClip(
  { project, scenes }: ProjectDocument,
  { row, col }: Pad,
  seed: number,
): Clip {
  const category = CATEGORIES[col];
  return {
    id: newId(),
    projectId: project.id,
    row,
    col,
    category,
    name: category,
    isNamedByUser: false,
    audioPath: null,
    sampleRate: SAMPLE_RATE_HZ,
    bars: DEFAULT_BARS[category],
    state: 'queued',
    source: 'preview',
    prompt: '',
    style: scenes[row].style,
    seed,
    madeIn: { keyRoot: project.keyRoot, keyMode: project.keyMode, bpm: project.bpm },
    reversed: false,
    stretch: 1,
    stretchMode: 'pitchKept',
    pitchSemitones: 0,
    gainDb: 0,
    isPregenerated: false,
  };
}
