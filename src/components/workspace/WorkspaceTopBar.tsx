import { useRouter } from 'expo-router';
import { useState, type ReactNode } from 'react';

import type { MenuAction } from '@/src/components/ActionMenu';
import { HeaderButton } from '@/src/components/HeaderButton';
import { ProjectMenu } from '@/src/components/projects/ProjectMenu';
import { TopBar } from '@/src/components/TopBar';
import { useIsWide } from '@/src/hooks/useIsWide';
import { useProject } from '@/src/hooks/useSession';

interface WorkspaceTopBarProps {
  isSidebarOpen: boolean;
  onToggleSidebar(): void;
}

export function WorkspaceTopBar({
  isSidebarOpen,
  onToggleSidebar,
}: WorkspaceTopBarProps): ReactNode {
  const router = useRouter();
  const isWide = useIsWide();
  const projectId = useProject(({ project }) => project.id);
  const name = useProject(({ project }) => project.name);
  const [isMenuOpen, setIsMenuOpen] = useState(false);

  const exportSong: MenuAction = {
    label: 'Export',
    icon: 'share',
    run: () => router.navigate('/export'),
  };
  const places: MenuAction[] = [
    { label: 'Controllers', icon: 'controller', run: () => router.navigate('/controllers') },
    { label: 'Settings', icon: 'settings', run: () => router.navigate('/settings') },
  ];

  const wayToProjects = isWide ? (
    <HeaderButton
      icon="sidebar"
      label={isSidebarOpen ? 'Hide projects' : 'Show projects'}
      onPress={onToggleSidebar}
    />
  ) : (
    <HeaderButton icon="back" label="Projects" onPress={() => router.dismissTo('/')} />
  );

  return (
    <>
      <TopBar
        title={name}
        leading={wayToProjects}
        trailing={
          <>
            {isWide && <HeaderButton icon="share" label="Export" onPress={exportSong.run} />}
            <HeaderButton icon="more" label="More" onPress={() => setIsMenuOpen(true)} />
          </>
        }
      />
      {isMenuOpen && (
        <ProjectMenu
          projectId={projectId}
          name={name}
          otherActions={isWide ? places : [exportSong, ...places]}
          onClose={() => setIsMenuOpen(false)}
        />
      )}
    </>
  );
}
