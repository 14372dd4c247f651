import { readFileSync } from 'node:fs';

import { RELEASED_BUNDLE } from '@/src/model/releasedBundle';
import { RELEASED_BUNDLE_PATH } from '@/training/releasedBundlePath';

import { MemoryFileStore } from './fakes/memoryFileStore';

/** The app's documents as a finished download leaves them. */
export function documentsWithModel(): MemoryFileStore {
  return new MemoryFileStore(
    new Map([[`model/${RELEASED_BUNDLE.checksum}.onnx`, readFileSync(RELEASED_BUNDLE_PATH)]]),
  );
}
