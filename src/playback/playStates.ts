import type { PlayState } from './playbackState';

/** What is waiting to stop is still heard. */
export function isSounding(state: PlayState): boolean {
  return state === 'playing' || state === 'stopping';
}

export function isWaitingForBar(state: PlayState | undefined): boolean {
  return state === 'starting' || state === 'stopping';
}
