import { act, fireEvent, screen } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import type { ReactNode } from 'react';

import { CoreContext } from '@/src/hooks/useCore';

import { passOneTurn, passTimeUntil } from './passTimeUntil';
import type { TestCore } from './startTestCore';

/** Moves the fake clock on, letting promises and screens catch up. */
export function passMs(durationMs: number): Promise<void> {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** For work that fake time alone does not finish, such as a real download. */
export function passTimeOnScreenUntil(
  isDone: () => boolean,
  fakeMsPerTurn?: number,
): Promise<void> {
  return passTimeUntil(isDone, () => act(() => passOneTurn(fakeMsPerTurn)));
}

/** Shows the real routes over an app from `startTestCore` or `openTestSession`. */
export async function renderApp({ core }: Pick<TestCore, 'core'>, initialUrl = '/'): Promise<void> {
  function WithCore({ children }: { children: ReactNode }): ReactNode {
    return <CoreContext value={core}>{children}</CoreContext>;
  }
  renderRouter('app', { initialUrl, wrapper: WithCore });
  await passMs(0);
}

export async function press(name: string | RegExp, role = 'button'): Promise<void> {
  fireEvent.press(screen.getByRole(role, { name }));
  await passMs(0);
}

export async function typeInto(label: string, text: string): Promise<void> {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await passMs(0);
}
