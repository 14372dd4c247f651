/** One test for each rule that keeps the graph clear of the phone library's faults. */
import { changeColumn } from '@/src/project/edits';
import { buildProject } from '@/test/builders';
import {
  FakeAnalyser,
  FakeConstant,
  FakeGain,
  FakeParam,
  FakeShaper,
  FakeSource,
  FakeWebAudio,
} from '@/test/fakes/fakeWebAudio';

import { createBuffer, createLiveGraph } from './liveGraph';
import { mixOf } from './mixRules';

const ENTRY = { startFrame: 4800, offsetFrames: 0, fadeInFrames: 48 };

async function graphWithDrums() {
  jest.useFakeTimers();
  const web = new FakeWebAudio();
  await web.resume();
  const graph = createLiveGraph(web, mixOf(buildProject()));
  const lastingNodes = [...web.nodes];
  const channel = new Float32Array(1000);
  const addVoice = () =>
    graph.createVoice(0, 1, createBuffer(web, [channel, channel]), createBuffer(web, [channel]));
  const voice = addVoice();
  const [source, envelope] = web.all(FakeSource);
  return { web, graph, lastingNodes, addVoice, voice, source, envelope };
}

describe('a voice', () => {
  it('gives times that truncate to the frames meant', async () => {
    const { web, addVoice } = await graphWithDrums();
    const frames = Array.from({ length: 200 }, (_, frame) => frame);

    const landed = frames.map((frame) => {
      addVoice().start({ ...ENTRY, startFrame: 172_800_000 + frame, offsetFrames: frame });
      const { started } = web.all(FakeSource).at(-1);
      return [started.frame - 172_800_000, started.offsetFrames];
    });

    expect(landed).toEqual(frames.map((frame) => [frame, frame]));
  });

  it('loops with an end that lies past its buffer', async () => {
    const { source } = await graphWithDrums();

    expect(source).toMatchObject({ loop: true, loopEnd: source.buffer.duration + 1 });
  });

  it('sets no rate, pitch correction or end callback on its source', async () => {
    const { web, voice, source } = await graphWithDrums();
    voice.start(ENTRY);
    voice.endAt(9600);

    const plainSource = { ...web.createBufferSource(), started: null };
    expect(Object.keys(source).sort()).toEqual(Object.keys(plainSource).sort());
  });

  it('cancels its start with a stop at 0', async () => {
    const { voice, source } = await graphWithDrums();
    voice.start(ENTRY);
    voice.release();

    expect(source.stopFrames).toEqual([0]);
  });

  it('cancels its stop with one that is years off', async () => {
    const { voice, source } = await graphWithDrums();
    voice.start(ENTRY);
    voice.endAt(9600);
    voice.endAt(Infinity);

    expect(source.stopFrames).toEqual([9600, 1e9 * 48_000]);
  });

  it('disconnects its nodes and lets go of its audio when released', async () => {
    const { web, lastingNodes, voice, source, envelope } = await graphWithDrums();
    voice.release();

    const connected = web.nodes.filter((node) => node.disconnectedAtFrame === Infinity);
    expect(connected).toHaveLength(lastingNodes.length);
    expect([source.buffer, envelope.buffer]).toEqual([null, null]);
  });
});

describe('the graph', () => {
  it('forks only from a source or an explicit gain, into explicit gains', async () => {
    const { web } = await graphWithDrums();
    const forks = web.nodes.filter(({ outputs }) => outputs.length > 1);
    const atForks = forks.flatMap((fork) => [fork, ...fork.outputs]);
    const modes = atForks
      .filter((node) => !(node instanceof FakeConstant))
      .map((node) => node.options?.channelCountMode);

    expect(new Set(modes)).toEqual(new Set(['explicit']));
  });

  it('lets only lasting nodes feed a param', async () => {
    const { web, lastingNodes } = await graphWithDrums();
    const feeders = web.nodes.filter(({ outputs }) =>
      outputs.some((to) => to instanceof FakeParam),
    );

    expect(feeders.map((node) => lastingNodes.includes(node))).toEqual(Array(8).fill(true));
  });

  it('keeps one event pending on a param, however fast its fader moves', async () => {
    const { web, graph } = await graphWithDrums();
    for (let step = 1; step <= 100; step += 1) {
      graph.setMix(mixOf(changeColumn(2, { gainDb: -step / 2 })(buildProject())));
    }

    expect(web.all(FakeGain).flatMap(({ gain }) => gain.events)).toHaveLength(1);
  });

  it('starts a glide after the block that may be rendering', async () => {
    const { web, graph } = await graphWithDrums();
    graph.setMix(mixOf(changeColumn(2, { muted: true })(buildProject())));

    const [glide] = web.all(FakeGain).flatMap(({ gain }) => gain.events);
    expect(glide.frame - web.currentFrame).toBeGreaterThan(128);
  });

  it('keeps the eight columns and the trigger rendering with a running source of 0', async () => {
    const { web } = await graphWithDrums();
    const [{ isStarted, offset, outputs }] = web.all(FakeConstant);

    expect([isStarted, offset.value, outputs.length]).toEqual([true, 0, 9]);
  });

  it('has every analyser on the way to the output', async () => {
    const { web } = await graphWithDrums();
    const reachesOutput = (node) => node === web.destination || node.outputs.some(reachesOutput);

    expect(web.all(FakeAnalyser).map(reachesOutput)).toEqual(Array(10).fill(true));
  });

  it('ends in a curve that never reaches full scale', async () => {
    const { web } = await graphWithDrums();
    const [{ curve }] = web.all(FakeShaper);

    expect(Math.max(...curve.map(Math.abs))).toBeLessThan(1);
  });

  it('fills a buffer from a view’s own samples', () => {
    const view = Float32Array.of(1, 2, 3, 4).subarray(1, 3);

    expect([...createBuffer(new FakeWebAudio(), [view]).getChannelData(0)]).toEqual([2, 3]);
  });
});
