import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { usePalette } from '@/src/theme/usePalette';

import { Button } from './Button';
import { Icon } from './Icon';
import type { IconName } from './icons';
import { Text } from './Text';

interface EmptyStateProps {
  title: string;
  /** What to do next. */
  message?: string;
  icon?: IconName;
  /** A drawing in place of the icon. */
  picture?: ReactNode;
  action?: { label: string; run(): void };
  children?: ReactNode;
}

export function EmptyState({
  title,
  message,
  icon,
  picture,
  action,
  children,
}: EmptyStateProps): ReactNode {
  const { faint } = usePalette();
  return (
    <View style={styles.centre}>
      <View style={styles.picture}>
        {icon ? <Icon name={icon} size={44} color={faint} /> : picture}
      </View>
      <Text accessibilityRole="header" variant="emptyTitle" style={styles.words}>
        {title}
      </Text>
      {message !== undefined && (
        <Text variant="caption" tone="secondary" style={styles.words}>
          {message}
        </Text>
      )}
      {action && (
        <Button kind="primary" label={action.label} onPress={action.run} style={styles.action} />
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  centre: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: 8, padding: 24 },
  picture: { marginBottom: 8 },
  words: { maxWidth: 340, textAlign: 'center' },
  action: { minWidth: 200, marginTop: 14 },
});
