import { Tabs, type BottomTabBarProps } from 'expo-router/js-tabs';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { ProjectSidebar } from '@/src/components/projects/ProjectSidebar';
import { useProjectMenu } from '@/src/components/projects/useProjectMenu';
import { useSwitchToProject } from '@/src/components/projects/useSwitchToProject';
import { TransportBar } from '@/src/components/transport/TransportBar';
import { useAndroidBack } from '@/src/hooks/useAndroidBack';
import { useIsWide } from '@/src/hooks/useIsWide';
import { useProject } from '@/src/hooks/useSession';

import { WorkspaceTopBar } from './WorkspaceTopBar';

function renderTransport({ state, navigation }: BottomTabBarProps): ReactNode {
  const { name, params } = state.routes[state.index];
  return <TransportBar view={name} onSelectView={(view) => navigation.navigate(view, params)} />;
}

/** The frame around the grid, the mixer and the arrangement. */
export function WorkspaceScreen(): ReactNode {
  const switchToProject = useSwitchToProject();
  const projectId = useProject(({ project }) => project.id);
  const [openMenu, menu] = useProjectMenu();
  const [wantsSidebar, setWantsSidebar] = useState(false);
  const isSidebarOpen = useIsWide() && wantsSidebar;
  useAndroidBack(() => setWantsSidebar(false), isSidebarOpen);

  function open(chosenId: string): void {
    if (chosenId === projectId) setWantsSidebar(false);
    else switchToProject(chosenId);
  }

  return (
    <SafeAreaView edges={['left', 'right']} style={styles.screen}>
      {isSidebarOpen && <ProjectSidebar selectedId={projectId} onOpen={open} onMenu={openMenu} />}
      <View style={styles.main}>
        <WorkspaceTopBar
          isSidebarOpen={isSidebarOpen}
          onToggleSidebar={() => setWantsSidebar(!wantsSidebar)}
        />
        <Tabs tabBar={renderTransport} screenOptions={{ headerShown: false }} />
      </View>
      {menu}
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, flexDirection: 'row' },
  main: { flex: 1 },
});
