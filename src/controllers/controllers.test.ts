import { padView } from '@/src/actions/padView';
import { openTestSession } from '@/test/openTestSession';
import { filledPads, replay } from '@/test/playback/replayMidi';

const BAR_MS = 2000;
const PROGRAMMER_MODE = 'F0 00 20 29 02 0C 0E 01 F7';
const LIVE_MODE = 'F0 00 20 29 02 0C 0E 00 F7';

const LAUNCHPAD = { plugIn: 'pad', name: 'Launchpad X', portCount: 2 };
const APC = { plugIn: 'apc', name: 'APC40 mkII' };
const KEYBOARD = { plugIn: 'keys', name: 'Keystation' };
const TOP_LEFT_PRESS = { from: 'pad', port: 1, hex: '90 51 7F' };

let app;
beforeEach(async () => {
  jest.useFakeTimers();
  app = await openTestSession();
});

const sentTo = (deviceId) => app.fakes.midi.takeSentTo(deviceId);
const topLeftPlayback = () => padView(app.session, { row: 0, col: 0 }).playback;
const devices = () => app.core.controllers.store.getState().devices;

async function playFromLaunchpad() {
  await app.fill(0, 0);
  await replay(app, LAUNCHPAD, TOP_LEFT_PRESS);
  sentTo('pad');
}

describe('a grid controller', () => {
  test('is put in its mode, and then has every pad and scene painted', async () => {
    await replay(app, LAUNCHPAD);

    const [first, ...lights] = sentTo('pad');
    expect([first, lights.length]).toEqual([PROGRAMMER_MODE, 64 + 8]);
  });

  test('is sent only the lights that changed', async () => {
    await playFromLaunchpad();

    await app.fill(0, 1);
    await jest.advanceTimersByTimeAsync(BAR_MS);

    expect(sentTo('pad')).toEqual(['90 52 0E']);
  });

  test('blinks a pad that waits for the bar', async () => {
    await app.fill(0, 1);
    await playFromLaunchpad();

    await replay(app, { ...TOP_LEFT_PRESS, hex: '90 52 7F' });

    expect(sentTo('pad')).toContain('91 52 0D');
  });

  test('shows a failed pad in red', async () => {
    app.engine.failure = new Error('No');

    await replay(app, LAUNCHPAD, TOP_LEFT_PRESS);

    expect(sentTo('pad').at(-1)).toBe('90 51 05');
  });

  test('launches a scene', async () => {
    await app.fill(0, 0);

    await replay(app, LAUNCHPAD, { ...TOP_LEFT_PRESS, hex: 'B0 59 7F B0 59 00' });

    expect(topLeftPlayback()).toBe('playing');
  });

  test('does not act as a keyboard on its other port', async () => {
    await replay(app, LAUNCHPAD, { ...TOP_LEFT_PRESS, port: 0 });

    expect(filledPads(app)).toEqual([]);
  });

  test('works beside another of the same name', async () => {
    await replay(app, LAUNCHPAD, { ...LAUNCHPAD, plugIn: 'twin' });

    await replay(app, TOP_LEFT_PRESS, { from: 'twin', port: 1, hex: '90 12 7F' });

    expect(filledPads(app)).toEqual(['0,0', '7,7']);
  });

  test('is recognised by its reply when its name says nothing', async () => {
    await replay(app, { ...LAUNCHPAD, name: 'USB device' });

    await replay(app, { from: 'pad', hex: 'F0 7E 00 06 02 00 20 29 03 01 00 00 00 01 02 03 F7' });

    expect(devices()).toMatchObject([{ id: 'USB device', kind: 'launchpadX', connected: true }]);
  });

  test('does not reach the grid during a test', async () => {
    await replay(app, LAUNCHPAD);
    app.core.controllers.test('Launchpad X');

    await replay(app, TOP_LEFT_PRESS);

    expect(filledPads(app)).toEqual([]);
  });

  test('lights every pad in turn during a test', async () => {
    await replay(app, LAUNCHPAD);
    sentTo('pad');

    app.core.controllers.test('Launchpad X');
    await jest.advanceTimersByTimeAsync(1000);

    expect(new Set(sentTo('pad').filter((hex) => !hex.endsWith('00'))).size).toBe(64);
  });
});

describe('mishaps', () => {
  test('unplugging leaves the music playing', async () => {
    await playFromLaunchpad();

    await replay(app, { unplug: 'pad' });
    await jest.advanceTimersByTimeAsync(2 * BAR_MS);

    expect(topLeftPlayback()).toBe('playing');
  });

  test('replugging restores the mode and the lights', async () => {
    await playFromLaunchpad();

    await replay(app, { unplug: 'pad' }, { ...LAUNCHPAD, plugIn: 'again' });

    expect(sentTo('again').slice(0, 2)).toEqual([PROGRAMMER_MODE, '90 51 09']);
  });

  test('pads still play when every send fails', async () => {
    app.fakes.midi.failsToSend = true;

    await playFromLaunchpad();

    expect([topLeftPlayback(), devices()[0].problem]).toEqual(['playing', 'cannotLight']);
  });

  test('a mode command that failed is sent again', async () => {
    app.fakes.midi.failsToSend = true;
    await replay(app, LAUNCHPAD);

    app.fakes.midi.failsToSend = false;
    await jest.advanceTimersByTimeAsync(3000);

    expect([sentTo('pad')[0], devices()[0].problem]).toEqual([PROGRAMMER_MODE, null]);
  });

  test('a failed send is not tried again once the device is gone', async () => {
    app.fakes.midi.failsToSend = true;
    await replay(app, LAUNCHPAD, { unplug: 'pad' });
    const send = jest.spyOn(app.fakes.midi, 'send');

    await jest.advanceTimersByTimeAsync(10_000);

    expect(send).not.toHaveBeenCalled();
  });

  test('a device that cannot be opened says so', async () => {
    app.fakes.midi.failsToOpen = true;

    await replay(app, LAUNCHPAD);

    expect(devices()[0].problem).toBe('cannotOpen');
  });
});

describe('leaving the app', () => {
  async function setForeground(isInForeground) {
    app.fakes.isInForeground.setState(isInForeground);
    await jest.advanceTimersByTimeAsync(200);
  }

  test('in silence gives the controller its own mode back', async () => {
    await replay(app, LAUNCHPAD);

    await setForeground(false);

    expect(sentTo('pad').at(-1)).toBe(LIVE_MODE);
  });

  test('in silence sends nothing to a controller that is then plugged in for another app', async () => {
    await setForeground(false);

    await replay(app, LAUNCHPAD);

    expect(sentTo('pad')).toEqual([]);
  });

  test('and coming back takes over a controller that was plugged in meanwhile', async () => {
    await setForeground(false);
    await replay(app, LAUNCHPAD);

    await setForeground(true);

    expect(sentTo('pad')[0]).toBe(PROGRAMMER_MODE);
  });

  test('while it plays leaves the controller as it is', async () => {
    await playFromLaunchpad();

    await setForeground(false);

    expect(sentTo('pad')).toEqual([]);
  });

  test('in silence keeps notes meant for another app off the grid', async () => {
    await replay(app, KEYBOARD);
    await setForeground(false);

    await replay(app, { from: 'keys', hex: '90 24 40' });

    expect(filledPads(app)).toEqual([]);
  });

  test('while it plays leaves the pads working', async () => {
    await playFromLaunchpad();
    await setForeground(false);

    await replay(app, TOP_LEFT_PRESS);

    expect(topLeftPlayback()).toBe('stopping');
  });

  test('and coming back opens a device that another app had', async () => {
    app.fakes.midi.failsToOpen = true;
    await replay(app, LAUNCHPAD);

    await setForeground(false);
    app.fakes.midi.failsToOpen = false;
    await setForeground(true);

    expect([sentTo('pad')[0], devices()[0].problem]).toEqual([PROGRAMMER_MODE, null]);
  });

  test('and coming back sets the mode and repaints', async () => {
    await playFromLaunchpad();

    await setForeground(false);
    await setForeground(true);

    expect(sentTo('pad').slice(0, 2)).toEqual([PROGRAMMER_MODE, '90 51 09']);
  });
});

describe('an APC40', () => {
  const DOWN = { from: 'apc', hex: '90 5F 7F 80 5F 7F' };

  test('moves its five rows no further than the last row', async () => {
    await replay(app, APC, DOWN, DOWN, DOWN, DOWN);

    await replay(app, { from: 'apc', hex: '90 20 7F 90 07 7F' });

    expect(filledPads(app)).toEqual(['3,0', '7,7']);
  });

  test('moves its lights with its rows', async () => {
    await app.fill(1, 0);
    await replay(app, APC);
    sentTo('apc');

    await replay(app, DOWN);

    expect(sentTo('apc').slice(0, 2)).toEqual(['90 20 0A', '90 18 00']);
  });

  test('stops a column with its clip stop', async () => {
    await playFromLaunchpad();

    await replay(app, APC, { from: 'apc', hex: '90 34 7F' });

    expect(topLeftPlayback()).toBe('stopping');
  });

  test('mkII stops a running transport with Play', async () => {
    await playFromLaunchpad();

    await replay(app, APC, { from: 'apc', hex: '90 5B 7F' });

    expect(app.session.playback.store.getState().isRunning).toBe(false);
  });
});
