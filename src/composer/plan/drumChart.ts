import {
  BROKEN_KICK,
  DRUM_FIGURES,
  FOUR_ON_THE_FLOOR_KICK,
  GUEST_LINES,
} from '@/src/composer/figures/drumFigures';
import type { Controls } from '@/src/composer/prompt/controls';
import { REMOVAL_WEIGHT } from '@/src/composer/prompt/modifiers';
import { layPasses, type Grid } from '@/src/composer/rhythm/grid';
import { readHits } from '@/src/composer/rhythm/hits';
import {
  barOf,
  isDefining,
  type Lane,
  type Line,
  type Piece,
} from '@/src/composer/rhythm/notation';
import { piecesOf } from '@/src/composer/rhythm/pieces';
import { strike } from '@/src/composer/rhythm/strike';
import type { Style } from '@/src/composer/styles/style';
import type { Category } from '@/src/music/categories';
import type { KitPiece } from '@/src/music/drumPieces';
import type { Note } from '@/src/music/note';
import { createRandom } from '@/src/music/random';

/** What each piece of the kit plays in the first and the second of every two bars. */
type DrumChart = Map<Piece, [Line, Line]>;

const EXTRA_LANE_CHANCE = 0.45;

/** The column beats the prompt: one that removes every piece removes none. */
export function allowedPieces(category: Category, controls: Controls): Piece[] {
  const leastWeight = controls.hasOnlyNamedPieces ? 0 : REMOVAL_WEIGHT;
  const allowed = piecesOf(category).filter((piece) => (controls.pieces[piece] ?? 0) > leastWeight);
  return allowed.length > 0 ? allowed : piecesOf(category);
}

function lanesAskedFor({ figure }: Controls): readonly Lane[] {
  return Object.entries(DRUM_FIGURES).find(([name]) => name === figure)?.[1] ?? [];
}

/** "No rolls" plays single strokes in their place, and "no four on the floor" breaks up the kick. */
function withoutRefused(line: Line, { avoidedFigures }: Controls): Line {
  if (line === FOUR_ON_THE_FLOOR_KICK && avoidedFigures.includes('fourOnTheFloor')) {
    return BROKEN_KICK;
  }
  return avoidedFigures.includes('rolling') ? line.replace(/r/g, '?').replace(/R/g, 'x') : line;
}

function isSteady(lines: readonly Line[] | undefined): boolean {
  return lines !== undefined && [...lines[0]].some(isDefining);
}

/** A clap that is asked for doubles the style's snare, and the other way round. */
function guestLines(piece: KitPiece, chart: DrumChart): [Line, Line] {
  const isBackbeat = piece === 'snare' || piece === 'clap';
  const partner = chart.get(piece === 'snare' ? 'clap' : 'snare');
  if (isBackbeat && partner && isSteady(partner)) return partner;
  return [GUEST_LINES[piece], GUEST_LINES[piece]];
}

/** The style's beat, with the lanes that the seed and the prompt add or take away. */
export function chartDrums({ Drums }: Style, controls: Controls, seed: number): DrumChart {
  const random = createRandom(seed, 'extra lanes');
  const extras = (Drums.sometimes ?? []).filter(() => random.chance(EXTRA_LANE_CHANCE));
  const chart: DrumChart = new Map();
  for (const [line, piece] of [...Drums.lanes, ...extras]) {
    const [secondLine] = Drums.secondBar?.find((lane) => lane[1] === piece) ?? [line];
    chart.set(piece, [withoutRefused(line, controls), withoutRefused(secondLine, controls)]);
  }
  for (const [line, piece] of lanesAskedFor(controls)) chart.set(piece, [line, line]);

  const allowed = allowedPieces('Drums', controls) as KitPiece[];
  const named = allowed.filter((piece) => (controls.pieces[piece] ?? 0) > 0);
  const hasPulse = named.length > 0 || allowed.some((piece) => isSteady(chart.get(piece)));
  for (const piece of hasPulse ? named : [allowed[0]]) {
    if (!isSteady(chart.get(piece))) chart.set(piece, guestLines(piece, chart));
  }
  return new Map([...chart].filter(([piece]) => allowed.some((kept) => kept === piece)));
}

export function definingHitsOf(chart: DrumChart, grid: Grid, seed: number): Note[] {
  return [...chart].flatMap(([piece, lines]) =>
    layPasses(grid, (pass) => readHits([...barOf(lines[pass % lines.length], grid.writtenMeter)]))
      .filter(({ symbol }) => isDefining(symbol))
      .flatMap((hit) => strike(hit, piece, grid, seed)),
  );
}
