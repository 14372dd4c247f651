import { memo, useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';

import { Pill } from '@/src/components/Pill';
import { useProject } from '@/src/hooks/useSession';
import { loadedClips } from '@/src/project/queries';
import { GUTTER } from '@/src/theme/sizes';

import { TrayCard } from './TrayCard';
import { CARD_HEIGHT } from './TrayCardFace';
import { TRAY_KINDS, trayItems, type TrayKind } from './trayItems';
import type { TrayLinks } from './useCarry';

/** The scenes and clips that a song is built from. */
export const Tray = memo(function Tray(links: TrayLinks): ReactNode {
  const [kind, setKind] = useState<TrayKind>('Scenes');
  const scenes = useProject((document) => document.scenes);
  const clips = useProject(useShallow(loadedClips));
  const items = trayItems(scenes, clips, kind);
  const { isRoomy } = links.viewport.size;
  if (items.length === 0) return null;

  return (
    <View style={[styles.tray, isRoomy && styles.roomyTray]}>
      <View
        accessibilityRole="radiogroup"
        aria-label="What to add"
        style={[styles.kinds, isRoomy && styles.roomyKinds]}
      >
        {TRAY_KINDS.map((option) => (
          <Pill
            key={option}
            role="radio"
            label={option}
            fitted
            selected={option === kind}
            onPress={() => setKind(option)}
            style={!isRoomy && styles.snugPill}
          />
        ))}
      </View>
      <ScrollView
        key={kind}
        horizontal
        alwaysBounceHorizontal={false}
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.cards}
      >
        {items.map((item) => (
          <TrayCard key={item.id} item={item} {...links} />
        ))}
      </ScrollView>
    </View>
  );
});

const styles = StyleSheet.create({
  tray: { flexDirection: 'row', alignItems: 'center', gap: 8, paddingLeft: 6, paddingBottom: 8 },
  roomyTray: { gap: GUTTER, paddingLeft: GUTTER, paddingBottom: 10 },
  kinds: { flexDirection: 'row', gap: 4 },
  roomyKinds: { gap: 8 },
  snugPill: { paddingHorizontal: 8 },
  cards: { height: CARD_HEIGHT, alignItems: 'center', gap: 8, paddingRight: GUTTER },
});
