import { deleteClip } from '@/src/actions/deleteClip';
import { changeClip } from '@/src/project/edits';
import { openTestSession } from '@/test/openTestSession';
import { startTestCore } from '@/test/startTestCore';

jest.useFakeTimers();

const [DRUMS, BASS, PERC] = [0, 1, 7];

/** Trance is played on the grid, so only a prompt's swing makes a note late. */
function openTranceProject() {
  return openTestSession({ withRealEngine: true, choices: { defaultStyle: 'trance', bpm: 138 } });
}

async function generate(session, col, prompt) {
  const variations = session.generation.variationsFor({ row: 0, col });
  variations.generate({ prompt, style: 'trance', bars: 1, count: 1, seed: 1 });
  await jest.advanceTimersByTimeAsync(0);
  session.generation.commitVariation(variations.clips.getState()[0]);
  await jest.advanceTimersByTimeAsync(1000);
  return session.project.getState().clips.find((clip) => clip.col === col);
}

async function isNextClipSwung(session) {
  const { audioPath } = await generate(session, PERC, 'busy shaker');
  return session.takes.details.getState()[audioPath].notes.some(({ lateSteps }) => lateSteps > 0.1);
}

test('a row keeps the swing that a prompt gave it after a restart', async () => {
  const { session, fakes, projectId } = await openTranceProject();
  await generate(session, DRUMS, 'shuffle');

  const services = { documents: fakes.documents.afterRestart() };
  const { core } = await startTestCore({ withRealEngine: true, services });

  expect(await isNextClipSwung(await core.workspace.open(projectId))).toBe(true);
});

test('a row keeps that swing when the clip that asked is deleted, if another followed it', async () => {
  const { session } = await openTranceProject();
  const drums = await generate(session, DRUMS, 'shuffle');
  await generate(session, BASS, '');

  deleteClip(session, drums.id);

  expect(await isNextClipSwung(session)).toBe(true);
});

test('a clip whose take does not play the swing in its prompt, as in 1.0.0, hands none on', async () => {
  const { session } = await openTranceProject();
  const drums = await generate(session, DRUMS, '');

  session.project.edit(changeClip(drums.id, { prompt: 'shuffle' }));

  expect(await isNextClipSwung(session)).toBe(false);
});
