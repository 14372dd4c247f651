import { buildClip, buildProject } from '@/test/builders';

import { createSoundCache } from './soundCache';

const TIMING = { bpm: 120, meter: '4/4' };
const LOAD_MS = 100;

/** Sounds of 50 MB, so that two fit the budget and three do not. */
function setUp() {
  jest.useFakeTimers();
  const document = buildProject();
  const clips = [0, 1, 2, 3].map((row) => buildClip(document, { row, col: 2 }));
  const load = jest.fn(
    () => new Promise((resolve) => setTimeout(resolve, LOAD_MS, { bytes: 50e6 })),
  );
  const cache = createSoundCache({ load, onLoaded: jest.fn(), onFailed: jest.fn() });
  const cachedRows = () => clips.filter((clip) => cache.get(clip, TIMING)).map(({ row }) => row);
  async function need(...rows) {
    cache.need(
      rows.map((row) => clips[row]),
      TIMING,
    );
    await jest.advanceTimersByTimeAsync(rows.length * LOAD_MS);
  }
  return { cache, clips, load, cachedRows, need };
}

describe('the sound cache', () => {
  it('keeps every sound that is needed, whatever their size', async () => {
    const { need, cachedRows } = setUp();
    await need(0, 1, 2, 3);

    expect(cachedRows()).toEqual([0, 1, 2, 3]);
  });

  it('keeps the latest 128 MB of the others', async () => {
    const { need, cachedRows } = setUp();
    for (const row of [0, 1, 0, 2]) await need(row);
    await need();

    expect(cachedRows()).toEqual([0, 2]);
  });

  it('drops the sound of a take that is gone', async () => {
    const { cache, clips, need, cachedRows } = setUp();
    await need(0, 1);
    cache.forget(clips[0].audioPath);

    expect(cachedRows()).toEqual([1]);
  });

  it('loads a take once for clips that sound the same', async () => {
    const { cache, clips, load } = setUp();
    cache.need([clips[0], { ...clips[0], id: 'copy', row: 5, gainDb: -6 }], TIMING);
    await jest.advanceTimersByTimeAsync(2 * LOAD_MS);

    expect(load).toHaveBeenCalledTimes(1);
  });

  it('abandons an edit that a newer one has replaced', () => {
    const { cache, clips, load } = setUp();
    cache.need([{ ...clips[0], pitchSemitones: 1 }], TIMING);
    cache.need([{ ...clips[0], pitchSemitones: 2 }], TIMING);

    expect(load.mock.calls[0][2].aborted).toBe(true);
  });

  it('loads what is needed ahead of what only may be', async () => {
    const { cache, clips, cachedRows } = setUp();
    cache.preload(clips.slice(0, 3), TIMING);
    cache.need([clips[3]], TIMING);
    await jest.advanceTimersByTimeAsync(2 * LOAD_MS);

    expect(cachedRows()).toEqual([3]);
  });
});
