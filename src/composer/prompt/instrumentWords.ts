import type { Category } from '@/src/music/categories';

import type { Term } from './term';

const TUNE_COLUMNS: readonly Category[] = ['Lead', 'Melody'];
const UPPER_COLUMNS: readonly Category[] = ['Lead', 'Melody', 'Pad'];

const KIT_WORDS: readonly Term[] = [
  { words: ['808'], columns: ['Drums'], voice: 'kit808' },
  { words: ['909'], columns: ['Drums'], voice: 'kit909' },
  { words: ['acoustic', 'live'], columns: ['Drums'], voice: 'kitAcoustic' },
  { words: ['dusty kit', 'sampled'], columns: ['Drums'], voice: 'kitDusty' },
  { words: ['gated'], columns: ['Drums'], voice: 'kitGated' },
];

const PIECE_WORDS: readonly Term[] = [
  { words: ['kick', 'kick drum', 'bass drum'], pieces: ['kick'] },
  { words: ['top loop', 'kickless'], pieces: ['kick'], isRemoval: true },
  { words: ['snare', 'snare drum'], pieces: ['snare'] },
  { words: ['claps'], pieces: ['clap'] },
  { words: ['backbeat'], pieces: ['snare', 'clap'] },
  { words: ['rim', 'rimshot', 'side stick'], pieces: ['rim'] },
  { words: ['hats', 'hi-hats', 'hihats', 'high hats'], pieces: ['closedHat', 'openHat'] },
  { words: ['closed hats', 'closed hi-hats'], pieces: ['closedHat'] },
  { words: ['open hats', 'open hi-hats'], pieces: ['openHat'] },
  { words: ['toms', 'tom fills'], pieces: ['lowTom', 'midTom', 'highTom'] },
  { words: ['ride', 'cymbals'], pieces: ['ride'] },
  { words: ['shaker', 'maracas'], pieces: ['shaker'] },
  { words: ['tambourine', 'tamb'], pieces: ['tambourine'] },
  {
    words: ['congas', 'hand drums', 'djembe', 'tribal', 'afro', 'afrobeat', 'latin'],
    pieces: ['congaSlap', 'highConga', 'lowConga'],
  },
  { words: ['bongos'], pieces: ['highBongo', 'lowBongo'] },
  { words: ['timbales'], pieces: ['highTimbale', 'lowTimbale'] },
  { words: ['clave'], pieces: ['clave'] },
  { words: ['cowbell', 'cow bell'], pieces: ['cowbell'] },
  { words: ['woodblock', 'wood block'], pieces: ['woodblock'] },
  { words: ['triangle'], pieces: ['triangle'] },
];

const BASS_WORDS: readonly Term[] = [
  { words: ['sub', 'subby', 'sine'], columns: ['Bass'], voice: 'subBass' },
  { words: ['808'], columns: ['Bass'], voice: 'bass808' },
  { words: ['acid', '303', 'squelchy'], columns: ['Bass', 'Lead'], voice: 'acidBass' },
  { words: ['reese', 'growl', 'growling'], columns: ['Bass'], voice: 'reeseBass' },
  { words: ['fm', 'donk', 'hollow'], columns: ['Bass'], voice: 'fmBass' },
  { words: ['saw', 'sawtooth', 'analog', 'analogue', 'moog'], columns: ['Bass'], voice: 'sawBass' },
  {
    words: ['electric', 'upright', 'plucked', 'pluck', 'slap', 'guitar', 'acoustic', 'live'],
    columns: ['Bass'],
    voice: 'pluckedBass',
  },
];

const KEYS_AND_LEAD_WORDS: readonly Term[] = [
  {
    words: ['supersaw', 'super saw', 'saw', 'sawtooth'],
    columns: UPPER_COLUMNS,
    voice: 'supersaw',
  },
  { words: ['square', 'chiptune', '8-bit'], columns: ['Bass', ...TUNE_COLUMNS], voice: 'square' },
  { words: ['pluck', 'plucked', 'harp', 'pizzicato'], columns: TUNE_COLUMNS, voice: 'pluck' },
  { words: ['flute', 'woodwind', 'whistle'], columns: UPPER_COLUMNS, voice: 'flute' },
  { words: ['bells', 'chimes', 'glockenspiel', 'music box'], columns: TUNE_COLUMNS, voice: 'bell' },
  {
    words: ['brass', 'horns', 'trumpet', 'sax', 'saxophone'],
    columns: UPPER_COLUMNS,
    voice: 'brass',
  },
  {
    words: ['electric piano', 'e-piano', 'epiano', 'rhodes', 'wurlitzer', 'wurly'],
    columns: TUNE_COLUMNS,
    voice: 'electricPiano',
  },
  { words: ['piano'], columns: TUNE_COLUMNS, voice: 'piano' },
  { words: ['clavinet', 'clav'], columns: TUNE_COLUMNS, voice: 'clavinet' },
  { words: ['organ'], columns: ['Bass', ...UPPER_COLUMNS], voice: 'organ' },
  {
    words: ['marimba', 'mallets', 'vibraphone', 'kalimba', 'xylophone'],
    columns: TUNE_COLUMNS,
    voice: 'mallet',
  },
  { words: ['guitar'], columns: TUNE_COLUMNS, voice: 'guitar' },
  { words: ['rave', 'synth chords'], columns: TUNE_COLUMNS, voice: 'stab' },
];

const PAD_AND_VOCAL_WORDS: readonly Term[] = [
  { words: ['analog', 'analogue'], columns: ['Pad'], voice: 'warmPad' },
  {
    words: ['strings', 'violin', 'cello', 'orchestral'],
    columns: UPPER_COLUMNS,
    voice: 'stringPad',
  },
  {
    words: ['glass', 'glassy', 'crystal', 'shimmer', 'shimmering'],
    columns: ['Pad'],
    voice: 'glassPad',
  },
  { words: ['air', 'breath'], columns: ['Pad'], voice: 'airPad' },
  { words: ['singer', 'diva', 'soulful', 'aah', 'ahh'], columns: ['Vocal'], voice: 'singer' },
  { words: ['choir', 'choral', 'gospel', 'ooh'], columns: ['Pad', 'Vocal'], voice: 'choir' },
  { words: ['voices', 'vocal'], columns: ['Pad'], voice: 'choir' },
  { words: ['hum', 'humming', 'hummed'], columns: ['Vocal'], voice: 'hum' },
  { words: ['chops'], columns: ['Vocal'], voice: 'vocalChop' },
  {
    words: ['vocoder', 'robot', 'robotic', 'talkbox', 'autotune', 'auto-tune'],
    columns: ['Vocal'],
    voice: 'vocoder',
  },
];

const EFFECT_WORDS: readonly Term[] = [
  {
    words: [
      'riser',
      'rise',
      'rising',
      'uplifter',
      'build',
      'build-up',
      'buildup',
      'sweep up',
      'up sweep',
    ],
    columns: ['FX'],
    voice: 'riser',
  },
  {
    words: ['downlifter', 'falling', 'drop', 'sub drop', 'sweep down', 'down sweep'],
    columns: ['FX'],
    voice: 'downlifter',
  },
  { words: ['impact', 'boom', 'crash', 'explosion'], columns: ['FX'], voice: 'impact' },
  { words: ['reverse', 'reversed', 'backwards'], columns: ['FX'], voice: 'reverseHit' },
  { words: ['sweep', 'whoosh', 'swoosh'], columns: ['FX'], voice: 'sweep' },
  { words: ['metal', 'metallic', 'clang'], columns: ['FX'], voice: 'metal' },
  { words: ['zaps', 'laser', 'glitch', 'glitchy', 'synth toms'], columns: ['FX'], voice: 'zap' },
  { words: ['scratch', 'scratching', 'turntable', 'rewind'], columns: ['FX'], voice: 'scratch' },
  { words: ['vinyl', 'crackle', 'hiss'], columns: ['FX'], voice: 'vinyl' },
  { words: ['rain', 'rainy', 'drizzle'], columns: ['FX'], voice: 'rain' },
  { words: ['wind', 'windy', 'breeze'], columns: ['FX'], voice: 'wind' },
  { words: ['shimmer', 'shimmering', 'glitter'], columns: ['FX'], voice: 'shimmer' },
];

const GENERIC_WORDS: readonly Term[] = [
  { words: ['keys', 'keyboard'], columns: TUNE_COLUMNS, voice: 'electricPiano', isGeneric: true },
  { words: ['synth'], columns: ['Bass'], voice: 'sawBass', isGeneric: true },
  { words: ['synth'], columns: TUNE_COLUMNS, voice: 'supersaw', isGeneric: true },
  { words: ['synth'], columns: ['Pad'], voice: 'warmPad', isGeneric: true },
  { words: ['noise', 'white noise'], columns: ['FX'], voice: 'sweep', isGeneric: true },
  { words: ['transition'], columns: ['FX'], voice: 'riser', isGeneric: true },
  { words: ['hit'], columns: ['FX'], voice: 'impact', isGeneric: true },
];

/** Words that pick a voice, or the pieces of a kit. */
export const INSTRUMENT_WORDS: readonly Term[] = [
  ...KIT_WORDS,
  ...PIECE_WORDS,
  ...BASS_WORDS,
  ...KEYS_AND_LEAD_WORDS,
  ...PAD_AND_VOCAL_WORDS,
  ...EFFECT_WORDS,
  ...GENERIC_WORDS,
];
