import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '@/src/components/Icon';
import { Text } from '@/src/components/Text';
import { Touchable } from '@/src/components/Touchable';
import { useHaptics } from '@/src/hooks/useHaptics';
import { RADIUS } from '@/src/theme/sizes';
import { themedStyles } from '@/src/theme/themedStyles';
import { usePalette } from '@/src/theme/usePalette';

const TABS = [
  { route: 'index', label: 'Grid', icon: 'grid' },
  { route: 'mixer', label: 'Mixer', icon: 'mixer' },
  { route: 'arrange', label: 'Arrange', icon: 'arrange' },
] as const;

export interface ViewTabsProps {
  /** The name of the route that is showing. */
  view: string;
  onSelectView(view: string): void;
}

export function ViewTabs({ view, onSelectView }: ViewTabsProps): ReactNode {
  const styles = useStyles();
  const palette = usePalette();
  const haptics = useHaptics();
  return (
    <View accessibilityRole="tablist" style={styles.tabs}>
      {TABS.map(({ route, label, icon }) => {
        const isSelected = route === view;
        return (
          <Touchable
            key={route}
            accessibilityRole="tab"
            aria-label={label}
            aria-selected={isSelected}
            onPress={() => {
              haptics('selection');
              onSelectView(route);
            }}
            style={[styles.tab, isSelected && styles.selected]}
          >
            <Icon name={icon} color={isSelected ? palette.accent : palette.text} />
            <Text variant="small" tone={isSelected ? 'accent' : 'secondary'} fitted>
              {label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  tabs: { flexDirection: 'row', gap: 4 },
  tab: {
    flex: 1,
    height: 52,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 3,
    borderRadius: RADIUS.panel,
  },
  selected: { backgroundColor: palette.accentTint },
}));
