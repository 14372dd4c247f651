import type { BundleRelease } from '@/src/model/releasedBundle';
import type { FileStore } from '@/src/storage/fileStore';
import { readJsonFile, writeJsonFile } from '@/src/storage/jsonFile';
import { createTurnTaker } from '@/src/work/createTurnTaker';

import type { BundleNetwork } from './bundleNetwork';
import { absentBundle, modelBundleSchema, type ModelBundle } from './modelBundle';

const MODEL_FOLDER = 'model';
const RECORD_PATH = `${MODEL_FOLDER}/bundle.json`;

/** The bundle on disk. It takes its final name only once its checksum is known to be right. */
export interface BundleFiles {
  readyPath: string;
  load(): Promise<ModelBundle>;
  /** Clears away what other releases left, and says whether a whole model was among it. */
  removeOtherReleases(): Promise<boolean>;
  saveRecord(bundle: ModelBundle): Promise<void>;
  partialBytes(): Promise<number>;
  append(bytes: Uint8Array): Promise<void>;
  discardPartial(): Promise<void>;
  /** Keeps the downloaded file if its checksum is right, deletes it if not, and says which. */
  verify(): Promise<boolean>;
  removeAll(): Promise<void>;
}

function toHex(digest: ArrayBuffer): string {
  return Array.from(new Uint8Array(digest), (byte) => byte.toString(16).padStart(2, '0')).join('');
}

export function createBundleFiles(
  files: FileStore,
  release: BundleRelease,
  sha256: BundleNetwork['sha256'],
): BundleFiles {
  const readyPath = `${MODEL_FOLDER}/${release.checksum}.onnx`;
  const partialPath = `${MODEL_FOLDER}/${release.checksum}.part`;
  const takeTurn = createTurnTaker();
  const partialBytes = async (): Promise<number> => (await files.sizeBytes(partialPath)) ?? 0;

  async function readRecord(): Promise<ModelBundle> {
    const saved = modelBundleSchema.safeParse(
      await readJsonFile(files, RECORD_PATH).catch(() => null),
    );
    return saved.data?.checksum === release.checksum ? saved.data : absentBundle(release);
  }

  async function removeOtherReleases(): Promise<boolean> {
    const others = (await files.list(MODEL_FOLDER))
      .map((name) => `${MODEL_FOLDER}/${name}`)
      .filter((path) => ![RECORD_PATH, readyPath, partialPath].includes(path));
    for (const path of others) await files.remove(path);
    return others.some((path) => path.endsWith('.onnx'));
  }

  /** The files say how far the download got. The record adds only what the user last asked for. */
  async function load(): Promise<ModelBundle> {
    const record = await readRecord();
    if ((await files.sizeBytes(readyPath)) === release.sizeBytes) {
      return { ...record, status: 'ready', downloadedBytes: release.sizeBytes };
    }
    await files.remove(readyPath);
    const downloadedBytes = await partialBytes();
    if (record.status === 'downloading' || record.status === 'verifying') {
      return { ...record, status: 'downloading', downloadedBytes };
    }
    if (downloadedBytes === 0) return absentBundle(release);
    const source = record.status === 'failed' ? 'primary' : record.source;
    return { ...record, source, status: 'paused', downloadedBytes };
  }

  async function verify(): Promise<boolean> {
    const isRight = toHex(await sha256(await files.readBytes(partialPath))) === release.checksum;
    await (isRight ? files.rename(partialPath, readyPath) : files.remove(partialPath));
    return isRight;
  }

  return {
    readyPath,
    load,
    removeOtherReleases,
    verify,
    partialBytes,
    // Without its record a download comes back as paused, with every byte, so a failure costs nothing.
    saveRecord: (bundle) =>
      takeTurn(() => writeJsonFile(files, RECORD_PATH, bundle)).catch(() => undefined),
    append: (bytes) => files.append(partialPath, bytes),
    discardPartial: () => files.remove(partialPath),
    removeAll: () => takeTurn(() => files.remove(MODEL_FOLDER)),
  };
}
