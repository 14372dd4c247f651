/**
 * A Web Audio context that only takes notes, with the timing rules of the phone's library: times
 * are truncated to frames, a late start stays late, and a later stop replaces an earlier one.
 * `renderGraph` turns the notes into sound. Its clock is `Date`, so it follows jest's fake timers.
 */
import type {
  BufferSource,
  GainOptions,
  GraphNode,
  LiveContext,
  Param,
  SampleBuffer,
  WebAudio,
} from '@/src/audio/webAudio';
import { bytesPerFrame, readPcm16 } from '@/src/dsp/pcm';
import { WAV_HEADER_BYTES } from '@/src/dsp/wav';
import { SAMPLE_RATE_HZ } from '@/src/music/time';

function toFrame(seconds: number): number {
  return Math.floor(seconds * SAMPLE_RATE_HZ);
}

interface ParamEvent {
  kind: 'set' | 'ramp' | 'target';
  value: number;
  frame: number;
  timeConstantSeconds?: number;
}

export class FakeParam implements Param {
  events: ParamEvent[] = [];

  constructor(public value: number) {}

  setValueAtTime(value: number, seconds: number): void {
    this.events.push({ kind: 'set', value, frame: toFrame(seconds) });
  }

  linearRampToValueAtTime(value: number, seconds: number): void {
    this.events.push({ kind: 'ramp', value, frame: toFrame(seconds) });
  }

  setTargetAtTime(value: number, seconds: number, timeConstantSeconds: number): void {
    this.events.push({ kind: 'target', value, frame: toFrame(seconds), timeConstantSeconds });
  }

  cancelScheduledValues(fromSeconds: number): void {
    this.events = this.events.filter(({ frame }) => frame < toFrame(fromSeconds));
  }
}

export class FakeNode implements GraphNode {
  /** Everything that it has ever fed. */
  readonly outputs: (GraphNode | Param)[] = [];
  disconnectedAtFrame = Infinity;

  constructor(protected readonly web: FakeWebAudio) {
    if (web.state !== 'running') throw new Error('A node was made while nothing renders');
    web.nodes.push(this);
  }

  connect(destination: GraphNode | Param): void {
    this.outputs.push(destination);
  }

  disconnect(): void {
    this.disconnectedAtFrame = this.web.currentFrame;
  }
}

export class FakeGain extends FakeNode {
  readonly gain: FakeParam;

  constructor(
    web: FakeWebAudio,
    readonly options: GainOptions,
  ) {
    super(web);
    this.gain = new FakeParam(options.gain);
  }
}

export class FakeSource extends FakeNode implements BufferSource {
  buffer: SampleBuffer | null = null;
  loop = false;
  loopEnd = 0;
  started?: { buffer: SampleBuffer; frame: number; offsetFrames: number; leadFrames: number };
  /** Every stop that was asked for. */
  readonly stopFrames: number[] = [];
  endFrame = Infinity;

  start(seconds: number, offsetSeconds: number): void {
    if (!this.buffer || this.started) throw new Error('A source starts once, with a buffer');
    const { currentFrame } = this.web;
    this.started = {
      buffer: this.buffer,
      frame: Math.max(currentFrame, toFrame(seconds)),
      offsetFrames: offsetSeconds < this.buffer.duration ? toFrame(offsetSeconds) : 0,
      leadFrames: toFrame(seconds) - currentFrame,
    };
  }

  stop(seconds: number): void {
    if (!this.started) throw new Error('A source cannot stop before it is started');
    const { currentFrame } = this.web;
    this.stopFrames.push(toFrame(seconds));
    if (this.endFrame > currentFrame) this.endFrame = Math.max(currentFrame, toFrame(seconds));
  }
}

export class FakeConstant extends FakeNode {
  readonly offset = new FakeParam(1);
  isStarted = false;

  start(): void {
    this.isStarted = true;
  }
}

export class FakePanner extends FakeNode {
  readonly pan = new FakeParam(0);
}

export class FakeShaper extends FakeNode {
  curve: Float32Array<ArrayBuffer> | null = null;
}

export class FakeAnalyser extends FakeNode {
  fftSize = 2048;
  /** Its twin in the last rendering, which has heard the end of that. */
  rendered?: AnalyserNode;
  readCount = 0;

  getFloatTimeDomainData(samples: Float32Array<ArrayBuffer>): void {
    this.readCount += 1;
    this.rendered?.getFloatTimeDomainData(samples);
  }

  getFloatFrequencyData(decibels: Float32Array<ArrayBuffer>): void {
    this.readCount += 1;
    this.rendered?.getFloatFrequencyData(decibels);
  }
}

export class FakeWebAudio implements WebAudio, LiveContext {
  readonly nodes: FakeNode[] = [];
  readonly context = this;
  readonly destination: GraphNode = { connect: () => undefined, disconnect: () => undefined };

  private resumedAtMs: number | null = null;
  private earlierMs = 0;

  constructor(private readonly nowMs = () => Date.now()) {}

  get state(): string {
    return this.resumedAtMs === null ? 'suspended' : 'running';
  }

  get currentFrame(): number {
    return (this.runningMs() * SAMPLE_RATE_HZ) / 1000;
  }

  get currentTime(): number {
    return this.currentFrame / SAMPLE_RATE_HZ;
  }

  /** The nodes of one class, oldest first. */
  all<Kind extends FakeNode>(kind: abstract new (...parameters: never[]) => Kind): Kind[] {
    return this.nodes.filter((node): node is Kind => node instanceof kind);
  }

  async resume(): Promise<void> {
    this.resumedAtMs ??= this.nowMs();
  }

  async suspend(): Promise<void> {
    this.earlierMs = this.runningMs();
    this.resumedAtMs = null;
  }

  close(): Promise<void> {
    return this.suspend();
  }

  createBuffer(numberOfChannels: number, frames: number, sampleRateHz: number): SampleBuffer {
    const channels = Array.from({ length: numberOfChannels }, () => new Float32Array(frames));
    const duration = frames / sampleRateHz;
    return { numberOfChannels, duration, getChannelData: (channel) => channels[channel] };
  }

  /** Like the phone's decoder, it takes what there is of a cut file. */
  async decodeAudioData(wav: ArrayBuffer): Promise<SampleBuffer> {
    const frames = Math.floor((wav.byteLength - WAV_HEADER_BYTES) / bytesPerFrame(16));
    const buffer = this.createBuffer(2, frames, SAMPLE_RATE_HZ);
    const [left, right] = [0, 1].map(buffer.getChannelData);
    readPcm16(new Int32Array(wav, WAV_HEADER_BYTES, frames), { left, right }, 0, frames);
    return buffer;
  }

  createGain = (options: GainOptions): FakeGain => new FakeGain(this, options);
  createBufferSource = (): FakeSource => new FakeSource(this);
  createConstantSource = (): FakeConstant => new FakeConstant(this);
  createStereoPanner = (): FakePanner => new FakePanner(this);
  createWaveShaper = (): FakeShaper => new FakeShaper(this);
  createAnalyser = (): FakeAnalyser => new FakeAnalyser(this);

  private runningMs(): number {
    return this.earlierMs + (this.resumedAtMs === null ? 0 : this.nowMs() - this.resumedAtMs);
  }
}
