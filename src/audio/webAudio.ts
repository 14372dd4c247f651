/** The part of Web Audio that the live graph uses. The phone's audio library and browsers have it. */

export interface Param {
  value: number;
  setValueAtTime(value: number, seconds: number): unknown;
  linearRampToValueAtTime(value: number, seconds: number): unknown;
  setTargetAtTime(value: number, seconds: number, timeConstantSeconds: number): unknown;
  cancelScheduledValues(fromSeconds: number): unknown;
}

export interface GraphNode {
  connect(destination: GraphNode | Param): unknown;
  disconnect(): void;
}

export interface Gain extends GraphNode {
  gain: Param;
}

export interface GainOptions {
  gain: number;
  channelCount: number;
  channelCountMode: 'explicit';
}

export interface SampleBuffer {
  duration: number;
  numberOfChannels: number;
  getChannelData(channel: number): Float32Array;
}

export interface BufferSource extends GraphNode {
  buffer: SampleBuffer | null;
  loop: boolean;
  loopEnd: number;
  start(seconds: number, offsetSeconds: number): void;
  stop(seconds: number): void;
}

export interface Analyser extends GraphNode {
  fftSize: number;
  getFloatTimeDomainData(samples: Float32Array<ArrayBuffer>): void;
  getFloatFrequencyData(decibels: Float32Array<ArrayBuffer>): void;
}

export interface LiveContext {
  readonly currentTime: number;
  readonly state: string;
  readonly destination: GraphNode;
  resume(): Promise<void>;
  suspend(): Promise<void>;
  close(): Promise<void>;
  decodeAudioData(file: ArrayBuffer): Promise<SampleBuffer>;
  createBuffer(channels: number, frames: number, sampleRateHz: number): SampleBuffer;
  createBufferSource(): BufferSource;
  createConstantSource(): GraphNode & { offset: Param; start(): void };
  createStereoPanner(): GraphNode & { pan: Param };
  createWaveShaper(): GraphNode & { curve: Float32Array | null };
  createAnalyser(): Analyser;
}

export interface WebAudio {
  context: LiveContext;
  /** On the phone, only the `GainNode` constructor takes channel options. */
  createGain(options: GainOptions): Gain;
}
