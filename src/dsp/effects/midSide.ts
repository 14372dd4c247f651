/**
 * Stereo as what both speakers share and how they differ: left is mid + side, right is mid - side.
 * A sound in the centre has no side, and so costs half as much to process.
 */
export interface MidSide {
  mid: Float32Array;
  side?: Float32Array;
}

export function createMidSide(frames: number): Required<MidSide> {
  return { mid: new Float32Array(frames), side: new Float32Array(frames) };
}

/** The side channel, which is made when it is first needed. */
export function sideOf(audio: MidSide): Float32Array {
  return (audio.side ??= new Float32Array(audio.mid.length));
}

export function channelsInUse({ mid, side }: MidSide): Float32Array[] {
  return side ? [mid, side] : [mid];
}
