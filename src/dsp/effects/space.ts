import { BLOCK_FRAMES } from '@/src/dsp/frameBlocks';
import { applyRamp } from '@/src/dsp/shaping/gain';
import { clamp } from '@/src/music/numbers';
import { SAMPLE_RATE_HZ } from '@/src/music/time';
import type { Work } from '@/src/work/work';

import { createEcho, echoTailSeconds, type Echo } from './echo';
import { HALF_RATE_HZ, type SendEffect } from './halfRate';
import { createReturn } from './halfRateReturn';
import { createSend } from './halfRateSend';
import { channelsInUse, createMidSide, sideOf, type MidSide } from './midSide';
import { createReverb, reverbTailSeconds, type Reverb } from './reverb';

/** The last share of a tail, over which it is faded out. */
const FADED_TAIL = 0.4;

/** Adds delay and reverb to a loop. Their tails wrap round, as if it had always been playing. */
export function* addSpace(loop: MidSide, echo: Echo, reverb: Reverb): Work<void> {
  const tailSeconds = Math.max(
    echo.gain > 0 ? echoTailSeconds(echo) : 0,
    reverb.gain > 0 ? reverbTailSeconds(reverb) : 0,
  );
  if (tailSeconds === 0) return;

  const loopSeconds = loop.mid.length / SAMPLE_RATE_HZ;
  // The reverb overwrites a block and the delay adds to it, so they come in that order.
  const effects: SendEffect[] = [];
  if (reverb.gain > 0) effects.push(createReverb(reverb, loopSeconds));
  if (echo.gain > 0) effects.push(createEcho(echo));

  const readSend = createSend(loop.mid);
  const addReturn = createReturn({ mid: loop.mid, side: sideOf(loop) });
  const frames = (loopSeconds + tailSeconds) * HALF_RATE_HZ;
  const fadeFrames = FADED_TAIL * tailSeconds * HALF_RATE_HZ;
  const fadeAt = (frame: number): number => clamp((frames - frame) / fadeFrames, 0, 1);
  const wet = createMidSide(BLOCK_FRAMES);
  for (let start = 0; start < frames; start += BLOCK_FRAMES) {
    const send = readSend(start);
    for (const channel of channelsInUse(wet)) channel.fill(0);
    for (const effect of effects) {
      effect(send, wet);
      yield;
    }
    for (const channel of channelsInUse(wet)) {
      applyRamp(channel, 0, BLOCK_FRAMES, fadeAt(start), fadeAt(start + BLOCK_FRAMES));
    }
    addReturn(wet, start);
    yield;
  }
}
