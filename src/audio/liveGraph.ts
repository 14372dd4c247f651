/**
 * The graph that plays and mixes finished loops:
 *
 *   source → clip gain → edges → duck → fader → panner → meter ┐   one row a column
 *   envelope → edges → trigger → depth ↗                       master → clipper → meter → scope
 *
 * Each "Phone:" comment names a fault of react-native-audio-api 0.13.6 that no browser shows.
 */
import { SAMPLE_RATE_HZ } from '@/src/music/time';

import { SCOPE_FRAMES, type Voice } from './audioEngine';
import { FADE_OUT_FRAMES } from './edgeFades';
import { METER_FRAMES, type MeterPoints } from './meters';
import { softClip, type ColumnMix, type Mix } from './mixRules';
import type { Analyser, Gain, GraphNode, Param, SampleBuffer, WebAudio } from './webAudio';

const MONO = 1;
const STEREO = 2;
const GLIDE_SECONDS = 0.008;
/** Two of the 128-frame blocks in which sound is rendered. */
const GLIDE_LEAD_SECONDS = 256 / SAMPLE_RATE_HZ;
const FAR_OFF_SECONDS = 1e9;
const NUDGE_FRAMES = 0.001;
/** The clipper's curve spans this many times full scale, each way. */
const CLIPPER_RANGE = 8;
const CLIPPER_POINTS = 8193;

export interface LiveGraph extends MeterPoints {
  setMix(mix: Mix): void;
  createVoice(col: number, gain: number, clip: SampleBuffer, envelope: SampleBuffer | null): Voice;
}

/** Phone: times are truncated, so an exact `frame / rate` can land a frame early. */
function toSeconds(frame: number): number {
  return (frame + NUDGE_FRAMES) / SAMPLE_RATE_HZ;
}

/** Phone: a node that feeds two gives wrong audio, unless the gains at the fork are explicit. */
function addGain({ createGain }: WebAudio, channelCount: number, gain: number): Gain {
  return createGain({ gain, channelCount, channelCountMode: 'explicit' });
}

function chain(...nodes: GraphNode[]): void {
  nodes.slice(1).forEach((node, index) => nodes[index].connect(node));
}

/** Phone: an analyser off to the side reads zeros, so the sound goes through it. */
function addAnalyser({ context }: WebAudio, frames: number, output: GraphNode): Analyser {
  const analyser = context.createAnalyser();
  analyser.fftSize = frames;
  analyser.connect(output);
  return analyser;
}

/** A setter that moves a param without a click, and leaves it alone when nothing has changed. */
function createGlide({ context }: WebAudio, param: Param, first: number): (value: number) => void {
  let target = first;
  return (value) => {
    if (value === target) return;
    target = value;
    // Phone: a glide that starts in the block being rendered jumps to where it would have got to.
    const startSeconds = context.currentTime + GLIDE_LEAD_SECONDS;
    // Phone: a param holds 64 pending events and drops the rest.
    param.cancelScheduledValues(startSeconds);
    param.setTargetAtTime(value, startSeconds, GLIDE_SECONDS);
  };
}

export function createBuffer({ context }: WebAudio, channels: Float32Array[]): SampleBuffer {
  // Phone: a buffer's own rate is ignored, so clips and context are all at one rate.
  const buffer = context.createBuffer(channels.length, channels[0].length, SAMPLE_RATE_HZ);
  // Phone: copyToChannel ignores a view's bounds.
  channels.forEach((samples, channel) => buffer.getChannelData(channel).set(samples));
  return buffer;
}

/** Phone: pitch correction plays hits late, so edits are baked in and loops play at rate 1. */
function addLoop(web: WebAudio, buffer: SampleBuffer, gain: number, output: GraphNode): Voice {
  const source = web.context.createBufferSource();
  // Phone: the loop option does nothing, and an exact loop end can come out a frame short.
  source.buffer = buffer;
  source.loop = true;
  source.loopEnd = buffer.duration + 1;
  const level = addGain(web, buffer.numberOfChannels, gain);
  const edges = addGain(web, buffer.numberOfChannels, 0);
  chain(source, level, edges, output);
  let isStarted = false;
  let endFrame = Infinity;

  return {
    setGain: createGlide(web, level.gain, gain),
    start({ startFrame, offsetFrames, fadeInFrames }) {
      edges.gain.setValueAtTime(0, toSeconds(startFrame));
      edges.gain.linearRampToValueAtTime(1, toSeconds(startFrame + fadeInFrames));
      // Phone: a late start never catches up, so callers leave a margin and give the offset.
      source.start(toSeconds(startFrame), toSeconds(offsetFrames));
      isStarted = true;
    },
    endAt(frame) {
      if (endFrame !== Infinity)
        edges.gain.cancelScheduledValues(toSeconds(endFrame - FADE_OUT_FRAMES));
      endFrame = frame;
      // Phone: a stop cannot be cancelled, only replaced by a later one.
      source.stop(Math.min(FAR_OFF_SECONDS, toSeconds(frame)));
      if (frame === Infinity) return;
      edges.gain.setValueAtTime(1, toSeconds(frame - FADE_OUT_FRAMES));
      edges.gain.linearRampToValueAtTime(0, toSeconds(frame));
    },
    // Phone: onEnded crashes when sources come and go, so callers release by the clock.
    release() {
      // Phone: a stop at the very start lets one sample out.
      if (isStarted) source.stop(0);
      [source, level, edges].forEach((node) => node.disconnect());
      // Phone: each source holds a copy of the audio, until this.
      source.buffer = null;
    },
  };
}

function withEnvelope(clip: Voice, envelope: Voice): Voice {
  const both = [clip, envelope];
  return {
    setGain: clip.setGain,
    start: (entry) => both.forEach((voice) => voice.start(entry)),
    endAt: (frame) => both.forEach((voice) => voice.endAt(frame)),
    release: () => both.forEach((voice) => voice.release()),
  };
}

/** Phone: there is no compressor, and a block over full scale is scaled down abruptly. */
function addSoftClipper(web: WebAudio, output: GraphNode): GraphNode {
  const intoRange = addGain(web, STEREO, 1 / CLIPPER_RANGE);
  const shaper = web.context.createWaveShaper();
  shaper.curve = Float32Array.from({ length: CLIPPER_POINTS }, (_, point) =>
    softClip(CLIPPER_RANGE * ((2 * point) / (CLIPPER_POINTS - 1) - 1)),
  );
  chain(intoRange, shaper, output);
  return intoRange;
}

interface Strip {
  input: GraphNode;
  meter: Analyser;
  setMix(mix: ColumnMix): void;
}

function addStrip(web: WebAudio, mix: ColumnMix, trigger: GraphNode, master: GraphNode): Strip {
  const duck = addGain(web, STEREO, 1);
  const fader = addGain(web, STEREO, mix.gain);
  const panner = web.context.createStereoPanner();
  panner.pan.value = mix.pan;
  const meter = addAnalyser(web, METER_FRAMES, master);
  chain(duck, fader, panner, meter);

  // Phone: a collected node that fed a param crashes the renderer, so only this lasting one does.
  const depth = addGain(web, MONO, mix.duckAmount);
  trigger.connect(depth);
  depth.connect(duck.gain);

  const setGain = createGlide(web, fader.gain, mix.gain);
  const setPan = createGlide(web, panner.pan, mix.pan);
  const setDuckAmount = createGlide(web, depth.gain, mix.duckAmount);
  return {
    input: duck,
    meter,
    setMix({ gain, pan, duckAmount }) {
      setGain(gain);
      setPan(pan);
      setDuckAmount(duckAmount);
    },
  };
}

/** Phone: the 1024th change to a context that is not rendering hangs the app, so resume it first. */
export function createLiveGraph(web: WebAudio, firstMix: Mix): LiveGraph {
  const scope = addAnalyser(web, SCOPE_FRAMES, web.context.destination);
  const masterMeter = addAnalyser(web, METER_FRAMES, scope);
  const master = addGain(web, STEREO, firstMix.masterGain);
  master.connect(addSoftClipper(web, masterMeter));
  const setMasterGain = createGlide(web, master.gain, firstMix.masterGain);
  const trigger = addGain(web, MONO, 1);
  const strips = firstMix.columns.map((mix) => addStrip(web, mix, trigger, master));

  // Phone: a node with no live input is not rendered, and its params never drain.
  const silence = web.context.createConstantSource();
  silence.offset.value = 0;
  [trigger, ...strips.map(({ input }) => input)].forEach((input) => silence.connect(input));
  silence.start();

  return {
    scope,
    masterMeter,
    columnMeters: strips.map(({ meter }) => meter),
    setMix({ columns, masterGain }) {
      strips.forEach((strip, col) => strip.setMix(columns[col]));
      setMasterGain(masterGain);
    },
    createVoice(col, gain, clip, envelope) {
      const voice = addLoop(web, clip, gain, strips[col].input);
      return envelope ? withEnvelope(voice, addLoop(web, envelope, 1, trigger)) : voice;
    },
  };
}
