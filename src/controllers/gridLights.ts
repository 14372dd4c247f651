import { padView } from '@/src/actions/padView';
import { CATEGORIES } from '@/src/music/categories';
import { playStateOf, type PlayState } from '@/src/playback/playbackState';
import { loadedClips, type LoadedClip, type Pad } from '@/src/project/queries';
import type { Session } from '@/src/session/session';

import { COLUMN_COLOURS, UNLIT, type Light } from './lights';
import type { Control } from './profiles/profile';

const LOOKS: Record<PlayState, Light['look']> = {
  stopped: 'dim',
  starting: 'blinking',
  playing: 'bright',
  stopping: 'blinking',
};

function padLight(session: Session, pad: Pad): Light {
  const { content, playback, isRegenerating } = padView(session, pad);
  if (content === 'empty') return UNLIT;
  if (content === 'failed') return { colour: 'red', look: 'bright' };
  const isWaitingForTake = content !== 'loaded' || (isRegenerating && playback === 'stopped');
  return {
    colour: COLUMN_COLOURS[CATEGORIES[pad.col]],
    look: isWaitingForTake ? 'pulsing' : LOOKS[playback],
  };
}

/** For a button that stands for several clips, and is dark when there are none. */
function groupLight(
  { project, playback }: Session,
  isInGroup: (clip: LoadedClip) => boolean,
): Light {
  const states = loadedClips(project.getState())
    .filter(isInGroup)
    .map(({ id }) => playStateOf(playback.store.getState(), id));
  const liveliest = (['starting', 'playing', 'stopping', 'stopped'] as const).find((state) =>
    states.includes(state),
  );
  return liveliest ? { colour: 'white', look: LOOKS[liveliest] } : UNLIT;
}

export function gridLight(session: Session, control: Control): Light {
  switch (control.type) {
    case 'pad':
      return padLight(session, control);
    case 'scene':
      return groupLight(session, (clip) => clip.row === control.row);
    case 'stopColumn':
      return groupLight(session, (clip) => clip.col === control.col);
    case 'stopAll':
      return groupLight(session, () => true);
    case 'play':
    case 'playOrStop':
      return {
        colour: 'green',
        look: session.playback.store.getState().isRunning ? 'bright' : 'dim',
      };
    default:
      return UNLIT;
  }
}
