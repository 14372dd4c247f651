import { createHash } from 'node:crypto';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { BundleNetwork, BundleUrls } from '@/src/download/bundleNetwork';

export interface FakeBundleNetwork extends BundleNetwork {
  isOnline: StoreApi<boolean>;
}

/** Node's own fetch, for a server that the test started, and a connection that it can switch off. */
export function createFakeBundleNetwork(urls: BundleUrls | null): FakeBundleNetwork {
  return {
    urls,
    isOnline: createStore<boolean>(() => true),
    fetch: (url, request) => fetch(url, request),
    sha256: async (bytes) => new Uint8Array(createHash('sha256').update(bytes).digest()).buffer,
  };
}
