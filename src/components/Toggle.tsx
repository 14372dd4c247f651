import type { ReactNode } from 'react';
import { Switch } from 'react-native';

import { usePalette } from '@/src/theme/usePalette';

interface ToggleProps {
  /** Read by a screen reader. */
  label: string;
  value: boolean;
  onChange(value: boolean): void;
}

/** The system's switch, in the app's colours. */
export function Toggle({ label, value, onChange }: ToggleProps): ReactNode {
  const { accent, track, thumb } = usePalette();
  return (
    <Switch
      accessibilityLabel={label}
      value={value}
      onValueChange={onChange}
      thumbColor={thumb}
      trackColor={{ false: track, true: accent }}
    />
  );
}
