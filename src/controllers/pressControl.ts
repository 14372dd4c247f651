import { launchScene } from '@/src/actions/launchScene';
import { tapPad } from '@/src/actions/tapPad';
import type { Session } from '@/src/session/session';

import type { Control } from './profiles/profile';

/** Does what the same button does on screen. */
export function pressControl(session: Session, control: Control): void {
  const { playback } = session;
  switch (control.type) {
    case 'pad':
      tapPad(session, { row: control.row, col: control.col });
      return;
    case 'scene':
      return launchScene(session, control.row);
    case 'stopColumn':
      return playback.stopColumn(control.col);
    case 'stopAll':
      return playback.stopAll();
    case 'play':
      return playback.play();
    case 'stop':
      return playback.stop();
    case 'playOrStop':
      return playback.store.getState().isRunning ? playback.stop() : playback.play();
  }
}
