import { CATEGORIES } from '@/src/music/categories';
import { addClip } from '@/src/project/edits';
import { drawSeed } from '@/src/project/identifiers';
import { newClip } from '@/src/project/newClip';
import { clipAt, isLoaded, type LoadedClip, type Pad } from '@/src/project/queries';
import type { ReadonlyStore } from '@/src/work/stores';

import { createClipJobs, type JobOutcome } from './clipJobs';
import { commitVariation } from './commitVariation';
import type { EngineStatus } from './engineChooser';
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
  /** Gives clips new takes, and then offers Undo. The old takes play on meanwhile. */
  regenerate(regeneration: Regeneration): Promise<void>;
  /** Leaves the clip's pad as it was before its unfinished job. */
  cancel(clipId: string): void;
  variationsFor(pad: Pad): Variations;
  commitVariation(variation: LoadedClip): void;
  /** Tells pre-generation which pad, or which row, the user is working on. */
  noteUse(used: Partial<Pad>): void;
  dispose(): void;
}

export function createGeneration(needs: GenerationNeeds): Generation {
  const { project, takes, engine, notices, isInForeground } = needs;
  const queue = createJobQueue(createTakeMaker(project, takes, engine), isInForeground);
  const clipJobs = createClipJobs(project, queue);
  const pregeneration = startPregeneration(needs, queue, clipJobs);
  const undoOffers = createUndoOffers(needs);

  function startJobFor(pad: Pad): Promise<JobOutcome> | undefined {
    const failed = clipAt(project.getState(), pad);
    if (failed) return clipJobs.start(failed);

    const revealed = pregeneration.reveal(pad);
    if (revealed) return clipJobs.takeOver(revealed.id);

    const clip = newClip(project.getState(), pad, drawSeed());
    project.edit(addClip(clip));
    return clipJobs.start(clip);
  }

  async function fillPad(pad: Pad): Promise<LoadedClip | null> {
    const existing = clipAt(project.getState(), pad);
    if (existing && existing.state !== 'failed') return null;

    const outcome = await startJobFor(pad);
    if (outcome?.status === 'failed') {
      const what = `${CATEGORIES[pad.col]} in row ${pad.row + 1}`;
      notices.show({
        tone: 'problem',
        message: `${what} could not be generated. ${outcome.reason}`,
      });
    }
    const clip = clipAt(project.getState(), pad);
    return isLoaded(clip) && outcome?.status !== 'cancelled' ? clip : null;
  }

  return {
    engineStatus: engine.status,
    fillPad,
    regenerate: (regeneration) => regenerate(needs, clipJobs, undoOffers, regeneration),
    cancel: clipJobs.cancel,
    variationsFor: (pad) => createVariations(project, queue, pad),
    commitVariation: (variation) => commitVariation(needs, clipJobs, undoOffers, variation),
    noteUse: pregeneration.noteUse,
    dispose() {
      pregeneration.dispose();
      clipJobs.dispose();
      undoOffers.dispose();
      queue.cancelAll();
    },
  };
}
