import { act, fireEvent, screen, within } from '@testing-library/react-native';

import { changeClip, changeProject } from '@/src/project/edits';
import { clipAt, clipById } from '@/src/project/queries';
import { openTestSession } from '@/test/openTestSession';
import { passMs, press, renderApp, typeInto } from '@/test/renderApp';

/** The editor on "Bass tone", four bars in row 1, which this many arrangement blocks use. */
async function openEditor({ fields = {}, blockCount = 0 } = {}) {
  const app = await openTestSession();
  const { project } = app.session;
  const { id } = await app.fill(0, 1);
  const blocks = Array.from({ length: blockCount }, (_, index) => ({
    id: `block-${index}`,
    projectId: app.projectId,
    col: 1,
    clipId: id,
    startBar: 4 * index,
    lengthBars: 4,
    clipOffsetBars: 0,
  }));
  project.edit((document) => changeClip(id, fields)({ ...document, blocks }));
  await renderApp(app, `/clip?id=${id}`);
  return {
    ...app,
    clip: () => clipById(project.getState(), id),
    clipOn: (row, col) => clipAt(project.getState(), { row, col }),
    changeProject: (changes) => act(() => project.edit(changeProject(changes))),
  };
}

async function answer(question, label) {
  fireEvent.press(within(screen.getByLabelText(question)).getByRole('button', { name: label }));
  await passMs(0);
}

function adjust(label, actionName) {
  fireEvent(screen.getByLabelText(label), 'accessibilityAction', { nativeEvent: { actionName } });
}

describe('what it shows', () => {
  it('gives the name, source, length and prompt', async () => {
    await openEditor({ fields: { prompt: 'warm, jazzy' } });

    expect(screen.getByRole('header', { name: 'Bass tone' })).toBeOnTheScreen();
    expect(screen.getByText('Bass · Preview · 4 bars · 8.0 s')).toBeOnTheScreen();
    expect(screen.getByText('“warm, jazzy”')).toBeOnTheScreen();
  });

  it('gives the length as stretched', async () => {
    await openEditor();

    await press('1.5× · 2⅔ bars', 'radio');

    expect(screen.getByText('Bass · Preview · 2⅔ bars · 5.3 s')).toBeOnTheScreen();
  });

  it('says how far tape moves the pitch', async () => {
    await openEditor({ fields: { stretch: 0.5 } });

    await press('Tape', 'radio');

    expect(screen.getByText('−12 by tape')).toBeOnTheScreen();
  });

  it.each([
    [{ bpm: 128 }, /^Made at 120 BPM, and stretched to play at 128\./],
    [{ keyRoot: 'C' }, /^Made in A minor, and not transposed to C minor\./],
  ])('explains the mismatch badge after a change of %j', async (changes, note) => {
    const editor = await openEditor();

    editor.changeProject(changes);

    expect(screen.getByText(note)).toBeOnTheScreen();
  });
});

describe('its controls', () => {
  it('reverse the clip', async () => {
    const { clip } = await openEditor();

    await press('Reverse', 'radio');

    expect(clip().reversed).toBe(true);
  });

  it.each([
    ['Pitch', 'pitchSemitones'],
    ['Gain', 'gainDb'],
  ])('lower the %s', async (label, field) => {
    const { clip } = await openEditor();

    adjust(label, 'decrement');

    expect(clip()[field]).toBe(-1);
  });

  it('play the clip', async () => {
    const { fakes } = await openEditor();

    await press('Play clip');
    await passMs(200);

    expect(fakes.audio.sounding()).toHaveLength(1);
  });

  it('stop the clip on the next bar', async () => {
    await openEditor();
    await press('Play clip');
    await passMs(200);

    await press('Stop clip');

    expect(screen.getByText('Stops on the next bar')).toBeOnTheScreen();
  });
});

describe('Regenerate', () => {
  it('makes a new take from the same prompt', async () => {
    const { engine } = await openEditor({ fields: { prompt: 'acid' } });

    await press('Regenerate');

    expect(engine.calls[1].context.prompt).toBe('acid');
  });

  it('keeps a name that was typed', async () => {
    const { clip } = await openEditor();
    await press('Rename');
    await typeInto('Name', ' Low end ');
    await press('Save');

    await press('Regenerate');

    expect(clip().name).toBe('Low end');
  });

  it('is busy until the take is made', async () => {
    const { engine } = await openEditor();
    engine.delayMs = 500;

    await press('Regenerate');
    expect(screen.getByText('Regenerating…')).toBeOnTheScreen();
    await passMs(500);

    expect(screen.queryByText('Regenerating…')).not.toBeOnTheScreen();
  });

  it('cannot be pressed again meanwhile', async () => {
    const { engine } = await openEditor();
    engine.delayMs = 500;

    await press('Regenerate');

    expect(screen.getByRole('button', { name: 'Regenerate' })).toBeDisabled();
  });

  it('asks first when blocks use the clip', async () => {
    const { engine } = await openEditor({ blockCount: 2 });

    await press('Regenerate');
    expect(engine.calls).toHaveLength(1);
    await answer('Regenerate “Bass tone”?', 'Regenerate');

    expect(engine.calls).toHaveLength(2);
  });

  it('is offered as an upgrade for a preview clip once the model is ready', async () => {
    const { session } = await openEditor();

    act(() => session.generation.engineStatus.setState({ source: 'model' }));

    expect(screen.getByRole('button', { name: 'Upgrade' })).toBeOnTheScreen();
  });
});

describe('Duplicate', () => {
  it('copies the clip, with its edits, to the pad that is picked', async () => {
    const { clipOn } = await openEditor({ fields: { reversed: true } });

    await press('Duplicate');
    await press('Copy to Bass in row 3');

    expect(clipOn(2, 1)).toMatchObject({ name: 'Bass tone', reversed: true });
  });

  it('ignores the second half of a double-tap on its button', async () => {
    await openEditor();
    await passMs(1000);

    await press('Duplicate');

    expect(screen.getByTestId('second-tap-shield')).toBeOnTheScreen();
  });

  it('closes back to the clip', async () => {
    await openEditor();

    await press('Duplicate');
    await press('Close');

    expect(screen.getByRole('header', { name: 'Bass tone' })).toBeOnTheScreen();
  });

  it.each([
    ['Replace', 'Bass tone'],
    ['Cancel', 'Lead tone'],
  ])('asks about a pad that has a clip, and after %s it holds %s', async (label, name) => {
    const { clipOn, fill } = await openEditor();
    await act(() => fill(0, 2));

    await press('Duplicate');
    await press('Copy to Lead in row 1, replacing Lead tone');
    await answer('Replace “Lead tone”?', label);

    expect(clipOn(0, 2).name).toBe(name);
  });
});

describe('Delete', () => {
  it('says how many blocks use the clip', async () => {
    await openEditor({ blockCount: 3 });

    await press('Delete');

    expect(
      screen.getByText(/^Its 3 blocks in the arrangement will be removed too\./),
    ).toBeOnTheScreen();
  });

  it('keeps the clip when cancelled', async () => {
    const { clip } = await openEditor();

    await press('Delete');
    await answer('Delete “Bass tone”?', 'Cancel');

    expect(clip()).toBeDefined();
  });

  it('removes the clip and closes the editor once confirmed', async () => {
    const { clip } = await openEditor();

    await press('Delete');
    await answer('Delete “Bass tone”?', 'Delete');

    expect(clip()).toBeUndefined();
    expect(screen).not.toHavePathname('/clip');
  });
});
