/** A promise or `setImmediate` lets no touch in, and `setTimeout` waits for the next frame. */
export function yieldToScreen(): Promise<void> {
  return new Promise((resolve) => requestIdleCallback(() => resolve()));
}
