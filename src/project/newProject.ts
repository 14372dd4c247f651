import { drawRowFeel } from '@/src/composer/rowFeel';
import type { StyleId } from '@/src/composer/styleNames';
import { CATEGORIES, type Category } from '@/src/music/categories';
import type { KeyMode, KeyRoot } from '@/src/music/key';
import type { Meter } from '@/src/music/meter';

import { newId } from './identifiers';
import { GRID_ROWS } from './limits';
import { FORMAT_VERSION, type ProjectDocument } from './records';

export const DEFAULT_DUCK_DB = 6;
const DUCKED_BY_DEFAULT: readonly Category[] = ['Bass', 'Pad'];

/** What the New project form asks for. */
export interface ProjectChoices {
  name: string;
  bpm: number;
  keyRoot: KeyRoot;
  keyMode: KeyMode;
  meter: Meter;
  defaultStyle: StyleId;
}

export function defaultSceneName(row: number): string {
  return `Scene ${row + 1}`;
}

export function newProject(
  { meter, ...choices }: ProjectChoices,
  feelSeed: number,
): ProjectDocument {
  const projectId = newId();
  const now = new Date().toISOString();
  const [timeSigNum, timeSigDen] = meter.split('/').map(Number);
  return {
    formatVersion: FORMAT_VERSION,
    project: {
      id: projectId,
      ...choices,
      timeSigNum,
      timeSigDen,
      createdAt: now,
      updatedAt: now,
      masterGainDb: 0,
      loopRegion: null,
      feelSeed,
    },
    scenes: Array.from({ length: GRID_ROWS }, (_, rowIndex) => ({
      id: newId(),
      projectId,
      rowIndex,
      style: choices.defaultStyle,
      name: defaultSceneName(rowIndex),
      ...drawRowFeel(choices.defaultStyle, feelSeed),
    })),
    columns: CATEGORIES.map((category, colIndex) => ({
      id: newId(),
      projectId,
      colIndex,
      category,
      gainDb: 0,
      pan: 0,
      muted: false,
      soloed: false,
      sidechainOn: DUCKED_BY_DEFAULT.includes(category),
      duckDb: DEFAULT_DUCK_DB,
    })),
    clips: [],
    generationJobs: [],
    blocks: [],
    exportJob: null,
  };
}
