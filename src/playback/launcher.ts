/** What plays in a bar and what is asked for next, as a pure state machine that steps by bars. */
import { GRID_COLUMNS } from '@/src/project/limits';
import type { Clip } from '@/src/project/records';

type ClipInColumn = Pick<Clip, 'id' | 'col'>;

interface Request {
  /** Null asks for silence. */
  clipId: string | null;
  /** A scene's clips wait until all of them are ready. */
  isFromScene: boolean;
}

export interface Launcher {
  /** The grid's clip in each column. */
  clipIds: readonly (string | null)[];
  requests: readonly (Request | null)[];
  /** Bars since the phrase began. Every clip of the grid is this far into its loop. */
  phraseBar: number;
  /** The bar of the arrangement, while that plays in place of the grid. */
  songBar: number | null;
  requestedSongBar: number | null;
}

/** What the launcher has to know to cross a bar line. */
export interface BarLine {
  isClipReady(clipId: string): boolean;
  isSongReady(songBar: number): boolean;
  songBarAfter(songBar: number): number | null;
}

const EMPTY_COLUMNS: readonly null[] = Array.from({ length: GRID_COLUMNS }, () => null);

export const SILENT: Launcher = {
  clipIds: EMPTY_COLUMNS,
  requests: EMPTY_COLUMNS,
  phraseBar: 0,
  songBar: null,
  requestedSongBar: null,
};

function withColumn<Value>(columns: readonly Value[], col: number, value: Value): Value[] {
  return columns.map((other, index) => (index === col ? value : other));
}

/** The last request in a column wins, and any request on the grid calls off one for the song. */
function ask(launcher: Launcher, col: number, request: Request): Launcher {
  const isMet = launcher.songBar === null && launcher.clipIds[col] === request.clipId;
  const requests = withColumn(launcher.requests, col, isMet ? null : request);
  return { ...launcher, requests, requestedSongBar: null };
}

/** What each column will play once its request is met. */
export function wantedClipIds({
  clipIds,
  requests,
  requestedSongBar,
}: Launcher): Launcher['clipIds'] {
  if (requestedSongBar !== null) return EMPTY_COLUMNS;
  return requests.map((request, col) => (request ? request.clipId : clipIds[col]));
}

export function isWaiting({ requests, requestedSongBar }: Launcher): boolean {
  return requestedSongBar !== null || requests.some(Boolean);
}

export function toggleClip(launcher: Launcher, { id, col }: ClipInColumn): Launcher {
  if (launcher.requests[col]?.clipId === id) {
    return { ...launcher, requests: withColumn(launcher.requests, col, null) };
  }
  const clipId = wantedClipIds(launcher)[col] === id ? null : id;
  return ask(launcher, col, { clipId, isFromScene: false });
}

export function launchScene(launcher: Launcher, clips: readonly ClipInColumn[]): Launcher {
  return clips.reduce(
    (asked, { id, col }) => ask(asked, col, { clipId: id, isFromScene: true }),
    launcher,
  );
}

/** The song is not the grid's to stop column by column: there, this only takes a request back. */
export function stopColumn(launcher: Launcher, col: number): Launcher {
  const isSilent = launcher.clipIds[col] === null || launcher.requestedSongBar !== null;
  const request = isSilent ? null : { clipId: null, isFromScene: false };
  return { ...launcher, requests: withColumn(launcher.requests, col, request) };
}

export function stopAll(launcher: Launcher): Launcher {
  return EMPTY_COLUMNS.reduce(
    (asked: Launcher, clipId, col) => ask(asked, col, { clipId, isFromScene: false }),
    launcher,
  );
}

/** Asking for a song that is already playing takes back whatever would have left it. */
export function requestSong(launcher: Launcher, songBar: number): Launcher {
  const requestedSongBar = launcher.songBar === null ? songBar : null;
  return { ...launcher, requests: EMPTY_COLUMNS, requestedSongBar };
}

export function keepClips(launcher: Launcher, isKept: (clipId: string) => boolean): Launcher {
  return {
    ...launcher,
    clipIds: launcher.clipIds.map((id) => (id !== null && isKept(id) ? id : null)),
    requests: launcher.requests.map((request) =>
      request?.clipId && !isKept(request.clipId) ? null : request,
    ),
  };
}

function involvesSong({ songBar, requestedSongBar }: Launcher): boolean {
  return songBar !== null || requestedSongBar !== null;
}

/** Undoes a tap in one column, given the launcher as it would now be without that tap. */
export function restoreColumn(launcher: Launcher, untapped: Launcher, col: number): Launcher {
  if (involvesSong(untapped)) return untapped;
  if (involvesSong(launcher)) return launcher;
  return {
    ...launcher,
    clipIds: withColumn(launcher.clipIds, col, untapped.clipIds[col]),
    requests: withColumn(launcher.requests, col, untapped.requests[col]),
    phraseBar: untapped.clipIds[col] === null ? launcher.phraseBar : untapped.phraseBar,
  };
}

function dueRequests({ requests }: Launcher, { isClipReady }: BarLine): Launcher['requests'] {
  const isReady = ({ clipId }: Request): boolean => clipId === null || isClipReady(clipId);
  const isSceneReady = requests.every((request) => !request?.isFromScene || isReady(request));
  return requests.map((request) =>
    request && (request.isFromScene ? isSceneReady : isReady(request)) ? request : null,
  );
}

function meetRequests(launcher: Launcher, due: Launcher['requests']): Launcher {
  const isLaunch = due.some((request) => request?.clipId);
  const keepsEarlierClip = launcher.clipIds.some((id, col) => id !== null && !due[col]);
  return {
    clipIds: due.map((request, col) => (request ? request.clipId : launcher.clipIds[col])),
    requests: launcher.requests.map((request, col) => (due[col] ? null : request)),
    phraseBar: isLaunch && !keepsEarlierClip ? 0 : launcher.phraseBar + 1,
    songBar: null,
    requestedSongBar: launcher.requestedSongBar,
  };
}

/** The launcher one bar later, or null where the song ends and nothing is to follow it. */
export function crossBarLine(launcher: Launcher, line: BarLine): Launcher | null {
  const { songBar, requestedSongBar } = launcher;
  if (requestedSongBar !== null && line.isSongReady(requestedSongBar)) {
    return { ...SILENT, songBar: requestedSongBar, phraseBar: requestedSongBar };
  }
  const due = dueRequests(launcher, line);
  if (songBar === null || due.some(Boolean)) return meetRequests(launcher, due);

  const following = line.songBarAfter(songBar);
  if (following !== null) return { ...launcher, songBar: following, phraseBar: following };
  return isWaiting(launcher) ? meetRequests(launcher, due) : null;
}
