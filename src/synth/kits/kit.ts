import {
  KIT_PIECES,
  PERCUSSION_PIECES,
  type KitPiece,
  type PercussionPiece,
} from '@/src/music/drumPieces';
import { cheapest } from '@/src/music/statistics';
import { lowestHz, playDrum, type Drum } from '@/src/synth/engines/drum';
import { LOW_CUT_HZ } from '@/src/synth/lowCut';
import type { Voice } from '@/src/synth/voice';

import { HAND_PERCUSSION } from './handPercussion';

export type Kit = Record<KitPiece, Drum>;

type Piece = KitPiece | PercussionPiece;

const PITCHES: Record<Piece, number> = { ...KIT_PIECES, ...PERCUSSION_PIECES };
const PIECES = Object.keys(PITCHES) as Piece[];

const PANS: Partial<Record<Piece, number>> = {
  closedHat: 0.15,
  openHat: 0.15,
  ride: -0.25,
  highTom: 0.3,
  lowTom: -0.3,
  tambourine: 0.4,
  cowbell: -0.2,
  highBongo: 0.4,
  lowBongo: 0.25,
  congaSlap: -0.2,
  highConga: -0.2,
  lowConga: 0.25,
  highTimbale: 0.35,
  lowTimbale: -0.35,
  shaker: -0.4,
  clave: 0.3,
  woodblock: -0.35,
  triangle: 0.45,
};

const CHOKE_GROUPS: Partial<Record<Piece, string>> = {
  kick: 'kick',
  closedHat: 'hat',
  openHat: 'hat',
  congaSlap: 'highConga',
  highConga: 'highConga',
  triangle: 'triangle',
};

/** Pieces that are played in quick runs, where one repeated recording would sound like a machine. */
const ROUND_ROBIN_PIECES: readonly Piece[] = ['closedHat', 'shaker', 'tambourine'];
const ROUND_ROBINS = 3;
/** Two octaves above the low cut. */
const CLEAR_OF_LOWS_HZ = 4 * LOW_CUT_HZ;

/** A note number that is no piece's plays the nearest piece. */
function pieceAt(pitch: number): Piece {
  return cheapest(PIECES, (piece) => Math.abs(PITCHES[piece] - pitch));
}

/** A voice that plays a kit, with the hand percussion beside it. */
export function kitVoice(kit: Kit): Voice {
  const drums = { ...kit, ...HAND_PERCUSSION };
  return {
    render: ({ pitch, velocity }, studio) => playDrum(drums[pieceAt(pitch)], velocity, studio),
    panOf: (pitch) => PANS[pieceAt(pitch)] ?? 0,
    hasNoLows: (pitch) => lowestHz(drums[pieceAt(pitch)]) >= CLEAR_OF_LOWS_HZ,
    chokeGroupOf: (pitch) => CHOKE_GROUPS[pieceAt(pitch)],
    variantOf: ({ pitch, step }) =>
      ROUND_ROBIN_PIECES.includes(pieceAt(pitch)) ? Math.floor(step) % ROUND_ROBINS : 0,
  };
}
