import type { ClipPlan } from '@/src/composer/plan/clipPlan';
import { isOnBeat } from '@/src/composer/rhythm/grid';
import type { Category } from '@/src/music/categories';
import type { Note } from '@/src/music/note';
import { average, share } from '@/src/music/statistics';

/** What a listener would notice first about a part. Lengths and rates count felt sixteenths. */
interface Traits {
  category: Category;
  isChordal: boolean;
  meanLength: number;
  onsetsPerStep: number;
  offbeatShare: number;
  sixteenthShare: number;
  glideShare: number;
  /** From the first note of the opening bar to its last. */
  riseSemitones: number;
}

/** Names with `*` for the instrument, most telling first, each with what must be true to use it. */
const DESCRIPTIONS: readonly [name: string, fits: (traits: Traits) => boolean][] = [
  ['* drone', ({ meanLength }) => meanLength >= 56],
  ['* bed', ({ meanLength, isChordal }) => isChordal && meanLength >= 20],
  ['* swells', ({ meanLength, isChordal }) => isChordal && meanLength >= 14],
  ['gliding *', ({ glideShare }) => glideShare >= 0.25],
  ['held *', ({ meanLength }) => meanLength >= 9],
  [
    'offbeat *',
    ({ offbeatShare, sixteenthShare, meanLength }) =>
      offbeatShare > 0.9 && sixteenthShare < 0.35 && meanLength <= 2.2,
  ],
  ['choppy *', ({ isChordal, onsetsPerStep }) => isChordal && onsetsPerStep >= 0.48],
  ['* stabs', ({ isChordal, meanLength }) => isChordal && meanLength <= 2.2],
  ['* chords', ({ isChordal }) => isChordal],
  ['* arp', ({ category }) => category === 'Melody'],
  ['* riff', ({ category, meanLength }) => category === 'Lead' && meanLength <= 2.2],
  ['* hook', ({ category }) => category === 'Lead'],
  ['rolling *', ({ onsetsPerStep }) => onsetsPerStep >= 0.62],
  [
    'steady *',
    ({ onsetsPerStep, sixteenthShare }) => onsetsPerStep >= 0.42 && sixteenthShare < 0.2,
  ],
  ['sparse *', ({ onsetsPerStep }) => onsetsPerStep <= 0.1],
  ['bouncy *', ({ sixteenthShare, meanLength }) => sixteenthShare >= 0.3 && meanLength <= 2.6],
  ['deep *', ({ category }) => category === 'Bass'],
  ['rising *', ({ riseSemitones }) => riseSemitones >= 3],
  ['falling *', ({ riseSemitones }) => riseSemitones <= -3],
  ['* phrase', () => true],
  ['* line', () => true],
];

function measure(plan: ClipPlan, notes: Note[]): Traits {
  const { stepScale, loopSteps, passSteps } = plan;
  const onsets = [...new Set(notes.map(({ step }) => step))];
  const opening = notes
    .filter(({ step }) => step < onsets[0] + passSteps)
    .map(({ pitch }) => pitch);
  return {
    category: plan.context.category,
    isChordal: notes.length >= onsets.length * 1.5,
    meanLength: average(notes.map(({ lengthSteps }) => lengthSteps)) / stepScale,
    onsetsPerStep: (onsets.length * stepScale) / loopSteps,
    offbeatShare: share(onsets, (step) => !isOnBeat(step, plan)),
    sixteenthShare: share(onsets, (step) => (step / stepScale) % 2 === 1),
    glideShare: share(notes, ({ glide }) => glide === true),
    riseSemitones: opening[opening.length - 1] - opening[0],
  };
}

/** Every name that is true of a pitched part, best first: "offbeat organ", "organ stabs". */
export function describeNotes(plan: ClipPlan, notes: Note[], noun: string): string[] {
  const traits = measure(plan, notes);
  return DESCRIPTIONS.filter(([, fits]) => fits(traits)).map(([name]) => name.replace('*', noun));
}
