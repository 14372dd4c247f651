import { kitVoice } from '@/src/synth/kits/kit';
import { KIT_808 } from '@/src/synth/kits/kit808';
import { KIT_909 } from '@/src/synth/kits/kit909';
import { KIT_ACOUSTIC } from '@/src/synth/kits/kitAcoustic';
import { KIT_DUSTY } from '@/src/synth/kits/kitDusty';
import { KIT_GATED } from '@/src/synth/kits/kitGated';
import type { VoiceName } from '@/src/synth/score';
import type { Voice } from '@/src/synth/voice';

import { acidBass } from './bass/acidBass';
import { bass808 } from './bass/bass808';
import { fmBass } from './bass/fmBass';
import { pluckedBass } from './bass/pluckedBass';
import { reeseBass } from './bass/reeseBass';
import { sawBass } from './bass/sawBass';
import { subBass } from './bass/subBass';
import { downlifter } from './effects/downlifter';
import { impact } from './effects/impact';
import { metal } from './effects/metal';
import { rain } from './effects/rain';
import { reverseHit } from './effects/reverseHit';
import { riser } from './effects/riser';
import { scratch } from './effects/scratch';
import { shimmer } from './effects/shimmer';
import { sweep } from './effects/sweep';
import { vinyl } from './effects/vinyl';
import { wind } from './effects/wind';
import { zap } from './effects/zap';
import { clavinet } from './keys/clavinet';
import { electricPiano } from './keys/electricPiano';
import { guitar } from './keys/guitar';
import { mallet } from './keys/mallet';
import { organ } from './keys/organ';
import { piano } from './keys/piano';
import { stab } from './keys/stab';
import { bell } from './lead/bell';
import { brass } from './lead/brass';
import { flute } from './lead/flute';
import { pluck } from './lead/pluck';
import { square } from './lead/square';
import { supersaw } from './lead/supersaw';
import { airPad } from './pads/airPad';
import { glassPad } from './pads/glassPad';
import { stringPad } from './pads/stringPad';
import { warmPad } from './pads/warmPad';
import { choir } from './vocal/choir';
import { hum } from './vocal/hum';
import { singer } from './vocal/singer';
import { vocalChop } from './vocal/vocalChop';
import { vocoder } from './vocal/vocoder';

export const VOICES: Record<VoiceName, Voice> = {
  kit808: kitVoice(KIT_808),
  kit909: kitVoice(KIT_909),
  kitAcoustic: kitVoice(KIT_ACOUSTIC),
  kitDusty: kitVoice(KIT_DUSTY),
  kitGated: kitVoice(KIT_GATED),
  // Every kit has the hand percussion beside it, and the acoustic one suits it best.
  handPercussion: kitVoice(KIT_ACOUSTIC),
  acidBass,
  bass808,
  fmBass,
  pluckedBass,
  reeseBass,
  sawBass,
  subBass,
  downlifter,
  impact,
  metal,
  rain,
  reverseHit,
  riser,
  scratch,
  shimmer,
  sweep,
  vinyl,
  wind,
  zap,
  clavinet,
  electricPiano,
  guitar,
  mallet,
  organ,
  piano,
  stab,
  bell,
  brass,
  flute,
  pluck,
  square,
  supersaw,
  airPad,
  glassPad,
  stringPad,
  warmPad,
  choir,
  hum,
  singer,
  vocalChop,
  vocoder,
};
