import { changeProject } from '@/src/project/edits';
import { buildProject } from '@/test/builders';
import { FakeGain, FakeWebAudio } from '@/test/fakes/fakeWebAudio';

import { createLiveEngine } from './liveEngine';
import { mixOf } from './mixRules';

const SILENT_MIX = mixOf(changeProject({ masterGainDb: -60 })(buildProject()));

const glidesOf = (web) => web.all(FakeGain).flatMap(({ gain }) => gain.events);
const refuse = () => Promise.reject(new Error('Failed to resume audio context.'));

function setUp() {
  jest.useFakeTimers();
  const web = new FakeWebAudio();
  const open = jest.fn(() => web);
  const session = { begin: jest.fn(async () => {}), end: jest.fn(async () => {}) };
  const engine = createLiveEngine(open, session);
  engine.setMix(mixOf(buildProject()));
  return { web, open, session, engine };
}

describe('the live engine', () => {
  it('opens nothing and reads silence until it is needed', () => {
    const { open, engine } = setUp();

    expect([engine.currentFrame(), engine.meters.masterPeak()]).toEqual([0, 0]);
    expect(open).not.toHaveBeenCalled();
  });

  it('opens one context, at the clips’ own rate', async () => {
    const { open, engine } = setUp();
    await Promise.all([engine.resume(), engine.resume()]);

    expect(open.mock.calls).toEqual([[48_000]]);
  });

  it('makes no node until the context really renders', async () => {
    const { web, engine } = setUp();
    const startRendering = web.resume.bind(web);
    web.resume = async () => void setTimeout(startRendering, 80);
    void engine.resume();

    await jest.advanceTimersByTimeAsync(79);
    expect(web.nodes).toHaveLength(0);
    await jest.advanceTimersByTimeAsync(10);
    expect(engine.isRunning()).toBe(true);
  });

  it('gives up on an output that never starts', async () => {
    const { web, engine } = setUp();
    web.resume = async () => {};
    const outcome = engine.resume().catch((error) => error.message);
    await jest.runAllTimersAsync();

    expect(await outcome).toBe('The audio output did not respond.');
  });

  it('starts on a new context when the old one will not', async () => {
    const { web, open, engine } = setUp();
    web.resume = refuse;
    open.mockReturnValueOnce(web).mockReturnValueOnce(new FakeWebAudio());
    await engine.resume();

    expect(engine.isRunning()).toBe(true);
  });

  it('starts again after its context died while playing', async () => {
    const { web, open, engine } = setUp();
    await engine.resume();
    await web.suspend();
    web.resume = refuse;
    open.mockReturnValue(new FakeWebAudio());
    await expect(engine.resume()).rejects.toThrow();
    await engine.resume();

    expect(engine.isRunning()).toBe(true);
  });

  it('keeps a mixer change made while the system restarts the output', async () => {
    const { web, engine } = setUp();
    await engine.resume();
    await web.suspend();
    engine.setMix(SILENT_MIX);
    await web.resume();

    expect(glidesOf(web)).toMatchObject([{ value: 0 }]);
  });

  it('keeps a mixer change made while it had given the output back', async () => {
    const { web, engine } = setUp();
    await engine.resume();
    engine.setIdle(true);
    await jest.runAllTimersAsync();
    engine.setMix(SILENT_MIX);
    await engine.resume();

    expect(glidesOf(web)).toMatchObject([{ value: 0 }]);
  });

  it('asks the system for the output again after losing it', async () => {
    const { session, engine } = setUp();
    session.end.mockRejectedValue(new Error('The session is not active'));
    await engine.resume();
    const [onLost] = session.begin.mock.calls[0];
    onLost();
    await engine.resume();

    expect(session.begin).toHaveBeenCalledTimes(2);
    expect(engine.isRunning()).toBe(true);
  });
});
