import { VOCAL_FIGURES, type HookFigure } from '@/src/composer/figures/hookFigures';
import type { ClipPlan } from '@/src/composer/plan/clipPlan';
import { layPasses, passAt } from '@/src/composer/rhythm/grid';
import { endOf, inTimeOrder } from '@/src/composer/rhythm/hits';
import { STYLES } from '@/src/composer/styles/styles';
import type { Note } from '@/src/music/note';

import { chooseFigure } from './chooseFigure';
import { developMotif } from './hookForm';
import { listenTo } from './listen';
import { fitToChords, inventMotif, type Sketch } from './motif';
import { addGlides } from './phrasing';

interface Gap {
  step: number;
  lengthSteps: number;
}

const STEPS_PER_EIGHTH = 2;
/** Which idea each two bars sing: A B A C. */
const IDEA_OF_PHRASE = [0, 1, 0, 2];
const WANTED_GAP_STEPS = { darts: 2, chants: 2, holds: 4, waits: Infinity };
/** How much of the Lead's next bar a held note lasts through. */
const HOLD_ON_SHARE = 0.75;

/** The Lead's rests, each from its first whole eighth. */
function gapsIn(lead: Note[], { loopSteps, stepScale }: ClipPlan): Gap[] {
  const eighth = STEPS_PER_EIGHTH * stepScale;
  const starts = [0, ...lead.map((note) => Math.ceil(endOf(note) / eighth) * eighth)];
  return starts.map((step, index) => ({
    step,
    lengthSteps: (lead[index]?.step ?? loopSteps) - step,
  }));
}

/** As much of the motif as fits in the gap. The final answer comes to rest. */
function answer(
  motif: Sketch[],
  gap: Gap,
  isFinal: boolean,
  figure: HookFigure,
  plan: ClipPlan,
): Sketch[] {
  const { stepScale, passSteps } = plan;
  const gapEnd = gap.step + gap.lengthSteps;
  const phrase = motif
    .map((note) => ({ ...note, step: gap.step + note.step * stepScale }))
    .filter(({ step }) => step < gapEnd)
    .map((note) => ({
      ...note,
      lengthSteps: Math.min(note.lengthSteps * stepScale, gapEnd - note.step),
    }));
  const last = phrase.at(-1);
  if (!last || figure.isOstinato) return phrase;
  if (figure.aroundLead === 'holds')
    last.lengthSteps = gapEnd - last.step + passSteps * HOLD_ON_SHARE;
  if (isFinal) last.ending = 'closed';
  return phrase;
}

function gapsToSingIn(gaps: Gap[], { aroundLead }: HookFigure, { stepScale }: ClipPlan): Gap[] {
  const longest = Math.max(...gaps.map(({ lengthSteps }) => lengthSteps));
  const wanted = Math.min(longest, WANTED_GAP_STEPS[aroundLead ?? 'holds'] * stepScale);
  const needed = Math.max(wanted, STEPS_PER_EIGHTH * stepScale);
  return gaps.filter(({ lengthSteps }) => lengthSteps >= needed);
}

function phraseAt(step: number, plan: ClipPlan): number {
  return Math.floor(passAt(step, plan) / 2) % IDEA_OF_PHRASE.length;
}

function chant(motifs: Sketch[][], gaps: Gap[], plan: ClipPlan): Sketch[] {
  return layPasses(plan, (pass) => motifs[phraseAt(pass * plan.passSteps, plan)]).filter((note) =>
    gaps.some((gap) => note.step >= gap.step && endOf(note) <= gap.step + gap.lengthSteps),
  );
}

function answerLead(motifs: Sketch[][], figure: HookFigure, plan: ClipPlan): Sketch[] {
  const lead = inTimeOrder(listenTo('Lead', plan));
  if (lead.length === 0) return [];
  const gaps = gapsToSingIn(gapsIn(lead, plan), figure, plan);
  if (figure.aroundLead === 'chants') return chant(motifs, gaps, plan);
  return gaps.flatMap((gap, index) =>
    answer(motifs[phraseAt(gap.step, plan)], gap, index === gaps.length - 1, figure, plan),
  );
}

function singAlone(motifs: Sketch[][], figure: HookFigure, plan: ClipPlan): Sketch[] {
  const phrases = motifs.flatMap((motif, phrase) =>
    developMotif(motif, figure, plan).filter(({ step }) => phraseAt(step, plan) === phrase),
  );
  return inTimeOrder(phrases);
}

/** Wordless phrases in the gaps of the row's Lead or, where there are none, a hook of their own. */
export function writeVocal(plan: ClipPlan): Note[] {
  const figure: HookFigure = chooseFigure(
    VOCAL_FIGURES,
    STYLES[plan.context.style].Vocal.plays,
    plan,
  );
  const motifs = IDEA_OF_PHRASE.map((idea) => inventMotif(figure, plan, idea));
  const answers = answerLead(motifs, figure, plan);
  const sketches = answers.length > 0 ? answers : singAlone(motifs, figure, plan);
  return addGlides(fitToChords(sketches, plan), figure.glideChance ?? 0, plan);
}
