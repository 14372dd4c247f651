import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import { useHaptics } from '@/src/hooks/useHaptics';
import type { Column } from '@/src/project/records';
import { RADIUS, TOUCH_TARGET } from '@/src/theme/sizes';
import { usePalette } from '@/src/theme/usePalette';

import { LiveTouchable } from '../LiveTouchable';
import { Text } from '../Text';

import { STRIP_GAP, STRIP_MARGIN, stripPadding } from './mixerLayout';

const FACE_HEIGHT = 40;

interface HalfSwitchProps {
  letter: string;
  label: string;
  isOn: boolean;
  onColors: { fill: string; onFill: string };
  onToggle(): void;
  faceStyle: ViewStyle;
}

function HalfSwitch({
  letter,
  label,
  isOn,
  onColors,
  onToggle,
  faceStyle,
}: HalfSwitchProps): ReactNode {
  const { pill, text } = usePalette();
  const haptics = useHaptics();
  return (
    <LiveTouchable
      accessibilityRole="switch"
      aria-label={label}
      aria-checked={isOn}
      onPress={() => {
        haptics('selection');
        onToggle();
      }}
      style={styles.half}
    >
      <View style={[styles.face, faceStyle, { backgroundColor: isOn ? onColors.fill : pill }]}>
        <Text variant="label" color={isOn ? onColors.onFill : text} fitted>
          {letter}
        </Text>
      </View>
    </LiveTouchable>
  );
}

interface MuteAndSoloProps {
  column: Column;
  stripWidth: number;
  onChange(changes: Partial<Column>): void;
}

/** A narrow strip has room for two thumbs only with its margins, so these take touches there too. */
export function MuteAndSolo({ column, stripWidth, onChange }: MuteAndSoloProps): ReactNode {
  const { category, muted, soloed } = column;
  const palette = usePalette();
  const faceInset = STRIP_MARGIN + stripPadding(stripWidth);
  return (
    <View style={[styles.pair, { width: stripWidth + STRIP_GAP }]}>
      <HalfSwitch
        letter="M"
        label={`Mute ${category}`}
        isOn={muted}
        onColors={{ fill: palette.text, onFill: palette.page }}
        onToggle={() => onChange({ muted: !muted })}
        faceStyle={{ marginLeft: faceInset }}
      />
      <HalfSwitch
        letter="S"
        label={`Solo ${category}`}
        isOn={soloed}
        onColors={{ fill: palette.highlight, onFill: palette.onHighlight }}
        onToggle={() => onChange({ soloed: !soloed })}
        faceStyle={{ marginRight: faceInset }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  pair: {
    alignSelf: 'center',
    flexDirection: 'row',
    marginVertical: (FACE_HEIGHT - TOUCH_TARGET) / 2,
  },
  half: { flex: 1, height: TOUCH_TARGET, justifyContent: 'center' },
  face: {
    height: FACE_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    marginHorizontal: 3,
    borderRadius: RADIUS.control,
  },
});
