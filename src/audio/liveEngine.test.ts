import { changeProject } from '@/src/project/edits';
import { buildProject } from '@/test/builders';
import { FakeGain, FakeWebAudio } from '@/test/fakes/fakeWebAudio';

import { createLiveEngine } from './liveEngine';
import { mixOf } from './mixRules';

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
    await jest.advanceTimersByTimeAsync(3000);

    expect(await outcome).toBe('The audio output did not respond.');
  });

  it('holds mixer changes back from a suspended context until it is resumed', async () => {
    const { web, engine } = setUp();
    const events = () => web.all(FakeGain).flatMap(({ gain }) => gain.events);
    await engine.resume();
    await web.suspend();

    engine.setMix(mixOf(changeProject({ masterGainDb: -60 })(buildProject())));
    expect(events()).toEqual([]);
    await engine.resume();
    expect(events()).toMatchObject([{ value: 0 }]);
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
