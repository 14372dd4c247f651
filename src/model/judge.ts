import { narrowestGapAbove } from '@/src/composer/harmony/voicings';
import { average, share, total } from '@/src/music/statistics';

import type { Brief } from './brief';
import { measureControls, type Controls } from './encoding/controls';
import { framesInBar } from './encoding/form';
import { FIRST_PITCH, LANES, type Frame } from './encoding/frame';
import { playsChords, playsHooks } from './encoding/pitchedFrames';
import { countDegrees, pitchEventsOf } from './encoding/pitchLadder';
import { hearEnding } from './ending';

/** The miss in each control that costs a candidate one point. */
const TOLERANCES = {
  offbeats: 0.4,
  sixteenths: 0.25,
  sustain: 0.4,
  register: 4,
  range: 8,
  leap: 3,
  ornaments: 0.1,
};
const AMOUNTS = Object.keys(TOLERANCES) as (keyof typeof TOLERANCES)[];
const DENSITY_TOLERANCE = 0.3;
const ECHO_TOLERANCE = 0.25;
const MUD_TOLERANCE = 0.5;
const COLOUR_TOLERANCES = { chords: 0.4, line: 1 };
const RESOLUTION_POINTS = { onTriad: 1.5, atHome: 0.4, held: 0.4 };

function missedDensity(wanted: Controls, written: Controls): number {
  const misses = LANES.map((lane) => Math.abs(written.density[lane] - wanted.density[lane]));
  return total(misses) / total(wanted.density) / DENSITY_TOLERANCE;
}

/** How far the bars are from repeating, and varying, where the form says they should. */
function missedEchoes(wanted: Controls, written: Controls): number {
  const misses = wanted.form.flatMap(({ echoes }, bar) =>
    echoes.flatMap((echo, lag) => {
      const heard = written.form[bar].echoes[lag];
      if (!echo || !heard) return [];
      return (
        Math.abs(heard.rhythm - echo.rhythm) + echo.rhythm * Math.abs(heard.notes - echo.notes)
      );
    }),
  );
  return average(misses) / ECHO_TOLERANCE;
}

/** How many fewer different notes its bars have than the style's do: a thin chord, a dull hook. */
function missedColour({ plan: { barSteps }, setting, sketch }: Brief, frames: Frame[]): number {
  const misses = Array.from({ length: setting.bars }, (_, bar) => {
    const [wanted, written] = [sketch.frames, frames].map((all) =>
      countDegrees(framesInBar(all, bar, barSteps)),
    );
    return Math.max(0, wanted - written);
  });
  return average(misses) / COLOUR_TOLERANCES[playsChords(setting.category) ? 'chords' : 'line'];
}

/** The share of chords with two voices closer together than their register can bear. */
function muddiness({ sketch: { ladder } }: Brief, frames: Frame[]): number {
  const chords = frames
    .map((frame) => pitchEventsOf(frame).map((event) => ladder[event - FIRST_PITCH]))
    .filter((pitches) => pitches.length > 1);
  const isMuddy = (pitches: number[]): boolean =>
    pitches.some((low) =>
      pitches.some((high) => high > low && high - low < narrowestGapAbove(low)),
    );
  return share(chords, isMuddy) / MUD_TOLERANCE;
}

function scoreResolution({ setting }: Brief, frames: Frame[]): number {
  const { isOnTriad, isAtHome, isHeld } = hearEnding(setting, frames);
  const { onTriad, atHome, held } = RESOLUTION_POINTS;
  return onTriad * Number(isOnTriad) + atHome * Number(isAtHome) + held * Number(isHeld);
}

/** How well a candidate answers its brief. Higher is better. */
export function judge(brief: Brief, frames: Frame[]): number {
  const { category, meter, chords, controls: wanted } = brief.setting;
  const written = measureControls({ ...brief.sketch, frames }, meter, chords);
  const misses = AMOUNTS.map((name) => Math.abs(written[name] - wanted[name]) / TOLERANCES[name]);
  const resolution = playsHooks(category) ? scoreResolution(brief, frames) : 0;
  return (
    resolution -
    total(misses) -
    missedDensity(wanted, written) -
    missedEchoes(wanted, written) -
    missedColour(brief, frames) -
    muddiness(brief, frames)
  );
}
