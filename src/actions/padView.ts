import { playStateOf, type PlayState } from '@/src/playback/playbackState';
import { isAwaitingTake } from '@/src/project/jobRecords';
import { hasMismatch } from '@/src/project/mismatch';
import { clipAt, isLoaded, type Pad } from '@/src/project/queries';
import type { Clip } from '@/src/project/records';
import type { Session } from '@/src/session/session';
import { subscribeToAll, type Unsubscribe } from '@/src/work/stores';

/** What a pad shows, on screen and on a controller. It is flat, so compare two of them shallowly. */
export interface PadView {
  clip: Clip | null;
  content: 'empty' | Clip['state'];
  playback: PlayState;
  /** A fresh clip is being heard once. Its pad is still loaded and stopped. */
  isAuditioning: boolean;
  /** A new take is on its way. The old one is still there to play. */
  isRegenerating: boolean;
  /** A preview clip's badge becomes the offer of an upgrade once the model is ready. */
  sourceBadge: 'preview' | 'upgrade' | null;
  /** The clip was made in another key or at another tempo. */
  hasMismatch: boolean;
}

const EMPTY_PAD: PadView = {
  clip: null,
  content: 'empty',
  playback: 'stopped',
  isAuditioning: false,
  isRegenerating: false,
  sourceBadge: null,
  hasMismatch: false,
};

export function padView({ project, playback, generation }: Session, pad: Pad): PadView {
  const document = project.getState();
  const clip = clipAt(document, pad);
  if (!clip) return EMPTY_PAD;
  if (!isLoaded(clip)) return { ...EMPTY_PAD, clip, content: clip.state };

  const sounding = playback.store.getState();
  const isModelReady = generation.engineStatus.getState().source === 'model';
  const previewBadge = isModelReady ? 'upgrade' : 'preview';
  return {
    clip,
    content: 'loaded',
    playback: playStateOf(sounding, clip.id),
    isAuditioning: sounding.auditionClipIds.includes(clip.id),
    isRegenerating: isAwaitingTake(document, clip.id),
    sourceBadge: clip.source === 'preview' ? previewBadge : null,
    hasMismatch: hasMismatch(clip, document.project),
  };
}

/** Calls back whenever the view of any pad may have changed. */
export function subscribeToPadViews(session: Session, listener: () => void): Unsubscribe {
  const stores = [session.project, session.playback.store, session.generation.engineStatus];
  return subscribeToAll(stores, listener);
}
