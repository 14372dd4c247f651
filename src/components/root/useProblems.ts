import { useStore } from 'zustand';

import { useCore } from '@/src/hooks/useCore';
import type { Notice } from '@/src/notices/notices';

/** Those not yet dismissed, oldest first. */
export function useProblems(): Notice[] {
  return useStore(useCore().notices.store).filter(({ tone }) => tone === 'problem');
}
