import * as fc from 'fast-check';

import { changeProject, removeClip } from '@/src/project/edits';
import { isLoaded, loadedClipsInRow } from '@/src/project/queries';
import { projectDocumentSchema } from '@/src/project/records';
import { BASS, createGenerationRig, DRUMS, JOB_MS, LEAD } from '@/test/generationRig';

jest.useFakeTimers();
const wait = jest.advanceTimersByTimeAsync;

describe('tapped pads', () => {
  test('are generated one at a time, in tap order', async () => {
    const { generation, clipOn } = createGenerationRig();
    const states = () => [LEAD, DRUMS, BASS].map((pad) => clipOn(pad).state);
    [LEAD, DRUMS, BASS].forEach(generation.fillPad);

    await wait(0);
    expect(states()).toEqual(['generating', 'queued', 'queued']);
    await wait(JOB_MS);
    expect(states()).toEqual(['loaded', 'generating', 'queued']);
  });

  test('read their row when they start, so a Bass hears the Drums tapped just before', async () => {
    const { generation, preview } = createGenerationRig();
    [DRUMS, BASS].forEach(generation.fillPad);
    await wait(JOB_MS);

    expect(preview.calls[1].context.rowParts).toMatchObject([
      { category: 'Drums', notes: [{ pitch: 36 }] },
    ]);
  });

  test('ignore another tap while they wait', async () => {
    const { generation, preview } = createGenerationRig();
    [DRUMS, DRUMS].forEach(generation.fillPad);
    await wait(3 * JOB_MS);

    expect(preview.calls).toHaveLength(1);
  });

  test('leave a job record with its start and finish', async () => {
    const { generation, project, clipOn } = createGenerationRig();
    generation.fillPad(DRUMS);
    await wait(JOB_MS);

    const [job] = project.getState().generationJobs;
    expect(job).toMatchObject({
      clipId: clipOn(DRUMS).id,
      priority: 'user',
      status: 'done',
      attempt: 1,
    });
    expect(Date.parse(job.finishedAt) - Date.parse(job.startedAt)).toBe(JOB_MS);
  });

  test('record the tempo they were made at, even if it changes meanwhile', async () => {
    const { generation, project, clipOn } = createGenerationRig();
    generation.fillPad(DRUMS);
    await wait(JOB_MS / 2);
    project.edit(changeProject({ bpm: 90 }));
    await wait(JOB_MS);

    expect(clipOn(DRUMS).madeIn.bpm).toBe(240);
  });
});

describe('a failure', () => {
  async function failOnce() {
    const rig = createGenerationRig();
    rig.preview.failure = new Error('Out of memory');
    rig.generation.fillPad(BASS);
    await wait(JOB_MS);
    rig.preview.failure = null;
    return rig;
  }

  test('makes the pad Failed', async () => {
    const { clipOn } = await failOnce();
    expect(clipOn(BASS)).toMatchObject({
      state: 'failed',
      error: 'The device reported: Out of memory',
    });
  });

  test('says why in a notice', async () => {
    const { messages } = await failOnce();
    expect(messages()).toEqual([
      'Bass in row 1 could not be generated. The device reported: Out of memory',
    ]);
  });

  test('is retried by a tap', async () => {
    const { generation, clipOn } = await failOnce();
    generation.fillPad(BASS);
    await wait(JOB_MS);

    expect(clipOn(BASS)).toMatchObject({ state: 'loaded', error: undefined });
  });

  test('makes the retry a second attempt', async () => {
    const { generation, project } = await failOnce();
    generation.fillPad(BASS);

    expect(project.getState().generationJobs).toMatchObject([{ attempt: 2 }]);
  });

  test('has its notice taken down by the retry', async () => {
    const { generation, messages } = await failOnce();
    generation.fillPad(BASS);

    expect(messages()).toEqual([]);
  });

  test('on a full disk says so and leaves no partial file', async () => {
    const { generation, files, clipOn } = createGenerationRig();
    files.fillUp();
    generation.fillPad(DRUMS);
    await wait(JOB_MS);

    expect(clipOn(DRUMS).error).toMatch(/out of storage/);
    expect(files.paths()).toEqual([]);
  });
});

describe('the time limit', () => {
  test('fails a job at 60 s and stops its engine', async () => {
    const { generation, preview, clipOn } = createGenerationRig();
    preview.delayMs = 61_000;
    generation.fillPad(DRUMS);

    await wait(59_999);
    expect(clipOn(DRUMS).state).toBe('generating');
    await wait(1);
    expect(clipOn(DRUMS)).toMatchObject({
      state: 'failed',
      error: 'It took more than 60 seconds.',
    });
    expect(preview.calls[0].signal.aborted).toBe(true);
  });

  test('leaves out time spent in the queue', async () => {
    const { generation, preview, clipOn } = createGenerationRig();
    preview.delayMs = 50_000;
    [DRUMS, BASS].forEach(generation.fillPad);
    await wait(100_000);

    expect(clipOn(BASS).state).toBe('loaded');
  });

  test('leaves out time in the background', async () => {
    const { generation, preview, isInForeground, clipOn } = createGenerationRig();
    preview.delayMs = 1_000_000;
    generation.fillPad(DRUMS);
    await wait(40_000);
    isInForeground.setState(false);
    await wait(300_000);
    isInForeground.setState(true);

    await wait(19_999);
    expect(clipOn(DRUMS).state).toBe('generating');
    await wait(1);
    expect(clipOn(DRUMS).state).toBe('failed');
  });

  test('frees the queue from an engine that never answers', async () => {
    const { generation, preview, clipOn } = createGenerationRig();
    jest.spyOn(preview, 'generate').mockReturnValueOnce(new Promise(() => undefined));
    [DRUMS, BASS].forEach(generation.fillPad);
    await wait(60_000 + JOB_MS);

    expect(clipOn(BASS).state).toBe('loaded');
  });
});

describe('a job that is no longer wanted', () => {
  test('leaves an empty pad when cancelled, and the next starts at once', async () => {
    const { generation, clipOn } = createGenerationRig();
    const [drums] = [DRUMS, BASS].map(generation.fillPad);
    await wait(0);
    generation.cancel(clipOn(DRUMS).id);
    await wait(0);

    expect(await drums).toBeNull();
    expect([clipOn(DRUMS), clipOn(BASS).state]).toEqual([undefined, 'generating']);
  });

  test('never reaches the engine if cancelled in the queue', async () => {
    const { generation, preview, clipOn } = createGenerationRig();
    [DRUMS, BASS].forEach(generation.fillPad);
    generation.cancel(clipOn(BASS).id);
    await wait(3 * JOB_MS);

    expect(preview.calls.map(({ context }) => context.category)).toEqual(['Drums']);
  });

  test('stores nothing for a clip that was deleted while its take was being written', async () => {
    const { generation, project, files, clipOn, countStoredTakes } = createGenerationRig();
    const write = files.write.bind(files);
    jest.spyOn(files, 'write').mockImplementationOnce((...written) => {
      project.edit(removeClip(clipOn(DRUMS).id));
      return write(...written);
    });
    generation.fillPad(DRUMS);
    await wait(JOB_MS);

    expect([project.getState().clips, await countStoredTakes()]).toEqual([[], 0]);
  });

  test('touches neither the project nor the disk once the project is closed', async () => {
    const { generation, project, files } = createGenerationRig({ pregenerationOn: true });
    [DRUMS, BASS].forEach(generation.fillPad);
    await wait(0);
    const atClose = project.getState();
    generation.dispose();
    await wait(5 * JOB_MS);

    expect(project.getState()).toBe(atClose);
    expect(files.paths()).toEqual([]);
  });
});

test('after any run of taps, cancels, deletes and faults, every job ends and no take is left over', () => {
  const steps = {
    tap: ({ generation }, pad) => [generation.noteUse(pad), generation.fillPad(pad)],
    cancel: ({ generation }, _pad, clip) => clip && generation.cancel(clip.id),
    remove: ({ project }, _pad, clip) => clip && project.edit(removeClip(clip.id)),
    regenerate: ({ generation }, _pad, clip) =>
      isLoaded(clip) && generation.regenerate({ subject: 'Clip', clips: [clip], changes: {} }),
    regenerateRow: ({ generation, project }, { row }) => {
      const clips = loadedClipsInRow(project.getState(), row);
      return generation.regenerate({ subject: 'Row', clips, changes: {} });
    },
    fault: ({ preview }) => (preview.failure = preview.failure ? null : new Error('Fault')),
    battery: ({ isBatteryLow }) => isBatteryLow.setState((isLow) => !isLow),
    tempo: ({ project }, { col }) => project.edit(changeProject({ bpm: 230 + col })),
  };
  const anyStep = fc.tuple(
    fc.constantFrom('tap', 'tap', ...Object.keys(steps)),
    fc.constantFrom(DRUMS, BASS, LEAD, { row: 1, col: 0 }),
    fc.constantFrom(0, 300, JOB_MS, 2 * JOB_MS),
  );

  return fc.assert(
    fc.asyncProperty(fc.array(anyStep, { minLength: 8, maxLength: 20 }), async (run) => {
      const rig = createGenerationRig({ pregenerationOn: true });
      for (const [name, pad, waitMs] of run) {
        steps[name](rig, pad, rig.clipOn(pad));
        await wait(waitMs);
        expect(rig.preview.calls.filter(({ signal }) => !signal.aborted).length).toBeLessThan(2);
      }
      await wait(10 * JOB_MS);
      rig.notices.store.getState().forEach(rig.notices.dismiss);
      await wait(0);

      const { clips } = projectDocumentSchema.parse(rig.project.getState());
      expect(clips.filter(({ state }) => state === 'queued' || state === 'generating')).toEqual([]);
      expect(new Set(clips.map(({ row, col }) => `${row},${col}`)).size).toBe(clips.length);
      expect(clips.filter((clip) => clip.isPregenerated).length).toBeLessThan(2);
      expect(await rig.countStoredTakes()).toBe(clips.filter(isLoaded).length);
      rig.generation.dispose();
    }),
    { seed: 1, numRuns: 25 },
  );
});
