import { act, fireEvent, screen } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import { State } from 'react-native-gesture-handler';

import { CoreContext } from '@/src/hooks/useCore';
import { SessionContext } from '@/src/hooks/useSession';
import { removeClip } from '@/src/project/edits';
import { buildBlock } from '@/test/buildSong';
import { openTestSession } from '@/test/openTestSession';
import { passMs, press } from '@/test/renderApp';
import {
  dragAlong,
  dragTrayCard,
  holdAndDragAlong,
  tapTimeline,
  tapTrayCard,
} from '@/test/touchTimeline';

import { ArrangementScreen } from './ArrangementScreen';

const BASS = 1;
const BLOCK_LABEL = /^\w+: .*, bars? /;

/** Scene 1 has two bars of Drums and four of Bass. */
async function showSong(blocksOf = () => []) {
  const app = await openTestSession({ choices: { bpm: 240 } });
  const [drums, bass] = [await app.fill(0, 0), await app.fill(0, BASS)];
  app.session.project.edit((document) => ({ ...document, blocks: blocksOf(bass) }));
  renderRouter({
    index: () => (
      <CoreContext value={app.core}>
        <SessionContext value={app.session}>
          <ArrangementScreen />
        </SessionContext>
      </CoreContext>
    ),
  });
  await passMs(0);
  return { ...app, drums, bass };
}

const showOneBlock = () => showSong((bass) => [buildBlock(bass, 4, 4)]);

/** Each block that is drawn, as "Bass 5–8". */
function shownBlocks() {
  return screen
    .queryAllByLabelText(BLOCK_LABEL)
    .map(({ props }) => props['aria-label'].replace(/: .*, bars?/, ''));
}

async function actOn(label, actionName) {
  fireEvent(screen.getByLabelText(label), 'accessibilityAction', { nativeEvent: { actionName } });
  await passMs(0);
}

describe('the tray', () => {
  it('is pointed to while the song is empty', async () => {
    await showSong();
    expect(screen.getByText('Drag scenes here to build a song')).toBeOnTheScreen();
  });

  it('drops a scene in the bar under the finger', async () => {
    await showSong();
    await dragTrayCard('Add Scene 1', 8.7);
    expect(shownBlocks()).toEqual(['Drums 9–12', 'Bass 9–12']);
  });

  it('takes back a scene that is dragged back to it', async () => {
    await showSong();
    await dragTrayCard('Add Scene 1', 8.7, 'tray');
    expect(shownBlocks()).toEqual([]);
  });

  it('appends a tapped scene to the song', async () => {
    await showOneBlock();
    await tapTrayCard('Add Scene 1');
    expect(shownBlocks()).toEqual(['Bass 5–8', 'Drums 9–12', 'Bass 9–12']);
  });

  it('appends a tapped clip to its own lane', async () => {
    const { drums } = await showOneBlock();
    await press('Clips', 'radio');
    await tapTrayCard(`Add ${drums.name}, Drums of Scene 1`);
    expect(shownBlocks()).toEqual(['Bass 5–8', 'Drums 1–2']);
  });

  it('appends a scene on VoiceOver’s double tap', async () => {
    await showSong();
    fireEvent(screen.getByLabelText('Add Scene 1'), 'accessibilityTap');
    await passMs(0);
    expect(shownBlocks()).toEqual(['Drums 1–4', 'Bass 1–4']);
  });

  it('says so when the song is full', async () => {
    const { messages } = await showSong((bass) => [buildBlock(bass, 1996, 4)]);
    await tapTrayCard('Add Scene 1');
    expect(messages()).toEqual(['A song can be at most 2,000 bars long.']);
  });
});

describe('a selected block', () => {
  it.each([
    ['moves by its middle', 6, 9.2, 'Bass 8–11'],
    ['resizes by its start', 4, 1.9, 'Bass 3–8'],
    ['resizes by its end', 8, 16, 'Bass 5–16'],
  ])('%s', async (_how, fromBar, toBar, expected) => {
    await showOneBlock();
    await tapTimeline(BASS, 6);
    await dragAlong(BASS, fromBar, toBar);
    expect(shownBlocks()).toEqual([expected]);
  });

  it('stays put when the system cancels its drag', async () => {
    await showOneBlock();
    await tapTimeline(BASS, 6);
    await dragAlong(BASS, 6, 12, State.CANCELLED);
    expect(shownBlocks()).toEqual(['Bass 5–8']);
  });

  it('hands the selection to its duplicate, so that Duplicate can be tapped again', async () => {
    await showOneBlock();
    await tapTimeline(BASS, 6);
    await press('Duplicate block');
    await press('Duplicate block');
    expect(shownBlocks()).toEqual(['Bass 5–8', 'Bass 9–12', 'Bass 13–16']);
  });

  it('is deleted', async () => {
    await showOneBlock();
    await tapTimeline(BASS, 6);
    await press('Delete block');
    expect(shownBlocks()).toEqual([]);
  });

  it('is brought back by Undo', async () => {
    await showOneBlock();
    await tapTimeline(BASS, 6);
    await press('Delete block');
    await press('Undo');
    expect(shownBlocks()).toEqual(['Bass 5–8']);
  });

  it('goes with its clip', async () => {
    const { session, bass } = await showOneBlock();
    await tapTimeline(BASS, 6);
    act(() => session.project.edit(removeClip(bass.id)));
    expect(shownBlocks()).toEqual([]);
  });
});

describe('a block that is not selected', () => {
  it('is moved by holding it first', async () => {
    await showOneBlock();
    await holdAndDragAlong(BASS, 6, 8);
    expect(shownBlocks()).toEqual(['Bass 7–10']);
  });

  it('is left alone by a swipe', async () => {
    await showOneBlock();
    await dragAlong(BASS, 6, 8);
    expect(shownBlocks()).toEqual(['Bass 5–8']);
  });

  it('is resized by a screen reader’s action', async () => {
    await showOneBlock();
    await actOn(BLOCK_LABEL, 'endLater');
    expect(shownBlocks()).toEqual(['Bass 5–9']);
  });
});

describe('the loop region', () => {
  it('is drawn by dragging along its strip', async () => {
    await showOneBlock();
    await dragAlong('loopStrip', 2.1, 5.8);
    expect(screen.getByLabelText('Loop region, bars 3–6')).toBeOnTheScreen();
  });

  it('starts out round the selected block when Loop is turned on', async () => {
    await showOneBlock();
    await tapTimeline(BASS, 6);
    await press('Loop', 'switch');
    expect(screen.getByLabelText('Loop region, bars 5–8')).toBeOnTheScreen();
  });
});

it('plays the song from where the playhead was dragged to', async () => {
  const { session } = await showOneBlock();
  await dragAlong('ruler', 0, 5.1);
  await press('Play song from playhead');
  await passMs(540);
  expect(session.playback.songPosition()).toBeCloseTo(5.5, 1);
});

it('puts the playhead at the start of the bar that is tapped on the ruler', async () => {
  const { session } = await showOneBlock();
  await tapTimeline('ruler', 4.8);
  expect(session.playback.songPosition()).toBe(4);
});

it('offers to finish a recording while the song is still empty', async () => {
  const { session, drums } = await showSong();
  act(() => session.playback.setRecording(true));
  act(() => void session.playback.toggleClip(drums.id));
  await passMs(500);
  await press('Finish recording');
  expect(shownBlocks()).toEqual(['Drums 1']);
});

it('shows a recording that lands after a long song', async () => {
  const { session, drums } = await showSong((bass) => [buildBlock(bass, 400, 4)]);
  act(() => session.playback.setRecording(true));
  act(() => void session.playback.toggleClip(drums.id));
  await passMs(500);
  act(() => session.playback.setRecording(false));
  await passMs(50);
  expect(shownBlocks()).toContain('Drums 405');
});

it('scrolls to an undone edit that is out of sight', async () => {
  const { session, bass } = await showSong((clip) => [buildBlock(clip, 400, 4)]);
  act(() => session.song.placeClips([bass], 404));
  await press('Undo');
  expect(shownBlocks()).toEqual(['Bass 401–404']);
});

describe('a long song', () => {
  const showLongSong = () =>
    showSong((bass) => Array.from({ length: 500 }, (_, index) => buildBlock(bass, 4 * index, 4)));

  it('is drawn only where it is scrolled to', async () => {
    await showLongSong();
    await dragAlong(0, 400, 0);
    await passMs(50);
    expect(shownBlocks()).toContain('Bass 401–404');
    expect(shownBlocks().length).toBeLessThan(15);
  });

  it('gives a screen reader the next blocks once it selects the last', async () => {
    await showLongSong();
    const lastBefore = shownBlocks().at(-1);
    fireEvent(screen.getAllByLabelText(BLOCK_LABEL).at(-1), 'accessibilityTap');
    await passMs(500);
    expect(shownBlocks().slice(0, -1)).toContain(lastBefore);
  });
});
