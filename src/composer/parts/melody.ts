import { KEYS_FIGURES, type KeysFigure } from '@/src/composer/figures/chordFigures';
import { leadVoices, type Voicing } from '@/src/composer/harmony/voicings';
import type { ClipPlan } from '@/src/composer/plan/clipPlan';
import { barAt, ringOn } from '@/src/composer/rhythm/grid';
import { toNote, type Hit } from '@/src/composer/rhythm/hits';
import { isSoft } from '@/src/composer/rhythm/notation';
import { STYLES } from '@/src/composer/styles/styles';
import type { Note } from '@/src/music/note';
import { createRandom } from '@/src/music/random';
import { secondsPerStep } from '@/src/music/time';

import { chooseFigure } from './chooseFigure';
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
const ROLL_SECONDS_PER_NOTE = 0.018;
/** A stab is let go a little before its written end, and inner voices yield to the top one. */
const STAB_RELEASE_STEPS = 0.35;
const INNER_VOICE_LEVEL = 0.85;

function voiceChords({ touch }: KeysFigure, plan: ClipPlan): Voicing[] {
  const hasSevenths = plan.harmony.some(({ tones }) => tones.length > 3);
  const depth = createRandom(plan.seed, 'keys voicing').integer(0, DEEPEST_TOP_NOTE_SEMITONES);
  return leadVoices(plan.harmony, {
    size: hasSevenths || touch === 'arpeggio' ? 4 : 3,
    topPitch: plan.register.high - depth,
    spacingSemitones: CLOSE_SPACING_SEMITONES,
  });
}

function arpeggiate(hits: Hit[], voicings: Voicing[], ringSteps: number, plan: ClipPlan): Note[] {
  const order = createRandom(plan.seed, 'arpeggio').pick(ARPEGGIO_ORDERS);
  const passOf = ({ step }: Hit): number => Math.floor(step / plan.passSteps);
  let place = 0;
  return hits.map((hit, index) => {
    place = index > 0 && passOf(hits[index - 1]) === passOf(hit) ? place + 1 : 0;
    const voicing = voicings[barAt(hit.step, plan)];
    const pitch = voicing[order[place % order.length] % voicing.length];
    return toNote({ ...hit, lengthSteps: ringSteps * plan.stepScale }, pitch);
  });
}

/** A soft hit brushes only the top of the chord. */
function strikeChord(hit: Hit, voicing: Voicing, { touch }: KeysFigure, plan: ClipPlan): Note[] {
  const pitches = isSoft(hit.symbol) ? voicing.slice(-3) : voicing;
  const rollSteps =
    touch === 'rolled' ? ROLL_SECONDS_PER_NOTE / secondsPerStep(plan.context.bpm) : 0;
  const releaseSteps = touch === 'block' ? STAB_RELEASE_STEPS * plan.stepScale : 0;
  return pitches.map((pitch, voice) => ({
    step: hit.step,
    lengthSteps: hit.lengthSteps - releaseSteps,
    pitch,
    velocity: hit.velocity * (voice === pitches.length - 1 ? 1 : INNER_VOICE_LEVEL),
    lateSteps: voice * rollSteps,
  }));
}

/** Keys, stabs or an arpeggio, in close voicings under the Lead. */
export function writeMelody(plan: ClipPlan): Note[] {
  const figure: KeysFigure = chooseFigure(
    KEYS_FIGURES,
    STYLES[plan.context.style].Melody.plays,
    plan,
  );
  const voicings = voiceChords(figure, plan);
  const hits = playFigure(figure.lines, plan);
  if (figure.touch === 'arpeggio') return arpeggiate(hits, voicings, figure.ringSteps ?? 1, plan);
  const ringing = figure.ringSteps ? ringOn(hits, figure.ringSteps, plan) : hits;
  return restrikeOnChanges(ringing, plan).flatMap((hit) =>
    strikeChord(hit, voicings[barAt(hit.step, plan)], figure, plan),
  );
}
