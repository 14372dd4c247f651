import * as Haptics from 'expo-haptics';

import type { HapticKind } from '@/src/core/services';

const FEEDBACK: Record<HapticKind, () => Promise<void>> = {
  selection: () => Haptics.selectionAsync(),
  light: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light),
  medium: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
};

export function playHaptic(kind: HapticKind): void {
  void FEEDBACK[kind]();
}
