import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { SafeAreaView, useSafeAreaInsets } from 'react-native-safe-area-context';

import { useGoBack } from '@/src/hooks/useGoBack';
import { useIsScrolledPast } from '@/src/hooks/useIsScrolledPast';
import { GUTTER, READING_WIDTH } from '@/src/theme/sizes';
import { themedStyles } from '@/src/theme/themedStyles';

import { HeaderButton } from './HeaderButton';
import { Text } from './Text';
import { TopBar } from './TopBar';

const SECTION_GAP = 24;
const LARGE_TITLE_HEIGHT = 40;

interface PageProps {
  title: string;
  children: ReactNode;
}

/** A pushed screen of grouped lists. Its large title moves into the bar once it scrolls away. */
export function Page({ title, children }: PageProps): ReactNode {
  const styles = useStyles();
  const goBack = useGoBack();
  const [isTitleInBar, onScroll] = useIsScrolledPast(LARGE_TITLE_HEIGHT);
  const paddingBottom = useSafeAreaInsets().bottom + SECTION_GAP;
  return (
    <SafeAreaView edges={['left', 'right']} style={styles.page}>
      <TopBar
        title={isTitleInBar ? title : undefined}
        leading={<HeaderButton icon="back" label="Back" onPress={goBack} />}
      />
      <ScrollView
        onScroll={onScroll}
        style={isTitleInBar && styles.underBar}
        contentContainerStyle={[styles.column, { paddingBottom }]}
      >
        <Text accessibilityRole="header" variant="largeTitle">
          {title}
        </Text>
        {children}
      </ScrollView>
    </SafeAreaView>
  );
}

const useStyles = themedStyles((palette) => ({
  page: { flex: 1, backgroundColor: palette.canvas },
  underBar: { borderTopWidth: StyleSheet.hairlineWidth, borderTopColor: palette.separator },
  column: {
    flexGrow: 1,
    width: '100%',
    maxWidth: READING_WIDTH,
    alignSelf: 'center',
    gap: SECTION_GAP,
    paddingTop: 4,
    paddingHorizontal: GUTTER,
  },
}));
