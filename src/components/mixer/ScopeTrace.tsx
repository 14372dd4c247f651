import { useMemo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedProps, useSharedValue } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';

import { useEveryFrame } from '@/src/hooks/useEveryFrame';
import type { Size } from '@/src/hooks/useMeasuredSize';
import { useSession } from '@/src/hooks/useSession';
import { usePalette } from '@/src/theme/usePalette';

import { BAR_WIDTH_POINTS, createSpectrumTrace, createWaveformTrace } from './scopeTraces';
import { useIsMakingSound } from './useIsMakingSound';

const AnimatedPath = Animated.createAnimatedComponent(Path);

const VIEWS = {
  Waveform: { createTrace: createWaveformTrace, strokeWidth: 2 },
  FFT: { createTrace: createSpectrumTrace, strokeWidth: BAR_WIDTH_POINTS },
};
export type ScopeView = keyof typeof VIEWS;

export function ScopeTrace({ view, size }: { view: ScopeView; size: Size }): ReactNode {
  const { playback } = useSession();
  const { accent, track } = usePalette();
  const isMakingSound = useIsMakingSound();
  const { createTrace, strokeWidth } = VIEWS[view];
  const trace = useMemo(() => createTrace(size), [createTrace, size]);
  const path = useSharedValue(trace(null));
  const drawn = useAnimatedProps(() => ({ d: path.get() }));
  useEveryFrame(() => path.set(trace(isMakingSound ? playback.meters : null)), isMakingSound);

  return (
    <Svg
      {...size}
      style={StyleSheet.absoluteFill}
      fill="none"
      strokeWidth={strokeWidth}
      strokeLinejoin="round"
    >
      {isMakingSound ? (
        <AnimatedPath animatedProps={drawn} stroke={accent} />
      ) : (
        <Path d={trace(null)} stroke={track} />
      )}
    </Svg>
  );
}
