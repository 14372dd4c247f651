import { changeColumn } from '@/src/project/edits';
import { openTestSession } from '@/test/openTestSession';
import { restartOn } from '@/test/restart';

beforeEach(() => jest.useFakeTimers());

/** A saved project with Drums and Bass, and the paths of its manifest and its Drums take. */
async function storeProject() {
  const { fakes, projectId, fill } = await openTestSession();
  const drums = await fill(0, 0);
  await fill(0, 1);
  await jest.advanceTimersByTimeAsync(1000);

  const files = fakes.documents;
  const folder = `projects/${projectId}`;
  async function reopen(documents = files) {
    const restarted = await restartOn(documents);
    return { ...restarted, session: await restarted.core.workspace.open(projectId) };
  }
  return {
    files,
    projectId,
    reopen,
    manifest: `${folder}/manifest.json`,
    wav: `${folder}/${drums.audioPath}`,
  };
}

const clipStates = (session) =>
  session.project.getState().clips.map(({ state, error }) => error ?? state);

describe.each([
  ['cut short', (text) => text.slice(0, 500), /damaged/],
  ['empty', () => '', /damaged/],
  ['holding a clip off the grid', (text) => text.replace('"row":0', '"row":9'), /damaged/],
  ['naming a file outside its folder', (text) => text.replace('takes/', '../'), /damaged/],
  [
    'from a newer version',
    (text) => text.replace('"formatVersion":1', '"formatVersion":2'),
    /newer version/,
  ],
])('a manifest that is %s', (_name, damage, reason) => {
  async function tryToOpen() {
    const { files, manifest, projectId } = await storeProject();
    await files.write(manifest, damage(await files.readText(manifest)));
    const { core, fakes } = await restartOn(files);
    const error = await core.workspace.open(projectId).catch((thrown) => thrown);
    return { core, error, before: files, after: fakes.documents };
  }

  test('is refused with the reason', async () => {
    expect((await tryToOpen()).error.message).toMatch(reason);
  });

  test('stays in the list with the reason', async () => {
    const { core } = await tryToOpen();

    expect(core.workspace.projects.getState()).toMatchObject([
      { problem: expect.stringMatching(reason) },
    ]);
  });

  test('has its files left alone', async () => {
    const { before, after } = await tryToOpen();

    expect(
      before.paths().filter((path) => after.contents.get(path) !== before.contents.get(path)),
    ).toEqual([]);
  });
});

test('a manifest that is cut short shows its reason before anyone opens it', async () => {
  const { files, manifest } = await storeProject();
  await files.write(manifest, (await files.readText(manifest)).slice(0, -3));

  const { core } = await restartOn(files);

  expect(core.workspace.projects.getState()[0].problem).toMatch(/damaged/);
});

test('a missing WAV fails its own clip only', async () => {
  const { files, wav, reopen } = await storeProject();
  await files.remove(wav);

  expect(clipStates((await reopen()).session)).toEqual([
    'This clip’s audio file is missing.',
    'loaded',
  ]);
});

test('a cut WAV fails its own clip only', async () => {
  const { files, wav, reopen } = await storeProject();
  await files.write(wav, (await files.readBytes(wav)).subarray(0, 9000));

  expect(clipStates((await reopen()).session)).toEqual([
    'This clip’s audio file is damaged.',
    'loaded',
  ]);
});

test('a clip that failed comes back with its WAV', async () => {
  const { files, wav, reopen } = await storeProject();
  const bytes = await files.readBytes(wav);
  await files.remove(wav);
  const { fakes, session } = await reopen();
  session.project.edit(changeColumn(0, { muted: true }));
  await jest.advanceTimersByTimeAsync(1000);

  await fakes.documents.write(wav, bytes);

  expect(clipStates((await reopen(fakes.documents)).session)).toEqual(['loaded', 'loaded']);
});

test('a clip whose details are damaged gets its waveform back from the audio', async () => {
  const { files, wav, reopen } = await storeProject();
  await files.write(wav.replace('.wav', '.json'), '{"not');

  const { project, takes } = (await reopen()).session;

  const [drums] = project.getState().clips;
  expect(Math.max(...takes.details.getState()[drums.audioPath].peaks)).toBe(1);
});

describe('a tap on a clip whose WAV is cut', () => {
  async function tapTwice() {
    const { files, wav, reopen } = await storeProject();
    await files.write(wav, (await files.readBytes(wav)).subarray(0, 9000));
    const { session, engine } = await reopen();
    const [failed] = session.project.getState().clips;
    const [remade] = await Promise.all([failed, failed].map(session.generation.fillPad));
    return { engine, failed, remade };
  }

  test('makes it again from its own seed', async () => {
    const { failed, remade } = await tapTwice();

    expect(remade).toMatchObject({ id: failed.id, seed: failed.seed, state: 'loaded' });
    expect(remade.audioPath).not.toBe(failed.audioPath);
  });

  test('starts one job, however soon the next tap comes', async () => {
    expect((await tapTwice()).engine.calls).toHaveLength(1);
  });
});

test('a tap on a clip that once failed to play brings back its own audio', async () => {
  const { fakes, session } = await (await storeProject()).reopen();
  const [drums] = session.project.getState().clips;
  jest.spyOn(fakes.audio, 'createSound').mockImplementation(() => {
    throw new Error('Out of memory');
  });
  session.playback.toggleClip(drums.id);
  await jest.advanceTimersByTimeAsync(1000);
  expect(clipStates(session)[0]).toMatch('Out of memory');

  expect(await session.generation.fillPad(drums)).toEqual(drums);
});
