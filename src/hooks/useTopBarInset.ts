import { useSafeAreaInsets } from 'react-native-safe-area-context';

const MIN_TOP_INSET = 10;

/** How far below the top of the window a bar's buttons start. */
export function useTopBarInset(): number {
  return Math.max(useSafeAreaInsets().top, MIN_TOP_INSET);
}
