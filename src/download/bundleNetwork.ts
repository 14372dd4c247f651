import type { ReadonlyStore } from '@/src/work/stores';

import type { BundleSource } from './modelBundle';

export type BundleUrls = Record<BundleSource, string>;
export type BundleResponse = Pick<Response, 'ok' | 'status' | 'headers' | 'body'>;

interface BundleRequest {
  method: 'HEAD' | 'GET';
  headers: Record<string, string>;
  credentials: 'omit';
  signal: AbortSignal;
}

/** The app's only use of the network. */
export interface BundleNetwork {
  /** Null in a build that was given no addresses. */
  urls: BundleUrls | null;
  isOnline: ReadonlyStore<boolean>;
  fetch(url: string, request: BundleRequest): Promise<BundleResponse>;
  sha256(bytes: Uint8Array<ArrayBuffer>): Promise<ArrayBuffer>;
}
