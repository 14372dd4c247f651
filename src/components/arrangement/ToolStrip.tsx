import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { formatBars, formatDuration, joinDetails } from '@/src/components/format';
import { Icon } from '@/src/components/Icon';
import type { IconName } from '@/src/components/icons';
import { Text } from '@/src/components/Text';
import { Touchable } from '@/src/components/Touchable';
import { usePlayback } from '@/src/hooks/usePlayback';
import { useProject, useSession } from '@/src/hooks/useSession';
import { secondsPerBar } from '@/src/music/time';
import { clipById, timingOf } from '@/src/project/queries';
import type { ArrangementBlock, ProjectDocument } from '@/src/project/records';
import { rangeOf, songEndBar } from '@/src/project/song/blocks';
import { TOUCH_TARGET } from '@/src/theme/sizes';
import { themedStyles } from '@/src/theme/themedStyles';
import { usePalette } from '@/src/theme/usePalette';

import { describeBars } from './describeBars';
import type { Arranging } from './useArranging';
import type { Viewport } from './useViewport';

const ZOOM_FACTOR = 2;

interface Tool {
  icon: IconName;
  label: string;
  /** For a screen reader, where the label is cut down to fit. */
  fullLabel?: string;
  /** Missing while the tool has nothing to work on. */
  run?: (() => void) | false;
}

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
  const palette = usePalette();
  const { song, playback } = useSession();
  const { canUndo, canRedo } = useStore(song.history);
  const isPlaying = usePlayback((state) => state.song !== 'stopped');
  const hasBlocks = useProject(({ blocks }) => blocks.length > 0);
  const selected = useProject(({ blocks }) => blocks.find(({ id }) => id === selectedId));
  const description = useProject((document) => describeSong(document, selected));
  const { isRoomy, width } = viewport.size;

  function rewind(): void {
    arranging.nudge({ subject: { kind: 'playhead' }, range: { startBar: 0, endBar: 1 } });
  }

  function zoom(factor: number): void {
    viewport.zoomBy(factor, viewport.shows(0) ? 0 : width / 2);
  }

  const playTools: Tool[] = [
    { icon: 'rewind', label: 'Start', fullLabel: 'Go to start', run: rewind },
    isPlaying
      ? { icon: 'stop', label: 'Stop', fullLabel: 'Stop the song', run: playback.stop }
      : {
          icon: 'play',
          label: 'Song',
          fullLabel: 'Play from playhead',
          run: hasBlocks && playback.playSong,
        },
  ];
  const editTools: Tool[] = [
    {
      icon: 'duplicate',
      label: 'Duplicate',
      fullLabel: 'Duplicate block',
      run: selected && (() => arranging.duplicate(selected.id)),
    },
    {
      icon: 'delete',
      label: 'Delete',
      fullLabel: 'Delete block',
      run: selected && (() => arranging.remove(selected.id)),
    },
    { icon: 'undo', label: 'Undo', run: canUndo && song.undo },
    { icon: 'redo', label: 'Redo', run: canRedo && song.redo },
    { icon: 'zoomOut', label: 'Out', fullLabel: 'Zoom out', run: () => zoom(1 / ZOOM_FACTOR) },
    { icon: 'zoomIn', label: 'In', fullLabel: 'Zoom in', run: () => zoom(ZOOM_FACTOR) },
  ];

  const button = ({ icon, label, fullLabel = label, run }: Tool, index: number): ReactNode => (
    <Touchable
      key={index}
      aria-label={fullLabel}
      disabled={!run}
      onPress={() => run && run()}
      style={[styles.tool, isRoomy ? styles.roomyTool : styles.snugTool]}
    >
      <Icon name={icon} size={20} color={run ? palette.accent : palette.secondaryText} />
      <Text variant="tiny" tone="secondary" fitted>
        {label}
      </Text>
    </Touchable>
  );

  return (
    <View style={styles.strip}>
      {playTools.map(button)}
      {isRoomy && (
        <Text variant="label" tone="secondary" fitted style={styles.description}>
          {description}
        </Text>
      )}
      {editTools.map(button)}
    </View>
  );
});

const useStyles = themedStyles((palette) => ({
  strip: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: 2,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderColor: palette.separator,
  },
  tool: {
    height: TOUCH_TARGET + 6,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    paddingTop: 2,
  },
  snugTool: { flexGrow: 1, flexShrink: 1, minWidth: TOUCH_TARGET - 4 },
  roomyTool: { width: 60 },
  description: { flex: 1, textAlign: 'center' },
}));
