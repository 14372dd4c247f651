import { createStore } from 'zustand/vanilla';

import { drawSeed } from '@/src/project/identifiers';
import { newClip } from '@/src/project/newClip';
import type { ProjectStore } from '@/src/project/projectStore';
import type { Pad } from '@/src/project/queries';
import type { Clip } from '@/src/project/records';
import type { ReadonlyStore } from '@/src/work/stores';

import type { JobQueue } from './jobQueue';
import { withTake } from './withTake';

export const VARIATION_COUNTS = [1, 2, 3] as const;

export interface VariationChoices extends Pick<Clip, 'prompt' | 'style' | 'bars'> {
  /** The first variation's seed, from which the others count up. Left out, it is drawn. */
  seed?: number;
  count: (typeof VARIATION_COUNTS)[number];
}

/** Candidates for one pad. They are clips outside the project, which none of this changes. */
export interface Variations {
  clips: ReadonlyStore<Clip[]>;
  /** Replaces the candidates with new ones. */
  generate(choices: VariationChoices): void;
  /** Cancels the unfinished candidates and lets go of the others' takes. */
  clear(): void;
}

export function createVariations(project: ProjectStore, queue: JobQueue, pad: Pad): Variations {
  const clips = createStore<Clip[]>(() => []);
  let cleanUps: (() => void)[] = [];

  function show(changed: Clip): void {
    clips.setState((all) => all.map((clip) => (clip.id === changed.id ? changed : clip)), true);
  }

  function enqueue(clip: Clip): void {
    const { cancel } = queue.add({
      request: clip,
      priority: 'user',
      onStart: () => show({ ...clip, state: 'generating' }),
      onDone({ fields, release }) {
        cleanUps.push(release);
        show(withTake(clip, fields));
      },
      onFailure: (reason) => show({ ...clip, state: 'failed', error: reason }),
    });
    cleanUps.push(cancel);
  }

  function replaceWith(candidates: Clip[]): void {
    const earlierCleanUps = cleanUps;
    cleanUps = [];
    clips.setState(candidates, true);
    candidates.forEach(enqueue);
    earlierCleanUps.forEach((cleanUp) => cleanUp());
  }

  return {
    clips,
    generate({ seed, count, prompt, style, bars }) {
      const firstSeed = seed ?? drawSeed();
      replaceWith(
        Array.from({ length: count }, (_, index) => ({
          ...newClip(project.getState(), pad, firstSeed + index),
          prompt,
          style,
          bars,
        })),
      );
    },
    clear: () => replaceWith([]),
  };
}
