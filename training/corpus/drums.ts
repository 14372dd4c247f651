import {
  KIT_PIECES,
  PERCUSSION_PIECES,
  type KitPiece,
  type PercussionPiece,
} from '@/src/music/drumPieces';
import type { Note } from '@/src/music/note';
import { average } from '@/src/music/statistics';

import type { Track } from './midi';

/** The General MIDI pitches that each of our pieces stands for, with Roland's 22, 26 and 58. */
const HEARD_AS: Record<KitPiece | PercussionPiece, number[]> = {
  kick: [35, 36],
  rim: [37],
  snare: [38, 40],
  clap: [39],
  closedHat: [22, 42, 44],
  openHat: [26, 46],
  lowTom: [41, 43, 58],
  midTom: [45, 47],
  highTom: [48, 50],
  ride: [51, 53, 59],
  tambourine: [54, 83],
  cowbell: [56, 67, 68],
  highBongo: [60],
  lowBongo: [61],
  congaSlap: [62],
  highConga: [63],
  lowConga: [64],
  highTimbale: [65],
  lowTimbale: [66],
  shaker: [69, 70, 82],
  clave: [75, 85],
  woodblock: [76, 77],
  triangle: [80, 81],
};

const OUR_PITCHES: Record<string, number> = { ...KIT_PIECES, ...PERCUSSION_PIECES };
const GENERAL_MIDI_KIT = new Map(
  Object.entries(HEARD_AS).flatMap(([piece, pitches]) =>
    pitches.map((pitch) => [pitch, OUR_PITCHES[piece]]),
  ),
);

/** The Helice pieces play a sampler. These three pitches are told by where in the bar they fall. */
const HELICE_KIT = new Map([
  [48, KIT_PIECES.kick],
  [49, KIT_PIECES.snare],
  [50, KIT_PIECES.closedHat],
]);

/** Sixteenths this far ahead of the eighths are really the last third of a shuffled beat. */
const SHUFFLE_STEPS = -0.12;
const MOST_LOOSENESS_STEPS = 0.16;

/** A drum track on our pieces. Hits that we have no piece for, such as crashes, are left out. */
export function readHits({ name, notes }: Track): Note[] {
  const kit = name === 'drum' ? HELICE_KIT : GENERAL_MIDI_KIT;
  return notes.flatMap((note) => {
    const pitch = kit.get(note.pitch);
    return pitch === undefined ? [] : [{ ...note, pitch }];
  });
}

/** Flams and doubled tracks put two hits of a piece on one step, which would read as a roll. */
export function keepLoudestHits(hits: readonly Note[]): Note[] {
  const quietFirst = [...hits].sort((first, second) => first.velocity - second.velocity);
  return [...new Map(quietFirst.map((hit) => [`${hit.step} ${hit.pitch}`, hit])).values()];
}

/**
 * A drummer's timing without its swing, which is the row's to set, or its drift from the click.
 * Playing that does not fit sixteenths gives no hits.
 */
export function isolateFeel(hits: readonly Note[]): Note[] {
  const [even, odd] = [0, 1].map((parity) =>
    hits.filter(({ step }) => step % 2 === parity).map(({ lateSteps = 0 }) => lateSteps),
  );
  const usualLateness = [average(even), average(odd.length > 0 ? odd : even)];
  const felt = hits.map((hit) => ({
    ...hit,
    lateSteps: (hit.lateSteps ?? 0) - usualLateness[hit.step % 2],
  }));
  const isShuffle = usualLateness[1] - usualLateness[0] < SHUFFLE_STEPS;
  const looseness = average(felt.map(({ lateSteps }) => Math.abs(lateSteps)));
  return isShuffle || looseness > MOST_LOOSENESS_STEPS ? [] : felt;
}
