import { z } from 'zod';
import { createStore } from 'zustand/vanilla';

import type { StereoAudio } from '@/src/dsp/stereoAudio';
import { clipWavFrames } from '@/src/dsp/wav';
import type { Note } from '@/src/music/note';
import { ExplainedError } from '@/src/notices/explain';
import { newId } from '@/src/project/identifiers';
import type { ReadonlyStore } from '@/src/work/stores';

import type { FileStore } from './fileStore';

const TAKES_FOLDER = 'takes';

/** What is stored beside a take's audio. */
export interface TakeDetails {
  notes: Note[];
  /** The swing that the notes were played with, where they are known. */
  swing?: number;
  /** How far a prompt turned that swing. It is already in the notes' `lateSteps`. */
  swingTurns?: number;
  /** The waveform, evenly spaced, from 0 to 1. */
  peaks: number[];
}

export const takeDetailsSchema: z.ZodType<TakeDetails> = z.object({
  notes: z.array(
    z.object({
      step: z.number(),
      lengthSteps: z.number(),
      pitch: z.number(),
      velocity: z.number(),
      lateSteps: z.number().optional(),
      glide: z.boolean().optional(),
    }),
  ),
  swing: z.number().optional(),
  swingTurns: z.number().optional(),
  peaks: z.array(z.number()),
});

/** Keeps a take on disk while no clip names it: a variation, or the take that Undo brings back. */
export interface HeldTake {
  audioPath: string;
  release(): void;
}

type DecodeWav = (wav: Uint8Array<ArrayBuffer>) => Promise<StereoAudio>;

export type DetailsByAudioPath = Partial<Record<string, TakeDetails>>;

/**
 * The generated audio of the open project. A take never changes once it is written, so clips may
 * share one, and its files go once no clip names it and nobody holds it.
 */
export interface Takes {
  details: ReadonlyStore<DetailsByAudioPath>;
  /** Writes a new take. Release it once a clip names it, or when it is not wanted after all. */
  save(wav: Uint8Array, details: TakeDetails, samples?: StereoAudio): Promise<HeldTake>;
  /** The newest take is nearly always played at once, so its samples are kept and not read back. */
  readAudio(audioPath: string, decode: DecodeWav): Promise<StereoAudio>;
  /** Whether the take's audio file is there and whole. */
  isIntact(audioPath: string): Promise<boolean>;
  hold(audioPath: string): HeldTake;
  /** Never fails: a file that cannot be removed now is tried again at the next call. */
  removeUnused(): Promise<void>;
}

export function detailsPathOf(audioPath: string): string {
  return audioPath.replace(/\.wav$/, '.json');
}

function audioPathOf(fileName: string): string {
  return `${TAKES_FOLDER}/${fileName.replace(/\.json$/, '.wav')}`;
}

interface TakesOptions {
  files: FileStore;
  projectFolder: string;
  details: DetailsByAudioPath;
  isNamedByClip(audioPath: string): boolean;
}

export function createTakes({
  files,
  projectFolder,
  isNamedByClip,
  ...options
}: TakesOptions): Takes {
  const details = createStore(() => options.details);
  const holds = new Set<HeldTake>();
  let newest: { audioPath: string; samples?: StereoAudio } | undefined;

  function isInUse(audioPath: string): boolean {
    return isNamedByClip(audioPath) || [...holds].some((held) => held.audioPath === audioPath);
  }

  async function removeUnused(): Promise<void> {
    try {
      for (const fileName of await files.list(`${projectFolder}/${TAKES_FOLDER}`)) {
        const audioPath = audioPathOf(fileName);
        if (isInUse(audioPath)) continue;
        details.setState(({ [audioPath]: _removed, ...kept }) => kept, true);
        await files.remove(`${projectFolder}/${TAKES_FOLDER}/${fileName}`);
      }
    } catch {
      // Nothing of the user's is at stake, and the next sweep tries again.
    }
  }

  function hold(audioPath: string): HeldTake {
    const held: HeldTake = {
      audioPath,
      release() {
        if (holds.delete(held) && !isInUse(audioPath)) void removeUnused();
      },
    };
    holds.add(held);
    return held;
  }

  async function save(
    wav: Uint8Array,
    takeDetails: TakeDetails,
    samples?: StereoAudio,
  ): Promise<HeldTake> {
    const held = hold(`${TAKES_FOLDER}/${newId()}.wav`);
    try {
      await files.write(`${projectFolder}/${held.audioPath}`, wav);
      await files.write(
        `${projectFolder}/${detailsPathOf(held.audioPath)}`,
        JSON.stringify(takeDetails),
      );
    } catch (error) {
      held.release();
      throw error;
    }
    details.setState({ [held.audioPath]: takeDetails });
    newest = { audioPath: held.audioPath, samples };
    return held;
  }

  async function readAudio(audioPath: string, decode: DecodeWav): Promise<StereoAudio> {
    if (audioPath === newest?.audioPath && newest.samples) return newest.samples;
    const wav = await files.readBytes(`${projectFolder}/${audioPath}`).catch(() => {
      throw new ExplainedError('The clip’s audio file is missing or cannot be read.');
    });
    return decode(wav);
  }

  async function isIntact(audioPath: string): Promise<boolean> {
    try {
      return clipWavFrames(await files.readBytes(`${projectFolder}/${audioPath}`)) > 0;
    } catch {
      return false;
    }
  }

  return { details, save, readAudio, isIntact, hold, removeUnused };
}
