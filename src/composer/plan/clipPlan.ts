import type { ClipContext } from '@/src/composer/clipContext';
import type { BarHarmony } from '@/src/composer/harmony/barHarmony';
import type { Register } from '@/src/composer/harmony/registers';
import type { Controls } from '@/src/composer/prompt/controls';
import type { Grid } from '@/src/composer/rhythm/grid';
import type { Note } from '@/src/music/note';
import type { Sound } from '@/src/synth/score';

/** Everything about a clip but its notes. The rules and the model both write to a plan. */
export interface ClipPlan extends Grid {
  /** Its style and kit are those that the prompt asks for, if it names any. */
  context: ClipContext;
  seed: number;
  controls: Controls;
  sound: Sound;
  register: Register;
  /** One for each bar of the clip. */
  harmony: BarHarmony[];
  /** The hits without which Drums would not be in their style. Other columns have none. */
  definingHits: Note[];
  /** The MIDI numbers that the prompt leaves to Drums or Perc. */
  allowedPieces: number[];
}
