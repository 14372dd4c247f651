import { createRandom } from '@/src/music/random';

import type { RowFeel } from './clipContext';
import { readProgression } from './harmony/romanNumerals';
import type { StyleId } from './styleNames';
import { STYLES } from './styles/styles';

const PERCENT = 100;

/** The chords, swing and kit shared by every row of this style in the project with this seed. */
export function drawRowFeel(style: StyleId, feelSeed: number): RowFeel {
  const { progressions, swingPercent, kits } = STYLES[style];
  const random = createRandom(feelSeed, `feel of ${style}`);
  return {
    chords: {
      major: readProgression(random.pick(progressions.major)),
      minor: readProgression(random.pick(progressions.minor)),
    },
    swing: random.integer(...swingPercent) / PERCENT,
    kit: random.pick(kits),
  };
}
