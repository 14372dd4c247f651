import type { KeysFigure } from '@/src/composer/figures/chordFigures';
import { leadVoices, type Voicing } from '@/src/composer/harmony/voicings';
import type { ClipPlan } from '@/src/composer/plan/clipPlan';
import { barAt, passAt, ringOn } from '@/src/composer/rhythm/grid';
import { toNote, type Hit } from '@/src/composer/rhythm/hits';
import { isSoft } from '@/src/composer/rhythm/notation';
import type { Note } from '@/src/music/note';
import { createRandom } from '@/src/music/random';

import { figureFor } from './figureFor';
import { playFigure, restrikeOnChanges } from './phrasing';

/** The order in which an arpeggio takes a chord's notes, counted from the bottom. */
const ARPEGGIO_ORDERS = [
  [0, 1, 2, 3],
  [0, 1, 2, 3, 2, 1],
  [3, 2, 1, 0],
  [0, 2, 1, 3],
  [0, 3, 1, 3, 2, 3],
  [0, 2, 3],
  [3, 1, 2, 0],
];

const CLOSE_SPACING_SEMITONES = 3.5;
const DEEPEST_TOP_NOTE_SEMITONES = 7;
const TRIAD_SIZE = 3;
const FULL_HAND_SIZE = 4;

function voiceChords({ touch }: KeysFigure, plan: ClipPlan): Voicing[] {
  const hasSevenths = plan.harmony.some(({ tones }) => tones.length > TRIAD_SIZE);
  const depth = createRandom(plan.seed, 'keys voicing').integer(0, DEEPEST_TOP_NOTE_SEMITONES);
  return leadVoices(plan.harmony, {
    size: hasSevenths || touch === 'arpeggio' ? FULL_HAND_SIZE : TRIAD_SIZE,
    topPitch: plan.register.high - depth,
    spacingSemitones: CLOSE_SPACING_SEMITONES,
  });
}

function arpeggiate(hits: Hit[], voicings: Voicing[], plan: ClipPlan): Note[] {
  const order = createRandom(plan.seed, 'arpeggio').pick(ARPEGGIO_ORDERS);

  let place = 0;
  return hits.map((hit, index) => {
    place =
      index > 0 && passAt(hits[index - 1].step, plan) === passAt(hit.step, plan) ? place + 1 : 0;
    const voicing = voicings[barAt(hit.step, plan)];
    const pitch = voicing[order[place % order.length] % voicing.length];
    return toNote(hit, pitch);
  });
}

/** A soft hit brushes only the top of the chord. */
function strikeChord(hit: Hit, voicing: Voicing): Note[] {
  const pitches = isSoft(hit.symbol) ? voicing.slice(-TRIAD_SIZE) : voicing;
  return pitches.map((pitch) => toNote(hit, pitch));
}

/** Keys, stabs or an arpeggio, in close voicings under the Lead. */
export function writeMelody(plan: ClipPlan): Note[] {
  const figure = figureFor('Melody', plan);
  const voicings = voiceChords(figure, plan);
  const hits = playFigure(figure.lines, plan);
  if (figure.touch === 'arpeggio') return arpeggiate(hits, voicings, plan);
  const ringing = figure.ringSteps ? ringOn(hits, figure.ringSteps, plan) : hits;
  return restrikeOnChanges(ringing, plan).flatMap((hit) =>
    strikeChord(hit, voicings[barAt(hit.step, plan)]),
  );
}
