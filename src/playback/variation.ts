import { timingOf, type LoadedClip } from '@/src/project/queries';

import type { Bar } from './barClock';
import { freshPart, type Material } from './barPlan';
import { passageOf, type Passage } from './deck';
import { LAUNCH_MARGIN_FRAMES } from './margins';
import { barsOf, type Transport } from './transport';

/** A take that is tried out in place of its column's clip. */
export interface Variation {
  wanted: LoadedClip;
  /** The variation before it plays on until the wanted one is ready. */
  heard?: { clip: LoadedClip; startFrame: number };
}

export function startVariation(variation: Variation, frame: number, material: Material): Variation {
  const { wanted, heard } = variation;
  if (heard?.clip.audioPath === wanted.audioPath) return variation;
  if (!material.soundOf(wanted, timingOf(material.document.project))) return variation;
  return { wanted, heard: { clip: wanted, startFrame: frame + LAUNCH_MARGIN_FRAMES } };
}

/** In the song each block has a phrase of its own, so the column's block is followed, or any. */
function elapsedBarsFor({ col }: LoadedClip, { parts, launcher }: Bar): number {
  const followed = parts.find(({ clip }) => clip.col === col) ?? parts.at(0);
  return followed?.elapsedBars ?? launcher.phraseBar;
}

/** It keeps to the transport's phrase, or loops from its top when there is none. */
export function variationPassages(
  variation: Variation | null,
  transport: Transport,
  material: Material,
): Passage[] {
  if (!variation?.heard) return [];
  const { clip, startFrame } = variation.heard;
  if (transport.phase !== 'rolling') {
    const timing = timingOf(material.document.project);
    const part = freshPart({ clip, elapsedBars: 0 }, timing, material);
    return part ? [passageOf(part, { startFrame, endFrame: Infinity, timing })] : [];
  }
  return barsOf(transport).flatMap((bar) => {
    const part = freshPart({ clip, elapsedBars: elapsedBarsFor(clip, bar) }, bar.timing, material);
    return part ? passageOf(part, bar) : [];
  });
}
