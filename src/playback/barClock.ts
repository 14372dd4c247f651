/** Puts planned bars on the audio clock. */
import { beatStartSteps, stepsPerBar } from '@/src/music/meter';
import { clamp } from '@/src/music/numbers';
import { barsToFrames } from '@/src/music/time';

import type { BarPlan } from './barPlan';

export interface Bar extends BarPlan {
  /** Bars since the transport started. */
  index: number;
  startFrame: number;
  endFrame: number;
  /** Where this tempo began. Each bar line is counted from there, so rounding never adds up. */
  origin: { index: number; frame: number };
}

export interface TransportPosition {
  /** Bars since the transport started, from 0. */
  bar: number;
  /** The felt beat of the bar, from 0. */
  beat: number;
  /** From 0 to 1. */
  barProgress: number;
}

function placeBar(plan: BarPlan, index: number, origin: Bar['origin']): Bar {
  const frameOf = (bar: number): number =>
    origin.frame + barsToFrames(bar - origin.index, plan.timing);
  return { ...plan, index, origin, startFrame: frameOf(index), endFrame: frameOf(index + 1) };
}

export function firstBar(plan: BarPlan, frame: number): Bar {
  return placeBar(plan, 0, { index: 0, frame });
}

export function barAfter(bar: Bar, plan: BarPlan): Bar {
  const index = bar.index + 1;
  const isSameTempo = plan.timing.bpm === bar.timing.bpm;
  return placeBar(plan, index, isSameTempo ? bar.origin : { index, frame: bar.endFrame });
}

export function progressInBar({ startFrame, endFrame }: Bar, frame: number): number {
  return clamp((frame - startFrame) / (endFrame - startFrame), 0, 1);
}

export function positionInBar(bar: Bar, frame: number): TransportPosition {
  const { meter } = bar.timing;
  const barProgress = progressInBar(bar, frame);
  const beatsBegun = beatStartSteps(meter).filter(
    (step) => step <= barProgress * stepsPerBar(meter),
  );
  return { bar: bar.index, beat: beatsBegun.length - 1, barProgress };
}
