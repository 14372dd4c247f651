import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '@/src/components/Icon';
import { Text } from '@/src/components/Text';
import { useAnnouncement } from '@/src/hooks/useAnnouncement';
import { withOpacity } from '@/src/theme/colors';
import { RADIUS } from '@/src/theme/sizes';
import { themedStyles } from '@/src/theme/themedStyles';
import { usePalette } from '@/src/theme/usePalette';

/** Something to know about an export that does not stop it. */
export function Note({ message }: { message: string }): ReactNode {
  const styles = useStyles();
  const { text } = usePalette();
  useAnnouncement(message);
  return (
    <View style={styles.note}>
      <Icon name="info" size={18} color={text} />
      <Text variant="caption" style={styles.words}>
        {message}
      </Text>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  note: {
    flexDirection: 'row',
    gap: 8,
    padding: 10,
    borderRadius: RADIUS.control,
    backgroundColor: withOpacity(palette.highlight, 0.18),
  },
  words: { flex: 1 },
}));
