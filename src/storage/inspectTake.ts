import { measurePeaks } from '@/src/dsp/peaks';
import { clipWavBytes, decodeClipWav } from '@/src/dsp/wav';
import { runInSlices, type YieldToScreen } from '@/src/work/work';

import type { FileStore } from './fileStore';
import { detailsPathOf, takeDetailsSchema, type TakeDetails } from './takes';

const MISSING = 'This clip’s audio file is missing.';
const DAMAGED = 'This clip’s audio file is damaged.';

export type TakeInspection = { details: TakeDetails } | { problem: string };

/** The audio is what the user made, so it outlives its details. Only the notes cannot be rebuilt. */
async function readOrRebuildDetails(
  files: FileStore,
  wavPath: string,
  yieldToScreen: YieldToScreen,
): Promise<TakeDetails> {
  try {
    return takeDetailsSchema.parse(JSON.parse(await files.readText(detailsPathOf(wavPath))));
  } catch {
    const audio = await runInSlices(decodeClipWav(await files.readBytes(wavPath)), yieldToScreen);
    return { notes: [], peaks: await runInSlices(measurePeaks(audio), yieldToScreen) };
  }
}

/** Judges the audio by its size, so that opening a project does not read every take. */
export async function inspectTake(
  files: FileStore,
  wavPath: string,
  expectedFrames: number,
  yieldToScreen: YieldToScreen,
): Promise<TakeInspection> {
  try {
    const sizeBytes = await files.sizeBytes(wavPath);
    if (sizeBytes === null) return { problem: MISSING };
    if (sizeBytes !== clipWavBytes(expectedFrames)) return { problem: DAMAGED };
    return { details: await readOrRebuildDetails(files, wavPath, yieldToScreen) };
  } catch {
    return { problem: DAMAGED };
  }
}
