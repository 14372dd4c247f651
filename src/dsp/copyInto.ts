import { viewOf } from './viewOf';

/** Copies as much of `source` as overlaps `target`, when its start is at `frame`, before or after 0. */
export function copyInto(target: Float32Array, source: Float32Array, frame: number): void {
  if (frame >= target.length) return;
  target.set(viewOf(source, Math.max(0, -frame), target.length - frame), Math.max(0, frame));
}
