import type { ShareSheet } from '@/src/export/shareSheet';

export class FakeShare implements ShareSheet {
  /** The files offered by each sheet that was opened. */
  readonly sheets: string[][] = [];
  /** While this is set, the sheet fails to open. */
  failure: Error | null = null;

  async open(fileUris: string[]): Promise<void> {
    if (this.failure) throw this.failure;
    this.sheets.push(fileUris);
  }
}
