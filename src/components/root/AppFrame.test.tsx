import { act, screen, within } from '@testing-library/react-native';
import { hide } from 'expo-splash-screen';
import { AccessibilityInfo, Dimensions, Modal, Platform } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

import { PALETTES } from '@/src/theme/palettes';
import { openTestSession } from '@/test/openTestSession';
import { passMs, press, renderApp, typeInto } from '@/test/renderApp';
import { startTestCore } from '@/test/startTestCore';

jest.mock('expo-splash-screen', () => ({ hide: jest.fn() }));

const PHONE = { width: 390, height: 844, scale: 3, fontScale: 1 };
const TABLET = { width: 1194, height: 834, scale: 2, fontScale: 1 };

async function showNotice(notice, window = PHONE) {
  Dimensions.set({ window });
  const app = await startTestCore();
  await renderApp(app);
  act(() => app.core.notices.show({ message: 'Something happened.', ...notice }));
  await passMs(0);
  return app.core.notices;
}

const isNoticeShowing = () => screen.queryByText('Something happened.') !== null;

afterEach(() => jest.restoreAllMocks());

test('the splash screen goes once there is a screen to show', async () => {
  hide.mockClear();
  await renderApp(await startTestCore());
  expect(hide).toHaveBeenCalledTimes(1);
});

test('the appearance setting overrides the system', async () => {
  await renderApp(await startTestCore({ preferences: { appearance: 'dark' } }));
  expect(screen.getByText('Projects')).toHaveStyle({ color: PALETTES.dark.text });
});

test('news goes by itself', async () => {
  await showNotice({ tone: 'info' });
  expect(isNoticeShowing()).toBe(true);
  await passMs(5000);
  expect(isNoticeShowing()).toBe(false);
});

test('a problem stays until it is dismissed', async () => {
  await showNotice({ tone: 'problem' });
  await passMs(60_000);
  await press('Dismiss');
  expect(isNoticeShowing()).toBe(false);
});

test('of two problems the newer shows first, with a count', async () => {
  const notices = await showNotice({ tone: 'problem' });
  await act(async () => notices.show({ tone: 'problem', message: 'So did this.' }));
  expect(
    screen.getAllByText(/^(Something|So did|1\/2)/).map(({ props }) => props.children),
  ).toEqual(['1/2', 'So did this.']);
});

test('dismissing a problem shows the one before it', async () => {
  const notices = await showNotice({ tone: 'problem' });
  await act(async () => notices.show({ tone: 'problem', message: 'So did this.' }));
  await press('Dismiss');
  expect(isNoticeShowing()).toBe(true);
});

test.each([
  ['phone', PHONE],
  ['tablet', TABLET],
])("a problem takes room inside a %s's sheet, and so covers nothing", async (_device, window) => {
  await showNotice({ tone: 'problem' }, window);
  await press('Create project');
  const sheet = screen.getByLabelText('New project');
  expect(within(sheet).getByText('Something happened.')).toBeOnTheScreen();
});

describe("in a tablet's project", () => {
  let name;

  beforeEach(async () => {
    Dimensions.set({ window: TABLET });
    const app = await openTestSession();
    name = app.session.project.getState().project.name;
    await renderApp(app, `/project/${app.projectId}`);
    await act(async () =>
      app.core.notices.show({ tone: 'problem', message: 'Something happened.' }),
    );
  });

  test("a problem takes the title's place", () => {
    expect(isNoticeShowing()).toBe(true);
    expect(screen.queryByText(name)).toBeNull();
  });

  test('dismissing a problem brings the title back', async () => {
    await press('Dismiss');
    expect(screen.getByText(name)).toBeOnTheScreen();
  });

  test('a problem in a sheet is not repeated behind it', async () => {
    await press('Export');
    expect(
      screen.getAllByText('Something happened.', { includeHiddenElements: true }),
    ).toHaveLength(1);
  });
});

test("a notice's button can still be pressed after nine seconds", async () => {
  const run = jest.fn();
  await showNotice({ tone: 'info', action: { label: 'Undo', run } });
  await passMs(9000);
  await press('Undo');
  expect(run).toHaveBeenCalledTimes(1);
});

test.each([
  ['phone', PHONE],
  ['tablet', TABLET],
])("news shows once while a %s's sheet is open", async (_device, window) => {
  await showNotice({ tone: 'info' }, window);
  await press('Create project');
  expect(screen.getAllByText('Something happened.')).toHaveLength(1);
});

test('news is drawn in front of an open dialog', async () => {
  await showNotice({ tone: 'info' });
  await press('Create project');
  await typeInto('Name', 'Night Drive');
  await press('Close');
  const dialogLayer = screen.UNSAFE_getByType(Platform.OS === 'ios' ? FullWindowOverlay : Modal);
  expect(within(dialogLayer).getByText('Something happened.')).toBeOnTheScreen();
});

test('a notice is not spoken again when a sheet opens', async () => {
  await showNotice({ tone: 'problem' });
  AccessibilityInfo.announceForAccessibility.mockClear();
  await press('Create project');
  expect(AccessibilityInfo.announceForAccessibility).not.toHaveBeenCalled();
});

test.each(['info', 'problem'])('a notice (%s) outlasts a sheet it was drawn on', async (tone) => {
  await showNotice({ tone }, TABLET);
  await press('Create project');
  await press('Close');
  expect(isNoticeShowing()).toBe(true);
});

test('a link that leads nowhere offers the way back', async () => {
  await renderApp(await startTestCore(), '/no/such/screen');
  await press('Back to projects');
  expect(screen.getByText('No projects yet')).toBeOnTheScreen();
});

test('a screen that throws offers the way back', async () => {
  const app = await openTestSession();
  await app.fill(0, 0);
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  jest.spyOn(app.session.takes.details, 'getState').mockImplementation(() => {
    throw new Error('Broken');
  });
  await renderApp(app, `/project/${app.projectId}`);
  expect(screen.getByText('This screen stopped working')).toBeOnTheScreen();
  await press('Back to projects');
  expect(screen.getByText('1 project')).toBeOnTheScreen();
});

test('when Projects itself throws, the one offer is to try again', async () => {
  const app = await startTestCore();
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  jest.spyOn(app.core.workspace.projects, 'getState').mockImplementation(() => {
    throw new Error('Broken');
  });
  await renderApp(app);
  expect(screen.getByRole('button')).toHaveAccessibleName('Try again');
});
