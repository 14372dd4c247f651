import type { FigureName } from '@/src/composer/figures/figureNames';
import type { Piece } from '@/src/composer/rhythm/notation';
import type { StyleId } from '@/src/composer/styleNames';
import { CATEGORIES, isPitched, type Category } from '@/src/music/categories';
import type { VoiceName } from '@/src/synth/score';

const PITCHED_COLUMNS = CATEGORIES.filter(isPitched);
const RHYTHMIC_COLUMNS: readonly Category[] = ['Drums', 'Bass', 'Lead', 'Melody', 'Vocal', 'Perc'];

/** The amounts that a prompt can turn up or down, and the columns in which each is heard. */
export const DIAL_COLUMNS = {
  density: CATEGORIES,
  register: PITCHED_COLUMNS,
  syncopation: RHYTHMIC_COLUMNS,
  swing: RHYTHMIC_COLUMNS,
  fills: ['Drums'],
  length: CATEGORIES,
  glide: ['Bass', 'Lead', 'Vocal'],
  brightness: CATEGORIES,
  attack: PITCHED_COLUMNS,
  movement: PITCHED_COLUMNS,
  drive: CATEGORIES,
  tape: CATEGORIES,
  chorus: ['Lead', 'Melody', 'Pad', 'FX', 'Vocal'],
  delay: CATEGORIES,
  reverb: CATEGORIES,
} satisfies Record<string, readonly Category[]>;

export type Dial = keyof typeof DIAL_COLUMNS;
export const DIALS = Object.keys(DIAL_COLUMNS) as Dial[];

/** 0 leaves the style's own amount, and one plain word moves a dial by about 1. */
export type Dials = Record<Dial, number>;

/** What a prompt asks for. */
export interface Controls {
  dials: Dials;
  style?: StyleId;
  voice?: VoiceName;
  figure?: FigureName;
  stepScale?: number;
  avoidedVoices: VoiceName[];
  avoidedFigures: FigureName[];
  /** Above 0 asks for a piece, below 0 thins it out, and -1 removes it. */
  pieces: Partial<Record<Piece, number>>;
  /** "Kick only": pieces that were not asked for are removed. */
  hasOnlyNamedPieces: boolean;
  /** A describing word of the prompt, for the clip's name. */
  adjective?: string;
}

export function neutralControls(): Controls {
  return {
    dials: Object.fromEntries(DIALS.map((dial) => [dial, 0])) as Dials,
    avoidedVoices: [],
    avoidedFigures: [],
    pieces: {},
    hasOnlyNamedPieces: false,
  };
}
