import { posix } from 'node:path';

import { StorageFullError, type FileStore } from '@/src/storage/fileStore';

const DEFAULT_CAPACITY_BYTES = 32e9;

/** A disk in memory that can be filled up, or cut off in the middle of any change. */
export class MemoryFileStore implements FileStore {
  capacityBytes = DEFAULT_CAPACITY_BYTES;
  /** How many writes, renames and removals there have been. */
  changeCount = 0;
  /** The change with this count is cut off, leaving half of a write, and none follows it. */
  cutOffAtChange = Infinity;
  /** From the change with this count on, a write stores half of its bytes and finds no room. */
  fullFromChange = Infinity;

  constructor(readonly contents = new Map<string, Uint8Array>()) {}

  /** The same files as the next launch of the app would find them. */
  afterRestart(): MemoryFileStore {
    return new MemoryFileStore(new Map(this.contents));
  }

  paths(): string[] {
    return [...this.contents.keys()].sort();
  }

  fillUp(): void {
    this.fullFromChange = this.changeCount;
  }

  makeRoom(): void {
    this.fullFromChange = Infinity;
  }

  async readBytes(path: string): Promise<Uint8Array<ArrayBuffer>> {
    return new Uint8Array(this.fileAt(path));
  }

  async readText(path: string): Promise<string> {
    return Buffer.from(this.fileAt(path)).toString();
  }

  async write(path: string, contents: string | Uint8Array): Promise<void> {
    this.store(path, new Uint8Array(), Buffer.from(contents));
  }

  async append(path: string, bytes: Uint8Array): Promise<void> {
    this.store(path, this.contents.get(path) ?? new Uint8Array(), bytes);
  }

  async copyFile(from: string, to: string): Promise<void> {
    this.store(to, new Uint8Array(), this.fileAt(from));
  }

  async rename(from: string, to: string): Promise<void> {
    this.countChange();
    const moved = this.pathsAt(from);
    if (moved.length === 0) throw new Error(`No such file: ${from}`);
    if (this.pathsAt(to).length > 0) throw new Error(`Already exists: ${to}`);
    const needsNewFolder = to.includes('/') && this.pathsAt(posix.dirname(to)).length === 0;
    if (needsNewFolder && this.changeCount > this.fullFromChange) throw new StorageFullError();
    for (const path of moved) {
      this.contents.set(to + path.slice(from.length), this.fileAt(path));
      this.contents.delete(path);
    }
  }

  async remove(path: string): Promise<void> {
    this.countChange();
    for (const removed of this.pathsAt(path)) this.contents.delete(removed);
  }

  async list(folder: string): Promise<string[]> {
    const names = this.pathsAt(folder).map((path) => path.slice(folder.length + 1).split('/')[0]);
    return [...new Set(names)];
  }

  async sizeBytes(path: string): Promise<number | null> {
    const paths = this.pathsAt(path);
    return paths.length === 0 ? null : this.totalBytes(paths);
  }

  async freeBytes(): Promise<number> {
    return this.changeCount >= this.fullFromChange ? 0 : this.roomBytes();
  }

  uri(path: string): string {
    return `memory:///${path}`;
  }

  private fileAt(path: string): Uint8Array {
    const bytes = this.contents.get(path);
    if (!bytes) throw new Error(`No such file: ${path}`);
    return bytes;
  }

  private pathsAt(path: string): string[] {
    return this.paths().filter((other) => other === path || other.startsWith(`${path}/`));
  }

  private totalBytes(paths: string[]): number {
    return paths.reduce((total, path) => total + this.fileAt(path).length, 0);
  }

  private roomBytes(): number {
    return this.capacityBytes - this.totalBytes(this.paths());
  }

  private countChange(): void {
    this.changeCount += 1;
    if (this.changeCount > this.cutOffAtChange) throw new Error('The app was cut off');
  }

  private store(path: string, kept: Uint8Array, added: Uint8Array): void {
    const isFull = this.changeCount >= this.fullFromChange || added.length > this.roomBytes();
    const isPartial = isFull || this.changeCount === this.cutOffAtChange;
    if (this.changeCount <= this.cutOffAtChange) {
      const stored = isPartial ? added.subarray(0, added.length >> 1) : added;
      this.contents.set(path, Buffer.concat([kept, stored]));
    }
    this.countChange();
    if (isFull) throw new StorageFullError();
  }
}
