import type { Line } from '@/src/composer/rhythm/notation';

import { PEDALS, RIFFS, RUNS, SIGNALS, TUNES, type Contour } from './contours';

export interface HookFigure {
  /** The motif has one of these rhythms, */
  lines: readonly Line[];
  /** and one of these shapes. */
  contours: readonly Contour[];
  /** How likely a note is to slide from one that it touches. */
  glideChance?: number;
  /** Goes round like a sequencer, with no answering cadence. */
  isOstinato?: boolean;
  /** How much of every second bar is left empty, when that is not about half. */
  restShare?: number;
  /**
   * What a Vocal does around a Lead: darts into every rest, waits for the longest, holds its last
   * note on beneath the next phrase, or chants in its own rhythm whenever the Lead is silent.
   */
  aroundLead?: 'darts' | 'waits' | 'holds' | 'chants';
  /** In a short rest of the Lead, it sings fewer notes rather than quicker ones. */
  isUnhurried?: boolean;
}

export const LEAD_FIGURES = {
  riff: {
    lines: [
      'X-.x-.x-..x-+-.. X-.x-.x-+-.. X-.x-.x-x-+. X-.x-.x-x-+-..',
      '..X-.x-.x-.+x-.. ..X-.x-.x-+. ..X-x-.x-+x- ..X-.x-.x-.+x-',
      'X-x-.x-+..x-.x-. X-x-.x-+.x-. X-x-.+x-.x-. X-x-.x-+..x-x-',
      '..X+x-.x-.x---.. ..X+x-.x---. ..X+x-x-x--. ..X+x-.x-.x--.',
      'X-.+..x-.x-.x-+. X-.+..x-.x-. X-.+x-.x-.x- X-.+..x-.x-.x-',
    ],
    contours: RIFFS,
  },
  singing: {
    lines: [
      'X--x--x-----x-+- X--x--x---+- X---x-x---+- X--x--x-x---+-',
      'X---x-x-x-----+. X---x-x-x-+. X-x-x-x---+. X---x-x-x---+.',
      '..X-x-x---+-x--- ..X-x-x---+- ..X-x-x---+- ..X-x-+-x-----',
      'X-----x-x---+-x- X-----x-x-+- X-----x-x-+- X-----x-x-+-x-',
      'X-x-x---..+-x--- X-x-x---+-x- X-x-+-x----- X-x-x---+-x---',
    ],
    contours: TUNES,
  },
  sliding: {
    lines: [
      'X-----x-----x-+- X-----x---+- X-----x---+- X-----x-x---+-',
      'X-------x-+-x--- X---x-+-x--- X---x-x-+-x- X---x-+-x-----',
      'X--x--x-------+- X--x--x---+- X--x--x---+- X--x--x-----+-',
    ],
    contours: TUNES,
    glideChance: 0.6,
  },
  tresillo: {
    lines: [
      'X-.x-.x-X-.x-.+- X-.x-.x-X-+- X-.x-.X-.x-+ X-.x-.x-X-.x-+',
      'X-.x-.x-.x-.x-+- X-.x-.x-.x-+ X-.x-.x-x-+- X-.x-.x-.x-.+-',
      'X-?x-?x-X-?x-.x- X-?x-?x-X-x- X-?x-?X-?x-. X-?x-?x-X-?x-.',
    ],
    contours: PEDALS,
    restShare: 0.25,
  },
  stabs: {
    lines: [
      'X-.x......+x-... X-.x....+x-. X-.x...+x-.. X-.x.....+x-..',
      '..X-.x.+..x-.... ..X-.x.+x-.. ..X-.x+.x-.. ..X-.x.+..x-..',
      'X-....x+.x-..... X-...x+.x-.. X-..x+.x-... X-....x+.x-...',
      '...X-.x...x-.+.. ...X-.x.x-.+ ..X-.xx-..+. ...X-.x.x-.+..',
    ],
    contours: RIFFS,
  },
  funky: {
    lines: [
      'X.ox.x-...+xox-. X.ox.x-.+xx. X.oxx-..+xx. X.ox.x-..+xox-',
      '..oxX-.x.+x-.x.. ..oxX-.x.+x. ..oxX.x.+x-. ..oxX-.x.+x-x.',
      'X-..xox-.x.+x-.. X-..xox-.+x. X-.xox-.+x-. X-..xox-.x.+x-',
    ],
    contours: RUNS,
  },
  scattered: {
    lines: [
      'X---..x---+-x-.. X---..x-+-.. X---x-x---+. X---..x-+-x-..',
      '..X---x---..x-+- ..X---x---+. ..X-x---x-+. ..X---x---..+-',
      'X--x---...x---+. X--x---.x-+. X--x--x---+. X--x---.x---+.',
      'X-x---..+-x---.. X-x---+-x-.. X-x---+-x-.. X-x---+-x---..',
    ],
    contours: [...TUNES, ...PEDALS],
  },
  bleeps: {
    lines: [
      'X..x..x?.x..x.?+ X..x.?x..x?. X..x.?X..x?. X..x..x?.x.?x.',
      '..X..x?.x..x.?x. ..X.?x..x?.x ..X.?x..x?.x ..X..x?.x..x.?',
      'X.?..x.?..x.?..+ X.?..x.?..x? X.?..x.?..x? X.?..x.?..x.?.',
      '.X..?.x..?.x..?. .X..?.x..?.x .X..?.x..?.x .X..?.x..?.x.?',
    ],
    contours: SIGNALS,
    isOstinato: true,
    restShare: 0.25,
  },
  arpeggio: {
    lines: [
      'XoxoXoxoXoxoXox? XoxoXoxoXox? XoxoxoXoxox? XoxoXoxoXoxox?',
      'X-x?x-x?X-x?x-x? X-x?x-x?X-x? X-x?x?X-x?x? X-x?x-x?X-x?x?',
    ],
    contours: [
      [-2, 0, 2],
      [-2, 0, 2, 0],
      [3, 1, -1, -2],
      [-2, 0, 1, 3],
    ],
    isOstinato: true,
    restShare: 0.25,
  },
} satisfies Record<string, HookFigure>;

export type LeadFigureName = keyof typeof LEAD_FIGURES;

export const VOCAL_FIGURES = {
  chopped: {
    lines: [
      'X-.x-+x-..x-+x-. X-.x-+x-.+x- X-.x-+x-.+x- X-.x-+x-..x-+x',
      'Xx.x-.x+..x-.x-. Xx.x-.x+.x-. Xx.x-+x-.x-. Xx.x-.x+..x-x-',
      'X-x+.x--..+x-.x- X-x+.x--.+x- X-x+.x--+x-. X-x+.x--..+x-.',
      'X+x-.xx-.+..x--. X+x-.xx-.+x- X+x-.xx-.+x- X+x-.xx-.+x--.',
    ],
    contours: [...RIFFS, ...PEDALS],
    aroundLead: 'darts',
  },
  singing: {
    lines: [
      'X-x-x-------+-x- X-x-x-----+- X-x-x-----+- X-x-x-----+-x-',
      'X--x+-x-----x--- X--x+-x----- X--x+-x----- X--x+-x---x---',
      'X-+xx-----x----- X-+xx---x--- X-+xx-x----- X-+xx---x-----',
    ],
    contours: TUNES,
    glideChance: 0.45,
    aroundLead: 'holds',
  },
  held: {
    lines: [
      'X-----------x--- X-------x--- X-----x----- X-------x-----',
      'X---x----------- X---x------- X---x------- X---x---------',
      'X-x---------+--- X-x-----+--- X-x---+----- X-x-----+-----',
    ],
    contours: TUNES,
    glideChance: 0.6,
    restShare: 0.25,
    aroundLead: 'holds',
    isUnhurried: true,
  },
  offbeat: {
    lines: [
      '..X-..x-.?X-..x? ..X-.?x-..x? ..X-.?..X-+. ..X-..x-.?X-+.',
      '..X?..x-..X?..x- ..X?..x-..x- ..X?x-..X?x- ..X?..x-..X?x-',
    ],
    contours: SIGNALS,
    isOstinato: true,
    aroundLead: 'chants',
  },
  shout: {
    lines: [
      'X--...X-..x-..?. X--...X-x-?. X--...X-x-?. X--...X-x-..?.',
      'X-.X-...x--.?... X-.X-.x--.?. X-.X-.x--.?. X-.X-...x--.?.',
      '..X--.?.X-x--... ..X-?.X-x--. ..X-?.X-x--. ..X--.?.X-x--.',
      'xX--.?X--....... xX--.?X--... xX--.?X--... xX--.?X--.....',
    ],
    contours: SIGNALS,
    isOstinato: true,
    restShare: 1,
    aroundLead: 'waits',
  },
} satisfies Record<string, HookFigure>;

export type VocalFigureName = keyof typeof VOCAL_FIGURES;
