import type { AudioEngine, Meters, Sound, Voice } from '@/src/audio/audioEngine';
import type { VoiceEntry } from '@/src/audio/edgeFades';
import type { Mix } from '@/src/audio/mixRules';
import type { StereoAudio } from '@/src/dsp/stereoAudio';
import { decodeClipWav } from '@/src/dsp/wav';
import { SAMPLE_RATE_HZ } from '@/src/music/time';
import { GRID_COLUMNS } from '@/src/project/limits';
import type { Unsubscribe } from '@/src/work/stores';
import { runToEnd } from '@/src/work/work';

const FRAMES_PER_MS = SAMPLE_RATE_HZ / 1000;

/** What a voice has been told. */
class FakeVoice implements Voice {
  startFrame = Infinity;
  offsetFrames = 0;
  fadeInFrames = 0;
  endFrame = Infinity;
  isReleased = false;

  constructor(
    readonly col: number,
    public gain: number,
    readonly audio: StereoAudio,
    readonly duckEnvelope: Float32Array | null,
  ) {}

  start(entry: VoiceEntry): void {
    Object.assign(this, entry);
  }

  endAt(frame: number): void {
    this.endFrame = frame;
  }

  setGain(gain: number): void {
    this.gain = gain;
  }

  release(): void {
    this.isReleased = true;
  }
}

/** Makes no sound and records its calls. Its clock is `Date`, so it follows jest's fake timers. */
export class FakeAudioEngine implements AudioEngine {
  /** Every voice there has been, oldest first. */
  readonly voices: FakeVoice[] = [];
  mix: Mix | null = null;
  isIdle = true;
  /** While set, `resume` rejects with it. */
  refusal: Error | null = null;
  /** What the meters read. */
  readonly levels = { columns: Array.from({ length: GRID_COLUMNS }, () => 0), master: 0 };
  meterReadCount = 0;

  readonly meters: Meters = {
    columnPeak: (col) => this.countRead(this.levels.columns[col]),
    masterPeak: () => this.countRead(this.levels.master),
    readWaveform: (samples) => void samples.fill(this.countRead(0)),
    readSpectrum: (decibels) => void decibels.fill(this.countRead(-Infinity)),
  };

  private resumedAtMs: number | null = null;
  private framesBeforeResume = 0;
  private readonly listeners = new Set<() => void>();

  /** The voices that are heard at this moment, from left to right. */
  sounding(): FakeVoice[] {
    const frame = this.currentFrame();
    return this.voices
      .filter((voice) => !voice.isReleased && voice.startFrame <= frame && frame < voice.endFrame)
      .sort((first, second) => first.col - second.col);
  }

  /** As a phone call does. */
  interrupt(): void {
    this.giveOutputBack();
    this.listeners.forEach((listener) => listener());
  }

  isRunning(): boolean {
    return this.resumedAtMs !== null;
  }

  async resume(): Promise<void> {
    if (this.refusal) throw this.refusal;
    this.resumedAtMs ??= Date.now();
  }

  giveOutputBack(): void {
    this.framesBeforeResume = this.currentFrame();
    this.resumedAtMs = null;
  }

  setIdle(isIdle: boolean): void {
    this.isIdle = isIdle;
  }

  currentFrame(): number {
    const runningMs = this.resumedAtMs === null ? 0 : Date.now() - this.resumedAtMs;
    return this.framesBeforeResume + runningMs * FRAMES_PER_MS;
  }

  async decodeTake(wav: Uint8Array): Promise<StereoAudio> {
    return runToEnd(decodeClipWav(wav));
  }

  createSound(audio: StereoAudio, duckEnvelope: Float32Array | null): Sound {
    return {
      frames: audio.left.length,
      bytes: audio.left.byteLength + audio.right.byteLength + (duckEnvelope?.byteLength ?? 0),
      createVoice: (col, gain) => {
        if (!this.isRunning()) throw new Error('A voice was made before the engine was resumed');
        const voice = new FakeVoice(col, gain, audio, duckEnvelope);
        this.voices.push(voice);
        return voice;
      },
    };
  }

  setMix(mix: Mix): void {
    this.mix = mix;
  }

  onInterrupted(listener: () => void): Unsubscribe {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  private countRead(reading: number): number {
    this.meterReadCount += 1;
    return reading;
  }
}
