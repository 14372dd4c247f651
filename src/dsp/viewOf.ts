/**
 * Some of the frames, as far as they go, in the same memory. It stands in for `subarray`, which on
 * Hermes first allocates and clears as much memory as the view covers.
 */
export function viewOf(
  samples: Float32Array,
  startFrame: number,
  endFrame = Infinity,
): Float32Array {
  const end = Math.min(endFrame, samples.length);
  const start = Math.min(startFrame, end);
  const byteOffset = samples.byteOffset + start * Float32Array.BYTES_PER_ELEMENT;
  return new Float32Array(samples.buffer, byteOffset, end - start);
}
