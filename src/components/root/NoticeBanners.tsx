import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { useTopBarInset } from '@/src/components/TopBar';
import { useCore } from '@/src/hooks/useCore';

import { NoticeBanner } from './NoticeBanner';

export interface NoticeBannersProps {
  /** Room to leave above them, for buttons that must stay within reach. */
  headroom?: number;
}

export function NoticeBanners({ headroom = 0 }: NoticeBannersProps): ReactNode {
  const shown = useStore(useCore().notices.store);
  const top = useTopBarInset() + headroom;
  return (
    <View style={[styles.banners, { top }]}>
      {shown.map((notice) => (
        <NoticeBanner key={notice.message} notice={notice} />
      ))}
    </View>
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
