import { z } from 'zod';

import type { BundleRelease } from '@/src/model/releasedBundle';

export const modelBundleSchema = z.object({
  version: z.string(),
  sizeBytes: z.int(),
  downloadedBytes: z.int(),
  source: z.enum(['primary', 'mirror']),
  status: z.enum(['absent', 'downloading', 'paused', 'verifying', 'ready', 'failed']),
  checksum: z.string(),
});
export type ModelBundle = z.infer<typeof modelBundleSchema>;
export type BundleSource = ModelBundle['source'];

export function absentBundle({ version, sizeBytes, checksum }: BundleRelease): ModelBundle {
  return { version, sizeBytes, checksum, downloadedBytes: 0, source: 'primary', status: 'absent' };
}
