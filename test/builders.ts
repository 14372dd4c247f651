import { newClip } from '@/src/project/newClip';
import { newProject, type ProjectChoices } from '@/src/project/newProject';
import type { LoadedClip, Pad } from '@/src/project/queries';
import type { ProjectDocument } from '@/src/project/records';

/** 120 BPM in 4/4, where a bar lasts two seconds. */
export function buildChoices(choices: Partial<ProjectChoices> = {}): ProjectChoices {
  return {
    name: 'Test',
    bpm: 120,
    keyRoot: 'A',
    keyMode: 'minor',
    meter: '4/4',
    defaultStyle: 'house',
    ...choices,
  };
}

export function buildProject(choices: Partial<ProjectChoices> = {}): ProjectDocument {
  return newProject(buildChoices(choices), 1);
}

/** The record of a loaded clip. Its take is not written anywhere. */
export function buildClip(
  document: ProjectDocument,
  fields: Pad & Partial<LoadedClip>,
): LoadedClip {
  const clip = newClip(document, fields, 1);
  return { ...clip, state: 'loaded', audioPath: `takes/${clip.id}.wav`, ...fields };
}
