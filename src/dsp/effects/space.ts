import { SAMPLE_RATE_HZ } from '@/src/music/time';
import type { Work } from '@/src/work/work';

import { addEchoes, echoTailSeconds, type Echo } from './echo';
import { addReturn, createSend } from './halfRate';
import { sideOf, type MidSide } from './midSide';
import { reverberate, reverbTailSeconds, type Reverb } from './reverb';

/** Adds delay and reverb to a loop. Their tails wrap round, as if it had always been playing. */
export function* addSpace(loop: MidSide, echo: Echo, reverb: Reverb): Work<void> {
  const tailSeconds = Math.max(
    echo.gain > 0 ? echoTailSeconds(echo) : 0,
    reverb.gain > 0 ? reverbTailSeconds(reverb) : 0,
  );
  if (tailSeconds === 0) return;

  const send = yield* createSend(loop.mid, tailSeconds);
  const wet =
    reverb.gain > 0
      ? yield* reverberate(send, reverb, loop.mid.length / SAMPLE_RATE_HZ)
      : { mid: new Float32Array(send.length), side: new Float32Array(send.length) };
  if (echo.gain > 0) yield* addEchoes(wet, send, echo);
  yield* addReturn({ mid: loop.mid, side: sideOf(loop) }, wet);
}
