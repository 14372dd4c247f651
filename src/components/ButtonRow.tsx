import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

/** The rest of the line is left for the gaps. */
const FILLED_PERCENT = 84;

/** Buttons that share a line, and wrap when their labels need more room than it has. */
export function ButtonRow({ children }: { children: ReactNode }): ReactNode {
  const evenShare = `${FILLED_PERCENT / Children.toArray(children).length}%` as const;
  return (
    <View style={styles.row}>
      {Children.map(
        children,
        (button) => button && <View style={[styles.slot, { minWidth: evenShare }]}>{button}</View>,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 10 },
  slot: { flexGrow: 1, maxWidth: '100%' },
});
