import { clipAt, isLoaded, type Pad } from '@/src/project/queries';
import type { Session } from '@/src/session/session';

export type UndoTap = () => void;

/**
 * A tap by finger or MIDI note. Only a loaded pad has a double-tap, so only a tap on one returns a
 * way to undo it.
 */
export function tapPad(session: Session, pad: Pad): UndoTap | null {
  session.generation.noteUse(pad);
  const clip = clipAt(session.project.getState(), pad);
  if (isLoaded(clip)) return session.playback.toggleClip(clip.id);
  void session.playback.audition(session.generation.fillPad(pad));
  return null;
}
