import { TURNS_PER_OCTAVE } from '@/src/composer/harmony/registers';
import type { Category } from '@/src/music/categories';

import type { Term } from './term';

const ALL_BUT_FX: readonly Category[] = ['Drums', 'Bass', 'Lead', 'Melody', 'Pad', 'Vocal', 'Perc'];

const MOOD_WORDS: readonly Term[] = [
  {
    words: ['dark', 'darker', 'moody', 'murky', 'gloomy', 'sinister', 'menacing', 'evil'],
    dials: { brightness: -1 },
  },
  {
    words: ['muffled', 'dull', 'filtered', 'low-pass', 'lowpass', 'underwater'],
    dials: { brightness: -1.4 },
  },
  {
    words: ['bright', 'brighter', 'shiny', 'sparkly', 'sparkling', 'high-pass', 'high end'],
    dials: { brightness: 1 },
  },
  { words: ['crisp', 'crispy', 'sharp', 'snappy'], dials: { brightness: 0.7, length: -0.4 } },
  { words: ['warm', 'warmer', 'round', 'cosy', 'cozy'], dials: { brightness: -0.5, tape: 0.4 } },
  { words: ['thin', 'tinny'], dials: { brightness: 0.5, drive: -0.7, length: -0.3 } },
  { words: ['cold', 'icy', 'digital'], dials: { brightness: 0.6, tape: -1, movement: -0.5 } },
  {
    words: ['soft', 'softer', 'gentle', 'mellow', 'smooth', 'quiet'],
    dials: { brightness: -0.6, drive: -0.8, attack: 0.3 },
  },
  {
    words: [
      'chill',
      'calm',
      'relaxed',
      'laid-back',
      'lazy',
      'sleepy',
      'drowsy',
      'peaceful',
      'chilled',
      'low-key',
      'low energy',
      'down-tempo',
      'downtempo',
    ],
    dials: { density: -0.5, brightness: -0.4 },
  },
  {
    words: ['sad', 'melancholy', 'melancholic', 'lonely', 'emotional'],
    dials: { brightness: -0.6, density: -0.5, reverb: 0.5 },
  },
  {
    words: ['happy', 'sunny', 'playful', 'cheerful'],
    dials: { brightness: 0.7, density: 0.3, register: 0.3 },
  },
  {
    words: ['uplifting', 'euphoric', 'epic', 'anthemic'],
    dials: { brightness: 0.7, reverb: 0.7, chorus: 0.6 },
  },
  {
    words: ['dreamy', 'ethereal', 'floating', 'hazy', 'angelic', 'heavenly'],
    dials: { reverb: 1, delay: 0.6, chorus: 0.6, attack: 0.4 },
  },
  {
    words: ['eerie', 'haunting', 'spooky', 'creepy', 'mysterious', 'tense', 'ominous'],
    dials: { brightness: -0.7, reverb: 0.9, movement: 0.7 },
  },
  {
    words: ['aggressive', 'hard', 'harder', 'angry', 'harsh', 'industrial', 'screaming'],
    dials: { drive: 1.1, brightness: 0.5 },
  },
  {
    words: [
      'energetic',
      'intense',
      'lively',
      'upbeat',
      'up-tempo',
      'high energy',
      'pumping',
      'banging',
    ],
    dials: { density: 0.6, brightness: 0.4, drive: 0.3 },
  },
  {
    words: ['heavy', 'fat', 'thick', 'beefy', 'phat', 'low end'],
    dials: { drive: 0.7, length: 0.4, brightness: -0.2 },
  },
  { words: ['punchy', 'knocking'], dials: { drive: 0.6, length: -0.4, attack: -1 } },
  {
    words: [
      'dirty',
      'distorted',
      'distortion',
      'gritty',
      'crunchy',
      'drive',
      'driven',
      'overdrive',
      'saturated',
    ],
    dials: { drive: 1.2 },
  },
  { words: ['clean', 'pure', 'polished'], dials: { drive: -1, tape: -1, brightness: 0.2 } },
  {
    words: [
      'dusty',
      'vintage',
      'tape',
      'worn',
      'retro',
      'nostalgic',
      'old-school',
      'oldschool',
      'old skool',
    ],
    dials: { tape: 1.2 },
  },
  { words: ['vinyl'], columns: ALL_BUT_FX, dials: { tape: 1.2 } },
  {
    words: ['wobbly', 'wobble', 'wub', 'moving', 'movement', 'detune', 'detuned', 'vibrato'],
    dials: { movement: 1.5 },
  },
  { words: ['static', 'motionless'], dials: { movement: -1 } },
];

const DENSITY_WORDS: readonly Term[] = [
  {
    words: ['busy', 'busier', 'dense', 'complex', 'full', 'fast', 'faster'],
    dials: { density: 1 },
  },
  { words: ['more notes', 'lots of notes'], dials: { density: 1 }, isNoun: true },
  { words: ['ghost notes'], columns: ['Drums', 'Perc'], dials: { density: 0.8 }, isNoun: true },
  { words: ['rolling', 'roller'], columns: ['Drums', 'Perc'], dials: { density: 0.7 } },
  { words: ['frantic', 'wild', 'hectic'], dials: { density: 1.5, syncopation: 0.5 } },
  {
    words: ['sparse', 'sparser', 'simple', 'simpler', 'basic', 'slow', 'slower'],
    dials: { density: -1 },
  },
  {
    words: [
      'fewer notes',
      'few notes',
      'less notes',
      'not many notes',
      'too many notes',
      'not too many notes',
    ],
    dials: { density: -1 },
    isNoun: true,
  },
  { words: ['minimal', 'stripped', 'bare'], dials: { density: -1.4 } },
];

const REGISTER_WORDS: readonly Term[] = [
  {
    words: ['low', 'lower', 'pitched down'],
    dials: { register: -1, brightness: -0.3 },
  },
  { words: ['deep', 'deeper'], dials: { register: -0.7, brightness: -0.7 } },
  { words: ['high', 'higher', 'pitched up'], dials: { register: 1, brightness: 0.3 } },
  { words: ['octave up', 'up an octave', 'octave higher'], dials: { register: TURNS_PER_OCTAVE } },
  {
    words: ['octave down', 'down an octave', 'octave lower'],
    dials: { register: -TURNS_PER_OCTAVE },
  },
  { words: ['soaring'], dials: { register: 0.7, length: 0.8, reverb: 0.5 } },
  { words: ['male'], columns: ['Vocal'], dials: { register: -1.5 } },
  { words: ['chipmunk'], columns: ['Vocal'], dials: { register: TURNS_PER_OCTAVE } },
  { words: ['female'], columns: ['Vocal'], dials: { register: 0.4 } },
];

const PHRASING_WORDS: readonly Term[] = [
  {
    words: [
      'syncopated',
      'syncopation',
      'groovy',
      'skippy',
      'off-kilter',
      'off-grid',
      'off the grid',
    ],
    dials: { syncopation: 1 },
  },
  {
    words: ['funky'],
    columns: ['Drums', 'Vocal', 'Perc'],
    dials: { syncopation: 1, density: 0.3 },
  },
  {
    words: ['bouncy'],
    columns: ['Drums', 'Lead', 'Melody', 'Vocal', 'Perc'],
    dials: { syncopation: 0.8, length: -0.5 },
  },
  { words: ['steady', 'on the beat'], dials: { syncopation: -1 } },
  { words: ['straight', 'unswung'], dials: { syncopation: -1, swing: -1 } },
  // Swing is heard only between the eighths, so these also put a few more notes there.
  { words: ['swing', 'swung', 'swinging', 'swingy'], dials: { swing: 1, syncopation: 0.3 } },
  {
    words: ['shuffle', 'shuffled', 'shuffling', 'triplet feel', 'heavy swing', 'hard swing'],
    dials: { swing: 1.4, syncopation: 0.3 },
  },
  { words: ['fills', 'drum fills'], dials: { fills: 1 }, isNoun: true },
  {
    words: ['short', 'shorter', 'staccato', 'tight', 'muted', 'clipped', 'plucky'],
    dials: { length: -1 },
  },
  { words: ['long', 'longer', 'legato', 'ringing', 'flowing', 'boomy'], dials: { length: 1 } },
  { words: ['gliding', 'glide', 'sliding', 'slide', 'portamento'], dials: { glide: 1 } },
  { words: ['swelling', 'swell', 'slow attack', 'fade in'], dials: { attack: 1.3 } },
];

const SPACE_WORDS: readonly Term[] = [
  {
    words: ['dry', 'drier', 'close', 'intimate', 'out front'],
    dials: { reverb: -1, delay: -1, length: -0.2 },
  },
  { words: ['wet', 'wetter', 'washed', 'spacey', 'atmospheric'], dials: { reverb: 1, delay: 0.6 } },
  { words: ['reverb', 'verb', 'roomy', 'spacious', 'hall'], dials: { reverb: 1 } },
  {
    words: ['huge', 'big', 'massive', 'cavernous', 'cinematic'],
    dials: { reverb: 1.3, length: 0.4 },
  },
  { words: ['distant', 'far away'], dials: { reverb: 1.3, brightness: -0.7 } },
  { words: ['echo', 'echoes', 'echoing', 'delay', 'delayed'], dials: { delay: 1 } },
  { words: ['dub', 'dubby'], dials: { delay: 1.3, brightness: -0.5 } },
  { words: ['wide', 'wider', 'chorus', 'stereo'], dials: { chorus: 1.2 } },
  { words: ['lush', 'rich'], dials: { chorus: 1, reverb: 0.6 } },
  { words: ['narrow'], dials: { chorus: -1, movement: -0.5 } },
  { words: ['airy', 'breathy'], dials: { brightness: 0.6, reverb: 0.6, attack: 0.3 } },
];

/** Words that turn dials. */
export const DESCRIBING_WORDS: readonly Term[] = [
  ...MOOD_WORDS,
  ...DENSITY_WORDS,
  ...REGISTER_WORDS,
  ...PHRASING_WORDS,
  ...SPACE_WORDS,
];
