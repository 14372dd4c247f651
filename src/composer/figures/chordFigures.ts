import type { Line } from '@/src/composer/rhythm/notation';

export interface KeysFigure {
  /** A clip plays one of these. */
  lines: readonly Line[];
  /** Whether a hit is the whole chord, the chord spread from the bottom up, or its next note. */
  touch: 'block' | 'rolled' | 'arpeggio';
  /** Each hit rings until the next, for at most this many steps. */
  ringSteps?: number;
}

export const KEYS_FIGURES = {
  offbeat: {
    lines: [
      '..X-..x?..X-.?x? ..X-.?x?.?x? ..X-x?.?X-x? ..X-.?x?..X-x?',
      '..X..?x-.?X..+.? ..X..?x-.+.? .?X.x-.?X.+? ..X..?x-.?X.+?',
    ],
    touch: 'block',
  },
  stabs: {
    lines: [
      'X-.x-.x-.?x-.+.? X-.x-.x-.+.? X-.x-?x-.+.? X-.x-.x-.?x-+.',
      '..X-.x-.?.x-.+?. ..X-.x-.?+.? ..X-.x?.x-+? ..X-.x-.?.x-+?',
      'X-.?..x-.x-.?.+. X-.?..x-.+.? X-.?x-.?x-+. X-.?..x-.x-.+?',
      '.?.X-.x-.?.x-.+. .?.X-.x-.?+. .?X-.x-.?x-+ .?.X-.x-.?.x-+',
    ],
    touch: 'block',
  },
  dub: {
    lines: [
      '..X....?..?..?.? ..X....?.?.? ..X..?..?.?? ..X....?..?.??',
      '...X..?...+..?.? ...X..?..+.? ...X.?..+.?? ...X..?...+.??',
      '.?....X..?.+..?. .?..X..?.+.? .?..X..?.+.? .?....X..?.+.?',
    ],
    touch: 'block',
  },
  comping: {
    lines: [
      'X.....x...?...?. X.....x...?. X.....x...?. X.....x...?.?.',
      'X..?......x..?.. X..?....x..? X..?....x..? X..?....x..?..',
      'X......x....?..? X......x..?. X....x..?.?. X......x..?.?.',
      'X...?......x..?. X.?.....x..? X.?...x..?.? X...?...?.x..?',
      'X.?.....x..?..?. X...x..?..?. X...x..?..?. X.?.....x.?..?',
    ],
    touch: 'rolled',
    ringSteps: 16,
  },
  chopped: {
    lines: [
      'X--?..x--.+-..?. X--?..x--.+. X--?..x--.+. X--?..x-x--.+.',
      'X-x-...+..x---.? X-x-...+x--? X-x-.+x---.? X-x-...+x---.?',
      'X-----.x-.+-.?.. X----.x-.+.? X---.xx--.+? X-----.x-.+-.?',
      'X--x--.?x-.+..?. X--x--.?x-+. X--x-?x-.+.? X--x--.?x-.+.?',
    ],
    touch: 'block',
  },
  tresillo: {
    lines: [
      'X-.x-?x.X-?x-.x? X-.x-?x.X-x? X-?x-.X-?x-? X-.x-?x.X-?x-?',
      'X-.x-.x-?x-?x-+? X-.x-?x-?x-? X-.x-?X-x-+? X-.x-.x-?x-?x?',
    ],
    touch: 'block',
  },
  funky: {
    lines: [
      '?.ooX.?o.ox?X.?o ?.ooX.?oX.?o ?.oX?o?.oX?o ?.ooX.?o.ox?X?',
      'X.?o.x?oX.?x.o?o X.?o.x?oX.?x X.?ox?X.?ox? X.?o.x?oX.?x?o',
      '.?X.o?.xo?X..x?o .?X.o?.xo?X? .?X.ox.?X.?o .?X.o?.xo?X.?o',
    ],
    touch: 'block',
  },
  driving: {
    lines: ['X-o-x-o?X-o-x-o? X-o-x-o?x-o? X-o-o?X-o-o? X-o-x-o?X-o-o?'],
    touch: 'block',
  },
  held: {
    lines: ['X.........?...?. X.....?...?. X.....?...?. X.......?...?.'],
    touch: 'rolled',
    ringSteps: 16,
  },
  arpeggio: {
    lines: [
      'XoxoXoxoXoxoXoxo XoxoXoxoXoxo XoxoxoXoxoxo XoxoXoxoXoxoxo',
      'XooXooXoXooXooX? XooXooXoXoX? XooXooXooXo? XooXooXoXooXo?',
      'X?xoX?xoX?xoX?xo X?xoX?xoX?xo X?xoxoX?xoxo X?xoX?xoX?xoxo',
    ],
    touch: 'arpeggio',
    ringSteps: 2,
  },
  broken: {
    lines: [
      'X.o.x.o.x.o.x.+. X.o.x.o.x.+. X.o.o.x.o.+. X.o.x.o.x.o.+.',
      'X..x..x.+.x.+.o. X..x..x.+.o. X..xo.x.+.o. X..x..x.x.+.o.',
      'X.o.x...+.o.x.?. X.o.x...x.?. X.o.x.+...o. X.o.x...x.o.?.',
    ],
    touch: 'arpeggio',
    ringSteps: 6,
  },
  scattered: {
    lines: [
      'X..?..x...+..?.. X..?..x..+.. X...+.x...?. X..?..x...+...',
      'X.o.+.....x...?. X.o.+...x... X.o.+...x... X.o.+...x...?.',
    ],
    touch: 'arpeggio',
    ringSteps: 12,
  },
} satisfies Record<string, KeysFigure>;

export type KeysFigureName = keyof typeof KEYS_FIGURES;

export interface PadFigure {
  /** The rhythm that chops the chords. Without one, they are held. */
  lines?: readonly Line[];
  /** Tones that two chords share ring on, instead of starting again. */
  tiesSharedTones?: boolean;
  isTopNoteOnly?: boolean;
  /** Notes are renewed one at a time and held across the loop point, so that it is not heard. */
  isSeamless?: boolean;
}

export const PAD_FIGURES = {
  held: { tiesSharedTones: true },
  swelling: {},
  evolving: { tiesSharedTones: true, isSeamless: true },
  oneNote: { tiesSharedTones: true, isTopNoteOnly: true },
  gated: {
    lines: [
      'X-xx+.xxX-x+x.x+ X-xx+.xxX-x+ X-xx+xX-xx+x X-xx+.xxX-x+x+',
      'X-.x-.x+X-.x-+x+ X-.x-.x+X-x+ X-.x-+X-+x-+ X-.x-.x+X-+x-+',
    ],
  },
  pulsing: {
    lines: [
      'X--.x--.X--.x--? X--.x--.x--? X----.X----? X--.x--.X----?',
      'X-----x-----x--? X-----x----? X---x-X---+- X-----x-X----?',
    ],
  },
} satisfies Record<string, PadFigure>;

export type PadFigureName = keyof typeof PAD_FIGURES;
