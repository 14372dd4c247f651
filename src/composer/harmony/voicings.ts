import { cheapest, nearest, total } from '@/src/music/statistics';

import { isSameChord, type BarHarmony } from './barHarmony';
import { pitchClassOf } from './registers';

/** The pitches of a chord, from the bottom up. */
export type Voicing = number[];

interface VoicingWish {
  size: number;
  /** Where the top note should stay. */
  topPitch: number;
  /** The usual distance between neighbouring notes: about 3.5 is close, 6 is open. */
  spacingSemitones: number;
}

/** Seconds turn to mud below middle C, and thirds below the E under it. */
const LOWEST_PITCH_FOR_A_SECOND = 60;
const LOWEST_PITCH_FOR_A_THIRD = 52;
const WIDEST_GAP_SEMITONES = 12;
const SEMITONES = { second: 2, minorThird: 3, majorThird: 4, fourth: 5, fifth: 7 };

/** What a voicing pays for leaving a tone out. The Bass has the root, and a fifth says little. */
const COST_OF_MISSING = { root: 3, fifth: 2.5, third: 10, colour: 6 };
const COST_PER_SEMITONE = { ofSpacing: 0.3, ofTopNote: 0.6, ofMotion: 0.45 };

export function narrowestGapAbove(pitch: number): number {
  if (pitch < LOWEST_PITCH_FOR_A_THIRD) return SEMITONES.fourth;
  return pitch < LOWEST_PITCH_FOR_A_SECOND ? SEMITONES.minorThird : SEMITONES.second;
}

/** Every way to stack this many of the pitches, or as many as can be stacked, without mud. */
function clearStacks(pitches: number[], size: number): Voicing[] {
  if (size === 1) return pitches.map((pitch) => [pitch]);
  const smaller = clearStacks(pitches, size - 1);
  const stacks = smaller.flatMap((stack) => {
    const top = topOf(stack);
    return pitches
      .filter(
        (pitch) => pitch - top >= narrowestGapAbove(top) && pitch - top <= WIDEST_GAP_SEMITONES,
      )
      .map((pitch) => [...stack, pitch]);
  });
  return stacks.length > 0 ? stacks : smaller;
}

function costOfMissing(tone: number, root: number): number {
  const interval = pitchClassOf(tone - root);
  if (interval === 0) return COST_OF_MISSING.root;
  if (interval === SEMITONES.fifth) return COST_OF_MISSING.fifth;
  const isThird = interval === SEMITONES.minorThird || interval === SEMITONES.majorThird;
  return isThird ? COST_OF_MISSING.third : COST_OF_MISSING.colour;
}

function costOfShape(voicing: Voicing, { tones, root }: BarHarmony, wish: VoicingWish): number {
  const played = voicing.map(pitchClassOf);
  let cost = Math.abs(topOf(voicing) - wish.topPitch) * COST_PER_SEMITONE.ofTopNote;
  for (const tone of tones) {
    if (!played.includes(tone)) cost += costOfMissing(tone, root);
  }
  for (let voice = 1; voice < voicing.length; voice += 1) {
    const gap = voicing[voice] - voicing[voice - 1];
    cost += Math.abs(gap - wish.spacingSemitones) * COST_PER_SEMITONE.ofSpacing;
  }
  return cost;
}

function costOfMotion(from: Voicing | undefined, to: Voicing): number {
  if (!from) return 0;
  const moves = to.map((pitch, voice) => Math.abs(pitch - (from[voice] ?? nearest(from, pitch))));
  return total(moves) * COST_PER_SEMITONE.ofMotion;
}

export function topOf(voicing: Voicing): number {
  return voicing[voicing.length - 1];
}

/** A voicing for each bar, in which every voice moves as little as the chords allow. */
export function leadVoices(harmony: readonly BarHarmony[], wish: VoicingWish): Voicing[] {
  const voicings: Voicing[] = [];
  for (const [index, bar] of harmony.entries()) {
    const previous = voicings.at(-1);
    if (previous && isSameChord(bar, harmony[index - 1])) {
      voicings.push(previous);
    } else {
      const costOf = (voicing: Voicing): number =>
        costOfShape(voicing, bar, wish) + costOfMotion(previous, voicing);
      voicings.push(cheapest(clearStacks(bar.chordPitches, wish.size), costOf));
    }
  }
  return voicings;
}
