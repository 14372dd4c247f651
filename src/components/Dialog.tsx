import type { ReactNode } from 'react';
import { Modal, Platform, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FullWindowOverlay } from 'react-native-screens';

import { useEntrance } from '@/src/hooks/useEntrance';
import { GUTTER, RADIUS, SHADOW } from '@/src/theme/sizes';
import { themedStyles } from '@/src/theme/themedStyles';

import { Backdrop } from './Backdrop';
import { Text } from './Text';

/** Android reports the keyboard of the app's window, which a dialog's window cannot count on. */
const SHARE_ABOVE_KEYBOARD = 0.5;

interface LayerProps {
  onClose(): void;
  children: ReactNode;
}

interface DialogProps extends LayerProps {
  title: string;
  message?: string;
  /**
   * A `menu` is narrower, and its rows run to the edges under a quiet title. A `form` stands above
   * where the keyboard will be.
   */
  kind?: 'question' | 'menu' | 'form';
}

/**
 * An iOS Modal is a view controller, and one that is still closing stops the next from opening,
 * just when a menu leads to a dialog or a sheet. An overlay has no such turn to wait for.
 */
function TopLayer({ onClose, children }: LayerProps): ReactNode {
  if (Platform.OS === 'ios') return <FullWindowOverlay>{children}</FullWindowOverlay>;
  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent onRequestClose={onClose}>
      {children}
    </Modal>
  );
}

/** A small card over everything else, open for as long as it is rendered. */
export function Dialog({
  title,
  message,
  kind = 'question',
  onClose,
  children,
}: DialogProps): ReactNode {
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  const fadingIn = useEntrance();
  const isMenu = kind === 'menu';
  const { height } = useWindowDimensions();
  const raised = kind === 'form' && [styles.raised, { maxHeight: height * SHARE_ABOVE_KEYBOARD }];
  return (
    <TopLayer onClose={onClose}>
      <Animated.View style={[styles.layer, fadingIn]}>
        <Backdrop onClose={onClose}>
          <View style={[styles.centre, { marginTop: top, marginBottom: bottom }, raised]}>
            <View role="dialog" aria-label={title} style={[styles.card, isMenu && styles.menuCard]}>
              <ScrollView
                alwaysBounceVertical={false}
                keyboardShouldPersistTaps="handled"
                contentContainerStyle={isMenu ? styles.menuContent : styles.content}
              >
                <View style={isMenu ? styles.menuHeading : styles.heading}>
                  <Text
                    accessibilityRole="header"
                    variant={isMenu ? 'label' : 'title'}
                    tone={isMenu ? 'secondary' : 'primary'}
                  >
                    {title}
                  </Text>
                  {message !== undefined && (
                    <Text variant="caption" tone="secondary">
                      {message}
                    </Text>
                  )}
                </View>
                {children}
              </ScrollView>
            </View>
          </View>
        </Backdrop>
      </Animated.View>
    </TopLayer>
  );
}

const useStyles = themedStyles((palette) => ({
  layer: { flex: 1 },
  centre: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: GUTTER,
    pointerEvents: 'box-none',
  },
  raised: { justifyContent: 'flex-end' },
  card: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 340,
    overflow: 'hidden',
    borderRadius: RADIUS.dialog,
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: palette.separator,
    backgroundColor: palette.sheet,
    boxShadow: SHADOW.floating,
  },
  content: { gap: 16, paddingHorizontal: 20, paddingVertical: 18 },
  heading: { gap: 6 },
  menuCard: { maxWidth: 280 },
  menuContent: { paddingBottom: 6 },
  menuHeading: { gap: 4, paddingHorizontal: 20, paddingTop: 16, paddingBottom: 6 },
}));
