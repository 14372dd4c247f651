import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useMeasuredSize } from '@/src/hooks/useMeasuredSize';
import { CATEGORIES } from '@/src/music/categories';
import { GRID_ROWS } from '@/src/project/limits';

import { ClipPad } from './ClipPad';
import { ColumnHeader } from './ColumnHeader';
import { ControllerRows } from './ControllerRows';
import { GridHint } from './GridHint';
import { gridLayoutFor } from './gridLayout';
import { SceneButton } from './SceneButton';
import { StopButtons } from './StopButtons';

const ROWS = Array.from({ length: GRID_ROWS }, (_, row) => row);

/** Always fills the room it is given: the grid never scrolls. */
export function GridScreen(): ReactNode {
  const [{ width, height }, onLayout] = useMeasuredSize(useWindowDimensions());
  const layout = gridLayoutFor(width, height);
  const { gap, margin, padSize, sceneShare, stopsHeight } = layout;

  return (
    <View onLayout={onLayout} style={[styles.grid, { gap, paddingHorizontal: margin }]}>
      <View style={[styles.line, styles.headers, { gap }]}>
        {CATEGORIES.map((category, col) => (
          <ColumnHeader key={category} col={col} padSize={padSize} />
        ))}
        <View style={{ flex: sceneShare }} />
      </View>
      <View style={[styles.filling, { gap }]}>
        {ROWS.map((row) => (
          <View key={row} style={[styles.line, styles.filling, { gap }]}>
            {CATEGORIES.map((category, col) => (
              <ClipPad key={category} row={row} col={col} layout={layout} />
            ))}
            <SceneButton row={row} layout={layout} />
          </View>
        ))}
        <ControllerRows layout={layout} />
        <GridHint layout={layout} />
      </View>
      <View style={[styles.line, { gap, height: stopsHeight }]}>
        <StopButtons layout={layout} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flex: 1, paddingBottom: 10 },
  line: { flexDirection: 'row' },
  headers: { paddingVertical: 5 },
  filling: { flex: 1 },
});
