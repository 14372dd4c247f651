import { mixOf, SOFT_CLIP_KNEE, softClip, type Mix } from '@/src/audio/mixRules';
import { decibelsToGain, gainToDecibels } from '@/src/dsp/decibels';
import { songVoices } from '@/src/playback/songVoices';
import { timingOf } from '@/src/project/queries';
import type { Column, ProjectDocument } from '@/src/project/records';
import type { FileStore } from '@/src/storage/fileStore';
import type { Takes } from '@/src/storage/takes';

import type { RunWork } from './loopLoader';
import type { ExportPlan } from './exportPlan';
import { writeWav, type Rendering, type WavRecipe } from './writeWav';

/** Stems are lowered by a round figure, which a mixer can put back, with a little to spare. */
const LOWERING_STEP_DB = 0.5;
const STEM_HEADROOM_DB = 0.1;
/** Each report redraws the sheet, on the thread that is doing the work. */
const PROGRESS_STEPS = 100;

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

function softClipInPlace(samples: Float32Array): void {
  const frames = samples.length;
  const knee = SOFT_CLIP_KNEE;
  const lowKnee = -knee;
  for (let frame = 0; frame < frames; frame += 1) {
    const sample = samples[frame];
    if (sample > knee || sample < lowKnee) samples[frame] = softClip(sample);
  }
}

/** The size of the largest sample, or `floor` if none is larger than that. */
function peakAbove(floor: number, samples: Float32Array): number {
  const frames = samples.length;
  let highest = floor;
  let lowest = -floor;
  for (let frame = 0; frame < frames; frame += 1) {
    const sample = samples[frame];
    if (sample > highest) highest = sample;
    else if (sample < lowest) lowest = sample;
  }
  return Math.max(highest, -lowest);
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
  const watchPeak = (samples: Float32Array): void => {
    peak = peakAbove(peak, samples);
  };

  for (const { name, stemOf } of plan.files) {
    const recipe: WavRecipe = stemOf
      ? {
          mix: stemMix(document, stemOf, decibelsToGain(-loweredDb)),
          ditherSeed: stemOf.colIndex,
          finishSamples: watchPeak,
        }
      : { mix: mixOf(document), finishSamples: softClipInPlace };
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
