import type { FakeMidiDriver } from '@/test/fakes/fakeMidiDriver';
import type { TestSession } from '@/test/openTestSession';
import type { TestCore } from '@/test/startTestCore';

/** Long enough for a controller to enter its mode and be painted, and for a fake clip to be made. */
const SETTLING_MS = 200;

/** Plays scripted events one by one, on jest's fake timers. */
export async function replay(
  { fakes }: TestCore,
  ...events: Parameters<FakeMidiDriver['replay']>
): Promise<void> {
  for (const event of events) {
    fakes.midi.replay(event);
    await jest.advanceTimersByTimeAsync(SETTLING_MS);
  }
}

/** As "row,col", in the order they were tapped. */
export function filledPads({ session }: TestSession): string[] {
  return session.project.getState().clips.map(({ row, col }) => `${row},${col}`);
}
