import type { Note } from '@/src/music/note';
import { createRandom } from '@/src/music/random';

import type { Grid } from './grid';
import { toNote, type Hit } from './hits';
import { isRoll, isSoft, type Piece } from './notation';
import { PIECE_PITCHES } from './pieces';

const GHOST_SNARE_VELOCITY = 0.36;
/** A sixteenth rolls in thirty-seconds; an eighth in those or in triplets. */
const STROKES_IN_A_SIXTEENTH = [2];
const STROKES_IN_AN_EIGHTH = [3, 4, 4, 6];
const ROLL_VELOCITY = { first: 0.5, last: 0.8 };

function roll(hit: Hit, pitch: number, { stepScale }: Grid, seed: number): Note[] {
  const choices = hit.lengthSteps > stepScale ? STROKES_IN_AN_EIGHTH : STROKES_IN_A_SIXTEENTH;
  const strokes = createRandom(seed, `roll at ${hit.step}`).pick(choices);
  const lengthSteps = hit.lengthSteps / strokes;
  const { first, last } = ROLL_VELOCITY;
  return Array.from({ length: strokes }, (_, stroke) => ({
    step: hit.step + (stroke * hit.lengthSteps) / strokes,
    lengthSteps,
    pitch,
    velocity: first + ((last - first) * stroke) / (strokes - 1),
  }));
}

/** The note, or the roll of notes, that a hit makes on a piece. */
export function strike(hit: Hit, piece: Piece, grid: Grid, seed: number): Note[] {
  const pitch = PIECE_PITCHES[piece];
  if (isRoll(hit.symbol)) return roll(hit, pitch, grid, seed);
  const isGhost = piece === 'snare' && isSoft(hit.symbol);
  return [toNote(isGhost ? { ...hit, velocity: GHOST_SNARE_VELOCITY } : hit, pitch)];
}
