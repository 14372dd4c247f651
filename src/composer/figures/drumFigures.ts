import type { Lane, Line } from '@/src/composer/rhythm/notation';
import type { KitPiece } from '@/src/music/drumPieces';

export const FOUR_ON_THE_FLOOR_KICK: Line =
  'X...X...X...X... X...X...X... X.....X..... X...X...X.....';
export const BROKEN_KICK: Line = 'X.+.......X+.... X.+...X..... X.+......+X. X.+.....X+....';

/** Beats that a prompt can ask for. Their lanes take the place of the style's own. */
export const DRUM_FIGURES = {
  fourOnTheFloor: [[FOUR_ON_THE_FLOOR_KICK, 'kick']],
  breakbeat: [
    [BROKEN_KICK, 'kick'],
    ['.?..X..o.o..X.?o .?..X..oX?.o ...o.?X..o.? .?..X..o.?.ox?', 'snare'],
  ],
  rolling: [['xoxoxoxrxoxoR-xr xoxoxoxrxoR- xoxoxrxoxoR- xoxoxoxrxoxoR-', 'closedHat']],
  snareRoll: [['....X...O.OOXOXX ....X.OOXOXX ......XOOOXX ....X...OOXOXX', 'snare']],
  running: [['XoxoXoxoXoxoXoxo XoxoXoxoXoxo XoxoxoXoxoxo XoxoXoxoXoxoxo', 'closedHat']],
  driving: [['X.x.X.x.X.x.X.x? X.x.X.x.X.x? X.x.x.X.x.x? X.x.X.x.X.x.x?', 'closedHat']],
  offbeat: [['..X...X...X...X. ..X...X...X. ....X.....X. ..X...X...X...', 'openHat']],
} satisfies Record<string, readonly Lane[]>;

export type DrumFigureName = keyof typeof DRUM_FIGURES;

/** What a piece plays when a prompt asks for it and the style has no steady part for it. */
export const GUEST_LINES: Record<KitPiece, Line> = {
  kick: 'X.......X....... X........... X........... X.......X.....',
  snare: '....X.......X... ....X...X... ......X..... ....X.......o.',
  clap: '....X.......X... ....X...X... ......X..... ....X.......o.',
  rim: '...X..?...x..+.. ...X..?..+.. ...X.?..+... ...X..?...x..+',
  closedHat: 'X.o?x.o?X.o?x.o? X.o?x.o?x.o? X.o.o?x.o.o? X.o?x.o?x.o.o?',
  openHat: '......X.......X. ..........X. ....X.....X. ......X...X...',
  ride: 'X.o.X.o?X.o.X.o? X.o.X.o?X.o? X.o.o?X.o.o? X.o.X.o?X.o.o?',
  highTom: '...?.......X.... ...?...X.... ...?....X... ...?.....X....',
  midTom: '......+......X.. .....+...X.. ....+....X.. ......+....X..',
  lowTom: '.......?......X+ ......?...X+ .....?....X+ .......?....X+',
};
