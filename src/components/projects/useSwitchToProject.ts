import { useRouter } from 'expo-router';
import { useCallback } from 'react';

/**
 * Shows a project in place of whatever lies over the list. `router.replace` will not do: it takes
 * one project's route for another's, and only changes tab.
 */
export function useSwitchToProject(): (projectId: string) => void {
  const router = useRouter();
  return useCallback(
    (projectId) => {
      router.dismissTo('/');
      router.push(`/project/${projectId}`);
    },
    [router],
  );
}
