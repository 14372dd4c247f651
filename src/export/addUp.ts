import { createSilence, type StereoAudio } from '@/src/dsp/stereoAudio';

function addOne({ left, right }: StereoAudio, [added]: StereoAudio[]): void {
  const { left: left1, right: right1 } = added;
  const frames = left.length;
  for (let at = 0; at < frames; at++) {
    left[at] += left1[at];
    right[at] += right1[at];
  }
}

function addTwo({ left, right }: StereoAudio, added: StereoAudio[]): void {
  const [left1, left2] = added.map((audio) => audio.left);
  const [right1, right2] = added.map((audio) => audio.right);
  const frames = left.length;
  for (let at = 0; at < frames; at++) {
    left[at] += left1[at] + left2[at];
    right[at] += right1[at] + right2[at];
  }
}

function addFive({ left, right }: StereoAudio, added: StereoAudio[]): void {
  const [left1, left2, left3, left4, left5] = added.map((audio) => audio.left);
  const [right1, right2, right3, right4, right5] = added.map((audio) => audio.right);
  const frames = left.length;
  for (let at = 0; at < frames; at++) {
    left[at] += left1[at] + left2[at] + left3[at] + left4[at] + left5[at];
    right[at] += right1[at] + right2[at] + right3[at] + right4[at] + right5[at];
  }
}

/**
 * Adds parts of this length into the first of them. It takes several in each pass, because without
 * a JIT a pass costs more than a part does.
 */
export function addUp(parts: StereoAudio[], frames: number): StereoAudio {
  const [sum = createSilence(frames), ...waiting] = parts;
  while (waiting.length >= 5) addFive(sum, waiting.splice(0, 5));
  while (waiting.length >= 2) addTwo(sum, waiting.splice(0, 2));
  if (waiting.length === 1) addOne(sum, waiting);
  return sum;
}
