import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { OPACITY } from '@/src/theme/sizes';

import { Slider } from '../Slider';
import { Text } from '../Text';

interface StripSliderProps extends ComponentProps<typeof Slider> {
  caption: string;
}

/** A small slider under its caption and value. */
export function StripSlider({ caption, ...slider }: StripSliderProps): ReactNode {
  return (
    <View>
      <View aria-hidden style={[styles.words, slider.disabled && styles.disabled]}>
        <Text variant="value" tone="secondary" fitted adjustsFontSizeToFit style={styles.word}>
          {caption}
        </Text>
        <Text variant="value" fitted adjustsFontSizeToFit style={styles.word}>
          {slider.format(slider.value)}
        </Text>
      </View>
      <Slider smallThumb {...slider} />
    </View>
  );
}

const styles = StyleSheet.create({
  // The words lie within the slider's touch area, which is taller than what it draws.
  words: { flexDirection: 'row', justifyContent: 'space-between', marginBottom: -8 },
  word: { flexShrink: 1 },
  disabled: { opacity: OPACITY.disabled },
});
