import { usePathname, useRouter } from 'expo-router';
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

/** Stands in for a screen that cannot be shown, and offers the way back if there is one. */
export function DeadEnd({ title, message, onRetry }: DeadEndProps): ReactNode {
  const styles = useStyles();
  const router = useRouter();
  const goHome = { label: 'Back to projects', run: () => router.dismissTo('/') };
  const retry = onRetry && { label: 'Try again', run: onRetry };
  const [action, otherAction] = usePathname() === '/' ? [retry] : [goHome, retry];
  return (
    <SafeAreaView style={styles.page}>
      <ScrollView contentContainerStyle={styles.content}>
        <EmptyState icon="warning" title={title} message={message} action={action}>
          {otherAction && (
            <Button kind="plain" label={otherAction.label} onPress={otherAction.run} />
          )}
        </EmptyState>
      </ScrollView>
    </SafeAreaView>
  );
}

const useStyles = themedStyles((palette) => ({
  page: { flex: 1, backgroundColor: palette.page },
  content: { flexGrow: 1 },
}));
