import { average } from '@/src/music/statistics';

export const WAVEFORM_BAR_WIDTH = 2;
const BAR_GAP = 1;
const BAR_PITCH = WAVEFORM_BAR_WIDTH + BAR_GAP;
/** Its round caps make this a dot. */
const SILENT_LENGTH = 0.1;

/** Half the tallest and half the mean: hits stand out, yet a busy clip is not one solid block. */
function levelOf(peaks: readonly number[]): number {
  if (peaks.length === 0) return 0;
  const mean = average(peaks);
  return (Math.max(...peaks) + mean) / 2;
}

/** The level, from 0 to 1, of each bar that fits in this width. */
export function waveformLevels(peaks: readonly number[], width: number): number[] {
  const barCount = Math.max(0, Math.floor((width + BAR_GAP) / BAR_PITCH));
  return Array.from({ length: barCount }, (_, bar) => {
    const first = Math.floor((bar * peaks.length) / barCount);
    const end = Math.floor(((bar + 1) * peaks.length) / barCount);
    return levelOf(peaks.slice(first, Math.max(end, first + 1)));
  });
}

/** Mirrored bars as one SVG path, to be stroked `WAVEFORM_BAR_WIDTH` wide with round caps. */
export function waveformPath(peaks: readonly number[], width: number, height: number): string {
  const levels = waveformLevels(peaks, width);
  const firstX = (width - (levels.length - 1) * BAR_PITCH) / 2;
  const tallest = height - WAVEFORM_BAR_WIDTH;
  return levels
    .map((level, bar) => {
      const length = Math.max(SILENT_LENGTH, level * tallest);
      const top = (height - length) / 2;
      return `M${(firstX + bar * BAR_PITCH).toFixed(0)} ${top.toFixed(1)}v${length.toFixed(1)}`;
    })
    .join('');
}
