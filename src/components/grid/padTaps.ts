import type { UndoTap } from '@/src/actions/tapPad';
import { DOUBLE_TAP_MS } from '@/src/theme/touch';

interface TapResponses {
  /** Acts on the pad. Only a tap that can be undone may become a double-tap. */
  tap(): UndoTap | null;
  onDoubleTap(): void;
}

interface PadTaps {
  touchDown(atMs: number): void;
  release(atMs: number, responses: TapResponses): void;
}

/** A tap acts at once. If a second one follows, the first is undone, so nothing waits to find out. */
export function createPadTaps(): PadTaps {
  let undoLastTap: UndoTap | null = null;
  let releasedAtMs = 0;

  return {
    touchDown(atMs) {
      if (atMs - releasedAtMs > DOUBLE_TAP_MS) undoLastTap = null;
    },
    release(atMs, { tap, onDoubleTap }) {
      releasedAtMs = atMs;
      if (!undoLastTap) {
        undoLastTap = tap();
        return;
      }
      undoLastTap();
      undoLastTap = null;
      onDoubleTap();
    },
  };
}
