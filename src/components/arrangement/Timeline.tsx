import { useMemo, type ReactNode } from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { Text } from '@/src/components/Text';
import { useProject } from '@/src/hooks/useSession';
import { overlaps, rangeOf } from '@/src/project/song/blocks';
import { themedStyles } from '@/src/theme/themedStyles';

import { BarLayer } from './BarLayer';
import { BlockView } from './BlockView';
import { DropGuide } from './DropGuide';
import { LaneWindow } from './LaneWindow';
import { LoopRegion } from './LoopRegion';
import { Playhead } from './Playhead';
import { previewBlocks } from './previewBlocks';
import { Ruler } from './Ruler';
import { SelectionFrame } from './SelectionFrame';
import { LOOP_STRIP_HEIGHT, LOOP_STRIP_INSET } from './timelineSize';
import type { Arranging } from './useArranging';
import type { Drag, Drop } from './useDrag';
import { useDrawnBars } from './useDrawnBars';
import { useTimelineGesture } from './useTimelineGesture';
import type { Viewport } from './useViewport';

interface TimelineProps {
  viewport: Viewport;
  drag: Drag;
  preview: Drop | null;
  selectedId: string | null;
  arranging: Arranging;
}

/** Everything that scrolls sideways: the loop strip, the ruler, the blocks and the playhead. */
export function Timeline({
  viewport,
  drag,
  preview,
  selectedId,
  arranging,
}: TimelineProps): ReactNode {
  const styles = useStyles();
  const blocks = useProject((document) => document.blocks);
  const clips = useProject((document) => document.clips);
  const loop = useProject((document) => document.project.loopRegion);
  const drawn = useDrawnBars(viewport);

  const touchables = useMemo(() => {
    const outlines = blocks
      .filter((block) => overlaps(block, drawn))
      .map((block) => ({ id: block.id, col: block.col, ...rangeOf(block) }));
    return { blocks: outlines, selectedId, loop };
  }, [blocks, drawn, selectedId, loop]);
  const gesture = useTimelineGesture(viewport, drag, touchables, arranging.tap);

  const clipsById = new Map(clips.map((clip) => [clip.id, clip]));
  const shown = previewBlocks(blocks, clips, preview).filter((block) => overlaps(block, drawn));
  const selected = shown.find((block) => block.id === selectedId);
  const dragged = preview?.subject.kind;
  const shownLoop = preview && dragged === 'loop' ? { ...preview.range, enabled: true } : loop;

  const blockViews = shown.map((block) => {
    const clip = clipsById.get(block.clipId);
    if (!clip) return null;
    return (
      <BlockView
        key={block.id}
        block={block}
        clip={clip}
        fromBars={Math.max(0, drawn.startBar - block.startBar)}
        toBars={Math.min(block.lengthBars, drawn.endBar - block.startBar)}
        barWidth={drawn.barWidth}
        isSelected={block === selected}
        viewport={viewport}
        arranging={arranging}
      />
    );
  });

  return (
    <GestureDetector gesture={gesture}>
      <View
        testID="timeline"
        collapsable={false}
        style={[styles.surface, { marginLeft: viewport.size.labelsWidth }]}
      >
        <View style={styles.clipped}>
          <View testID="loop-strip" style={styles.loopStrip}>
            {!shownLoop && blocks.length > 0 && (
              <Text aria-hidden variant="small" tone="secondary" fitted>
                Drag here to set a loop
              </Text>
            )}
          </View>
          <BarLayer viewport={viewport} drawnBarWidth={drawn.barWidth}>
            <Ruler {...drawn} />
          </BarLayer>
          <LaneWindow viewport={viewport}>
            <BarLayer viewport={viewport} drawnBarWidth={drawn.barWidth}>
              {blockViews}
            </BarLayer>
            {selected && (
              <SelectionFrame key={selected.id} block={selected} viewport={viewport} drag={drag} />
            )}
          </LaneWindow>
          {shownLoop && <LoopRegion loop={shownLoop} viewport={viewport} arranging={arranging} />}
          {preview && dragged !== 'loop' && <DropGuide range={preview.range} viewport={viewport} />}
        </View>
        <Playhead
          draggedBar={preview && dragged === 'playhead' ? preview.range.startBar : null}
          viewport={viewport}
          drag={drag}
          arranging={arranging}
        />
      </View>
    </GestureDetector>
  );
}

const useStyles = themedStyles((palette) => ({
  surface: { flex: 1 },
  // The playhead is left out of this, so that its knob is whole at the first bar.
  clipped: { flex: 1, overflow: 'hidden' },
  loopStrip: {
    height: LOOP_STRIP_HEIGHT - LOOP_STRIP_INSET,
    marginTop: LOOP_STRIP_INSET,
    alignItems: 'center',
    justifyContent: 'center',
    borderTopLeftRadius: 6,
    backgroundColor: palette.panel,
  },
}));
