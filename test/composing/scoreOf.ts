import type { Score } from '@/src/synth/score';

import type { ComposedClip } from './composeRow';

export function scoreOf({ context, notes, sound }: ComposedClip, seed: number): Score {
  const { category, bars, bpm, meter, swing } = context;
  return { category, bars, bpm, meter, swing, notes, sound, seed };
}
