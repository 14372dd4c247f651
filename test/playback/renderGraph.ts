import { GainNode, OfflineAudioContext } from 'node-web-audio-api';

import type { GraphNode, Param } from '@/src/audio/webAudio';
import { createSilence, type StereoAudio } from '@/src/dsp/stereoAudio';
import { SAMPLE_RATE_HZ } from '@/src/music/time';
import {
  FakeAnalyser,
  FakeConstant,
  FakeGain,
  FakePanner,
  FakeShaper,
  FakeSource,
  type FakeNode,
  type FakeParam,
  type FakeWebAudio,
} from '@/test/fakes/fakeWebAudio';

/**
 * Builds the graph that `web` was asked for in node-web-audio-api, and renders a stretch of it.
 * The stretch may lie an hour in: a loop that started earlier is where looping would have taken it.
 */
export async function renderGraph(
  web: FakeWebAudio,
  startFrame: number,
  endFrame: number,
): Promise<StereoAudio> {
  const context = new OfflineAudioContext(2, endFrame - startFrame, SAMPLE_RATE_HZ);
  const twins = new Map<GraphNode | Param, GraphNode | Param>([
    [web.destination, context.destination],
  ]);
  const toSeconds = (frame: number): number => Math.max(0, frame - startFrame) / SAMPLE_RATE_HZ;

  function replay(fake: FakeParam, param: AudioParam): void {
    twins.set(fake, param);
    const past = fake.events.filter(({ frame }) => frame < startFrame);
    let valueAt = (_seconds: number): number => past.at(-1)?.value ?? fake.value;
    param.setValueAtTime(valueAt(0), 0);
    for (const { kind, value, frame, timeConstantSeconds } of fake.events.slice(past.length)) {
      const seconds = toSeconds(frame);
      const from = kind === 'target' ? valueAt(seconds) : value;
      if (kind === 'ramp') param.linearRampToValueAtTime(value, seconds);
      // node-web-audio-api runs a glide backward in time unless a value is set where it starts.
      else param.setValueAtTime(from, seconds);
      if (timeConstantSeconds) param.setTargetAtTime(value, seconds, timeConstantSeconds);
      valueAt = (later) =>
        value + (from - value) * Math.exp((seconds - later) / (timeConstantSeconds ?? 1));
    }
  }

  function buildSource(fake: FakeSource): AudioNode {
    const source = context.createBufferSource();
    const { started } = fake;
    const stopFrame = Math.min(fake.endFrame, fake.disconnectedAtFrame, endFrame);
    if (!started || stopFrame <= Math.max(startFrame, started.frame)) return source;

    const { numberOfChannels, getChannelData } = started.buffer;
    const buffer = context.createBuffer(numberOfChannels, getChannelData(0).length, SAMPLE_RATE_HZ);
    for (let channel = 0; channel < numberOfChannels; channel += 1) {
      buffer.copyToChannel(getChannelData(channel).slice(), channel);
    }
    Object.assign(source, { buffer, loop: fake.loop, loopEnd: fake.loopEnd });
    const offsetFrames = started.offsetFrames + Math.max(0, startFrame - started.frame);
    source.start(toSeconds(started.frame), (offsetFrames % buffer.length) / SAMPLE_RATE_HZ);
    source.stop(toSeconds(stopFrame));
    return source;
  }

  function build(fake: FakeNode): AudioNode {
    if (fake instanceof FakeSource) return buildSource(fake);
    if (fake instanceof FakeShaper)
      return Object.assign(context.createWaveShaper(), { curve: fake.curve });
    if (fake instanceof FakeAnalyser) {
      fake.rendered = Object.assign(context.createAnalyser(), { fftSize: fake.fftSize });
      return fake.rendered;
    }
    if (fake instanceof FakeGain) {
      const gain = new GainNode(context, fake.options);
      replay(fake.gain, gain.gain);
      return gain;
    }
    if (fake instanceof FakePanner) {
      const panner = context.createStereoPanner();
      replay(fake.pan, panner.pan);
      return panner;
    }
    if (fake instanceof FakeConstant) {
      const constant = context.createConstantSource();
      replay(fake.offset, constant.offset);
      if (fake.isStarted) constant.start();
      return constant;
    }
    throw new Error('This kind of node has no twin');
  }

  const heard = web.nodes.filter(({ disconnectedAtFrame }) => disconnectedAtFrame > startFrame);
  const built: GraphNode[] = heard.map(build);
  heard.forEach((fake, index) => twins.set(fake, built[index]));
  heard.forEach((fake, index) => {
    fake.outputs
      .flatMap((output) => twins.get(output) ?? [])
      .forEach((to) => built[index].connect(to));
  });

  const rendered = await context.startRendering();
  const audio = createSilence(rendered.length);
  audio.left.set(rendered.getChannelData(0));
  audio.right.set(rendered.getChannelData(1));
  return audio;
}
