import { useRef, useState, type ReactNode, type RefObject } from 'react';
import { Keyboard, ScrollView, StyleSheet, View } from 'react-native';

import { useAndroidBack } from '@/src/hooks/useAndroidBack';
import { useGoBack } from '@/src/hooks/useGoBack';
import { useIsScrolledPast } from '@/src/hooks/useIsScrolledPast';
import { useIsWide } from '@/src/hooks/useIsWide';
import { useRevealFocusedField } from '@/src/hooks/useRevealFocusedField';
import { GUTTER } from '@/src/theme/sizes';
import { themedStyles } from '@/src/theme/themedStyles';

import { Backdrop } from './Backdrop';
import { DiscardDialog } from './DiscardDialog';
import { HeaderButton } from './HeaderButton';
import { DockedProblem } from './root/DockedProblem';
import { LayerNotices } from './root/NoticeHost';
import { SheetFrame } from './SheetFrame';
import { Text } from './Text';

interface SheetProps {
  title: string;
  subtitle?: string;
  /** Header buttons to go before Close. */
  trailing?: ReactNode;
  /** Stays in view under the scrolling content, and above the keyboard. */
  footer?: ReactNode;
  /** Whether closing would lose something typed or picked, in which case the sheet asks first. */
  hasUnsavedInput?: boolean;
  /** Leaves the route, unless given. */
  onClose?(): void;
  scrollRef?: RefObject<ScrollView | null>;
  children: ReactNode;
}

/** The whole screen of a `transparentModal` route. */
export function Sheet({
  title,
  subtitle,
  trailing,
  footer,
  hasUnsavedInput = false,
  onClose,
  scrollRef,
  children,
}: SheetProps): ReactNode {
  const styles = useStyles();
  const isWide = useIsWide();
  const goBack = useGoBack();
  const close = onClose ?? goBack;
  const [isAsking, setIsAsking] = useState(false);
  const ownScrollRef = useRef<ScrollView>(null);
  const contentRef = scrollRef ?? ownScrollRef;
  const revealing = useRevealFocusedField(contentRef);
  const [isScrolled, noteScroll] = useIsScrolledPast(0);

  function requestClose(): void {
    Keyboard.dismiss();
    if (hasUnsavedInput) setIsAsking(true);
    else close();
  }
  useAndroidBack(requestClose);

  const header = (
    <View style={styles.header}>
      <View style={styles.titles}>
        <Text accessibilityRole="header" variant="sheetTitle" fitted>
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text variant="caption" tone="secondary" fitted numberOfLines={2}>
            {subtitle}
          </Text>
        )}
      </View>
      {trailing}
      <HeaderButton icon="close" label="Close" onPress={requestClose} />
    </View>
  );

  return (
    <Backdrop onClose={requestClose} drawsNews={isWide}>
      <SheetFrame label={title} header={header} onClose={requestClose}>
        <DockedProblem shape={isWide ? 'panel' : 'strip'} />
        <View style={styles.body}>
          <ScrollView
            ref={contentRef}
            onScroll={(event) => {
              revealing.onScroll(event);
              noteScroll(event);
            }}
            onLayout={revealing.onLayout}
            // On a small phone the fold can fall between two fields, and hide that there are more.
            persistentScrollbar
            onContentSizeChange={() => contentRef.current?.flashScrollIndicators()}
            alwaysBounceVertical={false}
            keyboardShouldPersistTaps="handled"
            style={isScrolled && styles.ruledOff}
            contentContainerStyle={styles.content}
          >
            {children}
          </ScrollView>
          {/* At the top of a phone's sheet, news would cover Close, or the clip that it is about. */}
          {!isWide && <LayerNotices edge="bottom" />}
        </View>
        {footer && (
          <View style={[styles.footer, !isWide && [styles.ruledOff, styles.phoneFooter]]}>
            {footer}
          </View>
        )}
      </SheetFrame>
      {isAsking && <DiscardDialog onDiscard={close} onClose={() => setIsAsking(false)} />}
    </Backdrop>
  );
}

const useStyles = themedStyles((palette) => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: GUTTER,
    paddingVertical: 8,
  },
  titles: { flex: 1, gap: 2 },
  body: { flexGrow: 1, flexShrink: 1 },
  content: { flexGrow: 1, gap: 16, padding: GUTTER, paddingTop: 6 },
  footer: { gap: 10, padding: GUTTER, paddingTop: 6 },
  phoneFooter: { paddingTop: 10 },
  ruledOff: { borderTopWidth: StyleSheet.hairlineWidth, borderTopColor: palette.separator },
}));
