import type { ClipContext } from '@/src/composer/clipContext';
import type { FigureName } from '@/src/composer/figures/figureNames';
import { harmonizeBars } from '@/src/composer/harmony/barHarmony';
import { registerOf } from '@/src/composer/harmony/registers';
import type { Controls } from '@/src/composer/prompt/controls';
import { layOutGrid, type Grid } from '@/src/composer/rhythm/grid';
import { HALF_TIME, NORMAL_TIME, stepScaleAt } from '@/src/composer/rhythm/pace';
import { PIECE_PITCHES } from '@/src/composer/rhythm/pieces';
import { STYLES } from '@/src/composer/styles/styles';

import { chooseKit, chooseVoice } from './chooseVoice';
import type { ClipPlan } from './clipPlan';
import { allowedPieces, chartDrums, definingHitsOf } from './drumChart';
import { readControls } from './readControls';
import { shapeSound } from './shapeSound';

/** Four on the floor, eighths and sixteenths are counted in the project's bar, at any tempo. */
const COUNTED_FIGURES: readonly FigureName[] = ['fourOnTheFloor', 'driving', 'running'];

function chooseStepScale({ category, style, bpm }: ClipContext, controls: Controls): number {
  if (controls.stepScale) return controls.stepScale;
  if (controls.figure && COUNTED_FIGURES.includes(controls.figure)) return NORMAL_TIME;
  const stepScale = stepScaleAt(bpm, STYLES[style].usualBpm);
  // In half time an effect's two bars would end before the flurry that leads back to the top.
  return category === 'FX' && stepScale === HALF_TIME ? NORMAL_TIME : stepScale;
}

function planRhythm(
  context: ClipContext,
  controls: Controls,
  seed: number,
): Grid & Pick<ClipPlan, 'definingHits'> {
  const { category, meter, bars, style } = context;
  const grid = layOutGrid(meter, bars, chooseStepScale(context, controls));
  if (category !== 'Drums') return { ...grid, definingHits: [] };

  const chart = chartDrums(STYLES[style], controls, seed);
  const definingHits = definingHitsOf(chart, grid, seed);
  if (definingHits.length > 0) return { ...grid, definingHits };
  // One bar of half time is half a written bar, and can end before a lone snare or tom comes in.
  const wholeBar = layOutGrid(meter, bars, NORMAL_TIME);
  return { ...wholeBar, definingHits: definingHitsOf(chart, wholeBar, seed) };
}

/** Settles all but the notes. The prompt acts only through its controls, never through the seed. */
export function planClip(asked: ClipContext, seed: number): ClipPlan {
  const { category, rowStyle = asked.style } = asked;
  const controls = readControls(asked);
  const styleId = controls.style ?? asked.style;
  const style = STYLES[styleId];
  const context = {
    ...asked,
    style: styleId,
    rowStyle,
    kit: chooseKit(asked.kit, style, controls),
  };
  const register = registerOf(category, controls.dials.register);
  return {
    ...planRhythm(context, controls, seed),
    context,
    seed,
    controls,
    sound: {
      voice: chooseVoice(context, controls, seed),
      ...shapeSound(context, controls.dials, seed),
    },
    register,
    harmony: harmonizeBars(context, register),
    allowedPieces: allowedPieces(category, controls).map((piece) => PIECE_PITCHES[piece]),
  };
}
