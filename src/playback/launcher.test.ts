import {
  crossBarLine,
  launchScene,
  requestSong,
  SILENT,
  stopAll,
  stopColumn,
  toggleClip,
} from './launcher';

const [DRUMS_1, DRUMS_2, DRUMS_3] = [1, 2, 3].map((row) => ({ id: `drums ${row}`, col: 0 }));
const BASS = { id: 'bass', col: 1 };

function nextBar(launcher, line = {}) {
  const allReady = { isClipReady: () => true, isSongReady: () => true };
  return crossBarLine(launcher, { ...allReady, songBarAfter: (bar) => bar + 1, ...line });
}

const playing = (launcher) => launcher.clipIds.filter(Boolean);
const DRUMS_PLAYING = nextBar(toggleClip(SILENT, DRUMS_1));
const SONG_PLAYING = nextBar(requestSong(SILENT, 4));

describe('the launcher', () => {
  it('gives a column to the last request made in it', () => {
    const asked = [DRUMS_2, DRUMS_3].reduce(toggleClip, DRUMS_PLAYING);

    expect(playing(nextBar(asked))).toEqual(['drums 3']);
  });

  it.each([
    ['waiting', DRUMS_2],
    ['outgoing', DRUMS_1],
  ])('calls a change of clip off when the %s pad is tapped', (_, tapped) => {
    expect([DRUMS_2, tapped].reduce(toggleClip, DRUMS_PLAYING)).toEqual(DRUMS_PLAYING);
  });

  it('lets a clip play on, in its phrase, when its own scene is launched', () => {
    const after = nextBar(launchScene(DRUMS_PLAYING, [DRUMS_1, BASS]));

    expect([playing(after), after.phraseBar]).toEqual([['drums 1', 'bass'], 1]);
  });

  it('starts a new phrase when one column stops as another starts', () => {
    expect(nextBar([DRUMS_1, BASS].reduce(toggleClip, DRUMS_PLAYING)).phraseBar).toBe(0);
  });

  it('takes a waiting launch back when its silent column is stopped', () => {
    expect(stopColumn(toggleClip(SILENT, BASS), BASS.col)).toEqual(SILENT);
  });

  it('does not hold one pad back for another that is still loading', () => {
    const asked = [DRUMS_1, BASS].reduce(toggleClip, SILENT);

    expect(playing(nextBar(asked, { isClipReady: (id) => id === 'bass' }))).toEqual(['bass']);
  });

  it('keeps the grid playing until the song is ready', () => {
    const asked = requestSong(DRUMS_PLAYING, 0);

    expect(playing(nextBar(asked, { isSongReady: () => false }))).toEqual(['drums 1']);
  });

  it('leaves the song on Stop all', () => {
    expect(nextBar(stopAll(SONG_PLAYING)).songBar).toBeNull();
  });

  it('stays in the song when one column is stopped', () => {
    expect(nextBar(stopColumn(SONG_PLAYING, 0)).songBar).toBe(5);
  });

  it('runs on past the end of the song for a pad that is still loading', () => {
    const atEnd = { songBarAfter: () => null, isClipReady: () => false };

    expect(playing(nextBar(nextBar(toggleClip(SONG_PLAYING, BASS), atEnd)))).toEqual(['bass']);
  });
});
