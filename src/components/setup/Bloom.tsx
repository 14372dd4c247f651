import type { ReactNode } from 'react';
import { Image, StyleSheet } from 'react-native';

const SIZE = 88;

/** The app's icon. */
export function Bloom(): ReactNode {
  return <Image aria-hidden source={require('@/assets/icon.png')} style={styles.icon} />;
}

const styles = StyleSheet.create({ icon: { width: SIZE, height: SIZE, borderRadius: 20 } });
