import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import { SHADOW } from '@/src/theme/sizes';
import { themedStyles } from '@/src/theme/themedStyles';

const THICKNESS = 4;

interface SliderTrackProps {
  position: SharedValue<number>;
  /** The position that the fill grows from. */
  origin: number;
  lengthPoints: number;
  thumbSize: number;
  vertical: boolean;
  color: string;
}

/** Each part lies centred in the slider and is moved by a transform, so a drag lays nothing out. */
export function SliderTrack({
  position,
  origin,
  lengthPoints,
  thumbSize,
  vertical,
  color,
}: SliderTrackProps): ReactNode {
  const styles = useStyles();
  const travelPoints = Math.max(0, lengthPoints - thumbSize);
  const originPoints = (origin - 0.5) * (origin === 0 ? lengthPoints : travelPoints);

  const thumbPlace = useAnimatedStyle(() => {
    const offset = (position.get() - 0.5) * travelPoints;
    return { transform: [vertical ? { translateY: -offset } : { translateX: offset }] };
  });

  const fillPlace = useAnimatedStyle(() => {
    const thumbPoints = (position.get() - 0.5) * travelPoints;
    const middle = (thumbPoints + originPoints) / 2;
    const share = Math.abs(thumbPoints - originPoints) / Math.max(1, lengthPoints);
    return {
      transform: vertical
        ? [{ translateY: -middle }, { scaleY: share }]
        : [{ translateX: middle }, { scaleX: share }],
    };
  });

  const thumbShape = { width: thumbSize, height: thumbSize, borderRadius: thumbSize / 2 };
  return (
    <>
      <View style={[styles.track, vertical ? styles.upright : styles.level]}>
        <Animated.View style={[styles.fill, { backgroundColor: color }, fillPlace]} />
      </View>
      {lengthPoints > 0 && <Animated.View style={[styles.thumb, thumbShape, thumbPlace]} />}
    </>
  );
}

const useStyles = themedStyles((palette) => ({
  track: { overflow: 'hidden', borderRadius: THICKNESS / 2, backgroundColor: palette.track },
  level: { width: '100%', height: THICKNESS },
  upright: { flex: 1, width: THICKNESS },
  fill: { flex: 1 },
  thumb: { position: 'absolute', backgroundColor: palette.thumb, boxShadow: SHADOW.raised },
}));
