import { DEGREES_PER_SCALE, SEMITONES_PER_OCTAVE, scalePitchClasses } from '@/src/music/key';
import { stepsPerBar } from '@/src/music/meter';
import { average, share } from '@/src/music/statistics';

import type { Compose, ComposedClip, ComposedRow } from './composeRow';
import {
  chordToneShare,
  countMinorNinths,
  isSounding,
  label,
  looped,
  pitchedClips,
  pitchesOf,
} from './noteMeasures';
import { sampleRows } from './sampleRows';

/** 123 Hz. */
const LOWEST_PITCH_ABOVE_THE_BASS = 47;

export function isInKey(clip: ComposedClip): boolean {
  const scale = scalePitchClasses(clip.context.key);
  return pitchesOf(clip).every((pitch) => scale.includes(pitch % SEMITONES_PER_OCTAVE));
}

export function isPlayable({ notes, context: { bars, meter } }: ComposedClip): boolean {
  const loopSteps = bars * stepsPerBar(meter);
  return (
    notes.length > 0 &&
    notes.every(({ step }) => step >= 0 && step < loopSteps) &&
    notes.every(({ lengthSteps }) => lengthSteps > 0 && lengthSteps <= loopSteps) &&
    notes.every(({ pitch, velocity }) => Number.isInteger(pitch) && velocity > 0 && velocity <= 1)
  );
}

function isOneNoteAtATime({ notes }: ComposedClip): boolean {
  return notes.every((note, index) => index === 0 || !isSounding(notes[index - 1], note.step));
}

function failing(clips: ComposedClip[], passes: (clip: ComposedClip) => boolean): string[] {
  return clips.filter((clip) => !passes(clip)).map(label);
}

/** Key, harmony and ensemble, on whole rows across styles, meters, keys and tempos. */
export function describeRows(compose: Compose, { rowCount = 96 } = {}): void {
  describe('whole rows', () => {
    let rows: ComposedRow[];
    let pitched: ComposedClip[];
    beforeAll(async () => {
      rows = await sampleRows(compose, rowCount);
      pitched = rows.flatMap(pitchedClips);
    });

    test('every clip has notes, and they start inside its loop', () => {
      expect(failing(rows.flatMap(Object.values), isPlayable)).toEqual([]);
    });

    test('nothing on the first step is played early, which would put it at the end of the loop', () => {
      const startsOnTime = ({ notes }: ComposedClip): boolean =>
        notes.every(({ step, lateSteps = 0 }) => step > 0 || lateSteps >= 0);
      expect(failing(rows.flatMap(Object.values), startsOnTime)).toEqual([]);
    });

    test('the same context and seed give the same clip', async () => {
      for (const { context } of Object.values(rows[0])) {
        expect(await compose(context, 0)).toEqual(await compose(context, 0));
      }
    });

    test('every pitched note is in the key', () => {
      expect(failing(pitched, isInKey)).toEqual([]);
    });

    describe.each(['Bass', 'Lead', 'Melody', 'Pad', 'Vocal'] as const)(
      'on the beat, %s',
      (category) => {
        const shareWithChordsMovedBy = (degrees: number): number =>
          chordToneShare(
            rows.map((row) => row[category]),
            ({ context }) =>
              context.chords.map(({ degree, shape }) => ({
                degree: (degree + degrees) % DEGREES_PER_SCALE,
                shape,
              })),
          );

        test('plays at least 85% chord tones', () => {
          expect(shareWithChordsMovedBy(0)).toBeGreaterThanOrEqual(0.85);
        });

        test('fits its own chords clearly better than others in the key', () => {
          const others = average([1, 3, 4].map(shareWithChordsMovedBy));
          expect(shareWithChordsMovedBy(0) - others).toBeGreaterThan(0.25);
        });
      },
    );

    test('no two notes clash by a minor ninth', () => {
      const clashing = rows.filter((row) => countMinorNinths(pitchedClips(row)) > 0);
      expect(clashing.map((row) => label(row.Lead))).toEqual([]);
    });

    test('Bass, Lead and Vocal play one note at a time', () => {
      const lines = rows.flatMap(({ Bass, Lead, Vocal }) => [Bass, Lead, Vocal]);
      expect(failing(lines, isOneNoteAtATime)).toEqual([]);
    });

    test('only the Bass plays below 120 Hz', () => {
      const upper = pitched.filter(({ context }) => context.category !== 'Bass');
      expect(
        failing(upper, (clip) => Math.min(...pitchesOf(clip)) >= LOWEST_PITCH_ABOVE_THE_BASS),
      ).toEqual([]);
    });

    test('the Lead lies above the Melody and the Pad, and the Bass below them', () => {
      const isLayered = (row: ComposedRow): boolean => {
        const [bass, lead, ...chords] = [row.Bass, row.Lead, row.Melody, row.Pad].map((clip) =>
          average(pitchesOf(clip)),
        );
        return chords.every((middle) => bass < middle && middle < lead);
      };
      expect(rows.filter((row) => !isLayered(row)).map((row) => label(row.Lead))).toEqual([]);
    });

    test("the Vocal comes in during the Lead's gaps", () => {
      const inGaps = rows.map((row) => {
        const lead = looped(row.Lead);
        return share(row.Vocal.notes, ({ step }) => !lead.some((note) => isSounding(note, step)));
      });
      expect(average(inGaps)).toBeGreaterThan(0.85);
    });
  });
}
