import { Platform } from 'react-native';
import { AudioManager } from 'react-native-audio-api';

import { requireHeadphones } from '@/modules/headphones';

import { createDeviceAudioSession } from './audioSession';

jest.mock('react-native', () => ({ Platform: {} }));
jest.mock('react-native-audio-api', () => ({ AudioManager: {} }));
jest.mock('@/modules/headphones', () => ({ requireHeadphones: jest.fn() }));

function setUp(system) {
  jest.useFakeTimers();
  Platform.OS = system;
  const listeners = new Map();
  function listen(name, listener) {
    listeners.set(name, listener);
    return { remove: () => listeners.delete(name) };
  }
  Object.assign(AudioManager, {
    setAudioSessionOptions: jest.fn(),
    setAudioSessionActivity: jest.fn(async () => {}),
    observeAudioInterruptions: jest.fn(),
    addSystemEventListener: listen,
  });
  requireHeadphones.mockReturnValue({ addListener: listen });
  const emit = (name, event) => listeners.get(name)?.(event);
  return { session: createDeviceAudioSession(), onLost: jest.fn(), emit, listeners };
}

describe('the audio session', () => {
  it.each([
    ['a call begins', 1, 'interruption', { type: 'began' }],
    ['a call ends', 0, 'interruption', { type: 'ended' }],
    ['headphones are pulled out', 1, 'routeChange', { reason: 'OldDeviceUnavailable' }],
    ['headphones are plugged in', 0, 'routeChange', { reason: 'NewDeviceAvailable' }],
  ])('on iOS, when %s, is lost %i times', async (_, times, name, event) => {
    const { session, onLost, emit } = setUp('ios');
    await session.begin(onLost);
    emit(name, event);

    expect(onLost).toHaveBeenCalledTimes(times);
  });

  it('on Android is lost with the headphones, though timers are paused', async () => {
    const { session, onLost, emit } = setUp('android');
    await session.begin(onLost);
    emit('onLost');

    expect(onLost).toHaveBeenCalledTimes(1);
  });

  it.each(['ios', 'android'])('on %s stops listening when it ends', async (system) => {
    const { session, onLost, listeners } = setUp(system);
    await session.begin(onLost);
    await session.end();

    expect(listeners.size).toBe(0);
  });

  it('explains a refusal', async () => {
    const { session, onLost } = setUp('ios');
    AudioManager.setAudioSessionActivity.mockRejectedValue(new Error('561017449'));

    await expect(session.begin(onLost)).rejects.toThrow('A call or another app is using the audio');
  });

  it('gives audio focus back when it ends', async () => {
    const { session, onLost } = setUp('android');
    await session.begin(onLost);
    await session.end();

    expect(AudioManager.observeAudioInterruptions.mock.calls).toEqual([[true], [false]]);
  });
});
