import { clipAt, isLoaded, type Pad } from '@/src/project/queries';
import type { Session } from '@/src/session/session';

export type UndoTap = () => void;

async function fillAndAudition({ generation, playback }: Session, pad: Pad): Promise<void> {
  const clip = await generation.fillPad(pad);
  if (clip) playback.audition(clip.id);
}

/**
 * A tap by finger or MIDI note. Only a loaded pad has a double-tap, so only a tap on one returns a
 * way to undo it.
 */
export function tapPad(session: Session, pad: Pad): UndoTap | null {
  session.generation.noteUse(pad);
  const clip = clipAt(session.project.getState(), pad);
  if (isLoaded(clip)) return session.playback.toggleClip(clip.id);
  void fillAndAudition(session, pad);
  return null;
}
