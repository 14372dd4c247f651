import { barsToFrames } from '@/src/music/time';
import { afterRestart } from '@/src/project/afterRestart';
import { meterOf } from '@/src/project/queries';
import type { Clip, ProjectDocument } from '@/src/project/records';
import type { YieldToScreen } from '@/src/work/work';

import type { FileStore } from './fileStore';
import { inspectTake } from './inspectTake';
import { readManifest } from './manifest';
import type { DetailsByAudioPath } from './takes';

interface LoadedProject {
  document: ProjectDocument;
  details: DetailsByAudioPath;
}

/**
 * Reads a project. The files decide whether a clip is Loaded or Failed, not its saved state, so a
 * take that could not be read once comes back when it can.
 */
export async function loadProject(
  files: FileStore,
  folder: string,
  yieldToScreen: YieldToScreen,
): Promise<LoadedProject> {
  const document = afterRestart(await readManifest(files, folder));
  const meter = meterOf(document.project);
  const details: DetailsByAudioPath = {};

  async function withTakeChecked(clip: Clip): Promise<Clip> {
    if (clip.audioPath === null) return clip;
    const frames = barsToFrames(clip.bars, { bpm: clip.madeIn.bpm, meter });
    const take = await inspectTake(files, `${folder}/${clip.audioPath}`, frames, yieldToScreen);
    if ('problem' in take) return { ...clip, state: 'failed', error: take.problem };
    details[clip.audioPath] = take.details;
    return { ...clip, state: 'loaded', error: undefined };
  }

  const clips = await Promise.all(document.clips.map(withTakeChecked));
  return { document: { ...document, clips }, details };
}
