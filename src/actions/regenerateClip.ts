import { drawSeed } from '@/src/project/identifiers';
import { clipById, isLoaded, type LoadedClip } from '@/src/project/queries';
import type { Session } from '@/src/session/session';

/** Null if no new take came of it. */
async function withNewTake(
  { project, generation }: Session,
  old: LoadedClip,
): Promise<LoadedClip | null> {
  await generation.regenerate({ subject: old.name, clips: [old], changes: { seed: drawSeed() } });
  const clip = clipById(project.getState(), old.id);
  return isLoaded(clip) && clip.audioPath !== old.audioPath ? clip : null;
}

/** Keeps the clip's prompt, length and edits. Ask first if arrangement blocks use the clip. */
export async function regenerateClip(session: Session, clipId: string): Promise<void> {
  const old = clipById(session.project.getState(), clipId);
  if (!isLoaded(old)) return;
  session.generation.noteUse(old);
  await session.playback.audition(withNewTake(session, old));
}
