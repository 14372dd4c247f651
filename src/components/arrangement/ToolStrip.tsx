import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { formatBars, formatDuration, joinDetails } from '@/src/components/format';
import { Text } from '@/src/components/Text';
import { usePlayback } from '@/src/hooks/usePlayback';
import { useProject, useSession } from '@/src/hooks/useSession';
import { secondsPerBar } from '@/src/music/time';
import { clipById, timingOf } from '@/src/project/queries';
import type { ArrangementBlock, ProjectDocument } from '@/src/project/records';
import { rangeOf, songEndBar } from '@/src/project/song/blocks';
import { themedStyles } from '@/src/theme/themedStyles';

import { describeBars } from './describeBars';
import { Tool } from './Tool';
import type { Arranging } from './useArranging';
import type { Viewport } from './useViewport';

const ZOOM_FACTOR = 2;

function describeSong(document: ProjectDocument, selected: ArrangementBlock | undefined): string {
  if (selected)
    return joinDetails(clipById(document, selected.clipId)?.name, describeBars(rangeOf(selected)));
  const bars = songEndBar(document.blocks);
  if (bars === 0) return '';
  const duration = formatDuration(bars * secondsPerBar(timingOf(document.project)));
  return joinDetails(formatBars(bars), duration, 'Tap a block to move or trim it');
}

interface ToolStripProps {
  viewport: Viewport;
  selectedId: string | null;
  arranging: Arranging;
}

export const ToolStrip = memo(function ToolStrip({
  viewport,
  selectedId,
  arranging,
}: ToolStripProps): ReactNode {
  const styles = useStyles();
  const { song, playback } = useSession();
  const { canUndo, canRedo } = useStore(song.history);
  const isPlaying = usePlayback((state) => state.song !== 'stopped');
  const isEmpty = useProject(({ blocks }) => blocks.length === 0);
  const selected = useProject(({ blocks }) => blocks.find(({ id }) => id === selectedId));
  const description = useProject((document) => describeSong(document, selected));

  function rewind(): void {
    arranging.nudge({ subject: { kind: 'playhead' }, range: { startBar: 0, endBar: 1 } });
  }

  /** Keeps what the user is most likely looking at where it is. */
  function zoom(factor: number): void {
    const bar = selected?.startBar ?? playback.songPosition();
    const fallbackX = viewport.shows(0) ? 0 : viewport.size.width / 2;
    viewport.zoomBy(factor, viewport.shows(bar) ? viewport.xOf(bar) : fallbackX);
  }

  return (
    <View style={styles.strip}>
      <Tool icon="rewind" label="Start" fullLabel="Go to start" onPress={rewind} />
      {isPlaying ? (
        <Tool icon="stop" label="Stop" fullLabel="Stop the song" onPress={playback.stop} />
      ) : (
        <Tool
          icon="play"
          label="Song"
          fullLabel="Play song from playhead"
          disabled={isEmpty}
          onPress={playback.playSong}
        />
      )}
      <Text variant="label" tone="secondary" fitted style={styles.description}>
        {viewport.size.isRoomy && description}
      </Text>
      <Tool
        icon="duplicate"
        label="Duplicate"
        fullLabel="Duplicate block"
        disabled={!selected}
        onPress={() => selected && arranging.duplicate(selected.id)}
      />
      <Tool
        icon="delete"
        label="Delete"
        fullLabel="Delete block"
        disabled={!selected}
        onPress={() => selected && arranging.remove(selected.id)}
      />
      <Tool icon="undo" label="Undo" disabled={!canUndo} onPress={arranging.undo} />
      <Tool icon="redo" label="Redo" disabled={!canRedo} onPress={arranging.redo} />
      <Tool icon="zoomOut" label="Out" fullLabel="Zoom out" onPress={() => zoom(1 / ZOOM_FACTOR)} />
      <Tool icon="zoomIn" label="In" fullLabel="Zoom in" onPress={() => zoom(ZOOM_FACTOR)} />
    </View>
  );
});

const useStyles = themedStyles((palette) => ({
  strip: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: 4,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderColor: palette.separator,
  },
  description: { flex: 1, textAlign: 'center' },
}));
