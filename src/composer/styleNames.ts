export const STYLE_IDS = [
  'house',
  'techno',
  'trance',
  'drum-and-bass',
  'uk-garage',
  'boom-bap',
  'trap',
  'lo-fi',
  'funk',
  'synthwave',
  'reggaeton',
  'ambient',
] as const;
export type StyleId = (typeof STYLE_IDS)[number];

export const STYLE_LABELS: Record<StyleId, string> = {
  house: 'House',
  techno: 'Techno',
  trance: 'Trance',
  'drum-and-bass': 'Drum & bass',
  'uk-garage': 'UK garage',
  'boom-bap': 'Boom bap',
  trap: 'Trap',
  'lo-fi': 'Lo-fi',
  funk: 'Funk',
  synthwave: 'Synthwave',
  reggaeton: 'Reggaeton',
  ambient: 'Ambient',
};
