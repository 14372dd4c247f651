import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { useAnimatedRef } from 'react-native-reanimated';

import { useMeasuredSize } from '@/src/hooks/useMeasuredSize';
import { useProject } from '@/src/hooks/useSession';
import type { ProjectDocument } from '@/src/project/records';
import { songEndBar } from '@/src/project/song/blocks';

import { CarriedCard } from './CarriedCard';
import { EmptySong } from './EmptySong';
import { Lanes } from './Lanes';
import { LaneWindow } from './LaneWindow';
import { LoopSwitch } from './LoopSwitch';
import { Timeline } from './Timeline';
import { timelineSize } from './timelineSize';
import { ToolStrip } from './ToolStrip';
import { Tray } from './Tray';
import type { TrayItem } from './trayItems';
import { useArranging } from './useArranging';
import { useDrag } from './useDrag';
import { useEdgeScrolling } from './useEdgeScrolling';
import { useRevealRecording } from './useRevealRecording';
import { useViewport } from './useViewport';

function lastUsedBar({ blocks, project }: ProjectDocument): number {
  return Math.max(songEndBar(blocks), project.loopRegion?.endBar ?? 0);
}

export function ArrangementScreen(): ReactNode {
  const [outerSize, onLayout] = useMeasuredSize(useWindowDimensions());
  const size = useMemo(() => timelineSize(outerSize), [outerSize]);
  const lanesRef = useAnimatedRef<View>();
  const isEmpty = useProject(({ blocks }) => blocks.length === 0);
  const [selectedId, select] = useState<string | null>(null);
  const [carried, setCarried] = useState<TrayItem | null>(null);

  const viewport = useViewport(size, useProject(lastUsedBar));
  const arranging = useArranging(viewport, select);
  const { drag, preview } = useDrag(viewport, arranging);
  useEdgeScrolling(viewport, drag, preview !== null);
  useRevealRecording(viewport);

  return (
    <View style={styles.screen}>
      <Animated.View ref={lanesRef} onLayout={onLayout} style={styles.lanes}>
        <LaneWindow viewport={viewport}>
          <Lanes size={size} />
        </LaneWindow>
        <LoopSwitch viewport={viewport} selectedId={selectedId} />
        <Timeline
          viewport={viewport}
          drag={drag}
          preview={preview}
          selectedId={selectedId}
          arranging={arranging}
        />
        {isEmpty && preview?.subject.kind !== 'clips' && <EmptySong size={size} />}
      </Animated.View>
      <ToolStrip viewport={viewport} selectedId={selectedId} arranging={arranging} />
      <Tray
        viewport={viewport}
        drag={drag}
        arranging={arranging}
        lanesRef={lanesRef}
        onCarry={setCarried}
      />
      {carried && (
        <CarriedCard item={carried} finger={drag.finger} labelsWidth={size.labelsWidth} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1, overflow: 'hidden' }, lanes: { flex: 1 } });
