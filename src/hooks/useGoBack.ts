import { useNavigation, useRouter } from 'expo-router';
import { useCallback } from 'react';

/** Leaves this screen or sheet. One opened by a link has nothing behind it, and leads home. */
export function useGoBack(): () => void {
  const navigation = useNavigation();
  const router = useRouter();
  return useCallback(() => {
    // A second press can arrive before the first is drawn, and must not close what lies behind.
    if (!navigation.isFocused()) return;
    if (navigation.canGoBack()) navigation.goBack();
    else router.replace('/');
  }, [navigation, router]);
}
