import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { changeColumn } from '@/src/project/edits';
import { openTestSession } from '@/test/openTestSession';
import { passMs, press, renderApp } from '@/test/renderApp';

/** Two bars of Drums and Perc. With `pace.isSlow` set, an export waits for the clock. */
async function openSheet(prepare = () => {}) {
  const pace = { isSlow: false };
  const yieldToScreen = async () =>
    pace.isSlow && new Promise((resolve) => setTimeout(resolve, 100));
  const app = await openTestSession({ services: { yieldToScreen } });
  app.session.song.placeClips([await app.fill(0, 0), await app.fill(0, 7)], 0);
  await prepare(app);
  await renderApp(app, `/project/${app.projectId}`);
  act(() => router.push('/export'));
  await passMs(0);
  return { ...app, pace };
}

describe('before exporting, the sheet', () => {
  it('shows the length and size of what is chosen', async () => {
    await openSheet();
    await press('Stems', 'radio');
    await press('44.1 kHz', 'radio');
    await press('16-bit', 'radio');
    expect(screen.getByText('2 WAV files · 4.0 s · 1.4 MB')).toBeOnTheScreen();
  });

  it('leads to the arrangement when there are no blocks', async () => {
    await openSheet(({ session }) => session.song.undo());
    await press('Open the arrangement');
    expect(screen.getByText('Drag scenes here to build a song')).toBeOnTheScreen();
  });

  it('finishes a recording that is still running, so that the jam is exported', async () => {
    const app = await openTestSession();
    app.session.playback.setRecording(true);
    app.session.playback.toggleClip((await app.fill(0, 0)).id);
    await renderApp(app, `/project/${app.projectId}/arrange`);
    await passMs(1000);
    act(() => router.push('/export'));
    await passMs(0);
    expect(screen.getByText(/^1 WAV file · 2.0 s/)).toBeOnTheScreen();
  });

  it('opens with the mode and format of the last export', async () => {
    await openSheet(({ session }) =>
      session.exporter
        .start({ mode: 'stems', range: 'song', sampleRateHz: 48_000, bitDepth: 16 })
        .then(session.exporter.dismiss),
    );
    expect(screen.getByText('2 WAV files · 4.0 s · 1.5 MB')).toBeOnTheScreen();
  });

  it('says that a muted column is left out of the mixdown', async () => {
    await openSheet(({ session }) => session.project.edit(changeColumn(7, { muted: true })));
    expect(screen.getByText('Perc is muted and will not be in the mixdown.')).toBeOnTheScreen();
  });

  it('says that a solo leaves the other columns out', async () => {
    await openSheet(({ session }) => session.project.edit(changeColumn(0, { soloed: true })));
    expect(screen.getByText(/^Drums is soloed/)).toBeOnTheScreen();
  });

  it('says how much storage to free, and will not start', async () => {
    await openSheet(({ fakes }) => fakes.cache.fillUp());
    expect(screen.getByText('Free 7 MB of storage to export this.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Export mixdown' })).toBeDisabled();
  });
});

describe('a running export', () => {
  async function startSlowly() {
    const app = await openSheet();
    app.pace.isSlow = true;
    await press('Export mixdown');
    while (app.session.exporter.store.getState().fraction === 0) await passMs(100);
    return app;
  }

  it('shows how far it has got', async () => {
    await startSlowly();
    expect(screen.getByText('50%')).toBeOnTheScreen();
  });

  it('says that nothing was kept when it is cancelled', async () => {
    await startSlowly();
    await press('Cancel');
    await passMs(100);
    expect(screen.getByText('Export cancelled. No files were kept.')).toBeOnTheScreen();
  });

  it('is stopped by closing the sheet, after a question', async () => {
    const { fakes } = await startSlowly();
    await press('Close');
    await press('Stop exporting');
    await passMs(1000);
    expect([fakes.cache.paths(), fakes.share.sheets]).toEqual([[], []]);
  });
});

it('stops the music when an export starts', async () => {
  const { session } = await openSheet(({ session: { playback } }) => playback.playSong());
  await press('Export mixdown');
  expect(session.playback.store.getState().isRunning).toBe(false);
});

it('offers the share sheet again once an export has finished', async () => {
  const { fakes } = await openSheet();
  await press('Export mixdown');
  await press('Share');
  expect(fakes.share.sheets).toHaveLength(2);
});
