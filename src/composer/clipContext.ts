import type { Category, ClipBars } from '@/src/music/categories';
import type { Progression } from '@/src/music/chords';
import type { Key, KeyMode } from '@/src/music/key';
import type { Note } from '@/src/music/note';
import type { Timing } from '@/src/music/time';
import type { DrumKit, Sound } from '@/src/synth/score';

import type { StyleId } from './styleNames';

/** What the clips of a row have in common. It holds both modes, so a key change can be undone. */
export interface RowFeel {
  chords: Record<KeyMode, Progression>;
  swing: number;
  kit: DrumKit;
}

/** Another clip of the row, which a new part has to fit. */
export interface RowPart {
  category: Category;
  prompt: string;
  bars: number;
  notes: Note[];
  swingTurns?: number;
}

/** All that a clip is made from, apart from its seed. */
export interface ClipContext extends Timing {
  key: Key;
  style: StyleId;
  /** The style that sets the row's swing. Left out, it is the clip's own. */
  rowStyle?: StyleId;
  category: Category;
  bars: ClipBars;
  prompt: string;
  chords: Progression;
  swing: number;
  kit: DrumKit;
  rowParts: RowPart[];
  /** The row's other clips in words, one a line: "Bass: dark acid". */
  rowSummary: string;
}

/** A part as a composer, by rules or by the model, hands it to the synthesiser. */
export interface Composition {
  /** Short enough for a pad: "Offbeat organ". */
  name: string;
  notes: Note[];
  sound: Sound;
  /** How far a prompt, its own or another clip's, turned the swing dial from the row's swing. */
  swingTurns: number;
}
