import type { ReactNode } from 'react';
import { View } from 'react-native';

import { RADIUS } from '@/src/theme/sizes';
import { themedStyles } from '@/src/theme/themedStyles';

import { Text } from '../Text';

import { STRIP_MARGIN, stripPadding } from './mixerLayout';

interface StripProps {
  name: string;
  width: number;
  nameColor?: string;
  children: ReactNode;
}

export function Strip({ name, width, nameColor, children }: StripProps): ReactNode {
  const styles = useStyles();
  return (
    <View
      testID={`strip-${name}`}
      style={[styles.strip, { width, paddingHorizontal: stripPadding(width) }]}
    >
      <Text
        accessibilityRole="header"
        variant="strongLabel"
        color={nameColor}
        fitted
        adjustsFontSizeToFit
        style={styles.name}
      >
        {name}
      </Text>
      {children}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  strip: {
    marginHorizontal: STRIP_MARGIN,
    borderRadius: RADIUS.panel,
    backgroundColor: palette.panel,
  },
  name: { paddingTop: 12, paddingBottom: 8, textAlign: 'center' },
}));
