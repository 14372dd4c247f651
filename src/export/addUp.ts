function addOne(sum: Float32Array, [first]: Float32Array[]): void {
  const frames = sum.length;
  for (let frame = 0; frame < frames; frame += 1) sum[frame] += first[frame];
}

function addTwo(sum: Float32Array, [first, second]: Float32Array[]): void {
  const frames = sum.length;
  for (let frame = 0; frame < frames; frame += 1) sum[frame] += first[frame] + second[frame];
}

function addFive(sum: Float32Array, [first, second, third, fourth, fifth]: Float32Array[]): void {
  const frames = sum.length;
  for (let frame = 0; frame < frames; frame += 1) {
    sum[frame] += first[frame] + second[frame] + third[frame] + fourth[frame] + fifth[frame];
  }
}

/**
 * Adds channels of this length into the first of them. It takes several in each pass, because
 * without a JIT a pass costs more than a channel does.
 */
export function addUp(channels: Float32Array[], frames: number): Float32Array {
  const [sum = new Float32Array(frames), ...waiting] = channels;
  while (waiting.length >= 5) addFive(sum, waiting.splice(0, 5));
  while (waiting.length >= 2) addTwo(sum, waiting.splice(0, 2));
  if (waiting.length === 1) addOne(sum, waiting);
  return sum;
}
