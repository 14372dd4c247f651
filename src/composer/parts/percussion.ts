import {
  PERCUSSION_PLAYERS,
  type PercussionPlayer,
} from '@/src/composer/figures/percussionFigures';
import type { ClipPlan } from '@/src/composer/plan/clipPlan';
import { isOptional } from '@/src/composer/rhythm/notation';
import { PIECE_PITCHES } from '@/src/composer/rhythm/pieces';
import { strike } from '@/src/composer/rhythm/strike';
import { STYLES } from '@/src/composer/styles/styles';
import { KIT_PIECES } from '@/src/music/drumPieces';
import type { Note } from '@/src/music/note';
import { createRandom } from '@/src/music/random';

import { listenTo } from './listen';
import { playPiece } from './playPiece';

const PLAYERS = Object.keys(PERCUSSION_PLAYERS) as PercussionPlayer[];
const MAIN_DRUMS: readonly number[] = [KIT_PIECES.kick, KIT_PIECES.snare, KIT_PIECES.clap];
const QUIETEST_MAIN_HIT = 0.6;

/** The players that the prompt names, or else one of the style's ensembles. */
function choosePlayers({ context, controls, allowedPieces, seed }: ClipPlan): PercussionPlayer[] {
  const random = createRandom(seed, 'players');
  const allowed = PLAYERS.filter((player) =>
    PERCUSSION_PLAYERS[player].some(([, piece]) => allowedPieces.includes(PIECE_PITCHES[piece])),
  );
  const named = allowed.filter((player) =>
    PERCUSSION_PLAYERS[player].some(([, piece]) => (controls.pieces[piece] ?? 0) > 0),
  );
  const ensemble = random.pick(STYLES[context.style].Perc.ensembles);
  const usual = ensemble.filter((player) => allowed.includes(player));
  return [named, usual].find(({ length }) => length > 0) ?? [random.pick(allowed)];
}

/** Hand percussion, whose ornaments keep off the row's kicks and backbeats. */
export function writePercussion(plan: ClipPlan): Note[] {
  const takenSteps = listenTo('Drums', plan)
    .filter(({ pitch, velocity }) => MAIN_DRUMS.includes(pitch) && velocity >= QUIETEST_MAIN_HIT)
    .map(({ step }) => step);
  return choosePlayers(plan).flatMap((player) =>
    PERCUSSION_PLAYERS[player].flatMap(([line, piece]) =>
      playPiece(piece, [line], plan, STYLES[plan.context.style].Perc.density)
        .filter(({ step, symbol }) => !isOptional(symbol) || !takenSteps.includes(step))
        .flatMap((hit) => strike(hit, piece, plan, plan.seed)),
    ),
  );
}
