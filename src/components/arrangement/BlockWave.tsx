import type { ReactNode } from 'react';
import Svg, { Path } from 'react-native-svg';

import { WAVEFORM_BAR_WIDTH } from '@/src/components/waveformPath';
import { usePeaks } from '@/src/hooks/usePeaks';
import { isLoaded, playedBars } from '@/src/project/queries';
import type { Clip } from '@/src/project/records';
import { usePalette } from '@/src/theme/usePalette';

import { blockWaveform } from './blockWaveform';

const REPEAT_OPACITY = 0.5;
const MARGIN_SHARE = 0.12;

interface BlockWaveProps {
  clip: Clip;
  offsetBars: number;
  fromBars: number;
  toBars: number;
  barWidth: number;
  height: number;
}

export function BlockWave({
  clip,
  offsetBars,
  fromBars,
  toBars,
  barWidth,
  height,
}: BlockWaveProps): ReactNode {
  const { fill } = usePalette().columns[clip.col];
  const peaks = usePeaks(isLoaded(clip) ? clip.audioPath : null);
  const margin = Math.round(height * MARGIN_SHARE);
  const view = {
    loopWidth: playedBars(clip) * barWidth,
    offsetX: offsetBars * barWidth,
    fromX: Math.floor(fromBars * barWidth),
    toX: toBars * barWidth,
    height: height - 2 * margin,
  };
  const runs = blockWaveform(clip.reversed ? [...peaks].reverse() : peaks, view);

  return (
    <Svg
      width={view.toX - view.fromX}
      height={view.height}
      style={{ position: 'absolute', left: view.fromX, bottom: margin }}
    >
      {runs.map(({ isRepeat, x, path }) => (
        <Path
          key={String(isRepeat)}
          d={path}
          transform={`translate(${x})`}
          stroke={fill}
          strokeOpacity={isRepeat ? REPEAT_OPACITY : 1}
          strokeWidth={WAVEFORM_BAR_WIDTH}
          strokeLinecap="round"
        />
      ))}
    </Svg>
  );
}
