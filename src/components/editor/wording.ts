import { STYLE_LABELS } from '@/src/composer/styleNames';
import {
  formatBars,
  formatBpm,
  formatCount,
  formatDuration,
  joinDetails,
} from '@/src/components/format';
import { CATEGORIES } from '@/src/music/categories';
import { keyName } from '@/src/music/key';
import { secondsPerBar } from '@/src/music/time';
import { hasKeyMismatch, hasTempoMismatch } from '@/src/project/mismatch';
import { keyOf, playedBars, timingOf, type Pad } from '@/src/project/queries';
import type { Clip, Project } from '@/src/project/records';

export const SOURCE_NAMES: Record<Clip['source'], string> = { model: 'Model', preview: 'Preview' };

/** "Melody · Model · 4 bars · 8.0 s", as the clip plays now. */
export function clipSummary(clip: Clip, project: Project): string {
  const bars = playedBars(clip);
  const seconds = bars * secondsPerBar(timingOf(project));
  return joinDetails(
    clip.category,
    SOURCE_NAMES[clip.source],
    formatBars(bars),
    formatDuration(seconds),
  );
}

/** What it takes, with the prompt, to make the same clip again. */
export function clipOrigin({ style, seed }: Clip): string {
  return joinDetails(STYLE_LABELS[style], `Seed ${seed}`);
}

/** What the mismatch badge means for this clip, or null if it has none. */
export function mismatchNote(clip: Clip, project: Project): string | null {
  const madeIn = keyName(keyOf(clip.madeIn));
  const differences = [
    hasKeyMismatch(clip, project) &&
      `Made in ${madeIn}, and not transposed to ${keyName(keyOf(project))}.`,
    hasTempoMismatch(clip, project) &&
      `Made at ${formatBpm(clip.madeIn.bpm)}, and stretched to play at ${project.bpm}.`,
  ].filter(Boolean);
  return differences.length > 0
    ? `${differences.join(' ')} A new take will match the project.`
    : null;
}

export function padName({ row, col }: Pad): string {
  return `${CATEGORIES[col]} in row ${row + 1}`;
}

/** What is lost when a clip is deleted or replaced. */
export function lossWarning(blockCount: number): string {
  const finality = 'This cannot be undone.';
  return blockCount === 0
    ? finality
    : `Its ${formatCount(blockCount, 'block')} in the arrangement will be removed too. ${finality}`;
}
