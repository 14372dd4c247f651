import { useWindowDimensions } from 'react-native';

const SHORT_UNDER_HEIGHT = 740;

/** On a short screen, pictures give up room, so that every control stays in view. */
export function useIsShort(): boolean {
  return useWindowDimensions().height < SHORT_UNDER_HEIGHT;
}
