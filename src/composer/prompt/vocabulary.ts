import { DOUBLE_TIME, HALF_TIME } from '@/src/composer/rhythm/pace';

import { DESCRIBING_WORDS } from './describingWords';
import { INSTRUMENT_WORDS } from './instrumentWords';
import type { Term } from './term';

/** Each acts in the columns that have a figure of that name. */
const RHYTHM_WORDS: readonly Term[] = [
  {
    words: [
      'four on the floor',
      'four to the floor',
      'four on floor',
      '4 on the floor',
      '4 to the floor',
      '4x4',
      '4/4 kick',
      'straight kick',
    ],
    figure: 'fourOnTheFloor',
  },
  { words: ['breakbeat', 'break', 'break beat', 'broken beat', 'amen'], figure: 'breakbeat' },
  { words: ['rolling', 'roller'], columns: ['Bass'], figure: 'rolling' },
  { words: ['rolls'], figure: 'rolling' },
  { words: ['hat rolls', 'hi-hat rolls', 'hihat rolls'], columns: ['Drums'], figure: 'rolling' },
  { words: ['snare roll'], figure: 'snareRoll' },
  { words: ['offbeat', 'off-beat', 'off the beat', 'skank'], figure: 'offbeat' },
  { words: ['driving', 'eighths', '8ths', '1/8'], figure: 'driving' },
  { words: ['pulsing', 'throbbing'], columns: ['Bass'], figure: 'driving' },
  { words: ['running', 'sixteenths', '16ths', '1/16'], figure: 'running' },
  { words: ['rumble', 'rumbling'], figure: 'rumble' },
  { words: ['bouncy'], figure: 'bouncy' },
  { words: ['funky'], figure: 'funky' },
  { words: ['octaves'], figure: 'octaves' },
  { words: ['walking'], figure: 'walking' },
  { words: ['locked', 'with the kick', 'follow the kick'], figure: 'locked' },
  { words: ['tresillo', '3+3+2', 'latin'], figure: 'tresillo' },
  { words: ['held', 'sustained', 'drone', 'droning'], figure: 'held' },
  { words: ['arpeggio', 'arp', 'arpeggiated'], figure: 'arpeggio' },
  { words: ['broken chords', 'picked', 'fingerpicked'], figure: 'broken' },
  { words: ['stabs', 'stabby'], figure: 'stabs' },
  { words: ['chords', 'comping', 'strummed', 'rolled'], figure: 'comping' },
  { words: ['chopped', 'choppy', 'stutter'], figure: 'chopped' },
  { words: ['scattered', 'twinkling'], figure: 'scattered' },
  { words: ['riff', 'catchy'], figure: 'riff' },
  { words: ['melodic', 'singing', 'lyrical'], figure: 'singing' },
  { words: ['bleeps', 'bleepy', 'hypnotic'], figure: 'bleeps' },
  { words: ['gated', 'gate'], figure: 'gated' },
  { words: ['pulsing', 'pulse', 'throbbing'], figure: 'pulsing' },
  { words: ['evolving', 'drifting'], figure: 'evolving' },
  { words: ['one note', 'single note'], figure: 'oneNote' },
  { words: ['shout', 'ad-lib', 'adlib', 'one-shot'], figure: 'shout' },
  { words: ['chant', 'chanting', 'hey'], columns: ['Vocal'], figure: 'offbeat' },
  { words: ['half time', 'halftime'], stepScale: HALF_TIME },
  { words: ['double time', 'doubletime'], stepScale: DOUBLE_TIME },
];

const STYLE_WORDS: readonly Term[] = [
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

/** A word may have several terms, so long as no two of them act in one column. */
export const VOCABULARY: readonly Term[] = [
  ...DESCRIBING_WORDS,
  ...INSTRUMENT_WORDS,
  ...RHYTHM_WORDS,
  ...STYLE_WORDS,
];
