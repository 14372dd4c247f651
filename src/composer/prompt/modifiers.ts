/** A word that changes how much of the next term is wanted. */
export interface Modifier {
  /** The first is the one shown. */
  words: readonly string[];
  weight: number;
}

export const REMOVAL_WEIGHT = -1;

export const ONLY: Modifier = { words: ['only', 'just', 'nothing but'], weight: 1 };

export const MODIFIERS: readonly Modifier[] = [
  {
    words: [
      'no',
      'without',
      'zero',
      'remove',
      'mute',
      'lose',
      'skip',
      'minus',
      'neither',
      'w/o',
      'sans',
      'avoid',
      'except',
      'take out',
      'leave out',
      'get rid',
      'drop the',
      'cut the',
      'kill the',
      'everything but',
      'anything but',
    ],
    weight: REMOVAL_WEIGHT,
  },
  { words: ['not', 'non', 'never', "don't", 'nothing'], weight: REMOVAL_WEIGHT },
  {
    words: [
      'less',
      'fewer',
      'not too',
      'not so',
      'not very',
      'not that',
      'not much',
      'not many',
      'nothing too',
      'without too',
      'too',
      'reduce',
      'hardly',
      'barely',
    ],
    weight: -0.5,
  },
  {
    words: [
      'slightly',
      'a bit',
      'a little',
      'a touch',
      'a hint',
      'somewhat',
      'kind of',
      'kinda',
      'subtle',
    ],
    weight: 0.5,
  },
  {
    words: ['more', 'extra', 'lots', 'a lot', 'loads', 'tons', 'plenty', 'not enough'],
    weight: 1.4,
  },
  { words: ['very', 'really', 'super', 'extremely', 'ultra', 'much'], weight: 1.7 },
  ONLY,
];

/** Words that may stand between a modifier and its term: "without any of the hats". */
export const FILLER_WORDS: readonly string[] = [
  'a',
  'an',
  'any',
  'the',
  'of',
  'many',
  'as',
  'at',
  'all',
  'want',
  'use',
  'be',
  'make',
  'it',
  'please',
];

export const JOINING_WORDS: readonly string[] = ['and', 'or', 'nor', '/'];

/** Like the pieces of a kit, these are things that a prompt lists: "no reverb and delay". */
export const EFFECT_NOUNS: readonly string[] = ['reverb', 'delay', 'echo', 'chorus', 'distortion'];
