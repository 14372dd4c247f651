import { ExplainedError } from '@/src/notices/explain';
import { throwIfCancelled } from '@/src/work/work';

import type { BundleFiles } from './bundleFiles';
import type { BundleNetwork, BundleResponse } from './bundleNetwork';

/** The phone's fetch has no backpressure, so a range bounds how much can pile up in memory. */
const RANGE_BYTES = 1_048_576;
const PARTIAL_CONTENT = 206;

/** The host answered, but not with the model. */
export class HostError extends ExplainedError {}

const WRONG_FILE = 'The server sent something other than the model.';

export interface Transfer {
  url: string;
  sizeBytes: number;
  network: BundleNetwork;
  files: BundleFiles;
  signal: AbortSignal;
  onProgress(downloadedBytes: number): void;
}

async function request(
  { url, network, signal }: Transfer,
  method: 'HEAD' | 'GET',
  headers: Record<string, string> = {},
): Promise<BundleResponse> {
  const response = await network.fetch(url, {
    method,
    // Ranges of a compressed reply would not be ranges of the file.
    headers: { ...headers, 'Accept-Encoding': 'identity' },
    credentials: 'omit',
    signal,
  });
  if (!response.ok) throw new HostError(`The server answered with error ${response.status}.`);
  if (response.headers.get('Content-Type')?.startsWith('text/html'))
    throw new HostError(WRONG_FILE);
  return response;
}

function checkWholeLength({ headers }: BundleResponse, sizeBytes: number): void {
  const length = headers.get('Content-Length');
  if (length !== null && Number(length) !== sizeBytes) throw new HostError(WRONG_FILE);
}

/** Appends the body to the file, which holds `startByte` bytes and must come to hold `endByte`. */
async function saveBody(
  transfer: Transfer,
  { body }: BundleResponse,
  startByte: number,
  endByte: number,
): Promise<void> {
  if (!body) throw new HostError(WRONG_FILE);
  const reader = body.getReader();
  // On iOS a body that fails before its first read never ends, and no longer hears the signal.
  transfer.signal.addEventListener('abort', () => void reader.cancel().catch(() => undefined));
  throwIfCancelled(transfer.signal);
  let savedBytes = startByte;
  for (let chunk = await reader.read(); !chunk.done; chunk = await reader.read()) {
    savedBytes += chunk.value.length;
    if (savedBytes > endByte) throw new HostError(WRONG_FILE);
    await transfer.files.append(chunk.value);
    transfer.onProgress(savedBytes);
  }
  if (savedBytes < endByte) throw new HostError('The server stopped before the end of the file.');
}

async function fetchRange(transfer: Transfer, startByte: number): Promise<void> {
  const { sizeBytes, files } = transfer;
  const endByte = Math.min(sizeBytes, startByte + RANGE_BYTES);
  const range = `${startByte}-${endByte - 1}`;
  const response = await request(transfer, 'GET', { Range: `bytes=${range}` });

  if (response.status === PARTIAL_CONTENT) {
    if (!response.headers.get('Content-Range')?.startsWith(`bytes ${range}/`))
      throw new HostError(WRONG_FILE);
    return saveBody(transfer, response, startByte, endByte);
  }
  // The host ignores Range and sends the file from its start.
  checkWholeLength(response, sizeBytes);
  await files.discardPartial();
  return saveBody(transfer, response, 0, sizeBytes);
}

/** Brings the partial file to its full size from one host, or throws. */
export async function transferBundle(transfer: Transfer): Promise<void> {
  const { sizeBytes, files } = transfer;
  checkWholeLength(await request(transfer, 'HEAD'), sizeBytes);
  for (
    let saved = await files.partialBytes();
    saved < sizeBytes;
    saved = await files.partialBytes()
  ) {
    await fetchRange(transfer, saved);
  }
}
