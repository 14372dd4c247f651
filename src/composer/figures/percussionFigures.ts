import type { Lane } from '@/src/composer/rhythm/notation';

/** What each percussionist plays. Accents stay off the backbeat, which belongs to the Drums. */
export const PERCUSSION_PLAYERS = {
  shaker: [['o?Xoo?Xoo?Xoo?X+ o?Xoo?Xoo?X+ o?x?Xoo?x?X+ o?Xoo?Xoo?Xox+', 'shaker']],
  tambourine: [['?.X??.Xo?.X??oX? ?.X??.Xo??X? ?.o?X??.ooX? ?.X??.Xo?.X?o?', 'tambourine']],
  congas: [
    ['...X...?..x..?.. ...X...?..x. ...X.?...x.. ...X...?..x...', 'congaSlap'],
    ['?.?...x..?.+.... ?.?...x..+.. ?.x....?+... ?.?...x..?.+..', 'highConga'],
    ['........?.....X+ .....?.....X ....+.....X+ .....?......X+', 'lowConga'],
  ],
  bongos: [
    ['X.?o.?x..?o?.+.? X.?o.?x..?.+ X.?o.?.?x..+ X.?o.?x..?o..+', 'highBongo'],
    ['.......+x.....x. .......+..x. ....x....+x. .......+x..+x.', 'lowBongo'],
  ],
  timbales: [
    ['...X..?...?x.++. ...X..?.?++. ...X.?..?++. ...X..?..?x++.', 'highTimbale'],
    ['.......?+......x .......?...x ....+......x .......?+....x', 'lowTimbale'],
  ],
  clave: [['X..x..X..?x..+.? X..x..X..+.? X..x.?.x.?x. X..x..X..?x.+?', 'clave']],
  cowbell: [['X..?..x?..x?..+? X..?..x?.?+? X..?x?..x?+. X..?..x?x..?+?', 'cowbell']],
  woodblock: [['.?.X...+.?x..?.+ .?.X...+.?x? .?.X.+.?x.?+ .?.X...+.?x.?+', 'woodblock']],
  triangle: [['X.....?...+..??. X.....?..?+? X...?...+.?? X.....?.+..??.', 'triangle']],
} satisfies Record<string, readonly Lane[]>;

export type PercussionPlayer = keyof typeof PERCUSSION_PLAYERS;
