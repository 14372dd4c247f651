import type { Controls } from '@/src/model/encoding/controls';
import type { Draft } from '@/src/model/encoding/draft';
import { ECHO_LAGS_BARS } from '@/src/model/encoding/form';
import { isOnset, TOP_LANE } from '@/src/model/encoding/frame';
import { bestOf } from '@/src/music/statistics';

import { nudge, type Bias } from './bias';

const LEAST_RESTATED_RHYTHM = 0.75;
const RESTATED_RHYTHM_NATS = 2.5;
const RESTATED_PITCH_NATS = 2;
const LEAST_TUNEFUL_LEAP = 0.7;
const THIRD_SAME_PITCH_NATS = -1.5;
/** In scale degrees: a sixth. */
const WIDEST_EASY_LEAP = 5;
const WIDE_LEAP_NATS = -2;

/** Where the form restates a bar, leans towards what the draft played there. */
function nudgeRestatement(
  bias: Bias,
  { frames, barSteps }: Draft,
  { form }: Controls,
  pitches: number[],
): void {
  const { echoes } = form[Math.floor(frames.length / barSteps)];
  const echo = bestOf(echoes, (likeness) =>
    likeness ? likeness.rhythm * (2 + likeness.notes) : 0,
  );
  if (!echo || echo.rhythm < LEAST_RESTATED_RHYTHM) return;
  const earlier = frames[frames.length - ECHO_LAGS_BARS[echoes.indexOf(echo)] * barSteps][TOP_LANE];
  nudge(bias, TOP_LANE, pitches, isOnset(earlier) ? RESTATED_RHYTHM_NATS : -RESTATED_RHYTHM_NATS);
  if (isOnset(earlier)) nudge(bias, TOP_LANE, [earlier], echo.notes * RESTATED_PITCH_NATS);
}

/** With the steps to non-chord tones ruled out, a line tends to stick on a note or to jump. */
function nudgeContour(
  bias: Bias,
  { frames, onsetSteps }: Draft,
  { leap }: Controls,
  pitches: number[],
): void {
  const [last, beforeLast] = onsetSteps[TOP_LANE].slice(-2)
    .map((step) => frames[step][TOP_LANE])
    .reverse();
  if (last === undefined) return;
  if (last === beforeLast && leap >= LEAST_TUNEFUL_LEAP)
    nudge(bias, TOP_LANE, [last], THIRD_SAME_PITCH_NATS);
  nudge(
    bias,
    TOP_LANE,
    pitches.filter((event) => Math.abs(event - last) > WIDEST_EASY_LEAP),
    WIDE_LEAP_NATS,
  );
}

/** Leanings for a Lead or Vocal, which the network is free to overrule. */
export function nudgeHook(bias: Bias, draft: Draft, controls: Controls, pitches: number[]): void {
  nudgeRestatement(bias, draft, controls, pitches);
  nudgeContour(bias, draft, controls, pitches);
}
