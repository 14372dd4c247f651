import { useWindowDimensions } from 'react-native';

import { WIDE_FROM } from '@/src/theme/sizes';

/** Goes by the window, so a tablet in split view gets the phone's layout. */
export function useIsWide(): boolean {
  return useWindowDimensions().width >= WIDE_FROM;
}
