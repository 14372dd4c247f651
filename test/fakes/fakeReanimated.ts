import { useEffect, useRef, useState } from 'react';

import { clamp } from '@/src/music/numbers';

/**
 * What Reanimated's own mock leaves out: shared values that outlive a render, and reactions to
 * them. No frames pass, so animations end at once and a fling goes nowhere.
 */
export function createReanimatedAdditions(): object {
  const reactions = new Set<() => void>();
  const stoppedFrames = { setActive: () => undefined };

  function useSharedValue(initial: unknown): object {
    const [shared] = useState(() => {
      let current = initial;
      return {
        get: () => current,
        set(next: unknown) {
          current = typeof next === 'function' ? next(current) : next;
          reactions.forEach((reaction) => reaction());
        },
        // The gesture library still uses this form.
        get value() {
          return current;
        },
        set value(next) {
          current = next;
        },
      };
    });
    return shared;
  }

  function useAnimatedReaction<Value>(
    prepare: () => Value,
    react: (now: Value, before: Value | null) => void,
  ): void {
    const last = useRef<Value | null>(null);
    useEffect(() => {
      function reaction(): void {
        const before = last.current;
        const now = prepare();
        last.current = now;
        if (JSON.stringify(now) !== JSON.stringify(before)) react(now, before);
      }
      reactions.add(reaction);
      reaction();
      return () => void reactions.delete(reaction);
    });
  }

  return {
    clamp,
    useSharedValue,
    useAnimatedReaction,
    useFrameCallback: () => stoppedFrames,
    withDecay: () => (current: number) => current,
  };
}
