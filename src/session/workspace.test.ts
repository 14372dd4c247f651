import { changeColumn } from '@/src/project/edits';
import { buildChoices } from '@/test/builders';
import { openTestSession } from '@/test/openTestSession';
import { restartOn } from '@/test/restart';

beforeEach(() => jest.useFakeTimers());

const names = ({ workspace }) => workspace.projects.getState().map(({ project }) => project.name);

async function documentAfterRestart({ fakes, projectId }) {
  await jest.advanceTimersByTimeAsync(5000);
  const { core } = await restartOn(fakes.documents);
  return (await core.workspace.open(projectId)).project.getState();
}

test('every record survives a restart without being asked to', async () => {
  const app = await openTestSession();
  app.session.song.placeClips([await app.fill(0, 0)], 4);
  app.session.project.edit(changeColumn(3, { pan: -40 }));

  expect(await documentAfterRestart(app)).toEqual(app.session.project.getState());
});

test('a clip that was still being made is gone after a restart', async () => {
  const app = await openTestSession();
  app.engine.delayMs = 30_000;
  void app.session.generation.fillPad({ row: 0, col: 0 });

  expect(await documentAfterRestart(app)).toMatchObject({ clips: [], generationJobs: [] });
});

test('the project changed last is listed first', async () => {
  const { core, session } = await openTestSession();
  await jest.advanceTimersByTimeAsync(1000);
  await core.workspace.create(buildChoices({ name: 'Later' }));
  await jest.advanceTimersByTimeAsync(1000);

  session.project.edit(changeColumn(0, { muted: true }));

  expect(names(core)).toEqual(['Test', 'Later']);
});

test('a project that is not open can be renamed', async () => {
  const { core, fakes, projectId } = await openTestSession();
  await core.workspace.close();

  await core.workspace.rename(projectId, '夜 🌙');

  expect(names((await restartOn(fakes.documents)).core)).toEqual(['夜 🌙']);
});

test('a duplicate keeps its audio when the original is deleted', async () => {
  const { core, projectId, fill } = await openTestSession();
  await fill(0, 0);
  await core.workspace.duplicate(projectId);

  await core.workspace.remove(projectId);

  const copy = await core.workspace.open(core.workspace.projects.getState()[0].id);
  expect(copy.project.getState().clips).toMatchObject([{ state: 'loaded' }]);
});

test('duplicates are numbered, within the longest name', async () => {
  const { core, projectId } = await openTestSession({ choices: { name: '🎹'.repeat(60) } });

  await core.workspace.duplicate(projectId);
  await core.workspace.duplicate(projectId);

  expect(names(core).slice(0, 2)).toEqual([`${'🎹'.repeat(53)} copy 2`, `${'🎹'.repeat(55)} copy`]);
});

test('a clip that finishes after its project is deleted leaves no file', async () => {
  const { core, engine, fakes, session, projectId } = await openTestSession();
  engine.delayMs = 1000;
  void session.generation.fillPad({ row: 0, col: 0 });

  await core.workspace.remove(projectId);
  await jest.advanceTimersByTimeAsync(5000);

  expect(fakes.documents.paths()).toEqual(['settings.json']);
});

test('the screen is kept awake only while the transport runs', async () => {
  const { fakes, session, fill } = await openTestSession();
  const awake = [];
  fakes.isKeptAwake.subscribe((isAwake) => awake.push(isAwake));

  session.playback.toggleClip((await fill(0, 0)).id);
  await jest.advanceTimersByTimeAsync(1000);
  session.playback.stop();

  expect(awake).toEqual([true, false]);
});

describe('a change made on a full disk', () => {
  async function changeOnFullDisk() {
    const app = await openTestSession();
    const otherId = await app.core.workspace.create(buildChoices({ name: 'Other' }));
    app.fakes.documents.fillUp();
    app.session.project.edit(changeColumn(0, { gainDb: -12 }));
    await jest.advanceTimersByTimeAsync(0);
    return { ...app, otherId };
  }

  test('is reported', async () => {
    const { messages } = await changeOnFullDisk();

    expect(messages()).toEqual([expect.stringMatching(/not saved yet.*out of storage/)]);
  });

  test('is saved once there is room', async () => {
    const app = await changeOnFullDisk();

    app.fakes.documents.makeRoom();

    expect((await documentAfterRestart(app)).columns[0].gainDb).toBe(-12);
  });

  test('keeps its project open', async () => {
    const { core, otherId } = await changeOnFullDisk();

    await expect(core.workspace.open(otherId)).rejects.toThrow(
      '“Test” has changes that are not saved',
    );
  });

  test('does not stop another project being deleted to make room', async () => {
    const { core, otherId } = await changeOnFullDisk();

    await core.workspace.remove(otherId);

    expect(names(core)).toEqual(['Test']);
  });
});
