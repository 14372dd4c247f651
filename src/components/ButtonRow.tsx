import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useMeasuredSize } from '@/src/hooks/useMeasuredSize';

/** The rest of the line is left for the gaps, and for one label that is longer than the others. */
const EVENLY_SHARED = 0.84;

/** Buttons that share a line evenly, and wrap when their labels need more room than it has. */
export function ButtonRow({ children }: { children: ReactNode }): ReactNode {
  const [{ width }, onLayout] = useMeasuredSize();
  const buttons = Children.toArray(children);
  const minWidth = (width * EVENLY_SHARED) / buttons.length;
  return (
    <View onLayout={onLayout} style={styles.row}>
      {Children.map(buttons, (button) => (
        <View style={styles.slot}>
          <View style={{ minWidth }}>{button}</View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { alignSelf: 'stretch', flexDirection: 'row', flexWrap: 'wrap', gap: 10 },
  slot: { flexGrow: 1, maxWidth: '100%' },
});
