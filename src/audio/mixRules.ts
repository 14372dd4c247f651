/**
 * The mixer's arithmetic, for the live graph and the export alike. In each column the order is
 * clip gain, edge fades, duck, fader, pan; then come the master gain and the soft clipper.
 */
import { decibelsToGain } from '@/src/dsp/decibels';
import { CATEGORIES } from '@/src/music/categories';
import { FADER_DB, PAN } from '@/src/project/limits';
import type { Column, ProjectDocument } from '@/src/project/records';

/** The column whose kicks drive the sidechain. */
export const DRUMS_COL = CATEGORIES.indexOf('Drums');

/** The soft clipper leaves samples up to this size as they are. */
export const SOFT_CLIP_KNEE = decibelsToGain(-3);
const SOFT_CLIP_CEILING = decibelsToGain(-0.1);

export interface ColumnMix {
  /** The fader, or 0 when mute or solo silences the column. */
  gain: number;
  /** From −1 (left) to 1. */
  pan: number;
  /** From 0 down to nearly −1. The column is multiplied by `1 + duckAmount × envelope`. */
  duckAmount: number;
}

export interface Mix {
  columns: ColumnMix[];
  masterGain: number;
}

export function isAudible(column: Column, columns: readonly Column[]): boolean {
  return !column.muted && (column.soloed || !columns.some(({ soloed }) => soloed));
}

function faderGain(gainDb: number): number {
  return gainDb <= FADER_DB.min ? 0 : decibelsToGain(gainDb);
}

/** The trigger is taken before the Drums fader and solo, so only muting the drums ends it. */
function duckAmount(column: Column, columns: readonly Column[]): number {
  const isDucked = column.sidechainOn && column.colIndex !== DRUMS_COL && !columns[DRUMS_COL].muted;
  return isDucked ? decibelsToGain(-column.duckDb) - 1 : 0;
}

export function mixOf({ columns, project }: Pick<ProjectDocument, 'columns' | 'project'>): Mix {
  return {
    columns: columns.map((column) => ({
      gain: isAudible(column, columns) ? faderGain(column.gainDb) : 0,
      pan: column.pan / PAN.max,
      duckAmount: duckAmount(column, columns),
    })),
    masterGain: faderGain(project.masterGainDb),
  };
}

/** Web Audio's law for a stereo input: the far channel moves across at equal power. */
export function farChannelShares(pan: number): { kept: number; moved: number } {
  const angle = (Math.abs(pan) * Math.PI) / 2;
  return { kept: Math.cos(angle), moved: Math.sin(angle) };
}

/** Bends whatever passes the knee toward a ceiling just under full scale. */
export function softClip(sample: number): number {
  const excess = Math.abs(sample) - SOFT_CLIP_KNEE;
  if (excess <= 0) return sample;
  const headroom = SOFT_CLIP_CEILING - SOFT_CLIP_KNEE;
  return Math.sign(sample) * (SOFT_CLIP_KNEE + headroom * Math.tanh(excess / headroom));
}
