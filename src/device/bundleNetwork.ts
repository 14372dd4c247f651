import { CryptoDigestAlgorithm, digest } from 'expo-crypto';
import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import { fetch } from 'expo/fetch';
import { createStore } from 'zustand/vanilla';

import type { BundleNetwork } from '@/src/download/bundleNetwork';

import { configuredBundleUrls } from './bundleUrls';

export function createDeviceBundleNetwork(): BundleNetwork {
  const isOnline = createStore<boolean>(() => true);
  const follow = ({ isConnected }: NetworkState): void => isOnline.setState(isConnected !== false);
  addNetworkStateListener(follow);
  void getNetworkStateAsync().then(follow);

  return {
    urls: configuredBundleUrls(),
    isOnline,
    fetch,
    sha256: (bytes) => digest(CryptoDigestAlgorithm.SHA256, bytes),
  };
}
