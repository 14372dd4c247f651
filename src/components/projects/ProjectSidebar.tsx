import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTopBarInset } from '@/src/hooks/useTopBarInset';
import { themedStyles } from '@/src/theme/themedStyles';

import { NewProjectButton } from './NewProjectButton';
import { ProjectList } from './ProjectList';

interface ProjectSidebarProps {
  selectedId?: string;
  onOpen(projectId: string): void;
}

export function ProjectSidebar({ selectedId, onOpen }: ProjectSidebarProps): ReactNode {
  const styles = useStyles();
  const paddingTop = useTopBarInset();
  return (
    <View style={[styles.sidebar, { paddingTop }]}>
      <View style={styles.buttons}>
        <NewProjectButton />
      </View>
      <ProjectList titleVariant="sidebarTitle" selectedId={selectedId} onOpen={onOpen} />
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
