import { changeClip, changeProject, removeClip } from '@/src/project/edits';
import { buildBlock } from '@/test/buildSong';
import { openTestSession } from '@/test/openTestSession';
import { startTestCore } from '@/test/startTestCore';

import { DEFAULT_EXPORT_CHOICES, planExport } from './exportPlan';

const MIXDOWN = DEFAULT_EXPORT_CHOICES;
const STEMS = { ...MIXDOWN, mode: 'stems' };

/** Drums for three bars and Bass in the third, at one second a bar. */
async function setUp(choices) {
  const app = await openTestSession({ choices: { bpm: 240, ...choices } });
  const { project, exporter } = app.session;
  const [drums, bass] = [await app.fill(0, 0), await app.fill(0, 1)];
  const setBlocks = (...blocks) => project.edit((document) => ({ ...document, blocks }));
  setBlocks(buildBlock(drums, 0, 3), buildBlock(bass, 2, 1));
  const { cache, share } = app.fakes;
  const sharedNames = () => share.sheets.map((uris) => uris.map((uri) => uri.split('/').at(-1)));
  return {
    ...app,
    project,
    exporter,
    cache,
    share,
    drums,
    bass,
    setBlocks,
    sharedNames,
    state: exporter.store.getState,
  };
}

function damage({ documents }, clip) {
  return documents.write(
    documents.paths().find((path) => path.endsWith(clip.audioPath)),
    'oops',
  );
}

/** Each of the two stems is appended in three parts: its header and two pieces. */
const APPENDS = [1, 2, 3, 4, 5, 6];

beforeEach(() => {
  jest.useFakeTimers();
});

describe('a finished export', () => {
  it('offers all of its files in one share sheet', async () => {
    const { exporter, sharedNames } = await setUp();
    await exporter.start(STEMS);
    expect(sharedNames()).toEqual([['Test_Drums.wav', 'Test_Bass.wav']]);
  });

  it('has no stem for a column that is empty in the range', async () => {
    const { exporter, session, sharedNames } = await setUp();
    session.song.setLoopRegion({ startBar: 0, endBar: 2 });
    await exporter.start({ ...STEMS, range: 'loop' });
    expect(sharedNames()).toEqual([['Test_Drums.wav']]);
  });

  it('has no stem for a clip that has lost its audio', async () => {
    const { exporter, project, bass, sharedNames } = await setUp();
    project.edit(changeClip(bass.id, { state: 'failed' }));
    await exporter.start(STEMS);
    expect(sharedNames()).toEqual([['Test_Drums.wav']]);
  });

  it.each([
    ['a/b', 'a-b.wav'],
    ['..', 'Untitled.wav'],
    ['50% #1', '50% #1.wav'],
    ['夜', '夜.wav'],
    ['🎹'.repeat(60), `${'🎹'.repeat(47)}.wav`],
  ])('of a project called %s is shared as %s', async (name, fileName) => {
    const { exporter, sharedNames } = await setUp({ name });
    await exporter.start(MIXDOWN);
    expect(sharedNames()).toEqual([[fileName]]);
  });

  it('is the size that was planned, at a tempo whose bars are not whole frames', async () => {
    const { exporter, project, cache } = await setUp({ bpm: 233 });
    const choices = { ...MIXDOWN, sampleRateHz: 44_100 };
    await exporter.start(choices);
    expect(await cache.sizeBytes('exports')).toBe(
      planExport(project.getState(), choices).bytesPerFile,
    );
  });

  it('replaces the export before it', async () => {
    const { exporter, cache } = await setUp();
    await exporter.start(STEMS);
    await exporter.start(MIXDOWN);
    expect(cache.paths()).toEqual([expect.stringMatching(/Test\.wav$/)]);
  });

  it('is recorded in the project', async () => {
    const { exporter, project, cache } = await setUp();
    await exporter.start(MIXDOWN);
    expect(project.getState().exportJob).toMatchObject({
      mode: 'mix',
      rangeStartBar: 0,
      rangeEndBar: 3,
      status: 'done',
      files: cache.paths(),
    });
  });

  it('says why the share sheet failed to open', async () => {
    const { exporter, share, state } = await setUp();
    share.failure = new Error('No activity');
    await exporter.start(MIXDOWN);
    expect(state().shareProblem).toBe('Sharing did not work. The device reported: No activity');
  });

  it('can be shared again after the share sheet failed to open', async () => {
    const { exporter, share, sharedNames } = await setUp();
    share.failure = new Error('No activity');
    await exporter.start(MIXDOWN);
    share.failure = null;
    await exporter.share();
    expect(sharedNames()).toEqual([['Test.wav']]);
  });
});

describe('a running export', () => {
  it('reports progress that only rises, from 0 to 1', async () => {
    const { exporter } = await setUp();
    const fractions = [];
    exporter.store.subscribe(
      (state) => state.status === 'running' && fractions.push(state.fraction),
    );
    await exporter.start(STEMS);
    expect(fractions).toEqual([0, ...fractions.slice(1, -1).sort((a, b) => a - b), 1]);
  });

  it('keeps the screen awake until it ends', async () => {
    const { exporter, fakes } = await setUp();
    const running = exporter.start(MIXDOWN);
    expect(fakes.isKeptAwake.getState()).toBe(true);
    await running;
    expect(fakes.isKeptAwake.getState()).toBe(false);
  });

  it('ignores a second tap on Export', async () => {
    const { exporter, share } = await setUp();
    await Promise.all([exporter.start(MIXDOWN), exporter.start(MIXDOWN)]);
    expect(share.sheets).toHaveLength(1);
  });

  it('finishes the song it started with when a clip is deleted meanwhile', async () => {
    const { exporter, project, session, bass, sharedNames } = await setUp();
    const running = exporter.start(STEMS);
    project.edit(removeClip(bass.id));
    jest.runOnlyPendingTimers();
    await session.takes.removeUnused();
    await running;
    expect(sharedNames()).toEqual([['Test_Drums.wav', 'Test_Bass.wav']]);
  });
});

describe('an export is refused before it writes anything', () => {
  it('when nothing plays in the range', async () => {
    const { exporter, session, state } = await setUp();
    session.song.setLoopRegion({ startBar: 8, endBar: 12 });
    await exporter.start({ ...MIXDOWN, range: 'loop' });
    expect(state().problem).toMatch('Nothing plays in these bars');
  });

  it('when a file would pass 4 GB', async () => {
    const { exporter, project, drums, setBlocks, cache, state } = await setUp();
    project.edit(changeProject({ bpm: 40 }));
    setBlocks(buildBlock(drums, 0, 2500));
    const append = jest.spyOn(cache, 'append');
    await exporter.start(MIXDOWN);
    expect(state().problem).toMatch('A WAV file holds at most 4 GB');
    expect(append).not.toHaveBeenCalled();
  });

  it('when there is too little room, saying how much to free', async () => {
    const { exporter, cache, state } = await setUp();
    cache.capacityBytes = 1_000_000;
    await exporter.start(STEMS);
    expect(state().problem).toMatch('Free 6 MB of storage');
  });
});

describe('an export that fails', () => {
  it.each(APPENDS)('says that the disk is full at append %i', async (append) => {
    const { exporter, cache, state } = await setUp();
    cache.fullFromChange = cache.changeCount + append;
    await exporter.start(STEMS);
    expect(state().problem).toBe(
      'Nothing was exported. The device is out of storage. Free some space and try again.',
    );
  });

  it('names the clip whose audio is damaged', async () => {
    const { exporter, fakes, bass, state } = await setUp();
    await damage(fakes, bass);
    await exporter.start(STEMS);
    expect(state().problem).toMatch(`“${bass.name}” would not play`);
  });
});

describe('an export that is stopped leaves no file', () => {
  it.each(APPENDS)('when the disk fills at append %i', async (append) => {
    const { exporter, cache } = await setUp();
    cache.fullFromChange = cache.changeCount + append;
    await exporter.start(STEMS);
    expect(cache.paths()).toEqual([]);
  });

  it.each([0, 30, 50, 80, 100])('when it is cancelled at %i%%', async (percent) => {
    const { exporter, cache, share, state } = await setUp();
    exporter.store.subscribe(({ fraction }) => fraction >= percent / 100 && exporter.cancel());
    await exporter.start(STEMS);
    expect([state(), cache.paths(), share.sheets]).toEqual([{ status: 'cancelled' }, [], []]);
  });

  it('when a clip’s audio turns out to be damaged', async () => {
    const { exporter, fakes, bass, cache } = await setUp();
    await damage(fakes, bass);
    await exporter.start(STEMS);
    expect(cache.paths()).toEqual([]);
  });

  it('by the next launch, when the app was cut off', async () => {
    const { exporter, cache } = await setUp();
    cache.cutOffAtChange = cache.changeCount + 3;
    await exporter.start(STEMS);
    expect(cache.paths()).toHaveLength(1);

    const nextCache = cache.afterRestart();
    await startTestCore({ services: { cache: nextCache } });
    expect(nextCache.paths()).toEqual([]);
  });
});
