import { deleteClip } from '@/src/actions/deleteClip';
import { changeColumn, changeProject } from '@/src/project/edits';
import { buildChoices } from '@/test/builders';
import { openTestSession } from '@/test/openTestSession';
import { restartOn } from '@/test/restart';
import { startTestCore } from '@/test/startTestCore';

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

describe('the list, while the newest project is edited,', () => {
  async function listsAround(edit, laterMs = 1000) {
    jest.setSystemTime(new Date('2027-01-01T12:00:00Z'));
    const { core, session } = await openTestSession();
    const before = core.workspace.projects.getState();
    await jest.advanceTimersByTimeAsync(laterMs);
    session.project.edit(edit);
    return { before, after: core.workspace.projects.getState() };
  }

  test('is not redrawn for a fader', async () => {
    const { before, after } = await listsAround(changeColumn(0, { gainDb: -3 }));

    expect(after).toBe(before);
  });

  test('shows a new tempo at once', async () => {
    const { after } = await listsAround(changeProject({ bpm: 90 }));

    expect(after[0].project.bpm).toBe(90);
  });

  test('keeps the modified time right to the minute', async () => {
    const { after } = await listsAround(changeColumn(0, { gainDb: -3 }), 60_000);

    expect(after[0].project.updatedAt).toBe('2027-01-01T12:01:00.000Z');
  });
});

test.each(['夜 🌙', '},"scenes":['])(
  'a project that is not open can be renamed %s',
  async (name) => {
    const { core, fakes } = await startTestCore();
    const projectId = await core.workspace.create(buildChoices());

    await core.workspace.rename(projectId, name);

    expect(names((await restartOn(fakes.documents)).core)).toEqual([name]);
  },
);

test('a duplicate keeps its audio when the original is deleted', async () => {
  const { core, projectId, fill } = await openTestSession();
  await fill(0, 0);
  await core.workspace.duplicate(projectId);

  await core.workspace.remove(projectId);

  const copy = await core.workspace.open(core.workspace.projects.getState()[0].id);
  expect(copy.project.getState().clips).toMatchObject([{ state: 'loaded' }]);
});

test('duplicates are numbered', async () => {
  const { core, projectId } = await openTestSession();

  await core.workspace.duplicate(projectId);
  await core.workspace.duplicate(projectId);

  expect(names(core)).toEqual(['Test copy 2', 'Test copy', 'Test']);
});

test.each(['🎹', '👨‍👩‍👧‍👦', 'क्षि'])(
  'a duplicate of sixty %s is cut to the longest name, at a whole character',
  async (character) => {
    const { core, projectId } = await openTestSession({ choices: { name: character.repeat(60) } });

    await core.workspace.duplicate(projectId);

    expect(names(core)[0]).toBe(`${character.repeat(55)} copy`);
  },
);

test('a deleted project leaves the list even if its files cannot be cleared away yet', async () => {
  const { core, fakes, projectId } = await openTestSession();
  const { documents } = fakes;
  jest.spyOn(documents, 'rename').mockImplementationOnce((from, to) => {
    jest.spyOn(documents, 'remove').mockRejectedValueOnce(new Error('Busy'));
    return documents.rename(from, to);
  });

  await core.workspace.remove(projectId);

  expect(names(core)).toEqual([]);
});

test('leaving the app saves a change that was waiting its turn', async () => {
  const { fakes, session, projectId } = await openTestSession();
  session.project.edit(changeColumn(0, { pan: 1 }));
  await jest.advanceTimersByTimeAsync(0);
  session.project.edit(changeColumn(0, { pan: 2 }));

  fakes.isInForeground.setState(false);
  await jest.advanceTimersByTimeAsync(0);

  const { core } = await restartOn(fakes.documents);
  expect((await core.workspace.open(projectId)).project.getState().columns[0].pan).toBe(2);
});

test('in the background, where Android runs no timer, every change is saved at once', async () => {
  const { fakes, projectId, fill } = await openTestSession();
  fakes.isInForeground.setState(false);

  await fill(0, 0);
  await fill(0, 1);
  await jest.advanceTimersByTimeAsync(0);

  const { core } = await restartOn(fakes.documents);
  const { clips } = (await core.workspace.open(projectId)).project.getState();
  expect(clips).toMatchObject([{ state: 'loaded' }, { state: 'loaded' }]);
});

test('a clip that finishes after its project is deleted leaves no file', async () => {
  const { core, engine, fakes, session, projectId } = await openTestSession();
  engine.delayMs = 1000;
  void session.generation.fillPad({ row: 0, col: 0 });

  await core.workspace.remove(projectId);
  await jest.advanceTimersByTimeAsync(5000);

  expect(fakes.documents.paths()).toEqual(['settings.json']);
});

test('a deleted project stays off the list when its cancelled export winds down', async () => {
  const { core, session, projectId } = await openTestSession();
  await core.workspace.remove(projectId);

  session.project.editInBackground((document) => ({ ...document, exportJob: null }));

  expect(names(core)).toEqual([]);
});

test('a duplicate keeps a clip that its original loses while it is being copied', async () => {
  const { core, fakes, session, projectId, fill } = await openTestSession();
  await fill(0, 0);
  const bass = await fill(0, 1);
  jest.spyOn(fakes.documents, 'copyFile').mockImplementationOnce(async (from, to) => {
    deleteClip(session, bass.id);
    await jest.advanceTimersByTimeAsync(1000);
    await fakes.documents.copyFile(from, to);
  });

  await core.workspace.duplicate(projectId);

  const copyId = core.workspace.projects.getState().find(({ id }) => id !== projectId).id;
  const { clips } = (await core.workspace.open(copyId)).project.getState();
  expect(clips.map(({ state }) => state)).toEqual(['loaded', 'loaded']);
});

test('a change that lands during a project’s last save is kept', async () => {
  const app = await openTestSession();
  const otherId = await app.core.workspace.create(buildChoices({ name: 'Other' }));
  const { documents } = app.fakes;
  const panTo = (pan) => app.session.project.edit(changeColumn(0, { pan }));
  panTo(1);
  await jest.advanceTimersByTimeAsync(0);
  panTo(2);
  jest.spyOn(documents, 'rename').mockImplementationOnce((from, to) => {
    panTo(3);
    return documents.rename(from, to);
  });

  await app.core.workspace.open(otherId);

  expect((await documentAfterRestart(app)).columns[0].pan).toBe(3);
});

test('on a full disk, pre-generation does not keep the user from another project', async () => {
  const { core, fakes } = await openTestSession();
  const otherId = await core.workspace.create(buildChoices({ name: 'Other' }));
  fakes.documents.fillUp();
  await core.settings.change({ pregenerationOn: true });
  await jest.advanceTimersByTimeAsync(5000);

  const other = await core.workspace.open(otherId);

  expect(other.project.getState().project.name).toBe('Other');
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

  test('is no longer reported once it is saved', async () => {
    const { fakes, messages } = await changeOnFullDisk();

    fakes.documents.makeRoom();
    await jest.advanceTimersByTimeAsync(5000);

    expect(messages()).toEqual([]);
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
