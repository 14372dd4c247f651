import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { useCore } from '@/src/hooks/useCore';
import { GRID_ROWS } from '@/src/project/limits';
import { themedStyles } from '@/src/theme/themedStyles';

import type { GridLayout } from './gridLayout';

const LINE_WIDTH = 2;

/** Outlines the rows that a controller with fewer than eight is showing. The line runs in the gaps. */
export function ControllerRows({
  layout: { gap, cornerRadius },
}: {
  layout: GridLayout;
}): ReactNode {
  const styles = useStyles();
  const devices = useStore(useCore().controllers.store, (state) => state.devices);
  return devices
    .filter(({ connected, rowCount }) => connected && rowCount < GRID_ROWS)
    .map(({ id, firstRow, rowCount }) => (
      <View key={id} style={[StyleSheet.absoluteFill, styles.rows, { margin: -gap / 2 }]}>
        <View style={{ flex: firstRow }} />
        <View testID={`controller-rows-from-${firstRow}`} style={{ flex: rowCount }}>
          <View style={[styles.outline, { borderRadius: cornerRadius + gap / 2 }]} />
        </View>
        <View style={{ flex: GRID_ROWS - firstRow - rowCount }} />
      </View>
    ));
}

const useStyles = themedStyles((palette) => ({
  rows: { pointerEvents: 'none' },
  outline: {
    flex: 1,
    margin: -LINE_WIDTH / 2,
    borderWidth: LINE_WIDTH,
    borderColor: palette.accent,
  },
}));
