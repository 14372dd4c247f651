import type { BarRange } from '@/src/project/song/blocks';

import { snappedRange, type Grab, type Subject } from './grabs';
import type { Drop } from './useDrag';

/** A screen reader's way to drag: one bar at a time. */
const NUDGES: { name: string; label: string; part: Grab['part']; bars: number }[] = [
  { name: 'later', label: 'Move a bar later', part: 'body', bars: 1 },
  { name: 'earlier', label: 'Move a bar earlier', part: 'body', bars: -1 },
  { name: 'endLater', label: 'End a bar later', part: 'end', bars: 1 },
  { name: 'endEarlier', label: 'End a bar earlier', part: 'end', bars: -1 },
  { name: 'startLater', label: 'Start a bar later', part: 'start', bars: 1 },
  { name: 'startEarlier', label: 'Start a bar earlier', part: 'start', bars: -1 },
];

export const NUDGE_ACTIONS = NUDGES.map(({ name, label }) => ({ name, label }));

/** The drop that an accessibility action stands for, if it is a nudge. */
export function nudged(actionName: string, subject: Subject, range: BarRange): Drop | undefined {
  const nudge = NUDGES.find(({ name }) => name === actionName);
  if (!nudge) return undefined;
  return {
    subject,
    range: snappedRange({ subject, part: nudge.part, range, atBar: 0 }, nudge.bars),
  };
}
