import type { ClipContext } from '@/src/composer/clipContext';
import { chordPitchClasses } from '@/src/music/chords';
import { scalePitchClasses } from '@/src/music/key';
import { cheapest } from '@/src/music/statistics';

import { pitchClassOf, pitchesIn, type Register } from './registers';

/** What a part may play in one bar of its clip. */
export interface BarHarmony {
  /** The pitch class for the Bass to stand on. */
  root: number;
  /** The pitch classes that suit the bar, root first. */
  tones: number[];
  /** The pitches of the register that may fall on a beat or be held, from the bottom up. */
  chordPitches: number[];
  /** Those, and the pitches that may be passed through between beats. */
  passingPitches: number[];
}

/**
 * Of two chord tones a semitone apart, such as the E and F of Fmaj7, the upper is played only
 * up to this pitch and the lower only from it upwards. They then always meet as a major seventh
 * and never as a minor ninth, whichever clips play together.
 */
const SEMITONE_DIVIDE = 65;

const FEWEST_TONES = 3;

/** The chords that a bar of the clip is heard over: several, if the clip is the shorter loop. */
function chordsMet(chords: number[][], bar: number, bars: number): number[][] {
  if (bars >= chords.length) return [chords[bar % chords.length]];
  return chords.filter((_, index) => index % bars === bar);
}

/** The tones in all of the chords, made up to three with tones that rub against none of them. */
function tonesThatSuit(chords: number[][]): number[] {
  const heard = [...new Set(chords.flat())];
  const chordsWith = (tone: number): number =>
    chords.filter((chord) => chord.includes(tone)).length;
  const shared = heard.filter((tone) => chordsWith(tone) === chords.length);
  const harmless = heard
    .filter((tone) => !shared.includes(tone))
    .filter((tone) => ![tone - 1, tone + 1].some((next) => heard.includes(pitchClassOf(next))))
    .sort((first, second) => chordsWith(second) - chordsWith(first));
  return [...shared, ...harmless].slice(0, Math.max(FEWEST_TONES, shared.length));
}

/** The first chord's root if it suits, or else a later one's, or else any tone that can lie low. */
function rootAmong(tones: number[], chords: number[][]): number {
  const heard = chords.flat();
  const roots = chords.map(([root]) => root);
  return cheapest(tones, (tone) => {
    if (heard.includes(pitchClassOf(tone + 1))) return Infinity;
    return roots.includes(tone) ? roots.indexOf(tone) : roots.length;
  });
}

function harmonize(chords: number[][], scale: number[], register: Register): BarHarmony {
  const heard = chords.flat();
  const isHeard = (pitch: number): boolean => heard.includes(pitchClassOf(pitch));
  const tones = tonesThatSuit(chords);
  const root = rootAmong(tones, chords);
  const chordPitches = pitchesIn(register, tones)
    .filter((pitch) => pitch <= SEMITONE_DIVIDE || !isHeard(pitch - 1))
    .filter((pitch) => pitch >= SEMITONE_DIVIDE || !isHeard(pitch + 1));
  const canPass = (pitch: number): boolean =>
    !isHeard(pitch - 1) && (pitch >= SEMITONE_DIVIDE || !scale.includes(pitchClassOf(pitch + 1)));
  return {
    root,
    tones: [root, ...tones.filter((tone) => tone !== root)],
    chordPitches,
    passingPitches: pitchesIn(register, scale).filter(
      (pitch) => chordPitches.includes(pitch) || canPass(pitch),
    ),
  };
}

/** The harmony of each bar of the clip. */
export function harmonizeBars(
  { chords, key, bars }: ClipContext,
  register: Register,
): BarHarmony[] {
  const scale = scalePitchClasses(key);
  const progression = chords.map((chord) => chordPitchClasses(chord, key));
  return Array.from({ length: bars }, (_, bar) =>
    harmonize(chordsMet(progression, bar, bars), scale, register),
  );
}

export function isSameChord(first: BarHarmony, second: BarHarmony): boolean {
  return first.tones.join() === second.tones.join();
}
