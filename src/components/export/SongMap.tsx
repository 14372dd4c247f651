import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { isAudible } from '@/src/audio/mixRules';
import type { ExportPlan } from '@/src/export/exportPlan';
import { useMeasuredSize } from '@/src/hooks/useMeasuredSize';
import { useProject } from '@/src/hooks/useSession';
import { clamp } from '@/src/music/numbers';
import { GRID_COLUMNS } from '@/src/project/limits';
import { overlaps, rangeOf, type BarRange } from '@/src/project/song/blocks';
import { usePalette } from '@/src/theme/usePalette';

const LANE_PITCH = 8;
const LINE_WIDTH = 6;
/** Makes room for the round caps, and leaves a gap between neighbours. */
const END_INSET = LINE_WIDTH / 2 + 1;
const HEIGHT = LANE_PITCH * GRID_COLUMNS;

/** The bars being exported, in miniature. A column that a mixdown leaves out is grey. */
export const SongMap = memo(function SongMap({ plan }: { plan: ExportPlan }): ReactNode {
  const palette = usePalette();
  const blocks = useProject((document) => document.blocks);
  const columns = useProject((document) => document.columns);
  const [{ width }, onLayout] = useMeasuredSize();
  const { range, choices } = plan;

  const xOf = (bar: number): number =>
    clamp((bar - range.startBar) / (range.endBar - range.startBar), 0, 1) * width;
  function line(col: number, { startBar, endBar }: BarRange): string {
    const startX = xOf(startBar) + END_INSET;
    return `M${startX} ${(col + 0.5) * LANE_PITCH}H${Math.max(startX + 0.1, xOf(endBar) - END_INSET)}`;
  }

  return (
    <View aria-hidden onLayout={onLayout} style={{ height: HEIGHT }}>
      <Svg width={width} height={HEIGHT} strokeWidth={LINE_WIDTH} strokeLinecap="round">
        <Path d={columns.map((_, col) => line(col, range)).join('')} stroke={palette.veil} />
        {columns.map((column, col) => {
          const inLane = blocks.filter((block) => block.col === col && overlaps(block, range));
          const isExported = choices.mode === 'stems' || isAudible(column, columns);
          return (
            <Path
              key={column.id}
              d={inLane.map((block) => line(col, rangeOf(block))).join('')}
              stroke={isExported ? palette.columns[col].fill : palette.faint}
            />
          );
        })}
      </Svg>
    </View>
  );
});
