import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { GUTTER, TOUCH_TARGET } from '@/src/theme/sizes';
import { LARGE_FONT_SCALE } from '@/src/theme/typography';
import { usePalette } from '@/src/theme/usePalette';

import { Icon } from './Icon';
import type { IconName } from './icons';
import { Text, type TextTone } from './Text';
import { Touchable } from './Touchable';

interface ListRowProps {
  title: string;
  /** A second line. */
  detail?: string;
  /** Shown at the end of the line. */
  value?: string;
  icon?: IconName;
  /** `accent` and `danger` mark a row that acts. A plain row that can be pressed leads on. */
  tone?: TextTone;
  onPress?(): void;
  /** A control at the end of the line. */
  trailing?: ReactNode;
  /** Controls under the line. */
  children?: ReactNode;
}

/** A row of a `GroupedList`. */
export function ListRow({
  title,
  detail,
  value,
  icon,
  tone = 'primary',
  onPress,
  trailing,
  children,
}: ListRowProps): ReactNode {
  const palette = usePalette();
  const isStacked = useWindowDimensions().fontScale >= LARGE_FONT_SCALE;
  const line = (
    <View style={[styles.line, isStacked && styles.stackedLine]}>
      {icon && <Icon name={icon} color={tone === 'danger' ? palette.dangerText : palette.accent} />}
      <View style={[styles.words, isStacked && styles.stackedWords]}>
        <Text tone={tone}>{title}</Text>
        {detail !== undefined && (
          <Text variant="caption" tone="secondary">
            {detail}
          </Text>
        )}
      </View>
      {value !== undefined && (
        <Text tone="secondary" style={[styles.value, !isStacked && styles.endOfLine]}>
          {value}
        </Text>
      )}
      {trailing}
      {onPress && tone === 'primary' && <Icon name="chevron" size={16} color={palette.faint} />}
    </View>
  );
  return (
    <View>
      {onPress ? <Touchable onPress={() => onPress()}>{line}</Touchable> : line}
      {children && <View style={styles.below}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: GUTTER,
    paddingVertical: 11,
  },
  words: { flex: 1, gap: 2 },
  stackedLine: { flexWrap: 'wrap' },
  stackedWords: { minWidth: '75%' },
  endOfLine: { maxWidth: '55%', textAlign: 'right' },
  value: { fontVariant: ['tabular-nums'] },
  below: { gap: 10, paddingHorizontal: GUTTER, paddingBottom: 14 },
});
