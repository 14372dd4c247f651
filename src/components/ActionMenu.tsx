import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { themedStyles } from '@/src/theme/themedStyles';
import { usePalette } from '@/src/theme/usePalette';

import { Dialog } from './Dialog';
import { Icon } from './Icon';
import type { IconName } from './icons';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface MenuAction {
  label: string;
  icon: IconName;
  run(): void;
  destructive?: boolean;
  disabled?: boolean;
  /** Draws a line above this row. */
  startsGroup?: boolean;
  /** For an action that puts a dialog in the menu's place, and leaves closing to that. */
  staysOpen?: boolean;
}

interface ActionMenuProps {
  /** What the actions apply to. */
  title: string;
  message?: string;
  actions: readonly MenuAction[];
  /** Called before the chosen action runs, and when nothing is chosen. */
  onClose(): void;
}

export function ActionMenu({ actions, onClose, ...wording }: ActionMenuProps): ReactNode {
  const styles = useStyles();
  const palette = usePalette();
  return (
    <Dialog kind="menu" {...wording} onClose={onClose}>
      {actions.map(({ label, icon, run, destructive, disabled, startsGroup, staysOpen }) => {
        const color = destructive ? palette.dangerText : palette.text;
        return (
          <Touchable
            key={label}
            aria-label={label}
            disabled={disabled}
            onPress={() => {
              if (!staysOpen) onClose();
              run();
            }}
            style={[styles.row, startsGroup && styles.firstOfGroup]}
          >
            <Icon name={icon} size={20} color={color} />
            <Text color={color} style={styles.label}>
              {label}
            </Text>
          </Touchable>
        );
      })}
    </Dialog>
  );
}

const useStyles = themedStyles((palette) => ({
  row: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    paddingHorizontal: 20,
  },
  firstOfGroup: { borderTopWidth: StyleSheet.hairlineWidth, borderTopColor: palette.separator },
  label: { flex: 1 },
}));
