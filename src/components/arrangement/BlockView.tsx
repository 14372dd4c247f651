import { memo, type ReactNode } from 'react';
import { StyleSheet, View, type AccessibilityActionEvent } from 'react-native';

import { CATEGORIES } from '@/src/music/categories';
import { isLoaded } from '@/src/project/queries';
import type { ArrangementBlock, Clip } from '@/src/project/records';
import { rangeOf } from '@/src/project/song/blocks';
import { blend } from '@/src/theme/colors';
import { usePalette } from '@/src/theme/usePalette';

import { BlockName } from './BlockName';
import { BlockWave } from './BlockWave';
import { describeBars } from './describeBars';
import { NUDGE_ACTIONS, nudged } from './nudges';
import { BLOCK_INSET } from './timelineSize';
import type { Arranging } from './useArranging';
import type { Viewport } from './useViewport';

const NAME_HEIGHT = 18;
const BAND_OPACITY = 0.24;
const MIN_WIDTH_FOR_DETAIL = 24;

const ACTIONS = [
  { name: 'activate', label: 'Select' },
  ...NUDGE_ACTIONS,
  { name: 'duplicate', label: 'Duplicate' },
  { name: 'delete', label: 'Delete' },
];

interface BlockViewProps {
  block: ArrangementBlock;
  clip: Clip;
  /** The part whose waveform is drawn, in bars from the block's start. */
  fromBars: number;
  toBars: number;
  barWidth: number;
  isSelected: boolean;
  viewport: Viewport;
  arranging: Arranging;
}

export const BlockView = memo(function BlockView(props: BlockViewProps): ReactNode {
  const { block, clip, fromBars, toBars, barWidth, isSelected, viewport, arranging } = props;
  const palette = usePalette();
  const { laneHeight } = viewport.size;
  const { fill, tint } = isLoaded(clip)
    ? palette.columns[block.col]
    : { fill: palette.faint, tint: palette.control };
  const name = isLoaded(clip) ? clip.name : `${clip.name} (no audio)`;
  const width = block.lengthBars * barWidth - 1;
  const height = laneHeight - 2 * BLOCK_INSET;
  const hasDetail = width >= MIN_WIDTH_FOR_DETAIL;
  const band = blend(fill, tint, BAND_OPACITY);
  const place = { left: block.startBar * barWidth, top: block.col * laneHeight + BLOCK_INSET };

  function act({ nativeEvent: { actionName } }: AccessibilityActionEvent): void {
    const drop = nudged(actionName, { kind: 'block', blockId: block.id }, rangeOf(block));
    if (drop) arranging.nudge(drop);
    else if (actionName === 'duplicate') arranging.duplicate(block.id);
    else if (actionName === 'delete') arranging.remove(block.id);
    else arranging.pick(block);
  }

  return (
    <View
      accessible
      accessibilityRole="button"
      aria-label={`${CATEGORIES[block.col]}: ${name}, ${describeBars(rangeOf(block))}`}
      aria-selected={isSelected}
      accessibilityActions={ACTIONS}
      onAccessibilityAction={act}
      onAccessibilityTap={() => arranging.pick(block)}
      style={[styles.block, place, { width, height, backgroundColor: hasDetail ? tint : band }]}
    >
      {hasDetail && (
        <>
          <View style={[styles.nameBand, { backgroundColor: band }]}>
            <BlockName
              name={name}
              block={block}
              width={width}
              isSelected={isSelected}
              firstBar={viewport.firstBar}
            />
          </View>
          <BlockWave
            clip={clip}
            offsetBars={block.clipOffsetBars}
            fromBars={fromBars}
            toBars={toBars}
            barWidth={barWidth}
            height={height - NAME_HEIGHT}
          />
        </>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  block: { position: 'absolute', overflow: 'hidden', borderRadius: 5 },
  nameBand: { height: NAME_HEIGHT, justifyContent: 'center' },
});
