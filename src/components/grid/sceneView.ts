import type { PadView } from '@/src/actions/padView';
import { STYLE_LABELS } from '@/src/composer/styleNames';
import { isSounding } from '@/src/playback/playStates';
import type { Scene } from '@/src/project/records';

import { MISMATCH_WORDS } from './padLabel';

const STATE_WORDS = { empty: 'empty', stopped: null, starting: 'queued', playing: 'playing' };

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

/** All that a scene button shows, in words: "Launch Intro, House, playing". */
export function sceneLabel(
  { name, style }: Pick<Scene, 'name' | 'style'>,
  { state, hasMismatch }: SceneView,
): string {
  return [`Launch ${name}`, STYLE_LABELS[style], STATE_WORDS[state], hasMismatch && MISMATCH_WORDS]
    .filter(Boolean)
    .join(', ');
}
