import type { ProjectStore } from '@/src/project/projectStore';
import type { LoadedClip } from '@/src/project/queries';
import type { Takes } from '@/src/storage/takes';
import { throwIfCancelled } from '@/src/work/work';

import { buildClipContext, type TakeRequest } from './buildClipContext';
import type { GenerationEngine } from './engine';

/** The fields of a clip that describe its take, as opposed to its place and its edits. */
export type TakeFields = Pick<
  LoadedClip,
  'audioPath' | 'name' | 'source' | 'madeIn' | 'prompt' | 'style' | 'bars' | 'seed'
>;

/** A take that is on disk, and stays there until it is released or for as long as a clip names it. */
export interface NewTake {
  fields: TakeFields;
  release(): void;
}

export type MakeTake = (request: TakeRequest, signal: AbortSignal) => Promise<NewTake>;

/** Reads the row as it is at the moment of the call, generates, and saves the result. */
export function createTakeMaker(
  project: ProjectStore,
  takes: Takes,
  engine: GenerationEngine,
): MakeTake {
  return async (request, signal) => {
    const { prompt, style, bars, seed } = request;
    const context = buildClipContext(project.getState(), takes.details.getState(), request);
    const { key, bpm } = context;
    const { name, source, wav, samples, ...details } = await engine.generate(context, seed, signal);
    throwIfCancelled(signal);
    const { audioPath, release } = await takes.save(wav, details, samples);
    const madeIn = { keyRoot: key.root, keyMode: key.mode, bpm };
    return {
      fields: { audioPath, name, source, madeIn, prompt, style, bars, seed },
      release,
    };
  };
}
