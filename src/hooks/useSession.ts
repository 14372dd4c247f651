import { createContext, use } from 'react';
import { useStore } from 'zustand';

import type { ProjectDocument } from '@/src/project/records';
import type { Session } from '@/src/session/session';

export const SessionContext = createContext<Session | null>(null);

export function useSession(): Session {
  const session = use(SessionContext);
  if (!session) throw new Error('useSession needs an open project above it');
  return session;
}

/** Follows one part of the open project. Wrap a selector that builds a value in `useShallow`. */
export function useProject<Selected>(select: (document: ProjectDocument) => Selected): Selected {
  return useStore(useSession().project, select);
}
