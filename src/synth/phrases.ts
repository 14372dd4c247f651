import { Midi } from 'tonal';

import { rise, secondsToFrames, steady, type Curve } from '@/src/dsp/curve';
import { wrap } from '@/src/music/numbers';
import type { Note } from '@/src/music/note';
import { barsToFrames, SAMPLE_RATE_HZ } from '@/src/music/time';

import { noteEndFrame, noteStartFrame } from './noteTiming';
import type { Score } from './score';
import type { Voice } from './voice';

/** A pitch that a phrase heads for, this many frames after its start. */
interface Waypoint {
  frame: number;
  pitch: number;
}

/** One strike of the voice: a note, with the notes that slide on from it. */
export interface Phrase {
  note: Note;
  startFrame: number;
  heldFrames: number;
  path: Waypoint[];
  /** How long until a later phrase cuts it off. */
  chokedAfterFrames: number;
}

const SHORTEST_HOLD_FRAMES = secondsToFrames(0.01);
/** Notes closer than this are played together, so neither slides from nor chokes the other. */
const TOGETHER_FRAMES = secondsToFrames(0.015);
/** A slide can bridge a gap this long. After a longer one the note is struck again. */
const LEGATO_GAP_FRAMES = secondsToFrames(0.06);

function lastWaypoint({ path }: Phrase): Waypoint {
  return path[path.length - 1];
}

function separatePhrases(score: Score, loopFrames: number): Phrase[] {
  const phrases = score.notes
    .filter((note) => note.velocity > 0)
    .map((note) => {
      const startFrame = noteStartFrame(note, score);
      const heldFrames = Math.min(loopFrames, noteEndFrame(note, score) - startFrame);
      return {
        note,
        startFrame,
        heldFrames: Math.max(SHORTEST_HOLD_FRAMES, heldFrames),
        path: [{ frame: 0, pitch: note.pitch }],
        chokedAfterFrames: Infinity,
      };
    });
  return phrases.sort((first, second) => first.startFrame - second.startFrame);
}

function joinSlides(phrases: Phrase[], isLegato: boolean): Phrase[] {
  const joined: Phrase[] = [];
  for (const phrase of phrases) {
    const { note, startFrame } = phrase;
    if (!note.glide) {
      joined.push(phrase);
      continue;
    }
    const before = joined.findLast(
      (other) => other.startFrame + lastWaypoint(other).frame < startFrame - TOGETHER_FRAMES,
    );
    const frame = startFrame - (before?.startFrame ?? 0);
    if (isLegato && before && frame <= before.heldFrames + LEGATO_GAP_FRAMES) {
      before.path.push({ frame, pitch: note.pitch });
      before.heldFrames = frame + phrase.heldFrames;
    } else {
      // The loop's first note slides from its last.
      const { pitch } = lastWaypoint(before ?? phrases[phrases.length - 1]);
      joined.push({ ...phrase, path: [{ frame: 0, pitch }, ...phrase.path] });
    }
  }
  return joined;
}

function markChokes(
  phrases: Phrase[],
  groupOf: (pitch: number) => string | undefined,
  loopFrames: number,
): Phrase[] {
  const groups = phrases.map(({ note }) => groupOf(note.pitch));
  return phrases.map((phrase, index) => {
    if (groups[index] === undefined) return phrase;
    for (let later = index + 1; later < index + phrases.length; later++) {
      const next = later % phrases.length;
      if (groups[next] !== groups[index]) continue;
      const gapFrames = wrap(phrases[next].startFrame - phrase.startFrame, loopFrames);
      if (gapFrames > TOGETHER_FRAMES) return { ...phrase, chokedAfterFrames: gapFrames };
    }
    return { ...phrase, chokedAfterFrames: loopFrames };
  });
}

/** A score's notes in time order, with swing applied, slides joined and chokes worked out. */
export function planPhrases(score: Score, voice: Voice): Phrase[] {
  const loopFrames = barsToFrames(score.bars, score);
  const separate = separatePhrases(score, loopFrames);
  const phrases = voice.glide ? joinSlides(separate, voice.glide.isLegato) : separate;
  const groupOf = score.category === 'Bass' ? () => 'oneNoteAtATime' : voice.chokeGroupOf;
  return groupOf ? markChokes(phrases, groupOf, loopFrames) : phrases;
}

/** A phrase's frequency through its slides. */
export function pitchCurve({ path }: Phrase, glideSeconds: number): Curve {
  if (path.length === 1) return steady(Midi.midiToFreq(path[0].pitch));
  const slides = path.slice(1).map(({ frame, pitch }, index) => ({
    semitones: pitch - path[index].pitch,
    progressAt: rise(glideSeconds, frame / SAMPLE_RATE_HZ),
  }));
  return (seconds) =>
    Midi.midiToFreq(
      slides.reduce(
        (pitch, slide) => pitch + slide.semitones * slide.progressAt(seconds),
        path[0].pitch,
      ),
    );
}
