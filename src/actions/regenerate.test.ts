import { drawRowFeel } from '@/src/composer/rowFeel';
import { changeClip } from '@/src/project/edits';
import { changeSceneStyle } from '@/src/project/gridEdits';
import { BASS, createGenerationRig, DRUMS, JOB_MS, LEAD } from '@/test/generationRig';

import { changeKey } from './changeKey';
import { deleteClip } from './deleteClip';
import { duplicateClip } from './duplicateClip';
import { regenerateClip } from './regenerateClip';
import { regenerateRow, regenerateRowInItsStyle } from './regenerateRow';

jest.useFakeTimers();
const wait = jest.advanceTimersByTimeAsync;

async function sessionWith(...pads) {
  const session = { ...createGenerationRig(), playback: { audition: jest.fn() } };
  pads.forEach(session.generation.fillPad);
  await wait(pads.length * JOB_MS);
  return session;
}

describe('regenerating a clip', () => {
  async function startRegenerating(fields = {}) {
    const session = await sessionWith(BASS);
    session.project.edit(changeClip(session.clipOn(BASS).id, fields));
    const old = session.clipOn(BASS);
    regenerateClip(session, old.id);
    return { ...session, old };
  }

  test('keeps its prompt, length and edits', async () => {
    const kept = { prompt: 'dark', bars: 2, reversed: true, pitchSemitones: 3, gainDb: -4 };
    const { clipOn, old } = await startRegenerating(kept);
    await wait(JOB_MS);

    expect(clipOn(BASS)).toMatchObject({ ...kept, id: old.id });
  });

  test('draws a new seed', async () => {
    const { clipOn } = await startRegenerating({ seed: -1 });
    await wait(JOB_MS);
    expect(clipOn(BASS).seed).not.toBe(-1);
  });

  test.each([
    ['keeps a name that the user gave', true, 'Mine'],
    ['replaces a name that was generated', false, 'Bass tone'],
  ])('%s', async (_title, isNamedByUser, name) => {
    const { clipOn } = await startRegenerating({ name: 'Mine', isNamedByUser });
    await wait(JOB_MS);
    expect(clipOn(BASS).name).toBe(name);
  });

  test('leaves the old take on the pad until the new one is ready', async () => {
    const { clipOn, old } = await startRegenerating();
    await wait(JOB_MS - 1);
    expect(clipOn(BASS)).toBe(old);
    await wait(1);
    expect(clipOn(BASS).audioPath).not.toBe(old.audioPath);
  });

  test('auditions the new take', async () => {
    const { playback, clipOn } = await startRegenerating();
    await wait(JOB_MS);
    expect(await Promise.all(playback.audition.mock.calls.flat())).toEqual([clipOn(BASS)]);
  });

  test('keeps the old take through a failure, and says so', async () => {
    const { clipOn, old, files, messages } = await startRegenerating();
    files.fillUp();
    await wait(JOB_MS);

    expect(clipOn(BASS)).toBe(old);
    expect(messages()).toEqual([
      expect.stringMatching(/“Bass tone” could not be regenerated.*out of storage/),
    ]);
  });

  test('keeps the old take when cancelled', async () => {
    const { generation, clipOn, old, messages } = await startRegenerating();
    generation.cancel(old.id);
    await wait(JOB_MS);

    expect([clipOn(BASS), messages()]).toEqual([old, []]);
  });

  test('is undone from its notice', async () => {
    const { clipOn, old, undo } = await startRegenerating();
    await wait(JOB_MS);
    undo();
    expect(clipOn(BASS)).toEqual(old);
  });

  test('keeps both takes on disk only until it is undone', async () => {
    const { undo, countStoredTakes } = await startRegenerating();
    await wait(JOB_MS);
    expect(await countStoredTakes()).toBe(2);

    undo();
    await wait(0);
    expect(await countStoredTakes()).toBe(1);
  });

  test('does not bring a deleted clip back with Undo', async () => {
    const session = await startRegenerating();
    await wait(JOB_MS);
    deleteClip(session, session.old.id);
    session.undo();

    expect(session.project.getState().clips).toEqual([]);
  });

  test('withdraws Undo when the project closes', async () => {
    const { generation, messages } = await startRegenerating();
    await wait(JOB_MS);
    generation.dispose();
    expect(messages()).toEqual([]);
  });

  test('leaves a duplicate as it was', async () => {
    const session = await startRegenerating();
    duplicateClip(session, session.old.id, { row: 1, col: 1 });
    await wait(JOB_MS);
    expect(session.clipOn({ row: 1, col: 1 }).audioPath).toBe(session.old.audioPath);
  });

  test('keeps the instrument of a clip that was copied to another column', async () => {
    const session = await sessionWith(DRUMS);
    duplicateClip(session, session.clipOn(DRUMS).id, LEAD);
    regenerateClip(session, session.clipOn(LEAD).id);
    await wait(JOB_MS);
    expect(session.preview.calls[1].context.category).toBe('Drums');
  });

  test('upgrades a preview clip once the model is ready', async () => {
    const { bundlePath, clipOn, ...session } = await sessionWith(BASS);
    bundlePath.setState('model.onnx');
    regenerateClip(session, clipOn(BASS).id);
    await wait(JOB_MS);
    expect(clipOn(BASS).source).toBe('model');
  });
});

describe('regenerating a row', () => {
  test('after a key change repeats each request in the new key, with the same seed and company', async () => {
    const session = await sessionWith(LEAD, DRUMS, BASS);
    const key = { root: 'D', mode: 'minor' };
    changeKey(session, key);
    regenerateRow(session, 0);
    await wait(3 * JOB_MS);

    const requests = session.preview.calls.map(({ context, seed }) => ({ ...context, seed }));
    expect(requests.slice(3)).toEqual(requests.slice(0, 3).map((request) => ({ ...request, key })));
  });

  test('changes all of its clips at once, so that it never plays in two keys', async () => {
    const session = await sessionWith(BASS, LEAD);
    const keyRoots = () => [BASS, LEAD].map((pad) => session.clipOn(pad).madeIn.keyRoot);
    changeKey(session, { root: 'D', mode: 'minor' });
    regenerateRow(session, 0);

    await wait(2 * JOB_MS - 1);
    expect(keyRoots()).toEqual(['A', 'A']);
    await wait(1);
    expect(keyRoots()).toEqual(['D', 'D']);
  });

  describe('in a new style', () => {
    async function startRestyling() {
      const session = await sessionWith(DRUMS, BASS);
      session.project.edit(changeSceneStyle(0, 'lo-fi'));
      const { clips, scenes } = session.project.getState();
      regenerateRowInItsStyle(session, 0);
      return { ...session, before: { clips, scenes } };
    }

    test('uses that style’s own chords', async () => {
      const { preview } = await startRestyling();
      await wait(2 * JOB_MS);

      const chords = drawRowFeel('lo-fi', 1).chords.minor;
      expect(preview.calls.at(-1).context).toMatchObject({
        category: 'Bass',
        style: 'lo-fi',
        chords,
      });
    });

    test('leaves those chords for the row’s later clips', async () => {
      const { project } = await startRestyling();
      await wait(2 * JOB_MS);
      expect(project.getState().scenes[0]).toMatchObject(drawRowFeel('lo-fi', 1));
    });

    test('is undone as a whole, chords included', async () => {
      const { project, undo, before } = await startRestyling();
      await wait(2 * JOB_MS);
      undo();
      expect(project.getState()).toMatchObject(before);
    });

    test.each([
      ['a failure', ({ preview }) => (preview.failure = new Error('Out of memory'))],
      ['Cancel', ({ generation, clipOn }) => generation.cancel(clipOn(BASS).id)],
      ['closing the project', ({ generation }) => generation.dispose()],
    ])('keeps its old clips and chords when cut off halfway by %s', async (_cause, cutOff) => {
      const session = await startRestyling();
      await wait(JOB_MS);
      cutOff(session);
      await wait(JOB_MS);
      expect(session.project.getState()).toMatchObject(session.before);
    });

    test('leaves no new file when it is cancelled', async () => {
      const { generation, clipOn, countStoredTakes } = await startRestyling();
      await wait(JOB_MS);
      generation.cancel(clipOn(DRUMS).id);
      await wait(JOB_MS);
      expect(await countStoredTakes()).toBe(2);
    });

    test('goes on when one of its clips is deleted', async () => {
      const session = await startRestyling();
      deleteClip(session, session.clipOn(DRUMS).id);
      await wait(2 * JOB_MS);
      expect(session.project.getState().clips).toMatchObject([{ ...BASS, style: 'lo-fi' }]);
    });

    test('takes along a pad that was still generating in the old style', async () => {
      const session = await sessionWith(BASS);
      session.generation.fillPad(LEAD);
      await wait(JOB_MS / 2);
      session.project.edit(changeSceneStyle(0, 'lo-fi'));
      regenerateRowInItsStyle(session, 0);
      await wait(2 * JOB_MS);

      expect(session.preview.calls.at(-1).context).toMatchObject({
        category: 'Lead',
        style: 'lo-fi',
        chords: drawRowFeel('lo-fi', 1).chords.minor,
      });
    });
  });
});
