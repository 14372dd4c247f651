import { measureControls } from '@/src/model/encoding/controls';
import { isPitch, LANES, TOP_LANE, type Frame } from '@/src/model/encoding/frame';
import type { Part } from '@/src/model/encoding/part';
import { degreeOfEvent } from '@/src/model/encoding/pitchLadder';
import type { Setting } from '@/src/model/encoding/setting';
import { share } from '@/src/music/statistics';

/** A part to learn, with all that the network is told about it. */
export interface Example {
  piece: string;
  setting: Setting;
  frames: Frame[];
}

const LEAST_DOUBLED_SHARE = 0.8;

/** Whether two parts strike the same degrees at the same times, in any octave. */
function isDoubling(part: Part, other: Part): boolean {
  const pairs = part.frames
    .map((frame, step) => [frame[TOP_LANE], other.frames[step][TOP_LANE]])
    .filter((pair) => pair.some(isPitch));
  const doubled = share(
    pairs,
    (pair) => pair.every(isPitch) && degreeOfEvent(pair[0]) === degreeOfEvent(pair[1]),
  );
  return doubled >= LEAST_DOUBLED_SHARE;
}

/**
 * Each part in turn as the one to write, with the others as its row. A part that only doubles it is
 * left out of the row, or the network would learn to copy its neighbours.
 */
export function examplesOfRow(
  piece: string,
  parts: readonly Part[],
  shared: Omit<Setting, 'category' | 'row'>,
): Example[] {
  return parts.map((part) => {
    const { category, frames } = part;
    const others = parts.filter((other) => other.category !== category && !isDoubling(part, other));
    const row: Setting['row'] = {};
    for (const other of others) row[other.category] ??= other.frames;
    const controls = measureControls(part, shared.meter, shared.chords);
    return { piece, setting: { ...shared, category, row, controls }, frames };
  });
}

/** Keeps one of each set of examples with the same notes, so a repeated riff counts once. */
export function withoutRepeats(examples: readonly Example[]): Example[] {
  const describe = ({ setting, frames }: Example): string =>
    setting.category + frames.map((frame) => frame.slice(0, LANES.length)).join();
  return [...new Map(examples.map((example) => [describe(example), example])).values()];
}
