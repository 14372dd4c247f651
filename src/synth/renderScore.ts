import { blend } from '@/src/dsp/curve';
import { thicken, widen } from '@/src/dsp/effects/chorus';
import { channelsInUse, type MidSide } from '@/src/dsp/effects/midSide';
import { addSpace } from '@/src/dsp/effects/space';
import { addWobble, dullTop } from '@/src/dsp/effects/tape';
import type { StereoAudio } from '@/src/dsp/stereoAudio';
import { isPitched } from '@/src/music/categories';
import { clamp } from '@/src/music/numbers';
import type { Work } from '@/src/work/work';

import { levelClip } from './levels';
import { cutRumble } from './lowCut';
import type { Score, Sound } from './score';
import { playNotes } from './sequencer';
import { createStudio, type Studio } from './studio';
import { VOICES } from './voices/voices';

const FULL_CHORUS = { midGain: 0.6, sideGain: 0.75 };
/** Up to this amount a chorus only widens: its centre voice would be too faint to hear. */
const LIGHT_CHORUS = 0.2;
/** How far a voice's own stereo copy drifts, against a full chorus. */
const WIDTH_DRIFT = 0.5;
const FULL_DELAY_GAIN = 0.75;
const DELAY_FEEDBACK = { least: 0.32, most: 0.6 };
const FULL_REVERB_GAIN = 1.25;
const REVERB_SECONDS = { least: 0.2, most: 15 };

function* addTape(loop: MidSide, { category, sound }: Score): Work<void> {
  for (const channel of channelsInUse(loop)) {
    // A few cents of wobble cannot be heard on drums or noise.
    if (isPitched(category)) yield* addWobble(channel, sound.tape);
    yield* dullTop(channel, sound.tape);
  }
}

function* addChorus(loop: MidSide, { chorus, movement }: Sound, width: number): Work<void> {
  if (chorus > LIGHT_CHORUS) yield* thicken(loop, chorus * FULL_CHORUS.midGain);
  const sideGain = Math.max(width, chorus * FULL_CHORUS.sideGain);
  if (sideGain > 0) yield* widen(loop, sideGain, Math.max(chorus, movement * WIDTH_DRIFT));
}

function addDelayAndReverb(loop: MidSide, sound: Sound, { stepSeconds }: Studio): Work<void> {
  return addSpace(
    loop,
    {
      seconds: sound.delaySteps * stepSeconds,
      gain: sound.delay * FULL_DELAY_GAIN,
      feedback: blend(DELAY_FEEDBACK.least, DELAY_FEEDBACK.most, sound.delay),
    },
    {
      seconds: clamp(sound.reverbSeconds, REVERB_SECONDS.least, REVERB_SECONDS.most),
      gain: sound.reverb * FULL_REVERB_GAIN,
    },
  );
}

/** Renders a score as a seamless loop of exactly its length, levelled for its category. */
export function* renderScore(score: Score): Work<StereoAudio> {
  const { sound, category } = score;
  const voice = VOICES[sound.voice];
  const studio = yield* createStudio(score);

  const loop = yield* playNotes(score, voice, studio);
  yield* cutRumble(loop.mid, score);
  // Tape comes first, while most loops still have only one channel.
  if (sound.tape > 0) yield* addTape(loop, score);
  if (voice.animate) yield* voice.animate(loop, studio);
  const isMono = category === 'Bass';
  yield* addChorus(loop, sound, isMono ? 0 : (voice.width ?? 0));
  yield* addDelayAndReverb(loop, sound, studio);

  return yield* levelClip(isMono ? { mid: loop.mid } : loop, score, voice.trimDb);
}
