import type { StereoAudio } from '@/src/dsp/stereoAudio';
import type { Unsubscribe } from '@/src/work/stores';

import type { VoiceEntry } from './edgeFades';
import type { Mix } from './mixRules';

/** The scope's window. Its spectrum has half as many bins, evenly spaced from 0 to 24 kHz. */
export const SCOPE_FRAMES = 4096;

/** One playing of a sound in a column. Once started it loops by itself, with no help from us. */
export interface Voice {
  start(entry: VoiceEntry): void;
  /** Fades out so as to be silent from this frame on. Replaces an earlier end; Infinity lifts it. */
  endAt(frame: number): void;
  setGain(gain: number): void;
  /** Cuts the voice off, or cancels its start, and frees it. */
  release(): void;
}

/** A loop in the engine's own memory. */
export interface Sound {
  frames: number;
  bytes: number;
  /** Copies the audio on a phone, which takes time. The engine must be running. */
  createVoice(col: number, gain: number): Voice;
}

/** Readings of the real output. Nothing is worked out until one is asked for. */
export interface Meters {
  /** The peak of the last 20 ms or so, after the fader, where 1 is full scale. */
  columnPeak(col: number): number;
  masterPeak(): number;
  /** Fills an array of up to `SCOPE_FRAMES` with the latest samples. */
  readWaveform(samples: Float32Array<ArrayBuffer>): void;
  /** Fills an array of `SCOPE_FRAMES / 2`. A full-scale sine reads −14 dB, and silence −Infinity. */
  readSpectrum(decibels: Float32Array<ArrayBuffer>): void;
}

/** Plays and mixes finished loops at 48 kHz. Times are frames on its own clock. */
export interface AudioEngine {
  meters: Meters;
  isRunning(): boolean;
  /** Starts the output. Rejects if the system refuses, as it does during a call. */
  resume(): Promise<void>;
  /** Stops running, and lets other apps play. */
  giveOutputBack(): void;
  /** An engine that stays idle for a while gives the output back by itself. */
  setIdle(isIdle: boolean): void;
  /** Stands still while the engine is not running. */
  currentFrame(): number;
  /** Rejects if the file is damaged. The engine need not be running. */
  decodeTake(wav: Uint8Array): Promise<StereoAudio>;
  /** A sound with a duck envelope drives the sidechain for as long as it plays. */
  createSound(audio: StereoAudio, duckEnvelope: Float32Array | null): Sound;
  setMix(mix: Mix): void;
  /** A call or lost headphones has stopped the engine. Its voices are to be released. */
  onInterrupted(listener: () => void): Unsubscribe;
}
