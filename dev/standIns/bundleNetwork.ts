import { createStore } from 'zustand/vanilla';

import { configuredBundleUrls } from '@/src/device/bundleUrls';
import type { BundleNetwork } from '@/src/download/bundleNetwork';

export function createBrowserBundleNetwork(): BundleNetwork {
  const isOnline = createStore(() => navigator.onLine);
  window.addEventListener('online', () => isOnline.setState(true));
  window.addEventListener('offline', () => isOnline.setState(false));

  return {
    urls: configuredBundleUrls(),
    isOnline,
    fetch: (url, request) => fetch(url, request),
    sha256: (bytes) => crypto.subtle.digest('SHA-256', bytes),
  };
}
