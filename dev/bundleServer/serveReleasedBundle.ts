import { readFileSync } from 'node:fs';

import { RELEASED_BUNDLE_PATH } from '@/training/releasedBundlePath';

import { startBundleServer, type BundleServer } from './bundleServer';

export function serveReleasedBundle(host?: string): Promise<BundleServer> {
  return startBundleServer(readFileSync(RELEASED_BUNDLE_PATH), host);
}
