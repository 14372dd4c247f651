import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { Icon } from '@/src/components/Icon';
import { Text } from '@/src/components/Text';
import { Touchable } from '@/src/components/Touchable';
import { useHaptics } from '@/src/hooks/useHaptics';
import type { Playback } from '@/src/playback/playback';
import type { LibraryEntry } from '@/src/storage/library';
import { GUTTER, TOUCH_TARGET } from '@/src/theme/sizes';
import { themedStyles } from '@/src/theme/themedStyles';
import { usePalette } from '@/src/theme/usePalette';

import { describeProject, entryName } from './describeProject';

interface ProjectRowProps {
  entry: LibraryEntry;
  isSelected: boolean;
  /** Given for the open project, which plays on while the list shows. */
  playback?: Playback;
  onOpen(projectId: string): void;
  onMenu(entry: LibraryEntry): void;
}

function StopButton({ playback, name }: { playback: Playback; name: string }): ReactNode {
  const styles = useStyles();
  const isRunning = useStore(playback.store, (state) => state.isRunning);
  if (!isRunning) return null;
  return (
    <Touchable
      aria-label={`Stop ${name}`}
      onPress={() => playback.stop()}
      style={styles.iconButton}
    >
      <Icon name="stop" size={20} />
    </Touchable>
  );
}

export const ProjectRow = memo(function ProjectRow({
  entry,
  isSelected,
  playback,
  onOpen,
  onMenu,
}: ProjectRowProps): ReactNode {
  const styles = useStyles();
  const { secondaryText } = usePalette();
  const haptics = useHaptics();
  const name = entryName(entry);
  return (
    <View style={[styles.row, isSelected && styles.selected]}>
      <Touchable
        aria-selected={isSelected}
        onPress={() => onOpen(entry.id)}
        onLongPress={() => {
          haptics('medium');
          onMenu(entry);
        }}
        style={styles.words}
      >
        <Text variant="rowTitle" numberOfLines={2}>
          {name}
        </Text>
        {entry.project && (
          <Text variant="caption" tone="secondary">
            {describeProject(entry.project)}
          </Text>
        )}
        {entry.problem !== null && (
          <Text variant="caption" tone="danger">
            {entry.problem}
          </Text>
        )}
      </Touchable>
      {playback && !isSelected && <StopButton playback={playback} name={name} />}
      <Touchable
        aria-label={`Actions for ${name}`}
        onPress={() => onMenu(entry)}
        style={styles.iconButton}
      >
        <Icon name="more" color={secondaryText} />
      </Touchable>
    </View>
  );
});

const useStyles = themedStyles((palette) => ({
  row: {
    flexDirection: 'row',
    paddingRight: 12,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomColor: palette.separator,
  },
  selected: { backgroundColor: palette.control },
  words: { flex: 1, gap: 3, paddingLeft: GUTTER, paddingVertical: 12 },
  iconButton: { width: TOUCH_TARGET, alignItems: 'center', justifyContent: 'center' },
}));
