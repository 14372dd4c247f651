import Share from 'react-native-share';

import type { ShareSheet } from '@/src/export/shareSheet';

export function createDeviceShare(): ShareSheet {
  return {
    async open(fileUris) {
      // On Android `urls` asks for apps that take several files, which leaves many audio apps out.
      const files = fileUris.length === 1 ? { url: fileUris[0] } : { urls: fileUris };
      // The names travel percent-encoded in the addresses. Android would append a `filename` to the path.
      await Share.open({ ...files, type: 'audio/x-wav', failOnCancel: false });
    },
  };
}
