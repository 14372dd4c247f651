import type { StyleId } from '@/src/composer/styleNames';
import type { Category, ClipBars } from '@/src/music/categories';
import type { Progression } from '@/src/music/chords';
import type { KeyMode } from '@/src/music/key';
import type { Meter } from '@/src/music/meter';
import type { EffectVoice } from '@/src/synth/score';

import type { Controls } from './controls';
import type { Frame } from './frame';

/**
 * Who wrote a training example: a drummer, the composer of a multi-track piece or of a song, other
 * people's software, or our rules. When composing, it says whose habits to lean on.
 */
export const ORIGINS = ['drummer', 'band', 'song', 'software', 'rules'] as const;
export type Origin = (typeof ORIGINS)[number];

/** Everything the network is told about a part before it writes a note. */
export interface Setting {
  category: Category;
  meter: Meter;
  bars: ClipBars;
  mode: KeyMode;
  /** Empty where there is no harmony to hear, as for a drummer playing alone. */
  chords: Progression;
  /** The row's other parts. Each loops at its own length. */
  row: Partial<Record<Category, Frame[]>>;
  effect?: EffectVoice;
  style?: StyleId;
  origin?: Origin;
  controls?: Controls;
}

/** One step of a setting. */
export interface Moment {
  setting: Setting;
  step: number;
  bar: number;
  stepInBar: number;
  stepInBeat: number;
}
