import { usePathname } from 'expo-router';
import type { ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';
import { useStore } from 'zustand';

import { useTopBarInset } from '@/src/components/TopBar';
import { useCore } from '@/src/hooks/useCore';

import { NoticeBanner } from './NoticeBanner';

export function NoticeBanners(): ReactNode {
  const shown = useStore(useCore().notices.store);
  const top = useTopBarInset();
  const pathname = usePathname();
  if (shown.length === 0) return null;

  const banners = (
    <View style={[styles.banners, { top }]}>
      {shown.map((notice) => (
        <NoticeBanner key={notice.message} notice={notice} />
      ))}
    </View>
  );
  if (Platform.OS !== 'ios') return banners;

  // iOS presents a sheet over the whole app, so the overlay is put on top anew for each route.
  return (
    <FullWindowOverlay key={pathname} unstable_accessibilityContainerViewIsModal={false}>
      {banners}
    </FullWindowOverlay>
  );
}

const styles = StyleSheet.create({
  banners: {
    position: 'absolute',
    left: 12,
    right: 12,
    alignItems: 'center',
    gap: 6,
    pointerEvents: 'box-none',
  },
});
