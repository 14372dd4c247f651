import { drawSeed } from '@/src/project/identifiers';
import { clipById, isLoaded } from '@/src/project/queries';
import type { Session } from '@/src/session/session';

/** Keeps the clip's prompt, length and edits. Ask first if arrangement blocks use the clip. */
export async function regenerateClip(session: Session, clipId: string): Promise<void> {
  const { project, generation, playback } = session;
  const old = clipById(project.getState(), clipId);
  if (!isLoaded(old)) return;
  generation.noteUse(old);
  await generation.regenerate({ subject: old.name, clips: [old], changes: { seed: drawSeed() } });

  const clip = clipById(project.getState(), clipId);
  if (clip && clip.audioPath !== old.audioPath) playback.audition(clipId);
}
