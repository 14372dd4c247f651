import type { Category } from '@/src/music/categories';
import type { Note } from '@/src/music/note';
import { average } from '@/src/music/statistics';

import type { Track } from './midi';

const BASS_PROGRAMS = [32, 33, 34, 35, 36, 37, 38, 39];
const VOICE_PROGRAMS = [52, 53, 54, 85];
const TIMPANI_PROGRAM = 47;
const FIRST_UNPITCHED_PROGRAM = 113;

const HIGHEST_BASS_PITCH = 48;
const HIGHEST_LEFT_HAND_PITCH = 55;
const LOWEST_LEAD_PITCH = 57;
const LEAST_CHORD_SIZE = 1.7;
const LEAST_PAD_STEPS = 7;
/** A line of notes this long is a drone or one voice of a pad. */
const LEAST_DRONE_STEPS = 12;
const LEAST_ARPEGGIO_LEAP_SEMITONES = 4;
const LEAST_ARPEGGIO_DENSITY = 0.45;
const LEAST_TUNE_PITCHES = 3;

function topLine(notes: readonly Note[]): number[] {
  const ordered = [...notes].sort(
    (first, next) => first.step - next.step || first.pitch - next.pitch,
  );
  return [...new Map(ordered.map(({ step, pitch }) => [step, pitch])).values()];
}

export function isPitchedTrack({ isDrums, program }: Track): boolean {
  return !isDrums && program !== TIMPANI_PROGRAM && program < FIRST_UNPITCHED_PROGRAM;
}

/** The column that a few bars of a pitched track would go in, judged by how they are played. */
export function inferRole({ name, program, notes }: Track, steps: number): Category {
  const line = topLine(notes);
  const isChordal = notes.length / line.length >= LEAST_CHORD_SIZE;
  const noteSteps = average(notes.map(({ lengthSteps }) => lengthSteps));
  if (BASS_PROGRAMS.includes(program) || /bass(?!oon)/i.test(name)) return 'Bass';
  if (isChordal) return noteSteps >= LEAST_PAD_STEPS ? 'Pad' : 'Melody';
  if (average(line) <= HIGHEST_BASS_PITCH) return 'Bass';
  if (VOICE_PROGRAMS.includes(program)) return 'Vocal';
  if (noteSteps >= LEAST_DRONE_STEPS) return 'Pad';

  const leap = average(line.slice(1).map((pitch, index) => Math.abs(pitch - line[index])));
  const isArpeggio =
    leap >= LEAST_ARPEGGIO_LEAP_SEMITONES && line.length / steps >= LEAST_ARPEGGIO_DENSITY;
  const isTune = average(line) >= LOWEST_LEAD_PITCH && new Set(line).size >= LEAST_TUNE_PITCHES;
  return isTune && !isArpeggio ? 'Lead' : 'Melody';
}

/** A song's first track is its voice. The piano only accompanies, so it is never the Lead. */
export function inferSongRole(track: Track, index: number, steps: number): Category {
  if (index === 0) return 'Vocal';
  if (average(track.notes.map(({ pitch }) => pitch)) <= HIGHEST_LEFT_HAND_PITCH) return 'Bass';
  const role = inferRole(track, steps);
  return role === 'Lead' ? 'Melody' : role;
}
