import { deleteClip } from '@/src/actions/deleteClip';
import { duplicateClip } from '@/src/actions/duplicateClip';
import { regenerateClip } from '@/src/actions/regenerateClip';
import { regenerateRow } from '@/src/actions/regenerateRow';
import { DEFAULT_EXPORT_CHOICES } from '@/src/export/exportPlan';
import { buildChoices } from '@/test/builders';
import { MemoryFileStore } from '@/test/fakes/memoryFileStore';
import { openTestSession } from '@/test/openTestSession';
import { startTestCore } from '@/test/startTestCore';

jest.useFakeTimers();

/** A state lists the takes of each project's clips. Every run starts with Drums and Perc. */
const OLD_TAKES = ['old', 'old'];
const BEFORE = { Test: OLD_TAKES };

async function chooseVariation({ session, drums }) {
  const variations = session.generation.variationsFor(drums);
  variations.generate({ prompt: '', style: 'house', bars: 1, count: 2 });
  await jest.advanceTimersByTimeAsync(0);
  const [first] = variations.clips.getState();
  if (first.state === 'loaded') session.generation.commitVariation(first);
  variations.clear();
}

const OPERATIONS = [
  {
    name: 'creating a project',
    operate: ({ core }) => core.workspace.create(buildChoices({ name: 'New' })),
    after: { Test: OLD_TAKES, New: [] },
  },
  {
    name: 'renaming a project',
    operate: ({ core, projectId }) => core.workspace.rename(projectId, 'Other'),
    after: { Other: OLD_TAKES },
  },
  {
    name: 'duplicating a project',
    operate: ({ core, projectId }) => core.workspace.duplicate(projectId),
    after: { Test: OLD_TAKES, 'Test copy': OLD_TAKES },
  },
  {
    name: 'deleting a project',
    operate: ({ core, projectId }) => core.workspace.remove(projectId),
    after: {},
  },
  {
    name: 'generating a clip',
    operate: ({ fill }) => fill(1, 0),
    after: { Test: ['old', 'old', 'new'] },
  },
  {
    name: 'regenerating a clip',
    operate: ({ session, drums }) => regenerateClip(session, drums.id),
    after: { Test: ['new', 'old'] },
  },
  {
    name: 'regenerating a row',
    operate: ({ session }) => regenerateRow(session, 0),
    after: { Test: ['new', 'new'] },
  },
  { name: 'choosing a variation', operate: chooseVariation, after: { Test: ['new', 'old'] } },
  {
    name: 'duplicating a clip',
    operate: ({ session, drums }) => duplicateClip(session, drums.id, { row: 1, col: 0 }),
    after: { Test: ['old', 'old', 'old'] },
  },
  {
    name: 'deleting a clip',
    operate: ({ session, drums }) => deleteClip(session, drums.id),
    after: { Test: ['old'] },
  },
  {
    name: 'exporting stems',
    operate: ({ session }) => session.exporter.start({ ...DEFAULT_EXPORT_CHOICES, mode: 'stems' }),
    after: BEFORE,
  },
];

/** Opens every project as the next launch would, and notes what plays and what is left over. */
async function inspectAfterRestart(disk, oldClips) {
  const { workspace } = (await startTestCore({ services: { documents: disk, cache: disk } })).core;
  const describeTake = ({ audioPath, error }) =>
    error ?? (oldClips.some((old) => old.audioPath === audioPath) ? 'old' : 'new');
  const state = {};
  const usedPaths = ['settings.json'];
  for (const { id } of workspace.projects.getState()) {
    const { project, clips } = (await workspace.open(id)).project.getState();
    const withTakes = clips.filter((clip) => clip.audioPath !== null);
    state[project.name] = withTakes.map(describeTake);
    const names = withTakes.flatMap(({ audioPath }) => [
      audioPath,
      audioPath.replace('.wav', '.json'),
    ]);
    usedPaths.push(...['manifest.json', ...names].map((name) => `projects/${id}/${name}`));
  }
  return { state, strayFiles: disk.paths().filter((path) => !usedPaths.includes(path)) };
}

/** Runs the operation with the fault at each of its file operations in turn, and last with none. */
async function outcomesOf(operate, fault) {
  const outcomes = [];
  for (let change = 0; ; change += 1) {
    const disk = new MemoryFileStore();
    const services = { documents: disk, cache: disk };
    const app = await openTestSession({ services, choices: { bpm: 240 } });
    const oldClips = [await app.fill(0, 0), await app.fill(0, 7)];
    app.session.song.placeClips(oldClips, 0);
    await jest.advanceTimersByTimeAsync(1000);
    disk[fault] = disk.changeCount + change;

    await Promise.allSettled([operate({ ...app, drums: oldClips[0] })]);
    await jest.advanceTimersByTimeAsync(1000);
    // A replaced take is removed only when the offer of Undo goes.
    app.core.notices.store.getState().forEach(app.core.notices.dismiss);
    await jest.advanceTimersByTimeAsync(0);
    jest.clearAllTimers();

    outcomes.push(await inspectAfterRestart(disk.afterRestart(), oldClips));
    const finishedBeforeFault = disk.changeCount <= disk[fault];
    if (finishedBeforeFault) return outcomes;
  }
}

describe.each([
  ['cut off', 'cutOffAtChange'],
  ['with the disk filling', 'fullFromChange'],
])('%s at each file operation,', (_name, fault) => {
  describe.each(OPERATIONS)('$name', ({ operate, after }) => {
    let outcomes;
    beforeAll(async () => {
      outcomes = await outcomesOf(operate, fault);
    });

    test('leaves the state before it or after it', () => {
      expect(outcomes.length).toBeGreaterThan(1);
      for (const { state } of outcomes) expect([BEFORE, after]).toContainEqual(state);
      expect(outcomes.at(-1).state).toEqual(after);
    });

    test('leaves no stray file', () => {
      expect(outcomes.flatMap(({ strayFiles }) => strayFiles)).toEqual([]);
    });
  });
});
