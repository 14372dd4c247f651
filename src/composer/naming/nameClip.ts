import type { ClipPlan } from '@/src/composer/plan/clipPlan';
import { PIECE_PITCHES, piecesOf } from '@/src/composer/rhythm/pieces';
import { STYLES } from '@/src/composer/styles/styles';
import type { Note } from '@/src/music/note';
import { createRandom } from '@/src/music/random';

import { describeNotes } from './describeNotes';
import { BEAT_NAMES, EFFECT_NAMES, PIECE_NOUNS, VOICE_NOUNS } from './nouns';

/** As many characters as a pad shows. */
export const LONGEST_NAME = 14;

/** The instruments that are heard, busiest first. */
function instrumentsIn({ context }: ClipPlan, notes: Note[]): string[] {
  const hits = new Map<string, number>();
  for (const piece of piecesOf(context.category)) {
    const count = notes.filter(({ pitch }) => pitch === PIECE_PITCHES[piece]).length;
    if (count > 0) hits.set(PIECE_NOUNS[piece], count + (hits.get(PIECE_NOUNS[piece]) ?? 0));
  }
  return [...hits].sort((first, second) => second[1] - first[1]).map(([noun]) => noun);
}

function described({ controls: { adjective } }: ClipPlan, noun: string): string[] {
  return adjective ? [`${adjective} ${noun}`] : [];
}

function drumNames(plan: ClipPlan, notes: Note[]): string[] {
  const { context, controls, sound, seed } = plan;
  const instruments = instrumentsIn(plan, notes);
  if (instruments.length === 1) return [`${instruments[0]} only`];
  if (controls.hasOnlyNamedPieces) return [instruments.slice(0, 2).join(' & ')];
  if (!instruments.includes(PIECE_NOUNS.kick)) return ['top loop'];
  const askedFor = controls.figure && BEAT_NAMES[controls.figure];
  const usual = createRandom(seed, 'name').pick(STYLES[context.style].Drums.names);
  return [...described(plan, VOICE_NOUNS[sound.voice]), askedFor ?? usual];
}

function percussionNames(plan: ClipPlan, notes: Note[]): string[] {
  const [first, second] = instrumentsIn(plan, notes);
  const pair = second ? [`${first} & ${second}`] : [];
  return [...described(plan, first), ...pair, `${first} groove`, `${first} loop`];
}

function namesFor(plan: ClipPlan, notes: Note[]): string[] {
  const { voice } = plan.sound;
  const noun = VOICE_NOUNS[voice];
  switch (plan.context.category) {
    case 'Drums':
      return drumNames(plan, notes);
    case 'Perc':
      return percussionNames(plan, notes);
    case 'FX':
      return [...described(plan, noun), EFFECT_NAMES[voice] ?? noun];
    default:
      return [...described(plan, noun), ...describeNotes(plan, notes, noun)];
  }
}

/** The most telling name that fits on a pad. It is read off the notes, whoever wrote them. */
export function nameClip(plan: ClipPlan, notes: Note[]): string {
  const fitting = namesFor(plan, notes).find(({ length }) => length <= LONGEST_NAME);
  const name = fitting ?? VOICE_NOUNS[plan.sound.voice];
  return name[0].toUpperCase() + name.slice(1);
}
