import { useRouter } from 'expo-router';
import { useCallback, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { EmptyState } from '@/src/components/EmptyState';
import { HeaderButton } from '@/src/components/HeaderButton';
import { Bloom } from '@/src/components/setup/Bloom';
import { TopBar } from '@/src/components/TopBar';
import { useCore } from '@/src/hooks/useCore';
import { useIsWide } from '@/src/hooks/useIsWide';

import { NewProjectButton } from './NewProjectButton';
import { ProjectList } from './ProjectList';
import { ProjectSidebar } from './ProjectSidebar';
import { useProjectMenu } from './useProjectMenu';

function Invitation({ title, message }: { title: string; message: string }): ReactNode {
  const router = useRouter();
  return (
    <EmptyState
      picture={<Bloom />}
      title={title}
      message={message}
      action={{ label: 'Create project', run: () => router.navigate('/new-project') }}
    />
  );
}

export function ProjectsScreen(): ReactNode {
  const router = useRouter();
  const hasProjects = useStore(useCore().workspace.projects, (entries) => entries.length > 0);
  const hasSidebar = useIsWide() && hasProjects;
  const [openMenu, menu] = useProjectMenu();
  const open = useCallback(
    (projectId: string) => router.navigate(`/project/${projectId}`),
    [router],
  );

  return (
    <SafeAreaView edges={['left', 'right']} style={styles.screen}>
      {hasSidebar && <ProjectSidebar onOpen={open} onMenu={openMenu} />}
      <View style={styles.main}>
        <TopBar
          trailing={
            <>
              <HeaderButton
                icon="settings"
                label="Settings"
                onPress={() => router.navigate('/settings')}
              />
              {!hasSidebar && <NewProjectButton />}
            </>
          }
        />
        {hasSidebar ? (
          <Invitation
            title="Choose a project"
            message="Open one from the list, or start a new grid."
          />
        ) : (
          <ProjectList
            titleVariant="largeTitle"
            onOpen={open}
            onMenu={openMenu}
            whenEmpty={
              <Invitation
                title="No projects yet"
                message="Pick a key and a tempo, then tap pads to fill a grid with clips made on this device."
              />
            }
          />
        )}
      </View>
      {menu}
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, flexDirection: 'row' },
  main: { flex: 1 },
});
