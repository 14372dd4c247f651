import { DarkTheme, DefaultTheme, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useStore } from 'zustand';

import { useCore } from '@/src/hooks/useCore';
import { PALETTES, type Scheme } from '@/src/theme/palettes';
import { PaletteContext } from '@/src/theme/usePalette';

import { NoticeHost } from './NoticeHost';

/** The navigators paint this background behind every screen. */
const NAVIGATION_THEMES = {
  light: { ...DefaultTheme, colors: { ...DefaultTheme.colors, background: PALETTES.light.page } },
  dark: { ...DarkTheme, colors: { ...DarkTheme.colors, background: PALETTES.dark.page } },
};

function useScheme(): Scheme {
  const systemScheme = useColorScheme();
  const chosen = useStore(useCore().settings.store, ({ appearance }) => appearance);
  if (chosen !== 'system') return chosen;
  return systemScheme === 'dark' ? 'dark' : 'light';
}

/** What surrounds every screen: the palette, the gesture root, the status bar and notices. */
export function AppFrame({ children }: { children: ReactNode }): ReactNode {
  const scheme = useScheme();
  return (
    <GestureHandlerRootView>
      <PaletteContext value={PALETTES[scheme]}>
        <ThemeProvider value={NAVIGATION_THEMES[scheme]}>
          <NoticeHost>{children}</NoticeHost>
        </ThemeProvider>
      </PaletteContext>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
    </GestureHandlerRootView>
  );
}
