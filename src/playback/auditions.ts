import { framesPerBar, type Timing } from '@/src/music/time';
import { timingOf, type LoadedClip } from '@/src/project/queries';

import type { Bar } from './barClock';
import { freshPart, playableClips, type Material, type Part } from './barPlan';
import { passageOf, type Passage } from './deck';
import { LAUNCH_MARGIN_FRAMES } from './margins';
import type { Transport } from './transport';

/** A point in a phrase, from which any later point can be counted. */
interface PhrasePoint {
  startFrame: number;
  elapsedBars: number;
  timing: Timing;
}

/** A fresh clip that is heard once. It has no run until its sound is ready. */
export interface Audition {
  clip: LoadedClip;
  run?: Part & PhrasePoint & { endFrame: number };
}

/** Another row's clips are prepared in silence, and a playing column is left alone. */
function isWelcome({ row, col }: LoadedClip, { launcher, parts }: Bar): boolean {
  return (
    launcher.songBar === null && parts.every(({ clip }) => clip.row === row && clip.col !== col)
  );
}

function mayStart(clip: LoadedClip, transport: Transport): boolean {
  return transport.phase !== 'rolling' || isWelcome(clip, transport.current);
}

/** Clips of one row belong together, so their auditions may overlap. Other rows' give way. */
export function addAudition(
  auditions: readonly Audition[],
  clip: LoadedClip,
  transport: Transport,
): readonly Audition[] {
  if (!mayStart(clip, transport)) return auditions;
  const kept = auditions.filter(
    (other) => other.clip.row === clip.row && other.clip.id !== clip.id,
  );
  return [...kept, { clip }];
}

/** The bar line at which a launch, a new phrase or a new tempo cuts an audition short. */
function cutOffFrame({ clip, run }: Audition, transport: Transport): number {
  if (!run || transport.phase !== 'rolling') return Infinity;
  const cutsOff = (bar: Bar | null): boolean =>
    bar !== null &&
    bar.startFrame > run.startFrame &&
    (!isWelcome(clip, bar) || bar.launcher.phraseBar === 0 || bar.timing.bpm !== run.timing.bpm);
  const { current, next } = transport;
  if (!isWelcome(clip, current)) return current.startFrame;
  return [current, next].find(cutsOff)?.startFrame ?? Infinity;
}

export function auditionEndFrame(audition: Audition, transport: Transport): number {
  return Math.min(audition.run?.endFrame ?? Infinity, cutOffFrame(audition, transport));
}

/** The phrase to join: the transport's, or else that of an audition which is under way. */
function runningPhrase(
  auditions: readonly Audition[],
  transport: Transport,
): PhrasePoint | undefined {
  if (transport.phase !== 'rolling') return auditions.find(({ run }) => run)?.run;
  const { startFrame, launcher, timing } = transport.current;
  return { startFrame, timing, elapsedBars: launcher.phraseBar };
}

/** Drops the auditions that are over or unwelcome, and follows their clips' records. */
export function pruneAuditions(
  auditions: readonly Audition[],
  transport: Transport,
  frame: number,
  { document }: Material,
): Audition[] {
  return auditions
    .filter((audition) =>
      audition.run
        ? frame < auditionEndFrame(audition, transport)
        : mayStart(audition.clip, transport),
    )
    .flatMap(({ clip: { id }, run }) =>
      playableClips(document, [id]).map((clip) => ({ clip, run })),
    );
}

export function startAuditions(
  auditions: readonly Audition[],
  transport: Transport,
  frame: number,
  material: Material,
): readonly Audition[] {
  if (transport.phase === 'cueing') return auditions;
  const startFrame = frame + LAUNCH_MARGIN_FRAMES;
  const phrase = runningPhrase(auditions, transport);
  const timing = phrase?.timing ?? timingOf(material.document.project);
  const elapsedBars = phrase
    ? phrase.elapsedBars + (startFrame - phrase.startFrame) / framesPerBar(timing)
    : 0;
  return auditions.map(({ clip, run }) => {
    const part = run ? undefined : freshPart({ clip, elapsedBars }, timing, material);
    if (!part) return { clip, run };
    return { clip, run: { ...part, startFrame, timing, endFrame: startFrame + part.sound.frames } };
  });
}

export function auditionPassages(auditions: readonly Audition[], transport: Transport): Passage[] {
  return auditions.flatMap((audition) => {
    const { clip, run } = audition;
    if (!run) return [];
    return passageOf({ ...run, clip }, { ...run, endFrame: auditionEndFrame(audition, transport) });
  });
}
