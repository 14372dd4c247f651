import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Icon } from '@/src/components/Icon';
import { LiveTouchable } from '@/src/components/LiveTouchable';
import { useHaptics } from '@/src/hooks/useHaptics';
import { usePlayback } from '@/src/hooks/usePlayback';
import { useSession } from '@/src/hooks/useSession';
import type { Notice } from '@/src/notices/notices';
import { TOUCH_TARGET } from '@/src/theme/sizes';
import { usePalette } from '@/src/theme/usePalette';

import { useLaunchAdvice } from './useLaunchAdvice';

const ADVICE: Notice = { tone: 'info', message: 'Launch a clip or a scene to hear it.' };

export function PlayButton({ playsSong }: { playsSong: boolean }): ReactNode {
  const { playback } = useSession();
  const adviseIfSilent = useLaunchAdvice(ADVICE);
  const { text } = usePalette();
  const haptics = useHaptics();
  const isRunning = usePlayback((state) => state.isRunning);

  function playGrid(): void {
    playback.play();
    adviseIfSilent();
  }

  function toggle(): void {
    haptics('light');
    if (isRunning) playback.stop();
    else if (playsSong) playback.playSong();
    else playGrid();
  }

  return (
    <LiveTouchable aria-label={isRunning ? 'Stop' : 'Play'} onPress={toggle} style={styles.button}>
      <Icon name={isRunning ? 'stop' : 'play'} size={34} color={text} />
    </LiveTouchable>
  );
}

const styles = StyleSheet.create({
  button: { width: TOUCH_TARGET, height: 48, alignItems: 'center', justifyContent: 'center' },
});
