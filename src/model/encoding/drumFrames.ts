import { KIT_PIECES as KIT, PERCUSSION_PIECES as PERCUSSION } from '@/src/music/drumPieces';
import type { Note } from '@/src/music/note';
import { clamp } from '@/src/music/numbers';

import {
  createSilentFrame,
  decodeVelocity,
  DOUBLE_STROKE,
  encodeVelocity,
  FIRST_KIT_PIECE,
  FIRST_PERCUSSION_PIECE,
  isOnset,
  LANES,
  LATEST,
  ON_TIME,
  STEPS_PER_TIMING,
  TOUCH_FIELD,
  TRIPLE_STROKE,
  VELOCITY_FIELD,
  type Frame,
} from './frame';

/** Pieces share a lane when a player seldom strikes two of them at once. */
const DRUM_LANES = {
  Drums: {
    firstEvent: FIRST_KIT_PIECE,
    lanes: [
      [KIT.kick],
      [KIT.snare],
      [KIT.clap, KIT.rim],
      [KIT.closedHat, KIT.openHat],
      [KIT.ride, KIT.highTom, KIT.midTom, KIT.lowTom],
    ] as number[][],
  },
  Perc: {
    firstEvent: FIRST_PERCUSSION_PIECE,
    lanes: [
      [PERCUSSION.shaker],
      [PERCUSSION.tambourine, PERCUSSION.triangle],
      [PERCUSSION.congaSlap, PERCUSSION.highConga, PERCUSSION.lowConga],
      [PERCUSSION.highBongo, PERCUSSION.lowBongo, PERCUSSION.highTimbale, PERCUSSION.lowTimbale],
      [PERCUSSION.cowbell, PERCUSSION.clave, PERCUSSION.woodblock],
    ] as number[][],
  },
};
export type DrumCategory = keyof typeof DRUM_LANES;

export const KICK_LANE = 0;
export const SNARE_LANE = 1;
export const CLAP_LANE = 2;
export const HAT_LANE = 3;
export const RIDE_LANE = 4;

const STROKES: Partial<Record<number, number>> = { [DOUBLE_STROKE]: 2, [TRIPLE_STROKE]: 3 };

export function isDrumCategory(category: string): category is DrumCategory {
  return category in DRUM_LANES;
}

/** Where a piece goes in a frame, or null if the category has no such piece. */
function placePiece(pitch: number, category: DrumCategory): { lane: number; event: number } | null {
  const { firstEvent, lanes } = DRUM_LANES[category];
  const lane = lanes.findIndex((pieces) => pieces.includes(pitch));
  return lane < 0 ? null : { lane, event: firstEvent + lanes[lane].indexOf(pitch) };
}

function encodeTiming(lateSteps: number): number {
  return clamp(ON_TIME + Math.round(lateSteps / STEPS_PER_TIMING), 0, LATEST);
}

/** The loudest hit takes a lane's step. More hits of its piece within the step make a roll. */
export function encodeDrums(
  notes: readonly Note[],
  category: DrumCategory,
  steps: number,
): Frame[] {
  const frames = Array.from({ length: steps }, createSilentFrame);
  for (const note of [...notes].sort((first, second) => second.velocity - first.velocity)) {
    const place = placePiece(note.pitch, category);
    const frame = frames[Math.floor(note.step)];
    if (!place || !frame) continue;
    const { lane, event } = place;
    if (!isOnset(frame[lane])) {
      frame[lane] = event;
      frame[VELOCITY_FIELD + lane] = encodeVelocity(note.velocity);
      frame[TOUCH_FIELD + lane] = encodeTiming(note.lateSteps ?? 0);
    } else if (frame[lane] === event) {
      const isRoll = frame[TOUCH_FIELD + lane] in STROKES;
      frame[TOUCH_FIELD + lane] = isRoll ? TRIPLE_STROKE : DOUBLE_STROKE;
    }
  }
  return frames;
}

export function decodeDrums(frames: readonly Frame[], category: DrumCategory): Note[] {
  const { firstEvent, lanes } = DRUM_LANES[category];
  const notes: Note[] = [];
  frames.forEach((frame, step) => {
    for (const lane of LANES) {
      if (!isOnset(frame[lane])) continue;
      const touch = frame[TOUCH_FIELD + lane];
      const strokes = STROKES[touch] ?? 1;
      const isOffGrid = touch <= LATEST && touch !== ON_TIME;
      for (let stroke = 0; stroke < strokes; stroke += 1) {
        notes.push({
          step: step + stroke / strokes,
          lengthSteps: 1 / strokes,
          pitch: lanes[lane][frame[lane] - firstEvent],
          velocity: decodeVelocity(frame[VELOCITY_FIELD + lane]),
          ...(isOffGrid && { lateSteps: (touch - ON_TIME) * STEPS_PER_TIMING }),
        });
      }
    }
  });
  return notes.sort((first, second) => first.step - second.step);
}
