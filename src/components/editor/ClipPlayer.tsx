import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { tapPad } from '@/src/actions/tapPad';
import { Icon } from '@/src/components/Icon';
import { Text } from '@/src/components/Text';
import { Touchable } from '@/src/components/Touchable';
import { useHaptics } from '@/src/hooks/useHaptics';
import { usePadView } from '@/src/hooks/usePadView';
import { useSession } from '@/src/hooks/useSession';
import type { PlayState } from '@/src/playback/playbackState';
import type { LoadedClip } from '@/src/project/queries';
import { TOUCH_TARGET } from '@/src/theme/sizes';
import { usePalette } from '@/src/theme/usePalette';

import { ClipWaveform } from './ClipWaveform';
import { clipOrigin } from './wording';

const WAITING_WORDS: Partial<Record<PlayState, string>> = {
  starting: 'Starts on the next bar',
  stopping: 'Stops on the next bar',
};

/** The clip's waveform and prompt, with a button that does what a tap on its pad does. */
export function ClipPlayer({ clip }: { clip: LoadedClip }): ReactNode {
  const session = useSession();
  const haptics = useHaptics();
  const { fill, onFill } = usePalette().columns[clip.col];
  const playState = usePadView(clip).playback;
  const isLaunched = playState === 'starting' || playState === 'playing';
  const hasPrompt = clip.prompt !== '';

  function toggle(): void {
    haptics('light');
    tapPad(session, clip);
  }

  return (
    <View style={styles.player}>
      <ClipWaveform clip={clip} />
      <View style={styles.row}>
        <Touchable
          aria-label={isLaunched ? 'Stop clip' : 'Play clip'}
          onPress={toggle}
          style={[styles.button, { backgroundColor: fill }]}
        >
          <Icon name={isLaunched ? 'stop' : 'play'} size={20} color={onFill} />
        </Touchable>
        <View style={styles.details}>
          <Text variant="caption" selectable={hasPrompt}>
            {hasPrompt ? `“${clip.prompt}”` : 'No prompt'}
          </Text>
          <Text variant="value" tone="secondary">
            {WAITING_WORDS[playState] ?? clipOrigin(clip)}
          </Text>
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  player: { gap: 12 },
  row: { flexDirection: 'row', gap: 12 },
  button: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: TOUCH_TARGET / 2,
  },
  details: { flex: 1, justifyContent: 'center', gap: 2 },
});
