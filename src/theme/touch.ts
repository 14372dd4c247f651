export const HOLD_MS = 400;
export const DOUBLE_TAP_MS = 280;
