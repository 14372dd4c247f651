import { Platform } from 'react-native';
import { AudioManager } from 'react-native-audio-api';

import { createDeviceAudioSession } from './audioSession';

jest.mock('react-native', () => ({ Platform: {} }));
jest.mock('react-native-audio-api', () => ({ AudioManager: {} }));

function setUp(system) {
  jest.useFakeTimers();
  Platform.OS = system;
  const listeners = new Map();
  const outputs = [{ id: 'speaker' }, { id: 'headphones' }];
  Object.assign(AudioManager, {
    setAudioSessionOptions: jest.fn(),
    setAudioSessionActivity: jest.fn(async () => {}),
    observeAudioInterruptions: jest.fn(),
    getDevicesInfo: async () => ({ availableOutputs: outputs }),
    addSystemEventListener(name, listener) {
      listeners.set(name, listener);
      return { remove: () => listeners.delete(name) };
    },
  });
  const emit = (name, event) => listeners.get(name)?.(event);
  return { session: createDeviceAudioSession(), onLost: jest.fn(), emit, outputs };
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

  it.each([
    ['goes', 1, (outputs) => outputs.pop()],
    ['is added', 0, (outputs) => outputs.push({ id: 'usb' })],
  ])('on Android, when an output %s, is lost %i times', async (_, times, change) => {
    const { session, onLost, outputs } = setUp('android');
    await session.begin(onLost);
    await jest.advanceTimersByTimeAsync(100);
    change(outputs);
    await jest.advanceTimersByTimeAsync(2000);
    await session.end();

    expect(onLost).toHaveBeenCalledTimes(times);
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
