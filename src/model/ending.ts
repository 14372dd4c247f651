import { chordAtBar, chordDegrees } from '@/src/music/chords';
import { stepsPerBar } from '@/src/music/meter';

import { HOLD, isOnset, TOP_LANE, type Frame } from './encoding/frame';
import { degreeOfEvent } from './encoding/pitchLadder';
import type { Setting } from './encoding/setting';

/** The ways in which a line's last note comes to rest. */
interface Ending {
  /** It is the root, third or fifth of its chord. */
  isOnTriad: boolean;
  /** It is the root of its chord, or the tonic. */
  isAtHome: boolean;
  isHeld: boolean;
}

/** The line must have a note. */
export function hearEnding(
  { meter, chords }: Pick<Setting, 'meter' | 'chords'>,
  frames: readonly Frame[],
): Ending {
  const step = frames.map((frame) => isOnset(frame[TOP_LANE])).lastIndexOf(true);
  const { degree: root } = chordAtBar(chords, Math.floor(step / stepsPerBar(meter)));
  const degree = degreeOfEvent(frames[step][TOP_LANE]);
  return {
    isOnTriad: chordDegrees({ degree: root, shape: 'triad' }).includes(degree),
    isAtHome: degree === root || degree === 0,
    isHeld: frames[step + 1]?.[TOP_LANE] === HOLD,
  };
}
