import { useFocusEffect, useRouter } from 'expo-router';
import { useCallback, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { DeadEnd } from '@/src/components/root/DeadEnd';
import { Spinner } from '@/src/components/Spinner';
import { useCore } from '@/src/hooks/useCore';
import { SessionContext } from '@/src/hooks/useSession';
import { explain } from '@/src/notices/explain';

interface ProjectGateProps {
  projectId: string;
  children: ReactNode;
}

/** Opens a project for its screens, says why if it cannot, and leaves once it is deleted. */
export function ProjectGate({ projectId, children }: ProjectGateProps): ReactNode {
  const { workspace } = useCore();
  const router = useRouter();
  const session = useStore(workspace.session);
  const [problem, setProblem] = useState<string | null>(null);

  const open = useCallback(() => {
    setProblem(null);
    workspace.open(projectId).catch((error) => setProblem(explain(error)));
  }, [projectId, workspace]);

  useFocusEffect(
    useCallback(() => {
      open();
      return workspace.session.subscribe((current) => {
        if (!current) router.dismissTo('/');
      });
    }, [open, router, workspace]),
  );

  if (session?.project.getState().project.id === projectId) {
    return <SessionContext value={session}>{children}</SessionContext>;
  }
  if (problem !== null) {
    return <DeadEnd title="This project could not be opened" message={problem} onRetry={open} />;
  }
  return (
    <View accessible aria-label="Opening the project" aria-busy style={styles.waiting}>
      <Spinner size={28} />
    </View>
  );
}

const styles = StyleSheet.create({
  waiting: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
