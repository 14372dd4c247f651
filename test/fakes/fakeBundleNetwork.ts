import { createHash } from 'node:crypto';
import { runInThisContext } from 'node:vm';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { BundleNetwork, BundleUrls } from '@/src/download/bundleNetwork';

/** Inside the screen tests' sandbox, `fetch` is Expo's, with its native side mocked away. */
const nodeFetch: typeof fetch = runInThisContext('fetch');

export interface FakeBundleNetwork extends BundleNetwork {
  isOnline: StoreApi<boolean>;
}

/** Node's own fetch, for a server that the test started, and a connection that it can switch off. */
export function createFakeBundleNetwork(urls: BundleUrls | null): FakeBundleNetwork {
  return {
    urls,
    isOnline: createStore<boolean>(() => true),
    fetch: nodeFetch,
    sha256: async (bytes) => new Uint8Array(createHash('sha256').update(bytes).digest()).buffer,
  };
}

/** Node loads its HTTP client at the first request, which on a fake clock would look like a stall. */
export async function connectToBundleServer(urls: BundleUrls): Promise<FakeBundleNetwork> {
  await nodeFetch(`${urls.primary}/warm-up`);
  return createFakeBundleNetwork(urls);
}
