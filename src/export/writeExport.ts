import { mixOf, SOFT_CLIP_KNEE, softClip, type Mix } from '@/src/audio/mixRules';
import { decibelsToGain, gainToDecibels } from '@/src/dsp/decibels';
import { songVoices } from '@/src/playback/songVoices';
import { timingOf } from '@/src/project/queries';
import type { Column, ProjectDocument } from '@/src/project/records';
import type { FileStore } from '@/src/storage/fileStore';
import type { Takes } from '@/src/storage/takes';

import type { ExportPlan } from './exportPlan';
import type { RunWork } from './loopLoader';
import type { Limiter } from './pcmEncoder';
import { writeWav, type Rendering, type WavRecipe } from './writeWav';

/** Stems are lowered by a round figure, which a mixer can put back, with a little to spare. */
const LOWERING_STEP_DB = 0.5;
const STEM_HEADROOM_DB = 0.1;
/** Each report redraws the sheet, on the thread that is doing the work. */
const PROGRESS_STEPS = 100;

const SOFT_CLIPPER: Limiter = { threshold: SOFT_CLIP_KNEE, limit: softClip };

export interface ExportProgress {
  fraction: number;
  /** How far the stems are being lowered so that none clips. */
  loweredDb: number;
}

interface ExportTask {
  document: ProjectDocument;
  plan: ExportPlan;
  takes: Takes;
  cache: FileStore;
  folder: string;
  run: RunWork;
  onProgress(progress: ExportProgress): void;
}

/** A stem is its column soloed, with nothing muted and the master left out. */
function stemMix({ project, columns }: ProjectDocument, stemOf: Column, gain: number): Mix {
  const soloed = columns.map((column) => ({
    ...column,
    muted: false,
    soloed: column.id === stemOf.id,
  }));
  return { ...mixOf({ project, columns: soloed }), masterGain: gain };
}

/** Writes every file once, and returns how many decibels the loudest stem went over full scale. */
async function writeFiles(
  task: ExportTask,
  rendering: Rendering,
  loweredDb: number,
): Promise<number> {
  const { document, plan, cache, folder, onProgress } = task;
  let writtenBytes = 0;
  const fractionWritten = (): number =>
    Math.floor((PROGRESS_STEPS * writtenBytes) / (plan.files.length * plan.bytesPerFile)) /
    PROGRESS_STEPS;
  let peak = 1;
  const peakWatcher: Limiter = {
    threshold: 1,
    limit(sample) {
      peak = Math.max(peak, Math.abs(sample));
      return sample;
    },
  };

  for (const { name, stemOf } of plan.files) {
    const recipe: WavRecipe = stemOf
      ? {
          mix: stemMix(document, stemOf, decibelsToGain(-loweredDb)),
          limiter: peakWatcher,
          ditherSeed: stemOf.colIndex,
        }
      : { mix: mixOf(document), limiter: SOFT_CLIPPER, ditherSeed: 0 };
    await writeWav(rendering, recipe, async (bytes) => {
      await cache.append(`${folder}/${name}`, bytes);
      const before = fractionWritten();
      writtenBytes += bytes.length;
      if (fractionWritten() > before) onProgress({ fraction: fractionWritten(), loweredDb });
    });
  }
  return gainToDecibels(peak);
}

/**
 * Writes a plan's files, and returns how many decibels the stems had to be lowered by. Stems seldom
 * clip, so they are written as they are and written again if one did, rather than measured first.
 */
export async function writeExport(task: ExportTask): Promise<number> {
  const { document, plan, takes, run } = task;
  const rendering: Rendering = {
    plan,
    run,
    voices: songVoices(document, plan.range.startBar, plan.range.endBar),
    takes,
    timing: timingOf(document.project),
  };
  const excessDb = await writeFiles(task, rendering, 0);
  if (excessDb === 0) return 0;

  const loweredDb = Math.ceil((excessDb + STEM_HEADROOM_DB) / LOWERING_STEP_DB) * LOWERING_STEP_DB;
  await task.cache.remove(task.folder);
  await writeFiles(task, rendering, loweredDb);
  return loweredDb;
}
