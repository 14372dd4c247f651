import { act } from '@testing-library/react-native';
import { screen } from 'expo-router/testing-library';

import { SUGGESTIONS } from '@/src/composer/prompt/suggestions';
import { clipAt } from '@/src/project/queries';
import { openTestSession } from '@/test/openTestSession';
import { passMs, press, renderApp, typeInto } from '@/test/renderApp';

const BASS = { row: 0, col: 1 };

async function openSheet(prepare = () => undefined, url = '/generate?row=0&col=1') {
  const app = await openTestSession({ choices: { bpm: 240 } });
  await prepare(app);
  const bass = () => clipAt(app.session.project.getState(), BASS);
  const before = bass();
  await renderApp(app, url);
  return { ...app, bass, before };
}

const withBass = (app) => app.fill(0, 1);
const withArrangedBass = async (app) => app.session.song.placeClips([await withBass(app)], 0);

describe('the prompt', () => {
  test('shows which words were understood', async () => {
    await openSheet();
    await typeInto('Prompt', 'DARK acid for my cat');
    expect(screen.getByLabelText('Understood: dark, acid')).toBeOnTheScreen();
  });

  test('takes a suggestion after what is typed', async () => {
    await openSheet();
    await typeInto('Prompt', 'mine ');
    await press(`Add ${SUGGESTIONS.Bass[0]}`);
    expect(screen.getByLabelText('Prompt')).toHaveDisplayValue(`mine, ${SUGGESTIONS.Bass[0]}`);
  });

  test('moves the style picker when it names a style', async () => {
    const { engine } = await openSheet();
    await typeInto('Prompt', 'trap');
    await press('Generate');
    expect(screen.getByRole('radio', { name: 'Trap' })).toBeChecked();
    expect(engine.calls[0].context.style).toBe('trap');
  });

  test('is not lost on closing without a question', async () => {
    await openSheet();
    await typeInto('Prompt', 'dark');
    await press('Close');
    expect(screen.getByText('Keep editing')).toBeOnTheScreen();
  });

  test('says that vocals are wordless', async () => {
    await openSheet(undefined, '/generate?row=0&col=6');
    expect(screen.getByText(/wordless/)).toBeOnTheScreen();
  });
});

test.each([
  ['Prompt', 'Use 300 characters or fewer.', 'a'.repeat(301)],
  ['Seed', 'Enter a whole number, or leave it empty.', '1.5'],
])('a wrong %s gets a message and generates nothing', async (field, message, typed) => {
  const { engine } = await openSheet();
  await typeInto(field, typed);
  await press('Generate');

  expect(screen.getByText(message)).toBeOnTheScreen();
  expect(engine.calls).toEqual([]);
});

test('the picked variation goes on the pad, made as the form asked', async () => {
  const { bass, engine } = await openSheet();
  await typeInto('Prompt', ' dark ');
  await press('Techno', 'radio');
  await press('8', 'radio');
  await typeInto('Seed', '0');
  await press('Generate');
  await press(/^Variation 2/, 'radio');
  await press('Use on pad');

  expect(engine.calls).toHaveLength(3);
  expect(bass()).toMatchObject({ prompt: 'dark', style: 'techno', bars: 8, seed: 1 });
  expect(screen).not.toHavePathname('/generate');
});

test('the first variation can be used while the others are on their way', async () => {
  await openSheet(({ engine }) => (engine.delayMs = 100));
  await press('Generate');
  expect(screen.getByRole('button', { name: 'Use on pad' })).toBeDisabled();

  await passMs(100);
  expect(screen.getByText('Generating…')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Use on pad' })).toBeEnabled();
});

describe('a tapped variation', () => {
  test('is heard at once', async () => {
    await openSheet();
    await press('Generate');
    await press(/^Variation 2/, 'radio');
    expect(screen.getByRole('button', { name: 'Stop variation 2' })).toBeOnTheScreen();
  });

  test('does not break into a running set', async () => {
    const { session } = await openSheet(withBass);
    act(() => session.playback.launchScene(0));
    await press('Generate');
    await press(/^Variation 2/, 'radio');
    expect(screen.getByRole('button', { name: 'Play variation 2' })).toBeOnTheScreen();
  });
});

describe('closing without choosing', () => {
  test('ends the audition', async () => {
    const { fakes } = await openSheet();
    await press('Generate');
    await press('Play variation 2');
    await passMs(200);
    expect(fakes.audio.sounding()).toHaveLength(1);

    await press('Close');
    await passMs(200);
    expect(fakes.audio.sounding()).toHaveLength(0);
  });

  test('leaves the pad as it was', async () => {
    const { bass, before } = await openSheet(withBass);
    await press('Generate');
    await press('Close');
    expect(bass()).toBe(before);
  });
});

test('a waiting pad can be cancelled', async () => {
  const { bass } = await openSheet(({ engine, session }) => {
    engine.delayMs = 5000;
    session.generation.fillPad(BASS);
  });
  await press('Cancel');
  expect(bass()).toBeUndefined();
});

test('a failed pad says why, and can be retried', async () => {
  const { bass } = await openSheet(async ({ engine, session }) => {
    engine.failure = new Error('Out of memory');
    await session.generation.fillPad(BASS);
    engine.failure = null;
  });
  expect(screen.getByText('Failed. The device reported: Out of memory')).toBeOnTheScreen();
  await press('Retry');
  expect(bass().state).toBe('loaded');
});

describe('a loaded pad', () => {
  test('leads to the clip editor', async () => {
    const { before } = await openSheet(withBass);
    await press('Edit clip');
    expect(screen).toHavePathnameWithParams(`/clip?id=${before.id}`);
  });

  test('can be regenerated, and the notice undoes it', async () => {
    const { bass, before } = await openSheet(withBass);
    await press('Regenerate');
    expect(bass().audioPath).not.toBe(before.audioPath);
    await press('Undo');
    expect(bass()).toEqual(before);
  });

  test('offers an upgrade once the model is ready', async () => {
    const { core } = await openSheet(withBass);
    act(() => core.engineStatus.setState({ source: 'model' }));
    expect(screen.getByRole('button', { name: 'Regenerate to upgrade' })).toBeOnTheScreen();
  });

  test.each([
    ['Regenerate', ['Regenerate']],
    ['Replace', ['Generate', 'Use on pad']],
  ])('that the arrangement uses asks before %s', async (verb, buttons) => {
    const { bass, before } = await openSheet(withArrangedBass);
    for (const button of buttons) await press(button);

    expect(screen.getByText(`${verb} “Bass tone”?`)).toBeOnTheScreen();
    expect(bass()).toBe(before);
  });
});

test('a link to a pad that does not exist leads home', async () => {
  await openSheet(undefined, '/generate?row=8&col=x');
  expect(screen).toHavePathname('/');
});
