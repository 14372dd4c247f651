import { beatStartSteps, stepsPerBar, type Meter } from '@/src/music/meter';

import { inTimeOrder, type Hit } from './hits';
import { DOUBLE_TIME, HALF_TIME } from './pace';
import { regroup } from './regroup';

/**
 * How written bars lie on a clip. A pass is one time through a written bar: it lasts one bar of
 * the clip, or two in half time, or half a bar in double time.
 */
export interface Grid {
  /** The meter whose column of a line is read. */
  writtenMeter: Meter;
  stepScale: number;
  barSteps: number;
  passSteps: number;
  loopSteps: number;
  passes: number;
  /** The steps of a bar on which a beat is counted or felt. */
  beats: number[];
}

/** Double time feels every beat of both passes in a bar, among which are the counted ones. */
function beatsOf(meter: Meter, stepScale: number): number[] {
  const counted = beatStartSteps(meter);
  if (stepScale !== DOUBLE_TIME) return counted;
  const felt = [0, 1].flatMap((pass) =>
    counted.map((step) => pass * stepsPerBar(meter) + regroup(step, pass, meter, stepScale)),
  );
  return felt.map((step) => step * stepScale);
}

export function layOutGrid(meter: Meter, bars: number, stepScale: number): Grid {
  const barSteps = stepsPerBar(meter);
  return {
    // Half time hears two bars of 3/4 as one of 6/4, which is grouped like 6/8.
    writtenMeter: meter === '3/4' && stepScale === HALF_TIME ? '6/8' : meter,
    stepScale,
    barSteps,
    passSteps: barSteps * stepScale,
    loopSteps: barSteps * bars,
    passes: Math.ceil(bars / stepScale),
    beats: beatsOf(meter, stepScale),
  };
}

export function barAt(step: number, { barSteps }: Grid): number {
  return Math.floor(step / barSteps);
}

export function passAt(step: number, { passSteps }: Grid): number {
  return Math.floor(step / passSteps);
}

export function isOnBeat(step: number, { beats, barSteps }: Grid): boolean {
  return beats.includes(step % barSteps);
}

/** Fills the loop, a pass at a time, with hits that are counted in written steps. */
export function layPasses<Item extends Hit>(
  grid: Grid,
  hitsOfPass: (pass: number) => Item[],
): Item[] {
  const { passes, passSteps, stepScale, loopSteps, writtenMeter } = grid;
  const laid = Array.from({ length: passes }, (_, pass) =>
    hitsOfPass(pass).map((hit) => {
      const step = pass * passSteps + regroup(hit.step, pass, writtenMeter, stepScale) * stepScale;
      return { ...hit, step, lengthSteps: Math.min(hit.lengthSteps * stepScale, loopSteps - step) };
    }),
  );
  return inTimeOrder(laid.flat().filter(({ step }) => step < loopSteps));
}

/** Lets each hit ring until the next, for at most so many written steps. */
export function ringOn(hits: readonly Hit[], mostSteps: number, grid: Grid): Hit[] {
  return hits.map((hit, index) => {
    const nextStep = hits[index + 1]?.step ?? grid.loopSteps;
    return { ...hit, lengthSteps: Math.min(nextStep - hit.step, mostSteps * grid.stepScale) };
  });
}
