import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Pill } from '@/src/components/Pill';
import { useProject, useSession } from '@/src/hooks/useSession';
import { overlaps, rangeOf, type BarRange } from '@/src/project/song/blocks';
import { usePalette } from '@/src/theme/usePalette';

import { LOOP_STRIP_HEIGHT, LOOP_STRIP_INSET } from './timelineSize';
import type { Viewport } from './useViewport';

const DEFAULT_LOOP_BARS = 4;

interface LoopSwitchProps {
  viewport: Viewport;
  selectedId: string | null;
}

export const LoopSwitch = memo(function LoopSwitch({
  viewport,
  selectedId,
}: LoopSwitchProps): ReactNode {
  const { project, song, playback } = useSession();
  const { highlight, onHighlight } = usePalette();
  const loop = useProject((document) => document.project.loopRegion);
  const { isRoomy, labelsWidth } = viewport.size;

  /** The selected block, or else one under the playhead, or else a few bars from there. */
  function firstLoop(): BarRange {
    const { blocks } = project.getState();
    const startBar = Math.floor(playback.songPosition());
    const block =
      blocks.find(({ id }) => id === selectedId) ??
      blocks.find((other) => overlaps(other, { startBar, endBar: startBar + 1 }));
    return rangeOf(block ?? { startBar, lengthBars: DEFAULT_LOOP_BARS });
  }

  function toggle(): void {
    const range = loop ?? firstLoop();
    if (loop?.enabled) return song.toggleLoop();
    song.setLoopRegion(range);
    viewport.reveal(range);
  }

  return (
    <View style={[styles.corner, { width: labelsWidth, paddingHorizontal: isRoomy ? 14 : 6 }]}>
      <Pill
        role="switch"
        label="Loop"
        fitted
        selected={loop?.enabled ?? false}
        selectedColors={{ fill: highlight, onFill: onHighlight }}
        onPress={toggle}
        style={styles.pill}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  // Centres the switch on the part of the loop strip that is drawn.
  corner: {
    position: 'absolute',
    height: LOOP_STRIP_HEIGHT + LOOP_STRIP_INSET,
    justifyContent: 'center',
  },
  pill: { paddingHorizontal: 0 },
});
