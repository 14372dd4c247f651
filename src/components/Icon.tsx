import { SymbolView } from 'expo-symbols';
import type { ReactNode } from 'react';
import { PixelRatio, Platform, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { usePalette } from '@/src/theme/usePalette';

import { SHAPE_VIEW_BOX, SHAPES, SYMBOLS, type IconName } from './icons';

const DEFAULT_SIZE = 22;

interface IconProps {
  name: IconName;
  size?: number;
  /** The accent, unless given. */
  color?: string;
}

function isShape(name: IconName): name is keyof typeof SHAPES {
  return name in SHAPES;
}

function Glyph({ name, size, color }: Required<IconProps>): ReactNode {
  if (isShape(name)) {
    return (
      <Svg width={size} height={size} viewBox={SHAPE_VIEW_BOX}>
        <Path d={SHAPES[name]} fill={color} fillRule="evenodd" />
      </Svg>
    );
  }
  const [ios, material] = SYMBOLS[name];
  // Android draws a symbol as text, which the system's text size would push out of its box.
  const textScale = Platform.OS === 'android' ? PixelRatio.getFontScale() : 1;
  return (
    <SymbolView
      name={{ ios, android: material, web: material }}
      size={size / textScale}
      style={{ width: size, height: size }}
      tintColor={color}
    />
  );
}

/** Decoration only: the control around it carries the label. */
export function Icon({ name, size = DEFAULT_SIZE, color }: IconProps): ReactNode {
  const { accent } = usePalette();
  return (
    <View aria-hidden>
      <Glyph name={name} size={size} color={color ?? accent} />
    </View>
  );
}
