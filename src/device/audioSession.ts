import { Platform } from 'react-native';
import { AudioManager } from 'react-native-audio-api';

import { requireHeadphones } from '@/modules/headphones';
import type { AudioSession } from '@/src/audio/liveEngine';
import { ExplainedError } from '@/src/notices/explain';
import type { Unsubscribe } from '@/src/work/stores';

function watchInterruptions(onLost: () => void): Unsubscribe {
  // On Android this also asks for audio focus, which pauses other players.
  AudioManager.observeAudioInterruptions(true);
  const subscription = AudioManager.addSystemEventListener('interruption', ({ type }) => {
    if (type === 'began') onLost();
  });
  return () => {
    subscription.remove();
    AudioManager.observeAudioInterruptions(false);
  };
}

function watchRouteChanges(onLost: () => void): Unsubscribe {
  const subscription = AudioManager.addSystemEventListener('routeChange', ({ reason }) => {
    if (reason === 'OldDeviceUnavailable') onLost();
  });
  return () => subscription.remove();
}

/** The audio library reports no route changes on Android. */
function watchAndroidHeadphones(onLost: () => void): Unsubscribe {
  const subscription = requireHeadphones().addListener('onLost', onLost);
  return () => subscription.remove();
}

export function createDeviceAudioSession(): AudioSession {
  const watchHeadphones = Platform.OS === 'ios' ? watchRouteChanges : watchAndroidHeadphones;
  let watches: Unsubscribe[] = [];

  function stopWatching(): void {
    watches.forEach((stop) => stop());
    watches = [];
  }

  return {
    async begin(onLost) {
      stopWatching();
      // This category plays through the silent switch and on in the background.
      AudioManager.setAudioSessionOptions({ iosCategory: 'playback', iosMode: 'default' });
      await AudioManager.setAudioSessionActivity(true).catch(() => {
        throw new ExplainedError(
          'A call or another app is using the audio. Try again when it ends.',
        );
      });
      watches = [watchInterruptions(onLost), watchHeadphones(onLost)];
    },
    async end() {
      stopWatching();
      await AudioManager.setAudioSessionActivity(false);
    },
  };
}
