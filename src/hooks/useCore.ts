import { createContext, use } from 'react';

import type { Core } from '@/src/core/core';

export const CoreContext = createContext<Core | null>(null);

export function useCore(): Core {
  const core = use(CoreContext);
  if (!core) throw new Error('useCore needs the provider that createApp renders');
  return core;
}
