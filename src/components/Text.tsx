import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import {
  FITTED_FONT_SCALE,
  LARGE_FONT_SCALE,
  TYPE,
  type TextVariant,
} from '@/src/theme/typography';
import { usePalette } from '@/src/theme/usePalette';

const TONES = {
  primary: 'text',
  secondary: 'secondaryText',
  accent: 'accentText',
  danger: 'dangerText',
  success: 'successText',
} as const;

/** Any larger, and one word of these would not fit across a phone. */
const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  largeTitle: LARGE_FONT_SCALE,
  sidebarTitle: LARGE_FONT_SCALE,
};

export type TextTone = keyof typeof TONES;

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  tone?: TextTone;
  /** For a column's colour or text on a fill. It takes the place of `tone`. */
  color?: string;
  /** For a surface that cannot grow: one line, following the system's text size only so far. */
  fitted?: boolean;
}

export function Text({
  variant = 'body',
  tone = 'primary',
  color,
  fitted = false,
  style,
  ...props
}: TextProps): ReactNode {
  const palette = usePalette();
  return (
    <NativeText
      numberOfLines={fitted ? 1 : undefined}
      maxFontSizeMultiplier={fitted ? FITTED_FONT_SCALE : MAX_FONT_SCALES[variant]}
      style={[TYPE[variant], { color: color ?? palette[TONES[tone]] }, style]}
      {...props}
    />
  );
}
