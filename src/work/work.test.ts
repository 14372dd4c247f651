import { CancelledError, runInSlices } from './work';

jest.useFakeTimers();

function* workFor(durationMs) {
  for (let doneMs = 0; doneMs < durationMs; doneMs += 1) {
    jest.advanceTimersByTime(1);
    yield;
  }
}

test('the screen gets a turn after every 5 ms of work', async () => {
  const startMs = Date.now();
  const turnsMs = [];

  await runInSlices(workFor(17), async () => turnsMs.push(Date.now() - startMs));

  expect(turnsMs).toEqual([5, 10, 15]);
});

test('cancelled work gets no further slice', async () => {
  const startMs = Date.now();
  const cancellation = new AbortController();

  const running = runInSlices(workFor(17), async () => cancellation.abort(), cancellation.signal);

  await expect(running).rejects.toThrow(CancelledError);
  expect(Date.now() - startMs).toBe(5);
});
