export interface Term {
  samples: Float32Array;
  gain: number;
}

function addOne(sum: Float32Array, [{ samples, gain }]: Term[]): void {
  const frames = sum.length;
  for (let frame = 0; frame < frames; frame += 1) sum[frame] += samples[frame] * gain;
}

function addTwo(sum: Float32Array, terms: Term[]): void {
  const [first, second] = terms.map((term) => term.samples);
  const [firstGain, secondGain] = terms.map((term) => term.gain);
  const frames = sum.length;
  for (let frame = 0; frame < frames; frame += 1) {
    sum[frame] += first[frame] * firstGain + second[frame] * secondGain;
  }
}

function addFour(sum: Float32Array, terms: Term[]): void {
  const [first, second, third, fourth] = terms.map((term) => term.samples);
  const [firstGain, secondGain, thirdGain, fourthGain] = terms.map((term) => term.gain);
  const frames = sum.length;
  for (let frame = 0; frame < frames; frame += 1) {
    sum[frame] +=
      first[frame] * firstGain +
      second[frame] * secondGain +
      third[frame] * thirdGain +
      fourth[frame] * fourthGain;
  }
}

/** Adds several terms in each pass: without a JIT, a pass costs about as much as a term does. */
export function weightedSum(terms: readonly Term[], frames: number): Float32Array {
  const sum = new Float32Array(frames);
  const waiting = terms.filter((term) => term.gain !== 0);
  while (waiting.length >= 4) addFour(sum, waiting.splice(0, 4));
  if (waiting.length >= 2) addTwo(sum, waiting.splice(0, 2));
  if (waiting.length === 1) addOne(sum, waiting);
  return sum;
}
