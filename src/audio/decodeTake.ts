import type { StereoAudio } from '@/src/dsp/stereoAudio';
import { clipWavFrames } from '@/src/dsp/wav';

import type { LiveContext } from './webAudio';

/** Phone: the decoder reads a file's bytes without keeping them from the garbage collector. */
const beingRead = new Set<ArrayBuffer>();

/** Decodes off the JavaScript thread, and many times faster than it could. */
export async function decodeTake(context: LiveContext, wav: Uint8Array): Promise<StereoAudio> {
  // Phone: a cut file decodes short without a word. This refuses one.
  clipWavFrames(wav);
  // A copy, since a decoder takes a whole buffer and a browser's empties it.
  const { buffer } = new Uint8Array(wav);
  beingRead.add(buffer);
  const decoded = await context.decodeAudioData(buffer).finally(() => beingRead.delete(buffer));
  return { left: decoded.getChannelData(0), right: decoded.getChannelData(1) };
}
