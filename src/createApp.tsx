import { ExpoRoot } from 'expo-router';
import { Suspense, use, type ComponentType, type ReactNode } from 'react';

import type { Services } from '@/src/core/services';
import { startCore } from '@/src/core/startCore';
import { CoreContext } from '@/src/hooks/useCore';

/** The app's root component, running on whichever services the entry point hands in. */
export function createApp(services: Services): ComponentType {
  const routes = require.context('../app', true, /\.tsx$/);
  const core = startCore(services);

  function Screens(): ReactNode {
    return (
      <CoreContext value={use(core)}>
        <ExpoRoot context={routes} />
      </CoreContext>
    );
  }

  // The splash screen stays until something is drawn, so it covers the wait for stored settings.
  return function App(): ReactNode {
    return (
      <Suspense>
        <Screens />
      </Suspense>
    );
  };
}
