import type { ClipContext } from '@/src/composer/clipContext';
import { clipWavBytes, encodeClipWav, WAV_HEADER_BYTES, wavHeader } from '@/src/dsp/wav';
import type { GeneratedTake, ModelEngine } from '@/src/generation/engine';
import { barsToFrames, SAMPLE_RATE_HZ } from '@/src/music/time';
import { waitMs } from '@/src/work/waiting';
import { runToEnd } from '@/src/work/work';

const TONE_HZ = 480;
const TONE_LEVEL = 0.25;

function toneWav(frames: number): Uint8Array {
  const cycleFrames = SAMPLE_RATE_HZ / TONE_HZ;
  const cycle = Float32Array.from(
    { length: cycleFrames },
    (_, frame) => TONE_LEVEL * Math.sin((2 * Math.PI * frame) / cycleFrames),
  );
  const cycleWav = runToEnd(encodeClipWav({ left: cycle, right: cycle }));
  const wav = Buffer.alloc(clipWavBytes(frames));
  wav.set(wavHeader(frames, { sampleRateHz: SAMPLE_RATE_HZ, bitDepth: 16 }));
  return wav.fill(cycleWav.subarray(WAV_HEADER_BYTES), WAV_HEADER_BYTES);
}

/** Answers with a tone of the right length after a set delay, or fails on request. */
export class FakeGenerationEngine implements ModelEngine {
  /** At 0 it answers without a timer. */
  delayMs = 0;
  /** While this is set, every call ends in it. */
  failure: Error | null = null;
  isReleased = false;
  readonly calls: { context: ClipContext; seed: number; signal: AbortSignal }[] = [];

  constructor(private readonly source: GeneratedTake['source'] = 'preview') {}

  async generate(
    context: ClipContext,
    seed: number,
    signal = new AbortController().signal,
  ): Promise<GeneratedTake> {
    this.calls.push({ context, seed, signal });
    if (this.delayMs > 0) await waitMs(this.delayMs, signal);
    if (this.failure) throw this.failure;
    return {
      name: `${context.category} tone`,
      source: this.source,
      wav: toneWav(barsToFrames(context.bars, context)),
      notes: [{ step: 0, lengthSteps: 4, pitch: 36, velocity: 1 }],
      swing: context.swing,
      peaks: [1, 1],
    };
  }

  async release(): Promise<void> {
    this.isReleased = true;
  }
}
