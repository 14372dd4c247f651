import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { basename, join } from 'node:path';

import { list as listArchive } from 'tar';

import type { Origin } from '@/src/model/encoding/setting';
import { createRandom } from '@/src/music/random';

/** Training learns from `training` and is watched on `validation`. Figures come from `test`. */
export type Split = 'training' | 'validation' | 'test';

export interface CorpusFile {
  /** Its path within the corpus. */
  name: string;
  origin: Origin;
  split: Split;
  bytes: Uint8Array;
}

const TEST_SHARE = 0.12;
const VALIDATION_SHARE = 0.05;

const FOLDER_ORIGINS: Record<string, Origin> = {
  'groove-midi': 'drummer',
  freedoom: 'band',
  'freedoom-attic': 'band',
  'opengameart-cc0': 'band',
  'keynata-commons': 'software',
  'openscore-lieder': 'song',
};

const CHORD_LOOP_ARCHIVE = 'waivops-nrg-cp/nrgcp_midi_dataset.tar.gz';
/** All 30,943 would swamp the rest of the corpus. */
const CHORD_LOOP_SHARE = 0.08;

/** Freedoom's attic holds earlier versions under the same level's name, once `c1m1` for `e1m1`. */
function pieceOf(name: string): string {
  return name.startsWith('freedoom') ? basename(name).replace(/^d_c/, 'd_e') : name;
}

export function splitOf(name: string): Split {
  const draw = createRandom(0, pieceOf(name)).next();
  if (draw < TEST_SHARE) return 'test';
  return draw < TEST_SHARE + VALIDATION_SHARE ? 'validation' : 'training';
}

function readFolder(corpus: string, folder: string): CorpusFile[] {
  return readdirSync(join(corpus, folder), { recursive: true, encoding: 'utf8' })
    .filter((path) => /\.midi?$/i.test(path))
    .map((path) => `${folder}/${path.replaceAll('\\', '/')}`)
    .filter((name) => !name.includes('_fill_')) // A drummer's fill is no loop.
    .sort()
    .map((name) => ({
      name,
      origin: name.includes('procedural') ? 'software' : FOLDER_ORIGINS[folder],
      split: splitOf(name),
      bytes: readFileSync(join(corpus, name)),
    }));
}

function readChordLoops(corpus: string): CorpusFile[] {
  const files: CorpusFile[] = [];
  listArchive({
    file: join(corpus, CHORD_LOOP_ARCHIVE),
    sync: true,
    filter: (path) => path.endsWith('.mid') && createRandom(0, path).chance(CHORD_LOOP_SHARE),
    onReadEntry(entry) {
      const name = `${CHORD_LOOP_ARCHIVE}/${entry.path}`;
      const chunks: Buffer[] = [];
      entry.on('data', (chunk) => chunks.push(chunk));
      entry.on('end', () =>
        files.push({ name, origin: 'software', split: 'training', bytes: Buffer.concat(chunks) }),
      );
    },
  });
  return files;
}

export function isChordLoop({ name }: CorpusFile): boolean {
  return name.startsWith(CHORD_LOOP_ARCHIVE);
}

export function isByPeople(origin: Origin | undefined): boolean {
  return origin === 'drummer' || origin === 'band' || origin === 'song';
}

export function readCorpus(corpus: string): CorpusFile[] {
  const folders = Object.keys(FOLDER_ORIGINS);
  const missing = [...folders, CHORD_LOOP_ARCHIVE].filter(
    (name) => !existsSync(join(corpus, name)),
  );
  if (missing.length > 0) throw new Error(`The corpus in ${corpus} lacks ${missing.join(', ')}.`);
  return [...folders.flatMap((folder) => readFolder(corpus, folder)), ...readChordLoops(corpus)];
}
