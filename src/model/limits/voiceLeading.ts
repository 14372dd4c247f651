import { figureFor } from '@/src/composer/parts/figureFor';
import type { Brief } from '@/src/model/brief';
import { listOnsets } from '@/src/model/encoding/controls';
import { lastStruckInBar, type Draft } from '@/src/model/encoding/draft';
import { TOP_LANE } from '@/src/model/encoding/frame';
import { playsHooks } from '@/src/model/encoding/pitchedFrames';
import { CLEAR_GAP, pitchEventsOf } from '@/src/model/encoding/pitchLadder';
import { share } from '@/src/music/statistics';

import { LAST_RESORT, nudge, type Bias } from './bias';

const MOST_REPEATED_SHARE = 0.1;
const SAME_PITCH_NATS = -5;
/** In scale degrees: a fourth. */
const WIDEST_TURN = 3;

/** Whether the style plays one note at a time here, and seldom the same one twice. */
export function isArpeggioOrWalk({ sketch }: Brief): boolean {
  const events = listOnsets(sketch).map(({ event }) => event);
  const repeated = share([...events.keys()], (index) => events[index] === events[index - 1]);
  const isOneVoice = sketch.frames.every((frame) => pitchEventsOf(frame).length <= 1);
  return isOneVoice && !playsHooks(sketch.category) && repeated <= MOST_REPEATED_SHARE;
}

export function keepMoving(bias: Bias, { frames, onsetSteps }: Draft): void {
  const struckAt = onsetSteps[TOP_LANE].at(-1);
  if (struckAt === undefined) return;
  nudge(bias, TOP_LANE, [frames[struckAt][TOP_LANE]], SAME_PITCH_NATS);
}

export function isHeldPad({ plan }: Brief): boolean {
  return plan.context.category === 'Pad' && !figureFor('Pad', plan).lines;
}

/** Struck again within a bar, a held chord moves its top voice a little, clear of the others. */
export function turnTopVoice(bias: Bias, draft: Draft, strikable: number[]): void {
  const chord = lastStruckInBar(draft);
  if (!chord) return;
  const [top, ...lower] = pitchEventsOf(chord);
  const isAwkward = (event: number): boolean =>
    Math.abs(event - top) > WIDEST_TURN || lower.some((voice) => event - voice < CLEAR_GAP);
  const awkward = strikable.filter((event) => event !== top && isAwkward(event));
  nudge(bias, TOP_LANE, awkward, LAST_RESORT);
  keepMoving(bias, draft);
}
