/** Two channels of equal length, with full scale at ±1. */
export interface StereoAudio {
  left: Float32Array;
  right: Float32Array;
}

export function createSilence(frames: number): StereoAudio {
  return { left: new Float32Array(frames), right: new Float32Array(frames) };
}
