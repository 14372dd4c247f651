import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { useCore } from '@/src/hooks/useCore';
import { useTopBarInset } from '@/src/hooks/useTopBarInset';
import { RADIUS, SHADOW } from '@/src/theme/sizes';
import { themedStyles } from '@/src/theme/themedStyles';

import { NoticeBanner } from './NoticeBanner';

export interface FloatingNoticesProps {
  /** Of the view that they are in. */
  edge?: 'top' | 'bottom';
}

/** News goes by itself, so it may cover something for a moment, and it moves nothing. */
export function FloatingNotices({ edge = 'top' }: FloatingNoticesProps): ReactNode {
  const styles = useStyles();
  const news = useStore(useCore().notices.store).filter(({ tone }) => tone === 'info');
  const top = useTopBarInset();
  return (
    <View style={[styles.notices, edge === 'top' ? { top } : styles.atBottom]}>
      {news.map((notice) => (
        <NoticeBanner key={notice.message} notice={notice} style={styles.floating} />
      ))}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  notices: {
    position: 'absolute',
    left: 12,
    right: 12,
    alignItems: 'center',
    gap: 6,
    pointerEvents: 'box-none',
  },
  atBottom: { bottom: 8 },
  floating: {
    width: '100%',
    maxWidth: 480,
    borderRadius: RADIUS.dialog,
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: palette.track,
    backgroundColor: palette.floating,
    boxShadow: SHADOW.floating,
  },
}));
