import type { PadView } from '@/src/actions/padView';
import { isSounding } from '@/src/playback/playStates';

export interface SceneView {
  state: 'empty' | 'stopped' | 'starting' | 'playing';
  hasMismatch: boolean;
}

function stateOf(clips: readonly PadView[]): SceneView['state'] {
  if (clips.length === 0) return 'empty';
  const isLaunched = clips.every(
    ({ playback }) => playback === 'starting' || playback === 'playing',
  );
  if (isLaunched && clips.some(({ playback }) => playback === 'starting')) return 'starting';
  return clips.every(({ playback }) => isSounding(playback)) ? 'playing' : 'stopped';
}

/** A scene counts as launched only when every clip in its row is. */
export function sceneView(pads: readonly PadView[]): SceneView {
  const clips = pads.filter(({ content }) => content === 'loaded');
  return { state: stateOf(clips), hasMismatch: clips.some((clip) => clip.hasMismatch) };
}
