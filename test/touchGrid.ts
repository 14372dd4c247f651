import { screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { passMs } from './renderApp';

/** Rows and columns count from 0. */
type KeyId = `pad-${number}-${number}` | `scene-${number}` | `stop-${number | 'all'}`;

async function fire(gestureId: string, states: State[]): Promise<void> {
  await passMs(0);
  fireGestureHandler(
    getByGestureTestId(gestureId),
    states.map((state) => ({ state })),
  );
  await passMs(0);
}

const RECOGNISED = [State.BEGAN, State.ACTIVE, State.END];

export function tapKey(key: KeyId): Promise<void> {
  return fire(`${key}-tap`, RECOGNISED);
}

export function holdKey(key: KeyId): Promise<void> {
  return fire(`${key}-hold`, RECOGNISED);
}

export function touchAndSlideOff(key: KeyId): Promise<void> {
  return fire(`${key}-tap`, [State.BEGAN, State.FAILED]);
}

export async function doubleTapKey(key: KeyId): Promise<void> {
  await tapKey(key);
  await tapKey(key);
}

/** What a screen reader says of a key, which is all that the key shows. */
export function keyLabel(key: KeyId): string {
  return screen.getByTestId(key, { includeHiddenElements: true }).props['aria-label'];
}
