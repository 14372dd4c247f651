import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated from 'react-native-reanimated';

import { LiveTouchable } from '@/src/components/LiveTouchable';
import { useBlink } from '@/src/hooks/useBlink';
import { useHaptics } from '@/src/hooks/useHaptics';
import { usePlayback } from '@/src/hooks/usePlayback';
import { useSession } from '@/src/hooks/useSession';
import type { Notice } from '@/src/notices/notices';
import { TOUCH_TARGET } from '@/src/theme/sizes';
import { themedStyles } from '@/src/theme/themedStyles';

import { useLaunchAdvice } from './useLaunchAdvice';

const ADVICE: Notice = { tone: 'info', message: 'Launch a clip or a scene to start recording.' };

const LABELS = { off: 'Record', armed: 'Cancel recording', on: 'Finish recording' };

/** A dot when off, a blinking square while it waits for a clip, and a steady one while recording. */
export function RecordButton(): ReactNode {
  const styles = useStyles();
  const { playback } = useSession();
  const adviseIfSilent = useLaunchAdvice(ADVICE);
  const haptics = useHaptics();
  const recording = usePlayback((state) => state.recording);
  const blinking = useBlink(recording === 'armed');
  const isOff = recording === 'off';

  function toggle(): void {
    haptics('medium');
    playback.setRecording(isOff);
    if (isOff) adviseIfSilent();
  }

  return (
    <LiveTouchable
      aria-label={LABELS[recording]}
      accessibilityHint="What you play on the grid is added to the end of the song"
      onPress={toggle}
      style={[styles.button, !isOff && styles.ringed]}
    >
      <Animated.View style={[styles.disc, blinking]}>
        <View style={[styles.dot, !isOff && styles.square]} />
      </Animated.View>
    </LiveTouchable>
  );
}

const useStyles = themedStyles((palette) => ({
  button: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: TOUCH_TARGET / 2,
  },
  ringed: { borderWidth: 2, borderColor: palette.danger },
  disc: {
    width: 32,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 16,
    backgroundColor: palette.danger,
  },
  dot: { width: 12, height: 12, borderRadius: 6, backgroundColor: palette.onAccent },
  square: { borderRadius: 2 },
}));
