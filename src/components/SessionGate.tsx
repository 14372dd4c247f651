import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { useCore } from '@/src/hooks/useCore';
import { SessionContext } from '@/src/hooks/useSession';

/** For a sheet that works on the open project. Reached by a link with none open, it leads home. */
export function SessionGate({ children }: { children: ReactNode }): ReactNode {
  const session = useStore(useCore().workspace.session);
  if (!session) return <Redirect href="/" />;
  return <SessionContext value={session}>{children}</SessionContext>;
}
