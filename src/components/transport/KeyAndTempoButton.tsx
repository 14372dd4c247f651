import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';

import { formatBpm } from '@/src/components/format';
import { Text } from '@/src/components/Text';
import { Touchable } from '@/src/components/Touchable';
import { useProject } from '@/src/hooks/useSession';
import { keyName } from '@/src/music/key';
import { keyOf, meterOf } from '@/src/project/queries';
import { RADIUS, TOUCH_TARGET } from '@/src/theme/sizes';
import { themedStyles } from '@/src/theme/themedStyles';

export function KeyAndTempoButton({ isStacked }: { isStacked: boolean }): ReactNode {
  const styles = useStyles();
  const router = useRouter();
  const tempo = formatBpm(useProject(({ project }) => project.bpm));
  const key = keyName(useProject(useShallow(({ project }) => keyOf(project))));
  const meter = useProject(({ project }) => meterOf(project));

  return (
    <Touchable
      aria-label={`Key and tempo: ${key}, ${tempo}`}
      onPress={() => router.navigate('/key-and-tempo')}
      style={styles.button}
    >
      {isStacked ? (
        <View style={[styles.chip, styles.stacked]}>
          <Text variant="label" fitted adjustsFontSizeToFit>
            {tempo}
          </Text>
          <Text variant="label" tone="secondary" fitted>
            {key}
          </Text>
        </View>
      ) : (
        <>
          {[tempo, key].map((setting) => (
            <View key={setting} style={styles.chip}>
              <Text variant="label" fitted adjustsFontSizeToFit>
                {setting}
              </Text>
            </View>
          ))}
          <Text variant="label" tone="secondary" fitted style={styles.meter}>
            {meter}
          </Text>
        </>
      )}
    </Touchable>
  );
}

const useStyles = themedStyles((palette) => ({
  button: {
    flexShrink: 1,
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
  },
  chip: {
    flexShrink: 1,
    minHeight: 36,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 14,
    borderRadius: RADIUS.control,
    backgroundColor: palette.control,
  },
  stacked: { minHeight: TOUCH_TARGET, paddingHorizontal: 10 },
  meter: { flexShrink: 0, paddingHorizontal: 4 },
}));
