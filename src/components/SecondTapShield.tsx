import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { DOUBLE_TAP_MS } from '@/src/theme/touch';

/**
 * Covers a dialog or sheet as it opens. The second half of a double-tap would otherwise close it,
 * or press whatever has just appeared under the finger, which may be Delete.
 */
export function SecondTapShield(): ReactNode {
  const [isUp, setIsUp] = useState(true);

  useEffect(() => {
    const timer = setTimeout(() => setIsUp(false), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    isUp && <View testID="second-tap-shield" collapsable={false} style={StyleSheet.absoluteFill} />
  );
}
