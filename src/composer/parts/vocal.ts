import type { HookFigure } from '@/src/composer/figures/hookFigures';
import type { ClipPlan } from '@/src/composer/plan/clipPlan';
import { passAt } from '@/src/composer/rhythm/grid';
import type { Note } from '@/src/music/note';

import { answerLead, gapsInLead } from './answerLead';
import { figureFor } from './figureFor';
import { fitToChords } from './fitToChords';
import { developMotif } from './hookForm';
import { inventMotif, type Sketch } from './motif';

const PASSES_PER_PHRASE = 2;
/** Which idea each phrase sings: A B A C. */
const IDEA_OF_PHRASE = [0, 1, 0, 2];

/** A chant or a shout is known by its rhythm, so only its pitches change from phrase to phrase. */
function motifOf(phrase: number, figure: HookFigure, plan: ClipPlan): Sketch[] {
  const motif = inventMotif(figure, plan, IDEA_OF_PHRASE[phrase % IDEA_OF_PHRASE.length]);
  if (!figure.isOstinato) return motif;
  return inventMotif(figure, plan).map((note, index) => ({
    ...note,
    height: motif[index % motif.length].height,
  }));
}

function comeToRest(notes: Sketch[]): Sketch[] {
  return [...notes.slice(0, -1), { ...notes[notes.length - 1], ending: 'closed' }];
}

function sketchPhrases(figure: HookFigure, plan: ClipPlan): Sketch[] {
  const gaps = gapsInLead(plan);
  const phrases = Math.ceil(plan.passes / PASSES_PER_PHRASE);
  return Array.from({ length: phrases }, (_, phrase) => {
    const isInPhrase = ({ step }: { step: number }): boolean =>
      Math.floor(passAt(step, plan) / PASSES_PER_PHRASE) === phrase;
    const motif = motifOf(phrase, figure, plan);
    const answer = answerLead(motif, gaps.filter(isInPhrase), figure, plan);
    if (answer.length === 0) return developMotif(motif, figure, plan).filter(isInPhrase);
    return phrase === phrases - 1 && !figure.isOstinato ? comeToRest(answer) : answer;
  }).flat();
}

/** A wordless phrase every two bars: in the gaps of the row's Lead, or else a hook of its own. */
export function writeVocal(plan: ClipPlan): Note[] {
  return fitToChords(sketchPhrases(figureFor('Vocal', plan), plan), plan);
}
