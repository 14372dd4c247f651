/** What a finger takes hold of and where that ends up. These run on the UI thread. */
import { MAX_SONG_BARS } from '@/src/project/limits';
import type { BarRange } from '@/src/project/song/blocks';

/** How far to either side of an edge a finger still takes hold of it, in points. */
const EDGE_REACH = 24;
/** Each edge of a narrow block leaves the middle for moving it. */
const MAX_EDGE_SHARE = 0.25;

type Part = 'body' | 'start' | 'end';

export type Subject =
  | { kind: 'block'; blockId: string }
  | { kind: 'clips'; clipIds: string[] }
  | { kind: 'loop' }
  | { kind: 'playhead' };

export interface Grab {
  subject: Subject;
  /** `new` draws a range from where the finger came down. */
  part: Part | 'new';
  range: BarRange;
  atBar: number;
}

/** The part of a range that a finger at this bar is on, if any. */
export function partAt(range: BarRange, bar: number, barWidth: number): Part | null {
  'worklet';
  const outerBars = EDGE_REACH / barWidth;
  const innerBars = Math.min(outerBars, (range.endBar - range.startBar) * MAX_EDGE_SHARE);
  if (bar < range.startBar - outerBars || bar > range.endBar + outerBars) return null;
  if (bar < range.startBar + innerBars) return 'start';
  return bar > range.endBar - innerBars ? 'end' : 'body';
}

/** Where the finger has taken the range, before snapping. It stays in the song and a bar long. */
export function looseRange({ part, range, atBar }: Grab, fingerBar: number): BarRange {
  'worklet';
  const movedBars = fingerBar - atBar;
  const startAt = (bar: number, latest: number): number => Math.max(0, Math.min(bar, latest));
  const reaching = (startBar: number, bar: number): BarRange => ({
    startBar,
    endBar: Math.min(MAX_SONG_BARS, Math.max(bar, startBar + 1)),
  });

  switch (part) {
    case 'start':
      return reaching(startAt(range.startBar + movedBars, range.endBar - 1), range.endBar);
    case 'end':
      return reaching(range.startBar, range.endBar + movedBars);
    case 'new': {
      const startBar = startAt(Math.min(atBar, fingerBar), MAX_SONG_BARS - 1);
      return reaching(startBar, Math.max(atBar, fingerBar));
    }
    case 'body': {
      const lengthBars = range.endBar - range.startBar;
      const startBar = startAt(range.startBar + movedBars, MAX_SONG_BARS - lengthBars);
      return reaching(startBar, startBar + lengthBars);
    }
  }
}

export function snappedRange(grab: Grab, fingerBar: number): BarRange {
  'worklet';
  if (grab.part === 'new') {
    return looseRange({ ...grab, atBar: Math.round(grab.atBar) }, Math.round(fingerBar));
  }
  return looseRange({ ...grab, atBar: 0 }, Math.round(fingerBar - grab.atBar));
}
