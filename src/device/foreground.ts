import { AppState } from 'react-native';
import { createStore } from 'zustand/vanilla';

import type { ReadonlyStore } from '@/src/work/stores';

/** iOS is "inactive" under Control Centre or a share sheet, where the app is still on screen. */
export function watchForeground(): ReadonlyStore<boolean> {
  const isInForeground = createStore(() => AppState.currentState !== 'background');
  AppState.addEventListener('change', (state) => isInForeground.setState(state !== 'background'));
  return isInForeground;
}
