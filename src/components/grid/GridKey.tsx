import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';

import { useHaptics } from '@/src/hooks/useHaptics';
import { themedStyles } from '@/src/theme/themedStyles';

import { keyGesture, type KeyTouches } from './keyGesture';

/** What a screen reader offers in place of a gesture. */
export interface KeyAction {
  name: string;
  label: string;
  run(): void;
}

interface GridKeyProps extends KeyTouches {
  testID: string;
  label: string;
  actions: readonly KeyAction[];
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A pad, scene button or stop button. It lights on touch-down and acts on release. */
export function GridKey({
  testID,
  label,
  actions,
  style,
  children,
  ...touches
}: GridKeyProps): ReactNode {
  const styles = useStyles();
  const haptics = useHaptics();
  const lightOpacity = useSharedValue(0);
  const lighting = useAnimatedStyle(() => ({ opacity: lightOpacity.get() }));

  function perform(actionName: string): void {
    actions.find(({ name }) => name === actionName)?.run();
  }

  return (
    <GestureDetector gesture={keyGesture(testID, touches, { lightOpacity, haptics })}>
      <View
        testID={testID}
        accessible
        accessibilityRole="button"
        aria-label={label}
        accessibilityActions={actions.map((action) => ({ name: action.name, label: action.label }))}
        onAccessibilityAction={({ nativeEvent }) => perform(nativeEvent.actionName)}
        // VoiceOver's double-tap arrives here, and TalkBack's as the action.
        onAccessibilityTap={() => perform('activate')}
        style={[styles.key, style]}
      >
        {children}
        <Animated.View style={[StyleSheet.absoluteFill, styles.light, lighting]} />
      </View>
    </GestureDetector>
  );
}

const useStyles = themedStyles((palette) => ({
  key: { flex: 1, alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  light: { backgroundColor: palette.text, pointerEvents: 'none' },
}));
