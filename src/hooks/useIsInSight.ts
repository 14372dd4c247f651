import { useIsFocused, useNavigationContainerRef, useRoute } from 'expo-router';
import { useCallback, useSyncExternalStore } from 'react';
import { useStore } from 'zustand';

import { isRouteInSight } from './routesInSight';
import { useCore } from './useCore';

/** Whether the user can see this screen. One behind a sheet is out of focus, yet still shows. */
export function useIsInSight(): boolean {
  const isInForeground = useStore(useCore().services.isInForeground);
  const isFocused = useIsFocused();
  const navigation = useNavigationContainerRef();
  const { key } = useRoute();
  const isUncovered = useSyncExternalStore(
    useCallback((onChange) => navigation.addListener('state', onChange), [navigation]),
    () => isFocused || (navigation.isReady() && isRouteInSight(navigation.getRootState(), key)),
  );
  return isInForeground && isUncovered;
}
