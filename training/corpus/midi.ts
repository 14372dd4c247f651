import { Midi } from '@tonejs/midi';

import { STEPS_PER_QUARTER, stepsPerBar, type Meter } from '@/src/music/meter';
import type { Note } from '@/src/music/note';

export interface Track {
  name: string;
  /** The General MIDI program, from 0. */
  program: number;
  isDrums: boolean;
  /** On the nearest sixteenth, with the remainder in `lateSteps`. */
  notes: Note[];
}

/** Whole bars of a piece in one meter. Steps count from its start. */
export interface Passage {
  meter: Meter;
  bars: number;
  bpm: number;
  tracks: Track[];
}

const DEFAULT_BPM = 120;

/** Time signatures that can be barred again as one of ours. */
const METER_OF_SIGNATURE: Partial<Record<string, Meter>> = {
  '4/4': '4/4',
  '2/4': '4/4',
  '2/2': '4/4',
  '8/4': '4/4',
  '3/4': '3/4',
  '6/4': '3/4',
  '6/8': '6/8',
  '3/8': '6/8',
  '12/8': '6/8',
  '7/8': '7/8',
  '7/4': '7/8',
};

function cutTracks(tracks: readonly Track[], startStep: number, endStep: number): Track[] {
  return tracks.map((track) => ({
    ...track,
    notes: track.notes
      .filter(({ step }) => step >= startStep && step < endStep)
      .map((note) => ({ ...note, step: note.step - startStep })),
  }));
}

export function cutBars(passage: Passage, firstBar: number, bars: number): Passage {
  const barSteps = stepsPerBar(passage.meter);
  const tracks = cutTracks(passage.tracks, firstBar * barSteps, (firstBar + bars) * barSteps);
  return { ...passage, bars, tracks };
}

function readTracks(midi: Midi, ticksPerStep: number): Track[] {
  return midi.tracks
    .filter(({ notes }) => notes.length > 0)
    .map(({ name, instrument, notes }) => ({
      name,
      program: instrument.number,
      isDrums: instrument.percussion || name === 'drum',
      notes: notes.map(({ ticks, durationTicks, midi: pitch, velocity }) => {
        const step = Math.round(ticks / ticksPerStep);
        const lateSteps = ticks / ticksPerStep - step;
        return { step, lengthSteps: durationTicks / ticksPerStep, pitch, velocity, lateSteps };
      }),
    }));
}

/** Splits a MIDI file where its time signature changes, which also parts a song from its pickup. */
export function readPassages(bytes: Uint8Array): Passage[] {
  const midi = new Midi(bytes);
  const ticksPerStep = midi.header.ppq / STEPS_PER_QUARTER;
  const tracks = readTracks(midi, ticksPerStep);
  const bpm = midi.header.tempos[0]?.bpm ?? DEFAULT_BPM;
  const changes = [{ ticks: 0, timeSignature: [4, 4] }, ...midi.header.timeSignatures]
    .map(({ ticks, timeSignature }) => ({
      step: Math.round(ticks / ticksPerStep),
      signature: timeSignature.join('/'),
    }))
    .filter(({ signature }, index, all) => signature !== all[index - 1]?.signature);

  return changes.flatMap(({ step, signature }, index) => {
    const meter = METER_OF_SIGNATURE[signature];
    if (!meter) return [];
    const endStep = changes[index + 1]?.step ?? midi.durationTicks / ticksPerStep;
    const bars = Math.round((endStep - step) / stepsPerBar(meter));
    return bars > 0 ? [{ meter, bars, bpm, tracks: cutTracks(tracks, step, endStep) }] : [];
  });
}
