import type { Line } from '@/src/composer/rhythm/notation';

export interface BassFigure {
  /** A clip plays one of these. */
  lines: readonly Line[];
  /** `lock` adds a note on each of the row's kicks; `dodge` keeps out of their way. */
  kicks?: 'lock' | 'dodge';
  /** Where a leap may go, in semitones from the root. A clip picks two. */
  leaps: readonly number[];
  /** Each note rings until the next, for at most this many steps. */
  ringSteps?: number;
  /** How likely a leap is to slide. */
  glideChance?: number;
  /** Holds one note for as long as the root stays the same. */
  isDrone?: boolean;
}

const ROOT = 0;
const SEVENTH_BELOW = -2;
/** Major or minor, whichever the key has. */
const THIRD = 3.5;
const FIFTH = 7;
const SEVENTH = 10;
const OCTAVE = 12;

export const BASS_FIGURES = {
  skipping: {
    lines: [
      '..X-..x-.*.x..*> ..X-..x-.*.> ..X-.*..x-*> ..X-..x-.*.x*>',
      '..X-.?*-..x?.*-> ..X-.?*-.x*> ..X-*-.?x-*> ..X-.?*-..x-*>',
      '..Xx..*-.?x-.*.> ..Xx..*-.?x> ..Xx*-..x-.> ..Xx..*-.?x-*>',
      '.?X-...x.*-x..*> .?X-...x.*-> .?X-.x.*-x.> .?X-...x.*-x.>',
    ],
    kicks: 'dodge',
    leaps: [OCTAVE, SEVENTH, SEVENTH_BELOW, FIFTH],
  },
  offbeat: {
    lines: [
      '..X-..x-.?x-.?*> ..X-.?x-.?*> ..X-x-.?x-*> ..X-.?x-.?x-*>',
      '..X?..x-..x?..*> ..X?..x?..*> ..X?x-..x?*> ..X?..x-..x?*>',
    ],
    kicks: 'dodge',
    leaps: [OCTAVE, SEVENTH, FIFTH],
  },
  rolling: {
    lines: [
      '.oXx.oXx.oXx.oXx .oXx.oXx.oXx .oXxXx.oXxXx .oXx.oXx.oXxXx',
      '.oXx.oXx.oXx.oX8 .oXx.oXx.oX8 .oXxXx.oXxX8 .oXx.oXx.oXxX8',
      '.X8x.X8x.X8x.X8x .X8x.X8x.X8x .X8x8x.X8x8x .X8x.X8x.X8x8x',
      '.oX*.o*x.oX*.*Xx .oX*.o*x.*Xx .oX*Xx.o*xX* .oX*.o*x.oX*X*',
      '.xX8.oX*.x*x.oX* .xX8.oX*.x*x .xX8X*.x*xX* .xX8.oX*.x*xX*',
      '.Xo*.Xox.*oX.8o* .Xo*.Xox.8o* .Xo*Xo.Xo8o* .Xo*.Xox.*oX8*',
    ],
    kicks: 'dodge',
    leaps: [ROOT, OCTAVE],
  },
  rumble: {
    lines: [
      '.?Xo.?Xo.?Xo.?X* .?Xo.?Xo.?X* .?Xox?.?Xo*? .?Xo.?Xo.?Xo*?',
      '.?X-.?X?.?X-.?*? .?X-.?X?.?*? .?X-x?.?X-*? .?X-.?X?.?X-*?',
    ],
    kicks: 'dodge',
    leaps: [ROOT, ROOT, SEVENTH_BELOW, OCTAVE],
  },
  acid: {
    lines: [
      'X?o*?oX?*o?X*?o* X?o*?oX?*o?* X?o*?oX?*o?* X?o*?oX?*o?X*?',
      '?oX?*oo*?X?o*-o+ ?oX?*oo*?X*+ ?oX?*o?oX*-+ ?oX?*oo*?X?*-+',
      'Xo+o*-?oX?*o+o*? Xo+o*-?oX?*+ Xo+*-?Xo+*o? Xo+o*-?oX?*o+*',
    ],
    leaps: [OCTAVE, OCTAVE, SEVENTH, THIRD, FIFTH],
    glideChance: 0.5,
  },
  sliding: {
    lines: [
      'X..+......*.+.>. X..+..*.+.>. X..+..*.+.>. X..+....*.+.>.',
      'X.....+...x.+.>. X...+.+.x.>. X...+.x.+.>. X...+...x.+.>.',
      'X.....x...+.*..> X.....x.+.+> X.....x.+.+> X.....x.+.*..>',
      'X.......+.*..+>. X.....+.*.+> X...+.*..+>. X.....+.*..+>.',
    ],
    leaps: [OCTAVE, FIFTH, SEVENTH_BELOW, THIRD],
    ringSteps: 16,
    glideChance: 0.6,
  },
  bouncy: {
    lines: [
      'X-.x-..?..*-.x-> X-.x-..?.*-> X-.x-.?.*-.> X-.x-..?*-.x->',
      'X-.*...+..x-.*.> X-.*...+.x.> X-.*.+..x-.> X-.*...+x-.*.>',
      'X--x...*-.x?.*-. X--x...*-?x. X--x.?*-?x-? X--x...*-.x?*-',
      'X-.?..x-.+.*-.+> X-.?..x-.+*> X-.?.+x-.*+> X-.?..x-.+*-+>',
      'X-.x.?*-..x?.*.> X-.x.?*-.x+> X-.x.?*?x-+> X-.x.?*-x?.*+>',
    ],
    leaps: [OCTAVE, SEVENTH, FIFTH, SEVENTH_BELOW],
  },
  locked: {
    lines: [
      'X............+>. X........+>. X.....?.+.>. X..........+>.',
      'X.....?.......*> X....?....*> X..?....+.*> X.....?.....*>',
      'X..+.......*.+.> X..+....*+.> X..+....*+.> X..+......*+.>',
      'X...?....+....*> X...?..+..*> X.?....+.+*> X...?.....+.*>',
    ],
    kicks: 'lock',
    leaps: [FIFTH, SEVENTH_BELOW, OCTAVE, THIRD],
    ringSteps: 4,
  },
  booming: {
    lines: [
      'X...........+.+. X.......+.+. X.....+.+..+ X.......+...+.',
      'X...........+..+ X........+.+ X..+...+.+.+ X..........+.+',
      'X...+.......+.+. X...+..+..+. X.+.....+..+ X...+....+..+.',
      'X..+....+....+.+ X..+....+.++ X.+...+.+..+ X..+....+...++',
      'X.+........+..+. X.+.....+.+. X.+...+.+..+ X.+.....+..+.+',
      'X.......+...+.+. X...+..+.+.+ X.+....+.+.+ X...+..+.+..+.',
    ],
    kicks: 'lock',
    leaps: [OCTAVE, OCTAVE, FIFTH, THIRD],
    ringSteps: 12,
    glideChance: 0.9,
  },
  lazy: {
    lines: [
      'X.............>. X.........>. X.......+.>. X...........>.',
      'X...........*..> X.......*..> X.......*..> X.........*..>',
      'X.....?......+>. X...?....+>. X.?......+>. X...?......+>.',
      'X...?.......+.*> X.?......+*> X..?....+.*> X.?.......+.*>',
    ],
    kicks: 'lock',
    leaps: [FIFTH, OCTAVE, THIRD],
    ringSteps: 7,
  },
  funky: {
    lines: [
      'X-.o?.8.?ox.?*o> X-.o?.8.?*o> X-.o8?x.?*o> X-.o?.8.x.?*o>',
      'X-x.?o*..?x8.?*> X-x.?o*.?x8> X-x.?8x?.o*> X-x.?o*.x?8.*>',
      'X-?8..x?.*x.?8*> X-?8..x?.**> X-?8.?x.*?8> X-?8..x?x.*?8>',
    ],
    leaps: [SEVENTH, FIFTH, THIRD, SEVENTH_BELOW],
  },
  driving: {
    lines: ['X-x-X-x-X-x-X-*? X-x-X-x-X-*? X-x-x-X-x-*? X-x-X-x-X-x-*?'],
    leaps: [ROOT, OCTAVE, FIFTH],
  },
  running: {
    lines: ['XoxoXoxoXoxoXo*o XoxoXoxoXo*o XoxoxoXoxo*o XoxoXoxoXoxo*o'],
    leaps: [ROOT, OCTAVE],
  },
  octaves: {
    lines: ['X-8-X-8?X-8-X-8? X-8-X-8?X-8? X-x-8?X-x-8? X-8-X-8?X-x-8?'],
    leaps: [OCTAVE],
  },
  tresillo: {
    lines: [
      'X--X--x-X--X--*- X--X--x-X-*- X--x--X--*-- X--X--x-X--*--',
      'X-.X-.x.X-.X-.*. X-.X-.x.X.*. X-.x-.X-.*-. X-.X-.x.X-.*-.',
    ],
    leaps: [ROOT, FIFTH, OCTAVE],
  },
  walking: {
    lines: ['X---*--?*---*--> X---*--?*--> X---*?*---*> X---*--?*---*>'],
    leaps: [THIRD, FIFTH, OCTAVE],
    ringSteps: 4,
  },
  held: {
    lines: ['X--------------- X----------- X----------- X-------------'],
    leaps: [FIFTH],
    isDrone: true,
  },
} satisfies Record<string, BassFigure>;

export type BassFigureName = keyof typeof BASS_FIGURES;
