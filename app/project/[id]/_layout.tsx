import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { ProjectGate } from '@/src/components/workspace/ProjectGate';
import { WorkspaceScreen } from '@/src/components/workspace/WorkspaceScreen';

export { ScreenError as ErrorBoundary } from '@/src/components/root/ScreenError';

export default function ProjectLayout(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <ProjectGate key={id} projectId={id}>
      <WorkspaceScreen />
    </ProjectGate>
  );
}
