const SPACE_NEEDED_PER_BYTE = 1.2;
const BYTES_PER_TENTH_GB = 100_000_000;

/** Why the download cannot start, or null if there is room. Bytes already downloaded count as room. */
export function freeSpaceRefusal(
  { sizeBytes, downloadedBytes }: { sizeBytes: number; downloadedBytes: number },
  freeBytes: number,
): string | null {
  const shortfallBytes = sizeBytes * SPACE_NEEDED_PER_BYTE - downloadedBytes - freeBytes;
  if (shortfallBytes <= 0) return null;
  const shortfallGb = Math.ceil(shortfallBytes / BYTES_PER_TENTH_GB) / 10;
  return `Free ${shortfallGb.toFixed(1)} GB to download the model`;
}
