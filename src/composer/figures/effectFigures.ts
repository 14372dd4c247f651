import type { Line } from '@/src/composer/rhythm/notation';

/** Two bars for each rhythmic effect: a mark or two, then a flurry that leads back to the top. */
export const EFFECT_LINES = {
  metal: [
    '..?...X....?..+. ..?..X..?.+. ..?.X...?.+. ..?...X..?..+.',
    '...?...+..X..?.? ...?.+..X?.? ...?.+..X?.? ...?...+..X?.?',
  ],
  zap: [
    '...X..?...?...?. ...X..?...?. ...X.?..?.?. ...X..?...?.?.',
    '....?..?..+X.++? ..?..?.X.++? ..?..?.+X.+? ....?..?.X.++?',
  ],
  scratch: [
    'X-?+...?..?..... X-?+.?..?... X-?+.?..?... X-?+...?.?....',
    '....?.?.X+x-?+x- ....?.X+x-?+ ....?.X+x-?+ ....?.?.X+x-?+',
  ],
} satisfies Record<string, readonly Line[]>;
