import { Stack, type NativeStackNavigationOptions } from 'expo-router';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, type ReactNode } from 'react';

import { AppFrame } from '@/src/components/root/AppFrame';
import { ScreenError } from '@/src/components/root/ScreenError';
import { SHEET_ROUTES } from '@/src/hooks/routesInSight';

/** Projects lies under whatever a link opens, so there is always a way back. */
export const unstable_settings = { anchor: 'index' };

const SCREEN: NativeStackNavigationOptions = { headerShown: false };

/** A swipe in a project moves a fader or a block, and must never leave it. */
const PROJECT: NativeStackNavigationOptions = {
  ...SCREEN,
  gestureEnabled: false,
  animation: 'fade',
};

const SHEET: NativeStackNavigationOptions = {
  ...SCREEN,
  presentation: 'transparentModal',
  animation: 'fade',
  contentStyle: { backgroundColor: 'transparent' },
};

function optionsFor(routeName: string): NativeStackNavigationOptions {
  if (routeName === 'project/[id]') return PROJECT;
  return SHEET_ROUTES.includes(routeName) ? SHEET : SCREEN;
}

export default function RootLayout(): ReactNode {
  useEffect(() => {
    hideSplashScreen();
  }, []);

  return (
    <AppFrame>
      <Stack
        screenOptions={({ route }) => optionsFor(route.name)}
        unstable_screenErrorBoundary={ScreenError}
      />
    </AppFrame>
  );
}
