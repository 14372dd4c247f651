import { BLOCK_FRAMES } from '@/src/dsp/frameBlocks';
import { viewOf } from '@/src/dsp/viewOf';
import { SAMPLE_RATE_HZ } from '@/src/music/time';
import type { Work } from '@/src/work/work';

import { createEcho, echoTailSeconds, type Echo } from './echo';
import { addReturn, createReturn, createSend, type SendEffect } from './halfRate';
import { sideOf, type MidSide } from './midSide';
import { createReverb, reverbTailSeconds, type Reverb } from './reverb';

/** Adds delay and reverb to a loop. Their tails wrap round, as if it had always been playing. */
export function* addSpace(loop: MidSide, echo: Echo, reverb: Reverb): Work<void> {
  const tailSeconds = Math.max(
    echo.gain > 0 ? echoTailSeconds(echo) : 0,
    reverb.gain > 0 ? reverbTailSeconds(reverb) : 0,
  );
  if (tailSeconds === 0) return;

  const effects: SendEffect[] = [];
  if (reverb.gain > 0) effects.push(createReverb(reverb, loop.mid.length / SAMPLE_RATE_HZ));
  if (echo.gain > 0) effects.push(createEcho(echo));

  const sendFrom = createSend(loop.mid);
  const wet = createReturn(loop.mid.length, tailSeconds);
  for (let start = 0; start < wet.mid.length; start += BLOCK_FRAMES) {
    const end = start + BLOCK_FRAMES;
    const send = sendFrom(start);
    for (const effect of effects) {
      effect(send, { mid: viewOf(wet.mid, start, end), side: viewOf(wet.side, start, end) });
      yield;
    }
  }
  yield* addReturn({ mid: loop.mid, side: sideOf(loop) }, wet);
}
