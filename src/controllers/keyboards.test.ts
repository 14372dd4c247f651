import { openTestSession } from '@/test/openTestSession';
import { filledPads, replay } from '@/test/playback/replayMidi';
import { restartOn } from '@/test/restart';

const KEYBOARD = { plugIn: 'keys', name: 'Keystation' };

let app;
beforeEach(async () => {
  jest.useFakeTimers();
  app = await openTestSession();
});

describe('a keyboard', () => {
  test('taps the corners with notes 36 and 99', async () => {
    await replay(app, KEYBOARD, { from: 'keys', hex: '90 24 40 9F 63 40' });

    expect(filledPads(app)).toEqual(['0,0', '7,7']);
  });

  test('ignores notes 35 and 100, and releases', async () => {
    await replay(app, KEYBOARD, { from: 'keys', hex: '90 23 40 90 64 40 80 24 40 90 24 00' });

    expect(filledPads(app)).toEqual([]);
  });

  test('with a channel filter hears only that channel', async () => {
    await replay(app, KEYBOARD);
    await app.core.controllers.setChannel('Keystation', 3);

    await replay(app, { from: 'keys', hex: '90 24 40 92 25 40' });

    expect(filledPads(app)).toEqual(['0,1']);
  });

  test('keeps its own filter after a restart, under a new system id', async () => {
    await replay(app, KEYBOARD);
    await app.core.controllers.setChannel('Keystation', 3);

    app = await restartOn(app.fakes.documents);
    await replay(app, { ...KEYBOARD, plugIn: 'new id' }, { plugIn: 'other', name: 'MiniLab' });

    const { devices } = app.core.controllers.store.getState();
    expect(devices.map(({ channel }) => channel)).toEqual([3, 0]);
  });
});
