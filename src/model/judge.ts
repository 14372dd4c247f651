import { chordAtBar, chordDegrees } from '@/src/music/chords';

import type { Brief } from './brief';
import { listOnsets, measureControls, type Controls } from './encoding/controls';
import { HOLD, LANES, TOP_LANE, type Frame } from './encoding/frame';
import { degreeOfEvent } from './encoding/pitchLadder';
import { average, total } from './statistics';

/** The miss in each control that costs a candidate one point. */
const TOLERANCES = {
  offbeats: 0.4,
  sixteenths: 0.25,
  sustain: 0.4,
  register: 4,
  range: 8,
  leap: 3,
};
const AMOUNTS = Object.keys(TOLERANCES) as (keyof typeof TOLERANCES)[];
const DENSITY_TOLERANCE = 0.3;
const ECHO_TOLERANCE = 0.25;
const RESOLUTION_POINTS = { onTriad: 1.5, onRootOrTonic: 0.4, held: 0.4 };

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

/** A hook resolves by ending on a held note of its last chord's triad, best of all at home. */
function scoreResolution({ plan, setting }: Brief, frames: Frame[]): number {
  const last = listOnsets({ category: setting.category, frames }).at(-1);
  if (!last) return 0;
  const { degree: root } = chordAtBar(setting.chords, Math.floor(last.step / plan.barSteps));
  const degree = degreeOfEvent(last.event);
  return (
    RESOLUTION_POINTS.onTriad *
      Number(chordDegrees({ degree: root, shape: 'triad' }).includes(degree)) +
    RESOLUTION_POINTS.onRootOrTonic * Number(degree === root || degree === 0) +
    RESOLUTION_POINTS.held * Number(frames[last.step + 1]?.[TOP_LANE] === HOLD)
  );
}

/** How well a candidate answers its brief. Higher is better. */
export function judge(brief: Brief, frames: Frame[]): number {
  const { category, meter, chords, controls: wanted } = brief.setting;
  const written = measureControls({ ...brief.sketch, frames }, meter, chords);
  const misses = AMOUNTS.map((name) => Math.abs(written[name] - wanted[name]) / TOLERANCES[name]);
  const isHook = category === 'Lead' || category === 'Vocal';
  const resolution = isHook ? scoreResolution(brief, frames) : 0;
  return (
    resolution - total(misses) - missedDensity(wanted, written) - missedEchoes(wanted, written)
  );
}
