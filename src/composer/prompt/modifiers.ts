/** A word that changes how much of the next term is wanted. */
export interface Modifier {
  /** The first is the one shown. */
  words: readonly string[];
  weight: number;
}

export const REMOVAL_WEIGHT = -1;

export const ONLY: Modifier = { words: ['only', 'just', 'nothing but'], weight: 1 };

const NO: Modifier = {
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
    'take off',
    'take away',
    'turn off',
    'switch off',
    'leave out',
    'cut out',
    'get rid',
    'drop the',
    'cut the',
    'kill the',
    'everything but',
    'anything but',
  ],
  weight: REMOVAL_WEIGHT,
};

const LESS: Modifier = {
  words: [
    'less',
    'fewer',
    'not too',
    'not so',
    'not very',
    'not that',
    'not much',
    'not many',
    'not a lot',
    'nothing too',
    'without too',
    'too',
    'reduce',
    'turn down',
    'hardly',
    'barely',
  ],
  weight: -0.5,
};

const MORE: Modifier = {
  words: ['more', 'extra', 'lots', 'a lot', 'loads', 'tons', 'plenty', 'not enough', 'turn up'],
  weight: 1.4,
};

export const MODIFIERS: readonly Modifier[] = [
  NO,
  { words: ['not', 'non', 'never', "don't", 'nothing'], weight: REMOVAL_WEIGHT },
  LESS,
  {
    words: [
      'slightly',
      'slight',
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
  MORE,
  { words: ['very', 'really', 'super', 'extremely', 'ultra', 'much'], weight: 1.7 },
  ONLY,
];

/** Words that come after the thing that they change: "hats off", "reverb down". */
export const AFTERWORDS: ReadonlyMap<string, Modifier> = new Map([
  ['off', NO],
  ['out', NO],
  ['removed', NO],
  ['down', LESS],
  ['up', MORE],
]);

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
  'need',
  'use',
  'add',
  'turned',
  'be',
  'make',
  'it',
  'please',
];

export const JOINING_WORDS: readonly string[] = ['and', 'or', 'nor', '/'];

/** Like the pieces of a kit, these are things that a prompt lists: "no reverb and delay". */
export const LISTED_NOUNS: readonly string[] = [
  'reverb',
  'verb',
  'delay',
  'echo',
  'chorus',
  'distortion',
  'glide',
  'swing',
  'shuffle',
  'fills',
  'rolls',
  'hat rolls',
];
