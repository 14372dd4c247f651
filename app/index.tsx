import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { ProjectsScreen } from '@/src/components/projects/ProjectsScreen';
import { useCore } from '@/src/hooks/useCore';

export default function ProjectsRoute(): ReactNode {
  const hasSeenSetup = useStore(useCore().settings.store, (saved) => saved.hasSeenModelSetup);
  return hasSeenSetup ? <ProjectsScreen /> : <Redirect href="/setup" />;
}
