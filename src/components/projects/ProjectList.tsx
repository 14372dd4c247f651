import type { ReactElement, ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { formatCount } from '@/src/components/format';
import { Text } from '@/src/components/Text';
import { useCore } from '@/src/hooks/useCore';
import type { LibraryEntry } from '@/src/storage/library';
import { GUTTER } from '@/src/theme/sizes';

import { ProjectRow } from './ProjectRow';

interface ProjectListProps {
  titleVariant: 'largeTitle' | 'sidebarTitle';
  selectedId?: string;
  whenEmpty?: ReactElement;
  onOpen(projectId: string): void;
  onMenu(entry: LibraryEntry): void;
}

export function ProjectList({
  titleVariant,
  selectedId,
  whenEmpty,
  onOpen,
  onMenu,
}: ProjectListProps): ReactNode {
  const { workspace } = useCore();
  const entries = useStore(workspace.projects);
  const session = useStore(workspace.session);
  const openId = session?.project.getState().project.id;
  const paddingBottom = useSafeAreaInsets().bottom + GUTTER;

  return (
    <FlatList
      data={entries}
      contentContainerStyle={[styles.content, { paddingBottom }]}
      ListHeaderComponent={
        <View style={styles.heading}>
          <Text accessibilityRole="header" variant={titleVariant}>
            Projects
          </Text>
          {entries.length > 0 && (
            <Text variant="caption" tone="secondary">
              {formatCount(entries.length, 'project')}
            </Text>
          )}
        </View>
      }
      ListEmptyComponent={whenEmpty}
      renderItem={({ item }) => (
        <ProjectRow
          entry={item}
          isSelected={item.id === selectedId}
          playback={item.id === openId ? session?.playback : undefined}
          onOpen={onOpen}
          onMenu={onMenu}
        />
      )}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  heading: { gap: 2, paddingHorizontal: GUTTER, paddingTop: 4, paddingBottom: 10 },
});
