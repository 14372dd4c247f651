import type { ReactNode } from 'react';
import { Keyboard, KeyboardAvoidingView, Pressable, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { themedStyles } from '@/src/theme/themedStyles';

import { LayerNotices } from './root/NoticeHost';
import { SecondTapShield } from './SecondTapShield';

interface BackdropProps {
  onClose(): void;
  /** Off where what is inside has a better place for news. */
  drawsNews?: boolean;
  children: ReactNode;
}

/**
 * Dims the screen behind a dialog or sheet, and gives it the room that the keyboard leaves. Either
 * may lie outside the app's root view, so it has its own gesture root and draws the news.
 */
export function Backdrop({ onClose, drawsNews = true, children }: BackdropProps): ReactNode {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  return (
    <GestureHandlerRootView style={styles.root}>
      <Pressable
        testID="backdrop"
        accessible={false}
        importantForAccessibility="no"
        tabIndex={-1}
        onPress={() => (Keyboard.isVisible() ? Keyboard.dismiss() : onClose())}
        style={[StyleSheet.absoluteFill, styles.scrim]}
      />
      <KeyboardAvoidingView
        behavior="padding"
        // What is inside keeps clear of the home bar, which the keyboard covers.
        keyboardVerticalOffset={-bottom}
        // A view that only lays out is left out of the native tree, and would hear no escape.
        collapsable={false}
        onAccessibilityEscape={onClose}
        style={styles.room}
      >
        {children}
      </KeyboardAvoidingView>
      <SecondTapShield />
      {drawsNews && <LayerNotices />}
    </GestureHandlerRootView>
  );
}

const useStyles = themedStyles((palette) => ({
  root: { flex: 1 },
  scrim: { backgroundColor: palette.scrim, outlineStyle: 'solid', outlineWidth: 0 },
  room: { flex: 1, pointerEvents: 'box-none' },
}));
