import { createStore } from 'zustand/vanilla';

import { startAutosave } from './autosave';

beforeEach(() => jest.useFakeTimers());

function setUp() {
  const store = createStore(() => 0);
  const save = jest.fn().mockResolvedValue(undefined);
  const onFailure = jest.fn();
  return { store, save, onFailure, autosave: startAutosave({ store, save, onFailure }) };
}

test('a change is saved without waiting', async () => {
  const { store, save } = setUp();

  store.setState(1);
  await jest.advanceTimersByTimeAsync(0);

  expect(save.mock.calls).toEqual([[1]]);
});

test('a burst of changes is saved as its first and its last', async () => {
  const { store, save } = setUp();

  for (let value = 1; value <= 10; value += 1) {
    store.setState(value);
    await jest.advanceTimersByTimeAsync(16);
  }
  await jest.advanceTimersByTimeAsync(1000);

  expect(save.mock.calls).toEqual([[1], [10]]);
});

test('a failed save is tried again with no further change', async () => {
  const { store, save } = setUp();
  save.mockRejectedValueOnce(new Error('Full'));

  store.setState(1);
  await jest.advanceTimersByTimeAsync(60_000);

  expect(save.mock.calls).toEqual([[1], [1]]);
});

test('a failure is reported once, however often it is tried again', async () => {
  const { store, save, onFailure } = setUp();
  save.mockRejectedValue(new Error('Full'));

  store.setState(1);
  await jest.advanceTimersByTimeAsync(60_000);

  expect(onFailure).toHaveBeenCalledTimes(1);
});

test('nothing is saved after it is stopped', async () => {
  const { store, save, autosave } = setUp();

  await autosave.stop();
  store.setState(1);
  await autosave.flush();

  expect(save).not.toHaveBeenCalled();
});
