import { WAVEFORM_BAR_WIDTH, waveformLevels, waveformPath } from '@/src/components/waveformPath';
import { clamp, wrap } from '@/src/music/numbers';

const LINE_PITCH = WAVEFORM_BAR_WIDTH + 1;

/** All in points. `fromX` and `toX` are the part to draw, from the block's left edge. */
export interface WaveformView {
  loopWidth: number;
  offsetX: number;
  fromX: number;
  toX: number;
  height: number;
}

export interface WaveformRun {
  isRepeat: boolean;
  /** From `fromX`. */
  x: number;
  path: string;
}

/** A block's first pass and its repeats. The lines keep their places whichever part is drawn. */
export function blockWaveform(peaks: readonly number[], view: WaveformView): WaveformRun[] {
  const { loopWidth, offsetX, fromX, toX, height } = view;
  const levels = waveformLevels(peaks, Math.max(loopWidth, LINE_PITCH));
  const levelOf = (line: number): number => {
    const share = wrap(offsetX + (line + 0.5) * LINE_PITCH, loopWidth) / loopWidth;
    return levels[Math.floor(share * levels.length)];
  };

  const run = (firstLine: number, endLine: number, isRepeat: boolean): WaveformRun => {
    const shown = Array.from({ length: endLine - firstLine }, (_, line) =>
      levelOf(firstLine + line),
    );
    const path = waveformPath(shown, shown.length * LINE_PITCH, height);
    return { isRepeat, x: firstLine * LINE_PITCH - fromX, path };
  };

  const firstLine = Math.floor(fromX / LINE_PITCH);
  const endLine = Math.floor(toX / LINE_PITCH);
  const firstPassLines = Math.round((loopWidth - wrap(offsetX, loopWidth)) / LINE_PITCH);
  const repeatLine = clamp(firstPassLines, firstLine, endLine);
  return [run(firstLine, repeatLine, false), run(repeatLine, endLine, true)].filter(
    ({ path }) => path !== '',
  );
}
