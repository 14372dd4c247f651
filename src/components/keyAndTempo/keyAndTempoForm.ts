import { z } from 'zod';

import { KEY_MODES, KEY_ROOTS } from '@/src/music/key';
import { bpmInput } from '@/src/project/inputs';

export const keyAndTempoForm = z.object({
  bpm: bpmInput,
  key: z.object({ root: z.enum(KEY_ROOTS), mode: z.enum(KEY_MODES) }),
});
