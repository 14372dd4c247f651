import type { Term } from './term';

/** Words that pick a style. */
export const STYLE_WORDS: readonly Term[] = [
  { words: ['house'], style: 'house' },
  { words: ['techno', 'warehouse'], style: 'techno' },
  { words: ['trance', 'psytrance'], style: 'trance' },
  {
    words: ['drum & bass', 'drum n bass', 'dnb', 'd&b', 'jungle', 'liquid'],
    style: 'drum-and-bass',
  },
  { words: ['uk garage', 'garage', 'ukg', 'two-step', '2-step', '2step'], style: 'uk-garage' },
  { words: ['boom bap', 'boombap', 'hip-hop', 'hiphop', 'rap'], style: 'boom-bap' },
  { words: ['trap', 'drill', 'phonk'], style: 'trap' },
  {
    words: [
      'lo-fi',
      'lofi',
      'low-fi',
      'chillhop',
      'jazzy',
      'jazz',
      'r&b',
      'rnb',
      'r n b',
      'neo-soul',
    ],
    style: 'lo-fi',
  },
  { words: ['funk', 'disco', 'boogie'], style: 'funk' },
  {
    words: ['synthwave', 'synth wave', 'retrowave', 'outrun', '80s', 'eighties'],
    style: 'synthwave',
  },
  { words: ['reggaeton', 'dembow', 'dancehall'], style: 'reggaeton' },
  { words: ['ambient', 'soundscape'], style: 'ambient' },
];
