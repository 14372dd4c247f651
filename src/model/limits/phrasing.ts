import { kickSteps, writeBassRhythm } from '@/src/composer/parts/bassRhythm';
import { figureFor } from '@/src/composer/parts/figureFor';
import { isDefining } from '@/src/composer/rhythm/notation';
import type { Brief } from '@/src/model/brief';
import { listOnsets } from '@/src/model/encoding/controls';
import { isOnset, REST, TOP_LANE } from '@/src/model/encoding/frame';
import { STEPS_PER_QUARTER } from '@/src/music/meter';

import { isHeldPad } from './voiceLeading';

/** What a step demands of a part: a new note, silence, no new note, or nothing. */
export type Demand = 'strike' | 'rest' | 'wait' | 'free';

/** The figure's defining notes, and the kicks that it locks to or dodges. */
function phraseBass({ plan, sketch, stepsPerFrame }: Brief): Demand[] {
  const figure = figureFor('Bass', plan);
  const kicks = kickSteps(plan);
  const struck = writeBassRhythm(figure, plan)
    .filter(({ step, symbol }) => isDefining(symbol) || (figure.kicks && kicks.includes(step)))
    .map(({ step }) => step);
  return sketch.frames.map((_, frame) => {
    const step = frame * stepsPerFrame;
    if (struck.includes(step)) return 'strike';
    return figure.kicks === 'dodge' && kicks.includes(step) ? 'rest' : 'free';
  });
}

/** A hook breathes where the style's form has a rest of a beat or more before a bar line. */
function phraseHook({ plan: { barSteps }, sketch: { frames } }: Brief): Demand[] {
  return frames.map((_, step) => {
    const barEnd = step - (step % barSteps) + barSteps;
    const ending = frames.slice(Math.min(step, barEnd - STEPS_PER_QUARTER), barEnd);
    return ending.every((frame) => frame[TOP_LANE] === REST) ? 'rest' : 'free';
  });
}

/** A Vocal comes in only during the Lead's gaps, if the Lead leaves it any. */
function phraseVocal(brief: Brief): Demand[] {
  const lead = brief.setting.row.Lead;
  const hasRoom =
    lead && listOnsets(brief.sketch).every(({ step }) => !isOnset(lead[step][TOP_LANE]));
  if (!hasRoom) return phraseHook(brief);
  return lead.map((frame) => (frame[TOP_LANE] === REST ? 'free' : 'wait'));
}

/** A held Pad's top voice turns where the style's form has it turn. Left alone, it never would. */
function phrasePad(brief: Brief): Demand[] {
  const isHeld = isHeldPad(brief);
  return brief.sketch.frames.map((frame) =>
    isHeld && isOnset(frame[TOP_LANE]) ? 'strike' : 'free',
  );
}

/** What each step demands. The network decides the rest of the rhythm. */
export function listDemands(brief: Brief): Demand[] {
  switch (brief.setting.category) {
    case 'Bass':
      return phraseBass(brief);
    case 'Lead':
      return phraseHook(brief);
    case 'Pad':
      return phrasePad(brief);
    case 'Vocal':
      return phraseVocal(brief);
    default:
      return brief.sketch.frames.map(() => 'free');
  }
}
