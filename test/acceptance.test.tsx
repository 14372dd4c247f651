import { act, fireEvent, screen } from '@testing-library/react-native';

import { serveReleasedBundle } from '@/dev/bundleServer/serveReleasedBundle';
import { createNodeInference } from '@/scripts/nodeInference';
import { startCore } from '@/src/core/startCore';
import { createPreviewEngine } from '@/src/generation/previewEngine';
import { changeColumn } from '@/src/project/edits';
import { documentsWithModel } from '@/test/documentsWithModel';
import { connectToBundleServer } from '@/test/fakes/fakeBundleNetwork';
import { createFakeServices } from '@/test/fakes/fakeServices';
import { peak, rmsDb } from '@/test/measure/level';
import { centsBetween, pitchHz } from '@/test/measure/pitch';
import { openTestSession } from '@/test/openTestSession';
import { createOfflineAudio } from '@/test/playback/offlineAudio';
import { between, framesIn } from '@/test/playback/signals';
import { readWav } from '@/test/readWav';
import { passMs, passTimeOnScreenUntil, press, renderApp, typeInto } from '@/test/renderApp';
import { startTestCore } from '@/test/startTestCore';
import { doubleTapKey, keyLabel, tapKey } from '@/test/touchGrid';
import { dragTrayCard } from '@/test/touchTimeline';

const BAR_MS = 2000;
const BAR_FRAMES = 96_000;

describe('1. A fresh install', () => {
  test('offline on a fresh install, Skip and Create lead to an empty grid under its headers', async () => {
    const services = createFakeServices();
    const fetch = jest.fn();
    Object.assign(services.bundleNetwork, {
      fetch,
      urls: { primary: 'primary', mirror: 'mirror' },
    });
    services.bundleNetwork.isOnline.setState(false);
    await renderApp({ core: await startCore(services) });

    await press('Skip');
    await press('Create project');
    await typeInto('Name', 'Test');
    await typeInto('BPM', '120');
    await press('A', 'radio');
    await press('Minor', 'radio');
    await press('Create');

    expect(screen.getAllByLabelText(/ row \d, Empty$/)).toHaveLength(64);
    for (const words of [
      'Test',
      '120 BPM',
      'A minor',
      'Drums',
      'Bass',
      'Lead',
      'Melody',
      'Pad',
      'FX',
      'Vocal',
      'Perc',
    ]) {
      expect(screen.getByText(words)).toBeOnTheScreen();
    }
    expect(fetch).not.toHaveBeenCalled();
  });
});

describe('2. A preview clip', () => {
  test('with no model, tapping Drums in row 1 loads a 2-bar clip with the preview badge', async () => {
    const app = await openTestSession({ withRealEngine: true });
    await renderApp(app, `/project/${app.projectId}`);
    expect(keyLabel('pad-0-0')).toBe('Drums row 1, Empty');

    await tapKey('pad-0-0');
    await passMs(100);

    expect(keyLabel('pad-0-0')).toMatch(/^Drums row 1, Loaded, .+, 2 bars, preview$/);
  });
});

describe('3. A model clip', () => {
  test('with the released model ready, Bass is a 4-bar model clip that plays in time', async () => {
    const app = await openTestSession({
      services: { documents: documentsWithModel(), inference: createNodeInference() },
    });
    await renderApp(app, `/project/${app.projectId}`);

    for (const pad of ['pad-0-0', 'pad-0-1']) {
      await tapKey(pad);
      await passTimeOnScreenUntil(() => keyLabel(pad).includes('Loaded'), 2);
      await passMs(300);
      await tapKey(pad);
    }
    await passMs(2000);

    expect(app.session.project.getState().clips[1]).toMatchObject({
      col: 1,
      bars: 4,
      source: 'model',
    });
    const [drums, bass] = app.fakes.audio.sounding();
    expect(bass.audio.left).toHaveLength(4 * BAR_FRAMES);
    const loopStartFrame = (voice) => voice.startFrame - voice.offsetFrames;
    expect(loopStartFrame(bass)).toBe(loopStartFrame(drums));
  });
});

describe('4. Launching', () => {
  test('at 120 BPM, scene 2 launched mid-bar starts exactly on the next 2-second bar line', async () => {
    const audio = createOfflineAudio();
    const app = await openTestSession({ services: { audio: audio.engine } });
    await app.fill(1, 0);
    await app.fill(1, 2);
    await renderApp(app, `/project/${app.projectId}`);
    const padStates = () => ['pad-1-0', 'pad-1-2'].map((key) => keyLabel(key).split(', ')[1]);

    await press('Play');
    await passMs(700);
    await tapKey('scene-1');
    await passMs(audio.msUntil(1.999));
    expect(padStates()).toEqual(['Queued to play', 'Queued to play']);
    await passMs(audio.msUntil(2));
    expect(padStates()).toEqual(['Playing', 'Playing']);

    const output = await audio.render(0, 2.1);
    // The bar's own first frame is the foot of a 1 ms fade-in.
    expect(output.left.findIndex((sample) => Math.abs(sample) > 1e-5)).toBe(framesIn(2) + 1);
    // Each clip is the same tone at a quarter of full scale.
    expect(peak(between(output, 2, 2.003))).toBeCloseTo(0.5, 3);
  });
});

describe('5. The sidechain', () => {
  /** How far the level falls across the beat at this time. House has a kick on every beat. */
  function dipDb(heard, beatSeconds) {
    const before = between(heard, beatSeconds - 0.05, beatSeconds - 0.025);
    return rmsDb(before) - rmsDb(between(heard, beatSeconds + 0.025, beatSeconds + 0.05));
  }

  test('the Bass ducks on kicks, and stops ducking when its sidechain is turned off', async () => {
    const output = createOfflineAudio();
    const app = await openTestSession({ services: { audio: output.engine } });
    const realEngine = createPreviewEngine(app.fakes.yieldToScreen);
    jest
      .spyOn(app.engine, 'generate')
      .mockImplementationOnce((context) => realEngine.generate({ ...context, kit: 'kit909' }, 1));
    await app.fill(0, 0);
    await app.fill(0, 1);
    await renderApp(app, `/project/${app.projectId}`);

    await tapKey('scene-0');
    await press('Mixer', 'tab');
    await press('Solo Bass', 'switch');
    await passMs(700);
    await press('Bass sidechain', 'switch');
    await passMs(500);

    const heard = await output.render();
    expect(dipDb(heard, 0.5)).toBeGreaterThan(4.5);
    expect(dipDb(heard, 1)).toBeCloseTo(0, 1);
  });
});

describe('6. Solo', () => {
  const LEAD = 2;

  test('soloing Lead silences every other column, and unsoloing brings them back', async () => {
    const output = createOfflineAudio();
    const app = await openTestSession({ services: { audio: output.engine } });
    // Every clip is the same tone. Lead's peaks at 0.25, and the seven others' at 0.025 each.
    for (let col = 0; col < 8; col += 1) {
      await app.fill(0, col);
      if (col !== LEAD)
        app.session.project.edit(changeColumn(col, { gainDb: -20, sidechainOn: false }));
    }
    await renderApp(app, `/project/${app.projectId}`);
    await tapKey('scene-0');
    await press('Mixer', 'tab');

    await press('Solo Lead', 'switch');
    await passMs(400);
    await press('Solo Lead', 'switch');
    await passMs(400);

    const heard = await output.render();
    expect(peak(between(heard, 0.2, 0.3))).toBeCloseTo(0.25, 3);
    expect(peak(between(heard, 0.6, 0.7))).toBeCloseTo(0.25 + 7 * 0.025, 3);
  });
});

describe('7. Stretching', () => {
  test('2× tape plays four bars in two, an octave up, and pitch-kept brings the pitch back', async () => {
    const app = await openTestSession();
    async function loopAfterNextBar() {
      await passMs(BAR_MS + 200);
      return app.fakes.audio.sounding()[0].audio;
    }
    await app.fill(0, 1);
    await renderApp(app, `/project/${app.projectId}`);
    await doubleTapKey('pad-0-1');
    await press('Play clip');
    const original = await loopAfterNextBar();
    const centsUp = (loop) => Math.round(centsBetween(pitchHz(loop), pitchHz(original)));
    expect(original.left).toHaveLength(4 * BAR_FRAMES);

    await press('2× · 2 bars', 'radio');
    await press('Tape', 'radio');
    const tape = await loopAfterNextBar();
    expect(tape.left).toHaveLength(2 * BAR_FRAMES);
    expect(centsUp(tape)).toBe(1200);

    await press('Pitch kept', 'radio');
    const pitchKept = await loopAfterNextBar();
    expect(pitchKept.left).toHaveLength(2 * BAR_FRAMES);
    expect(centsUp(pitchKept)).toBeCloseTo(0);
  });
});

describe('8. A keyboard', () => {
  async function playNote(note) {
    const app = await openTestSession();
    await app.fill(1, 1);
    app.fakes.midi.replay({ plugIn: 'keys', name: 'Keystation 49' });
    await renderApp(app, `/project/${app.projectId}`);

    act(() => app.fakes.midi.replay({ from: 'keys', hex: `90 ${note.toString(16)} 64` }));
    await passMs(200);
  }

  test('note 45 triggers the pad at row 1, column 1, counted from 0', async () => {
    await playNote(45);

    expect(keyLabel('pad-1-1')).toMatch(/^Bass row 2, Playing/);
  });

  test('note 30 does nothing', async () => {
    await playNote(30);

    expect(screen.getAllByLabelText(/ row \d, Empty$/)).toHaveLength(63);
    expect(keyLabel('pad-1-1')).toMatch(/^Bass row 2, Loaded/);
  });
});

describe('9. A Launchpad', () => {
  const TOP_LEFT_ORANGE = { pulsing: '92 51 09', dim: '90 51 0A', bright: '90 51 09' };

  test('a pad’s LED pulses while it generates, is dim when loaded and bright when playing', async () => {
    const app = await openTestSession();
    const topLeftLight = () => app.fakes.midi.sent.findLast(({ hex }) => /^9. 51/.test(hex)).hex;
    app.engine.delayMs = 600;
    app.fakes.midi.replay({ plugIn: 'pad', name: 'Launchpad Mini MK3', portCount: 2 });
    await renderApp(app, `/project/${app.projectId}`);

    await tapKey('pad-0-0');
    await passMs(400);
    expect(topLeftLight()).toBe(TOP_LEFT_ORANGE.pulsing);

    await passMs(400);
    expect(topLeftLight()).toBe(TOP_LEFT_ORANGE.dim);

    await tapKey('pad-0-0');
    await passMs(400);
    expect(topLeftLight()).toBe(TOP_LEFT_ORANGE.bright);
  });
});

describe('10. The download', () => {
  let server;
  afterEach(() => server.close());

  test('with the primary blocked, the source becomes the mirror and the download completes', async () => {
    server = await serveReleasedBundle();
    server.behaviour.primary = { status: 403 };
    server.behaviour.mirror = { delayMs: 1 };
    const services = { bundleNetwork: await connectToBundleServer(server.urls) };
    await renderApp(await startTestCore({ services, preferences: { hasSeenModelSetup: false } }));

    await press('Download');
    expect(screen.getByText('Source: primary')).toBeOnTheScreen();

    await passTimeOnScreenUntil(() => !screen.queryByText('Source: primary'));
    expect(screen.getByText('Source: mirror')).toBeOnTheScreen();
    expect(server.requests.filter(({ source }) => source === 'primary')).toHaveLength(3);

    await passTimeOnScreenUntil(() => !screen.queryByText(/^(Downloading|Verifying)$/));
    expect(screen.getByText('Ready')).toBeOnTheScreen();
  });
});

describe('11. Export', () => {
  test('exporting stems of a song with 3 columns makes 3 WAV files and opens the share sheet', async () => {
    const app = await openTestSession();
    for (const col of [0, 1, 7]) await app.fill(0, col);
    await renderApp(app, `/project/${app.projectId}/arrange`);
    await dragTrayCard('Add Scene 1', 0.5);

    await press('More');
    await press('Export');
    await press('Stems', 'radio');
    await press('Export stems');

    const { cache, share } = app.fakes;
    expect(share.sheets).toEqual([
      [
        expect.stringMatching('/Test_Drums.wav$'),
        expect.stringMatching('/Test_Bass.wav$'),
        expect.stringMatching('/Test_Perc.wav$'),
      ],
    ]);
    const files = [...cache.contents.values()].map(readWav);
    expect(files.map(({ left, sampleRateHz }) => left.length / sampleRateHz)).toEqual([8, 8, 8]);
  });
});

describe('12. Deleting', () => {
  test('deleting a project takes it off the list and removes its audio files', async () => {
    const app = await openTestSession();
    const audioFiles = () => app.fakes.documents.paths().filter((path) => path.endsWith('.wav'));
    await app.fill(0, 0);
    await app.fill(0, 1);
    await renderApp(app);
    expect(audioFiles()).toHaveLength(2);

    fireEvent(screen.getByText('Test'), 'longPress');
    await press('Delete');
    expect(screen.getByText('Delete “Test”?')).toBeOnTheScreen();
    await press('Delete');

    expect(screen.queryByText('Test')).toBeNull();
    expect(screen.getByText('No projects yet')).toBeOnTheScreen();
    expect(audioFiles()).toEqual([]);
  });
});
