import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { Button } from '@/src/components/Button';
import { EmptyState } from '@/src/components/EmptyState';
import { themedStyles } from '@/src/theme/themedStyles';

interface DeadEndProps {
  title: string;
  message: string;
  onRetry?(): void;
}

/** Stands in for a screen that cannot be shown, and offers the way back. */
export function DeadEnd({ title, message, onRetry }: DeadEndProps): ReactNode {
  const styles = useStyles();
  const router = useRouter();
  return (
    <SafeAreaView style={styles.page}>
      <ScrollView contentContainerStyle={styles.content}>
        <EmptyState
          icon="warning"
          title={title}
          message={message}
          action={{ label: 'Back to projects', run: () => router.dismissTo('/') }}
        >
          {onRetry && <Button kind="plain" label="Try again" onPress={onRetry} />}
        </EmptyState>
      </ScrollView>
    </SafeAreaView>
  );
}

const useStyles = themedStyles((palette) => ({
  page: { flex: 1, backgroundColor: palette.page },
  content: { flexGrow: 1 },
}));
