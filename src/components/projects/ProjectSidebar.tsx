import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTopBarInset } from '@/src/hooks/useTopBarInset';
import type { LibraryEntry } from '@/src/storage/library';
import { themedStyles } from '@/src/theme/themedStyles';

import { NewProjectButton } from './NewProjectButton';
import { ProjectList } from './ProjectList';

interface ProjectSidebarProps {
  selectedId?: string;
  onOpen(projectId: string): void;
  onMenu(entry: LibraryEntry): void;
}

export function ProjectSidebar(list: ProjectSidebarProps): ReactNode {
  const styles = useStyles();
  const paddingTop = useTopBarInset();
  return (
    <View style={[styles.sidebar, { paddingTop }]}>
      <View style={styles.buttons}>
        <NewProjectButton />
      </View>
      <ProjectList titleVariant="sidebarTitle" {...list} />
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  sidebar: {
    width: 340,
    borderRightWidth: StyleSheet.hairlineWidth,
    borderRightColor: palette.separator,
  },
  buttons: { alignItems: 'flex-end', paddingHorizontal: 12 },
}));
