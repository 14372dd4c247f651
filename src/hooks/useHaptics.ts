import type { Services } from '@/src/core/services';

import { useCore } from './useCore';

export function useHaptics(): Services['haptics'] {
  return useCore().services.haptics;
}
