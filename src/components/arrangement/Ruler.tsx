import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/src/components/Text';
import { withOpacity } from '@/src/theme/colors';
import { themedStyles } from '@/src/theme/themedStyles';

import { HEADER_HEIGHT } from './timelineSize';
import type { DrawnBars } from './useDrawnBars';

const MIN_NUMBER_SPACING = 56;
const MIN_LINE_SPACING = 14;
const TICK_HEIGHT = 10;
const NUMBERED_TICK_HEIGHT = 32;
const PHRASE_BARS = 4;

function barsPerStep(minSpacing: number, barWidth: number): number {
  return 2 ** Math.max(0, Math.ceil(Math.log2(minSpacing / barWidth)));
}

/** The bar numbers, and the lines that run down from them through the lanes. */
export const Ruler = memo(function Ruler({ startBar, endBar, barWidth }: DrawnBars): ReactNode {
  const styles = useStyles();
  const lineStep = barsPerStep(MIN_LINE_SPACING, barWidth);
  const fittingStep = barsPerStep(MIN_NUMBER_SPACING, barWidth);
  // Musicians count every bar or every phrase, never 1, 3, 5.
  const numberStep = fittingStep === 1 ? 1 : Math.max(fittingStep, PHRASE_BARS);

  const marks: ReactNode[] = [];
  for (let bar = Math.ceil(startBar / lineStep) * lineStep; bar < endBar; bar += lineStep) {
    const left = bar * barWidth;
    marks.push(
      bar % numberStep === 0 ? (
        <View key={bar} style={[styles.numbered, { left }]}>
          <Text variant="small" tone="secondary" fitted>
            {bar + 1}
          </Text>
        </View>
      ) : (
        <View key={bar} style={[styles.line, { left }]} />
      ),
    );
  }
  return (
    <View aria-hidden style={styles.ruler}>
      {marks}
    </View>
  );
});

const useStyles = themedStyles((palette) => ({
  ruler: { position: 'absolute', inset: 0 },
  numbered: {
    position: 'absolute',
    top: HEADER_HEIGHT - NUMBERED_TICK_HEIGHT,
    bottom: 0,
    width: MIN_NUMBER_SPACING,
    paddingLeft: 5,
    borderLeftWidth: 1,
    borderColor: withOpacity(palette.separator, 0.7),
  },
  line: {
    position: 'absolute',
    top: HEADER_HEIGHT - TICK_HEIGHT,
    bottom: 0,
    width: 1,
    backgroundColor: withOpacity(palette.separator, 0.25),
  },
}));
