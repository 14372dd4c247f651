import { CD_RATE_HZ, framesAtRate } from '@/src/dsp/resample/streamResampler';
import { wavBytes, type WavFormat } from '@/src/dsp/wav';
import { barsToFrames, SAMPLE_RATE_HZ } from '@/src/music/time';
import { loadedClips, timingOf } from '@/src/project/queries';
import type { Column, ExportJob, ProjectDocument } from '@/src/project/records';
import { overlaps, songEndBar, type BarRange } from '@/src/project/song/blocks';

import { exportFileName } from './fileNames';

/** A WAV header gives the size in 32 bits. */
const MAX_WAV_BYTES = 2 ** 32 - 1;
/** Left free, so that the project can still be saved. */
const SPARE_BYTES = 5_000_000;
const BYTES_PER_MEGABYTE = 1_000_000;

export const SAMPLE_RATES_HZ = [CD_RATE_HZ, SAMPLE_RATE_HZ];
export const BIT_DEPTHS = [16, 24] as const;

/** What the Export sheet asks for. */
export interface ExportChoices extends WavFormat {
  mode: ExportJob['mode'];
  range: 'song' | 'loop';
}

export const DEFAULT_EXPORT_CHOICES: ExportChoices = {
  mode: 'mix',
  range: 'song',
  sampleRateHz: SAMPLE_RATE_HZ,
  bitDepth: 24,
};

/** The mode and format of the project's last export. A loop region has to be asked for each time. */
export function openingChoices({ exportJob }: ProjectDocument): ExportChoices {
  const sampleRateHz = SAMPLE_RATES_HZ.find((rate) => rate === exportJob?.sampleRate);
  const bitDepth = BIT_DEPTHS.find((depth) => depth === exportJob?.bitDepth);
  if (!exportJob || !sampleRateHz || !bitDepth) return DEFAULT_EXPORT_CHOICES;
  return { mode: exportJob.mode, range: 'song', sampleRateHz, bitDepth };
}

export interface PlannedFile {
  name: string;
  /** The column of a stem. A mixdown has none. */
  stemOf?: Column;
}

/** All that is known of an export before any of it is rendered. */
export interface ExportPlan {
  choices: ExportChoices;
  range: BarRange;
  /** None if nothing sounds in the range. All have the same length. */
  files: PlannedFile[];
  /** The range's length at the clips' own sample rate. */
  songFrames: number;
  framesPerFile: number;
  bytesPerFile: number;
}

function chosenRange({ project, blocks }: ProjectDocument, choices: ExportChoices): BarRange {
  if (choices.range === 'loop' && project.loopRegion) return project.loopRegion;
  return { startBar: 0, endBar: songEndBar(blocks) };
}

/** The columns that have something to play in a range. */
export function columnsUsedIn(document: ProjectDocument, range: BarRange): Column[] {
  const playableIds = new Set(loadedClips(document).map((clip) => clip.id));
  const playable = document.blocks.filter(
    (block) => overlaps(block, range) && playableIds.has(block.clipId),
  );
  return document.columns.filter(({ colIndex }) => playable.some(({ col }) => col === colIndex));
}

function planFiles(projectName: string, mode: ExportJob['mode'], used: Column[]): PlannedFile[] {
  if (mode === 'mix') return used.length > 0 ? [{ name: exportFileName(projectName) }] : [];
  return used.map((stemOf) => ({ name: exportFileName(projectName, stemOf.category), stemOf }));
}

export function planExport(document: ProjectDocument, choices: ExportChoices): ExportPlan {
  const range = chosenRange(document, choices);
  const songFrames = barsToFrames(range.endBar - range.startBar, timingOf(document.project));
  const framesPerFile = framesAtRate(songFrames, choices.sampleRateHz);
  return {
    choices,
    range,
    files: planFiles(document.project.name, choices.mode, columnsUsedIn(document, range)),
    songFrames,
    framesPerFile,
    bytesPerFile: wavBytes(framesPerFile, choices.bitDepth),
  };
}

/** Why an export cannot run, in words for the user, or undefined if it can. */
export function findObstacle(plan: ExportPlan, roomBytes: number): string | undefined {
  if (plan.files.length === 0) {
    return 'Nothing plays in these bars, so there is nothing to export.';
  }
  if (plan.bytesPerFile > MAX_WAV_BYTES) {
    return 'A WAV file holds at most 4 GB. Choose a smaller format, or export a loop region.';
  }
  const shortfallBytes = plan.files.length * plan.bytesPerFile + SPARE_BYTES - roomBytes;
  if (shortfallBytes > 0) {
    return `Free ${Math.ceil(shortfallBytes / BYTES_PER_MEGABYTE)} MB of storage to export this.`;
  }
  return undefined;
}
