import { z } from 'zod';

import { STYLE_IDS } from '@/src/composer/styleNames';
import { CATEGORIES, CLIP_LENGTHS_BARS } from '@/src/music/categories';
import { CHORD_SHAPES } from '@/src/music/chords';
import { DEGREES_PER_SCALE, KEY_MODES, KEY_ROOTS } from '@/src/music/key';
import { METERS } from '@/src/music/meter';
import { MAX_BPM, MIN_BPM } from '@/src/music/time';
import { DRUM_KITS } from '@/src/synth/score';

import {
  CLIP_GAIN_DB,
  DUCK_DB,
  FADER_DB,
  GRID_COLUMNS,
  GRID_ROWS,
  PAN,
  PITCH_SEMITONES,
  STRETCHES,
  type Range,
} from './limits';

/** These schemas are the stored format. Changing one needs a new version and a migration. */
export const FORMAT_VERSION = 1;

function within({ min, max }: Range): z.ZodNumber {
  return z.number().min(min).max(max);
}

const id = z.string().min(1);
const dateTime = z.iso.datetime();
const row = z.int().min(0).lt(GRID_ROWS);
const col = z.int().min(0).lt(GRID_COLUMNS);
const bar = z.int().min(0);
const bpm = within({ min: MIN_BPM, max: MAX_BPM });
const keyRoot = z.enum(KEY_ROOTS);
const keyMode = z.enum(KEY_MODES);
const style = z.enum(STYLE_IDS);
const progression = z
  .array(z.object({ degree: z.int().min(0).lt(DEGREES_PER_SCALE), shape: z.enum(CHORD_SHAPES) }))
  .min(1);

export const projectSchema = z
  .object({
    id,
    name: z.string(),
    bpm,
    keyRoot,
    keyMode,
    timeSigNum: z.int(),
    timeSigDen: z.int(),
    defaultStyle: style,
    createdAt: dateTime,
    updatedAt: dateTime,
    masterGainDb: within(FADER_DB),
    /** Bars count from 0, and `endBar` is the first bar after the region. */
    loopRegion: z.object({ startBar: bar, endBar: bar, enabled: z.boolean() }).nullable(),
    /** Picks each style's chords, swing and kit. A duplicate of the project keeps it. */
    feelSeed: z.int(),
  })
  .refine(({ timeSigNum, timeSigDen }) =>
    METERS.some((meter) => meter === `${timeSigNum}/${timeSigDen}`),
  );

const sceneSchema = z.object({
  id,
  projectId: id,
  rowIndex: row,
  style,
  name: z.string(),
  chords: z.object({ major: progression, minor: progression }),
  swing: z.number(),
  kit: z.enum(DRUM_KITS),
});

const columnSchema = z.object({
  id,
  projectId: id,
  colIndex: col,
  category: z.enum(CATEGORIES),
  gainDb: within(FADER_DB),
  pan: within(PAN),
  muted: z.boolean(),
  soloed: z.boolean(),
  sidechainOn: z.boolean(),
  duckDb: within(DUCK_DB),
});

const clipSchema = z.object({
  id,
  projectId: id,
  row,
  col,
  /** What the take is. Only a clip duplicated into another column differs from its column. */
  category: z.enum(CATEGORIES),
  name: z.string(),
  /** Regenerating keeps a name that the user typed. */
  isNamedByUser: z.boolean(),
  /** Relative to the project's folder, and null until the first take is made. */
  audioPath: z
    .string()
    .regex(/^takes\/[\w-]+\.wav$/)
    .nullable(),
  sampleRate: z.int(),
  bars: z.literal(CLIP_LENGTHS_BARS),
  /** An empty pad has no clip, and what is playing is the transport's to know. */
  state: z.enum(['queued', 'generating', 'loaded', 'failed']),
  source: z.enum(['model', 'preview']),
  prompt: z.string(),
  style,
  seed: z.int(),
  madeIn: z.object({ keyRoot, keyMode, bpm }),
  reversed: z.boolean(),
  stretch: z.literal(STRETCHES),
  stretchMode: z.enum(['pitchKept', 'tape']),
  pitchSemitones: within(PITCH_SEMITONES),
  gainDb: within(CLIP_GAIN_DB),
  isPregenerated: z.boolean(),
  error: z.string().optional(),
});

const generationJobSchema = z.object({
  id,
  clipId: id,
  priority: z.enum(['user', 'pregen']),
  status: z.enum(['pending', 'running', 'done', 'failed', 'cancelled']),
  startedAt: dateTime.nullable(),
  finishedAt: dateTime.nullable(),
  attempt: z.int(),
});

const arrangementBlockSchema = z.object({
  id,
  projectId: id,
  col,
  clipId: id,
  startBar: bar,
  lengthBars: z.int().min(1),
  /** How many bars the clip has already been looping for when the block starts. */
  clipOffsetBars: z.number(),
});

const exportJobSchema = z.object({
  id,
  projectId: id,
  mode: z.enum(['mix', 'stems']),
  rangeStartBar: bar,
  rangeEndBar: bar,
  sampleRate: z.int(),
  bitDepth: z.int(),
  status: z.enum(['running', 'done', 'failed']),
  files: z.array(z.string()),
});

export const projectDocumentSchema = z.object({
  formatVersion: z.literal(FORMAT_VERSION),
  project: projectSchema,
  /** In row order. */
  scenes: z.array(sceneSchema).length(GRID_ROWS),
  /** In column order. */
  columns: z.array(columnSchema).length(GRID_COLUMNS),
  clips: z.array(clipSchema),
  /** The latest job of each clip. */
  generationJobs: z.array(generationJobSchema),
  blocks: z.array(arrangementBlockSchema),
  /** The latest export. */
  exportJob: exportJobSchema.nullable(),
});

export type Project = z.infer<typeof projectSchema>;
export type Scene = z.infer<typeof sceneSchema>;
export type Column = z.infer<typeof columnSchema>;
export type Clip = z.infer<typeof clipSchema>;
export type GenerationJob = z.infer<typeof generationJobSchema>;
export type ArrangementBlock = z.infer<typeof arrangementBlockSchema>;
export type ExportJob = z.infer<typeof exportJobSchema>;

/** All of one project's records, as its manifest holds them. */
export type ProjectDocument = z.infer<typeof projectDocumentSchema>;
