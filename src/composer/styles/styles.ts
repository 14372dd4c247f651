import type { StyleId } from '@/src/composer/styleNames';

import { AMBIENT } from './ambient';
import { BOOM_BAP } from './boomBap';
import { DRUM_AND_BASS } from './drumAndBass';
import { FUNK } from './funk';
import { HOUSE } from './house';
import { LO_FI } from './loFi';
import { REGGAETON } from './reggaeton';
import type { Style } from './style';
import { SYNTHWAVE } from './synthwave';
import { TECHNO } from './techno';
import { TRANCE } from './trance';
import { TRAP } from './trap';
import { UK_GARAGE } from './ukGarage';

export const STYLES: Record<StyleId, Style> = {
  house: HOUSE,
  techno: TECHNO,
  trance: TRANCE,
  'drum-and-bass': DRUM_AND_BASS,
  'uk-garage': UK_GARAGE,
  'boom-bap': BOOM_BAP,
  trap: TRAP,
  'lo-fi': LO_FI,
  funk: FUNK,
  synthwave: SYNTHWAVE,
  reggaeton: REGGAETON,
  ambient: AMBIENT,
};
