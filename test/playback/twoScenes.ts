import type { LoadedClip } from '@/src/project/queries';

import { createOfflineRig, type OfflineRig } from './offlineAudio';
import { constant } from './signals';

type Clips = Record<'lead1' | 'melody1' | 'lead2' | 'vocal2', LoadedClip>;

/** Each clip is a different constant, so the output's value says which are heard. */
export async function twoScenes(): Promise<OfflineRig & Clips> {
  const rig = createOfflineRig();
  const lead1 = await rig.addClip({ row: 0, col: 2 }, constant(0.01));
  const melody1 = await rig.addClip({ row: 0, col: 3 }, constant(0.02));
  const lead2 = await rig.addClip({ row: 1, col: 2 }, constant(0.1));
  const vocal2 = await rig.addClip({ row: 1, col: 6 }, constant(0.2));
  return { ...rig, lead1, melody1, lead2, vocal2 };
}
