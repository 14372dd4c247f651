import { deleteClip } from '@/src/actions/deleteClip';
import { duplicateClip } from '@/src/actions/duplicateClip';
import { regenerateClip } from '@/src/actions/regenerateClip';
import { buildChoices } from '@/test/builders';
import { openTestSession } from '@/test/openTestSession';
import { restartOn } from '@/test/restart';

beforeEach(() => jest.useFakeTimers());

const BEFORE = 'Test: old take';

const OPERATIONS = [
  [
    'creating a project',
    ({ core }) => core.workspace.create(buildChoices({ name: 'New' })),
    'New: | Test: old take',
  ],
  [
    'renaming a project',
    ({ core, projectId }) => core.workspace.rename(projectId, 'Other'),
    'Other: old take',
  ],
  [
    'duplicating a project',
    ({ core, projectId }) => core.workspace.duplicate(projectId),
    'Test copy: old take| Test: old take',
  ],
  ['deleting a project', ({ core, projectId }) => core.workspace.remove(projectId), ''],
  ['generating a clip', ({ fill }) => fill(0, 7), 'Test: old take,new take'],
  [
    'regenerating a clip',
    async ({ session }, clip) => regenerateClip(session, clip.id),
    'Test: new take',
  ],
  [
    'duplicating a clip',
    async ({ session }, clip) => duplicateClip(session, clip.id, { row: 1, col: 0 }),
    'Test: old take,old take',
  ],
  ['deleting a clip', async ({ session }, clip) => deleteClip(session, clip.id), 'Test: '],
];

/** Opens every project as the next launch would, and notes what plays and what is left over. */
async function inspectAfterRestart(documents, oldTakePath) {
  const { core, fakes } = await restartOn(documents);
  const projects = [];
  const usedPaths = ['settings.json'];
  for (const { id } of core.workspace.projects.getState()) {
    const { project, clips } = (await core.workspace.open(id)).project.getState();
    const withTakes = clips.filter((clip) => clip.audioPath !== null);
    const takes = withTakes.map(
      ({ audioPath, error }) => error ?? (audioPath === oldTakePath ? 'old take' : 'new take'),
    );
    projects.push(`${project.name}: ${takes}`);
    const names = withTakes.flatMap(({ audioPath }) => [
      audioPath,
      audioPath.replace('.wav', '.json'),
    ]);
    usedPaths.push(...['manifest.json', ...names].map((name) => `projects/${id}/${name}`));
  }
  return {
    state: projects.sort().join('| '),
    strayFiles: fakes.documents.paths().filter((path) => !usedPaths.includes(path)),
  };
}

/** Runs the operation once for each of its file operations, with the fault at that one. */
async function outcomesOf(operate, fault) {
  const outcomes = [];
  for (let change = 0; ; change += 1) {
    const app = await openTestSession({ choices: { bpm: 240 } });
    const clip = await app.fill(0, 0);
    await jest.advanceTimersByTimeAsync(1000);
    const { documents } = app.fakes;
    documents[fault] = documents.changeCount + change;

    await Promise.allSettled([operate(app, clip)]);
    await jest.advanceTimersByTimeAsync(1000);

    outcomes.push(await inspectAfterRestart(documents, clip.audioPath));
    const finishedBeforeFault = documents.changeCount <= documents[fault];
    if (finishedBeforeFault) return outcomes;
  }
}

describe.each([
  ['cut off', 'cutOffAtChange'],
  ['with the disk filling', 'fullFromChange'],
])('%s at each file operation', (_name, fault) => {
  test.each(OPERATIONS)(
    '%s leaves the state before it or after it',
    async (_what, operate, after) => {
      const outcomes = await outcomesOf(operate, fault);

      expect(
        outcomes.map(({ state }) => state).filter((state) => state !== BEFORE && state !== after),
      ).toEqual([]);
      expect(outcomes.at(-1).state).toBe(after);
    },
  );

  test.each(OPERATIONS)('%s leaves no stray file', async (_what, operate, _after) => {
    const outcomes = await outcomesOf(operate, fault);

    expect(outcomes.flatMap(({ strayFiles }) => strayFiles)).toEqual([]);
  });
});
