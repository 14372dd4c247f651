import type { BundleUrls } from '@/src/download/bundleNetwork';

/** Expo writes these two values into the bundle when the app is built. */
export function configuredBundleUrls(): BundleUrls | null {
  const primary = process.env.EXPO_PUBLIC_MODEL_PRIMARY_URL?.trim();
  const mirror = process.env.EXPO_PUBLIC_MODEL_MIRROR_URL?.trim();
  return primary && mirror ? { primary, mirror } : null;
}
