import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { SafeAreaView, useSafeAreaInsets } from 'react-native-safe-area-context';

import { useGoBack } from '@/src/hooks/useGoBack';
import { GUTTER, READING_WIDTH } from '@/src/theme/sizes';
import { themedStyles } from '@/src/theme/themedStyles';

import { HeaderButton } from './HeaderButton';
import { Text } from './Text';
import { TopBar } from './TopBar';

const SECTION_GAP = 24;

interface PageProps {
  title: string;
  children: ReactNode;
}

/** A pushed screen: Back, a large title and a scrolling column of grouped lists. */
export function Page({ title, children }: PageProps): ReactNode {
  const styles = useStyles();
  const goBack = useGoBack();
  const paddingBottom = useSafeAreaInsets().bottom + SECTION_GAP;
  return (
    <SafeAreaView edges={['left', 'right']} style={styles.page}>
      <TopBar leading={<HeaderButton icon="back" label="Back" onPress={goBack} />} />
      <ScrollView contentContainerStyle={[styles.column, { paddingBottom }]}>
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
