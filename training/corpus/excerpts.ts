import { listOnsets } from '@/src/model/encoding/controls';
import { encodePart, type Part } from '@/src/model/encoding/part';
import type { ClipBars } from '@/src/music/categories';
import { scalePitchClasses, SEMITONES_PER_OCTAVE, type Key } from '@/src/music/key';
import { stepsPerBar } from '@/src/music/meter';
import type { Note } from '@/src/music/note';
import { createRandom } from '@/src/music/random';
import { share } from '@/src/music/statistics';

import { examplesOfRow, type Example } from '../example';
import { isolateFeel, keepLoudestHits, readHits } from './drums';
import { inferChord, inferKey, listSounding } from './harmony';
import { cutBars, readPassages, type Passage } from './midi';
import { nearestStyles } from './nearestStyles';
import { inferRole, inferSongRole, isPitchedTrack } from './roles';
import { isChordLoop, type CorpusFile } from './sources';

/** An excerpt's key is judged with this many bars either side of it. */
const KEY_CONTEXT_BARS = 2;
const MOST_OFF_GRID_SHARE = 0.15;
const OFF_GRID_STEPS = 0.3;
const MOST_OUT_OF_KEY_SHARE = 0.2;
/** Files differ in overall level, which says nothing about how a part is accented. */
const LOUDEST_VELOCITY = 0.9;
/** Under this, a chord loop is playing its own bass line. */
const LOWEST_CHORD_LOOP_PITCH = 52;
const LEAST_HITS_PER_BAR = 2;

/** A length of excerpt, and how many bars apart excerpts of that length start. */
export interface Cut {
  bars: ClipBars;
  everyBars: number;
}

/** Triplets and chromatic lines would be bent out of shape by the encoding. */
function fitsEncoding(notes: readonly Note[], scale: readonly number[]): boolean {
  const offGrid = share(notes, ({ lateSteps = 0 }) => Math.abs(lateSteps) > OFF_GRID_STEPS);
  const outOfKey = share(notes, ({ pitch }) => !scale.includes(pitch % SEMITONES_PER_OCTAVE));
  return notes.length > 0 && offGrid <= MOST_OFF_GRID_SHARE && outOfKey <= MOST_OUT_OF_KEY_SHARE;
}

function level(notes: readonly Note[]): Note[] {
  const gain = LOUDEST_VELOCITY / Math.max(...notes.map(({ velocity }) => velocity));
  return notes.map((note) => ({ ...note, velocity: note.velocity * gain, lateSteps: 0 }));
}

function readPitchedParts(file: CorpusFile, excerpt: Passage, key: Key): Part[] {
  const steps = excerpt.bars * stepsPerBar(excerpt.meter);
  const scale = scalePitchClasses(key);
  const lowestPitch = isChordLoop(file) ? LOWEST_CHORD_LOOP_PITCH : 0;
  return excerpt.tracks.flatMap((track, index) => {
    const notes = track.notes.filter(({ pitch }) => pitch >= lowestPitch);
    if (!isPitchedTrack(track) || !fitsEncoding(notes, scale)) return [];
    const role =
      file.origin === 'song' ? inferSongRole(track, index, steps) : inferRole(track, steps);
    return [encodePart(role, level(notes), key, steps)];
  });
}

function readDrumParts(file: CorpusFile, excerpt: Passage, key: Key): Part[] {
  const steps = excerpt.bars * stepsPerBar(excerpt.meter);
  const hits = keepLoudestHits(excerpt.tracks.filter(({ isDrums }) => isDrums).flatMap(readHits));
  const played = file.origin === 'drummer' ? isolateFeel(hits) : level(hits);
  return (['Drums', 'Perc'] as const)
    .map((category) => encodePart(category, played, key, steps))
    .filter((part) => listOnsets(part).length >= LEAST_HITS_PER_BAR * excerpt.bars);
}

function cutPassage(file: CorpusFile, passage: Passage, { bars, everyBars }: Cut): Example[] {
  const { meter } = passage;
  const barSteps = stepsPerBar(meter);
  const pitched = passage.tracks.filter(isPitchedTrack).flatMap(({ notes }) => notes);
  const sounding = listSounding(pitched, passage.bars * barSteps);
  const during = (firstBar: number, endBar: number): number[][] =>
    sounding.slice(Math.max(0, firstBar) * barSteps, endBar * barSteps);
  const random = createRandom(bars, file.name);

  const examples: Example[] = [];
  for (let first = 0; first + bars <= passage.bars; first += everyBars) {
    const excerpt = cutBars(passage, first, bars);
    const key = inferKey(during(first - KEY_CONTEXT_BARS, first + bars + KEY_CONTEXT_BARS));
    const scale = scalePitchClasses(key);
    const chords = Array.from({ length: pitched.length > 0 ? bars : 0 }, (_, bar) =>
      inferChord(during(first + bar, first + bar + 1), scale),
    );
    const parts = [...readDrumParts(file, excerpt, key), ...readPitchedParts(file, excerpt, key)];
    const drums = parts.find(({ category }) => category === 'Drums');
    const style = random.pick(nearestStyles(file, passage.bpm, drums?.frames));
    const shared = { meter, bars, mode: key.mode, chords, style, origin: file.origin };
    examples.push(...examplesOfRow(file.name, parts, shared));
  }
  return examples;
}

/** Every part of every excerpt of a file, with its role, key and chords inferred. */
export function cutExamples(file: CorpusFile, cuts: readonly Cut[]): Example[] {
  return readPassages(file.bytes).flatMap((passage) =>
    cuts.flatMap((cut) => cutPassage(file, passage, cut)),
  );
}
