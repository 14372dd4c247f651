import type { LoadedClip, Pad } from '@/src/project/queries';
import type { ReadonlyStore } from '@/src/work/stores';

import { createClipJobs } from './clipJobs';
import { commitVariation } from './commitVariation';
import type { EngineStatus } from './engineChooser';
import { fillPad } from './fillPad';
import type { GenerationNeeds } from './generationNeeds';
import { createJobQueue } from './jobQueue';
import { createTakeMaker } from './makeTake';
import { startPregeneration } from './pregeneration';
import { regenerate, type Regeneration } from './regenerate';
import { createUndoOffers } from './undoOffers';
import { createVariations, type Variations } from './variations';

/** Makes the open project's clips. Progress shows in its records, and no promise here rejects. */
export interface Generation {
  engineStatus: ReadonlyStore<EngineStatus>;
  /** Fills an empty pad or retries a failed one. Resolves with null if no clip came of it. */
  fillPad(pad: Pad): Promise<LoadedClip | null>;
  /** Gives clips new takes, all at once, and then offers Undo. The old takes play on meanwhile. */
  regenerate(regeneration: Regeneration): Promise<void>;
  /** Leaves the clip's pad as it was, and its whole row if that is being regenerated. */
  cancel(clipId: string): void;
  variationsFor(pad: Pad): Variations;
  commitVariation(variation: LoadedClip): void;
  /** Tells pre-generation which pad, or which row, the user is working on. */
  noteUse(used: Partial<Pad>): void;
  dispose(): void;
}

export function createGeneration(needs: GenerationNeeds): Generation {
  const { project, takes, engine, isInForeground } = needs;
  const queue = createJobQueue(createTakeMaker(project, takes, engine), isInForeground);
  const clipJobs = createClipJobs(project, queue);
  const pregeneration = startPregeneration(needs, queue, clipJobs);
  const undoOffers = createUndoOffers(needs);

  return {
    engineStatus: engine.status,
    fillPad: (pad) => fillPad(needs, clipJobs, pregeneration, pad),
    regenerate: (regeneration) => regenerate(needs, clipJobs, undoOffers, regeneration),
    cancel: clipJobs.cancel,
    variationsFor: (pad) => createVariations(project, queue, pad),
    commitVariation(variation) {
      pregeneration.noteUse(variation);
      commitVariation(needs, clipJobs, undoOffers, variation);
    },
    noteUse: pregeneration.noteUse,
    dispose() {
      pregeneration.dispose();
      clipJobs.dispose();
      undoOffers.dispose();
      queue.cancelAll();
    },
  };
}
