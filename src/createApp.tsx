import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { Suspense, use, type ComponentType, type ReactNode } from 'react';

import type { Services } from '@/src/core/services';
import { startCore } from '@/src/core/startCore';
import { CoreContext } from '@/src/hooks/useCore';

/** The app's root component, running on whichever services the entry point hands in. */
export function createApp(services: Services): ComponentType {
  // The splash screen stays until the root layout has a screen to show.
  void preventAutoHideAsync();
  const routes = require.context('../app', true, /\.tsx$/);
  const core = startCore(services);

  function Screens(): ReactNode {
    return (
      <CoreContext value={use(core)}>
        <ExpoRoot context={routes} />
      </CoreContext>
    );
  }

  return function App(): ReactNode {
    return (
      <Suspense>
        <Screens />
      </Suspense>
    );
  };
}
