import type { FileStore } from './fileStore';

function asidePath(path: string): string {
  return `${path}.next`;
}

async function exists(files: FileStore, path: string): Promise<boolean> {
  return (await files.sizeBytes(path)) !== null;
}

function isWholeJson(text: string): boolean {
  try {
    JSON.parse(text);
    return true;
  } catch {
    return false;
  }
}

/** Finishes a save that was cut off after the old file had gone, and drops any other leftover. */
async function settleInterruptedSave(files: FileStore, path: string): Promise<void> {
  const aside = asidePath(path);
  if (!(await exists(files, aside))) return;
  const isOnlyCopy = !(await exists(files, path)) && isWholeJson(await files.readText(aside));
  await (isOnlyCopy ? files.rename(aside, path) : files.remove(aside));
}

/**
 * Saves so that being cut off at any point leaves the old value or the new one. The caller runs one
 * read or write of a path at a time.
 */
export async function writeJsonFile(files: FileStore, path: string, value: unknown): Promise<void> {
  await settleInterruptedSave(files, path);
  await files.write(asidePath(path), JSON.stringify(value));
  // The phone's file library cannot replace a file in one step.
  await files.remove(path);
  await files.rename(asidePath(path), path);
}

/** What was last saved, or undefined if nothing was. Throws `SyntaxError` for a damaged file. */
export async function readJsonFile(
  files: FileStore,
  path: string,
  parse: (text: string) => unknown = JSON.parse,
): Promise<unknown> {
  await settleInterruptedSave(files, path);
  if (!(await exists(files, path))) return undefined;
  return parse(await files.readText(path));
}
