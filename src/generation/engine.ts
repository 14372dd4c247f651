import type { ClipContext } from '@/src/composer/clipContext';
import type { StereoAudio } from '@/src/dsp/stereoAudio';
import type { Clip } from '@/src/project/records';
import type { TakeDetails } from '@/src/storage/takes';

export interface GeneratedTake extends TakeDetails {
  name: string;
  source: Clip['source'];
  /** The loop as a 48 kHz, 16-bit stereo WAV file. */
  wav: Uint8Array;
  /** What the file was encoded from, where the engine has it. */
  samples?: StereoAudio;
}

/** Makes a clip on the device. The same context and seed give the same clip. */
export interface GenerationEngine {
  /** Rejects with `CancelledError` soon after `signal` aborts. */
  generate(context: ClipContext, seed: number, signal?: AbortSignal): Promise<GeneratedTake>;
}

export interface ModelEngine extends GenerationEngine {
  /** Frees the model's memory, once it has finished the part that it is writing. */
  release(): Promise<void>;
}
