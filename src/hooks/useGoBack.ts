import { useRouter } from 'expo-router';
import { useCallback } from 'react';

/** Leaves this screen or sheet. One opened by a link has nothing behind it, and leads home. */
export function useGoBack(): () => void {
  const router = useRouter();
  return useCallback(() => (router.canGoBack() ? router.back() : router.replace('/')), [router]);
}
