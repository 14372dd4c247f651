import type { ReactNode } from 'react';
import { Image, StyleSheet } from 'react-native';

/** The app's icon. */
export function Bloom({ small = false }: { small?: boolean }): ReactNode {
  return (
    <Image
      aria-hidden
      source={require('@/assets/icon.png')}
      style={small ? styles.small : styles.large}
    />
  );
}

const styles = StyleSheet.create({
  large: { width: 88, height: 88, borderRadius: 20 },
  small: { width: 56, height: 56, borderRadius: 13 },
});
