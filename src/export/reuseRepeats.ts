import type { StereoAudio } from '@/src/dsp/stereoAudio';
import { SAMPLE_RATE_HZ } from '@/src/music/time';

import type { Piece } from './pieces';

/** A minute and a half of audio, or about 35 MB. */
const MAX_KEPT_FRAMES = 90 * SAMPLE_RATE_HZ;

type MixPiece = (piece: Piece) => Promise<StereoAudio>;

/** Keeps the mix of a piece that comes again, until its last time. Ask for the pieces in order. */
export function reuseRepeats(pieces: Piece[], mixPiece: MixPiece): MixPiece {
  const lastWithKey = new Map(pieces.map((piece) => [piece.soundKey, piece]));
  const kept = new Map<string, StereoAudio>();
  let keptFrames = 0;

  return async (piece) => {
    const { soundKey } = piece;
    const mixed = kept.get(soundKey) ?? (await mixPiece(piece));
    const frames = mixed.left.length;
    if (kept.delete(soundKey)) keptFrames -= frames;
    if (lastWithKey.get(soundKey) !== piece && keptFrames + frames <= MAX_KEPT_FRAMES) {
      kept.set(soundKey, mixed);
      keptFrames += frames;
    }
    return mixed;
  };
}
