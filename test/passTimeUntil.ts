import { setTimeout as waitRealMs } from 'node:timers/promises';

const FAKE_MS_PER_TURN = 250;
const MOST_TURNS = 20_000;

/** Gives sockets and native libraries a turn, then moves the fake clock on. */
export async function passOneTurn(fakeMs = FAKE_MS_PER_TURN): Promise<void> {
  await waitRealMs(1);
  await jest.advanceTimersByTimeAsync(fakeMs);
}

export async function passTimeUntil(isDone: () => boolean, turn = passOneTurn): Promise<void> {
  for (let count = 0; !isDone(); count += 1) {
    if (count === MOST_TURNS) throw new Error('Waited too long');
    await turn();
  }
}
