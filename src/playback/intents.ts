/** What each of the performer's actions does to the performance. */
import { clamp } from '@/src/music/numbers';
import { MAX_SONG_BARS } from '@/src/project/limits';
import { loadedClipsInRow, type LoadedClip } from '@/src/project/queries';

import { addAudition } from './auditions';
import { barLineAt, playableClips, type Material } from './barPlan';
import * as launcher from './launcher';
import { launch, request, stopTransport, type Performance } from './performance';
import { recordBar } from './recording';
import { firstSongBar } from './songPlan';
import { heardBar, launcherOf, STOPPED, withoutHeldSound, type Transport } from './transport';

export type Intent = (performance: Performance, material: Material, frame: number) => Performance;

/** Asks for nothing new: the project, the loaded sounds or the time have changed. */
export const carryOn: Intent = (performance, material) =>
  request(performance, (unchanged) => unchanged, material);

export const play: Intent = (performance, material) => {
  if (performance.transport.phase !== 'stopped') return performance;
  const clips = playableClips(material.document, performance.lastSet);
  return launch(performance, (asked) => launcher.launchScene(asked, clips), material);
};

export const stop: Intent = (performance, material, frame) => ({
  ...endRecording(stopTransport(performance, frame), material, frame),
  auditions: [],
  variation: null,
});

export function toggleClip(clipId: string): Intent {
  return (performance, material) => {
    const [clip] = playableClips(material.document, [clipId]);
    if (!clip) return performance;
    return launch(performance, (asked) => launcher.toggleClip(asked, clip), material);
  };
}

/** The launcher that `earlier` would have by the time of `later`, had it been left alone. */
function leftAlone(earlier: Transport, later: Transport, material: Material): launcher.Launcher {
  if (earlier.phase !== 'rolling' || later.phase !== 'rolling') return launcherOf(earlier);
  const line = barLineAt(later.current.timing, material);
  let alone = earlier.current.launcher;
  for (let bar = earlier.current.index; bar < later.current.index; bar += 1) {
    alone = launcher.crossBarLine(alone, line) ?? launcher.SILENT;
  }
  return alone;
}

export function undoToggle(clipId: string, untapped: Transport): Intent {
  return (performance, material) => {
    const [clip] = playableClips(material.document, [clipId]);
    if (!clip) return performance;
    const alone = leftAlone(untapped, performance.transport, material);
    const restored = launcher.restoreColumn(launcherOf(performance.transport), alone, clip.col);
    const onlyTapStartedIt =
      untapped.phase === 'stopped' && !launcher.wantedClipIds(restored).some(Boolean);
    if (onlyTapStartedIt) return { ...performance, transport: STOPPED };
    return request(performance, () => restored, material);
  };
}

export function launchScene(row: number): Intent {
  return (performance, material) => {
    const clips = loadedClipsInRow(material.document, row);
    if (clips.length === 0) return performance;
    return launch(performance, (asked) => launcher.launchScene(asked, clips), material);
  };
}

/** An audition did not wait for the bar to start, and does not wait for it to stop. */
export function stopColumn(col: number): Intent {
  return (performance, material) => {
    const auditions = performance.auditions.filter(({ clip }) => clip.col !== col);
    return request(
      { ...performance, auditions },
      (asked) => launcher.stopColumn(asked, col),
      material,
    );
  };
}

export const stopAll: Intent = (performance, material) =>
  request({ ...performance, auditions: [] }, launcher.stopAll, material);

export function audition(clipId: string): Intent {
  return (performance, { document }) => {
    const [clip] = playableClips(document, [clipId]);
    if (!clip) return performance;
    const auditions = addAudition(performance.auditions, clip, performance.transport);
    return { ...performance, auditions };
  };
}

export function auditionVariation(wanted: LoadedClip | null): Intent {
  return (performance, material, frame) => {
    const { variation } = performance;
    if (wanted) return { ...performance, auditions: [], variation: { ...variation, wanted } };
    if (!variation?.heard) return { ...performance, variation: null };
    // If the variation has been chosen, the take that it replaced must not come back.
    const transport = withoutHeldSound(performance.transport, variation.heard.clip.col);
    return carryOn({ ...performance, transport, variation: null }, material, frame);
  };
}

/** Only the grid is recorded, so the song takes over from a recording. */
export const playSong: Intent = (performance, material, frame) => {
  const songBar = firstSongBar(material.document, performance.playheadBar);
  if (songBar === null) return performance;
  const cued = { ...endRecording(performance, material, frame), playheadBar: songBar };
  return launch(cued, (asked) => launcher.requestSong(asked, songBar), material);
};

export function seek(bar: number): Intent {
  const playheadBar = clamp(Math.round(bar), 0, MAX_SONG_BARS);
  return (performance, material, frame) => {
    const { songBar, requestedSongBar } = launcherOf(performance.transport);
    const moved = { ...performance, playheadBar };
    if (songBar !== null) return playSong({ ...moved, transport: STOPPED }, material, frame);
    return requestedSongBar === null ? moved : playSong(moved, material, frame);
  };
}

/** With the transport running, it begins at the coming bar line. */
export const startRecording: Intent = (performance, _material, frame) => {
  const nextBar = (heardBar(performance.transport, frame)?.index ?? -1) + 1;
  return { ...performance, recording: performance.recording ?? { nextBar, blocks: [] } };
};

/** The bar that is under way is kept whole. */
export const endRecording: Intent = (performance, _material, frame) => {
  const { recording, transport } = performance;
  if (!recording) return performance;
  const bar = heardBar(transport, frame);
  const whole = bar ? recordBar(recording, bar) : recording;
  return { ...performance, recording: { ...whole, isFinished: true } };
};
