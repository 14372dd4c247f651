import type { RowPart } from '@/src/composer/clipContext';
import { isPitched } from '@/src/music/categories';
import { SEMITONES_PER_OCTAVE } from '@/src/music/key';
import { stepsPerBar, type Meter } from '@/src/music/meter';
import type { Note } from '@/src/music/note';
import { wrap } from '@/src/music/numbers';
import { playedBars } from '@/src/project/queries';
import type { Clip } from '@/src/project/records';

/** At this speed a clip drifts against the bar, so it has no notes that a new part could fit. */
const FREELY_LOOPING_STRETCH = 1.5;

function transposition(clip: Clip): number {
  if (!isPitched(clip.category)) return 0;
  const tapeOctaves = clip.stretchMode === 'tape' ? Math.log2(clip.stretch) : 0;
  return clip.pitchSemitones + tapeOctaves * SEMITONES_PER_OCTAVE;
}

/** A clip's notes after its reverse, stretch and pitch edits, over a whole number of bars. */
export function partAsHeard(clip: Clip, notes: Note[], meter: Meter): RowPart {
  const { category, prompt, stretch } = clip;
  if (stretch === FREELY_LOOPING_STRETCH) return { category, prompt, bars: clip.bars, notes: [] };

  const loopSteps = clip.bars * stepsPerBar(meter);
  const startOf = ({ step, lengthSteps }: Note): number =>
    clip.reversed ? wrap(-step - lengthSteps, loopSteps) : step;
  const passes = Array.from({ length: Math.ceil(stretch) }, (_, pass) =>
    notes.map((note) => ({
      ...note,
      step: (pass * loopSteps + startOf(note)) / stretch,
      lengthSteps: note.lengthSteps / stretch,
      pitch: note.pitch + transposition(clip),
    })),
  );
  return {
    category,
    prompt,
    bars: playedBars(clip) * passes.length,
    notes: passes.flat().sort((first, second) => first.step - second.step),
  };
}
