import { drawSeed } from '@/src/project/identifiers';
import { clipById, isLoaded } from '@/src/project/queries';
import type { Session } from '@/src/session/session';

/** Keeps the clip's prompt, length and edits. Ask first if arrangement blocks use the clip. */
export async function regenerateClip(
  { project, generation }: Session,
  clipId: string,
): Promise<void> {
  const clip = clipById(project.getState(), clipId);
  if (!isLoaded(clip)) return;
  generation.noteUse(clip);
  await generation.regenerate({ subject: clip.name, clips: [clip], changes: { seed: drawSeed() } });
}
